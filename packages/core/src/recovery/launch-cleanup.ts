import { removeOldExports } from '../import-export/export-file.ts';
import { removeUnfinishedImports } from '../import-export/import-dataset.ts';
import { removeOrphanMapFiles } from '../map-catalog/orphan-map-files.ts';
import { lockAllMaps } from '../map-catalog/unlock-map.ts';
import { removeFinishedMerges } from '../merge/discard-merge.ts';
import { deleteOrphanFiles } from '../storage/attachment-files.ts';
import { finishBackfills } from '../storage/backfills.ts';
import type { Storage } from '../storage/context.ts';
import { runUnlessDamaged, type StorageTask } from '../storage/damage.ts';
import { purgeExpiredItems } from '../storage/purge.ts';

const CACHE_TASKS: readonly StorageTask[] = [lockAllMaps, removeOldExports];

const DOCUMENT_TASKS: readonly StorageTask[] = [
  removeUnfinishedImports,
  removeFinishedMerges,
  deleteOrphanFiles,
  removeOrphanMapFiles,
];

/** These take seconds at 100,000 features, in short transactions. */
const BACKGROUND_TASKS: readonly StorageTask[] = [purgeExpiredItems, finishBackfills];

/**
 * Deletes what earlier processes left behind. It must finish before anything stores a file. Never
 * rejects: a task that fails leaves only unused files, and runs again at the next launch.
 */
export async function runLaunchCleanup(storage: Storage): Promise<void> {
  for (const runTask of CACHE_TASKS) await runTask(storage).catch(() => undefined);
  // A damaged database may have lost rows, whose files would look like orphans.
  await runUnlessDamaged(storage, DOCUMENT_TASKS);
}

/** The cleanup that runs while the app is in use. It never rejects either. */
export function runBackgroundCleanup(storage: Storage): Promise<void> {
  return runUnlessDamaged(storage, BACKGROUND_TASKS);
}
