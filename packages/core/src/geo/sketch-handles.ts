import { unwrapLongitude } from './angles.ts';
import { calculatePathLengthM } from './distance.ts';
import { calculateScreenDistancePx, projectToWorld, unprojectFromWorld } from './mercator.ts';
import { getOrientation, interpolatePoint, type PlanePoint, type Segment } from './planar.ts';
import { insertVertex, moveVertex } from './sketch-edits.ts';
import {
  getActiveVertex,
  getOutline,
  getPath,
  type PathRef,
  type Sketch,
  type VertexRef,
} from './sketch.ts';
import type { Bounds, Position } from './types.ts';

/** With more vertices in view, they are too dense to aim at and too many to mount. */
const MAX_VERTEX_HANDLE_COUNT = 120;

/** On a shorter edge, the touch target of the midpoint would cover those of its ends. */
const MIN_MIDPOINT_EDGE_PX = 72;

export interface VertexHandle {
  kind: 'vertex';
  ref: VertexRef;
  position: Position;
}

export interface MidpointHandle {
  kind: 'midpoint';
  /** The index that an inserted vertex takes. */
  ref: VertexRef;
  position: Position;
  segment: Segment;
}

export type SketchHandle = VertexHandle | MidpointHandle;

function containsPosition(bounds: Bounds, position: Position): boolean {
  if (position[1] < bounds[1] || position[1] > bounds[3]) return false;
  const longitude = unwrapLongitude(position[0], (bounds[0] + bounds[2]) / 2);
  return longitude >= bounds[0] && longitude <= bounds[2];
}

function listPathRefs({ parts }: Sketch): PathRef[] {
  return parts.flatMap((paths, partIndex) =>
    paths.map((_, pathIndex) => ({ partIndex, pathIndex })),
  );
}

function calculateMidpoint([start, end]: Segment): Position {
  const center = interpolatePoint(projectToWorld(start), projectToWorld(end), 0.5);
  const [longitude, latitude] = unprojectFromWorld(center);
  if (start[2] === undefined || end[2] === undefined) return [longitude, latitude];
  return [longitude, latitude, (start[2] + end[2]) / 2];
}

function listVertexHandles(sketch: Sketch, bounds: Bounds): VertexHandle[] | null {
  const handles: VertexHandle[] = [];
  for (const pathRef of listPathRefs(sketch)) {
    const path = getPath(sketch, pathRef);
    for (let vertexIndex = 0; vertexIndex < path.length; vertexIndex++) {
      const position = path[vertexIndex];
      if (!position || !containsPosition(bounds, position)) continue;
      if (handles.length === MAX_VERTEX_HANDLE_COUNT) return null;
      handles.push({ kind: 'vertex', ref: { ...pathRef, vertexIndex }, position });
    }
  }
  return handles;
}

function listMidpointHandles(sketch: Sketch, bounds: Bounds, zoom: number): MidpointHandle[] {
  const handles: MidpointHandle[] = [];
  for (const pathRef of listPathRefs(sketch)) {
    getOutline(sketch, getPath(sketch, pathRef)).forEach((end, vertexIndex, outline) => {
      const start = outline[vertexIndex - 1];
      // This needs no projection, so it rejects most edges of a large shape cheaply.
      if (!start || (start[1] < bounds[1] && end[1] < bounds[1])) return;
      if (start[1] > bounds[3] && end[1] > bounds[3]) return;
      const segment: Segment = [start, end];
      const position = calculateMidpoint(segment);
      if (!containsPosition(bounds, position)) return;
      if (calculateScreenDistancePx(start, end, zoom) < MIN_MIDPOINT_EDGE_PX) return;
      handles.push({ kind: 'midpoint', ref: { ...pathRef, vertexIndex }, position, segment });
    });
  }
  return handles.slice(0, MAX_VERTEX_HANDLE_COUNT);
}

/** Returns the handles inside `bounds`, or null when it holds too many vertices to edit. */
export function listHandles(sketch: Sketch, bounds: Bounds, zoom: number): SketchHandle[] | null {
  const vertexHandles = listVertexHandles(sketch, bounds);
  return vertexHandles && [...listMidpointHandles(sketch, bounds, zoom), ...vertexHandles];
}

/** Moves a vertex, or inserts one for a midpoint. Later vertices still extend the current path. */
export function dragHandle(sketch: Sketch, handle: SketchHandle, position: Position): Sketch {
  if (handle.kind === 'vertex') return moveVertex(sketch, handle.ref, position);
  const extended = insertVertex(sketch, handle.ref, handle.position);
  const { parts } = moveVertex(extended, handle.ref, position);
  return { ...sketch, parts, selectedIndex: null };
}

/** Returns the vertex at `ref` between its neighbours, which are the edges that a drag changes. */
export function listAdjacentPositions(sketch: Sketch, ref: VertexRef): Position[] {
  const path = getPath(sketch, ref);
  const indexes = [ref.vertexIndex - 1, ref.vertexIndex, ref.vertexIndex + 1];
  const isRing = sketch.geometryType === 'polygon';
  return indexes
    .map((index) => path[isRing ? (index + path.length) % path.length : index])
    .filter((position) => position !== undefined);
}

/** Returns a screen direction at a right angle to the segment, away from `center`. */
export function getOuterNormal([start, end]: Segment, center: Position): PlanePoint {
  const from = projectToWorld(start);
  const to = projectToWorld(end);
  const sign = getOrientation(start, end, center) > 0 ? -1 : 1;
  return { x: sign * (to.y - from.y), y: sign * (from.x - to.x) };
}

/** Returns the length of the edge that ends at the active vertex, or 0 when there is none. */
export function calculateActiveEdgeLengthM(sketch: Sketch): number {
  const ref = getActiveVertex(sketch);
  if (ref === null) return 0;
  const startIndex = Math.max(0, ref.vertexIndex - 1);
  return calculatePathLengthM(getPath(sketch, ref).slice(startIndex, ref.vertexIndex + 1));
}
