import { readInterruptedBulkEdit } from '@offline-mapper/core/storage/bulk-edits.ts';
import { isDamaged } from '@offline-mapper/core/storage/damage.ts';
import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from '../../state/app-context.ts';
import { useBulkEdit } from '../features/use-bulk-edit.tsx';

/** Finishes a bulk edit that the previous launch left partly done, while the app is in use. */
export function useInterruptedEdit(): void {
  const { storage, diagnostics } = useAppContext();
  const resumeEdit = useEffectEvent(useBulkEdit().resumeEdit);
  useEffect(() => {
    if (isDamaged(storage)) return;
    readInterruptedBulkEdit(storage)
      .then((edit) => (edit ? resumeEdit(edit) : undefined))
      .catch((error: unknown) => diagnostics.recordError(error));
  }, [storage, diagnostics]);
}
