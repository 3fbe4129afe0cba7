import { unwrapLongitude, wrapLongitude } from './angles.ts';
import { calculatePolygonAreaM2 } from './area.ts';
import { calculatePathLengthM } from './distance.ts';
import { getGeometryType, listPaths, listPolygons, MIN_VERTEX_COUNT } from './geometry.ts';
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

const FIRST_PATH: PathRef = { partIndex: 0, pathIndex: 0 };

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

/** Returns null without a vertex. Check the result with `findGeometryProblem` before storing it. */
export function convertToGeometry({ geometryType, isMultipart, parts }: Sketch): Geometry | null {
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

/** Selects a vertex and makes its path current. Null clears the selection. */
export function selectVertex(sketch: Sketch, ref: VertexRef | null): Sketch {
  if (ref === null) return { ...sketch, selectedIndex: null };
  const { vertexIndex, ...currentPath } = ref;
  return { ...sketch, currentPath, selectedIndex: vertexIndex };
}

function spliceItems<Item>(items: Item[], index: number, count: number, added: Item[]): Item[] {
  return [...items.slice(0, index), ...added, ...items.slice(index + count)];
}

function spliceVertices(sketch: Sketch, ref: VertexRef, count: number, added: Position[]): Sketch {
  const path = spliceItems(getPath(sketch, ref), ref.vertexIndex, count, added);
  const parts = sketch.parts.map((paths, partIndex) =>
    partIndex === ref.partIndex ? spliceItems(paths, ref.pathIndex, 1, [path]) : paths,
  );
  return { ...sketch, parts };
}

/** Makes the longitude continuous with `neighbor`, or wraps it when there is none. */
function alignPosition([longitude, ...rest]: Position, neighbor: Position | undefined): Position {
  return [neighbor ? unwrapLongitude(longitude, neighbor[0]) : wrapLongitude(longitude), ...rest];
}

/** Inserts a vertex at `ref`, such as a midpoint's, and selects it. */
export function insertVertex(sketch: Sketch, ref: VertexRef, position: Position): Sketch {
  const [shellStart] = getPath(sketch, { ...ref, pathIndex: 0 });
  const neighbor = getPath(sketch, ref)[ref.vertexIndex - 1] ?? shellStart;
  return selectVertex(spliceVertices(sketch, ref, 0, [alignPosition(position, neighbor)]), ref);
}

/** Moves a vertex. It keeps its altitude unless `position` has one. */
export function moveVertex(sketch: Sketch, ref: VertexRef, position: Position): Sketch {
  const vertex = getVertex(sketch, ref);
  const moved = alignPosition(position, sketch.geometryType === 'point' ? undefined : vertex);
  const altitude = moved[2] ?? vertex[2];
  const replacement: Position = altitude === undefined ? moved : [moved[0], moved[1], altitude];
  return spliceVertices(sketch, ref, 1, [replacement]);
}

/**
 * Adds a vertex after the selected one, which moves the selection to it, or else at the end of the
 * current path. A single point moves instead, and a multipoint gains a part.
 */
export function addVertex(sketch: Sketch, position: Position): Sketch {
  const { currentPath, selectedIndex, parts } = sketch;
  const vertexCount = getPath(sketch, currentPath).length;
  if (sketch.geometryType === 'point' && vertexCount > 0) {
    if (!sketch.isMultipart) return moveVertex(sketch, { ...FIRST_PATH, vertexIndex: 0 }, position);
    const vertex = alignPosition(position, getPath(sketch, currentPath)[0]);
    return { ...sketch, parts: [...parts, [[vertex]]], selectedIndex: null };
  }
  const vertexIndex = selectedIndex === null ? vertexCount : selectedIndex + 1;
  const extended = insertVertex(sketch, { ...currentPath, vertexIndex }, position);
  return selectedIndex === null ? selectVertex(extended, null) : extended;
}

/** Deletes a vertex and clears the selection. An emptied hole or part is removed. */
export function deleteVertex(sketch: Sketch, ref: VertexRef): Sketch {
  const reduced = selectVertex(selectVertex(spliceVertices(sketch, ref, 1, []), ref), null);
  if (getPath(reduced, ref).length > 0) return reduced;
  const parts = reduced.parts
    .filter(([shell = []]) => shell.length > 0)
    .map((paths) => paths.filter((path) => path.length > 0));
  if (parts.length === 0) return createSketch(sketch.geometryType);
  const partIndex = Math.min(ref.partIndex, parts.length - 1);
  return { ...reduced, parts, currentPath: { partIndex, pathIndex: 0 } };
}

/** True when every ring of the current polygon part has enough vertices. */
export function canStartHole({ geometryType, parts, currentPath }: Sketch): boolean {
  const rings = parts[currentPath.partIndex] ?? [];
  return geometryType === 'polygon' && rings.every(isCompleteRing);
}

/** Adds an empty hole to the current part and makes it current, if `canStartHole` allows it. */
export function startHole(sketch: Sketch): Sketch {
  if (!canStartHole(sketch)) return sketch;
  const { partIndex } = sketch.currentPath;
  const rings = sketch.parts[partIndex] ?? [];
  return {
    ...sketch,
    parts: spliceItems(sketch.parts, partIndex, 1, [[...rings, []]]),
    currentPath: { partIndex, pathIndex: rings.length },
    selectedIndex: null,
  };
}

/** Makes the shell current again, and removes the part's empty holes. */
export function finishHole(sketch: Sketch): Sketch {
  const { partIndex } = sketch.currentPath;
  const rings = (sketch.parts[partIndex] ?? []).filter((ring) => ring.length > 0);
  return {
    ...sketch,
    parts: spliceItems(sketch.parts, partIndex, 1, [rings]),
    currentPath: { partIndex, pathIndex: 0 },
    selectedIndex: null,
  };
}

function isCompleteRing(ring: Position[]): boolean {
  return ring.length >= MIN_VERTEX_COUNT.polygon;
}

/** Returns the path as it is drawn: closed once it is a complete ring. */
export function getOutline({ geometryType }: Sketch, path: Position[]): Position[] {
  return geometryType === 'polygon' && isCompleteRing(path) ? closeRing(path) : path;
}

export function countVertices({ parts }: Sketch): number {
  return parts.flat().reduce((vertexCount, path) => vertexCount + path.length, 0);
}

/** Returns the length of a line, or the perimeter of a polygon including its holes. */
export function calculateSketchLengthM(sketch: Sketch): number {
  const outlines = sketch.parts.flat().map((path) => getOutline(sketch, path));
  return outlines.reduce((lengthM, outline) => lengthM + calculatePathLengthM(outline), 0);
}

export function calculateSketchAreaM2({ geometryType, parts }: Sketch): number {
  if (geometryType !== 'polygon') return 0;
  const areasM2 = parts.map((rings) => calculatePolygonAreaM2(rings.filter(isCompleteRing)));
  return areasM2.reduce((totalM2, areaM2) => totalM2 + Math.max(0, areaM2), 0);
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
