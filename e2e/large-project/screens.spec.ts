// Uses every screen on a large project, and prints what each step costs. It asserts no duration.
import { expect } from '@playwright/test';
import { toPosition } from '../../bench/data/features.ts';
import { executeSql, installDirectory } from '../support/device-storage.ts';
import { test } from './fixtures.ts';

const CENTER = toPosition(0, 0);
const DEVICE_STATE = {
  locationAccess: 'granted',
  position: CENTER,
  hasSignal: true,
  freeBytes: 64e9,
} as const;

test.describe.configure({ mode: 'serial' });

function chooseOption(page, name) {
  return page.getByRole('radio', { name }).first().click();
}

async function scrollList(page) {
  await page.mouse.move(200, 500);
  for (let index = 0; index < 10; index++) await page.mouse.wheel(0, 1500);
}

test('launch and catalog', async ({ page, app, device, system, map, inputs, measure }) => {
  await device.forceClose();
  await installDirectory(page, inputs.documentDirectory);

  await measure('First launch, with a snapshot', () => device.openApp(DEVICE_STATE));
  await measure('Import the map', async () => {
    await app.press('Import');
    await system.pickFile(inputs.mapPath);
    await expect(app.getButton(/^Orthophoto/).first()).toBeVisible();
  });
  await executeSql(page, 'UPDATE projects SET map_id = (SELECT id FROM maps)');
  await measure('Launch', () => device.openApp());
  await measure('Open the project', () => app.openProject('Survey'));
  for (const zoom of [3, 14, 16, 17]) {
    await measure(`Zoom to ${zoom}`, () => map.jumpCamera({ center: CENTER, zoom }));
  }
});

