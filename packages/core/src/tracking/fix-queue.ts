import type { Fix } from '../model/fix.ts';
import { DEFAULT_SETTINGS } from '../model/settings.ts';
import type { Storage } from '../storage/context.ts';
import type { Transaction } from '../storage/database.ts';
import { updateRow, type Columns } from '../storage/sql.ts';
import { appendTrackPoints } from '../storage/track-append.ts';
import { selectActiveTrackRow, type TrackRow } from '../storage/track-rows.ts';
import { filterFixes, type FilterState } from './fix-filter.ts';

/** Fixes that have arrived and are not committed. They stay queued when a commit fails. */
const queues = new WeakMap<Storage, Fix[]>();

export function enqueueFixes(storage: Storage, fixes: readonly Fix[]): void {
  queues.set(storage, (queues.get(storage) ?? []).concat(fixes));
}

/** Stores the points among `fixes`, and returns the track's columns that change with them. */
async function storeFixes(
  transaction: Transaction,
  row: TrackRow,
  fixes: readonly Fix[],
  nowMs: number,
): Promise<Columns> {
  if (row.filter_state === null) return {};
  const state: FilterState = JSON.parse(row.filter_state);
  const { points, hasUsableFix } = filterFixes(state, fixes, DEFAULT_SETTINGS);
  await appendTrackPoints(transaction, row, points);
  return {
    filter_state: JSON.stringify(state),
    altitude_reference: state.altitude.reference,
    last_usable_fix_at_ms: hasUsableFix ? nowMs : row.last_usable_fix_at_ms,
  };
}

/** Hands the queued fixes to the track that is recording or paused, and returns its id. */
export async function flushFixes(
  storage: Storage,
  transaction: Transaction,
): Promise<string | null> {
  const fixes = queues.get(storage) ?? [];
  transaction.afterCommit(() =>
    queues.set(storage, queues.get(storage)?.slice(fixes.length) ?? []),
  );
  const row = await selectActiveTrackRow(transaction);
  if (row && fixes.length > 0) {
    const nowMs = storage.clock.now();
    const columns = await storeFixes(transaction, row, fixes, nowMs);
    await updateRow(transaction, 'tracks', row.id, { ...columns, last_fix_at_ms: nowMs });
  }
  return row?.id ?? null;
}
