import { calculateBounds } from '../geo/bounds.ts';
import { listPaths } from '../geo/geometry.ts';
import type { Bounds, Geometry, Position } from '../geo/types.ts';

export type Winding = 'clockwise' | 'counterclockwise';

/** Uses the shoelace formula relative to the first vertex, which keeps tiny rings exact. */
export function getWinding(ring: readonly Position[]): Winding {
  const [originX, originY] = ring[0] ?? [0, 0];
  let doubleArea = 0;
  let previousX = 0;
  let previousY = 0;
  for (let index = 0; index < ring.length; index++) {
    const position = ring[index] as Position;
    const x = position[0] - originX;
    const y = position[1] - originY;
    doubleArea += previousX * y - x * previousY;
    previousX = x;
    previousY = y;
  }
  return doubleArea < 0 ? 'clockwise' : 'counterclockwise';
}

/** Returns the geometry with shells that have `shellWinding` and holes that have the other one. */
export function orientPolygons(geometry: Geometry, shellWinding: Winding): Geometry {
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return geometry;
  const orientRing = (ring: Position[], index: number): Position[] =>
    (getWinding(ring) === shellWinding) === (index === 0) ? ring : ring.slice().reverse();
  return geometry.type === 'Polygon'
    ? { type: 'Polygon', coordinates: geometry.coordinates.map(orientRing) }
    : {
        type: 'MultiPolygon',
        coordinates: geometry.coordinates.map((rings) => rings.map(orientRing)),
      };
}

/** Like `listPaths`, but the points of a MultiPoint stay in one list, which costs nothing. */
export function listVertexLists(geometry: Geometry): Position[][] {
  return geometry.type === 'MultiPoint' ? [geometry.coordinates] : listPaths(geometry);
}

function hasZ(position: Position): boolean {
  return position.length > 2;
}

/** Formats with one dimension for all vertices write 0 for a missing altitude, as GDAL does. */
export function hasAltitude(geometry: Geometry): boolean {
  if (geometry.type === 'Point') return hasZ(geometry.coordinates);
  return listVertexLists(geometry).some((vertices) => vertices.some(hasZ));
}

export function createEmptyBounds(): Bounds {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

/** Grows `bounds` in place so that it contains `position`. */
export function includePosition(bounds: Bounds, position: Position): void {
  const x = position[0];
  const y = position[1];
  if (x < bounds[0]) bounds[0] = x;
  if (y < bounds[1]) bounds[1] = y;
  if (x > bounds[2]) bounds[2] = x;
  if (y > bounds[3]) bounds[3] = y;
}

/** Grows `bounds` in place so that it contains `innerBounds`. */
export function includeBounds(bounds: Bounds, innerBounds: Bounds): void {
  includePosition(bounds, [innerBounds[0], innerBounds[1]]);
  includePosition(bounds, [innerBounds[2], innerBounds[3]]);
}

/** Grows `bounds` in place, since writers call this for every feature, and returns it. */
export function extendBounds(bounds: Bounds, geometry: Geometry): Bounds {
  if (geometry.type === 'Point') {
    includePosition(bounds, geometry.coordinates);
  } else {
    for (const vertices of listVertexLists(geometry))
      includeBounds(bounds, calculateBounds(vertices));
  }
  return bounds;
}
