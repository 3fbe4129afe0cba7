import type { Fix } from '../model/fix.ts';
import type { Storage } from '../storage/context.ts';
import type { Transaction } from '../storage/database.ts';
import { getSettings } from '../storage/settings.ts';
import { updateRow, type Columns } from '../storage/sql.ts';
import { appendTrackPoints } from '../storage/track-append.ts';
import { getLastActivityMs, selectActiveTrackRow, type TrackRow } from '../storage/track-rows.ts';
import { observeFixArrival } from './clock-offset.ts';
import { filterFixes, type FilterState } from './fix-filter.ts';

/** A retry filters the whole backlog again, so a long one is not retried with every batch. */
const MAX_UNDELAYED_FIX_COUNT = 300;
const RETRY_DELAY_PER_FIX_MS = 5;

interface FixQueue {
  /** Fixes that have arrived and are not committed. They stay here when a commit fails. */
  fixes: Fix[];
  failure: { error: unknown; retryAtMs: number } | null;
}

const queues = new WeakMap<Storage, FixQueue>();

function getQueue(storage: Storage): FixQueue {
  const queue = queues.get(storage) ?? { fixes: [], failure: null };
  queues.set(storage, queue);
  return queue;
}

export function enqueueFixes(storage: Storage, fixes: readonly Fix[]): void {
  const queue = getQueue(storage);
  queue.fixes = queue.fixes.concat(fixes);
}

export function postponeRetry(storage: Storage, error: unknown): void {
  const queue = getQueue(storage);
  if (queue.fixes.length <= MAX_UNDELAYED_FIX_COUNT) return;
  const retryAtMs = storage.clock.now() + queue.fixes.length * RETRY_DELAY_PER_FIX_MS;
  queue.failure = { error, retryAtMs };
}

/** Throws the last commit's error while its retry is postponed. */
export function throwUntilRetry(storage: Storage): void {
  const { failure } = getQueue(storage);
  if (failure && storage.clock.now() < failure.retryAtMs) throw failure.error;
}

/** Stores the points among `fixes`, and returns the track's columns that change with them. */
async function storeFixes(
  storage: Storage,
  transaction: Transaction,
  row: TrackRow,
  fixes: readonly Fix[],
  nowMs: number,
): Promise<Columns> {
  if (row.filter_state === null) return {};
  const state: FilterState = JSON.parse(row.filter_state);
  const lastFix = fixes.at(-1);
  if (lastFix) observeFixArrival(state.clockOffset, lastFix.timestampMs, nowMs);
  const { points, hasUsableFix } = filterFixes(state, fixes, getSettings(storage));
  await appendTrackPoints(transaction, row, points);
  return {
    filter_state: JSON.stringify(state),
    altitude_reference: state.altitude.reference,
    last_usable_fix_at_ms: hasUsableFix ? nowMs : row.last_usable_fix_at_ms,
  };
}

/**
 * The system can restart the location task in a new process before any UI recovers the track.
 * Returns the columns that take the time without a process out of the elapsed time.
 */
function excludeDowntime(storage: Storage, row: TrackRow, fixes: readonly Fix[]): Columns {
  if (row.resumed_at_ms === null || row.recorder_id === storage.replicaId) return {};
  const restartTimeMs = fixes.reduce(
    (earliestMs, fix) => Math.min(earliestMs, fix.timestampMs),
    storage.clock.now(),
  );
  const downtimeMs = Math.max(0, Math.round(restartTimeMs) - getLastActivityMs(row));
  return { resumed_at_ms: row.resumed_at_ms + downtimeMs, recorder_id: storage.replicaId };
}

/** Hands the queued fixes to the track that is recording or paused, and returns its id. */
export async function flushFixes(
  storage: Storage,
  transaction: Transaction,
): Promise<string | null> {
  const queue = getQueue(storage);
  const { fixes } = queue;
  transaction.afterCommit(() => {
    queue.fixes = queue.fixes.slice(fixes.length);
    queue.failure = null;
  });
  const row = await selectActiveTrackRow(transaction);
  if (row && fixes.length > 0) {
    const nowMs = storage.clock.now();
    const columns = await storeFixes(storage, transaction, row, fixes, nowMs);
    await updateRow(transaction, 'tracks', row.id, {
      ...columns,
      ...excludeDowntime(storage, row, fixes),
      last_fix_at_ms: nowMs,
    });
  }
  return row?.id ?? null;
}
