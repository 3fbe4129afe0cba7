import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './app-driver.ts';
import { captureScreen } from './capture.ts';
import { DeviceDriver } from './device-driver.ts';
import { MapDriver } from './map-driver.ts';
import { SystemDriver } from './system-driver.ts';

interface Fixtures {
  app: AppDriver;
  device: DeviceDriver;
  system: SystemDriver;
  map: MapDriver;
  /** Takes light and dark screenshots. The part of `name` before its first `-` names the sheet. */
  capture: (name: string) => Promise<void>;
  /** Page errors, console errors and requests to other origins. Any entry fails the test. */
  violations: string[];
}

/** Each test has its own browser context, and so a phone on which the app was just installed. */
export const test = baseTest.extend<Fixtures>({
  app: ({ page, device, map }, provide) => provide(new AppDriver(page, device, map)),
  device: ({ page }, provide) => provide(new DeviceDriver(page)),
  system: ({ page }, provide) => provide(new SystemDriver(page)),
  map: ({ page }, provide) => provide(new MapDriver(page)),
  capture: ({ page }, provide) => provide((name) => captureScreen(page, name)),
  violations: [
    async ({ context, baseURL }, provide) => {
      const violations: string[] = [];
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
      await provide(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
