import { AppError } from '@offline-mapper/core/model/errors.ts';
import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { createFeatureCollection } from '@offline-mapper/core/testing/imports.ts';
import { createExternalFile, writeMbtiles } from '@offline-mapper/core/testing/mbtiles.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  WELLS,
  DATED_WELL,
  createDataFile,
  pickInCatalog,
  selectOption,
  finishImport,
} from '../../../testing/imports.ts';
import {
  createPhone,
  createPhoneWithProject,
  getMapFeatures,
  launchApp,
  openProject,
  panMap,
  press,
  typeText,
} from '../../../testing/render-app.tsx';
import { emitPointFixes, startRecording } from '../../../testing/tracks.ts';

function createMapFile() {
  const path = `${createTemporaryDirectory()}/orthophoto.mbtiles`;
  writeMbtiles(path);
  return createExternalFile(path);
}

function openWith({ device }, file) {
  return act(async () => device.openWith(file));
}

function listNames({ storage }, table) {
  return listEntities(storage.store, table).map(({ name }) => name);
}

function listCacheCopies({ platform: { fileSystem } }) {
  return fileSystem.listDirectory(`${fileSystem.cacheDirectory}/imports`);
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
    phone.services.filePicker.pickFile.mockResolvedValue(createDataFile(WELLS));

    await press('Choose a file');

    expect(await screen.findByText(/^2 features/)).toBeOnTheScreen();
  });

  test('reads the same file again after an I/O error', async () => {
    const phone = await pickInCatalog(DATED_WELL);
    await selectOption(/Day first/);
    const ioError = new AppError({ code: 'ioError' }, 'disk I/O error');
    jest.spyOn(phone.platform.fileSystem, 'openReader').mockRejectedValueOnce(ioError);

    await press('Continue', 'Try again');

    expect(await screen.findByText('Import into')).toBeOnTheScreen();
  });

  test('deletes the cache copy on Close', async () => {
    const phone = await pickInCatalog(WELLS);
    await screen.findByText('Import into');

    await press('Close');

    await waitFor(async () => expect(await listCacheCopies(phone)).toEqual([]));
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
    await selectOption('Survey');

    await finishImport();

    expect(listEntities(phone.storage.store, 'layers')).toContainEqual(
      expect.objectContaining({ name: 'Wells', projectId: phone.projectId }),
    );
  });

  test('moves the open map to the imported features', async () => {
    const phone = await createPhoneWithProject();
    await openProject(phone);
    await panMap({ center: [100, 10], zoom: 15 });
    await openWith(phone, createDataFile(WELLS));

    await finishImport();

    await waitFor(() => expect(getMapFeatures('features')).toHaveLength(2));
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
    await openWith(phone, createDataFile(WELLS));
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
    await openWith(phone, createDataFile(DATED_WELL));
    await screen.findByText('The file opens when you finish here');

    await press('Close');

    expect(await screen.findByText('Which date is 03/04/2025?')).toBeOnTheScreen();
  });

  test('leaves an open drawing on screen', async () => {
    const phone = await createPhoneWithProject();
    await openProject(phone);
    await press('Add', /^Line/);
    await screen.findByRole('button', { name: 'Undo' });

    await openWith(phone, createDataFile(WELLS));

    await screen.findByText('The file opens when you finish here');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
