import { createPoleProject, listPoleIndexes } from '../../testing/analysis.ts';
import { createPoint } from '../../testing/factories.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { countFeatures, listFeatureIds, readFeatureBounds } from './feature-list.ts';

test.each([
  [
    'a choice',
    ({ material, wood }) => ({ kind: 'equals', fieldId: material.id, value: wood.id }),
    [1, 2],
  ],
  ['an empty field', ({ height }) => ({ kind: 'equals', fieldId: height.id, value: null }), [3]],
  ['part of a text', ({ name }) => ({ kind: 'contains', fieldId: name.id, text: 'ECL' }), [2]],
  ['a range', ({ height }) => ({ kind: 'range', fieldId: height.id, min: 9, max: 12 }), [0, 2]],
  [
    'a minimum',
    ({ height }) => ({ kind: 'range', fieldId: height.id, min: 10, max: null }),
    [1, 2],
  ],
])('filters by %s', async (_, createCondition, expected) => {
  const project = await createPoleProject();

  expect(
    await listPoleIndexes(project, { filter: { values: [createCondition(project)] } }),
  ).toEqual(expected);
});

test.each([
  ['name', false, [2, 1, 0, 3]],
  ['name', true, [0, 1, 2, 3]],
  ['height', false, [0, 2, 1, 3]],
  ['material', false, [1, 2, 0, 3]],
])(
  'sorts by %s with isDescending %s, empty values last',
  async (fieldName, isDescending, expected) => {
    const project = await createPoleProject();

    expect(
      await listPoleIndexes(project, {
        sort: { by: 'field', field: project[fieldName], isDescending },
      }),
    ).toEqual(expected);
  },
);

test('counts the features with a value', async () => {
  const { storage, layerId, material, wood } = await createPoleProject();
  const values = [{ kind: 'equals', fieldId: material.id, value: wood.id }];

  expect(await countFeatures(storage, { layerId, values })).toBe(2);
});

test('sorts by distance', async () => {
  const sort = { by: 'distance', origin: [0.0021, 0], isDescending: false };

  expect(await listPoleIndexes(await createPoleProject(), { sort })).toEqual([3, 0, 1, 2]);
});

test('gives the count, ids and bounds of the features with a status', async () => {
  const { storage, layerId, featureIds } = await createPoleProject();
  const filter = { layerId, status: 'complete' };

  expect(await countFeatures(storage, filter)).toBe(3);
  expect(await listFeatureIds(storage, filter)).toEqual(featureIds.slice(0, 3));
  expect(await readFeatureBounds(storage, filter)).toEqual([0.001, 0, 0.004, 0]);
});

test.each([
  [[], null],
  [
    [-1, 1],
    [-1, 0, 1, 0],
  ],
  [
    [179, -179],
    [179, 0, 181, 0],
  ],
])('gives longitudes %j the bounds %j', async (longitudes, expected) => {
  const { storage, pointLayer } = await createTestProject();
  await createFeatures(
    storage,
    pointLayer.id,
    longitudes.map((longitude) => createPoint(longitude, 0)),
  );

  expect(await readFeatureBounds(storage, { layerId: pointLayer.id })).toEqual(expected);
});
