import { captureLayouts } from '../support/capture.ts';
import { suspendFileSystem } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

function createTextFile(name: string, text: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text, 'latin1') };
}

test('import', async ({ page, app, device, map, system, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await app.press('Import');
  await system.pickSample('sample-map.mbtiles');
  await expect(app.getText('Map imported')).toBeVisible();

  await app.press('Import');
  await system.pickSample('walk.gpx');
  await expect(app.getText('Valley walk')).toBeVisible();
  await capture('import-1-track');
  await captureLayouts(page, 'importlayout-1-preview');

  await app.press('Close', 'Import');
  await system.pickSample('poles.csv');
  await page.getByRole('radio', { name: /Day first/ }).click();
  await capture('import-2-dates');

  const resumeReading = await suspendFileSystem(page, 'openReader');
  await app.press('Continue');
  await expect(app.getText('Reading the file')).toBeVisible();
  await capture('import-2-reading');

  await resumeReading();
  await app.press(/24 points/);
  await capture('import-3-fields');

  await app.press('Close');
  await device.setState({ areWritesFailing: true });
  await app.press('Import');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('import-4-failed-write');

  await device.setState({ areWritesFailing: false, databaseReads: 'pending' });
  await app.press('Try again');
  await expect(app.getText('Importing')).toBeVisible();
  await capture('import-4a-progress');

  await device.setState({ databaseReads: 'normal' });
  await expect(app.getText('Data imported')).toBeVisible();
  await map.waitUntilIdle();
  await capture('import-5-map');
});

test('import questions', async ({ page, app, device, system, capture }) => {
  const selectOption = (name: RegExp) => page.getByRole('radio', { name }).click();
  await device.openApp();
  await app.press('Import');
  await system.pickFile(
    createTextFile('empty.geojson', '{"type":"FeatureCollection","features":[]}'),
  );
  await expect(app.getText('There’s nothing to import.')).toBeVisible();
  await capture('questions-1-empty');

  await app.press('Choose a file');
  await system.pickFile(
    createTextFile(
      'Bornes 2026.csv',
      'Nom;Axe 1;Axe 2\nChâteau;652300;6862100\nPré Noël;653900;6861200\nForêt;;\n',
    ),
  );
  await selectOption(/Western European$/);
  await capture('questions-2-encoding');

  await app.press('Continue', /^Longitude or easting/);
  await selectOption(/^Axe 1/);
  await app.press(/^Latitude or northing/);
  await selectOption(/^Axe 2/);
  await capture('questions-3-columns');
  await captureLayouts(page, 'importlayout-2-question', ['small', 'largeText']);

  await app.press('Continue', 'Search coordinate systems');
  await app.getTextField('Name or EPSG code').fill('Grille communale');
  await expect(app.getText(/^Nothing matches/)).toBeVisible();
  await capture('questions-4-no-match');

  await app.getTextField('Name or EPSG code').fill('Lambert-93');
  await expect(app.getText('EPSG:2154')).toBeVisible();
  await capture('questions-4-search');

  await app.press(/EPSG:2154$/);
  await capture('questions-5-system');

  await app.press('Continue');
  await expect(app.getText('1 record will be skipped')).toBeVisible();
  await capture('questions-6-skipped');
});

test('damaged and distant files', async ({ app, device, system, capture }) => {
  await app.startSampleProject();
  await app.press('Layers', 'Import data');
  await system.pickFile(
    createTextFile('poles.geojson', '{"type":"FeatureCollection","features":[{'),
  );
  await expect(app.getText('Import data')).toBeVisible();
  await expect(app.getButton('Choose a file')).toBeVisible();
  await capture('import-6-damaged');

  await device.setState({ fileReads: 'failing' });
  await app.press('Choose a file');
  await system.pickSample('walk.gpx');
  await expect(app.getText('File not imported')).toBeVisible();
  await capture('import-7-unreadable');

  await device.setState({ fileReads: 'normal' });
  await app.press('Cancel', 'Choose a file');
  await system.pickFile(
    createTextFile(
      'Hydrants of the regional water board, northern supply district, spring survey 2026.csv',
      'Name,Latitude,Longitude\nMill Lane,52.1,5.1\nSchool,52.2,5.3\n',
    ),
  );
  await expect(app.getText(/^This lies outside/)).toBeVisible();
  await capture('import-8-outside');

  await app.press(/^Project /);
  await capture('import-9-projects');
});
