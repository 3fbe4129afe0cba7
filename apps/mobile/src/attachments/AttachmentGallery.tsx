import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { AttachmentList } from './AttachmentList.tsx';
import { useStoredAttachments } from './use-stored-attachments.ts';

/** The attachments of a stored feature. Renders nothing when it has none. */
export function AttachmentGallery({ feature }: { feature: Feature }): ReactNode {
  const { value: attachments = [], error } = useStoredAttachments(feature);
  return (
    <>
      <ErrorNotice error={error} />
      <AttachmentList attachments={attachments} />
    </>
  );
}
