import { AppError, getFailure } from '../model/errors.ts';
import type { Fix } from '../model/fix.ts';
import { parseName } from '../model/name.ts';
import { getElapsedMs } from '../model/track.ts';
import type { Storage } from '../storage/context.ts';
import type { Transaction } from '../storage/database.ts';
import { getEntity, setEntities } from '../storage/entity-store.ts';
import { publishRow } from '../storage/mirror.ts';
import { beginEdit, insertVersionedRow, updateVersionedRow } from '../storage/revisions.ts';
import { updateRow, type Columns } from '../storage/sql.ts';
import { storeLastChunk } from '../storage/track-chunks.ts';
import { selectTrackPoints } from '../storage/track-points.ts';
import {
  assertNoActiveTrack,
  getLastActivityMs,
  selectTrackRow,
  TRACK_MIRROR,
  type TrackRow,
} from '../storage/track-rows.ts';
import { getActiveTrack } from '../storage/tracks.ts';
import { createFilterState } from './fix-filter.ts';
import { enqueueFixes, flushFixes, postponeRetry, throwUntilRetry } from './fix-queue.ts';

/** A location task that has been silent for longer is taken to have been ended by the system. */
const MAX_TASK_SILENCE_MS = 30_000;

export interface Recovery {
  trackId: string;
  /** `active`: the location task outlived the UI. `interrupted`: the track is now saved. */
  outcome: 'active' | 'interrupted';
}

/**
 * Commits the points among `fixes`. Batches may overlap. `isRecording` is false when no track is
 * recording or paused. A failed commit rejects and sets the track's `saveFailure`; its fixes are
 * stored with a later batch, or by the next pause or stop.
 */
export async function recordFixes(
  storage: Storage,
  fixes: readonly Fix[],
): Promise<{ isRecording: boolean }> {
  enqueueFixes(storage, fixes);
  throwUntilRetry(storage);
  try {
    return await storage.database.write(async (transaction) => {
      const trackId = await flushFixes(storage, transaction);
      if (trackId !== null) await publishRow(storage, transaction, TRACK_MIRROR, trackId);
      return { isRecording: trackId !== null };
    });
  } catch (error) {
    postponeRetry(storage, error);
    const track = getActiveTrack(storage);
    const saveFailure = getFailure(error)?.code === 'storageFull' ? 'storageFull' : 'unexpected';
    if (track) setEntities(storage.store, 'tracks', [{ ...track, saveFailure }]);
    throw error;
  }
}

/** Recording any track answers the offer to continue an interrupted one. */
async function clearInterruptions(storage: Storage, transaction: Transaction): Promise<void> {
  const rows = await transaction.query<{ id: string }>(
    'UPDATE tracks SET is_interrupted = 0 WHERE is_interrupted = 1 RETURNING id',
  );
  for (const { id } of rows) await publishRow(storage, transaction, TRACK_MIRROR, id);
}

async function beginSegment(storage: Storage, transaction: Transaction, id: string): Promise<void> {
  await clearInterruptions(storage, transaction);
  const row = await selectTrackRow(transaction, id);
  const [lastPoint] = await selectTrackPoints(transaction, row.key, row.point_count - 1, 1);
  const nowMs = storage.clock.now();
  const filterState = createFilterState({
    startTimeMs: nowMs,
    nextSegment: lastPoint ? lastPoint.segment + 1 : 0,
    distanceM: row.distance_m,
    altitudeReference: row.altitude_reference,
  });
  await updateRow(transaction, 'tracks', id, {
    status: 'recording',
    is_visible: 1,
    ended_at_ms: null,
    resumed_at_ms: nowMs,
    last_usable_fix_at_ms: null,
    filter_state: JSON.stringify(filterState),
    recorder_id: storage.replicaId,
  });
}

function toSegmentEndColumns(row: TrackRow, endTimeMs: number): Columns {
  const recordedMs = getElapsedMs(TRACK_MIRROR.toEntity(row), endTimeMs);
  return { recorded_ms: recordedMs, resumed_at_ms: null, filter_state: null };
}

