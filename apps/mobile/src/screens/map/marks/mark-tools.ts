import {
  dragMark,
  findMarkAt,
  translateMark,
} from '@offline-mapper/core/collection/mark-geometry.ts';
import { calculateScreenDistancePx } from '@offline-mapper/core/geo/mercator.ts';
import { smoothStroke } from '@offline-mapper/core/geo/stroke.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Mark, MarkContent } from '@offline-mapper/core/model/mark.ts';
import type { MapStore } from '../../../map/map-store.ts';
import type { MarkEditorStore, MarkTool } from './mark-editor-store.ts';
import type { Drag, TouchTool } from './touch-tracker.ts';

/** A shorter arrow has no readable direction, and is dropped. */
const MIN_ARROW_LENGTH_PX = 12;

export interface MarkToolContext {
  store: MarkEditorStore;
  mapStore: MapStore;
  /** The marks that can be selected or erased. */
  marks: readonly Mark[];
  onAddText: (position: Position) => void;
  onEditText: (mark: Mark) => void;
  onError: (error: unknown) => void;
  /** Called when a stroke could not be written. It stays in `unsavedMarks`. */
  onSaveError: (error: unknown) => void;
}

function findMark(
  { marks, mapStore }: Pick<MarkToolContext, 'marks' | 'mapStore'>,
  position: Position,
): Mark | null {
  return findMarkAt(marks, position, mapStore.getState().camera.zoom);
}

function startLineDrag(
  { store, mapStore, onSaveError }: MarkToolContext,
  kind: 'arrow' | 'freehand',
  start: Position,
): Drag {
  const { style, showMarks, saveUnsavedMarks } = store.getState();
  const { camera } = mapStore.getState();
  let path = [start];
  const createContent = (coordinates: Position[]): MarkContent => ({
    ...style,
    kind,
    text: null,
    geometry: { type: 'LineString', coordinates },
  });
  // Saving the line tries this again, and reports a failure.
  showMarks().catch(() => undefined);
  return {
    update(position) {
      path = kind === 'arrow' ? [start, position] : [...path, position];
      store.setState({ drawnMark: createContent(path) });
    },
    finish() {
      const spanPx = calculateScreenDistancePx(start, path.at(-1) ?? start, camera.zoom);
      if (kind === 'arrow' && spanPx < MIN_ARROW_LENGTH_PX) {
        store.setState({ drawnMark: null });
        return;
      }
      const content = createContent(kind === 'arrow' ? path : smoothStroke(path, camera));
      store.setState(({ unsavedMarks }) => ({
        drawnMark: null,
        unsavedMarks: [...unsavedMarks, content],
      }));
      saveUnsavedMarks().catch(onSaveError);
    },
    cancel: () => store.setState({ drawnMark: null }),
  };
}

function startMoveDrag(context: MarkToolContext, start: Position): Drag | null {
  const { store, mapStore, onError } = context;
  const { selectedId, changeMark } = store.getState();
  // The selected mark wins where marks overlap.
  const selectedMarks = context.marks.filter(({ id }) => id === selectedId);
  const mark = findMark({ mapStore, marks: selectedMarks }, start) ?? findMark(context, start);
  if (mark === null) return null;
  const { zoom } = mapStore.getState().camera;
  let draggedMark = mark;
  return {
    update(_position, offset) {
      // An arrow shows its handles only once it is selected.
      draggedMark =
        mark.id === selectedId
          ? dragMark(mark, start, offset, zoom)
          : translateMark(mark, offset, zoom);
      store.setState({ selectedId: mark.id, draggedMark });
    },
    finish: () =>
      void changeMark(mark.id, { geometry: draggedMark.geometry })
        .catch(onError)
        .finally(() => {
          if (store.getState().draggedMark === draggedMark) store.setState({ draggedMark: null });
        }),
    cancel: () => store.setState({ draggedMark: null }),
  };
}

function startEraseDrag(
  { store, mapStore, marks, onError }: MarkToolContext,
  start: Position,
): Drag {
  let erasedIds: readonly string[] = [];

  function eraseAt(position: Position): void {
    // An erased mark still counts as the nearest, so that resting on it spares its neighbours.
    const mark = findMark({ mapStore, marks }, position);
    if (mark === null || erasedIds.includes(mark.id)) return;
    erasedIds = [...erasedIds, mark.id];
    store.setState({ erasedIds });
  }

  function clearErasedIds(): void {
    if (store.getState().erasedIds === erasedIds) store.setState({ erasedIds: [] });
  }

  eraseAt(start);
  return {
    update: eraseAt,
    finish: () =>
      void store.getState().eraseMarks(erasedIds).catch(onError).finally(clearErasedIds),
    cancel: clearErasedIds,
  };
}

export function createMarkTool(tool: MarkTool, context: MarkToolContext): TouchTool {
  const { store, onAddText, onEditText } = context;
  switch (tool) {
    case 'select':
      return {
        handleTap: (position) =>
          store.setState({ selectedId: findMark(context, position)?.id ?? null }),
        startDrag: (position) => startMoveDrag(context, position),
      };
    case 'text':
      return {
        handleTap(position) {
          const marks = context.marks.filter(({ kind }) => kind === 'text');
          const mark = findMark({ ...context, marks }, position);
          if (mark) onEditText(mark);
          else onAddText(position);
        },
        startDrag: () => null,
      };
    case 'arrow':
    case 'freehand':
      return {
        handleTap: () => undefined,
        startDrag: (position) => startLineDrag(context, tool, position),
      };
    case 'erase':
      return {
        handleTap: (position) => startEraseDrag(context, position).finish(),
        startDrag: (position) => startEraseDrag(context, position),
      };
  }
}
