import type { SqlExecutor } from '../io/sqlite.ts';
import {
  getDaysLeft,
  RETENTION_MS,
  type DeletedItem,
  type DeletedItemKind,
} from '../model/deleted-item.ts';
import { formatTitleValue } from '../model/feature.ts';
import type { AttributeValue } from '../model/field.ts';
import type { Storage } from './context.ts';
import { setFeatureDeleted } from './features.ts';
import { setLayerDeleted } from './layer-edits.ts';
import { toLayer, type LayerRow } from './layer-rows.ts';
import { setProjectDeleted } from './projects.ts';
import { queryOne } from './sql.ts';
import { setTrackDeleted } from './tracks.ts';

export const DELETED_PAGE_SIZE = 100;

type UndatedItem = Omit<DeletedItem, 'daysLeft'>;

type DeletableLayerRow = LayerRow & { deleted_at_ms: number | null };

interface DeletedFeatureRow {
  id: string;
  layerKey: number;
  deletedAtMs: number;
  titleValue: AttributeValue | null;
}

/** An item that was deleted at this time or earlier is no longer listed, and waits for its purge. */
export function getExpiryCutoffMs({ clock }: Storage): number {
  return clock.now() - RETENTION_MS;
}

/** Follows `SELECT` with the features of project `?1` that were deleted after `?2`. */
const FROM_DELETED_FEATURES = `
  FROM features INDEXED BY deleted_features CROSS JOIN layers ON layers.key = layer_key
  WHERE features.deleted_at_ms > ?2 AND is_staged = 0 AND project_id = ?1`;

/** The same condition for layers and tracks. */
const IS_LISTED = 'deleted_at_ms > ?2 AND is_staged = 0 AND project_id = ?1';

function selectDeletedFeatures(
  sql: SqlExecutor,
  projectId: string,
  cutoffMs: number,
  limit: number,
): Promise<DeletedFeatureRow[]> {
  return sql.query(
    `SELECT features.id, layer_key AS layerKey, features.deleted_at_ms AS deletedAtMs,
       attributes ->> ('$."' || title_field_id || '"') AS titleValue
     ${FROM_DELETED_FEATURES} ORDER BY features.deleted_at_ms DESC LIMIT ?3`,
    [projectId, cutoffMs, limit],
  );
}

/** Returns those of `features` that are in the layer, and the layer itself if it is deleted. */
function listLayerItems(
  row: DeletableLayerRow,
  features: readonly DeletedFeatureRow[],
): UndatedItem[] {
  const definition = toLayer(row);
  const { id, name, color, geometryType, statistics } = definition;
  const layer = { name, color, geometryType, isDeleted: row.deleted_at_ms !== null };
  const items = features
    .filter(({ layerKey }) => layerKey === row.key)
    .map((feature): UndatedItem => ({
      kind: 'feature',
      id: feature.id,
      title: formatTitleValue(definition, feature.titleValue),
      deletedAtMs: feature.deletedAtMs,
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

/** Returns the latest `limit` of the project's deleted features, layers and tracks, latest first. */
export function listDeletedItems(
  storage: Storage,
  projectId: string,
  limit = DELETED_PAGE_SIZE,
): Promise<DeletedItem[]> {
  const cutoffMs = getExpiryCutoffMs(storage);
  return storage.database.read(async (sql) => {
    const tracks = await sql.query<UndatedItem>(
      `SELECT 'track' AS kind, id, name AS title, deleted_at_ms AS deletedAtMs, NULL AS layer,
         NULL AS featureCount
       FROM tracks WHERE ${IS_LISTED}`,
      [projectId, cutoffMs],
    );
    const layerRows = await sql.query<DeletableLayerRow>(
      'SELECT * FROM layers WHERE project_id = ? AND is_staged = 0',
      [projectId],
    );
    const features = await selectDeletedFeatures(sql, projectId, cutoffMs, limit);
    const layerItems = layerRows
      .flatMap((row) => listLayerItems(row, features))
      .filter(({ deletedAtMs }) => deletedAtMs > cutoffMs);
    return toDeletedItems(storage, [...tracks, ...layerItems]).slice(0, limit);
  });
}

/** Counts what `listDeletedItems` would return without a limit. */
export async function countDeletedItems(storage: Storage, projectId: string): Promise<number> {
  const { count } = await storage.database.read((sql) =>
    queryOne<{ count: number }>(
      sql,
      `SELECT (SELECT count(*) ${FROM_DELETED_FEATURES})
         + (SELECT count(*) FROM layers WHERE ${IS_LISTED})
         + (SELECT count(*) FROM tracks WHERE ${IS_LISTED}) AS count`,
      [projectId, getExpiryCutoffMs(storage)],
    ),
  );
  return count;
}

/** Returns the deleted projects, latest first. */
export async function listDeletedProjects(storage: Storage): Promise<DeletedItem[]> {
  const items = await storage.database.read((sql) =>
    sql.query<UndatedItem>(
      `SELECT 'project' AS kind, id, name AS title, deleted_at_ms AS deletedAtMs, NULL AS layer,
         (SELECT coalesce(sum(feature_count), 0) FROM layers
          WHERE project_id = projects.id AND layers.deleted_at_ms IS NULL AND layers.is_staged = 0
         ) AS featureCount
       FROM projects WHERE deleted_at_ms > ? AND is_staged = 0`,
      [getExpiryCutoffMs(storage)],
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
