import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 900 } });

/** Waits for the app to launch, and returns the frame of its page. */
async function getAppFrame(page: Page) {
  await page.frameLocator('iframe').locator('body[data-ready]').waitFor({ state: 'attached' });
  return page.mainFrame().childFrames()[0];
}

async function getNextFix(page: Page) {
  return (await getAppFrame(page)).evaluate(
    () => new Promise((resolve) => window.previewControl.services.location.watchFixes(resolve)),
  );
}

/** Presses a panel button that ends the app's process, and waits until it has. */
async function relaunchWith(page: Page, buttonName: string) {
  await Promise.all([
    page.waitForEvent('framedetached'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
}

async function getTestDirectoryNames(page: Page) {
  return (await getAppFrame(page)).evaluate(() =>
    window.previewControl.services.fileSystem.listDirectory('/documents/test'),
  );
}

async function createTestDirectory(page: Page) {
  await (
    await getAppFrame(page)
  ).evaluate(() =>
    window.previewControl.services.fileSystem.createDirectory('/documents/test/child'),
  );
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getAppFrame(page);
});

test('the app runs at the size of a phone', async ({ page }) => {
  const frame = await getAppFrame(page);

  expect(await frame.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
});

test('the app receives the position that is typed', async ({ page }) => {
  await page.getByLabel('Location', { exact: true }).selectOption('Allowed');

  await page.getByLabel('Latitude').fill('-33.9');
  await page.getByLabel('Longitude').fill('18.4');

  expect(await getNextFix(page)).toMatchObject({ latitude: -33.9, longitude: 18.4 });
});

test('a latitude beyond the pole is ignored', async ({ page, device }) => {
  await page.getByLabel('Latitude').fill('91');

  expect((await device.getState()).position).toEqual([10, 47.5]);
});

test('the sample route moves the device at the chosen speed', async ({ page }) => {
  await page.getByLabel('Location', { exact: true }).selectOption('Allowed');
  await page.getByLabel('Speed').fill('36');

  await page.getByRole('button', { name: 'Walk the sample route' }).click();

  await expect.poll(() => getNextFix(page)).toMatchObject({ speedMps: 10 });
});

test('the panel shows the answer to a permission prompt', async ({ page }) => {
  const frame = await getAppFrame(page);
  await frame.evaluate(() => void window.previewControl.services.location.requestAccess());

  await frame.getByRole('button', { name: 'Approximate only' }).click();

  await expect(page.getByLabel('Location', { exact: true })).toHaveValue('approximate');
});

test('the device state survives a reload', async ({ page }) => {
  await page.getByLabel('Free space').fill('150');

  await page.reload();

  await expect(page.getByLabel('Free space')).toHaveValue('150');
});

test('a force-close keeps the files', async ({ page }) => {
  await createTestDirectory(page);

  await relaunchWith(page, 'Force-close');

  expect(await getTestDirectoryNames(page)).toEqual(['child']);
});

test('erasing everything deletes the files', async ({ page }) => {
  await createTestDirectory(page);
  page.once('dialog', (dialog) => dialog.accept());

  await relaunchWith(page, 'Erase everything');

  expect(await getTestDirectoryNames(page)).toEqual([]);
});

test('the log shows a haptic', async ({ page }) => {
  const frame = await getAppFrame(page);

  await frame.evaluate(() => window.previewControl.services.device.playHaptic('success'));

  await expect(page.getByRole('region', { name: 'Log' })).toContainText('haptic success');
});
