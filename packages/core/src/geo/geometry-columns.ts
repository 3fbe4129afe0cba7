import { calculateBounds, wrapBounds } from './bounds.ts';
import { calculateAreaM2, calculateLengthM, listPositions } from './geometry.ts';
import { getGridCell } from './spatial-grid.ts';
import type { Geometry } from './types.ts';

/** A geometry as the `features` table stores it, in the app's database and in map packages. */
export interface GeometryColumns {
  geometry: string;
  grid_cell: number;
  west: number;
  south: number;
  east: number;
  north: number;
  vertex_count: number;
  length_m: number;
  area_m2: number;
}

export function toGeometryColumns(geometry: Geometry): GeometryColumns {
  const positions = listPositions(geometry);
  const bounds = wrapBounds(calculateBounds(positions));
  const [west, south, east, north] = bounds;
  return {
    geometry: JSON.stringify(geometry),
    grid_cell: getGridCell(bounds),
    west,
    south,
    east,
    north,
    vertex_count: positions.length,
    length_m: calculateLengthM(geometry),
    area_m2: calculateAreaM2(geometry),
  };
}
