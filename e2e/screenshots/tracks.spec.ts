import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';
import { createRoute } from '../support/routes.ts';

/** Crosses itself near the start, and ends far from it. */
const ROUTE = createRoute([
  [-50, 60],
  [-60, -10],
  [-30, -130],
  [90, -110],
  [80, 20],
  [-100, 10],
]);

test('recording', async ({ app, device, page, capture }) => {
  await app.startSampleProject({ hasSignal: false });
  await app.press('Track');
  await expect(app.getText('Searching for GPS…')).toBeVisible();
  await capture('recording-1-searching');

  await device.followRoute(ROUTE, 7);
  await device.setState({ hasSignal: true });
  await capture('recording-2-active');

  await app.press('Pause track');
  await capture('recording-3-paused');

  await device.setState({ isBackgroundLocationAllowed: false, hasSignal: false });
  await app.press('Resume track');
  await expect(app.getText('Keep the app open')).toBeVisible();
  await device.advanceClock(60_000);
  await expect(app.getText('No GPS signal')).toBeVisible();
  await capture('recording-4-foreground-only-no-signal');
  await captureLayouts(page, 'trackSizes-recording');

  await device.setState({ areWritesFailing: true, hasSignal: true });
  await expect(app.getText(/^Not saving/)).toBeVisible();
  await capture('recording-5-not-saving');

  await device.openApp({ areWritesFailing: false, isBackgroundLocationAllowed: true });
  await expect(app.getText('Track interrupted')).toBeVisible();
  await capture('recording-6-recovered');

  await app.press('Continue');
  await app.openProject('Line 4 inspection');
  await app.press('Project menu', 'Tracks');
  await capture('recording-7-list');

  await app.press('Back', 'Stop');
  await capture('recording-8-saved');

  await app.press('Project menu', 'Tracks', /^Track .*points/, 'Convert to Polygon');
  await expect(app.getButton('Save repaired polygon')).toBeVisible();
  await capture('tracks-3-repair');
});

test('track detail', async ({ app, page, capture }) => {
  await app.startSampleProject();
  await app.press('Project menu', 'Tracks', /^North pasture loop/);
  await expect(page.getByRole('slider')).toBeVisible();
  await capture('tracks-1-detail');
  await captureLayouts(page, 'trackSizes-detail');

  await app.press('Convert to Polygon');
  await capture('tracks-2-convert');

  await app.press(/^Save into/);
  await capture('tracks-4-layer');

  await page.getByRole('radio').click();
  await app.press('Cancel', 'Track options');
  await capture('tracks-5-options');

  await app.press('Hide from map', 'Rename');
  await app
    .getTextField('Name')
    .fill('North pasture loop, along the old fence and back by the river');
  await app.press('Save', 'Close', 'Project menu', 'Tracks');
  await capture('tracks-6-long-name');

  await app.press(/^Options for/, 'Delete');
  await capture('tracks-7-empty');
});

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
