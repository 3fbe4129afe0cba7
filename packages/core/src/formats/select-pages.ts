import type { SqlExecutor, SqlValue } from '../io/sqlite.ts';
import { createCorruptFileError } from '../model/errors.ts';

const MAX_PAGE_ROW_COUNT = 250;

/** A page ends with the row that reaches this size. */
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
  /** The size of the row's large values, where it has such. */
  sizeBytes?: string;
  /** Limit the keys. In `condition`, they would make SQLite scan their range for every page. */
  afterKey?: number;
  lastKey?: number;
  maxRowCount?: number;
  /** Turn each page into one row. They can use `pageKey` and the names of `columns`. */
  aggregates?: string;
}

type Queryable = Pick<SqlExecutor, 'query'>;

function buildPageStatement(query: PageQuery): string {
  const { columns, from, condition = 'TRUE', key, sizeBytes = '0', lastKey, aggregates } = query;
  const remainingRows = `FROM ${from} WHERE ${condition} AND ${key} > ?1`;
  // The running sum is slow, and only a page that is too large evaluates it.
  const statement = `
    WITH sizes AS MATERIALIZED (
      SELECT ${key} AS page_key, coalesce(${sizeBytes}, 0) AS size ${remainingRows}
        ${lastKey === undefined ? '' : `AND ${key} <= ${lastKey}`}
      ORDER BY ${key} LIMIT ${query.maxRowCount ?? MAX_PAGE_ROW_COUNT}
    ), offsets AS (SELECT page_key, sum(size) OVER (ORDER BY page_key) - size AS start FROM sizes)
    SELECT ${key} AS pageKey, ${columns} ${remainingRows} AND ${key} <= (
      SELECT iif(sum(size) < ${MAX_PAGE_SIZE_BYTES}, max(page_key),
        (SELECT max(page_key) FROM offsets WHERE start < ${MAX_PAGE_SIZE_BYTES})) FROM sizes)
    ORDER BY ${key}`;
  if (aggregates === undefined) return statement;
  return `SELECT max(pageKey) AS pageKey, ${aggregates} FROM (${statement}) HAVING count(*) > 0`;
}

/** Returns the first rows in key order: few in both number and bytes, but one at least. */
export function selectPage<Row>(
  sql: Queryable,
  query: PageQuery,
): Promise<(Row & { pageKey: number })[]> {
  const { afterKey = Number.MIN_SAFE_INTEGER, parameters = [] } = query;
  return sql.query(buildPageStatement(query), [afterKey, ...parameters]);
}

export async function* selectPages<Row>(
  sql: Queryable,
  query: PageQuery,
): AsyncGenerator<(Row & { pageKey: number })[]> {
  let { afterKey } = query;
  for (;;) {
    const rows = await selectPage<Row>(sql, { ...query, afterKey });
    const lastRow = rows.at(-1);
    if (lastRow === undefined) return;
    // The phone's driver rounds such a key, and the same page would follow forever.
    if (!Number.isSafeInteger(lastRow.pageKey)) {
      throw createCorruptFileError(`${query.key} must be a safe integer, is ${lastRow.pageKey}`);
    }
    yield rows;
    afterKey = lastRow.pageKey;
  }
}
