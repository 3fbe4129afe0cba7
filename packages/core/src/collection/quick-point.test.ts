import { createFormProject, readFeature } from '../../testing/collection.ts';
import { createFix } from '../../testing/factories.ts';
import { createQuickPoint, getFeaturePosition } from './quick-point.ts';

test('stores a point at the fix that needs a description', async () => {
  const { storage, layerId } = await createFormProject();

  const featureId = await createQuickPoint(storage, layerId, createFix({ accuracyM: 3 }));

  expect(await readFeature(storage, featureId)).toMatchObject({
    geometry: { type: 'Point', coordinates: [10, 47.5] },
    status: 'needs_description',
    accuracyM: 3,
  });
});

test('keeps a height above sea level as Z', () => {
  const fix = createFix({ altitude: { heightM: 812, reference: 'seaLevel' } });

  expect(getFeaturePosition(fix)).toEqual([10, 47.5, 812]);
});

test('leaves an ellipsoidal height out', () => {
  const fix = createFix({ altitude: { heightM: 860, reference: 'ellipsoid' } });

  expect(getFeaturePosition(fix)).toEqual([10, 47.5]);
});
