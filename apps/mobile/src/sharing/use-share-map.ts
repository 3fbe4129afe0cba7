import { exportMap } from '@offline-mapper/core/map-catalog/export-map.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { useProgressTask } from '../hooks/use-progress-task.tsx';
import { useServices } from '../services/context.ts';
import { useStorage } from '../state/app-context.ts';

/** Returns a function that copies a map under a progress sheet, then opens the share sheet. */
export function useShareMap(): (map: BaseMap) => Promise<void> {
  const storage = useStorage();
  const { sharing } = useServices();
  const runWithProgress = useProgressTask();
  return async (map) => {
    const file = await runWithProgress({ title: 'Preparing map', subtitle: map.name }, (options) =>
      exportMap(storage, map, options),
    );
    await sharing.shareFile(file);
  };
}
