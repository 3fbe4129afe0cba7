import type { Bounds } from '../geo/types.ts';
import type { SqlValue } from '../io/sqlite.ts';
import type { Feature } from '../model/feature.ts';
import type { Storage } from './context.ts';
import {
  FEATURE_COLUMNS,
  FEATURES_WITH_LAYERS,
  toFeature,
  type FeatureRow,
} from './feature-rows.ts';
import { listFeatureSources, type FeatureSource } from './feature-sources.ts';
import { buildSpatialFilter } from './spatial-filter.ts';

const BATCH_SIZE = 500;

const LAYER_FEATURES = `
  FROM ${FEATURES_WITH_LAYERS} WHERE layers.id = ? AND features.deleted_at_ms IS NULL`;

function selectRows(
  { database }: Pick<FeatureSource, 'database'>,
  clause: string,
  parameters: readonly SqlValue[],
): Promise<FeatureRow[]> {
  return database.read((sql) => sql.query(`SELECT ${FEATURE_COLUMNS} ${clause}`, parameters));
}

/** Yields the layer's features in creation order. Writes can run between two batches. */
export async function* readFeatureBatches(
  source: Pick<FeatureSource, 'database'>,
  layerId: string,
): AsyncGenerator<Feature[]> {
  let lastKey = 0;
  for (;;) {
    const rows = await selectRows(
      source,
      `${LAYER_FEATURES} AND features.key > ? ORDER BY features.key LIMIT ${BATCH_SIZE}`,
      [layerId, lastKey],
    );
    const lastRow = rows.at(-1);
    if (lastRow === undefined) return;
    lastKey = lastRow.key;
    yield rows.map(toFeature);
  }
}

/** Returns up to `limit` of the layer's features, newest first. */
export async function listNewestFeatures(
  storage: Storage,
  layerId: string,
  limit: number,
): Promise<Feature[]> {
  const clause = `${LAYER_FEATURES} ORDER BY features.key DESC LIMIT ?`;
  return (await selectRows(storage, clause, [layerId, limit])).map(toFeature);
}

/**
 * Returns up to `limit` features of `layerIds` whose bounding boxes intersect `bounds`. Those of a
 * project come before packaged ones.
 */
export async function listFeaturesInBounds(
  storage: Storage,
  query: { layerIds: readonly string[]; bounds: Bounds; limit: number },
): Promise<Feature[]> {
  const rowGroups = await Promise.all(
    listFeatureSources(storage, query.layerIds).map((source) => {
      const { clause, parameters } = buildSpatialFilter(source.layerIds, query.bounds);
      return selectRows(source, `${clause} LIMIT ?`, [...parameters, query.limit]);
    }),
  );
  return rowGroups.flat().slice(0, query.limit).map(toFeature);
}
