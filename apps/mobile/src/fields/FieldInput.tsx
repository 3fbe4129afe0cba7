import type { ReactNode } from 'react';
import { TextField } from '../ui/TextField.tsx';
import { ChoiceInput } from './ChoiceInput.tsx';
import { DateInput } from './DateInput.tsx';
import { formatFieldLabel } from './field-text.ts';
import type { FieldInputProps } from './input-props.ts';
import { NumberInput } from './NumberInput.tsx';

/** The labelled input that suits a field's type. */
export function FieldInput(props: FieldInputProps): ReactNode {
  const { field, text, error, onChangeText, onBlur, isMultiline } = props;
  switch (field.type) {
    case 'text':
      return (
        <TextField
          label={formatFieldLabel(field)}
          value={text}
          error={error}
          multiline={isMultiline}
          returnKeyType={isMultiline ? 'default' : 'done'}
          onChangeText={onChangeText}
          onBlur={onBlur}
        />
      );
    case 'number':
      return <NumberInput {...props} />;
    case 'date':
      return <DateInput {...props} />;
    case 'choice':
      return <ChoiceInput {...props} />;
  }
}
