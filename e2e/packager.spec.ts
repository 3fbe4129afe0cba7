import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { BLUE, QUARTER_CENTERS, RED } from '../apps/packager/testing/imagery-fixtures.ts';
import { runPackager } from '../apps/packager/testing/packager-process.ts';
import { writeRaster, writeWells } from '../apps/packager/testing/survey-files.ts';
import { expect, test } from './support/fixtures.ts';
import { windowTest } from './support/packager.ts';

/** Returns the RGB that the window's map shows at an offset from its centre. */
async function getMapColor(page: Page, offsetPx: number): Promise<number[]> {
  const box = await page.getByRole('region', { name: 'Map' }).first().boundingBox();
  if (box === null) return [];
  const x = box.x + box.width / 2 + offsetPx;
  const y = box.y + box.height / 2 + offsetPx;
  const png = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  return [...(await sharp(png).removeAlpha().raw().toBuffer())];
}

windowTest(
  'the window builds a protected map from chosen files, shows it and saves it',
  async ({ app, page, directory }) => {
    await writeRaster(directory, 'photo', { crs: null });
    await writeWells(directory);
    await page.goto('./');

    await app.press('Choose files', 'Select all map files', 'Add 2 files', 'Answer for photo.tif');
    await page.getByRole('searchbox').fill('4326');
    await app.press(/EPSG:4326$/);
    await app.getTextField('Map name').fill('Mill farm');
    await page.getByRole('switch', { name: /^Protect/ }).check();
    await app.getTextField('Password').fill('correct horse');
    await app.getTextField('Repeat password').fill('correct horse');
    await app.press('Build map');

    await expect(app.getText('Ready')).toBeVisible({ timeout: 45_000 });
    await expect.poll(() => getMapColor(page, -120)).toEqual(RED.slice(0, 3));
    // A well lies at the centre, and has the colour of its layer's row.
    const wellColor = await page
      .locator('label', { hasText: 'wells' })
      .locator('.tile')
      .evaluate((tile) => tile.style.backgroundColor);
    await expect
      .poll(async () => `rgb(${(await getMapColor(page, 0)).join(', ')})`)
      .toBe(wellColor);

    const downloading = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Save map' }).click();
    const download = await downloading;
    await download.saveAs(join(directory, download.suggestedFilename()));
    const { output } = await runPackager(
      ['inspect', 'Mill farm.mappack', '--json', '--password-stdin'],
      {
        directory,
        input: 'correct horse',
      },
    );
    expect(JSON.parse(output)).toMatchObject({
      name: 'Mill farm',
      isProtected: true,
      layers: [{ name: 'wells', featureCount: 2 }],
    });
  },
);

test('a package built from a GeoTIFF and a Shapefile shows its imagery in the app, and search finds its features', async ({
  app,
  device,
  system,
  map,
  page,
}, testInfo) => {
  const directory = testInfo.outputPath('survey');
  mkdirSync(directory, { recursive: true });
  await writeRaster(directory, 'photo');
  await writeWells(directory);
  await runPackager(['build', 'photo.tif', 'wells.shp', '--output', 'Mill farm.mappack'], {
    directory,
  });
  await device.openApp({ locationAccess: 'denied' });

  await app.press('Import');
  await system.pickFile(join(directory, 'Mill farm.mappack'));
  await app.press(/^Mill farm/);
  await app.getButton('New project').last().click();
  await app.submitNewProject('Survey');

  expect(await map.getColorAt(QUARTER_CENTERS[0])).toEqual(RED.slice(0, 3));
  expect(await map.getColorAt(QUARTER_CENTERS[2])).toEqual(BLUE.slice(0, 3));
  await app.press('Search');
  await app.getTextField('Search this project').fill('old mill');
  await app.press(/^Old mill well/);
  await expect(page.getByRole('dialog', { name: 'Old mill well' })).toBeVisible();
});
