import type { Field } from '@offline-mapper/core/model/field.ts';
import { finishBackfills } from '@offline-mapper/core/storage/backfills.ts';
import { deleteField } from '@offline-mapper/core/storage/fields.ts';
import type { ReactNode } from 'react';
import { useAppContext } from '../../state/app-context.ts';
import { formatCount } from '../../text/numbers.ts';
import { quoteName } from '../../text/phrases.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

interface DeleteFieldSheetProps {
  layerId: string;
  field: Field;
  valueCount: number;
  onDeleted: () => void;
}

export function DeleteFieldSheet({
  layerId,
  field,
  valueCount,
  onDeleted,
}: DeleteFieldSheetProps): ReactNode {
  const { storage, diagnostics } = useAppContext();
  return (
    <ConfirmSheet
      title={`Delete ${quoteName(field.label)}?`}
      message={
        valueCount === 0
          ? 'No feature on the map has a value in this field. This can’t be undone.'
          : `${formatCount(valueCount, 'value')} will be deleted with it. This can’t be undone.`
      }
      confirmLabel="Delete field"
      isDestructive
      onConfirm={async () => {
        await deleteField(storage, layerId, field.id);
        onDeleted();
        // The field is gone either way, and the next launch goes on after a failure.
        finishBackfills(storage).catch((error: unknown) => diagnostics.recordError(error));
      }}
    />
  );
}
