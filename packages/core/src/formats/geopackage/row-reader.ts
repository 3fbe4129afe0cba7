import { quoteIdentifier, type SqlExecutor } from '../../io/sqlite.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import type { DataValue } from '../dataset.ts';

/** The number of rows in a query adapts, so that its result has about this size. */
const TARGET_BATCH_BYTES = 96 * 1024;
const FIRST_BATCH_SIZE = 8;
const MAX_BATCH_SIZE = 500;

const MIN_KEY = '-9223372036854775808';

export interface TableColumn {
  name: string;
  type: string;
}

export interface TableLayout {
  name: string;
  geometryColumn: string | null;
  columns: TableColumn[];
  /** Null for a view. */
  keyColumn: string | null;
  rowCount: number;
}

export interface TableRow {
  key: number | null;
  /** As `decodeGeometry` takes it. */
  geometry: Uint8Array | string | null;
  values: DataValue[];
}

/** The drivers convert each cell separately, so a query returns all its rows in one. */
interface PackedRows {
  /** A JSON array of `PackedRow`. */
  rows: string;
  /** The BLOBs, end to end. */
  geometries: Uint8Array | null;
  /** As text, since a double cannot hold every key. Null for a view. */
  lastKey: string | null;
}

/** A geometry is the size of its BLOB in bytes, or else null or the name of its type. */
type PackedRow = [key: number | null, geometry: number | string | null, values: DataValue[]];

/** A number that a double cannot hold is selected as text, and a BLOB as hexadecimal. */
function buildValueExpression({ name, type }: TableColumn): string {
  const column = quoteIdentifier(name);
  if (type === 'BOOLEAN')
    return `CASE WHEN ${column} THEN 'true' WHEN NOT ${column} THEN 'false' END`;
  // The concatenation keeps a view's JSON a string, which `json_array` would nest.
  return `CASE typeof(${column})
    WHEN 'text' THEN ${column} || ''
    WHEN 'integer' THEN iif(${column} BETWEEN ${Number.MIN_SAFE_INTEGER} AND ${Number.MAX_SAFE_INTEGER}, ${column}, CAST(${column} AS TEXT))
    WHEN 'real' THEN iif(abs(${column}) < 9e999, ${column}, CAST(${column} AS TEXT))
    WHEN 'blob' THEN hex(${column}) END`;
}

/** `?1` is the number of rows, and `?2` the previous key or, for a view, the offset. */
function buildBatchQuery({ name, geometryColumn, columns, keyColumn }: TableLayout): string {
  const key = keyColumn && quoteIdentifier(keyColumn);
  const geometry = quoteIdentifier(geometryColumn ?? '');
  const paging = key
    ? `WHERE ${key} > CAST(?2 AS INTEGER) ORDER BY ${key} LIMIT ?1`
    : 'LIMIT ?1 OFFSET ?2';
  const isBlob = `typeof(${geometry}) = 'blob'`;
  const geometrySize = `iif(${isBlob}, length(${geometry}), nullif(typeof(${geometry}), 'null'))`;
  const values = `json_array(${columns.map(buildValueExpression).join()})`;
  // SQLite 3.52 and later print a REAL with enough digits to restore it exactly.
  return `
    SELECT json_group_array(json_array(${key ?? 'NULL'}, ${geometrySize}, ${values})) AS rows,
      unhex(group_concat(hex(${geometry}), '') FILTER (WHERE ${isBlob})) AS geometries,
      CAST(max(${key ?? 'NULL'}) AS TEXT) AS lastKey
    FROM (SELECT * FROM ${quoteIdentifier(name)} ${paging})`;
}

function unpackRows({ rows, geometries }: PackedRows): TableRow[] {
  const bytes = geometries ?? new Uint8Array();
  const packedRows: PackedRow[] = JSON.parse(rows);
  let offset = 0;
  return packedRows.map((row) => {
    const size = row[1];
    const geometry = typeof size === 'number' ? bytes.subarray(offset, (offset += size)) : size;
    return { key: row[0], geometry, values: row[2] };
  });
}

export async function* readRowBatches(
  sql: SqlExecutor,
  table: TableLayout,
): AsyncGenerator<TableRow[]> {
  const statement = buildBatchQuery(table);
  let cursor: string | number = table.keyColumn ? MIN_KEY : 0;
  let batchSize = FIRST_BATCH_SIZE;
  let remainingCount = table.rowCount;
  for (;;) {
    const [packed]: PackedRows[] = await sql.query(statement, [batchSize, cursor]);
    const rows = packed ? unpackRows(packed) : [];
    if (rows.length === 0 && remainingCount === 0) return;
    remainingCount -= rows.length;
    // In a damaged table the keys can be out of order, and paging then skips or repeats rows.
    if (packed === undefined || rows.length === 0 || remainingCount < 0) {
      throw createCorruptFileError(`${table.name} does not yield its ${table.rowCount} rows`);
    }
    const sizeBytes = packed.rows.length + (packed.geometries?.length ?? 0);
    batchSize = Math.min(MAX_BATCH_SIZE, Math.ceil((rows.length * TARGET_BATCH_BYTES) / sizeBytes));
    cursor = packed.lastKey ?? Number(cursor) + rows.length;
    yield rows;
  }
}
