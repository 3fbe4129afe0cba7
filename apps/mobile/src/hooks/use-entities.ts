import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import {
  getEntity,
  listEntities,
  type EntityTable,
  type EntityTables,
} from '@offline-mapper/core/storage/entity-store.ts';
import { filterProjectLayers } from '@offline-mapper/core/storage/layers.ts';
import { useMemo, useSyncExternalStore } from 'react';
import { useStorage } from '../state/app-context.ts';
import { createStoreSnapshot } from './store-snapshot.ts';

/** Subscribes to one entity. Undefined for a null `id`, and once the entity is deleted. */
export function useEntity<Table extends EntityTable>(
  table: Table,
  id: string | null,
): EntityTables[Table] | undefined {
  const { store } = useStorage();
  const { subscribe, getValue } = useMemo(() => {
    const rowId = id ?? '';
    return createStoreSnapshot(
      store,
      () => getEntity(store, table, rowId),
      (listener) => store.addRowListener(table, rowId, listener),
    );
  }, [store, table, id]);
  return useSyncExternalStore(subscribe, getValue);
}

export function useEntities<Table extends EntityTable>(table: Table): EntityTables[Table][] {
  const { store } = useStorage();
  const { subscribe, getValue } = useMemo(
    () =>
      createStoreSnapshot(
        store,
        () => listEntities(store, table),
        (listener) => store.addTableListener(table, listener),
      ),
    [store, table],
  );
  return useSyncExternalStore(subscribe, getValue);
}

/** Returns the catalog, newest first. */
export function useMaps(): BaseMap[] {
  const maps = useEntities('maps');
  return useMemo(
    () => [...maps].sort((first, second) => second.addedAtMs - first.addedAtMs),
    [maps],
  );
}

/** Returns the project's layers in list order. */
export function useLayers(projectId: string): Layer[] {
  const layers = useEntities('layers');
  return useMemo(() => filterProjectLayers(layers, projectId), [layers, projectId]);
}
