import {
  createDataLayer,
  createDataTrack,
  createGeometryLayer,
  createRecordLayer,
  createTestFeature,
  LINE,
  writeTestFile,
} from '../../testing/datasets.ts';
import {
  createFeatureCollection,
  createZip,
  loadContent,
  readContent,
  writeAndLoad,
} from '../../testing/imports.ts';
import { createMbtilesFile } from '../../testing/map-import.ts';
import { createTestPlatform } from '../../testing/platform.ts';
import { detectContentType } from './detect-format.ts';
import { FILE_FORMATS } from './file-format.ts';

const FORMATS = Object.keys(FILE_FORMATS);

async function createSample(format) {
  const layers = [createRecordLayer({ Name: 'Oak' }), createGeometryLayer(LINE)];
  return (await writeTestFile(format, { layers, tracks: [createDataTrack()] })).bytes;
}

test.each(FORMATS)('detects %s from the content', async (format) => {
  expect(await loadContent(await createSample(format))).toMatchObject({ format });
});

test('recognizes a map', async () => {
  expect(await detectContentType(createTestPlatform().fileSystem, createMbtilesFile().uri)).toBe(
    'mbtiles',
  );
});

test.each(FORMATS.filter((format) => format !== 'csv'))(
  'refuses a truncated %s',
  async (format) => {
    const bytes = await createSample(format);

    await expect(readContent(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      failure: { code: 'corruptFile' },
    });
  },
);

test.each([
  ['an empty file', '', 'corruptFile'],
  ['unknown binary content', Uint8Array.of(0xff, 0xd8, 0, 0), 'corruptFile'],
  ['a web page', '<html><body/></html>', 'unsupportedFileType'],
  ['other JSON', '{"type":"Topology"}', 'unsupportedFileType'],
  ['an archive of other files', createZip({ 'notes.txt': 'text' }), 'unsupportedFileType'],
  ['a .shp on its own', Uint8Array.of(0, 0, 0x27, 0x0a), 'incompleteShapefile'],
])('refuses %s', async (_, content, code) => {
  await expect(readContent(content)).rejects.toMatchObject({ failure: { code } });
});

test('refuses an archive by the expanded size that it declares', async () => {
  const entries = Array.from({ length: 9 }, (_, index) => [`${index}.kml`, '']);
  const zip = Buffer.from(createZip(Object.fromEntries(entries)));
  for (const { index } of zip.toString('latin1').matchAll(/PK\x01\x02/g))
    zip.writeUInt32LE(4e9, index + 24);

  await expect(readContent(zip)).rejects.toMatchObject({ failure: { limit: 'expandedSizeBytes' } });
});

test('reports the extent of layers and tracks together', async () => {
  const { bytes } = await writeTestFile('gpx', {
    layers: [createGeometryLayer(LINE)],
    tracks: [createDataTrack()],
  });

  expect((await loadContent(bytes)).bounds).toEqual([0, 0, 10.3, 47]);
});

test('samples a large layer from end to end', async () => {
  const features = Array.from({ length: 1000 }, (_, index) => ({
    geometry: { type: 'Point', coordinates: [index / 10, 0] },
  }));

  const [{ sampleGeometries }] = (await loadContent(createFeatureCollection(features))).layers;

  expect(sampleGeometries.length).toBeLessThanOrEqual(200);
  expect(sampleGeometries.at(-1).coordinates[0]).toBeGreaterThan(98);
});

test('stops when cancelled', async () => {
  const reading = readContent(createFeatureCollection([{}]), {}, { signal: AbortSignal.abort() });

  await expect(reading).rejects.toMatchObject({ failure: { code: 'cancelled' } });
});

test('keeps a batch of features with long texts small', async () => {
  const row = `4.6,51.2,${'x'.repeat(100_000)}\n`;
  const { dataset } = await readContent(`longitude,latitude,notes\n${row.repeat(12)}`);

  const batchSizes = [];
  for await (const features of dataset.layers[0].readFeatures()) batchSizes.push(features.length);

  expect(Math.max(...batchSizes)).toBeLessThan(5);
});

test.each(['csv', 'geojson', 'geopackage', 'kml', 'shapefile'])(
  'reads a line that takes several steps between its neighbours from %s',
  async (format) => {
    const geometries = [2, 5000, 3].map((length) => ({
      type: 'LineString',
      coordinates: Array.from({ length }, (_, index) => [index / 64, 50 + (index % 2)]),
    }));
    const features = geometries.map((geometry) => createTestFeature({ geometry }));

    const { layers } = await writeAndLoad(format, { layers: [createDataLayer({ features })] });

    expect(layers[0].geometries).toEqual(geometries);
  },
);
