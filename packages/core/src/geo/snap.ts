import { intersectsBounds } from './bounds.ts';
import { listPaths } from './geometry.ts';
import { getSegmentBounds } from './intersection.ts';
import { calculateScreenDistancePx, getBoundsAround } from './mercator.ts';
import { findNearestOnSegment } from './nearest.ts';
import { listSegments, type Segment } from './planar.ts';
import type { Camera, Geometry, Position } from './types.ts';

export const SNAP_TOLERANCE_PX = 16;

export interface Snap {
  kind: 'vertex' | 'edge';
  /** For a vertex, exactly its longitude and latitude. The target's altitude is not copied. */
  position: Position;
}

export interface SnapOptions {
  targets: readonly Geometry[];
  camera: Camera;
  tolerancePx?: number;
}

/** Returns the nearest vertex within the tolerance, else the nearest edge position, else null. */
export function findSnap(position: Position, options: SnapOptions): Snap | null {
  const { targets, camera, tolerancePx = SNAP_TOLERANCE_PX } = options;
  const searchBounds = getBoundsAround(position, tolerancePx, camera.zoom);
  // This runs on each frame of a drag, so only segments near the finger are projected.
  const segments = targets
    .flatMap(listPaths)
    .flatMap((path): Segment[] => listSegments(path.length === 1 ? [...path, ...path] : path))
    .filter((segment) => intersectsBounds(searchBounds, getSegmentBounds(segment)));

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
