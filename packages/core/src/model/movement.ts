import { calculateDistanceM } from '../geo/distance.ts';
import { getTrackPointPosition, type StoredTrackPoint } from './track.ts';

/** Speed is judged over at least this long, so that jitter at a stop is not movement. */
const SPEED_WINDOW_MS = 10_000;
const MIN_MOVING_SPEED_MPS = 0.25;

type TimedPoint = StoredTrackPoint & { timeMs: number };

export interface Movement {
  movingMs: number;
  movingDistanceM: number;
  window: { first: TimedPoint; last: TimedPoint } | null;
}

function hasTime(point: StoredTrackPoint): point is TimedPoint {
  return point.timeMs !== null;
}

function countMovement(movement: Movement, first: TimedPoint, last: TimedPoint): void {
  const durationMs = last.timeMs - first.timeMs;
  // Zero across a pause, and the straight line across a loss of signal.
  const distanceM = last.distanceM - first.distanceM;
  const displacementM = calculateDistanceM(
    getTrackPointPosition(first),
    getTrackPointPosition(last),
  );
  if (durationMs <= 0 || distanceM === 0) return;
  if ((displacementM / durationMs) * 1000 < MIN_MOVING_SPEED_MPS) return;
  movement.movingMs += durationMs;
  movement.movingDistanceM += distanceM;
}

/** Counts the open window. Call it after the last point. */
export function closeMovementWindow(movement: Movement): void {
  if (movement.window) countMovement(movement, movement.window.first, movement.window.last);
  movement.window = null;
}

export function addToMovement(movement: Movement, point: StoredTrackPoint): void {
  if (!hasTime(point)) return;
  const previous = movement.window?.last;
  if (movement.window && previous) {
    const isGap =
      previous.segment !== point.segment ||
      Math.abs(point.timeMs - previous.timeMs) >= SPEED_WINDOW_MS;
    if (isGap) {
      closeMovementWindow(movement);
      countMovement(movement, previous, point);
    } else {
      movement.window.last = point;
      if (point.timeMs - movement.window.first.timeMs >= SPEED_WINDOW_MS) {
        closeMovementWindow(movement);
      }
    }
  }
  movement.window ??= { first: point, last: point };
}
