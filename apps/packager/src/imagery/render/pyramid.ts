import { isDescendant, type RenderedTile, TILE_SIZE_PX, type TileAddress } from './tile.ts';

const HALF_SIZE_PX = TILE_SIZE_PX / 2;

/** Averages the 2 × 2 blocks of the two rows at `start` into half a row at `offset`. */
function averageRow(source: Int32Array, start: number, target: Int32Array, offset: number): void {
  for (let x = 0; x < HALF_SIZE_PX; x++) {
    const index = start + 2 * x;
    const a = source[index] ?? 0;
    const b = source[index + 1] ?? 0;
    const c = source[index + TILE_SIZE_PX] ?? 0;
    const d = source[index + TILE_SIZE_PX + 1] ?? 0;
    const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
    const greenAlpha =
      ((a >>> 8) & 0xff00ff) +
      ((b >>> 8) & 0xff00ff) +
      ((c >>> 8) & 0xff00ff) +
      ((d >>> 8) & 0xff00ff);
    target[offset + x] =
      (((redBlue + 0x20002) >>> 2) & 0xff00ff) | (((greenAlpha + 0x20002) << 6) & 0xff00ff00);
  }
}

/** Draws `child` at half its size into its quarter of `parent`. */
function drawQuarter(child: RenderedTile, parent: RenderedTile): void {
  const origin = (child.y % 2) * HALF_SIZE_PX * TILE_SIZE_PX + (child.x % 2) * HALF_SIZE_PX;
  for (let y = 0; y < HALF_SIZE_PX; y++) {
    averageRow(child.pixels, 2 * y * TILE_SIZE_PX, parent.pixels, origin + y * TILE_SIZE_PX);
  }
}

export interface Pyramid {
  /** Takes tiles in depth-first order, and returns the overviews that `tile` is the first to follow. */
  addTile(tile: RenderedTile): RenderedTile[];
  /** Returns the remaining overviews, ending with the one at `minZoom`. */
  finish(): RenderedTile[];
}

/** Builds overviews down to `minZoom`, holding one unfinished tile for each zoom. */
export function createPyramid(minZoom: number, allocatePixels: () => Int32Array): Pyramid {
  /** Ancestors of the latest tile, from the lowest zoom to the highest. */
  const openTiles: RenderedTile[] = [];

  function drawIntoParent(tile: RenderedTile): void {
    if (tile.zoom <= minZoom) return;
    let parent = openTiles.at(-1);
    if (parent?.zoom !== tile.zoom - 1) {
      const address = { zoom: tile.zoom - 1, x: tile.x >> 1, y: tile.y >> 1 };
      parent = { ...address, pixels: allocatePixels(), isPhotographic: true };
      openTiles.push(parent);
    }
    parent.isPhotographic &&= tile.isPhotographic;
    drawQuarter(tile, parent);
  }

  function closeTilesBefore(next: TileAddress | null): RenderedTile[] {
    const tile = openTiles.at(-1);
    if (tile === undefined || (next !== null && isDescendant(next, tile))) return [];
    openTiles.pop();
    drawIntoParent(tile);
    return [tile, ...closeTilesBefore(next)];
  }

  return {
    addTile(tile) {
      const closedTiles = closeTilesBefore(tile);
      drawIntoParent(tile);
      return closedTiles;
    },
    finish: () => closeTilesBefore(null),
  };
}
