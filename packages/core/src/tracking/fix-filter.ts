import { getFixPosition, MAX_FIX_AGE_MS, type AltitudeReference, type Fix } from '../model/fix.ts';
import type { Settings } from '../model/settings.ts';
import type { StoredTrackPoint } from '../model/track.ts';
import {
  convertAltitudeM,
  createAltitudeState,
  observeAltitude,
  type AltitudeState,
} from './altitude.ts';
import { createClockOffset, type ClockOffset } from './clock-offset.ts';
import {
  calculateFixDistanceM,
  filterJumps,
  MAX_FIX_INTERVAL_MS,
  type JumpState,
} from './jump-filter.ts';
import { advanceOdometer, createOdometer, readOdometerM, type Odometer } from './odometer.ts';

const MAX_ACCURACY_M = 50;

/** Fix times jitter, so one that is this much early still meets the interval. */
const INTERVAL_TOLERANCE_MS = 250;

/** When fixes return within this distance, the user was standing and the segment goes on. */
const MAX_STATIONARY_GAP_M = 50;

/** The straight line across a loss of signal counts as distance up to this duration. */
const MAX_MEASURED_GAP_MS = 30 * 60_000;

/** Plain JSON, so that a process that the system restarts continues where the last one ended. */
export interface FilterState {
  /** When recording started or resumed. */
  startTimeMs: number;
  clockOffset: ClockOffset;
  nextSegment: number;
  distanceM: number;
  jumps: JumpState;
  altitude: AltitudeState;
  /** The open segment. */
  segment: { odometer: Odometer; lastFix: Fix; lastPointFix: Fix } | null;
}

export interface FilterStart extends Pick<
  FilterState,
  'startTimeMs' | 'nextSegment' | 'distanceM'
> {
  altitudeReference: AltitudeReference | null;
}

export interface FilterResult {
  points: StoredTrackPoint[];
  /** True also when the user stands still, and no point is added. */
  hasUsableFix: boolean;
}

export function createFilterState({ altitudeReference, ...start }: FilterStart): FilterState {
  return {
    ...start,
    clockOffset: createClockOffset(),
    jumps: { trustedFix: null, speedMps: 0, candidates: [] },
    altitude: createAltitudeState(altitudeReference),
    segment: null,
  };
}

function isFixValid(fix: Fix, startTimeMs: number): boolean {
  return (
    Math.abs(fix.longitude) <= 180 &&
    Math.abs(fix.latitude) <= 90 &&
    (fix.longitude !== 0 || fix.latitude !== 0) &&
    (fix.accuracyM === null || (fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M)) &&
    // Judged against the start and not the present, because Android delivers backlogs late.
    fix.timestampMs > startTimeMs - MAX_FIX_AGE_MS
  );
}

function closeSegmentAfterSignalLoss(state: FilterState, fix: Fix): void {
  if (state.segment === null) return;
  const { lastFix, odometer } = state.segment;
  const gapMs = fix.timestampMs - lastFix.timestampMs;
  if (gapMs <= MAX_FIX_INTERVAL_MS) return;
  if (calculateFixDistanceM(lastFix, fix) <= MAX_STATIONARY_GAP_M) return;
  if (gapMs <= MAX_MEASURED_GAP_MS) {
    state.distanceM = Math.max(state.distanceM, readOdometerM(odometer, getFixPosition(fix)));
  }
  state.segment = null;
}

/** Advances the segment to the trusted `fix`, and returns whether that becomes a point. */
function advanceSegment(state: FilterState, fix: Fix, settings: Settings): boolean {
  closeSegmentAfterSignalLoss(state, fix);
  const { segment } = state;
  if (segment === null) {
    const odometer = createOdometer(fix, state.distanceM);
    state.segment = { odometer, lastFix: fix, lastPointFix: fix };
    state.nextSegment++;
    return true;
  }
  const { odometer, lastPointFix } = segment;
  advanceOdometer(odometer, fix);
  segment.lastFix = fix;
  const intervalMs = fix.timestampMs - lastPointFix.timestampMs;
  if (
    odometer.stop !== null ||
    intervalMs < settings.trackIntervalS * 1000 - INTERVAL_TOLERANCE_MS ||
    calculateFixDistanceM(lastPointFix, fix) < settings.trackMinDistanceM
  ) {
    return false;
  }
  segment.lastPointFix = fix;
  state.distanceM = Math.max(state.distanceM, readOdometerM(odometer, getFixPosition(fix)));
  return true;
}

/** Updates `state` and returns the points to store. They keep the positions that were measured. */
export function filterFixes(
  state: FilterState,
  fixes: readonly Fix[],
  settings: Settings,
): FilterResult {
  const result: FilterResult = { points: [], hasUsableFix: false };
  // Only a device clock that is ahead makes live fixes look stale.
  const startTimeMs = state.startTimeMs - Math.max(0, state.clockOffset.offsetMs ?? 0);
  const validFixes = fixes
    .filter((fix) => isFixValid(fix, startTimeMs))
    .sort((first, second) => first.timestampMs - second.timestampMs);
  for (const validFix of validFixes) {
    observeAltitude(state.altitude, validFix);
    const trusted = filterJumps(state.jumps, validFix);
    if (!trusted.isReachable) state.segment = null;
    for (const fix of trusted.fixes) {
      result.hasUsableFix = true;
      if (!advanceSegment(state, fix, settings)) continue;
      result.points.push({
        segment: state.nextSegment - 1,
        longitude: fix.longitude,
        latitude: fix.latitude,
        altitudeM: convertAltitudeM(state.altitude, fix),
        timeMs: fix.timestampMs,
        accuracyM: fix.accuracyM,
        distanceM: state.distanceM,
      });
    }
  }
  return result;
}
