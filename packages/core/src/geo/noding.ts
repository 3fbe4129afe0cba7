import { buildBoundsTreeInSteps, findInOverlappingPairs } from './bounds-tree.ts';
import { countPathVertices } from './geometry.ts';
import { findCrossing, getSegmentBounds } from './intersection.ts';
import { isSamePosition, listSegments, removeRepeatedPositions, type Segment } from './planar.ts';
import { mapInSteps, type Steps } from './steps.ts';
import type { Position } from './types.ts';

/** About 0.1 mm. A power of two, so that positions on the grid are exact. */
const GRID_SIZE_DEG = 2 ** -30;

/** A rounded vertex bends its edges, which can then meet others. That ends within a few passes. */
const MAX_PASS_COUNT = 20;

interface Edge {
  segment: Segment;
  /** Where other edges meet this one between its ends. */
  splits: Position[];
}

function roundToGrid(position: Position): Position {
  return [
    Math.round(position[0] / GRID_SIZE_DEG) * GRID_SIZE_DEG,
    Math.round(position[1] / GRID_SIZE_DEG) * GRID_SIZE_DEG,
  ];
}

function addSplit({ segment, splits }: Edge, position: Position): void {
  if (isSamePosition(position, segment[0]) || isSamePosition(position, segment[1])) return;
  splits.push(position);
}

/** True when the segment passes through the grid cell around `position`, as in snap rounding. */
function passesThroughCell(segment: Segment, position: Position): boolean {
  const start = segment[0];
  const end = segment[1];
  const offsetX = position[0] - start[0];
  const offsetY = position[1] - start[1];
  const isInBounds = offsetX * (position[0] - end[0]) <= 0 && offsetY * (position[1] - end[1]) <= 0;
  if (!isInBounds) return false;
  const width = end[0] - start[0];
  const height = end[1] - start[1];
  const maxCrossProduct = (GRID_SIZE_DEG * (Math.abs(width) + Math.abs(height))) / 2;
  return Math.abs(offsetX * height - offsetY * width) < maxCrossProduct;
}

/** Returns the number of splits that it added. */
function addSplits(first: Edge, second: Edge): number {
  const previousCount = first.splits.length + second.splits.length;
  for (const end of second.segment) if (passesThroughCell(first.segment, end)) addSplit(first, end);
  for (const end of first.segment)
    if (passesThroughCell(second.segment, end)) addSplit(second, end);
  // Existing vertices come first, or nearly parallel edges would cross again after each rounding.
  const hasNewSplits = first.splits.length + second.splits.length > previousCount;
  const crossing = hasNewSplits ? null : findCrossing(first.segment, second.segment);
  if (crossing !== null) {
    addSplit(first, roundToGrid(crossing));
    addSplit(second, roundToGrid(crossing));
  }
  return first.splits.length + second.splits.length - previousCount;
}

/** Returns the edge's splits from its start on, followed by its end. */
function listEdgePositions({ segment, splits }: Edge): Position[] {
  const [start, end] = segment;
  const getOffset = (position: Position): number =>
    (position[0] - start[0]) * (end[0] - start[0]) + (position[1] - start[1]) * (end[1] - start[1]);
  splits.sort((first, second) => getOffset(first) - getOffset(second));
  return removeRepeatedPositions([...splits, end]);
}

/** Returns null when the edges need more than `maxSplitCount` splits. */
function* splitEdges(
  paths: readonly Position[][],
  maxSplitCount: number,
): Steps<Position[][] | null> {
  const edgeLists: Edge[][] = [];
  for (const path of paths) {
    edgeLists.push(yield* mapInSteps(listSegments(path), (segment) => ({ segment, splits: [] })));
  }
  const tree = yield* buildBoundsTreeInSteps(edgeLists.flat(), ({ segment }) =>
    getSegmentBounds(segment),
  );
  let splitCount = 0;
  // Without a result, the search visits every pair.
  yield* findInOverlappingPairs(tree, (first, second) => {
    splitCount += addSplits(first, second);
    return splitCount > maxSplitCount ? splitCount : null;
  });
  if (splitCount > maxSplitCount) return null;
  const splitPaths: Position[][] = [];
  for (const edges of edgeLists) {
    const splitPath = edges.slice(0, 1).map(({ segment }) => segment[0]);
    for (const edge of edges) {
      splitPath.push(...listEdgePositions(edge));
      yield;
    }
    splitPaths.push(splitPath);
  }
  return splitPaths;
}

/**
 * Returns `paths` on a fine grid, with a vertex wherever two edges meet. Returns null when one pass
 * would add more than `maxSplitCount` vertices.
 */
export function* nodePaths(
  paths: readonly (readonly Position[])[],
  maxSplitCount: number,
): Steps<Position[][] | null> {
  let nodedPaths: Position[][] = [];
  for (const path of paths) {
    const roundedPath = removeRepeatedPositions(yield* mapInSteps(path, roundToGrid));
    if (roundedPath.length > 1) nodedPaths.push(roundedPath);
  }
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT && nodedPaths.length > 0; passIndex++) {
    const splitPaths: Position[][] | null = yield* splitEdges(nodedPaths, maxSplitCount);
    if (splitPaths === null) return null;
    if (countPathVertices(splitPaths) === countPathVertices(nodedPaths)) break;
    nodedPaths = splitPaths;
  }
  return nodedPaths;
}
