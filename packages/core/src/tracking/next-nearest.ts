import { calculateBounds, padBoundsM } from '../geo/bounds.ts';
import { METERS_PER_DEGREE } from '../geo/distance.ts';
import { findNearestPosition } from '../geo/nearest.ts';
import type { Bounds } from '../geo/types.ts';
import type { Feature } from '../model/feature.ts';
import type { Storage } from '../storage/context.ts';
import { listUndescribedFeatures, type NearestQuery } from '../storage/nearest-features.ts';

/** Beyond the last radius, one scan of the layer is cheaper than several of most of it. */
const SEARCH_RADII_M = [100, 500, 2500];
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];
const PAGE_SIZE = 32;

export interface NearestFeature {
  feature: Feature;
  distanceM: number;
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
      if (nearest && boxDistanceDeg * METERS_PER_DEGREE >= nearest.distanceM) return nearest;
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
    const bounds = padBoundsM(calculateBounds([query.position]), radiusM);
    const nearest = await findNearestInBounds(storage, query, bounds);
    if (nearest && nearest.distanceM <= radiusM) return nearest;
  }
  return findNearestInBounds(storage, query, WORLD_BOUNDS);
}
