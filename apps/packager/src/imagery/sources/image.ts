import sharp from 'sharp';
import { RGBA_COLORS } from '../pixels/colors.ts';
import { selectCrs } from './crs.ts';
import { readSidecarCrs, readSidecarTransform } from './sidecars.ts';
import type { Source, SourceOptions } from './source.ts';

/** `entry` is the image when `path` is a ZIP archive. */
export async function describeImage(
  path: string,
  entry: { name: string; bytes: Uint8Array } | null,
): Promise<Pick<Source, 'raster' | 'coverage' | 'isPhotographic'>> {
  const image = sharp(entry?.bytes ?? path, { limitInputPixels: false, unlimited: true });
  const { width, height, format } = await image.metadata();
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
