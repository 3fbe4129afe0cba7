import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { createFeatureCollection, writeInputFile } from '@offline-mapper/core/testing/imports.ts';
import { createExternalFile, writeMbtiles } from '@offline-mapper/core/testing/mbtiles.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  createPhoneWithProject,
  getMapFeatures,
  getMapProps,
  launchApp,
  openProject,
  press,
  typeText,
} from '../../../testing/render-app.tsx';
import { emitPointFixes, startRecording } from '../../../testing/tracks.ts';

const WELLS = 'Name,Tag,Depth,Latitude,Longitude\nNorth,007,12,51.2,4.4\nSouth,008,9,51,4.6\n';
const DATED_WELL = 'Name,Visited,Latitude,Longitude\nNorth,03/04/2025,51.2,4.4\n';

function createFile(content) {
  return { ...createExternalFile(writeInputFile(content)), name: 'Wells.csv' };
}

function createMapFile() {
  const path = `${createTemporaryDirectory()}/orthophoto.mbtiles`;
  writeMbtiles(path);
  return createExternalFile(path);
}

async function pickInCatalog(content, phone = createPhone()) {
  phone.services.filePicker.pickFile.mockResolvedValue(createFile(content));
  await launchApp(phone);
  await press('Import');
  await screen.findByRole('heading', { name: 'Import data' });
  return { ...phone, storage: await phone.services.getStorage() };
}

function openWith({ device }, file) {
  return act(async () => device.openWith(file));
}

