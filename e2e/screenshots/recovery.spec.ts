import type { Page } from '@playwright/test';
import { captureLayouts } from '../support/capture.ts';
import { executeSql, suspendFileSystem } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

/** Overwrites the open database, and runs a query that meets the damage. */
function destroyDatabase(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { fileSystem, getStorage } = window.previewControl.services;
    const { database } = await getStorage();
    const path = `${fileSystem.documentDirectory}/offline-mapper.sqlite`;
    const writer = await fileSystem.openWriter(path);
    await writer.write(new Uint8Array(800_000).fill(7));
    await writer.close();
    await database.read((sql) => sql.query('SELECT * FROM projects')).catch(() => undefined);
  });
}

function listSnapshotNames(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { fileSystem } = window.previewControl.services;
    return fileSystem.listDirectory(`${fileSystem.documentDirectory}/snapshots`);
  });
}

test('damaged data with a snapshot', async ({ page, app, device, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await device.loadSampleProject();
  await expect
    .poll(() => listSnapshotNames(page), { timeout: 40_000 })
    .toEqual([expect.stringMatching(/\.sqlite$/)]);

  const resumeSearch = await suspendFileSystem(page, 'listDirectory');
  await destroyDatabase(page);
  await expect(app.getText('Checking safety copies')).toBeVisible();
  await capture('recovery-0-checking');

  await resumeSearch();
  await expect(app.getText('Safety copy found')).toBeVisible();
  await capture('recovery-1-found-later');

  await app.press('Not now', 'Settings');
  await app.getButton(/^About/).scrollIntoViewIfNeeded();
  await capture('recovery-2-declined');

  await device.openApp();
  await expect(app.getText('Safety copy found')).toBeVisible();
  await capture('recovery-3-at-launch');

  await app.press('Restore safety copy…');
  await capture('recovery-4-confirm');

  await device.setState({ areWritesFailing: true });
  await app.press('Restore');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('recovery-5-full');
  await captureLayouts(page, 'recoverylayout-1-confirm', ['small', 'largeText', 'landscape']);

  await device.setState({ areWritesFailing: false });
  await app.press('Restore');
  await expect(app.getText('Safety copy restored')).toBeVisible();
  await capture('recovery-6-restored');

  await app.press('Settings');
  await app.getButton('Delete damaged data').scrollIntoViewIfNeeded();
  await capture('recovery-7-settings');

  await app.press('Delete damaged data');
  await capture('recovery-8-delete');
});

test('unopened data without a snapshot', async ({ page, app, device, capture }) => {
  await device.openApp();
  await destroyDatabase(page);
  await device.openApp();
  await expect(app.getText('No safety copy')).toBeVisible();
  await capture('unopened-1-no-snapshot');

  await app.press(/^Share the damaged file/);
  await expect(page.getByText(/damaged data\.zip/)).toBeVisible();
  await capture('unopened-2-share');

  await device.openApp();
  await app.press('Start empty…');
  await capture('unopened-3-start-empty');

  await app.press('Start empty');
  await expect(app.getText('Ready for new projects')).toBeVisible();
  await executeSql(page, 'PRAGMA user_version = 999');
  await device.openApp();
  await capture('unopened-4-newer-version');
});
