import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { offsetPosition } from '@offline-mapper/core/testing/shapes.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  choose,
  createPhoneWithSurvey,
  expectPoleRows,
  openFeatureList,
  readFieldValues,
  switchLayer,
} from '../../../testing/analysis.ts';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  openProject,
  press,
  typeText,
  validateMapStyle,
} from '../../../testing/render-app.tsx';

const ALL_POLES = ['Unnamed point', 'Pole 3', 'Pole 2', 'Pole 10'];

/** FlashList's Jest set-up measures every row at this height. */
const MOCK_ROW_HEIGHT_PX = 100;

function scrollList(y) {
  const nativeEvent = {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: 100 * MOCK_ROW_HEIGHT_PX },
    layoutMeasurement: { width: 400, height: 900 },
  };
  return fireEvent.scroll(screen.getByRole('button', { name: 'Filter' }), { nativeEvent });
}

async function filterGoodPoles() {
  await press('Filter', 'Condition');
  await choose('Good');
  await press('Apply');
  await screen.findByText('2 of 4 points');
}

async function selectAll(count) {
  await press('Select', 'All');
  await screen.findByText(`${count} selected`);
}

describe('list', () => {
  test('shows the active layer, newest first', async () => {
    await openFeatureList();

    await expectPoleRows(ALL_POLES);
  });

  test('shows a feature that is added while it is open', async () => {
    const { storage, layers } = await openFeatureList();

    await act(() => createFeatures(storage, layers[0].id, [createPoint()]));

    await waitFor(() => expect(screen.getAllByText('Unnamed point')).toHaveLength(2));
  });

  test('loads the next page near the end of the loaded rows', async () => {
    const phone = await createPhoneWithSurvey();
    await createFeatures(phone.storage, phone.layers[0].id, Array(100).fill(createPoint()));
    await openFeatureList(phone);

    await scrollList(100 * MOCK_ROW_HEIGHT_PX - 500);

    expect(await screen.findByText('Pole 10')).toBeOnTheScreen();
  });

  test('explains an empty layer', async () => {
    await openFeatureList();

    await switchLayer(/^Spans/);

    expect(await screen.findByText('Nothing in this layer yet.')).toBeOnTheScreen();
  });

  test('shows the first layer of a project once it is created', async () => {
    await openProject(await createPhoneWithProject({ layers: [] }));
    await press('Project menu', /^Features/, 'New layer');
    await typeText('Name', 'Wells');

    await press('Create layer');

    expect(await screen.findByText('Nothing in this layer yet.')).toBeOnTheScreen();
  });

  test('loads again after a failed read', async () => {
    const { storage } = await openFeatureList();
    jest.spyOn(storage.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
    await switchLayer(/^Fields/);
    await screen.findByText('The list didn’t load.');

    await press('Try again');

    expect(await screen.findByText('Home field')).toBeOnTheScreen();
  });

  test('clears the filters that nothing matches', async () => {
    await openFeatureList();
    await press('Filter', 'Height');
    await typeText('From', '500');
    await press('Apply');

    await press('Clear filters');

    await expectPoleRows(ALL_POLES);
  });

  test('filters by status', async () => {
    await openFeatureList();

    await press('Filter');
    await choose('Needs description');

    await expectPoleRows(['Unnamed point']);
  });

  test('filters by a choice', async () => {
    await openFeatureList();

    await filterGoodPoles();

    await expectPoleRows(['Pole 3', 'Pole 10']);
  });

  test('filters by a range of numbers', async () => {
    await openFeatureList();

    await press('Filter', 'Height');
    await typeText('From', '10,5');
    await press('Apply');

    await expectPoleRows(['Pole 3', 'Pole 2']);
  });

  test('refuses a range that ends below its start', async () => {
    await openFeatureList();

    await press('Filter', 'Height');
    await typeText('From', '10');
    await typeText('To', '9');
    await press('Apply');

    expect(screen.getByText('“To” can’t be less than “From”.')).toBeOnTheScreen();
  });

  test('drops a filter on a field when the layer changes', async () => {
    await openFeatureList();
    await filterGoodPoles();

    await switchLayer(/^Fields/);

    expect(await screen.findByText('Home field')).toBeOnTheScreen();
  });

  test('sorts by a field', async () => {
    await openFeatureList();

    await press(/^Sort/);
    await choose('Name');

    await expectPoleRows(['Pole 2', 'Pole 3', 'Pole 10', 'Unnamed point']);
  });

  test('sorts by the distance from the user', async () => {
    const phone = await openFeatureList();
    const [longitude, latitude] = offsetPosition([180, 0]);
    await emitFix(phone, { longitude, latitude });

    await press(/^Sort/);
    await choose('Distance from you');

    await expectPoleRows(['Pole 2', 'Pole 3', 'Unnamed point', 'Pole 10']);
  });

  test('opens the card of a pressed row', async () => {
    await openFeatureList();

    await press(/^Pole 2/);

    expect(await screen.findByRole('heading', { name: 'Pole 2' })).toBeOnTheScreen();
  });

  test('keeps its filter across a visit to a card', async () => {
    await openFeatureList();
    await filterGoodPoles();

    await press(/^Pole 3/, 'Close', 'Project menu', /^Features/);

    await expectPoleRows(['Pole 3', 'Pole 10']);
  });

  test('highlights the filtered features on the map', async () => {
    await openFeatureList();
    await filterGoodPoles();

    await press('Show on map');

    await waitFor(() => expect(getMapFeatures('search-results')).toHaveLength(2));
    expect(validateMapStyle()).toEqual([]);
  });
});

describe('selection', () => {
  test('selects the features beyond the loaded page too', async () => {
    const phone = await createPhoneWithSurvey();
    await createFeatures(phone.storage, phone.layers[0].id, Array(150).fill(createPoint()));
    await openFeatureList(phone);

    await press('Select', 'All');

    expect(await screen.findByText('154 selected')).toBeOnTheScreen();
  });

  test('ends when the filter changes', async () => {
    await openFeatureList();
    await selectAll(4);

    await filterGoodPoles();

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('sets a value on the filtered features only', async () => {
    const phone = await openFeatureList();
    const [poles] = phone.layers;
    await filterGoodPoles();
    await selectAll(2);

    await press('Set value', 'Height');
    await typeText('Height', '7');
    await press('Set on 2 points');

    await screen.findByText('2 points changed');
    expect(await readFieldValues(phone, poles, poles.fields[1])).toEqual([undefined, 7, 12, 7]);
  });

  test('sets a choice from a long list', async () => {
    await openFeatureList();
    await switchLayer(/^Fields/);
    await screen.findByText('Home field');
    await selectAll(3);

    await press('Set value', 'Crop', /^Crop/);
    await choose('Maize');
    await press('Set on 3 polygons');

    expect(await screen.findByText('2 polygons changed')).toBeOnTheScreen();
  });

  test('hands the selected features to the export screen', async () => {
    await openFeatureList();
    await filterGoodPoles();
    await selectAll(2);

    await press('Export');

    await screen.findByRole('heading', { name: 'Export selection' });
    expect(await screen.findByText(/^2 (points|features)/)).toBeOnTheScreen();
  });

  test('deletes the selected features', async () => {
    await openFeatureList();
    await press('Select');
    await choose(/^Pole 2/, 'checkbox');

    await press('Delete');

    await expectPoleRows(['Unnamed point', 'Pole 3', 'Pole 10']);
  });

  test('restores deleted features with Undo', async () => {
    await openFeatureList();
    await selectAll(4);
    await press('Delete');
    await screen.findByText('Nothing in this layer yet.');

    await press('Undo');

    await waitFor(() => expect(screen.getByText('4 points')).toBeOnTheScreen());
  });
});
