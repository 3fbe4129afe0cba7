import { AppError } from '../model/errors.ts';
import { parseField, toChoiceField } from '../model/field-rules.ts';
import type { Field } from '../model/field.ts';
import { finishBackfills } from './backfills.ts';
import type { Storage } from './context.ts';
import { selectDistinctTexts } from './field-values.ts';
import { editLayer } from './layer-edits.ts';

function replaceField(fields: readonly Field[], field: Field): Field[] {
  return fields.map((candidate) => (candidate.id === field.id ? field : candidate));
}

/**
 * Appends a field from `instantiateField`, or replaces the stored field that has its id. A stored
 * field keeps its type and its choices, which can be renamed, reordered and added to. It resolves
 * once every status follows the field. If that fails, a repeated call or the next launch goes on.
 */
export async function saveField(storage: Storage, layerId: string, input: Field): Promise<void> {
  await editLayer(storage, layerId, ({ fields }) => {
    const field = parseField(input, fields);
    if (fields.length === 0) return { fields: [field], titleFieldId: field.id };
    const isStored = fields.some(({ id }) => id === field.id);
    return { fields: isStored ? replaceField(fields, field) : [...fields, field] };
  });
  await finishBackfills(storage);
}

/** Fields that `fieldIds` omits are kept, after the others. */
export function reorderFields(
  storage: Storage,
  layerId: string,
  fieldIds: readonly string[],
): Promise<void> {
  const getIndex = ({ id }: Field): number =>
    fieldIds.includes(id) ? fieldIds.indexOf(id) : fieldIds.length;
  return editLayer(storage, layerId, ({ fields }) => ({
    fields: [...fields].sort((first, second) => getIndex(first) - getIndex(second)),
  }));
}

/** Makes each distinct value of a text field a choice, or throws `tooManyChoices`. */
export function convertToChoiceField(
  storage: Storage,
  layerId: string,
  fieldId: string,
): Promise<void> {
  return editLayer(storage, layerId, async ({ fields }, transaction) => {
    const field = fields.find(({ id }) => id === fieldId);
    if (field === undefined) throw new AppError({ code: 'notFound' }, `no field ${fieldId}`);
    const texts = await selectDistinctTexts(transaction, layerId, fieldId);
    return { fields: replaceField(fields, toChoiceField(field, texts)) };
  });
}

/**
 * Deletes the field and its values for good, in one short commit. `countFieldValues` tells how many
 * will go. Follow with `finishBackfills`, for which the user need not wait.
 */
export function deleteField(storage: Storage, layerId: string, fieldId: string): Promise<void> {
  return editLayer(storage, layerId, ({ fields }) => ({
    fields: fields.filter(({ id }) => id !== fieldId),
  }));
}
