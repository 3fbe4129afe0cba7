import { cpSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createMbtilesFile, readCatalog } from '../../testing/map-import.ts';
import { listCachedFiles, reduceScryptCost } from '../../testing/package-import.ts';
import { createTestPlatform } from '../../testing/platform.ts';
import { PASSWORD } from '../../testing/protected-map.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { getFailure } from '../model/errors.ts';
import { resolveDocumentPath } from '../storage/context.ts';
import { getMap } from '../storage/maps.ts';
import { exportMap } from './export-map.ts';
import { importMap } from './import-map.ts';
import { findMapPath } from './map-view.ts';
import { removeOrphanMapFiles } from './orphan-map-files.ts';
import { protectMap } from './protect-map.ts';
import { unlockMap } from './unlock-map.ts';

const createPlatform = () => reduceScryptCost(createTestPlatform());

async function createPlainMap() {
  const { platform, storage } = await createTestStorage(createPlatform());
  const map = await importMap(storage, createMbtilesFile());
  return {
    platform,
    storage,
    map,
    bytes: readFileSync(resolveDocumentPath(storage, map.filePath)),
  };
}

async function readContent(storage, mapId) {
  await unlockMap(storage, mapId, PASSWORD);
  return readFileSync(await findMapPath(storage, getMap(storage, mapId)));
}

/** Returns a list that gains a copy of the phone before and after each rename and deletion. */
function recordSnapshots({ fileSystem }) {
  const snapshots = [];
  function takeSnapshot() {
    const platform = createPlatform();
    cpSync(dirname(fileSystem.documentDirectory), dirname(platform.fileSystem.documentDirectory), {
      recursive: true,
    });
    snapshots.push(platform);
  }
  for (const name of ['move', 'delete']) {
    const operation = fileSystem[name];
    fileSystem[name] = async (...paths) => {
      takeSnapshot();
      await operation(...paths);
      takeSnapshot();
    };
  }
  return snapshots;
}

test('leaves only an encrypted file', async () => {
  const { storage, map } = await createPlainMap();

  await protectMap(storage, map.id, PASSWORD);

  expect((await readCatalog(storage)).fileNames).toEqual([`${map.id}.mappack`]);
});

test('locks the map', async () => {
  const { storage, map } = await createPlainMap();

  await protectMap(storage, map.id, PASSWORD);

  expect(getMap(storage, map.id)).toMatchObject({
    format: 'packaged',
    isProtected: true,
    isLocked: true,
  });
});

test('deletes the plain copies that were made for sharing', async () => {
  const { storage, map } = await createPlainMap();
  await exportMap(storage, map);

  await protectMap(storage, map.id, PASSWORD);

  expect(listCachedFiles(storage)).toEqual([]);
});

test('produces a file that another phone can import and unlock', async () => {
  const { storage, map, bytes } = await createPlainMap();
  await protectMap(storage, map.id, PASSWORD);
  const { path, ...file } = await exportMap(storage, getMap(storage, map.id));
  const { storage: otherStorage } = await createTestStorage(createPlatform());

  const { id } = await importMap(otherStorage, { ...file, uri: path, name: 'map.mappack' });

  expect((await readContent(otherStorage, id)).equals(bytes)).toBe(true);
});

test('refuses a password of seven characters', async () => {
  const { storage, map } = await createPlainMap();

  expect(await protectMap(storage, map.id, 'seven77').catch(getFailure)).toEqual({
    code: 'invalidInput',
  });
});

test.each([
  ['cancelled', ({ controller }) => controller.abort()],
  ['storageFull', ({ platform }) => (platform.faults.isDiskFull = true)],
])('keeps the plain map after %s', async (code, interrupt) => {
  const { platform, storage, map } = await createPlainMap();
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => interrupt({ platform, controller }),
  };

  expect(await protectMap(storage, map.id, PASSWORD, options).catch(getFailure)).toEqual({ code });

  expect(getMap(storage, map.id)).toEqual(map);
  expect((await readCatalog(storage)).fileNames).toEqual([`${map.id}.mbtiles`]);
});

test('leaves one complete map at the next launch, at whichever step the process is killed', async () => {
  const { storage, map, bytes } = await createPlainMap();
  const snapshots = recordSnapshots(storage);
  await protectMap(storage, map.id, PASSWORD);

  const outcomes = new Set();
  for (const platform of snapshots) {
    const { storage: restartedStorage } = await createTestStorage(platform);
    await removeOrphanMapFiles(restartedStorage);
    const isIntact = (await readContent(restartedStorage, map.id)).equals(bytes);
    outcomes.add(
      `${(await readCatalog(restartedStorage)).fileNames} ${isIntact ? 'intact' : 'damaged'}`,
    );
  }

  expect([...outcomes]).toEqual([`${map.id}.mbtiles intact`, `${map.id}.mappack intact`]);
}, 30_000);
