import { finishBackfills } from './backfills.ts';
import { finishInterruptedBulkEdit } from './bulk-edits.ts';
import type { Storage } from './context.ts';
import { isDamaged } from './damage.ts';
import { finishInterruptedPurge } from './purge.ts';

/** Finishes all work that commits in batches, so that a send or a merge never sees half of it. */
export async function finishPendingWork(storage: Storage): Promise<void> {
  // Damage may be what stopped the work, and must not keep readable projects from being sent.
  if (isDamaged(storage)) return;
  await finishInterruptedBulkEdit(storage);
  await finishBackfills(storage);
  await finishInterruptedPurge(storage);
}
