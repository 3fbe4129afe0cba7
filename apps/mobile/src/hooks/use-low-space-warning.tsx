import { checkFreeSpace } from '@offline-mapper/core/io/free-space.ts';
import { useServices } from '../services/context.ts';
import { useAppContext } from '../state/app-context.ts';
import { formatFileSize } from '../text/numbers.ts';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

type ConfirmSpace = (requiredBytes: number, confirmLabel: string) => Promise<boolean>;

/**
 * Returns a function that warns when a write would leave under 200 MB free, and resolves to
 * whether to go ahead. A write that cannot fit at all is refused by the write itself.
 */
export function useLowSpaceWarning(): ConfirmSpace {
  const { fileSystem } = useServices();
  const { sheetStore } = useAppContext();
  return async (requiredBytes, confirmLabel) => {
    const { level, freeBytes } = await checkFreeSpace(fileSystem, requiredBytes);
    if (level !== 'low') return true;
    return new Promise((resolve) => {
      let isConfirmed = false;
      sheetStore.getState().showSheet(
        <ConfirmSheet
          title="Space is running low"
          message={`Your device will have at most ${formatFileSize(freeBytes - requiredBytes)} left. New points, photos and tracks need room too.`}
          confirmLabel={confirmLabel}
          onConfirm={() => {
            isConfirmed = true;
          }}
        />,
      );
      const unsubscribe = sheetStore.subscribe(() => {
        unsubscribe();
        resolve(isConfirmed);
      });
    });
  };
}
