import type { Layer, LayerDefinition } from '../model/layer.ts';
import type { Storage } from './context.ts';
import { listEntities } from './entity-store.ts';
import { LAYER_MIRROR, toLayerColumns } from './layer-rows.ts';
import { publishRow } from './mirror.ts';
import { insertVersionedRow, type Edit } from './revisions.ts';
import { updateRow } from './sql.ts';

/** Returns the layers of `projectId` in list order. A merge can give two the same `order`. */
export function filterProjectLayers(layers: readonly Layer[], projectId: string): Layer[] {
  return layers
    .filter((layer) => layer.projectId === projectId)
    .sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1));
}

export function listLayers(storage: Storage, projectId: string): Layer[] {
  return filterProjectLayers(listEntities(storage.store, 'layers'), projectId);
}

export async function insertLayer(
  edit: Edit,
  definition: LayerDefinition,
  order: number,
): Promise<string> {
  const id = edit.storage.crypto.createUuid();
  await insertVersionedRow(edit, 'layers', {
    id,
    project_id: edit.projectId,
    sort_order: order,
    ...toLayerColumns(definition),
  });
  await publishRow(edit.storage, edit.transaction, LAYER_MIRROR, id);
  return id;
}

export function setLayerVisible(
  storage: Storage,
  layerId: string,
  isVisible: boolean,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    await updateRow(transaction, 'layers', layerId, { is_visible: Number(isVisible) });
    await publishRow(storage, transaction, LAYER_MIRROR, layerId);
  });
}
