import { calculateDistanceM } from '@offline-mapper/core/geo/distance.ts';
import { listPositions } from '@offline-mapper/core/geo/geometry.ts';
import { parseMetricPath } from '@offline-mapper/core/testing/shapes.ts';
import { dragOnMap, getFigure, startDrawing, tapPath } from './support/drawing.ts';
import { expect, test } from './support/fixtures.ts';

/** A pixel is 0.81 m here. */
const CAMERA = { center: [10, 47.5], zoom: 16 };
const TOLERANCE_M = 2;

test.beforeEach(async ({ app, map }) => {
  await app.startEmptyProject();
  await map.jumpCamera(CAMERA);
});

/** Waits until the map draws a stored feature of `type` with the vertices of `pathText`. */
async function expectStoredShape(map, type, pathText) {
  const expectedPositions = parseMetricPath(pathText);
  await expect(async () => {
    const features = await map.getFeatures('features');
    const positions = listPositions(
      features.find(({ geometry }) => geometry.type === type).geometry,
    );
    expect(positions).toHaveLength(expectedPositions.length);
    for (const [index, position] of positions.entries()) {
      expect(calculateDistanceM(position, expectedPositions[index])).toBeLessThan(TOLERANCE_M);
    }
  }).toPass({ timeout: 10_000 });
}

test('acceptance 7: a self-crossing polygon cannot be saved', async ({ app, map }) => {
  await startDrawing(app, /^Polygon/);
  await tapPath(map, '-80 60, 80 -60, 80 60, -80 -60');

  await app.press('Save');

  await expect(app.getText('Polygon can’t be saved yet')).toBeVisible();
  await expect(app.getText('The outline crosses itself.')).toBeVisible();
  const [marker] = await map.getFeatures('sketch-cues');
  expect(calculateDistanceM(marker.geometry.coordinates, CAMERA.center)).toBeLessThan(TOLERANCE_M);
  expect(await map.getFeatures('features')).toEqual([]);
});

test('acceptance 10: two taps 1 km apart measure 1.00 km', async ({ page, app, map }) => {
  await map.jumpCamera({ ...CAMERA, zoom: 14.3 });
  await app.press('Tools', /^Measure/);

  await tapPath(map, '-300 -400, 300 400');

  // Within 0.5%: from 995 m up to the largest distance that is shown as 1.00 km.
  await expect(getFigure(page, /^Distance: (99[5-9] m|1\.00 km)$/)).toBeVisible();
});

test('draws and edits a point and a line by touch', async ({ page, app, map }) => {
  await startDrawing(app, /^Point/);
  await tapPath(map, '0 40');
  await dragOnMap(page, map, '0 40, 90 -40');
  await app.press('Save');
  await expectStoredShape(map, 'Point', '90 -40');

  await startDrawing(app, /^Line/);
  await tapPath(map, '-100 60, 0 60, 60 20');
  await dragOnMap(page, map, '-50 60, -50 0');
  // The drag ends 8 m from the stored point, and snaps to it.
  await dragOnMap(page, map, '60 20, 90 -32');
  await app.press('Save');
  await expectStoredShape(map, 'LineString', '-100 60, -50 0, 0 60, 90 -40');
});

test('draws and edits a polygon with a hole by touch', async ({ page, app, map }) => {
  await startDrawing(app, /^Polygon/);
  await tapPath(map, '-110 70, 110 70, 130 0, 110 -110, -60 -110');
  await dragOnMap(page, map, '-60 -110, -110 -110');
  await tapPath(map, '130 0');
  await app.press('Remove', 'Add hole');
  await tapPath(map, '-40 10, 40 10, 0 -50');

  await app.press('Save');

  const shell = '-110 70, 110 70, 110 -110, -110 -110, -110 70';
  await expectStoredShape(map, 'Polygon', `${shell}, -40 10, 40 10, 0 -50, -40 10`);
});

test('offers a draft again after a force-close', async ({ app, device, map }) => {
  await startDrawing(app, /^Line/);
  await tapPath(map, '-80 0, 0 50, 80 0');

  await device.openApp();
  await app.openProject('Survey');
  await app.press('Continue', 'Save');

  await expectStoredShape(map, 'LineString', '-80 0, 0 50, 80 0');
});
