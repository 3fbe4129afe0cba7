import { unwrapLongitude } from '@offline-mapper/core/geo/angles.ts';
import { calculateBounds, wrapBounds } from '@offline-mapper/core/geo/bounds.ts';
import {
  getMetersPerPixel,
  MAX_LATITUDE,
  projectToWorld,
  unprojectFromWorld,
  WORLD_SIZE_PX,
  type WorldPoint,
} from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import { createFileError } from './errors.ts';
import type { PixelWindow } from './pixels/patch.ts';
import type { Raster } from './pixels/raster.ts';
import { TILE_SIZE_PX } from './render/tile.ts';
import type { PixelPoint } from './render/warp.ts';
import { applyTransform, invertTransform, type Point } from './sources/pixel-transform.ts';
import type { Source } from './sources/source.ts';
import { getWorldBox } from './zoom.ts';

/** A source as it lies on the Web Mercator square. */
export interface Layer {
  raster: Raster;
  isPhotographic: boolean;
  bounds: Bounds;
  /** The parts of `bounds` that hold data. */
  coverage: Bounds[];
  resolutionM: number;
  /** The lowest zoom whose pixels are about as fine as the raster's finest. */
  nativeZoom: number;
  /** Returns NaN outside the domain of the source's projection. */
  projectToPixel(point: WorldPoint): PixelPoint;
}

const GRID_STEP_COUNT = 16;
/** Tile pixels that are 11% coarser than the source's lose no visible detail, and do not alias. */
const ZOOM_TOLERANCE = 0.15;
/** Its pixels measure about 0.1 mm. The tile numbers of higher zooms overflow bit shifts. */
const MAX_NATIVE_ZOOM = 30;
/** How many tile pixels a source pixel may span on average. Far above any projection's distortion. */
const MAX_STRETCH_FACTOR = 50;

function convertToPixel({ crs, transform }: Source, position: Point): Point {
  return applyTransform(invertTransform(transform), crs.fromWgs84(position));
}

/** Returns null where the pixel has no position on Earth, as in the corners of a Robinson map. */
function locatePixel(source: Source, pixel: Point): Point | null {
  const { crs, transform, raster } = source;
  const coordinates = applyTransform(transform, pixel);
  const [longitude, latitude] = crs.toWgs84(coordinates);
  if (!(Math.abs(latitude) <= 90)) return null;
  if (crs.isGeographic) {
    return Math.abs(longitude) <= 540
      ? [unwrapLongitude(longitude, coordinates[0]), latitude]
      : null;
  }
  const [x, y] = convertToPixel(source, [longitude, latitude]);
  const errorPx = Math.hypot(x - pixel[0], y - pixel[1]);
  return errorPx < Math.max(raster.width, raster.height) / 100 ? [longitude, latitude] : null;
}

function listGridPixels({ left, top, width, height }: PixelWindow, stepCount: number): Point[] {
  return Array.from({ length: (stepCount + 1) ** 2 }, (_, index) => [
    left + (width * (index % (stepCount + 1))) / stepCount,
    top + (height * Math.floor(index / (stepCount + 1))) / stepCount,
  ]);
}

function containsPole(source: Source, window: PixelWindow, latitude: number): boolean {
  if (source.crs.isGeographic) return false;
  const [x, y] = convertToPixel(source, [0, latitude]);
  const { left, top, width, height } = window;
  return x > left && x < left + width && y > top && y < top + height;
}

function calculateWindowBounds(
  source: Source,
  window: PixelWindow,
  stepCount: number,
): Bounds | null {
  const samples = listGridPixels(window, stepCount).map((pixel) => locatePixel(source, pixel));
  const positions = samples.filter((position) => position !== null);
  const [centerLongitude] = samples[samples.length >> 1] ?? positions[0] ?? [];
  if (centerLongitude === undefined) return null;
  const bounds = calculateBounds(
    source.crs.isGeographic
      ? positions
      : positions.map(([longitude, latitude]) => [
          unwrapLongitude(longitude, centerLongitude),
          latitude,
        ]),
  );
  // The domain ends somewhere between a sample that has a position and one that has none.
  const padding = positions.length < samples.length ? 0.25 : 0;
  const paddingX = padding * (bounds[2] - bounds[0]);
  const paddingY = padding * (bounds[3] - bounds[1]);
  const hasSouthPole = containsPole(source, window, -89.999);
  const hasNorthPole = containsPole(source, window, 89.999);
  const south = Math.max(-MAX_LATITUDE, hasSouthPole ? -90 : bounds[1] - paddingY);
  const north = Math.min(MAX_LATITUDE, hasNorthPole ? 90 : bounds[3] + paddingY);
  const [west, east] = [bounds[0] - paddingX, bounds[2] + paddingX];
  if (!(south < north && west < east)) return null;
  const isGlobal = hasSouthPole || hasNorthPole || east - west >= 360;
  return isGlobal ? [-180, south, 180, north] : wrapBounds([west, south, east, north]);
}

