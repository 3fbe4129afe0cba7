import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import { resolveDocumentPath } from '@offline-mapper/core/storage/context.ts';
import { saveLastCamera, setProjectMap } from '@offline-mapper/core/storage/projects.ts';
import { FEATURE_BUDGET } from '@offline-mapper/core/storage/viewport.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import {
  createExternalFile,
  createTilePyramid,
  writeMbtiles,
} from '@offline-mapper/core/testing/mbtiles.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  getMapProps,
  longPressMap,
  openProject,
  panMap,
  press,
  pressMap,
  validateMapStyle,
} from '../../../testing/render-app.tsx';

const HOME = { center: [10, 47.5], zoom: 15 };
const ELSEWHERE = { center: [20, 40], zoom: 15 };

async function createPhoneWithMap() {
  const phone = await createPhoneWithProject();
  const path = `${createTemporaryDirectory()}/valley.mbtiles`;
  const bounds = [9.99, 47.49, 10.01, 47.51];
  writeMbtiles(path, {
    tiles: createTilePyramid(bounds, [12, 13, 14, 15]),
    metadata: { format: 'png', bounds: bounds.join(), attribution: '© Survey office' },
  });
  const map = await importMap(phone.storage, createExternalFile(path));
  await setProjectMap(phone.storage, phone.projectId, map.id);
  return { ...phone, map };
}

async function openMap() {
  const phone = await createPhoneWithMap();
  await openProject(phone);
  return phone;
}

const listGroupIds = () => getMapProps().groups.map(({ id }) => id);
const hasBaseMap = () => getMapProps().groups.some(({ source }) => source.type === 'mbtiles');

describe('base map', () => {
  test('is drawn above the world overview and below the features', async () => {
    const { map } = await openMap();
    const expectedIds = ['world', `base-map-${map.id}`, 'features'];

    await waitFor(() =>
      expect(listGroupIds().filter((id) => expectedIds.includes(id))).toEqual(expectedIds),
    );
  });

  test("passes MapLibre's validator together with every other layer", async () => {
    await openMap();
    await waitFor(() => expect(hasBaseMap()).toBe(true));

    await longPressMap(HOME.center);

    expect(validateMapStyle()).toEqual([]);
  });

  test('is credited', async () => {
    await openMap();

    expect(screen.getByText('© Survey office')).toBeOnTheScreen();
  });

  test('is never mounted without its file', async () => {
    const phone = await createPhoneWithMap();
    await phone.storage.fileSystem.delete(resolveDocumentPath(phone.storage, phone.map.filePath));

    await openProject(phone);

    await screen.findByText('The base map’s file is missing');
    expect(hasBaseMap()).toBe(false);
  });
});

describe('view', () => {
  test("opens on the map's extent", async () => {
    await openMap();

    expect(getMapProps().initialCamera.center).toEqual([
      expect.closeTo(10, 3),
      expect.closeTo(47.5, 3),
    ]);
  });

  test('reopens where it was left', async () => {
    await openMap();
    await panMap(ELSEWHERE);

    await press('Back', /^Survey/);

    await waitFor(() => expect(getMapProps().initialCamera).toEqual(ELSEWHERE));
  });

  test('returns to the map with "Zoom to map"', async () => {
    await openMap();
    await panMap(ELSEWHERE);

    await press('Zoom to map');

    await waitFor(() => expect(screen.queryByText('Zoom to map')).toBeNull());
  });

  test('shows the coordinates of a long press', async () => {
    await openMap();

    await longPressMap([4.593808, 51.188956]);

    expect(await screen.findByText('51.188956, 4.593808')).toBeOnTheScreen();
  });

  test('closes the top sheet with the back button', async () => {
    const { device } = await openMap();
    await press('Project menu');

    await act(async () => device.pressBack());

    expect(screen.queryByText('Base map')).toBeNull();
  });
});

describe('position', () => {
  test('is drawn with its accuracy circle', async () => {
    await emitFix(await openMap());

    expect(getMapFeatures('location').map(({ geometry }) => geometry.type)).toEqual([
      'Point',
      'Polygon',
    ]);
  });

  test('is drawn with the heading', async () => {
    const phone = await openMap();
    await emitFix(phone);

    await act(async () => phone.device.emitHeading(70));

    expect(getMapFeatures('heading')).toMatchObject([{ properties: { headingDeg: 70 } }]);
  });

  test('takes the view along in follow mode', async () => {
    const phone = await openMap();
    await press('Follow my position');

    await emitFix(phone, { longitude: 20, latitude: 40 });

    expect(await screen.findByText('Zoom to map')).toBeOnTheScreen();
  });

  test('is no longer followed after a pan', async () => {
    await openMap();
    await press('Follow my position');
    await screen.findByRole('button', { name: 'Stop following my position' });

    await panMap(ELSEWHERE);

    expect(screen.getByRole('button', { name: 'Follow my position' })).toBeOnTheScreen();
  });

  test('is not watched after leaving the map', async () => {
    const { device } = await openMap();
    await waitFor(() => expect(device.isWatchingFixes()).toBe(true));

    await press('Back');

    await waitFor(() => expect(device.isWatchingFixes()).toBe(false));
  });

  test('is watched once location is allowed in the settings', async () => {
    const phone = await createPhoneWithMap();
    phone.device.locationAccess = 'denied';
    await openProject(phone);
    await screen.findByText('No location');

    phone.device.locationAccess = 'granted';
    await act(async () => phone.device.setForeground(true));

    await waitFor(() => expect(phone.device.isWatchingFixes()).toBe(true));
  });
});

describe('features', () => {
  async function openMapWithPoints(geometries, camera) {
    const phone = await createPhoneWithProject();
    await createFeatures(phone.storage, phone.layers[0].id, geometries);
    await saveLastCamera(phone.storage, phone.projectId, camera);
    await openProject(phone);
  }

  test('are loaded for the view that the camera moves to', async () => {
    await openMapWithPoints([createPoint(...HOME.center), createPoint(...ELSEWHERE.center)], HOME);

    await panMap(ELSEWHERE);

    await waitFor(() =>
      expect(getMapFeatures('features')).toMatchObject([
        { geometry: createPoint(...ELSEWHERE.center) },
      ]),
    );
  });

  test('split up when their cluster is tapped', async () => {
    const points = Array.from({ length: FEATURE_BUDGET + 1 }, (_, index) =>
      createPoint(10 + index / 10_000, 47.5),
    );
    await openMapWithPoints(points, { center: [10.25, 47.5], zoom: 10 });
    await waitFor(() => expect(getMapFeatures('clusters')).not.toEqual([]));

    await pressMap(getMapFeatures('clusters')[0].geometry.coordinates);

    await waitFor(() => expect(getMapFeatures('features')).not.toEqual([]));
  });
});
