import {
  createDataLayer,
  createGeometryLayer,
  createRecordLayer,
  createTestFeature,
  POLYGON_WITH_HOLE,
} from '../../../testing/datasets.ts';
import {
  createShapefileParts,
  createZip,
  loadLayer,
  readContent,
  readQuestion,
  zipShapefile,
} from '../../../testing/imports.ts';
import { decodeShape } from './shp-reader.ts';

const LANGUAGE_DRIVER_OFFSET = 29;

const createParts = () => createShapefileParts(createRecordLayer({ Name: 'xyz' }));

/** Returns parts without a .cpg, whose text is "Дом" in windows-1251. */
async function createCyrillicParts() {
  const parts = await createParts();
  const dbf = Buffer.from(parts.dbf);
  dbf.set([0xc4, 0xee, 0xec], dbf.indexOf('xyz'));
  return { ...parts, dbf, cpg: undefined };
}

test('finds upper-case files in a subdirectory beside macOS resource forks', async () => {
  const { shp, dbf, prj } = await createParts();
  const zip = createZip({
    '__MACOSX/GIS/._WELLS.SHP': 'fork',
    'GIS/WELLS.SHP': shp,
    'GIS/Wells.DBF': dbf,
    'GIS/WELLS.PRJ': prj,
  });

  expect(await loadLayer(zip)).toMatchObject({ name: 'WELLS', records: [{ Name: 'xyz' }] });
});

test.each(['1251', 'ANSI 1251', 'CP1251', 'windows-1251\r\n'])(
  'decodes with the .cpg %j',
  async (cpg) => {
    const layer = await loadLayer(zipShapefile({ ...(await createCyrillicParts()), cpg }));

    expect(layer.records).toMatchObject([{ Name: 'Дом' }]);
  },
);

test('decodes with the language driver of the .dbf', async () => {
  const parts = await createCyrillicParts();
  parts.dbf[LANGUAGE_DRIVER_OFFSET] = 0xc9;

  expect((await loadLayer(zipShapefile(parts))).records).toMatchObject([{ Name: 'Дом' }]);
});

test('asks for an encoding that is neither declared nor UTF-8', async () => {
  const { options } = await readQuestion(zipShapefile(await createCyrillicParts()));

  expect(options).toContainEqual({
    encoding: 'windows-1251',
    sampleValues: [expect.stringContaining('Дом')],
  });
});

test('reads an empty date as empty', async () => {
  const features = [createTestFeature({ values: [null] })];
  const parts = await createShapefileParts(
    createDataLayer({ fields: [{ name: 'Seen', type: 'date' }], features }),
  );

  expect(await loadLayer(zipShapefile(parts))).toMatchObject({
    fieldTypes: { Seen: 'date' },
    records: [{ Seen: null }],
  });
});

test('asks for the CRS when there is no .prj', async () => {
  const question = await readQuestion(zipShapefile({ ...(await createParts()), prj: undefined }));

  expect(question).toMatchObject({ kind: 'sourceCrs', reason: 'missing', fitsWgs84: true });
});

test('asks for the CRS when the datum is unknown', async () => {
  const prj =
    'GEOGCS["Mine grid",DATUM["D_Mine",SPHEROID["Bessel",6377397.155,299.1528128]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]';

  const question = await readQuestion(zipShapefile({ ...(await createParts()), prj }));

  expect(question).toMatchObject({ reason: 'unknownDatum', crsName: 'Mine grid' });
});

test('refuses a .dbf with another number of records', async () => {
  const { dbf } = await createShapefileParts(
    createGeometryLayer(POLYGON_WITH_HOLE, POLYGON_WITH_HOLE),
  );

  await expect(readContent(zipShapefile({ ...(await createParts()), dbf }))).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });
});

test('refuses an entry that does not match its checksum', async () => {
  const zip = Buffer.from(zipShapefile(await createParts(), { level: 0 }));
  zip.write('abc', zip.indexOf('xyz'));

  await expect(readContent(zip)).rejects.toMatchObject({ failure: { code: 'corruptFile' } });
});

test('does not take the measure of a PointM for an altitude', () => {
  const record = Buffer.alloc(28);
  record.writeUInt32LE(21);
  [4, 51, 99].forEach((value, index) => record.writeDoubleLE(value, 4 + 8 * index));

  expect(decodeShape(record)).toEqual({ type: 'Point', coordinates: [4, 51] });
});
