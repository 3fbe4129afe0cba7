import { calculateBounds, unwrapBounds } from './bounds.ts';
import { generalizeGeometry } from './generalize.ts';
import { listPositions } from './geometry.ts';
import type { Bounds, Geometry } from './types.ts';

/** Like `generalizeGeometry`, for a `viewBounds` that may lie whole turns away from `geometry`. */
export function generalizeForView(
  geometry: Geometry,
  viewBounds: Bounds,
  toleranceDeg: number,
): Geometry {
  const bounds = unwrapBounds(viewBounds, calculateBounds(listPositions(geometry)));
  return generalizeGeometry(geometry, bounds, toleranceDeg);
}
