import { unwrapBounds } from './bounds.ts';
import { generalizeGeometryInSteps } from './generalize.ts';
import { calculateGeometryBounds } from './geometry.ts';
import type { Steps } from './steps.ts';
import type { Bounds, Geometry } from './types.ts';

/** Like `generalizeGeometryInSteps`, for `viewBounds` that may lie whole turns from `geometry`. */
export function* generalizeForViewInSteps(
  geometry: Geometry,
  viewBounds: Bounds,
  toleranceDeg: number,
): Steps<Geometry> {
  yield;
  const bounds = unwrapBounds(viewBounds, calculateGeometryBounds(geometry));
  return yield* generalizeGeometryInSteps(geometry, bounds, toleranceDeg);
}
