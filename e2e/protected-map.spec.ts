import { PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { expect, test } from './support/fixtures.ts';
import {
  submitPassword,
  submitWrongPasswords,
  writeProtectedPackage,
} from './support/protection.ts';

test('acceptance 4: five wrong passwords start a 60-second lockout, which a restart does not end', async ({
  app,
  device,
  system,
}, testInfo) => {
  await device.openApp();
  await app.press('Import');
  await system.pickFile(await writeProtectedPackage(testInfo.outputPath('plain.mappack')));
  await app.press(/^Substation plan/);

  await submitWrongPasswords(app, 5);
  await expect(app.getText(/^(60|5\d) s$/)).toBeVisible();
  await expect(app.getButton('Unlock')).toBeDisabled();

  await device.openApp();
  await app.press(/^Substation plan/);
  await expect(app.getText('until you can try again')).toBeVisible();
  await expect(app.getButton('Unlock')).toBeDisabled();

  await device.advanceClock(60_000);
  await submitPassword(app, PASSWORD);
  await expect(app.getText('Projects')).toBeVisible();
});
