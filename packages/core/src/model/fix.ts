import type { Position } from '../geo/types.ts';

export type AltitudeReference = 'ellipsoid' | 'seaLevel';

/** One position reported by the device. */
export interface Fix {
  longitude: number;
  latitude: number;
  /** Radius of the 68% confidence circle, or null when the device reports none. */
  accuracyM: number | null;
  altitude: { heightM: number; reference: AltitudeReference } | null;
  speedMps: number | null;
  /** Course over ground, clockwise from true north. */
  courseDeg: number | null;
  timestampMs: number;
}

/** A point is only captured from a fix younger than this. */
export const MAX_FIX_AGE_MS = 5000;

/** Above this radius the app tells the user that accuracy is poor. */
export const POOR_ACCURACY_M = 15;

export function getFixPosition(fix: Fix): Position {
  return [fix.longitude, fix.latitude];
}

export function isFixFresh(fix: Fix, nowMs: number): boolean {
  return nowMs - fix.timestampMs < MAX_FIX_AGE_MS;
}

export function isAccuracyPoor(accuracyM: number | null): boolean {
  return accuracyM === null || accuracyM > POOR_ACCURACY_M;
}
