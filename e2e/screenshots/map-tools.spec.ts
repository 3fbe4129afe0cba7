import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';
import { dragPointer } from '../support/marks.ts';

const DEVICE_STATE = { position: [10.0008, 47.4988], accuracyM: 6 };
const POLE_13 = [10.0006826, 47.4995972];

test('marks', async ({ app, device, page, capture }) => {
  const choose = (name) => page.getByRole('radio', { name }).click();
  await app.startSampleProject(DEVICE_STATE);
  await app.press('Tools', /^Marks/);
  await dragPointer(
    page,
    '250 372, 285 366, 312 385, 314 418, 285 440, 248 436, 228 412, 236 382, 262 364',
  );
  await choose('White');
  await app.press('Arrow');
  await dragPointer(page, '140 310, 222 376');
  await choose('Yellow');
  await app.press('Text');
  await page.mouse.click(120, 285);
  await app.getTextField('Text on the map').fill('Branches on the line');
  await capture('marks-1-text');
  await app.press('Save');
  await choose('Blue');
  await page.mouse.click(110, 560);
  await app.getTextField('Text on the map').fill('Брод · ممر');
  await app.press('Save', 'Draw');
  await capture('marks-2-draw');

  await app.press('Select');
  await page.mouse.click(180, 343);
  await capture('marks-3-selected-arrow');
  await page.mouse.click(110, 560);
  await capture('marks-4-selected-text');

  await app.press('Draw');
  await device.setState({ areWritesFailing: true });
  await dragPointer(page, '220 560, 260 530, 320 570');
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('marks-5-failed-write');
  await captureLayouts(page, 'toolSizes-marks');

  await app.press('Close');
  await expect(app.getText('Discard unsaved marks?')).toBeVisible();
  await capture('marks-6-discard');
});

test('search', async ({ app, page, capture }) => {
  await app.startSampleProject(DEVICE_STATE);
  await app.press('Search');
  await capture('search-1-start');
  const field = app.getTextField('Search this project');
  await field.fill('pole 1');
  await app.press('Show on map');
  await capture('search-2-results');
  await captureLayouts(page, 'toolSizes-search');
  for (const [name, text, expected] of [
    ['3-values', 'l', /results$/],
    ['4-coordinates', '32T 575313 5261214', 'Go there'],
    ['5-ambiguous', '18S 323478 4306483', 'Southern hemisphere'],
    ['6-nothing', '95.5, 10', /^Nothing found/],
  ]) {
    await field.fill(text);
    await expect(app.getText(expected)).toBeVisible();
    await capture(`search-${name}`);
  }
});

test('slow and failed reads', async ({ app, device, map, capture }) => {
  await app.startSampleProject(DEVICE_STATE);
  await app.press('Search');
  await device.setState({ databaseReads: 'pending' });
  await app.getTextField('Search this project').fill('pole 13');
  await expect(app.getText('Searching…')).toBeVisible();
  await capture('reading-1-search');

  await device.setState({ databaseReads: 'failing' });
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('reading-2-search-failed');

  await device.setState({ databaseReads: 'normal' });
  await app.press('Try again');
  await expect(app.getButton(/^Pole 13/)).toBeVisible();
  await device.setState({ databaseReads: 'pending' });
  await app.press(/^Pole 13/);
  await expect(app.getText('Opening…')).toBeVisible();
  await capture('reading-3-card');

  await device.setState({ databaseReads: 'failing' });
  await expect(app.getButton('Tools')).toBeVisible();
  await capture('reading-4-card-failed');

  await device.setState({ databaseReads: 'pending' });
  await app.press('Tools', /^Identify/);
  await map.pressAt(POLE_13);
  await capture('reading-5-identify');

  await device.setState({ databaseReads: 'failing' });
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('reading-6-identify-failed');
});

test('bookmarks and identify', async ({ app, device, map, page, capture }) => {
  await app.startSampleProject(DEVICE_STATE);
  await app.press('Tools', /^Bookmarks/);
  await capture('tools-1-no-bookmarks');
  await app.press('Add this view', 'Save');
  await map.jumpCamera({ center: [10.003, 47.5], zoom: 14.5 });
  await app.press('Add this view');
  await app.getTextField('Name').fill('The whole line, from the substation to the river crossing');
  await app.press('Save');
  await expect(app.getText('2 saved views')).toBeVisible();
  await capture('tools-2-bookmarks');
  await captureLayouts(page, 'toolSizes-bookmarks', ['small', 'largeText']);

  await device.setState({ areWritesFailing: true });
  await app.press('Add this view', 'Save');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('tools-3-failed-write');

  await device.setState({ areWritesFailing: false });
  await app.press('Cancel', /^View 1/, 'Tools', /^Identify/);
  await capture('tools-4-identify');
  await map.pressAt(POLE_13);
  await expect(app.getText(/features here$/)).toBeVisible();
  await capture('tools-5-identified');

  await app.press('Close');
  await map.jumpCamera({ center: [10.1, 47.6], zoom: 16 });
  await app.press('Tools', /^Identify/);
  await map.pressAt([10.1, 47.6]);
  await expect(app.getText('Nothing here')).toBeVisible();
  await capture('tools-6-nothing-identified');
});
