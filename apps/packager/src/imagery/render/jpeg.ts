import sharp from 'sharp';
import { getBytes, releaseMemory } from '../pixels/patch.ts';
import { ENTRY_SIZE_BYTES, TAG } from '../pixels/tiff-constants.ts';
import {
  type EncodedTile,
  type RenderedTile,
  TILE_PIXEL_COUNT,
  TILE_SIZE_PX,
  type TileAddress,
} from './tile.ts';

/** From quality 90 on, libvips writes a TIFF's JPEG as RGB, at three times the size of YCbCr. */
export const MAX_BATCH_QUALITY = 89;

/** Start of image, and the JFIF 1.01 segment that declares YCbCr with square pixels. */
const JFIF_HEADER = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');
const MARKER_SIZE_BYTES = 2;

/** Larger batches are no faster, and take more memory. */
const BATCH_SIZE = 16;
const RGB_WORD_COUNT = (3 * TILE_PIXEL_COUNT) / 4;

interface Batch {
  tiles: TileAddress[];
  /** The RGB bytes of `tiles`, with room for `BATCH_SIZE` of them. */
  buffer: Int32Array;
}

export interface JpegEncoder {
  /** Copies the pixels, and starts encoding once a batch is full. */
  addTile(tile: RenderedTile): void;
  finish(): Promise<EncodedTile[]>;
}

/** Drops the alpha of each four pixels, which leaves three words. */
function packRgb(pixels: Int32Array, target: Int32Array): void {
  for (let from = 0, to = 0; from < pixels.length; from += 4, to += 3) {
    const second = pixels[from + 1] ?? 0;
    const third = pixels[from + 2] ?? 0;
    target[to] = ((pixels[from] ?? 0) & 0xffffff) | (second << 24);
    target[to + 1] = ((second >> 8) & 0xffff) | (third << 16);
    target[to + 2] = ((third >> 16) & 0xff) | ((pixels[from + 3] ?? 0) << 8);
  }
}

/** Returns the bytes of a tag in a little-endian TIFF, given the size of one of its values. */
function readTagBytes(tiff: Buffer, tag: number, valueSizeBytes: number): Buffer {
  const directoryOffset = tiff.readUInt32LE(4);
  for (let index = 0; index < tiff.readUInt16LE(directoryOffset); index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_SIZE_BYTES;
    if (tiff.readUInt16LE(entryOffset) !== tag) continue;
    const sizeBytes = tiff.readUInt32LE(entryOffset + 4) * valueSizeBytes;
    const offset = sizeBytes > 4 ? tiff.readUInt32LE(entryOffset + 8) : entryOffset + 8;
    return tiff.subarray(offset, offset + sizeBytes);
  }
  throw new Error(`the encoded TIFF has no tag ${tag}`);
}

/**
 * Starting a sharp pipeline costs more than encoding a tile, so all are encoded as the strips of
 * one TIFF, and each is then given the shared tables.
 */
async function encodeBatch({ tiles, buffer }: Batch, quality: number): Promise<EncodedTile[]> {
  const rgb = buffer.subarray(0, tiles.length * RGB_WORD_COUNT);
  const raw = { width: TILE_SIZE_PX, height: tiles.length * TILE_SIZE_PX, channels: 3 } as const;
  const tiff = await sharp(getBytes(rgb), { raw })
    .tiff({ compression: 'jpeg', quality, tileHeight: TILE_SIZE_PX })
    .toBuffer();
  releaseMemory(buffer);
  const tables = readTagBytes(tiff, TAG.jpegTables, 1).subarray(
    MARKER_SIZE_BYTES,
    -MARKER_SIZE_BYTES,
  );
  const offsets = readTagBytes(tiff, TAG.stripOffsets, 4);
  const sizes = readTagBytes(tiff, TAG.stripByteCounts, 4);
  return tiles.map(({ zoom, x, y }, index) => {
    const offset = offsets.readUInt32LE(4 * index);
    const frame = tiff.subarray(offset + MARKER_SIZE_BYTES, offset + sizes.readUInt32LE(4 * index));
    // A copy of its own: a small Buffer shares a pool, all of which a message would carry along.
    const data = new Uint8Array(Buffer.concat([JFIF_HEADER, tables, frame]));
    return { zoom, x, y, format: 'jpeg', data };
  });
}

/** Encodes opaque tiles as ordinary JPEG files. `quality` is at most `MAX_BATCH_QUALITY`. */
export function createJpegEncoder(quality: number): JpegEncoder {
  const encodings: Promise<EncodedTile[]>[] = [];
  let batch: Batch | null = null;

  function flushBatch(): void {
    if (batch !== null) encodings.push(encodeBatch(batch, quality));
    batch = null;
  }

  return {
    addTile(tile) {
      batch ??= { tiles: [], buffer: new Int32Array(BATCH_SIZE * RGB_WORD_COUNT) };
      packRgb(tile.pixels, batch.buffer.subarray(batch.tiles.length * RGB_WORD_COUNT));
      batch.tiles.push(tile);
      if (batch.tiles.length === BATCH_SIZE) flushBatch();
    },
    async finish() {
      flushBatch();
      return (await Promise.all(encodings)).flat();
    },
  };
}
