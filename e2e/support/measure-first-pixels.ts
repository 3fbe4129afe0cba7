// Usage: node measure-first-pixels.ts EXPORT_DIRECTORY DOCUMENT_DIRECTORY PROFILE_DIRECTORY
// Prints the milliseconds from the press on a project until the preview's map draws its features.
// The benchmark runs it.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.ts';
import { DeviceDriver } from './device-driver.ts';
import { installDirectory } from './device-storage.ts';

/** Nothing listens here: the browser's requests are answered from the export's files. */
const BASE_URL = 'http://localhost';

async function timeFirstPixels(projectButton: HTMLElement): Promise<number> {
  const { previewControl } = window;
  const startTimeMs = performance.now();
  projectButton.click();
  while (!previewControl.hasMap() || !previewControl.isGroupDrawn('features')) {
    await new Promise(requestAnimationFrame);
  }
  return performance.now() - startTimeMs;
}

const [exportDirectory = '', documentDirectory = '', profileDirectory = ''] = process.argv.slice(2);

// A profile on disk, because a temporary one keeps files in another process's memory.
await using context = await chromium.launchPersistentContext(profileDirectory, {
  executablePath: findChromium(),
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  baseURL: BASE_URL,
  viewport: { width: 390, height: 844 },
});
await context.route('**', (route) => {
  const { pathname } = new URL(route.request().url());
  const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: join(exportDirectory, filePath) });
});
const page = await context.newPage();
const device = new DeviceDriver(page);
await device.forceClose();
await installDirectory(page, documentDirectory);
await device.openApp({ locationAccess: 'granted', hasSignal: false });
await page.getByRole('button', { name: /^All projects/ }).click();
const projectButton = page.getByRole('button', { name: /^Survey/ });
await projectButton.waitFor();
await page.evaluate(() => window.previewControl.waitUntilIdle());
console.log(JSON.stringify(await projectButton.evaluate(timeFirstPixels)));
