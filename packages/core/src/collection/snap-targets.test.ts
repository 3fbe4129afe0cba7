import { createPoint } from '../../testing/factories.ts';
import { createLine } from '../../testing/shapes.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { loadSnapTargets } from './snap-targets.ts';

const bounds = [0, 0, 5, 5];

test('loads the geometries within the bounds', async () => {
  const { storage, pointLayer } = await createTestProject();
  await createFeatures(storage, pointLayer.id, [createPoint(1, 1), createPoint(9, 9)]);

  const targets = await loadSnapTargets(storage, { layerIds: [pointLayer.id], bounds });

  expect(targets).toEqual([createPoint(1, 1)]);
});

test('leaves out the feature being edited', async () => {
  const { storage, pointLayer } = await createTestProject();
  const [excludedFeatureId] = await createFeatures(storage, pointLayer.id, [
    createPoint(1, 1),
    createPoint(2, 2),
  ]);

  const targets = await loadSnapTargets(storage, {
    layerIds: [pointLayer.id],
    bounds,
    excludedFeatureId,
  });

  expect(targets).toEqual([createPoint(2, 2)]);
});

test('keeps only the part of a long line that is around the bounds', async () => {
  const { storage, lineLayer } = await createTestProject();
  await createFeatures(storage, lineLayer.id, [createLine('1 1, 6 1, 7 2, 8 1, 9 2')]);

  const targets = await loadSnapTargets(storage, { layerIds: [lineLayer.id], bounds });

  expect(targets).toEqual([createLine('1 1, 6 1, 9 2')]);
});
