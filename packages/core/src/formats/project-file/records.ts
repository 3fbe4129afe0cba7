import type { SqlExecutor } from '../../io/sqlite.ts';
import { AppError } from '../../model/errors.ts';
import { toFeatureValues } from '../../model/row-values.ts';
import type { RowHistory, SentFeature } from '../../model/sent-feature.ts';
import type { RowValues, SharedRow } from '../../model/shared-row.ts';
import type { DataValue } from '../dataset.ts';
import { JSON_ROWS, listJsonCells, toJsonRows } from '../json-rows.ts';
import { createCellCheck } from './cell-check.ts';
import { listExtraValues, type TableCodec } from './extra-values.ts';
import type { HashedRow } from './hashed-rows.ts';
import { RECORD_TABLE, type RowRecord, type VisibleTable } from './schema.ts';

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

function toHistory(row: SharedRow): RowHistory {
  const { createdRevision, fieldRevisions, createdAtMs, updatedAtMs, createdBy, updatedBy } = row;
  const fieldRevisionsJson = JSON.stringify(fieldRevisions);
  return [createdRevision, fieldRevisionsJson, createdAtMs, updatedAtMs, createdBy, updatedBy];
}

/** Returns a row of `RECORD_TABLE`. */
export function toRecord(
  row: SharedRow,
  location: Location,
  hashes: string,
  extraValues: RowValues,
): DataValue[] {
  const { id, table, parentId } = row;
  return [id, table, parentId, ...location, ...toHistory(row), hashes, JSON.stringify(extraValues)];
}

/** Returns the records of the table's rows with the uuids or, if it has none, the fids. */
export async function selectTableRecords(
  sql: SqlExecutor,
  { name, kind, parentId, uuidColumn }: VisibleTable,
  identities: readonly (string | number)[],
): Promise<RowRecord[]> {
  // The drivers convert each cell separately, so the records are one JSON text.
  const [result] = await sql.query<{ json: string }>(
    `SELECT json_group_array(json_array(id, row_id, created_revision, field_revisions, created_at_ms,
       updated_at_ms, created_by, updated_by, hashes, extra_values)) AS json
     FROM ${RECORD_TABLE} WHERE table_name = ? AND kind = ? AND parent_id = ?
       AND ${uuidColumn === null ? 'row_id' : 'id'} IN (SELECT value FROM json_each(?))`,
    [name, kind, parentId, JSON.stringify(identities)],
  );
  return JSON.parse(result?.json ?? '[]').map((cells: unknown[]) => ({
    kind,
    parent_id: parentId,
    table_name: name,
    id: cells[0],
    row_id: cells[1],
    created_revision: cells[2],
    field_revisions: cells[3],
    created_at_ms: cells[4],
    updated_at_ms: cells[5],
    created_by: cells[6],
    updated_by: cells[7],
    hashes: cells[8],
    extra_values: cells[9],
  }));
}

function createMissingRowError({ table }: TableCodec, fid: number): AppError {
  return new AppError({ code: 'projectChanged' }, `row ${fid} of ${table.name} is gone`);
}

/** Returns the record of a mark or a track. `row` is undefined if it was deleted meanwhile. */
export function toVisibleRecord(
  codec: TableCodec,
  { fid, cells, hashes }: HashedRow,
  row: SharedRow | undefined,
): DataValue[] {
  if (row === undefined) throw createMissingRowError(codec, fid);
  return toRecord(row, [codec.table.name, fid], hashes, listExtraValues(codec, row.values, cells));
}

/** `features` are in the order of `visibleRows`, without those that were deleted meanwhile. */
export async function appendFeatureRecords(
  sql: SqlExecutor,
  codec: TableCodec,
  visibleRows: readonly HashedRow[],
  features: readonly SentFeature[],
): Promise<void> {
  const isHeldByCells = createCellCheck(codec);
  const rows = visibleRows.map(({ fid, uuid, cells, hashes }, index) => {
    const feature = features[index];
    if (feature?.id !== uuid) throw createMissingRowError(codec, fid);
    const extraValues = isHeldByCells(feature, cells)
      ? '{}'
      : JSON.stringify(listExtraValues(codec, toFeatureValues(feature), cells));
    return [feature.id, fid, ...feature.history, hashes, extraValues];
  });
  const [id, ...otherCells] = listJsonCells(rows[0]?.length ?? 0);
  await sql.query(
    `INSERT INTO ${RECORD_TABLE} SELECT NULL, ${id}, 'features', ?2, ?3, ${otherCells.join()}
     FROM ${JSON_ROWS}`,
    [toJsonRows(rows), codec.table.parentId, codec.table.name],
  );
}
