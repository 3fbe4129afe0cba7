import { toDegrees, toRadians, unwrapLongitude } from './angles.ts';
import type { Bounds, Camera, Position, ScreenPoint, Size } from './types.ts';

/** The latitude at which the Web Mercator square ends. */
export const MAX_LATITUDE = 85.0511287798066;

/** MapLibre's world width at zoom 0. */
export const WORLD_SIZE_PX = 512;

const EQUATOR_LENGTH_M = 40_075_016.686;

/** A Web Mercator point, from (0, 0) in the world's north-west to (1, 1) in its south-east. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** Screen space along each edge of the map that controls cover, in pixels. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_PADDING: Padding = { top: 0, right: 0, bottom: 0, left: 0 };

/** With this size, screen points are offsets from the camera's centre. */
export const ZERO_SIZE: Size = { width: 0, height: 0 };

export function projectToWorld([longitude, latitude]: Position): WorldPoint {
  const latitudeRad = toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude)));
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Position {
  return [(x - 0.5) * 360, toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)))];
}

export function getWorldSizePx(zoom: number): number {
  return WORLD_SIZE_PX * 2 ** zoom;
}

export function getDegreesPerPixel(zoom: number): number {
  return 360 / getWorldSizePx(zoom);
}

/** Returns the ground resolution at the camera's centre. */
export function getMetersPerPixel({ center, zoom }: Camera): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(center[1]))) / getWorldSizePx(zoom);
}

/** Projects the copy of `position` that is nearest to the camera. */
export function projectToScreen(position: Position, camera: Camera, size: Size): ScreenPoint {
  const center = projectToWorld(camera.center);
  const point = projectToWorld([unwrapLongitude(position[0], camera.center[0]), position[1]]);
  const worldSizePx = getWorldSizePx(camera.zoom);
  return {
    x: (point.x - center.x) * worldSizePx + size.width / 2,
    y: (point.y - center.y) * worldSizePx + size.height / 2,
  };
}

/** The resulting longitude is continuous with the camera's, so it can lie beyond 180°. */
export function unprojectFromScreen(point: ScreenPoint, camera: Camera, size: Size): Position {
  const center = projectToWorld(camera.center);
  const worldSizePx = getWorldSizePx(camera.zoom);
  return unprojectFromWorld({
    x: center.x + (point.x - size.width / 2) / worldSizePx,
    y: center.y + (point.y - size.height / 2) / worldSizePx,
  });
}

export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const [west, north] = unprojectFromScreen({ x: 0, y: 0 }, camera, size);
  const [east, south] = unprojectFromScreen({ x: size.width, y: size.height }, camera, size);
  return [west, south, east, north];
}

/** Returns the square that reaches `radiusPx` from `center` on the screen. */
export function getBoundsAround(center: Position, radiusPx: number, zoom: number): Bounds {
  return getVisibleBounds({ center, zoom }, { width: 2 * radiusPx, height: 2 * radiusPx });
}

export function calculateScreenDistancePx(from: Position, to: Position, zoom: number): number {
  const { x, y } = projectToScreen(to, { center: from, zoom }, ZERO_SIZE);
  return Math.hypot(x, y);
}

/** Returns the camera that shows `target.center` in the middle of the area inside `padding`. */
export function offsetCamera(target: Camera, padding: Padding): Camera {
  const offset = { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 };
  return { ...target, center: unprojectFromScreen(offset, target, ZERO_SIZE) };
}

export interface FitOptions {
  size: Size;
  maxZoom: number;
  padding?: Padding;
  /** `contain` shows all of the bounds; `cover` fills the view with them. */
  mode?: 'contain' | 'cover';
}

export function fitCamera(bounds: Bounds, options: FitOptions): Camera {
  const { size, maxZoom, padding = NO_PADDING, mode = 'contain' } = options;
  const topLeft = projectToWorld([bounds[0], bounds[3]]);
  const bottomRight = projectToWorld([bounds[2], bounds[1]]);
  const scales = [
    Math.max(1, size.width - padding.left - padding.right) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height - padding.top - padding.bottom) / (bottomRight.y - topLeft.y),
  ];
  const worldSizePx = mode === 'contain' ? Math.min(...scales) : Math.max(...scales);
  const zoom = Math.max(0, Math.min(maxZoom, Math.log2(worldSizePx / WORLD_SIZE_PX)));
  const center = unprojectFromWorld({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  });
  return offsetCamera({ center, zoom }, padding);
}
