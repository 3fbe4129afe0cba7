import { EndType, FillRule, union } from 'clipper2-ts';
import { AppError } from '../model/errors.ts';
import { padBoundsM } from './bounds.ts';
import {
  ARC_TOLERANCE_RATIO,
  bufferSmallGeometry,
  densifyPath,
  inflate,
  isLarge,
  PIECE_EDGE_COUNT,
} from './buffer-offset.ts';
import { createPlane, type Plane } from './buffer-plane.ts';
import { buildPolygons, dropInteriorOutlines } from './buffer-polygons.ts';
import {
  calculateGeometryBounds,
  countPathVertices,
  getGeometryType,
  listPaths,
} from './geometry.ts';
import { splitPath } from './path-sections.ts';
import type { PlanePoint } from './planar.ts';
import { simplifyPathInSteps } from './simplify.ts';
import type { Steps } from './steps.ts';
import { traceTileOutlines } from './tile-outlines.ts';
import { addOutlines, createRootTile, MAX_TILE_VERTEX_COUNT, type Tile } from './tiled-union.ts';
import type { Geometry, Position } from './types.ts';

/** Parsing a larger result would block for over 100 ms each time that it is shown. */
export const MAX_BUFFER_VERTEX_COUNT = 250_000;

/** From this many vertices on, the finished part predicts the size of the whole result. */
const MIN_SAMPLE_VERTEX_COUNT = 40_000;

/** Bounds the memory of the pieces, since densifying multiplies the vertices of long edges. */
const MAX_PIECE_COUNT = 100_000;

/** At the edge of a result this wide, the projection's scale is off by 1% at most. */
const MAX_WIDTH_DEG = 16;

interface BufferTask {
  distanceM: number;
  plane: Plane;
  /** Receives the outlines that have become too large to be united in one call. */
  rootTile: Tile;
  onPieceBuffered: () => void;
}

function assertAtMost(name: string, count: number, maxCount: number): void {
  if (count <= maxCount) return;
  throw new AppError(
    { code: 'bufferTooDetailed', maxVertexCount: MAX_BUFFER_VERTEX_COUNT },
    `${name} must be at most ${maxCount}, received ${count}`,
  );
}

function* splitIntoPieces(paths: Position[][], distanceM: number): Steps<Position[][]> {
  const isSimplified = isLarge(paths);
  const toleranceM = distanceM * ARC_TOLERANCE_RATIO;
  const pieces: Position[][] = [];
  for (const path of paths) {
    const simplifiedPath = isSimplified ? yield* simplifyPathInSteps(path, toleranceM) : path;
    for (const part of splitPath(simplifiedPath, PIECE_EDGE_COUNT)) {
      pieces.push(...splitPath(densifyPath(part), PIECE_EDGE_COUNT));
      assertAtMost('pieceCount', pieces.length, MAX_PIECE_COUNT);
      yield;
    }
  }
  return pieces;
}

/**
 * Unites the buffers of the two halves of `pieces`, which discards their overlap early. Returns
 * the outlines that it has not moved to the tiles.
 */
function* bufferPieces(pieces: Position[][], task: BufferTask): Steps<PlanePoint[][]> {
  let outlines: PlanePoint[][];
  if (pieces.length > 1) {
    const middleIndex = Math.floor(pieces.length / 2);
    const first = yield* bufferPieces(pieces.slice(0, middleIndex), task);
    const second = yield* bufferPieces(pieces.slice(middleIndex), task);
    outlines = first.concat(second);
    if (first.length > 0 && second.length > 0) outlines = union(outlines, FillRule.NonZero);
  } else {
    const paths = pieces.map((piece) => piece.map(task.plane.toPoint));
    outlines = inflate(paths, task.distanceM, EndType.Round);
    task.onPieceBuffered();
  }
  yield;
  if (countPathVertices(outlines) <= MAX_TILE_VERTEX_COUNT / 2) return outlines;
  yield* addOutlines(task.rootTile, outlines);
  return [];
}

/** Buffers each point, line or ring as a line. */
function* bufferPaths(
  geometry: Geometry,
  distanceM: number,
  plane: Plane,
  onProgress?: (fraction: number) => void,
): Steps<PlanePoint[][]> {
  const pieces = yield* splitIntoPieces(listPaths(geometry), distanceM);
  const rootTile = createRootTile(plane.radiusMm);
  // About half of a polygon's outlines lie inside it, and will be dropped.
  const keptShare = getGeometryType(geometry) === 'polygon' ? 0.5 : 1;
  let bufferedCount = 0;
  function onPieceBuffered(): void {
    const fraction = ++bufferedCount / pieces.length;
    if (rootTile.vertexCount >= MIN_SAMPLE_VERTEX_COUNT) {
      const predictedCount = Math.round((keptShare * rootTile.vertexCount) / fraction);
      assertAtMost('predicted vertexCount', predictedCount, MAX_BUFFER_VERTEX_COUNT);
    }
    onProgress?.(fraction);
  }
  const outlines = yield* bufferPieces(pieces, { distanceM, plane, rootTile, onPieceBuffered });
  if (rootTile.vertexCount === 0) return outlines;
  yield* addOutlines(rootTile, outlines);
  return yield* traceTileOutlines(rootTile);
}

/**
 * Returns the area within `distanceM` of `geometry`, measured on the WGS84 ellipsoid. Returns null
 * when that area reaches a pole or spans more than 16° of longitude, or the geometry is degenerate.
 * Throws `bufferTooDetailed` once the result is predicted to exceed `MAX_BUFFER_VERTEX_COUNT`.
 */
export function* bufferGeometryInSteps(
  geometry: Geometry,
  distanceM: number,
  onProgress?: (fraction: number) => void,
): Steps<Geometry | null> {
  const bounds = padBoundsM(calculateGeometryBounds(geometry), distanceM);
  if (bounds[2] - bounds[0] > MAX_WIDTH_DEG) return null;
  const plane = createPlane(bounds);
  let outlines = bufferSmallGeometry(geometry, distanceM, plane);
  if (outlines === null) {
    const pathOutlines = yield* bufferPaths(geometry, distanceM, plane, onProgress);
    outlines = yield* dropInteriorOutlines(pathOutlines, geometry, plane);
  }
  assertAtMost('vertexCount', countPathVertices(outlines), MAX_BUFFER_VERTEX_COUNT);
  const polygons = yield* buildPolygons(outlines, plane);
  if (polygons.length > 1) return { type: 'MultiPolygon', coordinates: polygons };
  return polygons[0] ? { type: 'Polygon', coordinates: polygons[0] } : null;
}
