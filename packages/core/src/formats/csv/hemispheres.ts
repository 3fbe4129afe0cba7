import type { CsvLayout } from './header-reader.ts';

type RowPredicate = (row: readonly string[]) => boolean;

/** Tells where a row's angle is negative although the cell may have no sign. */
export interface Hemispheres {
  isWest: RowPredicate;
  isSouth: RowPredicate;
}

const WEST_HEADING = /[([]\s*((°|deg\w*)\s*)?W(est)?\s*[)\]]/i;
/** A lower-case s is the unit of seconds. */
const SOUTH_HEADING = /[([]\s*((°|[Dd]eg\w*)\s*)?(S|[Ss]outh)\s*[)\]]/;

function getLetter(row: readonly string[], angleIndex: number): string {
  return row[angleIndex + 1]?.trim().toUpperCase() ?? '';
}

/** Reads a heading such as "Longitude (°W)", or a column of letters after each of the angles. */
export function findHemispheres({ geometry, names, sampleRows }: CsvLayout): Hemispheres {
  if (geometry?.kind !== 'axes' || !geometry.isGeographic) {
    return { isWest: () => false, isSouth: () => false };
  }
  const { x, y } = geometry;
  const letterPairs = sampleRows.map((row) => getLetter(row, y) + getLetter(row, x));
  // Both columns are required, because one alone may hold a slope's aspect or a wind direction.
  if (letterPairs.some((letters) => /^[NS][EW]$/.test(letters))) {
    return {
      isWest: (row) => getLetter(row, x) === 'W',
      isSouth: (row) => getLetter(row, y) === 'S',
    };
  }
  const hasWestHeading = WEST_HEADING.test(names[x] ?? '');
  const hasSouthHeading = SOUTH_HEADING.test(names[y] ?? '');
  return { isWest: () => hasWestHeading, isSouth: () => hasSouthHeading };
}
