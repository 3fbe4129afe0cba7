import type { Bounds } from '../geo/types.ts';
import type { SqlValue } from '../io/sqlite.ts';
import type { Storage } from './context.ts';
import {
  FEATURE_COLUMNS,
  FEATURES_WITH_LAYERS,
  IS_FEATURE_LIVE,
  type FeatureRow,
} from './feature-rows.ts';
import { buildSpatialFilter } from './spatial-filter.ts';
import { queryJson } from './sql.ts';

/* A key is a feature's local row number: a compact way to hold a large set of features. */

const BATCH_SIZE = 500;

/** Follows `SELECT` with the features whose ids are in a JSON array, of the layer with an id. */
export const FROM_SELECTED_FEATURES = `
  FROM json_each(?) AS selected CROSS JOIN features ON features.id = selected.value
  WHERE layer_key = (SELECT key FROM layers WHERE layers.id = ?)`;

function selectKeys(
  { database }: Storage,
  clause: string,
  parameters: readonly SqlValue[],
): Promise<number[]> {
  const statement = `SELECT json_group_array(key) AS json FROM (SELECT DISTINCT features.key ${clause} ORDER BY 1)`;
  return database.read((sql) => queryJson(sql, statement, parameters));
}

/** Returns the ascending keys of those of `featureIds` that are in the layer and not deleted. */
export function listKeysByIds(
  storage: Storage,
  layerId: string,
  featureIds: readonly string[],
): Promise<number[]> {
  const clause = `${FROM_SELECTED_FEATURES} AND deleted_at_ms IS NULL`;
  return selectKeys(storage, clause, [JSON.stringify(featureIds), layerId]);
}

/** Returns the ascending keys of the layer's features whose bounding boxes intersect `bounds`. */
export function listKeysInBounds(
  storage: Storage,
  layerId: string,
  bounds: Bounds,
): Promise<number[]> {
  const { clause, parameters } = buildSpatialFilter([layerId], bounds);
  return selectKeys(storage, clause, parameters);
}

/** Yields the rows of `keys` in batches. Writes can run between two batches. */
export async function* readRowBatches(
  { database }: Storage,
  keys: readonly number[],
): AsyncGenerator<FeatureRow[]> {
  const statement = `
    SELECT ${FEATURE_COLUMNS} FROM ${FEATURES_WITH_LAYERS}
    WHERE features.key IN (SELECT value FROM json_each(?)) AND ${IS_FEATURE_LIVE}
    ORDER BY features.key`;
  for (let index = 0; index < keys.length; index += BATCH_SIZE) {
    const batchKeys = JSON.stringify(keys.slice(index, index + BATCH_SIZE));
    const rows = await database.read((sql) => sql.query<FeatureRow>(statement, [batchKeys]));
    if (rows.length > 0) yield rows;
  }
}
