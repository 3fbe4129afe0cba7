import { isMapPackage } from '../formats/mappack/info.ts';
import { readPackageLayers } from '../formats/mappack/layers.ts';
import type { SqliteConnection } from '../io/sqlite.ts';
import { findMapPath } from '../map-catalog/map-view.ts';
import { getPackagedLayerId, type PackagedLayer } from '../model/packaged-layer.ts';
import type { Storage } from '../storage/context.ts';
import { createDatabase } from '../storage/database.ts';
import { getEntity, setEntities } from '../storage/entity-store.ts';
import { addFeatureSource } from '../storage/feature-sources.ts';
import { readHiddenLayerKeys } from '../storage/packaged-layers.ts';
import { toPackagedLayer } from './to-packaged-layer.ts';

// Sorting stays in memory, so that no part of a protected map reaches a temporary file.
const CONNECTION_PRAGMAS = `
  PRAGMA query_only = ON;
  PRAGMA trusted_schema = OFF;
  PRAGMA temp_store = MEMORY;`;

/** Removes the package's layers and features from the store, and closes its connection. */
export type ClosePackage = () => Promise<void>;

function publishLayers(
  storage: Storage,
  connection: SqliteConnection,
  layers: readonly PackagedLayer[],
): ClosePackage {
  const { store } = storage;
  const database = createDatabase(connection);
  const layerIds = layers.map(({ id }) => id);
  const removeSource = addFeatureSource(storage, { database, layerIds });
  setEntities(store, 'layers', layers);
  return async () => {
    removeSource();
    store.transaction(() => layerIds.forEach((id) => store.delRow('layers', id)));
    try {
      await database.close();
    } finally {
      // Last, because a read that was already queued can still add an open feature.
      for (const id of store.getRowIds('features')) {
        if (layerIds.includes(getPackagedLayerId(id) ?? '')) store.delRow('features', id);
      }
    }
  };
}

/** Adds the map's layers to the store. Returns null for MBTiles and a locked or missing map. */
export async function openPackage(storage: Storage, mapId: string): Promise<ClosePackage | null> {
  const map = getEntity(storage.store, 'maps', mapId);
  const path = map?.format === 'packaged' ? await findMapPath(storage, map) : null;
  if (path === null) return null;
  const hiddenKeys = await readHiddenLayerKeys(storage, mapId);
  const connection = await storage.sqlite.open(path);
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    // A map that was protected on the phone can be plain MBTiles inside.
    const rows = (await isMapPackage(connection)) ? await readPackageLayers(connection) : [];
    const layers = rows.map((layer) => toPackagedLayer(layer, mapId, !hiddenKeys.has(layer.key)));
    return publishLayers(storage, connection, layers);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
