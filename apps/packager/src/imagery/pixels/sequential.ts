import sharp, { type Sharp } from 'sharp';
import type { SequentialRaster } from './raster.ts';

/** Returns a pipeline that decodes the image to 8-bit RGBA, a few rows at a time. */
export async function openSequentialImage({
  path,
  entryName,
}: Pick<SequentialRaster, 'path' | 'entryName'>): Promise<Sharp> {
  // Imported on demand, because each worker would load the ZIP reader at start-up.
  const input =
    entryName === null ? path : await (await import('./archive.ts')).readEntry(path, entryName);
  return sharp(input, { failOn: 'error', limitInputPixels: false, unlimited: true })
    .toColourspace('srgb')
    .ensureAlpha();
}
