import type { SqlExecutor } from '../io/sqlite.ts';
import type { StoredTrackPoint } from '../model/track.ts';
import type { Storage } from './context.ts';
import { selectTrackRow } from './track-rows.ts';

const BATCH_SIZE = 2000;

/** Returns up to `count` points in order, starting at `firstIndex`. */
export function selectTrackPoints(
  sql: SqlExecutor,
  trackKey: number,
  firstIndex: number,
  count: number,
): Promise<StoredTrackPoint[]> {
  return sql.query(
    `SELECT segment, longitude, latitude, altitude_m AS altitudeM, time_ms AS timeMs,
       accuracy_m AS accuracyM, distance_m AS distanceM
     FROM track_points WHERE track_key = ? AND point_index >= ? ORDER BY point_index LIMIT ?`,
    [trackKey, firstIndex, count],
  );
}

/** Yields the points that the track had at the first call, in order. Writes can run in between. */
export async function* readTrackPointBatches(
  { database }: Storage,
  trackId: string,
): AsyncGenerator<StoredTrackPoint[]> {
  const row = await database.read((sql) => selectTrackRow(sql, trackId));
  for (let firstIndex = 0; firstIndex < row.point_count; firstIndex += BATCH_SIZE) {
    const count = Math.min(BATCH_SIZE, row.point_count - firstIndex);
    yield await database.read((sql) => selectTrackPoints(sql, row.key, firstIndex, count));
  }
}
