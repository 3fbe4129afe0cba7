import { beginCapture } from '@offline-mapper/core/collection/capture.ts';
import { createAttachmentSource } from '@offline-mapper/core/testing/collection.ts';
import { createFix } from '@offline-mapper/core/testing/factories.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { listPoleAttachments, listPoles } from '../../../../testing/describe-features.tsx';
import {
  createPhoneWithProject,
  emitFix,
  launchApp,
  openProject,
  press,
} from '../../../../testing/render-app.tsx';

describe('Camera Point', () => {
  async function openSurveyWithFix() {
    const phone = await createPhoneWithProject();
    await openProject(phone);
    await emitFix(phone, { longitude: 4.5, latitude: 51.2 });
    phone.services.camera.capture.mockResolvedValue(createAttachmentSource());
    return phone;
  }

  async function capturePoint() {
    await press('Camera');
    await screen.findByText('Photo point saved');
  }

  test('stores the fix and the heading', async () => {
    const phone = await openSurveyWithFix();
    await act(async () => phone.device.emitHeading(135));

    await capturePoint();

    expect(await listPoles(phone)).toMatchObject([
      { geometry: { coordinates: [4.5, 51.2] }, headingDeg: 135, status: 'needs_description' },
    ]);
  });

  test('stores no heading without a compass', async () => {
    const phone = await openSurveyWithFix();

    await capturePoint();

    expect(await listPoles(phone)).toMatchObject([{ headingDeg: null }]);
  });

  test('opens the form, with the photo, from its toast', async () => {
    await openSurveyWithFix();
    await capturePoint();

    await press('Edit');

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  test('creates nothing when the camera is cancelled', async () => {
    const phone = await openSurveyWithFix();
    phone.services.camera.capture.mockResolvedValue(null);

    await press('Camera');

    await waitFor(() => expect(phone.services.camera.capture).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Camera', busy: false });
    expect(await listPoles(phone)).toEqual([]);
  });

  test('explains a denied camera', async () => {
    const phone = await openSurveyWithFix();
    phone.services.camera.permission.status = 'denied';

    await press('Camera');

    expect(await screen.findByText('Camera needed')).toBeOnTheScreen();
  });

  test('keeps the photo for another attempt when the disk is full', async () => {
    const phone = await openSurveyWithFix();
    phone.services.camera.capture.mockImplementation(async () => {
      phone.platform.faults.isDiskFull = true;
      return createAttachmentSource();
    });
    await press('Camera');
    await screen.findByText('Photo not saved');
    phone.platform.faults.isDiskFull = false;

    await press('Try again');

    await screen.findByText('Photo point saved');
    expect(await listPoleAttachments(phone)).toMatchObject([{ kind: 'photo' }]);
  });
});

describe('after the app was killed behind the camera', () => {
  async function relaunchApp(pendingResults) {
    const phone = await createPhoneWithProject();
    const layerId = phone.layers[0].id;
    const fix = createFix({ longitude: 4, latitude: 51 });
    await beginCapture(phone.storage, { kind: 'cameraPoint', layerId, fix, headingDeg: 90 });
    phone.services.camera.takePendingResults.mockResolvedValue(pendingResults);
    await launchApp(phone);
    return phone;
  }

  test('leads to the recovered point', async () => {
    await relaunchApp([createAttachmentSource()]);

    await press('Open project');

    expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  });

  test('offers to save a point whose photo never arrived', async () => {
    const phone = await relaunchApp([]);

    await press('Save point');

    await screen.findByText('Point saved');
    expect(await listPoles(phone)).toMatchObject([
      { geometry: { coordinates: [4, 51] }, headingDeg: 90 },
    ]);
  });

  test('creates nothing when that offer is declined', async () => {
    const phone = await relaunchApp([]);

    await press('Discard point');

    expect(await listPoles(phone)).toEqual([]);
  });
});
