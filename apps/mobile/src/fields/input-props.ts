import type { Field } from '@offline-mapper/core/model/field.ts';

export interface FieldInputProps {
  field: Field;
  /** Typed text, a date as `YYYY-MM-DD`, or the id of a choice. Empty without a value. */
  text: string;
  /** In the user's words, as `describeFieldProblem` returns them. */
  error?: string | null;
  onChangeText: (text: string) => void;
  /** Called when a typed field loses the focus. */
  onBlur?: () => void;
  /** Gives a text field several lines. */
  isMultiline?: boolean;
}
