import { createFeature } from '@offline-mapper/core/storage/features.ts';
import { FEATURE_BUDGET } from '@offline-mapper/core/storage/viewport.ts';
import {
  createFeatureContent,
  createPoint,
  createRectangle,
} from '@offline-mapper/core/testing/factories.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import {
  createPhoneWithPole,
  listPoles,
  openMapAtPole,
  openPoleCard,
  POLE_POSITION,
} from '../../../../testing/describe-features.tsx';
import {
  emitFix,
  getMapFeatures,
  press,
  pressMap,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

/** 0.002° square around the pole: 150.7 m by 222.4 m on the ellipsoid. */
async function openPoleInField() {
  const phone = await createPhoneWithPole();
  const geometry = createRectangle([9.999, 47.499, 10.001, 47.501]);
  await createFeature(phone.storage, phone.layers[1].id, createFeatureContent({ geometry }));
  await openMapAtPole(phone);
}

describe('Feature Card', () => {
  test('highlights the feature with a valid style', async () => {
    await openPoleCard();

    expect(getMapFeatures('selected-feature')).toMatchObject([
      { geometry: { coordinates: POLE_POSITION } },
    ]);
    expect(validateMapStyle()).toEqual([]);
  });

  test('shows the distance from the user', async () => {
    const phone = await openPoleCard();

    await emitFix(phone, { longitude: 10, latitude: 47.501 });

    expect(screen.getByText('Poles · 111 m from you')).toBeOnTheScreen();
  });

  test('shows the heading', async () => {
    await openPoleCard(await createPhoneWithPole({ content: { headingDeg: 224.6 } }));

    expect(screen.getByText('225° SW')).toBeOnTheScreen();
  });

  test('shows the area of a polygon', async () => {
    await openPoleInField();

    await pressMap([10.0008, 47.5008]);

    expect(await screen.findByText('3.35 ha')).toBeOnTheScreen();
  });

  test('shows the area of a polygon that is too large to measure at once', async () => {
    const phone = await createPhoneWithPole();
    const [ring] = createRectangle([9.999, 47.499, 10.001, 47.501]).coordinates;
    const geometry = {
      type: 'Polygon',
      coordinates: [ring.flatMap((corner) => Array(1500).fill(corner))],
    };
    await createFeature(phone.storage, phone.layers[1].id, createFeatureContent({ geometry }));
    await openMapAtPole(phone);

    await pressMap([10.0008, 47.5008]);

    expect(await screen.findByText('3.35 ha')).toBeOnTheScreen();
  });

  test('lists several features under a tap, and opens the chosen one', async () => {
    await openPoleInField();
    await pressMap(POLE_POSITION);
    await screen.findByText('2 features here');

    await press(/^Pole 17/);

    expect(await screen.findByRole('heading', { name: 'Pole 17' })).toBeOnTheScreen();
  });

  test('closes after a tap on nothing', async () => {
    await openPoleCard();

    await pressMap([10.01, 47.51]);

    expect(await screen.findByRole('button', { name: 'Project menu' })).toBeOnTheScreen();
  });

  test('leaves a tap on a cluster to the map', async () => {
    const phone = await createPhoneWithPole();
    const points = Array.from({ length: FEATURE_BUDGET }, () => createPoint(...POLE_POSITION));
    await createFeatures(phone.storage, phone.layers[0].id, points);
    await openMapAtPole(phone);
    await waitFor(() => expect(getMapFeatures('clusters')).toHaveLength(1));

    await pressMap(getMapFeatures('clusters')[0].geometry.coordinates);

    // Reads are queued, so a query that the tap started has finished after this one.
    await act(() => listPoles(phone));
    expect(screen.queryByRole('heading', { name: /features here/ })).toBeNull();
  });

  test('needs location to navigate', async () => {
    const phone = await openPoleCard();
    phone.device.locationAccess = 'denied';

    await press('Navigate');

    expect(await screen.findByText('Location needed')).toBeOnTheScreen();
  });

  test('deletes the feature', async () => {
    const phone = await openPoleCard();

    await press('More actions', /^Delete/);

    await screen.findByText('Pole 17 deleted');
    expect(await listPoles(phone)).toEqual([]);
  });

  test('restores the feature on Undo', async () => {
    const phone = await openPoleCard();

    await press('More actions', /^Delete/, 'Undo');

    await waitFor(async () => expect(await listPoles(phone)).toHaveLength(1));
  });
});

describe('Share Coordinates', () => {
  test('copies the coordinates', async () => {
    const { services } = await openPoleCard();

    await press(/^Copy coordinates/);

    expect(services.sharing.copyText).toHaveBeenCalledWith('47.500000, 10.000000');
  });

  test('shares a geo: link with the coordinates as text', async () => {
    const { services } = await openPoleCard();

    await press('Share coordinates', /^Send a link/);

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'geo:47.500000,10.000000\n47.500000, 10.000000',
    );
  });

  test('shares a GPX file with one waypoint', async () => {
    const { shareFile } = (await openPoleCard()).services.sharing;

    await press('Share coordinates', /^Send a GPX file/);

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    const gpx = readFileSync(shareFile.mock.calls[0][0].path, 'utf8');
    expect(gpx.match(/<wpt [^>]*>/g)).toEqual(['<wpt lat="47.5" lon="10">']);
  });
});
