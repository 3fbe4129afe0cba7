import { clipBounds, EDGE_TOLERANCE_TILES, projectToTileGrid } from '../formats/mbtiles/extent.ts';
import { readTiles, type TileAddress, type TileImage } from '../formats/mbtiles/tiles.ts';
import { getVisibleBounds, getWorldSizePx, projectToWorld } from '../geo/mercator.ts';
import type { Bounds, Camera, Size } from '../geo/types.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { BaseMap } from '../model/base-map.ts';
import type { Storage } from '../storage/context.ts';
import { findMapPath } from './map-view.ts';

const MAX_TILE_COUNT = 12;

/** Accepts tiles enlarged by up to 2^0.25, about 19 %, before loading four times as many. */
const ZOOM_TOLERANCE = 0.25;

export interface MosaicView {
  camera: Camera;
  size: Size;
  pixelRatio: number;
}

/** A square image, positioned in the view's density-independent pixels. */
export interface MosaicTile {
  key: string;
  mime: string;
  bytes: Uint8Array;
  left: number;
  top: number;
  size: number;
}

/** Consecutive columns or rows. Columns continue past the antimeridian. */
interface Span {
  start: number;
  count: number;
}

function createSpan(startEdge: number, endEdge: number): Span {
  const start = Math.floor(startEdge + EDGE_TOLERANCE_TILES);
  return { start, count: Math.max(0, Math.ceil(endEdge - EDGE_TOLERANCE_TILES) - start) };
}

function findSpans(bounds: Bounds, zoom: number): { columns: Span; rows: Span } {
  const [left, top, right, bottom] = projectToTileGrid(bounds, zoom);
  return { columns: createSpan(left, right), rows: createSpan(top, bottom) };
}

function listCentralIndexes({ start, count }: Span, maxCount: number): number[] {
  const length = Math.min(count, maxCount);
  return Array.from({ length }, (_, index) => start + Math.floor((count - length) / 2) + index);
}

function selectZoom(map: BaseMap, { camera, pixelRatio }: MosaicView, bounds: Bounds): number {
  const exactZoom = Math.log2((getWorldSizePx(camera.zoom) * pixelRatio) / map.tileSize);
  const sharpZoom = Math.min(map.maxZoom, Math.ceil(exactZoom - ZOOM_TOLERANCE));
  for (let zoom = sharpZoom; zoom > map.minZoom; zoom -= 1) {
    const { columns, rows } = findSpans(bounds, zoom);
    if (columns.count * rows.count <= MAX_TILE_COUNT) return zoom;
  }
  return map.minZoom;
}

/** Where even the lowest level needs too many tiles, only the central ones are returned. */
function selectTiles(map: BaseMap, view: MosaicView): TileAddress[] {
  const visibleBounds = getVisibleBounds(view.camera, view.size);
  const bounds = clipBounds(visibleBounds, map.bounds);
  if (bounds[0] >= bounds[2] || bounds[1] >= bounds[3]) return [];
  const zoom = selectZoom(map, view, bounds);
  const { columns, rows } = findSpans(bounds, zoom);
  const maxRowCount = Math.max(3, Math.floor(MAX_TILE_COUNT / columns.count));
  const ys = listCentralIndexes(rows, maxRowCount);
  const xs = listCentralIndexes(columns, Math.floor(MAX_TILE_COUNT / ys.length));
  return ys.flatMap((y) => xs.map((x) => ({ zoom, x, y })));
}

function formatKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

function wrapAddress({ zoom, x, y }: TileAddress): TileAddress {
  const gridSize = 2 ** zoom;
  return { zoom, x: ((x % gridSize) + gridSize) % gridSize, y };
}

function listParents(addresses: readonly TileAddress[]): TileAddress[] {
  const parents = addresses.map(({ zoom, x, y }) => ({ zoom: zoom - 1, x: x >> 1, y: y >> 1 }));
  return [...new Map(parents.map((parent) => [formatKey(parent), parent])).values()];
}

function positionTile(address: TileAddress, image: TileImage, view: MosaicView): MosaicTile {
  const worldSizePx = getWorldSizePx(view.camera.zoom);
  const center = projectToWorld(view.camera.center);
  const size = worldSizePx / 2 ** address.zoom;
  return {
    ...image,
    key: formatKey(address),
    left: address.x * size - center.x * worldSizePx + view.size.width / 2,
    top: address.y * size - center.y * worldSizePx + view.size.height / 2,
    size,
  };
}

async function readMosaic(sql: SqlExecutor, map: BaseMap, view: MosaicView): Promise<MosaicTile[]> {
  const tiles: MosaicTile[] = [];
  let addresses = selectTiles(map, view);
  while (addresses.length > 0) {
    const images = await readTiles(sql, addresses.map(wrapAddress));
    const levelTiles = addresses.flatMap((address, index) => {
      const image = images[index];
      return image ? [positionTile(address, image, view)] : [];
    });
    tiles.unshift(...levelTiles);
    addresses = listParents(
      addresses.filter(({ zoom }, index) => !images[index] && zoom > map.minZoom),
    );
  }
  return tiles;
}

/**
 * Returns the tiles that cover `view`, in drawing order: coarser tiles that fill holes come first.
 * The result is empty when the map is locked or its file is missing.
 */
export async function loadTileMosaic(
  storage: Storage,
  map: BaseMap,
  view: MosaicView,
): Promise<MosaicTile[]> {
  const path = await findMapPath(storage, map);
  // Opening a missing file would create an empty one, on which MapLibre Native aborts.
  if (path === null) return [];
  const connection = await storage.sqlite.open(path);
  try {
    await connection.execute('PRAGMA query_only = ON');
    return await readMosaic(connection, map, view);
  } finally {
    await connection.close();
  }
}
