import { BASIC_LAYERS } from '@offline-mapper/core/model/layer-template.ts';
import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { createFeature } from '@offline-mapper/core/storage/features.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { listTracks } from '@offline-mapper/core/storage/tracks.ts';
import { createFeatureContent } from '@offline-mapper/core/testing/factories.ts';
import { createTrackPoint, importTrack } from '@offline-mapper/core/testing/tracks.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  createPhoneWithProject,
  emitFix,
  launchApp,
  openProject,
  press,
  typeText,
  validateMapStyle,
} from '../../../testing/render-app.tsx';

const POLES = {
  ...BASIC_LAYERS[0],
  name: 'Poles',
  fields: [
    { label: 'Material', type: 'text' },
    { label: 'Condition', type: 'choice', choices: ['Good', 'Leaning'] },
    { label: 'Height', type: 'number' },
  ],
};

/** Opens a project with the layers Poles, Lines and Polygons, and a pole for each material. */
async function openSurvey(materials = []) {
  const phone = await createPhoneWithProject({ layers: [POLES, ...BASIC_LAYERS.slice(1)] });
  const [{ id, fields }] = phone.layers;
  for (const material of materials) {
    const attributes = { [fields[0].id]: material };
    await createFeature(
      phone.storage,
      id,
      createFeatureContent({ attributes, isFormSaved: false }),
    );
  }
  await openProject(phone);
  return phone;
}

const getLayers = ({ storage, projectId }) => listLayers(storage, projectId);
const getLayerNames = (phone) => getLayers(phone).map(({ name }) => name);
const getPoles = (phone) => getLayers(phone).find(({ name }) => name === 'Poles');
const getLabels = (items) => items.map(({ label }) => label);

