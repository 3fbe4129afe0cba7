import { unwrapLongitude, wrapLongitude } from './angles.ts';
import { calculateRingAreaInSteps } from './area.ts';
import { calculateDistanceM } from './distance.ts';
import { serializeGeometryInSteps } from './geometry-json.ts';
import { MIN_VERTEX_COUNT } from './geometry.ts';
import { calculateLengthInSteps } from './measure-steps.ts';
import { findNearestPosition } from './nearest.ts';
import { traceOutlines } from './outline.ts';
import { closeRing, openRing, removeRepeatedPositions } from './planar.ts';
import { simplifyPathInSteps } from './simplify.ts';
import { mapInSteps, runStepsAsync, type Steps } from './steps.ts';
import type { Geometry, Position } from './types.ts';
import { findGeometryProblemInSteps } from './validity.ts';

type Polygon = Extract<Geometry, { type: 'Polygon' }>;

export interface Boundary {
  isValid: true;
  geometry: Polygon;
  areaM2: number;
  perimeterM: number;
  isRepaired: boolean;
  /** The area of the smaller loops that the repair left out. */
  droppedAreaM2: number;
  /** The distance that closing the ring adds without it having been walked. */
  closingGapM: number;
  isClosingGapLarge: boolean;
}

export type BoundaryProblem = 'too_few_points' | 'no_area';

export type BoundaryResult = Boundary | { isValid: false; reason: BoundaryProblem };

type Region = Pick<Boundary, 'geometry' | 'areaM2' | 'isRepaired' | 'droppedAreaM2'>;

const SIMPLIFY_TOLERANCE_M = 1;

/** A gap is large above this length, or above this share of a short path. */
const LARGE_GAP_M = 25;
const LARGE_GAP_RATIO = 0.25;

/** Two passes along one edge lie within this distance of each other, given GPS noise. */
const MAX_OVERSHOOT_OFFSET_M = 10;

function createPolygon(ring: Position[]): Polygon {
  return { type: 'Polygon', coordinates: [ring] };
}

/** Drops altitudes, which a repair cannot keep, and makes the longitudes continuous. */
function* normalizePath(path: readonly Position[], origin: Position): Steps<Position[]> {
  const positions = yield* mapInSteps(path, (position): Position => [
    unwrapLongitude(position[0], origin[0]),
    position[1],
  ]);
  return removeRepeatedPositions(positions);
}

/** When the path overshoots its start, its ends lie beside its other half and leave no real gap. */
function* calculateClosingGapM(path: Position[], start: Position, end: Position): Steps<number> {
  const middleIndex = Math.floor(path.length / 2);
  const getOffsetM = (coordinates: Position[], position: Position): number =>
    findNearestPosition({ type: 'LineString', coordinates }, position).distanceM;
  const startOffsetM = getOffsetM(path.slice(middleIndex), start);
  yield;
  const overshootOffsetM = Math.max(startOffsetM, getOffsetM(path.slice(0, middleIndex + 1), end));
  return overshootOffsetM <= MAX_OVERSHOOT_OFFSET_M
    ? overshootOffsetM
    : calculateDistanceM(start, end);
}

/** Keeps the largest region that `ring` encloses, with any holes in it filled. */
function* repairRing(ring: Position[]): Steps<Region | null> {
  const regions: { geometry: Polygon; areaM2: number }[] = [];
  for (const outline of yield* traceOutlines(ring)) {
    regions.push({
      geometry: createPolygon(outline),
      areaM2: yield* calculateRingAreaInSteps(outline),
    });
  }
  yield;
  const [largest, ...dropped] = regions.sort((first, second) => second.areaM2 - first.areaM2);
  if (!largest || (yield* findGeometryProblemInSteps(largest.geometry)) !== null) return null;
  const droppedAreaM2 = dropped.reduce((sumM2, { areaM2 }) => sumM2 + areaM2, 0);
  return { ...largest, isRepaired: true, droppedAreaM2 };
}

function* findEnclosedRegion(path: Position[]): Steps<Region | null> {
  const ring = yield* simplifyPathInSteps(closeRing(openRing(path)), SIMPLIFY_TOLERANCE_M);
  const geometry = createPolygon(ring);
  const problem = yield* findGeometryProblemInSteps(geometry);
  if (problem === null) {
    const areaM2 = yield* calculateRingAreaInSteps(ring);
    return { geometry, areaM2, isRepaired: false, droppedAreaM2: 0 };
  }
  return problem.kind === 'self_intersection' ? yield* repairRing(ring) : null;
}

function* buildBoundaryInSteps(walkedPath: readonly Position[]): Steps<BoundaryResult> {
  const [first] = walkedPath;
  const end = walkedPath.at(-1);
  if (!first || !end || walkedPath.length < MIN_VERTEX_COUNT.polygon) {
    return { isValid: false, reason: 'too_few_points' };
  }
  const origin: Position = [wrapLongitude(first[0]), first[1]];
  const path = yield* normalizePath(walkedPath, origin);
  yield;
  const region = yield* findEnclosedRegion(path);
  if (region === null) return { isValid: false, reason: 'no_area' };
  yield;
  const closingGapM = yield* calculateClosingGapM(path, origin, end);
  const maxGapM = Math.min(LARGE_GAP_M, LARGE_GAP_RATIO * (yield* calculateLengthInSteps([path])));
  const perimeterM = yield* calculateLengthInSteps(region.geometry.coordinates);
  // The preview draws the polygon next, and finds its text cached.
  yield* serializeGeometryInSteps(region.geometry);
  return {
    isValid: true,
    ...region,
    perimeterM,
    closingGapM,
    isClosingGapLarge: closingGapM > maxGapM,
  };
}

/** Closes and simplifies a walked path, repairing it if needed. The geometry is always valid. */
export function buildBoundary(
  walkedPath: readonly Position[],
  signal?: AbortSignal,
): Promise<BoundaryResult> {
  return runStepsAsync(buildBoundaryInSteps(walkedPath), signal);
}
