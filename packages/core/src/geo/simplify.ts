import { unwrapLongitude } from './angles.ts';
import { METERS_PER_DEGREE } from './distance.ts';
import { getMetersPerLongitudeDegree, projectToLocal } from './local-plane.ts';
import { splitPath } from './path-sections.ts';
import { runSteps, STEP_EDGE_COUNT, type Steps } from './steps.ts';
import type { Position } from './types.ts';

/** On a zigzag, each split removes one edge from a range, so long ranges are read many times. */
const LONG_RANGE_EDGE_COUNT = 100;

/** Returns the index of the position farthest from the range's chord, if beyond `toleranceM`. */
function findSplitIndex(
  path: readonly Position[],
  [startIndex, endIndex]: [number, number],
  toleranceM: number,
): number | null {
  const start = path[startIndex];
  const end = path[endIndex];
  if (start === undefined || end === undefined) return null;
  // Each chord has its own plane, so the scale stays right on a path that spans many latitudes.
  const chord = projectToLocal(end, start);
  const squaredChordM2 = chord.x * chord.x + chord.y * chord.y;
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(start);
  let splitIndex: number | null = null;
  let maxSquaredDistanceM2 = toleranceM * toleranceM;
  // This loop visits each position many times, so it allocates nothing.
  for (let index = startIndex + 1; index < endIndex; index++) {
    const position = path[index] ?? start;
    const x = (unwrapLongitude(position[0], start[0]) - start[0]) * metersPerLongitudeDegree;
    const y = (position[1] - start[1]) * METERS_PER_DEGREE;
    const projection = x * chord.x + y * chord.y;
    const fraction =
      projection <= 0 ? 0 : projection >= squaredChordM2 ? 1 : projection / squaredChordM2;
    const offsetX = x - fraction * chord.x;
    const offsetY = y - fraction * chord.y;
    const squaredDistanceM2 = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistanceM2 > maxSquaredDistanceM2) {
      maxSquaredDistanceM2 = squaredDistanceM2;
      splitIndex = index;
    }
  }
  return splitIndex;
}

function* runDouglasPeucker(path: readonly Position[], toleranceM: number): Steps<Position[]> {
  const keptIndexes = new Set([0, path.length - 1]);
  const pendingRanges: [number, number][] = [[0, path.length - 1]];
  for (let range = pendingRanges.pop(); range; range = pendingRanges.pop()) {
    if (range[1] - range[0] > LONG_RANGE_EDGE_COUNT) yield;
    const splitIndex = findSplitIndex(path, range, toleranceM);
    if (splitIndex === null) continue;
    keptIndexes.add(splitIndex);
    pendingRanges.push([range[0], splitIndex], [splitIndex, range[1]]);
  }
  return path.filter((_, index) => keptIndexes.has(index));
}

/** Keeps both ends, and returns the input's own positions. */
export function simplifyPath(path: readonly Position[], toleranceM: number): Position[] {
  return runSteps(runDouglasPeucker(path, toleranceM));
}

/** Like `simplifyPath`, but also keeps the position at which each step ends. */
export function* simplifyPathInSteps(
  path: readonly Position[],
  toleranceM: number,
): Steps<Position[]> {
  const simplifiedPath = path.slice(0, 1);
  for (const part of splitPath(path, STEP_EDGE_COUNT)) {
    simplifiedPath.push(...(yield* runDouglasPeucker(part, toleranceM)).slice(1));
    yield;
  }
  return simplifiedPath;
}
