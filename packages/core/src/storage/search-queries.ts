import type { Layer } from '../model/layer.ts';
import type { Storage } from './context.ts';
import { PREVIEW_COLUMNS, type PreviewRow } from './feature-previews.ts';
import { LAYER_MIRROR, toLayer, type LayerRow } from './layer-rows.ts';

/** Returns the project's layers that have features to find. */
export async function readSearchableLayers(
  { database }: Storage,
  projectId: string,
): Promise<Map<number, Layer>> {
  const rows = await database.read((sql) =>
    sql.query<LayerRow>(
      `SELECT * FROM layers WHERE project_id = ? AND feature_count > 0 AND ${LAYER_MIRROR.condition}`,
      [projectId],
    ),
  );
  return new Map(rows.map((row) => [row.key, toLayer(row)]));
}

/** Returns the oldest `limit` features that match the FTS5 `expression`. */
export function readMatchingRows(
  { database }: Storage,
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
