import type { SqlExecutor } from '../io/sqlite.ts';
import { DELETION_FIELD, type SharedTable } from '../model/shared-row.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { listEntities, type EntityStore, type EntityTable } from './entity-store.ts';
import { publishRow } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { PROJECT_ID_BY_TABLE } from './shared-tables.ts';
import { queryJson, queryOne, type SqlFragment } from './sql.ts';

/*
 * A purge is many short transactions, so that a recording never waits long. A project, layer or
 * track is first hidden in one commit, and so can never be restored with a part of its content.
 * The next purge deletes whatever an interrupted one left hidden.
 */

/** The `is_staged` of a project, layer or track that is being purged. */
const STAGED_BY_PURGE = 3;

/** Deleting this many features holds the database for a few tens of milliseconds. */
export const PURGE_BATCH_SIZE = 1000;

const IS_STAGED_BY_PURGE = `is_staged = ${STAGED_BY_PURGE}`;
const HIDDEN_PROJECT_IDS = `(SELECT id FROM projects WHERE ${IS_STAGED_BY_PURGE})`;
const IS_IN_HIDDEN_PROJECT = `project_id IN ${HIDDEN_PROJECT_IDS}`;
const IS_IN_HIDDEN_LAYER = `layer_key IN (
  SELECT key FROM layers WHERE ${IS_STAGED_BY_PURGE} OR ${IS_IN_HIDDEN_PROJECT})`;
const IS_IN_HIDDEN_TRACK = `track_key IN (
  SELECT key FROM tracks WHERE ${IS_STAGED_BY_PURGE} OR ${IS_IN_HIDDEN_PROJECT})`;

/** The rows that hidden rows can hold in large numbers. They leave no tombstones. */
const HIDDEN_CONTENTS = [
  { table: 'features', primaryKey: 'key', condition: IS_IN_HIDDEN_LAYER },
  { table: 'track_points', primaryKey: 'track_key, point_index', condition: IS_IN_HIDDEN_TRACK },
  { table: 'track_chunks', primaryKey: 'rowid', condition: IS_IN_HIDDEN_TRACK },
  { table: 'tombstones', primaryKey: 'project_id, id', condition: IS_IN_HIDDEN_PROJECT },
] as const;

/** The conditions that select, among the deleted rows of each table, those to purge. */
export type PurgeScope = Partial<Record<SharedTable, SqlFragment>>;

/** The work of one transaction. */
export type PurgeBatch = (transaction: Transaction) => Promise<unknown>;

/** Undoing a merge needs the rows that it deleted. */
async function endMergeUndo(
  storage: Storage,
  transaction: Transaction,
  table: SharedTable,
  { text, parameters }: SqlFragment,
): Promise<void> {
  const projects = await transaction.query<{ id: string }>(
    `UPDATE projects SET undoable_merge_key = NULL WHERE undoable_merge_key IS NOT NULL
       AND id IN (SELECT ${PROJECT_ID_BY_TABLE[table]} FROM ${table} WHERE ${text})
     RETURNING id`,
    parameters,
  );
  for (const { id } of projects) await publishRow(storage, transaction, PROJECT_MIRROR, id);
}

async function replaceWithTombstones(
  sql: SqlExecutor,
  table: SharedTable,
  { text, parameters }: SqlFragment,
): Promise<void> {
  await sql.query(
    `REPLACE INTO tombstones (project_id, id, table_name, revision)
     SELECT ${PROJECT_ID_BY_TABLE[table]}, id, '${table}', field_revisions ->> '${DELETION_FIELD}'
     FROM ${table} WHERE ${text}`,
    parameters,
  );
  await sql.query(`DELETE FROM ${table} WHERE ${text}`, parameters);
}

/** Hides the projects, layers and tracks of `scope`. From this commit on they are gone for users. */
export function hideContainers(storage: Storage, scope: PurgeScope): Promise<void> {
  return storage.database.write(async (transaction) => {
    for (const table of ['projects', 'layers', 'tracks'] as const) {
      const condition = scope[table];
      if (condition === undefined) continue;
      const text = `deleted_at_ms IS NOT NULL AND ${condition.text}`;
      await endMergeUndo(storage, transaction, table, { ...condition, text });
      await transaction.query(
        `UPDATE ${table} SET ${IS_STAGED_BY_PURGE} WHERE ${text}`,
        condition.parameters,
      );
    }
  });
}

