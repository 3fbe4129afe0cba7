import { setGeometryJson } from '../geo/geometry-json.ts';
import { dividePathsInSteps } from '../geo/geometry.ts';
import { runStepsAsync, type Steps } from '../geo/steps.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { Feature } from '../model/feature.ts';
import { getPackagedLayerId } from '../model/packaged-layer.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { setEntities, type EntityStore } from './entity-store.ts';
import {
  FEATURE_COLUMNS,
  FEATURES_WITH_LAYERS,
  IS_FEATURE_LIVE,
  toFeature,
  type FeatureRow,
} from './feature-rows.ts';
import { getLayerDatabase } from './feature-sources.ts';

export interface FeatureHandle {
  /** Once this resolves, a feature that is absent from the store is deleted or unknown. */
  loaded: Promise<void>;
  /** Calling it again has no effect. */
  release(): void;
}

/** The id that each unreleased handle keeps open. */
const openIdsByStore = new WeakMap<EntityStore, Map<FeatureHandle, string>>();

/** How often a commit has refreshed the open features. */
const refreshCounts = new WeakMap<EntityStore, number>();

function getOpenIds(store: EntityStore): Set<string> {
  return new Set(openIdsByStore.get(store)?.values());
}

function selectLiveRows(sql: SqlExecutor, ids: readonly string[]): Promise<FeatureRow[]> {
  return sql.query(
    `SELECT ${FEATURE_COLUMNS} FROM ${FEATURES_WITH_LAYERS}
     WHERE features.id IN (SELECT value FROM json_each(?)) AND ${IS_FEATURE_LIVE}`,
    [JSON.stringify(ids)],
  );
}

function parseRow(row: FeatureRow): Feature {
  const feature = toFeature(row);
  setGeometryJson(feature.geometry, row.geometry);
  return feature;
}

/** Also divides each shape into the sections that the card's first render searches. */
function* parseRowsInSteps(rows: readonly FeatureRow[]): Steps<Feature[]> {
  const features = rows.map(parseRow);
  for (const { geometry } of features) yield* dividePathsInSteps(geometry);
  return features;
}

function mirrorFeatures(
  store: EntityStore,
  ids: readonly string[],
  features: readonly Feature[],
): void {
  // A handle can be released while its row is being read.
  const openIds = getOpenIds(store);
  store.transaction(() => {
    for (const id of ids) {
      const feature = features.find((candidate) => candidate.id === id);
      if (feature !== undefined && openIds.has(id)) setEntities(store, 'features', [feature]);
      else store.delRow('features', id);
    }
  });
}

async function loadFeature(storage: Storage, featureId: string): Promise<void> {
  const { store } = storage;
  const layerId = getPackagedLayerId(featureId);
  const database = layerId === null ? storage.database : getLayerDatabase(storage, layerId);
  const { rows, refreshCount } = await database.read(async (sql) => ({
    rows: await selectLiveRows(sql, [featureId]),
    refreshCount: refreshCounts.get(store),
  }));
  // Outside the read: the queue must not wait for a timer, which Android pauses in the background.
  const features = await runStepsAsync(parseRowsInSteps(rows));
  const isOutdated = layerId === null && refreshCounts.get(store) !== refreshCount;
  if (!isOutdated) mirrorFeatures(store, [featureId], features);
}

/** Keeps the feature current in the TinyBase `features` table until every handle is released. */
export function openFeature(storage: Storage, featureId: string): FeatureHandle {
  const { store } = storage;
  const openIds = openIdsByStore.get(store) ?? new Map<FeatureHandle, string>();
  const handle: FeatureHandle = {
    loaded: loadFeature(storage, featureId),
    release() {
      openIds.delete(handle);
      if (!getOpenIds(store).has(featureId)) store.delRow('features', featureId);
    },
  };
  openIdsByStore.set(store, openIds.set(handle, featureId));
  return handle;
}

/** Refreshes the open features once `transaction` commits. Call it after the last write. */
export async function publishOpenFeatures(
  { store }: Storage,
  transaction: Transaction,
): Promise<void> {
  const ids = [...getOpenIds(store)].filter((id) => getPackagedLayerId(id) === null);
  if (ids.length === 0) return;
  // Not in steps: a commit must not wait for a timer, which Android pauses in the background.
  const features = (await selectLiveRows(transaction, ids)).map(parseRow);
  transaction.afterCommit(() => {
    refreshCounts.set(store, (refreshCounts.get(store) ?? 0) + 1);
    mirrorFeatures(store, ids, features);
  });
}
