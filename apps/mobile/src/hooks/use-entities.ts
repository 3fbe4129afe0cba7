import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import {
  ENTITY_CELL,
  type EntityTable,
  type EntityTables,
} from '@offline-mapper/core/storage/entity-store.ts';
import { filterProjectLayers } from '@offline-mapper/core/storage/layers.ts';
import { useMemo } from 'react';
import { useCell, useTable } from 'tinybase/ui-react';
import { useStorage } from '../state/app-context.ts';

/** Subscribes to one entity. Undefined for a null `id`, and once the entity is deleted. */
export function useEntity<Table extends EntityTable>(
  table: Table,
  id: string | null,
): EntityTables[Table] | undefined {
  return useCell(table, id ?? '', ENTITY_CELL, useStorage().store) as
    EntityTables[Table] | undefined;
}

export function useEntities<Table extends EntityTable>(table: Table): EntityTables[Table][] {
  const rows = useTable(table, useStorage().store);
  return useMemo(
    () => Object.values(rows).map((row) => row[ENTITY_CELL] as unknown as EntityTables[Table]),
    [rows],
  );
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
