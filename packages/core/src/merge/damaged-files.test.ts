import { createPointFeature } from '../../testing/collection.ts';
import { writeInputFile } from '../../testing/imports.ts';
import { createDevice, createTeam, mergeFile, openFile, runOnFile } from '../../testing/merge.ts';
import { createTextMark } from '../../testing/marks.ts';
import { listEntities } from '../storage/entity-store.ts';
import { createMark } from '../storage/marks.ts';
import { inspectProjectFile } from './inspect-project-file.ts';

test('a file that is no project file has no summary', async () => {
  const device = await createDevice();

  expect(
    await inspectProjectFile(device, await openFile(device, writeInputFile('a,b'))),
  ).toBeNull();
});

test('a file from a newer version is refused', async () => {
  const { lead, firstFile } = await createTeam();
  runOnFile(firstFile, 'UPDATE offline_mapper_manifest SET format_version = 2');

  await expect(mergeFile(lead, firstFile)).rejects.toMatchObject({
    failure: { code: 'projectFileTooNew' },
  });
});

test.each([
  'UPDATE offline_mapper_manifest SET manifest = substr(manifest, 1, 50)',
  `UPDATE offline_mapper_rows SET field_revisions = '{"geometry": 5}'`,
  `UPDATE offline_mapper_rows SET extra_values = json_set(extra_values, '$.color', 'red')`,
  `UPDATE offline_mapper_rows SET extra_values = '{"geometry": {"type": "Point"}}' WHERE kind = 'features'`,
  'DROP TABLE offline_mapper_deletions',
  `UPDATE offline_mapper_rows SET id = '[]' WHERE kind = 'features'`,
  `UPDATE offline_mapper_manifest SET manifest = json_set(manifest, '$.versions.data.a', 1e300)`,
  `UPDATE offline_mapper_manifest SET manifest = json_set(manifest, '$.tables[#]', manifest -> '$.tables[0]')`,
  `UPDATE offline_mapper_rows SET extra_values = json_set(extra_values, '$.fieldOrder[#]', extra_values ->> '$.fieldOrder[0]') WHERE kind = 'layers'`,
  `UPDATE offline_mapper_rows SET extra_values = json_set(extra_values, '$.geometry', 'a') WHERE kind = 'projects'`,
  `UPDATE offline_mapper_rows SET field_revisions = '{"__proto__": "a:1"}' WHERE kind = 'features'`,
  `UPDATE offline_mapper_manifest SET manifest = json_set(manifest, '$.versions.data.constructor', 1)`,
  `UPDATE offline_mapper_rows SET extra_values = '{"geometry": {"type": "GeometryCollection", "geometries": [{"type": "Point", "coordinates": [1, 2]}]}}' WHERE kind = 'features'`,
  `UPDATE offline_mapper_rows SET extra_values = '{"geometry": {"type": "MultiPoint", "coordinates": [[1, 2], null]}}' WHERE kind = 'features'`,
  `UPDATE offline_mapper_rows SET extra_values = '{"geometry": {"type": "Point", "coordinates": [1, 2, "a"]}}' WHERE kind = 'features'`,
])('a file is refused, and leaves no project, after: %s', async (statement) => {
  const { firstFile } = await createTeam();
  runOnFile(firstFile, statement);
  const device = await createDevice();

  await expect(mergeFile(device, firstFile)).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });

  expect(listEntities(device.store, 'projects')).toEqual([]);
});

test('a file with a view that never ends is refused', async () => {
  const { lead, firstFile } = await createTeam();
  runOnFile(
    firstFile,
    'ALTER TABLE offline_mapper_manifest RENAME TO original',
    `CREATE VIEW offline_mapper_manifest AS
     WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT original.* FROM n, original`,
  );

  await expect(inspectProjectFile(lead, await openFile(lead, firstFile))).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });
});

test('a text that the extra values give to a number field is refused', async () => {
  const { firstFile, height } = await createTeam();
  const extraValues = JSON.stringify({ [`attribute:${height.id}`]: 'tall' });
  runOnFile(
    firstFile,
    `UPDATE offline_mapper_rows SET extra_values = '${extraValues}' WHERE kind = 'features'`,
  );

  await expect(mergeFile(await createDevice(), firstFile)).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });
});

test('a file in which a number field of the project is a text field is refused', async () => {
  const { lead, firstFile } = await createTeam();
  runOnFile(
    firstFile,
    `UPDATE offline_mapper_rows SET extra_values = replace(extra_values, '"number"', '"text"')`,
  );

  await expect(mergeFile(lead, firstFile)).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });
});

test('a file in which a feature has the id of a local mark is refused', async () => {
  const { lead, firstFile, projectId } = await createTeam();
  const markId = await createMark(lead, projectId, createTextMark());
  runOnFile(
    firstFile,
    `UPDATE offline_mapper_rows SET id = '${markId}' WHERE kind = 'features'`,
    `UPDATE Poles SET uuid = '${markId}'`,
  );

  await expect(mergeFile(lead, firstFile)).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });
});

test('a file in which a layer has the id of a local feature is refused', async () => {
  const { lead, firstFile, layerId } = await createTeam();
  const featureId = await createPointFeature(lead, layerId);
  runOnFile(
    firstFile,
    `UPDATE offline_mapper_rows SET id = '${featureId}' WHERE kind = 'layers'`,
    `UPDATE offline_mapper_manifest SET manifest = replace(manifest, '${layerId}', '${featureId}')`,
  );

  await expect(mergeFile(lead, firstFile)).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });
});
