import type { Geometry, Position } from '../../geo/types.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { hasAltitude } from '../shapes.ts';
import { formatNestedPaths, type NestedPaths } from '../slices.ts';

/** WKT puts each point in parentheses of its own. */
function nestCoordinates(geometry: Geometry): NestedPaths {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'MultiPoint') return geometry.coordinates.map((position) => [position]);
  return geometry.coordinates;
}

export async function formatWkt(geometry: Geometry, checkpoint: Checkpoint): Promise<string> {
  const hasZ = hasAltitude(geometry);
  const formatPosition = (position: Position): string =>
    hasZ ? `${position[0]} ${position[1]} ${position[2] ?? 0}` : `${position[0]} ${position[1]}`;
  const formatSlice = (slice: Position[]): string => slice.map(formatPosition).join(',');
  const syntax = { start: '(', end: ')', formatSlice };
  const type = geometry.type.toUpperCase() + (hasZ ? ' Z' : '');
  return `${type} ${await formatNestedPaths(nestCoordinates(geometry), syntax, checkpoint)}`;
}
