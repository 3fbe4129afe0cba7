import { shiftBounds, wrapBounds } from './bounds.ts';
import type { Bounds } from './types.ts';

/*
 * The phone's SQLite has no R*Tree. Instead a feature is indexed by one grid cell: at the finest
 * level whose cells are at least as large as the feature, the cell of its south-west corner.
 * Level L divides 360° into 2^L columns. (level, column, row) is packed into one integer, so the
 * rows of a column, or a run of whole columns, are one B-tree range.
 */

/** Cells at this level are 38 m wide at the equator. */
const MAX_LEVEL = 20;
const AXIS_SIZE = 2 ** MAX_LEVEL;

/** With more columns than this, one scan across them is cheaper than one seek for each. */
const MAX_SEEKS_PER_LEVEL = 256;

export type CellRange = [firstCell: number, lastCell: number];

function packCell(level: number, column: number, row: number): number {
  return (level * AXIS_SIZE + column) * AXIS_SIZE + row;
}

/** `offsetDeg` is measured from 180°W for a column and from 90°S for a row. */
function getAxisIndex(offsetDeg: number, level: number): number {
  const cellCount = 1 << level;
  return Math.max(0, Math.min(cellCount - 1, Math.floor((offsetDeg / 360) * cellCount)));
}

function getLevel(extentDeg: number): number {
  if (extentDeg === 0) return MAX_LEVEL;
  return Math.max(0, Math.min(MAX_LEVEL, Math.floor(Math.log2(360 / extentDeg))));
}

/** `bounds` must be wrapped, with `west` in [-180, 180). */
export function getGridCell(bounds: Bounds): number {
  const west = bounds[0];
  const south = bounds[1];
  const level = getLevel(Math.max(bounds[2] - west, bounds[3] - south));
  return packCell(level, getAxisIndex(west + 180, level), getAxisIndex(south + 90, level));
}

/** Returns disjoint ranges that hold the cell of every feature that can intersect the box. */
export function listCellRanges([west, south, east, north]: Bounds): CellRange[] {
  const ranges: CellRange[] = [];
  for (let level = 0; level <= MAX_LEVEL; level++) {
    // A feature reaches at most one cell east and north of its own.
    const firstColumn = Math.max(0, getAxisIndex(west + 180, level) - 1);
    const firstRow = Math.max(0, getAxisIndex(south + 90, level) - 1);
    const lastColumn = getAxisIndex(east + 180, level);
    const lastRow = getAxisIndex(north + 90, level);
    if (lastColumn - firstColumn >= MAX_SEEKS_PER_LEVEL) {
      ranges.push([packCell(level, firstColumn, firstRow), packCell(level, lastColumn, lastRow)]);
      continue;
    }
    for (let column = firstColumn; column <= lastColumn; column++) {
      ranges.push([packCell(level, column, firstRow), packCell(level, column, lastRow)]);
    }
  }
  return ranges;
}

/**
 * Returns the copies of `bounds`, whole turns apart and from west to east, that stored boxes can
 * meet. Those start in [-180, 180) and may continue past 180.
 */
export function listSearchBoxes(bounds: Bounds): Bounds[] {
  const [west, south, east, north] = bounds;
  if (east - west >= 360) return [[-180, south, 540, north]];
  const wrapped = wrapBounds(bounds);
  return [-360, 0, 360]
    .map((offsetDeg) => shiftBounds(wrapped, offsetDeg))
    .filter((box) => box[2] >= -180);
}
