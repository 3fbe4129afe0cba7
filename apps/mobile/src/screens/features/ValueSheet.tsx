import type { AttributeValue, Field } from '@offline-mapper/core/model/field.ts';
import { parseFieldText, type FieldResult } from '@offline-mapper/core/model/form.ts';
import { useState, type ReactNode } from 'react';
import { describeFieldProblem } from '../../fields/field-text.ts';
import { FieldInput } from '../../fields/FieldInput.tsx';
import { useSheetAction } from '../../hooks/use-action.ts';
import { useAppContext, useSheets } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

interface ValueSheetProps {
  title: string;
  subtitle: string;
  field: Field;
  initialText?: string;
  submitLabel: string;
  secondaryButton: ReactNode;
  /** The sheet closes when this succeeds, and shows the error when it fails. */
  onSubmit: (value: AttributeValue) => unknown;
}

function describeResultError(field: Field, result: FieldResult): string | null {
  if ('problem' in result) return describeFieldProblem(result.problem);
  if (result.value !== null) return null;
  return field.type === 'choice' || field.type === 'date' ? 'Choose a value.' : 'Enter a value.';
}

/** Asks for one value of a field. */
export function ValueSheet(props: ValueSheetProps): ReactNode {
  const { title, subtitle, field, initialText = '', submitLabel, secondaryButton } = props;
  const { sheetStore } = useAppContext();
  const { showSheet, hideSheet } = useSheets();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const submit = useSheetAction(props.onSubmit);
  const result = parseFieldText(field, text);

  function changeText(nextText: string): void {
    // A long list of choices opens in a sheet that replaces this one, and closes on a choice.
    const isReplaced = sheetStore.getState().sheet === null;
    if (isReplaced) showSheet(<ValueSheet {...props} initialText={nextText} />);
    else setText(nextText);
  }

  function submitValue(): void {
    setIsSubmitted(true);
    if ('value' in result && result.value !== null) submit.run(result.value);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={submit.isRunning ? null : hideSheet}
      footer={
        <ButtonRow>
          {submit.isRunning ? null : secondaryButton}
          <Button
            label={submitLabel}
            variant="primary"
            isBusy={submit.isRunning}
            onPress={submitValue}
          />
        </ButtonRow>
      }
    >
      <FieldInput
        field={{ ...field, isRequired: false }}
        text={text}
        error={isSubmitted ? describeResultError(field, result) : null}
        onChangeText={changeText}
      />
      <ErrorNotice error={submit.error} />
    </Sheet>
  );
}
