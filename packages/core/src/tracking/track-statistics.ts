import { listProfileSamples, type ProfileSample } from '../model/elevation-profile.ts';
import { closeMovementWindow } from '../model/movement.ts';
import { getElapsedMs, type Track } from '../model/track.ts';
import type { Storage } from '../storage/context.ts';
import { selectTrackRow } from '../storage/track-rows.ts';
import { selectTrackSummary } from '../storage/track-summaries.ts';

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

/** The cost does not depend on the track's length. */
export async function calculateTrackStatistics(
  storage: Storage,
  track: Track,
): Promise<TrackStatistics> {
  const { movement, climb, profile } = await storage.database.read(async (sql) =>
    selectTrackSummary(sql, await selectTrackRow(sql, track.id)),
  );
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
    profile: listProfileSamples(profile, track.distanceM),
  };
}
