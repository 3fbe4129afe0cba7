import { readWithGdal } from '@offline-mapper/core/testing/gdal.ts';
import { startDrawing } from './support/drawing.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 11: a GPX export has one waypoint and one route, and says that polygons are skipped', async ({
  page,
  app,
  map,
  system,
}) => {
  await app.startEmptyProject();
  await app.press('Quick Point');
  await map.jumpCamera({ center: [10, 47.5], zoom: 16 });
  await startDrawing(app, /^Line/);
  await map.pressAt([9.999, 47.5002]);
  await map.pressAt([10.001, 47.5002]);
  await app.press('Save');
  await startDrawing(app, /^Polygon/);
  await map.pressAt([9.999, 47.4998]);
  await map.pressAt([10.001, 47.4998]);
  await map.pressAt([10, 47.4993]);
  await app.press('Save', 'Project menu', 'Export');

  await page.getByRole('radio', { name: /^GPX/ }).click();
  await expect(app.getText('1 polygon will be skipped')).toBeInViewport({ ratio: 1 });
  await app.press('Export and share');

  const { name, bytes } = await system.receiveSharedFile();
  const { waypoints, routes, tracks } = await readWithGdal(name, bytes);
  expect([waypoints, routes, tracks].map(({ features }) => features.length)).toEqual([1, 1, 0]);
});
