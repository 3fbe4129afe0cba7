import type { GeoTIFFImage } from 'geotiff';
import { type ColorModel, createStretch, RGBA_COLORS, type ValueRange } from '../pixels/colors.ts';
import type { TiffLayout } from '../pixels/raster.ts';
import {
  EXTRA_SAMPLE,
  PHOTOMETRIC,
  TAG,
  UNSIGNED_SAMPLE_FORMAT,
} from '../pixels/tiff-constants.ts';
import { isConvertedToRgb } from '../pixels/tiff-excerpt.ts';
import { readTag } from './tiff-layout.ts';

const FLOAT_SAMPLE_FORMAT = 3;

async function readAlpha(image: GeoTIFFImage, layout: TiffLayout): Promise<ColorModel['alpha']> {
  const extraSamples = await readTag(image, TAG.extraSamples);
  // An extra band of any other kind, such as near infrared, is not transparency.
  const index = extraSamples.findIndex((kind) => Object.values(EXTRA_SAMPLE).includes(kind));
  if (index < 0) return null;
  const isUnsigned = layout.sampleFormat === UNSIGNED_SAMPLE_FORMAT;
  return {
    band: isConvertedToRgb(layout) ? 3 : layout.bandCount - extraSamples.length + index,
    maximum: isUnsigned ? 2 ** layout.bitsPerSample - 1 : 255,
    isPremultiplied: extraSamples[index] === EXTRA_SAMPLE.premultipliedAlpha,
  };
}

/** GDAL names the colours of bands that are in another order, as a satellite's often are. */
async function readBands(
  image: GeoTIFFImage,
  colorBandCount: number,
): Promise<ColorModel['bands']> {
  if (colorBandCount < 3) return [0, 0, 0];
  const names: unknown[] = [];
  for (let band = 0; band < colorBandCount; band++) {
    names.push((await image.getGDALMetadata(band))?.COLORINTERP);
  }
  const bands: ColorModel['bands'] = [
    names.indexOf('Red'),
    names.indexOf('Green'),
    names.indexOf('Blue'),
  ];
  return bands.includes(-1) ? RGBA_COLORS.bands : bands;
}

/** Returns the file's colour map, or a ramp for grey that is inverted or has under 8 bits. */
async function readPalette(image: GeoTIFFImage, layout: TiffLayout): Promise<Int32Array | null> {
  const length = 2 ** layout.bitsPerSample;
  if (layout.photometric === PHOTOMETRIC.palette) {
    const colorMap = await readTag(image, TAG.colorMap);
    // Entries have 16 bits, but some software writes 8.
    const shift = colorMap.some((value) => value > 0xff) ? 8 : 0;
    const getChannel = (channel: number, index: number): number =>
      ((colorMap[channel * length + index] ?? 0) >> shift) << (8 * channel);
    return Int32Array.from({ length }, (_, index) => {
      return getChannel(0, index) | getChannel(1, index) | getChannel(2, index);
    });
  }
  const isInverted = layout.photometric === PHOTOMETRIC.whiteIsZero;
  if (layout.bandCount > 2 || length > 256 || (length === 256 && !isInverted)) return null;
  return Int32Array.from({ length }, (_, index) => {
    const level = Math.round((index * 255) / (length - 1));
    return (isInverted ? 255 - level : level) * 0x010101;
  });
}

/** A `stretch` spans the whole sample type here. `fitStretch` narrows it to the data. */
export async function readTiffColors(image: GeoTIFFImage, layout: TiffLayout): Promise<ColorModel> {
  const { bitsPerSample, sampleFormat } = layout;
  const alpha = await readAlpha(image, layout);
  const palette = await readPalette(image, layout);
  const noData = image.getGDALNoData();
  const isFloat32 = sampleFormat === FLOAT_SAMPLE_FORMAT && bitsPerSample === 32;
  const isByte = sampleFormat === UNSIGNED_SAMPLE_FORMAT && bitsPerSample === 8;
  const range: ValueRange = [0, 2 ** bitsPerSample - 1];
  return {
    bands: await readBands(image, layout.bandCount - (alpha === null ? 0 : 1)),
    alpha,
    noData: noData !== null && isFloat32 ? Math.fround(noData) : noData,
    palette,
    stretch: isByte || palette !== null ? null : createStretch([range, range, range], 1),
  };
}
