import { measureGeometry } from '../geo/geometry-columns.ts';
import { getGeometryType } from '../geo/geometry.ts';
import { deriveStatus, type FeatureContent } from '../model/feature.ts';
import type { LayerDefinition } from '../model/layer.ts';
import {
  createCachingNormalizer,
  normalizeAttributes,
  type ValueNormalizer,
} from '../model/search-text.ts';
import type { Edit } from './revisions.ts';
import { ADD_STATISTICS_AFTER_KEY } from './schema/features.ts';
import { INDEX_FEATURES_AFTER_KEY } from './schema/search.ts';
import { queryOne } from './sql.ts';

/* Stores what `toFeatureColumns` and the insert triggers would, for many features at once. */

export interface ImportedFeature extends FeatureContent {
  id: string;
  createdAtMs: number | null;
  updatedAtMs: number | null;
}

/** Features as JSON, which crosses into native code as one parameter. */
export interface EncodedRows {
  /** Arrays in the order of `COLUMNS`, separated by commas. */
  json: string;
  rowCount: number;
  /** Of the longest row. */
  valueCount: number;
}

interface Column {
  name: string;
  isJson?: boolean;
  /** The SQL for a value that is null, or that the row ends before. `?3` is the edit's time. */
  fallback?: string;
}

/** Extracting a value costs about as much as storing it, so the ones that rows often lack are last. */
const COLUMNS: readonly Column[] = [
  { name: 'west' },
  { name: 'south' },
  { name: 'grid_cell' },
  { name: 'id' },
  { name: 'attributes', isJson: true },
  { name: 'search_texts', isJson: true },
  { name: 'geometry', isJson: true },
  { name: 'east', fallback: `value ->> '$[0]'` },
  { name: 'north', fallback: `value ->> '$[1]'` },
  { name: 'vertex_count', fallback: '1' },
  { name: 'length_m', fallback: '0' },
  { name: 'area_m2', fallback: '0' },
  { name: 'is_form_saved', fallback: '1' },
  { name: 'status', fallback: `'complete'` },
  { name: 'accuracy_m' },
  { name: 'heading_deg' },
  { name: 'created_at_ms', fallback: '?3' },
  { name: 'updated_at_ms', fallback: '?3' },
];

const INSERT_TRIGGER_NAMES = ['feature_inserted', 'search_feature_inserted'];

function toRow(
  layer: LayerDefinition,
  feature: ImportedFeature,
  normalize: ValueNormalizer,
): unknown[] {
  const { id, geometry, attributes, accuracyM, headingDeg, createdAtMs } = feature;
  if (getGeometryType(geometry) !== layer.geometryType) {
    throw new TypeError(`geometry must be a ${layer.geometryType}, received ${geometry.type}`);
  }
  const shape = measureGeometry(geometry);
  const texts = normalizeAttributes(attributes, normalize);
  const row: unknown[] = [
    shape.west,
    shape.south,
    shape.grid_cell,
    id,
    attributes,
    texts,
    geometry,
  ];

  const status = deriveStatus(feature, layer.fields);
  const updatedAtMs = feature.updatedAtMs ?? createdAtMs;
  const hasMetadata = status !== 'complete' || (accuracyM ?? headingDeg ?? updatedAtMs) !== null;
  if (hasMetadata || shape.vertex_count > 1) {
    row.push(shape.east, shape.north, shape.vertex_count, shape.length_m, shape.area_m2);
  }
  if (hasMetadata) {
    row.push(Number(feature.isFormSaved), status, accuracyM, headingDeg, createdAtMs, updatedAtMs);
  }
  return row;
}

/** Returns a function that derives features' columns, which is work to do before a transaction. */
export function createRowEncoder(
  layer: LayerDefinition,
): (features: readonly ImportedFeature[]) => EncodedRows {
  const normalize = createCachingNormalizer();
  return (features) => {
    const rows = features.map((feature) => toRow(layer, feature, normalize));
    return {
      json: JSON.stringify(rows).slice(1, -1),
      rowCount: rows.length,
      valueCount: rows.reduce((count, row) => Math.max(count, row.length), 0),
    };
  };
}

function buildInsertStatement(valueCount: number): string {
  const expressions = COLUMNS.map(({ isJson, fallback }, index) => {
    if (index >= valueCount) return fallback ?? 'NULL';
    const value = `value ${isJson ? '->' : '->>'} '$[${index}]'`;
    return fallback ? `coalesce(${value}, ${fallback})` : value;
  });
  return `
    INSERT INTO features (
      layer_key, created_revision, created_by, updated_by, ${COLUMNS.map(({ name }) => name).join()}
    )
    SELECT ?1, ?2, ?4, ?4, ${expressions.join()} FROM jsonb_each(?5)`;
}

/**
 * Inserts the rows and adds them to the statistics and the search index. Triggers would do that one
 * row at a time, so they are dropped meanwhile. No other transaction sees the schema without them.
 */
export async function insertEncodedRows(
  { transaction, revision, timeMs, author }: Edit,
  layerKey: number,
  batches: readonly EncodedRows[],
): Promise<void> {
  const statement = buildInsertStatement(Math.max(...batches.map((batch) => batch.valueCount)));
  const json = `[${batches.map((batch) => batch.json).join()}]`;
  const { lastKey, triggers } = await queryOne<{ lastKey: number; triggers: string }>(
    transaction,
    `SELECT (SELECT coalesce(max(key), 0) FROM features) AS lastKey, group_concat(sql, ';') AS triggers
     FROM sqlite_schema WHERE name IN (?, ?)`,
    INSERT_TRIGGER_NAMES,
  );
  await transaction.execute(INSERT_TRIGGER_NAMES.map((name) => `DROP TRIGGER ${name}`).join(';'));
  await transaction.query(statement, [layerKey, revision, Math.round(timeMs), author, json]);
  await transaction.execute(triggers);
  await transaction.query(ADD_STATISTICS_AFTER_KEY, [lastKey, layerKey]);
  await transaction.query(INDEX_FEATURES_AFTER_KEY, [lastKey]);
}
