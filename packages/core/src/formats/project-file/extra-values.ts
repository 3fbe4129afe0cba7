import type { Geometry } from '../../geo/types.ts';
import type { SqlValue } from '../../io/sqlite.ts';
import {
  isSameValue,
  parseAttributeKey,
  toMeasuredGeometry,
  type MeasuredGeometry,
} from '../../model/row-values.ts';
import type { RowValues } from '../../model/shared-row.ts';
import { toMultiGeometry } from '../geopackage/geometry-writer.ts';
import { INVALID_CELL, type CellDecoder } from './cells.ts';
import type { VisibleTable } from './schema.ts';

/*
 * A row's extra values are those that its cells do not give back exactly. Everything else is stored
 * once, in the cells, so that what another program removes is really gone from the file.
 */

export interface TableCodec {
  table: VisibleTable;
  decoders: readonly CellDecoder[];
}

/** Gives a feature's accuracy a key of its own, as it has a column of its own. */
function toCellValues({ kind, columns }: VisibleTable, values: RowValues): RowValues {
  if (kind !== 'features') return { ...values };
  const { accuracyM, ...geometry } = values.geometry as MeasuredGeometry;
  const cellValues: RowValues = { ...values, geometry, accuracyM };
  cellValues.isFormSaved = values.isFormSaved ? undefined : false;
  // A deleted field's values stay in the database until its backfill has finished.
  const columnKeys = new Set(columns.map(({ key }) => key));
  for (const key in values) {
    if (parseAttributeKey(key) !== null && !columnKeys.has(key)) cellValues[key] = undefined;
  }
  return cellValues;
}

export function listExtraValues(
  { table, decoders }: TableCodec,
  values: RowValues,
  cells: readonly SqlValue[],
): RowValues {
  const extraValues = toCellValues(table, values);
  table.columns.forEach(({ key }, index) => {
    const value = decoders[index]?.(cells[index] ?? null);
    if (value === INVALID_CELL) return;
    // A geometry with one part is decoded as a simple one.
    const isMulti =
      key === 'geometry' && (extraValues.geometry as Geometry).type !== (value as Geometry).type;
    if (!isSameValue(isMulti ? toMultiGeometry(value as Geometry) : value, extraValues[key]))
      return;
    extraValues[key] = undefined;
    if (isMulti) extraValues.isMulti = true;
  });
  return extraValues;
}

/**
 * Returns the row's values, or the name of a column whose cell is invalid. The cells of
 * `editedKeys` replace their extra values.
 */
export function decodeRowValues(
  { table, decoders }: TableCodec,
  cells: readonly SqlValue[],
  { isMulti, ...values }: RowValues,
  editedKeys: readonly string[],
): RowValues | string {
  for (const [index, { name, key }] of table.columns.entries()) {
    if (key in values && !editedKeys.includes(key)) continue;
    const value = decoders[index]?.(cells[index] ?? null);
    if (value === INVALID_CELL) return name;
    if (value === undefined) delete values[key];
    else values[key] = value;
  }
  if (isMulti) values.geometry = toMultiGeometry(values.geometry as Geometry);
  if (table.kind !== 'features') return values;

  const { accuracyM = null, isFormSaved = true, ...featureValues } = values;
  const isMoved = editedKeys.includes('geometry') && !editedKeys.includes('accuracyM');
  const geometry = values.geometry as Geometry;
  return {
    ...featureValues,
    isFormSaved,
    geometry: toMeasuredGeometry(geometry, isMoved ? null : (accuracyM as number | null)),
  };
}
