import { takeDailySnapshot } from '@offline-mapper/core/storage/snapshots.ts';
import { useEffect } from 'react';
import { useServices } from '../../services/context.ts';
import { useAppContext } from '../../state/app-context.ts';

/** Leaves the disk to the first screens and the first map tiles. */
const SNAPSHOT_DELAY_MS = 15_000;

/** Takes a snapshot, if one is due, shortly after the launch and each return to the foreground. */
export function useDailySnapshot(): void {
  const { device } = useServices();
  const { storage, diagnostics } = useAppContext();
  useEffect(() => {
    function scheduleSnapshot(): ReturnType<typeof setTimeout> {
      return setTimeout(() => {
        takeDailySnapshot(storage).catch((error: unknown) => diagnostics.recordError(error));
      }, SNAPSHOT_DELAY_MS);
    }

    let timer = scheduleSnapshot();
    const unsubscribe = device.watchForeground((isForeground) => {
      if (!isForeground) return;
      clearTimeout(timer);
      timer = scheduleSnapshot();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [device, storage, diagnostics]);
}
