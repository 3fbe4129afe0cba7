import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

test('layers', async ({ app, page, capture }) => {
  await app.startSampleProject();
  await app.press('Layers');
  await capture('layers-1-manager');
  await captureLayouts(page, 'layerSizes-manager');

  await app.getButton('Reorder Poles').hover();
  await page.mouse.down();
  const handle = await app.getButton('Reorder Spans').boundingBox();
  await page.mouse.move(handle.x + 24, handle.y + 16, { steps: 5 });
  await capture('layers-2-dragging');
  await page.mouse.up();

  await app.press(/^Poles/);
  await capture('layers-3-layer');
  await captureLayouts(page, 'layerSizes-layer', ['small', 'largeText']);

  await app.press(/^Colour by/);
  await capture('layers-4-colour-by');

  await page.getByRole('radio', { name: /^Condition/ }).click();
  await app.getButton('Delete layer').scrollIntoViewIfNeeded();
  await capture('layers-5-appearance');

  await app.press('Back', 'Show legend');
  await capture('layers-6-legend');

  await app.press(/^Active layer/);
  await capture('layers-7-active');
});

test('fields', async ({ app, device, page, capture }) => {
  await app.startSampleProject();
  await app.press('Layers', /^Poles/, /^Pole number/);
  await capture('fields-1-text');

  await app.press('Delete field');
  await expect(app.getText(/values will be deleted/)).toBeVisible();
  await capture('fields-2-delete');

  await app.press('Cancel', 'Close', /^Condition/, 'Add choice');
  await app.getTextField('Choice 4').fill('good');
  await app.press('Save field');
  await capture('fields-3-choices');
  for (const layout of ['small', 'largeText'] as const) {
    await device.setLayout(layout);
    await app.press('Save field');
    await expect(app.getText('Another choice has this label.')).toBeInViewport();
    await capture(`fieldSizes-choices-${layout}`);
  }
  await device.setLayout('phone');

  await app.press('Close', 'Discard', 'Add field');
  await app.getTextField('Label').fill('Depth, m');
  await page.getByRole('radio', { name: 'Number', exact: true }).click();
  await page.getByRole('radio', { name: /^Default value/ }).click();
  await app.press('Save field');
  await capture('fields-4-new');

  await app.press('Close', 'Discard', 'Back', 'Layers', 'New layer');
  await app.getTextField('Name').fill('Transformers');
  await capture('fields-5-new-layer');
  await captureLayouts(page, 'fieldSizes-new-layer', ['small', 'largeText']);

  await app.press(/^Notes/);
  await capture('fields-6-starting-field');

  await app.press('Remove field', /^Name/, 'Remove field');
  await device.setState({ areWritesFailing: true });
  await app.press('Create layer');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('fields-7-failed-write');
});

test('templates and deleted items', async ({ app, device, page, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await app.press('Start without a map');
  await capture('templates-1-new-project');

  await app.press(/^Blank/);
  await capture('templates-2-list');

  await page.getByRole('radio', { name: /^Blank/ }).click();
  await app.submitNewProject('Survey');
  await app.press('Project menu', 'Recently deleted');
  await capture('templates-3-nothing-deleted');

  await app.press('Back', 'Layers', /^Points/, 'Delete layer');
  await expect(app.getText('Points deleted')).toBeVisible();
  await device.advanceClock(28 * 86_400_000);
  await app.press('Layers', /^Lines/, 'Delete layer', 'Layers', /^Polygons/, 'Delete layer');
  await app.press('Layers');
  await capture('templates-4-no-layers');

  await app.press('Close', 'Project menu', /^Features/);
  await capture('templates-4a-no-layers-to-list');

  await app.press('Back', 'Project menu', 'Recently deleted');
  await capture('templates-5-deleted');

  await app.press('Empty the list');
  await capture('templates-6-empty-list');
});
