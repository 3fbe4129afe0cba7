import { unwrapLongitude } from './angles.ts';
import { buildBoundsTreeInSteps, searchBoundsTree, type BoundsTree } from './bounds-tree.ts';
import { getBoundsCenter, padBoundsM } from './bounds.ts';
import { calculateDistanceM } from './distance.ts';
import { calculateGeometryBounds, getGeometryType, listPaths, listPolygons } from './geometry.ts';
import { findIntersection, getSegmentBounds } from './intersection.ts';
import { findLabelPosition } from './label-position.ts';
import { findNearestOnSegment, isInsideGeometry } from './nearest.ts';
import { crossesEastwardRay, listEdges, listSegments, type Segment } from './planar.ts';
import { mapInSteps, runStepsAsync, someInSteps, type Steps } from './steps.ts';
import type { Geometry, Position } from './types.ts';

/** A vertex that was snapped to an edge lies this close to it, on either side. */
const BOUNDARY_TOLERANCE_M = 0.05;

/** A geometry with an index of its edges, to be compared with many others. */
export interface PreparedGeometry {
  geometry: Geometry;
  edges: BoundsTree<Segment>;
}

export async function prepareGeometry(
  geometry: Geometry,
  signal?: AbortSignal,
): Promise<PreparedGeometry> {
  const segments = listEdges(listPaths(geometry));
  const edges = await runStepsAsync(buildBoundsTreeInSteps(segments, getSegmentBounds), signal);
  return { geometry, edges };
}

/** Returns the edges of `geometry` on the same side of the antimeridian as `reference`. */
function* listAlignedEdges(reference: PreparedGeometry, geometry: Geometry): Steps<Segment[]> {
  const [referenceLongitude] = getBoundsCenter(reference.edges.bounds);
  const [longitude] = getBoundsCenter(calculateGeometryBounds(geometry));
  const offsetDeg = unwrapLongitude(longitude, referenceLongitude) - longitude;
  yield;
  const edges = listEdges(listPaths(geometry));
  if (offsetDeg === 0) return edges;
  const shiftPosition = ([x, y]: Position): Position => [x + offsetDeg, y];
  return yield* mapInSteps(edges, ([start, end]): Segment => [
    shiftPosition(start),
    shiftPosition(end),
  ]);
}

function isInterior({ geometry, edges }: PreparedGeometry, position: Position): boolean {
  if (getGeometryType(geometry) !== 'polygon') return false;
  const rayEdges = searchBoundsTree(edges, [position[0], position[1], Infinity, position[1]]);
  return rayEdges.filter((edge) => crossesEastwardRay(edge, position)).length % 2 === 1;
}

function listNearbyEdges(reference: PreparedGeometry, edge: Segment, distanceM: number): Segment[] {
  return searchBoundsTree(reference.edges, padBoundsM(getSegmentBounds(edge), distanceM));
}

function isNearEdge(reference: PreparedGeometry, edge: Segment, distanceM: number): Steps<boolean> {
  const isNear = (position: Position, segment: Segment): boolean =>
    calculateDistanceM(position, findNearestOnSegment(segment, position)) <= distanceM;
  return someInSteps(
    listNearbyEdges(reference, edge, distanceM),
    (other) =>
      edge.some((position) => isNear(position, other)) ||
      other.some((position) => isNear(position, edge)) ||
      findIntersection(edge, other) !== null,
  );
}

/** True when any part of `geometry` is within `distanceM` of `reference`, or overlaps it. */
export function* isWithinDistanceInSteps(
  reference: PreparedGeometry,
  geometry: Geometry,
  distanceM: number,
): Steps<boolean> {
  for (const edge of yield* listAlignedEdges(reference, geometry)) {
    yield;
    if (isInterior(reference, edge[0])) return true;
    if (yield* isNearEdge(reference, edge, distanceM)) return true;
  }
  // What remains is a polygon around a whole part of the reference.
  if (getGeometryType(geometry) !== 'polygon') return false;
  return yield* someInSteps(
    listPaths(reference.geometry),
    ([position]) => position !== undefined && isInsideGeometry(position, geometry),
  );
}

function* coversPosition(polygon: PreparedGeometry, position: Position): Steps<boolean> {
  yield;
  if (isInterior(polygon, position)) return true;
  return yield* isNearEdge(polygon, [position, position], BOUNDARY_TOLERANCE_M);
}

/** Splits `edge` where it meets the boundary. Each piece is then on one side, like its middle. */
function* coversEdge(polygon: PreparedGeometry, edge: Segment): Steps<boolean> {
  const [start] = edge;
  const intersections = yield* mapInSteps(listNearbyEdges(polygon, edge, 0), (other) =>
    findIntersection(edge, other),
  );
  const contacts = intersections
    .flatMap((intersection) => (intersection ? [intersection.position] : []))
    .sort((first, second) => calculateDistanceM(start, first) - calculateDistanceM(start, second));
  for (const piece of listSegments([start, ...contacts, edge[1]])) {
    if (!(yield* coversPosition(polygon, getBoundsCenter(getSegmentBounds(piece))))) return false;
  }
  return true;
}

/** True when all of `geometry` is inside `polygon` or on its boundary. */
export function* isInsidePolygonInSteps(
  polygon: PreparedGeometry,
  geometry: Geometry,
): Steps<boolean> {
  for (const edge of yield* listAlignedEdges(polygon, geometry)) {
    const isPoint = edge[0] === edge[1];
    if (!(yield* isPoint ? coversPosition(polygon, edge[0]) : coversEdge(polygon, edge)))
      return false;
  }
  if (getGeometryType(geometry) !== 'polygon') return true;
  const holes = listPolygons(polygon.geometry).flatMap((rings) => rings.slice(1));
  const coversHole = (hole: Position[]): boolean =>
    isInsideGeometry(findLabelPosition({ type: 'Polygon', coordinates: [hole] }), geometry);
  return !(yield* someInSteps(holes, coversHole));
}
