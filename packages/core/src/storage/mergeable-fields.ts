import type { FeatureContent } from '../model/feature.ts';
import type { LayerDefinition } from '../model/layer.ts';
import { listChangedFields } from './revisions.ts';

/* The keys of `field_revisions` for features and layers. Each key is merged on its own. */

export function getAttributeKey(fieldId: string): string {
  return `attribute:${fieldId}`;
}

function flattenFeature(content: FeatureContent): Record<string, unknown> {
  const values: Record<string, unknown> = {
    // The accuracy describes the position, and shares its revision.
    geometry: content.geometry,
    isFormSaved: content.isFormSaved,
  };
  for (const [fieldId, value] of Object.entries(content.attributes)) {
    values[getAttributeKey(fieldId)] = value;
  }
  return values;
}

export function listFeatureChanges(previous: FeatureContent, next: FeatureContent): string[] {
  return listChangedFields(flattenFeature(previous), flattenFeature(next));
}

function flattenLayer(layer: LayerDefinition): Record<string, unknown> {
  const { name, color, titleFieldId, hasLabels, colorFieldId } = layer;
  const values: Record<string, unknown> = { name, color, titleFieldId, hasLabels, colorFieldId };
  for (const field of layer.fields) {
    // Stamped when the field is added or deleted.
    values[`field:${field.id}`] = true;
    for (const property of ['label', 'type', 'isRequired', 'prefill'] as const) {
      values[`field:${field.id}:${property}`] = field[property];
    }
    for (const { id, label } of field.choices) values[`choice:${field.id}:${id}`] = label;
  }
  return values;
}

/** Adding or removing an item is not a reordering, so additions on two devices never conflict. */
function isReordered(
  previous: readonly { id: string }[],
  next: readonly { id: string }[],
): boolean {
  const previousIds = new Set(previous.map(({ id }) => id));
  const nextIds = new Set(next.map(({ id }) => id));
  const keptIds = [...previousIds].filter((id) => nextIds.has(id));
  return [...nextIds]
    .filter((id) => previousIds.has(id))
    .some((id, index) => id !== keptIds[index]);
}

export function listLayerChanges(previous: LayerDefinition, next: LayerDefinition): string[] {
  const keys = listChangedFields(flattenLayer(previous), flattenLayer(next));
  if (isReordered(previous.fields, next.fields)) keys.push('fieldOrder');
  for (const field of next.fields) {
    const previousChoices = previous.fields.find(({ id }) => id === field.id)?.choices ?? [];
    if (isReordered(previousChoices, field.choices)) keys.push(`field:${field.id}:choiceOrder`);
  }
  return keys;
}
