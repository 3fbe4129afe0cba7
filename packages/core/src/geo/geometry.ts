import { calculatePolygonAreaM2 } from './area.ts';
import { calculatePathLengthM } from './distance.ts';
import { calculatePathBounds, listPathSections } from './path-sections.ts';
import { mapInSteps, type Steps } from './steps.ts';
import type { Bounds, Geometry, GeometryType, Position } from './types.ts';

/** The fewest distinct vertices that a path of each type needs. */
export const MIN_VERTEX_COUNT: Record<GeometryType, number> = { point: 1, line: 2, polygon: 3 };

export function getGeometryType(geometry: Geometry): GeometryType {
  switch (geometry.type) {
    case 'Point':
    case 'MultiPoint':
      return 'point';
    case 'LineString':
    case 'MultiLineString':
      return 'line';
    case 'Polygon':
    case 'MultiPolygon':
      return 'polygon';
  }
}

/** Returns each line or ring. A point is a path of one position. */
export function listPaths(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

/** Returns the rings of each polygon part, or nothing for points and lines. */
export function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Like `paths.flat()`, which is slow on an interpreter. Most geometries have one path. */
export function joinPaths(paths: readonly Position[][]): Position[] {
  return paths.length === 1 && paths[0] ? paths[0].slice() : paths.flat();
}

export function countPathVertices(paths: readonly (readonly unknown[])[]): number {
  return paths.reduce((vertexCount, path) => vertexCount + path.length, 0);
}

export function listPositions(geometry: Geometry): Position[] {
  return joinPaths(listPaths(geometry));
}

export function calculateGeometryBounds(geometry: Geometry): Bounds {
  return calculatePathBounds(listPaths(geometry));
}

/** Caches the sections of each path, which the first search of a large shape would have to build. */
export function* dividePathsInSteps(geometry: Geometry): Steps<void> {
  if (getGeometryType(geometry) !== 'point')
    yield* mapInSteps(listPaths(geometry), listPathSections);
  yield;
}

/** Returns a copy with each line or ring replaced by `transform`'s result. Points are kept. */
export function mapPaths(
  geometry: Geometry,
  transform: (path: Position[]) => Position[],
): Geometry {
  switch (geometry.type) {
    case 'Point':
    case 'MultiPoint':
      return geometry;
    case 'LineString':
      return { type: geometry.type, coordinates: transform(geometry.coordinates) };
    case 'MultiLineString':
    case 'Polygon':
      return { type: geometry.type, coordinates: geometry.coordinates.map(transform) };
    case 'MultiPolygon':
      return {
        type: geometry.type,
        coordinates: geometry.coordinates.map((rings) => rings.map(transform)),
      };
  }
}

/** Returns the length of a line, or the perimeter of a polygon including its holes. */
export function calculateLengthM(geometry: Geometry): number {
  return listPaths(geometry).reduce((lengthM, path) => lengthM + calculatePathLengthM(path), 0);
}

export function calculateAreaM2(geometry: Geometry): number {
  return listPolygons(geometry).reduce(
    (areaM2, rings) => areaM2 + calculatePolygonAreaM2(rings),
    0,
  );
}
