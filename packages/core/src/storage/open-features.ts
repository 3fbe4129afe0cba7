import type { SqlExecutor } from '../io/sqlite.ts';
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

function getOpenIds(store: EntityStore): Set<string> {
  return new Set(openIdsByStore.get(store)?.values());
}

function selectRows(sql: SqlExecutor, ids: readonly string[]): Promise<FeatureRow[]> {
  return sql.query(
    `SELECT ${FEATURE_COLUMNS} FROM ${FEATURES_WITH_LAYERS}
     WHERE features.id IN (SELECT value FROM json_each(?)) AND ${IS_FEATURE_LIVE}`,
    [JSON.stringify(ids)],
  );
}

function mirrorRows(store: EntityStore, ids: readonly string[], rows: readonly FeatureRow[]): void {
  // A handle can be released while its row is being read.
  const openIds = getOpenIds(store);
  store.transaction(() => {
    for (const id of ids) {
      const row = rows.find((candidate) => candidate.id === id);
      if (row !== undefined && openIds.has(id)) setEntities(store, 'features', [toFeature(row)]);
      else store.delRow('features', id);
    }
  });
}

/** Keeps the feature current in the TinyBase `features` table until every handle is released. */
export function openFeature(storage: Storage, featureId: string): FeatureHandle {
  const { store } = storage;
  const layerId = getPackagedLayerId(featureId);
  const database = layerId === null ? storage.database : getLayerDatabase(storage, layerId);
  const openIds = openIdsByStore.get(store) ?? new Map<FeatureHandle, string>();
  const handle: FeatureHandle = {
    loaded: database.read(async (sql) => {
      mirrorRows(store, [featureId], await selectRows(sql, [featureId]));
    }),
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
  const rows = await selectRows(transaction, ids);
  transaction.afterCommit(() => mirrorRows(store, ids, rows));
}
