import { expect, test } from './support/fixtures.ts';

test('dragging a layer to the edge of a scrolling list moves it to the end', async ({
  app,
  device,
  page,
}) => {
  // In landscape the list shows three of the template's five layers.
  await page.setViewportSize({ width: 844, height: 390 });
  await device.openApp({ locationAccess: 'granted' });
  await app.press('Start without a map', /^Blank/);
  await page.getByRole('radio', { name: /^Electrical energy/ }).click();
  await app.submitNewProject('Line 4');
  await app.press('Layers');
  const handles = app.getButton(/^Reorder /);
  await expect(handles.last()).not.toBeInViewport();

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(130, 340, { steps: 10 });
  await expect(handles.last()).toBeInViewport({ ratio: 1 });
  await expect(handles.nth(1)).not.toBeInViewport();
  await page.mouse.up();

  await expect(handles.last()).toHaveAccessibleName('Reorder Poles and towers');
  await app.press('Close', 'Layers');
  await expect(handles.last()).toHaveAccessibleName('Reorder Poles and towers');
});

test('saving a field scrolls to its first error', async ({ app, device, page }) => {
  await app.startEmptyProject();
  await device.setLayout('small');
  await app.press('Layers', /^Points/, 'Add field');
  await page.getByRole('radio', { name: /^Default value/ }).click();
  await app.getTextField('Value').scrollIntoViewIfNeeded();
  await expect(app.getTextField('Label')).not.toBeInViewport();

  await app.press('Save field');

  await expect(app.getTextField('Label')).toBeInViewport({ ratio: 1 });
});
