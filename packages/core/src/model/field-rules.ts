import { AppError } from './errors.ts';
import type { Choice, Field } from './field.ts';
import { formatFieldText, parseFieldText } from './form.ts';
import type { LayerDefinition } from './layer.ts';
import { findNameProblem, type NameProblem } from './name.ts';
import { PREFILL_KINDS } from './prefill.ts';

/** A text field with more distinct values than this cannot become a choice field. */
const MAX_CONVERTED_CHOICE_COUNT = 200;

export type LabelProblem = NameProblem | 'duplicate';

/** Checks the label of a field or a choice against the others in its list. */
export function findLabelProblem(
  { id, label }: Choice | Field,
  siblings: readonly (Choice | Field)[],
): LabelProblem | null {
  const normalizeLabel = (text: string): string => text.trim().toLowerCase();
  const isDuplicate = siblings.some(
    (sibling) => sibling.id !== id && normalizeLabel(sibling.label) === normalizeLabel(label),
  );
  return findNameProblem(label) ?? (isDuplicate ? 'duplicate' : null);
}

function createInputError(message: string): AppError {
  return new AppError({ code: 'invalidInput' }, message);
}

/** A stored label passes unchecked, because imports and merges can bring any label. */
export function isLabelStored(
  item: Choice | Field,
  storedItems: readonly (Choice | Field)[],
): boolean {
  return storedItems.some(({ id, label }) => id === item.id && label === item.label);
}

function parseLabel(
  item: Choice | Field,
  siblings: readonly (Choice | Field)[],
  storedItems: readonly (Choice | Field)[],
): string {
  if (isLabelStored(item, storedItems)) return item.label;
  const problem = findLabelProblem(item, siblings);
  if (problem !== null) throw createInputError(`label of ${item.id} is invalid: ${problem}`);
  return item.label.trim();
}

function isPrefillValid(field: Field): boolean {
  const { prefill } = field;
  if (prefill.kind !== 'value') return PREFILL_KINDS[field.type].includes(prefill.kind);
  const result = parseFieldText(field, formatFieldText(field, prefill.value));
  return 'value' in result && result.value === prefill.value;
}

/** Returns `field` with trimmed labels, or throws `invalidInput` if saving it would lose values. */
export function parseField(field: Field, storedFields: readonly Field[]): Field {
  const storedField = storedFields.find(({ id }) => id === field.id);
  const storedChoices = storedField?.choices ?? [];
  if (storedField !== undefined && storedField.type !== field.type) {
    throw createInputError(`type must stay ${storedField.type}, received ${field.type}`);
  }
  if (storedChoices.some((choice) => !field.choices.some(({ id }) => id === choice.id))) {
    throw createInputError(`choices of ${field.id} must include every stored choice`);
  }
  if (!isPrefillValid(field)) {
    throw createInputError(`prefill ${field.prefill.kind} is invalid for a ${field.type} field`);
  }
  return {
    ...field,
    label: parseLabel(field, storedFields, storedFields),
    choices: field.choices.map((choice) => ({
      id: choice.id,
      label: parseLabel(choice, field.choices, storedChoices),
    })),
  };
}

/**
 * Each text becomes the id of its choice. No feature has to change, and two devices that convert
 * the same field arrive at the same choices.
 */
export function toChoiceField(field: Field, storedTexts: readonly string[]): Field {
  if (field.type !== 'text') throw createInputError(`type must be text, received ${field.type}`);
  const { prefill } = field;
  const texts = new Set(storedTexts);
  if (prefill.kind === 'value') texts.add(String(prefill.value));
  if (texts.size > MAX_CONVERTED_CHOICE_COUNT) {
    throw new AppError(
      { code: 'tooManyChoices', valueCount: texts.size },
      `distinct values must be at most ${MAX_CONVERTED_CHOICE_COUNT}, received ${texts.size}`,
    );
  }
  return {
    ...field,
    type: 'choice',
    choices: [...texts].map((text) => ({ id: text, label: text.trim() })),
    prefill: prefill.kind === 'autoNumber' ? { kind: 'none' } : prefill,
  };
}

/** Replaces a title or colour field that the layer cannot use, as after a field's deletion. */
export function repairFieldReferences(layer: LayerDefinition): LayerDefinition {
  const { fields, titleFieldId, colorFieldId } = layer;
  const isTitleValid = titleFieldId === null || fields.some(({ id }) => id === titleFieldId);
  const isColorValid = fields.some(({ id, type }) => id === colorFieldId && type === 'choice');
  return {
    ...layer,
    titleFieldId: isTitleValid ? titleFieldId : (fields[0]?.id ?? null),
    colorFieldId: isColorValid ? colorFieldId : null,
  };
}
