import {
  getPrefillKind,
  type DefaultValueProblem,
} from '@offline-mapper/core/model/field-draft.ts';
import type { FieldType, Prefill } from '@offline-mapper/core/model/field.ts';
import { PREFILL_KINDS } from '@offline-mapper/core/model/prefill.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFieldProblem } from '../../fields/field-text.ts';
import { FieldInput } from '../../fields/FieldInput.tsx';
import { PREFILL_LABELS } from '../../text/layers.ts';
import { Labeled } from '../../ui/Labeled.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SPACE } from '../../ui/tokens.ts';
import type { FieldForm } from './use-field-form.ts';

const GROUP_LABEL = 'A new form starts with';

function describePrefill(kind: Prefill['kind'], type: FieldType): string | undefined {
  switch (kind) {
    case 'none':
    case 'today':
      return undefined;
    case 'value':
      return 'The same value every time';
    case 'lastValue':
      return 'What you entered in the previous form';
    case 'autoNumber':
      return type === 'number' ? '17 is followed by 18' : '“Pole 17” is followed by “Pole 18”';
  }
}

function describeDefaultValueProblem(problem: DefaultValueProblem): string {
  return problem.reason === 'missing'
    ? 'Give a default value, or choose “Nothing”.'
    : describeFieldProblem(problem);
}

function DefaultValueInput({ form }: { form: FieldForm }): ReactNode {
  const { draft, result, isSubmitted, updateDraft } = form;
  const { type, defaultTexts } = draft;
  const problem = isSubmitted ? result.defaultValueProblem : null;
  return (
    <View style={styles.defaultValue}>
      <FieldInput
        field={{ ...result.field, label: 'Value', isRequired: false }}
        text={defaultTexts[type] ?? ''}
        error={problem && describeDefaultValueProblem(problem)}
        onChangeText={(text) => updateDraft({ defaultTexts: { ...defaultTexts, [type]: text } })}
      />
    </View>
  );
}

export function PrefillOptions({ form }: { form: FieldForm }): ReactNode {
  const { draft, updateDraft } = form;
  const selectedKind = getPrefillKind(draft);
  return (
    <Labeled label={GROUP_LABEL}>
      <RowGroup role="radiogroup" aria-label={GROUP_LABEL}>
        {PREFILL_KINDS[draft.type].map((kind) => (
          <View key={kind}>
            <RadioRow
              title={PREFILL_LABELS[kind]}
              subtitle={describePrefill(kind, draft.type)}
              isSelected={kind === selectedKind}
              onPress={() => updateDraft({ prefillKind: kind })}
            />
            {kind === 'value' && selectedKind === 'value' && <DefaultValueInput form={form} />}
          </View>
        ))}
      </RowGroup>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  defaultValue: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
