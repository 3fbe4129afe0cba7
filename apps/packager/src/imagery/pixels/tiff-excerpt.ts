import { readSync } from 'node:fs';
import type { PixelWindow } from './patch.ts';
import type { TiffLayout } from './raster.ts';
import { COMPRESSION, ENTRY_SIZE_BYTES, EXTRA_SAMPLE, PHOTOMETRIC, TAG } from './tiff-constants.ts';

const HEADER_SIZE_BYTES = 8;
const FIELD_TYPE = { long: 4, undefined: 7 };

type Tags = Map<number, number[] | Uint8Array>;

/** Whether decoding converts the stored values to RGB. All others are returned as stored. */
export function isConvertedToRgb({ photometric }: TiffLayout): boolean {
  return [PHOTOMETRIC.cmyk, PHOTOMETRIC.yCbCr, PHOTOMETRIC.cieLab].includes(photometric);
}

/** libvips decodes JPEG with four bands only from strips, as which one column of tiles can pass. */
export function requiresStrips({ compression, bandCount }: TiffLayout): boolean {
  return compression === COMPRESSION.jpeg && bandCount === 4;
}

/** Returns the indexes of the blocks in `range`, in the order in which TIFF lists them. */
export function listBlockIndexes(layout: TiffLayout, range: PixelWindow): number[] {
  const columnCount = Math.ceil(layout.width / layout.blockWidth);
  const rowCount = Math.ceil(layout.height / layout.blockHeight);
  const indexes: number[] = [];
  for (let plane = 0; plane < layout.planeCount; plane++) {
    for (let row = range.top; row < range.top + range.height; row++) {
      for (let column = range.left; column < range.left + range.width; column++) {
        indexes.push((plane * rowCount + row) * columnCount + column);
      }
    }
  }
  return indexes;
}

/** Returns the pixels that the blocks in `range` hold. Tiles, unlike strips, pad the image's edges. */
export function getBlockWindow(layout: TiffLayout, range: PixelWindow): PixelWindow {
  const left = range.left * layout.blockWidth;
  const top = range.top * layout.blockHeight;
  const height = Math.min(
    range.height * layout.blockHeight,
    layout.isTiled ? Infinity : layout.height - top,
  );
  return { left, top, width: range.width * layout.blockWidth, height };
}

/** Declares plain grey or RGB, so that no decoder applies a palette or divides by alpha. */
function getPhotometric(layout: TiffLayout): number {
  if (isConvertedToRgb(layout)) return layout.photometric;
  return layout.bandCount >= 3 ? PHOTOMETRIC.rgb : PHOTOMETRIC.blackIsZero;
}

function createTags(
  layout: TiffLayout,
  size: PixelWindow,
  offsets: number[],
  sizes: number[],
): Tags {
  const repeatForBands = (value: number): number[] => Array<number>(layout.bandCount).fill(value);
  const tags: Tags = new Map([
    ...layout.codecTags,
    [TAG.imageWidth, [size.width]],
    [TAG.imageLength, [size.height]],
    [TAG.bitsPerSample, repeatForBands(layout.bitsPerSample)],
    [TAG.sampleFormat, repeatForBands(layout.sampleFormat)],
    [TAG.compression, [layout.compression]],
    [TAG.photometric, [getPhotometric(layout)]],
    [TAG.samplesPerPixel, [layout.bandCount]],
    [TAG.planarConfiguration, [layout.planeCount > 1 ? 2 : 1]],
  ]);
  if (layout.bandCount === 4 && !isConvertedToRgb(layout)) {
    tags.set(TAG.extraSamples, [EXTRA_SAMPLE.alpha]);
  }
  if (layout.isTiled && !requiresStrips(layout)) {
    tags.set(TAG.tileWidth, [layout.blockWidth]).set(TAG.tileLength, [layout.blockHeight]);
    return tags.set(TAG.tileOffsets, offsets).set(TAG.tileByteCounts, sizes);
  }
  tags.set(TAG.rowsPerStrip, [layout.blockHeight]);
  return tags.set(TAG.stripOffsets, offsets).set(TAG.stripByteCounts, sizes);
}

function getValueSizeBytes(value: number[] | Uint8Array): number {
  return Array.isArray(value) ? 4 * value.length : value.length;
}

/** Returns a file that has its header and directory, and room for blocks before `directoryOffset`. */
function createFile(tags: Tags, directoryOffset: number, isLittleEndian: boolean): Uint8Array {
  let valueOffset = directoryOffset + 2 + tags.size * ENTRY_SIZE_BYTES + 4;
  const valueSizeBytes = [...tags.values()].reduce(
    (sum, value) => sum + getValueSizeBytes(value),
    0,
  );
  const file = new Uint8Array(valueOffset + valueSizeBytes);
  const view = new DataView(file.buffer);
  view.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d);
  view.setUint16(2, 42, isLittleEndian);
  view.setUint32(4, directoryOffset, isLittleEndian);
  view.setUint16(directoryOffset, tags.size, isLittleEndian);
  const sortedTags = [...tags].sort(([first], [second]) => first - second);
  for (const [entryIndex, [tag, value]] of sortedTags.entries()) {
    const entryOffset = directoryOffset + 2 + entryIndex * ENTRY_SIZE_BYTES;
    const type = Array.isArray(value) ? FIELD_TYPE.long : FIELD_TYPE.undefined;
    view.setUint16(entryOffset, tag, isLittleEndian);
    view.setUint16(entryOffset + 2, type, isLittleEndian);
    view.setUint32(entryOffset + 4, value.length, isLittleEndian);
    // An entry holds a value of up to 4 bytes itself, and otherwise the value's offset.
    let offset = entryOffset + 8;
    if (getValueSizeBytes(value) > 4) {
      view.setUint32(offset, valueOffset, isLittleEndian);
      offset = valueOffset;
      valueOffset += getValueSizeBytes(value);
    }
    if (Array.isArray(value)) {
      value.forEach((number, index) => view.setUint32(offset + 4 * index, number, isLittleEndian));
    } else {
      file.set(value, offset);
    }
  }
  return file;
}

/**
 * Returns a small TIFF that holds the blocks in `range`, still compressed. Decoding it costs the
 * same wherever the blocks lie in the source, and however large that is.
 */
export function readTiffExcerpt(fd: number, layout: TiffLayout, range: PixelWindow): Uint8Array {
  let end = HEADER_SIZE_BYTES;
  const blocks = listBlockIndexes(layout, range).map((index) => {
    const length = layout.blockSizes[index] ?? 0;
    end += length;
    return { offset: end - length, length, position: layout.blockOffsets[index] };
  });
  const offsets = blocks.map(({ offset }) => offset);
  const sizes = blocks.map(({ length }) => length);
  const tags = createTags(layout, getBlockWindow(layout, range), offsets, sizes);
  const file = createFile(tags, end + (end % 2), layout.isLittleEndian);
  for (const block of blocks) readSync(fd, file, block);
  return file;
}
