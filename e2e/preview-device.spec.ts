import { expect, test } from './support/fixtures.ts';

test.beforeEach(({ device }) => device.openApp());

test('a file from another app reaches the listener with its name and size', async ({
  page,
  system,
}) => {
  const receivedFile = page.evaluate(
    () =>
      new Promise((resolve) => window.previewControl.services.incomingFiles.watchFiles(resolve)),
  );

  await system.openWith({ name: 'poles.csv', mimeType: 'text/csv', buffer: Buffer.from('x,y\n') });

  expect(await receivedFile).toMatchObject({ name: 'poles.csv', sizeBytes: 4 });
});

test('the launch is reported once the device is online', async ({ device }) => {
  expect(await device.getDiagnosticEvents()).toEqual([]);

  await device.setState({ isOnline: true });

  await expect.poll(() => device.getDiagnosticEvents()).toMatchObject([{ kind: 'launch' }]);
});

test("the status bar follows the app's colour scheme", async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });

  await page.evaluate(() => window.previewControl.services.device.setColorScheme('dark'));

  await expect(page.locator('.status-bar')).toHaveCSS('color', 'rgb(243, 244, 242)');
});
