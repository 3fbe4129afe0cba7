import { createCorruptFileError } from '../../model/errors.ts';

export type TileMime = 'image/png' | 'image/jpeg' | 'image/webp';

const PNG_PATTERN = /^89504E470D0A1A0A/;
const JPEG_PATTERN = /^FFD8FF/;
/** "RIFF", a length, "WEBP". */
const WEBP_PATTERN = /^52494646.{8}57454250/;
/** A gzip or zlib stream, or the `layers` field of an uncompressed Mapbox Vector Tile. */
const VECTOR_PATTERN = /^(1F8B|78(01|5E|9C|DA)|1A)/;

/** SQL for a tile's signature: its first 12 bytes in hexadecimal, or '' when it has no data. */
export const SIGNATURE_SQL = 'hex(substr(CAST(tile_data AS BLOB), 1, 12))';

export function detectTileMime(signature: string): TileMime | null {
  if (PNG_PATTERN.test(signature)) return 'image/png';
  if (JPEG_PATTERN.test(signature)) return 'image/jpeg';
  return WEBP_PATTERN.test(signature) ? 'image/webp' : null;
}

export function isVectorSignature(signature: string): boolean {
  return VECTOR_PATTERN.test(signature);
}

function isJpegFrameMarker(marker: number): boolean {
  // C4, C8 and CC lie in the range of the start-of-frame markers but define other segments.
  return marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);
}

function readJpegWidth(view: DataView): number {
  let offset = 2;
  for (;;) {
    const marker = view.getUint8(offset + 1);
    if (isJpegFrameMarker(marker)) return view.getUint16(offset + 7);
    const isFillByte = marker === 0xff;
    offset += isFillByte ? 1 : 2 + view.getUint16(offset + 2);
  }
}

function readWebpWidth(view: DataView): number {
  // The first chunk is "VP8 " (lossy), "VP8L" (lossless) or "VP8X" (extended).
  const variant = String.fromCharCode(view.getUint8(15));
  if (variant === 'L') return (view.getUint16(21, true) & 0x3fff) + 1;
  if (variant === 'X') return (view.getUint32(24, true) & 0xffffff) + 1;
  return view.getUint16(26, true) & 0x3fff;
}

const WIDTH_READERS: Record<TileMime, (view: DataView) => number> = {
  'image/png': (view) => view.getUint32(16),
  'image/jpeg': readJpegWidth,
  'image/webp': readWebpWidth,
};

/** The texture size that every supported GPU provides. */
const MAX_TILE_SIZE_PX = 4096;

/** Returns the width in pixels. Throws a `RangeError` when the image header is truncated. */
export function readTileWidth(bytes: Uint8Array, mime: TileMime): number {
  const width = WIDTH_READERS[mime](new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
  if (width < 1 || width > MAX_TILE_SIZE_PX) {
    throw createCorruptFileError(`tile width must be 1 to ${MAX_TILE_SIZE_PX}, received ${width}`);
  }
  return width;
}
