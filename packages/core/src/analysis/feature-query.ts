import type { TaskOptions } from '../io/task.ts';
import type { Storage } from '../storage/context.ts';
import {
  countFeatures,
  listSortedKeys,
  NEWEST_FIRST,
  readFeaturePreviews,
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
  sort: FeatureSort;
  /** Every row's key, so that no page scans the layer. Null where an index has the order. */
  sortedKeys: readonly number[] | null;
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

/** Returns `list` with up to `rowCount` more rows. */
export async function extendFeatureList(
  storage: Storage,
  list: FeatureList,
  rowCount: number,
): Promise<FeatureList> {
  const { filter, sort, sortedKeys, features } = list;
  const endIndex = features.length + rowCount;
  const keys = sortedKeys ?? (await listSortedKeys(storage, filter, sort, endIndex));
  const page = await readFeaturePreviews(storage, keys.slice(features.length, endIndex));
  return { ...list, features: [...features, ...page] };
}

/**
 * Counts and orders the features that match `query`, and loads the first `rowCount` of them. After
 * an edit of the layer, the list must be loaded again.
 */
export async function loadFeatureList(
  storage: Storage,
  query: FeatureQuery,
  rowCount: number,
  options: TaskOptions = {},
): Promise<FeatureList> {
  const { layerId, status, values, spatial, sort } = query;
  const featureKeys =
    spatial && (await findSpatialMatches(storage, layerId, spatial.condition, options));
  const filter = { layerId, status, values, featureKeys };
  const needsScan = sort.by !== 'added' || hasConditions(query);
  const sortedKeys = needsScan ? await listSortedKeys(storage, filter, sort) : null;
  const totalCount = sortedKeys?.length ?? (await countFeatures(storage, filter));
  const list = { filter, sort, sortedKeys, totalCount, features: [] };
  return extendFeatureList(storage, list, rowCount);
}