/** Returns the zoom, with its fraction, at which a tile pixel is as large as the finest side of `pixel`. */
function measurePixel(source: Source, [x, y]: Point): { zoom: number; sizeM: number } | null {
  const origin = locatePixel(source, [x, y]);
  const neighbors = [locatePixel(source, [x + 1, y]), locatePixel(source, [x, y + 1])];
  if (origin === null || Math.abs(origin[1]) >= MAX_LATITUDE) return null;
  const from = projectToWorld(origin);
  const distances = neighbors.map((neighbor) => {
    if (neighbor === null || Math.abs(neighbor[1]) >= MAX_LATITUDE) return Infinity;
    const to = projectToWorld([unwrapLongitude(neighbor[0], origin[0]), neighbor[1]]);
    return Math.hypot(to.x - from.x, to.y - from.y);
  });
  const distance = Math.min(...distances);
  const sizeM = distance * WORLD_SIZE_PX * getMetersPerPixel({ center: origin, zoom: 0 });
  return distance > 0 && distance < Infinity
    ? { zoom: -Math.log2(distance * TILE_SIZE_PX), sizeM }
    : null;
}

/** A damaged georeference can stretch a small image over millions of tiles, or shrink it to nothing. */
function assertPlausibleScale({ raster, crs }: Source, bounds: Bounds, nativeZoom: number): void {
  const { left, top, right, bottom } = getWorldBox(bounds);
  const sizePx = Math.max(right - left, bottom - top) * TILE_SIZE_PX * 2 ** nativeZoom;
  const isStretched = sizePx > MAX_STRETCH_FACTOR * Math.max(raster.width, raster.height);
  if (!isStretched && nativeZoom <= MAX_NATIVE_ZOOM) return;
  const symptom = isStretched ? 'is stretched out of shape' : 'has pixels of under 0.1 mm';
  const problem = `${symptom} when read as ${crs.name}. Check its position and its coordinate system (--source-crs).`;
  throw createFileError('outOfBounds', raster.path, problem);
}

export function createLayer(source: Source, isPhotographic: boolean): Layer {
  const { raster, crs, transform } = source;
  const window = { left: 0, top: 0, width: raster.width, height: raster.height };
  const bounds = calculateWindowBounds(source, window, GRID_STEP_COUNT);
  const measurements = listGridPixels(window, 6).flatMap(
    (pixel) => measurePixel(source, pixel) ?? [],
  );
  // The finest quartile, because a world projection squeezes the pixels at its rim without limit.
  const finest = measurements.sort((first, second) => second.zoom - first.zoom)[
    measurements.length >> 2
  ];
  if (bounds === null || finest === undefined) {
    const problem = `lies outside the world map when read as ${crs.name}. Check its coordinate system (--source-crs).`;
    throw createFileError('outOfBounds', raster.path, problem);
  }
  const nativeZoom = Math.max(0, Math.ceil(finest.zoom - ZOOM_TOLERANCE));
  assertPlausibleScale(source, bounds, nativeZoom);
  const inverse = invertTransform(transform);
  const [centerX] = applyTransform(transform, [raster.width / 2, raster.height / 2]);
  return {
    raster,
    isPhotographic,
    bounds,
    coverage: source.coverage
      ?.map((part) => calculateWindowBounds(source, part, 4))
      .filter((part) => part !== null) ?? [bounds],
    resolutionM: finest.sizeM,
    nativeZoom,
    projectToPixel(point) {
      const [longitude, latitude] = unprojectFromWorld(point);
      // A geographic raster may count its longitudes from 0 to 360.
      const unwrapped = crs.isGeographic ? unwrapLongitude(longitude, centerX) : longitude;
      const [x, y] = applyTransform(inverse, crs.fromWgs84([unwrapped, latitude]));
      return { x, y };
    },
  };
}
