import type { Geometry } from '../../geo/types.ts';
import type { SqlValue } from '../../io/sqlite.ts';
import type { FeatureContent } from '../../model/feature.ts';
import { parseAttributeKey } from '../../model/row-values.ts';
import type { TableCodec } from './extra-values.ts';

function isSameCoordinates(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return first === second;
  return (
    first.length === second.length &&
    first.every((item, index) => isSameCoordinates(item, second[index]))
  );
}

/** Tells whether the decoded cell `value` is exactly what the feature has. */
type ValueCheck = (value: unknown, content: FeatureContent) => boolean;

function createValueCheck(key: string): ValueCheck {
  const fieldId = parseAttributeKey(key);
  if (fieldId !== null) return (value, { attributes }) => value === attributes[fieldId];
  if (key === 'accuracyM' || key === 'headingDeg') {
    return (value, content) => (value ?? null) === content[key];
  }
  return (value, { geometry }) => {
    const { type, coordinates } = value as Geometry;
    return type === geometry.type && isSameCoordinates(coordinates, geometry.coordinates);
  };
}

/**
 * Returns a test that is true only if `listExtraValues` would find none, as for nearly every
 * feature. It is much faster, because it builds no values.
 */
export function createCellCheck({
  table,
  decoders,
}: TableCodec): (content: FeatureContent, cells: readonly SqlValue[]) => boolean {
  const checks = table.columns.map(({ key }) => createValueCheck(key));
  const fieldIds = new Set(table.columns.map(({ key }) => parseAttributeKey(key)));
  return (content, cells) =>
    content.isFormSaved &&
    Object.keys(content.attributes).every((id) => fieldIds.has(id)) &&
    checks.every((check, index) => check(decoders[index]?.(cells[index] ?? null), content));
}
