import { removeOldExports } from '@offline-mapper/core/import-export/export-project.ts';
import { removeOrphanMapFiles } from '@offline-mapper/core/map-catalog/delete-map.ts';
import type { Storage } from '@offline-mapper/core/storage/storage.ts';
import type { Services } from './services/services.ts';
import { createAppContextValue, type AppContextValue } from './state/app-context.ts';

const CLEANUP_TASKS: readonly ((storage: Storage) => Promise<unknown>)[] = [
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
  void runCleanupTasks(storage);
  return createAppContextValue(services, storage);
}
