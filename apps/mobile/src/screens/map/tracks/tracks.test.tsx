import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { listTracks } from '@offline-mapper/core/storage/tracks.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { createTrackPoint, importTrack } from '@offline-mapper/core/testing/tracks.ts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  getMapFeatures,
  openProject,
  panMap,
  press,
  pressMap,
  typeText,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

// On the equator 0.001° is 111.2 m on the sphere. On the ellipsoid this square is 111.32 m by 110.57 m.
const SQUARE = [
  [1, 0],
  [1.001, 0],
  [1.001, 0.001],
  [1, 0.001],
  [1, 0.0001],
];
const BOW_TIE = [
  [1, 0],
  [1.002, 0.002],
  [1.002, -0.001],
  [1, 0.0005],
  [1, 0.0001],
];

async function openMapWithTrack(path = SQUARE, getDetails = (_index) => ({})) {
  const phone = await createPhoneWithProject();
  const points = path.map(([longitude, latitude], index) =>
    createTrackPoint({ longitude, latitude, ...getDetails(index) }),
  );
  await importTrack(phone.storage, phone.projectId, points);
  await createFeatures(phone.storage, phone.layers[0].id, [createPoint(1.001, 0.0005)]);
  await openProject(phone);
  await panMap({ center: [1.0005, 0.0005], zoom: 17 });
  return phone;
}

async function openDetail(...trackArguments) {
  const phone = await openMapWithTrack(...trackArguments);
  await press('Project menu', 'Tracks', /^Imported/);
  await screen.findByRole('button', { name: 'Convert to Polygon' });
  return phone;
}

async function convertTrack(path = SQUARE) {
  const phone = await openDetail(path);
  await press('Convert to Polygon');
  return phone;
}

const getClimb = (index) => ({ timeMs: 1e12 + index * 60_000, altitudeM: 500 + 20 * index });
const listPolygons = ({ storage, layers }) => listNewestFeatures(storage, layers[2].id, 10);

test('starting a track makes the map follow the user', async () => {
  await openMapWithTrack();

  await press('Track');

  expect(await screen.findByRole('button', { name: 'Stop following my position' })).toBeVisible();
});

test('starting a track dims the saved ones', async () => {
  await openMapWithTrack();

  await press('Track');

  await waitFor(() =>
    expect(getMapFeatures('tracks')).toMatchObject([{ properties: { isDimmed: true } }]),
  );
});

describe('Track Detail', () => {
  test('opens with a tap on the track', async () => {
    await openMapWithTrack();

    await pressMap([1.0005, 0]);

    expect(await screen.findByRole('heading', { name: 'Imported' })).toBeVisible();
  });

  test('leaves the tap to a feature on the track', async () => {
    await openMapWithTrack();

    await pressMap([1.001, 0.0005]);

    expect(await screen.findByRole('heading', { name: 'Unnamed point' })).toBeVisible();
  });

  test('shows the distance and the time', async () => {
    await openDetail(SQUARE, getClimb);

    await screen.findByLabelText('Elevation profile');

    expect(screen.getByText('Distance').parent).toHaveTextContent('434 mDistance');
    expect(screen.getByText('Time').parent).toHaveTextContent('4:00Time');
  });

  test('draws a valid map style', async () => {
    await openDetail(SQUARE, getClimb);

    await waitFor(() => expect(getMapFeatures('profile-marker')).toHaveLength(1));

    expect(validateMapStyle()).toEqual([]);
  });

  test('says why a track has no profile', async () => {
    await openDetail();

    expect(await screen.findByText('This track has no altitudes and no times.')).toBeVisible();
  });

  test('calculates the figures again after a failed read', async () => {
    const { storage } = await openMapWithTrack(SQUARE, getClimb);
    await press('Project menu', 'Tracks');
    const read = jest
      .spyOn(storage.database, 'read')
      .mockRejectedValue(new Error('disk I/O error'));
    await press(/^Imported/);
    await screen.findByRole('button', { name: 'Try again' });
    read.mockRestore();

    await press('Try again');

    expect(await screen.findByLabelText('Elevation profile')).toBeVisible();
  });

  test('renames the track', async () => {
    await openDetail();

    await press('Rename');
    await typeText('Name', 'North pasture');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'North pasture' })).toBeVisible();
  });

  test('hides the track', async () => {
    await openDetail();
    await waitFor(() => expect(getMapFeatures('tracks')).toHaveLength(1));

    await press('Track options', 'Hide from map');
    await screen.findByText(/Hidden$/);
    await press('Close');

    await waitFor(() => expect(getMapFeatures('tracks')).toEqual([]));
  });

  test('undoes a deletion', async () => {
    const { storage, projectId } = await openDetail();
    await press('Delete');
    await screen.findByRole('button', { name: 'Project menu' });
    expect(listTracks(storage, projectId)).toEqual([]);

    await press('Undo');

    await waitFor(() => expect(listTracks(storage, projectId)).toHaveLength(1));
  });

  test('navigates to the start', async () => {
    await openDetail();

    await press('Track options', 'Navigate to start');

    await screen.findByRole('heading', { name: 'To the track’s start' });
    expect(getMapFeatures('destination')).toMatchObject([{ geometry: { coordinates: [1, 0] } }]);
  });
});

describe('Convert to Polygon', () => {
  test('previews the area', async () => {
    await convertTrack();

    expect(await screen.findByText('1.23 ha')).toBeVisible();
  });

  test('stores the polygon under the track’s name and keeps the track', async () => {
    const phone = await convertTrack();

    await press('Save polygon');

    await waitFor(async () => expect(await listPolygons(phone)).toHaveLength(1));
    const [polygon] = await listPolygons(phone);
    expect(Object.values(polygon.attributes)).toEqual(['Imported']);
    expect(listTracks(phone.storage, phone.projectId)).toHaveLength(1);
  });

  test('offers the repaired ring of a track that crosses itself', async () => {
    const phone = await convertTrack(BOW_TIE);

    await press('Save repaired polygon');

    await waitFor(async () => expect(await listPolygons(phone)).toHaveLength(1));
  });

  test('warns about a large closing gap', async () => {
    await convertTrack(SQUARE.slice(0, 4));

    expect(await screen.findByText('The track ends 111 m from its start')).toBeVisible();
  });

  test('refuses a track of two points', async () => {
    await convertTrack(SQUARE.slice(0, 2));

    expect(await screen.findByText('A polygon needs at least 3 points.')).toBeVisible();
  });

  test('keeps the preview when saving fails', async () => {
    const phone = await convertTrack();
    phone.platform.faults.isDiskFull = true;

    await press('Save polygon');

    expect(await screen.findByText('Your device is full.')).toBeVisible();
    expect(screen.getByText('1.23 ha')).toBeVisible();
  });
});
