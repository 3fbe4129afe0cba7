import { listPaths, listPolygons } from '../geo/geometry.ts';
import { isInsideRing, isSamePosition } from '../geo/planar.ts';
import type { Geometry, Position } from '../geo/types.ts';
import { joinArcs } from './join-arcs.ts';
import { listVertexLists } from './shapes.ts';

/**
 * About 0.1 mm. A vertex this near an antimeridian is moved onto it, because the cut would leave a
 * sliver, and `getTurnCount` can round it to the wrong side.
 */
const SNAP_TOLERANCE_DEG = 1e-9;

/** What a polygon has between two consecutive antimeridians. */
interface PolygonPiece {
  /** Parts of rings, which start and end on an antimeridian. */
  arcs: Position[][];
  shells: Position[][];
  holes: Position[][];
}

/** Returns how many whole turns east of [-180, 180) the longitude lies. */
function getTurnCount(longitude: number): number {
  return Math.floor((longitude + 180) / 360);
}

function replaceLongitude(position: Position, longitude: number): Position {
  const altitudeM = position[2];
  return altitudeM === undefined ? [longitude, position[1]] : [longitude, position[1], altitudeM];
}

function shiftWest(position: Position, turnCount: number): Position {
  return replaceLongitude(position, position[0] - 360 * turnCount);
}

function snapToAntimeridian(position: Position): Position {
  const longitude = 360 * Math.floor(position[0] / 360) + 180;
  const isNear = Math.abs(position[0] - longitude) < SNAP_TOLERANCE_DEG;
  return isNear ? replaceLongitude(position, longitude) : position;
}

function shiftPathWest(path: Position[], turnCount: number): Position[] {
  return turnCount === 0 ? path : path.map((position) => shiftWest(position, turnCount));
}

function isInRange(position: Position): boolean {
  return position[0] >= -180 && position[0] <= 180;
}

function isOnAntimeridian(position: Position): boolean {
  return (position[0] + 180) % 360 === 0;
}

/** Returns the same position with its longitude in [-180, 180]. */
export function wrapPosition(position: Position): Position {
  return isInRange(position) ? position : shiftWest(position, getTurnCount(position[0]));
}

function interpolateAtLongitude(start: Position, end: Position, longitude: number): Position {
  const fraction = (longitude - start[0]) / (end[0] - start[0]);
  const latitude = start[1] + (end[1] - start[1]) * fraction;
  if (start[2] === undefined || end[2] === undefined) return [longitude, latitude];
  return [longitude, latitude, start[2] + (end[2] - start[2]) * fraction];
}

/** Returns where the segment crosses an antimeridian, in order and without its own ends. */
function listCrossings(start: Position, end: Position): Position[] {
  const crossings: Position[] = [];
  const east = Math.max(start[0], end[0]);
  const firstLongitude = 360 * getTurnCount(Math.min(start[0], end[0])) + 180;
  for (let longitude = firstLongitude; longitude < east; longitude += 360) {
    crossings.push(interpolateAtLongitude(start, end, longitude));
  }
  return start[0] < end[0] ? crossings : crossings.reverse();
}

/** Splits the path wherever it meets an antimeridian. Each section ends where the next starts. */
function splitPath(path: readonly Position[]): Position[][] {
  const sections: Position[][] = [];
  let section: Position[] = [];
  // The longitudes between the antimeridians around the last position that are near neither.
  let [minLongitude, maxLongitude] = [Infinity, -Infinity];
  const addPosition = (position: Position): void => {
    section.push(position);
    const west = 360 * getTurnCount(position[0]) - 180;
    [minLongitude, maxLongitude] = [west + SNAP_TOLERANCE_DEG, west + 360 - SNAP_TOLERANCE_DEG];
    if (position[0] !== west || section.length === 1) return;
    sections.push(section);
    section = [position];
  };
  path.forEach((position) => {
    if (position[0] > minLongitude && position[0] < maxLongitude) {
      section.push(position);
    } else {
      const end = snapToAntimeridian(position);
      listCrossings(section.at(-1) ?? end, end).forEach(addPosition);
      addPosition(end);
    }
  });
  return section.length > 1 ? [...sections, section] : sections;
}

function getSectionTurnCount(section: readonly Position[]): number {
  const [start, end] = section as [Position, Position];
  return getTurnCount((start[0] + end[0]) / 2);
}

