import { unwrapLongitude } from '../../geo/angles.ts';
import type { Transform } from '../../geo/crs/datum-shift.ts';
import { closeRing, isSamePosition } from '../../geo/planar.ts';
import { mapInSteps, runSteps, type Steps } from '../../geo/steps.ts';
import type { Geometry, Position } from '../../geo/types.ts';
import { assertWithinLimit } from './limits.ts';
import type { SkipReason } from './source.ts';
import { parseFloatStrictly } from './value-text.ts';

/** Data in 0° to 360°, and shapes that continue past the antimeridian, are in range. */
const MAX_LONGITUDE = 360;

/** Rounding in other software leaves a pole slightly beyond 90°. */
const MAX_LATITUDE = 90.000001;

/** What a parser returns for a geometry that it recognizes but cannot represent. */
export const UNSUPPORTED_GEOMETRY = { type: 'Unsupported' };

/** What a parser returns for a geometry that it cannot decode. */
export const MALFORMED_GEOMETRY = { type: 'Malformed' };

/** An unvalidated GeoJSON geometry, or a function that decodes one in steps, which can be long. */
export type LazyGeometry = { type: string; coordinates?: unknown } | (() => Steps<object>) | null;

export function isLongitudeLatitude(x: number, y: number): boolean {
  return Math.abs(x) <= MAX_LONGITUDE && Math.abs(y) <= MAX_LATITUDE;
}

/** Leaves a ring around a pole, and an edge along the whole width of the map, as they are. */
function* unwrapPath(path: Position[], referenceLongitude: number): Steps<Position[]> {
  let previous = referenceLongitude;
  let spansMap = false;
  const unwrapped = yield* mapInSteps(path, (position, index): Position => {
    const x = position[0];
    spansMap ||= Math.abs(x - (path[index - 1]?.[0] ?? x)) === 360;
    const isNear = Math.abs(x - previous) <= 180;
    previous = isNear ? x : unwrapLongitude(x, previous);
    if (isNear) return position;
    return position.length === 3 ? [previous, position[1], position[2]] : [previous, position[1]];
  });
  const isOpened = path[0]?.[0] === path.at(-1)?.[0] && unwrapped[0]?.[0] !== previous;
  return isOpened || spansMap ? path : unwrapped;
}

/** Validates geometries that are shaped like GeoJSON, and converts them to WGS84. */
export class GeometryConverter {
  /** Of the last geometry. */
  vertexCount = 0;
  /** The first position that the source has, and the first beyond longitude and latitude. */
  firstCoordinates: number[] | null = null;
  outOfRangeCoordinates: number[] | null = null;

  private readonly toWgs84: Transform | null;
  private readonly hasShortestEdges: boolean;
  private problem: SkipReason | null = null;
  private isMulti = false;
  private points: Position[] = [];
  private lines: Position[][] = [];
  private polygons: Position[][][] = [];

  constructor(toWgs84: Transform | null, hasShortestEdges: boolean) {
    this.toWgs84 = toWgs84;
    this.hasShortestEdges = hasShortestEdges;
  }

  /** Returns one geometry for each type in `source`. Parts without extent are left out. */
  convert(source: unknown): Geometry[] | SkipReason {
    return runSteps(this.convertInSteps(source));
  }

  /** Returns null unless `source` is a point. Most features are, and they need no steps or lists. */
  convertPoint(source: unknown): Geometry[] | SkipReason | null {
    if (!isPoint(source)) return null;
    this.vertexCount = 0;
    this.problem = null;
    const coordinates = this.toPosition(source.coordinates);
    return this.problem ?? [{ type: 'Point', coordinates }];
  }

  *convertInSteps(source: unknown): Steps<Geometry[] | SkipReason> {
    const point = this.convertPoint(source);
    if (point !== null) return point;
    this.vertexCount = 0;
    this.problem = null;
    this.isMulti = false;
    this.points = [];
    this.lines = [];
    this.polygons = [];
    yield* this.addGeometry(source, 0);
    if (this.problem !== null) return this.problem;
    const geometries = this.listGeometries();
    if (geometries.length > 0) return geometries;
    return this.vertexCount === 0 ? 'noGeometry' : 'invalidGeometry';
  }

  private listGeometries(): Geometry[] {
    const { points, lines, polygons, isMulti } = this;
    const geometries: Geometry[] = [];
    if (points[0]) {
      geometries.push(
        isMulti || points.length > 1
          ? { type: 'MultiPoint', coordinates: points }
          : { type: 'Point', coordinates: points[0] },
      );
    }
    if (lines[0]) {
      geometries.push(
        isMulti || lines.length > 1
          ? { type: 'MultiLineString', coordinates: lines }
          : { type: 'LineString', coordinates: lines[0] },
      );
    }
    if (polygons[0]) {
      geometries.push(
        isMulti || polygons.length > 1
          ? { type: 'MultiPolygon', coordinates: polygons }
          : { type: 'Polygon', coordinates: polygons[0] },
      );
    }
    return geometries;
  }

