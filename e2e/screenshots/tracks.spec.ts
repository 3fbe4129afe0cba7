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

  await device.setState({ isForeground: false, locationAccess: 'denied' });
  await device.setState({ isForeground: true });
  await expect(app.getText('No points are being added.')).toBeVisible();
  await capture('recording-5-denied');

  await device.setState({ isForeground: false, locationAccess: 'granted' });
  await device.setState({ isForeground: true, areWritesFailing: true, hasSignal: true });
  await expect(app.getText(/^Not saving/)).toBeVisible();
  await capture('recording-6-not-saving');

  await device.openApp({ areWritesFailing: false, isBackgroundLocationAllowed: true });
  await expect(app.getText('Track interrupted')).toBeVisible();
  await capture('recording-7-recovered');

  await app.press('Continue');
  await app.openProject('Line 4 inspection');
  await app.press('Project menu', 'Tracks');
  await capture('recording-8-list');

  await app.press('Back', 'Stop');
  await capture('recording-9-saved');

  await app.press('Project menu', 'Tracks', /^Track .*points/, 'Convert to Polygon');
  await expect(app.getButton('Save repaired polygon')).toBeVisible();
  await capture('tracks-3-repair');

  await device.setState({ areWritesFailing: true });
  await app.press('Save repaired polygon');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('trackStates-5-failed-write');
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

test('track states', async ({ app, device, page, capture }) => {
  await app.startEmptyProject({ hasSignal: false });
  await app.press('Track');
  await expect(app.getText('Searching for GPS…')).toBeVisible();
  await device.followRoute(ROUTE.slice(0, 30), 7);
  await app.press('Stop', 'Project menu', 'Tracks');
  await device.setState({ databaseReads: 'pending' });
  await app.press(/^Track .*points/);
  await expect(page.getByRole('progressbar', { name: /^Calculating/ })).toBeVisible();
  await capture('trackStates-1-loading');

  await device.setState({ databaseReads: 'failing' });
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('trackStates-2-failed');

  await device.setState({ databaseReads: 'normal' });
  await app.press('Close', 'Track', 'Stop', 'Project menu', 'Tracks', /^Track .*· 0 points/);
  await expect(app.getText('No elevation profile')).toBeVisible();
  await capture('trackStates-3-empty');

  await app.press('Convert to Polygon');
  await expect(app.getText('Can’t make a polygon')).toBeVisible();
  await capture('trackStates-4-no-polygon');
});
