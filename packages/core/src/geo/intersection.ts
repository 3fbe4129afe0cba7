import { orient2d } from 'robust-predicates';
import { getOrientation, isSamePosition, type Segment } from './planar.ts';
import type { Bounds, Position } from './types.ts';

/**
 * How two segments meet: `crossing` through both interiors, `touch` at one endpoint, or `overlap`
 * along a shared length, where `position` is one end of it.
 */
export interface Intersection {
  kind: 'crossing' | 'touch' | 'overlap';
  position: Position;
}

export function getSegmentBounds(segment: Segment): Bounds {
  // An interpreter destructures an array through its iterator, and this runs for every edge.
  const start = segment[0];
  const end = segment[1];
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}

function isOnSegment(position: Position, segment: Segment): boolean {
  if (getOrientation(segment[0], segment[1], position) !== 0) return false;
  const [west, south, east, north] = getSegmentBounds(segment);
  return position[0] >= west && position[0] <= east && position[1] >= south && position[1] <= north;
}

/** Returns -1 when `segment` straddles `line`, 1 when it lies on one side, and 0 when it meets it. */
function compareSides(segment: Segment, line: Segment): number {
  return (
    getOrientation(line[0], line[1], segment[0]) * getOrientation(line[0], line[1], segment[1])
  );
}

function calculateCrossing([start, end]: Segment, [lineStart, lineEnd]: Segment): Position {
  const getOffset = ([x, y]: Position): number =>
    orient2d(lineStart[0], lineStart[1], lineEnd[0], lineEnd[1], x, y);
  const fraction = getOffset(start) / (getOffset(start) - getOffset(end));
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Returns where the segments pass through each other's interior, or null. */
export function findCrossing(first: Segment, second: Segment): Position | null {
  const isCrossing = compareSides(first, second) < 0 && compareSides(second, first) < 0;
  return isCrossing ? calculateCrossing(first, second) : null;
}

/** Classifies exactly, with edges straight in longitude and latitude as in GeoJSON. */
export function findIntersection(first: Segment, second: Segment): Intersection | null {
  if (compareSides(first, second) > 0) return null;
  const crossing = findCrossing(first, second);
  if (crossing) return { kind: 'crossing', position: crossing };
  const contacts = [
    ...first.filter((position) => isOnSegment(position, second)),
    ...second.filter((position) => isOnSegment(position, first)),
  ];
  const [position] = contacts;
  if (position === undefined) return null;
  const isTouch = contacts.every((contact) => isSamePosition(contact, position));
  return { kind: isTouch ? 'touch' : 'overlap', position };
}
