import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import type { Field, FieldType } from '@offline-mapper/core/model/field.ts';
import type { ConflictValue, MergeProperty } from '@offline-mapper/core/model/merge.ts';
import { formatFieldValue } from '../../fields/field-text.ts';
import { FIELD_TYPE_LABELS, PREFILL_LABELS } from '../../text/layers.ts';
import type { MeasurementText } from '../../text/measurements.ts';
import { formatCount, formatNumber } from '../../text/numbers.ts';
import type { Formatter } from '../../text/quantities.ts';

function formatGeometry(
  geometry: Geometry,
  formatter: Formatter,
  measurements: readonly MeasurementText[],
): string {
  if (geometry.type === 'Point') return formatter.formatPosition(geometry.coordinates);
  if (geometry.type === 'MultiPoint') return formatCount(geometry.coordinates.length, 'point');
  return measurements[0]?.text ?? 'Measuring…';
}

function formatPrefill(field: Field): string {
  const { prefill } = field;
  return prefill.kind === 'value'
    ? formatFieldValue(field, prefill.value)
    : PREFILL_LABELS[prefill.kind];
}

/** `measurements` are those of a geometry. */
export function formatConflictValue(
  value: ConflictValue,
  property: MergeProperty,
  formatter: Formatter,
  measurements: readonly MeasurementText[],
): string {
  switch (value.kind) {
    case 'deleted':
      return 'Deleted';
    case 'kept':
      return value.featureCount > 0
        ? `Kept, with ${formatCount(value.featureCount, 'feature')}`
        : 'Kept and edited';
    case 'empty':
      return 'Empty';
    case 'text':
      return property === 'type' ? FIELD_TYPE_LABELS[value.text as FieldType] : value.text;
    case 'attribute':
      return formatFieldValue(value.field, value.value);
    case 'number':
      return `${formatNumber(value.value)}${property === 'headingDeg' ? '°' : ''}`;
    case 'boolean':
      return value.value ? 'Yes' : 'No';
    case 'color':
      return 'This colour';
    case 'geometry':
      return formatGeometry(value.geometry, formatter, measurements);
    case 'prefill':
      return formatPrefill(value.field);
    case 'points':
      return formatCount(value.pointCount, 'point');
  }
}
