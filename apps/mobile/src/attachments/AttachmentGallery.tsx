import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { ReactNode } from 'react';
import { LoadFailure } from '../ui/LoadFailure.tsx';
import { AttachmentList } from './AttachmentList.tsx';
import { useStoredAttachments } from './use-stored-attachments.ts';

/** The attachments of a stored feature. Renders nothing when it has none. */
export function AttachmentGallery({ feature }: { feature: Feature }): ReactNode {
  const { value: attachments = [], error, reload } = useStoredAttachments(feature);
  return (
    <>
      {error !== null && (
        <LoadFailure title="The attachments didn’t load." error={error} onRetry={reload} />
      )}
      <AttachmentList attachments={attachments} />
    </>
  );
}
