import type { Attachment } from '@offline-mapper/core/model/attachment.ts';
import { listAttachments } from '@offline-mapper/core/storage/attachments.ts';
import { useCallback } from 'react';
import { useAsyncValue, type AsyncValue } from '../hooks/use-async-value.ts';
import { useStorage } from '../state/app-context.ts';

/** Reads a feature's attachments, and reads them again whenever `feature` is another object. */
export function useStoredAttachments(
  feature: { id: string } | null,
): AsyncValue<Attachment[]> & { reload: () => void } {
  const storage = useStorage();
  return useAsyncValue(
    useCallback(
      async () => (feature === null ? [] : listAttachments(storage, feature.id)),
      [storage, feature],
    ),
  );
}
