import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import type { AltitudeReference } from '../model/fix.ts';
import type { Track, TrackStatus } from '../model/track.ts';
import type { Mirror } from './mirror.ts';
import { queryOne } from './sql.ts';

export interface TrackRow {
  key: number;
  id: string;
  project_id: string;
  name: string;
  status: TrackStatus;
  altitude_reference: AltitudeReference | null;
  started_at_ms: number | null;
  ended_at_ms: number | null;
  recorded_ms: number;
  point_count: number;
  segment_count: number;
  distance_m: number;
  bounds: string | null;
  start_position: string | null;
  is_visible: number;
  is_interrupted: number;
  resumed_at_ms: number | null;
  last_fix_at_ms: number | null;
  last_usable_fix_at_ms: number | null;
  filter_state: string | null;
  recorder_id: string | null;
  created_at_ms: number;
  deleted_at_ms: number | null;
}

export const TRACK_MIRROR: Mirror<'tracks', TrackRow> = {
  table: 'tracks',
  condition: 'deleted_at_ms IS NULL AND is_staged = 0',
  toEntity: (row): Track => ({
    id: row.id,
    projectId: row.project_id,
    name: row.name,
    status: row.status,
    isVisible: row.is_visible === 1,
    isInterrupted: row.is_interrupted === 1,
    pointCount: row.point_count,
    segmentCount: row.segment_count,
    distanceM: row.distance_m,
    bounds: row.bounds === null ? null : JSON.parse(row.bounds),
    startPosition: row.start_position === null ? null : JSON.parse(row.start_position),
    altitudeReference: row.altitude_reference,
    startedAtMs: row.started_at_ms,
    endedAtMs: row.ended_at_ms,
    recordedMs: row.recorded_ms,
    resumedAtMs: row.resumed_at_ms,
    lastFixAtMs: row.last_fix_at_ms,
    lastUsableFixAtMs: row.last_usable_fix_at_ms,
    saveFailure: null,
    createdAtMs: row.created_at_ms,
  }),
};

/** Returns when the active track was last known to be in a running process. */
export function getLastActivityMs(row: TrackRow): number {
  return Math.max(row.last_fix_at_ms ?? 0, row.resumed_at_ms ?? row.created_at_ms);
}

export function selectTrackRow(sql: SqlExecutor, trackId: string): Promise<TrackRow> {
  return queryOne(sql, 'SELECT * FROM tracks WHERE id = ?', [trackId]);
}

/** Returns the one track that is recording or paused. */
export async function selectActiveTrackRow(sql: SqlExecutor): Promise<TrackRow | undefined> {
  const [row] = await sql.query<TrackRow>(`SELECT * FROM tracks WHERE status <> 'saved'`);
  return row;
}

/** Throws `trackRecording` when a track is recording or paused, and `isAffected` holds for it. */
export async function assertNoActiveTrack(
  sql: SqlExecutor,
  isAffected: (row: TrackRow) => boolean = () => true,
): Promise<void> {
  const row = await selectActiveTrackRow(sql);
  if (row && isAffected(row)) {
    throw new AppError({ code: 'trackRecording' }, `track ${row.id} has status ${row.status}`);
  }
}