  private *addGeometry(source: unknown, depth: number): Steps<void> {
    if (source === null || source === undefined) return;
    const { type, coordinates, geometries } = source as Record<string, unknown>;
    if (type === 'GeometryCollection') {
      assertWithinLimit('nestingDepth', depth);
      for (const member of this.toArray(geometries)) yield* this.addGeometry(member, depth + 1);
      return;
    }
    const isMulti = typeof type === 'string' && type.startsWith('Multi');
    const partType = isMulti ? type.slice('Multi'.length) : type;
    if (partType !== 'Point' && partType !== 'LineString' && partType !== 'Polygon') {
      this.problem ??= source === UNSUPPORTED_GEOMETRY ? 'unsupportedGeometry' : 'invalidGeometry';
      return;
    }
    this.isMulti ||= isMulti;
    for (const part of isMulti ? this.toArray(coordinates) : [coordinates]) {
      if (partType === 'Polygon') yield* this.addPolygon(part);
      else if (partType === 'LineString') yield* this.addLine(part);
      else this.addPoint(part);
      yield;
    }
  }

  private addPoint(source: unknown): void {
    assertWithinLimit('vertexCount', this.vertexCount + 1);
    if (this.toArray(source).length > 0) this.points.push(this.toPosition(source));
  }

  private *addLine(source: unknown): Steps<void> {
    const path = yield* this.toPath(source);
    if (path.length >= 2) this.lines.push(path);
  }

  private *addPolygon(source: unknown): Steps<void> {
    const rings: Position[][] = [];
    for (const sourceRing of this.toArray(source)) {
      const path = yield* this.toPath(sourceRing, rings[0]?.[0]?.[0]);
      const [first, last] = [path[0], path.at(-1)];
      const ring = first && last && !isSamePosition(first, last) ? closeRing(path) : path;
      if (ring.length >= 4) rings.push(ring);
      else if (rings.length === 0) return;
    }
    if (rings.length > 0) this.polygons.push(rings);
  }

  private toArray(source: unknown): unknown[] {
    if (Array.isArray(source)) return source;
    this.problem ??= 'invalidGeometry';
    return [];
  }

  private *toPath(source: unknown, referenceLongitude?: number): Steps<Position[]> {
    const vertices = this.toArray(source);
    assertWithinLimit('vertexCount', this.vertexCount + vertices.length);
    const path = yield* mapInSteps(vertices, (vertex) => this.toPosition(vertex));
    if (!this.hasShortestEdges) return path;
    return yield* unwrapPath(path, referenceLongitude ?? path[0]?.[0] ?? 0);
  }

  private toPosition(source: unknown): Position {
    // Most positions are WGS84 and need neither parsing nor a copy.
    if (this.toWgs84 === null && isPlainPosition(source)) {
      this.vertexCount++;
      this.firstCoordinates ??= source;
      return source;
    }
    const vertex = this.toArray(source);
    const sourceX = toOrdinate(vertex[0]);
    const sourceY = toOrdinate(vertex[1]);
    const z = toOrdinate(vertex[2]);
    this.vertexCount++;
    if (!Number.isFinite(sourceX) || !Number.isFinite(sourceY)) {
      this.problem ??= 'invalidGeometry';
      return [0, 0];
    }
    this.firstCoordinates ??= [sourceX, sourceY];
    const coordinates = this.toWgs84 && transformSafely(this.toWgs84, sourceX, sourceY);
    const x = coordinates ? (coordinates[0] ?? NaN) : sourceX;
    const y = coordinates ? (coordinates[1] ?? NaN) : sourceY;
    if (!isLongitudeLatitude(x, y)) {
      this.outOfRangeCoordinates ??= [sourceX, sourceY];
      this.problem ??= 'coordinatesOutOfRange';
    }
    return Number.isFinite(z) ? [x, y, z] : [x, y];
  }
}

function isPlainPosition(source: unknown): source is Position {
  if (!Array.isArray(source) || source.length !== 2) return false;
  const x: unknown = source[0];
  const y: unknown = source[1];
  return typeof x === 'number' && typeof y === 'number' && isLongitudeLatitude(x, y);
}

function isPoint(source: unknown): source is { coordinates: unknown[] } {
  const { type, coordinates } = (source ?? {}) as Record<string, unknown>;
  return type === 'Point' && Array.isArray(coordinates) && coordinates.length > 0;
}

/** Returns NaN for anything but a number, which hand-made GeoJSON may have in quotes. */
function toOrdinate(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? parseFloatStrictly(value) : NaN;
}

/** proj4 throws for some coordinates that a projection does not define. */
function transformSafely(transform: Transform, x: number, y: number): number[] {
  try {
    return transform([x, y]);
  } catch {
    return [];
  }
}
