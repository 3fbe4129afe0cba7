import sharp from 'sharp';
import { getBytes } from '../pixels/patch.ts';
import {
  type EncodedTile,
  type RenderedTile,
  TILE_SIZE_PX,
  type TileFormat,
  type TileOptions,
} from './tile.ts';

type Coverage = 'empty' | 'partial' | 'opaque';

function getCoverage(pixels: Int32Array): Coverage {
  let bitsInAll = -1;
  let bitsInAny = 0;
  for (let index = 0; index < pixels.length; index++) {
    bitsInAll &= pixels[index] ?? 0;
    bitsInAny |= pixels[index] ?? 0;
  }
  if (bitsInAny >>> 24 === 0) return 'empty';
  return bitsInAll >>> 24 === 0xff ? 'opaque' : 'partial';
}

/** A photograph's edge tiles are WebP, which keeps their alpha at a tenth of PNG's size. */
export function selectFormat(
  tileFormat: TileFormat,
  isPhotographic: boolean,
  isOpaque: boolean,
): EncodedTile['format'] {
  if (tileFormat !== 'auto') return tileFormat;
  if (!isPhotographic) return 'png';
  return isOpaque ? 'jpeg' : 'webp';
}

async function encodeTile(tile: RenderedTile, options: TileOptions): Promise<EncodedTile[]> {
  const { zoom, x, y, pixels } = tile;
  const coverage = getCoverage(pixels);
  if (coverage === 'empty') return [];
  const isOpaque = coverage === 'opaque';
  const format = selectFormat(options.tileFormat, tile.isPhotographic, isOpaque);
  const image = sharp(getBytes(pixels), {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4, premultiplied: !isOpaque },
  });
  if (isOpaque) image.removeAlpha();
  const { quality } = options;
  if (format === 'jpeg')
    image.flatten({ background: 'white' }).jpeg({ quality, optimiseCoding: false });
  else if (format === 'webp') image.webp({ quality, effort: 0 });
  else image.png();
  return [{ zoom, x, y, format, data: await image.toBuffer() }];
}

/** Encodes the tiles that lie in the zoom range and are not wholly transparent. */
export async function encodeTiles(
  tiles: RenderedTile[],
  options: TileOptions,
): Promise<EncodedTile[]> {
  const outputTiles = tiles.filter(
    ({ zoom }) => zoom >= options.minZoom && zoom <= options.maxZoom,
  );
  return (await Promise.all(outputTiles.map((tile) => encodeTile(tile, options)))).flat();
}
