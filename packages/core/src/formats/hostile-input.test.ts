// The repetitive inputs take milliseconds in linear time, and minutes otherwise.
import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import {
  createDataAttachment,
  createDataLayer,
  createTestFeature,
  writeTestFile,
} from '../../testing/datasets.ts';
import {
  collectItems,
  createFeatureCollection,
  createZip,
  loadContent,
  loadLayer,
  readContent,
} from '../../testing/imports.ts';
import { createMbtilesFile } from '../../testing/map-import.ts';
import { createPackageFile } from '../../testing/package-import.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { resolveCrs } from '../geo/crs/crs.ts';
import { importMap } from '../map-catalog/import-map.ts';
import { runSteps } from '../geo/steps.ts';
import { parseWkt } from './csv/wkt-reader.ts';
import { readRowBatches } from './geopackage/row-reader.ts';
import { createNameAllocator } from './names.ts';
import { GeometryConverter, MALFORMED_GEOMETRY } from './reading/geometry.ts';
import { findRootName, XmlParser } from './reading/xml-parser.ts';
import { decodeShape } from './shapefile/shp-reader.ts';

const CORRUPT_FILE = { failure: { code: 'corruptFile' } };

const ENDLESS_SOURCES = [
  [
    'recursive',
    '(WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT i FROM n)',
  ],
  ['cross-joined', Array(30).fill('sqlite_schema').join()],
];

function writeFileWithAttachment(format) {
  const features = [createTestFeature({ attachments: [createDataAttachment()] })];
  return writeTestFile(format, { layers: [createDataLayer({ features })] });
}

async function createGeoPackage(statements) {
  const { path } = await writeFileWithAttachment('geopackage');
  const database = new DatabaseSync(path);
  database.exec(statements);
  database.close();
  return readFileSync(path);
}

/** Returns a polygon record with a counterclockwise triangle at each of `longitudes`. */
function createTriangles(longitudes) {
  const { length } = longitudes;
  const counts = Uint32Array.from([5, ...Array(8).fill(0), length, 4 * length]);
  const starts = Uint32Array.from(longitudes, (_, index) => 4 * index);
  const vertices = Float64Array.from(longitudes.flatMap((x) => [x, 0, x + 1, 0, x, 1, x, 0]));
  return Buffer.concat([counts, starts, vertices].map(({ buffer }) => Buffer.from(buffer)));
}

describe('ZIP', () => {
  test('refuses an archive that expands implausibly, before inflating it', async () => {
    const zip = Buffer.from(createZip({ 'doc.kml': '<kml/>' }));
    zip.writeUInt32LE(1e9, zip.indexOf('PK\x01\x02') + 24);

    await expect(readContent(zip)).rejects.toThrow('expands to 1000000000');
  });

  test.each([
    ['another checksum', (zip, record) => zip.writeUInt32LE(1, record + 16)],
    ['more content than it declares', (zip, record) => zip.writeUInt32LE(65_536, record + 24)],
    ['a damaged deflate stream', (zip) => zip.fill(0xff, 40, 60)],
  ])('refuses an entry with %s', async (_, damage) => {
    const zip = Buffer.from(createZip({ 'doc.kml': `<kml>${' '.repeat(1e5)}</kml>` }));
    damage(zip, zip.indexOf('PK\x01\x02'));

    await expect(readContent(zip)).rejects.toMatchObject(CORRUPT_FILE);
  });

  test('reads a small archive however well it compresses', async () => {
    const zip = createZip({ 'doc.kml': `<kml>${' '.repeat(1e6)}</kml>` });

    expect(await loadContent(zip)).toMatchObject({ format: 'kmz' });
  });
});

