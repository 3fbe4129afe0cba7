import { setFeaturesDeleted } from '../../testing/bulk-edits.ts';
import {
  createFeatureWithPhoto,
  createFormProject,
  listAttachmentFiles,
  readFieldRevisions,
} from '../../testing/collection.ts';
import { createDeletedFeature, createDeletedTrack, DAY_MS } from '../../testing/deleted-items.ts';
import { createPoint } from '../../testing/factories.ts';
import { createFeatures, queryRows, reopenStorage } from '../../testing/storage.ts';
import { setLayerDeleted } from './layer-edits.ts';
import { listLayers } from './layers.ts';
import { finishPendingWork } from './pending-work.ts';
import { createProject, setProjectDeleted } from './projects.ts';
import { PURGE_BATCH_SIZE } from './purge-batches.ts';
import { purgeDeletedItems, purgeDeletedProjects, purgeExpiredItems, purgeItem } from './purge.ts';
import { listDeletedItems, listDeletedProjects, restoreItem } from './recently-deleted.ts';

/** Returns options that fill the disk once the first batch is committed. */
function fillDiskAfterFirstBatch({ faults }) {
  return { onProgress: () => (faults.isDiskFull = true) };
}

async function countRows(storage, table) {
  return (await queryRows(storage, `SELECT 1 FROM ${table}`)).length;
}

test("keeps only the id and the deletion's revision", async () => {
  const { storage, item } = await createDeletedFeature();
  const { isDeleted: revision } = await readFieldRevisions(storage, 'features', item.id);

  await purgeItem(storage, item);

  expect(await queryRows(storage, 'SELECT id FROM features')).toEqual([]);
  expect(await queryRows(storage, 'SELECT id, revision FROM tombstones')).toEqual([
    { id: item.id, revision },
  ]);
});

test('spares an item that was restored', async () => {
  const { storage, item } = await createDeletedFeature();
  await restoreItem(storage, item);

  await purgeItem(storage, item);

  expect(await listAttachmentFiles(storage)).toHaveLength(1);
});

test("deletes the files of a layer's features", async () => {
  const { storage, layerId } = await createFormProject();
  await createFeatureWithPhoto(storage, layerId);
  await setLayerDeleted(storage, layerId, true);

  await purgeItem(storage, { kind: 'layer', id: layerId });

  expect(await listAttachmentFiles(storage)).toEqual([]);
});

test('keeps the tombstone of a deleted feature whose layer is purged', async () => {
  const { storage, layerId, item } = await createDeletedFeature();
  await setLayerDeleted(storage, layerId, true);

  await purgeItem(storage, { kind: 'layer', id: layerId });

  expect(await queryRows(storage, 'SELECT id FROM tombstones')).toContainEqual({ id: item.id });
});

test("empties one project's list and leaves another's", async () => {
  const { storage, projectId } = await createDeletedFeature();
  const otherId = await createProject(storage, { name: 'Other', description: '', mapId: null });
  await createDeletedTrack(storage, otherId);

  await purgeDeletedItems(storage, projectId);

  expect(await listDeletedItems(storage, projectId)).toEqual([]);
  expect(await listDeletedItems(storage, otherId)).toHaveLength(1);
});

test('deletes everything in a project', async () => {
  const { storage, projectId } = await createDeletedFeature();
  await setProjectDeleted(storage, projectId, true);

  await purgeDeletedProjects(storage);

  expect(listLayers(storage, projectId)).toEqual([]);
  expect(await listAttachmentFiles(storage)).toEqual([]);
});

test.each([
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
])('%d ms after a deletion, a launch leaves %d files', async (elapsedMs, fileCount) => {
  const { platform, storage } = await createDeletedFeature();
  platform.clock.advance(elapsedMs);

  await purgeExpiredItems(storage);

  expect(await listAttachmentFiles(storage)).toHaveLength(fileCount);
});

