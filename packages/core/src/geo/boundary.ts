import { area, EndType, FillRule, inflatePaths, isPositive, JoinType, union } from 'clipper2-ts';
import { throwIfCancelled, yieldToEventLoop } from '../io/task.ts';
import { unwrapLongitude, wrapLongitude } from './angles.ts';
import { calculateRingAreaM2 } from './area.ts';
import { toMeters, toMillimeters } from './clipper.ts';
import { calculateDistanceM, calculatePathLengthM } from './distance.ts';
import { calculateAreaM2, MIN_VERTEX_COUNT } from './geometry.ts';
import { projectToLocal, unprojectFromLocal } from './local-plane.ts';
import { findNearestPosition } from './nearest.ts';
import { splitPath } from './path-sections.ts';
import { closeRing, openRing, removeRepeatedPositions, type PlanePoint } from './planar.ts';
import { simplifyPath } from './simplify.ts';
import type { Geometry, Position } from './types.ts';
import { findGeometryProblem } from './validity.ts';

type Polygon = Extract<Geometry, { type: 'Polygon' }>;

export interface Boundary {
  isValid: true;
  geometry: Polygon;
  areaM2: number;
  isRepaired: boolean;
  /** The area of the smaller loops that the repair left out. */
  droppedAreaM2: number;
  /** The distance that closing the ring adds without it having been walked. */
  closingGapM: number;
  isClosingGapLarge: boolean;
}

export type BoundaryProblem = 'too_few_points' | 'no_area';

export type BoundaryResult = Boundary | { isValid: false; reason: BoundaryProblem };

const SIMPLIFY_TOLERANCE_M = 1;

/** About 30 ms of work on an interpreter. */
const SIMPLIFY_BATCH_EDGE_COUNT = 4000;

/** A gap is large above this length, or above this share of a short path. */
const LARGE_GAP_M = 25;
const LARGE_GAP_RATIO = 0.25;

/** Two passes along one edge lie within this distance of each other, given GPS noise. */
const MAX_OVERSHOOT_OFFSET_M = 10;

/** Clipper's rings can touch themselves. Shrinking one slightly parts it at those points. */
const REPAIR_INSETS_MM = [0, 10, 100];

function createPolygon(ring: Position[]): Polygon {
  return { type: 'Polygon', coordinates: [ring] };
}

/** Drops altitudes, which a repair cannot keep, and makes the longitudes continuous. */
function normalizePath(path: readonly Position[], origin: Position): Position[] {
  return removeRepeatedPositions(
    path.map(([longitude, latitude]) => [unwrapLongitude(longitude, origin[0]), latitude]),
  );
}

/** When the path overshoots its start, its ends lie beside its other half and leave no real gap. */
function calculateClosingGapM(path: Position[], start: Position, end: Position): number {
  const middleIndex = Math.floor(path.length / 2);
  const getOffsetM = (coordinates: Position[], position: Position): number =>
    findNearestPosition({ type: 'LineString', coordinates }, position).distanceM;
  const overshootOffsetM = Math.max(
    getOffsetM(path.slice(middleIndex), start),
    getOffsetM(path.slice(0, middleIndex + 1), end),
  );
  return overshootOffsetM <= MAX_OVERSHOOT_OFFSET_M
    ? overshootOffsetM
    : calculateDistanceM(start, end);
}

/** Keeps the largest region that `ring` encloses, with any holes in it filled. */
function repairRing(
  ring: Position[],
  origin: Position,
): { geometry: Polygon; droppedAreaM2: number } | null {
  const toLocal = (position: Position): PlanePoint =>
    toMillimeters(projectToLocal(position, origin));
  const toPosition = (point: PlanePoint): Position => unprojectFromLocal(toMeters(point), origin);

  const shells = union([openRing(ring).map(toLocal)], FillRule.NonZero).filter(isPositive);
  // The second union absorbs shells that were islands in a hole.
  const regions = union(shells, FillRule.NonZero);
  for (const insetMm of REPAIR_INSETS_MM) {
    const [largest, ...dropped] = inflatePaths(regions, -insetMm, JoinType.Miter, EndType.Polygon)
      .filter(isPositive)
      .sort((first, second) => area(second) - area(first))
      .map((region) => region.map(toPosition));
    if (largest === undefined) return null;
    const geometry = createPolygon(closeRing(largest));
    if (findGeometryProblem(geometry) !== null) continue;
    const droppedAreaM2 = dropped.reduce((sum, region) => sum + calculateRingAreaM2(region), 0);
    return { geometry, droppedAreaM2 };
  }
  return null;
}

/** Lets the UI run between the batches of a long ring. */
async function simplifyRing(
  ring: Position[],
  signal: AbortSignal | undefined,
): Promise<Position[]> {
  const simplifiedRing = ring.slice(0, 1);
  for (const [index, batch] of splitPath(ring, SIMPLIFY_BATCH_EDGE_COUNT).entries()) {
    if (index > 0) await yieldToEventLoop();
    throwIfCancelled(signal);
    simplifiedRing.push(...simplifyPath(batch, SIMPLIFY_TOLERANCE_M).slice(1));
  }
  return simplifiedRing;
}

/** Closes and simplifies a walked path, repairing it if needed. The geometry is always valid. */
export async function buildBoundary(
  walkedPath: readonly Position[],
  signal?: AbortSignal,
): Promise<BoundaryResult> {
  const [first] = walkedPath;
  const end = walkedPath.at(-1);
  if (!first || !end || walkedPath.length < MIN_VERTEX_COUNT.polygon) {
    return { isValid: false, reason: 'too_few_points' };
  }
  const origin: Position = [wrapLongitude(first[0]), first[1]];
  const path = normalizePath(walkedPath, origin);
  const ring = await simplifyRing(closeRing(openRing(path)), signal);

  const problem = findGeometryProblem(createPolygon(ring));
  const isRepaired = problem?.kind === 'self_intersection';
  if (problem !== null && !isRepaired) return { isValid: false, reason: 'no_area' };
  const shape = isRepaired
    ? repairRing(ring, origin)
    : { geometry: createPolygon(ring), droppedAreaM2: 0 };
  if (shape === null) return { isValid: false, reason: 'no_area' };

  const closingGapM = calculateClosingGapM(path, origin, end);
  const maxGapM = Math.min(LARGE_GAP_M, LARGE_GAP_RATIO * calculatePathLengthM(path));
  return {
    isValid: true,
    ...shape,
    areaM2: calculateAreaM2(shape.geometry),
    isRepaired,
    closingGapM,
    isClosingGapLarge: closingGapM > maxGapM,
  };
}
