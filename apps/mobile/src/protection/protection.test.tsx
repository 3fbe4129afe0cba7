import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import { getMap } from '@offline-mapper/core/storage/maps.ts';
import { saveLastCamera, setProjectMap } from '@offline-mapper/core/storage/projects.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import {
  createPackageFile,
  createProtectedPackageFile,
  listCachedFiles,
} from '@offline-mapper/core/testing/package-import.ts';
import { PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { submitPassword } from '../../testing/protection.ts';
import {
  createPhone,
  createPhoneWithProject,
  getMapFeatures,
  getMapProps,
  launchApp,
  openProject,
  press,
  validateMapStyle,
} from '../../testing/render-app.tsx';

async function createPhoneWithMap(file) {
  const phone = await createPhoneWithProject();
  const map = await importMap(phone.storage, file ?? (await createProtectedPackageFile()));
  await setProjectMap(phone.storage, phone.projectId, map.id);
  return { ...phone, mapId: map.id };
}

async function createPhoneWithOwnPoint() {
  const phone = await createPhoneWithMap();
  const pointLayer = phone.layers.find(({ geometryType }) => geometryType === 'point');
  await createFeatures(phone.storage, pointLayer.id, [createPoint(10, 47)]);
  return phone;
}

async function openUnlockSheet() {
  const phone = await createPhoneWithMap();
  await launchApp(phone);
  await press(/^Substation plan/);
  return phone;
}

async function openLockedProject(phone) {
  await launchApp(phone);
  await press(/^All projects/, /^Survey/);
  await screen.findByLabelText('Password');
}

async function failFiveTimes() {
  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await submitPassword('wrong');
    await screen.findByText(`Wrong password. ${triesLeft} left.`);
  }
  await submitPassword('wrong');
  await screen.findByText('until you can try again');
}

const hasTiles = () => getMapProps().groups.some(({ source }) => source.type === 'mbtiles');
const waitForTiles = () => waitFor(() => expect(hasTiles()).toBe(true));

async function unlockThroughProject() {
  const phone = await createPhoneWithMap();
  await openLockedProject(phone);
  await submitPassword();
  await waitForTiles();
  return phone;
}

describe('import', () => {
  test('lists a protected package without asking for its password', async () => {
    const phone = createPhone();
    phone.services.filePicker.pickFile.mockResolvedValue(await createProtectedPackageFile());
    await launchApp(phone);

    await press('Import');

    expect(
      await screen.findByRole('button', { name: /^Substation plan.*Map package.*Protected$/ }),
    ).toBeOnTheScreen();
  });

  test('says that a package is from a newer version', async () => {
    const phone = createPhone();
    const sql = "UPDATE metadata SET value = '2' WHERE name = 'mappack_version'";
    phone.services.filePicker.pickFile.mockResolvedValue(await createPackageFile({ sql }));
    await launchApp(phone);

    await press('Import');

    expect(await screen.findByText('Update the app to open this map.')).toBeOnTheScreen();
  });

  test('mounts no tile source for a package without tiles', async () => {
    await openProject(await createPhoneWithMap(await createPackageFile({ tiles: [] })));

    await press('Project menu');

    expect(hasTiles()).toBe(false);
  });
});

