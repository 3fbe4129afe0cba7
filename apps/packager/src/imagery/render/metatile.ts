import { intersectWindows, type PixelWindow } from '../pixels/patch.ts';
import type { Raster } from '../pixels/raster.ts';
import { readPatch } from '../pixels/read-patch.ts';
import { createTileEncoder } from './encode.ts';
import { createPyramid } from './pyramid.ts';
import {
  type EncodedTile,
  METATILE_DEPTH,
  type RenderedTile,
  TILE_PIXEL_COUNT,
  type TileAddress,
  type TileOptions,
} from './tile.ts';
import { type Cell, warpCell } from './warp.ts';

const MAX_TILE_COUNT = (4 ** (METATILE_DEPTH + 1) - 1) / 3;

/** Holds the source of a metatile that is rotated by a few degrees. Others take several reads. */
const MAX_PATCH_SIZE_PX = 2560;

export interface MetatileLayer {
  raster: Raster;
  isPhotographic: boolean;
  /** `tileIndex` refers to the task's `baseTiles`. */
  cells: (Cell & { tileIndex: number })[];
}

export interface MetatileTask {
  root: TileAddress;
  /** The tiles that are resampled from the sources, in depth-first order. */
  baseTiles: TileAddress[];
  /** From bottom to top. */
  layers: MetatileLayer[];
  options: TileOptions;
}

export interface MetatileResult {
  tiles: EncodedTile[];
  root: RenderedTile | null;
}

// A worker renders one metatile at a time. Reusing its two large buffers keeps its memory level.
const tileBuffer = new Int32Array(MAX_TILE_COUNT * TILE_PIXEL_COUNT);
let patchBuffer = new Int32Array(MAX_PATCH_SIZE_PX ** 2);

/** Returns the pixels that interpolation reads, with a transparent border around the raster. */
function getSourceWindow(cells: Cell[], raster: Raster): PixelWindow | null {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of cells.flatMap(({ corners }) => corners)) {
    left = Math.min(left, Math.floor(x) - 1);
    top = Math.min(top, Math.floor(y) - 1);
    right = Math.max(right, Math.ceil(x) + 2);
    bottom = Math.max(bottom, Math.ceil(y) + 2);
  }
  return intersectWindows(
    { left, top, width: right - left, height: bottom - top },
    { left: -1, top: -1, width: raster.width + 2, height: raster.height + 2 },
  );
}

async function drawLayer(layer: MetatileLayer, tiles: RenderedTile[]): Promise<void> {
  const { raster, cells } = layer;
  const window = getSourceWindow(cells, raster);
  if (window === null) return;
  if (Math.max(window.width, window.height) > MAX_PATCH_SIZE_PX && cells.length > 1) {
    const half = Math.floor(cells.length / 2);
    await drawLayer({ ...layer, cells: cells.slice(0, half) }, tiles);
    return drawLayer({ ...layer, cells: cells.slice(half) }, tiles);
  }
  const pixelCount = window.width * window.height;
  if (pixelCount > patchBuffer.length) patchBuffer = new Int32Array(pixelCount);
  const patch = { ...window, pixels: patchBuffer.subarray(0, pixelCount).fill(0) };
  await readPatch(raster, patch);
  for (const cell of cells) {
    const tile = tiles[cell.tileIndex];
    if (tile === undefined) throw new RangeError(`tileIndex ${cell.tileIndex} is out of range`);
    tile.isPhotographic &&= layer.isPhotographic;
    warpCell(patch, cell, tile.pixels);
  }
}

export async function renderMetatile(task: MetatileTask): Promise<MetatileResult> {
  let bufferOffset = 0;
  const allocatePixels = (): Int32Array => {
    bufferOffset += TILE_PIXEL_COUNT;
    return tileBuffer.subarray(bufferOffset - TILE_PIXEL_COUNT, bufferOffset).fill(0);
  };
  const baseTiles = task.baseTiles.map((address): RenderedTile => {
    return { ...address, pixels: allocatePixels(), isPhotographic: true };
  });
  for (const layer of task.layers) await drawLayer(layer, baseTiles);

  const pyramid = createPyramid(task.root.zoom, allocatePixels);
  const encoder = createTileEncoder(task.options);
  // Each tile is averaged and packed at once, while it is in the processor's cache.
  for (const tile of baseTiles) encoder.addTiles([tile, ...pyramid.addTile(tile)]);
  const lastOverviews = pyramid.finish();
  encoder.addTiles(lastOverviews);
  const root = lastOverviews.at(-1) ?? baseTiles.at(-1);
  return {
    tiles: await encoder.finish(),
    root: root === undefined ? null : { ...root, pixels: root.pixels.slice() },
  };
}
