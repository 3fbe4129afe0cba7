import { offsetPosition } from '@offline-mapper/core/testing/shapes.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createPhoneWithSurvey, expectPoleRows } from '../../../testing/analysis.ts';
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

async function openCardMenu(position) {
  await openProject(await createPhoneWithSurvey());
  await panMap({ center: position, zoom: 18 });
  await pressMap(position);
  await press('More actions');
}

test('lists the points inside a polygon', async () => {
  await openCardMenu(HOME_FIELD_POSITION);

  await press('Features inside');

  await expectPoleRows(['Pole 3', 'Pole 10']);
});

test('does not offer the features inside a point', async () => {
  await openCardMenu(POLE_2_POSITION);

  await screen.findByRole('button', { name: 'Features nearby' });

  expect(screen.queryByRole('button', { name: 'Features inside' })).toBeNull();
});

test('lists the other points within a distance', async () => {
  await openCardMenu(POLE_2_POSITION);

  await press('Features nearby');
  await typeText('Distance, m', '110');
  await press('Find features');

  await expectPoleRows(['Unnamed point']);
});

test('buffers the one feature of the card', async () => {
  await openCardMenu(POLE_2_POSITION);

  await press('Buffer');
  await typeText('Distance, m', '25');
  await press('Create buffer');

  await screen.findByRole('heading', { name: 'Pole 2, 25 m buffer' });
  await waitFor(() => expect(getMapFeatures('result-shapes')).toHaveLength(1));
  expect(validateMapStyle()).toEqual([]);
});
