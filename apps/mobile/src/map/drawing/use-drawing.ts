import { listHandles, type SketchHandle } from '@offline-mapper/core/geo/sketch-handles.ts';
import {
  calculateSketchAreaM2,
  calculateSketchLengthInSteps,
} from '@offline-mapper/core/geo/sketch-measurements.ts';
import { convertToGeometry, countVertices, type Sketch } from '@offline-mapper/core/geo/sketch.ts';
import { findGeometryProblem, type GeometryProblem } from '@offline-mapper/core/geo/validity.ts';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useSteps } from '../../hooks/use-steps.ts';
import { useMapState } from '../map-context.ts';
import { useViewportArea } from '../viewport-area.ts';
import type { SketchStore } from './sketch-store.ts';

/** A larger shape is measured and redrawn when a drag ends, not on each of its frames. */
const MAX_LIVE_DRAG_VERTEX_COUNT = 150;

/** The area and the validity of a larger shape would stall each edit, so they wait for the save. */
const MAX_LIVE_CHECK_VERTEX_COUNT = 3000;

/** What is derived from a sketch store for the map and the panel. */
export interface Drawing {
  store: SketchStore;
  /** The sketch to show, which follows a drag unless it is too large. */
  sketch: Sketch;
  vertexCount: number;
  /** Null until a large shape is first measured. After an edit, it follows a moment later. */
  lengthM: number | null;
  /** Null for a shape that is too large to measure live, and for one whose edges cross. */
  areaM2: number | null;
  problem: GeometryProblem | null;
  /** The handles of `sketch`. Null when too many vertices are in view. */
  handles: SketchHandle[] | null;
  /** The handles as they were before a drag, so that the touched view stays mounted. */
  touchHandles: SketchHandle[] | null;
}

function analyzeSketch(sketch: Sketch): Pick<Drawing, 'vertexCount' | 'areaM2' | 'problem'> {
  const vertexCount = countVertices(sketch);
  if (vertexCount > MAX_LIVE_CHECK_VERTEX_COUNT)
    return { vertexCount, areaM2: null, problem: null };
  const problem = findGeometryProblem(convertToGeometry(sketch));
  const hasArea = problem === null || problem.position === null;
  return { vertexCount, problem, areaM2: hasArea ? calculateSketchAreaM2(sketch) : null };
}

export function useDrawing(store: SketchStore): Drawing {
  const { bounds } = useViewportArea();
  const zoom = useMapState((state) => state.settledCamera.zoom);
  const restingSketch = useStore(store, (state) => state.current.sketch);
  const draggedSketch = useStore(store, ({ drag }) =>
    drag && countVertices(drag.sketch) <= MAX_LIVE_DRAG_VERTEX_COUNT ? drag.sketch : null,
  );
  const sketch = draggedSketch ?? restingSketch;
  const analysis = useMemo(() => analyzeSketch(sketch), [sketch]);
  const { value: lengthM = null } = useSteps(
    useCallback(() => calculateSketchLengthInSteps(sketch), [sketch]),
    analysis.vertexCount,
  );
  const touchHandles = useMemo(
    () => listHandles(restingSketch, bounds, zoom),
    [restingSketch, bounds, zoom],
  );
  const handles = useMemo(
    () => (draggedSketch ? listHandles(draggedSketch, bounds, zoom) : touchHandles),
    [draggedSketch, bounds, zoom, touchHandles],
  );
  return { store, sketch, handles, touchHandles, lengthM, ...analysis };
}
