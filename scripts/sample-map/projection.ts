import type { Point } from './geometry.ts';

export const CENTER = [10, 47.5] as const;
/** West, south, east and north in degrees: 3 km square. */
export const BOUNDS = [9.98, 47.4865, 10.02, 47.5135] as const;

const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_LENGTH_M = 2 * Math.PI * 6378137;

/** Sheet coordinates are Web Mercator, scaled to be true at the centre's latitude. */
export const WORLD_SIZE_M = EQUATOR_LENGTH_M * Math.cos(CENTER[1] * RADIANS_PER_DEGREE);

function projectLatitude(latitude: number): number {
  return (-Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * WORLD_SIZE_M;
}

/** The north-west corner of tile 0/0/0. */
export const WORLD_ORIGIN: Point = {
  x: (-(CENTER[0] + 180) / 360) * WORLD_SIZE_M,
  y: -WORLD_SIZE_M / 2 - projectLatitude(CENTER[1]),
};

export function projectPosition(longitude: number, latitude: number): Point {
  return {
    x: ((longitude - CENTER[0]) / 360) * WORLD_SIZE_M,
    y: projectLatitude(latitude) - projectLatitude(CENTER[1]),
  };
}

/** Returns `[longitude, latitude]`, rounded to about a centimetre. */
export function unprojectPoint({ x, y }: Point): [number, number] {
  const longitude = CENTER[0] + (x / WORLD_SIZE_M) * 360;
  const mercatorY = (-(y + projectLatitude(CENTER[1])) / WORLD_SIZE_M) * 2 * Math.PI;
  const latitude = Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE;
  return [Number(longitude.toFixed(7)), Number(latitude.toFixed(7))];
}

export const NORTH_WEST = projectPosition(BOUNDS[0], BOUNDS[3]);
export const SOUTH_EAST = projectPosition(BOUNDS[2], BOUNDS[1]);
