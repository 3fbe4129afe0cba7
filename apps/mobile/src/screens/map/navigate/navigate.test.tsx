import { createFeature, setFeatureDeleted } from '@offline-mapper/core/storage/features.ts';
import { setLandmarkPinned } from '@offline-mapper/core/storage/landmarks.ts';
import { createFeatureContent, createPoint } from '@offline-mapper/core/testing/factories.ts';
import { updateFeature } from '@offline-mapper/core/testing/update-feature.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  openProject,
  panMap,
  press,
  pressMap,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

/** The poles stand on the equator, 0.001° or 111 m apart, east of this position. */
const ORIGIN = { longitude: 1, latitude: 0 };
const AT_FIRST_POLE = { longitude: 1.00099, latitude: 0 };

async function createPhoneWithPoles(poleCount) {
  const phone = await createPhoneWithProject();
  const [layer] = phone.layers;
  const poleIds = [];
  for (let number = 1; number <= poleCount; number++) {
    const content = createFeatureContent({
      geometry: createPoint(1 + number / 1000, 0),
      attributes: { [layer.titleFieldId]: `Pole ${number}` },
      isFormSaved: false,
    });
    poleIds.push(await createFeature(phone.storage, layer.id, content));
  }
  return { ...phone, poleIds };
}

async function openFirstPole(poleCount = 3) {
  const phone = await createPhoneWithPoles(poleCount);
  await openProject(phone);
  await panMap({ center: [1.001, 0], zoom: 17 });
  await pressMap([1.001, 0]);
  return phone;
}

async function navigateToFirstPole(poleCount = 3) {
  const phone = await openFirstPole(poleCount);
  await press('Navigate');
  await screen.findByRole('heading', { name: 'To Pole 1' });
  return phone;
}

describe('guidance', () => {
  test('waits for a fix', async () => {
    await navigateToFirstPole();

    expect(screen.getByText(/^Waiting for GPS/)).toBeVisible();
  });

  test('shows the distance and the true bearing', async () => {
    const phone = await navigateToFirstPole();

    await emitFix(phone, ORIGIN);

    expect(screen.getByText('111 m')).toBeVisible();
    expect(screen.getByText('90° E')).toBeVisible();
  });

  test('draws the line to the target in a valid style', async () => {
    const phone = await navigateToFirstPole();

    await emitFix(phone, ORIGIN);

    expect(getMapFeatures('guidance')[0].geometry.coordinates).toEqual([
      [1, 0],
      [1.001, 0],
    ]);
    expect(validateMapStyle()).toEqual([]);
  });

  test('turns the arrow with the compass', async () => {
    const phone = await navigateToFirstPole();
    await emitFix(phone, ORIGIN);

    await act(async () => phone.device.emitHeading(180));

    expect(screen.getByLabelText('Target at 9 o’clock')).toBeVisible();
  });

  test('uses the course without a compass', async () => {
    const phone = await navigateToFirstPole();

    await emitFix(phone, { ...ORIGIN, courseDeg: 0, speedMps: 1.4 });

    expect(screen.getByLabelText('Target at 3 o’clock')).toBeVisible();
  });

  test('keeps the screen awake until it stops', async () => {
    const { services } = await navigateToFirstPole();
    const releaseScreen = services.device.keepScreenAwake.mock.results[0].value;
    expect(releaseScreen).not.toHaveBeenCalled();

    await press('Stop');

    expect(releaseScreen).toHaveBeenCalled();
  });

  test('leaves the camera where the user has moved it', async () => {
    const phone = await navigateToFirstPole();
    await emitFix(phone, ORIGIN);
    await panMap({ center: [20, 20], zoom: 12 });

    await emitFix(phone, { longitude: 1.0002, latitude: 0 });

    await waitFor(() => expect(getMapFeatures('features')).toEqual([]));
  });

  test('goes on after a Quick Point', async () => {
    const phone = await navigateToFirstPole();
    await emitFix(phone, ORIGIN);

    await press('Quick Point');

    expect(await screen.findByText('Points · 0 of 4 complete')).toBeVisible();
  });

  test('says when the target is deleted', async () => {
    const { storage, poleIds } = await navigateToFirstPole();

    await act(() => setFeatureDeleted(storage, poleIds[0], true));

    expect(await screen.findByText('This feature was deleted.')).toBeVisible();
  });
});

