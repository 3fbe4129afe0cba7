import type { SqlExecutor } from '../io/sqlite.ts';
import type { AltitudeReference } from '../model/fix.ts';
import { parseName } from '../model/name.ts';
import type { Storage } from './context.ts';
import { publishRow } from './mirror.ts';
import type { Edit } from './revisions.ts';
import { insertRow, updateRow } from './sql.ts';
import { appendTrackPoints, type NewTrackPoint } from './track-append.ts';
import { storeLastChunk } from './track-chunks.ts';
import { selectTrackPoints } from './track-points.ts';
import { selectTrackRow, TRACK_MIRROR } from './track-rows.ts';

export interface ImportedTrack {
  projectId: string;
  name: string;
  altitudeReference: AltitudeReference | null;
}

/** Inserts an empty track that stays hidden until `publishStagedTrack`. Returns its id. */
export async function insertStagedTrack(
  { crypto, clock }: Storage,
  sql: SqlExecutor,
  track: ImportedTrack,
): Promise<string> {
  const id = crypto.createUuid();
  await insertRow(sql, 'tracks', {
    id,
    created_revision: '',
    created_at_ms: clock.now(),
    updated_at_ms: clock.now(),
    project_id: track.projectId,
    name: parseName(track.name),
    status: 'saved',
    altitude_reference: track.altitudeReference,
    is_staged: 1,
  });
  return id;
}

/** Appends one batch, and derives the track's start, end and duration from the points' times. */
export async function appendImportedPoints(
  sql: SqlExecutor,
  trackId: string,
  points: readonly NewTrackPoint[],
): Promise<void> {
  const row = await selectTrackRow(sql, trackId);
  let [previous] = await selectTrackPoints(sql, row.key, row.point_count - 1, 1);
  let { started_at_ms: startedAtMs, ended_at_ms: endedAtMs, recorded_ms: recordedMs } = row;
  for (const point of await appendTrackPoints(sql, row, points)) {
    if (point.timeMs === null) continue;
    startedAtMs = Math.min(startedAtMs ?? Infinity, point.timeMs);
    endedAtMs = Math.max(endedAtMs ?? -Infinity, point.timeMs);
    if (previous?.segment === point.segment && previous.timeMs !== null) {
      recordedMs += Math.max(0, point.timeMs - previous.timeMs);
    }
    previous = point;
  }
  await updateRow(sql, 'tracks', trackId, {
    started_at_ms: startedAtMs,
    ended_at_ms: endedAtMs,
    recorded_ms: recordedMs,
  });
}

export async function publishStagedTrack(edit: Edit, trackId: string): Promise<void> {
  const { storage, transaction, revision } = edit;
  await storeLastChunk(transaction, await selectTrackRow(transaction, trackId));
  await updateRow(transaction, 'tracks', trackId, { is_staged: 0, created_revision: revision });
  await publishRow(storage, transaction, TRACK_MIRROR, trackId);
}

/** Removes what a cancelled, failed or killed import left behind. */
export async function deleteStagedTracks(sql: SqlExecutor): Promise<void> {
  await sql.query('DELETE FROM tracks WHERE is_staged = 1');
}
