import { contours } from 'd3-contour';
import type { Path, Point } from './geometry.ts';

/** Grids reach past the sheet, so that contours close outside it. */
export const GRID_EXTENT_M = 3120;
const CELL_SIZE_M = 6;
export const GRID_SIZE = GRID_EXTENT_M / CELL_SIZE_M;

/** The value at each cell's centre, row by row from the north-west. */
export type Grid = number[];

function convertToPoint(column: number, row: number): Point {
  return { x: column * CELL_SIZE_M - GRID_EXTENT_M / 2, y: row * CELL_SIZE_M - GRID_EXTENT_M / 2 };
}

export function createGrid(getValue: (point: Point) => number): Grid {
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) =>
    getValue(convertToPoint((index % GRID_SIZE) + 0.5, Math.floor(index / GRID_SIZE) + 0.5)),
  );
}

/** Interpolates bilinearly. A point outside the grid takes the value of the nearest edge. */
export function sampleGrid(grid: Grid, point: Point): number {
  const convertToIndex = (coordinateM: number): number =>
    Math.min(Math.max((coordinateM + GRID_EXTENT_M / 2) / CELL_SIZE_M - 0.5, 0), GRID_SIZE - 1);
  const column = convertToIndex(point.x);
  const row = convertToIndex(point.y);
  const sampleRow = (rowIndex: number): number => {
    const west = grid[rowIndex * GRID_SIZE + Math.floor(column)] ?? NaN;
    const east = grid[rowIndex * GRID_SIZE + Math.ceil(column)] ?? NaN;
    return west + (east - west) * (column % 1);
  };
  const north = sampleRow(Math.floor(row));
  return north + (sampleRow(Math.ceil(row)) - north) * (row % 1);
}

/** Returns the rise per metre towards the east (`x`) and the south (`y`). */
export function sampleGradient(grid: Grid, { x, y }: Point): Point {
  const step = CELL_SIZE_M;
  return {
    x: (sampleGrid(grid, { x: x + step, y }) - sampleGrid(grid, { x: x - step, y })) / (2 * step),
    y: (sampleGrid(grid, { x, y: y + step }) - sampleGrid(grid, { x, y: y - step })) / (2 * step),
  };
}

/** Returns the closed rings around the cells that exceed `threshold`. */
export function traceRings(grid: Grid, threshold: number): Path[] {
  return contours()
    .size([GRID_SIZE, GRID_SIZE])
    .contour(grid, threshold)
    .coordinates.flat()
    .map((ring) => ring.map(([column = NaN, row = NaN]) => convertToPoint(column, row)));
}
