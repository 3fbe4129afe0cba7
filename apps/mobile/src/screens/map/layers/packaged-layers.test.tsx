import { lockMap, unlockMap } from '@offline-mapper/core/map-catalog/unlock-map.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { HYDRANT_POSITION } from '@offline-mapper/core/testing/map-package.ts';
import { importTestPackage } from '@offline-mapper/core/testing/packaged-layers.ts';
import { PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { matchNumbers } from '@offline-mapper/core/testing/shapes.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveFeature } from '../../../../testing/drawing.ts';
import {
  createPhone,
  emitFix,
  getMapFeatures,
  getMapProps,
  launchApp,
  panMap,
  press,
  pressMap,
  typeText,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

const [LONGITUDE, LATITUDE] = HYDRANT_POSITION;

function expectPackagedFeatureCount(count) {
  return waitFor(() => expect(getMapFeatures('packaged-features')).toHaveLength(count));
}

/** Opens a project on a package with two hydrants and a parcel, all of them in view. */
async function openPackagedMap(options = {}) {
  const phone = createPhone();
  const storage = await phone.services.getStorage();
  await launchApp(phone);
  // After the launch, which locks every map.
  const mapId = await act(() => importTestPackage(storage, options));
  const project = { name: 'Survey', description: '', mapId };
  const projectId = await act(() => createProject(storage, project));
  await press(/^All projects/, /^Survey/);
  await screen.findByRole('button', { name: 'Project menu' });
  await panMap({ center: HYDRANT_POSITION, zoom: 15 });
  await expectPackagedFeatureCount(3);
  return { ...phone, storage, mapId, projectId, layers: listLayers(storage, projectId) };
}

async function openHydrantCard(options) {
  const phone = await openPackagedMap(options);
  await pressMap(HYDRANT_POSITION);
  await screen.findByRole('heading', { name: 'Mill Lane' });
  return phone;
}

async function hideHydrants() {
  await press('Layers');
  await fireEvent.press(await screen.findByRole('switch', { name: 'Show Hydrants' }));
}

async function searchFor(text) {
  await press('Search');
  await typeText('Search this project', text);
}

/** Declines the password sheet, which would hide the map's screen from every query. */
async function lockBaseMap({ storage, mapId }) {
  await act(() => lockMap(storage, mapId));
  await press('Not now');
}

describe('the map', () => {
  test('draws packaged features below the project’s, with a valid style', async () => {
    await openPackagedMap();

    const groupIds = getMapProps().groups.map(({ id }) => id);
    expect(groupIds.indexOf('packaged-features')).toBeLessThan(groupIds.indexOf('features'));
    expect(validateMapStyle()).toEqual([]);
  });

  test('labels packaged features', async () => {
    await openPackagedMap();

    const labels = getMapFeatures('labels').map(({ properties }) => properties.text);
    expect(labels.sort()).toEqual(['Kościelna', 'Mill Lane', 'P-17']);
  });

  test('snaps a new point to a packaged feature', async () => {
    const phone = await openPackagedMap();
    await press('Add', /^Point/);
    await screen.findByRole('button', { name: 'Next' });

    await pressMap([LONGITUDE + 0.00005, LATITUDE]);
    await press('Next');

    expect((await saveFeature(phone, 'point')).geometry.coordinates).toEqual(HYDRANT_POSITION);
  });
});

describe('the Layer Manager', () => {
  test('hides a packaged layer', async () => {
    await openPackagedMap();

    await hideHydrants();

    await expectPackagedFeatureCount(1);
  });

  test('keeps a layer on when the write fails', async () => {
    const { platform } = await openPackagedMap();
    platform.faults.isDiskFull = true;

    await hideHydrants();

    await screen.findByText('Your device is full.');
    expect(screen.getByRole('switch', { name: 'Show Hydrants' })).toBeChecked();
  });

  test('replaces a copied layer with its editable copy', async () => {
    await openPackagedMap();

    await press('Layers', /^Hydrants/, 'Copy to my layers');

    await screen.findByText('Hydrants copied to your layers');
    await expectPackagedFeatureCount(1);
    expect(getMapFeatures('features')).toHaveLength(2);
  });

  test('adds no layer when the copy fails', async () => {
    const { platform, storage, projectId, layers } = await openPackagedMap();
    platform.faults.isDiskFull = true;

    await press('Layers', /^Hydrants/, 'Copy to my layers');

    await screen.findByText('Your device is full.');
    expect(listLayers(storage, projectId)).toEqual(layers);
  });
});

describe('the Feature Card', () => {
  test('shows the values, and that they belong to the map', async () => {
    await openHydrantCard();

    for (const text of ['1200', 'Read-only', 'From the map'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('offers no way to change the feature', async () => {
    await openHydrantCard();

    expect(screen.queryByRole('button', { name: /^(Edit|More actions|Add photo)/ })).toBeNull();
  });

  test('navigates to the feature', async () => {
    const phone = await openHydrantCard();

    await press('Navigate');
    await emitFix(phone, { longitude: LONGITUDE, latitude: LATITUDE - 0.001 });

    await screen.findByRole('heading', { name: 'To Mill Lane' });
    expect(getMapFeatures('guidance')[0].geometry.coordinates.at(-1)).toEqual(HYDRANT_POSITION);
  });
});

describe('Search and Identify', () => {
  test('open the card of a found feature', async () => {
    await openPackagedMap();

    await searchFor('parish');
    await press(/^P-17/);

    expect(await screen.findByRole('heading', { name: 'P-17' })).toBeOnTheScreen();
  });

  test('move to a found layer', async () => {
    const { storage, projectId } = await openPackagedMap();

    await searchFor('parcels');
    await press(/^Parcels/);

    await waitFor(() =>
      expect(getEntity(storage.store, 'projects', projectId).lastCamera.center).toEqual(
        matchNumbers([10.002, 47.002], 3),
      ),
    );
  });

  test('list a packaged feature under a tap', async () => {
    await openPackagedMap();
    await press('Tools', /^Identify/);

    await pressMap([10.002, 47.002]);

    expect(await screen.findByRole('button', { name: /^P-17/ })).toBeOnTheScreen();
  });
});

describe('a protected map', () => {
  const PROTECTED = { isProtected: true };

  test('offers no copy of a layer', async () => {
    await openPackagedMap(PROTECTED);

    await press('Layers', /^Hydrants/);

    await screen.findByText('This map is protected');
    expect(screen.queryByRole('button', { name: 'Copy to my layers' })).toBeNull();
  });

  test('offers no sharing of a feature', async () => {
    await openHydrantCard(PROTECTED);

    expect(screen.queryByRole('button', { name: 'Share coordinates' })).toBeNull();
  });

  test('leaves the map and the card when it is locked', async () => {
    const phone = await openHydrantCard(PROTECTED);

    await lockBaseMap(phone);

    await expectPackagedFeatureCount(0);
    expect(JSON.stringify(getMapProps().groups)).not.toMatch(/Mill Lane|10\.005,47\.005/);
    expect(screen.queryByText(/Mill Lane/)).toBeNull();
  });

  test('ends navigation when it is locked', async () => {
    const phone = await openHydrantCard(PROTECTED);
    await press('Navigate');
    await screen.findByRole('heading', { name: 'To Mill Lane' });

    await lockBaseMap(phone);

    expect(await screen.findByRole('button', { name: 'Project menu' })).toBeOnTheScreen();
  });

  test('leaves the search results when it is locked', async () => {
    const phone = await openPackagedMap(PROTECTED);
    await searchFor('parish');
    await screen.findByRole('button', { name: /^P-17/ });

    await lockBaseMap(phone);

    expect(await screen.findByText('Nothing found for “parish”')).toBeOnTheScreen();
  });

  test('is drawn again when it is unlocked', async () => {
    const phone = await openPackagedMap(PROTECTED);
    await lockBaseMap(phone);
    await expectPackagedFeatureCount(0);

    await act(() => unlockMap(phone.storage, phone.mapId, PASSWORD));

    await expectPackagedFeatureCount(3);
  });
});
