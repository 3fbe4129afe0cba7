import { buildBoundsTreeInSteps, findInOverlappingPairs } from './bounds-tree.ts';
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

function addSplits(first: Edge, second: Edge): void {
  const previousCount = first.splits.length + second.splits.length;
  for (const end of second.segment) if (passesThroughCell(first.segment, end)) addSplit(first, end);
  for (const end of first.segment)
    if (passesThroughCell(second.segment, end)) addSplit(second, end);
  // Existing vertices come first, or nearly parallel edges would cross again after each rounding.
  if (first.splits.length + second.splits.length > previousCount) return;
  const crossing = findCrossing(first.segment, second.segment);
  if (crossing === null) return;
  addSplit(first, roundToGrid(crossing));
  addSplit(second, roundToGrid(crossing));
}

/** Returns the edge's splits from its start on, followed by its end. */
function listEdgePositions({ segment, splits }: Edge): Position[] {
  const [start, end] = segment;
  const getOffset = (position: Position): number =>
    (position[0] - start[0]) * (end[0] - start[0]) + (position[1] - start[1]) * (end[1] - start[1]);
  splits.sort((first, second) => getOffset(first) - getOffset(second));
  return removeRepeatedPositions([...splits, end]);
}

function* splitEdges(path: readonly Position[]): Steps<Position[]> {
  const edges = yield* mapInSteps(listSegments(path), (segment): Edge => ({ segment, splits: [] }));
  const tree = yield* buildBoundsTreeInSteps(edges, ({ segment }) => getSegmentBounds(segment));
  yield* findInOverlappingPairs(tree, (first, second) => {
    addSplits(first, second);
    // Without a result, the search visits every pair.
    return null;
  });
  const splitPath = path.slice(0, 1);
  for (const edge of edges) {
    splitPath.push(...listEdgePositions(edge));
    yield;
  }
  return splitPath;
}

/** Returns `path` on a fine grid, with a vertex wherever two of its edges meet. */
export function* nodePath(path: readonly Position[]): Steps<Position[]> {
  let nodedPath = removeRepeatedPositions(yield* mapInSteps(path, roundToGrid));
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT && nodedPath.length > 1; passIndex++) {
    const previousLength = nodedPath.length;
    nodedPath = yield* splitEdges(nodedPath);
    if (nodedPath.length === previousLength) break;
  }
  return nodedPath;
}
