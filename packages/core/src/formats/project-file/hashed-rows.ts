import { runStepsAsync } from '../../geo/steps.ts';
import type { SqlExecutor } from '../../io/sqlite.ts';
import { predecodeGeometries } from './cells.ts';
import { hashRowsInSteps } from './hash.ts';
import type { VisibleTable } from './schema.ts';
import { readVisibleRows, type VisibleRow } from './visible-rows.ts';

export interface HashedRow extends VisibleRow {
  /** Of the cells, as a record has them. */
  hashes: string;
}

/** Yields the table's rows with the slow work on their large geometries done. */
export async function* readHashedRows(
  sql: SqlExecutor,
  table: VisibleTable,
): AsyncGenerator<HashedRow[]> {
  const columnNames = table.columns.map(({ name }) => name);
  const query = { tableName: table.name, columnNames, uuidColumn: table.uuidColumn };
  for await (const rows of readVisibleRows(sql, query)) {
    await runStepsAsync(predecodeGeometries(table, rows));
    const hashes = await runStepsAsync(hashRowsInSteps(rows));
    yield rows.map(({ fid, uuid, cells }, index) => {
      return { fid, uuid, cells, hashes: hashes[index] ?? '' };
    });
  }
}
