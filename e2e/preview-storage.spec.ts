// The app's tests are only as good as these fakes, so they are checked against their interfaces.
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { expect, test } from './support/fixtures.ts';
import { writeSolidMbtiles } from './support/mbtiles.ts';

const DATABASE_PATH = '/documents/test.sqlite';

/** Runs `statements` on a new connection, which stays open, and returns the last one's rows. */
function runSql(page: Page, ...statements: string[]) {
  return page.evaluate(
    async ({ path, statements }) => {
      const connection = await window.previewControl.services.sqlite.open(path);
      let rows: unknown[] = [];
      for (const sql of statements) rows = await connection.query(sql);
      return rows;
    },
    { path: DATABASE_PATH, statements },
  );
}

/** Returns a database and its journal, by path, as a process killed during a write leaves them. */
function createInterruptedDatabase(path: string) {
  const database = new DatabaseSync(path);
  // The small cache makes SQLite write the uncommitted pages to the file.
  database.exec(`
    CREATE TABLE items (value); INSERT INTO items VALUES ('committed');
    CREATE TABLE padding (value); PRAGMA cache_size = 1;
    BEGIN; UPDATE items SET value = 'uncommitted'; INSERT INTO padding VALUES (zeroblob(100000));`);
  const files = {
    [DATABASE_PATH]: readFileSync(path),
    [`${DATABASE_PATH}-journal`]: readFileSync(`${path}-journal`),
  };
  database.close();
  return files;
}

test.beforeEach(({ device }) => device.openApp());

test('a force-close keeps committed rows and rolls back an open transaction', async ({
  page,
  device,
}) => {
  await runSql(
    page,
    'CREATE TABLE items (value)',
    `INSERT INTO items VALUES ('committed')`,
    'BEGIN',
    'UPDATE items SET value = NULL',
  );

  await device.openApp();

  expect(await runSql(page, 'SELECT value FROM items')).toEqual([{ value: 'committed' }]);
});

test('SQLite rolls back a transaction that had reached the file', async ({ page }, testInfo) => {
  const files = createInterruptedDatabase(testInfo.outputPath('interrupted.sqlite'));
  expect(files[DATABASE_PATH].includes('uncommitted')).toBe(true);

  for (const [path, bytes] of Object.entries(files)) {
    await page.evaluate(
      async ({ path, bytes }) => {
        const writer = await window.previewControl.services.fileSystem.openWriter(path);
        await writer.write(bytes);
        await writer.close();
      },
      { path, bytes: new Uint8Array(bytes) },
    );
  }

  expect(await runSql(page, 'SELECT value FROM items')).toEqual([{ value: 'committed' }]);
});

test('a force-close keeps a commit that was made without syncing', async ({ page, device }) => {
  await runSql(
    page,
    'PRAGMA journal_mode = OFF',
    'PRAGMA synchronous = OFF',
    'CREATE TABLE items AS SELECT 1 AS value',
  );

  await device.openApp();

  expect(await runSql(page, 'SELECT value FROM items')).toEqual([{ value: 1 }]);
});

test('a second connection cannot write during a transaction', async ({ page }) => {
  await runSql(page, 'CREATE TABLE items (value)', 'BEGIN IMMEDIATE');

  await expect(runSql(page, 'INSERT INTO items VALUES (1)')).rejects.toThrow('database is locked');
});

test('SQL reports a full disk while writes fail', async ({ page, device }) => {
  await device.setState({ areWritesFailing: true });

  await expect(runSql(page, 'CREATE TABLE items (value)')).rejects.toThrow('disk is full');
});

test('a database stays readable after a write has failed', async ({ page, device }) => {
  await runSql(page, 'CREATE TABLE items (value)');
  await device.setState({ areWritesFailing: true });

  const rows = await page.evaluate(async (path) => {
    const connection = await window.previewControl.services.sqlite.open(path);
    const insert = 'INSERT INTO items VALUES (zeroblob(20000));';
    await connection.execute(`BEGIN; ${insert.repeat(20)} COMMIT`).catch(() => undefined);
    await connection.execute('ROLLBACK').catch(() => undefined);
    return connection.query('SELECT count(*) AS count FROM items');
  }, DATABASE_PATH);

  expect(rows).toEqual([{ count: 0 }]);
});

test('a pending query gets its rows once reads resume', async ({ page, device }) => {
  await device.setState({ databaseReads: 'pending' });
  const rows = runSql(page, 'SELECT 1 AS value');
  await page.evaluate(() => window.previewControl.waitUntilIdle());
  expect(await Promise.race([rows, 'pending'])).toBe('pending');

  await device.setState({ databaseReads: 'normal' });

  expect(await rows).toEqual([{ value: 1 }]);
});

test('a query reports an I/O error while reads fail', async ({ page, device }) => {
  await device.setState({ databaseReads: 'failing' });

  await expect(runSql(page, 'SELECT 1')).rejects.toThrow('disk I/O error');
});

test('a file reports ENOSPC while writes fail', async ({ page, device }) => {
  await device.setState({ areWritesFailing: true });

  const write = page.evaluate(async () => {
    const writer = await window.previewControl.services.fileSystem.openWriter('/cache/test');
    await writer.write(Uint8Array.of(1));
  });

  await expect(write).rejects.toThrow('ENOSPC');
});

test('SQLite opens a WAL database that the file system copied and moved', async ({
  page,
  system,
}, testInfo) => {
  const sourcePath = testInfo.outputPath('wal.mbtiles');
  await writeSolidMbtiles(sourcePath, [{ zoom: 3, column: 0, row: 0, color: 'red' }], 'WAL');

  const copy = page.evaluate(async (path) => {
    const { filePicker, fileSystem } = window.previewControl.services;
    const reader = await fileSystem.openReader((await filePicker.pickFile())?.uri ?? '');
    const writer = await fileSystem.openWriter('/cache/test');
    await writer.write(await reader.read(1_000_000));
    await writer.close();
    await fileSystem.move('/cache/test', path);
  }, DATABASE_PATH);
  await system.pickFile(sourcePath);
  await copy;

  expect(await runSql(page, 'SELECT zoom_level FROM tiles')).toEqual([{ zoom_level: 3 }]);
});

test('the share sheet delivers a file that SQLite wrote', async ({ page, system }) => {
  const isShared = page.evaluate(async () => {
    const { sqlite, sharing } = window.previewControl.services;
    const connection = await sqlite.open('/cache/export.gpkg');
    await connection.execute('CREATE TABLE items (value)');
    await connection.close();
    return sharing.shareFile({
      path: '/cache/export.gpkg',
      mime: 'application/geopackage+sqlite3',
    });
  });

  expect(await system.receiveSharedFile()).toMatchObject({
    name: 'export.gpkg',
    mime: 'application/geopackage+sqlite3',
    text: expect.stringMatching(/^SQLite format 3/),
  });
  expect(await isShared).toBe(true);
});

test('a second tab says that the preview is already open', async ({ context }) => {
  const secondPage = await context.newPage();

  await secondPage.goto('/?app');

  await expect(secondPage.getByRole('alert')).toContainText('open in another tab');
});
