import type { Attributes, AttributeValue, Field } from '@offline-mapper/core/model/field.ts';
import { parseForm, type FormTexts } from '@offline-mapper/core/model/form.ts';
import { useState, type ReactNode } from 'react';
import { describeFieldProblem } from '../../fields/field-text.ts';
import { FieldInput } from '../../fields/FieldInput.tsx';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

interface RangeSheetProps {
  /** A number or date field. */
  field: Field;
  secondaryButton: ReactNode;
  /** Either limit can be null, but not both. */
  onSubmit: (min: AttributeValue | null, max: AttributeValue | null) => void;
}

function findRangeError({ min, max }: Attributes): string | null {
  if (min === undefined && max === undefined) return 'Fill in “From” or “To”.';
  const isReversed = min !== undefined && max !== undefined && min > max;
  return isReversed ? '“To” can’t be less than “From”.' : null;
}

export function RangeSheet({ field, secondaryButton, onSubmit }: RangeSheetProps): ReactNode {
  const [texts, setTexts] = useState<FormTexts>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const limitFields = [
    { ...field, id: 'min', label: 'From', isRequired: false },
    { ...field, id: 'max', label: 'To', isRequired: false },
  ];
  const { attributes, problems } = parseForm(limitFields, texts);
  const hasProblems = Object.keys(problems).length > 0;
  const rangeError = hasProblems ? null : findRangeError(attributes);

  function getError(fieldId: string): string | null {
    const problem = problems[fieldId];
    if (problem) return describeFieldProblem(problem);
    return fieldId === 'max' ? rangeError : null;
  }

  function submitRange(): void {
    setIsSubmitted(true);
    if (hasProblems || rangeError !== null) return;
    onSubmit(attributes.min ?? null, attributes.max ?? null);
  }

  return (
    <Sheet
      title={field.label}
      subtitle="Fill in one limit or both."
      footer={
        <ButtonRow>
          {secondaryButton}
          <Button label="Apply" variant="primary" onPress={submitRange} />
        </ButtonRow>
      }
    >
      {limitFields.map((limitField) => (
        <FieldInput
          key={limitField.id}
          field={limitField}
          text={texts[limitField.id] ?? ''}
          error={isSubmitted ? getError(limitField.id) : null}
          onChangeText={(text) => setTexts((current) => ({ ...current, [limitField.id]: text }))}
        />
      ))}
    </Sheet>
  );
}
