import { writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createMbtilesFile, importTestMap, readCatalog } from '../../testing/map-import.ts';
import { createTileGrid } from '../../testing/mbtiles.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { createProject } from '../storage/projects.ts';
import { deleteMap } from './delete-map.ts';
import { importMap } from './import-map.ts';
import { removeOrphanMapFiles } from './orphan-map-files.ts';

function createCatalog({ id }) {
  return { mapIds: [id], fileNames: [`${id}.mbtiles`] };
}

test('deletes the row and the file', async () => {
  const { storage, map } = await importTestMap();

  await deleteMap(storage, map.id);

  expect(await readCatalog(storage)).toEqual({ mapIds: [], fileNames: [] });
});

test('keeps a map that a project uses', async () => {
  const { storage, map } = await importTestMap();
  await createProject(storage, { name: 'Line 4', description: '', mapId: map.id });

  await expect(deleteMap(storage, map.id)).rejects.toMatchObject({ failure: { code: 'mapInUse' } });

  expect(await readCatalog(storage)).toEqual(createCatalog(map));
});

test('removes only the files that no map references', async () => {
  const { storage, map, path } = await importTestMap();
  writeFileSync(`${dirname(path)}/interrupted.mbtiles.partial`, 'x');
  writeFileSync(`${dirname(path)}/deleted.mbtiles`, 'x');

  await removeOrphanMapFiles(storage);

  expect(await readCatalog(storage)).toEqual(createCatalog(map));
});

test('keeps the file of a running import', async () => {
  const { storage } = await createTestStorage();
  const file = createMbtilesFile({ tiles: createTileGrid(6, [0, 49], [0, 49]) });
  const removals = [];

  const map = await importMap(storage, file, {
    onProgress: () => removals.push(removeOrphanMapFiles(storage)),
  });
  await Promise.all(removals);

  expect(await readCatalog(storage)).toEqual(createCatalog(map));
});
