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

/** Returns parts whose one value is the three bytes. */
async function createPartsWithBytes(bytes) {
  const parts = await createParts();
  const dbf = Buffer.from(parts.dbf);
  dbf.set(bytes, dbf.indexOf('xyz'));
  return { ...parts, dbf };
}

test.each([
  ['437', 'ü¥ß'],
  ['CP850', 'üØß'],
  ['OEM 852', 'üŁß'],
])('decodes the DOS code page %s', async (cpg, expectedName) => {
  const parts = await createPartsWithBytes([0x81, 0x9d, 0xe1]);

  expect((await loadLayer(zipShapefile({ ...parts, cpg }))).records).toMatchObject([
    { Name: expectedName },
  ]);
});

test('decodes with a DOS language driver', async () => {
  const parts = { ...(await createPartsWithBytes([0x81, 0x9d, 0xe1])), cpg: undefined };
  parts.dbf[LANGUAGE_DRIVER_OFFSET] = 0x02;

  expect((await loadLayer(zipShapefile(parts))).records).toMatchObject([{ Name: 'üØß' }]);
});

test('shows sample values when the .cpg names an unknown encoding', async () => {
  const { options } = await readQuestion(
    zipShapefile({ ...(await createCyrillicParts()), cpg: 'System' }),
  );

  expect(options).toContainEqual({
    encoding: 'windows-1251',
    sampleValues: [expect.stringContaining('Дом')],
  });
});

test('drops a UTF-8 character that the width of its field cuts', async () => {
  const parts = await createPartsWithBytes(Buffer.from('Дом').subarray(0, 3));

  expect((await loadLayer(zipShapefile(parts))).records).toMatchObject([{ Name: 'Д' }]);
});

test('drops a UTF-8 character that the end of a field name cuts', async () => {
  const parts = await createPartsWithBytes([]);
  parts.dbf.set(Buffer.from('名前').subarray(0, 4), parts.dbf.indexOf('Name'));

  expect((await loadLayer(zipShapefile(parts))).records).toMatchObject([{ 名: 'xyz' }]);
});
