import type { Storage } from './context.ts';
import type { Database } from './database.ts';
import type { EntityStore } from './entity-store.ts';

/** A database with the read contract of formats/mappack/schema.ts: the app's own, or a package. */
export type FeatureDatabase = Pick<Database, 'read'>;

export interface FeatureSource {
  database: FeatureDatabase;
  layerIds: string[];
}

/** The open map packages, by the id of each of their layers. */
const packageDatabasesByStore = new WeakMap<EntityStore, Map<string, FeatureDatabase>>();

/** Sends the queries for the source's layers to its database, until the result is called. */
export function addFeatureSource(
  { store }: Storage,
  { database, layerIds }: FeatureSource,
): () => void {
  const databases = packageDatabasesByStore.get(store) ?? new Map<string, FeatureDatabase>();
  packageDatabasesByStore.set(store, databases);
  for (const layerId of layerIds) databases.set(layerId, database);
  return () => {
    for (const layerId of layerIds) {
      if (databases.get(layerId) === database) databases.delete(layerId);
    }
  };
}

/** The layer of a closed package gets the app's database, where it has no features. */
export function getLayerDatabase(storage: Storage, layerId: string): FeatureDatabase {
  return packageDatabasesByStore.get(storage.store)?.get(layerId) ?? storage.database;
}

/** Groups `layerIds` by their database. The app's own comes first, so it has first use of a budget. */
export function listFeatureSources(storage: Storage, layerIds: readonly string[]): FeatureSource[] {
  const layerIdsByDatabase = new Map<FeatureDatabase, string[]>([[storage.database, []]]);
  for (const layerId of layerIds) {
    const database = getLayerDatabase(storage, layerId);
    layerIdsByDatabase.set(database, [...(layerIdsByDatabase.get(database) ?? []), layerId]);
  }
  return [...layerIdsByDatabase].flatMap(([database, ids]) =>
    ids.length > 0 ? { database, layerIds: ids } : [],
  );
}
