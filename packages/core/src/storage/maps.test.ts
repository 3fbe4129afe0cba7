import { createBaseMap } from '../../testing/factories.ts';
import { createTestProject, reopenStorage } from '../../testing/storage.ts';
import { getEntity, listEntities } from './entity-store.ts';
import { deleteMapRow, insertMap, reassignProjects, renameMap } from './maps.ts';
import { setProjectDeleted, setProjectMap } from './projects.ts';

const MAP = createBaseMap();

async function createProjectOnMap() {
  const { storage, projectId } = await createTestProject();
  await insertMap(storage, MAP);
  await setProjectMap(storage, projectId, MAP.id);
  return { storage, projectId };
}

test('reads a map back after a restart', async () => {
  const { storage } = await createProjectOnMap();

  expect(listEntities((await reopenStorage(storage)).store, 'maps')).toEqual([MAP]);
});

test('renames a map', async () => {
  const { storage } = await createProjectOnMap();

  await renameMap(storage, MAP.id, ' Summer 2026 ');

  expect(getEntity(storage.store, 'maps', MAP.id).name).toBe('Summer 2026');
});

test('refuses to delete a map that a project uses', async () => {
  const { storage } = await createProjectOnMap();

  await expect(deleteMapRow(storage, MAP.id)).rejects.toMatchObject({
    failure: { code: 'mapInUse', projectCount: 1 },
  });
});

test('deletes a map once its projects are reassigned', async () => {
  const { storage } = await createProjectOnMap();
  await reassignProjects(storage, MAP.id, null);

  await deleteMapRow(storage, MAP.id);

  expect(listEntities(storage.store, 'maps')).toEqual([]);
});

test('restores a project without the map that was deleted after it', async () => {
  const { storage, projectId } = await createProjectOnMap();
  await setProjectDeleted(storage, projectId, true);
  await deleteMapRow(storage, MAP.id);

  await setProjectDeleted(storage, projectId, false);

  expect(getEntity(storage.store, 'projects', projectId).mapId).toBeNull();
});
