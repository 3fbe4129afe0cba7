import { readWithGdal } from '@offline-mapper/core/testing/gdal.ts';
import {
  createPngTile,
  createTilePyramid,
  writeMbtiles,
} from '@offline-mapper/core/testing/mbtiles.ts';
import { expect, test } from './support/fixtures.ts';

const WEST_COLOR = [200, 40, 160];
const EAST_COLOR = [30, 160, 90];

/** Writes a map whose colour changes at the prime meridian, which is a tile edge at every zoom. */
function writeTwoColorMap(path: string) {
  const zooms = [12, 13, 14, 15];
  const tiles = [
    ...createTilePyramid(
      [-0.02, 51.47, -0.0001, 51.49],
      zooms,
      createPngTile({ color: WEST_COLOR }),
    ),
    ...createTilePyramid([0.0001, 51.47, 0.02, 51.49], zooms, createPngTile({ color: EAST_COLOR })),
  ];
  writeMbtiles(path, { tiles, metadata: { name: 'Meridian', format: 'png' } });
}

test('acceptance 1: a fresh install shows an empty catalog with an import prompt and no sign-in', async ({
  page,
  device,
}) => {
  await device.openApp();

  await expect(page.getByRole('heading')).toHaveText(['Maps', 'No maps yet. Import a map file.']);
  await expect(page.getByRole('button')).toHaveText(['', 'Import', 'Start without a map']);
});

test('acceptance 2: an imported raster MBTiles file is listed and renders offline in a new project', async ({
  app,
  device,
  system,
  map,
}, testInfo) => {
  const path = testInfo.outputPath('meridian.mbtiles');
  writeTwoColorMap(path);
  await device.openApp({ locationAccess: 'denied' });

  await app.press('Import');
  await system.pickFile(path);
  await app.press(/^Meridian/);
  await app.getButton('New project').last().click();
  await app.submitNewProject('Survey');

  expect(await map.getColorAt([-0.005, 51.48])).toEqual(WEST_COLOR);
  expect(await map.getColorAt([0.005, 51.48])).toEqual(EAST_COLOR);
  await map.jumpCamera({ center: [0.005, 51.48], zoom: 21 });
  expect(await map.getColorAt([0.005, 51.48])).toEqual(EAST_COLOR);
});

test('acceptance 3: a vector MBTiles file is rejected and the catalog is unchanged', async ({
  app,
  device,
  system,
}) => {
  await device.openApp();

  await app.press('Import');
  await system.pickSample('vector-tiles.mbtiles');

  await expect(app.getText('Only raster tile MBTILES are supported.')).toBeVisible();
  await device.openApp();
  await expect(app.getText('No maps yet. Import a map file.')).toBeVisible();
});

test('acceptance 5: Quick Point saves a point at the fix that needs a description', async ({
  page,
  app,
  device,
  system,
}) => {
  await app.startEmptyProject({ position: [4.5955, 51.19175], accuracyM: 3 });

  await app.press('Quick Point');
  await expect(app.getText('Point saved')).toBeVisible();

  await device.openApp();
  await app.press(/^All projects/, 'Options for Survey', 'Export');
  await page.getByRole('radio', { name: /^GPX/ }).click();
  await app.press('Export and share');
  const { name, bytes } = await system.receiveSharedFile();
  const { waypoints } = await readWithGdal(name, bytes);
  expect(waypoints.features).toHaveLength(1);
  expect(waypoints.features[0].geometry.coordinates.slice(0, 2)).toEqual([4.5955, 51.19175]);
  expect(Object.values(waypoints.features[0].properties)).toContain('needs_description');
});
