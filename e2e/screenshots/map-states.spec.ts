import { captureLayouts } from '../support/capture.ts';
import { executeSql } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

const NEAR_THE_LINE = [10.0008, 47.4988];
const POLE_13 = [10.0006826, 47.4995972];
const MILL_FIELD = [9.9986, 47.49868];
const CAMERA = { center: [10, 47.5], zoom: 16 };

const PERMIT = { name: 'permit.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(84_000) };

/** Adds 300 marks in rows of 12: texts, arrows and strokes in turn. */
const ADD_MARKS_SQL = `
  WITH RECURSIVE numbers (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers LIMIT 300),
    cells AS (
      SELECT n, (n + n / 12) % 3 AS kind_index,
        9.9965 + n % 12 * 0.0006 AS x, 47.4965 + n / 12 * 0.00028 AS y
      FROM numbers)
  INSERT INTO marks (id, created_revision, created_at_ms, updated_at_ms, project_id, kind, text,
    color, width_px, geometry)
  SELECT 'mark-' || n, created_revision, n, n, projects.id,
    '["text", "arrow", "freehand"]' ->> kind_index,
    iif(kind_index = 0, 'Tree ' || n, NULL),
    '["#F0413E", "#FFC400", "#0E9F7E", "#1C8FE0", "#FFFFFF"]' ->> (n % 5), 2,
    iif(kind_index = 0,
      json_object('type', 'Point', 'coordinates', json_array(x, y)),
      json_object('type', 'LineString', 'coordinates',
        json_array(json_array(x - 0.0002, y), json_array(x + 0.0002, y + 0.0001))))
  FROM cells, projects`;

/** Fails only the queries on attachments. `databaseReads` would fail the feature's query first. */
const HIDE_ATTACHMENTS_SQL = 'ALTER TABLE attachments RENAME TO hidden_attachments';

function createFeature(name, geometry) {
  return { type: 'Feature', properties: { name }, geometry };
}

/** Returns a closed, wavy ring around the centre of `CAMERA`. */
function createRing(vertexCount) {
  const positions = Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const radiusDeg = 0.001 + 0.0002 * Math.sin(5 * angleRad) + 0.00004 * Math.sin(47 * angleRad);
    return [10 + 1.5 * radiusDeg * Math.cos(angleRad), 47.5 + radiusDeg * Math.sin(angleRad)];
  });
  return [...positions, positions[0]];
}

async function importFeatures({ app, map, system }, layerName, features) {
  const buffer = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  await system.openWith({ name: `${layerName}.geojson`, mimeType: 'application/geo+json', buffer });
  await app.press('Import');
  await expect(app.getText('Data imported')).toBeVisible();
  await expect(app.getText('Data imported')).toBeHidden();
  await map.jumpCamera(CAMERA);
}

test('a search with more results than it shows', async ({ app, map, system, capture }) => {
  await app.startSampleProject({ position: NEAR_THE_LINE });
  const poles = createRing(40).map((coordinates, index) =>
    createFeature(`Pole ${100 + index}`, { type: 'Point', coordinates }),
  );
  await importFeatures({ app, map, system }, 'Line 5', poles);
  await app.press('Search');
  await app.getTextField('Search this project').fill('pole');
  await expect(app.getText('Best 30 results')).toBeVisible();
  await capture('mapstate-1-search-truncated');

  const footer = app.getText(/^There may be more/);
  // The list measures its rows as they mount, so its end moves.
  await expect(async () => {
    await footer.scrollIntoViewIfNeeded();
    await map.waitUntilIdle();
    await expect(footer).toBeInViewport({ ratio: 0.99, timeout: 1000 });
  }).toPass();
  await capture('mapstate-2-search-end');
});

test('a long Identify list', async ({ app, map, page, system, capture }) => {
  await app.startSampleProject({ position: NEAR_THE_LINE });
  const samples = Array.from({ length: 150 }, (_, index) =>
    createFeature(`Soil sample ${index + 1}`, { type: 'Point', coordinates: CAMERA.center }),
  );
  await importFeatures({ app, map, system }, 'Borehole', samples);
  await app.press('Tools', /^Identify/);
  await map.pressAt(CAMERA.center);
  await expect(app.getText(/^15\d features here$/)).toBeVisible();
  await capture('mapstate-3-identify-many');
  await captureLayouts(page, 'mapstate-3-identify-many', ['small', 'landscape']);
});

