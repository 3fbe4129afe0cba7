import {
  MARK_COLORS,
  MARK_WIDTHS_PX,
  type Mark,
  type MarkContent,
  type MarkKind,
  type MarkStyle,
} from '@offline-mapper/core/model/mark.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import {
  areMarksVisible,
  createMark,
  setMarkDeleted,
  setMarksVisible,
  updateMark,
  type MarkChanges,
} from '@offline-mapper/core/storage/marks.ts';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createMapScopedHook } from '../../../map/map-scoped-value.ts';
import { useStorage } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';

export type MarkTool = MarkKind | 'select' | 'erase';

/** Reverts one edit. */
type UndoStep = () => Promise<void>;

interface MarkSession {
  selectedId: string | null;
  /** The stroke or arrow under the finger. */
  drawnMark: MarkContent | null;
  /** The selected mark, where a drag has taken it. */
  draggedMark: Mark | null;
  /** The marks that the eraser has touched in its current drag. */
  erasedIds: readonly string[];
  /** Finished strokes and arrows, oldest first, until their write succeeds. */
  unsavedMarks: readonly MarkContent[];
  hasSaveFailed: boolean;
  undoStack: readonly UndoStep[];
}

const EMPTY_SESSION: MarkSession = {
  selectedId: null,
  drawnMark: null,
  draggedMark: null,
  erasedIds: [],
  unsavedMarks: [],
  hasSaveFailed: false,
  undoStack: [],
};

/** The actions that write run one after another, and reject when their write fails. */
export interface MarkEditorState extends MarkSession {
  tool: MarkTool;
  /** The style of the next mark. */
  style: MarkStyle;
  showMarks: () => Promise<void>;
  addMark: (content: MarkContent) => Promise<void>;
  saveUnsavedMarks: () => Promise<void>;
  changeMark: (markId: string, changes: MarkChanges) => Promise<void>;
  /** Deletes the marks as one undo step. */
  eraseMarks: (markIds: readonly string[]) => Promise<void>;
  undo: () => Promise<void>;
  /** Keeps only the tool and the style. */
  endSession: () => void;
}

export type MarkEditorStore = StoreApi<MarkEditorState>;

function createMarkEditorStore(storage: Storage, projectId: string): MarkEditorStore {
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  return createStore<MarkEditorState>((set, get) => {
    function pushUndoStep(step: UndoStep): void {
      set({ undoStack: [...get().undoStack, step] });
    }

    async function showMarks(): Promise<void> {
      if (!areMarksVisible(storage, projectId)) await setMarksVisible(storage, projectId, true);
    }

    async function insertMark(content: MarkContent): Promise<void> {
      await showMarks();
      const markId = await createMark(storage, projectId, content);
      pushUndoStep(() => setMarkDeleted(storage, markId, true));
    }

    function removeUnsavedMark(content: MarkContent): void {
      const unsavedMarks = get().unsavedMarks.filter((mark) => mark !== content);
      set({ unsavedMarks, hasSaveFailed: get().hasSaveFailed && unsavedMarks.length > 0 });
    }

    return {
      ...EMPTY_SESSION,
      tool: 'freehand',
      style: { color: MARK_COLORS[0], widthPx: MARK_WIDTHS_PX[1] },
      showMarks: () => enqueueTask(showMarks),
      addMark: (content) => enqueueTask(() => insertMark(content)),
      saveUnsavedMarks: () =>
        enqueueTask(async () => {
          try {
            for (const content of get().unsavedMarks) {
              await insertMark(content);
              removeUnsavedMark(content);
            }
          } catch (error) {
            set({ hasSaveFailed: true });
            throw error;
          }
        }),
      changeMark: (markId, changes) =>
        enqueueTask(async () => {
          const previous = getEntity(storage.store, 'marks', markId);
          if (previous === undefined) return;
          await updateMark(storage, markId, changes);
          pushUndoStep(() => updateMark(storage, markId, previous));
        }),
      eraseMarks: (markIds) =>
        enqueueTask(async () => {
          const deletedIds: string[] = [];
          for (const markId of markIds) {
            await setMarkDeleted(storage, markId, true);
            deletedIds.push(markId);
            // Pushed after the first deletion, so that a later failure leaves it undoable.
            if (deletedIds.length > 1) continue;
            pushUndoStep(async () => {
              for (const deletedId of deletedIds) await setMarkDeleted(storage, deletedId, false);
            });
          }
        }),
      undo: () =>
        enqueueTask(async () => {
          const unsavedMark = get().unsavedMarks.at(-1);
          if (unsavedMark) {
            removeUnsavedMark(unsavedMark);
            return;
          }
          await get().undoStack.at(-1)?.();
          set({ undoStack: get().undoStack.slice(0, -1) });
        }),
      endSession: () => set(EMPTY_SESSION),
    };
  });
}

const useScopedStore = createMapScopedHook(createMarkEditorStore);

export function useMarkEditorStore(): MarkEditorStore {
  return useScopedStore(useStorage(), useOpenProject().projectId);
}

/** Re-renders only when the selected value changes. */
export function useMarkEditor<Value>(select: (state: MarkEditorState) => Value): Value {
  return useStore(useMarkEditorStore(), select);
}
