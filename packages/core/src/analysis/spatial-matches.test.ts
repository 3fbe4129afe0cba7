import { bufferPoles, createPoleProject, listPoleIndexes } from '../../testing/analysis.ts';
import { queryRows } from '../../testing/storage.ts';
import { findSpatialMatches } from './spatial-matches.ts';

test('lists the other features within a distance', async () => {
  const project = await createPoleProject();
  const condition = { kind: 'withinDistance', featureId: project.featureIds[0], distanceM: 112 };

  const featureKeys = await findSpatialMatches(project.storage, project.layerId, condition);

  expect(await listPoleIndexes(project, { filter: { featureKeys } })).toEqual([2, 3]);
});

test('lists the features inside a polygon', async () => {
  const project = await createPoleProject();
  const { storage, layerId, featureIds } = project;
  await bufferPoles(project, { featureIds: [featureIds[1]] });
  const [polygon] = await queryRows(storage, 'SELECT id FROM features WHERE area_m2 > 0');

  const featureKeys = await findSpatialMatches(storage, layerId, {
    kind: 'inside',
    featureId: polygon.id,
  });

  expect(await listPoleIndexes(project, { filter: { featureKeys } })).toEqual([1, 3]);
});
