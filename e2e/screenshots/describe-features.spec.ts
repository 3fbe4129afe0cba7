import { captureLayouts } from '../support/capture.ts';
import { executeSql } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

const POLE_13 = [10.0006826, 47.4995972];
const MILL_FIELD = [9.9986, 47.49868];
const NEAR_THE_LINE = [10.0008, 47.4988];

const PERMIT = { name: 'permit.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(84_000) };

const DAMAGED_PHOTO = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(9000) };

const COPY_PHOTO_SQL = `
  CREATE TEMP TABLE copies AS
    WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers LIMIT 999)
    SELECT attachments.* FROM attachments, numbers;
  UPDATE copies SET key = NULL, id = id || rowid;
  INSERT INTO attachments SELECT * FROM copies`;

const MEDIA_ACCESS = { cameraPermission: 'granted', microphonePermission: 'granted' } as const;

test('form and card', async ({ app, device, map, page, system, capture }) => {
  await app.startSampleProject({ ...MEDIA_ACCESS, position: NEAR_THE_LINE });
  await app.press('Camera');
  await system.pressShutter();
  await app.press('Edit');
  await app.getTextField(/^Pole number/).fill('Pole 25');
  await app.getTextField('Height, m').fill('1,500');
  await app.getTextField('Height, m').blur();
  await capture('form-1-problems');

  await app.getTextField('Height, m').fill('11.5');
  await page.getByRole('radio', { name: 'Leaning' }).click();
  await app.press('Video');
  await capture('form-2-sources');

  await app.press('Record a video');
  await system.pressShutter();
  await app.press('Document');
  await system.pickFile(PERMIT);
  await app.press('Voice');
  await expect(app.getText(/^0:(0[5-9]|[1-5]\d) \/ 10:00$/)).toBeVisible();
  await capture('form-3-recording');
  await captureLayouts(page, 'formSizes-recording', ['largeText']);

  await app.press('Stop recording');
  await expect(app.getButton('Play voice comment 1')).toBeVisible();
  await capture('form-4-filled');
  await captureLayouts(page, 'formSizes-form');

  await app.press('Cancel');
  await capture('form-5-discard');

  await app.press('Keep editing', 'Open photo 1');
  await capture('viewer-1-photo');
  await app.press('Next');
  await capture('viewer-2-video');

  await app.press('Close', 'Save');
  await expect(app.getText('Pole 25 saved')).toBeVisible();
  await device.setState({ position: [10.0003, 47.4993] });
  await map.waitUntilIdle();
  await map.pressAt(NEAR_THE_LINE);
  await app.press('Play voice comment 1', 'Pause voice comment 1');
  await capture('card-1-point');
  await captureLayouts(page, 'cardSizes-card');

  await app.press('Share coordinates');
  await capture('card-2-share');
  await app.press('Close', 'More actions');
  await capture('card-3-menu');
});

test('tapped features and failures', async ({ app, device, map, system, capture }) => {
  await app.startSampleProject({
    position: NEAR_THE_LINE,
    cameraPermission: 'denied',
    microphonePermission: 'denied',
  });
  await app.press('Camera');
  await capture('media-1-camera-denied');

  await app.press('Not now');
  await map.pressAt(POLE_13);
  await capture('card-4-several');

  await app.press('Close');
  await map.pressAt(MILL_FIELD);
  await capture('card-5-polygon');

  await app.press('Edit', 'Voice');
  await capture('media-2-microphone-denied');

  await app.press('Not now');
  await device.setState({ ...MEDIA_ACCESS, freeBytes: 150e6 });
  await app.press('Video', /^Record a video/);
  await capture('media-3-low-space');

  await app.press('Cancel', 'Document');
  await device.setState({ areWritesFailing: true });
  await system.pickFile(PERMIT);
  await expect(app.getText('Document not added yet')).toBeVisible();
  await capture('media-4-failed-copy');

  await app.press('Discard document');
  await app.getTextField(/^Name/).fill('Mill field, north');
  await app.press('Save');
  await expect(app.getText('Not saved')).toBeVisible();
  await capture('form-6-failed-write');

  await device.setState({ areWritesFailing: false, freeBytes: 32e9 });
  await app.press('Save');
  await expect(app.getButton('Navigate')).toBeVisible();
  await app.press('Close', 'Camera');
  await device.killBehindCamera();
  await expect(app.getText('Photo recovered')).toBeVisible();
  await capture('media-5-recovered');

  await app.press('Open project');
  await map.waitUntilIdle();
  await capture('card-6-needs-description');
});

test('slow, failed and many attachments', async ({ app, device, map, page, system, capture }) => {
  await app.startSampleProject({ ...MEDIA_ACCESS, position: NEAR_THE_LINE });
  await app.press('Camera');
  await expect(system.dialog).toBeVisible();
  await device.setState({ areWritesFailing: true });
  await system.pressShutter();
  await expect(app.getText('Photo not saved')).toBeVisible();
  await capture('attachments-1-photo-not-saved');

  await device.setState({ areWritesFailing: false });
  await app.press('Try again');
  await expect(app.getText('Photo point saved')).toBeVisible();
  await executeSql(page, COPY_PHOTO_SQL);
  await map.pressAt(NEAR_THE_LINE);
  await app.press('Open photo 2');
  await capture('attachments-2-many');

  await app.press('Close', 'Edit', 'Document');
  await device.setState({ fileReads: 'pending' });
  await system.pickFile(PERMIT);
  await expect(app.getText('Adding document…')).toBeVisible();
  await capture('attachments-3-adding');

  await device.setState({ fileReads: 'normal' });
  await app.press('Photo', 'Choose from library');
  await system.pickFile(DAMAGED_PHOTO);
  await app.press('Open photo 1001');
  await expect(app.getText('This photo can’t be shown.')).toBeVisible();
  await capture('attachments-4-unreadable');

  await app.press('Close', 'Save');
  await expect(app.getButton('Navigate')).toBeVisible();
  await app.press('Close', 'Camera');
  await expect(system.dialog).toBeVisible();
  await device.openApp();
  await expect(app.getText('Nothing came back from the camera')).toBeVisible();
  await capture('attachments-5-lost');
});
