import type { BulkEdit } from '@offline-mapper/core/storage/bulk-edit-rows.ts';
import {
  createRestoration,
  PartialEditError,
  runBulkEdit,
} from '@offline-mapper/core/storage/bulk-edits.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { useAppContext, useSheets, useToasts } from '../../state/app-context.ts';
import { describeError } from '../../text/errors.ts';
import { formatCount } from '../../text/numbers.ts';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { PartialEditSheet } from './PartialEditSheet.tsx';

const VERB_FORMS = {
  setValue: { progressive: 'Changing', participle: 'changed' },
  delete: { progressive: 'Deleting', participle: 'deleted' },
  restore: { progressive: 'Restoring', participle: 'restored' },
};

export interface BulkEditActions {
  /** If the edit stops midway, a sheet says how far it got. Rejects only if it changed nothing. */
  applyEdit: (edit: BulkEdit) => Promise<void>;
  /** For an edit of an earlier launch. It opens no sheet, which could replace another question. */
  resumeEdit: (edit: BulkEdit) => Promise<void>;
}

/** Runs edits of many features, and reports their progress and their outcome. */
export function useBulkEdit(): BulkEditActions {
  const { storage, diagnostics } = useAppContext();
  const { showSheet } = useSheets();
  const { showToast, hideToast, showError } = useToasts();

  function describeFeatures({ layerId }: BulkEdit, count: number): string {
    // The layer can have been deleted since the edit began.
    const layer = getEntity(storage.store, 'layers', layerId);
    return layer ? formatFeatureCount(layer, count) : formatCount(count, 'feature');
  }

  function describeOutcome(edit: BulkEdit, count: number): string {
    return `${describeFeatures(edit, count)} ${VERB_FORMS[edit.change.kind].participle}`;
  }

  function showCompletion(edit: BulkEdit, detail?: string): void {
    const { change, changedCount } = edit;
    const onPress = (): void => void applyEdit(createRestoration(edit)).catch(showError);
    showToast({
      tone: 'success',
      title: changedCount === 0 ? 'Nothing needed changing' : describeOutcome(edit, changedCount),
      detail,
      action: change.kind === 'delete' ? { label: 'Undo', onPress } : undefined,
    });
  }

  function showPartialEdit({ edit, cause }: PartialEditError): void {
    const { change, featureIds, processedCount } = edit;
    const remainder = describeFeatures(edit, featureIds.length - processedCount);
    showSheet(
      <PartialEditSheet
        title={`Only ${describeOutcome(edit, processedCount)}`}
        message={`${remainder} couldn’t be ${VERB_FORMS[change.kind].participle} yet. If you close this, the app finishes the rest later.`}
        cause={cause}
        onRetry={() => applyEdit(edit)}
        onUndo={change.kind === 'delete' ? () => applyEdit(createRestoration(edit)) : undefined}
      />,
    );
  }

  function offerDetails(error: PartialEditError): void {
    showToast({
      tone: 'warning',
      title: `Only ${describeOutcome(error.edit, error.edit.processedCount)}`,
      detail: describeError(error.cause).title,
      action: { label: 'Details', onPress: () => showPartialEdit(error) },
    });
  }

  async function runAttempt(
    edit: BulkEdit,
    onInterrupt: (error: PartialEditError) => void,
    detail?: string,
  ): Promise<void> {
    // A large selection takes seconds, and Undo has no button that could show it.
    const countText = describeFeatures(edit, edit.featureIds.length);
    const title = `${VERB_FORMS[edit.change.kind].progressive} ${countText}…`;
    const toastId = showToast({ tone: 'pending', title, detail });
    try {
      showCompletion(await runBulkEdit(storage, edit), detail);
    } catch (error) {
      hideToast(toastId);
      if (!(error instanceof PartialEditError)) throw error;
      diagnostics.recordError(error.cause);
      onInterrupt(error);
    }
  }

  function applyEdit(edit: BulkEdit): Promise<void> {
    return runAttempt(edit, showPartialEdit);
  }

  function resumeEdit(edit: BulkEdit): Promise<void> {
    return runAttempt(edit, offerDetails, 'This completes an edit that was interrupted.');
  }

  return { applyEdit, resumeEdit };
}
