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

test('recording', async ({ app, device, capture }) => {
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

  await app.press('Convert to Polygon');
  await capture('tracks-2-convert');

  await app.press(/^Save into/);
  await capture('tracks-4-layer');

  await page.getByRole('radio').click();
  await app.press('Cancel', 'Track options');
  await capture('tracks-5-options');

  await app.press('Hide from map', 'Close');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.press('Project menu', 'Tracks', /^North pasture loop/);
  await capture('tracks-6-narrow');

  await page.setViewportSize({ width: 390, height: 844 });
  await app.press('Delete', 'Project menu', 'Tracks');
  await capture('tracks-7-empty');
});

test('navigate', async ({ app, device, map, capture }) => {
  await app.startSampleProject({ position: [9.9997, 47.4988], headingDeg: 20 });
  await map.pressAt([10.0006826, 47.4995972]);
  await app.press(/^Pole 13/, /^More/, /^Pin as landmark/, 'Close');
  await capture('navigate-1-landmark');

  await map.pressAt([10.0012828, 47.4997149]);
  await app.press(/^Pole 14/, 'Navigate');
  await capture('navigate-2-guidance');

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
});
