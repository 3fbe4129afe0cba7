export type FieldType = 'text' | 'number' | 'date' | 'choice';

/** Text, a finite number, a date as `YYYY-MM-DD`, or the id of a choice. */
export type AttributeValue = string | number;

/** Values by field id. An empty field has no entry. */
export type Attributes = Record<string, AttributeValue>;

export interface Choice {
  id: string;
  label: string;
}

/** How a form fills an empty field when it opens. Stored features are never back-filled. */
export type Prefill =
  | { kind: 'none' }
  | { kind: 'value'; value: AttributeValue }
  | { kind: 'today' }
  | { kind: 'lastValue' }
  | { kind: 'autoNumber' };

export interface Field {
  /** Immutable, so renaming a field or a choice keeps its values. */
  id: string;
  label: string;
  type: FieldType;
  choices: Choice[];
  isRequired: boolean;
  prefill: Prefill;
}

/** Returns the value as plain text, with a choice's label in place of its id. */
export function getValueText(field: Field, value: AttributeValue): string {
  if (field.type !== 'choice') return String(value);
  return field.choices.find((choice) => choice.id === value)?.label ?? '';
}
