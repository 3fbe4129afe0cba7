import type { AltitudeReference, Fix } from '../model/fix.ts';

/*
 * On iOS the location task reports heights above the ellipsoid, and the foreground watch heights
 * above sea level. They differ by up to 100 m. While the app is open both report the same fixes,
 * which gives the difference, so heights in the other reference are converted rather than lost.
 */

/** Two heights that are further apart in time may differ because the user climbed. */
const MAX_PAIR_INTERVAL_MS = 10_000;

export interface AltitudeState {
  /** The track's reference: that of the first height received. */
  reference: AltitudeReference | null;
  latest: Partial<Record<AltitudeReference, { heightM: number; timeMs: number }>>;
  /** Ellipsoidal minus sea-level height, from the two fixes that were closest in time. */
  geoid: { heightM: number; intervalMs: number } | null;
}

export function createAltitudeState(reference: AltitudeReference | null): AltitudeState {
  return { reference, latest: {}, geoid: null };
}

export function observeAltitude(state: AltitudeState, { altitude, timestampMs }: Fix): void {
  if (altitude === null) return;
  state.reference ??= altitude.reference;
  state.latest[altitude.reference] = { heightM: altitude.heightM, timeMs: timestampMs };
  const { ellipsoid, seaLevel } = state.latest;
  if (!ellipsoid || !seaLevel) return;
  const intervalMs = Math.abs(ellipsoid.timeMs - seaLevel.timeMs);
  if (intervalMs <= (state.geoid?.intervalMs ?? MAX_PAIR_INTERVAL_MS)) {
    state.geoid = { heightM: ellipsoid.heightM - seaLevel.heightM, intervalMs };
  }
}

/** Returns the fix's height in the track's reference, or null when that is unknown. */
export function convertAltitudeM(state: AltitudeState, { altitude }: Fix): number | null {
  if (altitude === null) return null;
  if (altitude.reference === state.reference) return altitude.heightM;
  if (state.geoid === null) return null;
  return altitude.heightM + (state.reference === 'ellipsoid' ? 1 : -1) * state.geoid.heightM;
}
