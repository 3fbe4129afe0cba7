import {
  createDataLayer,
  createDataset,
  createTestFeature,
  LINE,
  MARKUP_TEXT,
  NON_LATIN_TEXT,
  POLYGON_WITH_HOLE,
} from '../../testing/datasets.ts';
import { createTestProject, queryRows } from '../../testing/storage.ts';
import { importDataset } from '../import-export/import-dataset.ts';
import { searchProject } from '../search/search-project.ts';
import { toFeatureColumns } from './feature-rows.ts';
import { insertEncodedRows } from './import-rows.ts';
import { listLayers } from './layers.ts';
import { beginEdit } from './revisions.ts';
import { updateSettings } from './settings.ts';

const FIELDS = [{ name: 'Name', type: 'text' }];
const TRIGGERS_QUERY = `SELECT name, sql FROM sqlite_schema WHERE type = 'trigger' ORDER BY name`;

async function importFeatures(overrides, project) {
  const { storage, projectId } = project ?? (await createTestProject({ layers: [] }));
  const features = overrides.map(createTestFeature);
  const layers = [createDataLayer({ features, fields: FIELDS })];
  await importDataset(storage, createDataset({ layers }), { projectId });
  const rows = await queryRows(storage, 'SELECT * FROM features ORDER BY key');
  return { storage, projectId, rows, layer: listLayers(storage, projectId)[0] };
}

test.each([
  ['a point', { type: 'Point', coordinates: [4.1 + 0.2, 51.2, 7] }],
  ['a point beyond the antimeridian', { type: 'Point', coordinates: [190.1, -16] }],
  ['a line', LINE],
  ['a polygon', POLYGON_WITH_HOLE],
])('stores %s as saving it would', async (_, geometry) => {
  const text = `${MARKUP_TEXT} ${NON_LATIN_TEXT}\n\0\\`;

  const { rows, layer } = await importFeatures([{ geometry, values: [text] }]);

  const attributes = { [layer.fields[0].id]: text };
  const content = { geometry, attributes, isFormSaved: true, accuracyM: null, headingDeg: null };
  expect(rows).toMatchObject([toFeatureColumns(content, layer)]);
});

test('stores features with and without metadata in one commit', async () => {
  const { storage, rows } = await importFeatures([
    {},
    { status: 'needs_description', headingDeg: 0, createdAtMs: 1000 },
  ]);

  expect(rows).toMatchObject([
    { status: 'complete', heading_deg: null, updated_at_ms: storage.clock.now() },
    { status: 'needs_description', heading_deg: 0, updated_at_ms: 1000 },
  ]);
});

test('names the author as creator and last editor', async () => {
  const project = await createTestProject({ layers: [] });
  await updateSettings(project.storage, { authorName: 'Crew 4' });

  const { rows } = await importFeatures([{}], project);

  expect(rows).toMatchObject([{ created_by: 'Crew 4', updated_by: 'Crew 4' }]);
});

test('counts only its own features in the statistics of a layer', async () => {
  const project = await importFeatures([{ geometry: POLYGON_WITH_HOLE }]);

  const { layer, rows } = await importFeatures(
    [{ geometry: POLYGON_WITH_HOLE }, { geometry: POLYGON_WITH_HOLE, status: 'needs_description' }],
    project,
  );

  expect(layer.statistics).toMatchObject({
    featureCount: 2,
    completeCount: 1,
    lengthM: 2 * rows[0].length_m,
    areaM2: 2 * rows[0].area_m2,
  });
});

test('makes features searchable', async () => {
  const { storage, projectId } = await importFeatures([{ values: ['Béton'] }, { values: ['Oak'] }]);

  expect(await searchProject(storage, projectId, 'beton')).toHaveLength(1);
});

test('finds the right feature in a database that already has features', async () => {
  const project = await importFeatures([{ values: ['Ash'] }, { values: [null] }]);

  await importFeatures([{ values: [null] }, { values: ['Oak'] }, { values: ['Elm'] }], project);

  const results = await searchProject(project.storage, project.projectId, 'oak');
  expect(results.map(({ title }) => title)).toEqual(['Oak']);
});

test('indexes the tokens that deleting the features removes', async () => {
  const { storage } = await importFeatures([{ values: [NON_LATIN_TEXT] }, { values: ['?'] }, {}]);

  await queryRows(storage, 'DELETE FROM features');

  await queryRows(storage, 'CREATE VIRTUAL TABLE tokens USING fts5vocab (feature_search, row)');
  expect(await queryRows(storage, 'SELECT term FROM tokens')).toEqual([]);
});

test('leaves the triggers as they were', async () => {
  const project = await createTestProject();
  const triggers = await queryRows(project.storage, TRIGGERS_QUERY);

  await importFeatures([{}], project);

  expect(await queryRows(project.storage, TRIGGERS_QUERY)).toEqual(triggers);
});

test('leaves the triggers as they were after a failed insert', async () => {
  const { storage, projectId } = await createTestProject();
  const triggers = await queryRows(storage, TRIGGERS_QUERY);

  const insertion = storage.database.write(async (transaction) =>
    insertEncodedRows(await beginEdit(storage, transaction, projectId), 1, [
      { json: '[]', tokensJson: '""', rowCount: 1, valueCount: 0 },
    ]),
  );

  await expect(insertion).rejects.toThrow('NOT NULL');
  expect(await queryRows(storage, TRIGGERS_QUERY)).toEqual(triggers);
});
