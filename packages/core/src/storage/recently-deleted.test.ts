import {
  createFeatureWithPhoto,
  createFormProject,
  createPointFeature,
  getLayer,
  listAttachmentFiles,
  readFieldRevisions,
} from '../../testing/collection.ts';
import { queryRows } from '../../testing/storage.ts';
import { listAttachments } from './attachments.ts';
import { setFeatureDeleted } from './features.ts';
import { setLayerDeleted } from './layer-edits.ts';
import { listLayers } from './layers.ts';
import { createProject, setProjectDeleted } from './projects.ts';
import { purgeDeletedItems, purgeDeletedProjects, purgeExpiredItems, purgeItem } from './purge.ts';
import { listDeletedItems, listDeletedProjects, restoreItem } from './recently-deleted.ts';
import { beginEdit, insertVersionedRow } from './revisions.ts';
import { listTracks, setTrackDeleted } from './tracks.ts';

const DAY_MS = 86_400_000;

async function createDeletedFeature() {
  const project = await createFormProject();
  const id = await createFeatureWithPhoto(project.storage, project.layerId);
  await setFeatureDeleted(project.storage, id, true);
  return { ...project, item: { kind: 'feature', id } };
}

async function createDeletedTrack(storage, projectId) {
  const columns = { id: 'track-1', project_id: projectId, name: 'Patrol', status: 'saved' };
  await storage.database.write(async (transaction) =>
    insertVersionedRow(await beginEdit(storage, transaction, projectId), 'tracks', columns),
  );
  await setTrackDeleted(storage, columns.id, true);
  return { kind: 'track', id: columns.id };
}

describe('listing', () => {
  test('lists features, layers and tracks, latest first, with the days left', async () => {
    const { platform, storage, projectId, layerId, fields } = await createFormProject();
    await createPointFeature(storage, layerId);
    const featureId = await createPointFeature(storage, layerId, { [fields[0].id]: 'Pole 17' });
    await setFeatureDeleted(storage, featureId, true);
    platform.clock.advance(DAY_MS);
    await createDeletedTrack(storage, projectId);
    platform.clock.advance(DAY_MS);
    await setLayerDeleted(storage, layerId, true);

    expect(await listDeletedItems(storage, projectId)).toMatchObject([
      { kind: 'layer', title: 'Poles', daysLeft: 30, featureCount: 1 },
      { kind: 'track', title: 'Patrol', daysLeft: 29 },
      { kind: 'feature', title: 'Pole 17', daysLeft: 28, layer: { isDeleted: true } },
    ]);
  });

  test('lists a deleted project with its feature count', async () => {
    const { storage, projectId, layerId } = await createFormProject();
    await createPointFeature(storage, layerId);

    await setProjectDeleted(storage, projectId, true);

    expect(await listDeletedProjects(storage)).toMatchObject([
      { title: 'Line 4', featureCount: 1 },
    ]);
  });
});

describe('restoring', () => {
  test('brings a feature back with its attachments', async () => {
    const { storage, item } = await createDeletedFeature();

    await restoreItem(storage, item);

    expect(await listAttachments(storage, item.id)).toHaveLength(1);
  });

  test("brings a feature's deleted layer back too", async () => {
    const { storage, layerId, item } = await createDeletedFeature();
    await setLayerDeleted(storage, layerId, true);

    await restoreItem(storage, item);

    expect(getLayer(storage, layerId).statistics.featureCount).toBe(1);
  });

  test('brings a track back', async () => {
    const { storage, projectId } = await createFormProject();

    await restoreItem(storage, await createDeletedTrack(storage, projectId));

    expect(listTracks(storage, projectId)).toMatchObject([{ name: 'Patrol' }]);
  });
});

describe('purging', () => {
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
});
