import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

test('navigate', async ({ app, device, map, page, capture }) => {
  await app.startSampleProject({ position: [9.9997, 47.4988], headingDeg: 20 });
  await map.pressAt([10.0006826, 47.4995972]);
  await app.press(/^Pole 13/, /^More/, /^Pin as landmark/, 'Close');
  await capture('navigate-1-landmark');

  await map.pressAt([10.0012828, 47.4997149]);
  await app.press(/^Pole 14/, 'Navigate');
  await capture('navigate-2-guidance');
  await captureLayouts(page, 'navigateSizes-guidance');

  await device.setState({ position: [10.00126, 47.49969] });
  await expect(app.getText('You have arrived')).toBeVisible();
  await capture('navigate-3-arrived');

  await device.setState({ headingDeg: null });
  await app.press('Skip');
  await expect(app.getText(/^No compass/)).toBeVisible();
  await capture('navigate-4-no-compass');

  await device.openApp({ hasSignal: false });
  await app.openProject('Line 4 inspection');
  await app.press(/^Landmark/, 'Navigate');
  await capture('navigate-5-no-fix');

  await device.setState({ isForeground: false, locationAccess: 'denied' });
  await device.setState({ isForeground: true });
  await expect(app.getButton('Allow location')).toBeVisible();
  await capture('navigate-6-denied');
});

test('navigate to a distant position', async ({ app, capture }) => {
  await app.startSampleProject({ position: [10.0008, 47.4988] });
  await app.press('Search');
  await app.getTextField('Search this project').fill('-33.8568, 151.2153');
  await app.press('Navigate');
  await expect(app.getText('Straight line')).toBeVisible();
  await capture('navigate-7-far');
});

test('the end of a round', async ({ app, device, map, page, capture }) => {
  await app.startEmptyProject();
  await app.press('Quick Point');
  await expect(app.getText('Point saved')).toBeVisible();
  await device.setState({ position: [10.0006, 47.5003] });
  await device.advanceClock(60_000);
  await app.press('Quick Point');
  await map.jumpCamera({ center: [10, 47.5], zoom: 16 });
  await map.pressAt([10, 47.5]);
  await app.press('Navigate', 'Next nearest', 'Skip');
  await expect(app.getText('Only skipped ones are left')).toBeVisible();
  await capture('navigate-8-skipped');

  await app.press('Not now', 'Fill in form');
  await page.getByRole('textbox').first().fill('Culvert');
  await app.press('Save', 'Next nearest', 'Go back to them');
  await device.setState({ position: [10, 47.5] });
  await app.press('Fill in form');
  await page.getByRole('textbox').first().fill('Outfall');
  await app.press('Save');
  await expect(app.getText('All done')).toBeVisible();
  await capture('navigate-9-done');
});
