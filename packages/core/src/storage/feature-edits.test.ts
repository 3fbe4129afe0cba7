import {
  createFormProject,
  createPointFeature,
  listStampedKeys,
  readFeature,
} from '../../testing/collection.ts';
import { createFeatureContent, createPoint, createRectangle } from '../../testing/factories.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { listFeaturesInBounds } from './feature-queries.ts';
import { createFeature } from './features.ts';

const SELF_INTERSECTING_POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [0, 0],
      [1, 1],
      [1, 0],
      [0, 1],
      [0, 0],
    ],
  ],
};

const INVALID_GEOMETRY = { failure: { code: 'invalidGeometry' } };

test('stamps only the attributes that differ', async () => {
  const { storage, layerId } = await createFormProject();
  const featureId = await createPointFeature(storage, layerId, { kept: 1, edited: 1, cleared: 1 });

  await updateFeature(storage, featureId, {
    geometry: createPoint(),
    attributes: { kept: 1, edited: 2 },
  });

  expect(await listStampedKeys(storage, 'features', featureId)).toEqual([
    'attribute:cleared',
    'attribute:edited',
  ]);
});

test('needs a description again once a required field is emptied', async () => {
  const { storage, pointLayer } = await createTestProject();
  const attributes = { [pointLayer.titleFieldId]: 'Pole 1' };
  const featureId = await createPointFeature(storage, pointLayer.id, attributes);

  await updateFeature(storage, featureId, { attributes: {} });

  expect((await readFeature(storage, featureId)).status).toBe('needs_description');
});

test('finds a moved feature at its new position', async () => {
  const { storage, layerId } = await createFormProject();
  const featureId = await createPointFeature(storage, layerId);

  await updateFeature(storage, featureId, { geometry: createPoint(20, 50) });

  const query = { layerIds: [layerId], bounds: [19.9, 49.9, 20.1, 50.1], limit: 9 };
  expect(await listFeaturesInBounds(storage, query)).toMatchObject([{ id: featureId }]);
});

test('drops the accuracy of a point that is moved by hand', async () => {
  const { storage, layerId } = await createFormProject();
  const featureId = await createFeature(storage, layerId, createFeatureContent({ accuracyM: 3 }));

  await updateFeature(storage, featureId, { geometry: createPoint(20, 50) });

  expect((await readFeature(storage, featureId)).accuracyM).toBeNull();
});

test('refuses to create a self-intersecting polygon', async () => {
  const { storage, polygonLayer } = await createTestProject();
  const content = createFeatureContent({ geometry: SELF_INTERSECTING_POLYGON });

  await expect(createFeature(storage, polygonLayer.id, content)).rejects.toMatchObject(
    INVALID_GEOMETRY,
  );
});

test('refuses to make a polygon self-intersecting', async () => {
  const { storage, polygonLayer } = await createTestProject();
  const [featureId] = await createFeatures(storage, polygonLayer.id, [
    createRectangle([0, 0, 1, 1]),
  ]);

  await expect(
    updateFeature(storage, featureId, { geometry: SELF_INTERSECTING_POLYGON }),
  ).rejects.toMatchObject(INVALID_GEOMETRY);
});

test('edits the attributes of an imported self-intersecting polygon', async () => {
  const { storage, polygonLayer } = await createTestProject();
  const [featureId] = await createFeatures(storage, polygonLayer.id, [SELF_INTERSECTING_POLYGON]);
  const changes = { geometry: SELF_INTERSECTING_POLYGON, attributes: { name: 'Pond' } };

  await updateFeature(storage, featureId, changes);

  expect(await readFeature(storage, featureId)).toMatchObject(changes);
});
