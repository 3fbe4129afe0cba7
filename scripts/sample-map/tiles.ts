import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import type { Tile } from './mbtiles.ts';
import { NORTH_WEST, SOUTH_EAST, WORLD_ORIGIN, WORLD_SIZE_M } from './projection.ts';
import { createElement } from './svg.ts';

const TILE_SIZE_PX = 512;
const WEBP_OPTIONS = { quality: 80, effort: 5, smartSubsample: true };

/**
 * Renders `shapes` (SVG in sheet coordinates) as the WebP tiles that cover the sheet at `zoom`.
 * The tiles are cut from one image, so lines and labels continue across their edges.
 */
export function renderTiles(shapes: string, zoom: number, fontFiles: string[]): Promise<Tile[]> {
  const tileSizeM = WORLD_SIZE_M / 2 ** zoom;
  const firstColumn = Math.floor((NORTH_WEST.x - WORLD_ORIGIN.x) / tileSizeM);
  const firstRow = Math.floor((NORTH_WEST.y - WORLD_ORIGIN.y) / tileSizeM);
  const columnCount = Math.ceil((SOUTH_EAST.x - WORLD_ORIGIN.x) / tileSizeM) - firstColumn;
  const rowCount = Math.ceil((SOUTH_EAST.y - WORLD_ORIGIN.y) / tileSizeM) - firstRow;

  const viewBox = [
    WORLD_ORIGIN.x + firstColumn * tileSizeM,
    WORLD_ORIGIN.y + firstRow * tileSizeM,
    columnCount * tileSizeM,
    rowCount * tileSizeM,
  ].join(' ');
  const size = { width: columnCount * TILE_SIZE_PX, height: rowCount * TILE_SIZE_PX };
  const svg = createElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox, ...size },
    shapes,
  );
  const { pixels } = new Resvg(svg, { font: { fontFiles, loadSystemFonts: false } }).render();
  const raw = { ...size, channels: 4, premultiplied: true } as const;

  return Promise.all(
    Array.from({ length: columnCount * rowCount }, async (_, index) => {
      const column = index % columnCount;
      const row = Math.floor(index / columnCount);
      const origin = { left: column * TILE_SIZE_PX, top: row * TILE_SIZE_PX };
      const data = await sharp(pixels, { raw })
        .extract({ ...origin, width: TILE_SIZE_PX, height: TILE_SIZE_PX })
        .webp(WEBP_OPTIONS)
        .toBuffer();
      return { zoom, column: firstColumn + column, row: firstRow + row, data };
    }),
  );
}
