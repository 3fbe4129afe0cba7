import { finishBackfills } from './backfills.ts';
import { finishInterruptedBulkEdit } from './bulk-edits.ts';
import type { Storage } from './context.ts';
import { runUnlessDamaged, type StorageTask } from './damage.ts';
import { finishInterruptedPurge } from './purge.ts';

/** Each finishes one kind of work that commits in batches. */
const PENDING_TASKS: readonly StorageTask[] = [
  finishInterruptedBulkEdit,
  finishBackfills,
  finishInterruptedPurge,
];

/** Must succeed before a merge: a backfill would remove the values of a field that it restores. */
export async function finishPendingWork(storage: Storage): Promise<void> {
  for (const runTask of PENDING_TASKS) await runTask(storage);
}

/**
 * For an export or a send. Never rejects, so that a full disk or damage cannot keep data on the
 * device. The file then holds the project as the screens show it.
 */
export function attemptPendingWork(storage: Storage): Promise<void> {
  return runUnlessDamaged(storage, PENDING_TASKS);
}
