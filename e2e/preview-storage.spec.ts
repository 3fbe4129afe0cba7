// The app's tests are only as good as these fakes, so they are checked against their interfaces.
import type { Page } from '@playwright/test';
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

test.beforeEach(({ device }) => device.openApp());

test('a force-close keeps committed rows and rolls back an open transaction', async ({
  page,
  device,
}) => {
  await runSql(
    page,
    'CREATE TABLE items (value)',
    `INSERT INTO items VALUES ('committed')`,
    // The small cache makes SQLite write the uncommitted pages to the file.
    'PRAGMA cache_size = 10',
    'BEGIN',
    'UPDATE items SET value = zeroblob(2000000)',
  );

  await device.openApp();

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
