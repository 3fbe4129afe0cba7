import { parseAngle, parseCoordinates, type Axis } from '../../geo/coordinate-text.ts';
import { parseNumber } from '../../model/number-text.ts';
import type { DecimalSeparator } from '../reading/questions.ts';
import { parseNumberText } from '../reading/value-text.ts';
import type { GeometryColumns } from './header-reader.ts';
import { parseWkt } from './wkt-reader.ts';

const PLAIN_DECIMAL = /^-?\d+(?:\.\d+)?$/;

/** Degrees, minutes and seconds without separators, as in 391837N. */
const PACKED_ANGLE = /^(\d{2,3})(\d\d)(\d\d(?:\.\d+)?)([NSEW])$/;

/** Returns the separator that the coordinates use, unless a value such as 1.500 could be grouped. */
export function findDecimalSeparator(
  geometry: GeometryColumns,
  rows: readonly string[][],
): DecimalSeparator | undefined {
  if (geometry.kind !== 'axes') return undefined;
  for (const cell of rows.flatMap((row) => [row[geometry.x], row[geometry.y]])) {
    const [, separator, fraction] = /\d([.,])(\d+)\D*$/.exec(cell ?? '') ?? [];
    if (fraction && (geometry.isGeographic || fraction.length !== 3))
      return separator === ',' ? ',' : '.';
  }
  return undefined;
}

/** Returns NaN for text that is neither a number nor an angle. */
function parseOrdinate(
  cell: string,
  axis: Axis | null,
  separator: DecimalSeparator | undefined,
): number {
  if (separator !== ',' && PLAIN_DECIMAL.test(cell)) return Number(cell);
  const text = cell.trim();
  const result = parseNumber(text, separator ?? (text.includes(',') ? ',' : '.'));
  if ('value' in result) return result.value;
  const angle = axis && parseAngle(text.replace(PACKED_ANGLE, '$1 $2 $3$4'), axis);
  return angle?.isValid ? angle.angleDeg : (parseNumberText(text, separator ?? '.') ?? NaN);
}

/** Returns the row's GeoJSON geometry, yet to be validated, or null when its cells are empty. */
export function readRowGeometry(
  row: readonly string[],
  columns: GeometryColumns,
  separator: DecimalSeparator | undefined,
): object | null {
  if (columns.kind !== 'axes') {
    const text = row[columns.index] ?? '';
    if (columns.kind === 'wkt' || text.trim() === '') return parseWkt(text);
    const parsed = parseCoordinates(text);
    return { type: 'Point', coordinates: parsed.isValid ? parsed.position : null };
  }
  const x = row[columns.x] ?? '';
  const y = row[columns.y] ?? '';
  const z = row[columns.z];
  if (x.trim() === '' && y.trim() === '') return null;
  const coordinates = [
    parseOrdinate(x, 'longitude', separator),
    parseOrdinate(y, 'latitude', separator),
  ];
  if (z) coordinates.push(parseOrdinate(z, null, separator));
  return { type: 'Point', coordinates };
}
