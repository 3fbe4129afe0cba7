import { setDraftText } from '@offline-mapper/core/model/draft.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import type { ReactNode } from 'react';
import { describeFieldProblem } from '../../fields/field-text.ts';
import { FieldInput } from '../../fields/FieldInput.tsx';
import { useDraft } from '../../state/app-context.ts';
import { useFormContext, useFormState } from './form-context.ts';
import { findFieldProblem, getFieldText } from './form-values.ts';

/** Text that opens longer than one line of a phone, or with a line break. */
const PARAGRAPH_PATTERN = /.{36}|\n/;

/** Subscribes to its own field alone, so a keystroke costs the same in a form of any length. */
export function FormField({ field }: { field: Field }): ReactNode {
  const { layer, formStore } = useFormContext();
  const updateDraft = useDraft((state) => state.updateDraft);
  const text = useFormState(({ draft }) => getFieldText(draft, field));
  const error = useFormState(({ draft, typingFieldId }) => {
    const problem = typingFieldId === field.id ? null : findFieldProblem(draft, field);
    return problem && describeFieldProblem(problem);
  });
  // It follows the initial text, because changing it while typing would take the focus on iOS.
  const isParagraph = useFormState(({ draft }) =>
    PARAGRAPH_PATTERN.test(draft.form?.initialTexts[field.id] ?? ''),
  );
  // Layers end with their notes.
  const isNotes = field === layer.fields.at(-1) && field.id !== layer.titleFieldId;

  return (
    <FieldInput
      field={field}
      text={text}
      error={error}
      isMultiline={isParagraph || isNotes}
      onChangeText={(newText) => {
        formStore.setState({ typingFieldId: field.id });
        updateDraft((draft) => setDraftText(draft, field.id, newText));
      }}
      onBlur={() => formStore.setState({ typingFieldId: null })}
    />
  );
}
