import { orient2d } from 'robust-predicates';
import type { Position } from './types.ts';

export interface PlanePoint {
  x: number;
  y: number;
}

export type Segment = [start: Position, end: Position];

/** Compares longitude and latitude. Altitude is ignored. */
export function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function removeRepeatedPositions(path: readonly Position[]): Position[] {
  return path.filter((position, index) => {
    const previous = path[index - 1];
    return previous === undefined || !isSamePosition(previous, position);
  });
}

/** Appends the first vertex. */
export function closeRing(vertices: readonly Position[]): Position[] {
  return vertices.concat(vertices.slice(0, 1));
}

/** Drops the last position if it repeats the first. */
export function openRing(ring: readonly Position[]): Position[] {
  const [first] = ring;
  const last = ring.at(-1);
  const isClosed = first && last && ring.length > 1 && isSamePosition(first, last);
  return isClosed ? ring.slice(0, -1) : ring.slice();
}

export function listSegments<Vertex extends Position | PlanePoint>(
  path: readonly Vertex[],
): [Vertex, Vertex][] {
  const segments: [Vertex, Vertex][] = [];
  let previous: Vertex | undefined;
  for (const vertex of path) {
    if (previous) segments.push([previous, vertex]);
    previous = vertex;
  }
  return segments;
}

/** Returns the segments of all `paths`. A point is a segment of no length. */
export function listEdges(paths: readonly Position[][]): Segment[] {
  return paths.flatMap((path) => listSegments(path.length === 1 ? [...path, ...path] : path));
}

/** Returns 1 if `position` is left of the line from `start` to `end`, -1 if right, else 0. Exact. */
export function getOrientation(start: Position, end: Position, position: Position): number {
  return -Math.sign(orient2d(start[0], start[1], end[0], end[1], position[0], position[1]));
}

/** A vertex at the ray's latitude counts as below it, so that a ring's crossings have true parity. */
export function crossesEastwardRay([start, end]: Segment, origin: Position): boolean {
  const isStartAbove = start[1] > origin[1];
  const isEndAbove = end[1] > origin[1];
  if (isStartAbove === isEndAbove) return false;
  return getOrientation(start, end, origin) === (isEndAbove ? 1 : -1);
}

export function countEastwardCrossings(position: Position, path: readonly Position[]): number {
  return listSegments(path).filter((segment) => crossesEastwardRay(segment, position)).length;
}

/** `ring` must be closed. A position on the ring gives either result. */
export function isInsideRing(position: Position, ring: readonly Position[]): boolean {
  return countEastwardCrossings(position, ring) % 2 === 1;
}

/** Returns how far along the segment, from 0 to 1, its nearest point to `point` lies. */
export function getNearestFraction(point: PlanePoint, start: PlanePoint, end: PlanePoint): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return 0;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return Math.max(0, Math.min(1, fraction));
}

export function interpolatePoint(start: PlanePoint, end: PlanePoint, fraction: number): PlanePoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function calculatePlaneDistance(first: PlanePoint, second: PlanePoint): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}
