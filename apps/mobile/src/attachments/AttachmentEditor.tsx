import type { AttachmentContent } from '@offline-mapper/core/model/attachment.ts';
import { removeDraftAttachment } from '@offline-mapper/core/model/draft.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDraft, useToasts } from '../state/app-context.ts';
import { Labeled } from '../ui/Labeled.tsx';
import { SPACE } from '../ui/tokens.ts';
import { ATTACHMENT_LABELS } from './attachment-text.ts';
import { AttachmentButtons } from './AttachmentButtons.tsx';
import { AttachmentList } from './AttachmentList.tsx';
import type { DraftMediaStore } from './draft-media-store.ts';

interface AttachmentEditorProps {
  /** Those that the open draft would save. */
  attachments: readonly AttachmentContent[];
  mediaStore: DraftMediaStore;
}

/** Adds and removes the attachments of the open draft. `MediaActivityRow` shows its progress. */
export function AttachmentEditor({ attachments, mediaStore }: AttachmentEditorProps): ReactNode {
  const { showToast } = useToasts();
  const updateDraft = useDraft((state) => state.updateDraft);
  const isRecording = useStore(mediaStore, ({ activity }) => activity.name === 'recording');

  function restoreAttachment(attachmentId: string): void {
    updateDraft((draft) => ({
      ...draft,
      removedAttachmentIds: draft.removedAttachmentIds.filter((id) => id !== attachmentId),
    }));
  }

  function removeAttachment({ id, kind }: AttachmentContent): void {
    updateDraft((draft) => removeDraftAttachment(draft, id));
    showToast({
      tone: 'neutral',
      title: `${ATTACHMENT_LABELS[kind]} removed`,
      action: { label: 'Undo', onPress: () => restoreAttachment(id) },
    });
  }

  return (
    <Labeled label="Attachments">
      <View style={styles.content}>
        <AttachmentButtons mediaStore={mediaStore} />
        <AttachmentList
          attachments={attachments}
          isPlaybackDisabled={isRecording}
          onRemove={removeAttachment}
        />
      </View>
    </Labeled>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
