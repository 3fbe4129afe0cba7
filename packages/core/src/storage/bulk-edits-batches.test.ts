import { setFeaturesDeleted } from '../../testing/bulk-edits.ts';
import { getLayer } from '../../testing/collection.ts';
import { createPoint } from '../../testing/factories.ts';
import { afterNextEdit, interruptEdit } from '../../testing/interruptions.ts';
import { createFeatures, createTestProject, queryRows } from '../../testing/storage.ts';
import { BULK_BATCH_SIZE, runBulkEdit } from './bulk-edits.ts';
import { countDeletedItems, listDeletedItems } from './recently-deleted.ts';
import { updateSettings } from './settings.ts';

const FEATURE_COUNT = BULK_BATCH_SIZE + 1;

let platform, storage, projectId, selection;

beforeAll(async () => {
  let pointLayer;
  ({ platform, storage, projectId, pointLayer } = await createTestProject());
  const points = Array(FEATURE_COUNT).fill(createPoint(10, 47.5));
  const featureIds = await createFeatures(storage, pointLayer.id, points);
  selection = { layerId: pointLayer.id, featureIds };
});

afterEach(async () => {
  platform.faults.isDiskFull = false;
  await setFeaturesDeleted(storage, selection, false);
});

/** Deletes the selection on a disk that is full after the first batch, and returns the error. */
function deleteUntilDiskIsFull() {
  return interruptEdit({ platform, storage }, () => setFeaturesDeleted(storage, selection, true));
}

test('records the author of the change', async () => {
  await updateSettings(storage, { authorName: 'Crew 2' });

  await setFeaturesDeleted(storage, selection, true);

  expect(await queryRows(storage, 'SELECT DISTINCT updated_by FROM features')).toEqual([
    { updated_by: 'Crew 2' },
  ]);
});

test('lets another task use the database between two batches', async () => {
  const deletedCount = afterNextEdit(storage, () => countDeletedItems(storage, projectId));

  await setFeaturesDeleted(storage, selection, true);

  expect(await deletedCount).toBe(BULK_BATCH_SIZE);
});

test('publishes the batches that were committed before a failure', async () => {
  await deleteUntilDiskIsFull();

  expect(getLayer(storage, selection.layerId).statistics.featureCount).toBe(1);
});

test('reports how far it got before a failure', async () => {
  expect((await deleteUntilDiskIsFull()).edit).toMatchObject({
    processedCount: BULK_BATCH_SIZE,
    changedCount: BULK_BATCH_SIZE,
  });
});

test('reports only the cause of a failure that changed nothing', async () => {
  platform.faults.isDiskFull = true;

  await expect(setFeaturesDeleted(storage, selection, true)).rejects.toEqual(
    new Error('database or disk is full'),
  );
});

test('counts the changes of both attempts when it is continued', async () => {
  const { edit } = await deleteUntilDiskIsFull();

  expect((await runBulkEdit(storage, edit)).changedCount).toBe(FEATURE_COUNT);
});

describe('"Recently deleted" after a large deletion', () => {
  beforeEach(async () => {
    await setFeaturesDeleted(
      storage,
      { ...selection, featureIds: [selection.featureIds[7]] },
      true,
    );
    platform.clock.advance(-1000);
    await setFeaturesDeleted(storage, selection, true);
  });

  test('lists no more items than the limit', async () => {
    expect(await listDeletedItems(storage, projectId, 3)).toHaveLength(3);
  });

  test('starts with the latest deletion', async () => {
    expect(await listDeletedItems(storage, projectId, 1)).toMatchObject([
      { id: selection.featureIds[7] },
    ]);
  });

  test('counts every item', async () => {
    expect(await countDeletedItems(storage, projectId)).toBe(FEATURE_COUNT);
  });
});
