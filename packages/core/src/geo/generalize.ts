import { mapPaths } from './geometry.ts';
import type { Bounds, Geometry, Position } from './types.ts';

/** Returns one bit for each side of `bounds` that `position` lies beyond (Cohen-Sutherland). */
function getOutcode([longitude, latitude]: Position, [west, south, east, north]: Bounds): number {
  return (
    (longitude < west ? 1 : 0) |
    (longitude > east ? 2 : 0) |
    (latitude < south ? 4 : 0) |
    (latitude > north ? 8 : 0)
  );
}

function generalizePath(path: Position[], bounds: Bounds, toleranceDeg: number): Position[] {
  const keptPositions: Position[] = [];
  for (const [index, position] of path.entries()) {
    const previous = keptPositions.at(-1);
    const next = path[index + 1];
    if (previous && next) {
      const isTooClose =
        Math.abs(position[0] - previous[0]) < toleranceDeg &&
        Math.abs(position[1] - previous[1]) < toleranceDeg;
      const sharedOutcode =
        getOutcode(previous, bounds) & getOutcode(position, bounds) & getOutcode(next, bounds);
      if (isTooClose || sharedOutcode !== 0) continue;
    }
    keptPositions.push(position);
  }
  return keptPositions;
}

/**
 * Drops the vertices that do not change how `geometry` looks inside `bounds`: those within
 * `toleranceDeg` of the previous one, and those in a run beyond one side. For display only.
 */
export function generalizeGeometry(
  geometry: Geometry,
  bounds: Bounds,
  toleranceDeg: number,
): Geometry {
  return mapPaths(geometry, (path) => generalizePath(path, bounds, toleranceDeg));
}
