import { calculateGeometryBounds, dividePathsInSteps, getGeometryType } from '../geo/geometry.ts';
import { calculateScreenDistancePx, getBoundsAround } from '../geo/mercator.ts';
import { findNearestPosition } from '../geo/nearest.ts';
import { runStepsAsync, type Steps } from '../geo/steps.ts';
import type { Camera, Geometry, GeometryType, Position } from '../geo/types.ts';
import type { Feature } from '../model/feature.ts';
import type { Storage } from '../storage/context.ts';
import { listFeaturesInBounds } from '../storage/feature-queries.ts';
import { FEATURE_BUDGET } from '../storage/viewport.ts';

/** Half of a 44-point touch target. */
export const TAP_RADIUS_PX = 22;

const TYPE_RANK: Record<GeometryType, number> = { point: 0, line: 1, polygon: 2 };

export interface IdentifyQuery {
  layerIds: readonly string[];
  position: Position;
  camera: Camera;
}

interface Candidate {
  feature: Feature;
  typeRank: number;
  distancePx: number;
  extentDeg2: number;
}

function calculateExtentDeg2(geometry: Geometry): number {
  const [west, south, east, north] = calculateGeometryBounds(geometry);
  return (east - west) * (north - south);
}

function* listCandidates(
  features: readonly Feature[],
  position: Position,
  zoom: number,
): Steps<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const feature of features) {
    yield* dividePathsInSteps(feature.geometry);
    const nearest = findNearestPosition(feature.geometry, position);
    candidates.push({
      feature,
      typeRank: TYPE_RANK[getGeometryType(feature.geometry)],
      distancePx: calculateScreenDistancePx(position, nearest.position, zoom),
      extentDeg2: calculateExtentDeg2(feature.geometry),
    });
  }
  return candidates;
}

/**
 * Returns the features under a tap: points, then lines, then polygons, each nearest first. Of two
 * polygons around the tap the smaller comes first, or it could never be selected.
 */
export async function identifyFeatures(
  storage: Storage,
  { layerIds, position, camera }: IdentifyQuery,
): Promise<Feature[]> {
  const bounds = getBoundsAround(position, TAP_RADIUS_PX, camera.zoom);
  // Above the budget the map draws clusters, so the limit never omits a drawn feature.
  const features = await listFeaturesInBounds(storage, { layerIds, bounds, limit: FEATURE_BUDGET });
  const candidates = await runStepsAsync(listCandidates(features, position, camera.zoom));
  return candidates
    .filter(({ distancePx }) => distancePx <= TAP_RADIUS_PX)
    .sort(
      (first, second) =>
        first.typeRank - second.typeRank ||
        first.distancePx - second.distancePx ||
        first.extentDeg2 - second.extentDeg2,
    )
    .map(({ feature }) => feature);
}
