import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { nodeSqlite } from '@offline-mapper/node-adapters/sqlite.ts';
import { createDataset, createDataTrack } from '../../../testing/datasets.ts';
import { createPoint } from '../../../testing/factories.ts';
import {
  createPackageLayer,
  HYDRANT_LAYER,
  PACKAGE_BOUNDS,
  writeMapPackage,
} from '../../../testing/map-package.ts';
import { createTileGrid, PNG_TILE, writeMbtiles } from '../../../testing/mbtiles.ts';
import { createTemporaryDirectory, createTestPlatform } from '../../../testing/platform.ts';
import { prepareMbtiles } from '../mbtiles/prepare.ts';
import { readMapPackageInfo } from './info.ts';
import { createMapPackage } from './writer.ts';

const createPath = () => `${createTemporaryDirectory()}/map.mappack`;

async function readFile(path, read) {
  const connection = await nodeSqlite.open(path);
  return read(connection).finally(() => connection.close());
}

async function writeAndReadInfo(options) {
  return readFile(await writeMapPackage(createPath(), options), readMapPackageInfo);
}

async function writeAndQuery(options, query) {
  return readFile(await writeMapPackage(createPath(), options), (sql) => sql.query(query));
}

describe('a written package', () => {
  test('has its name, bounds, zoom range and tile count', async () => {
    const tiles = [...createTileGrid(3, [4, 4], [2, 2]), ...createTileGrid(4, [8, 9], [5, 5])];

    expect(await writeAndReadInfo({ name: 'Łódź', tiles })).toMatchObject({
      name: 'Łódź',
      bounds: PACKAGE_BOUNDS,
      minZoom: 3,
      maxZoom: 4,
      tileCount: 3,
    });
  });

  test('lists its layers in order with their counts', async () => {
    expect((await writeAndReadInfo()).layers).toMatchObject([
      { name: 'Hydrants', geometryType: 'point', featureCount: 2 },
      { name: 'Parcels', geometryType: 'polygon', featureCount: 1 },
    ]);
  });

  test('is valid MBTiles', async () => {
    const path = await writeMapPackage(createPath());

    const tileset = await prepareMbtiles(nodeSqlite, { path, sizeBytes: statSync(path).size }, {});

    expect(tileset).toMatchObject({ declaredName: 'Water network', minZoom: 12, maxZoom: 14 });
  });

  test('counts tile rows from the south', async () => {
    const tiles = createTileGrid(3, [4, 4], [2, 2]);

    expect(await writeAndQuery({ tiles }, 'SELECT tile_row FROM tiles')).toEqual([{ tile_row: 5 }]);
  });

  test('declares the most frequent tile format', async () => {
    const jpegTiles = createTileGrid(1, [0, 1], [0, 0], Buffer.from('ffd8ff', 'hex'));
    const tiles = [{ zoom: 0, x: 0, y: 0, data: PNG_TILE }, ...jpegTiles];

    const rows = await writeAndQuery({ tiles }, "SELECT value FROM metadata WHERE name = 'format'");

    expect(rows).toEqual([{ value: 'jpg' }]);
  });

  test('keeps markup in the attribution as text', async () => {
    const attribution = '<b>Survey</b> & Sons';

    expect(await writeAndReadInfo({ attribution })).toMatchObject({ attribution });
  });

  test('keeps bounds that cross the antimeridian', async () => {
    const options = { bounds: [179, 0, 181, 1], tiles: createTileGrid(0, [0, 0], [0, 0]) };

    expect((await writeAndReadInfo(options)).bounds).toEqual([179, 0, 181, 1]);
  });

  test('without tiles has no zoom range, and bounds around its features', async () => {
    const geometry = { type: 'Point', coordinates: [10, 47] };

    const info = await writeAndReadInfo({
      tiles: [],
      layers: [createPackageLayer('A', [{ geometry }])],
    });

    expect(info).toMatchObject({ minZoom: null, maxZoom: null, tileCount: 0 });
    expect(info.bounds).toEqual(
      [9.999, 46.999, 10.001, 47.001].map((edge) => expect.closeTo(edge, 6)),
    );
  });

  test('has tracks as a line layer', async () => {
    const { layers } = await writeAndReadInfo({ layers: [], tracks: [createDataTrack()] });

    expect(layers).toMatchObject([{ name: 'tracks', geometryType: 'line', featureCount: 1 }]);
  });

  test('numbers layers of the same name', async () => {
    const { layers } = await writeAndReadInfo({ layers: [HYDRANT_LAYER, HYDRANT_LAYER] });

    expect(layers.map(({ name }) => name)).toEqual(['Hydrants', 'Hydrants_2']);
  });

  test('holds a batch with more values than one statement takes', async () => {
    const features = Array.from({ length: 3000 }, () => ({ geometry: createPoint() }));

    const { layers } = await writeAndReadInfo({ layers: [createPackageLayer('A', features)] });

    expect(layers[0].featureCount).toBe(3000);
  });
});

