import { truncateSync } from 'node:fs';
import { readCatalog } from '../../testing/map-import.ts';
import { createTilePyramid, GZIP_VECTOR_TILE } from '../../testing/mbtiles.ts';
import { PACKAGE_BOUNDS } from '../../testing/map-package.ts';
import { createPackageFile, createProtectedPackageFile } from '../../testing/package-import.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { isMapFile } from '../formats/detect-format.ts';
import { getFailure } from '../model/errors.ts';
import { importMap } from './import-map.ts';

async function importFile(file) {
  return importMap((await createTestStorage()).storage, file);
}

function truncateFile(file) {
  truncateSync(file.uri, file.sizeBytes - 1);
  return file;
}

test('describes a plain package by its content', async () => {
  expect(await importFile(await createPackageFile())).toMatchObject({
    name: 'Water network',
    format: 'packaged',
    isProtected: false,
    hasTiles: true,
    minZoom: 12,
    maxZoom: 14,
    bounds: PACKAGE_BOUNDS,
  });
});

test('takes the extent of a package without tiles from its features', async () => {
  expect(await importFile(await createPackageFile({ tiles: [] }))).toMatchObject({
    hasTiles: false,
    bounds: [10.001, 47.001, 10.008, 47.008].map((edge) => expect.closeTo(edge, 2)),
  });
});

test('adds a protected package, locked, without its password', async () => {
  expect(await importFile(await createProtectedPackageFile())).toMatchObject({
    name: 'Substation plan',
    format: 'packaged',
    isProtected: true,
    isLocked: true,
  });
});

test.each([
  ['plain', createPackageFile],
  ['protected', createProtectedPackageFile],
])('recognizes a %s package as a map', async (_, createFile) => {
  const { storage } = await createTestStorage();

  expect(await isMapFile(storage.fileSystem, (await createFile()).uri)).toBe(true);
});

test.each([
  [
    'a newer package',
    'packageTooNew',
    () =>
      createPackageFile({ sql: "UPDATE metadata SET value = '2' WHERE name = 'mappack_version'" }),
  ],
  [
    'a package with gzip tiles',
    'unsupportedTileFormat',
    () => createPackageFile({ tiles: createTilePyramid(PACKAGE_BOUNDS, [12], GZIP_VECTOR_TILE) }),
  ],
  [
    'a truncated package without tiles',
    'corruptFile',
    () => createPackageFile({ tiles: [] }).then(truncateFile),
  ],
  [
    'a truncated protected package',
    'corruptFile',
    () => createProtectedPackageFile().then(truncateFile),
  ],
])('rejects %s with %s and keeps nothing', async (_, code, createFile) => {
  const { storage } = await createTestStorage();

  const failure = await importMap(storage, await createFile()).catch(getFailure);

  expect(failure).toEqual({ code });
  expect(await readCatalog(storage)).toEqual({ mapIds: [], fileNames: [] });
});
