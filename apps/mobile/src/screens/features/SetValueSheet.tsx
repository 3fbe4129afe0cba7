import type { AttributeValue, Field } from '@offline-mapper/core/model/field.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { createBulkEdit } from '@offline-mapper/core/storage/bulk-edits.ts';
import type { ReactNode } from 'react';
import { useSheets, useStorage } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { FieldRows } from './FieldRows.tsx';
import { useBulkEdit } from './use-bulk-edit.tsx';
import { ValueSheet } from './ValueSheet.tsx';

interface SetValueSheetProps {
  layer: Layer;
  featureIds: readonly string[];
  onSaved: () => void;
}

/** Asks for a field and then for its value, and stores that in every selected feature. */
export function SetValueSheet({ layer, featureIds, onSaved }: SetValueSheetProps): ReactNode {
  const storage = useStorage();
  const { showSheet } = useSheets();
  const { applyEdit } = useBulkEdit();
  const countText = formatFeatureCount(layer, featureIds.length);

  async function saveValue(field: Field, value: AttributeValue | null): Promise<void> {
    const change = { kind: 'setValue', fieldId: field.id, value } as const;
    await applyEdit(createBulkEdit(storage, { layerId: layer.id, featureIds }, change));
    onSaved();
  }

  function confirmClearing(field: Field): void {
    showSheet(
      <ConfirmSheet
        title={`Clear ${field.label}?`}
        message={`This empties the field on ${countText}. It can’t be undone.`}
        confirmLabel="Clear"
        isDestructive
        onConfirm={() => saveValue(field, null)}
      />,
    );
  }

  function requestValue(field: Field): void {
    showSheet(
      <ValueSheet
        title="Set a value"
        subtitle="Replaces their values, with no undo."
        field={field}
        submitLabel={`Set on ${countText}`}
        secondaryButton={<Button label="Clear field" onPress={() => confirmClearing(field)} />}
        onSubmit={(value) => saveValue(field, value)}
      />,
    );
  }

  return (
    <Sheet title="Set a value" subtitle={`Choose the field to set on ${countText}.`}>
      <FieldRows fields={layer.fields} onSelect={requestValue} />
    </Sheet>
  );
}
