import type { FeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import type { Field, FieldType } from '@offline-mapper/core/model/field.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import type { FeatureSort, ValueCondition } from '@offline-mapper/core/storage/feature-list.ts';
import type { FeaturePreview } from '@offline-mapper/core/storage/feature-previews.ts';
import { formatFieldValue } from '../../fields/field-text.ts';
import { formatDateTime } from '../../text/dates.ts';
import { joinQuantity, type Formatter } from '../../text/quantities.ts';

const SORT_DIRECTIONS: Record<FieldType, [ascending: string, descending: string]> = {
  text: ['A to Z', 'Z to A'],
  number: ['Lowest first', 'Highest first'],
  date: ['Earliest first', 'Latest first'],
  choice: ['List order', 'Reverse order'],
};

/** The second line of a row has room for about this many. */
const MAX_DETAIL_COUNT = 2;

export function describeDirection(sort: FeatureSort): string {
  switch (sort.by) {
    case 'field':
      return SORT_DIRECTIONS[sort.field.type][sort.isDescending ? 1 : 0];
    case 'distance':
      return sort.isDescending ? 'Farthest first' : 'Nearest first';
    default:
      return sort.isDescending ? 'Newest first' : 'Oldest first';
  }
}

export function describeSort(sort: FeatureSort): string {
  const direction = describeDirection(sort);
  if (sort.by === 'field') return `${sort.field.label} · ${direction}`;
  if (sort.by === 'created') return `Created · ${direction}`;
  return sort.by === 'updated' ? `Edited · ${direction}` : direction;
}

function describeExpectedValue(
  field: Field,
  condition: Exclude<ValueCondition, { kind: 'author' }>,
): string {
  switch (condition.kind) {
    case 'equals':
      return condition.value === null ? 'No value' : formatFieldValue(field, condition.value);
    case 'contains':
      return `“${condition.text}”`;
    case 'range': {
      const min = formatFieldValue(field, condition.min ?? undefined);
      const max = formatFieldValue(field, condition.max ?? undefined);
      if (min === '') return `up to ${max}`;
      if (max === '') return `from ${min}`;
      return min === max ? min : `${min} to ${max}`;
    }
  }
}

export function describeAuthor(author: string | null): string {
  return author ?? 'No name';
}

/** Returns "Crop: Wheat", "Height: 9 to 12" or "Person: Crew B". */
export function describeValueCondition(layer: Layer, condition: ValueCondition): string {
  if (condition.kind === 'author') return `Person: ${describeAuthor(condition.author)}`;
  const field = layer.fields.find(({ id }) => id === condition.fieldId);
  return field ? `${field.label}: ${describeExpectedValue(field, condition)}` : 'Deleted field';
}

export function describeSpatialCondition(
  { condition, featureName }: NonNullable<FeatureQuery['spatial']>,
  { formatDistance }: Formatter,
): string {
  return condition.kind === 'inside'
    ? `Inside ${featureName}`
    : `Within ${joinQuantity(formatDistance(condition.distanceM))} of ${featureName}`;
}

function describeValue(layer: Layer, field: Field, { attributes }: FeaturePreview): string {
  const text = field.id === layer.titleFieldId ? '' : formatFieldValue(field, attributes[field.id]);
  const isSelfExplanatory = field.type === 'choice' || field.type === 'text';
  return text === '' || isSelfExplanatory ? text : `${field.label}: ${text}`;
}

function describeSize(layer: Layer, feature: FeaturePreview, formatter: Formatter): string {
  if (layer.geometryType === 'point') return '';
  return joinQuantity(
    layer.geometryType === 'line'
      ? formatter.formatDistance(feature.lengthM)
      : formatter.formatArea(feature.areaM2),
  );
}

function describeSortValue(layer: Layer, feature: FeaturePreview, sort: FeatureSort): string {
  if (sort.by === 'field') return describeValue(layer, sort.field, feature);
  if (sort.by === 'created') return formatDateTime(feature.createdAtMs);
  return sort.by === 'updated' ? formatDateTime(feature.updatedAtMs) : '';
}

/** Returns what the list is sorted by, the feature's size and its values. */
export function describeFeatureDetails(
  layer: Layer,
  feature: FeaturePreview,
  sort: FeatureSort,
  formatter: Formatter,
): string {
  const otherFields = layer.fields.filter(({ id }) => sort.by !== 'field' || id !== sort.field.id);
  const details = [
    describeSortValue(layer, feature, sort),
    describeSize(layer, feature, formatter),
    ...otherFields.map((field) => describeValue(layer, field, feature)),
  ].filter((text) => text !== '');
  return details.slice(0, MAX_DETAIL_COUNT).join(' · ');
}
