import { PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { captureLayouts } from '../support/capture.ts';
import { suspendFileSystem } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  SCRYPT_TIMEOUT_MS,
  submitPassword,
  submitWrongPasswords,
  writeProtectedPackage,
} from '../support/protection.ts';

test('unlock', async ({ page, app, device, system, capture }, testInfo) => {
  await device.openApp({ locationAccess: 'granted' });
  await device.loadSampleProject();
  await app.press('Import');
  await system.pickFile(await writeProtectedPackage(testInfo.outputPath('plain.mappack')));
  await expect(app.getText('Protected')).toBeVisible();
  await capture('unlock-1-card');

  await app.press(/^Substation plan/);
  await submitWrongPasswords(app, 1);
  await capture('unlock-2-wrong-password');

  await submitWrongPasswords(app, 4);
  await capture('unlock-3-lockout');
  await captureLayouts(page, 'unlocklayout-1-lockout', ['small', 'largeText']);

  await device.advanceClock(60_000);
  await device.setState({ freeBytes: 1000 });
  await submitPassword(app, PASSWORD);
  await expect(app.getText('There isn’t enough space.')).toBeVisible();
  await capture('unlock-4-no-space');

  await device.setState({ freeBytes: 32e9 });
  await app.press('Not now');
  await app.getButton('New project').last().click();
  await capture('unlock-5-new-project');

  await app.getTextField('Name').fill('Transformer check');
  await app.press('Create project', 'Not now', 'Unlock base map');
  await submitPassword(app, PASSWORD);
  await expect(app.getButton('Project menu')).toBeVisible();
  await capture('unlock-6-map');

  await app.press('Back', 'Back', 'Options for Substation plan');
  await capture('unlock-7-menu');
});

test('a long name to unlock', async ({ app, device, system, capture }, testInfo) => {
  const name = 'Substation and underground cable plan of the northern district, revision 12';
  await device.openApp();
  await app.press('Import');
  await system.pickFile(await writeProtectedPackage(testInfo.outputPath('plain.mappack'), name));
  await app.press(/^Substation and/);
  await capture('unlock-8-long-name');
});

test('protect', async ({ page, app, device, capture }) => {
  test.slow();
  await device.openApp({ locationAccess: 'granted' });
  await device.loadSampleProject();
  await app.press('Options for Alder Valley', 'Protect with a password');
  await capture('protect-1-warning');

  await app.press('Continue');
  await app.getTextField('Password').fill(PASSWORD);
  await app.press('Show password', 'Protect');
  await capture('protect-2-password');

  const resumeProtecting = await suspendFileSystem(page, 'move');
  await app.getTextField('Password again').fill(PASSWORD);
  await app.press('Protect');
  await expect(app.getText('Protecting map')).toBeVisible({ timeout: SCRYPT_TIMEOUT_MS });
  await capture('protect-2a-progress');

  await resumeProtecting();
  await expect(app.getText('Map protected')).toBeVisible({ timeout: SCRYPT_TIMEOUT_MS });
  await capture('protect-3-card');

  await app.press(/^All projects/);
  await capture('protect-4-projects');

  await app.press(/^Line 4 inspection/);
  await capture('protect-5-prompt');

  await app.press('Not now');
  await capture('protect-6-locked-map');

  await app.press('Unlock base map');
  await submitPassword(app, PASSWORD);
  await expect(app.getButton('Project menu')).toBeVisible({ timeout: SCRYPT_TIMEOUT_MS });
  await capture('protect-7-unlocked-map');
});
