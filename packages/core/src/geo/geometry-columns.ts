import { wrapLongitude } from './angles.ts';
import { calculateBounds, wrapBounds } from './bounds.ts';
import { serializeGeometryInSteps } from './geometry-json.ts';
import { calculateAreaM2, calculateLengthM, listPaths, listPositions } from './geometry.ts';
import { calculateAreaInSteps, calculateLengthInSteps } from './measure-steps.ts';
import { getGridCell } from './spatial-grid.ts';
import { runStepsAsync, type Steps } from './steps.ts';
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

/** Geometries are never changed in place. */
const precomputedColumns = new WeakMap<Geometry, GeometryColumns>();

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

function buildMeasures(geometry: Geometry, lengthM: number, areaM2: number): GeometryMeasures {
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
    length_m: lengthM,
    area_m2: areaM2,
  };
}

export function measureGeometry(geometry: Geometry): GeometryMeasures {
  if (geometry.type === 'Point') return measurePoint(geometry.coordinates);
  return buildMeasures(geometry, calculateLengthM(geometry), calculateAreaM2(geometry));
}

export function toGeometryColumns(geometry: Geometry): GeometryColumns {
  const columns = precomputedColumns.get(geometry);
  return columns ?? { geometry: JSON.stringify(geometry), ...measureGeometry(geometry) };
}

export function* measureGeometryInSteps(geometry: Geometry): Steps<GeometryMeasures> {
  const lengthM = yield* calculateLengthInSteps(listPaths(geometry));
  return buildMeasures(geometry, lengthM, yield* calculateAreaInSteps(geometry));
}

function* toGeometryColumnsInSteps(geometry: Geometry): Steps<GeometryColumns> {
  const json = yield* serializeGeometryInSteps(geometry);
  return { geometry: json, ...(yield* measureGeometryInSteps(geometry)) };
}

/** Lets the UI run during the work. Afterwards `toGeometryColumns` has the result at once. */
export async function precomputeGeometryColumns(geometry: Geometry): Promise<void> {
  if (precomputedColumns.has(geometry)) return;
  precomputedColumns.set(geometry, await runStepsAsync(toGeometryColumnsInSteps(geometry)));
}
