import { buildBoundsTree, searchBoundsTree, type BoundsTree } from './bounds-tree.ts';
import { shiftBounds, wrapBounds } from './bounds.ts';
import { listPaths } from './geometry.ts';
import { getSegmentBounds } from './intersection.ts';
import { calculateScreenDistancePx, getBoundsAround } from './mercator.ts';
import { findNearestOnSegment } from './nearest.ts';
import { listEdges, type Segment } from './planar.ts';
import type { Bounds, Camera, Geometry, Position } from './types.ts';

const SNAP_TOLERANCE_PX = 16;

export interface Snap {
  kind: 'vertex' | 'edge';
  /** For a vertex, exactly its longitude and latitude. The target's altitude is not copied. */
  position: Position;
}

/** The targets' segments, or null when there are none. A point is a segment of no length. */
export type SnapIndex = BoundsTree<Segment> | null;

export interface SnapOptions {
  index: SnapIndex;
  camera: Camera;
  tolerancePx?: number;
}

/** Build it once for each set of targets, so that `findSnap` is cheap on every frame of a drag. */
export function buildSnapIndex(targets: readonly Geometry[]): SnapIndex {
  const segments = listEdges(targets.flatMap(listPaths));
  if (segments.length === 0) return null;
  return buildBoundsTree(segments, (segment) => wrapBounds(getSegmentBounds(segment)));
}

function searchSegments(index: SnapIndex, bounds: Bounds): Segment[] {
  if (index === null) return [];
  // Either the search box or a segment can continue past 180°.
  return [-360, 0, 360].flatMap((offsetDeg) =>
    searchBoundsTree(index, shiftBounds(wrapBounds(bounds), offsetDeg)),
  );
}

/** Returns the nearest vertex within the tolerance, else the nearest edge position, else null. */
export function findSnap(position: Position, options: SnapOptions): Snap | null {
  const { index, camera, tolerancePx = SNAP_TOLERANCE_PX } = options;
  const segments = searchSegments(index, getBoundsAround(position, tolerancePx, camera.zoom));

  function selectNearest(kind: Snap['kind'], candidates: Position[]): Snap | null {
    let snap: Snap | null = null;
    let minDistancePx = tolerancePx;
    for (const candidate of candidates) {
      const distancePx = calculateScreenDistancePx(position, candidate, camera.zoom);
      if (distancePx > minDistancePx) continue;
      minDistancePx = distancePx;
      snap = { kind, position: [candidate[0], candidate[1]] };
    }
    return snap;
  }

  const edgePositions = segments.map((segment) => findNearestOnSegment(segment, position));
  return selectNearest('vertex', segments.flat()) ?? selectNearest('edge', edgePositions);
}
