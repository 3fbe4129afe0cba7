import pLimit from 'p-limit';
import { getFailure } from '../model/errors.ts';
import {
  deleteBulkEdit,
  insertBulkEdit,
  selectBulkEdit,
  updateBulkEditCounts,
  type BulkEdit,
  type FeatureSelection,
} from './bulk-edit-rows.ts';
import { buildUpdate, type BulkChange } from './bulk-updates.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { FROM_SELECTED_FEATURES } from './feature-keys.ts';
import { LAYER_MIRROR, toLayer, type LayerRow } from './layer-rows.ts';
import { publishRow } from './mirror.ts';
import { publishOpenFeatures } from './open-features.ts';
import { selectVersions } from './project-versions.ts';
import { beginEdit } from './revisions.ts';
import { queryOne } from './sql.ts';

/*
 * A bulk edit is many short transactions, so that a recording never waits long. The first stores
 * the edit, and the last deletes it, so one that has begun can always be finished. It counts as made
 * at its first commit: a feature keeps whatever conflicts with it and was done after that.
 */

/** A track point waits for at most one transaction of this many features. */
export const BULK_BATCH_SIZE = 2000;

const NOT_STARTED = { startVersions: null, processedCount: 0, changedCount: 0 };

/** Two edits at once would each take the other's batches for later edits, and skip features. */
const enqueue = pLimit(1);

/** A bulk edit failed after its first commit. It is stored, and `runBulkEdit` finishes it. */
export class PartialEditError extends Error {
  readonly edit: BulkEdit;

  constructor(edit: BulkEdit, cause: unknown) {
    super(`bulk edit failed after ${edit.processedCount} features: ${String(cause)}`, { cause });
    this.name = 'PartialEditError';
    this.edit = edit;
  }
}

/** Updates the next features with one statement, and returns the edit with its new progress. */
async function updateBatch(
  storage: Storage,
  transaction: Transaction,
  bulkEdit: BulkEdit,
): Promise<BulkEdit> {
  const { layerId, featureIds, change, processedCount, changedCount } = bulkEdit;
  // An edit goes on in a layer that was deleted meanwhile, so that the layer is restored whole.
  const layerRow = await queryOne<LayerRow>(
    transaction,
    'SELECT * FROM layers WHERE id = ? AND (deleted_at_ms IS NULL OR ? > 0)',
    [layerId, processedCount],
  );
  const { projectId, fields } = toLayer(layerRow);
  const startVersions =
    bulkEdit.startVersions ?? (await selectVersions(transaction, projectId)).data;
  const { conditions, buildAssignments } = buildUpdate(change, fields, startVersions);
  const batchIds = featureIds.slice(processedCount, processedCount + BULK_BATCH_SIZE);
  const { keys, count } = await queryOne<{ keys: string; count: number }>(
    transaction,
    `SELECT json_group_array(features.key) AS keys, count(DISTINCT features.key) AS count
     ${FROM_SELECTED_FEATURES} AND ${conditions.map(({ text }) => text).join(' AND ')}`,
    [JSON.stringify(batchIds), layerId, ...conditions.flatMap(({ parameters }) => parameters)],
  );
  if (count > 0) {
    const edit = await beginEdit(storage, transaction, projectId);
    const assignments = buildAssignments(edit);
    // By key, because the search index writes a segment each time that row numbers decrease.
    await transaction.query(
      `UPDATE features SET updated_at_ms = ?, updated_by = ?, ${assignments.text}
       WHERE key IN (SELECT value FROM json_each(?))`,
      [edit.timeMs, edit.author, ...assignments.parameters, keys],
    );
  }
  return {
    ...bulkEdit,
    startVersions,
    processedCount: processedCount + batchIds.length,
    changedCount: changedCount + count,
  };
}

function isFinished({ processedCount, featureIds }: BulkEdit): boolean {
  return processedCount === featureIds.length;
}

function commitBatch(storage: Storage, previous: BulkEdit): Promise<BulkEdit> {
  return storage.database.write(async (transaction) => {
    const next = await updateBatch(storage, transaction, previous);
    if (isFinished(next)) await deleteBulkEdit(transaction, next.id);
    else if (previous.processedCount === 0) await insertBulkEdit(transaction, next);
    else await updateBulkEditCounts(transaction, next);
    return next;
  });
}

/** Needs no commit of its own, so it succeeds on a full disk too. */
function publishCommittedLayer(storage: Storage, layerId: string): Promise<void> {
  return storage.database.read(async (sql) => {
    const committed: Transaction = { ...sql, afterCommit: (callback) => callback() };
    await publishRow(storage, committed, LAYER_MIRROR, layerId);
    await publishOpenFeatures(storage, committed);
  });
}

/** True when the edit's layer, field or choice is gone, which leaves nothing to finish. */
function isTargetMissing(error: unknown): boolean {
  const code = getFailure(error)?.code;
  return code === 'notFound' || code === 'invalidInput';
}

async function commitBatches(storage: Storage, initialEdit: BulkEdit): Promise<BulkEdit> {
  let edit = initialEdit;
  try {
    while (!isFinished(edit)) edit = await commitBatch(storage, edit);
  } catch (error) {
    if (edit.processedCount === 0) throw error;
    if (!isTargetMissing(error)) {
      // A second failure must not hide how far the edit got.
      await publishCommittedLayer(storage, edit.layerId).catch(() => undefined);
      throw new PartialEditError(edit, error);
    }
    await storage.database.write((sql) => deleteBulkEdit(sql, edit.id));
  }
  // Only once, because each publication makes the map and the lists query the layer again.
  if (edit.changedCount > 0) await publishCommittedLayer(storage, edit.layerId);
  return edit;
}

export function readInterruptedBulkEdit({ database }: Storage): Promise<BulkEdit | null> {
  return database.read(selectBulkEdit);
}

/** Throws the cause of a failure, because the caller's own work has not begun. */
async function finishStoredEdit(storage: Storage, exceptId?: string): Promise<void> {
  const edit = await readInterruptedBulkEdit(storage);
  if (edit === null || edit.id === exceptId) return;
  await commitBatches(storage, edit).catch((error: unknown) => {
    throw error instanceof PartialEditError ? error.cause : error;
  });
}

/** Waits for the running bulk edit, and finishes one that was interrupted. */
export function finishInterruptedBulkEdit(storage: Storage): Promise<void> {
  return enqueue(finishStoredEdit, storage);
}

export function createBulkEdit(
  { crypto }: Storage,
  { layerId, featureIds }: FeatureSelection,
  change: BulkChange,
): BulkEdit {
  return { id: crypto.createUuid(), layerId, featureIds, change, ...NOT_STARTED };
}

/** Returns the edit that undoes `deletion`. It has the same id, and so cancels an unfinished rest. */
export function createRestoration(deletion: BulkEdit): BulkEdit {
  const featureIds = deletion.featureIds.slice(0, deletion.processedCount);
  return { ...deletion, featureIds, change: { kind: 'restore' }, ...NOT_STARTED };
}

/**
 * Starts or continues `edit` once any earlier one is finished, and returns it with its final
 * counts. Any failure but a `PartialEditError` means that it has changed nothing.
 */
export function runBulkEdit(storage: Storage, edit: BulkEdit): Promise<BulkEdit> {
  return enqueue(async () => {
    await finishStoredEdit(storage, edit.id);
    return commitBatches(storage, edit);
  });
}
