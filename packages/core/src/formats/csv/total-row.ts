import type { RowGeometry } from './coordinate-reader.ts';

const TOTAL_LABEL =
  /^(?:grand )?(?:totals?|totale|totaal|sum|summe|somme|suma|soma|gesamt|ergebnis|razem|итого?|合计|合計|总计)\s*:?$/i;

/** A spreadsheet sums the exact values, and saves them and the sum as they are displayed. */
const RELATIVE_TOLERANCE = 0.001;

/** The sum of a single row is also where that row's neighbours lie. */
const MIN_SUMMED_ROW_COUNT = 2;

function isNearSum(value: number, sum: number): boolean {
  return Math.abs(value - sum) <= RELATIVE_TOLERANCE * Math.abs(sum);
}

/**
 * Returns a function that takes each row in turn and tells a spreadsheet's total row: it has such a
 * label, and both coordinates are the sums of the rows above. Neither sign is enough alone, since
 * "Total" also names a filling station and a local grid has 1, 2 and 3.
 */
export function createTotalRowDetector(): (
  row: readonly string[],
  geometry: RowGeometry,
) => boolean {
  let sumX = 0;
  let sumY = 0;
  let rowCount = 0;
  return (row, geometry) => {
    const coordinates = typeof geometry === 'function' ? null : geometry?.coordinates;
    const x = coordinates?.[0] ?? NaN;
    const y = coordinates?.[1] ?? NaN;
    // 0, 0 stands for a missing position, and adds nothing to the sums.
    if (Number.isNaN(x + y) || (x === 0 && y === 0)) return false;
    const hasSums = rowCount >= MIN_SUMMED_ROW_COUNT && isNearSum(x, sumX) && isNearSum(y, sumY);
    if (hasSums && row.some((cell) => TOTAL_LABEL.test(cell.trim()))) return true;
    sumX += x;
    sumY += y;
    rowCount++;
    return false;
  };
}