describe('createMapPackage', () => {
  test('leaves an existing file unchanged', async () => {
    const path = createPath();
    writeFileSync(path, 'existing');

    await expect(createMapPackage(createTestPlatform(), path)).rejects.toThrow('must not exist');
    expect(readFileSync(path, 'utf8')).toBe('existing');
  });

  test('refuses to finish an empty package', async () => {
    const writer = await createMapPackage(createTestPlatform(), createPath());

    await expect(writer.finish({ name: 'Empty' })).rejects.toMatchObject({
      failure: { code: 'invalidInput' },
    });
    await writer.discard();
  });

  test('leaves no file when discarded after a cancellation', async () => {
    const path = createPath();
    const writer = await createMapPackage(createTestPlatform(), path);
    const dataset = createDataset({ layers: [HYDRANT_LAYER] });

    const adding = writer.addDataset(dataset, { signal: AbortSignal.abort() });
    await expect(adding).rejects.toMatchObject({ failure: { code: 'cancelled' } });
    await writer.discard();

    expect(existsSync(path)).toBe(false);
  });
});

describe('readMapPackageInfo', () => {
  test.each([
    ['with metadata', ''],
    ['without metadata', 'DROP TABLE metadata'],
  ])('returns null for plain MBTiles %s', async (_, sql) => {
    expect(await readFile(writeMbtiles(createPath(), { sql }), readMapPackageInfo)).toBeNull();
  });

  test('reports a newer version before it reads any other table', async () => {
    const sql =
      "UPDATE metadata SET value = '2' WHERE name = 'mappack_version'; DROP TABLE features";

    await expect(writeAndReadInfo({ sql })).rejects.toMatchObject({
      failure: { code: 'packageTooNew' },
    });
  });

  test.each([
    [
      'a version that is no number',
      "UPDATE metadata SET value = 'x' WHERE name = 'mappack_version'",
    ],
    ['no bounds', "DELETE FROM metadata WHERE name = 'bounds'"],
    ['no features table', 'DROP TABLE features'],
    ['no search index', 'DROP TABLE feature_search'],
    ['no spatial index', 'DROP INDEX features_by_cell'],
    ['a missing column', 'ALTER TABLE features DROP COLUMN area_m2'],
    ['a view', 'CREATE VIEW extra AS SELECT 1'],
    ['malformed fields', "UPDATE layers SET fields = '['"],
    ['an invalid colour', "UPDATE layers SET color = 'red'"],
    ['malformed attributes', "UPDATE features SET attributes = '{'"],
    [
      'a geometry without coordinates',
      "UPDATE features SET geometry = json_remove(geometry, '$.coordinates')",
    ],
    ['a geometry in JSON5', `UPDATE features SET geometry = replace(geometry, '"type"', 'type')`],
    [
      'a null position after the first',
      "UPDATE features SET geometry = json_replace(geometry, '$.coordinates[0][1]', NULL)",
    ],
    ['a geometry of another type than its layer', "UPDATE layers SET geometry_type = 'line'"],
    ['a missing feature', 'DELETE FROM features WHERE key = 1'],
  ])('rejects a package with %s', async (_, sql) => {
    await expect(writeAndReadInfo({ sql })).rejects.toMatchObject({
      failure: { code: 'corruptFile' },
    });
  });
});
