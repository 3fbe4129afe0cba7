import { repairFieldReferences } from '../model/field-rules.ts';
import type { Field } from '../model/field.ts';
import { instantiateLayer, type LayerTemplate } from '../model/layer-template.ts';
import type { LayerDefinition } from '../model/layer.ts';
import { parseName } from '../model/name.ts';
import { listLayerChanges } from '../model/row-values.ts';
import { startBackfill } from './backfills.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import {
  LAYER_MIRROR,
  selectLayerRow,
  selectTopOrder,
  toLayer,
  toLayerColumns,
  type LayerRow,
} from './layer-rows.ts';
import { insertLayer } from './layers.ts';
import { publishRow } from './mirror.ts';
import { publishOpenFeatures } from './open-features.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { beginEdit, setRowDeleted, updateVersionedRow, type Edit } from './revisions.ts';
import { queryOne, updateRow } from './sql.ts';

export type LayerChanges = Partial<Omit<LayerDefinition, 'geometryType' | 'fields'>>;

/** Publishes the layer together with the open features that a change to it can affect. */
export async function publishLayer({ storage, transaction }: Edit, layerId: string): Promise<void> {
  await publishRow(storage, transaction, LAYER_MIRROR, layerId);
  await publishOpenFeatures(storage, transaction);
}

function joinRequiredIds(fields: readonly Field[]): string {
  const requiredIds = fields.filter(({ isRequired }) => isRequired).map(({ id }) => id);
  return requiredIds.sort().join();
}

/**
 * Applies the changes that `getChanges` returns for the stored layer, and stamps those that differ.
 * If they affect the values or statuses of its features, it starts a backfill.
 */
export function editLayer(
  storage: Storage,
  layerId: string,
  getChanges: (
    layer: LayerDefinition,
    transaction: Transaction,
  ) => Partial<LayerDefinition> | Promise<Partial<LayerDefinition>>,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    const row = await selectLayerRow(transaction, layerId);
    const previous = toLayer(row);
    const next = repairFieldReferences({
      ...previous,
      ...(await getChanges(previous, transaction)),
    });
    const changedFields = listLayerChanges(previous, { ...next, name: parseName(next.name) });
    if (changedFields.length === 0) return;

    const edit = await beginEdit(storage, transaction, row.project_id);
    const columns = toLayerColumns(next);
    await updateVersionedRow(edit, { table: 'layers', id: layerId, columns, changedFields });
    const removedIds = previous.fields
      .map(({ id }) => id)
      .filter((fieldId) => !next.fields.some(({ id }) => id === fieldId));
    const hasOtherRequirements = joinRequiredIds(previous.fields) !== joinRequiredIds(next.fields);
    if (removedIds.length > 0 || hasOtherRequirements)
      await startBackfill(edit, layerId, removedIds);
    await publishLayer(edit, layerId);
  });
}

/** Adds a layer at the top of the list, and returns its id. */
export function createLayer(
  storage: Storage,
  projectId: string,
  template: LayerTemplate,
): Promise<string> {
  return storage.database.write(async (transaction) => {
    const order = await selectTopOrder(transaction, projectId);
    const edit = await beginEdit(storage, transaction, projectId);
    return insertLayer(edit, instantiateLayer(template, storage.crypto), order);
  });
}

export function updateLayer(
  storage: Storage,
  layerId: string,
  changes: LayerChanges,
): Promise<void> {
  return editLayer(storage, layerId, () => changes);
}

/** Also shows the layer, since new features would otherwise vanish as they are saved. */
export function activateLayer(storage: Storage, layerId: string): Promise<void> {
  return storage.database.write(async (transaction) => {
    const { project_id: projectId } = await selectLayerRow(transaction, layerId);
    await updateRow(transaction, 'layers', layerId, { is_visible: 1 });
    await updateRow(transaction, 'projects', projectId, { active_layer_id: layerId });
    await publishRow(storage, transaction, LAYER_MIRROR, layerId);
    await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
  });
}

/** `layerIds` lists the project's layers from the top. Only those that move are stamped. */
export function reorderLayers(
  storage: Storage,
  projectId: string,
  layerIds: readonly string[],
): Promise<void> {
  return storage.database.write(async (transaction) => {
    const rows = await transaction.query<Pick<LayerRow, 'id' | 'sort_order'>>(
      `SELECT id, sort_order FROM layers
       WHERE project_id = ? AND id IN (SELECT value FROM json_each(?))`,
      [projectId, JSON.stringify(layerIds)],
    );
    const firstOrder = Math.min(...rows.map((row) => row.sort_order));
    let edit: Edit | undefined;
    for (const { id, sort_order: previousOrder } of rows) {
      const order = firstOrder + layerIds.indexOf(id);
      if (order === previousOrder) continue;
      edit ??= await beginEdit(storage, transaction, projectId);
      const columns = { sort_order: order };
      await updateVersionedRow(edit, { table: 'layers', id, columns, changedFields: ['order'] });
      await publishRow(storage, transaction, LAYER_MIRROR, id);
    }
  });
}

/** Moves the layer, with its features, into or out of "Recently deleted". */
export function setLayerDeleted(
  storage: Storage,
  layerId: string,
  isDeleted: boolean,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    const row = await queryOne<{ project_id: string; deleted_at_ms: number | null }>(
      transaction,
      'SELECT project_id, deleted_at_ms FROM layers WHERE id = ? AND is_staged = 0',
      [layerId],
    );
    if (isDeleted === (row.deleted_at_ms !== null)) return;
    const edit = await beginEdit(storage, transaction, row.project_id);
    await setRowDeleted(edit, 'layers', layerId, isDeleted);
    await publishLayer(edit, layerId);
  });
}
