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

const MAX_SHAPE_COUNT = 2000;

/** About 50,000 vertices. */
const MAX_SHAPE_SIZE_BYTES = 2_000_000;

type Review = Pick<MergeReview, 'mergeKey'>;

export interface PageOptions {
  /** The `key` of the previous page's last item. */
  afterKey?: number;
  limit: number;
}

interface ItemRow {
  key: number;
  resolution: MergeSide | null;
  description: string;
  geometry: string | null;
}

function selectItems(
  { database }: Storage,
  { mergeKey }: Review,
  type: string,
  { afterKey = 0, limit }: PageOptions,
): Promise<ItemRow[]> {
  return database.read((sql) =>
    sql.query(
      'SELECT * FROM merge_items WHERE merge_key = ? AND type = ? AND key > ? ORDER BY key LIMIT ?',
      [mergeKey, type, afterKey, limit],
    ),
  );
}

export async function listMergeChanges(
  storage: Storage,
  review: Review,
  { type, ...page }: PageOptions & { type: ChangeType },
): Promise<MergeChange[]> {
  const rows = await selectItems(storage, review, type, page);
  return rows.map(({ key, description, geometry }) => ({
    ...JSON.parse(description),
    key,
    geometry: geometry === null ? null : JSON.parse(geometry),
  }));
}

export async function listMergeConflicts(
  storage: Storage,
  review: Review,
  page: PageOptions,
): Promise<MergeConflict[]> {
  const rows = await selectItems(storage, review, 'conflict', page);
  return rows.map(({ key, description, resolution }) => ({
    ...JSON.parse(description),
    key,
    resolution,
  }));
}

/** Returns the shapes that change or conflict, or an even sample of them when they are many. */
export async function listMergeShapes(
  { database }: Storage,
  { mergeKey }: Review,
): Promise<MergeShape[]> {
  const rows = await database.read((sql) =>
    sql.query<{ type: MergeShape['type']; color: string | null; geometry: string }>(
      `WITH shapes AS MATERIALIZED (
         SELECT key, octet_length(geometry) AS size FROM merge_items
         WHERE merge_key = ? AND geometry IS NOT NULL
       ), sample AS (
         SELECT 1 + max(count(*) / ${MAX_SHAPE_COUNT}, sum(size) / ${MAX_SHAPE_SIZE_BYTES}) AS step
         FROM shapes
       )
       SELECT type, description ->> 'color' AS color, geometry FROM merge_items WHERE key IN (
         SELECT key FROM shapes, sample WHERE key % step = 0 AND size < ${MAX_SHAPE_SIZE_BYTES})`,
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
  const statement = `UPDATE merge_items SET resolution = ? WHERE type = 'conflict' AND ${condition}`;
  await database.write((sql) => sql.query(statement, parameters));
}

export function resolveConflict(
  storage: Storage,
  { mergeKey }: Review,
  conflictKey: number,
  side: MergeSide,
): Promise<void> {
  return storeResolution(storage, 'merge_key = ? AND key = ?', [side, mergeKey, conflictKey]);
}

/** Also replaces the decisions that were made one by one. */
export function resolveAllConflicts(
  storage: Storage,
  { mergeKey }: Review,
  side: MergeSide,
): Promise<void> {
  return storeResolution(storage, 'merge_key = ?', [side, mergeKey]);
}

export async function countUnresolvedConflicts(
  { database }: Storage,
  { mergeKey }: Review,
): Promise<number> {
  const [row] = await database.read((sql) =>
    sql.query<{ count: number }>(
      `SELECT count(*) AS count FROM merge_items
       WHERE merge_key = ? AND type = 'conflict' AND resolution IS NULL`,
      [mergeKey],
    ),
  );
  return row?.count ?? 0;
}
