import type { FeatureContent } from '../model/feature.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { toFeatureColumns } from './feature-rows.ts';
import { LAYER_MIRROR, selectLayerRow, toLayer } from './layer-rows.ts';
import { publishRow } from './mirror.ts';
import { beginEdit, insertVersionedRow } from './revisions.ts';

/** Stores a feature as part of a larger transaction, and returns its id. */
export async function insertFeature(
  storage: Storage,
  transaction: Transaction,
  layerId: string,
  content: FeatureContent,
): Promise<string> {
  const id = storage.crypto.createUuid();
  const layerRow = await selectLayerRow(transaction, layerId);
  const edit = await beginEdit(storage, transaction, layerRow.project_id);
  await insertVersionedRow(edit, 'features', {
    id,
    layer_key: layerRow.key,
    ...toFeatureColumns(content, toLayer(layerRow)),
  });
  await publishRow(storage, transaction, LAYER_MIRROR, layerId);
  return id;
}

/** Returns the new feature's id. */
export function createFeature(
  storage: Storage,
  layerId: string,
  content: FeatureContent,
): Promise<string> {
  return storage.database.write((transaction) =>
    insertFeature(storage, transaction, layerId, content),
  );
}
