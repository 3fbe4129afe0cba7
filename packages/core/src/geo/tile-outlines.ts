import type { PlanePoint } from './planar.ts';
import { STEP_EDGE_COUNT, type Steps } from './steps.ts';
import type { Seam, Tile } from './tiled-union.ts';

/*
 * Where a region continues across a seam, the tiles on its two sides have edges on the seam that
 * run in opposite directions. Cancelling those leaves the outlines of the whole region.
 */

/** A vertex of the directed graph of the remaining edges. */
interface GraphNode {
  point: PlanePoint;
  successors: GraphNode[];
  /** The node's index in the path that is being traced. */
  pathIndex: number | null;
}

type Graph = Map<string, GraphNode>;

interface SeamEdges extends Seam {
  /** By coordinate along the seam: the number of edges that start there, less those that end. */
  balances: Map<number, number>;
}

function getNode(graph: Graph, point: PlanePoint): GraphNode {
  const key = `${point.x},${point.y}`;
  const node = graph.get(key) ?? { point, successors: [], pathIndex: null };
  graph.set(key, node);
  return node;
}

function addEdge(graph: Graph, start: PlanePoint, end: PlanePoint): void {
  getNode(graph, start).successors.push(getNode(graph, end));
}

function addBalance({ axis, balances }: SeamEdges, point: PlanePoint, change: number): void {
  const coordinate = axis === 'x' ? point.y : point.x;
  balances.set(coordinate, (balances.get(coordinate) ?? 0) + change);
}

function addOutlineEdges(graph: Graph, outline: PlanePoint[], seams: readonly SeamEdges[]): void {
  for (const [index, end] of outline.entries()) {
    const start = outline.at(index - 1) ?? end;
    const isAlongAxis = start.x === end.x || start.y === end.y;
    const seam =
      isAlongAxis &&
      seams.find(({ axis, offset }) => start[axis] === offset && end[axis] === offset);
    if (seam) {
      addBalance(seam, start, 1);
      addBalance(seam, end, -1);
    } else {
      addEdge(graph, start, end);
    }
  }
}

/** Adds the stretches of the seam that have the region on one side only. */
function addUncancelledEdges(graph: Graph, { axis, offset, balances }: SeamEdges): void {
  let forwardEdgeCount = 0;
  let previous: PlanePoint | undefined;
  for (const coordinate of Float64Array.from(balances.keys()).sort()) {
    const point = axis === 'x' ? { x: offset, y: coordinate } : { x: coordinate, y: offset };
    if (previous && forwardEdgeCount > 0) addEdge(graph, previous, point);
    if (previous && forwardEdgeCount < 0) addEdge(graph, point, previous);
    forwardEdgeCount += balances.get(coordinate) ?? 0;
    previous = point;
  }
}

function* addTileEdges(graph: Graph, tile: Tile, outerSeams: readonly SeamEdges[]): Steps<void> {
  for (const outline of tile.outlines) addOutlineEdges(graph, outline, outerSeams);
  yield;
  if (tile.halves === null) return;
  const seam: SeamEdges = { ...tile.halves.seam, balances: new Map() };
  yield* addTileEdges(graph, tile.halves.lower, [seam, ...outerSeams]);
  yield* addTileEdges(graph, tile.halves.upper, [seam, ...outerSeams]);
  addUncancelledEdges(graph, seam);
}

/** Uses up the edges from `start`, and cuts off an outline at each return to a node. */
function* traceFromNode(start: GraphNode, outlines: PlanePoint[][]): Steps<void> {
  const path: GraphNode[] = [];
  for (let node: GraphNode | undefined = start; node; node = node.successors.pop()) {
    if (node.pathIndex !== null) {
      const cycle = path.splice(node.pathIndex);
      for (const cycleNode of cycle) cycleNode.pathIndex = null;
      outlines.push(cycle.map(({ point }) => point));
    }
    node.pathIndex = path.length;
    path.push(node);
    if (path.length % STEP_EDGE_COUNT === 1) yield;
  }
  start.pathIndex = null;
}

/** Returns the shells and holes of the union that `tile` holds, without its seams. */
export function* traceTileOutlines(tile: Tile): Steps<PlanePoint[][]> {
  const graph: Graph = new Map();
  yield* addTileEdges(graph, tile, []);
  const outlines: PlanePoint[][] = [];
  for (const node of graph.values()) {
    if (node.successors.length > 0) yield* traceFromNode(node, outlines);
  }
  return outlines;
}