describe('SQLite', () => {
  test.each(ENDLESS_SOURCES)('refuses a GeoPackage with a %s view', async (_, source) => {
    const content = await createGeoPackage(`ALTER TABLE Poles RENAME TO original;
      CREATE VIEW Poles AS SELECT original.* FROM original, ${source}`);

    await expect(readContent(content)).rejects.toMatchObject(CORRUPT_FILE);
  });

  test.each(ENDLESS_SOURCES)('refuses MBTiles with a %s view', async (_, source) => {
    const { storage } = await createTestStorage();
    const sql = `ALTER TABLE metadata RENAME TO original;
      CREATE VIEW metadata AS SELECT original.* FROM original, ${source}`;

    await expect(importMap(storage, createMbtilesFile({ sql }))).rejects.toMatchObject(
      CORRUPT_FILE,
    );
  });

  test('refuses MBTiles whose view would be copied at many times its size', async () => {
    const { storage } = await createTestStorage();
    const sql = `UPDATE tiles SET tile_data = tile_data || zeroblob(50000);
      ALTER TABLE tiles RENAME TO original;
      CREATE VIEW tiles AS SELECT original.* FROM original, json_each('[${Array(200).fill(0)}]')`;

    await expect(importMap(storage, createMbtilesFile({ sql }))).rejects.toThrow('100 times');
  });

  test.each([
    ['repeats', '[[1,null,[]],[2,null,[]]]'],
    ['skips', '[]'],
  ])('refuses a damaged table whose paging %s rows', async (_, rows) => {
    const sql = { query: async () => [{ rows, geometries: null, lastKey: '2' }] };
    const table = { name: 'Poles', geometryColumn: 'geom', columns: [], keyColumn: 'fid' };

    const reading = collectItems(readRowBatches(sql, { ...table, rowCount: 3 }));

    await expect(reading).rejects.toMatchObject(CORRUPT_FILE);
  });

  test("ignores an unused view that needs another program's functions", async () => {
    const content = await createGeoPackage('CREATE VIEW areas AS SELECT ST_Area(geom) FROM Poles');

    expect((await loadLayer(content)).features).toHaveLength(1);
  });

  test('refuses a package whose feature changes a constant column', async () => {
    const { storage } = await createTestStorage();
    const file = await createPackageFile({ sql: 'UPDATE features SET is_form_saved = 1 << 60' });

    await expect(importMap(storage, file)).rejects.toMatchObject(CORRUPT_FILE);
  });

  test.each([
    ['has no content column', 'ALTER TABLE attachments DROP COLUMN data'],
    ['is shorter than declared', 'UPDATE attachments SET size_bytes = 4'],
    ['is longer than declared', 'UPDATE attachments SET size_bytes = 2'],
  ])('refuses an attachment that %s', async (_, statement) => {
    const { features } = await loadLayer(await createGeoPackage(statement));

    const reading = collectItems(features[0].attachments[0].readBytes());

    await expect(reading).rejects.toMatchObject(CORRUPT_FILE);
  });
});

describe('XML', () => {
  test('finds no root among unclosed comments', () => {
    expect(findRootName('<!--'.repeat(500_000))).toBeUndefined();
  });

  test('limits the text that nested elements hold together', () => {
    const parser = new XmlParser({ textElementName: 'desc', closeElement: () => false });
    const elements = `<a>${`<b>${'x'.repeat(1e6)}</b>`.repeat(33)}`;
    parser.write(elements);

    expect(() => parser.write(elements)).toThrow('recordLength');
  });
});

describe('GeoJSON', () => {
  test('refuses other JSON with many objects', async () => {
    const json = JSON.stringify({ items: Array(200_000).fill({ a: 'b' }) });

    await expect(readContent(json)).rejects.toMatchObject({
      failure: { code: 'unsupportedFileType' },
    });
  });

  test('reads a text that spans many chunks and ends with the file', async () => {
    const notes = '{'.repeat(300_000);

    const { records } = await loadLayer(createFeatureCollection([{ properties: { notes } }]));

    expect(records).toEqual([{ notes }]);
  });

  test('limits the points of a MultiPoint', () => {
    const geometry = { type: 'MultiPoint', coordinates: Array(1_000_001).fill([4, 51]) };

    expect(() => new GeometryConverter(null, false).convert(geometry)).toThrow('vertexCount');
  });

  test('does not search a very long CRS name', () => {
    const name = `GEOGCS[DATUM["WGS_1984",${'PRIMEM["Greenwich"'.repeat(100_000)}`;

    expect(resolveCrs(name)).toEqual({ problem: 'unknownCrs' });
  });
});

describe('CSV', () => {
  test('numbers a heading that repeats many times', () => {
    expect(Array(50_000).fill('a').map(createNameAllocator()).at(-1)).toBe('a_50000');
  });

  test('skips WKT with many spaces after its type', () => {
    expect(runSteps(parseWkt(`POINT${' '.repeat(500_000)}x`))).toBe(MALFORMED_GEOMETRY);
  });
});

describe('Shapefile', () => {
  test('reads many counterclockwise rings as shells', () => {
    const record = createTriangles(Array.from({ length: 5000 }, (_, index) => 2 * index));

    expect(runSteps(decodeShape(record)()).coordinates).toHaveLength(5000);
  });

  test('skips a polygon with many rings on top of each other', () => {
    const record = createTriangles(Array(5000).fill(0));

    expect(runSteps(decodeShape(record)())).toBe(MALFORMED_GEOMETRY);
  });
});
