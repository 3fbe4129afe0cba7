import type { SqlExecutor } from '../../io/sqlite.ts';
import { AppError } from '../../model/errors.ts';
import { toFeatureValues } from '../../model/row-values.ts';
import type { SentFeature } from '../../model/sent-feature.ts';
import type { RowValues, SharedRow } from '../../model/shared-row.ts';
import type { DataValue } from '../dataset.ts';
import { JSON_ROWS, listJsonCells, toJsonRows } from '../json-rows.ts';
import { createCellCheck } from './cell-check.ts';
import type { VisibleRow } from './cells.ts';
import { listExtraValues, type TableCodec } from './extra-values.ts';
import { hashCells } from './hash.ts';

type Location = [tableName: string | null, rowId: number | null];

/** Inserts into one of the extra tables, whose first column is a key that SQLite assigns. */
export async function appendRows(
  sql: SqlExecutor,
  table: string,
  rows: readonly DataValue[][],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;
  const cells = listJsonCells(firstRow.length).join();
  await sql.query(`INSERT INTO ${table} SELECT NULL, ${cells} FROM ${JSON_ROWS}`, [
    toJsonRows(rows),
  ]);
}

/** Returns a row of `RECORD_TABLE`. */
export function toRecord(
  row: Omit<SharedRow, 'values'>,
  location: Location,
  hashes: string,
  extraValues: RowValues,
): DataValue[] {
  return [
    row.id,
    row.table,
    row.parentId,
    location[0],
    location[1],
    row.createdRevision,
    JSON.stringify(row.fieldRevisions),
    row.createdAtMs,
    row.updatedAtMs,
    row.createdBy,
    row.updatedBy,
    hashes,
    JSON.stringify(extraValues),
  ];
}

function createMissingRowError({ table }: TableCodec, fid: number): AppError {
  return new AppError({ code: 'projectChanged' }, `row ${fid} of ${table.name} is gone`);
}

/** Returns the record of a mark or a track. `row` is undefined if it was deleted meanwhile. */
export function toVisibleRecord(
  codec: TableCodec,
  { fid, cells }: VisibleRow,
  row: SharedRow | undefined,
): DataValue[] {
  if (row === undefined) throw createMissingRowError(codec, fid);
  return toRecord(
    row,
    [codec.table.name, fid],
    hashCells(cells),
    listExtraValues(codec, row, cells),
  );
}

/** `features` are in the order of `visibleRows`, without those that were deleted meanwhile. */
export function toFeatureRecords(
  codec: TableCodec,
  visibleRows: readonly VisibleRow[],
  features: readonly SentFeature[],
): DataValue[][] {
  const isHeldByCells = createCellCheck(codec);
  return visibleRows.map(({ fid, uuid, cells }, index) => {
    const feature = features[index];
    if (feature?.id !== uuid) throw createMissingRowError(codec, fid);
    const extraValues = isHeldByCells(feature, cells)
      ? {}
      : listExtraValues(codec, { ...feature, values: toFeatureValues(feature) }, cells);
    return toRecord(feature, [codec.table.name, fid], hashCells(cells), extraValues);
  });
}
