import { generalizeForViewInSteps } from '@offline-mapper/core/geo/generalize-view.ts';
import { serializeGeometryInSteps } from '@offline-mapper/core/geo/geometry-json.ts';
import { getDegreesPerPixel } from '@offline-mapper/core/geo/mercator.ts';
import { listAdjacentPositions } from '@offline-mapper/core/geo/sketch-handles.ts';
import {
  getActiveVertex,
  getVertex,
  isSameVertex,
  listDisplayGeometries,
  type Sketch,
} from '@offline-mapper/core/geo/sketch.ts';
import { findSnap, type SnapIndex } from '@offline-mapper/core/geo/snap.ts';
import type { Steps } from '@offline-mapper/core/geo/steps.ts';
import type { Geometry, Position } from '@offline-mapper/core/geo/types.ts';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useSteps } from '../../hooks/use-steps.ts';
import { useServices } from '../../services/context.ts';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { useMapLayerGroup, useMapState } from '../map-context.ts';
import { buildSelectionGroup } from '../style/selection.ts';
import { useViewportArea, type ViewportArea } from '../viewport-area.ts';
import { buildCueGroup, buildHandleGroup, buildLengthLabelGroup } from './sketch-style.ts';
import type { Drawing } from './use-drawing.ts';

/** A vertex this near to a target lies on it. */
const SNAPPED_TOLERANCE_PX = 0.05;

/** A smaller shape is sent whole, so that it stays right while the map pans or zooms. */
const MAX_UNGENERALIZED_VERTEX_COUNT = 2000;

const EMPTY_SHAPE_GROUP = buildSelectionGroup('sketch', []);

/** The handles draw the vertices of lines and polygons. */
function listShapes(sketch: Sketch): Geometry[] {
  const geometries = listDisplayGeometries(sketch);
  return geometries.filter(({ type }) => type !== 'Point' || sketch.geometryType === 'point');
}

function* buildShapeGroup(shapes: Geometry[], area: ViewportArea | null): Steps<MapLayerGroup> {
  if (area === null) return buildSelectionGroup('sketch', shapes);
  const toleranceDeg = getDegreesPerPixel(area.zoom + 1);
  const generalizedShapes: Geometry[] = [];
  for (const shape of shapes) {
    const generalizedShape = yield* generalizeForViewInSteps(shape, area.bounds, toleranceDeg);
    // The group then finds the text cached.
    yield* serializeGeometryInSteps(generalizedShape);
    generalizedShapes.push(generalizedShape);
  }
  return buildSelectionGroup('sketch', generalizedShapes);
}

interface SketchLayersProps {
  drawing: Drawing;
  snapIndex: SnapIndex;
}

/** Draws the sketch and its handles in the map itself, so that they move with it without lag. */
export function SketchLayers({ drawing, snapIndex }: SketchLayersProps): null {
  const { store, sketch, handles, problem, vertexCount } = drawing;
  const { device } = useServices();
  const formatter = useFormatter();
  const viewportArea = useViewportArea();
  const area = vertexCount > MAX_UNGENERALIZED_VERTEX_COUNT ? viewportArea : null;
  const camera = useMapState((state) => state.settledCamera);
  const drag = useStore(store, (state) => state.drag);
  const activeRef = useMemo(() => drag?.ref ?? getActiveVertex(sketch), [drag?.ref, sketch]);
  const activePosition = activeRef && getVertex(drag?.sketch ?? sketch, activeRef);
  const snapOptions = { index: snapIndex, camera, tolerancePx: SNAPPED_TOLERANCE_PX };
  const snapPosition: Position | null =
    activePosition && findSnap(activePosition, snapOptions) ? activePosition : null;
  const problemPosition = problem?.position ?? null;

  const shapes = useMemo(() => listShapes(sketch), [sketch]);
  // The group exists from the first render on, so that it lies below the handles.
  const { value: shapeGroup = EMPTY_SHAPE_GROUP } = useSteps(
    useCallback(() => buildShapeGroup(shapes, area), [shapes, area]),
    vertexCount,
  );
  const activeGroup = useMemo(() => {
    const geometries: Geometry[] = [];
    if (activePosition) geometries.push({ type: 'Point', coordinates: activePosition });
    // A large shape rests during a drag, and only the edges at the vertex follow the finger.
    const edges =
      drag && drag.sketch !== sketch ? listAdjacentPositions(drag.sketch, drag.ref) : [];
    if (edges.length > 1) geometries.push({ type: 'LineString', coordinates: edges });
    return buildSelectionGroup('sketch-active', geometries);
  }, [activePosition, drag, sketch]);
  const handleGroup = useMemo(() => {
    const inactiveHandles = handles?.filter(
      ({ kind, ref }) => kind === 'midpoint' || !isSameVertex(ref, activeRef),
    );
    return buildHandleGroup(inactiveHandles ?? []);
  }, [handles, activeRef]);
  const labelGroup = useMemo(
    () => buildLengthLabelGroup(handles ?? [], formatter),
    [handles, formatter],
  );
  const cueGroup = useMemo(
    () => buildCueGroup({ snap: snapPosition, problem: problemPosition }),
    [snapPosition, problemPosition],
  );
  useMapLayerGroup('tool', shapeGroup);
  useMapLayerGroup('tool', handleGroup);
  useMapLayerGroup('tool', activeGroup);
  useMapLayerGroup('tool', labelGroup);
  useMapLayerGroup('tool', cueGroup);

  // The finger hides the ring, so a snap during a drag is also felt.
  const isDragSnapped = drag !== null && snapPosition !== null;
  useEffect(() => {
    if (isDragSnapped) device.playHaptic('selection');
  }, [isDragSnapped, device]);

  return null;
}
