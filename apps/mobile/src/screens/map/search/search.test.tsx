import { createBookmark, listBookmarks } from '@offline-mapper/core/storage/bookmarks.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { createFeature } from '@offline-mapper/core/storage/features.ts';
import { createMark } from '@offline-mapper/core/storage/marks.ts';
import { createFeatureContent, createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createTextMark } from '@offline-mapper/core/testing/marks.ts';
import { createPolygon, matchNumbers } from '@offline-mapper/core/testing/shapes.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  openProject,
  panMap,
  press,
  pressMap,
  typeText,
  validateMapStyle,
} from '../../../../testing/render-app.tsx';

const CAMERA = { center: [10, 47.5], zoom: 16 };
const BOOKMARK = { name: 'Depot', bounds: [19.99, 39.99, 20.01, 40.01], zoom: 12 };

const getLayer = ({ layers }, type) => layers.find(({ geometryType }) => geometryType === type);

/** Pole 170 stands at the camera's centre, and Pole 17 stands 0.001° (111 m) north of it. */
async function openSurvey(prepare = async () => undefined) {
  const phone = await createPhoneWithProject();
  const layer = getLayer(phone, 'point');
  for (const [name, latitude] of [
    ['Pole 170', 47.5],
    ['Pole 17', 47.501],
  ]) {
    const content = {
      geometry: createPoint(10, latitude),
      attributes: { [layer.titleFieldId]: name },
    };
    await createFeature(phone.storage, layer.id, createFeatureContent(content));
  }
  await prepare(phone);
  await openProject(phone);
  await panMap(CAMERA);
  return phone;
}

const addBookmark = ({ storage, projectId }) => createBookmark(storage, projectId, BOOKMARK);
const typeQuery = (text) => typeText('Search this project', text);

async function searchFor(text) {
  await press('Search');
  await typeQuery(text);
}

async function searchSurvey(text) {
  const phone = await openSurvey();
  await searchFor(text);
  return phone;
}

/** The app stores each view that the map comes to rest at. */
function expectCamera({ storage, projectId }, center) {
  return waitFor(() =>
    expect(getEntity(storage.store, 'projects', projectId).lastCamera.center).toEqual(
      matchNumbers(center, 3),
    ),
  );
}

