import { booleanOpWithPolyTree, ClipType, FillRule, PolyTree64 } from 'clipper2-ts';
import type { Point64 } from 'clipper2-ts';
import { calculateBounds } from '../geo/bounds.ts';
import { listChildren } from '../geo/clipper.ts';
import { listPaths, listPolygons } from '../geo/geometry.ts';
import { closeRing, listSegments, openRing } from '../geo/planar.ts';
import type { Geometry, Position } from '../geo/types.ts';

/** Clipper works on integers. One unit is about 0.1 mm. */
const CLIPPER_UNITS_PER_DEGREE = 1e9;

/** Returns how many whole turns east of [-180, 180) the longitude lies. */
function getTurnCount(longitude: number): number {
  return Math.floor((longitude + 180) / 360);
}

function shiftWest([longitude, ...rest]: Position, turnCount: number): Position {
  return [longitude - 360 * turnCount, ...rest];
}

function isInRange(position: Position): boolean {
  return position[0] >= -180 && position[0] <= 180;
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

/** Adds a vertex wherever the path crosses the antimeridian. */
function insertCrossings(path: readonly Position[]): Position[] {
  const positions = path.slice(0, 1);
  for (const [start, end] of listSegments(path)) {
    const east = Math.max(start[0], end[0]);
    const antimeridian = 360 * getTurnCount(east) - 180;
    if (Math.min(start[0], end[0]) < antimeridian && antimeridian < east) {
      positions.push(interpolateAtLongitude(start, end, antimeridian));
    }
    positions.push(end);
  }
  return positions;
}

function cutLine(path: readonly Position[]): Position[][] {
  const parts: Position[][] = [];
  let previousTurnCount: number | undefined;
  for (const [start, end] of listSegments(insertCrossings(path))) {
    const turnCount = getTurnCount((start[0] + end[0]) / 2);
    if (turnCount !== previousTurnCount) parts.push([shiftWest(start, turnCount)]);
    parts.at(-1)?.push(shiftWest(end, turnCount));
    previousTurnCount = turnCount;
  }
  return parts;
}

function toClipperPoint([longitude, latitude]: Position): Point64 {
  return {
    x: Math.round(longitude * CLIPPER_UNITS_PER_DEGREE),
    y: Math.round(latitude * CLIPPER_UNITS_PER_DEGREE),
  };
}

/** Returns the rings of each polygon inside the world that lies `turnCount` turns east. */
function clipToWorld(rings: readonly Position[][], turnCount: number): Point64[][][] {
  const [west, east] = [360 * turnCount - 180, 360 * turnCount + 180];
  const world: Position[] = [
    [west, -90],
    [east, -90],
    [east, 90],
    [west, 90],
  ];
  const subject = rings.map((ring) => openRing(ring).map(toClipperPoint));
  const clip = [world.map(toClipperPoint)];
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Intersection, subject, clip, tree, FillRule.EvenOdd);
  return listChildren(tree).map((shell) =>
    [shell, ...listChildren(shell)].map((node) => node.poly ?? []),
  );
}

function cutPolygon(sourceRings: readonly Position[][]): Position[][][] {
  const rings = sourceRings.map(insertCrossings);
  const positions = rings.flat();
  // Looking a clipped vertex up restores its altitude and its full precision.
  const getKey = ({ x, y }: Point64): string => `${x} ${y}`;
  const positionsByKey = new Map(
    positions.map((position) => [getKey(toClipperPoint(position)), position]),
  );
  const toPosition = (point: Point64): Position =>
    positionsByKey.get(getKey(point)) ?? [
      point.x / CLIPPER_UNITS_PER_DEGREE,
      point.y / CLIPPER_UNITS_PER_DEGREE,
    ];
  const [west, , east] = calculateBounds(positions);
  const polygons: Position[][][] = [];
  for (let turnCount = getTurnCount(west); turnCount <= getTurnCount(east); turnCount++) {
    const toRing = (points: Point64[]): Position[] =>
      closeRing(points.map((point) => shiftWest(toPosition(point), turnCount)));
    for (const polygon of clipToWorld(rings, turnCount)) polygons.push(polygon.map(toRing));
  }
  return polygons;
}

/** Returns the geometry within ±180°, as RFC 7946 asks: a shape that crosses becomes multi-part. */
export function cutAtAntimeridian(geometry: Geometry): Geometry {
  if (geometry.type === 'Point') {
    if (isInRange(geometry.coordinates)) return geometry;
    return { type: 'Point', coordinates: wrapPosition(geometry.coordinates) };
  }
  if (listPaths(geometry).every((path) => path.every(isInRange))) return geometry;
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
