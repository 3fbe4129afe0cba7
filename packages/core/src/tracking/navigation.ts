import { toDegrees, toRadians, unwrapLongitude } from '../geo/angles.ts';
import { calculateBearingDeg, normalizeBearing } from '../geo/bearing.ts';
import { EARTH_RADIUS_M } from '../geo/distance.ts';
import { findNearestPosition } from '../geo/nearest.ts';
import type { Bounds, Geometry, Position } from '../geo/types.ts';
import type { Feature } from '../model/feature.ts';
import { getFixPosition, POOR_ACCURACY_M, type Fix } from '../model/fix.ts';
import type { Storage } from '../storage/context.ts';
import { listUndescribedFeatures, type NearestQuery } from '../storage/nearest-features.ts';

/** Below this speed the course over ground is noise. */
const MIN_COURSE_SPEED_MPS = 0.5;

/** The arrival radius is the fix's accuracy, from this up to `POOR_ACCURACY_M`. */
const MIN_ARRIVAL_RADIUS_M = 5;

/** A less accurate fix cannot tell that the user has arrived, wherever it falls. */
const MAX_ARRIVAL_ACCURACY_M = 30;

/** Beyond the last radius, one scan of the layer is cheaper than several of most of it. */
const SEARCH_RADII_M = [100, 500, 2500];
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];
const PAGE_SIZE = 32;

export interface Guidance {
  distanceM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
  /** From the user to the target's nearest point, the short way round the antimeridian. */
  line: [Position, Position];
  /** Clockwise from the direction that the user faces. Null while that is unknown. */
  arrow: { angleDeg: number; source: 'compass' | 'course' } | null;
  isAtTarget: boolean;
}

export interface NearestFeature {
  feature: Feature;
  distanceM: number;
}

/** `compassDeg` is the true heading, or null without a compass. */
export function calculateArrow(
  bearingDeg: number,
  fix: Fix,
  compassDeg: number | null,
): Guidance['arrow'] {
  if (compassDeg !== null) {
    return { angleDeg: normalizeBearing(bearingDeg - compassDeg), source: 'compass' };
  }
  if (fix.courseDeg === null || (fix.speedMps ?? Infinity) < MIN_COURSE_SPEED_MPS) return null;
  return { angleDeg: normalizeBearing(bearingDeg - fix.courseDeg), source: 'course' };
}

function isWithinArrivalRadius(distanceM: number, { accuracyM }: Fix): boolean {
  if (accuracyM === null) return distanceM <= MIN_ARRIVAL_RADIUS_M;
  const radiusM = Math.max(MIN_ARRIVAL_RADIUS_M, Math.min(POOR_ACCURACY_M, accuracyM));
  return accuracyM <= MAX_ARRIVAL_ACCURACY_M && distanceM <= radiusM;
}

/** `compassDeg` is the true heading, or null without a compass. Inside a polygon is at it. */
export function calculateGuidance(target: Geometry, fix: Fix, compassDeg: number | null): Guidance {
  const origin = getFixPosition(fix);
  const { position, distanceM } = findNearestPosition(target, origin);
  const bearingDeg = calculateBearingDeg(origin, position);
  return {
    distanceM,
    bearingDeg,
    line: [origin, [unwrapLongitude(position[0], origin[0]), position[1]]],
    arrow: calculateArrow(bearingDeg, fix, compassDeg),
    isAtTarget: isWithinArrivalRadius(distanceM, fix),
  };
}

/** Returns a function for one target that is true once: for the first guidance at that target. */
export function createArrivalDetector(): (guidance: Guidance) => boolean {
  let hasArrived = false;
  return ({ isAtTarget }) => {
    if (hasArrived) return false;
    hasArrived = isAtTarget;
    return hasArrived;
  };
}

/** Returns the box around the spherical cap of `radiusM`. */
function calculateCircleBounds([longitude, latitude]: Position, radiusM: number): Bounds {
  const radiusRad = radiusM / EARTH_RADIUS_M;
  const heightDeg = toDegrees(radiusRad);
  const containsPole = Math.abs(latitude) + heightDeg >= 90;
  const widthDeg = containsPole
    ? 180
    : toDegrees(Math.asin(Math.sin(radiusRad) / Math.cos(toRadians(latitude))));
  return [longitude - widthDeg, latitude - heightDeg, longitude + widthDeg, latitude + heightDeg];
}

async function findNearestInBounds(
  storage: Storage,
  query: NearestQuery,
  bounds: Bounds,
): Promise<NearestFeature | null> {
  let nearest: NearestFeature | null = null;
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await listUndescribedFeatures(storage, query, {
      bounds,
      offset,
      limit: PAGE_SIZE,
    });
    for (const { feature, boxDistanceDeg } of page) {
      // No feature is nearer than its bounding box.
      if (nearest && toRadians(boxDistanceDeg) * EARTH_RADIUS_M >= nearest.distanceM)
        return nearest;
      const { distanceM } = findNearestPosition(feature.geometry, query.position);
      if (nearest === null || distanceM < nearest.distanceM) nearest = { feature, distanceM };
    }
    if (page.length < PAGE_SIZE) return nearest;
  }
}

/** Returns the layer's closest feature that needs a description, or null when none is left. */
export async function findNextNearest(
  storage: Storage,
  query: NearestQuery,
): Promise<NearestFeature | null> {
  for (const radiusM of SEARCH_RADII_M) {
    const bounds = calculateCircleBounds(query.position, radiusM);
    const nearest = await findNearestInBounds(storage, query, bounds);
    if (nearest && nearest.distanceM <= radiusM) return nearest;
  }
  return findNearestInBounds(storage, query, WORLD_BOUNDS);
}
