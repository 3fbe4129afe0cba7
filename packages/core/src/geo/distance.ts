import { RADIANS_PER_DEGREE, unwrapLongitude } from './angles.ts';
import type { Bounds, Position } from './types.ts';

/** The IUGG mean Earth radius. */
export const EARTH_RADIUS_M = 6_371_008.8;

export const METERS_PER_DEGREE = RADIANS_PER_DEGREE * EARTH_RADIUS_M;

/** About 110 m. Up to here a plane gives the haversine distance to within 0.001 mm, and faster. */
const MAX_PLANAR_EDGE_DEG = 0.001;

function calculateHaversineM(
  widthDeg: number,
  heightDeg: number,
  fromLatitude: number,
  toLatitude: number,
): number {
  const heightSine = Math.sin((heightDeg * RADIANS_PER_DEGREE) / 2);
  const widthSine = Math.sin((widthDeg * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(fromLatitude * RADIANS_PER_DEGREE) * Math.cos(toLatitude * RADIANS_PER_DEGREE);
  const haversine = heightSine * heightSine + cosineProduct * widthSine * widthSine;
  return 2 * EARTH_RADIUS_M * Math.asin(haversine > 1 ? 1 : Math.sqrt(haversine));
}

/** Returns the haversine distance. Altitude is ignored. */
export function calculateDistanceM(from: Position, to: Position): number {
  return calculateHaversineM(to[0] - from[0], to[1] - from[1], from[1], to[1]);
}

/** Returns a lower bound of the distances from `origin` to the positions in a box. */
export function calculateMinDistanceM(
  origin: Position,
  [west, south, east, north]: Bounds,
): number {
  const longitude = unwrapLongitude(origin[0], (west + east) / 2);
  return calculateHaversineM(
    Math.max(0, west - longitude, longitude - east),
    Math.max(0, south - origin[1], origin[1] - north),
    origin[1],
    Math.max(-south, north),
  );
}

function calculateEdgeLengthM(start: Position, end: Position): number {
  const widthDeg = end[0] - start[0];
  const heightDeg = end[1] - start[1];
  if (Math.abs(widthDeg) + Math.abs(heightDeg) > MAX_PLANAR_EDGE_DEG) {
    return calculateDistanceM(start, end);
  }
  const eastDeg = widthDeg * Math.cos((start[1] + heightDeg / 2) * RADIANS_PER_DEGREE);
  return Math.sqrt(eastDeg * eastDeg + heightDeg * heightDeg) * METERS_PER_DEGREE;
}

export function calculatePathLengthM(path: readonly Position[]): number {
  let lengthM = 0;
  let previous: Position | undefined;
  for (const position of path) {
    if (previous) lengthM += calculateEdgeLengthM(previous, position);
    previous = position;
  }
  return lengthM;
}
