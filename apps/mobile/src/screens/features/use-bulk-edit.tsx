import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { PartialEditError } from '@offline-mapper/core/storage/bulk-edits.ts';
import { useAppContext, useSheets } from '../../state/app-context.ts';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { PartialEditSheet } from './PartialEditSheet.tsx';

export interface BulkEdit {
  participle: 'changed' | 'deleted' | 'restored';
  /** Returns how many features changed. */
  apply: (featureIds: readonly string[]) => Promise<number>;
  /** Receives the number of changes over all attempts. */
  onComplete?: (changedCount: number) => void;
  onInterrupt?: (remainingIds: readonly string[]) => void;
  undo?: () => Promise<void>;
}

type RunBulkEdit = (edit: BulkEdit, featureIds: readonly string[]) => Promise<void>;

/**
 * Returns a function that runs an edit of many features. If it stops midway, a sheet says how far
 * it got. The function rejects only for an attempt that changed nothing.
 */
export function useBulkEdit(layer: Layer): RunBulkEdit {
  const { diagnostics } = useAppContext();
  const { showSheet } = useSheets();

  async function runAttempt(
    edit: BulkEdit,
    featureIds: readonly string[],
    previousCount: number,
  ): Promise<void> {
    try {
      const changedCount = await edit.apply(featureIds);
      edit.onComplete?.(previousCount + changedCount);
    } catch (error) {
      if (!(error instanceof PartialEditError)) throw error;
      const { remainingIds, cause } = error;
      const changedCount = previousCount + error.changedCount;
      diagnostics.recordError(cause);
      edit.onInterrupt?.(remainingIds);
      showSheet(
        <PartialEditSheet
          title={`Only ${formatFeatureCount(layer, changedCount)} ${edit.participle}`}
          message={`${formatFeatureCount(layer, remainingIds.length)} couldn’t be ${edit.participle}.`}
          cause={cause}
          onRetry={() => runAttempt(edit, remainingIds, changedCount)}
          onUndo={edit.undo}
        />,
      );
    }
  }

  return (edit, featureIds) => runAttempt(edit, featureIds, 0);
}
