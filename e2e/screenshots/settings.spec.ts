import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

test('settings and export', async ({ page, app, device, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await device.loadSampleProject();
  await app.press('Settings');
  await capture('settings-1-top');
  await app.getButton(/^About/).scrollIntoViewIfNeeded();
  await capture('settings-2-bottom');
  await app.press(/^About/);
  await capture('settings-3-about');
  await app.press('Open-source licences');
  await capture('settings-4-licences');
  await device.emitFatalError();
  await expect(app.getText('Something went wrong.')).toBeVisible();
  await capture('settings-5-recovery');

  await app.press('Back to my maps', /^All projects/, 'Options for Line 4 inspection', 'Export');
  await capture('export-0-project');
  await page.getByRole('radio', { name: /^GPX/ }).click();
  await capture('export-1-gpx');
  await captureLayouts(page, 'exportlayout-1-formats');
  await page.getByRole('radio', { name: /^Shapefile/ }).click();
  await capture('export-2-shapefile');
  await page.getByRole('radio', { name: 'Tracks' }).click();
  await page.getByRole('checkbox').click();
  await expect(app.getText('Nothing to export in this format.')).toBeVisible();
  await capture('export-4-nothing');
  await page.getByRole('radio', { name: 'Layers' }).click();
  await device.setState({ areWritesFailing: true });
  await app.press('Export and share');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('export-3-failed-write');
});
