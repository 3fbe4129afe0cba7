import type { Geometry } from '../geo/types.ts';
import { getValueText, type AttributeValue, type Attributes, type Field } from './field.ts';
import type { LayerDefinition } from './layer.ts';

/** The status of a stored feature. Work that is not saved yet is a draft, in its own table. */
export type FeatureStatus = 'needs_description' | 'complete';

/** What the user collects. */
export interface FeatureContent {
  geometry: Geometry;
  attributes: Attributes;
  /** False for a Quick Point or Camera Point until its form is saved. */
  isFormSaved: boolean;
  /** Null unless the position came from a fix. */
  accuracyM: number | null;
  headingDeg: number | null;
}

export interface Feature extends FeatureContent {
  id: string;
  layerId: string;
  status: FeatureStatus;
  createdAtMs: number;
  updatedAtMs: number;
}

export function deriveStatus(
  { attributes, isFormSaved }: Pick<FeatureContent, 'attributes' | 'isFormSaved'>,
  fields: readonly Field[],
): FeatureStatus {
  const isMissingValue = fields.some((field) => field.isRequired && !(field.id in attributes));
  return isFormSaved && !isMissingValue ? 'complete' : 'needs_description';
}

/** Returns the text for a value of the layer's title field, or null when there is none. */
export function formatTitleValue(
  layer: LayerDefinition,
  value: AttributeValue | null | undefined,
): string | null {
  const field = layer.fields.find(({ id }) => id === layer.titleFieldId);
  if (field === undefined || value === null || value === undefined) return null;
  return getValueText(field, value) || null;
}

export function getFeatureTitle(layer: LayerDefinition, attributes: Attributes): string | null {
  return formatTitleValue(
    layer,
    layer.titleFieldId === null ? null : attributes[layer.titleFieldId],
  );
}
