import { openDraftForm, startDraft } from '@offline-mapper/core/collection/drafts.ts';
import { convertToSketch } from '@offline-mapper/core/geo/sketch.ts';
import { createDraftSaver, loadDraft } from '@offline-mapper/core/storage/drafts.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { createLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import {
  createLine,
  matchNumbers,
  parseMetricPath,
  parsePath,
} from '@offline-mapper/core/testing/shapes.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  launchApp,
  openProject,
  panMap,
  press,
  pressMap,
  typeText,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

const CAMERA = { center: [10, 47.5], zoom: 16 };

const getLayer = ({ layers }, type) => layers.find(({ geometryType }) => geometryType === type);

async function openSurvey(phone) {
  await openProject(phone);
  await panMap(CAMERA);
}

async function startDrawing(rowName, phone) {
  phone ??= await createPhoneWithProject();
  await openSurvey(phone);
  await press('Add', rowName);
  await screen.findByRole('button', { name: 'Next' });
  return phone;
}

async function startMeasuring() {
  await openSurvey(await createPhoneWithProject());
  await press('Tools', /^Measure/);
}

/** `pathText` is in metres east and north of the camera's centre. */
async function tapPath(pathText) {
  for (const position of parseMetricPath(pathText)) await pressMap(position);
}

async function tapHandle(name) {
  const event = { nativeEvent: { actionName: 'activate' } };
  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', event);
}

async function walkPath(phone, pathText, accuracyM = 3) {
  for (const [longitude, latitude] of parseMetricPath(pathText)) {
    phone.platform.clock.advance(1000);
    await emitFix(phone, { longitude, latitude, accuracyM });
  }
}

async function saveFeature(phone, type) {
  await press('Save');
  await screen.findByText(/ saved$/);
  const [feature] = await listNewestFeatures(phone.storage, getLayer(phone, type).id, 1);
  return feature;
}

async function storeDraft({ storage }, target, geometry) {
  const draft = await startDraft(storage, target);
  await createDraftSaver(storage)({ ...draft, sketch: convertToSketch(geometry) });
}

async function createPhoneWithDraft() {
  const phone = await createPhoneWithProject();
  await storeDraft(phone, { layerId: getLayer(phone, 'line').id }, createLine('10 47, 11 48'));
  return phone;
}

async function offerDraft(phone) {
  await launchApp(phone);
  await press(/^All projects/, /^Survey/);
  await screen.findByText('Continue your unsaved work?');
}

describe('drawing', () => {
  test('shows the live figures of a polygon, in a valid map style', async () => {
    await startDrawing(/^Polygon/);

    await tapPath('0 0, 90 0, 90 120');

    expect(screen.getByLabelText('Perimeter: 360 m')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Area: 5,4\d\d m²$/)).toBeOnTheScreen();
    const labels = getMapFeatures('sketch-labels').map(({ properties }) => properties.text);
    expect(labels).toEqual(['90 m', '120 m', '150 m']);
    expect(validateMapStyle()).toEqual([]);
  });

  test('goes into another layer of the type on request', async () => {
    const phone = await createPhoneWithProject();
    const template = { name: 'Fences', geometryType: 'line', color: '#1C8FE0', fields: [] };
    await createLayer(phone.storage, phone.projectId, template);
    await openSurvey(phone);

    await press('Add', 'Other layer', /^Fences/);

    expect(await screen.findByText('New line in Fences')).toBeOnTheScreen();
  });

  test('redoes what was undone', async () => {
    const phone = await startDrawing(/^Line/);
    await tapPath('0 0, 50 0, 50 50, 0 50');

    await press('Undo', 'Undo', 'Redo');

    const { geometry } = await saveFeature(phone, 'line');
    expect(geometry.coordinates).toEqual(parseMetricPath('0 0, 50 0, 50 50'));
  });

  test('inserts a vertex at a tapped midpoint', async () => {
    const phone = await startDrawing(/^Line/);
    await tapPath('0 0, 100 0');

    await tapHandle('Insert after point 1');

    const { geometry } = await saveFeature(phone, 'line');
    expect(geometry.coordinates[1]).toEqual(matchNumbers(parseMetricPath('50 0')[0]));
  });

  test('continues the longitudes across 180°', async () => {
    const phone = await startDrawing(/^Line/);

    for (const position of parsePath('179.5 0, -179.5 0')) await pressMap(position);

    expect(screen.getByLabelText('Length: 111 km')).toBeOnTheScreen();
    expect((await saveFeature(phone, 'line')).geometry).toEqual(createLine('179.5 0, 180.5 0'));
  });

  test('does not open the form for an unfinished shape', async () => {
    await startDrawing(/^Line/);
    await tapPath('0 0');

    await press('Next');

    expect(await screen.findByText('A line needs at least 2 points.')).toBeOnTheScreen();
  });

  test('keeps the shape through a visit to the form', async () => {
    const phone = await startDrawing(/^Line/);
    await tapPath('0 0, 50 0');
    await press('Next');
    await typeText(/^Name/, 'Fence');

    const { geometry } = await saveFeature(phone, 'line');

    expect(geometry.coordinates).toEqual(parseMetricPath('0 0, 50 0'));
  });

  test('keeps the other parts and the altitudes of a stored feature', async () => {
    const phone = await createPhoneWithProject();
    const parts = ['10 47.5 1, 10.001 47.5 2', '10 47.501 3, 10.0005 47.501 4, 10.001 47.501 5'];
    const geometry = { type: 'MultiLineString', coordinates: parts.map(parsePath) };
    const [featureId] = await createFeatures(phone.storage, getLayer(phone, 'line').id, [geometry]);
    await storeDraft(phone, { featureId }, geometry);
    await offerDraft(phone);
    await press('Continue');
    await panMap(CAMERA);

    await tapHandle('Point 2 of part 2');
    await press('Remove');

    expect(getMapFeatures('features')).toEqual([]);
    expect((await saveFeature(phone, 'line')).geometry.coordinates).toEqual(
      [parts[0], '10 47.501 3, 10.001 47.501 5'].map(parsePath),
    );
  });
});

