import { getGeometryType } from '../../geo/geometry.ts';
import type { Steps } from '../../geo/steps.ts';
import type { Geometry, GeometryType } from '../../geo/types.ts';
import type { SqlValue } from '../../io/sqlite.ts';
import { dateSchema } from '../../model/date-text.ts';
import type { Field } from '../../model/field.ts';
import { parseAttributeKey } from '../../model/row-values.ts';
import { decodeGeometry, decodeGeometryLazily } from '../geopackage/geometry-reader.ts';
import { GeometryConverter } from '../reading/geometry.ts';
import type { SkipReason } from '../reading/source.ts';
import type { VisibleTable } from './schema.ts';
import { isLargeBlob, type VisibleRow } from './visible-rows.ts';

/** What a decoder returns for a cell that its column cannot hold. */
export const INVALID_CELL = Symbol('invalid cell');

/** The key of a track's line, which is drawn from its points and never read. */
export const TRACK_LINE_KEY = 'line';

const NUMBER_KEYS = ['accuracyM', 'headingDeg', 'widthPx'];

/** Returns the cell's value, undefined for an empty cell, or `INVALID_CELL`. */
export type CellDecoder = (cell: SqlValue) => unknown;

/** What `predecodeGeometries` found in each cell. */
const predecodedGeometries = new WeakMap<object, Geometry | null>();

function pickGeometry(
  geometries: Geometry[] | SkipReason,
  geometryType: GeometryType,
): Geometry | null {
  if (typeof geometries === 'string' || geometries.length !== 1) return null;
  const geometry = geometries[0];
  return geometry && getGeometryType(geometry) === geometryType ? geometry : null;
}

/** Returns the geometry if `source` is a valid one of `geometryType`. */
export function parseGeometry(source: unknown, geometryType: GeometryType): Geometry | null {
  const converter = new GeometryConverter(null, false);
  return pickGeometry(converter.convertPoint(source) ?? converter.convert(source), geometryType);
}

/** Decodes the rows' large geometries with pauses, so that their decoder has them at once. */
export function* predecodeGeometries(
  table: VisibleTable,
  rows: readonly VisibleRow[],
): Steps<void> {
  if (table.kind === 'tracks') return;
  for (const { cells } of rows) {
    const cell = cells.at(-1);
    if (!isLargeBlob(cell)) continue;
    const lazyGeometry = decodeGeometryLazily(cell);
    const source = typeof lazyGeometry === 'function' ? yield* lazyGeometry() : lazyGeometry;
    const geometries = yield* new GeometryConverter(null, false).convertInSteps(source);
    predecodedGeometries.set(cell, pickGeometry(geometries, table.geometryType));
  }
}

function decodeGeometryCell(cell: SqlValue, geometryType: GeometryType): unknown {
  const predecoded = isLargeBlob(cell) ? predecodedGeometries.get(cell) : null;
  return predecoded ?? parseGeometry(decodeGeometry(cell), geometryType) ?? INVALID_CELL;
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
    if (key === 'geometry') return (cell) => decodeGeometryCell(cell, table.geometryType);
    const field = fields.find(({ id }) => id === parseAttributeKey(key));
    const decodeOther = NUMBER_KEYS.includes(key) ? decodeNumber : decodeText;
    const decode = field === undefined ? decodeOther : createFieldDecoder(field);
    return (cell) => (cell === null || cell === '' ? undefined : decode(cell));
  });
}
