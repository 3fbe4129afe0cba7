import { executeSql } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

/** Copies one point of the sample project until its layer has more than two batches. */
const ADD_POINTS = `
  WITH RECURSIVE copies (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM copies LIMIT 4500)
  INSERT INTO features (id, created_revision, created_at_ms, updated_at_ms, layer_key, is_form_saved,
    status, grid_cell, west, south, east, north, vertex_count, length_m, area_m2, attributes, geometry)
  SELECT 'copy-' || number, created_revision, created_at_ms, updated_at_ms, layer_key, is_form_saved,
    status, grid_cell, west, south, east, north, vertex_count, length_m, area_m2, attributes, geometry
  FROM copies, (SELECT * FROM features WHERE vertex_count = 1 LIMIT 1)`;

const FAIL_SECOND_BATCH = `
  CREATE TRIGGER fail_second_batch BEFORE UPDATE ON features WHEN NEW.id = 'copy-2250'
  BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;

test('a deletion that stops midway, and a purge', async ({ app, capture, device, page }) => {
  await app.startSampleProject();
  await executeSql(page, `${ADD_POINTS}; ${FAIL_SECOND_BATCH}`);
  await app.press('Project menu', /^Features/, 'Select', 'All');
  await expect(app.getText(/^4,\d{3} selected$/)).toBeVisible();
  await app.press('Delete');
  await expect(app.getText('Only 2,000 points deleted')).toBeVisible();
  await capture('longWrites-1-partial-deletion');

  await device.openApp();
  await expect(app.getButton('Details')).toBeVisible();
  await capture('longWrites-2-stopped-at-launch');

  await executeSql(page, 'DROP TRIGGER fail_second_batch');
  await device.openApp();
  await expect(app.getText(/^4,\d{3} points deleted$/)).toBeVisible();
  await capture('longWrites-3-finished-at-launch');

  await app.openProject('Line 4 inspection');
  await app.press('Project menu', 'Recently deleted');
  await expect(app.getButton('Empty the list')).toBeVisible();
  await capture('longWrites-4-list');
  await app.press('Empty the list');
  await expect(app.getButton('Delete for good')).toBeVisible();
  await device.setState({ databaseReads: 'pending' });
  await app.press('Delete for good');
  await capture('longWrites-5-purging');

  await device.setState({ databaseReads: 'normal' });
  await expect(app.getText('Nothing deleted.')).toBeVisible();
});