test('very many marks', async ({ app, device, map, page, capture }) => {
  await app.startSampleProject({ position: NEAR_THE_LINE });
  await executeSql(page, ADD_MARKS_SQL);
  await device.openApp();
  await app.openProject('Line 4 inspection');
  await map.jumpCamera(CAMERA);
  await expect(app.getText('Tree 150')).toBeAttached();
  await capture('mapstate-4-many-marks');

  await map.jumpCamera({ ...CAMERA, zoom: 14 });
  await app.press('Tools', /^Marks/);
  await capture('mapstate-5-many-marks-zoomed-out');
});

test('a shape with very many vertices', async ({ app, map, system, capture }) => {
  await app.startSampleProject({ position: NEAR_THE_LINE });
  const ring = createRing(3500);
  const forest = createFeature('Beech wood', { type: 'Polygon', coordinates: [ring] });
  await importFeatures({ app, map, system }, 'Forest', [forest]);
  await map.pressAt([10, 47.5005]);
  await app.press('More actions', /^Edit shape/);
  const hint = app.getText(/^Zoom in to move or remove/);
  await expect(hint).toBeVisible();
  await capture('mapstate-6-many-vertices');

  await map.jumpCamera({ center: ring[0], zoom: 22 });
  await expect(hint).toBeHidden();
  await capture('mapstate-7-many-vertices-zoomed-in');
});

test('a navigation whose target was deleted', async ({ app, device, map, capture }) => {
  await app.startSampleProject({ position: NEAR_THE_LINE });
  await map.pressAt(POLE_13);
  // A landmark stays in memory, so guidance to it starts without a read.
  await app.press(/^Pole 13/, 'More actions', /^Pin as landmark/);
  await map.waitUntilIdle();
  // Guidance has no Delete action, so the deletion starts first and waits for its reads.
  await device.setState({ databaseReads: 'pending' });
  await app.press('More actions', /^Delete/, 'Navigate');
  await expect(app.getText('To Pole 13')).toBeVisible();
  await device.setState({ databaseReads: 'normal' });
  await expect(app.getText('This feature was deleted.')).toBeVisible();
  await capture('mapstate-8-target-deleted');
});

test('a document that no app opens', async ({ app, map, page, system, capture }) => {
  await app.startSampleProject({ position: NEAR_THE_LINE });
  await map.pressAt(MILL_FIELD);
  await app.press('Edit', 'Document');
  await system.pickFile(PERMIT);
  await page.evaluate(() => {
    window.previewControl.services.sharing.openFile = async () => false;
  });
  await app.press(/^Open .*permit/);
  await expect(app.getText('Can’t open this file')).toBeVisible();
  await capture('mapstate-9-no-app');
});

test('attachments that did not load', async ({ app, map, page, capture }) => {
  await app.startSampleProject({ position: NEAR_THE_LINE });
  await executeSql(page, HIDE_ATTACHMENTS_SQL);
  await map.pressAt(MILL_FIELD);
  await expect(app.getText('The attachments didn’t load.')).toBeVisible();
  await capture('mapstate-10-card-attachments-failed');

  await app.press('Edit');
  await app.getText('Earlier attachments didn’t load.').scrollIntoViewIfNeeded();
  await capture('mapstate-11-form-attachments-failed');
});

test('the viewer while a photo loads', async ({ app, page, system, capture }) => {
  await app.startEmptyProject({ cameraPermission: 'granted' });
  await app.press('Camera');
  await system.pressShutter();
  await app.press('Edit');
  await page.evaluate(() => {
    window.previewControl.services.images.getDisplayUri = () => new Promise(() => {});
  });
  await app.press('Open photo 1');
  await expect(page.getByLabel('Loading the photo')).toBeVisible();
  await capture('mapstate-12-photo-loading');
});
