import type { WorldPoint } from '@offline-mapper/core/geo/mercator.ts';
import type { Size } from '@offline-mapper/core/geo/types.ts';
import { TILE_SIZE_PX, type TileAddress } from './tile.ts';
import { type Cell, interpolatePoint, type PixelPoint } from './warp.ts';

/** The largest error that interpolating inside a cell may cause, in tile pixels. */
const TOLERANCE_PX = 0.125;

/** The centre alone shows no error in a conformal projection, so the edges are probed too. */
const PROBES = [
  [0.5, 0],
  [0, 0.5],
  [0.5, 0.5],
  [1, 0.5],
  [0.5, 1],
] as const;

function calculateDistance(from: PixelPoint, to: PixelPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function isOutside(corners: PixelPoint[], { width, height }: Size): boolean {
  return (
    corners.every(({ x }) => x <= 0) ||
    corners.every(({ y }) => y <= 0) ||
    corners.every(({ x }) => x >= width) ||
    corners.every(({ y }) => y >= height)
  );
}

/**
 * Divides `tile` into cells in which the projection is linear within the tolerance, and returns
 * those that show part of the raster. `projectToPixel` returns NaN outside its domain.
 */
export function createMesh(
  tile: TileAddress,
  projectToPixel: (point: WorldPoint) => PixelPoint,
  rasterSize: Size,
): Cell[] {
  function subdivide(left: number, top: number, size: number): Cell[] {
    const project = (fractionX: number, fractionY: number): PixelPoint =>
      projectToPixel({
        x: (tile.x + (left + fractionX * size) / TILE_SIZE_PX) / 2 ** tile.zoom,
        y: (tile.y + (top + fractionY * size) / TILE_SIZE_PX) / 2 ** tile.zoom,
      });
    const keepVisible = (corners: Cell['corners']): Cell[] =>
      isOutside(corners, rasterSize) ? [] : [{ left, top, size, corners }];

    if (size === 1) {
      const center = project(0.5, 0.5);
      return Number.isNaN(center.x) ? [] : keepVisible([center, center, center, center]);
    }
    const corners: Cell['corners'] = [project(0, 0), project(1, 0), project(0, 1), project(1, 1)];
    const [topLeft, topRight, bottomLeft, bottomRight] = corners;
    const sourceSizePx = Math.min(
      calculateDistance(topLeft, topRight),
      calculateDistance(topLeft, bottomLeft),
    );
    const isLinear = PROBES.every(([fractionX, fractionY]) => {
      const estimate = interpolatePoint(
        interpolatePoint(topLeft, topRight, fractionX),
        interpolatePoint(bottomLeft, bottomRight, fractionX),
        fractionY,
      );
      const error = calculateDistance(estimate, project(fractionX, fractionY));
      return error <= (TOLERANCE_PX * sourceSizePx) / size;
    });
    if (isLinear) return keepVisible(corners);
    if ([...corners, project(0.5, 0.5)].every(({ x }) => Number.isNaN(x))) return [];
    const half = size / 2;
    return [
      ...subdivide(left, top, half),
      ...subdivide(left + half, top, half),
      ...subdivide(left, top + half, half),
      ...subdivide(left + half, top + half, half),
    ];
  }
  return subdivide(0, 0, TILE_SIZE_PX);
}
