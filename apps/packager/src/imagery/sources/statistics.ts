import { guardRead } from '../errors.ts';
import { createStretch, type Stretch, type ValueRange } from '../pixels/colors.ts';
import { createPatch, intersectWindows, type PixelWindow } from '../pixels/patch.ts';
import type { Raster, TiffRaster } from '../pixels/raster.ts';
import { readPatch } from '../pixels/read-patch.ts';
import { readTiffSamples } from '../pixels/tiff-samples.ts';
import type { Source } from './source.ts';

const SAMPLE_SIZE_PX = 128;
const STRETCH_GRID_SIZE = 7;
const STRETCH_VALUE_COUNT = 100_000;
/** The share of values that a stretch clips at each end. */
const CLIPPED_FRACTION = 0.005;
/** Sensors record linear light, which looks dark until its median is raised to about this. */
const MEDIAN_BRIGHTNESS = 0.35;
const MIN_GAMMA = 0.45;

/** In an aerial photograph under a third of neighbouring pixels are equal; in a drawn map, most. */
const MAX_PHOTOGRAPH_FLATNESS = 0.6;
/** How far into a sequential image sampling may decode. */
const MAX_SEQUENTIAL_PIXEL_COUNT = 16_000_000;

function listSampleWindows(area: PixelWindow, gridSize: number): PixelWindow[] {
  const getStart = (start: number, size: number, index: number): number =>
    Math.round(start + ((index + 0.5) * size) / gridSize - SAMPLE_SIZE_PX / 2);
  return Array.from({ length: gridSize ** 2 }, (_, index) => {
    const left = getStart(area.left, area.width, index % gridSize);
    const top = getStart(area.top, area.height, Math.floor(index / gridSize));
    return (
      intersectWindows({ left, top, width: SAMPLE_SIZE_PX, height: SAMPLE_SIZE_PX }, area) ?? area
    );
  });
}

/** Returns about `valueCount` colours, leaving out transparent ones and any collar of zeros. */
async function sampleColors(raster: TiffRaster, valueCount: number): Promise<number[][]> {
  const { path, width, height, layout } = raster;
  const { bands, alpha, noData } = raster.colors;
  // Strips are decoded across their whole width, so one column of windows samples all of it.
  const windows = listSampleWindows({ left: 0, top: 0, width, height }, STRETCH_GRID_SIZE).filter(
    (_, index) => layout.isTiled || index % STRETCH_GRID_SIZE === 0,
  );
  const colors: number[][] = [];
  for (const window of windows) {
    for await (const samples of readTiffSamples(path, layout, window)) {
      const { values, bandCount } = samples;
      const pixelCount = samples.width * samples.height;
      const step = Math.max(1, (pixelCount * windows.length) / valueCount);
      for (let position = 0; position < pixelCount; position += step) {
        const index = Math.floor(position) * bandCount;
        const color = bands.map((band) => values[index + band] ?? NaN);
        const isBlank = color.every((value) => value === noData || value === 0);
        const isTransparent = alpha !== null && values[index + alpha.band] === 0;
        if (!isBlank && !isTransparent && color.every(Number.isFinite)) colors.push(color);
      }
    }
  }
  return colors;
}

function measureChannel(
  colors: number[][],
  channel: number,
): { range: ValueRange; median: number } {
  const values = Float64Array.from(colors, (color) => color[channel] ?? 0).sort();
  const clippedCount = Math.floor(values.length * CLIPPED_FRACTION);
  const minimum = values[clippedCount] ?? 0;
  const maximum = values.at(-1 - clippedCount) ?? 0;
  const range: ValueRange = maximum > minimum ? [minimum, maximum] : [minimum - 1, minimum + 1];
  return { range, median: values[values.length >> 1] ?? 0 };
}

function calculateStretch(colors: number[][]): Stretch {
  const { range, median } = measureChannel(colors, 1);
  const medianFraction = (median - range[0]) / (range[1] - range[0]);
  const gamma =
    medianFraction < MEDIAN_BRIGHTNESS ? Math.log(MEDIAN_BRIGHTNESS) / Math.log(medianFraction) : 1;
  return createStretch(
    [measureChannel(colors, 0).range, range, measureChannel(colors, 2).range],
    Math.max(MIN_GAMMA, gamma),
  );
}

/** Rasters with the same kind of samples share one stretch, or a mosaic would show its seams. */
export async function fitStretch(rasters: Raster[]): Promise<void> {
  const groups = Map.groupBy(
    rasters.filter(
      (raster): raster is TiffRaster => raster.kind === 'tiff' && raster.colors.stretch !== null,
    ),
    ({ layout }) => `${layout.sampleFormat} ${layout.bitsPerSample} ${layout.bandCount}`,
  );
  for (const group of groups.values()) {
    const samples: number[][][] = [];
    for (const raster of group) {
      const valueCount = STRETCH_VALUE_COUNT / group.length;
      samples.push(await guardRead(raster.path, () => sampleColors(raster, valueCount)));
    }
    const colors = samples.flat();
    if (colors.length === 0) continue;
    const stretch = calculateStretch(colors);
    for (const raster of group) raster.colors.stretch = stretch;
  }
}

function listFlatnessWindows({ raster, coverage }: Source): PixelWindow[] {
  const { width, height } = raster;
  if (raster.kind !== 'sequential') {
    return listSampleWindows(coverage?.[0] ?? { left: 0, top: 0, width, height }, 3);
  }
  const top = Math.floor(Math.min(height / 3, MAX_SEQUENTIAL_PIXEL_COUNT / width));
  return [{ left: 0, top, width, height: Math.min(SAMPLE_SIZE_PX, height - top) }];
}

/** Tells a photograph from line work and flat colours. A single colour, such as a collar, tells nothing. */
export async function detectPhotograph(source: Source): Promise<boolean> {
  const patches = listFlatnessWindows(source).map(createPatch);
  await Promise.all(patches.map((patch) => readPatch(source.raster, patch)));
  let pairCount = 0;
  let equalPairCount = 0;
  for (const { pixels } of patches) {
    if (pixels.every((pixel) => pixel === pixels[0])) continue;
    for (let index = 1; index < pixels.length; index++) {
      if (pixels[index] === 0) continue;
      pairCount++;
      if (pixels[index] === pixels[index - 1]) equalPairCount++;
    }
  }
  return equalPairCount < MAX_PHOTOGRAPH_FLATNESS * pairCount;
}
