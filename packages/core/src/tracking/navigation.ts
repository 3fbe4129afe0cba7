import { unwrapLongitude } from '../geo/angles.ts';
import { calculateBearingDeg, normalizeBearing } from '../geo/bearing.ts';
import { findNearestPosition } from '../geo/nearest.ts';
import type { Geometry, Position } from '../geo/types.ts';
import { getFixPosition, POOR_ACCURACY_M, type Fix } from '../model/fix.ts';

/** Below this speed the course over ground is noise. */
const MIN_COURSE_SPEED_MPS = 0.5;

/** The arrival radius is the fix's accuracy, from this up to `POOR_ACCURACY_M`. */
const MIN_ARRIVAL_RADIUS_M = 5;

/** A less accurate fix cannot tell that the user has arrived, wherever it falls. */
const MAX_ARRIVAL_ACCURACY_M = 30;

export interface Guidance {
  distanceM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
  /** From the user to the target's nearest point, the short way round the antimeridian. */
  line: [Position, Position];
  /** Clockwise from the direction that the user faces. Null while that is unknown. */
  arrow: { angleDeg: number; source: 'compass' | 'course' } | null;
  isAtTarget: boolean;
}

/** `compassDeg` is the true heading, or null without a compass. */
export function calculateArrow(
  bearingDeg: number,
  fix: Fix,
  compassDeg: number | null,
): Guidance['arrow'] {
  if (compassDeg !== null) {
    return { angleDeg: normalizeBearing(bearingDeg - compassDeg), source: 'compass' };
  }
  if (fix.courseDeg === null || (fix.speedMps ?? Infinity) < MIN_COURSE_SPEED_MPS) return null;
  return { angleDeg: normalizeBearing(bearingDeg - fix.courseDeg), source: 'course' };
}

function isWithinArrivalRadius(distanceM: number, { accuracyM }: Fix): boolean {
  if (accuracyM === null) return distanceM <= MIN_ARRIVAL_RADIUS_M;
  const radiusM = Math.max(MIN_ARRIVAL_RADIUS_M, Math.min(POOR_ACCURACY_M, accuracyM));
  return accuracyM <= MAX_ARRIVAL_ACCURACY_M && distanceM <= radiusM;
}

/** `compassDeg` is the true heading, or null without a compass. Inside a polygon is at it. */
export function calculateGuidance(target: Geometry, fix: Fix, compassDeg: number | null): Guidance {
  const origin = getFixPosition(fix);
  const { position, distanceM } = findNearestPosition(target, origin);
  const bearingDeg = calculateBearingDeg(origin, position);
  return {
    distanceM,
    bearingDeg,
    line: [origin, [unwrapLongitude(position[0], origin[0]), position[1]]],
    arrow: calculateArrow(bearingDeg, fix, compassDeg),
    isAtTarget: isWithinArrivalRadius(distanceM, fix),
  };
}

/** Returns a function for one target that is true once: for the first guidance at that target. */
export function createArrivalDetector(): (guidance: Guidance) => boolean {
  let hasArrived = false;
  return ({ isAtTarget }) => {
    if (hasArrived) return false;
    hasArrived = isAtTarget;
    return hasArrived;
  };
}
