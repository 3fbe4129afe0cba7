import { loadContent, loadLayer, readContent, readQuestion } from '../../../testing/imports.ts';

const POINT = { type: 'Point', coordinates: [4.5, 51.25] };

/** Returns a file whose column `value` has the cells. */
function createColumnFile(cells, coordinates = '51.25;4.5') {
  return `value;lat;lon\n${cells.map((cell) => `${cell};${coordinates}\n`).join('')}`;
}

test.each([
  ['commas', 'name,lat,lon\nOak,51.25,4.5\n'],
  ['semicolons and decimal commas', 'name;lat;lon\r\nOak;51,25;4,5\r\n'],
  ['spaces around the cells', 'name, lat, lon\n Oak , 51.25, 4.5\n'],
  ['tabs', 'name\tLatitude\tLongitude\nOak\t51.25\t4.5'],
  ['carriage returns', 'name,lat,lng\rOak,51.25,4.5\r'],
  ['a title and empty rows', 'Trees, 2024\n\nname,lat,lon\n,,\nOak,51.25,4.5\n\n'],
  ['a separator hint', 'sep=;\nname;lat;lon\nOak;51.25;4.5\n'],
  ['units in the headings', 'name,GPS Latitude (°),GPS Longitude (°)\nOak,51.25,4.5\n'],
  ['German headings', 'name;Breite;Länge\nOak;51,25;4,5\n'],
  ['degrees, minutes and seconds', 'name;lat;lon\nOak;51°15\'00"N;4°30\'00"E\n'],
  ['packed degrees, minutes and seconds', 'name,lat,lon\nOak,511500N,0043000E\n'],
  ['both angles in one cell', 'name,Location\nOak,"51.25, 4.5"\n'],
  ['UTF-16', Buffer.from('\ufeffname\tlat\tlon\r\nOak\t51.25\t4.5\r\n', 'utf16le')],
])('reads a file with %s', async (_, content) => {
  const { layers, skipped } = await loadContent(content);

  expect([layers[0].records, layers[0].geometries, skipped]).toEqual([
    [{ name: 'Oak' }],
    [POINT],
    [],
  ]);
});

test.each([
  [['007', '12'], 'text', ['007', '12']],
  [['+3212345678'], 'text', ['+3212345678']],
  [['12345678901234567890'], 'text', ['12345678901234567890']],
  [['12', 'n/a'], 'text', ['12', 'n/a']],
  [['2024-02-30'], 'text', ['2024-02-30']],
  [['12', '', '-0.5'], 'number', [12, null, -0.5]],
  [['1.234,5'], 'number', [1234.5]],
  [['1,500'], 'number', [1500]],
  [['01/02/2024', '13/02/2024'], 'date', ['2024-02-01', '2024-02-13']],
  [['01.02.2024'], 'date', ['2024-02-01']],
  [['5 Mar 2024'], 'date', ['2024-03-05']],
])('reads %j as %s', async (cells, type, expectedValues) => {
  const { fieldTypes, records } = await loadLayer(createColumnFile(cells));

  expect([fieldTypes.value, records.map(({ value }) => value)]).toEqual([type, expectedValues]);
});

test('asks whether the day or the month comes first', async () => {
  expect(await readQuestion(createColumnFile(['01/02/2024']))).toEqual({
    kind: 'dateOrder',
    columnName: 'value',
    sampleValue: '01/02/2024',
  });
});

test('reads dates in the answered order', async () => {
  const layer = await loadLayer(createColumnFile(['01/02/2024']), { dateOrder: 'monthFirst' });

  expect(layer.records).toEqual([{ value: '2024-01-02' }]);
});

test('asks for the decimal separator when nothing in the file shows it', async () => {
  const question = await readQuestion(createColumnFile(['1.500'], '51;4'));

  expect(question).toMatchObject({ kind: 'decimalSeparator', sampleValue: '1.500' });
});

test('asks which columns hold the coordinates', async () => {
  expect(await readQuestion('a,b\n4.5,51.25\n')).toEqual({
    kind: 'coordinateColumns',
    columns: [
      { name: 'a', sampleValue: '4.5' },
      { name: 'b', sampleValue: '51.25' },
    ],
  });
});

test('keeps the first row of a file without a header', async () => {
  const answers = { coordinateColumns: { x: 'Column 2', y: 'Column 3' }, sourceCrs: 'EPSG:4326' };

  expect((await loadLayer('Oak,4.5,51.25\nElm,4.5,51.25\n', answers)).geometries).toEqual([
    POINT,
    POINT,
  ]);
});

test.each([
  ['x,y\n4.5,51.25\n', true],
  ['easting,northing\n530000,180000\n', false],
  ['lon,lat\n530000,180000\n', false],
])('asks for the CRS of %j and offers WGS84 only where it fits', async (content, fitsWgs84) => {
  expect(await readQuestion(content)).toMatchObject({
    kind: 'sourceCrs',
    reason: 'missing',
    fitsWgs84,
  });
});

test('offers encodings with sample values when the text is not UTF-8', async () => {
  const { options } = await readQuestion(Buffer.from('name,lat,lon\nCafé,51,4\n', 'latin1'));

  expect(options).toContainEqual({ encoding: 'windows-1252', sampleValues: ['Café'] });
});

