import { listSnapshots, takeDailySnapshot } from '@offline-mapper/core/storage/snapshots.ts';
import { damageTable, destroyDatabase } from '@offline-mapper/core/testing/damage.ts';
import { queryRows } from '@offline-mapper/core/testing/storage.ts';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  launchApp,
  openProject,
  press,
} from '../../../testing/render-app.tsx';
import { ServicesContext } from '../../services/context.ts';
import { AppContext } from '../../state/app-context.ts';
import { useDailySnapshot } from '../launch/use-daily-snapshot.ts';

async function launchWithDestroyedDatabase({ hasSnapshot = true } = {}) {
  const phone = await createPhoneWithProject();
  if (hasSnapshot) await takeDailySnapshot(phone.storage);
  await destroyDatabase(phone.storage);
  await launchApp(phone);
  await screen.findByText(hasSnapshot ? 'Safety copy found' : 'No safety copy');
  return phone;
}

/** Only saving a point meets the damage. */
async function meetDamageOnMap() {
  const phone = await createPhoneWithProject();
  await takeDailySnapshot(phone.storage);
  await damageTable(phone.storage, 'sqlite_autoindex_features_1');
  await openProject(phone);
  await emitFix(phone);
  await press('Quick Point');
  await screen.findByText('Safety copy found');
  return phone;
}

async function restoreSnapshot() {
  await press('Restore safety copy…', 'Restore');
  await screen.findByText('Safety copy restored');
}

test('takes a snapshot 15 s after the launch', async () => {
  const { services, storage } = await createPhoneWithProject();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <AppContext value={{ storage }}>{children}</AppContext>
    </ServicesContext>
  );
  jest.useFakeTimers();
  await renderHook(useDailySnapshot, { wrapper });

  jest.advanceTimersByTime(15_000);
  jest.useRealTimers();

  await waitFor(async () => expect(await listSnapshots(storage)).toHaveLength(1));
});

test('asks for an update when a newer version wrote the database', async () => {
  const phone = await createPhoneWithProject();
  await queryRows(phone.storage, 'PRAGMA user_version = 999');
  await phone.storage.database.close();

  await launchApp(phone);

  expect(screen.getByText('Update the app to open your projects.')).toBeOnTheScreen();
});

describe('a database that cannot be opened', () => {
  test('shows the date of the snapshot', async () => {
    await launchWithDestroyedDatabase();

    expect(screen.getByText(/Jan.*2027/)).toBeOnTheScreen();
  });

  test('can be shared', async () => {
    const { services } = await launchWithDestroyedDatabase();

    await press(/^Share the damaged file/);

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    expect(services.sharing.shareFile.mock.lastCall[0].path).toMatch(/damaged data\.zip$/);
  });

  test('is restored on a second try after a full disk', async () => {
    const { platform } = await launchWithDestroyedDatabase();
    platform.faults.isDiskFull = true;
    await press('Restore safety copy…', 'Restore');
    await screen.findByText('Your device is full.');
    platform.faults.isDiskFull = false;

    await press('Restore', /^All projects/);

    expect(await screen.findByRole('button', { name: /^Survey/ })).toBeOnTheScreen();
  });

  test('leaves a way to go on without a snapshot', async () => {
    await launchWithDestroyedDatabase({ hasSnapshot: false });

    await press('Start empty…', 'Start empty');

    expect(await screen.findByText('Ready for new projects')).toBeOnTheScreen();
  });

  test('can be deleted in Settings after a restore', async () => {
    await launchWithDestroyedDatabase();
    await restoreSnapshot();

    await press('Settings', 'Delete damaged data', 'Delete');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull());
    await screen.findByText('Safety copies');
    expect(screen.queryByText('Damaged data')).toBeNull();
  });
});

describe('damage that is found later', () => {
  test('returns to the unsaved point on the back button', async () => {
    const phone = await meetDamageOnMap();

    await act(async () => phone.device.pressBack());

    expect(screen.getByRole('button', { name: 'Discard point' })).toBeOnTheScreen();
  });

  test('can be restored from Settings after "Not now"', async () => {
    const phone = await meetDamageOnMap();
    await press('Not now', 'Discard point', 'Project menu', /^Settings/, /^Some data is damaged/);
    await screen.findByText('Safety copy found');

    await restoreSnapshot();

    const storage = await phone.services.getStorage();
    expect(await queryRows(storage, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });
});
