import type { Geometry } from '../geo/types.ts';
import { findGeometryProblem } from '../geo/validity.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import type { Feature, FeatureContent } from '../model/feature.ts';
import { listFeatureChanges } from '../model/row-values.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import {
  FEATURE_COLUMNS,
  FEATURES_WITH_LAYERS,
  IS_FEATURE_LIVE,
  toAttributeColumns,
  toFeature,
  toFeatureColumns,
  type FeatureRow,
} from './feature-rows.ts';
import { publishLayer } from './layer-edits.ts';
import { LAYER_MIRROR, selectLayerRow, toLayer } from './layer-rows.ts';
import { publishRow } from './mirror.ts';
import { beginEdit, insertVersionedRow, setRowDeleted, updateVersionedRow } from './revisions.ts';
import { queryOne } from './sql.ts';

/** `attributes` replaces all values. `accuracyM` describes a new geometry, and defaults to null. */
export type FeatureChanges = Partial<Omit<FeatureContent, 'headingDeg'>>;

export function assertValidGeometry(geometry: Geometry | null): asserts geometry is Geometry {
  const problem = findGeometryProblem(geometry);
  if (problem === null) return;
  throw new AppError({ code: 'invalidGeometry' }, `geometry is invalid: ${problem.kind}`);
}

/** Throws `notFound` for a feature that is missing or deleted, or whose layer is deleted. */
export async function selectFeature(sql: SqlExecutor, featureId: string): Promise<Feature> {
  const row = await queryOne<FeatureRow>(
    sql,
    `SELECT ${FEATURE_COLUMNS} FROM ${FEATURES_WITH_LAYERS}
     WHERE features.id = ? AND ${IS_FEATURE_LIVE}`,
    [featureId],
  );
  return toFeature(row);
}

/** Stores a feature as part of a larger transaction, without validating it, and returns its id. */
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
export async function createFeature(
  storage: Storage,
  layerId: string,
  content: FeatureContent,
): Promise<string> {
  assertValidGeometry(content.geometry);
  return storage.database.write((transaction) =>
    insertFeature(storage, transaction, layerId, content),
  );
}

/**
 * Writes and stamps what differs from `previous`, as part of a larger transaction. Only a changed
 * geometry is validated, so an imported feature with an invalid one can still be described.
 */
export async function applyFeatureChanges(
  storage: Storage,
  transaction: Transaction,
  previous: Feature,
  changes: FeatureChanges,
): Promise<void> {
  const next: FeatureContent = {
    ...previous,
    geometry: changes.geometry ?? previous.geometry,
    attributes: changes.attributes ?? previous.attributes,
    isFormSaved: changes.isFormSaved ?? previous.isFormSaved,
  };
  const changedFields = listFeatureChanges(previous, next);
  if (changedFields.length === 0) return;
  const hasMoved = changedFields.includes('geometry');
  if (hasMoved) assertValidGeometry(next.geometry);

  const layer = toLayer(await selectLayerRow(transaction, previous.layerId));
  const columns = hasMoved
    ? toFeatureColumns({ ...next, accuracyM: changes.accuracyM ?? null }, layer)
    : toAttributeColumns(next, layer);
  const edit = await beginEdit(storage, transaction, layer.projectId);
  await updateVersionedRow(edit, { table: 'features', id: previous.id, columns, changedFields });
  await publishLayer(edit, layer.id);
}

/** Moves the feature into or out of "Recently deleted". Restoring it restores its layer too. */
export function setFeatureDeleted(
  storage: Storage,
  featureId: string,
  isDeleted: boolean,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    const row = await queryOne<{
      project_id: string;
      layer_id: string;
      is_deleted: number;
      is_layer_deleted: number;
    }>(
      transaction,
      `SELECT project_id, layers.id AS layer_id, features.deleted_at_ms IS NOT NULL AS is_deleted,
         layers.deleted_at_ms IS NOT NULL AS is_layer_deleted
       FROM ${FEATURES_WITH_LAYERS} WHERE features.id = ? AND layers.is_staged = 0`,
      [featureId],
    );
    if (isDeleted === (row.is_deleted === 1)) return;
    const edit = await beginEdit(storage, transaction, row.project_id);
    await setRowDeleted(edit, 'features', featureId, isDeleted);
    if (!isDeleted && row.is_layer_deleted === 1) {
      await setRowDeleted(edit, 'layers', row.layer_id, false);
    }
    await publishLayer(edit, row.layer_id);
  });
}
