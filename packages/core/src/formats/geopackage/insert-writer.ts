import type { SqlValue } from '../../io/sqlite.ts';
import { getRow, isConstantColumn, type Column } from '../columns.ts';
import { JSON_ROWS, listJsonCells, toJsonRows } from '../json-rows.ts';

export interface Insert {
  statement: string;
  parameters: SqlValue[];
}

/**
 * Returns the statement that inserts a batch into `target`, a table with its column list. The last
 * two of `columns` are the offset and the size of each row's geometry in `geometryBytes`.
 *
 * Looking up cells takes most of SQLite's time, so the rows in `?1` leave out the constant columns,
 * which are looked up once in `?2`.
 */
export function buildInsert(
  target: string,
  columns: readonly Column[],
  geometryBytes: Uint8Array,
): Insert {
  const varyingColumns = columns.filter((column) => !isConstantColumn(column));
  const varyingCells = listJsonCells(varyingColumns.length);
  const cells = columns.map(
    (column, index) => varyingCells[varyingColumns.indexOf(column)] ?? `(?2 ->> '$[0][${index}]')`,
  );
  const [offset, sizeBytes] = cells.splice(-2);
  const geometry = `substr(?3, 1 + ${offset}, ${sizeBytes})`;
  const [firstColumn = []] = columns;
  const rows = firstColumn.map((_, index) => getRow(varyingColumns, index));
  return {
    statement: `INSERT INTO ${target} SELECT ${[...cells, geometry].join()} FROM ${JSON_ROWS}`,
    parameters: [toJsonRows(rows), toJsonRows([getRow(columns, 0)]), geometryBytes],
  };
}
