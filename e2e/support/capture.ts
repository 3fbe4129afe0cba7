import { expect, test, type Page } from '@playwright/test';
import { join } from 'node:path';
import { findAccessibilityProblems } from './accessibility.ts';
import { DeviceDriver, type Layout } from './device-driver.ts';
import { SCREENSHOT_DIRECTORY } from './environment.ts';

export const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Added to the test's timeout for each screenshot, which is drawn without a GPU and then checked. */
const CAPTURE_TIMEOUT_MS = 15_000;

/** Keeps a toast on the screen for all the screenshots of one state. */
const TOAST_TIMEOUT_MS = 120_000;

async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    // The page learns of a new scheme or size in its next frame.
    await new Promise(requestAnimationFrame);
    await window.previewControl?.waitUntilIdle();
    await document.fonts.ready;
  });
}

/** An accessibility problem fails the test at its end, so that the later screens are still taken. */
async function captureAndCheck(page: Page, fileName: string): Promise<void> {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  await waitUntilSettled(page);
  await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, fileName) });
  expect.soft(await findAccessibilityProblems(page), `Accessibility of ${fileName}`).toEqual([]);
}

/** Writes `<name>.dark.png` and `<name>.light.png`, and leaves the page in the light scheme. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const device = new DeviceDriver(page);
  await device.setState({ minActionTimeoutMs: TOAST_TIMEOUT_MS });
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await captureAndCheck(page, `${name}.${colorScheme}.png`);
  }
  await device.setState({ minActionTimeoutMs: 0 });
}

/** Writes `<name>-<layout>.light.png` for each layout, and returns to the `phone` layout. */
export async function captureLayouts(
  page: Page,
  name: string,
  layouts: readonly Layout[] = ['small', 'largeText', 'landscape', 'tablet'],
): Promise<void> {
  const device = new DeviceDriver(page);
  await device.setState({ minActionTimeoutMs: TOAST_TIMEOUT_MS });
  for (const layout of layouts) {
    await device.setLayout(layout);
    await captureAndCheck(page, `${name}-${layout}.light.png`);
  }
  await device.setLayout('phone');
  await waitUntilSettled(page);
  await device.setState({ minActionTimeoutMs: 0 });
}
