import { toRadians, unwrapLongitude } from './angles.ts';
import { METERS_PER_DEGREE } from './distance.ts';
import type { PlanePoint } from './planar.ts';
import type { Position } from './types.ts';

export function getMetersPerLongitudeDegree(origin: Position): number {
  return METERS_PER_DEGREE * Math.cos(toRadians(origin[1]));
}

/** Returns metres east and north of `origin` (equirectangular), for field-sized distances. */
export function projectToLocal(position: Position, origin: Position): PlanePoint {
  return {
    x: (unwrapLongitude(position[0], origin[0]) - origin[0]) * getMetersPerLongitudeDegree(origin),
    y: (position[1] - origin[1]) * METERS_PER_DEGREE,
  };
}

/** The resulting longitude is continuous with that of `origin`. */
export function unprojectFromLocal({ x, y }: PlanePoint, origin: Position): Position {
  return [origin[0] + x / getMetersPerLongitudeDegree(origin), origin[1] + y / METERS_PER_DEGREE];
}