test('decodes with the answered encoding', async () => {
  const content = Buffer.from('name,lat,lon\n\x93\x8c\x8b\x9e,35,139\n', 'latin1');

  expect((await loadLayer(content, { encoding: 'shift_jis' })).records).toEqual([{ name: '東京' }]);
});

test('counts each row that cannot be read under its reason', async () => {
  const { skipped } = await loadContent('name,lat,lon\nA,51,4\nB,,\nC,north,4\nD,95,4\nE,1,51,4\n');

  expect(skipped).toEqual([
    { reason: 'noGeometry', count: 1 },
    { reason: 'invalidGeometry', count: 1 },
    { reason: 'coordinatesOutOfRange', count: 1 },
    { reason: 'malformedRecord', count: 1 },
  ]);
});

test('reads quoted line breaks and characters that span chunks', async () => {
  const { records } = await loadLayer(`name,lat,lon\r\n${'"東\r\n京",35,139\r\n'.repeat(20_000)}`);

  expect(records.filter(({ name }) => name === '東\r\n京')).toHaveLength(20_000);
});

test('refuses a quote that never closes', async () => {
  await expect(readContent('name,lat,lon\n"Oak,51,4\nElm,51,4\n')).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });
});

test.each([
  ['POINT Z (1 2 3)', { type: 'Point', coordinates: [1, 2, 3] }],
  ['point m (1 2 3)', { type: 'Point', coordinates: [1, 2] }],
  [
    'MULTIPOINT (1 2, 3 4)',
    {
      type: 'MultiPoint',
      coordinates: [
        [1, 2],
        [3, 4],
      ],
    },
  ],
  [
    'GEOMETRYCOLLECTION (POINT (1 2), POINT (3 4))',
    {
      type: 'MultiPoint',
      coordinates: [
        [1, 2],
        [3, 4],
      ],
    },
  ],
])('reads the WKT %s', async (wkt, geometry) => {
  const layer = await loadLayer(`id,shape\n1,"${wkt}"\n`, { sourceCrs: 'EPSG:4326' });

  expect(layer.geometries).toEqual([geometry]);
});

test('asks whether the comma of a projected coordinate marks thousands', async () => {
  const question = await readQuestion('Easting,Northing\n"530,123","180,456"\n');

  expect(question).toEqual({
    kind: 'decimalSeparator',
    columnName: 'Easting',
    sampleValue: '530,123',
  });
});

test.each([
  ['Easting,Northing\n"530,123","180,456"\n', '.', [530123, 180456]],
  ['Easting,Northing\n"530,123","5,800,456"\n', undefined, [530123, 5800456]],
  ['Rechtswert;Hochwert\n530.123;5.800.456\n', undefined, [530123, 5800456]],
  ['x,y\n530123.456,180456.789\n', undefined, [530123.456, 180456.789]],
])('reads the digit groups of %j', async (content, decimalSeparator, expectedCoordinates) => {
  const question = await readQuestion(content, { decimalSeparator });

  expect(question.sampleCoordinates).toEqual(expectedCoordinates);
});

test.each([
  ['columns of their own', 'lat,NS,lon,EW\n33.5,S,70.5,W\n'],
  ['the headings', 'Latitude (°S),Longitude (W)\n33.5,70.5\n'],
])('takes the hemispheres from %s', async (_, content) => {
  expect((await loadLayer(content)).geometries).toEqual([
    { type: 'Point', coordinates: [-70.5, -33.5] },
  ]);
});

test('does not take a column of compass directions for the hemisphere', async () => {
  expect((await loadLayer('lat,lon,aspect\n51.25,4.5,W\n')).geometries).toEqual([POINT]);
});

test('keeps the text of a column named Z', async () => {
  expect((await loadLayer('lat,lon,Z\n51,4,12 ft\n')).records).toEqual([{ Z: '12 ft' }]);
});

test('reads coordinates in fullwidth digits', async () => {
  const { geometries } = await loadLayer('lat,lon\n３５．５,－１３９．２５\n');

  expect(geometries).toEqual([{ type: 'Point', coordinates: [-139.25, 35.5] }]);
});

describe('a last row', () => {
  const ROWS = 'name,lat,lon\nOak,12.25,4.5\nElm,12.5,4.75\n';

  test.each([
    ['the exact sums', 'Total,24.75,9.25'],
    ['rounded sums and a German label', 'Summe:,24.751,9.249'],
  ])('is skipped as a total when it has %s', async (_, row) => {
    const { layers, skipped } = await loadContent(ROWS + row);

    expect([layers[0].records, skipped]).toEqual([
      [{ name: 'Oak' }, { name: 'Elm' }],
      [{ reason: 'totalRow', count: 1 }],
    ]);
  });

  test.each([
    ['only the label of a total', `${ROWS}Total,12.3,4.6`, 3],
    ['only the sums', `${ROWS}Ash,24.75,9.25`, 3],
    [
      'the label and lies beside the only other row',
      'name,lat,lon\nEsso,12.25,4.5\nTotal,12.251,4.5',
      2,
    ],
    [
      'the label and lies beside the only other row with a position',
      'name,lat,lon\nUnknown,0,0\nEsso,12.25,4.5\nTotal,12.251,4.5',
      3,
    ],
  ])('is a point when it has %s', async (_, content, expectedCount) => {
    expect((await loadLayer(content)).records).toHaveLength(expectedCount);
  });
});
