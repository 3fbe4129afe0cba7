import { generalizeForView } from '../geo/generalize-view.ts';
import { listPaths } from '../geo/geometry.ts';
import type { Bounds, Geometry } from '../geo/types.ts';
import type { Storage } from '../storage/context.ts';
import { listFeaturesInBounds } from '../storage/feature-queries.ts';
import { FEATURE_BUDGET } from '../storage/viewport.ts';

/** Indexing more would stall the drawing, and that many in view are too dense to aim at. */
const MAX_TARGET_VERTEX_COUNT = 20_000;

export interface SnapTargetQuery {
  layerIds: readonly string[];
  /** Usually the visible bounds, so that one load serves a whole drag. */
  bounds: Bounds;
  /** The feature being edited, whose stored shape must not attract its own vertices. */
  excludedFeatureId?: string | null;
}

/** Returns the geometries for `buildSnapIndex`, or none when `bounds` holds too many. */
export async function loadSnapTargets(
  storage: Storage,
  { layerIds, bounds, excludedFeatureId }: SnapTargetQuery,
): Promise<Geometry[]> {
  const limit = FEATURE_BUDGET + 1;
  const features = await listFeaturesInBounds(storage, { layerIds, bounds, limit });
  if (features.length > FEATURE_BUDGET) return [];
  const targets = features
    .filter(({ id }) => id !== excludedFeatureId)
    .map(({ geometry }) => generalizeForView(geometry, bounds, 0));
  const vertexCount = targets.flatMap(listPaths).reduce((count, path) => count + path.length, 0);
  return vertexCount > MAX_TARGET_VERTEX_COUNT ? [] : targets;
}
