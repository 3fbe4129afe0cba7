import { getFixPosition, type Fix } from '../model/fix.ts';
import { wrapLongitude } from './angles.ts';
import { projectToLocal, unprojectFromLocal } from './local-plane.ts';
import type { Position } from './types.ts';

/** The running mean of fixes, each weighted by its inverse variance. Immutable JSON. */
export interface FixAverage {
  position: Position;
  fixCount: number;
  /** The weighted root mean square distance of the fixes from `position`. */
  spreadM: number;
  /**
   * The typical accuracy of the fixes, or null when none reported one. It does not shrink with
   * `fixCount`, because consecutive fixes share most of their error.
   */
  accuracyM: number | null;
  totalWeight: number;
  lastTimestampMs: number;
}

/** The accuracy that weights a fix which reports none. */
const UNKNOWN_ACCURACY_M = 50;

/** Keeps the weight finite when a receiver reports 0. */
const MIN_ACCURACY_M = 0.01;

/** Starts an average when `average` is null. A fix that is not newer than the last is ignored. */
export function addFixToAverage(average: FixAverage | null, fix: Fix): FixAverage {
  if (average !== null && fix.timestampMs <= average.lastTimestampMs) return average;
  const mean = average?.position ?? getFixPosition(fix);
  const weight = Math.max(MIN_ACCURACY_M, fix.accuracyM ?? UNKNOWN_ACCURACY_M) ** -2;
  const totalWeight = (average?.totalWeight ?? 0) + weight;
  const fixCount = (average?.fixCount ?? 0) + 1;

  // West's incremental update of a weighted mean and variance.
  const share = weight / totalWeight;
  const { x, y } = projectToLocal(getFixPosition(fix), mean);
  const [longitude, latitude] = unprojectFromLocal({ x: x * share, y: y * share }, mean);
  const varianceM2 = (1 - share) * ((average?.spreadM ?? 0) ** 2 + share * (x ** 2 + y ** 2));

  const hasAccuracy = (fix.accuracyM ?? average?.accuracyM ?? null) !== null;
  return {
    position: [wrapLongitude(longitude), latitude],
    fixCount,
    spreadM: Math.sqrt(varianceM2),
    accuracyM: hasAccuracy ? Math.sqrt(fixCount / totalWeight) : null,
    totalWeight,
    lastTimestampMs: fix.timestampMs,
  };
}
