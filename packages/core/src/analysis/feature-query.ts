import type { TaskOptions } from '../io/task.ts';
import type { Storage } from '../storage/context.ts';
import {
  countFeatures,
  listFeaturePage,
  NEWEST_FIRST,
  type FeatureFilter,
  type FeatureSort,
  type ValueCondition,
} from '../storage/feature-list.ts';
import type { FeaturePreview } from '../storage/feature-previews.ts';
import { findSpatialMatches, type SpatialCondition } from './spatial-matches.ts';

/** What the user has asked the Features list to show. */
export interface FeatureQuery extends Pick<FeatureFilter, 'layerId' | 'status'> {
  values: readonly ValueCondition[];
  /** `featureName` names the feature that `condition` refers to. */
  spatial?: { condition: SpatialCondition; featureName: string };
  sort: FeatureSort;
}

export interface FeatureList {
  filter: FeatureFilter;
  totalCount: number;
  /** The rows that are loaded so far, from the first one on. */
  features: FeaturePreview[];
}

export function createFeatureQuery(layerId: string): FeatureQuery {
  return { layerId, values: [], sort: NEWEST_FIRST };
}

export function hasConditions({ status, values, spatial }: FeatureQuery): boolean {
  return status !== undefined || values.length > 0 || spatial !== undefined;
}

/** Keeps the parts of `query` that do not refer to the previous layer's fields. */
export function changeQueryLayer(query: FeatureQuery, layerId: string): FeatureQuery {
  if (layerId === query.layerId) return query;
  const sort = query.sort.by === 'field' ? NEWEST_FIRST : query.sort;
  return { ...query, layerId, values: [], sort };
}

export function removeValueCondition(query: FeatureQuery, fieldId: string): FeatureQuery {
  return { ...query, values: query.values.filter((condition) => condition.fieldId !== fieldId) };
}

/** Replaces the previous condition on the same field. */
export function setValueCondition(query: FeatureQuery, condition: ValueCondition): FeatureQuery {
  const { values } = removeValueCondition(query, condition.fieldId);
  return { ...query, values: [...values, condition] };
}

/** Counts the features that match `query`, and loads the first `rowCount` of them. */
export async function loadFeatureList(
  storage: Storage,
  { layerId, status, values, spatial, sort }: FeatureQuery,
  rowCount: number,
  options: TaskOptions = {},
): Promise<FeatureList> {
  const featureKeys =
    spatial && (await findSpatialMatches(storage, layerId, spatial.condition, options));
  const filter = { layerId, status, values, featureKeys };
  const [totalCount, features] = await Promise.all([
    countFeatures(storage, filter),
    listFeaturePage(storage, filter, sort, { offset: 0, limit: rowCount }),
  ]);
  return { filter, totalCount, features };
}
