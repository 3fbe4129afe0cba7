import { getFailure } from '@offline-mapper/core/model/errors.ts';
import type { MergeReview } from '@offline-mapper/core/model/merge.ts';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useShowImported } from '../import/preview/use-show-imported.ts';

/** Applying can find a change to the draft's layer that staging did not, such as a new choice. */
export function isBlockedByDraft(review: MergeReview, { error }: { error: unknown }): boolean {
  return review.isBlockedByDraft || getFailure(error)?.code === 'draftExists';
}

export function UnsavedWorkNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      title="Finish your unsaved work first"
      detail="This file changes it. Save or discard it, then open the file again."
    />
  );
}

/** Takes the place of the merge button, and leads to the map, which offers the draft. */
export function UnsavedWorkButton({ review }: { review: MergeReview }): ReactNode {
  const showProject = useShowImported();
  return (
    <Button
      label="Go to unsaved work"
      variant="primary"
      onPress={() => void showProject(review.projectId, null)}
    />
  );
}
