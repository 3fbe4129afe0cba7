import type { Layer } from '../model/layer.ts';
import { filterPackagedLayers, type PackagedLayer } from '../model/packaged-layer.ts';
import type { Storage } from './context.ts';
import { getEntity, listEntities, setEntities } from './entity-store.ts';
import { listLayers } from './layers.ts';

/** Returns the layers of the project's base map, or none unless `openPackagedLayers` holds it. */
export function listPackagedLayers({ store }: Storage, projectId: string): PackagedLayer[] {
  const mapId = getEntity(store, 'projects', projectId)?.mapId ?? null;
  return filterPackagedLayers(listEntities(store, 'layers'), mapId);
}

export function getVisibleLayerIds(layers: readonly Layer[]): string[] {
  return layers.flatMap(({ id, isVisible }) => (isVisible ? id : []));
}

/** Returns the project's layers, followed by those of its base map. */
export function listMapLayers(storage: Storage, projectId: string): Layer[] {
  return [...listLayers(storage, projectId), ...listPackagedLayers(storage, projectId)];
}

export async function readHiddenLayerKeys(
  { database }: Storage,
  mapId: string,
): Promise<Set<number>> {
  const rows = await database.read((sql) =>
    sql.query<{ layer_key: number }>(
      'SELECT layer_key FROM hidden_packaged_layers WHERE map_id = ?',
      [mapId],
    ),
  );
  return new Set(rows.map((row) => row.layer_key));
}

/** Applies to every project on the layer's map, on this device. */
export function setPackagedLayerVisible(
  { database, store }: Storage,
  { id, mapId, key }: PackagedLayer,
  isVisible: boolean,
): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.query(
      isVisible
        ? 'DELETE FROM hidden_packaged_layers WHERE map_id = ? AND layer_key = ?'
        : 'INSERT OR IGNORE INTO hidden_packaged_layers (map_id, layer_key) VALUES (?, ?)',
      [mapId, key],
    );
    transaction.afterCommit(() => {
      // The map can be locked while the write waits.
      const layer = getEntity(store, 'layers', id);
      if (layer) setEntities(store, 'layers', [{ ...layer, isVisible }]);
    });
  });
}
