import { createCheckpoint } from '../formats/checkpoint.ts';
import { padBoundsM } from '../geo/bounds.ts';
import { getGeometryType } from '../geo/geometry.ts';
import {
  isInsidePolygonInSteps,
  isWithinDistanceInSteps,
  prepareGeometry,
} from '../geo/spatial-relations.ts';
import { runStepsAsync, type Steps } from '../geo/steps.ts';
import type { Geometry } from '../geo/types.ts';
import type { TaskOptions } from '../io/task.ts';
import { AppError } from '../model/errors.ts';
import type { Storage } from '../storage/context.ts';
import { listKeysInBounds, readRowBatches } from '../storage/feature-keys.ts';
import type { FeatureRow } from '../storage/feature-rows.ts';
import { selectFeature } from '../storage/features.ts';

export type SpatialCondition =
  /** Wholly inside the polygon feature, or on its boundary. */
  | { kind: 'inside'; featureId: string }
  /** With any part within the distance. At 0 that is touching or overlapping. */
  | { kind: 'withinDistance'; featureId: string; distanceM: number };

/**
 * Returns the `featureKeys` of a `FeatureFilter`: the layer's features that meet `condition` now,
 * without the feature that it refers to.
 */
export async function findSpatialMatches(
  storage: Storage,
  layerId: string,
  condition: SpatialCondition,
  options: TaskOptions = {},
): Promise<number[]> {
  const { geometry } = await storage.database.read((sql) =>
    selectFeature(sql, condition.featureId),
  );
  const distanceM = condition.kind === 'inside' ? 0 : condition.distanceM;
  if (!Number.isFinite(distanceM) || distanceM < 0) {
    throw new AppError(
      { code: 'invalidInput' },
      `distanceM must be at least 0, received ${distanceM}`,
    );
  }
  if (condition.kind === 'inside' && getGeometryType(geometry) !== 'polygon') {
    throw new AppError(
      { code: 'invalidInput' },
      `geometry must be a polygon, received ${geometry.type}`,
    );
  }
  const reference = await prepareGeometry(geometry, options.signal);
  function* listMatchingKeys(rows: readonly FeatureRow[]): Steps<number[]> {
    const keys: number[] = [];
    for (const row of rows.filter(({ id }) => id !== condition.featureId)) {
      const candidate: Geometry = JSON.parse(row.geometry);
      yield;
      const isMatch = yield* condition.kind === 'inside'
        ? isInsidePolygonInSteps(reference, candidate)
        : isWithinDistanceInSteps(reference, candidate, distanceM);
      if (isMatch) keys.push(row.key);
    }
    return keys;
  }

  const candidateKeys = await listKeysInBounds(
    storage,
    layerId,
    padBoundsM(reference.edges.bounds, distanceM),
  );
  const checkpoint = createCheckpoint(candidateKeys.length, options);
  const matchingKeys: number[] = [];
  for await (const rows of readRowBatches(storage, candidateKeys)) {
    matchingKeys.push(...(await runStepsAsync(listMatchingKeys(rows), options.signal)));
    await checkpoint(rows.length);
  }
  return matchingKeys;
}
