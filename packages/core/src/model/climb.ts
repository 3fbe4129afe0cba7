import type { StoredTrackPoint } from './track.ts';

/*
 * GPS heights wander by several metres on flat ground. They are smoothed over distance, and a rise
 * or fall counts only once it exceeds a threshold, but then in full.
 */

const SMOOTHING_DISTANCE_M = 60;

/** The threshold is this multiple of the point's accuracy, within the limits. */
const THRESHOLD_FACTOR = 3;
const MIN_THRESHOLD_M = 8;
const MAX_THRESHOLD_M = 18;

interface SegmentClimb {
  lastPoint: StoredTrackPoint;
  altitudeM: number;
  /** The extremes since the last counted change. */
  lowestM: number;
  highestM: number;
  direction: 'up' | 'down' | null;
}

export interface Climb {
  ascentM: number;
  descentM: number;
  segment: SegmentClimb | null;
}

function countAltitudeChange(climb: Climb, segment: SegmentClimb, thresholdM: number): void {
  const riseM = segment.altitudeM - segment.lowestM;
  const fallM = segment.highestM - segment.altitudeM;
  const isRising = segment.direction === 'up' ? fallM < 0 : riseM > thresholdM;
  const isFalling = segment.direction === 'down' ? riseM < 0 : fallM > thresholdM;
  if (isRising) climb.ascentM += riseM;
  else if (isFalling) climb.descentM += fallM;

  if (isRising || isFalling) {
    segment.direction = isRising ? 'up' : 'down';
    segment.lowestM = segment.highestM = segment.altitudeM;
  } else if (segment.direction === null) {
    segment.lowestM = Math.min(segment.lowestM, segment.altitudeM);
    segment.highestM = Math.max(segment.highestM, segment.altitudeM);
  }
}

/** The change in height between two segments is not counted. */
export function addToClimb(climb: Climb, point: StoredTrackPoint): void {
  const { altitudeM } = point;
  if (altitudeM === null) return;
  const { segment } = climb;
  if (segment?.lastPoint.segment !== point.segment) {
    const extremes = { lowestM: altitudeM, highestM: altitudeM };
    climb.segment = { lastPoint: point, altitudeM, ...extremes, direction: null };
    return;
  }
  const weight =
    1 - Math.exp((segment.lastPoint.distanceM - point.distanceM) / SMOOTHING_DISTANCE_M);
  segment.lastPoint = point;
  segment.altitudeM += (altitudeM - segment.altitudeM) * weight;
  const thresholdM = THRESHOLD_FACTOR * (point.accuracyM ?? 0);
  countAltitudeChange(
    climb,
    segment,
    Math.max(MIN_THRESHOLD_M, Math.min(MAX_THRESHOLD_M, thresholdM)),
  );
}
