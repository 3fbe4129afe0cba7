/*
 * Android can stamp fixes with GPS time, while the clock of a device without a network drifts or is
 * set by hand. One old-looking fix may be a cached one, but a series of equally old ones is live.
 */

/** Two reports that are closer in time than this are the same fix. */
const MIN_INTERVAL_MS = 500;
const MAX_JITTER_MS = 1000;

/** Plain JSON. */
export interface ClockOffset {
  /** The device's time minus the fixes' time. Null until two fixes have agreed on it. */
  offsetMs: number | null;
  lastArrival: { timestampMs: number; ageMs: number } | null;
}

export function createClockOffset(): ClockOffset {
  return { offsetMs: null, lastArrival: null };
}

/** Updates `state` with a fix stamped `timestampMs` that arrives at the device's time `nowMs`. */
export function observeFixArrival(state: ClockOffset, timestampMs: number, nowMs: number): void {
  const ageMs = nowMs - timestampMs;
  if (state.lastArrival !== null) {
    const intervalMs = timestampMs - state.lastArrival.timestampMs;
    if (Math.abs(intervalMs) < MIN_INTERVAL_MS) return;
    // In a backlog, which arrives all at once, the ages differ by the whole interval.
    const jitterMs = Math.abs(ageMs - state.lastArrival.ageMs);
    if (jitterMs <= Math.min(MAX_JITTER_MS, intervalMs / 2)) state.offsetMs = ageMs;
  }
  state.lastArrival = { timestampMs, ageMs };
}
