import { getGeometryType, listPaths, mapPaths } from './geometry.ts';
import { listPathSections } from './path-sections.ts';
import { STEP_EDGE_COUNT, type Steps } from './steps.ts';
import type { Bounds, Geometry, Position } from './types.ts';

/** Returns one bit for each side of `bounds` that `position` lies beyond (Cohen-Sutherland). */
function getOutcode(position: Position, bounds: Bounds): number {
  return (
    (position[0] < bounds[0] ? 1 : position[0] > bounds[2] ? 2 : 0) |
    (position[1] < bounds[1] ? 4 : position[1] > bounds[3] ? 8 : 0)
  );
}

/** Reduces each section that lies beyond one side of `bounds` to its ends, without reading it. */
function dropHiddenSections(path: Position[], bounds: Bounds): Position[] {
  const keptPositions = path.slice(0, 1);
  for (const section of listPathSections(path)) {
    const [west, south, east, north] = section.bounds;
    const isHidden = (getOutcode([west, south], bounds) & getOutcode([east, north], bounds)) !== 0;
    keptPositions.push(...section.positions.slice(isHidden ? -1 : 1));
  }
  return keptPositions;
}

function* generalizePath(
  path: Position[],
  bounds: Bounds,
  toleranceDeg: number,
): Steps<Position[]> {
  let [previous] = path;
  if (previous === undefined) return [];
  let previousOutcode = getOutcode(previous, bounds);
  const keptPositions = [previous];
  for (let index = 1; index < path.length; index++) {
    if (index % STEP_EDGE_COUNT === 0) yield;
    const position: Position = path[index] ?? previous;
    const next = path[index + 1];
    const isTooClose =
      Math.abs(position[0] - previous[0]) < toleranceDeg &&
      Math.abs(position[1] - previous[1]) < toleranceDeg;
    if (next && isTooClose) continue;
    const outcode = getOutcode(position, bounds);
    if (next && (previousOutcode & outcode & getOutcode(next, bounds)) !== 0) continue;
    keptPositions.push(position);
    previous = position;
    previousOutcode = outcode;
  }
  return keptPositions;
}

/**
 * Drops the vertices that do not change how `geometry` looks inside `bounds`: those within
 * `toleranceDeg` of the previous one, and those in a run beyond one side. For display only.
 */
export function* generalizeGeometryInSteps(
  geometry: Geometry,
  bounds: Bounds,
  toleranceDeg: number,
): Steps<Geometry> {
  if (getGeometryType(geometry) === 'point') return geometry;
  const generalizedPaths = new Map<Position[], Position[]>();
  for (const path of listPaths(geometry)) {
    yield;
    const visiblePath = dropHiddenSections(path, bounds);
    generalizedPaths.set(path, yield* generalizePath(visiblePath, bounds, toleranceDeg));
  }
  return mapPaths(geometry, (path) => generalizedPaths.get(path) ?? path);
}
