import {
  runBackgroundCleanup,
  runLaunchCleanup,
} from '@offline-mapper/core/recovery/launch-cleanup.ts';
import type { Services } from './services/services.ts';
import { createAppContextValue, type AppContextValue } from './state/app-context.ts';

/** Runs when the UI mounts, never at module load: Android also starts the bundle without a UI. */
export async function launchApp(services: Services): Promise<AppContextValue> {
  const storage = await services.getStorage();
  // Awaited, because a file that is being attached has no row yet and would look like an orphan.
  await runLaunchCleanup(storage);
  void runBackgroundCleanup(storage);
  const context = createAppContextValue(services, storage);
  context.diagnostics.recordLaunch();
  return context;
}
