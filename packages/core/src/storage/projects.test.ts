import { readFieldRevisions } from '../../testing/collection.ts';
import { createBaseMap } from '../../testing/factories.ts';
import { createTestProject, createTestStorage, reopenStorage } from '../../testing/storage.ts';
import { getEntity, listEntities } from './entity-store.ts';
import { listLayers } from './layers.ts';
import { insertMap } from './maps.ts';
import {
  createProject,
  saveLastCamera,
  setProjectDeleted,
  setProjectMap,
  updateProjectDetails,
} from './projects.ts';

const CAMERA = { center: [10, 47.5], zoom: 15 };

test('gives a new project a point, a line and a polygon layer with Name and Notes', async () => {
  const { storage, projectId } = await createTestProject();

  const layers = listLayers(storage, projectId).map((layer) => [
    layer.geometryType,
    ...layer.fields.map((field) => field.label),
  ]);

  expect(layers).toEqual([
    ['point', 'Name', 'Notes'],
    ['line', 'Name', 'Notes'],
    ['polygon', 'Name', 'Notes'],
  ]);
});

test.each(['', '   ', 'x'.repeat(81)])('rejects the name "%s"', async (name) => {
  await expect(createTestProject({ name })).rejects.toMatchObject({
    failure: { code: 'invalidInput' },
  });
});

test.each(['x'.repeat(80), "'); DROP TABLE projects; --", '\uFFFDódź'])(
  'keeps the name "%s"',
  async (name) => {
    const { storage, projectId } = await createTestProject({ name });

    expect(getEntity(storage.store, 'projects', projectId).name).toBe(name);
  },
);

test('publishes no project when the commit fails', async () => {
  const { platform, storage } = await createTestStorage();
  platform.faults.isDiskFull = true;

  await expect(
    createProject(storage, { name: 'A', description: '', mapId: null }),
  ).rejects.toThrow();

  expect(storage.store.getTables()).toEqual({});
});

test('stamps only the changed field with a new revision', async () => {
  const { storage, projectId } = await createTestProject({ description: 'Spring' });

  await updateProjectDetails(storage, projectId, { name: 'Line 5', description: 'Spring' });

  expect(await readFieldRevisions(storage, 'projects', projectId)).toEqual({
    name: `${storage.replicaId}:2`,
  });
});

test('does not count moving the map as an edit', async () => {
  const { platform, storage, projectId } = await createTestProject();
  const { updatedAtMs } = getEntity(storage.store, 'projects', projectId);
  platform.clock.advance(1000);

  await saveLastCamera(storage, projectId, CAMERA);

  expect(getEntity(storage.store, 'projects', projectId)).toMatchObject({
    lastCamera: CAMERA,
    updatedAtMs,
  });
});

test('forgets the last view when the base map changes', async () => {
  const { storage, projectId } = await createTestProject();
  await insertMap(storage, createBaseMap({ id: 'new-map' }));
  await saveLastCamera(storage, projectId, CAMERA);

  await setProjectMap(storage, projectId, 'new-map');

  expect(getEntity(storage.store, 'projects', projectId)).toMatchObject({
    mapId: 'new-map',
    lastCamera: null,
  });
});

test('keeps a deleted project hidden after a restart', async () => {
  const { storage, projectId } = await createTestProject();

  await setProjectDeleted(storage, projectId, true);

  expect(listEntities((await reopenStorage(storage)).store, 'projects')).toEqual([]);
});

test('restores a deleted project', async () => {
  const { storage, projectId } = await createTestProject();
  await setProjectDeleted(storage, projectId, true);

  await setProjectDeleted(storage, projectId, false);

  expect(storage.store.getRowIds('projects')).toEqual([projectId]);
});