function cutLine(path: readonly Position[]): Position[][] {
  const parts: Position[][] = [];
  let previousTurnCount: number | undefined;
  for (const section of splitPath(path)) {
    const turnCount = getSectionTurnCount(section);
    const positions = shiftPathWest(section, turnCount);
    // A line that only touches the antimeridian goes on in the same part.
    const part = turnCount === previousTurnCount ? parts.at(-1) : undefined;
    if (part) positions.slice(1).forEach((position) => part.push(position));
    else parts.push(positions);
    previousTurnCount = turnCount;
  }
  return parts;
}

function isRepeatedVertex(section: readonly Position[]): boolean {
  const [start, end] = section as [Position, Position];
  return section.length === 2 && isSamePosition(start, end);
}

/** Like `splitPath`, but the ring's first vertex splits nothing unless it is on an antimeridian. */
function splitRing(ring: Position[]): Position[][] {
  const sections = splitPath(ring).filter((section) => !isRepeatedVertex(section));
  const [firstSection = [], ...otherSections] = sections;
  const lastSection = otherSections.pop();
  if (!lastSection || firstSection.slice(0, 1).some(isOnAntimeridian)) return sections;
  // Without a middle section, the ring only touches an antimeridian, at one vertex.
  if (otherSections.length === 0) return [firstSection.concat(lastSection.slice(1))];
  return [...otherSections, lastSection.concat(firstSection.slice(1))];
}

function isAlongAntimeridian(section: readonly Position[]): boolean {
  return section.length === 2 && section[0]?.[0] === section[1]?.[0];
}

/** Returns the pieces by their turn count. */
function splitPolygon(rings: readonly Position[][]): Map<number, PolygonPiece> {
  const pieces = new Map<number, PolygonPiece>();
  rings.forEach((ring, ringIndex) => {
    const sections = splitRing(ring);
    const wholeRingKind = ringIndex === 0 ? 'shells' : 'holes';
    for (const section of sections) {
      if (isAlongAntimeridian(section)) continue;
      const turnCount = getSectionTurnCount(section);
      const piece = pieces.get(turnCount) ?? { arcs: [], shells: [], holes: [] };
      piece[sections.length > 1 ? 'arcs' : wholeRingKind].push(shiftPathWest(section, turnCount));
      pieces.set(turnCount, piece);
    }
  });
  return pieces;
}

function assemblePolygons({ arcs, shells, holes }: PolygonPiece): Position[][][] {
  const polygons = [...shells, ...joinArcs(arcs)]
    .sort((first, second) => first.length - second.length)
    .map((shell): [Position[], ...Position[][]] => [shell]);
  // The longest shell takes the holes that are in no other, which saves the costliest test.
  const otherPolygons = polygons.slice(0, -1);
  for (const hole of holes) {
    // A hole may touch its shell, but only at single points.
    const [start, end] = hole as [Position, Position];
    const midpoint: Position = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
    const polygon = otherPolygons.find(([shell]) => isInsideRing(midpoint, shell));
    (polygon ?? polygons.at(-1))?.push(hole);
  }
  return polygons;
}

function cutPolygon(rings: readonly Position[][]): Position[][][] {
  return [...splitPolygon(rings).values()].flatMap(assemblePolygons);
}

/** Returns the geometry within ±180°, as RFC 7946 asks: a shape that crosses becomes multi-part. */
export function cutAtAntimeridian(geometry: Geometry): Geometry {
  if (geometry.type === 'Point') {
    if (isInRange(geometry.coordinates)) return geometry;
    return { type: 'Point', coordinates: wrapPosition(geometry.coordinates) };
  }
  if (listVertexLists(geometry).every((vertices) => vertices.every(isInRange))) return geometry;
  switch (geometry.type) {
    case 'MultiPoint':
      return { type: 'MultiPoint', coordinates: geometry.coordinates.map(wrapPosition) };
    case 'LineString':
    case 'MultiLineString':
      return { type: 'MultiLineString', coordinates: listPaths(geometry).flatMap(cutLine) };
    case 'Polygon':
    case 'MultiPolygon':
      return { type: 'MultiPolygon', coordinates: listPolygons(geometry).flatMap(cutPolygon) };
  }
}
