import { open } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type * as geotiff from 'geotiff';

// The ES module build imports node:http, whose exports then load all of undici: 0.1 s of start-up.
const { GeoTIFF }: typeof geotiff = createRequire(import.meta.url)('geotiff');

/** Holds the offsets of 8 million blocks. */
const MAX_TAG_SIZE_BYTES = 64 * 2 ** 20;

interface Slice {
  offset: number;
  length: number;
}

/**
 * Opens the tags of a TIFF for `read`. geotiff.js's own file source allocates whatever size a
 * damaged tag declares, and pads the file with zeros.
 */
export async function withTiff<T>(
  path: string,
  read: (tiff: geotiff.GeoTIFF) => Promise<T>,
): Promise<T> {
  await using file = await open(path);
  const { size: fileSize } = await file.stat();

  async function readSlice({ offset, length }: Slice): Promise<ArrayBuffer> {
    if (offset > fileSize || length > MAX_TAG_SIZE_BYTES) {
      throw new RangeError(`a tag has ${length} bytes at offset ${offset} of ${fileSize}`);
    }
    const bytes = new Uint8Array(Math.min(length, fileSize - offset));
    await file.read(bytes, { position: offset });
    return bytes.buffer;
  }

  const tiff = await GeoTIFF.fromSource({
    fileSize,
    fetch: (slices) => Promise.all(slices.map(readSlice)),
    fetchSlice: async (slice) => ({ ...slice, data: await readSlice(slice) }),
    close: () => file.close(),
  });
  // Loaded on demand, the block offsets of a big-endian file come out with swapped bytes.
  tiff.parser.eager = true;
  return await read(tiff);
}
