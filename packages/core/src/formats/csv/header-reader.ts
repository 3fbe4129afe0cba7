import { parseCoordinates } from '../../geo/coordinate-parser.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import { createNameAllocator } from '../names.ts';
import { QuestionError, type CoordinateColumns } from '../reading/questions.ts';
import { DELIMITERS, isEmptyRow, parseSampleRows } from './row-reader.ts';
import { isWkt } from './wkt-reader.ts';

const LONGITUDE =
  'longitude|longitud|longitudine|long|lon|lng|lengtegraad|lange|langengrad|долгота|经度|経度';
const LATITUDE = 'latitude|latitud|latitudine|lat|breedtegraad|breite|breitengrad|широта|纬度|緯度';
const QUALIFIER = '(?:gps|wgs84|wgs|dd|dms|decimal|dec|degrees|deg|point|coordinate|coord|geo|m)*';

function createNamePattern(names: string, qualifier: string): RegExp {
  return new RegExp(
    `^${qualifier}(?:${names})${qualifier}$`.normalize('NFKD').replace(/\p{M}/gu, ''),
  );
}

/** Names for x and y, from the surest pair down. */
const AXIS_NAMES = [
  { x: LONGITUDE, y: LATITUDE, qualifier: '', isGeographic: true },
  { x: LONGITUDE, y: LATITUDE, qualifier: QUALIFIER, isGeographic: true },
  {
    x: 'easting|east|rechtswert',
    y: 'northing|north|hochwert',
    qualifier: QUALIFIER,
    isGeographic: false,
  },
  { x: 'x', y: 'y', qualifier: QUALIFIER, isGeographic: false },
].map(({ x, y, qualifier, isGeographic }) => ({
  x: createNamePattern(x, qualifier),
  y: createNamePattern(y, qualifier),
  isGeographic,
}));

/** No heading of a coordinate is longer. */
const MAX_HEADING_LENGTH = 60;

const PAIR_NAME =
  /^(coordinates?|coords|location|position|gps|lat(itude)?(lng|lon|long|longitude))$/;

/** Other heights stay fields, since their unit is not known. */
const ALTITUDE_NAME = /^(z|altitudem)$/;

export type GeometryColumns =
  | { kind: 'axes'; x: number; y: number; z: number; isGeographic: boolean }
  /** WKT, or latitude and longitude in one cell. */
  | { kind: 'wkt' | 'pair'; index: number };

export interface CsvLayout {
  delimiter: string;
  /** Unique, and empty only for a column without a heading. */
  names: string[];
  /** The number of rows above the data, the header included. */
  headerRowCount: number;
  sampleRows: string[][];
  geometry: GeometryColumns | null;
}

/** Lower case without accents, punctuation or a unit in brackets. */
function normalizeName(name: string): string {
  return name
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\([^()]*\)|\[[^[\]]*\]|[^\p{L}\p{N}]/gu, '');
}

function findIndexes(normalizedNames: readonly string[], pattern: RegExp): number[] {
  return [...normalizedNames.keys()].filter((index) => pattern.test(normalizedNames[index] ?? ''));
}

function findAxisColumns(headings: readonly string[]): GeometryColumns | null {
  const names = headings.map(normalizeName);
  const [z = -1] = findIndexes(names, ALTITUDE_NAME);
  for (const { isGeographic, ...patterns } of AXIS_NAMES) {
    const [x, otherX] = findIndexes(names, patterns.x);
    const [y, otherY] = findIndexes(names, patterns.y);
    if (x === undefined || y === undefined) continue;
    return (otherX ?? otherY) === undefined ? { kind: 'axes', x, y, z, isGeographic } : null;
  }
  return null;
}

function findGeometryColumns(
  names: readonly string[],
  rows: readonly string[][],
): GeometryColumns | null {
  const getSample = (index: number): string =>
    rows.find((row) => row[index]?.trim())?.[index] ?? '';
  // A value in the row is no heading, as when a title is followed by data.
  if (names.some(isWkt)) return null;
  const normalizedNames = names.map(normalizeName);
  const wktIndexes = names.flatMap((_, index) => (isWkt(getSample(index)) ? [index] : []));
  const index =
    findIndexes(normalizedNames, /^wkt$/)[0] ??
    (wktIndexes.length === 1 ? wktIndexes[0] : undefined);
  if (index !== undefined) return { kind: 'wkt', index };
  const pairIndex = findIndexes(normalizedNames, PAIR_NAME).find(
    (candidate) => parseCoordinates(getSample(candidate)).isValid,
  );
  return (
    findAxisColumns(names) ?? (pairIndex === undefined ? null : { kind: 'pair', index: pairIndex })
  );
}

