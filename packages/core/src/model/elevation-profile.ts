import type { Position } from '../geo/types.ts';
import { getTrackPointPosition, type StoredTrackPoint } from './track.ts';

export const MAX_PROFILE_SAMPLE_COUNT = 240;

/** Over twice as many, so that after halving they still fill each interval of the chart. */
const MAX_RUNNING_SAMPLE_COUNT = 512;

const MIN_SPACING_M = 1;

export interface ProfileSample {
  distanceM: number;
  /** The mean of the points from here to the next sample. */
  altitudeM: number;
  position: Position;
  timeMs: number | null;
  /** The number of points in the mean. */
  pointCount: number;
}

/** The samples of a track whose final length is unknown. Their spacing doubles as it grows. */
export interface Profile {
  samples: ProfileSample[];
  spacingM: number;
}

export function createProfile(): Profile {
  return { samples: [], spacingM: MIN_SPACING_M };
}

/** Merges `sample` into the last one, unless it starts a new interval of `spacingM`. */
function addSample({ samples, spacingM }: Profile, sample: ProfileSample): void {
  const last = samples.at(-1);
  if (last && Math.floor(sample.distanceM / spacingM) <= Math.floor(last.distanceM / spacingM)) {
    last.pointCount += sample.pointCount;
    last.altitudeM += ((sample.altitudeM - last.altitudeM) * sample.pointCount) / last.pointCount;
  } else {
    samples.push(sample);
  }
}

function resample(samples: readonly ProfileSample[], spacingM: number): ProfileSample[] {
  const profile: Profile = { samples: [], spacingM };
  for (const sample of samples) addSample(profile, { ...sample });
  return profile.samples;
}

export function addToProfile(profile: Profile, point: StoredTrackPoint): void {
  const { distanceM, altitudeM, timeMs } = point;
  if (altitudeM === null) return;
  const position = getTrackPointPosition(point);
  addSample(profile, { distanceM, altitudeM, position, timeMs, pointCount: 1 });
  if (profile.samples.length <= MAX_RUNNING_SAMPLE_COUNT) return;
  profile.spacingM *= 2;
  profile.samples = resample(profile.samples, profile.spacingM);
}

/** Returns the samples to draw, evenly spaced over the track. */
export function listProfileSamples({ samples }: Profile, trackDistanceM: number): ProfileSample[] {
  const spacingM = Math.max(MIN_SPACING_M, trackDistanceM / (MAX_PROFILE_SAMPLE_COUNT - 1));
  return resample(samples, spacingM);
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
