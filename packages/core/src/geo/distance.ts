import { toRadians } from './angles.ts';
import type { Position } from './types.ts';

/** The IUGG mean Earth radius. */
export const EARTH_RADIUS_M = 6_371_008.8;

/** Returns the haversine distance. Altitude is ignored. */
export function calculateDistanceM(from: Position, to: Position): number {
  const latitudeTerm = Math.sin(toRadians(to[1] - from[1]) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to[0] - from[0]) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from[1])) * Math.cos(toRadians(to[1])) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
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
