import { existsSync, readFileSync, rmSync } from 'node:fs';
import { PACKAGE_BOUNDS } from '../../testing/map-package.ts';
import { createTilePyramid, GZIP_VECTOR_TILE } from '../../testing/mbtiles.ts';
import { createProtectedPackageFile, listCachedFiles } from '../../testing/package-import.ts';
import { PASSWORD } from '../../testing/protected-map.ts';
import { createTestStorage, queryRows, reopenStorage } from '../../testing/storage.ts';
import { getFailure } from '../model/errors.ts';
import { resolveDocumentPath } from '../storage/context.ts';
import { getMap, renameMap } from '../storage/maps.ts';
import { deleteMap } from './delete-map.ts';
import { exportMap } from './export-map.ts';
import { importMap } from './import-map.ts';
import { onMapClosing } from './map-closing.ts';
import { findMapPath } from './map-view.ts';
import { loadAttemptStatus } from './password-attempts.ts';
import { lockAllMaps, lockMap, unlockMap } from './unlock-map.ts';

async function createLockedMap(options = {}) {
  const { platform, storage } = await createTestStorage();
  const { id: mapId } = await importMap(storage, await createProtectedPackageFile(options));
  return { platform, storage, mapId };
}

async function createUnlockedMap() {
  const context = await createLockedMap();
  await unlockMap(context.storage, context.mapId, PASSWORD);
  return context;
}

function findPath({ storage, mapId }) {
  return findMapPath(storage, getMap(storage, mapId));
}

/** Returns the failure's code, or `unlocked`. */
function tryPassword({ storage, mapId }, password = PASSWORD, options = {}) {
  return unlockMap(storage, mapId, password, options).then(
    () => 'unlocked',
    (error) => getFailure(error)?.code,
  );
}

async function failAttempts(context, attemptCount) {
  for (let index = 0; index < attemptCount; index++) await tryPassword(context, 'wrong');
}

