import { buildRow } from '../columns.ts';
import { createDataFeature, type DataFeature } from '../dataset.ts';
import type { CollectedLayer } from './collector.ts';
import { toStatus } from './columns.ts';
import type { SourceRecord } from './source.ts';
import { isUtcTimestamp, parseTimestamp } from './value-text.ts';

/**
 * The columns of formats/columns.ts. A writer numbers one whose name a field has taken, and a
 * Shapefile cuts names to 10 bytes.
 */
const NAME_PATTERNS = {
  status: /^status(_\d+)?$/,
  accuracyM: /^accuracy_(m(_\d+)?|\d+)$/,
  headingDeg: /^heading_(deg?)?(_\d+)?$/,
  createdAt: /^created_(at)?(_\d+)?$/,
  updatedAt: /^updated_(at)?(_\d+)?$/,
  id: /^uuid(_\d+)?$/,
  lengthM: /^length_m(_\d+)?$/,
  areaHa: /^area_ha(_\d+)?$/,
};

type Metadata = Omit<DataFeature, 'geometry' | 'values' | 'attachments'>;

export interface OwnColumns {
  /** The columns that are not fields. */
  indexes: number[];
  /** Null when the layer has no metadata. */
  readMetadata: ((values: SourceRecord['values']) => Metadata) | null;
}

function toNumber(value: unknown): number | null {
  const number = typeof value === 'string' ? Number.parseFloat(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

/**
 * Finds the columns that our writers derive, by their names and by their values, so
 * that another program's `status` or `length_m` stays a field.
 */
export function findOwnColumns({ table, geometryType, firstRecord }: CollectedLayer): OwnColumns {
  const [geometry, firstValues] = firstRecord;
  const findIndex = (key: keyof typeof NAME_PATTERNS, startIndex = 0): number => {
    const numbers = table.columns.list.map(({ name }) =>
      NAME_PATTERNS[key].test(name) ? Number(/\d+$/.exec(name)?.[0] ?? 1) : 0,
    );
    const index = numbers.lastIndexOf(Math.max(1, ...numbers));
    return index < startIndex ? -1 : index;
  };
  const status = findIndex('status');
  const createdAt = findIndex('createdAt');
  const updatedAt = findIndex('updatedAt');
  const hasMetadata =
    table.columns.list[status]?.hasOnlyStatuses === true &&
    toStatus(firstValues[status]) !== null &&
    [createdAt, updatedAt].every(
      (index) => index > status && isUtcTimestamp(String(firstValues[index])),
    );

  const schema = { fields: [], geometryType, hasMetadata: false };
  const matchesMeasure = (index: number, measureIndex: number): boolean =>
    index >= 0 &&
    toNumber(firstValues[index]) ===
      buildRow(schema, createDataFeature(geometry, []))[measureIndex];
  // A shape may have been edited since the export, which its metadata still gives away.
  const measureIndexes = [findIndex('lengthM'), findIndex('areaHa')].filter(
    (index, measureIndex) => (hasMetadata && index > status) || matchesMeasure(index, measureIndex),
  );
  if (!hasMetadata) return { indexes: measureIndexes, readMetadata: null };

  const accuracyM = findIndex('accuracyM', status);
  const headingDeg = findIndex('headingDeg', status);
  const id = findIndex('id', status);
  return {
    indexes: [status, accuracyM, headingDeg, createdAt, updatedAt, id, ...measureIndexes],
    readMetadata: (values) => ({
      id: String(values[id] ?? '') || null,
      status: toStatus(values[status]),
      accuracyM: toNumber(values[accuracyM]),
      headingDeg: toNumber(values[headingDeg]),
      createdAtMs: parseTimestamp(values[createdAt]),
      updatedAtMs: parseTimestamp(values[updatedAt]),
    }),
  };
}
