import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  isPositive,
  JoinType,
  PolyTree64,
  union,
  type PolyPath64,
} from 'clipper2-ts';
import { calculateBounds, getBoundsCenter, padBoundsM } from './bounds.ts';
import { listChildren, MILLIMETERS_PER_METER, toMeters, toMillimeters } from './clipper.ts';
import { listPaths, listPolygons, listPositions } from './geometry.ts';
import { isInsideGeometry } from './nearest.ts';
import { splitPath } from './path-sections.ts';
import { closeRing, listSegments, openRing, type PlanePoint } from './planar.ts';
import { simplifyPathInSteps } from './simplify.ts';
import { mapInSteps, type Steps } from './steps.ts';
import { getTransverseMercator } from './transverse-mercator.ts';
import type { Geometry, Position } from './types.ts';

/** A circle gets 41 vertices, and 0.4% less than its true area. Time grows with the vertex count. */
const ARC_TOLERANCE_RATIO = 0.003;

/** An edge of this length is straight to within a few centimetres in the projection too. */
const MAX_EDGE_DEG = 0.01;

/** At the edge of a result this wide, the projection's scale is off by 1% at most. */
const MAX_WIDTH_DEG = 16;

/** About a millimetre. More digits would only make the stored geometry larger. */
const UNITS_PER_DEGREE = 1e8;

/** Clipper cannot pause, and its time grows up to the square of the edges that it gets at once. */
const PIECE_EDGE_COUNT = 32;

/** A shape with fewer vertices is buffered in one piece. */
const LARGE_VERTEX_COUNT = 100;

/** A conformal plane in whole millimetres. */
interface Plane {
  toPoint: (position: Position) => PlanePoint;
  toPosition: (point: PlanePoint) => Position;
}

function createPlane(centralLongitude: number): Plane {
  const projection = getTransverseMercator(centralLongitude);
  return {
    toPoint: (position) => toMillimeters(projection.project(position)),
    toPosition(point) {
      const [longitude, latitude] = projection.unproject(toMeters(point));
      return [
        Math.round(longitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
        Math.round(latitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
      ];
    },
  };
}

function densifyPath(path: readonly Position[]): Position[] {
  const positions = listSegments(path).flatMap(([[startX, startY], [endX, endY]]) => {
    const length = Math.ceil(Math.hypot(endX - startX, endY - startY) / MAX_EDGE_DEG);
    return Array.from({ length }, (_, index): Position => [
      startX + ((endX - startX) * index) / length,
      startY + ((endY - startY) * index) / length,
    ]);
  });
  return [...positions, ...path.slice(-1)];
}

/** Returns each shell under `node` with its holes, followed by the islands in those holes. */
function collectPolygons(node: PolyPath64): PlanePoint[][][] {
  return listChildren(node).flatMap((shell) => {
    const holes = listChildren(shell);
    return [[shell, ...holes].map(({ poly }) => poly ?? []), ...holes.flatMap(collectPolygons)];
  });
}

function nestRings(rings: PlanePoint[][]): PlanePoint[][][] {
  if (rings.length === 1) return [rings];
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, rings, null, tree, FillRule.NonZero);
  return collectPolygons(tree);
}

/** Clipper tells a hole from a shell by its winding, which stored polygons do not guarantee. */
function orientRing(ring: PlanePoint[], ringIndex: number): PlanePoint[] {
  return isPositive(ring) === (ringIndex === 0) ? ring : ring.reverse();
}

function inflate(paths: PlanePoint[][], distanceM: number, endType: EndType): PlanePoint[][] {
  const distanceMm = distanceM * MILLIMETERS_PER_METER;
  const arcToleranceMm = distanceMm * ARC_TOLERANCE_RATIO;
  return inflatePaths(paths, distanceMm, JoinType.Round, endType, undefined, arcToleranceMm);
}

function bufferSmallGeometry(geometry: Geometry, distanceM: number, plane: Plane): PlanePoint[][] {
  const rings = listPolygons(geometry).flatMap((polygon) =>
    polygon.map((ring) => openRing(densifyPath(ring)).map(plane.toPoint)).map(orientRing),
  );
  if (rings.length > 0) return inflate(rings, distanceM, EndType.Polygon);
  const paths = listPaths(geometry).map((path) => densifyPath(path).map(plane.toPoint));
  return inflate(paths, distanceM, EndType.Round);
}

/** Unites the buffers of the two halves of `pieces`, which discards their overlap early. */
function* bufferPieces(
  pieces: Position[][],
  distanceM: number,
  plane: Plane,
): Steps<PlanePoint[][]> {
  if (pieces.length === 1) {
    return bufferSmallGeometry({ type: 'MultiLineString', coordinates: pieces }, distanceM, plane);
  }
  const middleIndex = Math.floor(pieces.length / 2);
  const first = yield* bufferPieces(pieces.slice(0, middleIndex), distanceM, plane);
  yield;
  const second = yield* bufferPieces(pieces.slice(middleIndex), distanceM, plane);
  yield;
  return union(first.concat(second), FillRule.NonZero);
}

/** Buffers each path as a line. Dropping the outlines inside a polygon then adds its interior. */
function* bufferLargeGeometry(
  geometry: Geometry,
  distanceM: number,
  plane: Plane,
): Steps<PlanePoint[][]> {
  const pieceLists: Position[][][] = [];
  for (const path of listPaths(geometry)) {
    const simplifiedPath = yield* simplifyPathInSteps(path, distanceM * ARC_TOLERANCE_RATIO);
    pieceLists.push(splitPath(simplifiedPath, PIECE_EDGE_COUNT));
  }
  const outlines: PlanePoint[][] = [];
  for (const outline of yield* bufferPieces(pieceLists.flat(), distanceM, plane)) {
    yield;
    const [point] = outline;
    if (point && !isInsideGeometry(plane.toPosition(point), geometry)) outlines.push(outline);
  }
  return outlines;
}

/**
 * Returns the area within `distanceM` of `geometry`, measured on the WGS84 ellipsoid. Returns null
 * when that area reaches a pole or spans more than 16° of longitude, or the geometry is degenerate.
 */
export function* bufferGeometryInSteps(
  geometry: Geometry,
  distanceM: number,
): Steps<Geometry | null> {
  const positions = listPositions(geometry);
  const bounds = padBoundsM(calculateBounds(positions), distanceM);
  if (bounds[2] - bounds[0] > MAX_WIDTH_DEG) return null;
  // Whole degrees let the features of a layer share a projection.
  const plane = createPlane(Math.round(getBoundsCenter(bounds)[0]));
  const outlines =
    positions.length < LARGE_VERTEX_COUNT
      ? bufferSmallGeometry(geometry, distanceM, plane)
      : yield* bufferLargeGeometry(geometry, distanceM, plane);
  const polygons: Position[][][] = [];
  for (const polygon of nestRings(outlines)) {
    const rings: Position[][] = [];
    for (const ring of polygon) rings.push(closeRing(yield* mapInSteps(ring, plane.toPosition)));
    polygons.push(rings);
  }
  if (polygons.length > 1) return { type: 'MultiPolygon', coordinates: polygons };
  return polygons[0] ? { type: 'Polygon', coordinates: polygons[0] } : null;
}
