import { createWriteStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { createPatch, getBytes } from '../pixels/patch.ts';
import type { SequentialRaster, TiffRaster } from '../pixels/raster.ts';
import { readPatch } from '../pixels/read-patch.ts';
import { openSequentialImage } from '../pixels/sequential.ts';

export interface StageRowsTask {
  raster: TiffRaster | SequentialRaster;
  /** The rows of a TIFF. A sequential image is always written whole. */
  top: number;
  height: number;
  outputPath: string;
}

export async function stageRows({ raster, top, height, outputPath }: StageRowsTask): Promise<void> {
  if (raster.kind === 'sequential') {
    await (await openSequentialImage(raster)).toFile(outputPath);
    return;
  }
  const patch = createPatch({ left: 0, top, width: raster.width, height });
  await readPatch(raster, patch);
  const file = createWriteStream(outputPath, { flags: 'r+', start: 4 * top * raster.width });
  await finished(file.end(getBytes(patch.pixels)));
}
