import { toDegrees, toRadians } from './angles.ts';
import type { Position } from './types.ts';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the same direction in [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the initial great-circle bearing, clockwise from true north, in [0, 360). */
export function calculateBearingDeg(from: Position, to: Position): number {
  const fromLatitudeRad = toRadians(from[1]);
  const toLatitudeRad = toRadians(to[1]);
  const longitudeDeltaRad = toRadians(to[0] - from[0]);
  const east = Math.sin(longitudeDeltaRad) * Math.cos(toLatitudeRad);
  const north =
    Math.cos(fromLatitudeRad) * Math.sin(toLatitudeRad) -
    Math.sin(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.cos(longitudeDeltaRad);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const sectorIndex = Math.round((normalizeBearing(bearingDeg) / 360) * COMPASS_POINTS.length);
  // The last half sector rounds to one past the end, which is north again.
  return COMPASS_POINTS[sectorIndex] ?? 'N';
}
