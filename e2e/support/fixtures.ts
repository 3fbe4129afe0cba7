import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { AppDriver } from './app-driver.ts';
import { captureScreen } from './capture.ts';
import { DeviceDriver } from './device-driver.ts';
import { MapDriver } from './map-driver.ts';
import { SystemDriver } from './system-driver.ts';

export interface Phone {
  page: Page;
  app: AppDriver;
  device: DeviceDriver;
  system: SystemDriver;
  map: MapDriver;
}

interface Fixtures extends Omit<Phone, 'page'> {
  /** A phone in another browser profile, which shares nothing with the first. */
  secondPhone: Phone;
  /** Takes light and dark screenshots. The part of `name` before its first `-` names the sheet. */
  capture: (name: string) => Promise<void>;
  /** Page errors, console errors and requests to other origins. Any entry fails the test. */
  violations: string[];
}

async function recordViolations(
  context: BrowserContext,
  baseURL: string | undefined,
  violations: string[],
): Promise<void> {
  const previewUrl = new URL(baseURL ?? '');
  await context.route(
    (url) => url.origin !== previewUrl.origin,
    (route) => {
      violations.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  context.on('weberror', (webError) => {
    violations.push(webError.error().stack ?? webError.error().message);
  });
  context.on('console', (message) => {
    if (message.type() === 'error') violations.push(`console.error: ${message.text()}`);
  });
}

/** Each test has its own browser context, and so a phone on which the app was just installed. */
export const test = baseTest.extend<Fixtures>({
  app: ({ page, device, map }, provide) => provide(new AppDriver(page, device, map)),
  device: ({ page }, provide) => provide(new DeviceDriver(page)),
  system: ({ page }, provide) => provide(new SystemDriver(page)),
  map: ({ page }, provide) => provide(new MapDriver(page)),
  secondPhone: async ({ browser, baseURL, violations }, provide) => {
    const context = await browser.newContext();
    await recordViolations(context, baseURL, violations);
    const page = await context.newPage();
    const device = new DeviceDriver(page);
    const map = new MapDriver(page);
    const app = new AppDriver(page, device, map);
    await provide({ page, app, device, map, system: new SystemDriver(page) });
    await context.close();
  },
  capture: ({ page }, provide) => provide((name) => captureScreen(page, name)),
  violations: [
    async ({ context, baseURL }, provide) => {
      const violations: string[] = [];
      await recordViolations(context, baseURL, violations);
      await provide(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
