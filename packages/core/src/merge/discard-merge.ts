import { yieldToEventLoop } from '../io/task.ts';
import type { MergeReview } from '../model/merge.ts';
import type { Storage } from '../storage/context.ts';
import type { EntityStore } from '../storage/entity-store.ts';
import { deleteHiddenLayers } from '../storage/hidden-layers.ts';
import { STAGED_BY_MERGE } from '../storage/shared-tables.ts';
import { queryOne } from '../storage/sql.ts';

/** Deleting this many rows holds the database for a few tens of milliseconds. */
const DELETE_BATCH_SIZE = 5000;

/** The merges that this process has under review, which cleanup must keep. */
const openKeysByStore = new WeakMap<EntityStore, Set<number>>();

function getOpenKeys({ store }: Storage): Set<number> {
  const keys = openKeysByStore.get(store) ?? new Set<number>();
  openKeysByStore.set(store, keys);
  return keys;
}

export function isMergeOpen(storage: Storage, mergeKey: number): boolean {
  return getOpenKeys(storage).has(mergeKey);
}

async function hasOpenMerge(storage: Storage, projectId: string): Promise<boolean> {
  const merges = await storage.database.read((sql) =>
    sql.query<{ key: number }>('SELECT key FROM merges WHERE project_id = ?', [projectId]),
  );
  return merges.some(({ key }) => isMergeOpen(storage, key));
}

/** Returns the key of a new merge, which stays until `discardMerge`. */
export function openMerge(storage: Storage, projectId: string): Promise<number> {
  return storage.database.write(async (transaction) => {
    const statement = 'INSERT INTO merges (project_id) VALUES (?) RETURNING key';
    const { key } = await queryOne<{ key: number }>(transaction, statement, [projectId]);
    transaction.afterCommit(() => getOpenKeys(storage).add(key));
    return key;
  });
}

/** Deletes the merge's rows from one of the staging tables, in short transactions. */
export async function clearMergeTable(
  { database }: Storage,
  table: 'merge_rows' | 'merge_items' | 'merge_writes',
  mergeKey: number,
): Promise<void> {
  const statement = `
    DELETE FROM ${table}
    WHERE key IN (SELECT key FROM ${table} WHERE merge_key = ? LIMIT ${DELETE_BATCH_SIZE})`;
  const hasRows = async (): Promise<boolean> => {
    const query = `SELECT 1 FROM ${table} WHERE merge_key = ? LIMIT 1`;
    return (await database.read((sql) => sql.query(query, [mergeKey]))).length > 0;
  };
  while (await hasRows()) {
    await database.write((sql) => sql.query(statement, [mergeKey]));
    await yieldToEventLoop();
  }
}

/** Deletes what finished, abandoned and killed merges left, apart from what undoing needs. */
export async function removeFinishedMerges(storage: Storage): Promise<void> {
  const merges = await storage.database.read((sql) =>
    sql.query<{ key: number; projectId: string; isUndoable: number }>(
      `SELECT key, project_id AS projectId,
         EXISTS (SELECT 1 FROM projects WHERE undoable_merge_key = merges.key) AS isUndoable
       FROM merges`,
    ),
  );
  // A merge that is open now can become undoable while the others are deleted.
  const finishedMerges = merges.filter(({ key }) => !isMergeOpen(storage, key));
  for (const { key, projectId, isUndoable } of finishedMerges) {
    await clearMergeTable(storage, 'merge_rows', key);
    await clearMergeTable(storage, 'merge_items', key);
    if (isUndoable) continue;
    await clearMergeTable(storage, 'merge_writes', key);
    if (!(await hasOpenMerge(storage, projectId))) await deleteHiddenLayers(storage, projectId);
    await storage.database.write(async (sql) => {
      await sql.query('DELETE FROM merges WHERE key = ?', [key]);
      const openKeys = JSON.stringify([...getOpenKeys(storage)]);
      const isUnused = `is_staged = ${STAGED_BY_MERGE} AND NOT EXISTS (
        SELECT 1 FROM merges WHERE project_id = ?1 AND key IN (SELECT value FROM json_each(?2)))`;
      await sql.query(
        `DELETE FROM tracks WHERE project_id = ?1 AND ${isUnused}
           AND id NOT IN (SELECT spare_track_id FROM merge_writes WHERE spare_track_id IS NOT NULL)`,
        [projectId, openKeys],
      );
      await sql.query(`DELETE FROM projects WHERE id = ?1 AND ${isUnused}`, [projectId, openKeys]);
    });
  }
}

/** Ends the review. Never rejects: what stays is hidden, and launch cleanup deletes it. */
export async function discardMerge(
  storage: Storage,
  { mergeKey }: Pick<MergeReview, 'mergeKey'>,
): Promise<void> {
  getOpenKeys(storage).delete(mergeKey);
  await removeFinishedMerges(storage).catch(() => undefined);
}
