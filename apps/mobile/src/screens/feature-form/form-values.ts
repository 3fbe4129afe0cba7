import type { Draft } from '@offline-mapper/core/model/draft.ts';
import { getFeatureTitle } from '@offline-mapper/core/model/feature.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import { parseFieldText, parseForm, type FieldProblem } from '@offline-mapper/core/model/form.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';

export function getFieldText({ form }: Draft, field: Field): string {
  return form?.texts[field.id] ?? '';
}

/** A stored value that the user has not edited is saved as it is, so it never has a problem. */
export function findFieldProblem(draft: Draft, field: Field): FieldProblem | null {
  const text = getFieldText(draft, field);
  if (text === draft.form?.initialTexts[field.id]) return null;
  const result = parseFieldText(field, text);
  return 'problem' in result ? result.problem : null;
}

export function listMissingFields(draft: Draft, { fields }: Layer): Field[] {
  return fields.filter((field) => field.isRequired && getFieldText(draft, field).trim() === '');
}

/** Returns the title that the feature would be saved with. */
export function getDraftTitle({ form }: Draft, layer: Layer): string | null {
  const titleFields = layer.fields.filter(({ id }) => id === layer.titleFieldId);
  return getFeatureTitle(layer, parseForm(titleFields, form?.texts ?? {}).attributes);
}
