import { closeSync, openSync, readSync } from 'node:fs';
import { guardRead } from '../errors.ts';
import { type ColorModel, drawSamples, RGBA_COLORS } from './colors.ts';
import { createPatch, intersectWindows, type Patch, type PixelWindow } from './patch.ts';
import type { Raster, SequentialRaster, StagedRaster, TiffRaster } from './raster.ts';
import { openSequentialImage } from './sequential.ts';
import { readTiffSamples } from './tiff-samples.ts';
import { drawTileTable } from './tile-table.ts';

const MASK_COLORS: ColorModel = { ...RGBA_COLORS, bands: [0, 0, 0], alpha: null, noData: 0 };

async function drawTiff(raster: TiffRaster, window: PixelWindow, patch: Patch): Promise<void> {
  for await (const samples of readTiffSamples(raster.path, raster.layout, window)) {
    drawSamples(samples, raster.colors, window, patch);
  }
  if (raster.maskLayout === null) return;
  const mask = createPatch(patch);
  for await (const samples of readTiffSamples(raster.path, raster.maskLayout, window)) {
    drawSamples(samples, MASK_COLORS, window, mask);
  }
  for (let index = 0; index < mask.pixels.length; index++) {
    if (mask.pixels[index] === 0) patch.pixels[index] = 0;
  }
}

async function drawSequential(
  raster: SequentialRaster,
  window: PixelWindow,
  patch: Patch,
): Promise<void> {
  const values = await (await openSequentialImage(raster)).extract(window).raw().toBuffer();
  drawSamples({ ...window, values, bandCount: 4 }, raster.colors, window, patch);
}

function drawStaged(raster: StagedRaster, window: PixelWindow, patch: Patch): void {
  const values = Buffer.alloc(4 * window.width);
  const fd = openSync(raster.path, 'r');
  try {
    for (let top = window.top; top < window.top + window.height; top++) {
      const position = raster.headerSizeBytes + 4 * (top * raster.width + window.left);
      readSync(fd, values, { position });
      drawSamples(
        { ...window, top, height: 1, values, bandCount: 4 },
        raster.colors,
        window,
        patch,
      );
    }
  } finally {
    closeSync(fd);
  }
}

/** Fills a transparent `patch` from `raster`. What lies outside the raster stays transparent. */
export async function readPatch(raster: Raster, patch: Patch): Promise<void> {
  const { width, height } = raster;
  const window = intersectWindows(patch, { left: 0, top: 0, width, height });
  if (window === null) return;
  await guardRead(raster.path, async () => {
    switch (raster.kind) {
      case 'tiff':
        return drawTiff(raster, window, patch);
      case 'sequential':
        return drawSequential(raster, window, patch);
      case 'tileTable':
        return drawTileTable(raster, window, patch);
      case 'staged':
        return drawStaged(raster, window, patch);
    }
  });
}
