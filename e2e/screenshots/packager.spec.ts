import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { drawPhotograph } from '../../apps/packager/testing/imagery-fixtures.ts';
import { writeRaster, writeWells } from '../../apps/packager/testing/survey-files.ts';
import { captureLayouts } from '../support/capture.ts';
import { expect } from '../support/fixtures.ts';
import { windowTest } from '../support/packager.ts';

windowTest('packager', async ({ app, page, capture, directory, viewport }) => {
  await writeRaster(directory, 'mill_farm', { crs: null, image: drawPhotograph(800) });
  await writeWells(directory);
  writeFileSync(join(directory, 'drainage.dwg'), 'AC1032');
  mkdirSync(join(directory, 'Earlier flights'));
  await page.goto('./');
  await expect(app.getButton('Zoom in')).toBeVisible();
  await capture('packager-1-empty');

  await app.press('Choose files', 'Select all map files');
  await page.getByRole('checkbox', { name: 'drainage.dwg' }).check();
  await capture('packager-2-choose');

  await app.press('Add 3 files');
  await expect(app.getText(/is an AutoCAD DWG drawing/)).toBeVisible();
  await capture('packager-3-problems');

  await app.press('Answer for mill_farm.tif');
  await page.getByRole('searchbox').fill('4326');
  await expect(app.getButton(/EPSG:4326$/)).toBeVisible();
  await capture('packager-4-question');

  await app.press(/EPSG:4326$/, 'Remove drainage.dwg');
  await page.getByRole('switch', { name: /^Protect/ }).check();
  await app.press('Build map');
  await capture('packager-5-settings');
  await captureLayouts(page, 'packagerlayout-1-settings', ['tablet']);
  await page.setViewportSize(viewport);

  await app.getTextField('Password').fill('correct horse');
  await app.getTextField('Repeat password').fill('correct horse');
  // The fixture builds too quickly for a picture, so the polled state is held at one moment.
  const build = {
    status: 'building',
    name: 'Mill farm',
    label: 'Cutting the imagery into tiles',
    fraction: 0.42,
    elapsedMs: 90_000,
  };
  const state = await (await page.request.get('api/state')).json();
  let hasStarted = false;
  page.on('request', (request) => (hasStarted ||= request.method() === 'POST'));
  await page.route('**/api/state', (route) =>
    route.fulfill({ json: hasStarted ? { ...state, build } : state }),
  );
  await app.press('Build map');
  await expect(app.getText('42%')).toBeVisible();
  await capture('packager-6-building');

  await page.unroute('**/api/state');
  await page.getByRole('link', { name: 'Save map' }).click({ timeout: 60_000 });
  await capture('packager-7-saved');

  rmSync(join(directory, 'mill_farm.tif'));
  await app.press('Change', 'Build map');
  await expect(app.getText('The map wasn’t built')).toBeVisible();
  await capture('packager-8-failed');
});
