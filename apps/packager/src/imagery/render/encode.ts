import sharp from 'sharp';
import { replaceAlpha } from '../pixels/colors.ts';
import { getBytes } from '../pixels/patch.ts';
import { encodeJpegTiles, MAX_BATCH_QUALITY } from './jpeg.ts';
import {
  type EncodedTile,
  type RenderedTile,
  TILE_SIZE_PX,
  type TileFormat,
  type TileOptions,
} from './tile.ts';

function isOpaque(pixels: Int32Array): boolean {
  for (let index = 0; index < pixels.length; index++) {
    if ((pixels[index] ?? 0) >> 24 !== -1) return false;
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

/** Encodes the tiles that lie in the zoom range and are not wholly transparent. */
export async function encodeTiles(
  tiles: RenderedTile[],
  options: TileOptions,
): Promise<EncodedTile[]> {
  const { minZoom, maxZoom, tileFormat, quality } = options;
  const encodings: Promise<EncodedTile>[] = [];
  const jpegBatch: RenderedTile[] = [];
  for (const tile of tiles) {
    if (tile.zoom < minZoom || tile.zoom > maxZoom || isTransparent(tile.pixels)) continue;
    const hasTransparency = !isOpaque(tile.pixels);
    const format = selectFormat(tileFormat, tile.isPhotographic, hasTransparency);
    if (format === 'jpeg' && !hasTransparency && quality <= MAX_BATCH_QUALITY) jpegBatch.push(tile);
    else encodings.push(encodeTile(tile, format, hasTransparency, quality));
  }
  return (await Promise.all([...encodings, encodeJpegTiles(jpegBatch, quality)])).flat();
}
