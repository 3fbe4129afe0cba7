import { wrapLongitude } from './angles.ts';
import { calculateBounds, wrapBounds } from './bounds.ts';
import { calculateAreaM2, calculateLengthM, listPositions } from './geometry.ts';
import { getGridCell } from './spatial-grid.ts';
import type { Geometry, Position } from './types.ts';

/** The columns that are derived from a geometry. */
export interface GeometryMeasures {
  grid_cell: number;
  west: number;
  south: number;
  east: number;
  north: number;
  vertex_count: number;
  length_m: number;
  area_m2: number;
}

/** A geometry as the `features` table stores it, in the app's database and in map packages. */
export interface GeometryColumns extends GeometryMeasures {
  geometry: string;
}

/** Most features are points, and an import measures hundreds of thousands. */
function measurePoint(position: Position): GeometryMeasures {
  const west = wrapLongitude(position[0]);
  const south = position[1];
  return {
    grid_cell: getGridCell([west, south, west, south]),
    west,
    south,
    east: west,
    north: south,
    vertex_count: 1,
    length_m: 0,
    area_m2: 0,
  };
}

export function measureGeometry(geometry: Geometry): GeometryMeasures {
  if (geometry.type === 'Point') return measurePoint(geometry.coordinates);
  const positions = listPositions(geometry);
  const bounds = wrapBounds(calculateBounds(positions));
  const [west, south, east, north] = bounds;
  return {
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

export function toGeometryColumns(geometry: Geometry): GeometryColumns {
  return { geometry: JSON.stringify(geometry), ...measureGeometry(geometry) };
}