/** Points take one revision when the track is saved, not one each. */
async function saveTrack(
  storage: Storage,
  transaction: Transaction,
  row: TrackRow,
  endTimeMs: number,
): Promise<void> {
  await storeLastChunk(transaction, row);
  await updateVersionedRow(await beginEdit(storage, transaction, row.project_id), {
    table: 'tracks',
    id: row.id,
    columns: { ...toSegmentEndColumns(row, endTimeMs), status: 'saved', ended_at_ms: endTimeMs },
    changedFields: ['points'],
  });
}

/** Runs `update` after the queued fixes are stored. Returns null when no track is active. */
function updateActiveTrack<Result>(
  storage: Storage,
  update: (transaction: Transaction, row: TrackRow) => Promise<Result>,
): Promise<Result | null> {
  return storage.database.write(async (transaction) => {
    const trackId = await flushFixes(storage, transaction);
    if (trackId === null) return null;
    const result = await update(transaction, await selectTrackRow(transaction, trackId));
    await publishRow(storage, transaction, TRACK_MIRROR, trackId);
    return result;
  });
}

/** Returns the new track's id. Throws `trackRecording` while another track is active. */
export function startTrack(storage: Storage, projectId: string, name: string): Promise<string> {
  const id = storage.crypto.createUuid();
  return storage.database.write(async (transaction) => {
    await assertNoActiveTrack(transaction);
    const edit = await beginEdit(storage, transaction, projectId);
    await insertVersionedRow(edit, 'tracks', {
      id,
      project_id: projectId,
      name: parseName(name),
      status: 'recording',
      started_at_ms: edit.timeMs,
    });
    await beginSegment(storage, transaction, id);
    await publishRow(storage, transaction, TRACK_MIRROR, id);
    return id;
  });
}

/** Records a saved track further, in a new segment. Throws `trackRecording` like `startTrack`. */
export function continueTrack(storage: Storage, trackId: string): Promise<void> {
  return storage.database.write(async (transaction) => {
    await assertNoActiveTrack(transaction);
    const track = getEntity(storage.store, 'tracks', trackId);
    if (!track || !getEntity(storage.store, 'projects', track.projectId)) {
      throw new AppError({ code: 'notFound' }, `track ${trackId} or its project is deleted`);
    }
    await beginSegment(storage, transaction, trackId);
    await publishRow(storage, transaction, TRACK_MIRROR, trackId);
  });
}

export async function pauseTrack(storage: Storage): Promise<void> {
  await updateActiveTrack(storage, (transaction, row) =>
    updateRow(transaction, 'tracks', row.id, {
      ...toSegmentEndColumns(row, storage.clock.now()),
      status: 'paused',
    }),
  );
}

export async function resumeTrack(storage: Storage): Promise<void> {
  await updateActiveTrack(storage, async (transaction, row) => {
    if (row.status === 'paused') await beginSegment(storage, transaction, row.id);
  });
}

/** Saves the active track and returns its id, or null when there is none. */
export function stopTrack(storage: Storage): Promise<string | null> {
  return updateActiveTrack(storage, async (transaction, row) => {
    await saveTrack(storage, transaction, row, storage.clock.now());
    return row.id;
  });
}

function hasOutlivedUi(storage: Storage, row: TrackRow, hasBackgroundUpdates: boolean): boolean {
  // Android can destroy the UI and keep the process, whose track may be paused or without signal.
  if (row.recorder_id === storage.replicaId) return hasBackgroundUpdates || row.status === 'paused';
  // A registration can outlive a force-stop, so it counts only while fixes are arriving.
  const silenceMs = storage.clock.now() - getLastActivityMs(row);
  return hasBackgroundUpdates && silenceMs <= MAX_TASK_SILENCE_MS;
}

/** Call once when the UI mounts, before it watches fixes. Returns null without an active track. */
export function recoverTrack(
  storage: Storage,
  { hasBackgroundUpdates }: { hasBackgroundUpdates: boolean },
): Promise<Recovery | null> {
  return updateActiveTrack(storage, async (transaction, row): Promise<Recovery> => {
    if (hasOutlivedUi(storage, row, hasBackgroundUpdates)) {
      return { trackId: row.id, outcome: 'active' };
    }
    await saveTrack(storage, transaction, row, getLastActivityMs(row));
    await updateRow(transaction, 'tracks', row.id, { is_interrupted: 1 });
    return { trackId: row.id, outcome: 'interrupted' };
  });
}
