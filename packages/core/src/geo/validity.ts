import {
  buildBoundsTreeInSteps,
  findInOverlappingPairs,
  searchBoundsTree,
  type BoundsTree,
} from './bounds-tree.ts';
import { getGeometryType, listPaths, listPolygons, MIN_VERTEX_COUNT } from './geometry.ts';
import { findIntersection, getSegmentBounds } from './intersection.ts';
import {
  closeRing,
  crossesEastwardRay,
  isSamePosition,
  listSegments,
  openRing,
  removeRepeatedPositions,
  type Segment,
} from './planar.ts';
import { mapInSteps, runSteps, runStepsAsync, type Steps } from './steps.ts';
import type { Geometry, Position } from './types.ts';

export type GeometryProblemKind =
  | 'too_few_vertices'
  | 'zero_area'
  | 'self_intersection'
  | 'hole_outside_shell'
  | 'hole_crosses_shell'
  | 'holes_overlap';

export interface GeometryProblem {
  kind: GeometryProblemKind;
  /** Where to mark the problem, or null when it concerns a whole path. */
  position: Position | null;
}

interface Ring {
  /** Unique within the geometry. */
  id: number;
  partIndex: number;
  isHole: boolean;
  /** Open, and without consecutive repeats. */
  vertices: Position[];
}

interface Edge {
  ring: Ring;
  index: number;
  segment: Segment;
}

/** About 0.1 mm: decimal coordinates on one line are not exactly collinear in binary. */
const COLLINEAR_TOLERANCE_DEG = 1e-9;

/** Geometries are never changed in place, and the editor and the save both check the same one. */
const problemByGeometry = new WeakMap<Geometry, GeometryProblem | null>();

function hasDistinctPositions(path: readonly Position[], minCount: number): boolean {
  const distinctPositions: Position[] = [];
  for (const position of path) {
    if (distinctPositions.some((other) => isSamePosition(other, position))) continue;
    distinctPositions.push(position);
    if (distinctPositions.length >= minCount) return true;
  }
  return false;
}

function isCollinear({ vertices }: Ring): boolean {
  const [originX = 0, originY = 0] = vertices[0] ?? [];
  let axis = { x: 0, y: 0, squaredLength: 0 };
  for (const vertex of vertices) {
    const x = vertex[0] - originX;
    const y = vertex[1] - originY;
    const squaredLength = x * x + y * y;
    if (squaredLength > axis.squaredLength) axis = { x, y, squaredLength };
  }
  const maxCrossProduct = COLLINEAR_TOLERANCE_DEG * Math.sqrt(axis.squaredLength);
  return vertices.every(
    (vertex) =>
      Math.abs((vertex[0] - originX) * axis.y - (vertex[1] - originY) * axis.x) <= maxCrossProduct,
  );
}

function* listRings(geometry: Geometry): Steps<Ring[]> {
  const rings: Ring[] = [];
  for (const [partIndex, paths] of listPolygons(geometry).entries()) {
    for (const [pathIndex, path] of paths.entries()) {
      const vertices = openRing(removeRepeatedPositions(path));
      rings.push({ id: rings.length, partIndex, isHole: pathIndex > 0, vertices });
      yield;
    }
  }
  return rings;
}

function* indexEdges(rings: readonly Ring[]): Steps<BoundsTree<Edge>> {
  const edgeLists: Edge[][] = [];
  for (const ring of rings) {
    const segments = listSegments(closeRing(ring.vertices));
    edgeLists.push(yield* mapInSteps(segments, (segment, index) => ({ ring, index, segment })));
  }
  return yield* buildBoundsTreeInSteps(edgeLists.flat(), (edge) => getSegmentBounds(edge.segment));
}

function areAdjacent(first: Edge, second: Edge): boolean {
  if (first.ring !== second.ring) return false;
  const indexDelta = second.index - first.index;
  return indexDelta === 1 || indexDelta === first.ring.vertices.length - 1;
}

/** Takes consecutive edges. Rounding keeps each difference's sign, so a reversal is never missed. */
function formsAcuteAngle(first: Segment, second: Segment): boolean {
  const productX = (first[1][0] - first[0][0]) * (second[1][0] - second[0][0]);
  const productY = (first[1][1] - first[0][1]) * (second[1][1] - second[0][1]);
  return productX + productY <= 0;
}

