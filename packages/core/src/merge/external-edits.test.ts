import { createPointFeature, getLayer, readFeature } from '../../testing/collection.ts';
import { createFeatureContent, createPoint } from '../../testing/factories.ts';
import { editWithGdal } from '../../testing/gdal.ts';
import {
  createTeam,
  dumpProjectTables,
  mergeFile,
  readValue,
  reviewFile,
  runOnFile,
  sendFile,
  setValue,
} from '../../testing/merge.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { getValueText } from '../model/field.ts';
import { createFeature } from '../storage/features.ts';
import { listLayers } from '../storage/layers.ts';
import { createMark, listMarks } from '../storage/marks.ts';

const COPY_POLE = `INSERT INTO Poles (Name, uuid, geom) SELECT 'Copy', uuid, geom FROM Poles`;

/** Returns the team after the lead has merged the first file with `statements` run on it. */
async function mergeEdited(...statements) {
  const team = await createTeam();
  runOnFile(team.firstFile, ...statements);
  return { ...team, ...(await mergeFile(team.lead, team.firstFile)) };
}

function createGeoJson(properties, geometry = createPoint(11, 48)) {
  return { type: 'FeatureCollection', features: [{ type: 'Feature', properties, geometry }] };
}

test('a value that GDAL changed, a row that it deleted and a row that it added all merge', async () => {
  const { lead, projectId, layerId, name } = await createTeam();
  await createPointFeature(lead, layerId, { [name.id]: 'Pole 1' });
  const path = await sendFile(lead, projectId);
  await editWithGdal(path, [
    `UPDATE Poles SET Height = 12.5 WHERE Name = 'Pole 17'`,
    `DELETE FROM Poles WHERE Name = 'Pole 1'`,
    { layerName: 'Poles', geoJson: createGeoJson({ Name: 'Pole 18' }) },
  ]);

  const { changes } = await mergeFile(lead, path);

  expect(changes).toMatchObject([
    { type: 'new', title: 'Pole 18', geometry: createPoint(11, 48) },
    { type: 'updated', title: 'Pole 17', subjects: [{ fieldLabel: 'Height' }] },
    { type: 'deleted', title: 'Pole 1' },
  ]);
});

test('a layer that GDAL added becomes a layer', async () => {
  const { lead, projectId, firstFile } = await createTeam();
  await editWithGdal(firstFile, [{ layerName: 'Wells', geoJson: createGeoJson({ Depth: 4.5 }) }]);

  await mergeFile(lead, firstFile);

  expect(listLayers(lead, projectId).find(({ name }) => name === 'Wells')).toMatchObject({
    fields: [{ label: 'Depth', type: 'number' }],
    statistics: { featureCount: 1 },
  });
});

test('an unedited file is not taken for an edited one', async () => {
  const { review } = await (await createTeam()).reviewAtLead();

  expect(review.isEditedExternally).toBe(false);
});

test('an emptied cell clears the value', async () => {
  const { lead, poleId, height } = await mergeEdited('UPDATE Poles SET Height = NULL');

  expect(await readValue(lead, poleId, height)).toBeUndefined();
});

test('a moved feature moves', async () => {
  const { lead, projectId, layerId, poleId } = await createTeam();
  const otherId = await createPointFeature(lead, layerId);
  await updateFeature(lead, otherId, { geometry: createPoint(11, 48) });
  const path = await sendFile(lead, projectId);
  runOnFile(path, 'UPDATE Poles SET geom = (SELECT geom FROM Poles WHERE fid = 2)');

  await mergeFile(lead, path);

  expect((await readFeature(lead, poleId)).geometry).toEqual(createPoint(11, 48));
});

test('a typed label selects its choice', async () => {
  const { lead, poleId, condition } = await mergeEdited(`UPDATE Poles SET Condition = 'Leaning'`);

  expect(await readValue(lead, poleId, condition)).toBe(condition.choices[1].id);
});

test('an unknown label becomes a choice', async () => {
  const { lead, layerId, poleId, condition } = await mergeEdited(
    `UPDATE Poles SET Condition = 'Rotten'`,
  );

  const field = getLayer(lead, layerId).fields[2];
  expect(getValueText(field, await readValue(lead, poleId, condition))).toBe('Rotten');
});

test('a row with a repeated uuid is a new feature', async () => {
  const { changes } = await mergeEdited(COPY_POLE);

  expect(changes).toMatchObject([{ type: 'new', title: 'Copy' }]);
});

test('an added column becomes a field with its values', async () => {
  const { lead, layerId, poleId } = await mergeEdited(
    'ALTER TABLE Poles ADD COLUMN Owner TEXT',
    `UPDATE Poles SET Owner = 'Grid'`,
  );

  const field = getLayer(lead, layerId).fields.find(({ label }) => label === 'Owner');
  expect(await readValue(lead, poleId, field)).toBe('Grid');
});

