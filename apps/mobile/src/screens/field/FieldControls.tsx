import type { Field, FieldType } from '@offline-mapper/core/model/field.ts';
import { createChoice } from '@offline-mapper/core/model/layer-template.ts';
import type { ReactNode } from 'react';
import { useStorage } from '../../state/app-context.ts';
import { describeLabelProblem, FIELD_TYPE_LABELS } from '../../text/layers.ts';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SwitchRow } from '../../ui/Switch.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { ChoiceEditor } from './ChoiceEditor.tsx';
import { FIELD_TYPE_ICONS } from './field-icons.ts';
import { FieldTypeOptions } from './FieldTypeOptions.tsx';
import type { FieldForm } from './use-field-form.ts';

interface FieldControlsProps {
  form: FieldForm;
  /** Undefined until the field is stored. After that its type is fixed. */
  storedField?: Field;
  /** Offered for a stored text field. */
  onConvertToChoice?: () => void;
}

/** The label, type, choices and "Required" of a field. */
export function FieldControls({
  form,
  storedField,
  onConvertToChoice,
}: FieldControlsProps): ReactNode {
  const { crypto } = useStorage();
  const { draft, result, isSubmitted, updateDraft } = form;
  const labelProblem = isSubmitted ? result.labelProblem : null;

  function selectType(type: FieldType): void {
    const needsChoices = type === 'choice' && draft.choices.length === 0;
    const choices = needsChoices
      ? [createChoice('', crypto), createChoice('', crypto)]
      : draft.choices;
    updateDraft({ type, choices });
  }

  return (
    <>
      <TextField
        label="Label"
        value={draft.label}
        error={labelProblem && describeLabelProblem(labelProblem, 'field')}
        autoFocus={storedField === undefined && draft.label === ''}
        returnKeyType="done"
        onChangeText={(label) => updateDraft({ label })}
      />
      <Labeled label="Type">
        {storedField === undefined ? (
          <FieldTypeOptions selectedType={draft.type} onSelect={selectType} />
        ) : (
          <RowGroup>
            <ListRow
              title={FIELD_TYPE_LABELS[draft.type]}
              leading={<IconDisc icon={FIELD_TYPE_ICONS[draft.type]} size={36} />}
            />
            {draft.type === 'text' && onConvertToChoice && (
              <LinkRow
                title="Turn into a choice field"
                subtitle="Existing values become the choices"
                onPress={onConvertToChoice}
              />
            )}
          </RowGroup>
        )}
      </Labeled>
      {draft.type === 'choice' && (
        <ChoiceEditor form={form} storedChoices={storedField?.choices ?? []} />
      )}
      <RowGroup>
        <SwitchRow
          title="Required"
          subtitle="While it is empty, a feature needs a description"
          isOn={draft.isRequired}
          onChange={(isRequired) => updateDraft({ isRequired })}
        />
      </RowGroup>
    </>
  );
}
