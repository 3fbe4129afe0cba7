import { projectToWorld } from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';

/** Its pixels measure under 1 cm. */
export const MAX_ZOOM = 24;

/** A rectangle of the Web Mercator square. `right` exceeds 1 when it crosses the antimeridian. */
export interface WorldBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWorldBox([west, south, east, north]: Bounds): WorldBox {
  const topLeft = projectToWorld([west, north]);
  const bottomRight = projectToWorld([east, south]);
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

/** Returns the highest zoom at which `bounds` is no larger than one tile. */
export function getSingleTileZoom(bounds: Bounds): number {
  const { left, top, right, bottom } = getWorldBox(bounds);
  return Math.max(0, Math.floor(-Math.log2(Math.max(right - left, bottom - top))));
}
