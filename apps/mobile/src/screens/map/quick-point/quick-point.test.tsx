import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  openProject,
  press,
} from '../../../../testing/render-app.tsx';

async function openSurvey() {
  const phone = await createPhoneWithProject();
  await openProject(phone);
  return phone;
}

const listPoints = ({ storage, layers }) => listNewestFeatures(storage, layers[0].id, 10);

async function waitForFreshFix(phone) {
  await emitFix(phone, { longitude: 1, latitude: 1 });
  phone.platform.clock.advance(5000);
  await press('Quick Point');
  await screen.findByText('Waiting for GPS…');
}

async function failToSavePoint(phone) {
  await emitFix(phone, { longitude: 1, latitude: 1 });
  phone.platform.faults.isDiskFull = true;
  await press('Quick Point');
  await screen.findByText('Point not saved');
}

test('stores the fix with its accuracy, as needing a description', async () => {
  const phone = await openSurvey();
  await emitFix(phone, { longitude: 4.5955, latitude: 51.19175, accuracyM: 3 });

  await press('Quick Point');

  await screen.findByText('Point saved');
  expect(await listPoints(phone)).toMatchObject([
    { geometry: { coordinates: [4.5955, 51.19175] }, accuracyM: 3, status: 'needs_description' },
  ]);
});

test('draws the new point', async () => {
  const phone = await openSurvey();
  await emitFix(phone);

  await press('Quick Point');

  await waitFor(() => expect(getMapFeatures('features')).toHaveLength(1));
});

test('confirms with haptic feedback', async () => {
  const phone = await openSurvey();
  await emitFix(phone);

  await press('Quick Point');

  await waitFor(() => expect(phone.services.device.playHaptic).toHaveBeenCalledWith('success'));
});

test('warns about poor accuracy', async () => {
  const phone = await openSurvey();
  await emitFix(phone, { accuracyM: 40 });

  await press('Quick Point');

  expect(await screen.findByText('Saved with poor accuracy')).toBeOnTheScreen();
});

test('waits for the next fix when the last one is 5 seconds old', async () => {
  const phone = await openSurvey();
  await waitForFreshFix(phone);

  await emitFix(phone, { longitude: 2, latitude: 2 });

  await screen.findByText('Point saved');
  expect(await listPoints(phone)).toMatchObject([{ geometry: { coordinates: [2, 2] } }]);
});

test('stores nothing after the wait is cancelled', async () => {
  const phone = await openSurvey();
  await waitForFreshFix(phone);

  await press('Cancel');
  await emitFix(phone);

  expect(await listPoints(phone)).toEqual([]);
});

test('goes on waiting when another toast appears', async () => {
  const phone = await openSurvey();
  await waitForFreshFix(phone);
  await press('Track', 'Stop');
  await screen.findByText('Track saved without points');

  await emitFix(phone);

  expect(await screen.findByText('Point saved')).toBeOnTheScreen();
});

test('stores nothing where the user has walked with the screen locked', async () => {
  const phone = await openSurvey();
  await waitForFreshFix(phone);

  await act(async () => phone.device.setForeground(false));
  await act(async () => phone.device.setForeground(true));
  await emitFix(phone);

  expect(await listPoints(phone)).toEqual([]);
});

test('stores one point for a double tap', async () => {
  const phone = await openSurvey();
  await emitFix(phone);

  await press('Quick Point', 'Quick Point');

  await screen.findByText('Point saved');
  expect(await listPoints(phone)).toHaveLength(1);
});

test('uses live fixes when the device clock is a minute ahead of GPS time', async () => {
  const phone = await openSurvey();
  const { clock } = phone.platform;
  await emitFix(phone, { timestampMs: clock.now() - 60_000 });
  clock.advance(1000);
  await emitFix(phone, { timestampMs: clock.now() - 60_000 });

  await press('Quick Point');

  expect(await screen.findByText('Point saved')).toBeOnTheScreen();
});

test('never reports success when the write fails', async () => {
  const phone = await openSurvey();

  await failToSavePoint(phone);

  expect(screen.queryByText('Point saved')).toBeNull();
});

test('retries a failed write with the original fix', async () => {
  const phone = await openSurvey();
  await failToSavePoint(phone);
  phone.platform.faults.isDiskFull = false;
  await emitFix(phone, { longitude: 2, latitude: 2 });

  await press('Try again');

  await screen.findByText('Point saved');
  expect(await listPoints(phone)).toMatchObject([{ geometry: { coordinates: [1, 1] } }]);
});

test.each([
  ['denied', /Location access is off/],
  ['approximate', /Precise location is off/],
  ['switchedOff', /Location is switched off/],
])('explains that location is %s', async (access, expectedText) => {
  const phone = await openSurvey();
  phone.device.locationAccess = access;

  await press('Quick Point');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('links "Location needed" to the settings', async () => {
  const phone = await openSurvey();
  phone.device.locationAccess = 'switchedOff';

  await press('Quick Point', 'Open Settings');

  expect(phone.services.location.openSettings).toHaveBeenCalledWith('switchedOff');
});

test('takes its toast along when the map closes at once', async () => {
  const phone = await openSurvey();
  await emitFix(phone);
  await press('Quick Point');
  await screen.findByText('Point saved');

  await press('Back');

  expect(screen.queryByText('Point saved')).toBeNull();
});

test('offers no Edit for a save that finishes after the map has closed', async () => {
  const phone = await openSurvey();
  await emitFix(phone);
  let releaseDatabase;
  void phone.storage.database.read(() => new Promise((resolve) => (releaseDatabase = resolve)));
  await press('Quick Point', 'Back');

  await act(async () => releaseDatabase());

  await screen.findByText('Point saved');
  expect(screen.queryByText('Edit')).toBeNull();
});
