import { expect, test } from './support/fixtures.ts';
import { createRoute } from './support/routes.ts';

const INTERVAL_S = 5;

/** 25 positions, 10 m apart. */
const STRAIGHT_ROUTE = createRoute([
  [0, 0],
  [240, 0],
]);

/** 60 m by 50 m. */
const FIELD_ROUTE = createRoute([
  [0, 0],
  [60, 0],
  [60, 50],
  [0, 50],
  [0, 10],
]);

test('acceptance 8: a force-close keeps the recorded points', async ({ app, device }) => {
  await app.startEmptyProject({ hasSignal: false });
  await app.press('Track');
  await expect(app.getButton('Stop')).toBeVisible();
  await device.followRoute(STRAIGHT_ROUTE, INTERVAL_S);
  await expect(app.getText('25 pts')).toBeVisible();

  await device.forceClose();
  await device.advanceClock(600_000);
  await device.openApp();

  await expect(app.getButton('Continue')).toBeVisible();
  await app.openProject('Survey');
  await app.press('Project menu', 'Tracks');
  await expect(app.getButton(/^Track .*25 points/)).toBeVisible();
});

test('acceptance 9: a track converts to a closed polygon', async ({ app, device, map }) => {
  await app.startEmptyProject({ hasSignal: false });
  await app.press('Track');
  await expect(app.getButton('Stop')).toBeVisible();
  await device.followRoute(FIELD_ROUTE, INTERVAL_S);
  await app.press('Stop', 'Project menu', 'Tracks', /^Track .*points/);

  await app.press('Convert to Polygon', /^Save into Polygons/, 'New layer', 'Save');
  await expect(app.getText('Save into Boundaries')).toBeVisible();
  await app.press('Save polygon');

  await expect(app.getButton('Navigate')).toBeVisible();
  await expect(app.getText(/^Boundaries/)).toBeVisible();
  await expect(app.getText(/3,000 m²/).first()).toBeVisible();
  await map.waitUntilIdle();
  const [{ geometry }] = await map.getFeatures('features');
  const [ring] = geometry.type === 'Polygon' ? geometry.coordinates : [];
  expect(ring).toHaveLength(5);
  expect(ring[4]).toEqual(ring[0]);
});

test('records with the app in the background', async ({ app, device }) => {
  await app.startEmptyProject({ hasSignal: false });
  await app.press('Track');
  await expect.poll(async () => (await device.getState()).hasBackgroundUpdates).toBe(true);

  await device.setState({ isForeground: false });
  await device.followRoute(STRAIGHT_ROUTE, INTERVAL_S);
  await device.setState({ isForeground: true });

  await expect(app.getText('25 pts')).toBeVisible();
});

test('dragging the elevation profile moves the marker along the track', async ({
  app,
  map,
  page,
}) => {
  await app.startSampleProject();
  await app.press('Project menu', 'Tracks', /^North pasture loop/);
  const profile = page.getByRole('slider', { name: 'Elevation profile' });
  await profile.hover();
  await map.waitUntilIdle();
  const chartBox = await profile.evaluate((element) => element.getBoundingClientRect().toJSON());

  await profile.hover();
  await page.mouse.down();
  await page.mouse.move(chartBox.x + 2, chartBox.y + chartBox.height / 2, { steps: 5 });
  await page.mouse.up();

  const [start] = await map.getFeatures('track-start');
  await expect.poll(() => map.getFeatures('profile-marker')).toEqual([start]);
});
