import { getCompassPoint } from '@offline-mapper/core/geo/bearing.ts';

/** Returns "66° NE". */
export function formatBearing(bearingDeg: number): string {
  return `${Math.round(bearingDeg) % 360}° ${getCompassPoint(bearingDeg)}`;
}
