import { LINE } from '../../../testing/datasets.ts';
import {
  createFeatureCollection,
  loadContent,
  loadLayer,
  readContent,
  readQuestion,
} from '../../../testing/imports.ts';

const FEATURE = '{"type":"Feature","geometry":{"type":"Point","coordinates":[4,51]}}';
const WEB_MERCATOR = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3857' } };

test('makes one layer for each geometry type', async () => {
  const { layers } = await loadContent(createFeatureCollection([{}, { geometry: LINE }, {}]));

  expect(layers).toMatchObject([
    { name: 'Wells (points)', featureCount: 2 },
    { name: 'Wells (lines)', featureCount: 1 },
  ]);
});

test('types columns by all their values', async () => {
  const { records } = await loadLayer(
    createFeatureCollection([
      { properties: { code: '12', mixed: 1, depth: 2, tags: ['a'] } },
      { properties: { mixed: 'deep', isDry: true } },
    ]),
  );

  expect(records).toEqual([
    { code: '12', mixed: '1', depth: 2, tags: '["a"]', isDry: null },
    { code: null, mixed: 'deep', depth: null, tags: null, isDry: 'true' },
  ]);
});

test('keeps every digit of a 64-bit id', async () => {
  const content = createFeatureCollection([{ properties: { osm: 0 } }]).replace(
    ':0',
    ':9007199254740993',
  );

  expect((await loadLayer(content)).records).toEqual([{ osm: '9007199254740993' }]);
});

test('reads NaN as an empty value', async () => {
  const content = createFeatureCollection([{ properties: { depth: 0, note: ':NaN' } }]).replace(
    ':0',
    ':NaN',
  );

  expect((await loadLayer(content)).records).toEqual([{ depth: null, note: ':NaN' }]);
});

test('leaves a long fraction alone in a feature with NaN', async () => {
  const properties = { depth: 0, ratio: 0.12345678901234568 };
  const content = createFeatureCollection([{ properties }]).replace(':0,', ': NaN,');

  expect((await loadLayer(content)).records).toEqual([{ ...properties, depth: null }]);
});

test('reads coordinates that are quoted', async () => {
  const content = createFeatureCollection([
    { geometry: { type: 'Point', coordinates: ['4.5', '51'] } },
  ]);

  expect((await loadLayer(content)).geometries).toEqual([
    { type: 'Point', coordinates: [4.5, 51] },
  ]);
});

test("keeps another program's layer, status and length_m as fields", async () => {
  const properties = { layer: 'bridge', status: 'complete', length_m: 7 };

  expect(
    (await loadLayer(createFeatureCollection([{ geometry: LINE, properties }]))).records,
  ).toEqual([properties]);
});

test("keeps a database's status and times as fields", async () => {
  const times = { created_at: '2024-01-01T00:00:00Z', updated_at: '2024-01-02T00:00:00Z' };
  const records = ['complete', 'pending'].map((status) => ({ status, ...times }));

  const layer = await loadLayer(
    createFeatureCollection(records.map((properties) => ({ properties }))),
  );

  expect(layer.records).toEqual(records);
});

test('is not misled by braces and quotes in text that spans chunks', async () => {
  const properties = { note: '}"\\{ "features": [{'.repeat(100) };

  const { records } = await loadLayer(createFeatureCollection(Array(200).fill({ properties })));

  expect(records).toEqual(Array(200).fill(properties));
});

test.each([
  ['a feature', FEATURE, 1],
  ['a bare geometry', '{"type":"Point","coordinates":[4,51]}', 1],
  ['one feature on each line', `${FEATURE}\n${FEATURE}\n`, 2],
  [
    'members after the features',
    `{"features":[${FEATURE}],"meta":{"a":1},"type":"FeatureCollection"}`,
    1,
  ],
])('reads %s', async (_, content, featureCount) => {
  expect(await loadLayer(content)).toMatchObject({ featureCount });
});

test('reprojects from the declared crs', async () => {
  const geometry = { type: 'Point', coordinates: [111319.490793, 0] };

  const layer = await loadLayer(createFeatureCollection([{ geometry }], { crs: WEB_MERCATOR }));

  expect(layer.geometries[0].coordinates).toEqual([expect.closeTo(1, 8), expect.closeTo(0, 8)]);
});

test('asks about a crs that follows the features', async () => {
  const content = `{"type":"FeatureCollection","features":[${FEATURE}],"crs":${JSON.stringify(WEB_MERCATOR)}}`;

  expect(await readQuestion(content)).toMatchObject({ kind: 'sourceCrs' });
});

test('closes an open ring', async () => {
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
      ],
    ],
  };

  const layer = await loadLayer(createFeatureCollection([{ geometry }]));

  expect(layer.geometries[0].coordinates).toEqual([
    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 0],
    ],
  ]);
});

test('counts features without a usable geometry', async () => {
  const features = [
    {},
    { geometry: null },
    { geometry: { type: 'LineString', coordinates: [[1, 2]] } },
  ];

  expect((await loadContent(createFeatureCollection(features))).skipped).toEqual([
    { reason: 'noGeometry', count: 1 },
    { reason: 'invalidGeometry', count: 1 },
  ]);
});

test('refuses a shape with too many vertices', async () => {
  const geometry = { type: 'LineString', coordinates: Array(1_000_001).fill([0, 0]) };

  await expect(readContent(createFeatureCollection([{ geometry }]))).rejects.toMatchObject({
    failure: { code: 'importLimitExceeded', limit: 'vertexCount' },
  });
});