async function select(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function answer(name) {
  await select(name);
  await press('Continue');
}

async function finishImport(label = 'Import') {
  await screen.findByText('Import into');
  await press(label);
  await screen.findByText('Data imported');
}

function listNames({ storage }, table) {
  return listEntities(storage.store, table).map(({ name }) => name);
}

async function readFirstFeature({ storage }) {
  const [layer] = listEntities(storage.store, 'layers');
  const [{ attributes }] = await listNewestFeatures(storage, layer.id, 1);
  return Object.fromEntries(layer.fields.map(({ id, label }) => [label, attributes[id]]));
}

function listCacheCopies({ platform: { fileSystem } }) {
  return fileSystem.listDirectory(`${fileSystem.cacheDirectory}/imports`);
}

/** Makes every further read of a file wait until the returned function is called. */
function suspendReads({ platform: { fileSystem } }) {
  const { openReader } = fileSystem;
  const { promise, resolve } = Promise.withResolvers();
  fileSystem.openReader = (uri) => promise.then(() => openReader(uri));
  return resolve;
}

describe('preview', () => {
  test("lists a layer's fields with their types", async () => {
    await pickInCatalog(WELLS);

    await press(/^Wells.*2 points/);

    const types = screen.getAllByText(/^(Text|Number)$/).map(({ props }) => props.children);
    expect(types.slice(0, 3)).toEqual(['Text', 'Text', 'Number']);
  });

  test('counts and explains skipped records', async () => {
    await pickInCatalog(createFeatureCollection([{}, { geometry: null }, { geometry: null }]));

    expect(await screen.findByText('2 records will be skipped')).toBeOnTheScreen();
    expect(screen.getByText('No location is filled in.')).toBeOnTheScreen();
  });

  test.each([
    ['an empty file', createFeatureCollection([]), 'There’s nothing to import.'],
    ['a corrupt file', '{"type":"FeatureCollection","features":[{', "This file can't be opened."],
    ['a file over a limit', `<kml>${'<Folder>'.repeat(200)}`, 'This file is too big to import.'],
  ])('explains %s', async (_, content, title) => {
    await pickInCatalog(content);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('reads another file after a corrupt one', async () => {
    const phone = await pickInCatalog('\0\0\0');
    phone.services.filePicker.pickFile.mockResolvedValue(createFile(WELLS));

    await press('Choose a file');

    expect(await screen.findByText(/^2 features/)).toBeOnTheScreen();
  });

  test('deletes the cache copy on Close', async () => {
    const phone = await pickInCatalog(WELLS);
    await screen.findByText('Import into');

    await press('Close');

    await waitFor(async () => expect(await listCacheCopies(phone)).toEqual([]));
  });
});

describe('questions', () => {
  test('decodes text with the encoding whose sample was chosen', async () => {
    const phone = await pickInCatalog(
      Buffer.from('Name,Lat,Lon\nS\xe3o Jos\xe9,-8,-35\n', 'latin1'),
    );

    await answer(/^São José.*Western European$/);
    await finishImport();

    expect(await readFirstFeature(phone)).toMatchObject({ Name: 'São José' });
  });

  test('neither offers nor assumes WGS 84 for projected coordinates', async () => {
    await pickInCatalog('Name,X,Y\nTower,155000,463000\n');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen.queryByText('WGS 84')).toBeNull();
  });

  test('places data with a coordinate system from the search', async () => {
    await pickInCatalog('Name,X,Y\nTower,155000,463000\n');
    await press('Search coordinate systems');
    await typeText('Name or EPSG code', '28992');

    await press(/^Amersfoort \/ RD New/, 'Continue');

    // The origin of the Dutch grid is at 52.15517° N, 5.38721° E.
    expect(await screen.findByText(/52\.155.*5\.387/)).toBeOnTheScreen();
  });

  test('takes the location from the chosen columns, and offers WGS 84 where it fits', async () => {
    await pickInCatalog('Name,First,Second\nNorth,51.2,4.4\n');
    await press(/^Longitude or easting/);
    await select(/^Second/);
    await press(/^Latitude or northing/);
    await answer(/^First/);

    await answer(/^WGS 84/);

    expect(await screen.findByText(/51\.200.*4\.400/)).toBeOnTheScreen();
  });

  test('reads numbers with the chosen decimal separator', async () => {
    const phone = await pickInCatalog('Name;Depth;Lat;Lon\nNorth;1.500;51;4\n');

    await answer(/^1500/);
    await finishImport();

    expect(await readFirstFeature(phone)).toMatchObject({ Depth: 1500 });
  });

  test('uses an answer that was changed from the preview', async () => {
    const phone = await pickInCatalog(DATED_WELL);
    await answer(/Day first/);

    await press(/^Dates/);
    await answer(/Month first/);
    await finishImport();

    expect(await readFirstFeature(phone)).toMatchObject({ Visited: '2025-03-04' });
  });

  test('returns to the answered question on the back button', async () => {
    const { device } = await pickInCatalog(DATED_WELL);
    await answer(/Day first/);
    await screen.findByText('Import into');

    await act(async () => device.pressBack());

    expect(screen.getByRole('radio', { name: /Day first/ })).toBeChecked();
  });

  test('returns to the question when reading is cancelled', async () => {
    const phone = await pickInCatalog(DATED_WELL);
    await select(/Day first/);
    const resumeReads = suspendReads(phone);
    await press('Continue', 'Cancel');

    await act(async () => resumeReads());

    expect(screen.getByRole('radio', { name: /Day first/ })).toBeChecked();
  });
});

describe('import', () => {
  test('creates a project with the typed name', async () => {
    const phone = await pickInCatalog(WELLS);
    await press(/^Name/);
    await typeText('Name', 'Water survey');
    await press('Save');

    await finishImport();

    expect(listNames(phone, 'projects')).toEqual(['Water survey']);
  });

  test('adds to the chosen project', async () => {
    const phone = await pickInCatalog(WELLS, await createPhoneWithProject());
    await press(/^Project/);
    await select('Survey');

    await finishImport();

    expect(listEntities(phone.storage.store, 'layers')).toContainEqual(
      expect.objectContaining({ name: 'Wells', projectId: phone.projectId }),
    );
  });

  test('moves the open map to the imported features', async () => {
    const phone = await createPhoneWithProject();
    await openProject(phone);
    await openWith(phone, createFile(WELLS));

    await finishImport();

    await waitFor(() => expect(getMapFeatures('features')).toHaveLength(2));
    expect(getMapProps().initialCamera.center).toEqual([
      expect.closeTo(4.5, 1),
      expect.closeTo(51.1, 1),
    ]);
  });

  test('succeeds once on a retry after a failed write', async () => {
    const phone = await pickInCatalog(WELLS);
    await screen.findByText('Import into');
    phone.platform.faults.isDiskFull = true;
    await press('Import');
    await screen.findByText('Your device is full.');
    phone.platform.faults.isDiskFull = false;

    await finishImport('Try again');

    expect(listNames(phone, 'projects')).toEqual(['Wells']);
  });

  test('adds nothing after Cancel', async () => {
    const phone = await pickInCatalog(WELLS);
    await screen.findByText('Import into');
    const { promise, resolve } = Promise.withResolvers();
    phone.platform.fileSystem.getFreeBytes = () => promise;

    await press('Import', 'Cancel');
    resolve(1e12);

    await waitFor(() => expect(screen.queryByText('Importing')).toBeNull());
    expect(listNames(phone, 'projects')).toEqual([]);
  });

  test('deletes the cache copy afterwards', async () => {
    const phone = await pickInCatalog(WELLS);

    await finishImport();

    await waitFor(async () => expect(await listCacheCopies(phone)).toEqual([]));
  });

  test('lets a recording store fixes meanwhile', async () => {
    const phone = await startRecording();
    await openWith(phone, createFile(WELLS));
    await screen.findByText('Import into');

    await press('Import');
    await emitPointFixes(phone, 3);

    await screen.findByText('Data imported');
    expect(listEntities(phone.storage.store, 'tracks')).toMatchObject([{ pointCount: 3 }]);
  });
});

describe('Open with', () => {
  test('imports the map that launched the app', async () => {
    const phone = createPhone();
    phone.device.openWith(createMapFile());

    await launchApp(phone);

    expect(await screen.findByText('Map imported')).toBeOnTheScreen();
  });

  test('opens a second file only when the first is closed', async () => {
    const phone = await pickInCatalog(WELLS);
    await screen.findByText('Import into');
    await openWith(phone, createFile(DATED_WELL));
    await screen.findByText('The file opens when you finish here');

    await press('Close');

    expect(await screen.findByText('Which date is 03/04/2025?')).toBeOnTheScreen();
  });

  test('leaves an open drawing on screen', async () => {
    const phone = await createPhoneWithProject();
    await openProject(phone);
    await press('Add', /^Line/);
    await screen.findByRole('button', { name: 'Undo' });

    await openWith(phone, createFile(WELLS));

    await screen.findByText('The file opens when you finish here');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
