import { parseName } from '../model/name.ts';
import type { Track } from '../model/track.ts';
import type { Storage } from './context.ts';
import { listEntities } from './entity-store.ts';
import { publishRow } from './mirror.ts';
import { beginEdit, setRowDeleted, updateVersionedRow } from './revisions.ts';
import { queryOne, updateRow, type Columns } from './sql.ts';
import { assertNoActiveTrack, selectTrackRow, TRACK_MIRROR } from './track-rows.ts';

/** Returns the tracks of `projectId`, newest first. */
export function filterProjectTracks(tracks: readonly Track[], projectId: string): Track[] {
  const getTimeMs = (track: Track): number => track.startedAtMs ?? track.createdAtMs;
  return tracks
    .filter((track) => track.projectId === projectId)
    .sort((first, second) => getTimeMs(second) - getTimeMs(first));
}

export function listTracks({ store }: Storage, projectId: string): Track[] {
  return filterProjectTracks(listEntities(store, 'tracks'), projectId);
}

/** Returns the one track that is recording or paused. */
export function getActiveTrack({ store }: Storage): Track | undefined {
  return listEntities(store, 'tracks').find((track) => track.status !== 'saved');
}

export function renameTrack(storage: Storage, trackId: string, name: string): Promise<void> {
  return storage.database.write(async (transaction) => {
    const columns = { name: parseName(name) };
    const row = await selectTrackRow(transaction, trackId);
    if (row.name === columns.name) return;
    const edit = await beginEdit(storage, transaction, row.project_id);
    const changedFields = ['name'];
    await updateVersionedRow(edit, { table: 'tracks', id: trackId, columns, changedFields });
    await publishRow(storage, transaction, TRACK_MIRROR, trackId);
  });
}

function updateLocalTrackColumns(storage: Storage, id: string, columns: Columns): Promise<void> {
  return storage.database.write(async (transaction) => {
    await updateRow(transaction, 'tracks', id, columns);
    await publishRow(storage, transaction, TRACK_MIRROR, id);
  });
}

export function setTrackVisible(
  storage: Storage,
  trackId: string,
  isVisible: boolean,
): Promise<void> {
  return updateLocalTrackColumns(storage, trackId, { is_visible: Number(isVisible) });
}

/** Records that the user does not want to continue the interrupted track. */
export function dismissInterruption(storage: Storage, trackId: string): Promise<void> {
  return updateLocalTrackColumns(storage, trackId, { is_interrupted: 0 });
}

/** Moves a saved track into or out of "Recently deleted". Throws `trackRecording` otherwise. */
export function setTrackDeleted(
  storage: Storage,
  trackId: string,
  isDeleted: boolean,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    await assertNoActiveTrack(transaction, ({ id }) => id === trackId);
    const row = await queryOne<{ project_id: string }>(
      transaction,
      'SELECT project_id FROM tracks WHERE id = ? AND is_staged = 0',
      [trackId],
    );
    const edit = await beginEdit(storage, transaction, row.project_id);
    await setRowDeleted(edit, 'tracks', trackId, isDeleted);
    await updateRow(transaction, 'tracks', trackId, { is_interrupted: 0 });
    await publishRow(storage, transaction, TRACK_MIRROR, trackId);
  });
}
