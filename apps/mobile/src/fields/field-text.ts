import { dateSchema } from '@offline-mapper/core/model/date-text.ts';
import { getValueText, type AttributeValue, type Field } from '@offline-mapper/core/model/field.ts';
import type { FieldProblem } from '@offline-mapper/core/model/form.ts';
import { formatNumber } from '../text/numbers.ts';

// A date has no time zone, so it is both parsed and formatted in UTC.
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

/** Keeps every digit and does not group them, because a value can be a year or a serial number. */
function formatExactNumber(value: number): string {
  const decimalSeparator = formatNumber(0.5, 1).charAt(1);
  return String(value).replace('.', decimalSeparator);
}

/** Returns a stored value as the user reads it, or an empty string when there is none. */
export function formatFieldValue(field: Field, value: AttributeValue | undefined): string {
  if (value === undefined) return '';
  if (typeof value === 'number') return formatExactNumber(value);
  if (field.type === 'date' && dateSchema.allows(value)) {
    return dateFormat.format(new Date(`${value}T00:00:00Z`));
  }
  return getValueText(field, value);
}

/** Returns the label of a field's input. */
export function formatFieldLabel({ label, isRequired }: Field): string {
  return isRequired ? `${label} · Required` : label;
}

export function describeFieldProblem(problem: FieldProblem): string {
  switch (problem.reason) {
    case 'notANumber':
      return 'Enter a number, such as 12 or 11.5.';
    case 'thousandsSeparator':
      return 'Leave out the separators between thousands.';
    case 'ambiguousSeparator':
      return 'Which do you mean?';
    case 'tooLarge':
      return 'This number has too many digits to store exactly.';
    case 'notADate':
      return 'Choose a date.';
    case 'unknownChoice':
      return 'This choice no longer exists. Choose another.';
  }
}
