import { removeOldExports } from '@offline-mapper/core/import-export/export-project.ts';
import { removeUnfinishedImports } from '@offline-mapper/core/import-export/import-dataset.ts';
import { removeOrphanMapFiles } from '@offline-mapper/core/map-catalog/delete-map.ts';
import { lockAllMaps } from '@offline-mapper/core/map-catalog/unlock-map.ts';
import { deleteOrphanFiles } from '@offline-mapper/core/storage/attachment-files.ts';
import { purgeExpiredItems } from '@offline-mapper/core/storage/purge.ts';
import type { Storage } from '@offline-mapper/core/storage/storage.ts';
import type { Services } from './services/services.ts';
import { createAppContextValue, type AppContextValue } from './state/app-context.ts';

const CLEANUP_TASKS: readonly ((storage: Storage) => Promise<unknown>)[] = [
  lockAllMaps,
  purgeExpiredItems,
  removeUnfinishedImports,
  deleteOrphanFiles,
  removeOrphanMapFiles,
  removeOldExports,
];

/** A task that fails leaves only unused files behind, and runs again at the next launch. */
async function runCleanupTasks(storage: Storage): Promise<void> {
  for (const runTask of CLEANUP_TASKS) await runTask(storage).catch(() => undefined);
}

/** Runs when the UI mounts, never at module load: Android also starts the bundle without a UI. */
export async function launchApp(services: Services): Promise<AppContextValue> {
  const storage = await services.getStorage();
  // Awaited, because a file that is being attached has no row yet and would look like an orphan.
  await runCleanupTasks(storage);
  const context = createAppContextValue(services, storage);
  context.diagnostics.recordLaunch();
  return context;
}
