import { area, FillRule, union, type Rect64 } from 'clipper2-ts';
import { countPathVertices } from './geometry.ts';
import type { PlanePoint } from './planar.ts';
import type { Steps } from './steps.ts';

/*
 * Clipper cannot pause, so a large union is kept as a k-d tree of tiles, each with a small part of
 * it. All coordinates are integers. A shell runs counterclockwise and a hole clockwise.
 */

/** A tile with more vertices is split. Uniting twice as many takes about 10 ms on an interpreter. */
export const MAX_TILE_VERTEX_COUNT = 200;

/** The line on which a tile was split. */
export interface Seam {
  axis: 'x' | 'y';
  offset: number;
}

export interface Tile {
  rect: Rect64;
  /** Empty once the tile is split. */
  outlines: PlanePoint[][];
  halves: { seam: Seam; lower: Tile; upper: Tile } | null;
  /** Of `outlines`, or of both halves. */
  vertexCount: number;
}

function createTile(rect: Rect64): Tile {
  return { rect, outlines: [], halves: null, vertexCount: 0 };
}

/** Every outline must lie within `radius` of the origin on both axes. */
export function createRootTile(radius: number): Tile {
  return createTile({ left: -radius, top: -radius, right: radius, bottom: radius });
}

function findSeamCrossing(start: PlanePoint, end: PlanePoint, { axis, offset }: Seam): PlanePoint {
  const fraction = (offset - start[axis]) / (end[axis] - start[axis]);
  return {
    x: Math.round(start.x + (end.x - start.x) * fraction),
    y: Math.round(start.y + (end.y - start.y) * fraction),
  };
}

/** Sutherland-Hodgman. Both sides get the same crossings, so their edges on the seam match. */
function cutOutlines(
  outlines: readonly PlanePoint[][],
  seam: Seam,
): { lower: PlanePoint[][]; upper: PlanePoint[][] } {
  const { axis, offset } = seam;
  const lower: PlanePoint[][] = [];
  const upper: PlanePoint[][] = [];
  for (const outline of outlines) {
    const lowerPart: PlanePoint[] = [];
    const upperPart: PlanePoint[] = [];
    let previous = outline.at(-1);
    for (const point of outline) {
      const isLower = point[axis] < offset;
      if (previous && previous[axis] < offset !== isLower) {
        const crossing = findSeamCrossing(previous, point, seam);
        lowerPart.push(crossing);
        upperPart.push(crossing);
      }
      (isLower ? lowerPart : upperPart).push(point);
      previous = point;
    }
    if (lowerPart.length > 0) lower.push(lowerPart);
    if (upperPart.length > 0) upper.push(upperPart);
  }
  return { lower, upper };
}

function createHalves(rect: Rect64): Tile['halves'] {
  const isWide = rect.right - rect.left > rect.bottom - rect.top;
  const offset = Math.round(isWide ? (rect.left + rect.right) / 2 : (rect.top + rect.bottom) / 2);
  return {
    seam: { axis: isWide ? 'x' : 'y', offset },
    lower: createTile(isWide ? { ...rect, right: offset } : { ...rect, bottom: offset }),
    upper: createTile(isWide ? { ...rect, left: offset } : { ...rect, top: offset }),
  };
}

function isCovered({ rect, outlines: [outline], vertexCount }: Tile): boolean {
  const rectArea = (rect.right - rect.left) * (rect.bottom - rect.top);
  return vertexCount === 4 && outline !== undefined && area(outline) === rectArea;
}

/** Unites `outlines`, which lie within the tile's `rect`, with what the tile holds. */
export function* addOutlines(tile: Tile, outlines: readonly PlanePoint[][]): Steps<void> {
  if (outlines.length === 0 || isCovered(tile)) return;
  if (tile.halves) {
    const { seam, lower, upper } = tile.halves;
    const parts = cutOutlines(outlines, seam);
    yield* addOutlines(lower, parts.lower);
    yield* addOutlines(upper, parts.upper);
    tile.vertexCount = lower.vertexCount + upper.vertexCount;
    return;
  }
  const unitedOutlines = union(tile.outlines.concat(outlines), FillRule.NonZero);
  yield;
  tile.vertexCount = countPathVertices(unitedOutlines);
  if (tile.vertexCount <= MAX_TILE_VERTEX_COUNT) {
    tile.outlines = unitedOutlines;
    return;
  }
  tile.outlines = [];
  tile.halves = createHalves(tile.rect);
  yield* addOutlines(tile, unitedOutlines);
}
