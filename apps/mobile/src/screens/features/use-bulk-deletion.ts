import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { setFeaturesDeleted } from '@offline-mapper/core/storage/bulk-edits.ts';
import { useStorage, useToasts } from '../../state/app-context.ts';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { useBulkEdit } from './use-bulk-edit.tsx';

/**
 * Returns a function that moves features to "Recently deleted" and offers Undo. `setSelection`
 * receives those that a failure left, or null once none remain.
 */
export function useBulkDeletion(
  layer: Layer,
  setSelection: (selectedIds: ReadonlySet<string> | null) => void,
): (featureIds: readonly string[]) => Promise<void> {
  const storage = useStorage();
  const { showToast, hideToast, showError } = useToasts();
  const runBulkEdit = useBulkEdit(layer);

  function setDeleted(featureIds: readonly string[], isDeleted: boolean): Promise<number> {
    // A large selection takes seconds, and Undo has no button that could show it.
    const countText = formatFeatureCount(layer, featureIds.length);
    const title = `${isDeleted ? 'Deleting' : 'Restoring'} ${countText}…`;
    const toastId = showToast({ tone: 'pending', title });
    return setFeaturesDeleted(storage, { layerId: layer.id, featureIds }, isDeleted).finally(() =>
      hideToast(toastId),
    );
  }

  function restoreFeatures(featureIds: readonly string[]): Promise<void> {
    return runBulkEdit(
      { participle: 'restored', apply: (ids) => setDeleted(ids, false) },
      featureIds,
    );
  }

  return (featureIds) => {
    let deletedIds = featureIds;
    return runBulkEdit(
      {
        participle: 'deleted',
        apply: (ids) => setDeleted(ids, true),
        onComplete(changedCount) {
          setSelection(null);
          showToast({
            tone: 'success',
            title: `${formatFeatureCount(layer, changedCount)} deleted`,
            action: {
              label: 'Undo',
              onPress: () => void restoreFeatures(featureIds).catch(showError),
            },
          });
        },
        onInterrupt(remainingIds) {
          deletedIds = featureIds.slice(0, -remainingIds.length);
          setSelection(new Set(remainingIds));
        },
        undo: () => restoreFeatures(deletedIds).then(() => setSelection(null)),
      },
      featureIds,
    );
  };
}