async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function toggleSwitch(name) {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

async function moveRow(label, actionName) {
  await fireEvent(await screen.findByLabelText(`Reorder ${label}`), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('Layer Manager', () => {
  test('hides a layer', async () => {
    const phone = await openSurvey();

    await press('Layers');
    await toggleSwitch('Show Poles');

    await waitFor(() => expect(getPoles(phone).isVisible).toBe(false));
  });

  test('moves a layer with the screen reader action', async () => {
    const phone = await openSurvey();

    await press('Layers');
    await moveRow('Poles', 'moveDown');

    await waitFor(() => expect(getLayerNames(phone)).toEqual(['Lines', 'Poles', 'Polygons']));
  });

  test('moves the rows back when the order cannot be saved', async () => {
    const phone = await openSurvey();
    await press('Layers');
    phone.platform.faults.isDiskFull = true;

    await moveRow('Poles', 'moveDown');

    // The toast is outside the modal panel.
    await screen.findByText('Your device is full.');
    expect(screen.getAllByLabelText(/^Reorder/)[0]).toHaveAccessibleName('Reorder Poles');
  });

  test('hides all tracks at once', async () => {
    const phone = await createPhoneWithProject();
    await importTrack(phone.storage, phone.projectId, [createTrackPoint()]);
    await importTrack(phone.storage, phone.projectId, [createTrackPoint()]);
    await openProject(phone);

    await press('Layers');
    await toggleSwitch(/^Tracks/);

    await screen.findByRole('switch', { name: /^Tracks/, checked: false });
    const tracks = listTracks(phone.storage, phone.projectId);
    expect(tracks.map(({ isVisible }) => isVisible)).toEqual([false, false]);
  });

  test('shows a hidden layer when it is made active', async () => {
    await openSurvey();
    await press('Layers');
    await toggleSwitch('Show Lines');

    await press('Close', 'Active layer: Poles');
    await selectOption(/^Lines/);

    expect(await screen.findByRole('button', { name: 'Active layer: Lines' })).toBeOnTheScreen();
  });
});

describe('layer', () => {
  test('is created with its geometry type and starting fields', async () => {
    const phone = await openSurvey();
    await press('Layers', 'New layer');
    await typeText('Name', 'Hedges');
    await selectOption('Lines');
    await press('Add field');
    await typeText('Label', 'Width');
    await selectOption('Number');

    await press('Done', 'Create layer');

    await screen.findByRole('button', { name: 'Active layer: Hedges' });
    expect(getLayers(phone)[0]).toMatchObject({
      geometryType: 'line',
      fields: [{ label: 'Name' }, { label: 'Notes' }, { label: 'Width', type: 'number' }],
    });
  });

  test('returns after Undo', async () => {
    const phone = await openSurvey();
    await press('Layers', /^Poles/, 'Delete layer');
    await screen.findByRole('button', { name: 'Active layer: Lines' });

    await press('Undo');

    await waitFor(() => expect(getLayerNames(phone)).toContain('Poles'));
  });

  test('has a legend on the map when it is coloured by a choice field', async () => {
    await openSurvey(['Wood']);
    await press('Layers', /^Poles/, /^Colour by/);
    await selectOption(/^Condition/);
    await screen.findByText('Leaning');

    await press('Back', 'Show legend');

    expect(screen.getByText('Poles · Condition')).toBeOnTheScreen();
    expect(validateMapStyle()).toEqual([]);
  });

  test('leads to its nearest feature that needs a description', async () => {
    const phone = await openSurvey(['Wood']);
    await emitFix(phone);

    await press('Layers', /^Poles/, 'Next nearest');

    expect(await screen.findByRole('heading', { name: 'To Wood' })).toBeOnTheScreen();
  });

  test('leads to the list of its features', async () => {
    await openSurvey(['Wood']);

    await press('Layers', /^Poles/, 'Show list');

    expect(await screen.findByRole('button', { name: /^Wood/ })).toBeOnTheScreen();
  });

  test('reorders its fields', async () => {
    const phone = await openSurvey();

    await press('Layers', /^Poles/);
    await moveRow('Height', 'moveUp');

    await waitFor(() =>
      expect(getLabels(getPoles(phone).fields)).toEqual(['Material', 'Height', 'Condition']),
    );
  });
});

describe('field', () => {
  test('gains a choice and renames another', async () => {
    const phone = await openSurvey();
    await press('Layers', /^Poles/, /^Condition/, 'Add choice');
    await typeText('Choice 1', 'Sound');
    await typeText('Choice 3', 'Broken');

    await press('Save field');

    await screen.findByText('3 choices');
    expect(getLabels(getPoles(phone).fields[1].choices)).toEqual(['Sound', 'Leaning', 'Broken']);
  });

  test('starts with inputs for its choices', async () => {
    await openSurvey();
    await press('Layers', /^Poles/, 'Add field');

    await selectOption('Choice');

    expect(screen.getAllByLabelText(/^Choice \d/)).toHaveLength(2);
  });

  test('stores a default value', async () => {
    const phone = await openSurvey();
    await press('Layers', /^Poles/, /^Height/);
    await selectOption(/^Default value/);
    await typeText('Value', '11,5');

    await press('Save field');

    await screen.findByText('Number · Default value');
    expect(getPoles(phone).fields[2].prefill).toEqual({ kind: 'value', value: 11.5 });
  });

  test('refuses the label of another field', async () => {
    await openSurvey();
    await press('Layers', /^Poles/, 'Add field');
    await typeText('Label', 'height');

    await press('Save field');

    expect(await screen.findByText('Another field has this label.')).toBeOnTheScreen();
  });

  test('offers its texts as choices after conversion', async () => {
    await openSurvey(['Wood', 'Steel', 'Wood']);

    await press('Layers', /^Poles/, /^Material/, /^Turn into a choice/, 'Turn into choices');

    const inputs = await screen.findAllByLabelText(/^Choice \d/);
    expect(inputs.map(({ props }) => props.value)).toEqual(['Steel', 'Wood']);
  });

  test('says how many values its deletion removes', async () => {
    await openSurvey(['Wood', 'Steel']);

    await press('Layers', /^Poles/, /^Material/, 'Delete field');

    expect(await screen.findByText(/^2 values will be deleted/)).toBeOnTheScreen();
  });

  test('asks before typed text is discarded', async () => {
    await openSurvey();
    await press('Layers', /^Poles/, 'Add field');
    await typeText('Label', 'Owner');

    await press('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps typed text when saving fails', async () => {
    const phone = await openSurvey();
    await press('Layers', /^Poles/, 'Add field');
    await typeText('Label', 'Owner');
    phone.platform.faults.isDiskFull = true;

    await press('Save field');

    await screen.findByText('Your device is full.');
    expect(screen.getByDisplayValue('Owner')).toBeOnTheScreen();
  });
});

test('a new project gets the layers of the chosen template', async () => {
  const phone = createPhone();
  await launchApp(phone);
  await press('Start without a map', /^Blank/);
  await selectOption(/^Electrical energy/);
  await typeText('Name', 'Line 4');

  await press('Create project');

  await screen.findByRole('button', { name: 'Project menu' });
  const { store } = await phone.services.getStorage();
  expect(listEntities(store, 'layers').map(({ name }) => name)).toContain('Transformers');
});
