import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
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

windowTest(
  'packager: questions and failures',
  async ({ app, page, capture, directory, violations }) => {
    mkdirSync(join(directory, 'Earlier flights'));
    const files = {
      'boreholes.csv': 'name,from_lat,from_lon,to_lat,to_lon\nB1,47.5,10,47.6,10.1\n',
      'cafes.csv': Buffer.from('name,lat,lon\nCafé Müller,47.5,10\n', 'latin1'),
      'visits.csv': 'seen,lat,lon\n01/02/2024,47.5,10\n',
      'grid.csv': 'x,y\n530000,180000\n',
    };
    for (const [name, content] of Object.entries(files))
      writeFileSync(join(directory, name), content);
    await page.goto('./');

    await app.press('Choose files', 'Earlier flights');
    await expect(app.getText('This folder is empty.')).toBeVisible();
    await capture('packagerstate-1-empty-folder');

    await app.getTextField('Folder').fill(join(directory, 'Missing'));
    await page.keyboard.press('Enter');
    await expect(app.getText(/This folder doesn.t exist/)).toBeVisible();
    await capture('packagerstate-2-missing-folder');

    await app.press(
      'Parent folder',
      'Select all map files',
      'Add 4 files',
      'Answer for boreholes.csv',
    );
    await capture('packagerstate-3-columns');
    await app.press('Close', 'Answer for cafes.csv');
    await capture('packagerstate-4-encoding');
    await app.press('Close', 'Answer for visits.csv');
    await capture('packagerstate-5-dates');
    await app.press('Close', 'Answer for grid.csv');
    await page.getByRole('searchbox').fill('Atlantis');
    await expect(app.getText(/^No system matches/)).toBeVisible();
    await capture('packagerstate-6-no-match');
    await app.press('Close');

    // The files are read too quickly for a picture, so the polled state is held at one moment.
    const inputs = [0.64, 0].map((fraction, index) => ({
      id: String(index),
      name: `parcels_${index + 1}.gpkg`,
      status: 'reading',
      fraction,
    }));
    const json = { inputs, detailLevels: [], build: { status: 'idle' } };
    await page.route('**/api/state', (route) => route.fulfill({ json }));
    await expect(app.getText('Reading your files…')).toBeVisible();
    await capture('packagerstate-7-reading');

    await page.route('**/api/state', (route) => route.abort());
    await expect(app.getText('Map Packager has quit')).toBeVisible();
    await capture('packagerstate-8-quit');

    await page.unroute('**/api/state');
    await expect(app.getButton('Answer for grid.csv')).toBeVisible();
    // Chromium logs the refused directory and the aborted polls as errors.
    expect(
      violations.splice(0).filter((text) => !text.includes('Failed to load resource')),
    ).toEqual([]);
  },
);

windowTest('packager: long names and many files', async ({ app, page, capture, directory }) => {
  const stem = 'Alder_Valley_drainage_and_irrigation_survey_second_flight_final_revised';
  cpSync('apps/preview/samples/sample-map.mbtiles', join(directory, `${stem}.mbtiles`));
  cpSync('apps/preview/samples/walk.gpx', join(directory, `${stem}.gpx`));
  cpSync('apps/preview/samples/fields.geojson', join(directory, `${stem}.geojson`));
  for (let number = 1; number <= 9; number++) {
    const rows = `name,lat,lon\nProbe ${number},47.49${number}25,10.01${number}25\nUnplaced,,\n`;
    writeFileSync(join(directory, `soil_probes_${number}.csv`), rows);
  }
  await page.goto('./');

  await app.press('Choose files', 'Select all map files');
  await capture('packagerfull-1-choose');

  await app.press('Add 12 files');
  await expect(app.getButton('Build map')).toBeEnabled({ timeout: 30_000 });
  await capture('packagerfull-2-files');

  await page.getByRole('radio', { name: /^Low/ }).check();
  await app.press('Build map');
  await expect(app.getText('Ready')).toBeVisible({ timeout: 60_000 });
  await capture('packagerfull-3-built');
  await page.getByRole('link', { name: 'Save map' }).click();
  await capture('packagerfull-4-saved');
});