test.describe('in the project', () => {
  test.beforeEach(async ({ app, device, map }) => {
    await device.openApp(DEVICE_STATE);
    await app.openProject('Survey');
    await map.jumpCamera({ center: CENTER, zoom: 17 });
  });

  test('search', async ({ app, measure }) => {
    await measure('Open the search', () => app.press('Search'));
    await measure('Search for a common word', async () => {
      await app.getTextField('Search this project').fill('pole');
      await expect(app.getButton('Show on map')).toBeVisible();
    });
    await measure('Show the results on the map', () => app.press('Show on map'));
  });

  test('map tools', async ({ page, app, device, map, measure }) => {
    await measure('Receive a fix', () => device.emitFixes([{}]));
    await measure('Identify', async () => {
      await app.press('Tools', /^Identify/);
      await map.pressAt(toPosition(10, 10));
    });
    await device.pressBack();
    await device.pressBack();
    await measure('Measure', async () => {
      await app.press('Tools', /^Measure/);
      await map.pressAt(toPosition(10, 10));
      await map.pressAt(toPosition(-30, 30));
    });
    await device.pressBack();
    await measure('Add a bookmark', () =>
      app.press('Tools', /^Bookmarks/, 'Add this view', 'Save'),
    );
    await device.pressBack();
    await measure('Draw a mark', async () => {
      await app.press('Tools', /^Marks/);
      await page.mouse.move(100, 300);
      await page.mouse.down();
      await page.mouse.move(250, 400, { steps: 10 });
      await page.mouse.up();
    });
  });

  test('feature list', async ({ page, app, device, measure }) => {
    await measure('Open the list', () => app.press('Project menu', /^Features/));
    await measure('Scroll', () => scrollList(page));
    await app.press(/^Sort/);
    await measure('Sort by distance', () => chooseOption(page, 'Distance from you'));
    await measure('Move while sorted', () => device.followRoute([toPosition(100, 0)], 60));
    await app.press(/^Sort/);
    await measure('Sort by a text', () => chooseOption(page, /^label/));
    await measure('Scroll while sorted', () => scrollList(page));
    await app.press('Filter', 'height_m');
    await app.getTextField('From').fill('12');
    await measure('Filter', () => app.press('Apply'));
    await measure('Show the filtered on the map', () => app.press('Show on map'));
    await measure('Summarize', () => app.press('Show list', 'Summary'));
  });

  test('feature card', async ({ app, device, measure }) => {
    await app.press('Project menu', /^Features/);
    await measure('Open a card', () =>
      app
        .getButton(/^Pole \d/)
        .first()
        .click(),
    );
    await measure('Open a photo', () => app.press(/^Open photo/));
    await app.press('Close');
    await measure('Navigate', async () => {
      await app.press('Navigate');
      await device.followRoute([toPosition(0, 7), toPosition(0, 14)], 5);
    });
  });

  test('tracks', async ({ app, measure }) => {
    await measure('Open the tracks', () => app.press('Project menu', 'Tracks'));
    await measure('Open a track’s card', () =>
      app
        .getButton(/^Route/)
        .first()
        .click(),
    );
    await measure('Convert the track', () => app.press('Convert to Polygon'));
  });

  for (const format of ['GeoPackage', 'KMZ', 'Shapefile', 'GPX']) {
    test(`${format} export`, async ({ page, app, system, measure }) => {
      await app.press('Project menu', 'Export');
      await chooseOption(page, new RegExp(`^${format}`));
      await measure(`Export as ${format}`, async () => {
        await app.press('Export and share');
        await expect(system.dialog).toBeVisible();
      });
    });
  }

  test('send', async ({ app, system, measure }) => {
    await measure('Send the project', async () => {
      await app.press('Project menu', /^Send project/, 'Send');
      await expect(system.dialog).toBeVisible();
    });
  });

  test('merge', async ({ page, app, system, inputs, measure }) => {
    const mergeButton = app.getButton(/^Merge [\d,]+ changes/);
    await measure('Review a merge', async () => {
      await app.press('Project menu', 'Import data');
      await system.pickFile(inputs.projectFilePath);
      await app.press('Review changes');
      await expect(mergeButton).toBeVisible();
    });
    await measure('Merge', async () => {
      await mergeButton.click();
      await expect(page.getByText(/Changes merged/).first()).toBeVisible();
    });
  });

  test('collecting', async ({ app, device, map, measure }) => {
    await measure('Add a Quick Point', async () => {
      await app.press('Quick Point');
      await expect(app.getButton('Edit')).toBeVisible();
    });
    await measure('Open its form', () => app.press('Edit'));
    await app.getTextField(/^notes/).fill('leaning');
    await measure('Save the form', () => app.press('Save'));
    await map.waitUntilIdle();
    await measure('Record a track', async () => {
      await app.press('Track');
      await device.followRoute([CENTER, toPosition(14, 0), toPosition(28, 0)], 7);
    });
    await measure('Stop recording', () => app.press('Stop'));
  });

  test('layer and field', async ({ page, app, measure }) => {
    await measure('Open the layers', () => app.press('Layers'));
    await measure('Open a layer', () =>
      app
        .getButton(/^assets/)
        .first()
        .click(),
    );
    await measure('Open a field', () => app.press(/^material/));
    await measure('Turn it into a choice', () =>
      app.press(/^Turn into a choice/, 'Turn into choices'),
    );
    await page.getByRole('switch', { name: /^Required/ }).click();
    await measure('Make it required', () => app.press('Save field'));
  });

  test('settings', async ({ app, measure }) => {
    await measure('Open the settings', () => app.press('Project menu', 'Settings'));
  });

  test('deleting', async ({ page, app, measure }) => {
    await app.press('Project menu', /^Features/);
    await measure('Select all features', () => app.press('Select', 'All'));
    await measure('Delete them', () => app.press('Delete'));
    await app.press('Back');
    await measure('Open Recently deleted', () => app.press('Project menu', 'Recently deleted'));
    await app.press('Empty the list');
    await measure('Empty it', async () => {
      await page.getByRole('dialog').getByRole('button', { name: 'Delete for good' }).click();
      await expect(app.getText('Nothing deleted.')).toBeVisible();
    });
  });

  test('import', async ({ app, system, inputs, measure }) => {
    await measure('Inspect a CSV file', async () => {
      await app.press('Project menu', 'Import data');
      await system.pickFile(inputs.csvPath);
      await expect(app.getButton('Import')).toBeEnabled();
    });
    await measure('Import it', async () => {
      await app.press('Import');
      await expect(app.getButton('Project menu')).toBeVisible();
    });
  });
});
