import { createFeatureContent } from '../../testing/factories.ts';
import { createTestProject, reopenStorage } from '../../testing/storage.ts';
import { getEntity } from './entity-store.ts';
import { listNewestFeatures } from './feature-queries.ts';
import { createFeature } from './features.ts';

test('reads a feature back after a restart', async () => {
  const { storage, pointLayer } = await createTestProject();
  const content = createFeatureContent({
    geometry: { type: 'Point', coordinates: [4.593808123456789, 51.188956, 12.5] },
    attributes: { [pointLayer.titleFieldId]: 'Łódź 東京' },
    accuracyM: 3.2,
    headingDeg: 0,
  });

  await createFeature(storage, pointLayer.id, content);

  expect(await listNewestFeatures(await reopenStorage(storage), pointLayer.id, 1)).toMatchObject([
    content,
  ]);
});

test("counts features and complete features in the layer's statistics", async () => {
  const { storage, pointLayer } = await createTestProject();
  const attributes = { [pointLayer.titleFieldId]: 'Pole 1' };

  await createFeature(storage, pointLayer.id, createFeatureContent({ attributes }));
  await createFeature(storage, pointLayer.id, createFeatureContent({ isFormSaved: false }));

  expect(getEntity(storage.store, 'layers', pointLayer.id).statistics).toMatchObject({
    featureCount: 2,
    completeCount: 1,
  });
});

test("moves the project's edit time", async () => {
  const { platform, storage, projectId, pointLayer } = await createTestProject();
  platform.clock.advance(60_000);

  await createFeature(storage, pointLayer.id, createFeatureContent());

  expect(getEntity(storage.store, 'projects', projectId).updatedAtMs).toBe(platform.clock.now());
});

test('rejects a point in a line layer', async () => {
  const { storage, lineLayer } = await createTestProject();

  await expect(createFeature(storage, lineLayer.id, createFeatureContent())).rejects.toThrow(
    'geometry must be a line, received Point',
  );
});
