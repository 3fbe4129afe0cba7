import type { Geometry } from '../geo/types.ts';
import { formatTitleValue } from '../model/feature.ts';
import type { AttributeValue, Field } from '../model/field.ts';
import type { LayerDefinition } from '../model/layer.ts';
import type {
  ConflictValue,
  MergeItem,
  MergeProperty,
  MergeSide,
  MergeSubject,
} from '../model/merge.ts';
import {
  FIELD_ORDER_KEY,
  fromLayerValues,
  getAttributeKey,
  parseAttributeKey,
  parseFieldKey,
  type TrackPointsValue,
} from '../model/row-values.ts';
import { DELETION_FIELD, type SharedRow } from '../model/shared-row.ts';
import type { Conflict } from './merge-row.ts';
import type { LayerPlan, RowPlan } from './plan.ts';

/* Turns keys and values into what the review shows. `layer` is the row's own, or its parent. */

function getShownRow({ next, local, incoming }: RowPlan): SharedRow | null {
  return next.row ?? local.row ?? incoming.row;
}

function getDefinition(layer: LayerPlan | undefined, side: MergeSide): LayerDefinition | null {
  const row = layer?.[side].row;
  return row ? fromLayerValues(row.values) : (layer?.definition ?? null);
}

export function getShownGeometry(plan: RowPlan): Geometry | null {
  const geometry = getShownRow(plan)?.values.geometry as Geometry | undefined;
  return geometry ? ({ type: geometry.type, coordinates: geometry.coordinates } as Geometry) : null;
}

export function describeItem(plan: RowPlan, layer?: LayerPlan): MergeItem {
  const { table, id } = plan;
  const values = getShownRow(plan)?.values ?? {};
  const definition = layer?.definition;
  if (table !== 'features' || !definition) {
    const title = (values.name ?? values.text ?? null) as string | null;
    return { table, id, title, layerName: null, color: (values.color ?? null) as string | null };
  }
  const titleValue = values[getAttributeKey(definition.titleFieldId ?? '')] as AttributeValue;
  const title = formatTitleValue(definition, titleValue);
  return { table, id, title, layerName: definition.name, color: definition.color };
}

function findField(layer: LayerDefinition | null | undefined, fieldId: unknown): Field | undefined {
  return layer?.fields.find(({ id }) => id === fieldId);
}

export function describeSubject(key: string, layer?: LayerPlan): MergeSubject {
  const attributeId = parseAttributeKey(key);
  const fieldKey =
    attributeId === null ? parseFieldKey(key) : { fieldId: attributeId, property: 'attribute' };
  if (fieldKey === null) {
    const property = (key === DELETION_FIELD ? 'existence' : key) as MergeProperty;
    return { property, fieldLabel: null };
  }
  const field =
    findField(layer?.definition, fieldKey.fieldId) ??
    findField(getDefinition(layer, 'local'), fieldKey.fieldId) ??
    findField(getDefinition(layer, 'incoming'), fieldKey.fieldId);
  return { property: fieldKey.property as MergeProperty, fieldLabel: field?.label ?? null };
}

function toText(text: string | undefined): ConflictValue {
  return text ? { kind: 'text', text } : { kind: 'empty' };
}

function describeLayerValue(key: string, layer: LayerDefinition): ConflictValue | null {
  const joinLabels = (items: readonly { label: string }[] = []): string =>
    items.map(({ label }) => label).join(', ');
  if (key === FIELD_ORDER_KEY) return toText(joinLabels(layer.fields));
  if (key === 'titleFieldId' || key === 'colorFieldId')
    return toText(findField(layer, layer[key])?.label);
  const { fieldId, property } = parseFieldKey(key) ?? {};
  const field = findField(layer, fieldId);
  if (property === 'choiceOrder') return toText(joinLabels(field?.choices));
  return property === 'prefill' && field ? { kind: 'prefill', field } : null;
}

function describeValue(key: string, value: unknown, layer: LayerDefinition | null): ConflictValue {
  if (value === undefined || value === null) return { kind: 'empty' };
  const field = findField(layer, parseAttributeKey(key));
  if (field !== undefined) {
    const isUnknownChoice =
      field.type === 'choice' && !field.choices.some(({ id }) => id === value);
    if (!isUnknownChoice) return { kind: 'attribute', field, value: value as AttributeValue };
  }
  if (key === 'geometry') {
    const { type, coordinates } = value as Geometry;
    return { kind: 'geometry', geometry: { type, coordinates } as Geometry };
  }
  if (key === 'points')
    return { kind: 'points', pointCount: (value as TrackPointsValue).pointCount };
  if (key === 'color') return { kind: 'color', color: String(value) };
  if (typeof value === 'number') return { kind: 'number', value };
  return typeof value === 'boolean' ? { kind: 'boolean', value } : toText(String(value));
}

export function describeConflictSide(
  plan: RowPlan,
  conflict: Conflict,
  side: MergeSide,
  layer?: LayerPlan,
): ConflictValue {
  const { key } = conflict;
  if (conflict.kind === 'deletion') {
    if (side !== conflict.keeper) return { kind: 'deleted' };
    const edits = plan.table === 'layers' ? layer?.edits[side] : undefined;
    const fieldId = parseFieldKey(key)?.fieldId;
    const featureCount =
      fieldId === undefined ? edits?.featureCount : edits?.countsByField[fieldId];
    return { kind: 'kept', featureCount: featureCount ?? 0 };
  }
  const definition = getDefinition(layer, side);
  const layerValue = plan.table === 'layers' && definition && describeLayerValue(key, definition);
  return layerValue || describeValue(key, plan[side].row?.values[key], definition);
}
