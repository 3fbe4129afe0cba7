import { createFormProject, createPointFeature, getLayer } from '../../testing/collection.ts';
import { createDeletedFeature, createDeletedTrack, DAY_MS } from '../../testing/deleted-items.ts';
import { listAttachments } from './attachments.ts';
import { setFeatureDeleted } from './features.ts';
import { setLayerDeleted } from './layer-edits.ts';
import { setProjectDeleted } from './projects.ts';
import {
  countDeletedItems,
  listDeletedItems,
  listDeletedProjects,
  restoreItem,
} from './recently-deleted.ts';
import { listTracks } from './tracks.ts';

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
      { kind: 'track', title: 'Imported', daysLeft: 29 },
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

describe('items that have expired and wait for their purge', () => {
  let storage, projectId;

  beforeEach(async () => {
    const project = await createDeletedFeature();
    ({ storage, projectId } = project);
    await createDeletedTrack(storage, projectId);
    await setLayerDeleted(storage, project.layerId, true);
    await setProjectDeleted(storage, projectId, true);
    project.platform.clock.advance(30 * DAY_MS);
  });

  test('are not listed', async () => {
    expect(await listDeletedItems(storage, projectId)).toEqual([]);
    expect(await listDeletedProjects(storage)).toEqual([]);
  });

  test('are not counted', async () => {
    expect(await countDeletedItems(storage, projectId)).toBe(0);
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

    expect(listTracks(storage, projectId)).toMatchObject([{ name: 'Imported' }]);
  });
});
