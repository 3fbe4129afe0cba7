import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { createRecordLayer, writeTestFile } from '../../../testing/datasets.ts';
import { loadContent, loadLayer, readQuestion } from '../../../testing/imports.ts';

const HEADER = '47500001E6100000';
const [ZERO, ONE, TWO] = ['0000000000000000', '000000000000F03F', '0000000000000040'];

/** Returns a GeoPackage with one point in the table Poles, after running `statements` on it. */
async function createGeoPackage(statements) {
  const { path } = await writeTestFile('geopackage', {
    layers: [createRecordLayer({ Name: 'Oak' })],
  });
  const database = new DatabaseSync(path);
  database.exec(statements);
  database.close();
  return readFileSync(path);
}

const createWithGeometry = (wkb) => createGeoPackage(`UPDATE Poles SET geom = x'${HEADER}${wkb}'`);

test.each([
  ['INTEGER', '9007199254740993', '9007199254740993'],
  ['MEDIUMINT', '12', 12],
  ['REAL', '0.30000000000000004', 0.30000000000000004],
  ['REAL', '9e999', 'Inf'],
  ['TEXT', `'["a"]'`, '["a"]'],
  ['BOOLEAN', '0', 'false'],
  ['BLOB', "x'CAFE'", 'CAFE'],
])('reads the %s %s', async (type, literal, expectedValue) => {
  const content = await createGeoPackage(`ALTER TABLE Poles ADD value ${type} DEFAULT ${literal}`);

  expect((await loadLayer(content)).records).toEqual([{ Name: 'Oak', value: expectedValue }]);
});

test.each([
  ['a big-endian point', '00000000013FF00000000000004000000000000000', [1, 2]],
  ['a point with a measure', `01D1070000${ONE}${TWO}${ONE}`, [1, 2]],
  [
    'a straight compound curve',
    `010900000001000000010200000002000000${ZERO}${ZERO}${ONE}${TWO}`,
    [
      [0, 0],
      [1, 2],
    ],
  ],
])('reads %s', async (_, wkb, coordinates) => {
  expect((await loadLayer(await createWithGeometry(wkb))).geometries).toMatchObject([
    { coordinates },
  ]);
});

test.each([
  ['a circular arc', '010800000000000000', 'unsupportedGeometry'],
  ['a truncated line', '0102000000FFFFFFFF', 'invalidGeometry'],
])('counts %s as skipped', async (_, wkb, reason) => {
  expect((await loadContent(await createWithGeometry(wkb))).skipped).toEqual([
    { reason, count: 1 },
  ]);
});

test('pairs each geometry with its row around a null and a text geometry', async () => {
  const content = await createGeoPackage(`DELETE FROM Poles;
    INSERT INTO Poles (geom, Name) VALUES (x'${HEADER}0101000000${ONE}${TWO}', 'Ash'), (NULL, 'Elm'),
      ('POINT', 'Fir'), (x'${HEADER}0101000000${TWO}${ONE}', 'Yew')`);

  expect(await loadLayer(content)).toMatchObject({
    records: [{ Name: 'Ash' }, { Name: 'Yew' }],
    geometries: [{ coordinates: [1, 2] }, { coordinates: [2, 1] }],
  });
});

test('reads each row once when the keys are beyond the precision of a double', async () => {
  const content = await createGeoPackage(`UPDATE Poles SET rowid = 9007199254740993;
    INSERT INTO Poles (geom, Name) SELECT geom, value FROM Poles, json_each('[1,2,3,4,5,6,7,8,9]')`);

  expect((await loadLayer(content)).records).toHaveLength(10);
});

test('reads a view in several batches', async () => {
  const content = await createGeoPackage(`ALTER TABLE Poles RENAME TO source;
    CREATE VIEW Poles AS SELECT geom, value FROM source, json_each('[1,2,3,4,5,6,7,8,9]')`);

  const { records } = await loadLayer(content);

  expect(records.map(({ value }) => value)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('counts the rows of a table without geometry as skipped', async () => {
  const content = await createGeoPackage(`CREATE TABLE owners AS VALUES (1), (2);
    INSERT INTO gpkg_contents (table_name, data_type) VALUES ('owners', 'attributes')`);

  expect((await loadContent(content)).skipped).toEqual([{ reason: 'noGeometry', count: 2 }]);
});

test('reports the imagery of a GeoPackage that holds only tiles', async () => {
  const content = await createGeoPackage(`DROP TABLE gpkg_geometry_columns;
    UPDATE gpkg_contents SET data_type = 'tiles'`);

  expect((await loadContent(content)).skipped).toEqual([{ reason: 'imagery', count: 1 }]);
});

test('asks for the CRS of a table whose system is undefined', async () => {
  const content = await createGeoPackage('UPDATE gpkg_geometry_columns SET srs_id = 0');

  expect(await readQuestion(content)).toMatchObject({ kind: 'sourceCrs', reason: 'missing' });
});
