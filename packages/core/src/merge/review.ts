import { selectPage } from '../formats/select-pages.ts';
import type { SqlValue } from '../io/sqlite.ts';
import { NO_CHOICE_COLOR } from '../model/layer.ts';
import type {
  ChangeType,
  MergeChange,
  MergeConflict,
  MergeReview,
  MergeShape,
  MergeSide,
} from '../model/merge.ts';
import type { Storage } from '../storage/context.ts';
import { queryOne } from '../storage/sql.ts';
import { FROM_CONFLICTS, ITEMS_WITH_DECISIONS } from './decisions.ts';

/** For each of the four types. */
const MAX_SHAPE_COUNT = 1000;

/** About 25,000 vertices, for each type. */
const MAX_SHAPE_SIZE_BYTES = 1_000_000;

type Review = Pick<MergeReview, 'mergeKey' | 'projectId'>;

export interface PageOptions {
  /** The `key` of the previous page's last item. */
  afterKey?: number;
  /** A page with large shapes or texts has fewer items, but it is empty only after the last. */
  limit: number;
}

export async function listMergeChanges(
  { database }: Storage,
  { mergeKey }: Review,
  { type, afterKey, limit }: PageOptions & { type: ChangeType },
): Promise<MergeChange[]> {
  const rows = await database.read((sql) =>
    selectPage<{ description: string; geometry: string | null }>(sql, {
      columns: 'description, geometry',
      from: 'merge_items',
      condition: 'merge_key = ?2 AND type = ?3',
      parameters: [mergeKey, type],
      key: 'key',
      sizeBytes: 'octet_length(description) + coalesce(octet_length(geometry), 0)',
      afterKey,
      maxRowCount: limit,
    }),
  );
  return rows.map(({ pageKey, description, geometry }) => ({
    ...JSON.parse(description),
    key: pageKey,
    geometry: geometry === null ? null : JSON.parse(geometry),
  }));
}

export async function listMergeConflicts(
  { database }: Storage,
  { mergeKey }: Review,
  { afterKey, limit }: PageOptions,
): Promise<MergeConflict[]> {
  const rows = await database.read((sql) =>
    selectPage<{ description: string; resolution: MergeSide | null }>(sql, {
      columns: 'description, resolution',
      from: ITEMS_WITH_DECISIONS,
      condition: `merge_key = ?2 AND type = 'conflict'`,
      parameters: [mergeKey],
      key: 'key',
      sizeBytes: 'octet_length(description)',
      afterKey,
      maxRowCount: limit,
    }),
  );
  return rows.map(({ pageKey, description, resolution }) => ({
    ...JSON.parse(description),
    key: pageKey,
    resolution,
  }));
}

/** Returns the shapes that change or conflict. A type with many is sampled, and is drawn first. */
export async function listMergeShapes(
  { database }: Storage,
  { mergeKey }: Review,
): Promise<MergeShape[]> {
  const rows = await database.read((sql) =>
    sql.query<{ type: MergeShape['type']; color: string | null; geometry: string }>(
      `WITH shapes AS MATERIALIZED (
         SELECT key, type, octet_length(geometry) AS size FROM merge_items
         WHERE merge_key = ? AND octet_length(geometry) < ${MAX_SHAPE_SIZE_BYTES}
       ), samples AS (
         SELECT type, min(key) AS first_key,
           1 + max(count(*) / ${MAX_SHAPE_COUNT}, sum(size) / ${MAX_SHAPE_SIZE_BYTES}) AS step
         FROM shapes GROUP BY type
       )
       SELECT samples.type, description ->> 'color' AS color, geometry
       FROM shapes JOIN samples USING (type) CROSS JOIN merge_items USING (key)
       WHERE (key - first_key) % step = 0 ORDER BY step DESC, key`,
      [mergeKey],
    ),
  );
  return rows.map(({ type, color, geometry }) => ({
    type,
    color: color ?? NO_CHOICE_COLOR,
    geometry: JSON.parse(geometry),
  }));
}

async function storeResolution(
  { database }: Storage,
  condition: string,
  parameters: SqlValue[],
): Promise<void> {
  const statement = `
    REPLACE INTO merge_decisions (project_id, conflict_id, resolution)
    SELECT ?2, conflict_id, ?3 FROM merge_items
    WHERE merge_key = ?1 AND type = 'conflict' AND ${condition}`;
  await database.write((sql) => sql.query(statement, parameters));
}

export function resolveConflict(
  storage: Storage,
  { mergeKey, projectId }: Review,
  conflictKey: number,
  side: MergeSide,
): Promise<void> {
  return storeResolution(storage, 'key = ?4', [mergeKey, projectId, side, conflictKey]);
}

/** Also replaces the decisions that were made one by one. */
export function resolveAllConflicts(
  storage: Storage,
  { mergeKey, projectId }: Review,
  side: MergeSide,
): Promise<void> {
  return storeResolution(storage, 'TRUE', [mergeKey, projectId, side]);
}

export async function countUnresolvedConflicts(
  { database }: Storage,
  { mergeKey }: Review,
): Promise<number> {
  const statement = `SELECT count(*) AS count ${FROM_CONFLICTS} AND resolution IS NULL`;
  const { count } = await database.read((sql) =>
    queryOne<{ count: number }>(sql, statement, [mergeKey]),
  );
  return count;
}
