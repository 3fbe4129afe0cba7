import { scalePixel } from '../pixels/colors.ts';
import type { Patch } from '../pixels/patch.ts';
import { TILE_SIZE_PX } from './tile.ts';

/** A position in a raster. The centre of the top left pixel is (0.5, 0.5). */
export interface PixelPoint {
  x: number;
  y: number;
}

/** A square of a tile inside which source positions can be interpolated between the corners. */
export interface Cell {
  left: number;
  top: number;
  size: number;
  corners: [
    topLeft: PixelPoint,
    topRight: PixelPoint,
    bottomLeft: PixelPoint,
    bottomRight: PixelPoint,
  ];
}

/** Positions in a patch are 16.16 fixed-point numbers. */
const FIXED_ONE = 0x10000;

/** Slightly under half, so that rounding leaves no gap between images that share an edge. */
const MIN_COVERAGE = 0.47;

/** Blends all four channels, two at a time. `weight` is the share of `second`, of 256. */
function blendPixels(first: number, second: number, weight: number): number {
  const rest = 256 - weight;
  const redBlue = Math.imul(first & 0xff00ff, rest) + Math.imul(second & 0xff00ff, weight);
  const greenAlpha =
    Math.imul((first >>> 8) & 0xff00ff, rest) + Math.imul((second >>> 8) & 0xff00ff, weight);
  return (((redBlue + 0x800080) >>> 8) & 0xff00ff) | ((greenAlpha + 0x800080) & 0xff00ff00);
}

function replaceAlpha(pixel: number, alpha: number): number {
  const factor = alpha / (pixel >>> 24);
  const scaleChannel = (shift: number): number =>
    Math.min(alpha, Math.round(((pixel >>> shift) & 0xff) * factor)) << shift;
  return scaleChannel(0) | scaleChannel(8) | scaleChannel(16) | (alpha << 24);
}

/**
 * Gives an interpolated pixel the alpha of the nearest source pixel. Interpolated alpha would fade
 * each image out at its edge, which shows as a seam between the images of a mosaic.
 */
function sharpenAlpha(pixel: number, patch: Patch, x: number, y: number): number {
  const getAlpha = (offsetX: number, offsetY: number): number =>
    (patch.pixels[((y + offsetY) >> 16) * patch.width + ((x + offsetX) >> 16)] ?? 0) >>> 24;
  const nearestAlpha = getAlpha(FIXED_ONE / 2, FIXED_ONE / 2);
  if (nearestAlpha > 0) return replaceAlpha(pixel, nearestAlpha);
  const peakAlpha = Math.max(
    getAlpha(0, 0),
    getAlpha(FIXED_ONE, 0),
    getAlpha(0, FIXED_ONE),
    getAlpha(FIXED_ONE, FIXED_ONE),
  );
  return pixel >>> 24 >= MIN_COVERAGE * peakAlpha ? replaceAlpha(pixel, peakAlpha) : 0;
}

/** Draws `row` from the line between `start` and `end`, the positions of its outer edges. */
function warpRow(patch: Patch, start: PixelPoint, end: PixelPoint, row: Int32Array): void {
  const { pixels, width, height } = patch;
  const stepX = Math.round(((end.x - start.x) / row.length) * FIXED_ONE) | 0;
  const stepY = Math.round(((end.y - start.y) / row.length) * FIXED_ONE) | 0;
  let x = Math.round((start.x - patch.left - 0.5) * FIXED_ONE + stepX / 2) | 0;
  let y = Math.round((start.y - patch.top - 0.5) * FIXED_ONE + stepY / 2) | 0;
  for (let index = 0; index < row.length; index++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    const column = x >> 16;
    const line = y >> 16;
    if (column < 0 || line < 0 || column >= width - 1 || line >= height - 1) continue;
    const upper = line * width + column;
    const lower = upper + width;
    const weightX = (x >> 8) & 0xff;
    const pixel = blendPixels(
      blendPixels(pixels[upper] ?? 0, pixels[upper + 1] ?? 0, weightX),
      blendPixels(pixels[lower] ?? 0, pixels[lower + 1] ?? 0, weightX),
      (y >> 8) & 0xff,
    );
    if (pixel >>> 24 === 0xff) {
      row[index] = pixel;
    } else if (pixel >>> 24 > 0) {
      const overlay = sharpenAlpha(pixel, patch, x, y);
      row[index] = overlay + scalePixel(row[index] ?? 0, 0xff - (overlay >>> 24));
    }
  }
}

export function interpolatePoint(from: PixelPoint, to: PixelPoint, fraction: number): PixelPoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Resamples `patch` bilinearly and draws it over what `cell` of the tile already shows. */
export function warpCell(patch: Patch, cell: Cell, tilePixels: Int32Array): void {
  const [topLeft, topRight, bottomLeft, bottomRight] = cell.corners;
  for (let rowIndex = 0; rowIndex < cell.size; rowIndex++) {
    const fraction = (rowIndex + 0.5) / cell.size;
    const offset = (cell.top + rowIndex) * TILE_SIZE_PX + cell.left;
    warpRow(
      patch,
      interpolatePoint(topLeft, bottomLeft, fraction),
      interpolatePoint(topRight, bottomRight, fraction),
      tilePixels.subarray(offset, offset + cell.size),
    );
  }
}
