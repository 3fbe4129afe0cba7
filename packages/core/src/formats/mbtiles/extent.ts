import { unwrapBounds, wrapBounds } from '../../geo/bounds.ts';
import { projectToWorld, unprojectFromWorld } from '../../geo/mercator.ts';
import type { Bounds } from '../../geo/types.ts';
import type { TileAddress } from './tiles.ts';

/** What the tiles of one zoom level cover. */
export interface TileLevel {
  zoom: number;
  tileCount: number;
  columns: Set<number>;
  minY: number;
  maxY: number;
}

/** A narrower run of empty columns is an ocean in a world map, not the outside of a regional one. */
const MIN_GAP_WORLD_FRACTION = 0.25;

/** Absorbs the rounding error of an edge that lies on the tile grid. */
export const EDGE_TOLERANCE_TILES = 1e-6;

/** Files declare the antimeridian as 179.9999999 and the like. */
const EDGE_TOLERANCE_DEG = 1e-3;

export function addToLevel(levels: Map<number, TileLevel>, { zoom, x, y }: TileAddress): void {
  const level = levels.get(zoom) ?? { zoom, tileCount: 0, columns: new Set(), minY: y, maxY: y };
  level.tileCount += 1;
  level.columns.add(x);
  level.minY = Math.min(level.minY, y);
  level.maxY = Math.max(level.maxY, y);
  levels.set(zoom, level);
}

/** Returns the first and last column. Across the antimeridian, the last continues past the grid. */
function findColumnRange({ zoom, columns }: TileLevel): [number, number] {
  const gridSize = 2 ** zoom;
  const sortedColumns = [...columns].sort((first, second) => first - second);
  let previousColumn = sortedColumns[0] ?? 0;
  let range: [number, number] = [previousColumn, sortedColumns[columns.size - 1] ?? 0];
  for (const column of sortedColumns) {
    const isWideGap = column - previousColumn - 1 > gridSize * MIN_GAP_WORLD_FRACTION;
    const wrappedColumn = previousColumn + gridSize;
    if (isWideGap && wrappedColumn - column < range[1] - range[0]) range = [column, wrappedColumn];
    previousColumn = column;
  }
  return range;
}

function calculateLevelBounds(level: TileLevel): Bounds {
  const gridSize = 2 ** level.zoom;
  const [minX, maxX] = findColumnRange(level);
  const [west, north] = unprojectFromWorld({ x: minX / gridSize, y: level.minY / gridSize });
  const [east, south] = unprojectFromWorld({
    x: (maxX + 1) / gridSize,
    y: (level.maxY + 1) / gridSize,
  });
  return [west, south, east, north];
}

/** Returns the west, north, east and south edges in tiles of `zoom`. */
export function projectToTileGrid([west, south, east, north]: Bounds, zoom: number): Bounds {
  const gridSize = 2 ** zoom;
  const topLeft = projectToWorld([west, north]);
  const bottomRight = projectToWorld([east, south]);
  return [
    topLeft.x * gridSize,
    topLeft.y * gridSize,
    bottomRight.x * gridSize,
    bottomRight.y * gridSize,
  ];
}

/** Returns the overlap, in which west exceeds east or south exceeds north when there is none. */
export function clipBounds(bounds: Bounds, limit: Bounds): Bounds {
  const [west, south, east, north] = unwrapBounds(limit, bounds);
  const isGlobal = east - west >= 360 - EDGE_TOLERANCE_DEG;
  return [
    isGlobal ? bounds[0] : Math.max(bounds[0], west),
    Math.max(bounds[1], south),
    isGlobal ? bounds[2] : Math.min(bounds[2], east),
    Math.min(bounds[3], north),
  ];
}

/**
 * Returns the extent of the level with the most tiles, which is the highest level unless that is
 * a small inset. `declaredBounds` tighten it if they reach the outermost tiles on every side.
 */
export function calculateMapBounds(
  levels: readonly TileLevel[],
  declaredBounds: Bounds | null,
): Bounds {
  const level = levels.reduce((best, candidate) =>
    (candidate.tileCount - best.tileCount || candidate.zoom - best.zoom) > 0 ? candidate : best,
  );
  const tileBounds = calculateLevelBounds(level);
  if (declaredBounds === null) return tileBounds;
  const clippedBounds = clipBounds(tileBounds, declaredBounds);
  const outer = projectToTileGrid(tileBounds, level.zoom);
  const inner = projectToTileGrid(clippedBounds, level.zoom);
  const marginTiles = Math.max(
    inner[0] - outer[0],
    inner[1] - outer[1],
    outer[2] - inner[2],
    outer[3] - inner[3],
  );
  return marginTiles < 1 - EDGE_TOLERANCE_TILES ? wrapBounds(clippedBounds) : tileBounds;
}