describe('snapping', () => {
  async function startLineNearPoint() {
    const phone = await createPhoneWithProject();
    await createFeatures(phone.storage, getLayer(phone, 'point').id, [createPoint(10, 47.5)]);
    await startDrawing(/^Line/, phone);
    // Reads are queued in order, so the snap targets have loaded after this one.
    await act(() => loadDraft(phone.storage, phone.projectId));
  }

  test('moves a tap onto a nearby vertex, and rings it', async () => {
    await startLineNearPoint();

    await tapPath('5 5');

    expect(getMapFeatures('sketch-cues')).toMatchObject([
      { properties: { kind: 'snap' }, geometry: createPoint(10, 47.5) },
    ]);
  });

  test('can be switched off', async () => {
    await startLineNearPoint();

    await fireEvent.press(screen.getByRole('switch', { name: 'Snap to features' }));
    await tapPath('5 5');

    const [vertex] = getMapFeatures('sketch-active');
    expect([vertex.geometry.coordinates]).toEqual(parseMetricPath('5 5'));
  });
});

describe('a point', () => {
  async function placeAtFix() {
    const phone = await startDrawing(/^Point/);
    await emitFix(phone, { accuracyM: 4 });
    await press('At GPS');
    await screen.findByText(/· ± 4 m$/);
    return phone;
  }

  test('takes the accuracy of its fix', async () => {
    const phone = await placeAtFix();

    expect(await saveFeature(phone, 'point')).toMatchObject({ accuracyM: 4 });
  });

  test('loses the accuracy when it is moved by hand', async () => {
    const phone = await placeAtFix();

    await tapPath('50 0');

    expect(await saveFeature(phone, 'point')).toMatchObject({ accuracyM: null });
  });

  test('goes to typed coordinates', async () => {
    const phone = await startDrawing(/^Point/);

    await press('Type');
    await typeText('Coordinates', '33 30 00 S, 70 15 00 W');
    await press('Place point');

    expect((await saveFeature(phone, 'point')).geometry).toEqual(createPoint(-70.25, -33.5));
  });

  test('averages fixes, showing their count and spread', async () => {
    const phone = await startDrawing(/^Point/);
    await press('Average');
    await screen.findByRole('button', { name: 'Stop' });

    await walkPath(phone, '-2 0, 2 0');

    expect(screen.getByLabelText('Readings: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spread: 2.0 m')).toBeOnTheScreen();
    const { geometry } = await saveFeature(phone, 'point');
    expect(geometry.coordinates).toEqual(matchNumbers([10, 47.5], 7));
  });
});

