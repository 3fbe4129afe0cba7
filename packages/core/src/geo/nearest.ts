import { unwrapLongitude } from './angles.ts';
import { calculateBounds, getBoundsCenter } from './bounds.ts';
import { calculateDistanceM } from './distance.ts';
import { listPaths, listPolygons } from './geometry.ts';
import { projectToWorld, unprojectFromWorld } from './mercator.ts';
import {
  getNearestFraction,
  interpolatePoint,
  isInsideRing,
  listSegments,
  type Segment,
} from './planar.ts';
import type { Geometry, Position } from './types.ts';

export interface NearestPosition {
  position: Position;
  distanceM: number;
}

/** Treats the segment as the map draws it: straight in Web Mercator. */
export function findNearestOnSegment([start, end]: Segment, origin: Position): Position {
  const longitude = unwrapLongitude(origin[0], (start[0] + end[0]) / 2);
  const startPoint = projectToWorld(start);
  const endPoint = projectToWorld(end);
  const fraction = getNearestFraction(projectToWorld([longitude, origin[1]]), startPoint, endPoint);
  if (fraction === 0) return start;
  if (fraction === 1) return end;
  return unprojectFromWorld(interpolatePoint(startPoint, endPoint, fraction));
}

function isInsidePolygon(position: Position, [shell, ...holes]: Position[][]): boolean {
  if (shell === undefined) return false;
  const [centerLongitude] = getBoundsCenter(calculateBounds(shell));
  const unwrapped: Position = [unwrapLongitude(position[0], centerLongitude), position[1]];
  return isInsideRing(unwrapped, shell) && !holes.some((hole) => isInsideRing(unwrapped, hole));
}

/** Returns the position on `geometry` nearest to `origin`, which is `origin` inside a polygon. */
export function findNearestPosition(geometry: Geometry, origin: Position): NearestPosition {
  if (listPolygons(geometry).some((rings) => isInsidePolygon(origin, rings))) {
    return { position: origin, distanceM: 0 };
  }
  let nearest: NearestPosition | undefined;
  for (const path of listPaths(geometry)) {
    const candidates =
      path.length === 1
        ? path
        : listSegments(path).map((segment) => findNearestOnSegment(segment, origin));
    for (const position of candidates) {
      const distanceM = calculateDistanceM(origin, position);
      if (nearest === undefined || distanceM < nearest.distanceM) nearest = { position, distanceM };
    }
  }
  if (nearest === undefined) throw new RangeError('geometry must have at least one position');
  return nearest;
}
