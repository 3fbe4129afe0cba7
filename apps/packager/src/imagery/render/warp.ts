import { replaceAlpha, scalePixel } from '../pixels/colors.ts';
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

/**
 * Interpolates the four pixels from `index` on, two channels at a time. The fractions, and the
 * four weights together, are parts of 256.
 */
function interpolatePixel(
  pixels: Int32Array,
  index: number,
  width: number,
  fractionX: number,
  fractionY: number,
): number {
  const a = pixels[index] ?? 0;
  const b = pixels[(index + 1) | 0] ?? 0;
  const c = pixels[(index + width) | 0] ?? 0;
  const d = pixels[(index + width + 1) | 0] ?? 0;
  const weightD = (Math.imul(fractionX, fractionY) + 128) >> 8;
  const weightC = (fractionY - weightD) | 0;
  const weightB = (fractionX - weightD) | 0;
  const weightA = (256 - fractionX - weightC) | 0;
  const redBlue =
    Math.imul(a & 0xff00ff, weightA) +
    Math.imul(b & 0xff00ff, weightB) +
    Math.imul(c & 0xff00ff, weightC) +
    Math.imul(d & 0xff00ff, weightD);
  const greenAlpha =
    Math.imul((a >> 8) & 0xff00ff, weightA) +
    Math.imul((b >> 8) & 0xff00ff, weightB) +
    Math.imul((c >> 8) & 0xff00ff, weightC) +
    Math.imul((d >> 8) & 0xff00ff, weightD);
  return (((redBlue + 0x800080) >> 8) & 0xff00ff) | ((greenAlpha + 0x800080) & ~0xff00ff);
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

/** Evenly spaced fixed-point positions, relative to the centre of a patch's first pixel. */
interface Scanline {
  x: number;
  y: number;
  stepX: number;
  stepY: number;
  length: number;
}

/** `start` and `end` are the positions of the outer edges of the first and last pixel. */
function createScanline(
  patch: Patch,
  start: PixelPoint,
  end: PixelPoint,
  length: number,
): Scanline {
  const stepX = Math.round(((end.x - start.x) / length) * FIXED_ONE) | 0;
  const stepY = Math.round(((end.y - start.y) / length) * FIXED_ONE) | 0;
  const x = Math.round((start.x - patch.left - 0.5) * FIXED_ONE + stepX / 2) | 0;
  const y = Math.round((start.y - patch.top - 0.5) * FIXED_ONE + stepY / 2) | 0;
  return { x, y, stepX, stepY, length };
}

const sampledRow = new Int32Array(TILE_SIZE_PX);

/** Whether all four pixels around a position of `scanline` lie in `patch`. */
function isInside({ width, height }: Patch, scanline: Scanline, index: number): boolean {
  const column = (scanline.x + Math.imul(index, scanline.stepX)) >> 16;
  const row = (scanline.y + Math.imul(index, scanline.stepY)) >> 16;
  return column >= 0 && row >= 0 && column < width - 1 && row < height - 1;
}

/** Fills `sampledRow`, and returns whether all of it is opaque. Most of the time is spent here. */
function sampleRow(patch: Patch, scanline: Scanline): boolean {
  const { pixels } = patch;
  // `| 0` keeps the arithmetic in integers, whichever way V8 stores the number.
  const width = patch.width | 0;
  const { stepX, stepY, length } = scanline;
  // A line crosses the patch once, so trimming its ends saves a test for each pixel.
  let start = 0;
  let end = length;
  while (start < end && !isInside(patch, scanline, start)) sampledRow[start++] = 0;
  while (start < end && !isInside(patch, scanline, end - 1)) sampledRow[--end] = 0;
  let x = (scanline.x + Math.imul(start, stepX)) | 0;
  let y = (scanline.y + Math.imul(start, stepY)) | 0;
  let commonBits = -1;
  for (let index = start; index < end; index++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    const sourceIndex = (Math.imul(y >> 16, width) + (x >> 16)) | 0;
    const pixel = interpolatePixel(pixels, sourceIndex, width, (x >> 8) & 0xff, (y >> 8) & 0xff);
    sampledRow[index] = pixel;
    commonBits &= pixel;
  }
  return end - start === length && commonBits >>> 24 === 0xff;
}

function compositeRow(
  patch: Patch,
  scanline: Scanline,
  tilePixels: Int32Array,
  offset: number,
): void {
  const { x, y, stepX, stepY, length } = scanline;
  for (let index = 0; index < length; index++) {
    const pixel = sampledRow[index] ?? 0;
    if (pixel >>> 24 === 0xff) {
      tilePixels[offset + index] = pixel;
    } else if (pixel >>> 24 > 0) {
      const overlay = sharpenAlpha(pixel, patch, x + index * stepX, y + index * stepY);
      const background = tilePixels[offset + index] ?? 0;
      tilePixels[offset + index] = overlay + scalePixel(background, 0xff - (overlay >>> 24));
    }
  }
}

export function interpolatePoint(from: PixelPoint, to: PixelPoint, fraction: number): PixelPoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Resamples `patch` bilinearly and draws it over what `cell` of the tile already shows. */
export function warpCell(patch: Patch, cell: Cell, tilePixels: Int32Array): void {
  const [topLeft, topRight, bottomLeft, bottomRight] = cell.corners;
  const cellRow = sampledRow.subarray(0, cell.size);
  for (let rowIndex = 0; rowIndex < cell.size; rowIndex++) {
    const fraction = (rowIndex + 0.5) / cell.size;
    const offset = (cell.top + rowIndex) * TILE_SIZE_PX + cell.left;
    const start = interpolatePoint(topLeft, bottomLeft, fraction);
    const end = interpolatePoint(topRight, bottomRight, fraction);
    const scanline = createScanline(patch, start, end, cell.size);
    if (sampleRow(patch, scanline)) tilePixels.set(cellRow, offset);
    else compositeRow(patch, scanline, tilePixels, offset);
  }
}
