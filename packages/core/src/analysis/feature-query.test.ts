import { createPoleProject } from '../../testing/analysis.ts';
import { NEWEST_FIRST, readFeatureGeometries } from '../storage/feature-list.ts';
import {
  changeQueryLayer,
  createFeatureQuery,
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
