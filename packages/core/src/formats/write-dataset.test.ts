import { readdirSync } from 'node:fs';
import {
  createDataLayer,
  createDataset,
  createGeometryLayer,
  createRecordLayer,
  createTestFeature,
  LINE,
  MARKUP_TEXT,
  NON_LATIN_TEXT,
  POLYGON_WITH_HOLE,
  writeAndListFeatures,
} from '../../testing/datasets.ts';
import { createPoint, createRectangle } from '../../testing/factories.ts';
import { createTestPlatform, START_TIME_MS } from '../../testing/platform.ts';
import { FILE_FORMATS } from './file-format.ts';
import { SLICE_VERTEX_COUNT } from './slices.ts';
import { writeDataset } from './write-dataset.ts';

const OTHER_LINE = [
  [2, 2],
  [3, 3],
];

const GEOMETRIES = [
  createPoint(-70.123456789, -33.000000001),
  LINE,
  POLYGON_WITH_HOLE,
  { type: 'MultiPoint', coordinates: OTHER_LINE },
  { type: 'MultiLineString', coordinates: [LINE.coordinates, OTHER_LINE] },
  {
    type: 'MultiPolygon',
    coordinates: [POLYGON_WITH_HOLE.coordinates, createRectangle([5, 5, 6, 6]).coordinates],
  },
];

describe.each(['geopackage', 'kml', 'geojson', 'csv'])('GDAL reads from %s', (format) => {
  test.each(GEOMETRIES)('the same $type', async (geometry) => {
    const features = await writeAndListFeatures(format, {
      layers: [createGeometryLayer(geometry)],
    });

    expect(features.map((feature) => feature.geometry)).toEqual([geometry]);
  });
});

describe.each(['geopackage', 'kml', 'shapefile', 'geojson', 'csv'])(
  'GDAL reads from %s',
  (format) => {
    test('the altitudes of a line', async () => {
      const geometry = {
        type: 'LineString',
        coordinates: [
          [0, 0, -2.5],
          [1, 0, 800],
        ],
      };

      const [feature] = await writeAndListFeatures(format, {
        layers: [createGeometryLayer(geometry)],
      });

      expect(feature.geometry).toEqual(geometry);
    });

    test('a line that is longer than one slice', async () => {
      const coordinates = Array.from({ length: SLICE_VERTEX_COUNT + 1 }, (_, index) => [
        index / 128,
        1,
        index,
      ]);
      const geometry = { type: 'LineString', coordinates };

      const [feature] = await writeAndListFeatures(format, {
        layers: [createGeometryLayer(geometry)],
      });

      expect(feature.geometry).toEqual(geometry);
    });

    test('a point beyond 180° at its wrapped longitude', async () => {
      const layers = [createGeometryLayer(createPoint(181, 5))];

      const [feature] = await writeAndListFeatures(format, { layers });

      expect(feature.geometry).toEqual(createPoint(-179, 5));
    });
  },
);

describe.each(['geopackage', 'shapefile', 'geojson', 'csv'])('GDAL reads from %s', (format) => {
  async function readProperties(layer) {
    const [feature] = await writeAndListFeatures(format, { layers: [layer] });
    return feature.properties;
  }

  test.each([
    ['non-Latin text', NON_LATIN_TEXT],
    ['markup and quotes', MARKUP_TEXT],
    ['line breaks and control characters', 'a\nb\tc\u0001d'],
    ['leading zeros', '007'],
  ])('%s unchanged', async (_, text) => {
    expect(await readProperties(createRecordLayer({ Опора: text }))).toMatchObject({ Опора: text });
  });

  test('numbers of very different magnitudes in one column', async () => {
    const numbers = [0, -12.5, 0.1, 1e-7, -1.2345678e-20, 123456789012, 6.02e23];
    const layer = createDataLayer({
      fields: [{ name: 'height', type: 'number' }],
      features: numbers.map((value) => createTestFeature({ values: [value] })),
    });

    const features = await writeAndListFeatures(format, { layers: [layer] });

    expect(features.map(({ properties }) => properties.height)).toEqual(numbers);
  });

  test('the status, accuracy and creation time', async () => {
    const feature = createTestFeature({
      status: 'needs_description',
      accuracyM: 3.5,
      createdAtMs: START_TIME_MS,
    });

    const properties = await readProperties(
      createDataLayer({ hasMetadata: true, features: [feature] }),
    );

    expect(properties).toMatchObject({
      status: 'needs_description',
      accuracy_m: 3.5,
      created_at: expect.stringMatching(/^2027-01-10T09:00:00(\.000)?Z$/),
    });
  });

  test('both a field named Status and the status', async () => {
    const features = [createTestFeature({ values: ['Leaning'], status: 'complete' })];
    const layer = createRecordLayer({ Status: '' }, { hasMetadata: true, features });

    expect(await readProperties(layer)).toMatchObject({ Status: 'Leaning', status_2: 'complete' });
  });

  test('the length of a line', async () => {
    // One degree of a great circle of radius 6,371,008.8 m.
    expect((await readProperties(createGeometryLayer(LINE))).length_m).toBe(111_195.08);
  });

  test('the area of a polygon', async () => {
    const layer = createGeometryLayer(createRectangle([0, 0, 1, 1]));

    // GeographicLib's Planimeter gives 12,308,778,361 m².
    expect((await readProperties(layer)).area_ha).toBeCloseTo(1_230_877.8361, 3);
  });
});

describe.each(Object.keys(FILE_FORMATS))('writing %s', (format) => {
  const dataset = createDataset({ layers: [createGeometryLayer(createPoint(), createPoint())] });

  function createDestination() {
    const platform = createTestPlatform();
    const directory = platform.fileSystem.cacheDirectory;
    return { platform, directory, destination: { format, path: `${directory}/survey` } };
  }

  test('leaves only the result', async () => {
    const { platform, directory, destination } = createDestination();

    await writeDataset(platform, dataset, destination);

    expect(readdirSync(directory)).toEqual(['survey']);
  });

  test('leaves nothing when it is cancelled halfway', async () => {
    const { platform, directory, destination } = createDestination();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(writeDataset(platform, dataset, destination, options)).rejects.toMatchObject({
      failure: { code: 'cancelled' },
    });

    expect(readdirSync(directory)).toEqual([]);
  });

  test('reports progress from a fraction to 1', async () => {
    const { platform, destination } = createDestination();
    const fractions = [];

    await writeDataset(platform, dataset, destination, {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect([fractions[0] > 0 && fractions[0] < 1, fractions.at(-1)]).toEqual([true, 1]);
  });
});