describe('from the catalog', () => {
  test.each([
    ['the right password', submitPassword],
    ['"Not now"', () => press('Not now')],
  ])("lists the map's projects after %s", async (_, answer) => {
    await openUnlockSheet();

    await answer();

    expect(await screen.findByRole('button', { name: /^Survey/ })).toBeOnTheScreen();
  });

  test('does not count an empty password', async () => {
    await openUnlockSheet();
    await press('Unlock');
    await screen.findByText('Enter the password.');

    await submitPassword('wrong');

    expect(await screen.findByText('Wrong password. 4 tries left.')).toBeOnTheScreen();
  });

  test('counts down after five wrong passwords', async () => {
    const { platform } = await openUnlockSheet();
    await failFiveTimes();

    platform.clock.advance(15_000);

    expect(await screen.findByText('45 s', {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  test('asks again when the lockout has ended', async () => {
    const { platform } = await openUnlockSheet();
    await failFiveTimes();

    platform.clock.advance(60_000);

    expect(await screen.findByLabelText('Password', {}, { timeout: 5000 })).toHaveDisplayValue('');
  });

  test('keeps the password when the map does not fit', async () => {
    const { platform } = await openUnlockSheet();
    platform.fileSystem.getFreeBytes = async () => 1000;

    await submitPassword();

    await screen.findByText('There isn’t enough space.');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  test('stays locked when unlocking is cancelled', async () => {
    const { platform, storage, mapId } = await openUnlockSheet();
    const { move } = platform.fileSystem;
    const { promise: isCancelled, resolve: resume } = Promise.withResolvers();
    platform.fileSystem.move = (...paths) => isCancelled.then(() => move(...paths));
    await submitPassword();
    await screen.findByRole('heading', { name: 'Unlocking map' });

    await press('Cancel');
    resume();

    await screen.findByLabelText('Password');
    expect(getMap(storage, mapId).isLocked).toBe(true);
  });

  test('deletes the decrypted file on "Lock now"', async () => {
    const { storage } = await unlockThroughProject();

    await press('Back', 'Back', 'Options for Substation plan', 'Lock now');

    await screen.findByText('Map locked');
    expect(listCachedFiles(storage)).toEqual([]);
  });

  test('shares the map as a file with its name', async () => {
    const phone = await createPhoneWithMap();
    await launchApp(phone);

    await press('Options for Substation plan', /^Share/);

    await waitFor(() =>
      expect(phone.services.sharing.shareFile.mock.calls).toMatchObject([
        [{ path: expect.stringMatching(/\/cache\/.*\/Substation plan\.mappack$/) }],
      ]),
    );
  });
});

describe('through a project', () => {
  test('draws the unlocked map in a valid style', async () => {
    await unlockThroughProject();

    expect(validateMapStyle()).toEqual([]);
  });

  test('moves from the world to the unlocked map', async () => {
    await unlockThroughProject();

    expect(screen.queryByRole('button', { name: 'Zoom to map' })).toBeNull();
  });

  test('asks only once per launch', async () => {
    await unlockThroughProject();

    await press('Back', /^Survey/);

    await waitForTiles();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  test('asks again after a launch', async () => {
    const phone = await unlockThroughProject();
    await screen.unmount();

    await openLockedProject(phone);

    expect(listCachedFiles(phone.storage)).toEqual([]);
  });

  test("shows the user's own features while the map is locked", async () => {
    const phone = await createPhoneWithOwnPoint();
    await saveLastCamera(phone.storage, phone.projectId, { center: [10, 47], zoom: 15 });
    await openLockedProject(phone);

    await press('Not now');

    await waitFor(() => expect(getMapFeatures('features')).toHaveLength(1));
  });

  test("exports the user's own features while the map is locked", async () => {
    const phone = await createPhoneWithOwnPoint();
    await launchApp(phone);
    await press(/^All projects/, 'Options for Survey', 'Export');
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Export and share' })).toBeEnabled(),
    );

    await press('Export and share');

    await waitFor(() => expect(phone.services.sharing.shareFile).toHaveBeenCalled());
  });

  test('unlocks from the map after "Not now"', async () => {
    await openLockedProject(await createPhoneWithMap());
    await press('Not now', 'Unlock base map');

    await submitPassword();

    await waitFor(() => expect(hasTiles()).toBe(true));
  });

  test('recovers when the system has evicted the decrypted file', async () => {
    const { storage, device, mapId } = await unlockThroughProject();
    rmSync(getMap(storage, mapId).unlockedFile.path);

    await act(async () => device.setForeground(true));
    await screen.findByLabelText('Password');
    expect(hasTiles()).toBe(false);
    await submitPassword();

    await waitFor(() => expect(hasTiles()).toBe(true));
  });
});
