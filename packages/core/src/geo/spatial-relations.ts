import { unwrapLongitude } from './angles.ts';
import { buildBoundsTreeInSteps, searchBoundsTree, type BoundsTree } from './bounds-tree.ts';
import { calculateBounds, getBoundsCenter, padBoundsM } from './bounds.ts';
import { calculateDistanceM } from './distance.ts';
import { getGeometryType, listPaths, listPolygons, listPositions } from './geometry.ts';
import { findIntersection, getSegmentBounds } from './intersection.ts';
import { findLabelPosition } from './label-position.ts';
import { findNearestOnSegment, findNearestPosition } from './nearest.ts';
import { crossesEastwardRay, listEdges, listSegments, type Segment } from './planar.ts';
import { runStepsAsync } from './steps.ts';
import type { Geometry, Position } from './types.ts';

/** A vertex that was snapped to an edge lies this close to it, on either side. */
const BOUNDARY_TOLERANCE_M = 0.05;

/** A geometry with an index of its edges, to be compared with many others. */
export interface PreparedGeometry {
  geometry: Geometry;
  edges: BoundsTree<Segment>;
}

export async function prepareGeometry(geometry: Geometry): Promise<PreparedGeometry> {
  const segments = listEdges(listPaths(geometry));
  const edges = await runStepsAsync(buildBoundsTreeInSteps(segments, getSegmentBounds));
  return { geometry, edges };
}

/** Returns the edges of `geometry` on the same side of the antimeridian as `reference`. */
function listAlignedEdges(reference: PreparedGeometry, geometry: Geometry): Segment[] {
  const [referenceLongitude] = getBoundsCenter(reference.edges.bounds);
  const [longitude] = getBoundsCenter(calculateBounds(listPositions(geometry)));
  const offsetDeg = unwrapLongitude(longitude, referenceLongitude) - longitude;
  return listEdges(
    listPaths(geometry).map((path) => path.map(([x, y]): Position => [x + offsetDeg, y])),
  );
}

function isInterior({ geometry, edges }: PreparedGeometry, position: Position): boolean {
  if (getGeometryType(geometry) !== 'polygon') return false;
  const rayEdges = searchBoundsTree(edges, [position[0], position[1], Infinity, position[1]]);
  return rayEdges.filter((edge) => crossesEastwardRay(edge, position)).length % 2 === 1;
}

function listNearbyEdges(reference: PreparedGeometry, edge: Segment, distanceM: number): Segment[] {
  return searchBoundsTree(reference.edges, padBoundsM(getSegmentBounds(edge), distanceM));
}

function isNearEdge(reference: PreparedGeometry, edge: Segment, distanceM: number): boolean {
  const isNear = (position: Position, segment: Segment): boolean =>
    calculateDistanceM(position, findNearestOnSegment(segment, position)) <= distanceM;
  return listNearbyEdges(reference, edge, distanceM).some(
    (other) =>
      edge.some((position) => isNear(position, other)) ||
      other.some((position) => isNear(position, edge)) ||
      findIntersection(edge, other) !== null,
  );
}

/** True when any part of `geometry` is within `distanceM` of `reference`, or overlaps it. */
export function isWithinDistance(
  reference: PreparedGeometry,
  geometry: Geometry,
  distanceM: number,
): boolean {
  const isNear = (edge: Segment): boolean =>
    isInterior(reference, edge[0]) || isNearEdge(reference, edge, distanceM);
  if (listAlignedEdges(reference, geometry).some(isNear)) return true;
  // What remains is a polygon around a whole part of the reference.
  return (
    getGeometryType(geometry) === 'polygon' &&
    listPaths(reference.geometry).some(
      ([position]) => position && findNearestPosition(geometry, position).distanceM === 0,
    )
  );
}

function coversPosition(polygon: PreparedGeometry, position: Position): boolean {
  return (
    isInterior(polygon, position) || isNearEdge(polygon, [position, position], BOUNDARY_TOLERANCE_M)
  );
}

/** Splits `edge` where it meets the boundary. Each piece is then on one side, like its middle. */
function coversEdge(polygon: PreparedGeometry, edge: Segment): boolean {
  const [start, end] = edge;
  if (start === end) return coversPosition(polygon, start);
  const contacts = listNearbyEdges(polygon, edge, 0)
    .map((other) => findIntersection(edge, other)?.position)
    .filter((position) => position !== undefined)
    .sort((first, second) => calculateDistanceM(start, first) - calculateDistanceM(start, second));
  return listSegments([start, ...contacts, end]).every((piece) =>
    coversPosition(polygon, getBoundsCenter(getSegmentBounds(piece))),
  );
}

/** True when all of `geometry` is inside `polygon` or on its boundary. */
export function isInsidePolygon(polygon: PreparedGeometry, geometry: Geometry): boolean {
  if (!listAlignedEdges(polygon, geometry).every((edge) => coversEdge(polygon, edge))) return false;
  if (getGeometryType(geometry) !== 'polygon') return true;
  const holes = listPolygons(polygon.geometry).flatMap((rings) => rings.slice(1));
  return holes.every((hole) => {
    const position = findLabelPosition({ type: 'Polygon', coordinates: [hole] });
    return findNearestPosition(geometry, position).distanceM > 0;
  });
}
