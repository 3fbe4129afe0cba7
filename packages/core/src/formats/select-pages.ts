import type { SqlExecutor, SqlValue } from '../io/sqlite.ts';

const MAX_PAGE_ROW_COUNT = 250;
const MAX_PAGE_SIZE_BYTES = 250_000;

/** Parts of a SELECT statement. */
export interface PageQuery {
  columns: string;
  from: string;
  /** It may use the parameters from `?2` on. */
  condition?: string;
  parameters?: readonly SqlValue[];
  /** An integer that is unique and indexed. */
  key: string;
  /** The row's one large value. */
  largeColumn: string;
}

/** Yields the rows in key order, in pages that are small in both rows and bytes. */
export async function* selectPages<Row>(
  sql: Pick<SqlExecutor, 'query'>,
  { columns, from, condition = 'TRUE', parameters = [], key, largeColumn }: PageQuery,
): AsyncGenerator<(Row & { pageKey: number })[]> {
  const remainingRows = `FROM ${from} WHERE ${condition} AND ${key} > ?1`;
  const statement = `
    WITH sizes AS (
      SELECT ${key} AS page_key, coalesce(octet_length(${largeColumn}), 0) AS size ${remainingRows}
      ORDER BY ${key} LIMIT ${MAX_PAGE_ROW_COUNT}
    ), offsets AS (SELECT page_key, sum(size) OVER (ORDER BY page_key) - size AS start FROM sizes)
    SELECT ${key} AS pageKey, ${columns} ${remainingRows}
      AND ${key} <= (SELECT max(page_key) FROM offsets WHERE start < ${MAX_PAGE_SIZE_BYTES})
    ORDER BY ${key}`;
  let lastKey = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const rows = await sql.query<Row & { pageKey: number }>(statement, [lastKey, ...parameters]);
    const lastRow = rows.at(-1);
    if (lastRow === undefined) return;
    yield rows;
    lastKey = lastRow.pageKey;
  }
}
