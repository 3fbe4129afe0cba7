import type { SqlExecutor, SqlValue } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';

/** Values by column name. The names come from our source code, never from users. */
export type Columns = Record<string, SqlValue>;

/** A part of a statement, with the values of its `?` placeholders. */
export interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

export async function insertRow(sql: SqlExecutor, table: string, columns: Columns): Promise<void> {
  const names = Object.keys(columns);
  await sql.query(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    Object.values(columns),
  );
}

export function toAssignments(columns: Columns): string[] {
  return Object.keys(columns).map((name) => `${name} = ?`);
}

/** Throws `notFound` when no row has `id`. */
export async function updateRow(
  sql: SqlExecutor,
  table: string,
  id: string,
  columns: Columns,
): Promise<void> {
  await queryOne(
    sql,
    `UPDATE ${table} SET ${toAssignments(columns).join(', ')} WHERE id = ? RETURNING id`,
    [...Object.values(columns), id],
  );
}

/** Returns the statement's first row, or throws `notFound`. */
export async function queryOne<Row>(
  sql: SqlExecutor,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row> {
  const [row] = await sql.query<Row>(statement, parameters);
  if (row === undefined) throw new AppError({ code: 'notFound' }, `no row for: ${statement}`);
  return row;
}

/** Parses the `json` column of the first row. One JSON cell leaves native code faster than rows. */
export async function queryJson<Value>(
  sql: SqlExecutor,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value> {
  const { json } = await queryOne<{ json: string }>(sql, statement, parameters);
  return JSON.parse(json);
}
