import type { SqlExecutor } from '../io/sqlite.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { listEntities, setEntities, type EntityTable, type EntityTables } from './entity-store.ts';

/** How the rows of a SQLite table become the entities of the TinyBase table of the same name. */
export interface Mirror<Table extends EntityTable, Row> {
  table: Table;
  /** The SQL condition for rows that are mirrored. */
  condition: string;
  toEntity: (row: Row) => EntityTables[Table];
}

export async function loadMirror<Table extends EntityTable, Row>(
  { store }: Storage,
  sql: SqlExecutor,
  { table, condition, toEntity }: Mirror<Table, Row>,
): Promise<void> {
  const rows = await sql.query<Row>(`SELECT * FROM ${table} WHERE ${condition}`);
  setEntities(store, table, rows.map(toEntity));
}

/** Copies the row with `id` to TinyBase, or removes it from there, once `transaction` commits. */
export async function publishRow<Table extends EntityTable, Row>(
  { store }: Storage,
  transaction: Transaction,
  { table, condition, toEntity }: Mirror<Table, Row>,
  id: string,
): Promise<void> {
  const [row] = await transaction.query<Row>(
    `SELECT * FROM ${table} WHERE id = ? AND ${condition}`,
    [id],
  );
  transaction.afterCommit(() => {
    if (row === undefined) store.delRow(table, id);
    else setEntities(store, table, [toEntity(row)]);
  });
}

/** Does what `publishRow` does for each of the project's rows, and for those that are gone. */
export async function publishProjectRows<Table extends EntityTable, Row>(
  { store }: Storage,
  transaction: Transaction,
  { table, condition, toEntity }: Mirror<Table, Row>,
  projectId: string,
): Promise<void> {
  const rows = await transaction.query<Row>(
    `SELECT * FROM ${table} WHERE project_id = ? AND ${condition}`,
    [projectId],
  );
  transaction.afterCommit(() =>
    store.transaction(() => {
      for (const entity of listEntities<EntityTable>(store, table)) {
        if ('projectId' in entity && entity.projectId === projectId) store.delRow(table, entity.id);
      }
      setEntities(store, table, rows.map(toEntity));
    }),
  );
}
