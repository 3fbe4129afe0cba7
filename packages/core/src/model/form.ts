import { dateSchema } from './date-text.ts';
import type { AttributeValue, Attributes, Field } from './field.ts';
import { formatNumberInput, parseNumber, type NumberProblem } from './number-text.ts';

/** What each input holds, by field id: typed text, a date, or the id of a choice. */
export type FormTexts = Record<string, string>;

export type FieldProblem = NumberProblem | { reason: 'notADate' } | { reason: 'unknownChoice' };

/** `value` is null for an empty field, which is allowed even when the field is required. */
export type FieldResult = { value: AttributeValue | null } | { problem: FieldProblem };

export interface FormResult {
  /** The values of the fields that are filled and valid. */
  attributes: Attributes;
  /** By field id. */
  problems: Record<string, FieldProblem>;
}

function hasChoice(field: Field, choiceId: AttributeValue): boolean {
  return field.choices.some(({ id }) => id === choiceId);
}

export function parseFieldText(field: Field, text: string): FieldResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null };
  switch (field.type) {
    case 'text':
      return { value: trimmedText };
    case 'number':
      return parseNumber(text);
    case 'date':
      return dateSchema.allows(trimmedText)
        ? { value: trimmedText }
        : { problem: { reason: 'notADate' } };
    case 'choice':
      return hasChoice(field, text) ? { value: text } : { problem: { reason: 'unknownChoice' } };
  }
}

export function parseForm(fields: readonly Field[], texts: FormTexts): FormResult {
  const form: FormResult = { attributes: {}, problems: {} };
  for (const field of fields) {
    const result = parseFieldText(field, texts[field.id] ?? '');
    if ('problem' in result) form.problems[field.id] = result.problem;
    else if (result.value !== null) form.attributes[field.id] = result.value;
  }
  return form;
}

export function formatFieldText(field: Field, value: AttributeValue | undefined): string {
  if (value === undefined || (field.type === 'choice' && !hasChoice(field, value))) return '';
  return typeof value === 'number' ? formatNumberInput(value) : value;
}

export function formatForm(fields: readonly Field[], attributes: Attributes): FormTexts {
  return Object.fromEntries(
    fields.map((field) => [field.id, formatFieldText(field, attributes[field.id])]),
  );
}
