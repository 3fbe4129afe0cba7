import { projectToLocal } from './local-plane.ts';
import { calculatePlaneDistance, getNearestFraction, interpolatePoint } from './planar.ts';
import type { Position } from './types.ts';

const SEGMENT_START = { x: 0, y: 0 };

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
  const segmentEnd = projectToLocal(end, start);
  let splitIndex: number | null = null;
  let maxDistanceM = toleranceM;
  path.slice(startIndex + 1, endIndex).forEach((position, offset) => {
    const point = projectToLocal(position, start);
    const fraction = getNearestFraction(point, SEGMENT_START, segmentEnd);
    const nearest = interpolatePoint(SEGMENT_START, segmentEnd, fraction);
    const distanceM = calculatePlaneDistance(point, nearest);
    if (distanceM > maxDistanceM) {
      maxDistanceM = distanceM;
      splitIndex = startIndex + 1 + offset;
    }
  });
  return splitIndex;
}

/** Douglas-Peucker. Keeps both ends, and returns the input's own positions. */
export function simplifyPath(path: readonly Position[], toleranceM: number): Position[] {
  const keptIndexes = new Set([0, path.length - 1]);
  const pendingRanges: [number, number][] = [[0, path.length - 1]];
  for (let range = pendingRanges.pop(); range; range = pendingRanges.pop()) {
    const splitIndex = findSplitIndex(path, range, toleranceM);
    if (splitIndex === null) continue;
    keptIndexes.add(splitIndex);
    pendingRanges.push([range[0], splitIndex], [splitIndex, range[1]]);
  }
  return path.filter((_, index) => keptIndexes.has(index));
}
