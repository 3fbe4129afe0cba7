import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { updateSettings } from '@offline-mapper/core/storage/settings.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { offsetPosition } from '@offline-mapper/core/testing/shapes.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithSurvey,
  expectPoleRows,
  openFeatureList,
  switchLayer,
} from '../../../testing/analysis.ts';
import {
  getMapFeatures,
  openProject,
  panMap,
  press,
  pressMap,
  typeText,
  validateMapStyle,
} from '../../../testing/render-app.tsx';

const HOME_FIELD_POSITION = offsetPosition([-60, 30]);
const POLE_2_POSITION = offsetPosition([200, 0]);

/** The survey's own polygons are rectangles. */
const RECTANGLE_POSITION_COUNT = 5;

async function openCardMenu(position) {
  await openProject(await createPhoneWithSurvey());
  await panMap({ center: position, zoom: 18 });
  await pressMap(position);
  await press('More actions');
}

/** Waits until the map draws the new polygons and highlights them. */
function waitForBuffers(expectedCount) {
  return waitFor(() => {
    expect(getMapFeatures('result-shapes')).toHaveLength(expectedCount);
    const geometries = getMapFeatures('features').map(({ geometry }) => geometry);
    const buffers = geometries.filter(
      ({ coordinates }) => coordinates[0].length > RECTANGLE_POSITION_COUNT,
    );
    expect(buffers).toHaveLength(expectedCount);
  });
}

describe('Feature Card menu', () => {
  test('lists the points inside a polygon', async () => {
    await openCardMenu(HOME_FIELD_POSITION);

    await press(/^Features inside/);

    await expectPoleRows(['Pole 3', 'Pole 10']);
  });

  test('does not offer the features inside a point', async () => {
    await openCardMenu(POLE_2_POSITION);

    await screen.findByRole('button', { name: /^Features nearby/ });

    expect(screen.queryByRole('button', { name: /^Features inside/ })).toBeNull();
  });

  test('lists the other points within a distance', async () => {
    await openCardMenu(POLE_2_POSITION);

    await press(/^Features nearby/);
    await typeText('Distance, m', '110');
    await press('Find features');

    await expectPoleRows(['Unnamed point']);
  });

  test('buffers the one feature of the card', async () => {
    await openCardMenu(POLE_2_POSITION);

    await press(/^Buffer/);
    await typeText('Distance, m', '25');
    await press('Create buffer');

    await screen.findByRole('heading', { name: 'Pole 2, 25 m buffer' });
    await waitForBuffers(1);
    expect(validateMapStyle()).toEqual([]);
  });
});

describe('summary', () => {
  test('shows the progress', async () => {
    await openFeatureList();

    await press('Summary');

    expect(await screen.findByText('3 of 4 complete')).toBeOnTheScreen();
  });

  test('shows the mean of a number field', async () => {
    await openFeatureList();

    await press('Summary');

    expect(await screen.findByText('10.5')).toBeOnTheScreen();
  });

  test('loads the chart again after a failed read', async () => {
    const { storage } = await openFeatureList();
    jest.spyOn(storage.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
    await press('Summary');
    await screen.findByText('The chart didn’t load.');

    await press('Try again');

    expect(await screen.findByRole('button', { name: /^Good, 2/ })).toBeOnTheScreen();
  });

  test('shows every area of a chart in one unit', async () => {
    await openFeatureList();
    await switchLayer(/^Fields/);

    await press('Summary');

    expect(await screen.findByRole('button', { name: /^Oats, 0.00 ha/ })).toBeOnTheScreen();
  });

  test('totals the area by a choice', async () => {
    await openFeatureList();
    await switchLayer(/^Fields/);

    await press('Summary');

    expect(await screen.findByRole('button', { name: /^Wheat, 6.0\d ha, 75%/ })).toBeOnTheScreen();
  });

  test('lists the features of a pressed bar', async () => {
    await openFeatureList();

    await press('Summary', /^Leaning/);

    await expectPoleRows(['Pole 2']);
  });
});

describe('buffer', () => {
  async function bufferPoles(distanceText) {
    await press('Summary', 'Buffer this layer');
    await typeText(/^Distance, /, distanceText);
    await press('Create buffer');
  }

  test('ends on the map with a polygon for each feature', async () => {
    await openFeatureList();

    await bufferPoles('10');

    await screen.findByRole('heading', { name: 'Poles, 10 m buffer' });
    await waitForBuffers(4);
  });

  test('reads the distance in feet with imperial units', async () => {
    const phone = await createPhoneWithSurvey();
    await updateSettings(phone.storage, { units: 'imperial' });
    await openFeatureList(phone);

    await bufferPoles('100');

    await screen.findByRole('heading', { name: 'Poles, 100 ft buffer' });
    await waitForBuffers(4);
    const buffers = listLayers(phone.storage, phone.projectId).find(({ name }) =>
      name.endsWith('buffer'),
    );
    expect(buffers.statistics.areaM2 / (4 * Math.PI * 30.48 ** 2)).toBeCloseTo(1, 2);
  });

  test('refuses a distance of zero', async () => {
    await openFeatureList();

    await bufferPoles('0');

    expect(screen.getByText('Enter a distance from 0.1 m to 100 km.')).toBeOnTheScreen();
  });

  test('keeps the distance when the buffer fails', async () => {
    const phone = await createPhoneWithSurvey();
    await createFeatures(phone.storage, phone.layers[0].id, [createPoint(0, 89.9999)]);
    await openFeatureList(phone);

    await bufferPoles('500');

    await screen.findByText('This buffer can’t be drawn.');
    expect(screen.getByLabelText('Distance, m')).toHaveDisplayValue('500');
  });
});
