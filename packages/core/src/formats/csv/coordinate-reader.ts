import { type Axis, parseAngle, parseCoordinates } from '../../geo/coordinate-parser.ts';
import type { Steps } from '../../geo/steps.ts';
import { parseNumber } from '../../model/number-text.ts';
import { QuestionError, type DecimalSeparator, type ReadQuestion } from '../reading/questions.ts';
import { parseNumberText } from '../reading/value-text.ts';
import type { CsvLayout, GeometryColumns } from './header-reader.ts';
import type { Hemispheres } from './hemispheres.ts';
import { parseWkt } from './wkt-reader.ts';

const PLAIN_DECIMAL = /^-?\d+(?:\.\d+)?$/;

/** Digits and signs as an East Asian keyboard types them. */
const FULLWIDTH_CHARACTERS = /[！-～]+/g;

/** Degrees, minutes and seconds without separators, as in 391837N. */
const PACKED_ANGLE = /^(\d{2,3})(\d\d)(\d\d(?:\.\d+)?)([NSEW])$/;

/** Has one separator, which can mark thousands as well as decimals. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Repeats a separator, which therefore marks thousands. */
const GROUPED_NUMBER = /^-?\d{1,3}([.,])\d{3}(?:\1\d{3})+$/;

function readDecimalSeparator(cell: string, isGeographic: boolean): DecimalSeparator | undefined {
  const groupSeparator = GROUPED_NUMBER.exec(cell)?.[1];
  if (groupSeparator && !isGeographic) return groupSeparator === ',' ? '.' : ',';
  if (!isGeographic && AMBIGUOUS_NUMBER.test(cell)) return undefined;
  return /\d([.,])\d+\D*$/.exec(cell)?.[1] as DecimalSeparator | undefined;
}

/** Returns the separator that the coordinates show, or asks when 530,123 could be metres. */
export function findDecimalSeparator(
  { geometry, names, sampleRows }: CsvLayout & { geometry: GeometryColumns },
  answer: DecimalSeparator | undefined,
): DecimalSeparator | undefined {
  if (geometry.kind !== 'axes') return undefined;
  let question: ReadQuestion | undefined;
  for (const row of sampleRows) {
    for (const index of [geometry.x, geometry.y]) {
      const cell = row[index]?.trim() ?? '';
      const separator = readDecimalSeparator(cell, geometry.isGeographic);
      if (separator) return separator;
      if (!AMBIGUOUS_NUMBER.test(cell)) continue;
      question ??= { kind: 'decimalSeparator', columnName: names[index] ?? '', sampleValue: cell };
    }
  }
  if (question && answer === undefined) throw new QuestionError(question);
  return answer;
}

/** Returns NaN for text that is neither a number nor an angle. */
function parseOrdinate(
  cell: string,
  axis: Axis | null,
  separator: DecimalSeparator | undefined,
  isGeographic: boolean,
): number {
  if (separator !== ',' && PLAIN_DECIMAL.test(cell)) return Number(cell);
  const text = cell.replace(FULLWIDTH_CHARACTERS, (match) => match.normalize('NFKC'));
  // An angle is never grouped, so 52.123 in a file with decimal commas is not 52,123.
  const groupedValue = isGeographic || !separator ? null : parseNumberText(text, separator);
  if (groupedValue !== null) return groupedValue;
  const result = parseNumber(text, separator ?? (text.includes(',') ? ',' : '.'));
  if ('value' in result) return result.value;
  const angle = axis && parseAngle(text.replace(PACKED_ANGLE, '$1 $2 $3$4'), axis);
  return angle?.isValid ? angle.angleDeg : (parseNumberText(text, separator ?? '.') ?? NaN);
}

export interface CoordinateNotation {
  separator: DecimalSeparator | undefined;
  hemispheres: Hemispheres;
}

export type RowGeometry =
  { type: 'Point'; coordinates: number[] | null } | (() => Steps<object | null>) | null;

/** Returns the `geometry` of the row's record, which is null when its cells are empty. */
export function readRowGeometry(
  row: readonly string[],
  columns: GeometryColumns,
  { separator, hemispheres }: CoordinateNotation,
): RowGeometry {
  if (columns.kind !== 'axes') {
    const text = row[columns.index]?.trim() ?? '';
    if (text === '') return null;
    if (columns.kind === 'wkt') return () => parseWkt(text);
    const parsed = parseCoordinates(text);
    return { type: 'Point', coordinates: parsed.isValid ? parsed.position : null };
  }
  const x = row[columns.x]?.trim() ?? '';
  const y = row[columns.y]?.trim() ?? '';
  const z = row[columns.z]?.trim();
  if (x === '' && y === '') return null;
  const longitude = parseOrdinate(x, 'longitude', separator, columns.isGeographic);
  const latitude = parseOrdinate(y, 'latitude', separator, columns.isGeographic);
  const coordinates = [
    hemispheres.isWest(row) ? -Math.abs(longitude) : longitude,
    hemispheres.isSouth(row) ? -Math.abs(latitude) : latitude,
  ];
  if (z) coordinates.push(parseOrdinate(z, null, separator, columns.isGeographic));
  return { type: 'Point', coordinates };
}
