import { captureLayouts } from '../support/capture.ts';
import { executeSql } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

const NAME_LABEL = 'Your name · Optional';
const PROJECT_OPTIONS = 'Options for Line 4 inspection';

test('names', async ({ app, page, capture }) => {
  await app.startSampleProject();
  await app.press('Project menu', /^Features/, 'Filter', 'Added or last changed by');
  await expect(app.getText('No names in this layer yet.')).toBeVisible();
  await capture('names-1-none');

  await app.press('Close', 'Back', 'Project menu', 'Settings', /^Add your name/);
  await capture('names-2-sheet');
  await app.getTextField(NAME_LABEL).fill('Crew B');
  await app.press('Save');
  await capture('names-3-settings');

  await app.press('Back', 'Project menu', /^Features/, 'Filter');
  await page.getByRole('radio', { name: 'Needs description' }).click();
  await app.press('Select', 'All', 'Set value', 'Condition');
  await page.getByRole('radio', { name: 'Good' }).click();
  await app.press(/^Set/, /^Remove filter/, 'Filter');
  await capture('names-4-filter');
  await app.press('Added or last changed by');
  await capture('names-5-people');
  await app.press(/^Crew B/);
  await capture('names-6-list');

  await app.press(/^Pole 24/);
  await app.getText('by Crew B').scrollIntoViewIfNeeded();
  await capture('names-7-card');
});

test('send', async ({ app, page, device, system, capture }) => {
  await device.openApp();
  await device.loadSampleProject();
  await app.press(/^All projects/);
  await capture('send-1-never');
  await app.press(PROJECT_OPTIONS);
  await capture('send-2-options');
  await app.press(/^Send project/);
  await capture('send-3-project');
  await captureLayouts(page, 'exportlayout-2-send', ['small', 'largeText', 'landscape']);

  await app.getTextField(NAME_LABEL).fill('Crew B');
  await app.press('Save to device');
  await system.receiveSavedFile();
  await expect(app.getText(/^Sent or backed up today/)).toBeVisible();
  await capture('send-5-saved');

  await app.press(PROJECT_OPTIONS, /^Send as template/);
  await capture('send-6-template');
  await device.setState({ areWritesFailing: true });
  await app.press('Send');
  await expect(app.getText('Template not sent')).toBeVisible();
  await capture('send-7-failed');
});

test('after an import', async ({ app, page, device, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await device.loadSampleProject();
  await executeSql(
    page,
    `UPDATE projects
     SET map_id = NULL, missing_map_name = 'Flanders orthophoto 2026', undoable_merge_key = 1,
     sent_at_ms = created_at_ms - 86400000, unsent_change_count = 141`,
  );
  await device.openApp();
  await app.press(/^All projects/);
  await capture('received-1-card');
  await app.press(/^Line 4 inspection/);
  await capture('received-2-map');
  await app.press('Base map missing');
  await capture('received-3-missing-map');
  await app.press('Close', 'Project menu');
  await capture('received-4-menu');
  await app.press(/^Undo merge/);
  await capture('received-5-undo');
  await app.press('Cancel', 'Project menu', /^Send project/);
  await capture('received-6-send');
  await app.press('Close', 'Project menu', 'Export');
  await capture('received-7-export');
});
