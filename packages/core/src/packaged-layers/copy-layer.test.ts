import { HYDRANT_GEOMETRY, openTestPackage } from '../../testing/packaged-layers.ts';
import { getFeatureTitle } from '../model/feature.ts';
import { listNewestFeatures } from '../storage/feature-queries.ts';
import { listLayers } from '../storage/layers.ts';
import { copyPackagedLayer } from './copy-layer.ts';

test('adds a layer with the same fields, values and geometries', async () => {
  const { storage, projectId, packagedLayer } = await openTestPackage();

  await copyPackagedLayer(storage, packagedLayer, projectId);

  const layer = listLayers(storage, projectId).find(({ name }) => name === 'Hydrants');
  const [, feature] = await listNewestFeatures(storage, layer.id, 10);
  expect(layer.fields).toMatchObject([{ label: 'Name' }, { label: 'Flow', type: 'number' }]);
  expect(getFeatureTitle(layer, feature.attributes)).toBe('Mill Lane');
  expect(feature).toMatchObject({
    geometry: HYDRANT_GEOMETRY,
    attributes: { [layer.fields[1].id]: 1200 },
  });
});

test('refuses a layer of a protected map', async () => {
  const { storage, projectId, packagedLayer } = await openTestPackage({ isProtected: true });

  await expect(copyPackagedLayer(storage, packagedLayer, projectId)).rejects.toMatchObject({
    failure: { code: 'invalidInput' },
  });
});

test('refuses a layer of a closed map', async () => {
  const { storage, projectId, packagedLayer, handle } = await openTestPackage();
  await handle.release();

  await expect(copyPackagedLayer(storage, packagedLayer, projectId)).rejects.toMatchObject({
    failure: { code: 'notFound' },
  });
});
