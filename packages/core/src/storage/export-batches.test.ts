import { createFeatureContent, createPoint } from '../../testing/factories.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { readExportBatches } from './export-batches.ts';
import { listLayerKeys } from './export-queries.ts';
import { createFeature } from './features.ts';

function createLine(vertexCount) {
  const coordinates = Array.from({ length: vertexCount }, (_, index) => [index / 1000, 0]);
  return { type: 'LineString', coordinates };
}

async function readBatches(storage, layer) {
  const keys = await listLayerKeys(storage, layer.id);
  return Array.fromAsync(readExportBatches(storage, layer, keys));
}

test('keeps the features in the order of their creation', async () => {
  const { storage, pointLayer } = await createTestProject();
  const points = [createPoint(100, 1), createPoint(-100, 1), createPoint(0, 1)];
  const ids = await createFeatures(storage, pointLayer.id, points);

  expect(await readBatches(storage, pointLayer)).toMatchObject([{ ids, geometries: points }]);
});

test('keeps all 17 digits of a number', async () => {
  const { storage, pointLayer } = await createTestProject();
  await createFeature(storage, pointLayer.id, createFeatureContent({ accuracyM: 0.1 + 0.2 }));

  const [batch] = await readBatches(storage, pointLayer);

  expect(batch.accuraciesM).toEqual([0.30000000000000004]);
});

test('gives a shape with very many vertices a batch of its own', async () => {
  const { storage, lineLayer } = await createTestProject();
  await createFeatures(storage, lineLayer.id, [2, 2, 12_000, 2].map(createLine));

  const batches = await readBatches(storage, lineLayer);

  expect(batches.map(({ ids }) => ids.length)).toEqual([2, 1, 1]);
});

test('shortens the batches of a layer with very many fields', async () => {
  const { storage, pointLayer } = await createTestProject();
  await createFeatures(storage, pointLayer.id, Array(21).fill(createPoint()));

  const batches = await readBatches(storage, { ...pointLayer, fields: Array(1000) });

  expect(batches.map(({ ids }) => ids.length)).toEqual([20, 1]);
});

test('gives a feature with a very long text a batch of its own', async () => {
  const { storage, pointLayer } = await createTestProject();
  const [field] = pointLayer.fields;
  for (const length of [1, 1, 500_000, 1]) {
    const attributes = { [field.id]: 'a'.repeat(length) };
    await createFeature(storage, pointLayer.id, createFeatureContent({ attributes }));
  }

  const batches = await readBatches(storage, pointLayer);

  expect(batches.map(({ ids }) => ids.length)).toEqual([2, 1, 1]);
});