describe('a list of more features than one batch', () => {
  let platform, storage, projectId, lastId;

  beforeEach(async () => {
    let layerId;
    ({ platform, storage, projectId, layerId } = await createFormProject());
    const points = Array(PURGE_BATCH_SIZE).fill(createPoint());
    const pointIds = await createFeatures(storage, layerId, points);
    lastId = await createFeatureWithPhoto(storage, layerId);
    await setFeaturesDeleted(storage, { layerId, featureIds: [...pointIds, lastId] }, true);
  });

  test('reports progress after each batch', async () => {
    const fractions = [];

    await purgeDeletedItems(storage, projectId, { onProgress: (value) => fractions.push(value) });

    expect(fractions).toEqual([0.5, 1]);
  });

  test('spares a feature that is restored between two batches', async () => {
    const onProgress = () => restoreItem(storage, { kind: 'feature', id: lastId });

    await purgeDeletedItems(storage, projectId, { onProgress });

    expect(await queryRows(storage, 'SELECT id FROM features')).toEqual([{ id: lastId }]);
  });

  test('is purged before a merge goes on', async () => {
    const purge = purgeDeletedItems(storage, projectId);

    await finishPendingWork(storage);

    expect(await countRows(storage, 'features')).toBe(0);
    await purge;
  });

  test('leaves each feature either whole or a tombstone after a failure', async () => {
    const purge = purgeDeletedItems(storage, projectId, fillDiskAfterFirstBatch(platform));

    await expect(purge).rejects.toThrow('disk is full');
    expect(await listDeletedItems(storage, projectId)).toMatchObject([{ id: lastId }]);
    expect(await listAttachmentFiles(storage)).toHaveLength(1);
    expect(await countRows(storage, 'tombstones')).toBe(PURGE_BATCH_SIZE);
  });
});

describe.each([
  { kind: 'layer', contentTable: 'features', tombstoneCount: 1 },
  { kind: 'track', contentTable: 'track_points', tombstoneCount: 1 },
  { kind: 'project', contentTable: 'track_points', tombstoneCount: 0 },
])('a $kind whose purge fails midway', ({ kind, contentTable, tombstoneCount }) => {
  let storage, projectId, item;

  async function deleteContainer(layerId) {
    if (kind === 'layer') {
      await setLayerDeleted(storage, layerId, true);
      return { kind, id: layerId };
    }
    const track = await createDeletedTrack(storage, projectId, PURGE_BATCH_SIZE + 1);
    if (kind === 'track') return track;
    await setProjectDeleted(storage, projectId, true);
    return { kind, id: projectId };
  }

  beforeEach(async () => {
    const { platform, layerId, ...project } = await createFormProject();
    ({ storage, projectId } = project);
    await createFeatureWithPhoto(storage, layerId);
    item = await deleteContainer(layerId);
    const purge = purgeItem(storage, item, fillDiskAfterFirstBatch(platform));
    await expect(purge).rejects.toThrow('disk is full');
    platform.faults.isDiskFull = false;
  });

  test('is no longer listed', async () => {
    const items = await (kind === 'project'
      ? listDeletedProjects(storage)
      : listDeletedItems(storage, projectId));

    expect(items).toEqual([]);
  });

  test('cannot be restored', async () => {
    await expect(restoreItem(storage, item)).rejects.toMatchObject({
      failure: { code: 'notFound' },
    });
  });

  test('is gone after the next launch', async () => {
    const reopened = await reopenStorage(storage);

    await purgeExpiredItems(reopened);

    expect(await queryRows(reopened, `SELECT id FROM ${kind}s WHERE id = ?`, [item.id])).toEqual(
      [],
    );
    expect(await countRows(reopened, contentTable)).toBe(0);
    expect(await countRows(reopened, 'tombstones')).toBe(tombstoneCount);
  });
});

test('a deleted feature cannot be restored once the purge of its layer has begun', async () => {
  const { platform, storage, layerId, item } = await createDeletedFeature();
  await setLayerDeleted(storage, layerId, true);
  const layer = { kind: 'layer', id: layerId };
  await purgeItem(storage, layer, fillDiskAfterFirstBatch(platform)).catch(() => undefined);
  platform.faults.isDiskFull = false;

  await expect(restoreItem(storage, item)).rejects.toMatchObject({ failure: { code: 'notFound' } });
});
