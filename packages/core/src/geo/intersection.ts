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

function straddlesLine([start, end]: Segment, line: Segment): boolean {
  return getOrientation(line[0], line[1], start) * getOrientation(line[0], line[1], end) < 0;
}

function calculateCrossing([start, end]: Segment, [lineStart, lineEnd]: Segment): Position {
  const getOffset = ([x, y]: Position): number =>
    orient2d(lineStart[0], lineStart[1], lineEnd[0], lineEnd[1], x, y);
  const fraction = getOffset(start) / (getOffset(start) - getOffset(end));
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Classifies exactly, with edges straight in longitude and latitude as in GeoJSON. */
export function findIntersection(first: Segment, second: Segment): Intersection | null {
  if (straddlesLine(first, second) && straddlesLine(second, first)) {
    return { kind: 'crossing', position: calculateCrossing(first, second) };
  }
  const contacts = [
    ...first.filter((position) => isOnSegment(position, second)),
    ...second.filter((position) => isOnSegment(position, first)),
  ];
  const [position] = contacts;
  if (position === undefined) return null;
  const isTouch = contacts.every((contact) => isSamePosition(contact, position));
  return { kind: isTouch ? 'touch' : 'overlap', position };
}
