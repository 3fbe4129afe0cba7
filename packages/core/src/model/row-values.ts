import isEqual from 'fast-deep-equal';
import type { Geometry } from '../geo/types.ts';
import type { FeatureContent } from './feature.ts';
import type { Attributes, Field } from './field.ts';
import type { AltitudeReference } from './fix.ts';
import type { LayerDefinition } from './layer.ts';
import type { RowValues } from './shared-row.ts';

/* Features and layers as flat values. Each key has its own revision and is merged on its own. */

const ATTRIBUTE_PREFIX = 'attribute:';

export const FIELD_ORDER_KEY = 'fieldOrder';

const FIELD_PROPERTIES = ['label', 'type', 'isRequired', 'prefill'] as const;

/** The accuracy describes the position, so they are one value. */
export type MeasuredGeometry = Geometry & { accuracyM: number | null };

/** Stands for a track's points, which are too many to be a value. */
export interface TrackPointsValue {
  pointCount: number;
  altitudeReference: AltitudeReference | null;
  /** Null when they are to be derived from the points. */
  totals: {
    startedAtMs: number | null;
    endedAtMs: number | null;
    recordedMs: number;
    distanceM: number;
  } | null;
}

export function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  // Serializing two large geometries to compare them would take several times as long.
  if (typeof first === 'object' && first && 'coordinates' in first) return isEqual(first, second);
  return JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

/** Returns the keys whose values differ, including those that only one side has. */
export function listChangedKeys(previous: RowValues, next: RowValues): string[] {
  return Object.keys({ ...previous, ...next }).filter(
    (key) => !isSameValue(previous[key], next[key]),
  );
}

export function getAttributeKey(fieldId: string): string {
  return ATTRIBUTE_PREFIX + fieldId;
}

/** Returns the field id in an attribute's key, or null for any other key. */
export function parseAttributeKey(key: string): string | null {
  return key.startsWith(ATTRIBUTE_PREFIX) ? key.slice(ATTRIBUTE_PREFIX.length) : null;
}

export function toMeasuredGeometry(geometry: Geometry, accuracyM: number | null): MeasuredGeometry {
  return { type: geometry.type, coordinates: geometry.coordinates, accuracyM } as MeasuredGeometry;
}

export function toFeatureValues(content: FeatureContent): RowValues {
  const values: RowValues = {
    geometry: toMeasuredGeometry(content.geometry, content.accuracyM),
    isFormSaved: content.isFormSaved,
    headingDeg: content.headingDeg,
  };
  for (const [fieldId, value] of Object.entries(content.attributes)) {
    values[getAttributeKey(fieldId)] = value;
  }
  return values;
}

export function fromFeatureValues(values: RowValues): FeatureContent {
  const { accuracyM, ...geometry } = values.geometry as MeasuredGeometry;
  const attributes: Attributes = {};
  for (const [key, value] of Object.entries(values)) {
    const fieldId = parseAttributeKey(key);
    if (fieldId !== null) attributes[fieldId] = value as Attributes[string];
  }
  const headingDeg = (values.headingDeg ?? null) as number | null;
  return { geometry, attributes, isFormSaved: values.isFormSaved === true, accuracyM, headingDeg };
}

/** Its value is true while the field exists. */
export function getFieldKey(fieldId: string): string {
  return `field:${fieldId}`;
}

function getChoiceOrderKey(fieldId: string): string {
  return `field:${fieldId}:choiceOrder`;
}

/** Splits a key of one of a layer's fields. `property` is `existence` for the field's own key. */
export function parseFieldKey(key: string): { fieldId: string; property: string } | null {
  const [prefix, fieldId, property = 'existence'] = key.split(':');
  if (fieldId === undefined || (prefix !== 'field' && prefix !== 'choice')) return null;
  return { fieldId, property: prefix === 'choice' ? prefix : property };
}

export function isOrderKey(key: string): boolean {
  return key === FIELD_ORDER_KEY || parseFieldKey(key)?.property === 'choiceOrder';
}

/** Adding or removing an item is not a reordering, so additions on two devices never conflict. */
export function isReordered(previousIds: readonly string[], nextIds: readonly string[]): boolean {
  const [previous, next] = [new Set(previousIds), new Set(nextIds)];
  const keptIds = previousIds.filter((id) => next.has(id));
  return nextIds.filter((id) => previous.has(id)).some((id, index) => id !== keptIds[index]);
}

export function toLayerValues(layer: LayerDefinition): RowValues {
  const { name, geometryType, color, titleFieldId, hasLabels, colorFieldId, fields } = layer;
  const values: RowValues = { name, geometryType, color, titleFieldId, hasLabels, colorFieldId };
  values[FIELD_ORDER_KEY] = fields.map(({ id }) => id);
  for (const field of fields) {
    values[getFieldKey(field.id)] = true;
    for (const name of FIELD_PROPERTIES) values[`${getFieldKey(field.id)}:${name}`] = field[name];
    values[getChoiceOrderKey(field.id)] = field.choices.map(({ id }) => id);
    for (const { id, label } of field.choices) values[`choice:${field.id}:${id}`] = label;
  }
  return values;
}

function toField(values: RowValues, id: string): Field {
  const [label, type, isRequired, prefill] = FIELD_PROPERTIES.map(
    (name) => values[`${getFieldKey(id)}:${name}`],
  );
  const choices = (values[getChoiceOrderKey(id)] as string[]).map((choiceId) => ({
    id: choiceId,
    label: values[`choice:${id}:${choiceId}`],
  }));
  return { id, label, type, choices, isRequired, prefill } as Field;
}

export function fromLayerValues(values: RowValues): LayerDefinition {
  const { name, geometryType, color, hasLabels, titleFieldId = null, colorFieldId = null } = values;
  const fields = (values[FIELD_ORDER_KEY] as string[])
    .filter((id) => values[getFieldKey(id)])
    .map((id) => toField(values, id));
  const layer = { name, geometryType, color, fields, titleFieldId, hasLabels, colorFieldId };
  return layer as LayerDefinition;
}

export function listFeatureChanges(previous: FeatureContent, next: FeatureContent): string[] {
  return listChangedKeys(toFeatureValues(previous), toFeatureValues(next));
}

export function listLayerChanges(previous: LayerDefinition, next: LayerDefinition): string[] {
  const [previousValues, nextValues] = [toLayerValues(previous), toLayerValues(next)];
  return listChangedKeys(previousValues, nextValues).filter(
    (key) =>
      !isOrderKey(key) ||
      isReordered((previousValues[key] ?? []) as string[], (nextValues[key] ?? []) as string[]),
  );
}
