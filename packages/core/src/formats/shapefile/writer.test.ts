import { unzipSync } from 'fflate';
import {
  createDataLayer,
  createDataTrack,
  createGeometryLayer,
  createRecordLayer,
  createSingleBatchLayer,
  createTestFeature,
  LINE,
  POLYGON_WITH_HOLE,
  TRACK_SEGMENTS,
  writeAndListFeatures,
  writeAndReadWithGdal,
  writeTestFile,
} from '../../../testing/datasets.ts';
import { createPoint, createRectangle } from '../../../testing/factories.ts';

const reverseRings = (rings) => rings.map((ring) => ring.toReversed());

async function readGeometries(...geometries) {
  const layers = [createGeometryLayer(...geometries)];
  return (await writeAndListFeatures('shapefile', { layers })).map(({ geometry }) => geometry);
}

async function readProperties(...layers) {
  return (await writeAndListFeatures('shapefile', { layers })).map(({ properties }) => properties);
}

test('writes one set for each geometry type that has features', async () => {
  const emptyLayer = createDataLayer({ geometryType: 'polygon', features: [] });
  const layers = [createDataLayer(), createDataLayer(), createGeometryLayer(LINE), emptyLayer];

  const { bytes } = await writeTestFile('shapefile', { name: '../Line 4', layers });

  expect(Object.keys(unzipSync(bytes))).toEqual(
    ['points', 'lines'].flatMap((type) =>
      ['dbf', 'shp', 'shx', 'prj', 'cpg'].map((extension) => `Line_4_${type}.${extension}`),
    ),
  );
});

test('declares WGS84', async () => {
  const { Survey_points } = await writeAndReadWithGdal('shapefile', {
    layers: [createDataLayer()],
  });

  expect(Survey_points.epsgCode).toBe(4326);
});

test('merges layers into one table with a layer column', async () => {
  const poles = createRecordLayer({ Name: 'P1', Height: 12 });
  const trees = createRecordLayer({ Height: 'tall', Name: 'Oak' }, { name: 'Trees' });

  expect(await readProperties(poles, trees)).toEqual([
    { layer: 'Poles', Name: 'P1', Height: 12, Height_2: null },
    { layer: 'Trees', Name: 'Oak', Height: null, Height_2: 'tall' },
  ]);
});

test('cuts field names to 10 bytes and keeps them distinct', async () => {
  const layer = createRecordLayer({
    'Высота опоры': 1,
    'Высота провода': 2,
    電柱の高さ: 3,
    Layer: 4,
  });

  expect(await readProperties(layer)).toEqual([
    { layer: 'Poles', Высот: 1, Высо_2: 2, 電柱の: 3, Layer_2: 4 },
  ]);
});

test('cuts a long value on a character boundary', async () => {
  const [properties] = await readProperties(
    createRecordLayer({ Notes: '東'.repeat(100), Next: 'x' }),
  );

  expect(properties).toMatchObject({ Notes: '東'.repeat(84), Next: 'x' });
});

test('keeps a date and an empty date', async () => {
  const features = ['2026-12-31', null].map((date) => createTestFeature({ values: [date] }));
  const layer = createDataLayer({ fields: [{ name: 'Checked', type: 'date' }], features });

  expect((await readProperties(layer)).map(({ Checked }) => Checked)).toEqual(['2026-12-31', null]);
});

test('writes the first 255 columns of a wider table', async () => {
  const record = Object.fromEntries(
    Array.from({ length: 300 }, (_, index) => [`f${index}`, index]),
  );

  const [properties] = await readProperties(createRecordLayer(record));

  expect(Object.keys(properties)).toHaveLength(255);
});

test('writes shells clockwise and holes counterclockwise', async () => {
  const [geometry] = await readGeometries(POLYGON_WITH_HOLE);

  expect(geometry).toEqual({
    type: 'Polygon',
    coordinates: reverseRings(POLYGON_WITH_HOLE.coordinates),
  });
});

test('keeps the parts of a polygon', async () => {
  const coordinates = [POLYGON_WITH_HOLE, createRectangle([5, 5, 6, 6])].map((polygon) =>
    reverseRings(polygon.coordinates),
  );

  expect(await readGeometries({ type: 'MultiPolygon', coordinates })).toEqual([
    { type: 'MultiPolygon', coordinates },
  ]);
});

test('writes single points as MultiPoints when their layer has one', async () => {
  const multiPoint = { type: 'MultiPoint', coordinates: LINE.coordinates };

  expect(await readGeometries(createPoint(3, 4), multiPoint)).toEqual([
    { type: 'MultiPoint', coordinates: [[3, 4]] },
    multiPoint,
  ]);
});

test('writes 0 for a missing altitude beside a point that has one', async () => {
  const geometries = await readGeometries(createPoint(1, 2), {
    type: 'Point',
    coordinates: [3, 4, 5],
  });

  expect(geometries.map(({ coordinates }) => coordinates)).toEqual([
    [1, 2, 0],
    [3, 4, 5],
  ]);
});

test('writes a track as a line with its segments, start and end', async () => {
  const [feature] = await writeAndListFeatures('shapefile', { tracks: [createDataTrack()] });

  expect(feature).toMatchObject({
    geometry: { coordinates: TRACK_SEGMENTS },
    properties: {
      layer: 'tracks',
      name: 'Morning',
      started_at: '2027-01-10T09:00:00.000Z',
      ended_at: '2027-01-10T09:00:03.000Z',
    },
  });
});

test('pads earlier records to the width of a later one', async () => {
  const records = [
    ['é', 1],
    ['Béton armé', -12.5],
  ];
  const layer = createDataLayer({
    fields: [
      { name: 'material', type: 'text' },
      { name: 'height', type: 'number' },
    ],
    features: records.map((values) => createTestFeature({ values })),
  });

  const features = await writeAndListFeatures('shapefile', { layers: [layer] });

  expect(features.map(({ properties }) => [properties.material, properties.height])).toEqual(
    records,
  );
});

describe('in a batch of several records', () => {
  async function readColumns(...columns) {
    const fields = columns.map((values, index) => ({
      name: `f${index}`,
      type: typeof values[0] === 'number' ? 'number' : 'text',
    }));
    const features = columns[0].map((_, index) =>
      createTestFeature({ values: columns.map((values) => values[index]) }),
    );
    const records = await readProperties(createSingleBatchLayer({ fields, features }));
    return fields.map(({ name }) => records.map((record) => record[name]));
  }

  test('repeats the cells that are the same throughout', async () => {
    const columns = [['a', 'bb', 'c'], Array(3).fill('Wood'), [1, null, -2.25], Array(3).fill(7)];

    expect(await readColumns(...columns)).toEqual(columns);
  });

  test('aligns text of different sizes in UTF-8', async () => {
    const columns = [
      ['é', null, '東京 🌲', 'x'],
      [1, 2, 3, 4],
    ];

    expect(await readColumns(...columns)).toEqual(columns);
  });

  test('keeps the cells after a text that has a NUL', async () => {
    const [texts] = await readColumns(['é\0a', 'b', 'ü']);

    expect(texts.slice(1)).toEqual(['b', 'ü']);
  });
});
