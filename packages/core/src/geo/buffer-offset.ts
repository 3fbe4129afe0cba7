import { EndType, inflatePaths, isPositive, JoinType } from 'clipper2-ts';
import type { Plane } from './buffer-plane.ts';
import { MILLIMETERS_PER_METER } from './clipper.ts';
import { countPathVertices, getGeometryType, listPaths, listPolygons } from './geometry.ts';
import { listSegments, openRing, type PlanePoint } from './planar.ts';
import type { Geometry, Position } from './types.ts';

/** A circle gets 41 vertices, and 0.4% less than its true area. Time grows with the vertex count. */
export const ARC_TOLERANCE_RATIO = 0.003;

/** An edge of this length is straight to within a few centimetres in the projection too. */
const MAX_EDGE_DEG = 0.01;

/** Clipper cannot pause, and its time grows up to the square of the edges that it offsets at once. */
export const PIECE_EDGE_COUNT = 16;

/** A shape with fewer vertices is not simplified, and is usually offset in one call. */
const LARGE_VERTEX_COUNT = 100;

/** The most that one piece can turn. A line that turns more can cross itself too often. */
const MAX_TOTAL_TURN_RAD = PIECE_EDGE_COUNT * Math.PI;

export function densifyPath(path: readonly Position[]): Position[] {
  const positions: Position[] = [];
  for (const [[startX, startY], [endX, endY]] of listSegments(path)) {
    const partCount = Math.ceil(Math.hypot(endX - startX, endY - startY) / MAX_EDGE_DEG);
    for (let index = 0; index < partCount; index++) {
      const fraction = index / partCount;
      positions.push([startX + (endX - startX) * fraction, startY + (endY - startY) * fraction]);
    }
  }
  return positions.concat(path.slice(-1));
}

export function inflate(
  paths: PlanePoint[][],
  distanceM: number,
  endType: EndType,
): PlanePoint[][] {
  const distanceMm = distanceM * MILLIMETERS_PER_METER;
  const arcToleranceMm = distanceMm * ARC_TOLERANCE_RATIO;
  return inflatePaths(paths, distanceMm, JoinType.Round, endType, undefined, arcToleranceMm);
}

/** Clipper tells a hole from a shell by its winding, which stored polygons do not guarantee. */
function orientRing(ring: PlanePoint[], ringIndex: number): PlanePoint[] {
  return isPositive(ring) === (ringIndex === 0) ? ring : ring.reverse();
}

export function isLarge(paths: Position[][]): boolean {
  return countPathVertices(paths) >= LARGE_VERTEX_COUNT;
}

function calculateTotalTurnRad(path: readonly PlanePoint[]): number {
  let totalTurnRad = 0;
  let previousAngleRad: number | undefined;
  for (const [start, end] of listSegments(path)) {
    const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
    const turnRad = Math.abs(angleRad - (previousAngleRad ?? angleRad));
    totalTurnRad += Math.min(turnRad, 2 * Math.PI - turnRad);
    previousAngleRad = angleRad;
  }
  return totalTurnRad;
}

function bufferSmallLine(path: Position[], distanceM: number, plane: Plane): PlanePoint[][] | null {
  const positions = densifyPath(path);
  if (isLarge([positions])) return null;
  const points = positions.map(plane.toPoint);
  if (calculateTotalTurnRad(points) > MAX_TOTAL_TURN_RAD) return null;
  return inflate([points], distanceM, EndType.Round);
}

function bufferSmallPolygons(
  polygons: Position[][][],
  distanceM: number,
  plane: Plane,
): PlanePoint[][] | null {
  const densePolygons = polygons.map((rings) => rings.map(densifyPath));
  if (isLarge(densePolygons.flat())) return null;
  const outlines = densePolygons.flatMap((rings) =>
    rings.map((ring) => openRing(ring).map(plane.toPoint)).map(orientRing),
  );
  return inflate(outlines, distanceM, EndType.Polygon);
}

/** One call is up to five times faster than pieces. Returns null when it could block for long. */
export function bufferSmallGeometry(
  geometry: Geometry,
  distanceM: number,
  plane: Plane,
): PlanePoint[][] | null {
  const paths = listPaths(geometry);
  if (isLarge(paths)) return null;
  if (getGeometryType(geometry) === 'polygon') {
    return bufferSmallPolygons(listPolygons(geometry), distanceM, plane);
  }
  return paths[0] && paths.length === 1 ? bufferSmallLine(paths[0], distanceM, plane) : null;
}
