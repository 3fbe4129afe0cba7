import { expect, test } from './support/fixtures.ts';

const POSITION = [10, 47.5];

const MEDIA_ACCESS = { cameraPermission: 'granted', microphonePermission: 'granted' } as const;

test('acceptance 6: filling in the required fields completes a Quick Point', async ({
  app,
  map,
}) => {
  await app.startEmptyProject({ position: POSITION });
  await app.press('Quick Point');
  await expect(app.getText('Point saved')).toBeVisible();
  await map.jumpCamera({ center: POSITION, zoom: 16 });
  await map.pressAt(POSITION);
  await expect(app.getText('Needs description')).toBeVisible();

  await app.getButton('Edit').last().click();
  await app.getTextField('Name · Required').fill('Pole 17');
  await app.press('Save');

  await expect(app.getText('Complete')).toBeVisible();
});

test('a Camera Point survives the app being killed behind the camera', async ({ app, device }) => {
  await app.startEmptyProject({ ...MEDIA_ACCESS, position: POSITION, headingDeg: 90 });
  await app.press('Camera');

  await device.killBehindCamera();
  await app.press('Open project');

  await expect(app.getText('47.500000, 10.000000')).toBeVisible();
  await expect(app.getText('90° E')).toBeVisible();
  await expect(app.getButton('Open photo 1').locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('attachments survive a restart', async ({ app, device, map, system }) => {
  await app.startEmptyProject({ ...MEDIA_ACCESS, position: POSITION });
  await app.press('Quick Point', 'Edit', 'Photo', 'Take a photo');
  await system.pressShutter();
  await app.press('Document');
  await system.pickFile({
    name: 'permit.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('No. 7'),
  });
  await app.press('Voice');
  await expect(app.getButton('Stop recording')).toBeVisible();
  await device.advanceClock(30_000);
  await app.press('Save');
  await expect(app.getButton('Project menu')).toBeVisible();

  await device.openApp();
  await app.openProject('Survey');
  await map.jumpCamera({ center: POSITION, zoom: 16 });
  await map.pressAt(POSITION);

  await expect(app.getButton('Open photo 1').locator('img')).toHaveJSProperty('naturalWidth', 400);
  await app.press('Play voice comment 1', 'Pause voice comment 1', /^Open permit.txt/);
  expect(await system.receiveSharedFile()).toMatchObject({ name: 'permit.txt', text: 'No. 7' });
});

test('a double tap zooms into a photo', async ({ app, page, system }) => {
  await app.startEmptyProject(MEDIA_ACCESS);
  await app.press('Camera');
  await system.pressShutter();
  await app.press('Edit', 'Open photo 1');
  const photo = page.getByRole('img', { name: /\.jpe?g$/i }).last();
  const getWidth = async () => (await photo.boundingBox())?.width ?? 0;
  await expect(photo).toBeAttached();
  const fittedWidth = await getWidth();

  await page.mouse.dblclick(200, 420, { delay: 30 });

  await expect.poll(getWidth).toBeCloseTo(fittedWidth * 3, 0);
});