describe('search', () => {
  test('lists the best match first, with its distance', async () => {
    const phone = await openSurvey();
    await emitFix(phone, { longitude: 10, latitude: 47.5 });

    await searchFor('pole 17');

    const [first, second] = await screen.findAllByRole('button', { name: /^Pole/ });
    expect(first).toHaveTextContent(/^Pole 17Points.*111 mN$/);
    expect(second).toHaveTextContent(/^Pole 170/);
  });

  test('marks the results on the map with a valid style', async () => {
    await searchSurvey('pole');

    await waitFor(() => expect(getMapFeatures('search-results')).toHaveLength(2));
    expect(validateMapStyle()).toEqual([]);
  });

  test('moves the map to the opened feature', async () => {
    const phone = await openSurvey();
    await panMap({ center: [0, 0], zoom: 2 });
    await searchFor('170');

    await press(/^Pole 170/);

    expect(await screen.findByRole('heading', { name: 'Pole 170' })).toBeOnTheScreen();
    await expectCamera(phone, [10, 47.5]);
  });

  test('has the same results on reopening', async () => {
    await searchSurvey('pole');

    await press(/^Pole 170/, 'Close', 'Search');

    expect(await screen.findByText('2 results')).toBeOnTheScreen();
  });

  test('ignores a slow answer to an earlier text', async () => {
    const { storage } = await openSurvey();
    await press('Search');
    const { read } = storage.database;
    const gate = Promise.withResolvers();
    jest
      .spyOn(storage.database, 'read')
      .mockImplementationOnce((query) => gate.promise.then(() => read(query)));
    await typeQuery('pole');
    await typeQuery('pole 170');
    await screen.findByText('1 result');

    await act(async () => {
      gate.resolve();
      await new Promise(setImmediate);
    });

    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });

  test('says that a slow search is running', async () => {
    const { storage } = await openSurvey();
    await press('Search');
    jest.spyOn(storage.database, 'read').mockReturnValueOnce(new Promise(() => undefined));

    await typeQuery('pole');

    expect(await screen.findByText('Searching…')).toBeOnTheScreen();
  });

  test('retries a search that failed', async () => {
    const { storage } = await openSurvey();
    await press('Search');
    jest.spyOn(storage.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
    await typeQuery('pole');

    await press('Try again');

    expect(await screen.findByText('2 results')).toBeOnTheScreen();
  });

  test('returns to browsing when the opened feature cannot be read', async () => {
    const { storage } = await searchSurvey('170');
    await screen.findByText('1 result');
    jest.spyOn(storage.database, 'read').mockRejectedValue(new Error('disk I/O error'));

    await press(/^Pole 170/);

    expect(await screen.findByRole('button', { name: 'Project menu' })).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await searchSurvey('tower');

    expect(await screen.findByText('Nothing found for “tower”')).toBeOnTheScreen();
  });

  test('opens a mark selected', async () => {
    await openSurvey(({ storage, projectId }) => createMark(storage, projectId, createTextMark()));
    await searchFor('wash');

    await press(/^Washed out/);

    expect(await screen.findByRole('button', { name: 'Edit text' })).toBeOnTheScreen();
  });

  test('moves the map to a layer', async () => {
    const phone = await openSurvey();
    await panMap({ center: [0, 0], zoom: 2 });
    await searchFor('points');

    await press(/^Points/);

    await expectCamera(phone, [10, 47.5005]);
  });

  test('goes to typed coordinates', async () => {
    await searchSurvey('geo:51.5,4.25');

    await press('Go there');

    expect(await screen.findByRole('heading', { name: '51.500000, 4.250000' })).toBeOnTheScreen();
  });

  test('adds a point at typed coordinates', async () => {
    const phone = await searchSurvey('51.5, 4.25');

    await press('Add point', 'Save');

    await screen.findByText(/ saved$/);
    const features = await listNewestFeatures(phone.storage, getLayer(phone, 'point').id, 3);
    expect(features.map(({ geometry }) => geometry)).toContainEqual(createPoint(4.25, 51.5));
  });

  test('lets the user choose what the S of a UTM text means', async () => {
    await searchSurvey('18S 323478 4306483');

    await press(/^Southern hemisphere/);

    expect(await screen.findByRole('heading', { name: /^-51\.36/ })).toBeOnTheScreen();
  });
});

describe('bookmarks', () => {
  test('returns to the view that was added', async () => {
    const phone = await openSurvey();
    await press('Tools', /^Bookmarks/, 'Add this view', 'Save');
    await screen.findByText('1 saved view');
    await panMap({ center: [0, 0], zoom: 2 });
    await expectCamera(phone, [0, 0]);

    await press(/^View 1/);

    await expectCamera(phone, CAMERA.center);
  });

  test('renames a bookmark', async () => {
    await openSurvey(addBookmark);
    await press('Tools', /^Bookmarks/, 'Options for Depot', 'Rename');

    await typeText('Name', 'Yard');
    await press('Save');

    expect(await screen.findByRole('button', { name: /^Yard/ })).toBeOnTheScreen();
  });

  test('Undo restores a deleted bookmark', async () => {
    const { storage, projectId } = await openSurvey(addBookmark);
    await press('Tools', /^Bookmarks/, 'Options for Depot', 'Delete');
    await screen.findByText('No bookmarks yet');

    await press('Undo');

    await waitFor(() => expect(listBookmarks(storage, projectId)).toMatchObject([BOOKMARK]));
  });
});

describe('identify', () => {
  test('lists every feature under a tap', async () => {
    const field = createPolygon('9.9 47.4, 10.1 47.4, 10 47.6');
    await openSurvey((phone) =>
      createFeatures(phone.storage, getLayer(phone, 'polygon').id, [field]),
    );
    await press('Tools', /^Identify/);

    await pressMap([10, 47.5]);

    expect(await screen.findByText('2 features here')).toBeOnTheScreen();
  });

  test('marks an empty spot and says that nothing is there', async () => {
    await openSurvey();
    await press('Tools', /^Identify/);

    await pressMap([10.002, 47.5]);

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
    expect(getMapFeatures('identified-spot')).toMatchObject([
      { geometry: createPoint(10.002, 47.5) },
    ]);
  });
});
