import { calculateDistanceM } from '../geo/distance.ts';
import type { Position } from '../geo/types.ts';
import { getFixPosition, type Fix } from '../model/fix.ts';

/** Stricter than for a track, because the vertices become a boundary. */
const MAX_WALK_ACCURACY_M = 25;

const MIN_WALK_DISTANCE_M = 5;

export function isWalkAccuracyUsable(accuracyM: number | null): boolean {
  return (accuracyM ?? 0) <= MAX_WALK_ACCURACY_M;
}

/** A fix within its own accuracy of `lastVertex` may be drift, which would make the outline cross. */
export function shouldAddWalkedFix(fix: Fix, lastVertex: Position | null): boolean {
  if (!isWalkAccuracyUsable(fix.accuracyM)) return false;
  if (lastVertex === null) return true;
  const minDistanceM = Math.max(MIN_WALK_DISTANCE_M, fix.accuracyM ?? 0);
  return calculateDistanceM(lastVertex, getFixPosition(fix)) >= minDistanceM;
}
