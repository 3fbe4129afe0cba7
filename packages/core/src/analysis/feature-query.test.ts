import { createPoleProject } from '../../testing/analysis.ts';
import { setFeatureValues } from '../../testing/bulk-edits.ts';
import { NEWEST_FIRST, readFeatureGeometries } from '../storage/feature-list.ts';
import {
  changeQueryLayer,
  createFeatureQuery,
  extendFeatureList,
  loadFeatureList,
  setValueCondition,
} from './feature-query.ts';

const createEquals = (fieldId, value) => ({ kind: 'equals', fieldId, value });

test('a condition replaces the previous one on its field only', () => {
  const values = [createEquals('crop', 'wheat'), createEquals('soil', 'clay')];

  const query = setValueCondition(
    { ...createFeatureQuery('a'), values },
    createEquals('crop', null),
  );

  expect(query.values).toEqual([createEquals('soil', 'clay'), createEquals('crop', null)]);
});

test('another layer resets a sort by field', () => {
  const sort = { by: 'field', field: { id: 'crop' }, isDescending: false };

  expect(changeQueryLayer({ ...createFeatureQuery('a'), sort }, 'b').sort).toEqual(NEWEST_FIRST);
});

test('counts every match but loads only rowCount rows', async () => {
  const { storage, layerId } = await createPoleProject();

  const list = await loadFeatureList(storage, createFeatureQuery(layerId), 3);

  expect([list.totalCount, list.features.length]).toEqual([4, 3]);
});

test.each([
  [NEWEST_FIRST, [3, 2, 1]],
  [{ by: 'added', isDescending: false }, [0, 1, 2]],
  [{ by: 'distance', origin: [0.0021, 0], isDescending: false }, [3, 0, 1]],
])('appends the next page in the order %j', async (sort, expected) => {
  const { storage, layerId, featureIds } = await createPoleProject();
  const list = await loadFeatureList(storage, { ...createFeatureQuery(layerId), sort }, 1);

  const { features } = await extendFeatureList(storage, list, 2);

  expect(features.map(({ id }) => featureIds.indexOf(id))).toEqual(expected);
});

test('repeats no row when an edit between two pages changes the order', async () => {
  const { storage, layerId, featureIds, height } = await createPoleProject();
  const sort = { by: 'field', field: height, isDescending: false };
  const list = await loadFeatureList(storage, { ...createFeatureQuery(layerId), sort }, 2);
  await setFeatureValues(storage, { layerId, featureIds: [featureIds[3]] }, height.id, 1);

  const { features } = await extendFeatureList(storage, list, 2);

  expect(features.map(({ id }) => featureIds.indexOf(id))).toEqual([0, 2, 1, 3]);
});

test('combines a spatial condition with the status', async () => {
  const { storage, layerId, featureIds } = await createPoleProject();
  // The poles at 0.002° and 0.004° are 111 m away, and only the second is complete.
  const condition = { kind: 'withinDistance', featureId: featureIds[0], distanceM: 120 };
  const query = { ...createFeatureQuery(layerId), status: 'complete', spatial: { condition } };

  const { features } = await loadFeatureList(storage, query, 10);

  expect(features.map(({ id }) => id)).toEqual([featureIds[2]]);
});

test('reads no geometries above maxVertexCount', async () => {
  const { storage, layerId } = await createPoleProject();

  expect(await readFeatureGeometries(storage, { layerId }, 3)).toBeNull();
});
