import { readFileSync, writeFileSync } from 'node:fs';
import { createTestPlatform } from '../../testing/platform.ts';
import {
  createTestProject,
  createTestStorage,
  queryRows,
  reopenStorage,
} from '../../testing/storage.ts';
import { resolveDocumentPath } from './context.ts';
import { DATABASE_FILE_NAME } from './database-file.ts';
import { getEntity } from './entity-store.ts';
import { createStorageProvider, openStorage } from './storage.ts';

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('sets PRAGMA %s to %s', async (pragma, expected) => {
  const { storage } = await createTestStorage();

  expect(await queryRows(storage, `PRAGMA ${pragma}`)).toEqual([{ [pragma]: expected }]);
});

test('loads stored projects after a restart', async () => {
  const { storage, projectId } = await createTestProject({ name: 'Line 4' });

  const { store } = await reopenStorage(storage);

  expect(getEntity(store, 'projects', projectId).name).toBe('Line 4');
});

test('takes a new replica id after a restart', async () => {
  const { storage } = await createTestStorage();

  expect((await reopenStorage(storage)).replicaId).not.toBe(storage.replicaId);
});

test('leaves a file that is not a database unchanged', async () => {
  const platform = createTestPlatform();
  const path = resolveDocumentPath(platform, DATABASE_FILE_NAME);
  const damagedBytes = Buffer.alloc(8192, 'field day');
  writeFileSync(path, damagedBytes);

  await expect(openStorage(platform)).rejects.toMatchObject({
    failure: { code: 'databaseDamaged' },
  });
  expect(readFileSync(path)).toEqual(damagedBytes);
});

test('leaves a database from a newer version unchanged', async () => {
  const { platform, storage } = await createTestProject();
  await queryRows(storage, 'PRAGMA user_version = 999');
  await storage.database.close();
  const path = resolveDocumentPath(platform, DATABASE_FILE_NAME);
  const storedBytes = readFileSync(path);

  await expect(openStorage(platform)).rejects.toMatchObject({
    failure: { code: 'databaseTooNew' },
  });
  expect(readFileSync(path)).toEqual(storedBytes);
});

test('shares one storage between concurrent callers', async () => {
  const getStorage = createStorageProvider(createTestPlatform());

  const [first, second] = await Promise.all([getStorage(), getStorage()]);

  expect(first).toBe(second);
});

test('opens the storage again after a failed attempt', async () => {
  const platform = createTestPlatform();
  const getStorage = createStorageProvider(platform);
  platform.faults.isDiskFull = true;
  await expect(getStorage()).rejects.toThrow('disk is full');
  platform.faults.isDiskFull = false;

  await expect(getStorage()).resolves.toHaveProperty('database');
});
