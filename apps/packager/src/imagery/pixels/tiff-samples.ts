import { closeSync, openSync } from 'node:fs';
import sharp from 'sharp';
import { getBlockRange, type PixelWindow, releaseMemory, type Samples } from './patch.ts';
import type { TiffLayout } from './raster.ts';
import { COMPRESSION, UNSIGNED_SAMPLE_FORMAT } from './tiff-constants.ts';
import {
  getBlockWindow,
  isConvertedToRgb,
  listBlockIndexes,
  readTiffExcerpt,
  requiresStrips,
} from './tiff-excerpt.ts';

/** Bounds a read's memory. Larger groups save sharp calls, but take longer to page in. */
const GROUP_SIZE_BYTES = 6 * 2 ** 20;

type Decoded = Pick<Samples, 'values' | 'bandCount'>;

/** Returns the decoded size of one block in all bands. */
export function getBlockSizeBytes(layout: TiffLayout): number {
  const pixelSizeBytes = layout.bandCount * Math.ceil(layout.bitsPerSample / 8);
  return layout.blockWidth * layout.blockHeight * pixelSizeBytes;
}

export function isSharpDecodable(layout: TiffLayout): boolean {
  const { bandCount, bitsPerSample } = layout;
  const supportedBitCounts = bandCount === 1 ? [1, 2, 4, 8, 16] : [8, 16];
  return (
    layout.sampleFormat === UNSIGNED_SAMPLE_FORMAT &&
    supportedBitCounts.includes(bitsPerSample) &&
    ([1, 3, 4].includes(bandCount) || isConvertedToRgb(layout)) &&
    layout.planeCount === 1 &&
    ![COMPRESSION.lerc, COMPRESSION.zstd].includes(layout.compression)
  );
}

async function decodeWithSharp(file: Uint8Array, layout: TiffLayout): Promise<Decoded> {
  const is16Bit = layout.bitsPerSample === 16;
  const [greySpace, colorSpace] = is16Bit ? ['grey16', 'rgb16'] : ['b-w', 'srgb'];
  const { data, info } = await sharp(file, { failOn: 'error', limitInputPixels: false })
    .toColourspace(layout.bandCount === 1 ? greySpace : colorSpace)
    .raw({ depth: is16Bit ? 'ushort' : 'uchar' })
    .toUint8Array();
  const bandCount = info.channels;
  if (is16Bit) {
    return { values: new Uint16Array(data.buffer, data.byteOffset, data.length / 2), bandCount };
  }
  // sharp scales samples of 1, 2 and 4 bits to the range of a byte.
  const shift = 8 - layout.bitsPerSample;
  if (shift > 0) {
    for (let index = 0; index < data.length; index++) data[index] = (data[index] ?? 0) >> shift;
  }
  return { values: data, bandCount };
}

/** Several times slower than sharp, but reads any number of bands and any sample type. */
async function decodeWithGeotiff(file: Uint8Array, layout: TiffLayout): Promise<Decoded> {
  const { fromArrayBuffer } = await import('geotiff');
  const image = await (await fromArrayBuffer(file.buffer as ArrayBuffer)).getImage();
  return { values: await image.readRasters({ interleave: true }), bandCount: layout.bandCount };
}

/** Splits `range` into groups of blocks that are small enough, leaving out empty blocks. */
function groupBlocks(layout: TiffLayout, range: PixelWindow): PixelWindow[] {
  const hasData = listBlockIndexes(layout, range).map((index) => layout.blockSizes[index] !== 0);
  if (!hasData.includes(true)) return [];
  const blockCount = range.width * range.height;
  const isSmall = blockCount * getBlockSizeBytes(layout) <= GROUP_SIZE_BYTES;
  const isTooWide = range.width > 1 && requiresStrips(layout);
  if (blockCount === 1 || (isSmall && !isTooWide && !hasData.includes(false))) return [range];
  const isSplitByRow = range.height > 1 && !isTooWide;
  const [start, size] = isSplitByRow ? (['top', 'height'] as const) : (['left', 'width'] as const);
  const half = Math.floor(range[size] / 2);
  return [
    { ...range, [size]: half },
    { ...range, [start]: range[start] + half, [size]: range[size] - half },
  ].flatMap((part) => groupBlocks(layout, part));
}

/**
 * Yields the samples of all blocks that `window` touches, so they reach beyond it. Their values
 * last until the next ones are requested.
 */
export async function* readTiffSamples(
  path: string,
  layout: TiffLayout,
  window: PixelWindow,
): AsyncGenerator<Samples> {
  const decode = isSharpDecodable(layout) ? decodeWithSharp : decodeWithGeotiff;
  const range = getBlockRange(window, layout.blockWidth, layout.blockHeight);
  const fd = openSync(path, 'r');
  try {
    for (const group of groupBlocks(layout, range)) {
      const file = readTiffExcerpt(fd, layout, group);
      const decoded = await decode(file, layout);
      yield { ...getBlockWindow(layout, group), ...decoded };
      releaseMemory(file);
      releaseMemory(decoded.values);
    }
  } finally {
    closeSync(fd);
  }
}
