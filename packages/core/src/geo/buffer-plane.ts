import { toMeters, toMillimeters } from './clipper.ts';
import type { PlanePoint } from './planar.ts';
import { getTransverseMercator } from './transverse-mercator.ts';
import type { Position } from './types.ts';

/** About a millimetre. More digits would only make the stored geometry larger. */
const UNITS_PER_DEGREE = 1e8;

/** A conformal plane in whole millimetres. */
export interface Plane {
  toPoint: (position: Position) => PlanePoint;
  toPosition: (point: PlanePoint) => Position;
}

/** The plane's origin is at `center`, because Clipper uses `BigInt` beyond about 47 km from it. */
export function createPlane(center: Position): Plane {
  // Whole degrees let the features of a layer share a projection.
  const projection = getTransverseMercator(Math.round(center[0]));
  const origin = toMillimeters(projection.project(center));
  return {
    toPoint(position) {
      const { x, y } = toMillimeters(projection.project(position));
      return { x: x - origin.x, y: y - origin.y };
    },
    toPosition({ x, y }) {
      const position = projection.unproject(toMeters({ x: x + origin.x, y: y + origin.y }));
      return [
        Math.round(position[0] * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
        Math.round(position[1] * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
      ];
    },
  };
}
