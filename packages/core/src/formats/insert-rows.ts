import type { SqlExecutor, SqlValue } from '../io/sqlite.ts';

const MAX_PARAMETER_COUNT = 32_766;

/**
 * Inserts rows of equal length in as few statements as possible. `target` is a table with an
 * optional column list, as it follows `INSERT INTO`.
 */
export async function insertRows(
  sql: SqlExecutor,
  target: string,
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;
  const placeholders = `(${firstRow.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / firstRow.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const values = batch.map(() => placeholders).join(', ');
    await sql.query(`INSERT INTO ${target} VALUES ${values}`, batch.flat());
  }
}
