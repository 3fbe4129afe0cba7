import sharp from 'sharp';
import { createFileError } from '../errors.ts';
import { RGBA_COLORS } from '../pixels/colors.ts';
import { selectCrs } from './crs.ts';
import { readSidecarCrs, readSidecarTransform } from './sidecars.ts';
import type { Source, SourceOptions } from './source.ts';

/** Some encodings can only be decoded whole, at up to 8 bytes a pixel. */
const MAX_WHOLE_PIXEL_COUNT = 80_000_000;

/** `entry` is the image when `path` is a ZIP archive. */
export async function describeImage(
  path: string,
  entry: { name: string; bytes: Uint8Array } | null,
): Promise<Pick<Source, 'raster' | 'coverage' | 'isPhotographic'>> {
  const image = sharp(entry?.bytes ?? path, { limitInputPixels: false, unlimited: true });
  const { width, height, format, isProgressive } = await image.metadata();
  if ((isProgressive || format === 'webp') && width * height > MAX_WHOLE_PIXEL_COUNT) {
    const problem =
      'is too large to read as a progressive, interlaced or WebP image. Save it as a GeoTIFF.';
    throw createFileError('unsupportedFormat', path, problem);
  }
  const entryName = entry?.name ?? null;
  return {
    raster: { kind: 'sequential', path, entryName, width, height, colors: RGBA_COLORS },
    coverage: null,
    isPhotographic: format === 'jpeg' ? true : null,
  };
}

/** Opens a PNG, JPEG or WebP image with a world file. */
export async function openImage(path: string, options: SourceOptions): Promise<Source[]> {
  const image = await describeImage(path, null);
  const transform = await readSidecarTransform(path);
  return [{ ...image, transform, crs: selectCrs(path, await readSidecarCrs(path), options) }];
}
