import type { Geometry } from '../geo/types.ts';
import { readAhead } from '../io/overlap.ts';
import type { FeatureStatus } from '../model/feature.ts';
import type { Attributes } from '../model/field.ts';
import type { Layer } from '../model/layer.ts';
import type { Storage } from './context.ts';
import { IS_FEATURE_LIVE } from './feature-rows.ts';
import {
  FEATURE_SIZE_BYTES,
  IS_LARGE_FEATURE,
  MAX_SMALL_FEATURE_SIZE_BYTES,
} from './schema/features.ts';
import { queryJson, queryOne } from './sql.ts';

/** A batch takes about 15 ms to write at either limit. A larger feature is a batch of its own. */
const MAX_BATCH_SIZE_BYTES = 400_000;
const MAX_BATCH_VALUE_COUNT = 20_000;

/** Listing the sizes of this many large features takes about 10 ms. */
const MEASURED_KEY_COUNT = 10_000;

/** A batch of features, with one array for each property. */
export interface ExportBatch {
  ids: string[];
  statuses: FeatureStatus[];
  accuraciesM: (number | null)[];
  headingsDeg: (number | null)[];
  creationTimesMs: number[];
  updateTimesMs: number[];
  creators: (string | null)[];
  updaters: (string | null)[];
  /** Empty for points. */
  lengthsM: number[];
  /** Empty for points and lines. */
  areasM2: number[];
  geometries: Geometry[];
  attributes: Attributes[];
}

// The drivers convert each cell separately, so a few JSON cells are twice as fast as rows.
// SQLite 3.52 and later print a REAL with enough digits to restore it exactly.
const SELECT_BATCH = `
  SELECT
    json_group_array(features.id) AS ids,
    json_group_array(status) AS statuses,
    json_group_array(accuracy_m) AS accuraciesM,
    json_group_array(heading_deg) AS headingsDeg,
    json_group_array(features.created_at_ms) AS creationTimesMs,
    json_group_array(features.updated_at_ms) AS updateTimesMs,
    json_group_array(features.created_by) AS creators,
    json_group_array(features.updated_by) AS updaters,
    json_group_array(features.length_m) FILTER (WHERE geometry_type != 'point') AS lengthsM,
    json_group_array(features.area_m2) FILTER (WHERE geometry_type = 'polygon') AS areasM2,
    concat('[', group_concat(geometry), ']') AS geometries,
    concat('[', group_concat(attributes), ']') AS attributes
  FROM json_each(?) AS selected
  -- CROSS JOIN makes SQLite visit the features in the order of the keys.
  CROSS JOIN features ON features.key = selected.value
  CROSS JOIN layers ON layers.key = features.layer_key
  WHERE ${IS_FEATURE_LIVE}`;

type BatchRow = Record<keyof ExportBatch, string>;

function selectBatch({ database }: Storage, keys: readonly number[]): Promise<BatchRow> {
  return database.read((sql) => queryOne(sql, SELECT_BATCH, [JSON.stringify(keys)]));
}

function parseBatch(row: BatchRow): ExportBatch {
  const entries = Object.entries(row).map(([name, json]) => [name, JSON.parse(json)]);
  return Object.fromEntries(entries);
}

/** Returns the sizes of the large features by key, in the range of the ascending `keys`. */
async function getLargeSizes(
  { database }: Storage,
  layerId: string,
  keys: readonly number[],
): Promise<Map<number, number>> {
  const statement = `
    SELECT json_group_array(json_array(key, ${FEATURE_SIZE_BYTES})) AS json FROM features
    WHERE layer_key = (SELECT key FROM layers WHERE id = ?) AND key BETWEEN ? AND ?
      AND ${IS_LARGE_FEATURE}`;
  const parameters = [layerId, keys[0] ?? null, keys.at(-1) ?? null];
  const entries = await database.read((sql) =>
    queryJson<[number, number][]>(sql, statement, parameters),
  );
  return new Map(entries);
}

/** Every small feature counts as the largest one, which limits a batch to 500 features. */
function* splitKeys(
  keys: readonly number[],
  largeSizes: ReadonlyMap<number, number>,
  maxFeatureCount: number,
): Generator<number[]> {
  let startIndex = 0;
  let batchSizeBytes = 0;
  for (let index = 0; index < keys.length; index++) {
    const sizeBytes = largeSizes.get(keys[index] as number) ?? MAX_SMALL_FEATURE_SIZE_BYTES;
    const isFull =
      index - startIndex >= maxFeatureCount || batchSizeBytes + sizeBytes > MAX_BATCH_SIZE_BYTES;
    if (isFull && index > startIndex) {
      yield keys.slice(startIndex, index);
      startIndex = index;
      batchSizeBytes = 0;
    }
    batchSizeBytes += sizeBytes;
  }
  yield keys.slice(startIndex);
}

/** Yields the layer's features with the ascending `keys`. Writes can run between two batches. */
export async function* readExportBatches(
  storage: Storage,
  layer: Layer,
  keys: readonly number[],
): AsyncGenerator<ExportBatch> {
  const maxFeatureCount = MAX_BATCH_VALUE_COUNT / layer.fields.length;
  for (let index = 0; index < keys.length; index += MEASURED_KEY_COUNT) {
    const measuredKeys = keys.slice(index, index + MEASURED_KEY_COUNT);
    const largeSizes = await getLargeSizes(storage, layer.id, measuredKeys);
    const keyBatches = splitKeys(measuredKeys, largeSizes, maxFeatureCount);
    for await (const row of readAhead(keyBatches, (batchKeys) => selectBatch(storage, batchKeys))) {
      const batch = parseBatch(row);
      if (batch.ids.length > 0) yield batch;
    }
  }
}
