import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { findChromium } from './e2e/support/chromium.ts';
import { PREVIEW_PORT, RUN_DIRECTORY } from './e2e/support/environment.ts';

const exportDirectory = join(RUN_DIRECTORY, 'dist');

/** The address of a preview that is already running, such as that of `npm run dev`. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const webServer = {
  command: [
    `npm run export --workspace apps/preview -- --output-dir "${exportDirectory}"`,
    `npx sirv "${exportDirectory}" --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
  ].join(' && '),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: `http://127.0.0.1:${PREVIEW_PORT}`,
  timeout: 600_000,
};

export default defineConfig({
  outputDir: join('test-results', String(PREVIEW_PORT)),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: runningPreviewUrl === undefined ? webServer : undefined,
  use: {
    baseURL: runningPreviewUrl ?? webServer.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without software WebGL the map stays blank on a machine that has no GPU.
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['**/screenshots/**', '**/large-project/**'],
      testMatch: '*.spec.ts',
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
      teardown: 'contact-sheets',
    },
    {
      name: 'large-project',
      testDir: 'e2e/large-project',
      timeout: 600_000,
      expect: { timeout: 300_000 },
      use: { actionTimeout: 120_000 },
    },
    { name: 'contact-sheets', testDir: 'e2e/support', testMatch: 'contact-sheets.teardown.ts' },
  ],
});
