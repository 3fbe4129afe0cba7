import { expect, test } from '../support/fixtures.ts';

/** Captures the screen that `open` leads to while its reads wait, and again once they have failed. */
async function captureReadStates({ app, device, page, capture }, name, open) {
  await page.evaluate(() => window.previewControl.waitUntilIdle());
  await device.setState({ databaseReads: 'pending' });
  await open();
  await capture(`${name}-loading`);

  await device.setState({ databaseReads: 'failing' });
  await expect(app.getButton('Try again').last()).toBeVisible();
  await capture(`${name}-read-failed`);
  await device.setState({ databaseReads: 'normal' });
}

test('reads of a layer', async ({ app, device, page, capture }) => {
  const fixtures = { app, device, page, capture };
  await app.startSampleProject();
  await captureReadStates(fixtures, 'reads-1-list', () => app.press('Project menu', /^Features/));

  await app.press('Try again');
  await expect(app.getButton('Select')).toBeEnabled();
  await captureReadStates(fixtures, 'reads-2-people', () =>
    app.press('Filter', 'Added or last changed by'),
  );

  await captureReadStates(fixtures, 'reads-3-summary', () => app.press('Close', 'Summary'));

  for (const button of (await app.getButton('Try again').all()).reverse()) await button.click();
  await app.getText('Mean').scrollIntoViewIfNeeded();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await capture('reads-4-summary-reloaded');
});

test('reads of the whole device', async ({ app, device, page, capture }) => {
  const fixtures = { app, device, page, capture };
  await device.openApp();
  await device.loadSampleProject();
  await captureReadStates(fixtures, 'reads-5-storage', async () => {
    await app.press('Settings');
    await app.getButton(/^About/).scrollIntoViewIfNeeded();
  });

  await app.press('Back', /^All projects/, 'Options for Line 4 inspection', 'Export');
  await expect(app.getButton('Export and share')).toBeEnabled();
  await captureReadStates(fixtures, 'reads-6-export', () =>
    page.getByRole('radio', { name: /^Shapefile/ }).click(),
  );

  await device.openApp({ databaseReads: 'failing' });
  await capture('reads-7-launch-failed');
});
