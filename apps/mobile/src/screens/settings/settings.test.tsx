import { updateSettings } from '@offline-mapper/core/storage/settings.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  launchApp,
  longPressMap,
  openProject,
  press,
  typeText,
} from '../../../testing/render-app.tsx';

async function choose(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function openSettingsOverMap() {
  const phone = await createPhoneWithProject();
  await openProject(phone);
  await press('Project menu', 'Settings');
  return phone;
}

describe('a changed setting', () => {
  test('shows distances on the open map in the new units', async () => {
    const phone = await openSettingsOverMap();

    await choose('radio', 'Imperial');
    await press('Back');
    await screen.findByRole('button', { name: 'Quick Point' });
    await emitFix(phone, { accuracyM: 3.048 });

    expect(await screen.findByText('± 10 ft')).toBeOnTheScreen();
  });

  test('shows coordinates on the open map in the new format', async () => {
    await openSettingsOverMap();

    await choose('radio', /^Degrees, minutes, seconds/);
    await press('Back');
    await longPressMap([4.5, 51.25]);

    expect(await screen.findByText(/^51°15'00\.0+"N,? 4°30'00\.0+"E$/)).toBeOnTheScreen();
  });

  test('switches to the dark theme', async () => {
    await openSettingsOverMap();

    await choose('radio', 'Dark');

    await waitFor(() =>
      expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3F4F2' }),
    );
  });

  test('steps the track interval', async () => {
    await openSettingsOverMap();

    await press('Increase Interval');

    expect(await screen.findByText('4 s')).toBeOnTheScreen();
  });

  test('stays as it was when the write fails', async () => {
    const { platform } = await openSettingsOverMap();
    platform.faults.isDiskFull = true;

    await choose('radio', 'Imperial');

    await screen.findByText('Your device is full.');
    expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });
});

test('shows the storage that features and tracks use', async () => {
  await openSettingsOverMap();

  expect(await screen.findByText('Features and tracks')).toBeOnTheScreen();
});

test('credits the EPSG Dataset to IOGP', async () => {
  await openSettingsOverMap();

  await press(/^About/);

  expect(await screen.findByText('EPSG Dataset, by IOGP')).toBeOnTheScreen();
});

test('shows the text of a licence', async () => {
  await openSettingsOverMap();
  await press(/^About/, 'Open-source licences');

  await fireEvent.press((await screen.findAllByText('MIT'))[0]);

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe('diagnostics', () => {
  const listEvents = ({ services }) => services.diagnostics.sentEvents;

  test('report the launch', async () => {
    const phone = await createPhoneWithProject();

    await launchApp(phone);

    await waitFor(() => expect(listEvents(phone)).toMatchObject([{ kind: 'launch' }]));
  });

  test('report a failed save without the text that was typed', async () => {
    const phone = await createPhoneWithProject();
    await launchApp(phone);
    await press(/^All projects/, 'Options for Survey', 'Rename');
    await typeText('Name', 'Private farm');
    await typeText('Description · Optional', 'Gate code 4711');
    jest
      .spyOn(phone.storage.database, 'write')
      .mockRejectedValueOnce(new Error('cannot store Private farm, Gate code 4711'));

    await press('Save');

    await waitFor(() => expect(listEvents(phone).map(({ kind }) => kind)).toContain('error'));
    expect(JSON.stringify(listEvents(phone))).not.toMatch(/Private|Gate|Survey/);
  });

  test('report nothing after opting out', async () => {
    const phone = await createPhoneWithProject();
    await updateSettings(phone.storage, { diagnosticsEnabled: false });
    await launchApp(phone);

    await act(async () => phone.device.emitFatalError(new Error('unexpected')));

    await screen.findByText('Something went wrong.');
    expect(listEvents(phone)).toEqual([]);
  });
});

describe('an unexpected error', () => {
  test('leads back to the catalog', async () => {
    const phone = await createPhoneWithProject();
    await openProject(phone);
    await act(async () => phone.device.emitFatalError(new Error('unexpected')));

    await press('Back to my maps');

    expect(await screen.findByRole('heading', { name: 'Maps' })).toBeOnTheScreen();
  });

  test('in rendering does not stop a recording', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const phone = await createPhoneWithProject();
    await openProject(phone);
    await press('Track');
    await waitFor(() => expect(phone.device.hasBackgroundUpdates).toBe(true));

    await longPressMap(null);

    await screen.findByText(/your track is still recording/);
    expect([phone.device.hasBackgroundUpdates, phone.device.isWatchingFixes()]).toEqual([
      true,
      true,
    ]);
  });
});
