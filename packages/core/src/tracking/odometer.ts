import { unwrapLongitude } from '../geo/angles.ts';
import { calculateDistanceM } from '../geo/distance.ts';
import type { Position } from '../geo/types.ts';
import { getFixPosition, type Fix } from '../model/fix.ts';
import { getAccuracyM } from './jump-filter.ts';

/*
 * Summing the steps between fixes also sums their errors, which can add a third to a walk and
 * never stops while the user stands. The odometer smooths the position and measures it in chords
 * that are long against the error.
 */

const SMOOTHING_TIME_CONSTANT_MS = 3000;

/** Multiples of the fix's accuracy. */
const CHORD_FACTOR = 3;
const STOP_RADIUS_FACTOR = 2.5;

/** Chords and smoothing cut corners. Measured on simulated walks, this share of a bend restores them. */
const CORNER_FACTOR = 0.5;

/** A better accuracy is treated as this one, because receivers understate their slow drift. */
const MIN_ACCURACY_M = 4;

/** A chord that is completed more slowly than this means that the user has stopped. */
const MIN_MOVING_SPEED_MPS = 0.4;

/** A lower reported speed proves nothing: Android reports 0 when it has none. */
const MIN_REPORTED_SPEED_MPS = 0.8;

export interface Odometer {
  smoothedPosition: Position;
  timeMs: number;
  /** Where the current chord begins, and the track's distance there. */
  chordStart: { position: Position; timeMs: number; distanceM: number };
  /** The positions on this chord that have been farthest from the previous chord's start. */
  farthest: { origin: Position; smoothed: Position; measured: Position };
  /** The mean of the fixes since the user stopped. Null while moving. */
  stop: { center: Position; fixCount: number } | null;
}

export function createOdometer(fix: Fix, distanceM: number): Odometer {
  const position = getFixPosition(fix);
  const timeMs = fix.timestampMs;
  return {
    smoothedPosition: position,
    timeMs,
    chordStart: { position, timeMs, distanceM },
    farthest: { origin: position, smoothed: position, measured: position },
    stop: null,
  };
}

function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [
    from[0] + (unwrapLongitude(to[0], from[0]) - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

/** Returns the track's distance at `position`, which lies on the current chord. */
export function readOdometerM({ chordStart }: Odometer, position: Position): number {
  return chordStart.distanceM + calculateDistanceM(chordStart.position, position);
}

function startChord(odometer: Odometer, position: Position): void {
  const distanceM = readOdometerM(odometer, position);
  const origin = odometer.chordStart.position;
  odometer.farthest = { origin, smoothed: position, measured: position };
  odometer.chordStart = { position, timeMs: odometer.timeMs, distanceM };
  odometer.stop = null;
}

function advanceChord(odometer: Odometer, fix: Fix, minChordM: number): void {
  const { smoothedPosition: position, farthest, chordStart } = odometer;
  const measureReachM = (end: Position): number => calculateDistanceM(farthest.origin, end);
  if (measureReachM(position) > measureReachM(farthest.smoothed)) {
    farthest.smoothed = position;
    const measured = getFixPosition(fix);
    if (measureReachM(measured) > measureReachM(farthest.measured)) farthest.measured = measured;
  } else if (calculateDistanceM(farthest.smoothed, position) >= minChordM) {
    // The user has turned back. One chord would cut off the turn, and so does smoothing.
    startChord(odometer, farthest.measured);
    startChord(odometer, position);
    return;
  }
  const chordM = calculateDistanceM(chordStart.position, position);
  if (chordM < minChordM) return;
  // Zero on a straight, and larger the more this chord turns away from the previous one.
  const bendM = measureReachM(chordStart.position) + chordM - measureReachM(position);
  startChord(odometer, position);
  odometer.chordStart.distanceM += CORNER_FACTOR * Math.min(bendM, minChordM / 2);
}

export function advanceOdometer(odometer: Odometer, fix: Fix): void {
  const timeMs = fix.timestampMs;
  const weight = 1 - Math.exp((odometer.timeMs - timeMs) / SMOOTHING_TIME_CONSTANT_MS);
  const position = interpolatePosition(odometer.smoothedPosition, getFixPosition(fix), weight);
  odometer.smoothedPosition = position;
  odometer.timeMs = timeMs;

  const accuracyM = Math.max(MIN_ACCURACY_M, getAccuracyM(fix));
  const isReportedMoving = (fix.speedMps ?? 0) >= MIN_REPORTED_SPEED_MPS;
  const { stop } = odometer;
  if (stop === null) {
    const minChordM = CHORD_FACTOR * accuracyM;
    advanceChord(odometer, fix, minChordM);
    const isSlow = (timeMs - odometer.chordStart.timeMs) / 1000 > minChordM / MIN_MOVING_SPEED_MPS;
    if (isSlow && !isReportedMoving) odometer.stop = { center: position, fixCount: 1 };
  } else if (
    isReportedMoving ||
    calculateDistanceM(stop.center, position) >= STOP_RADIUS_FACTOR * accuracyM
  ) {
    startChord(odometer, position);
  } else {
    stop.fixCount++;
    stop.center = interpolatePosition(stop.center, position, 1 / stop.fixCount);
  }
}
