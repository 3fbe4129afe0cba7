import { calculateDistanceM } from '../geo/distance.ts';
import { getFixPosition, type Fix } from '../model/fix.ts';

/*
 * A fix is trusted when it can be reached from the last trusted fix. Any other fix, the first one
 * included, is a candidate: it is dropped unless the fixes after it agree with it. A speed limit
 * alone could not tell a spike on a walk from a drive or a flight.
 */

/** Assumed for a fix that reports no accuracy. */
const DEFAULT_ACCURACY_M = 10;

/** An airliner in a jet stream. */
const MAX_SPEED_MPS = 400;
const MAX_ACCELERATION_MPS2 = 3;
const SPEED_TOLERANCE = 1.5;

/** The error that two fixes may have between them, as a multiple of their summed accuracies. */
const ERROR_FACTOR = 2;

/** The task and the watch can report one fix with slightly different times. */
const MIN_FIX_INTERVAL_MS = 500;

/** After a longer silence the last trusted fix says nothing about the next one. */
export const MAX_FIX_INTERVAL_MS = 60_000;

/** Reflected signals can hold a wrong position for several seconds. */
const RELOCATION_DURATION_MS = 15_000;

export interface JumpState {
  trustedFix: Fix | null;
  speedMps: number;
  /** Consecutive fixes that agree with each other but not with `trustedFix`. */
  candidates: Fix[];
}

export interface TrustedFixes {
  fixes: Fix[];
  /** False when the user cannot have travelled from the previous trusted fix to these. */
  isReachable: boolean;
}

const NO_FIXES: TrustedFixes = { fixes: [], isReachable: true };

export function getAccuracyM(fix: Fix): number {
  return fix.accuracyM ?? DEFAULT_ACCURACY_M;
}

export function calculateFixDistanceM(from: Fix, to: Fix): number {
  return calculateDistanceM(getFixPosition(from), getFixPosition(to));
}

function calculateSpeedMps(from: Fix, to: Fix): number {
  return (calculateFixDistanceM(from, to) / (to.timestampMs - from.timestampMs)) * 1000;
}

function isReachable(from: Fix, to: Fix, speedMps: number): boolean {
  const durationS = (to.timestampMs - from.timestampMs) / 1000;
  const meanSpeedMps = SPEED_TOLERANCE * speedMps + (MAX_ACCELERATION_MPS2 * durationS) / 2;
  const errorM = ERROR_FACTOR * (getAccuracyM(from) + getAccuracyM(to));
  const rangeM = Math.min(MAX_SPEED_MPS, meanSpeedMps) * durationS + errorM;
  return calculateFixDistanceM(from, to) <= rangeM;
}

/** Whether the three fixes move at a steady speed and in one direction. */
function isSteady(first: Fix, second: Fix, third: Fix): boolean {
  const speedMps = calculateSpeedMps(first, third);
  return (
    isReachable(first, second, Math.min(speedMps, calculateSpeedMps(second, third))) &&
    isReachable(second, third, Math.min(speedMps, calculateSpeedMps(first, second)))
  );
}

/** Returns the candidates that `fix` may continue, followed by `fix`. */
function extendCandidates({ trustedFix, speedMps, candidates }: JumpState, fix: Fix): Fix[] {
  const first = candidates.at(-2);
  const second = candidates.at(-1);
  // An earlier time means that the candidate's time was wrong.
  if (!second || fix.timestampMs < second.timestampMs) return [fix];
  // Anything is reachable across a long silence, so that must not confirm a spike before it.
  const isSpike = trustedFix !== null && !isReachable(trustedFix, second, speedMps);
  if (isSpike && fix.timestampMs - second.timestampMs > MAX_FIX_INTERVAL_MS) return [fix];
  return !first || isSteady(first, second, fix) ? [...candidates, fix] : [second, fix];
}

function confirmCandidates(state: JumpState): TrustedFixes {
  const { trustedFix, candidates } = state;
  const first = candidates[0];
  const last = candidates.at(-1);
  if (!first || !last || first === last) return NO_FIXES;
  if (candidates.length === 2 && !isReachable(first, last, 0)) return NO_FIXES;

  const speedMps = calculateSpeedMps(first, last);
  const isConnected =
    trustedFix === null ||
    isReachable(trustedFix, first, speedMps) ||
    // The trusted fix may itself have been a small spike, which a fast journey soon outweighs.
    calculateSpeedMps(trustedFix, last) <= SPEED_TOLERANCE * speedMps;
  if (!isConnected && last.timestampMs - first.timestampMs < RELOCATION_DURATION_MS) {
    return NO_FIXES;
  }
  Object.assign(state, { trustedFix: last, speedMps, candidates: [] });
  return { fixes: candidates, isReachable: isConnected };
}

/** Whether `fix` repeats or precedes one that was already seen. */
function isOutOfOrder({ trustedFix, candidates }: JumpState, { timestampMs }: Fix): boolean {
  if (trustedFix && timestampMs - trustedFix.timestampMs < MIN_FIX_INTERVAL_MS) return true;
  const intervalMs = timestampMs - (candidates.at(-1)?.timestampMs ?? -Infinity);
  return intervalMs < MIN_FIX_INTERVAL_MS && intervalMs > -MAX_FIX_INTERVAL_MS;
}

/** The range from the trusted fix grows with time, and would soon reach a lasting wrong position. */
function isNearerToCandidates(trustedFix: Fix, candidates: readonly Fix[], fix: Fix): boolean {
  const last = candidates.at(-1);
  if (!last || candidates.length < 2) return false;
  return calculateFixDistanceM(last, fix) < calculateFixDistanceM(trustedFix, fix);
}

/** Updates `state`, and returns the fixes that `fix` makes trusted: none, itself or several. */
export function filterJumps(state: JumpState, fix: Fix): TrustedFixes {
  if (isOutOfOrder(state, fix)) return NO_FIXES;
  const { trustedFix } = state;
  if (
    trustedFix &&
    fix.timestampMs - trustedFix.timestampMs <= MAX_FIX_INTERVAL_MS &&
    isReachable(trustedFix, fix, state.speedMps) &&
    !isNearerToCandidates(trustedFix, state.candidates, fix)
  ) {
    const speedMps = (state.speedMps + calculateSpeedMps(trustedFix, fix)) / 2;
    Object.assign(state, { trustedFix: fix, speedMps, candidates: [] });
    return { fixes: [fix], isReachable: true };
  }
  state.candidates = extendCandidates(state, fix);
  return confirmCandidates(state);
}