describe('a round', () => {
  test('signals arrival once', async () => {
    const phone = await navigateToFirstPole();

    for (const fix of [AT_FIRST_POLE, ORIGIN, AT_FIRST_POLE]) await emitFix(phone, fix);

    expect(screen.getByText('You have arrived')).toBeVisible();
    const haptics = phone.services.device.playHaptic.mock.calls.flat();
    expect(haptics.filter((kind) => kind === 'success')).toHaveLength(1);
  });

  test('goes on to the nearest feature after the form is saved', async () => {
    const phone = await navigateToFirstPole();
    await emitFix(phone, AT_FIRST_POLE);

    await press('Fill in form', 'Save', 'Next nearest');

    await screen.findByRole('heading', { name: 'To Pole 2' });
    expect(screen.getByText('Points · 1 of 3 complete')).toBeVisible();
  });

  test('does not return to a skipped feature', async () => {
    const phone = await navigateToFirstPole();
    await emitFix(phone, ORIGIN);
    await press('Next nearest');
    await screen.findByRole('heading', { name: 'To Pole 2' });

    await press('Next nearest');

    expect(await screen.findByRole('heading', { name: 'To Pole 3' })).toBeVisible();
  });

  test('remembers the skipped features while a point is moved', async () => {
    const phone = await navigateToFirstPole();
    await emitFix(phone, ORIGIN);
    await press('Next nearest');
    await screen.findByRole('heading', { name: 'To Pole 2' });
    await emitFix(phone, { longitude: 1.00199, latitude: 0 });
    await press('Fill in form', /Move point/);
    await screen.findByText('Edit point in Points');
    await press('Cancel');

    await press('Next nearest');

    expect(await screen.findByRole('heading', { name: 'To Pole 3' })).toBeVisible();
  });

  test('offers the skipped features when no other is left', async () => {
    const phone = await navigateToFirstPole(2);
    await emitFix(phone, ORIGIN);
    await press('Next nearest');
    await screen.findByRole('heading', { name: 'To Pole 2' });

    await press('Next nearest', 'Go back to them');

    expect(await screen.findByRole('heading', { name: 'To Pole 1' })).toBeVisible();
  });

  test('says when the last feature is complete', async () => {
    const { storage, poleIds } = await navigateToFirstPole(1);

    await act(() => updateFeature(storage, poleIds[0], { isFormSaved: true }));

    expect(await screen.findByText('All done')).toBeVisible();
  });
});

describe('a landmark', () => {
  async function openMapWithLandmark() {
    const phone = await createPhoneWithPoles(1);
    await setLandmarkPinned(phone.storage, phone.poleIds[0], true);
    await openProject(phone);
    await screen.findByRole('button', { name: /^Landmark/ });
    return phone;
  }

  test('is pinned from its card, and shows its distance and direction', async () => {
    const phone = await openFirstPole();
    await emitFix(phone, ORIGIN);

    await press(/^More/, /^Pin as landmark/);

    expect(await screen.findByRole('button', { name: 'Landmark Pole 1, 111 m E' })).toBeVisible();
  });

  test('is marked on the map in a valid style', async () => {
    const { poleIds } = await openMapWithLandmark();

    expect(getMapFeatures(`landmark-${poleIds[0]}`)).toHaveLength(1);
    expect(validateMapStyle()).toEqual([]);
  });

  test('disappears with its feature', async () => {
    const { storage, poleIds } = await openMapWithLandmark();

    await act(() => setFeatureDeleted(storage, poleIds[0], true));

    expect(screen.queryByRole('button', { name: /^Landmark/ })).toBeNull();
    expect(getMapFeatures(`landmark-${poleIds[0]}`)).toEqual([]);
  });
});
