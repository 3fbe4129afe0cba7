import { unwrapLongitude } from './angles.ts';
import { getBoundsCenter } from './bounds.ts';
import { calculateDistanceM, calculateMinDistanceM } from './distance.ts';
import { listPaths, listPolygons } from './geometry.ts';
import { projectToWorld, unprojectFromWorld } from './mercator.ts';
import { calculatePathBounds, listPathSections } from './path-sections.ts';
import {
  countEastwardCrossings,
  getNearestFraction,
  interpolatePoint,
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

/** Like `isInsideRing`, but reads only the sections at the position's latitude. */
export function isInsideSections(position: Position, ring: readonly Position[]): boolean {
  const crossingCount = listPathSections(ring)
    .filter(({ bounds }) => bounds[1] <= position[1] && bounds[3] >= position[1])
    .reduce((count, { positions }) => count + countEastwardCrossings(position, positions), 0);
  return crossingCount % 2 === 1;
}

function isInsideRings(position: Position, [shell, ...holes]: Position[][]): boolean {
  if (shell === undefined) return false;
  const [centerLongitude] = getBoundsCenter(calculatePathBounds([shell]));
  const unwrapped: Position = [unwrapLongitude(position[0], centerLongitude), position[1]];
  return (
    isInsideSections(unwrapped, shell) && !holes.some((hole) => isInsideSections(unwrapped, hole))
  );
}

/** False for points and lines. A position on the boundary gives either result. */
export function isInsideGeometry(position: Position, geometry: Geometry): boolean {
  return listPolygons(geometry).some((rings) => isInsideRings(position, rings));
}

/** Returns the position on `geometry` nearest to `origin`, which is `origin` inside a polygon. */
export function findNearestPosition(geometry: Geometry, origin: Position): NearestPosition {
  if (isInsideGeometry(origin, geometry)) return { position: origin, distanceM: 0 };
  const sections = listPaths(geometry)
    .flatMap(listPathSections)
    .map(({ positions, bounds }) => ({
      positions,
      minDistanceM: calculateMinDistanceM(origin, bounds),
    }))
    .sort((first, second) => first.minDistanceM - second.minDistanceM);
  let nearest: NearestPosition | undefined;
  for (const { positions, minDistanceM } of sections) {
    if (nearest !== undefined && minDistanceM > nearest.distanceM) break;
    const candidates =
      positions.length === 1
        ? positions
        : listSegments(positions).map((segment) => findNearestOnSegment(segment, origin));
    for (const position of candidates) {
      const distanceM = calculateDistanceM(origin, position);
      if (nearest === undefined || distanceM < nearest.distanceM) nearest = { position, distanceM };
    }
  }
  if (nearest === undefined) throw new RangeError('geometry must have at least one position');
  return nearest;
}
