import {
  createDataLayer,
  createGeometryLayer,
  createTestFeature,
  LINE,
  POLYGON_WITH_HOLE,
  writeTestFile,
} from '../../../testing/datasets.ts';

async function readFeatures(...layers) {
  return JSON.parse((await writeTestFile('geojson', { layers })).text).features;
}

test('writes an empty collection for a layer without features', async () => {
  expect(await readFeatures(createDataLayer({ features: [] }))).toEqual([]);
});

test('names the layer of each feature', async () => {
  const features = await readFeatures(createDataLayer(), createDataLayer({ name: 'Trees' }));

  expect(features.map(({ properties }) => properties.layer)).toEqual(['Poles', 'Trees']);
});

test('follows the right-hand rule', async () => {
  const coordinates = POLYGON_WITH_HOLE.coordinates.map((ring) => ring.toReversed());

  const [feature] = await readFeatures(createGeometryLayer({ type: 'Polygon', coordinates }));

  expect(feature.geometry).toEqual(POLYGON_WITH_HOLE);
});

test('cuts a line at the antimeridian', async () => {
  const [feature] = await readFeatures(
    createGeometryLayer({
      ...LINE,
      coordinates: [
        [179, 0],
        [181, 0],
      ],
    }),
  );

  expect(feature.geometry.coordinates).toEqual([
    [
      [179, 0],
      [180, 0],
    ],
    [
      [-180, 0],
      [-179, 0],
    ],
  ]);
});

test('keeps a field named __proto__', async () => {
  const layer = createDataLayer({
    fields: [{ name: '__proto__', type: 'text' }],
    features: [createTestFeature({ values: ['x'] })],
  });

  const [feature] = await readFeatures(layer);

  expect(Object.entries(feature.properties)).toContainEqual(['__proto__', 'x']);
});
