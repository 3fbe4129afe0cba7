import type { Position } from './types.ts';
import { unprojectInBand, type UtmCoordinates } from './utm.ts';

const SQUARE_SIZE_M = 100_000;
const MAX_DIGIT_COUNT = 5;

const COLUMN_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const COLUMNS_PER_ZONE = 8;

/** Row letters repeat every 2,000 km, five times in a hemisphere. */
const ROW_LETTERS = 'ABCDEFGHJKLMNPQRSTUV';
const ROW_CYCLE_COUNT = 5;
const EVEN_ZONE_ROW_OFFSET = 5;

const MGRS_PATTERN = /^(\d{1,2}) ?([C-HJ-NP-X]) ?([A-Z])([A-Z]) ?(\d+)(?: (\d+))?$/;

/** Returns the letters of the zone's squares, eastwards from an easting of 100 km. */
function getColumnLetters(zone: number): string {
  const startIndex = ((zone - 1) % 3) * COLUMNS_PER_ZONE;
  return COLUMN_LETTERS.slice(startIndex, startIndex + COLUMNS_PER_ZONE);
}

/** Returns the letters of the zone's squares, northwards from a northing of 0. */
function getRowLetters(zone: number): string {
  const offset = zone % 2 === 0 ? EVEN_ZONE_ROW_OFFSET : 0;
  return ROW_LETTERS.slice(offset) + ROW_LETTERS.slice(0, offset);
}

function formatOffset(distanceM: number): string {
  return String(Math.floor(distanceM) % SQUARE_SIZE_M).padStart(MAX_DIGIT_COUNT, '0');
}

/** Returns "32T NT 75313 61214". A reference names a square, so its digits are truncated. */
export function formatMgrs({ zone, band, eastingM, northingM }: UtmCoordinates): string {
  const column = getColumnLetters(zone).charAt(Math.floor(eastingM / SQUARE_SIZE_M) - 1);
  const row = getRowLetters(zone).charAt(
    Math.floor(northingM / SQUARE_SIZE_M) % ROW_LETTERS.length,
  );
  return `${zone}${band} ${column}${row} ${formatOffset(eastingM)} ${formatOffset(northingM)}`;
}

function parseCenterOffsetM(digits: string): number {
  return (Number(digits) + 0.5) * 10 ** (MAX_DIGIT_COUNT - digits.length);
}

/** Parses upper-case text with single spaces, and returns the centre of the square that it names. */
export function parseMgrs(text: string): Position | null {
  const [, zoneText, band, column, row, digits, moreDigits] = MGRS_PATTERN.exec(text) ?? [];
  if (!band || !column || !row || !digits) return null;
  const zone = Number(zoneText);
  const columnIndex = getColumnLetters(zone).indexOf(column);
  const rowIndex = getRowLetters(zone).indexOf(row);
  const easting = moreDigits ? digits : digits.slice(0, digits.length / 2);
  const northing = moreDigits ?? digits.slice(easting.length);
  const hasValidDigits = easting.length === northing.length && easting.length <= MAX_DIGIT_COUNT;
  if (columnIndex < 0 || rowIndex < 0 || !hasValidDigits) return null;

  const eastingM = (columnIndex + 1) * SQUARE_SIZE_M + parseCenterOffsetM(easting);
  for (let cycle = 0; cycle < ROW_CYCLE_COUNT; cycle++) {
    const northingM =
      (cycle * ROW_LETTERS.length + rowIndex) * SQUARE_SIZE_M + parseCenterOffsetM(northing);
    const position = unprojectInBand({ zone, band, eastingM, northingM });
    if (position !== null) return position;
  }
  return null;
}
