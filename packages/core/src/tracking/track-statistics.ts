import type { TaskOptions } from '../io/task.ts';
import { getElapsedMs, type Track } from '../model/track.ts';
import type { Storage } from '../storage/context.ts';
import { addToClimb, type Climb } from './climb.ts';
import { addToProfile, createProfile, type ProfileSample } from './elevation-profile.ts';
import { addToMovement, closeMovementWindow, type Movement } from './movement.ts';
import { visitTrackPoints } from './track-path.ts';

export interface TrackStatistics {
  distanceM: number;
  /** Recording time without pauses. These three are null for a track without times. */
  durationMs: number | null;
  movingMs: number | null;
  movingSpeedMps: number | null;
  /** Null for a track without altitudes, whose profile is empty. */
  ascentM: number | null;
  descentM: number | null;
  profile: ProfileSample[];
}

export async function calculateTrackStatistics(
  storage: Storage,
  track: Track,
  options: TaskOptions = {},
): Promise<TrackStatistics> {
  const movement: Movement = { movingMs: 0, movingDistanceM: 0, window: null };
  const climb: Climb = { ascentM: 0, descentM: 0, segment: null };
  const profile = createProfile(track.distanceM);
  await visitTrackPoints(storage, track, options, (point) => {
    addToMovement(movement, point);
    addToClimb(climb, point);
    addToProfile(profile, point);
  });
  closeMovementWindow(movement);

  const { movingMs, movingDistanceM } = movement;
  const durationMs = track.startedAtMs === null ? null : getElapsedMs(track, storage.clock.now());
  return {
    distanceM: track.distanceM,
    durationMs,
    // A first fix can be a few seconds older than the start.
    movingMs: durationMs === null ? null : Math.min(movingMs, durationMs),
    movingSpeedMps: movingMs === 0 ? null : (movingDistanceM / movingMs) * 1000,
    ascentM: climb.segment && climb.ascentM,
    descentM: climb.segment && climb.descentM,
    profile: profile.samples,
  };
}
