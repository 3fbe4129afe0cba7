import type { Field } from '@offline-mapper/core/model/field.ts';
import type { ReactNode } from 'react';
import { useSheetAction } from '../../hooks/use-action.ts';
import { describeField } from '../../text/layers.ts';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

interface FieldChooserSheetProps {
  title: string;
  subtitle: string;
  /** The label of the option that chooses no field. */
  noneLabel: string;
  fields: readonly Field[];
  selectedFieldId: string | null;
  onSelect: (fieldId: string | null) => Promise<void>;
}

export function FieldChooserSheet({
  title,
  subtitle,
  noneLabel,
  fields,
  selectedFieldId,
  onSelect,
}: FieldChooserSheetProps): ReactNode {
  const select = useSheetAction(onSelect);
  return (
    <Sheet title={title} subtitle={subtitle}>
      <ErrorNotice error={select.error} />
      <RowGroup role="radiogroup" aria-label={title}>
        <RadioRow
          title={noneLabel}
          isSelected={selectedFieldId === null}
          onPress={() => select.run(null)}
        />
        {fields.map((field) => (
          <RadioRow
            key={field.id}
            title={field.label}
            subtitle={describeField(field)}
            isSelected={field.id === selectedFieldId}
            onPress={() => select.run(field.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
