import { toRadians, unwrapLongitude } from './angles.ts';
import type { Bounds, Position } from './types.ts';

/** The IUGG mean Earth radius. */
export const EARTH_RADIUS_M = 6_371_008.8;

function calculateHaversineM(
  widthDeg: number,
  heightDeg: number,
  fromLatitude: number,
  toLatitude: number,
): number {
  const latitudeTerm = Math.sin(toRadians(heightDeg) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(widthDeg) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(toRadians(fromLatitude)) * Math.cos(toRadians(toLatitude)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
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

export function calculatePathLengthM(path: readonly Position[]): number {
  let lengthM = 0;
  let previous: Position | undefined;
  for (const position of path) {
    if (previous) lengthM += calculateDistanceM(previous, position);
    previous = position;
  }
  return lengthM;
}
