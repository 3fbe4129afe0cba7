import type { Field } from '@offline-mapper/core/model/field.ts';
import type { ReactNode } from 'react';
import { useSheets } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { FormScrollView } from '../../ui/FormScrollView.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SHEET_SCROLL_STYLES } from '../../ui/SheetPanel.tsx';
import { FieldControls } from '../field/FieldControls.tsx';
import { useFieldForm } from '../field/use-field-form.ts';

interface StartingFieldSheetProps {
  field: Field;
  /** The new layer's fields so far. They include `field` unless it is being added. */
  fields: readonly Field[];
  onChange: (fields: Field[]) => void;
}

/** Edits a field of a layer that is not stored yet. */
export function StartingFieldSheet({
  field,
  fields,
  onChange,
}: StartingFieldSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const otherFields = fields.filter((other) => other !== field);
  const form = useFieldForm(field, otherFields);
  const isNew = !fields.includes(field);

  function applyFields(nextFields: Field[]): void {
    onChange(nextFields);
    hideSheet();
  }

  function submitField(): void {
    const validField = form.validateField();
    if (validField === null) return;
    applyFields(
      isNew
        ? [...fields, validField]
        : fields.map((other) => (other === field ? validField : other)),
    );
  }

  return (
    <Sheet
      title={isNew ? 'New field' : field.label}
      // A stray tap beside the sheet must not drop typed text.
      onClose={form.hasChanges ? null : hideSheet}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button label={form.hasChanges ? 'Discard' : 'Cancel'} onPress={hideSheet} />
          <Button label="Done" variant="primary" onPress={submitField} />
        </ButtonRow>
      }
    >
      <FormScrollView submitCount={form.submitCount} {...SHEET_SCROLL_STYLES}>
        <FieldControls form={form} />
        {!isNew && (
          <Button label="Remove field" variant="danger" onPress={() => applyFields(otherFields)} />
        )}
      </FormScrollView>
    </Sheet>
  );
}
