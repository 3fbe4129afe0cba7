import type { Fix } from '@offline-mapper/core/model/fix.ts';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { toFix } from './location-fix.ts';
import { LOCATION_TASK_NAME, stopBackgroundUpdates } from './location.ts';

/**
 * Defines the task that receives background updates. Call it at module scope: the task manager
 * unregisters a task that is undefined when a fix arrives.
 *
 * The system keeps the process alive until `storeFixes` settles. When it rejects the updates go on,
 * because the recorder keeps those fixes and stores them with a later batch.
 */
export function defineLocationTask(
  storeFixes: (fixes: Fix[]) => Promise<{ isRecording: boolean }>,
): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    // iOS reports each loss of signal as an error without data, and resumes by itself.
    if (error) return;

    // Unlike a watch on iOS, the task reports ellipsoidal heights on both platforms.
    const fixes = data.locations.flatMap((location) => toFix(location, 'ellipsoid') ?? []);
    const { isRecording } = await storeFixes(fixes).catch((storeError: unknown) => {
      console.warn('storeFixes failed', storeError);
      return { isRecording: true };
    });
    if (!isRecording) await stopBackgroundUpdates();
  });
}
