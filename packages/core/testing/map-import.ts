import { join } from 'node:path';
import { importMap } from '../src/map-catalog/import-map.ts';
import { createExternalFile, writeMbtiles } from './mbtiles.ts';
import { createTemporaryDirectory } from './platform.ts';
import { createTestStorage, queryRows } from './storage.ts';

/** Writes an MBTiles file with the options of `writeMbtiles`, as if the user had picked it. */
export function createMbtilesFile(options = {}) {
  const path = join(createTemporaryDirectory(), 'North block.mbtiles');
  return createExternalFile(writeMbtiles(path, options));
}

/** Imports a generated file into a new database. `path` is the app's copy. */
export async function importTestMap(options = {}) {
  const { platform, storage } = await createTestStorage();
  const map = await importMap(storage, createMbtilesFile(options));
  return { platform, storage, map, path: join(storage.fileSystem.documentDirectory, map.filePath) };
}

/** Returns the ids in the catalog and the names in the map directory. */
export async function readCatalog(storage) {
  const { fileSystem } = storage;
  const rows = await queryRows(storage, 'SELECT id FROM maps');
  return {
    mapIds: rows.map(({ id }) => id),
    fileNames: await fileSystem.listDirectory(`${fileSystem.documentDirectory}/maps`),
  };
}
