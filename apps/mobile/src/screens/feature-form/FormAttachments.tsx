import { listDraftAttachments } from '@offline-mapper/core/model/draft.ts';
import { useMemo, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AttachmentEditor } from '../../attachments/AttachmentEditor.tsx';
import { useStoredAttachments } from '../../attachments/use-stored-attachments.ts';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { useFormContext, useFormState } from './form-context.ts';

export function FormAttachments(): ReactNode {
  const { mediaStore } = useFormContext();
  const featureId = useFormState(({ draft }) => draft.featureId);
  // Read once: after saving, the draft's own attachments would be listed twice.
  const { value: storedAttachments = [], error } = useStoredAttachments(
    useMemo(() => (featureId === null ? null : { id: featureId }), [featureId]),
  );
  const attachments = useFormState(
    useShallow(({ draft }) => listDraftAttachments(draft, storedAttachments)),
  );
  return (
    <>
      <AttachmentEditor attachments={attachments} mediaStore={mediaStore} />
      <ErrorNotice error={error} />
    </>
  );
}
