import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { refreshStatuses, removeFieldValues, type KeyRange } from './field-values.ts';
import { LAYER_MIRROR, toLayer, type LayerRow } from './layer-rows.ts';
import { publishRow } from './mirror.ts';
import { publishOpenFeatures } from './open-features.ts';
import { beginEdit, type Edit } from './revisions.ts';
import { queryOne } from './sql.ts';

/*
 * An edit of a layer's fields takes effect in one commit. A backfill then removes the values of
 * deleted fields and derives the statuses again, in short transactions, so that a recording never
 * waits long. Meanwhile those values are unreachable, because screens, search and exports go by the
 * layer's fields. Exports, sends and merges finish every backfill first.
 */

/** A track point waits for at most one transaction of this many features. */
export const BACKFILL_BATCH_SIZE = 2000;

interface BackfillRow {
  key: number;
  layer_id: string;
  removed_field_ids: string;
  last_feature_key: number;
}

const SELECT_OLDEST_BACKFILL = 'SELECT * FROM backfills ORDER BY key LIMIT 1';

/** `layerEdit` is given for the first batch, which shares the revision of the layer's edit. */
async function backfillBatch(
  storage: Storage,
  transaction: Transaction,
  backfill: BackfillRow,
  layerEdit?: Edit,
): Promise<void> {
  const layerRow = await queryOne<LayerRow>(transaction, 'SELECT * FROM layers WHERE id = ?', [
    backfill.layer_id,
  ]);
  const { lastKey, count } = await queryOne<{ lastKey: number; count: number }>(
    transaction,
    `SELECT coalesce(max(key), 0) AS lastKey, count(*) AS count FROM (
       SELECT key FROM features WHERE layer_key = ? AND key > ?
       ORDER BY key LIMIT ${BACKFILL_BATCH_SIZE})`,
    [layerRow.key, backfill.last_feature_key],
  );
  const keyRange: KeyRange = [backfill.last_feature_key + 1, lastKey];
  for (const fieldId of JSON.parse(backfill.removed_field_ids)) {
    // A feature may have been edited since the field's deletion, whose revision is then too old.
    const edit = layerEdit ?? (await beginEdit(storage, transaction, layerRow.project_id));
    await removeFieldValues(edit, layerRow.key, fieldId, keyRange);
  }
  await refreshStatuses(transaction, layerRow.key, toLayer(layerRow).fields, keyRange);

  if (count === BACKFILL_BATCH_SIZE) {
    const statement = 'UPDATE backfills SET last_feature_key = ? WHERE key = ?';
    await transaction.query(statement, [lastKey, backfill.key]);
    return;
  }
  await transaction.query('DELETE FROM backfills WHERE key = ?', [backfill.key]);
  await publishRow(storage, transaction, LAYER_MIRROR, layerRow.id);
  await publishOpenFeatures(storage, transaction);
}

/** Stores a backfill as part of the layer's edit, with its first batch: all of a small layer. */
export async function startBackfill(
  edit: Edit,
  layerId: string,
  removedFieldIds: readonly string[],
): Promise<void> {
  const { storage, transaction } = edit;
  const backfill = await queryOne<BackfillRow>(
    transaction,
    `INSERT INTO backfills (layer_id, removed_field_ids, last_feature_key) VALUES (?, ?, 0)
     RETURNING *`,
    [layerId, JSON.stringify(removedFieldIds)],
  );
  await backfillBatch(storage, transaction, backfill, edit);
}

/** Runs every stored backfill to its end. Calls can overlap, since each batch reads its position. */
export async function finishBackfills(storage: Storage): Promise<void> {
  const { database } = storage;
  while ((await database.read((sql) => sql.query(SELECT_OLDEST_BACKFILL))).length > 0) {
    await database.write(async (transaction) => {
      const [backfill] = await transaction.query<BackfillRow>(SELECT_OLDEST_BACKFILL);
      if (backfill) await backfillBatch(storage, transaction, backfill);
    });
  }
}
