import { quoteIdentifier, type SqlExecutor, type SqlValue } from '../../io/sqlite.ts';
import { listColumns } from '../geopackage/attachment-reader.ts';
import { selectPages, type PageQuery } from '../select-pages.ts';

/** An interpreter decodes this many cells in about 15 ms. */
const MAX_PAGE_CELL_COUNT = 5000;

/** What a narrower row counts as, because each row has costs of its own. */
const MIN_ROW_CELL_COUNT = 5;

/** About 6,000 vertices, which an interpreter hashes or decodes in 5 ms. */
export const LARGE_BLOB_SIZE_BYTES = 100_000;

export interface VisibleRow {
  fid: number;
  uuid: SqlValue;
  /** In the order of the table's hashed columns. */
  cells: SqlValue[];
}

export interface VisibleRowQuery extends Pick<PageQuery, 'condition' | 'afterKey' | 'lastKey'> {
  tableName: string;
  /** The last one is the geometry column. A column that the table lacks has empty cells. */
  columnNames: readonly string[];
  uuidColumn?: string | null;
}

/** The drivers convert each cell separately, so a page has one JSON array for each column. */
interface PackedPage extends Record<`c${number}`, string> {
  fids: string;
  uuids: string;
  /** For a BLOB its size in bytes, and for any other value null or the name of its type. */
  geometrySizes: string;
  /** The BLOBs, end to end. */
  geometries: Uint8Array | null;
}

export function isLargeBlob(cell: SqlValue | undefined): cell is Uint8Array {
  return typeof cell === 'object' && cell !== null && cell.length > LARGE_BLOB_SIZE_BYTES;
}

/**
 * An integer that a double could round becomes text. JSON has no BLOB, so that becomes an empty
 * array, which no decoder accepts either.
 */
function buildCellArray(column: string): string {
  return `json_group_array(CASE typeof(${column})
    WHEN 'integer' THEN iif(${column} BETWEEN -9e15 AND 9e15, ${column}, CAST(${column} AS TEXT))
    WHEN 'blob' THEN json_array() ELSE ${column} END)`;
}

function buildAggregates(aliases: readonly `c${number}`[]): string {
  const isBlob = `typeof(geometry) = 'blob'`;
  return [
    'json_group_array(pageKey) AS fids',
    `${buildCellArray('uuid')} AS uuids`,
    ...aliases.map((alias) => `${buildCellArray(alias)} AS ${alias}`),
    `json_group_array(iif(${isBlob}, length(geometry), nullif(typeof(geometry), 'null'))) AS geometrySizes`,
    `unhex(group_concat(hex(geometry), '') FILTER (WHERE ${isBlob})) AS geometries`,
  ].join();
}

function unpackPage(page: PackedPage, aliases: readonly `c${number}`[]): VisibleRow[] {
  const fids: number[] = JSON.parse(page.fids);
  const uuids: SqlValue[] = JSON.parse(page.uuids);
  const sizes: (number | string | null)[] = JSON.parse(page.geometrySizes);
  const bytes = page.geometries ?? new Uint8Array();
  let offset = 0;
  const columns: SqlValue[][] = [
    ...aliases.map((alias) => JSON.parse(page[alias] ?? '[]')),
    sizes.map((size) =>
      typeof size === 'number' ? bytes.subarray(offset, (offset += size)) : size,
    ),
  ];
  return fids.map((fid, index) => ({
    fid,
    uuid: uuids[index] ?? null,
    cells: columns.map((column) => column[index] ?? null),
  }));
}

export async function* readVisibleRows(
  sql: SqlExecutor,
  { tableName, columnNames, uuidColumn = null, ...filter }: VisibleRowQuery,
): AsyncGenerator<VisibleRow[]> {
  const actualNames = (await listColumns(sql, tableName)).map(({ name }) => name);
  const quoteColumn = (name?: string | null): string =>
    name && actualNames.includes(name) ? quoteIdentifier(name) : 'NULL';
  const geometry = quoteColumn(columnNames.at(-1));
  const aliases = columnNames.slice(0, -1).map((_, index) => `c${index}` as const);
  const pages = selectPages<PackedPage>(sql, {
    ...filter,
    columns: [
      `${quoteColumn(uuidColumn)} AS uuid`,
      ...aliases.map((alias, index) => `${quoteColumn(columnNames[index])} AS ${alias}`),
      `${geometry} AS geometry`,
    ].join(),
    aggregates: buildAggregates(aliases),
    from: quoteIdentifier(tableName),
    // A field can be named `rowid`, and every GeoPackage from this app has the key `fid`.
    key: 'fid',
    sizeBytes: `octet_length(${geometry})`,
    maxRowCount: Math.ceil(MAX_PAGE_CELL_COUNT / Math.max(columnNames.length, MIN_ROW_CELL_COUNT)),
  });
  for await (const [page] of pages) if (page) yield unpackPage(page, aliases);
}
