import { createPointFeature } from '../../testing/collection.ts';
import {
  countFeatures,
  createTeam,
  dumpProjectTables,
  mergeFile,
  POLE_FIELDS,
  reviewFile,
  sendFile,
} from '../../testing/merge.ts';
import { queryRows, reopenStorage } from '../../testing/storage.ts';
import { createLayer } from '../storage/layer-edits.ts';
import { applyMerge } from './apply-merge.ts';
import { discardMerge, removeFinishedMerges } from './discard-merge.ts';
import { undoMerge } from './undo-merge.ts';

async function createFileWithLayer() {
  const { lead, colleague, projectId } = await createTeam();
  const template = { name: 'Masts', geometryType: 'point', color: '#1C8FE0', fields: POLE_FIELDS };
  const layerId = await createLayer(colleague, projectId, template);
  await createPointFeature(colleague, layerId);
  return { lead, projectId, layerId, path: await sendFile(colleague, projectId) };
}

/** Applies the file while no write succeeds once the layer's feature is stored, as after a kill. */
async function interruptMerge(storage, path) {
  const { file, review } = await reviewFile(storage, path);
  async function write(task) {
    const features = await queryRows(storage, 'SELECT 1 FROM features');
    if (features.length > 1) throw new Error('interrupted');
    return storage.database.write(task);
  }
  const failingStorage = { ...storage, database: { ...storage.database, write } };
  await expect(applyMerge(failingStorage, file, review)).rejects.toThrow('interrupted');
  return { file, review };
}

/** Applies the file, and calls `interfere` between storing the layer's feature and the commit. */
async function applyWithInterference(storage, path, interfere) {
  const { file, review } = await reviewFile(storage, path);
  let hasInterfered = false;
  async function write(task) {
    if (!hasInterfered && (await queryRows(storage, 'SELECT 1 FROM features')).length > 1) {
      hasInterfered = true;
      await interfere(review);
    }
    return storage.database.write(task);
  }
  return applyMerge({ ...storage, database: { ...storage.database, write } }, file, review);
}

test('a merge that is discarded while it is applied does not commit', async () => {
  const { lead, path } = await createFileWithLayer();

  const merging = applyWithInterference(lead, path, (review) => discardMerge(lead, review));

  await expect(merging).rejects.toMatchObject({ failure: { code: 'cancelled' } });
});

test('a merge does not commit once a second review has deleted its features', async () => {
  const { lead, path } = await createFileWithLayer();

  const merging = applyWithInterference(lead, path, () => reviewFile(lead, path));

  await expect(merging).rejects.toMatchObject({ failure: { code: 'projectChanged' } });
});

test('the slow cleanup of an earlier review leaves a later merge whole', async () => {
  const { lead, layerId, path } = await createFileWithLayer();
  const { promise: resumed, resolve: resume } = Promise.withResolvers();
  const write = (task) => resumed.then(() => lead.database.write(task));
  const slowStorage = { ...lead, database: { ...lead.database, write } };
  const cleanup = discardMerge(slowStorage, (await reviewFile(lead, path)).review);

  await applyWithInterference(lead, path, () => {
    resume();
    return cleanup;
  });

  expect(countFeatures(lead, layerId)).toBe(1);
});

test('undoing removes a received layer with its features', async () => {
  const { lead, projectId, path } = await createFileWithLayer();
  const expected = await dumpProjectTables(lead);
  await mergeFile(lead, path);

  await undoMerge(lead, projectId);

  expect(await dumpProjectTables(lead)).toEqual(expected);
});

test('cleanup removes the layer of an interrupted merge', async () => {
  const { lead, path } = await createFileWithLayer();
  const expected = await dumpProjectTables(lead);
  await interruptMerge(lead, path);
  const storage = await reopenStorage(lead);

  await removeFinishedMerges(storage);

  expect(await dumpProjectTables(storage)).toEqual(expected);
});

test('an interrupted merge can be applied again', async () => {
  const { lead, layerId, path } = await createFileWithLayer();
  const { file, review } = await interruptMerge(lead, path);

  await applyMerge(lead, file, review);

  expect(countFeatures(lead, layerId)).toBe(1);
});

test('the features of an interrupted merge are new to the next review', async () => {
  const { lead, layerId, path } = await createFileWithLayer();
  await interruptMerge(lead, path);

  await mergeFile(lead, path);

  expect(countFeatures(lead, layerId)).toBe(1);
});
