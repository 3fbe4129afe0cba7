import type { ImportFile } from '@offline-mapper/core/import-export/import-file.ts';
import { applyMerge } from '@offline-mapper/core/merge/apply-merge.ts';
import { undoMerge } from '@offline-mapper/core/merge/undo-merge.ts';
import { getFailure } from '@offline-mapper/core/model/errors.ts';
import type { MergeReview } from '@offline-mapper/core/model/merge.ts';
import { useAction, type Action } from '../../hooks/use-action.ts';
import { useProgressTask } from '../../hooks/use-progress-task.tsx';
import { useServices } from '../../services/context.ts';
import { useStorage, useToasts } from '../../state/app-context.ts';
import type { ToastContent } from '../../state/toast-store.ts';
import { useShowImported } from '../import/preview/use-show-imported.ts';
import { describeMerge, formatFileTitle, isEmptyMerge } from './merge-text.ts';

/** What the Import screen gives each step that shows a staged merge. */
export interface StagedMergeProps {
  file: ImportFile;
  review: MergeReview;
  onBack: () => void;
  onStageAgain: () => void;
  onImportAsData: () => void;
}

/** Applies the merge, then opens the project. */
export function useApplyMerge({ file, review, onStageAgain }: StagedMergeProps): Action<[]> {
  const storage = useStorage();
  const { images } = useServices();
  const { showToast, showError } = useToasts();
  const runWithProgress = useProgressTask();
  const showImported = useShowImported();
  const { projectId, isNewProject } = review;

  function undo(): void {
    showToast({ tone: 'neutral', title: 'Undoing the merge…' });
    undoMerge(storage, projectId).then(
      () => showToast({ tone: 'success', title: 'Merge undone' }),
      showError,
    );
  }

  function describeSuccess(): ToastContent {
    if (isNewProject) return { tone: 'success', title: 'Project imported' };
    if (isEmptyMerge(review)) return { tone: 'success', title: 'Already up to date' };
    const action = { label: 'Undo', onPress: undo };
    return { tone: 'success', title: 'Changes merged', detail: describeMerge(review), action };
  }

  return useAction(async () => {
    const title = isNewProject ? 'Importing' : 'Merging';
    try {
      await runWithProgress({ title, subtitle: formatFileTitle(review.file) }, async (options) => {
        const { createThumbnail } = images;
        await applyMerge(storage, file, review, { ...options, createThumbnail });
        // Still under the progress sheet, so that the review cannot be used again.
        await showImported(projectId, review.bounds);
      });
      showToast(describeSuccess());
    } catch (error) {
      if (getFailure(error)?.code !== 'projectChanged') throw error;
      onStageAgain();
      showToast({
        tone: 'warning',
        title: 'Your project changed in the meantime',
        detail: 'Nothing was merged yet. Check the changes again.',
      });
    }
  });
}