/** Returns the batches that replace the deleted rows that meet `condition` with tombstones. */
async function planTombstones(
  storage: Storage,
  sql: SqlExecutor,
  table: SharedTable,
  condition: SqlFragment,
): Promise<PurgeBatch[]> {
  // A project leaves no tombstones: without it, there is nothing to merge a file into.
  const text = `deleted_at_ms IS NOT NULL AND (${condition.text})
    AND ${PROJECT_ID_BY_TABLE[table]} NOT IN ${HIDDEN_PROJECT_IDS}`;
  const keys = await queryJson<number[]>(
    sql,
    `SELECT json_group_array(key) AS json FROM ${table} WHERE ${text}`,
    condition.parameters,
  );
  const batches: PurgeBatch[] = [];
  for (let index = 0; index < keys.length; index += PURGE_BATCH_SIZE) {
    // The condition is repeated, because a row can be restored before its batch runs.
    const rows = {
      text: `key IN (SELECT value FROM json_each(?)) AND ${text}`,
      parameters: [
        JSON.stringify(keys.slice(index, index + PURGE_BATCH_SIZE)),
        ...condition.parameters,
      ],
    };
    batches.push(async (transaction) => {
      await endMergeUndo(storage, transaction, table, rows);
      await replaceWithTombstones(transaction, table, rows);
    });
  }
  return batches;
}

async function planContentDeletion(
  sql: SqlExecutor,
  { table, primaryKey, condition }: (typeof HIDDEN_CONTENTS)[number],
): Promise<PurgeBatch[]> {
  const { count } = await queryOne<{ count: number }>(
    sql,
    `SELECT count(*) AS count FROM ${table} WHERE ${condition}`,
  );
  const deleteRows: PurgeBatch = (transaction) =>
    transaction.query(
      `DELETE FROM ${table} WHERE (${primaryKey}) IN (
         SELECT ${primaryKey} FROM ${table} WHERE ${condition} LIMIT ${PURGE_BATCH_SIZE})`,
    );
  return Array.from({ length: Math.ceil(count / PURGE_BATCH_SIZE) }, () => deleteRows);
}

/** Layers and tracks stay mirrored while their project is in "Recently deleted". */
function removeProjectEntities(store: EntityStore, projectIds: ReadonlySet<string>): void {
  store.transaction(() => {
    for (const table of store.getTableIds() as EntityTable[]) {
      for (const entity of listEntities(store, table)) {
        if ('projectId' in entity && projectIds.has(entity.projectId)) {
          store.delRow(table, entity.id);
        }
      }
    }
  });
}

async function deleteHiddenContainers({ store }: Storage, transaction: Transaction): Promise<void> {
  const projects = await transaction.query<{ id: string }>(
    `DELETE FROM projects WHERE ${IS_STAGED_BY_PURGE} RETURNING id`,
  );
  transaction.afterCommit(() =>
    removeProjectEntities(store, new Set(projects.map(({ id }) => id))),
  );
  for (const table of ['layers', 'tracks'] as const) {
    await replaceWithTombstones(transaction, table, { text: IS_STAGED_BY_PURGE, parameters: [] });
  }
}

async function hasHiddenContainers(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.query(
    `SELECT 1 FROM projects WHERE ${IS_STAGED_BY_PURGE} UNION SELECT 1 FROM layers WHERE ${IS_STAGED_BY_PURGE}
     UNION SELECT 1 FROM tracks WHERE ${IS_STAGED_BY_PURGE}`,
  );
  return rows.length > 0;
}

/** Returns the batches that purge the other rows of `scope`, and then everything that is hidden. */
export function planPurge(storage: Storage, scope: PurgeScope): Promise<PurgeBatch[]> {
  return storage.database.read(async (sql) => {
    const batches: PurgeBatch[] = [];
    // Children come first. Only a merge keeps deleted attachments.
    for (const table of ['attachments', 'features', 'marks', 'bookmarks'] as const) {
      const condition = scope[table];
      if (condition) batches.push(...(await planTombstones(storage, sql, table, condition)));
    }
    if (!(await hasHiddenContainers(sql))) return batches;
    // A feature that was deleted on its own must stay deleted if a merge keeps its layer.
    const isInHiddenLayer = { text: IS_IN_HIDDEN_LAYER, parameters: [] };
    batches.push(...(await planTombstones(storage, sql, 'features', isInHiddenLayer)));
    for (const content of HIDDEN_CONTENTS)
      batches.push(...(await planContentDeletion(sql, content)));
    return [...batches, (transaction) => deleteHiddenContainers(storage, transaction)];
  });
}