test('a dropped column deletes its field', async () => {
  const { lead, layerId } = await mergeEdited('ALTER TABLE Poles DROP COLUMN Height');

  expect(getLayer(lead, layerId).fields.map(({ label }) => label)).toEqual(['Name', 'Condition']);
});

test('a dropped table deletes its layer', async () => {
  const { changes } = await mergeEdited('DROP TABLE Poles');

  expect(changes).toMatchObject([{ type: 'deleted', table: 'layers' }]);
});

test('an edit of a value that also changed on the phone is a conflict', async () => {
  const { lead, poleId, height, firstFile } = await createTeam();
  await setValue(lead, poleId, height, 11);
  runOnFile(firstFile, 'UPDATE Poles SET Height = 12');

  const { conflicts } = await reviewFile(lead, firstFile);

  expect(conflicts).toMatchObject([{ local: { value: 11 }, incoming: { value: 12 } }]);
});

test('merging the same edited file again changes nothing, even after a later edit', async () => {
  const { lead, poleId, height, firstFile } = await mergeEdited(
    'UPDATE Poles SET Height = 12',
    COPY_POLE,
  );
  await setValue(lead, poleId, height, 13);
  const expected = await dumpProjectTables(lead);

  await mergeFile(lead, firstFile);

  expect(await dumpProjectTables(lead)).toEqual(expected);
});

test('further edits of a merged file do not add its new rows twice', async () => {
  const { lead, firstFile } = await mergeEdited(COPY_POLE);
  runOnFile(firstFile, 'UPDATE Poles SET Height = 12 WHERE fid = 1');

  const { changes } = await mergeFile(lead, firstFile);

  expect(changes).toMatchObject([{ type: 'updated', title: 'Pole 17' }]);
});

test('taking back a merged edit in the same file is a conflict', async () => {
  const { lead, firstFile } = await mergeEdited('UPDATE Poles SET Height = 12');
  runOnFile(firstFile, 'UPDATE Poles SET Height = 10', COPY_POLE);

  const { conflicts } = await reviewFile(lead, firstFile);

  expect(conflicts).toMatchObject([{ local: { value: 12 }, incoming: { value: 10 } }]);
});

test('deleting a merged new row from the same file is a conflict', async () => {
  const { lead, firstFile } = await mergeEdited(COPY_POLE);
  runOnFile(firstFile, 'DELETE FROM Poles WHERE fid = 2', 'UPDATE Poles SET Height = 12');

  const { conflicts } = await reviewFile(lead, firstFile);

  expect(conflicts).toMatchObject([{ title: 'Copy', incoming: { kind: 'deleted' } }]);
});

test('putting a row back whose deletion was merged is a conflict', async () => {
  const { lead, firstFile } = await mergeEdited(
    'CREATE TABLE removed AS SELECT * FROM Poles',
    'DELETE FROM Poles',
  );
  runOnFile(firstFile, 'INSERT INTO Poles SELECT * FROM removed', COPY_POLE);

  const { conflicts } = await reviewFile(lead, firstFile);

  expect(conflicts).toMatchObject([{ title: 'Pole 17', local: { kind: 'deleted' } }]);
});

test('a dropped heading column clears the headings', async () => {
  const { lead, projectId, layerId } = await createTeam();
  const featureId = await createFeature(lead, layerId, createFeatureContent({ headingDeg: 90 }));
  const path = await sendFile(lead, projectId);
  runOnFile(path, 'ALTER TABLE Poles DROP COLUMN heading_deg');

  await mergeFile(lead, path);

  expect((await readFeature(lead, featureId)).headingDeg).toBeNull();
});

test('a value that does not fit its field is refused with its row and column', async () => {
  await expect(mergeEdited(`UPDATE Poles SET Height = 'tall'`)).rejects.toMatchObject({
    failure: { code: 'invalidExternalEdit', tableName: 'Poles', fid: 1, columnName: 'Height' },
  });
});

test('a BLOB in a text column is refused', async () => {
  await expect(mergeEdited(`UPDATE Poles SET Name = x'00'`)).rejects.toMatchObject({
    failure: { code: 'invalidExternalEdit', tableName: 'Poles', fid: 1, columnName: 'Name' },
  });
});

test('a reprojected layer is refused', async () => {
  await expect(mergeEdited('UPDATE gpkg_geometry_columns SET srs_id = -1')).rejects.toMatchObject({
    failure: { code: 'projectFileReprojected', tableName: 'Poles' },
  });
});

test("a mark's edited text merges", async () => {
  const { lead, projectId } = await createTeam();
  const mark = {
    kind: 'text',
    text: 'Gate',
    geometry: createPoint(),
    color: '#F0413E',
    widthPx: 4,
  };
  await createMark(lead, projectId, mark);
  const path = await sendFile(lead, projectId);
  runOnFile(path, `UPDATE mark_texts SET text = 'Locked gate'`);

  await mergeFile(lead, path);

  expect(listMarks(lead, projectId)).toMatchObject([{ text: 'Locked gate' }]);
});
