import type { SqlExecutor } from '../io/sqlite.ts';
import { yieldToEventLoop } from '../io/task.ts';
import { AppError } from '../model/errors.ts';
import type { Storage } from './context.ts';
import { STAGED_BY_MERGE } from './shared-tables.ts';
import { insertRow, queryOne, type Columns } from './sql.ts';

/* A layer that a merge adds is hidden until the merge commits, so its features can be stored ahead. */

/** Deleting this many features holds the database for a few tens of milliseconds. */
const DELETE_BATCH_SIZE = 1000;

const IS_STAGED_BY_MERGE = `is_staged = ${STAGED_BY_MERGE}`;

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

/** Throws `projectChanged` if the layers have lost any of the `featureCount` that were stored. */
export async function revealHiddenLayers(
  sql: SqlExecutor,
  projectId: string,
  featureCount: number,
): Promise<void> {
  const layers = await sql.query<{ count: number }>(
    `UPDATE layers SET is_staged = 0 WHERE project_id = ? AND ${IS_STAGED_BY_MERGE}
     RETURNING feature_count AS count`,
    [projectId],
  );
  const actualCount = layers.reduce((sum, { count }) => sum + count, 0);
  if (actualCount === featureCount) return;
  throw new AppError(
    { code: 'projectChanged' },
    `hidden layers must have ${featureCount} features, found ${actualCount}`,
  );
}

/** Deletes what a failed or killed merge left of its layers, in short transactions. */
export async function deleteHiddenLayers({ database }: Storage, projectId: string): Promise<void> {
  // Each statement selects the layers again, so that it never touches one that a merge has revealed.
  const layerKeys = `SELECT key FROM layers WHERE project_id = ? AND ${IS_STAGED_BY_MERGE}`;
  if ((await database.read((sql) => sql.query(layerKeys, [projectId]))).length === 0) return;
  const deleteFeatures = (sql: SqlExecutor): Promise<unknown[]> =>
    sql.query(
      `DELETE FROM features WHERE key IN (
         SELECT key FROM features WHERE layer_key IN (${layerKeys}) LIMIT ${DELETE_BATCH_SIZE}
       ) RETURNING key`,
      [projectId],
    );
  while ((await database.write(deleteFeatures)).length > 0) await yieldToEventLoop();
  await database.write((sql) =>
    sql.query(`DELETE FROM layers WHERE key IN (${layerKeys})`, [projectId]),
  );
}
