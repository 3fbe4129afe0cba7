import { getFailure } from '@offline-mapper/core/model/errors.ts';
import type { MergeReview } from '@offline-mapper/core/model/merge.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { useShowImported } from '../import/preview/use-show-imported.ts';

/** Applying can find a change to the draft's layer that staging did not, such as a new choice. */
export function isBlockedByDraft(review: MergeReview, { error }: { error: unknown }): boolean {
  return review.isBlockedByDraft || getFailure(error)?.code === 'draftExists';
}

/** Takes the place of the merge button, and leads to the map, which offers the draft. */
export function DraftFooter({ review }: { review: MergeReview }): ReactNode {
  const showProject = useShowImported();
  return (
    <View style={styles.footer}>
      <Notice
        tone="warning"
        title="Finish your unsaved work first"
        detail="This file changes it. Save or discard it, then open the file again."
      />
      <Button
        label="Go to unsaved work"
        variant="primary"
        onPress={() => void showProject(review.projectId, null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.md } });
