import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import {
  createPackageFile,
  reduceScryptCost,
} from '@offline-mapper/core/testing/package-import.ts';
import { createTestPlatform } from '@offline-mapper/core/testing/platform.ts';
import { PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { screen } from '@testing-library/react-native';
import { submitPassword } from '../../testing/protection.ts';
import { createPhone, launchApp, press, typeText } from '../../testing/render-app.tsx';

async function openProtectSheet() {
  const phone = createPhone(reduceScryptCost(createTestPlatform()));
  await importMap(await phone.services.getStorage(), await createPackageFile());
  await launchApp(phone);
  await press('Options for Water network', 'Protect with a password');
  return phone;
}

async function choosePassword(password, repeatedPassword = password) {
  await press('Continue');
  await typeText('Password', password);
  await typeText('Password again', repeatedPassword);
  await press('Protect');
}

test('warns first', async () => {
  await openProtectSheet();

  expect(await screen.findByText('A lost password can’t be recovered.')).toBeOnTheScreen();
});

test.each([
  ['short', 'short', 'Use 8 characters or more.'],
  [PASSWORD, 'correct house', 'The two passwords are different.'],
])('refuses "%s" repeated as "%s"', async (password, repeatedPassword, expected) => {
  await openProtectSheet();

  await choosePassword(password, repeatedPassword);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('makes the map open with the chosen password', async () => {
  await openProtectSheet();
  await choosePassword(PASSWORD);
  await screen.findByText('Map protected');

  await press('Options for Water network', 'Unlock');
  await submitPassword();

  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

test('keeps the typed password when the write fails', async () => {
  const { platform } = await openProtectSheet();
  platform.faults.isDiskFull = true;

  await choosePassword(PASSWORD);

  await screen.findByText('Your device is full.');
  expect(screen.getByLabelText('Password again')).toHaveDisplayValue(PASSWORD);
});
