import { unwrapBounds } from './bounds.ts';
import { generalizeGeometry } from './generalize.ts';
import { listPaths } from './geometry.ts';
import { calculatePathBounds } from './path-sections.ts';
import type { Bounds, Geometry } from './types.ts';

/** Like `generalizeGeometry`, for a `viewBounds` that may lie whole turns away from `geometry`. */
export function generalizeForView(
  geometry: Geometry,
  viewBounds: Bounds,
  toleranceDeg: number,
): Geometry {
  const bounds = unwrapBounds(viewBounds, calculatePathBounds(listPaths(geometry)));
  return generalizeGeometry(geometry, bounds, toleranceDeg);
}
