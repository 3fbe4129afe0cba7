import type { SqlExecutor } from '../io/sqlite.ts';
import { addToClimb, type Climb } from '../model/climb.ts';
import { addToProfile, createProfile, type Profile } from '../model/elevation-profile.ts';
import { addToMovement, type Movement } from '../model/movement.ts';
import type { StoredTrackPoint } from '../model/track.ts';
import { countFullChunks } from './track-chunks.ts';
import { selectTrackPoints } from './track-points.ts';
import type { TrackRow } from './track-rows.ts';

/*
 * A track's statistics are running totals. They are stored each time that a chunk becomes full, so
 * the current ones take the stored totals and less than one chunk of points.
 */

export interface TrackSummary {
  /** The number of points, from the track's start, that the totals include. */
  pointCount: number;
  movement: Movement;
  climb: Climb;
  profile: Profile;
}

function createSummary(): TrackSummary {
  return {
    pointCount: 0,
    movement: { movingMs: 0, movingDistanceM: 0, window: null },
    climb: { ascentM: 0, descentM: 0, segment: null },
    profile: createProfile(),
  };
}

function addToSummary(summary: TrackSummary, points: readonly StoredTrackPoint[]): void {
  for (const point of points) {
    addToMovement(summary.movement, point);
    addToClimb(summary.climb, point);
    addToProfile(summary.profile, point);
  }
  summary.pointCount += points.length;
}

/** Returns the totals of the points that `row` counts. */
export async function selectTrackSummary(sql: SqlExecutor, row: TrackRow): Promise<TrackSummary> {
  const [stored] = await sql.query<{ summary: string }>(
    'SELECT summary FROM track_summaries WHERE track_key = ?',
    [row.key],
  );
  const summary: TrackSummary = stored ? JSON.parse(stored.summary) : createSummary();
  const remainingCount = row.point_count - summary.pointCount;
  addToSummary(summary, await selectTrackPoints(sql, row.key, summary.pointCount, remainingCount));
  return summary;
}

/** Stores the totals if `newPoints`, which follow those that `row` counts, have filled a chunk. */
export async function advanceTrackSummary(
  sql: SqlExecutor,
  row: TrackRow,
  newPoints: readonly StoredTrackPoint[],
): Promise<void> {
  if (countFullChunks(row.point_count + newPoints.length) === countFullChunks(row.point_count))
    return;
  const summary = await selectTrackSummary(sql, row);
  addToSummary(summary, newPoints);
  await sql.query('REPLACE INTO track_summaries (track_key, summary) VALUES (?, ?)', [
    row.key,
    JSON.stringify(summary),
  ]);
}
