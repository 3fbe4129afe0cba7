import type { SqlExecutor } from '../io/sqlite.ts';
import { getDaysLeft, type DeletedItem, type DeletedItemKind } from '../model/deleted-item.ts';
import { formatTitleValue } from '../model/feature.ts';
import type { AttributeValue } from '../model/field.ts';
import type { Storage } from './context.ts';
import { setFeatureDeleted } from './features.ts';
import { setLayerDeleted } from './layer-edits.ts';
import { toLayer, type LayerRow } from './layer-rows.ts';
import { setProjectDeleted } from './projects.ts';
import { setTrackDeleted } from './tracks.ts';

type UndatedItem = Omit<DeletedItem, 'daysLeft'>;

/** Returns the deleted features of a layer, and the layer itself if it is deleted. */
async function selectLayerItems(
  sql: SqlExecutor,
  row: LayerRow & { deleted_at_ms: number | null },
): Promise<UndatedItem[]> {
  const definition = toLayer(row);
  const { id, name, color, geometryType, statistics } = definition;
  const layer = { name, color, geometryType, isDeleted: row.deleted_at_ms !== null };
  const features = await sql.query<{
    id: string;
    deletedAtMs: number;
    titleValue: AttributeValue | null;
  }>(
    `SELECT id, deleted_at_ms AS deletedAtMs, attributes ->> ('$."' || ? || '"') AS titleValue
     FROM features INDEXED BY deleted_features WHERE deleted_at_ms IS NOT NULL AND layer_key = ?`,
    [row.title_field_id, row.key],
  );
  const items = features.map(({ titleValue, ...feature }): UndatedItem => ({
    ...feature,
    kind: 'feature',
    title: formatTitleValue(definition, titleValue),
    layer,
    featureCount: null,
  }));
  if (row.deleted_at_ms === null) return items;
  const { featureCount } = statistics;
  return [
    { kind: 'layer', id, title: name, deletedAtMs: row.deleted_at_ms, layer, featureCount },
    ...items,
  ];
}

function toDeletedItems({ clock }: Storage, items: readonly UndatedItem[]): DeletedItem[] {
  return items
    .map((item) => ({ ...item, daysLeft: getDaysLeft(item.deletedAtMs, clock.now()) }))
    .sort((first, second) => second.deletedAtMs - first.deletedAtMs);
}

/** Returns the project's deleted features, layers and tracks, latest first. */
export function listDeletedItems(storage: Storage, projectId: string): Promise<DeletedItem[]> {
  return storage.database.read(async (sql) => {
    const tracks = await sql.query<UndatedItem>(
      `SELECT 'track' AS kind, id, name AS title, deleted_at_ms AS deletedAtMs, NULL AS layer,
         NULL AS featureCount
       FROM tracks WHERE project_id = ? AND deleted_at_ms IS NOT NULL`,
      [projectId],
    );
    const layerRows = await sql.query<LayerRow & { deleted_at_ms: number | null }>(
      'SELECT * FROM layers WHERE project_id = ?',
      [projectId],
    );
    const groups = [tracks];
    for (const row of layerRows) groups.push(await selectLayerItems(sql, row));
    return toDeletedItems(storage, groups.flat());
  });
}

/** Returns the deleted projects, latest first. */
export async function listDeletedProjects(storage: Storage): Promise<DeletedItem[]> {
  const items = await storage.database.read((sql) =>
    sql.query<UndatedItem>(
      `SELECT 'project' AS kind, id, name AS title, deleted_at_ms AS deletedAtMs, NULL AS layer,
         (SELECT coalesce(sum(feature_count), 0) FROM layers
          WHERE project_id = projects.id AND layers.deleted_at_ms IS NULL AND layers.is_staged = 0
         ) AS featureCount
       FROM projects WHERE deleted_at_ms IS NOT NULL`,
    ),
  );
  return toDeletedItems(storage, items);
}

const SET_DELETED: Record<DeletedItemKind, typeof setFeatureDeleted> = {
  feature: setFeatureDeleted,
  layer: setLayerDeleted,
  track: setTrackDeleted,
  project: setProjectDeleted,
};

export function restoreItem(
  storage: Storage,
  { kind, id }: Pick<DeletedItem, 'kind' | 'id'>,
): Promise<void> {
  return SET_DELETED[kind](storage, id, false);
}
