import { mkdirSync } from 'node:fs';
import { startWindow } from '../../apps/packager/testing/packager-process.ts';
import { test } from './fixtures.ts';

/** Opens Map Packager's window, started in `directory`, in place of the preview. */
export const windowTest = test.extend<{ directory: string }>({
  viewport: { width: 1280, height: 860 },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  directory: ({}, provide, testInfo) => {
    const directory = testInfo.outputPath('survey');
    mkdirSync(directory, { recursive: true });
    return provide(directory);
  },
  baseURL: async ({ directory }, provide) => {
    const { url, stop } = await startWindow({ directory });
    await provide(url);
    await stop();
  },
});
