import type { Bounds, Geometry } from '../geo/types.ts';
import type { Storage } from '../storage/context.ts';
import { listFeaturesInBounds } from '../storage/feature-queries.ts';
import { FEATURE_BUDGET } from '../storage/viewport.ts';

export interface SnapTargetQuery {
  layerIds: readonly string[];
  /** Usually the visible bounds, so that one load serves a whole drag. */
  bounds: Bounds;
  /** The feature being edited, whose stored shape must not attract its own vertices. */
  excludedFeatureId?: string | null;
}

/** Returns the geometries for `buildSnapIndex`, or none when the map shows clusters in their place. */
export async function loadSnapTargets(
  storage: Storage,
  { layerIds, bounds, excludedFeatureId }: SnapTargetQuery,
): Promise<Geometry[]> {
  const limit = FEATURE_BUDGET + 1;
  const features = await listFeaturesInBounds(storage, { layerIds, bounds, limit });
  if (features.length > FEATURE_BUDGET) return [];
  return features.filter(({ id }) => id !== excludedFeatureId).map(({ geometry }) => geometry);
}
