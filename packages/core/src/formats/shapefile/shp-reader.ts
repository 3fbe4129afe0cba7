import { buildBoundsTreeInSteps, searchBoundsTree } from '../../geo/bounds-tree.ts';
import { calculateBounds } from '../../geo/bounds.ts';
import { isInsideRing } from '../../geo/planar.ts';
import { STEP_EDGE_COUNT, type Steps } from '../../geo/steps.ts';
import type { Bounds, Position } from '../../geo/types.ts';
import { toDataView } from '../reading/bytes.ts';
import {
  MALFORMED_GEOMETRY,
  UNSUPPORTED_GEOMETRY,
  type LazyGeometry,
} from '../reading/geometry.ts';
import { assertWithinLimit } from '../reading/limits.ts';
import { getWinding } from '../shapes.ts';

// A shape type's last digit is its kind. Types 11 to 18 add Z, and 21 to 28 only M.
const NULL_SHAPE = 0;
const POINT = 1;
const POLYLINE = 3;
const POLYGON = 5;
const MULTIPOINT = 8;
const MULTIPATCH_TYPE = 31;

/** The counts follow the shape type and the bounding box. */
const COUNTS_OFFSET = 36;
const POINT_SIZE_BYTES = 16;
const Z_RANGE_SIZE_BYTES = 16;

/** The mean over a polygon's rings. Nested contours have the most. */
const MAX_OVERLAPS_PER_RING = 100;

function readPosition(view: DataView, offset: number, zOffset: number | null): Position {
  const x = view.getFloat64(offset, true);
  const y = view.getFloat64(offset + 8, true);
  return zOffset === null ? [x, y] : [x, y, view.getFloat64(zOffset, true)];
}

function* readVertices(
  view: DataView,
  offset: number,
  count: number,
  hasZ: boolean,
): Steps<Position[]> {
  assertWithinLimit('vertexCount', count);
  const zOffset = offset + count * POINT_SIZE_BYTES + Z_RANGE_SIZE_BYTES;
  const positions: Position[] = [];
  for (let index = 0; index < count; index++) {
    positions.push(
      readPosition(view, offset + index * POINT_SIZE_BYTES, hasZ ? zOffset + index * 8 : null),
    );
    if (positions.length % STEP_EDGE_COUNT === 0) yield;
  }
  return positions;
}

function* readParts(view: DataView, hasZ: boolean): Steps<Position[][]> {
  const partCount = view.getUint32(COUNTS_OFFSET, true);
  const vertexCount = view.getUint32(COUNTS_OFFSET + 4, true);
  const partsOffset = COUNTS_OFFSET + 8;
  const vertices = yield* readVertices(view, partsOffset + 4 * partCount, vertexCount, hasZ);
  const parts: Position[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= Math.min(partCount, vertexCount); index++) {
    const endIndex =
      index < partCount ? view.getUint32(partsOffset + 4 * index, true) : vertexCount;
    if (endIndex < startIndex) throw new RangeError(`part ${index} starts before the previous one`);
    if (endIndex > startIndex) parts.push(vertices.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts.filter((part) => part.length > 0);
}

interface Ring {
  positions: Position[];
  bounds: Bounds;
  /** Null for a ring that is not, or not yet, a shell. */
  polygon: Position[][] | null;
}

function getBoxArea({ bounds: [west, south, east, north] }: Ring): number {
  return (east - west) * (north - south);
}

/** Returns the smallest shell around the hole. A hole can touch its shell, so vertices vote. */
function* findShell(rings: readonly Ring[], hole: Ring): Steps<Ring | undefined> {
  const [west, south, east, north] = hole.bounds;
  const candidates = rings
    .filter(({ polygon }) => polygon !== null)
    .filter(
      ({ bounds }) =>
        bounds[0] <= west && bounds[1] <= south && bounds[2] >= east && bounds[3] >= north,
    )
    .sort((first, second) => getBoxArea(first) - getBoxArea(second));
  if (candidates.length < 2) return candidates[0];
  for (const candidate of candidates) {
    let voteCount = 0;
    for (const position of hole.positions.slice(0, 3)) {
      if (isInsideRing(position, candidate.positions)) voteCount++;
      yield;
    }
    if (voteCount >= 2) return candidate;
  }
  return undefined;
}

/**
 * Shells are clockwise. A counterclockwise ring outside every shell is a shell too. Returns null
 * for rings that lie on top of each other, which would take n² steps.
 */
function* groupRings(paths: readonly Position[][]): Steps<Position[][][] | null> {
  if (paths.length < 2) return paths.map((path) => [path]);
  const rings: Ring[] = [];
  for (const positions of paths) {
    const polygon = getWinding(positions) === 'clockwise' ? [positions] : null;
    rings.push({ positions, bounds: calculateBounds(positions), polygon });
    yield;
  }
  const sortedRings = [...rings].sort(
    (first, second) => first.bounds[0] - second.bounds[0] || first.bounds[1] - second.bounds[1],
  );
  const tree = yield* buildBoundsTreeInSteps(sortedRings, ({ bounds }) => bounds);
  let overlapCount = 0;
  for (const ring of rings.filter(({ polygon }) => polygon === null)) {
    // A shell around the ring also covers the corner of its box.
    const [west, south] = ring.bounds;
    const overlappingRings = searchBoundsTree(tree, [west, south, west, south]);
    overlapCount += overlappingRings.length;
    if (overlapCount > MAX_OVERLAPS_PER_RING * rings.length) return null;
    const polygon = (yield* findShell(overlappingRings, ring))?.polygon;
    if (polygon) polygon.push(ring.positions);
    else ring.polygon = [ring.positions];
    yield;
  }
  return rings.flatMap(({ polygon }) => (polygon ? [polygon] : []));
}

function* decodeMultiPoint(view: DataView, hasZ: boolean): Steps<object> {
  const count = view.getUint32(COUNTS_OFFSET, true);
  const coordinates = yield* readVertices(view, COUNTS_OFFSET + 4, count, hasZ);
  return { type: 'MultiPoint', coordinates };
}

function* decodePolyline(view: DataView, hasZ: boolean): Steps<object> {
  const parts = yield* readParts(view, hasZ);
  if (parts.length === 1) return { type: 'LineString', coordinates: parts[0] };
  return { type: 'MultiLineString', coordinates: parts };
}

function* decodePolygon(view: DataView, hasZ: boolean): Steps<object> {
  const polygons = yield* groupRings(yield* readParts(view, hasZ));
  if (polygons === null) return MALFORMED_GEOMETRY;
  if (polygons.length === 1) return { type: 'Polygon', coordinates: polygons[0] };
  return { type: 'MultiPolygon', coordinates: polygons };
}

/** Decodes the content of a `.shp` record as a GeoJSON geometry, or null for a null shape. */
export function decodeShape(bytes: Uint8Array): LazyGeometry {
  const view = toDataView(bytes);
  const shapeType = view.getUint32(0, true);
  if (shapeType === MULTIPATCH_TYPE) return UNSUPPORTED_GEOMETRY;
  const hasZ = shapeType > 10 && shapeType < 20;
  switch (shapeType % 10) {
    case NULL_SHAPE:
      return null;
    case POINT:
      return {
        type: 'Point',
        coordinates: readPosition(view, 4, hasZ ? 4 + POINT_SIZE_BYTES : null),
      };
    case MULTIPOINT:
      return () => decodeMultiPoint(view, hasZ);
    case POLYLINE:
      return () => decodePolyline(view, hasZ);
    case POLYGON:
      return () => decodePolygon(view, hasZ);
    default:
      return UNSUPPORTED_GEOMETRY;
  }
}
