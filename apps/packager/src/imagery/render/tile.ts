export const TILE_SIZE_PX = 256;
export const TILE_PIXEL_COUNT = TILE_SIZE_PX * TILE_SIZE_PX;

/** A metatile is a tile with its descendants down to this depth: at most 8 × 8 base tiles. */
export const METATILE_DEPTH = 3;

/** An XYZ tile: `y` counts from the north. MBTiles' `tile_row` is 2^zoom - 1 - y. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface EncodedTile extends TileAddress {
  format: 'jpeg' | 'png' | 'webp';
  data: Uint8Array;
}

export interface RenderedTile extends TileAddress {
  /** Premultiplied RGBA, as in a `Patch`. */
  pixels: Int32Array;
  /** False when the tile shows line work or flat colours, which lossy formats smear. */
  isPhotographic: boolean;
}

export const TILE_FORMATS = ['auto', 'jpeg', 'png', 'webp'] as const;
export type TileFormat = (typeof TILE_FORMATS)[number];

export interface TileOptions {
  minZoom: number;
  maxZoom: number;
  tileFormat: TileFormat;
  /** From 1 to 100, for JPEG and WebP. */
  quality: number;
}

export function listChildren({ zoom, x, y }: TileAddress): TileAddress[] {
  return [0, 1, 2, 3].map((index) => ({
    zoom: zoom + 1,
    x: 2 * x + (index % 2),
    y: 2 * y + (index >> 1),
  }));
}

export function isDescendant(tile: TileAddress, ancestor: TileAddress): boolean {
  const depth = tile.zoom - ancestor.zoom;
  return depth > 0 && tile.x >> depth === ancestor.x && tile.y >> depth === ancestor.y;
}