describe('walking', () => {
  async function startWalking() {
    const phone = await startDrawing(/^Line/);
    await press('Walk');
    await screen.findByRole('button', { name: 'Stop' });
    return phone;
  }

  test('adds the usable fixes and stores their worst accuracy', async () => {
    const phone = await startWalking();

    await walkPath(phone, '0 0, 1 0, 20 0');
    await walkPath(phone, '90 90', 40);
    await walkPath(phone, '40 0', 8);

    expect(await saveFeature(phone, 'line')).toMatchObject({
      geometry: { coordinates: parseMetricPath('0 0, 20 0, 40 0') },
      accuracyM: 8,
    });
  });

  test('keeps the screen awake until it stops', async () => {
    const { services } = await startWalking();
    const releaseScreen = services.device.keepScreenAwake.mock.results[0].value;
    expect(releaseScreen).not.toHaveBeenCalled();

    await press('Stop');

    expect(releaseScreen).toHaveBeenCalledTimes(1);
  });

  test('needs location', async () => {
    const { device } = await startDrawing(/^Line/);
    device.locationAccess = 'denied';

    await press('Walk');

    expect(await screen.findByText('Location needed')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('is discarded by the back button only after a question', async () => {
    const { device, storage, projectId } = await startDrawing(/^Line/);
    await tapPath('0 0');

    await act(async () => device.pressBack());
    expect(await loadDraft(storage, projectId)).not.toBeNull();
    await press('Discard');

    await screen.findByRole('button', { name: 'Add' });
    expect(await loadDraft(storage, projectId)).toBeNull();
  });

  test('is cancelled without a question while it is empty', async () => {
    await startDrawing(/^Line/);

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  test('warns while it cannot be stored, and can be saved afterwards', async () => {
    const phone = await startDrawing(/^Line/);
    phone.platform.faults.isDiskFull = true;

    await tapPath('0 0, 50 0');

    await screen.findByText(/^Your device is full\. Keep the app open/);
    phone.platform.faults.isDiskFull = false;
    expect((await saveFeature(phone, 'line')).geometry.coordinates).toHaveLength(2);
  });

  test('stays on offer when the back button is pressed', async () => {
    const phone = await createPhoneWithDraft();
    await offerDraft(phone);

    await act(async () => phone.device.pressBack());

    expect(screen.getByText('New line in Lines')).toBeOnTheScreen();
  });

  test('continues at the form when it was left there', async () => {
    const phone = await createPhoneWithDraft();
    const draft = await loadDraft(phone.storage, phone.projectId);
    await createDraftSaver(phone.storage)(await openDraftForm(phone.storage, draft));
    await offerDraft(phone);

    await press('Continue');

    expect(await screen.findByLabelText(/^Name/)).toBeOnTheScreen();
  });

  test('can be discarded from the offer', async () => {
    const phone = await createPhoneWithDraft();
    await offerDraft(phone);

    await press('Discard');

    await waitFor(async () => expect(await loadDraft(phone.storage, phone.projectId)).toBeNull());
  });

  test('is not offered in another project', async () => {
    const phone = await createPhoneWithDraft();
    await createProject(phone.storage, { name: 'Orchard', description: '', mapId: null });
    await launchApp(phone);

    await press(/^All projects/, /^Orchard/, 'Add', /^Line/);

    expect(await screen.findByLabelText('Points: 0')).toBeOnTheScreen();
  });
});

describe('Measure', () => {
  test('shows the running distance and the last segment', async () => {
    await startMeasuring();

    await tapPath('0 0, 90 0, 90 120');

    expect(screen.getByLabelText('Distance: 210 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Segment: 120 m')).toBeOnTheScreen();
  });

  test('closes the shape when the first point is tapped', async () => {
    await startMeasuring();
    await tapPath('0 0, 90 0, 90 120');

    await tapHandle('Point 1');

    expect(screen.getByLabelText('Perimeter: 360 m')).toBeOnTheScreen();
  });

  test('gives no area for an outline that crosses itself', async () => {
    await startMeasuring();
    await tapPath('0 0, 90 90, 90 0, 0 90');

    await press('Close shape');

    expect(screen.getByLabelText('Area: –')).toBeOnTheScreen();
  });
});