describe('unlocking', () => {
  test('makes the content known', async () => {
    const { storage, mapId } = await createUnlockedMap();

    expect(getMap(storage, mapId)).toMatchObject({
      isLocked: false,
      minZoom: 12,
      maxZoom: 14,
      bounds: PACKAGE_BOUNDS,
    });
  });

  test('provides a SQLite file', async () => {
    const path = await findPath(await createUnlockedMap());

    expect(readFileSync(path, 'latin1')).toMatch(/^SQLite format 3/);
  });

  test('stores none of the content in the database', async () => {
    const { storage } = await createUnlockedMap();

    expect(await queryRows(storage, 'SELECT content FROM maps')).toEqual([{ content: null }]);
  });

  test('lasts through a rename', async () => {
    const { storage, mapId } = await createUnlockedMap();

    await renameMap(storage, mapId, 'Plan B');

    expect(getMap(storage, mapId)).toMatchObject({ name: 'Plan B', isLocked: false });
  });

  test('never reuses a path', async () => {
    const context = await createUnlockedMap();
    const firstPath = await findPath(context);
    await lockMap(context.storage, context.mapId);

    await tryPassword(context);

    expect([firstPath, null]).not.toContain(await findPath(context));
  });

  test('rejects content that an import would reject, and keeps none of it', async () => {
    const context = await createLockedMap({
      tiles: createTilePyramid(PACKAGE_BOUNDS, [12], GZIP_VECTOR_TILE),
    });

    expect(await tryPassword(context)).toBe('unsupportedTileFormat');
    expect(listCachedFiles(context.storage)).toEqual([]);
  });

  test('keeps no decrypted file when cancelled', async () => {
    const context = await createLockedMap();
    const controller = new AbortController();

    await tryPassword(context, PASSWORD, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(listCachedFiles(context.storage)).toEqual([]);
  });

  test('checks the free space before the password', async () => {
    const context = await createLockedMap();
    context.storage.fileSystem.getFreeBytes = async () => 1000;

    expect(await tryPassword(context, 'wrong')).toBe('insufficientSpace');
  });

  test('reports a missing file', async () => {
    const context = await createLockedMap();
    rmSync(resolveDocumentPath(context.storage, getMap(context.storage, context.mapId).filePath));

    expect(await tryPassword(context)).toBe('corruptFile');
  });

  test('leaves a shared copy encrypted', async () => {
    const { storage, mapId } = await createUnlockedMap();

    const { path } = await exportMap(storage, getMap(storage, mapId));

    expect(readFileSync(path, 'latin1')).toMatch(/^\x89MAPPACK/);
  });
});

describe('lockout', () => {
  test.each([
    [4, 0, 'unlocked'],
    [5, 0, 'tooManyAttempts'],
    [5, 59_999, 'tooManyAttempts'],
    [5, 60_000, 'unlocked'],
  ])(
    'answers the right password after %i wrong ones and %i ms with %s',
    async (attemptCount, elapsedMs, expected) => {
      const context = await createLockedMap();
      await failAttempts(context, attemptCount);

      context.platform.clock.advance(elapsedMs);

      expect(await tryPassword(context)).toBe(expected);
    },
  );

  test('starts again after five more wrong passwords', async () => {
    const context = await createLockedMap();
    await failAttempts(context, 5);
    context.platform.clock.advance(60_000);

    await failAttempts(context, 5);

    expect(await tryPassword(context)).toBe('tooManyAttempts');
  });

  test('also holds for the same file imported again', async () => {
    const { storage } = await createTestStorage();
    const file = await createProtectedPackageFile();
    await failAttempts({ storage, mapId: (await importMap(storage, file)).id }, 5);

    const { id: mapId } = await importMap(storage, file);

    expect(await tryPassword({ storage, mapId })).toBe('tooManyAttempts');
  });

  test('counts an attempt during which the app was closed', async () => {
    const context = await createLockedMap();
    const { storage, mapId } = context;
    const { crypto } = storage;
    await failAttempts(context, 4);
    await new Promise((resolve) => {
      storage.crypto = { ...crypto, deriveScryptKey: () => new Promise(() => resolve()) };
      void tryPassword(context, 'wrong');
    });

    const restartedStorage = await reopenStorage({ ...storage, crypto });

    expect(await tryPassword({ storage: restartedStorage, mapId })).toBe('tooManyAttempts');
  });

  test('forgets wrong passwords after the right one', async () => {
    const context = await createLockedMap();
    await failAttempts(context, 4);

    await tryPassword(context);

    expect(await loadAttemptStatus(context.storage, context.mapId)).toMatchObject({
      remainingAttemptCount: 5,
    });
  });

  test('lasts no longer when the clock is set back', async () => {
    const context = await createLockedMap();
    await failAttempts(context, 5);
    context.platform.clock.advance(-3_600_000);
    await loadAttemptStatus(context.storage, context.mapId);

    context.platform.clock.advance(60_000);

    expect(await tryPassword(context)).toBe('unlocked');
  });

  test('checks no password while attempts cannot be stored', async () => {
    const context = await createLockedMap();
    context.platform.faults.isDiskFull = true;

    expect(await tryPassword(context, 'wrong')).toBe('storageFull');
  });
});

describe('the decrypted file', () => {
  test.each([
    ['locking', lockMap],
    ['deleting the map', deleteMap],
    ['a launch in the same process', lockAllMaps],
    ['a launch in a new process', async (storage) => lockAllMaps(await reopenStorage(storage))],
  ])('is deleted by %s', async (_, closeMap) => {
    const { storage, mapId } = await createUnlockedMap();

    await closeMap(storage, mapId);

    expect(listCachedFiles(storage)).toEqual([]);
  });

  test('exists until the closing listeners have finished', async () => {
    const context = await createUnlockedMap();
    const path = await findPath(context);
    let existsAtClose = false;
    onMapClosing(context.storage, async () => {
      await new Promise((resolve) => setTimeout(resolve, 20));
      existsAtClose = existsSync(path);
    });

    await lockMap(context.storage, context.mapId);

    expect(existsAtClose).toBe(true);
  });

  test('is not found after the system evicted it', async () => {
    const context = await createUnlockedMap();

    rmSync(await findPath(context));

    expect(await findPath(context)).toBeNull();
  });
});
