import { setValueCondition } from '@offline-mapper/core/analysis/feature-query.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import { AUTHOR_FIELD_ID, type ValueCondition } from '@offline-mapper/core/storage/feature-list.ts';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useSheets } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { OptionButtons } from '../../ui/OptionButtons.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { STATUS_LABELS } from '../analysis/analysis-text.ts';
import { AuthorSheet } from './AuthorSheet.tsx';
import { FieldRows } from './FieldRows.tsx';
import type { QueryProps } from './query-props.ts';
import { RangeSheet } from './RangeSheet.tsx';
import { ValueSheet } from './ValueSheet.tsx';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'complete', label: STATUS_LABELS.complete },
  { value: 'needs_description', label: STATUS_LABELS.needs_description },
] as const;

export function FilterSheet({ layer, query, onChange }: QueryProps): ReactNode {
  const { showSheet, hideSheet } = useSheets();

  function applyCondition(condition: ValueCondition): void {
    hideSheet();
    onChange(setValueCondition(query, condition));
  }

  function requestCondition(field: Field): void {
    const fieldId = field.id;
    const emptyButton = (
      <Button
        label="Without a value"
        onPress={() => applyCondition({ kind: 'equals', fieldId, value: null })}
      />
    );
    showSheet(
      field.type === 'number' || field.type === 'date' ? (
        <RangeSheet
          field={field}
          secondaryButton={emptyButton}
          onSubmit={(min, max) => applyCondition({ kind: 'range', fieldId, min, max })}
        />
      ) : (
        <ValueSheet
          title="Filter"
          subtitle={field.type === 'text' ? 'Finds any part of the text.' : layer.name}
          field={field}
          submitLabel="Apply"
          secondaryButton={emptyButton}
          onSubmit={(value) =>
            applyCondition(
              field.type === 'text'
                ? { kind: 'contains', fieldId, text: String(value) }
                : { kind: 'equals', fieldId, value },
            )
          }
        />
      ),
    );
  }

  function requestAuthor(): void {
    showSheet(
      <AuthorSheet
        layer={layer}
        onSelect={(author) => applyCondition({ kind: 'author', fieldId: AUTHOR_FIELD_ID, author })}
      />,
    );
  }

  return (
    <Sheet title="Filter" subtitle={layer.name}>
      <Labeled label="Status">
        <OptionButtons
          label="Status"
          options={STATUS_OPTIONS}
          selectedValue={query.status ?? 'all'}
          onSelect={(value) => {
            hideSheet();
            onChange({ ...query, status: value === 'all' ? undefined : value });
          }}
        />
      </Labeled>
      <Labeled label="Person">
        <LinkRow
          isFlush
          title="Added or last changed by"
          leading={<IconDisc icon={UserRound} size={40} />}
          onPress={requestAuthor}
        />
      </Labeled>
      <Labeled label="Value of a field">
        <FieldRows fields={layer.fields} onSelect={requestCondition} />
      </Labeled>
    </Sheet>
  );
}
