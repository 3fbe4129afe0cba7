import { getBoundsCenter } from './bounds.ts';
import { MILLIMETERS_PER_METER, toMeters, toMillimeters } from './clipper.ts';
import { METERS_PER_DEGREE } from './distance.ts';
import type { PlanePoint } from './planar.ts';
import { getTransverseMercator } from './transverse-mercator.ts';
import type { Bounds, Position } from './types.ts';

/** About 0.1 mm. Rounding as coarsely as the plane does would make close edges cross. */
const UNITS_PER_DEGREE = 1e9;

/** A conformal plane in whole millimetres. */
export interface Plane {
  /** No position in the plane's bounds is farther from its origin, on either axis. */
  radiusMm: number;
  toPoint: (position: Position) => PlanePoint;
  toPosition: (point: PlanePoint) => Position;
}

/** The origin is amid `bounds`, because Clipper uses `BigInt` beyond about 47 km from it. */
export function createPlane(bounds: Bounds): Plane {
  const center = getBoundsCenter(bounds);
  const extentDeg = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
  // Whole degrees let the features of a layer share a projection.
  const projection = getTransverseMercator(Math.round(center[0]));
  const origin = toMillimeters(projection.project(center));
  return {
    // Twice what is needed without the projection's distortion.
    radiusMm: Math.ceil(extentDeg * METERS_PER_DEGREE * MILLIMETERS_PER_METER),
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
