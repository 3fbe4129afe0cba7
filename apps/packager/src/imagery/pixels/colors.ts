import { intersectWindows, type Patch, type PixelWindow, type Samples } from './patch.ts';

export type ValueRange = [minimum: number, maximum: number];

export interface Stretch {
  /** For each colour band, the values that become 0 and 255. */
  ranges: [ValueRange, ValueRange, ValueRange];
  /** The brightness at evenly spaced values of a range. */
  curve: Uint8Array;
}

export interface ColorModel {
  /** The indexes of the red, green and blue bands. A grey or palette image repeats one index. */
  bands: [number, number, number];
  /** `maximum` is the value that means opaque. */
  alpha: { band: number; maximum: number; isPremultiplied: boolean } | null;
  /** A pixel is transparent when all three colour bands have this value. */
  noData: number | null;
  /** RGB by value, with red in the lowest byte. */
  palette: Int32Array | null;
  /** Null for 8-bit colour. */
  stretch: Stretch | null;
}

export const RGBA_COLORS: ColorModel = {
  bands: [0, 1, 2],
  alpha: { band: 3, maximum: 255, isPremultiplied: false },
  noData: null,
  palette: null,
  stretch: null,
};

const OPAQUE = 0xff << 24;
const CURVE_LENGTH = 4096;

/** Multiplies all four channels by `weight` / 255, two at a time. */
export function scalePixel(pixel: number, weight: number): number {
  const factor = weight + (weight >> 7);
  const redBlue = Math.imul(pixel & 0xff00ff, factor) + 0x800080;
  const greenAlpha = Math.imul((pixel >>> 8) & 0xff00ff, factor) + 0x800080;
  return ((redBlue >>> 8) & 0xff00ff) | (greenAlpha & 0xff00ff00);
}

/** Returns premultiplied `rgb`. */
function applyAlpha(rgb: number, alpha: number): number {
  return (scalePixel(rgb, alpha) & 0xffffff) | (alpha << 24);
}

/** Scales a premultiplied pixel, which is not transparent, to another alpha. */
export function replaceAlpha(pixel: number, alpha: number): number {
  const factor = alpha / (pixel >>> 24);
  const red = Math.min(alpha, Math.round((pixel & 0xff) * factor));
  const green = Math.min(alpha, Math.round(((pixel >> 8) & 0xff) * factor));
  const blue = Math.min(alpha, Math.round(((pixel >> 16) & 0xff) * factor));
  return red | (green << 8) | (blue << 16) | (alpha << 24);
}

/** A `gamma` below 1 brightens the dark values. */
export function createStretch(ranges: Stretch['ranges'], gamma: number): Stretch {
  const curve = Uint8Array.from({ length: CURVE_LENGTH }, (_, index) =>
    Math.round(255 * (index / (CURVE_LENGTH - 1)) ** gamma),
  );
  return { ranges, curve };
}

function stretchValue(value: number, range: ValueRange, curve: Uint8Array): number {
  const fraction = Math.max(0, Math.min(1, (value - range[0]) / (range[1] - range[0])));
  return curve[Math.round(fraction * (CURVE_LENGTH - 1))] ?? 0;
}

function convertRow(samples: Samples, start: number, colors: ColorModel, row: Int32Array): void {
  const { values, bandCount } = samples;
  const { alpha, noData, palette, stretch } = colors;
  const [redBand, greenBand, blueBand] = colors.bands;
  const { length } = row;
  for (let x = 0, index = start; x < length; x++, index += bandCount) {
    const red = values[index + redBand] ?? 0;
    const green = values[index + greenBand] ?? 0;
    const blue = values[index + blueBand] ?? 0;
    if (noData !== null && red === noData && green === noData && blue === noData) continue;
    let rgb: number;
    if (palette !== null) {
      rgb = palette[red] ?? 0;
    } else if (stretch !== null) {
      if (Number.isNaN(red)) continue;
      rgb =
        stretchValue(red, stretch.ranges[0], stretch.curve) |
        (stretchValue(green, stretch.ranges[1], stretch.curve) << 8) |
        (stretchValue(blue, stretch.ranges[2], stretch.curve) << 16);
    } else {
      rgb = red | (green << 8) | (blue << 16);
    }
    const alphaValue = alpha === null ? 0 : (values[index + alpha.band] ?? 0);
    if (alpha === null || alphaValue >= alpha.maximum) {
      row[x] = rgb | OPAQUE;
    } else if (alphaValue > 0) {
      const opacity = Math.round((alphaValue * 255) / alpha.maximum);
      row[x] = alpha.isPremultiplied ? rgb | (opacity << 24) : applyAlpha(rgb, opacity);
    }
  }
}

/** Whether the samples start with red, green and blue bytes, and any alpha follows them. */
function isByteRgb({ bands, alpha, palette, stretch }: ColorModel): boolean {
  const isAlphaFourth = alpha === null || alpha.band === 3;
  return palette === null && stretch === null && bands.join() === '0,1,2' && isAlphaFourth;
}

/** Copies each pixel's first four bytes, or its three with an opaque alpha, in one read. */
function copyWords(
  view: DataView,
  start: number,
  bandCount: number,
  hasAlpha: boolean,
  row: Int32Array,
): void {
  const alphaBits = hasAlpha ? 0 : OPAQUE;
  const lastX = row.length - 1;
  let index = start;
  for (let x = 0; x < lastX; x++, index += bandCount) {
    row[x] = view.getInt32(index, true) | alphaBits;
  }
  // A word at the last of three-band samples would overrun them.
  const alpha = hasAlpha ? view.getUint8(index + 3) : 0xff;
  row[lastX] = view.getUint16(index, true) | (view.getUint8(index + 2) << 16) | (alpha << 24);
}

/** Clears the nodata pixels of `row`, and premultiplies the others. */
function applyTransparency({ noData, alpha }: ColorModel, row: Int32Array): void {
  const noDataRgb = noData === null ? -1 : noData * 0x010101;
  const isPremultiplied = alpha?.isPremultiplied === true;
  for (let x = 0; x < row.length; x++) {
    const pixel = row[x] ?? 0;
    const rgb = pixel & 0xffffff;
    if (rgb === noDataRgb) row[x] = 0;
    else if (pixel >>> 24 < 0xff && !isPremultiplied) row[x] = applyAlpha(rgb, pixel >>> 24);
  }
}

/** Converts the part of `samples` in `window` into `patch`, which must be transparent there. */
export function drawSamples(
  samples: Samples,
  colors: ColorModel,
  window: PixelWindow,
  patch: Patch,
): void {
  const overlap = intersectWindows(samples, window);
  if (overlap === null) return;
  const { values, bandCount } = samples;
  // Nearly all imagery is byte RGB, which converts to the same result at a fraction of the cost.
  const view = isByteRgb(colors)
    ? new DataView(values.buffer, values.byteOffset, values.byteLength)
    : null;
  for (let y = overlap.top; y < overlap.top + overlap.height; y++) {
    const sourceIndex = (y - samples.top) * samples.width + overlap.left - samples.left;
    const targetIndex = (y - patch.top) * patch.width + overlap.left - patch.left;
    const row = patch.pixels.subarray(targetIndex, targetIndex + overlap.width);
    if (view === null) {
      convertRow(samples, sourceIndex * bandCount, colors, row);
    } else {
      copyWords(view, sourceIndex * bandCount, bandCount, colors.alpha !== null, row);
      if (colors.alpha !== null || colors.noData !== null) applyTransparency(colors, row);
    }
  }
}
