import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { SCREENSHOT_DIRECTORY } from './environment.ts';

export const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Writes `<name>.dark.png` and `<name>.light.png`, and leaves the page in the light scheme. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      // The page learns of the new scheme in its next frame.
      await new Promise(requestAnimationFrame);
      await window.previewControl?.waitUntilIdle();
      await document.fonts.ready;
    });
    await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}.${colorScheme}.png`) });
  }
}
