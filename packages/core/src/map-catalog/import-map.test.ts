import { closeSync, openSync, readFileSync, truncateSync, writeFileSync, writeSync } from 'node:fs';
import { createMbtilesFile, importTestMap, readCatalog } from '../../testing/map-import.ts';
import { createTileGrid, GZIP_VECTOR_TILE, PNG_TILE, VECTOR_TILE } from '../../testing/mbtiles.ts';
import { START_TIME_MS } from '../../testing/platform.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { getFailure } from '../model/errors.ts';
import { importMap } from './import-map.ts';

const EMPTY_CATALOG = { mapIds: [], fileNames: [] };
const MANY_TILES = createTileGrid(6, [0, 49], [0, 49]);

async function expectRejection(storage, file, failure, options = {}) {
  const outcome = await importMap(storage, file, options).catch(getFailure);
  expect(outcome).toEqual(failure);
  expect(await readCatalog(storage)).toEqual(EMPTY_CATALOG);
}

function createSingleTile(data) {
  return [{ zoom: 0, x: 0, y: 0, data }];
}

describe('a valid file', () => {
  test('enters the catalog with one file', async () => {
    const { storage, map } = await importTestMap();

    expect(await readCatalog(storage)).toEqual({
      mapIds: [map.id],
      fileNames: [`${map.id}.mbtiles`],
    });
  });

  test('is described by its name, size and import time', async () => {
    const { map, path } = await importTestMap();

    expect(map).toMatchObject({
      name: 'Orthophoto',
      format: 'mbtiles',
      sizeBytes: readFileSync(path).length,
      addedAtMs: START_TIME_MS,
    });
  });

  test('imports when the picker reports no size', async () => {
    const { storage } = await createTestStorage();

    const map = await importMap(storage, { ...createMbtilesFile(), sizeBytes: null });

    expect(map.name).toBe('Orthophoto');
  });

  test('leaves WAL mode without sidecar files', async () => {
    const { storage, path } = await importTestMap({ sql: 'PRAGMA journal_mode = WAL' });

    // Bytes 18 and 19 of the header are 1 for a rollback journal and 2 for WAL.
    expect([...readFileSync(path).subarray(18, 20)]).toEqual([1, 1]);
    expect((await readCatalog(storage)).fileNames).toHaveLength(1);
  });

  test('reports progress that rises to 1', async () => {
    const { storage } = await createTestStorage();
    const fractions = [];

    await importMap(storage, createMbtilesFile({ tiles: MANY_TILES }), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('unsupportedTileFormat', () => {
  test.each([
    ['a declared pbf format', { metadata: { format: 'pbf' } }],
    ['a declared avif format', { metadata: { format: 'avif' } }],
    ['a second format row of pbf', { sql: "INSERT INTO metadata VALUES ('Format', 'pbf')" }],
    ['undeclared gzip vector tiles', { metadata: {}, tiles: createSingleTile(GZIP_VECTOR_TILE) }],
    ['undeclared plain vector tiles', { metadata: {}, tiles: createSingleTile(VECTOR_TILE) }],
    ['vector tiles declared as png', { tiles: createSingleTile(GZIP_VECTOR_TILE) }],
  ])('is the failure for %s', async (_description, options) => {
    const { storage } = await createTestStorage();

    await expectRejection(storage, createMbtilesFile(options), { code: 'unsupportedTileFormat' });
  });
});

describe('corruptFile', () => {
  const gzipTile = { zoom: 6, x: 63, y: 0, data: Buffer.from('1f8b0800ffff', 'hex') };
  const endlessViewSql = `ALTER TABLE tiles RENAME TO source;
    CREATE VIEW tiles AS WITH RECURSIVE endless AS (
      SELECT * FROM source UNION ALL SELECT * FROM endless) SELECT * FROM endless`;

  test.each([
    ['no tiles table', { sql: 'DROP TABLE tiles' }],
    ['no tile_data column', { sql: 'ALTER TABLE tiles DROP COLUMN tile_data' }],
    ['no tiles', { tiles: [] }],
    ['only empty tiles', { tiles: createSingleTile(null) }],
    ['one gzip tile in the last batch', { tiles: [...MANY_TILES, gzipTile] }],
    ['a gzip duplicate at the end of a batch', { tiles: [...MANY_TILES, { ...gzipTile, x: 19 }] }],
    ['1,000 rows for one tile', { tiles: Array(1000).fill(MANY_TILES[0]) }],
    ['base64 text as a tile', { tiles: createSingleTile(PNG_TILE.toString('base64')) }],
    ['a truncated image header', { tiles: createSingleTile(PNG_TILE.subarray(0, 14)) }],
    ['a view that never terminates', { sql: endlessViewSql }],
  ])('is the failure for %s', async (_description, options) => {
    const { storage } = await createTestStorage();

    await expectRejection(storage, createMbtilesFile(options), { code: 'corruptFile' });
  });

  test.each([
    ['an empty file', () => 0],
    ['half a file', (sizeBytes) => sizeBytes / 2],
    ['a file without its last byte', (sizeBytes) => sizeBytes - 1],
  ])('is the failure for %s', async (_description, calculateLength) => {
    const { storage } = await createTestStorage();
    const file = createMbtilesFile({ tiles: MANY_TILES });
    truncateSync(file.uri, calculateLength(file.sizeBytes));

    await expectRejection(storage, file, { code: 'corruptFile' });
  });

  test('is the failure for a damaged page that holds no tile', async () => {
    const { storage } = await createTestStorage();
    const file = createMbtilesFile({ sql: 'CREATE TABLE grids (grid BLOB)' });
    const descriptor = openSync(file.uri, 'r+');
    writeSync(descriptor, Buffer.alloc(4096, 0xff), 0, 4096, file.sizeBytes - 4096);
    closeSync(descriptor);

    await expectRejection(storage, file, { code: 'corruptFile' });
  });

  test('is the failure for a source that cannot be opened', async () => {
    const { storage } = await createTestStorage();
    const file = createMbtilesFile();

    await expectRejection(storage, { ...file, uri: `${file.uri}.gone` }, { code: 'corruptFile' });
  });

  test('refuses a file that is not SQLite before copying any of it', async () => {
    const { storage } = await createTestStorage();
    const file = createMbtilesFile();
    writeFileSync(file.uri, Buffer.alloc(3_000_000, 'text'));
    const onProgress = jest.fn();

    await expectRejection(storage, file, { code: 'corruptFile' }, { onProgress });

    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('disk space', () => {
  test('refuses a file that cannot fit', async () => {
    const { storage } = await createTestStorage();
    storage.fileSystem.getFreeBytes = async () => 1000;
    const file = createMbtilesFile();

    await expectRejection(storage, file, {
      code: 'insufficientSpace',
      requiredBytes: file.sizeBytes,
      freeBytes: 1000,
    });
  });

  test.each([
    ['the copy', 0],
    ['the commit', 1],
  ])('reports a disk that fills during %s', async (_description, fullAtFraction) => {
    const { platform, storage } = await createTestStorage();
    const onProgress = (fraction) => (platform.faults.isDiskFull = fraction >= fullAtFraction);
    const file = createMbtilesFile({ tiles: MANY_TILES });

    await expectRejection(storage, file, { code: 'storageFull' }, { onProgress });
  });
});

test.each([0.1, 0.8, 1])('cancels at a progress of %f', async (cancelAtFraction) => {
  const { storage } = await createTestStorage();
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= cancelAtFraction && controller.abort(),
  };
  const file = createMbtilesFile({ tiles: MANY_TILES });

  await expectRejection(storage, file, { code: 'cancelled' }, options);
});

test.each([
  ['a success', {}],
  ['a failure', { tiles: [] }],
])('releases the external file after %s', async (_description, options) => {
  const { storage } = await createTestStorage();
  const releaseExternalFile = jest.spyOn(storage.fileSystem, 'releaseExternalFile');
  const file = createMbtilesFile(options);

  await Promise.allSettled([importMap(storage, file)]);

  expect(releaseExternalFile.mock.calls).toEqual([[file.uri]]);
});
