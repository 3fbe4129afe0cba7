import type { Geometry, Position } from '../../geo/types.ts';
import { hasAltitude } from '../shapes.ts';

type Coordinates = Position | Coordinates[];

function isPosition(coordinates: Coordinates): coordinates is Position {
  return typeof coordinates[0] === 'number';
}

function formatCoordinates(coordinates: Coordinates, hasZ: boolean): string {
  if (!isPosition(coordinates)) {
    return `(${coordinates.map((child) => formatCoordinates(child, hasZ)).join(',')})`;
  }
  const [x, y, z = 0] = coordinates;
  return hasZ ? `${x} ${y} ${z}` : `${x} ${y}`;
}

/** WKT puts each point in parentheses of its own. */
function nestCoordinates(geometry: Geometry): Coordinates {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'MultiPoint') return geometry.coordinates.map((position) => [position]);
  return geometry.coordinates;
}

export function formatWkt(geometry: Geometry): string {
  const hasZ = hasAltitude(geometry);
  const type = geometry.type.toUpperCase() + (hasZ ? ' Z' : '');
  return `${type} ${formatCoordinates(nestCoordinates(geometry), hasZ)}`;
}
