import { readWithGdal } from '@offline-mapper/core/testing/gdal.ts';
import { expect, test, type Phone } from './support/fixtures.ts';
import { createRoute } from './support/routes.ts';

const FIX_INTERVAL_S = 8;

/** Each route starts 10 m before its field's first corner, and crosses its own start at the end. */
const FIELDS = [
  {
    name: 'Mill field',
    crop: 'Maize',
    // 120 m by 100 m.
    route: createRoute([
      [-10, 0],
      [120, 0],
      [120, 100],
      [0, 100],
      [0, -20],
    ]),
  },
  {
    name: 'Long acre',
    crop: 'Grass',
    // 100 m by 150 m.
    route: createRoute([
      [190, 0],
      [300, 0],
      [300, 150],
      [200, 150],
      [200, -20],
    ]),
  },
];

async function recordField(
  { app, device, map, page }: Omit<Phone, 'system'>,
  { name, crop, route }: (typeof FIELDS)[number],
): Promise<void> {
  await device.followRoute([route[0]], FIX_INTERVAL_S);
  await app.press('Track');
  await expect(app.getButton('Stop')).toBeVisible();
  await device.followRoute(route, FIX_INTERVAL_S);
  await app.press('Stop');
  await expect(app.getText(/Tap it on the map/)).toBeVisible();

  await map.waitUntilIdle();
  await map.pressAt(route.at(-1));
  await app.press('Convert to Polygon', 'Save repaired polygon', 'Edit');
  await app.getTextField(/^Field name/).fill(name);
  await app.press(/^Crop/);
  await page.getByRole('radio', { name: crop }).click();
  await app.press('Save');
  await expect(page.getByRole('dialog', { name })).toBeVisible();
  await app.press('Close');
}

test('scenario 2: an agronomist walks two fields, totals hectares by crop and exports a Shapefile', async ({
  app,
  device,
  map,
  page,
  system,
}) => {
  test.setTimeout(240_000);
  await device.openApp({ hasSignal: false });
  await app.press('Start without a map', /^Blank/);
  await page.getByRole('radio', { name: /^Agriculture/ }).click();
  await app.submitNewProject('Home farm');
  await system.answerPermission('Allow');

  for (const field of FIELDS) await recordField({ app, device, map, page }, field);

  await app.press('Layers', /^Fields/, 'Show list', 'Summary');
  await expect(app.getButton(/^Maize, 1\.20 ha/)).toBeVisible();
  await expect(app.getButton(/^Grass, 1\.50 ha/)).toBeVisible();

  await app.press('Back', 'Back', 'Back', 'Project menu', 'Export');
  await page.getByRole('radio', { name: /^Shapefile/ }).click();
  await app.press('Export and share');

  const { name, bytes } = await system.receiveSharedFile();
  const layers = Object.values(await readWithGdal(name, bytes));
  const polygons = layers.find(({ geometryType }) => geometryType === 'Polygon').features;
  expect(polygons.map(({ properties }) => properties)).toMatchObject([
    { Field_name: 'Mill field', Crop: 'Maize', area_ha: expect.closeTo(1.2, 2) },
    { Field_name: 'Long acre', Crop: 'Grass', area_ha: expect.closeTo(1.5, 2) },
  ]);
  expect(polygons[0].geometry.coordinates[0]).toHaveLength(5);
});
