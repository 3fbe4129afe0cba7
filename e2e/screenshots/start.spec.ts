import { captureLayouts } from '../support/capture.ts';
import { executeSql, suspendFileSystem } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

test('catalog', async ({ page, app, device, system, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await capture('catalog-1-empty');
  await captureLayouts(page, 'startlayout-0-empty', ['small', 'largeText', 'landscape']);

  await app.press('Import');
  await system.pickSample('vector-tiles.mbtiles');
  await expect(app.getText('Map not imported')).toBeVisible();
  await capture('catalog-2-rejected');

  await device.setState({ freeBytes: 150e6 });
  await app.press('Choose a file');
  await system.pickSample('sample-map.mbtiles');
  await expect(app.getText('Space is running low')).toBeVisible();
  await capture('catalog-3-low-space');

  await app.press('Cancel');
  await device.setState({ freeBytes: 32e9 });
  await device.loadSampleProject();
  await capture('catalog-4-filled');
  await captureLayouts(page, 'startlayout-1-catalog');

  await app.press('Options for Alder Valley');
  await capture('catalog-5-menu');

  await app.press('Rename');
  await app.getTextField('Name').fill('');
  await app.press('Save');
  await capture('catalog-6-rename');

  await app.press('Cancel', 'Options for Alder Valley', 'Delete');
  await capture('catalog-7-in-use');

  await app.press('Move 1 project');
  await expect(app.getButton('Delete map')).toBeVisible();
  await capture('catalog-8-delete');
});

test('projects', async ({ page, app, device, system, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  const resumeImport = await suspendFileSystem(page, 'move');
  await app.press('Import');
  await system.pickSample('sample-map.mbtiles');
  await expect(app.getText('Importing map')).toBeVisible();
  await capture('projects-0-importing-map');

  await resumeImport();
  await app.press(/^Alder Valley/);
  await capture('projects-1-empty');

  await app.getButton('New project').last().click();
  await app.getTextField('Name').fill('Autumn field boundaries');
  await capture('projects-2-new');
  await captureLayouts(page, 'startlayout-3-new-project', ['small', 'largeText']);

  await device.setState({ areWritesFailing: true });
  await app.press('Create project');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('projects-3-failed-write');

  await device.setState({ areWritesFailing: false });
  await app.submitNewProject('Autumn field boundaries');
  await device.loadSampleProject();
  await app.press(/^All projects/, 'New project');
  await app.submitNewProject('Pond water samples');
  await app.press('Quick Point', 'Back');
  await capture('projects-4-filled');
  await captureLayouts(page, 'startlayout-2-projects');

  await app.press('Options for Line 4 inspection');
  await capture('projects-5-menu');

  await app.press('Change base map');
  await capture('projects-6-base-map');

  await app.press('Close', 'Options for Line 4 inspection', 'Delete');
  await capture('projects-7-delete');

  await app.press('Cancel', 'Options for Line 4 inspection', 'Rename');
  await app.getTextField('Name').fill('');
  await app.press('Save');
  await capture('projects-8-rename');

  await app.press('Close');
  await capture('projects-9-discard');
});

test('long names and large counts', async ({ page, app, device, capture }) => {
  await app.startEmptyProject();
  await device.openApp();
  await capture('catalog-9-only-projects');

  await device.loadSampleProject();
  await executeSql(
    page,
    `UPDATE maps SET name = 'Alder Valley and the northern uplands, spring orthophoto at 25 cm, 2026';
     UPDATE projects SET name = 'Annual inspection of the medium-voltage network, northern district, lot 4'
     WHERE map_id IS NOT NULL;
     UPDATE layers SET feature_count = 128400, complete_count = 27310 WHERE name = 'Poles'`,
  );
  await device.openApp();
  await capture('longnames-1-catalog');

  await app.press(/^All projects/);
  await capture('longnames-2-projects');
  await captureLayouts(page, 'longnames-2-projects', ['largeText']);

  await app.press(/^Options for Annual/, 'Export');
  await page.getByRole('radio', { name: 'Layers' }).click();
  await capture('longnames-2a-export');

  await app.press('Back', 'Recently deleted');
  await capture('longnames-3-nothing-deleted');

  await app.press('Back', /^Options for Annual/, 'Delete');
  await capture('longnames-4-delete');

  await app.press('Delete project', 'Recently deleted');
  await expect(app.getButton(/^Restore Annual/)).toBeVisible();
  await capture('longnames-5-deleted');
  await captureLayouts(page, 'longnames-6-deleted', ['small', 'largeText']);
});
