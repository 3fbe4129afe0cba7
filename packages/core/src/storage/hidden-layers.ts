import type { SqlExecutor } from '../io/sqlite.ts';
import { yieldToEventLoop } from '../io/task.ts';
import type { Storage } from './context.ts';
import { STAGED_BY_MERGE } from './shared-tables.ts';
import { insertRow, queryOne, type Columns } from './sql.ts';

/* A layer that a merge adds is hidden until the merge commits, so its features can be stored ahead. */

/** Deleting this many features holds the database for a few tens of milliseconds. */
const DELETE_BATCH_SIZE = 1000;

const IS_HIDDEN = `project_id = ? AND is_staged = ${STAGED_BY_MERGE}`;

/** Returns the layer's key. `columns` are those of `fromSharedRow`. */
export async function insertHiddenLayer(
  sql: SqlExecutor,
  id: string,
  { parent_id: projectId = null, ...columns }: Columns,
): Promise<number> {
  await insertRow(sql, 'layers', {
    ...columns,
    id,
    project_id: projectId,
    is_staged: STAGED_BY_MERGE,
  });
  return (await queryOne<{ key: number }>(sql, 'SELECT last_insert_rowid() AS key')).key;
}

export async function revealHiddenLayers(sql: SqlExecutor, projectId: string): Promise<void> {
  await sql.query(`UPDATE layers SET is_staged = 0 WHERE ${IS_HIDDEN}`, [projectId]);
}

/** Deletes what a failed or killed merge left of its layers, in short transactions. */
export async function deleteHiddenLayers({ database }: Storage, projectId: string): Promise<void> {
  const layers = await database.read((sql) =>
    sql.query<{ key: number }>(`SELECT key FROM layers WHERE ${IS_HIDDEN}`, [projectId]),
  );
  for (const { key } of layers) {
    const deleteFeatures = (sql: SqlExecutor): Promise<unknown[]> =>
      sql.query(
        `DELETE FROM features WHERE key IN (
           SELECT key FROM features WHERE layer_key = ? LIMIT ${DELETE_BATCH_SIZE}) RETURNING key`,
        [key],
      );
    while ((await database.write(deleteFeatures)).length > 0) await yieldToEventLoop();
    await database.write((sql) => sql.query('DELETE FROM layers WHERE key = ?', [key]));
  }
}