function countCells(row: readonly string[]): number {
  return row.filter((cell) => cell.trim() !== '').length;
}

/** A heading is never a coordinate. */
function hasFraction(row: readonly string[]): boolean {
  return row.some((cell) => /^\s*-?\d+[.,]\d+\s*$/.test(cell) || isWkt(cell));
}

/** The header is the first row that names coordinates, or else the first that is nearly full. */
function readLayout(head: string, delimiter: string): CsvLayout {
  const rows = parseSampleRows(head, delimiter);
  const maxCellCount = Math.max(...rows.map(countCells));
  const namedIndex = rows.findIndex((row) => findAxisColumns(row) !== null);
  const fullIndex = rows.findIndex((row) => countCells(row) > maxCellCount / 2);
  const rowIndex = namedIndex >= 0 ? namedIndex : Math.max(0, fullIndex);
  const row = rows[rowIndex] ?? [];
  const hasHeader = namedIndex >= 0 || !hasFraction(row);
  const headerRowCount = hasHeader ? rowIndex + 1 : rowIndex;
  const headings = row.map((cell, index) => (hasHeader ? cell.trim() : `Column ${index + 1}`));
  const sampleRows = rows.slice(headerRowCount).filter((sample) => !isEmptyRow(sample));
  const allocateName = createNameAllocator();
  const names = headings.map((heading) => heading && allocateName(heading));
  return {
    delimiter,
    names,
    headerRowCount,
    sampleRows,
    geometry: findGeometryColumns(headings, sampleRows),
  };
}

/** Ranks a layout by its coordinates, then by the share of rows that match it, then by its width. */
function scoreLayout({ names, sampleRows, geometry }: CsvLayout): number {
  const matchingCount = sampleRows.filter((row) => row.length === names.length).length;
  const matchingFraction = names.length > 1 ? matchingCount / (sampleRows.length || 1) : 0;
  const hasHeadings = names[0] !== 'Column 1';
  return (geometry ? 4 : 0) + (hasHeadings ? 2 : 1) * matchingFraction + names.length / 1000;
}

function applyAnswer(names: readonly string[], answer: CoordinateColumns): GeometryColumns | null {
  if ('wkt' in answer) {
    return names.includes(answer.wkt) ? { kind: 'wkt', index: names.indexOf(answer.wkt) } : null;
  }
  const [x, y] = [names.indexOf(answer.x), names.indexOf(answer.y)];
  if (x < 0 || y < 0) return null;
  if (x === y) return { kind: 'pair', index: x };
  const isGeographic = new RegExp(LATITUDE).test(normalizeName(answer.y));
  return {
    kind: 'axes',
    x,
    y,
    z: findIndexes(names.map(normalizeName), ALTITUDE_NAME)[0] ?? -1,
    isGeographic,
  };
}

/** Finds the delimiter, the header and the coordinates in the start of a file, or asks. */
export function detectLayout(
  head: string,
  answer: CoordinateColumns | undefined,
): CsvLayout & { geometry: GeometryColumns } {
  const layout = DELIMITERS.map((delimiter) => readLayout(head, delimiter)).reduce(
    (best, candidate) => (scoreLayout(candidate) > scoreLayout(best) ? candidate : best),
  );
  const { names, sampleRows } = layout;
  const geometry = answer ? applyAnswer(names, answer) : layout.geometry;
  if (geometry) return { ...layout, geometry };
  if (names.length < 2) throw createCorruptFileError('text has neither columns nor coordinates');
  const columns = names.map((name, index) => ({ name, sampleValue: sampleRows[0]?.[index] ?? '' }));
  throw new QuestionError({
    kind: 'coordinateColumns',
    columns: columns.filter(({ name }) => name),
  });
}