function findIntersectionProblem(edgeTree: BoundsTree<Edge>): Steps<GeometryProblem | null> {
  const touchByRingPair = new Map<string, Position>();

  return findInOverlappingPairs(edgeTree, (first, second): GeometryProblem | null => {
    const isAdjacent = areAdjacent(first, second);
    // Most pairs are neighbours, which meet elsewhere than at their vertex only by turning back.
    if (isAdjacent && !formsAcuteAngle(first.segment, second.segment)) return null;
    const intersection = findIntersection(first.segment, second.segment);
    if (intersection === null) return null;
    const { kind, position } = intersection;

    if (first.ring === second.ring) {
      return isAdjacent && kind === 'touch' ? null : { kind: 'self_intersection', position };
    }
    // Imported parts often share a border, which leaves their area correct.
    if (first.ring.partIndex !== second.ring.partIndex) {
      return kind === 'crossing' ? { kind: 'self_intersection', position } : null;
    }
    // Two rings may touch at one position, as in OGC Simple Features. Crossing takes at least two.
    if (kind === 'touch') {
      const ringPair = `${first.ring.id},${second.ring.id}`;
      const firstTouch = touchByRingPair.get(ringPair) ?? position;
      touchByRingPair.set(ringPair, firstTouch);
      if (isSamePosition(firstTouch, position)) return null;
    }
    return { kind: first.ring.isHole ? 'holes_overlap' : 'hole_crosses_shell', position };
  });
}

function listRingsAround(position: Position, edgeTree: BoundsTree<Edge>): Ring[] {
  const [longitude, latitude] = position;
  const rings = new Set<Ring>();
  for (const edge of searchBoundsTree(edgeTree, [longitude, latitude, Infinity, latitude])) {
    if (!crossesEastwardRay(edge.segment, position)) continue;
    if (rings.has(edge.ring)) rings.delete(edge.ring);
    else rings.add(edge.ring);
  }
  return [...rings];
}

/** Requires that no rings cross, so that `hole` is wholly inside or outside each of the others. */
function findNestingProblem(hole: Ring, edgeTree: BoundsTree<Edge>): GeometryProblem | null {
  // One vertex may touch another ring and be counted either way, so two of three decide.
  const samples = hole.vertices.slice(0, 3);
  const enclosingRings = samples
    .flatMap((vertex) => listRingsAround(vertex, edgeTree))
    .filter((ring) => ring !== hole && ring.partIndex === hole.partIndex)
    .filter((ring, index, rings) => rings.indexOf(ring) !== index);
  const position = samples[0] ?? null;
  if (enclosingRings.every((ring) => ring.isHole)) return { kind: 'hole_outside_shell', position };
  return enclosingRings.some((ring) => ring.isHole) ? { kind: 'holes_overlap', position } : null;
}

function* findPolygonProblem(geometry: Geometry): Steps<GeometryProblem | null> {
  const rings = yield* listRings(geometry);
  for (const ring of rings) {
    if (isCollinear(ring)) return { kind: 'zero_area', position: null };
    yield;
  }
  const edgeTree = yield* indexEdges(rings);
  let problem = yield* findIntersectionProblem(edgeTree);
  for (const hole of rings.filter(({ isHole }) => isHole)) {
    problem ??= findNestingProblem(hole, edgeTree);
    yield;
  }
  return problem;
}

export function* findGeometryProblemInSteps(
  geometry: Geometry | null,
): Steps<GeometryProblem | null> {
  const paths = geometry === null ? [] : listPaths(geometry);
  if (geometry === null || paths.length === 0) return { kind: 'too_few_vertices', position: null };
  let problem = problemByGeometry.get(geometry);
  if (problem !== undefined) return problem;
  const geometryType = getGeometryType(geometry);
  if (!paths.every((path) => hasDistinctPositions(path, MIN_VERTEX_COUNT[geometryType]))) {
    return { kind: 'too_few_vertices', position: null };
  }
  if (geometryType !== 'polygon') return null;
  problem = yield* findPolygonProblem(geometry);
  problemByGeometry.set(geometry, problem);
  return problem;
}

/** Returns the first reason that `geometry` cannot be saved, or null. A line may cross itself. */
export function findGeometryProblem(geometry: Geometry | null): GeometryProblem | null {
  return runSteps(findGeometryProblemInSteps(geometry));
}

/** Lets the UI run during the check. Afterwards `findGeometryProblem` has the result at once. */
export function findGeometryProblemAsync(
  geometry: Geometry | null,
  signal?: AbortSignal,
): Promise<GeometryProblem | null> {
  return runStepsAsync(findGeometryProblemInSteps(geometry), signal);
}
