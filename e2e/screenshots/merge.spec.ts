import { insertFeature } from '@offline-mapper/core/storage/features.ts';
import { createLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import {
  addPoint,
  deleteFeature,
  editFile,
  findLayer,
  readFeatures,
  createProjectFile,
  setGeometry,
  setValues,
} from '../../apps/mobile/testing/project-files.ts';
import { captureLayouts, captureScreen } from '../support/capture.ts';
import { openColleagueDevice } from '../support/colleagues.ts';
import { suspendFileSystem } from '../support/device-storage.ts';
import { expect, test } from '../support/fixtures.ts';

const WELLS = { name: 'Wells', geometryType: 'point', color: '#1C8FE0', fields: [] };

/** Sends the sample project, and returns a function that opens it on another device, in Node. */
async function shareSampleProject(app, system) {
  await app.startSampleProject();
  await app.press('Project menu', /^Send project/, 'Send');
  const file = await system.receiveSharedFile();
  return (authorName) => openColleagueDevice(file, authorName);
}

async function writeProjectFile(storage) {
  return (await createProjectFile(storage)).uri;
}

/** Moves one corner of the first polygon east. */
async function reshapePolygon(storage, cornerIndex, offsetDeg) {
  const features = Object.entries(await readFeatures(storage));
  const [title, { geometry }] = features.find(([, { layer }]) => layer.name === 'Fields');
  geometry.coordinates[0][cornerIndex][0] += offsetDeg;
  await setGeometry(storage, title, geometry);
}

async function inspectPoles(storage) {
  for (const number of [14, 15, 16, 17])
    await setValues(storage, `Pole ${number}`, { Condition: 'Good', 'Height, m': 11.5 });
  const [longitude, latitude] = (await readFeatures(storage))['Pole 16'].geometry.coordinates;
  for (const index of [1, 2]) {
    const position = [longitude + index * 0.0004, latitude - index * 0.0005];
    await addPoint(storage, 'Poles', { 'Pole number': `Pole 16-${index}` }, position);
  }
  await deleteFeature(storage, 'Pole 20');
}

/** Adds poles on a grid next to the sample's. */
async function addPoleGrid(storage, count) {
  const { layer, geometry } = (await readFeatures(storage))['Pole 16'];
  const [longitude, latitude] = geometry.coordinates;
  await storage.database.write(async (transaction) => {
    for (let index = 0; index < count; index++) {
      const offsets = [(index % 113) * 0.00005, Math.floor(index / 113) * 0.00003];
      await insertFeature(storage, transaction, layer.id, {
        geometry: { type: 'Point', coordinates: [longitude + offsets[0], latitude - offsets[1]] },
        attributes: {
          [layer.titleFieldId]: `Pole ${index} of the northern district’s relief line`,
        },
        isFormSaved: true,
        accuracyM: null,
        headingDeg: null,
      });
    }
  });
}

test('review', async ({ page, app, device, system, map, capture }) => {
  const openDevice = await shareSampleProject(app, system);
  const [crewA, crewB] = [await openDevice('Crew A'), await openDevice('Crew B')];
  await setValues(crewA, 'Pole 18', { Condition: 'Leaning' });
  await setValues(crewA, 'Pole 19', { 'Height, m': 11.5 });
  await setValues(crewB, 'Pole 18', { Condition: 'Broken' });
  await setValues(crewB, 'Pole 19', { 'Height, m': 12 });
  await inspectPoles(crewB);

  async function captureSlowAndFailedRead(name, buttonName) {
    await device.setState({ databaseReads: 'pending' });
    await app.press(buttonName);
    await capture(`${name}-loading`);
    await device.setState({ databaseReads: 'failing' });
    await expect(app.getButton('Try again')).toBeVisible();
    await capture(`${name}-failed`);
    await device.setState({ databaseReads: 'normal' });
    await app.press('Back');
  }

  await system.openWith(await writeProjectFile(crewA));
  await expect(app.getButton('Review changes')).toBeVisible();
  await capture('merge-1-choice');
  await app.press('Review changes');
  await expect(app.getText(/^No conflicts/)).toBeVisible();
  await capture('merge-2-no-conflicts');
  await app.press(/^Merge \d/);
  await expect(app.getText('Changes merged')).toBeVisible();

  const crewBPath = await writeProjectFile(crewB);
  await system.openWith(crewBPath);
  await app.press('Review changes');
  await expect(page.getByRole('radio', { name: 'Crew B: Broken' })).toBeVisible();
  await capture('merge-3-undecided');
  await captureLayouts(page, 'mergelayout-1-review');
  await page.getByRole('radio', { name: 'Crew B: Broken' }).click();
  await page.getByRole('radio', { name: 'Mine: 11.5' }).click();
  await expect(app.getButton(/^Merge \d/)).toBeEnabled();
  await capture('merge-4-decided');
  await app.press('Show on the map');
  await map.waitUntilIdle();
  await capture('merge-5-map');
  await app.press('Back', '4 Updated');
  await expect(app.getText('Pole 14')).toBeVisible();
  await capture('merge-6-list');
  await app.press(/^Pole 14/);
  await map.waitUntilIdle();
  await capture('merge-7-change');

  await app.press('Back', 'Back');
  await captureSlowAndFailedRead('mergeload-1-list', '4 Updated');
  await captureSlowAndFailedRead('mergeload-2-map', 'Show on the map');

  await app.press('Close');
  await system.openWith(crewBPath);
  await app.press('Review changes');
  await expect(app.getText('2 earlier decisions kept')).toBeVisible();
  await capture('mergestate-1-kept');
  const resumeMerge = await suspendFileSystem(page, 'getFreeBytes');
  await app.press(/^Merge \d/);
  await expect(app.getText('Merging')).toBeVisible();
  await capture('mergestate-7-progress');
  await resumeMerge();
  await expect(app.getText('Changes merged')).toBeVisible();
  await capture('merge-8-merged');

  await system.openWith(await writeProjectFile(crewB));
  await app.press('Review changes');
  await expect(app.getText('Nothing new')).toBeVisible();
  await capture('mergestate-3-nothing-new');
});

test('conflicts and warnings', async ({ page, app, device, system, map, capture }) => {
  const openDevice = await shareSampleProject(app, system);
  const crewA = await openDevice('Crew A');
  const crewB = await openDevice('Northern district maintenance crew');
  await reshapePolygon(crewA, 1, 0.0003);
  await reshapePolygon(crewB, 2, -0.0003);
  await setValues(crewA, 'Pole 20', { Condition: 'Leaning' });
  await inspectPoles(crewB);
  for (const crew of [crewA, crewB])
    await createLayer(crew, findLayer(crew, 'Poles').projectId, WELLS);
  const editedPath = await writeProjectFile(crewB);
  editFile(
    editedPath,
    `DELETE FROM Poles WHERE fid = 1;
     CREATE TABLE Roads (id INTEGER PRIMARY KEY, geom GEOMETRY);
     INSERT INTO gpkg_contents (table_name, data_type, srs_id) VALUES ('Roads', 'features', 4326);
     INSERT INTO gpkg_geometry_columns VALUES ('Roads', 'geom', 'GEOMETRY', 4326, 0, 0)`,
  );

  await system.openWith(await writeProjectFile(crewA));
  await app.press('Review changes', /^Merge \d/);
  await expect(app.getText('Changes merged')).toBeVisible();
  await system.openWith(editedPath);
  await app.press('Review changes');
  await expect(app.getText('Edited in another program')).toBeVisible();
  await capture('mergestate-4-warnings');
  await app.press(/left to decide$/);
  await expect(page.getByRole('radio').last()).toBeInViewport();
  await capture('mergestate-5-conflicts');
  await app.press(/^Compare both shapes/);
  await map.waitUntilIdle();
  await capture('mergestate-6-shapes');
  await app.press('Back');
  for (const layout of ['small', 'largeText'] as const) {
    await device.setLayout(layout);
    await page.getByRole('radio').nth(1).scrollIntoViewIfNeeded();
    await captureLayouts(page, 'mergelayout-2-conflicts', [layout]);
  }

  await app.press('Keep all mine');
  await expect(app.getButton(/^Merge \d/)).toBeEnabled();
  await device.setState({ areWritesFailing: true });
  await app.press(/^Merge \d/);
  await expect(app.getButton('Try again')).toBeVisible();
  await capture('mergestate-2-failed');
});

test('many changes', async ({ page, app, system, map, capture }) => {
  const crew = await (await shareSampleProject(app, system))('Northern district maintenance crew');
  await inspectPoles(crew);
  await addPoleGrid(crew, 10_250);

  await system.openWith(await writeProjectFile(crew));
  await app.press('Review changes');
  await expect(app.getText(/^No conflicts/)).toBeVisible({ timeout: 120_000 });
  await capture('mergefull-1-review');
  await captureLayouts(page, 'mergefull-1-review', ['small']);
  await app.press('Show on the map');
  await expect(app.getText(/^Showing/)).toBeVisible();
  await map.waitUntilIdle();
  await capture('mergefull-2-map');
  await app.press('Back', '10,252 New');
  await capture('mergefull-3-list');
  await captureLayouts(page, 'mergefull-3-list', ['small', 'largeText']);
});

test('unsaved work', async ({ page, app, device, system, capture }) => {
  const crew = await (await shareSampleProject(app, system))('Crew A');
  await inspectPoles(crew);
  await app.press('Project menu', /^Features/);
  await app.press(/^Pole 17/, 'Edit');
  await app.getTextField('Height, m').fill('13');
  await page.evaluate(() => window.previewControl.waitUntilIdle());
  await device.openApp();

  await system.openWith(await writeProjectFile(crew));
  await app.press('Review changes');
  await expect(app.getButton('Go to unsaved work')).toBeVisible();
  await capture('mergestate-8-unsaved');
  await captureLayouts(page, 'mergelayout-3-unsaved', ['small', 'largeText', 'landscape']);
});

test('unknown result of sending', async ({ page, app, capture }) => {
  await app.startSampleProject();
  // As on Android, when the receiving app returns no result.
  await page.evaluate(() => {
    window.previewControl.services.sharing.shareFile = async () => null;
  });
  await app.press('Project menu', /^Send project/, 'Send');
  await expect(app.getText('Did you send the project?')).toBeVisible();
  await capture('send-4-unknown');
});

test('new project', async ({ page, app, system, capture, secondPhone }) => {
  const crewA = await (await shareSampleProject(app, system))('Crew A');
  await system.openWith(await writeProjectFile(crewA));
  await page.getByRole('radio', { name: /^Make a separate copy/ }).click();
  await app.press('Continue');
  await expect(app.getButton('Create separate copy')).toBeVisible();
  await capture('mergenew-1-copy');
  await app.press(/^Line 4 inspection, from/);
  await capture('mergenew-2-contents');

  const template = await createProjectFile(crewA, { isTemplate: true });
  await secondPhone.device.openApp();
  await secondPhone.system.openWith(await writeProjectFile(crewA));
  await expect(secondPhone.app.getButton('Import project')).toBeVisible();
  await captureScreen(secondPhone.page, 'mergenew-3-missing-map');
  await secondPhone.app.press('Close');
  await secondPhone.system.openWith(template.uri);
  await expect(secondPhone.app.getText(/^Template, sent/)).toBeVisible();
  await captureScreen(secondPhone.page, 'mergenew-4-template');

  editFile(template.uri, 'UPDATE offline_mapper_manifest SET format_version = 1000');
  await secondPhone.app.press('Close');
  await secondPhone.system.openWith(template.uri);
  await expect(secondPhone.app.getButton('Choose a file')).toBeVisible();
  await captureScreen(secondPhone.page, 'mergenew-5-too-new');
});
