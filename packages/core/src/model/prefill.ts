import { getLocalDate } from './date-text.ts';
import type { AttributeValue, Attributes, Field, FieldType, Prefill } from './field.ts';

/** The prefills that each type of field offers. */
export const PREFILL_KINDS: Record<FieldType, readonly Prefill['kind'][]> = {
  text: ['none', 'value', 'lastValue', 'autoNumber'],
  number: ['none', 'value', 'lastValue', 'autoNumber'],
  date: ['none', 'value', 'today', 'lastValue'],
  choice: ['none', 'value', 'lastValue'],
};

const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

function hasNumber(value: AttributeValue | undefined): value is AttributeValue {
  return value !== undefined && /\d/.test(String(value));
}

/** Increments the last run of digits and keeps its width: "A-009" becomes "A-010". */
function getNextNumber(field: Field, lastValue: AttributeValue | undefined): AttributeValue {
  if (!hasNumber(lastValue)) return field.type === 'number' ? 1 : '1';
  if (typeof lastValue === 'number') return Math.floor(lastValue) + 1;
  return lastValue.replace(LAST_NUMBER_PATTERN, (digits) =>
    String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0'),
  );
}

function getPrefillValue(
  field: Field,
  lastValue: AttributeValue | undefined,
  nowMs: number,
): AttributeValue | undefined {
  switch (field.prefill.kind) {
    case 'none':
      return undefined;
    case 'value':
      return field.prefill.value;
    case 'today':
      return getLocalDate(nowMs);
    case 'lastValue':
      return lastValue;
    case 'autoNumber':
      return getNextNumber(field, lastValue);
  }
}

/** Returns the values that a form starts with when it has never been saved. */
export function getPrefills(
  fields: readonly Field[],
  lastValues: Attributes,
  nowMs: number,
): Attributes {
  const prefills: Attributes = {};
  for (const field of fields) {
    const value = getPrefillValue(field, lastValues[field.id], nowMs);
    if (value !== undefined) prefills[field.id] = value;
  }
  return prefills;
}

/** Returns what the next form continues from. An entry without a number leaves a series intact. */
export function advanceLastValues(
  fields: readonly Field[],
  lastValues: Attributes,
  savedValues: Attributes,
): Attributes {
  const nextValues: Attributes = {};
  for (const { id, prefill } of fields) {
    const isOutsideSeries = prefill.kind === 'autoNumber' && !hasNumber(savedValues[id]);
    const value = isOutsideSeries ? lastValues[id] : savedValues[id];
    if (value !== undefined) nextValues[id] = value;
  }
  return nextValues;
}
