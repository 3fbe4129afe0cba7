import { finishBackfills } from '@offline-mapper/core/storage/backfills.ts';
import type { BulkEdit } from '@offline-mapper/core/storage/bulk-edit-rows.ts';
import {
  BULK_BATCH_SIZE,
  createBulkEdit,
  createRestoration,
  PartialEditError,
  runBulkEdit,
} from '@offline-mapper/core/storage/bulk-edits.ts';
import { listFeatureIds } from '@offline-mapper/core/storage/feature-list.ts';
import { insertFeature } from '@offline-mapper/core/storage/features.ts';
import { deleteField, saveField } from '@offline-mapper/core/storage/fields.ts';
import assert from 'node:assert/strict';
import type { Device } from '../device.ts';
import type { Operation, Step } from '../operation.ts';
import { createSurvey, memoize, openSurvey } from './survey.ts';

/** Three batches, so that one is neither the first nor the last. */
const FEATURE_COUNT = 2 * BULK_BATCH_SIZE + 1;

async function prepare(device: Device): Promise<void> {
  await createSurvey(device);
  const { storage, layer, fieldId } = await openSurvey(device);
  await storage.database.write(async (transaction) => {
    for (let index = 0; index < FEATURE_COUNT; index++) {
      await insertFeature(storage, transaction, layer.id, {
        geometry: { type: 'Point', coordinates: [10, 47 + index / 10_000] },
        attributes: index % 2 === 0 ? { [fieldId]: `Pole ${index}` } : {},
        isFormSaved: true,
        accuracyM: null,
        headingDeg: null,
      });
    }
  });
}

/** Returns an action that continues the edit after a failure, as "Finish the rest" does. */
function createEditAction(
  device: Device,
  createEdit: () => Promise<BulkEdit>,
): () => Promise<BulkEdit> {
  let partialEdit: BulkEdit | undefined;
  return memoize(async () => {
    try {
      return await runBulkEdit(await device.getStorage(), partialEdit ?? (await createEdit()));
    } catch (error) {
      if (error instanceof PartialEditError) partialEdit = error.edit;
      throw error;
    }
  });
}

function createSteps(device: Device): Step[] {
  const getSurvey = memoize(() => openSurvey(device));

  async function editAll(change: BulkEdit['change']): Promise<BulkEdit> {
    const { storage, layer } = await getSurvey();
    const featureIds = await listFeatureIds(storage, { layerId: layer.id });
    return createBulkEdit(storage, { layerId: layer.id, featureIds }, change);
  }

  async function requireName(): Promise<void> {
    const { storage, layer } = await getSurvey();
    assert.ok(layer.fields[0]);
    await saveField(storage, layer.id, { ...layer.fields[0], isRequired: true });
  }

  async function deleteName(): Promise<void> {
    const { storage, layer, fieldId } = await getSurvey();
    await deleteField(storage, layer.id, fieldId);
    await finishBackfills(storage);
  }

  const setNames = createEditAction(device, async () =>
    editAll({ kind: 'setValue', fieldId: (await getSurvey()).fieldId, value: 'Mast' }),
  );
  const deleteAll = createEditAction(device, () => editAll({ kind: 'delete' }));
  const undoDeletion = createEditAction(device, async () => createRestoration(await deleteAll()));

  return [
    { name: 'make the name required', run: requireName },
    { name: 'set every name', run: setNames },
    { name: 'delete every feature', run: deleteAll },
    { name: 'undo the deletion', run: undoDeletion },
    { name: 'delete the field', run: deleteName },
  ].map((step) => ({ ...step, isFinishedAtLaunch: true }));
}

export const BULK_EDITING: Operation = {
  name: 'bulk-editing',
  prepare,
  createSteps,
  expectedCounts: { features: FEATURE_COUNT },
};
