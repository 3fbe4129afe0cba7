import {
  areMarksVisible,
  createMark,
  listMarks,
  setMarksVisible,
} from '@offline-mapper/core/storage/marks.ts';
import { createArrowMark, createTextMark } from '@offline-mapper/core/testing/marks.ts';
import { matchNumbers, parsePath } from '@offline-mapper/core/testing/shapes.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createPhoneWithProject,
  getMapFeatures,
  openProject,
  panMap,
  press,
  typeText,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

/** At this zoom a pixel is 0.0001° of longitude, so the test arrow is 100 px long. */
const CAMERA = { center: [10, 47.5], zoom: Math.log2(360 / 512 / 0.0001) };

async function openMarks(...contents) {
  const phone = await createPhoneWithProject();
  for (const content of contents) await createMark(phone.storage, phone.projectId, content);
  await openProject(phone);
  await panMap(CAMERA);
  await press('Tools', /^Marks/);
  return phone;
}

/** `text` has one offset from the map's centre, in pixels, for each finger. */
function emitTouches(callbackName, text, changedIndex = 0) {
  const { width, height } = Dimensions.get('window');
  const allTouches = parsePath(text).map(([x, y], id) => ({
    id,
    x: width / 2 + x,
    y: height / 2 + y,
  }));
  const event = { allTouches, changedTouches: [allTouches[changedIndex]] };
  return act(async () => getByGestureTestId('mark-surface').config[callbackName](event));
}

/** One point is a tap. */
async function dragFinger(...points) {
  await emitTouches('onTouchesDown', points[0]);
  for (const point of points.slice(1)) await emitTouches('onTouchesMove', point);
  await emitTouches('onTouchesUp', points.at(-1));
}

const chooseOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));

function expectMarks({ storage, projectId }, expected) {
  return waitFor(() => expect(listMarks(storage, projectId)).toMatchObject(expected));
}

const matchArrow = (...longitudes) => ({
  geometry: { coordinates: longitudes.map((longitude) => matchNumbers([longitude, 47.5])) },
});

test('stores an arrow in the chosen colour and width', async () => {
  const phone = await openMarks();
  await press('Arrow');
  await chooseOption('Blue');
  await chooseOption('Thick');

  await dragFinger('0 0', '20 30', '50 0');

  await expectMarks(phone, [
    { kind: 'arrow', color: '#1C8FE0', widthPx: 8, ...matchArrow(10, 10.005) },
  ]);
});

test('draws strokes and a selected arrow with a valid style', async () => {
  await openMarks(createArrowMark());
  await dragFinger('0 100', '30 130', '60 100');
  await waitFor(() => expect(getMapFeatures('marks')).toHaveLength(2));

  await press('Select');
  await dragFinger('50 0');

  expect(getMapFeatures('edited-marks')).toHaveLength(3);
  expect(validateMapStyle()).toEqual([]);
});

test('a second finger drops the stroke and moves the map', async () => {
  const phone = await openMarks();

  await emitTouches('onTouchesDown', '0 0');
  await emitTouches('onTouchesMove', '10 0');
  await emitTouches('onTouchesDown', '10 0, 60 0', 1);
  await emitTouches('onTouchesMove', '110 0, 160 0');
  await emitTouches('onTouchesUp', '110 0, 160 0', 1);
  await emitTouches('onTouchesUp', '110 0');
  await press('Arrow');
  await dragFinger('0 0', '100 0');

  await expectMarks(phone, [matchArrow(9.99, 10)]);
});

test('shows a text in any script', async () => {
  await openMarks();
  await press('Text');
  await dragFinger('0 0');

  await typeText('Text on the map', 'ممر 電柱');
  await press('Save');

  expect(await screen.findByText('ممر 電柱')).toBeOnTheScreen();
});

test('renders no view for a text that is out of view', async () => {
  await openMarks(createTextMark());

  await panMap({ ...CAMERA, center: [10.06, 47.5] });

  expect(screen.queryByText('Washed out')).toBeNull();
});

test('edits the selected text', async () => {
  const phone = await openMarks(createTextMark());
  await press('Select');
  await dragFinger('0 0');

  await press('Edit text');
  await typeText('Text on the map', 'Repaired');
  await press('Save');

  await expectMarks(phone, [{ text: 'Repaired' }]);
});

test('recolours the selected mark', async () => {
  const phone = await openMarks(createArrowMark());
  await press('Select');
  await dragFinger('50 0');

  await chooseOption('White');

  await expectMarks(phone, [{ color: '#FFFFFF' }]);
});

test('Undo returns a moved mark', async () => {
  const phone = await openMarks(createArrowMark());
  await press('Select');
  await dragFinger('50 0', '80 0');
  await expectMarks(phone, [matchArrow(10.003, 10.013)]);

  await press('Undo');

  await expectMarks(phone, [matchArrow(10, 10.01)]);
});

test('one Undo restores everything that one drag erased', async () => {
  const phone = await openMarks(createArrowMark(), createTextMark());
  await press('Erase');
  await dragFinger('-40 0', '90 0');
  await expectMarks(phone, []);

  await press('Undo');

  await waitFor(() => expect(listMarks(phone.storage, phone.projectId)).toHaveLength(2));
});

test('drawing shows hidden marks again', async () => {
  const { storage, projectId } = await openMarks(createArrowMark());
  await act(() => setMarksVisible(storage, projectId, false));
  expect(getMapFeatures('marks')).toEqual([]);

  await dragFinger('0 100', '50 100');

  await waitFor(() => expect(getMapFeatures('marks')).toHaveLength(2));
  expect(areMarksVisible(storage, projectId)).toBe(true);
});

describe('after a failed write', () => {
  async function drawOnFullDisk() {
    const phone = await openMarks();
    phone.platform.faults.isDiskFull = true;
    await dragFinger('0 0', '50 0');
    await screen.findByText(/^1 mark not saved/);
    return phone;
  }

  test('keeps the stroke for a retry', async () => {
    const phone = await drawOnFullDisk();
    expect(getMapFeatures('edited-marks')).toHaveLength(1);

    phone.platform.faults.isDiskFull = false;
    await press('Try again');

    await expectMarks(phone, [{ kind: 'freehand' }]);
  });

  test('asks before closing', async () => {
    await drawOnFullDisk();

    await press('Close');

    expect(await screen.findByText('Discard unsaved marks?')).toBeOnTheScreen();
  });
});
