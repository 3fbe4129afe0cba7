import { unwrapLongitude, wrapLongitude } from './angles.ts';
import {
  createSketch,
  FIRST_PATH,
  getPath,
  getVertex,
  isCompleteRing,
  type Sketch,
  type VertexRef,
} from './sketch.ts';
import type { Position } from './types.ts';

/** Selects a vertex and makes its path current. Null clears the selection. */
export function selectVertex(sketch: Sketch, ref: VertexRef | null): Sketch {
  if (ref === null) return { ...sketch, selectedIndex: null };
  const { vertexIndex, ...currentPath } = ref;
  return { ...sketch, currentPath, selectedIndex: vertexIndex };
}

function spliceItems<Item>(items: Item[], index: number, count: number, added: Item[]): Item[] {
  return items.slice(0, index).concat(added, items.slice(index + count));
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
