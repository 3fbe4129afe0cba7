import {
  getMetersPerPixel,
  projectToWorld,
  unprojectFromWorld,
  WORLD_SIZE_PX,
  type WorldPoint,
} from '@offline-mapper/core/geo/mercator.ts';
import type { Point } from './geometry.ts';

export const CENTER = [10, 47.5] as const;
/** West, south, east and north in degrees: 3 km square. */
export const BOUNDS = [9.98, 47.4865, 10.02, 47.5135] as const;

const CENTER_POINT = projectToWorld([...CENTER]);

/** Sheet coordinates are Web Mercator, scaled to be true at the centre's latitude. */
export const WORLD_SIZE_M = WORLD_SIZE_PX * getMetersPerPixel({ center: [...CENTER], zoom: 0 });

function convertToSheet({ x, y }: WorldPoint): Point {
  return { x: (x - CENTER_POINT.x) * WORLD_SIZE_M, y: (y - CENTER_POINT.y) * WORLD_SIZE_M };
}

/** The north-west corner of tile 0/0/0. */
export const WORLD_ORIGIN = convertToSheet({ x: 0, y: 0 });

export function projectPosition(longitude: number, latitude: number): Point {
  return convertToSheet(projectToWorld([longitude, latitude]));
}

/** Returns `[longitude, latitude]`, rounded to about a centimetre. */
export function unprojectPoint({ x, y }: Point): [number, number] {
  const [longitude, latitude] = unprojectFromWorld({
    x: CENTER_POINT.x + x / WORLD_SIZE_M,
    y: CENTER_POINT.y + y / WORLD_SIZE_M,
  });
  return [Number(longitude.toFixed(7)), Number(latitude.toFixed(7))];
}

export const NORTH_WEST = projectPosition(BOUNDS[0], BOUNDS[3]);
export const SOUTH_EAST = projectPosition(BOUNDS[2], BOUNDS[1]);
