import { listDraftAttachments } from '@offline-mapper/core/model/draft.ts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AttachmentEditor } from '../../attachments/AttachmentEditor.tsx';
import { useStoredAttachments } from '../../attachments/use-stored-attachments.ts';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { useFormContext, useFormState } from './form-context.ts';

export function FormAttachments(): ReactNode {
  const { mediaStore } = useFormContext();
  const featureId = useFormState(({ draft }) => draft.featureId);
  // Read once: after saving, the draft's own attachments would be listed twice.
  const {
    value: storedAttachments = [],
    error,
    reload,
  } = useStoredAttachments(
    useMemo(() => (featureId === null ? null : { id: featureId }), [featureId]),
  );
  const attachments = useFormState(
    useShallow(({ draft }) => listDraftAttachments(draft, storedAttachments)),
  );
  return (
    <View style={styles.container}>
      <AttachmentEditor attachments={attachments} mediaStore={mediaStore} />
      {error !== null && (
        <LoadFailure title="Earlier attachments didn’t load." error={error} onRetry={reload} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.md } });
