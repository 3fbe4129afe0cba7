import { generalizeForViewInSteps } from '../geo/generalize-view.ts';
import { countPathVertices, listPaths } from '../geo/geometry.ts';
import { runStepsAsync, type Steps } from '../geo/steps.ts';
import type { Bounds, Geometry } from '../geo/types.ts';
import type { Feature } from '../model/feature.ts';
import type { Storage } from '../storage/context.ts';
import { listFeaturesInBounds } from '../storage/feature-queries.ts';
import { listFeatureSources } from '../storage/feature-sources.ts';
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

function* listVisibleParts(features: readonly Feature[], bounds: Bounds): Steps<Geometry[]> {
  const parts: Geometry[] = [];
  for (const { geometry } of features)
    parts.push(yield* generalizeForViewInSteps(geometry, bounds, 0));
  return parts;
}

/**
 * Returns the geometries for `buildSnapIndex`. When `bounds` holds too many, the packaged ones are
 * left out first, and then all.
 */
export async function loadSnapTargets(
  storage: Storage,
  { layerIds, bounds, excludedFeatureId }: SnapTargetQuery,
): Promise<Geometry[]> {
  let targets: Geometry[] = [];
  for (const source of listFeatureSources(storage, layerIds)) {
    const limit = FEATURE_BUDGET - targets.length + 1;
    const query = { layerIds: source.layerIds, bounds, limit };
    const features = await listFeaturesInBounds(storage, query);
    if (features.length === limit) break;
    const otherFeatures = features.filter(({ id }) => id !== excludedFeatureId);
    const allTargets = targets.concat(await runStepsAsync(listVisibleParts(otherFeatures, bounds)));
    if (countPathVertices(allTargets.flatMap(listPaths)) > MAX_TARGET_VERTEX_COUNT) break;
    targets = allTargets;
  }
  return targets;
}
