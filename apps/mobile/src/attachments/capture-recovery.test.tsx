import { beginCapture } from '@offline-mapper/core/collection/capture.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { createFix } from '@offline-mapper/core/testing/factories.ts';
import { screen } from '@testing-library/react-native';
import { createPhoneWithProject, launchApp, press } from '../../testing/render-app.tsx';

async function launchAfterLostCameraPoint() {
  const phone = await createPhoneWithProject();
  const layerId = phone.layers[0].id;
  const fix = createFix({ longitude: 4, latitude: 51 });
  await beginCapture(phone.storage, { kind: 'cameraPoint', layerId, fix, headingDeg: 90 });
  await launchApp(phone);
  return { listPoints: () => listNewestFeatures(phone.storage, layerId, 10) };
}

test('offers to save a Camera Point whose photo never arrived', async () => {
  const { listPoints } = await launchAfterLostCameraPoint();

  await press('Save point');

  await screen.findByText('Point saved');
  expect(await listPoints()).toMatchObject([
    { geometry: { coordinates: [4, 51] }, headingDeg: 90 },
  ]);
});

test('creates nothing when that offer is declined', async () => {
  const { listPoints } = await launchAfterLostCameraPoint();

  await press('Discard point');

  expect(await listPoints()).toEqual([]);
});
