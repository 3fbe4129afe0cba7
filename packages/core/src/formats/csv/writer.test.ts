import {
  createDataLayer,
  createDataTrack,
  createGeometryLayer,
  createRecordLayer,
  LINE,
  writeAndListFeatures,
  writeTestFile,
} from '../../../testing/datasets.ts';
import { createPoint } from '../../../testing/factories.ts';

test('writes points with a byte order mark, coordinate columns and CRLF', async () => {
  const { text } = await writeTestFile('csv', { layers: [createRecordLayer({ Height: -5 })] });

  expect(text).toBe(
    '\ufeff"layer","Height","longitude","latitude","altitude_m"\r\n"Poles",-5,10,47.5,\r\n',
  );
});

test('writes WKT for every row when there are lines', async () => {
  const { text } = await writeTestFile('csv', {
    layers: [createDataLayer(), createGeometryLayer(LINE)],
  });

  expect(text.match(/"[A-Z]+ \(.*\)"/g)).toEqual(['"POINT (10 47.5)"', '"LINESTRING (0 0,1 0)"']);
});

test.each([
  ['=HYPERLINK("x")', `'=HYPERLINK("x")`],
  ['+1+1', "'+1+1"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' =1', "' =1"],
  ['\tx', "'\tx"],
  ["'=1", "''=1"],
  ['-5', '-5'],
  ['a=b', 'a=b'],
  ['a\u0000b', 'a\ufffdb'],
])('writes the text %j as %j', async (text, expected) => {
  const [feature] = await writeAndListFeatures('csv', {
    layers: [createRecordLayer({ Notes: text })],
  });

  expect(feature.properties.Notes).toBe(expected);
});

test('escapes a formula in a field name', async () => {
  const { text } = await writeTestFile('csv', { layers: [createRecordLayer({ '=1+1': 1 })] });

  expect(text).toContain(`"'=1+1"`);
});

test('keeps a field named Longitude apart from the position', async () => {
  const [feature] = await writeAndListFeatures('csv', {
    layers: [createRecordLayer({ Longitude: 99 })],
  });

  expect(feature).toMatchObject({ geometry: createPoint(), properties: { Longitude_2: 99 } });
});

test('writes a row for each track point', async () => {
  const features = await writeAndListFeatures('csv', { tracks: [createDataTrack()] });

  expect(
    features.map(({ properties }) => [properties.segment_number, properties.altitude_m]),
  ).toEqual([
    [1, 500],
    [1, 501],
    [2, 502],
    [2, 503],
  ]);
});
