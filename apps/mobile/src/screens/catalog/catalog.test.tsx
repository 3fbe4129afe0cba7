import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { createExternalFile, writeMbtiles } from '@offline-mapper/core/testing/mbtiles.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { truncateSync } from 'node:fs';
import { createPhone, launchApp, press, typeText } from '../../../testing/render-app.tsx';

function createMapFile() {
  const path = `${createTemporaryDirectory()}/orthophoto.mbtiles`;
  writeMbtiles(path);
  return createExternalFile(path);
}

async function listMapNames({ services }) {
  return listEntities((await services.getStorage()).store, 'maps').map(({ name }) => name);
}

async function pickMap(phone, file = createMapFile()) {
  phone.services.filePicker.pickFile.mockResolvedValue(file);
  await launchApp(phone);
  await press('Import');
}

function createPhoneWithFreeSpace(freeBytes) {
  const phone = createPhone();
  phone.platform.fileSystem.getFreeBytes = async () => freeBytes;
  return phone;
}

async function launchWithMap({ projectNames = [] } = {}) {
  const phone = createPhone();
  const storage = await phone.services.getStorage();
  const map = await importMap(storage, createMapFile());
  for (const name of projectNames)
    await createProject(storage, { name, description: '', mapId: map.id });
  await launchApp(phone);
  return { ...phone, storage };
}

describe('import', () => {
  test('lists the map with its format, size and date', async () => {
    await pickMap(createPhone());

    expect(await screen.findByText(/^MBTiles · \d+ kB · Added today$/)).toBeOnTheScreen();
  });

  test("rejects a damaged file in the specification's words", async () => {
    const file = createMapFile();
    truncateSync(file.uri, 5000);

    await pickMap(createPhone(), file);

    expect(await screen.findByText("This file can't be opened.")).toBeOnTheScreen();
  });

  test('adds nothing when the user heeds the low-space warning', async () => {
    const phone = createPhoneWithFreeSpace(199e6);
    await pickMap(phone);
    await screen.findByText('Space is running low');

    await press('Cancel');

    expect(await listMapNames(phone)).toEqual([]);
  });

  test('goes ahead when the user overrides the low-space warning', async () => {
    await pickMap(createPhoneWithFreeSpace(199e6));

    await press('Import anyway');

    expect(await screen.findByText('Map imported')).toBeOnTheScreen();
  });

  test('refuses a map that cannot fit', async () => {
    await pickMap(createPhoneWithFreeSpace(100));

    expect(await screen.findByText('There isn’t enough space.')).toBeOnTheScreen();
  });

  test('adds nothing after Cancel', async () => {
    const phone = createPhone();
    const { fileSystem } = phone.platform;
    const { openWriter } = fileSystem;
    const { promise: isCancelled, resolve: resumeCopy } = Promise.withResolvers();
    fileSystem.openWriter = (path) => isCancelled.then(() => openWriter(path));
    await pickMap(phone);
    await screen.findByText('Importing map');

    await press('Cancel');
    resumeCopy();

    await waitFor(() => expect(screen.queryByText('Importing map')).toBeNull());
    expect(await listMapNames(phone)).toEqual([]);
  });
});

describe('rename', () => {
  test('shows the new name', async () => {
    await launchWithMap();
    await press('Options for Orthophoto', 'Rename');

    await typeText('Name', 'Summer 2026');
    await press('Save');

    expect(
      await screen.findByRole('button', { name: 'Options for Summer 2026' }),
    ).toBeOnTheScreen();
  });

  test('keeps the typed name when the write fails', async () => {
    const { platform } = await launchWithMap();
    await press('Options for Orthophoto', 'Rename');
    await typeText('Name', 'Summer 2026');
    platform.faults.isDiskFull = true;

    await press('Save');

    await screen.findByText('Your device is full.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summer 2026');
  });
});

describe('delete', () => {
  test('removes an unused map after confirmation', async () => {
    await launchWithMap();

    await press('Options for Orthophoto', 'Delete', 'Delete map');

    expect(await screen.findByText(/No maps yet/)).toBeOnTheScreen();
  });

  test('lists the projects that block it', async () => {
    await launchWithMap({ projectNames: ['Line 4', 'Line 5'] });

    await press('Options for Orthophoto', 'Delete');

    expect(await screen.findByText('• Line 4\n• Line 5')).toBeOnTheScreen();
  });

  test('keeps the projects after reassigning them', async () => {
    const { storage } = await launchWithMap({ projectNames: ['Line 4'] });

    await press('Options for Orthophoto', 'Delete', 'Move 1 project', 'Delete map');

    await screen.findByText('Map deleted');
    expect(listEntities(storage.store, 'projects')).toMatchObject([
      { name: 'Line 4', mapId: null },
    ]);
  });
});
