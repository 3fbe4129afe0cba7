import {
  countPathVertices,
  getGeometryType,
  listPaths,
  listPolygons,
  MIN_VERTEX_COUNT,
} from './geometry.ts';
import { closeRing, openRing } from './planar.ts';
import type { Geometry, GeometryType, Position } from './types.ts';

/** In a polygon part, path 0 is the shell and the others are holes. Other parts have one path. */
export interface PathRef {
  partIndex: number;
  pathIndex: number;
}

export interface VertexRef extends PathRef {
  vertexIndex: number;
}

/** A geometry being drawn or edited. It is immutable JSON, and may have too few vertices. */
export interface Sketch {
  geometryType: GeometryType;
  isMultipart: boolean;
  /** Parts, their paths, and each path's vertices. A ring does not repeat its first vertex. */
  parts: Position[][][];
  /** The path that receives new vertices. */
  currentPath: PathRef;
  /** The selected vertex of `currentPath`. */
  selectedIndex: number | null;
}

export const FIRST_PATH: PathRef = { partIndex: 0, pathIndex: 0 };

/** A sketch always gives the same geometry object, so that its validity is checked only once. */
const geometryBySketch = new WeakMap<Sketch, Geometry>();

export function createSketch(geometryType: GeometryType): Sketch {
  const parts = [[[]]];
  return { geometryType, isMultipart: false, parts, currentPath: FIRST_PATH, selectedIndex: null };
}

export function convertToSketch(geometry: Geometry): Sketch {
  const geometryType = getGeometryType(geometry);
  const parts =
    geometryType === 'polygon'
      ? listPolygons(geometry).map((rings) => rings.map(openRing))
      : listPaths(geometry).map((path) => [path]);
  return { ...createSketch(geometryType), isMultipart: geometry.type.startsWith('Multi'), parts };
}

function buildGeometry({ geometryType, isMultipart, parts }: Sketch): Geometry | null {
  const paths = parts.flat().filter((path) => path.length > 0);
  const [firstPath] = paths;
  if (firstPath?.[0] === undefined) return null;
  switch (geometryType) {
    case 'point':
      return isMultipart
        ? { type: 'MultiPoint', coordinates: paths.flat() }
        : { type: 'Point', coordinates: firstPath[0] };
    case 'line':
      return isMultipart
        ? { type: 'MultiLineString', coordinates: paths }
        : { type: 'LineString', coordinates: firstPath };
    case 'polygon': {
      const polygons = parts.map((rings) => rings.filter((ring) => ring.length > 0).map(closeRing));
      return isMultipart
        ? { type: 'MultiPolygon', coordinates: polygons }
        : { type: 'Polygon', coordinates: polygons.flat() };
    }
  }
}

/** Returns null without a vertex. Check the result with `findGeometryProblem` before storing it. */
export function convertToGeometry(sketch: Sketch): Geometry | null {
  const geometry = geometryBySketch.get(sketch) ?? buildGeometry(sketch);
  if (geometry) geometryBySketch.set(sketch, geometry);
  return geometry;
}

export function getPath(sketch: Sketch, { partIndex, pathIndex }: PathRef): Position[] {
  const path = sketch.parts[partIndex]?.[pathIndex];
  if (!path) throw new RangeError(`sketch has no path ${pathIndex} in part ${partIndex}`);
  return path;
}

export function getVertex(sketch: Sketch, ref: VertexRef): Position {
  const vertex = getPath(sketch, ref)[ref.vertexIndex];
  if (!vertex) throw new RangeError(`sketch has no vertex at ${JSON.stringify(ref)}`);
  return vertex;
}

export function getSelectedVertex({ currentPath, selectedIndex }: Sketch): VertexRef | null {
  return selectedIndex === null ? null : { ...currentPath, vertexIndex: selectedIndex };
}

/** Returns the vertex that the next one follows: the selected one, or else the path's last. */
export function getActiveVertex(sketch: Sketch): VertexRef | null {
  const vertexIndex = sketch.selectedIndex ?? getPath(sketch, sketch.currentPath).length - 1;
  return vertexIndex < 0 ? null : { ...sketch.currentPath, vertexIndex };
}

export function getActivePosition(sketch: Sketch): Position | null {
  const ref = getActiveVertex(sketch);
  return ref && getVertex(sketch, ref);
}

export function isSameVertex(first: VertexRef, second: VertexRef | null): boolean {
  return (
    first.partIndex === second?.partIndex &&
    first.pathIndex === second.pathIndex &&
    first.vertexIndex === second.vertexIndex
  );
}

export function isCompleteRing(ring: Position[]): boolean {
  return ring.length >= MIN_VERTEX_COUNT.polygon;
}

/** Returns the path as it is drawn: closed once it is a complete ring. */
export function getOutline({ geometryType }: Sketch, path: Position[]): Position[] {
  return geometryType === 'polygon' && isCompleteRing(path) ? closeRing(path) : path;
}

export function countVertices({ parts }: Sketch): number {
  return countPathVertices(parts.flat());
}

function convertOpenPath(path: Position[]): Geometry[] {
  if (path.length > 1) return [{ type: 'LineString', coordinates: path }];
  return path.map((coordinates) => ({ type: 'Point', coordinates }));
}

/** Returns well-formed geometries to draw: an unfinished ring is a line, a lone vertex a point. */
export function listDisplayGeometries({ geometryType, parts }: Sketch): Geometry[] {
  return parts.flatMap((paths): Geometry[] => {
    const [shell = []] = paths;
    if (geometryType !== 'polygon' || !isCompleteRing(shell)) return paths.flatMap(convertOpenPath);
    return [
      { type: 'Polygon', coordinates: paths.filter(isCompleteRing).map(closeRing) },
      ...paths.filter((path) => !isCompleteRing(path)).flatMap(convertOpenPath),
    ];
  });
}
