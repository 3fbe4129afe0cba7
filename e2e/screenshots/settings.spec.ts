import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

test('settings', async ({ page, app, device, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await device.loadSampleProject();
  await app.press('Settings');
  await capture('settings-1-top');
  await captureLayouts(page, 'settingsSizes-top');

  await app.getButton(/^About/).scrollIntoViewIfNeeded();
  await capture('settings-2-bottom');

  await device.setState({ areWritesFailing: true });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('settings-2a-failed-write');

  await device.openApp({ areWritesFailing: false });
  await app.press('Settings', /^About/);
  await capture('settings-3-about');

  await app.press('Open-source licences');
  await capture('settings-4-licences');

  await app.press(/^MapLibre Native/);
  await capture('settings-4a-licence');

  await device.emitFatalError();
  await expect(app.getText('Something went wrong.')).toBeVisible();
  await capture('settings-5-recovery');
});

test('a long name in settings', async ({ app, device, capture }) => {
  await device.openApp();
  await app.press('Settings', /^Add your name/);
  await app
    .getTextField(/^Your name/)
    .fill('Overhead line inspection crew of the northern district, second shift');
  await capture('settings-6-name');

  await app.press('Save');
  await capture('settings-7-long-name');
});

test('export', async ({ page, app, device, system, capture }) => {
  const choose = (name: string | RegExp) => page.getByRole('radio', { name }).click();
  await device.openApp({ locationAccess: 'granted' });
  await device.loadSampleProject();
  await app.press(/^All projects/, 'Options for Line 4 inspection', 'Export');
  await capture('export-0-project');

  await choose(/^GPX/);
  await capture('export-1-gpx');
  await captureLayouts(page, 'exportlayout-1-formats');

  await choose(/^Shapefile/);
  await capture('export-2-shapefile');

  await device.setState({ databaseReads: 'pending' });
  await app.press('Export and share');
  await expect(app.getText('Exporting')).toBeVisible();
  await capture('export-2a-progress');

  await device.setState({ databaseReads: 'normal' });
  await system.cancelDialog();
  await choose('Tracks');
  await page.getByRole('checkbox').click();
  await expect(app.getText('Choose the tracks to export.')).toBeVisible();
  await capture('export-4-nothing');

  await choose('Layers');
  await device.setState({ areWritesFailing: true });
  await app.press('Export and share');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('export-3-failed-write');
});
