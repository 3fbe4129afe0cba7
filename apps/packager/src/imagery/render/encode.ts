import sharp from 'sharp';
import { replaceAlpha } from '../pixels/colors.ts';
import { getBytes } from '../pixels/patch.ts';
import { createJpegEncoder, MAX_BATCH_QUALITY } from './jpeg.ts';
import {
  type EncodedTile,
  type RenderedTile,
  TILE_SIZE_PX,
  type TileFormat,
  type TileOptions,
} from './tile.ts';

function isOpaque(pixels: Int32Array): boolean {
  for (let index = 0; index < pixels.length; index += 4) {
    const commonBits =
      (pixels[index] ?? 0) &
      (pixels[index + 1] ?? 0) &
      (pixels[index + 2] ?? 0) &
      (pixels[index + 3] ?? 0);
    if (commonBits >>> 24 !== 0xff) return false;
  }
  return true;
}

function isTransparent(pixels: Int32Array): boolean {
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] !== 0) return false;
  }
  return true;
}

function unpremultiply(pixels: Int32Array): Int32Array {
  const result = pixels.slice();
  for (let index = 0; index < result.length; index++) {
    const pixel = result[index] ?? 0;
    const alpha = pixel >>> 24;
    if (alpha === 0 || alpha === 0xff) continue;
    result[index] = (replaceAlpha(pixel, 0xff) & 0xffffff) | (alpha << 24);
  }
  return result;
}

/** A photograph's edge tiles are WebP, which keeps their alpha at a tenth of PNG's size. */
export function selectFormat(
  tileFormat: TileFormat,
  isPhotographic: boolean,
  hasTransparency: boolean,
): EncodedTile['format'] {
  if (tileFormat !== 'auto') return tileFormat;
  if (!isPhotographic) return 'png';
  return hasTransparency ? 'webp' : 'jpeg';
}

async function encodeTile(
  { zoom, x, y, pixels }: RenderedTile,
  format: EncodedTile['format'],
  hasTransparency: boolean,
  quality: number,
): Promise<EncodedTile> {
  const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } as const;
  const image = sharp(getBytes(hasTransparency ? unpremultiply(pixels) : pixels), { raw });
  if (!hasTransparency) image.removeAlpha();
  else if (format === 'jpeg') image.flatten({ background: 'white' });
  // Optimized Huffman tables and a higher WebP effort cost much time to save a few percent.
  if (format === 'jpeg') image.jpeg({ quality, optimiseCoding: false });
  else if (format === 'webp') image.webp({ quality, effort: hasTransparency ? 0 : 2 });
  else image.png();
  return { zoom, x, y, format, data: await image.toBuffer() };
}

export interface TileEncoder {
  /** Starts encoding in the background. The pixels must not change until `finish` resolves. */
  addTiles(tiles: RenderedTile[]): void;
  finish(): Promise<EncodedTile[]>;
}

/** Encodes the tiles that lie in the zoom range and are not wholly transparent. */
export function createTileEncoder(options: TileOptions): TileEncoder {
  const { minZoom, maxZoom, tileFormat, quality } = options;
  const encodings: Promise<EncodedTile>[] = [];
  const jpegEncoder = createJpegEncoder(quality);

  function addTile(tile: RenderedTile): void {
    if (tile.zoom < minZoom || tile.zoom > maxZoom || isTransparent(tile.pixels)) return;
    const hasTransparency = !isOpaque(tile.pixels);
    const format = selectFormat(tileFormat, tile.isPhotographic, hasTransparency);
    const isBatchable = format === 'jpeg' && !hasTransparency && quality <= MAX_BATCH_QUALITY;
    if (isBatchable) jpegEncoder.addTile(tile);
    else encodings.push(encodeTile(tile, format, hasTransparency, quality));
  }

  return {
    addTiles: (tiles) => tiles.forEach(addTile),
    finish: async () => (await Promise.all([...encodings, jpegEncoder.finish()])).flat(),
  };
}

export function encodeTiles(tiles: RenderedTile[], options: TileOptions): Promise<EncodedTile[]> {
  const encoder = createTileEncoder(options);
  encoder.addTiles(tiles);
  return encoder.finish();
}
