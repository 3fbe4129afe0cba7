import type { Position } from '../geo/types.ts';
import { getTrackPointPosition, type StoredTrackPoint } from '../model/track.ts';

export const MAX_PROFILE_SAMPLE_COUNT = 240;

export interface ProfileSample {
  distanceM: number;
  /** The mean of the points from here to the next sample. */
  altitudeM: number;
  position: Position;
  timeMs: number | null;
}

export interface Profile {
  samples: ProfileSample[];
  spacingM: number;
  /** The number of points in the last sample's mean. */
  pointCount: number;
}

export function createProfile(trackDistanceM: number): Profile {
  const spacingM = Math.max(1, trackDistanceM / (MAX_PROFILE_SAMPLE_COUNT - 1));
  return { samples: [], spacingM, pointCount: 0 };
}

export function addToProfile(profile: Profile, point: StoredTrackPoint): void {
  const { distanceM, altitudeM, timeMs } = point;
  if (altitudeM === null) return;
  const sample = profile.samples.at(-1);
  const getIndex = (offsetM: number): number => Math.floor(offsetM / profile.spacingM);
  if (sample && getIndex(distanceM) === getIndex(sample.distanceM)) {
    profile.pointCount++;
    sample.altitudeM += (altitudeM - sample.altitudeM) / profile.pointCount;
  } else {
    profile.pointCount = 1;
    profile.samples.push({ distanceM, altitudeM, timeMs, position: getTrackPointPosition(point) });
  }
}

/** Returns the sample closest to `distanceM` along the track, for the marker on the map. */
export function findProfileSample(
  profile: readonly ProfileSample[],
  distanceM: number,
): ProfileSample | undefined {
  const getOffsetM = (sample: ProfileSample): number => Math.abs(sample.distanceM - distanceM);
  let nearest = profile[0];
  for (const sample of profile) {
    if (nearest && getOffsetM(sample) < getOffsetM(nearest)) nearest = sample;
  }
  return nearest;
}
