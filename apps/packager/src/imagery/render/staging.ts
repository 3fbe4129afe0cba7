import { writeFile } from 'node:fs/promises';
import { type ColorModel, RGBA_COLORS } from '../pixels/colors.ts';
import type { Raster, StagedRaster } from '../pixels/raster.ts';
import type { StageRowsTask } from './stage-rows.ts';

/** Up to this size, decoding whole rows again for each metatile is faster than staging them. */
const MAX_UNSTAGED_PIXEL_COUNT = 32_000_000;
const TASK_PIXEL_COUNT = 4_000_000;

/** sharp writes a `.v` file as libvips' header and then the raw rows. */
const VIPS_HEADER_SIZE_BYTES = 64;

const PREMULTIPLIED_COLORS: ColorModel = {
  ...RGBA_COLORS,
  alpha: { band: 3, maximum: 255, isPremultiplied: true },
};

export interface Staging {
  raster: StagedRaster;
  /** These write the staged raster, in any order. */
  tasks: StageRowsTask[];
}

/**
 * A large raster without tiles is decoded once into a file of 4 bytes a pixel, from which a window
 * costs the same anywhere. Returns null for a raster that is read in place.
 */
export async function prepareStaging(raster: Raster, pathStem: string): Promise<Staging | null> {
  const { width, height } = raster;
  if (width * height <= MAX_UNSTAGED_PIXEL_COUNT) return null;
  const staged = { kind: 'staged', width, height } as const;
  if (raster.kind === 'sequential') {
    const path = `${pathStem}.v`;
    return {
      raster: { ...staged, path, headerSizeBytes: VIPS_HEADER_SIZE_BYTES, colors: raster.colors },
      tasks: [{ raster, top: 0, height, outputPath: path }],
    };
  }
  if (raster.kind !== 'tiff' || raster.layout.isTiled) return null;
  const path = `${pathStem}.rgba`;
  await writeFile(path, '');
  const { blockHeight } = raster.layout;
  const rowCount = blockHeight * Math.ceil(TASK_PIXEL_COUNT / (width * blockHeight));
  return {
    raster: { ...staged, path, headerSizeBytes: 0, colors: PREMULTIPLIED_COLORS },
    tasks: Array.from({ length: Math.ceil(height / rowCount) }, (_, index) => {
      const top = index * rowCount;
      return { raster, top, height: Math.min(rowCount, height - top), outputPath: path };
    }),
  };
}
