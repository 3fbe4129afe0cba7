import { selectVertex, addVertex, deleteVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import {
  countVertices,
  getActiveVertex,
  getSelectedVertex,
  isSameVertex,
  type Sketch,
  type VertexRef,
} from '@offline-mapper/core/geo/sketch.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { createStore, type StoreApi } from 'zustand';

/** Each step keeps a copy of the edited path's array, which matters for a very large shape. */
const MAX_UNDO_COUNT = 100;

export interface SketchSnapshot {
  sketch: Sketch;
  /** The worst accuracy of the fixes that gave the vertices. Null once one is placed by hand. */
  accuracyM: number | null;
  /** False for a shape that is still as it was stored. */
  isEdited: boolean;
}

/** The sketch as it would be if the finger lifted now. `ref` is the vertex under the finger. */
export interface SketchDrag {
  sketch: Sketch;
  ref: VertexRef;
}

export interface SketchState {
  current: SketchSnapshot;
  undoStack: SketchSnapshot[];
  redoStack: SketchSnapshot[];
  drag: SketchDrag | null;
  /** Records one undo step. Without `accuracyM` it counts as a manual edit. */
  editSketch: (update: (sketch: Sketch) => Sketch, accuracyM?: number | null) => void;
  /** Replaces the result of the latest step. */
  amendSketch: (sketch: Sketch, accuracyM: number | null) => void;
  /** Adds a vertex, or moves a single point, to a position that the GPS measured. */
  addMeasuredVertex: (position: Position, accuracyM: number | null) => void;
  removeActiveVertex: () => void;
  /** Not an undo step. */
  toggleSelection: (ref: VertexRef) => void;
  undo: () => void;
  redo: () => void;
}

export type SketchStore = StoreApi<SketchState>;

function combineAccuracy(previous: SketchSnapshot, accuracyM: number | null): number | null {
  const { sketch } = previous;
  const isSinglePoint = sketch.geometryType === 'point' && !sketch.isMultipart;
  if (isSinglePoint || countVertices(sketch) === 0) return accuracyM;
  if (previous.accuracyM === null || accuracyM === null) return null;
  return Math.max(previous.accuracyM, accuracyM);
}

/** Holds one drawing with its undo history. `onChange` gets each edit, undo and redo. */
export function createSketchStore(
  initial: SketchSnapshot,
  onChange?: (snapshot: SketchSnapshot) => void,
): SketchStore {
  return createStore<SketchState>((set, get) => {
    function applyStep(step: Pick<SketchState, 'current' | 'undoStack' | 'redoStack'>): void {
      set({ ...step, drag: null });
      onChange?.(step.current);
    }

    return {
      current: initial,
      undoStack: [],
      redoStack: [],
      drag: null,
      editSketch(update, accuracyM = null) {
        const { current, undoStack } = get();
        applyStep({
          current: { sketch: update(current.sketch), accuracyM, isEdited: true },
          undoStack: [...undoStack, current].slice(-MAX_UNDO_COUNT),
          redoStack: [],
        });
      },
      amendSketch(sketch, accuracyM) {
        const current = { sketch, accuracyM, isEdited: true };
        applyStep({ current, undoStack: get().undoStack, redoStack: [] });
      },
      addMeasuredVertex(position, accuracyM) {
        const { current, editSketch } = get();
        editSketch((sketch) => addVertex(sketch, position), combineAccuracy(current, accuracyM));
      },
      removeActiveVertex() {
        const { current, editSketch } = get();
        const ref = getActiveVertex(current.sketch);
        if (ref) editSketch((sketch) => deleteVertex(sketch, ref), current.accuracyM);
      },
      toggleSelection(ref) {
        const { current } = get();
        const isSelected = isSameVertex(ref, getSelectedVertex(current.sketch));
        const sketch = selectVertex(current.sketch, isSelected ? null : ref);
        set({ current: { ...current, sketch } });
      },
      undo() {
        const { current, undoStack, redoStack } = get();
        const previous = undoStack.at(-1);
        if (previous === undefined) return;
        applyStep({
          current: previous,
          undoStack: undoStack.slice(0, -1),
          redoStack: [...redoStack, current],
        });
      },
      redo() {
        const { current, undoStack, redoStack } = get();
        const next = redoStack.at(-1);
        if (next === undefined) return;
        applyStep({
          current: next,
          undoStack: [...undoStack, current],
          redoStack: redoStack.slice(0, -1),
        });
      },
    };
  });
}
