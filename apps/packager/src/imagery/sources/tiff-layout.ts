import { stat } from 'node:fs/promises';
import type { GeoTIFFImage } from 'geotiff';
import { createFileError } from '../errors.ts';
import type { TiffLayout } from '../pixels/raster.ts';
import { COMPRESSION, PHOTOMETRIC, TAG } from '../pixels/tiff-constants.ts';
import { isSharpDecodable } from '../pixels/tiff-samples.ts';

const CODEC_TAGS = [
  TAG.fillOrder,
  TAG.t4Options,
  TAG.t6Options,
  TAG.predictor,
  TAG.jpegTables,
  TAG.yCbCrSubSampling,
  TAG.lercParameters,
];

/** Far above any real image. These bound the tables that are built from a damaged header. */
const MAX_SIDE_PX = 4_000_000;
const MAX_BAND_COUNT = 1000;
const MAX_BITS_PER_SAMPLE = 64;

/** Returns a numeric tag's values, or none when the tag is absent. */
export async function readTag(image: GeoTIFFImage, tag: number): Promise<number[]> {
  const value: number | ArrayLike<number> | undefined = await image.fileDirectory.loadValue(tag);
  return typeof value === 'number' ? [value] : Array.from(value ?? [], Number);
}

function createSharedArray(values: number[]): Float64Array {
  const array = new Float64Array(new SharedArrayBuffer(8 * values.length));
  array.set(values);
  return array;
}

/** Without compression each row can be read alone, however tall the file's strips are. */
function splitIntoRows(layout: TiffLayout): TiffLayout {
  const { width, height, blockHeight, planeCount, bandCount, bitsPerSample } = layout;
  const rowSizeBytes = Math.ceil((width * (bandCount / planeCount) * bitsPerSample) / 8);
  const stripCount = Math.ceil(height / blockHeight);
  const offsets: number[] = [];
  const sizes: number[] = [];
  for (let plane = 0; plane < planeCount; plane++) {
    for (let row = 0; row < height; row++) {
      const strip = plane * stripCount + Math.floor(row / blockHeight);
      offsets.push((layout.blockOffsets[strip] ?? 0) + (row % blockHeight) * rowSizeBytes);
      sizes.push(layout.blockSizes[strip] === 0 ? 0 : rowSizeBytes);
    }
  }
  const [blockOffsets, blockSizes] = [createSharedArray(offsets), createSharedArray(sizes)];
  return { ...layout, blockHeight: 1, blockOffsets, blockSizes };
}

/** Throws a `RangeError`, which `guardRead` reports as a damaged file. */
function assertConsistent(layout: TiffLayout): void {
  for (const [name, maximum] of [
    ['width', MAX_SIDE_PX],
    ['height', MAX_SIDE_PX],
    ['blockWidth', MAX_SIDE_PX],
    ['blockHeight', MAX_SIDE_PX],
    ['bandCount', MAX_BAND_COUNT],
    ['bitsPerSample', MAX_BITS_PER_SAMPLE],
  ] as const) {
    const value = layout[name];
    if (Number.isInteger(value) && value >= 1 && value <= maximum) continue;
    throw new RangeError(`${name} must be from 1 to ${maximum}, received ${value}`);
  }
  const { width, height, blockWidth, blockHeight, planeCount, blockOffsets, blockSizes } = layout;
  const expected = Math.ceil(width / blockWidth) * Math.ceil(height / blockHeight) * planeCount;
  const blockCount = Math.min(blockOffsets.length, blockSizes.length);
  if (blockCount < expected) {
    throw new RangeError(`the image needs ${expected} blocks, received ${blockCount}`);
  }
}

async function assertComplete(path: string, layout: TiffLayout): Promise<void> {
  const { size } = await stat(path);
  const { blockOffsets, blockSizes } = layout;
  if (blockOffsets.some((offset, index) => offset + (blockSizes[index] ?? 0) > size)) {
    throw createFileError('unreadableFile', path, 'is incomplete. Copy or download it again.');
  }
}

/** geotiff.js undoes a predictor in the machine's byte order, which would garble these samples. */
function assertByteOrderReadable(path: string, layout: TiffLayout): void {
  const hasPredictor = (layout.codecTags.get(TAG.predictor)?.[0] ?? 1) > 1;
  if (
    layout.isLittleEndian ||
    !hasPredictor ||
    layout.bitsPerSample <= 8 ||
    isSharpDecodable(layout)
  )
    return;
  const problem =
    "has big-endian samples with a predictor, which isn't supported. Save it again as a GeoTIFF, as with QGIS.";
  throw createFileError('unsupportedFormat', path, problem);
}

export async function readTiffLayout(path: string, image: GeoTIFFImage): Promise<TiffLayout> {
  const [compression = COMPRESSION.none] = await readTag(image, TAG.compression);
  if (!Object.values(COMPRESSION).includes(compression)) {
    const problem = `uses a TIFF compression that isn't supported (code ${compression}). Save it with DEFLATE, LZW or JPEG compression.`;
    throw createFileError('unsupportedFormat', path, problem);
  }
  const codecTags: TiffLayout['codecTags'] = new Map();
  for (const tag of CODEC_TAGS) {
    const values = await readTag(image, tag);
    if (values.length > 0)
      codecTags.set(tag, tag === TAG.jpegTables ? Uint8Array.from(values) : values);
  }
  const { isTiled } = image;
  const bandCount = image.getSamplesPerPixel();
  const layout: TiffLayout = {
    width: image.getWidth(),
    height: image.getHeight(),
    isTiled,
    blockWidth: image.getTileWidth(),
    blockHeight: image.getTileHeight(),
    bandCount,
    planeCount: image.planarConfiguration === 1 ? 1 : bandCount,
    bitsPerSample: image.getBitsPerSample() || 1,
    sampleFormat: image.getSampleFormat(),
    compression,
    photometric: (await readTag(image, TAG.photometric))[0] ?? PHOTOMETRIC.blackIsZero,
    isLittleEndian: image.littleEndian,
    codecTags,
    blockOffsets: createSharedArray(
      await readTag(image, isTiled ? TAG.tileOffsets : TAG.stripOffsets),
    ),
    blockSizes: createSharedArray(
      await readTag(image, isTiled ? TAG.tileByteCounts : TAG.stripByteCounts),
    ),
  };
  assertConsistent(layout);
  await assertComplete(path, layout);
  assertByteOrderReadable(path, layout);
  const hasPlainRows =
    !isTiled && compression === COMPRESSION.none && layout.photometric !== PHOTOMETRIC.yCbCr;
  return hasPlainRows ? splitIntoRows(layout) : layout;
}
