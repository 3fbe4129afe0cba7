import { getGeometryType } from '../../geo/geometry.ts';
import type { Geometry, GeometryType } from '../../geo/types.ts';
import { quoteIdentifier, type SqlExecutor, type SqlValue } from '../../io/sqlite.ts';
import { dateSchema } from '../../model/date-text.ts';
import type { Field } from '../../model/field.ts';
import { parseAttributeKey } from '../../model/row-values.ts';
import { listColumns } from '../geopackage/attachment-reader.ts';
import { decodeGeometry } from '../geopackage/geometry-reader.ts';
import { GeometryConverter } from '../reading/geometry.ts';
import { selectPages } from '../select-pages.ts';
import type { VisibleTable } from './schema.ts';

/** What a decoder returns for a cell that its column cannot hold. */
export const INVALID_CELL = Symbol('invalid cell');

/** The key of a track's line, which is drawn from its points and never read. */
export const TRACK_LINE_KEY = 'line';

const NUMBER_KEYS = ['accuracyM', 'headingDeg', 'widthPx'];

/** Returns the cell's value, undefined for an empty cell, or `INVALID_CELL`. */
export type CellDecoder = (cell: SqlValue) => unknown;

export interface VisibleRow {
  fid: number;
  uuid: SqlValue;
  /** In the order of the table's hashed columns. */
  cells: SqlValue[];
}

/** Returns the geometry if `source` is a valid one of `geometryType`. */
export function parseGeometry(source: unknown, geometryType: GeometryType): Geometry | null {
  const geometries = new GeometryConverter(null, false).convert(source);
  const [geometry, ...others] = typeof geometries === 'string' ? [] : geometries;
  return geometry && others.length === 0 && getGeometryType(geometry) === geometryType
    ? geometry
    : null;
}

function decodeText(cell: SqlValue): unknown {
  return typeof cell === 'object' ? INVALID_CELL : String(cell);
}

function decodeNumber(cell: SqlValue): unknown {
  return Number.isFinite(cell) ? cell : INVALID_CELL;
}

/** Checking a date is slow, and a layer repeats few of them. */
function createDateDecoder(): CellDecoder {
  const validCells = new Set<SqlValue>();
  return (cell) => {
    if (!validCells.has(cell) && !dateSchema.allows(cell)) return INVALID_CELL;
    validCells.add(cell);
    return cell;
  };
}

function createFieldDecoder({ type, choices }: Field): CellDecoder {
  if (type === 'text') return decodeText;
  if (type === 'number') return decodeNumber;
  if (type === 'date') return createDateDecoder();
  // A label that is no choice yet becomes the id of a new one, as in a converted text field.
  const idsByLabel = new Map<SqlValue, string>(choices.map(({ id, label }) => [label, id]));
  return (cell) => idsByLabel.get(cell) ?? decodeText(cell);
}

/** Returns a decoder for each hashed column. `fields` are those of the table's layer. */
export function createCellDecoders(table: VisibleTable, fields: readonly Field[]): CellDecoder[] {
  return table.columns.map(({ key }): CellDecoder => {
    if (key === TRACK_LINE_KEY) return () => undefined;
    if (key === 'geometry') {
      return (cell) => parseGeometry(decodeGeometry(cell), table.geometryType) ?? INVALID_CELL;
    }
    const field = fields.find(({ id }) => id === parseAttributeKey(key));
    const decodeOther = NUMBER_KEYS.includes(key) ? decodeNumber : decodeText;
    const decode = field === undefined ? decodeOther : createFieldDecoder(field);
    return (cell) => (cell === null || cell === '' ? undefined : decode(cell));
  });
}

/** Drivers refuse or round an integer beyond 2^53, so it becomes text. */
function buildCellExpression(column: string): string {
  const isUnsafe = `typeof(${column}) = 'integer' AND ${column} NOT BETWEEN -9e15 AND 9e15`;
  return `iif(${isUnsafe}, CAST(${column} AS TEXT), ${column})`;
}

export interface VisibleRowQuery {
  tableName: string;
  /** The last one is the geometry column. A column that the table lacks has empty cells. */
  columnNames: readonly string[];
  uuidColumn?: string | null;
  condition?: string;
}

export async function* readVisibleRows(
  sql: SqlExecutor,
  { tableName, columnNames, uuidColumn = null, condition = 'TRUE' }: VisibleRowQuery,
): AsyncGenerator<VisibleRow[]> {
  const actualNames = (await listColumns(sql, tableName)).map(({ name }) => name);
  const quoteColumn = (name?: string | null): string =>
    name && actualNames.includes(name) ? quoteIdentifier(name) : 'NULL';
  const aliases = columnNames.map((_, index) => `c${index}`);
  const columns = [
    `${buildCellExpression(quoteColumn(uuidColumn))} AS uuid`,
    ...columnNames.map(
      (name, index) => `${buildCellExpression(quoteColumn(name))} AS ${aliases[index]}`,
    ),
  ];
  const pages = selectPages<Record<string, SqlValue>>(sql, {
    columns: columns.join(', '),
    from: quoteIdentifier(tableName),
    condition,
    // A field can be named `rowid`, and every GeoPackage from this app has the key `fid`.
    key: 'fid',
    largeColumn: quoteColumn(columnNames.at(-1)),
  });
  for await (const rows of pages) {
    yield rows.map((row) => ({
      fid: row.pageKey,
      uuid: row.uuid ?? null,
      cells: aliases.map((alias) => row[alias] ?? null),
    }));
  }
}
