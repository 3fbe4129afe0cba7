import type { Layer } from '../model/layer.ts';
import type { Storage } from './context.ts';
import { PREVIEW_COLUMNS, type PreviewRow } from './feature-previews.ts';
import { getLayerDatabase, type FeatureDatabase } from './feature-sources.ts';
import { LAYER_MIRROR, toLayer, type LayerRow } from './layer-rows.ts';
import { listPackagedLayers } from './packaged-layers.ts';

export interface SearchSource {
  database: FeatureDatabase;
  layersByKey: ReadonlyMap<number, Layer>;
}

/** Returns the project's layers that have features to find, and then those of its base map. */
export async function readSearchSources(
  storage: Storage,
  projectId: string,
): Promise<SearchSource[]> {
  const { database } = storage;
  const rows = await database.read((sql) =>
    sql.query<LayerRow>(
      `SELECT * FROM layers WHERE project_id = ? AND feature_count > 0 AND ${LAYER_MIRROR.condition}`,
      [projectId],
    ),
  );
  const sources: SearchSource[] = [
    { database, layersByKey: new Map(rows.map((row) => [row.key, toLayer(row)])) },
  ];
  const packagedLayers = listPackagedLayers(storage, projectId);
  if (packagedLayers[0]) {
    sources.push({
      database: getLayerDatabase(storage, packagedLayers[0].id),
      layersByKey: new Map(packagedLayers.map((layer) => [layer.key, layer])),
    });
  }
  return sources;
}

/** Returns the oldest `limit` features that match the FTS5 `expression`. */
export function readMatchingRows(
  database: FeatureDatabase,
  expression: string,
  limit: number,
): Promise<PreviewRow[]> {
  return database.read((sql) =>
    sql.query(
      `SELECT ${PREVIEW_COLUMNS}
       FROM feature_search CROSS JOIN features ON features.key = feature_search.rowid
       WHERE feature_search MATCH ? LIMIT ?`,
      [expression, limit],
    ),
  );
}
