import { loadDraft } from '@offline-mapper/core/storage/drafts.ts';
import { createLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import {
  createLine,
  matchNumbers,
  parseMetricPath,
  parsePath,
} from '@offline-mapper/core/testing/shapes.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CAMERA,
  getLayer,
  openSurvey,
  startDrawing,
  startMeasuring,
  tapPath,
  tapHandle,
  saveFeature,
  storeDraft,
  offerDraft,
} from '../../../../testing/drawing.ts';
import {
  createPhoneWithProject,
  getMapFeatures,
  panMap,
  press,
  pressMap,
  typeText,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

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

  test('withdraws the warning about a refused shape once it is edited', async () => {
    await startDrawing(/^Polygon/);
    await tapPath('0 0, 90 0, 0 90, 90 90');
    await press('Save');
    await screen.findByText('Polygon can’t be saved yet');

    await press('Undo');

    expect(screen.queryByText('Polygon can’t be saved yet')).toBeNull();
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
