import {
  getWorldSizePx,
  projectToWorld,
  unprojectFromWorld,
} from '@offline-mapper/core/geo/mercator.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { ViewportArea } from '../../../map/viewport-area.ts';

/** At a whole zoom level. It divides the world's size, so each level keeps the lines of the last. */
const CELL_SIZE_PX = 32;

/** Returns the multiples of `step` from `min` to `max`. */
function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

/** Returns the meridians and then the parallels of a grid that is square on the screen. */
export function listGridLines({ bounds, zoom }: ViewportArea): Position[][] {
  const [west, south, east, north] = bounds;
  const step = CELL_SIZE_PX / getWorldSizePx(zoom);
  const min = projectToWorld([west, north]);
  const max = projectToWorld([east, south]);
  const meridians = listMultiples(min.x, max.x, step).map((x) => [
    unprojectFromWorld({ x, y: min.y }),
    unprojectFromWorld({ x, y: max.y }),
  ]);
  const parallels = listMultiples(min.y, max.y, step).map((y) => [
    unprojectFromWorld({ x: min.x, y }),
    unprojectFromWorld({ x: max.x, y }),
  ]);
  return [...meridians, ...parallels];
}
