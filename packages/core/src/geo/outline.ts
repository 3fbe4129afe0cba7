import { nodePaths } from './noding.ts';
import { splitPath } from './path-sections.ts';
import type { Steps } from './steps.ts';
import type { Position } from './types.ts';

/** A path is halved once it needs more splits than this, and more than it has vertices. */
const MIN_SPLIT_LIMIT = 500;

/** A vertex of the planar graph that a path forms. */
interface GraphNode {
  position: Position;
  neighbors: GraphNode[];
}

/** Returns the westernmost node of the graph, or undefined without a path. */
function* buildGraph(nodedPaths: readonly Position[][]): Steps<GraphNode | undefined> {
  const nodesByKey = new Map<string, GraphNode>();
  let westernmost: GraphNode | undefined;
  for (const path of nodedPaths) {
    let previous: GraphNode | undefined;
    for (const position of path) {
      const key = position.join();
      const node = nodesByKey.get(key) ?? { position, neighbors: [] };
      nodesByKey.set(key, node);
      if (previous && !node.neighbors.includes(previous)) {
        node.neighbors.push(previous);
        previous.neighbors.push(node);
      }
      if (!westernmost || position[0] < westernmost.position[0]) westernmost = node;
      previous = node;
      yield;
    }
  }
  return westernmost;
}

/** Takes the sharpest turn to the right. Without `previous`, it arrives from the west. */
function findNextNode(
  { position, neighbors }: GraphNode,
  previous?: GraphNode,
): GraphNode | undefined {
  const getAngleRad = (node: GraphNode): number =>
    Math.atan2(node.position[1] - position[1], node.position[0] - position[0]);
  neighbors.sort((first, second) => getAngleRad(first) - getAngleRad(second));
  const index = previous ? neighbors.indexOf(previous) + 1 : 0;
  return neighbors[index % neighbors.length];
}

/** Returns the nodes around the outside of the graph, counterclockwise from `start` back to it. */
function* traceOuterFace(start: GraphNode): Steps<GraphNode[]> {
  const face = [start];
  let node = start;
  let next = findNextNode(start);
  while (next) {
    face.push(next);
    [node, next] = [next, findNextNode(next, node)];
    if (node === start && next === face[1]) break;
    yield;
  }
  return face;
}

/**
 * A path can cross itself by the square of its length, as GPS jitter does during a long stop. Then
 * each half is first reduced to its own outer face, since nothing inside that can be on the outside.
 */
function* findOuterFace(path: readonly Position[]): Steps<GraphNode[]> {
  let nodedPaths = yield* nodePaths([path], Math.max(MIN_SPLIT_LIMIT, path.length));
  if (nodedPaths === null) {
    const faces: Position[][] = [];
    for (const half of splitPath(path, Math.floor(path.length / 2))) {
      faces.push((yield* findOuterFace(half)).map(({ position }) => position));
    }
    nodedPaths = yield* nodePaths(faces, Infinity);
  }
  const start = yield* buildGraph(nodedPaths ?? []);
  return start ? yield* traceOuterFace(start) : [];
}

/** Cuts off a closed ring each time that `face` returns to a node. */
function* splitIntoRings(face: readonly GraphNode[]): Steps<Position[][]> {
  const rings: Position[][] = [];
  const openPath: Position[] = [];
  const indexByNode = new Map<GraphNode, number>();
  for (const node of face) {
    const index = indexByNode.get(node);
    if (index === undefined) indexByNode.set(node, openPath.length);
    else rings.push(openPath.splice(index).concat([node.position]));
    openPath.push(node.position);
    yield;
  }
  return rings;
}

/**
 * Returns the outline of each region that the closed `path` encloses, with its holes filled.
 * Regions that meet at one position are separate, and a dead end gives a ring without area.
 */
export function* traceOutlines(path: readonly Position[]): Steps<Position[][]> {
  return yield* splitIntoRings(yield* findOuterFace(path));
}
