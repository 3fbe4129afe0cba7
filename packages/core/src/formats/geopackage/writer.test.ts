import { randomBytes } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import {
  createDataAttachment,
  createDataLayer,
  createDataTrack,
  createGeometryLayer,
  createRecordLayer,
  createSingleBatchLayer,
  createTestFeature,
  LINE,
  TRACK_SEGMENTS,
  writeAndListFeatures,
  writeAndReadWithGdal,
  writeTestFile,
} from '../../../testing/datasets.ts';
import { MAX_INLINE_SIZE_BYTES } from './attachment-writer.ts';

async function writeAndQuery(layers, statement) {
  const database = new DatabaseSync((await writeTestFile('geopackage', { layers })).path);
  const rows = database.prepare(statement).all();
  database.close();
  return rows;
}

function createAttachmentLayer(attachment) {
  return createDataLayer({
    features: [createTestFeature(), createTestFeature({ attachments: [attachment] })],
  });
}

test('writes a table with a valid, distinct name for each layer', async () => {
  const names = [
    'Опоры',
    'a"; DROP TABLE x',
    'Poles',
    'POLES',
    'gpkg_contents',
    'a\u0000b',
    'attachments',
  ];

  const layers = await writeAndReadWithGdal('geopackage', {
    layers: names.map((name) => createDataLayer({ name })),
  });

  expect(Object.keys(layers)).toEqual([
    'Опоры',
    'a"; DROP TABLE x',
    'Poles',
    'POLES_2',
    'layer_gpkg_contents',
    'a b',
    'attachments_2',
  ]);
});

test('keeps fields named like its own columns or like SQL', async () => {
  const layers = [createRecordLayer({ fid: 'a', GEOM: 'b', 'x" TEXT); --': 'c' })];

  const [feature] = await writeAndListFeatures('geopackage', { layers });

  expect(feature.properties).toEqual({ fid_2: 'a', GEOM_2: 'b', 'x" TEXT); --': 'c' });
});

test('declares the types of an empty layer', async () => {
  const fields = ['text', 'number', 'date', 'dateTime'].map((type) => ({ name: type, type }));

  const { Poles } = await writeAndReadWithGdal('geopackage', {
    layers: [createDataLayer({ fields, features: [] })],
  });

  expect(Poles).toMatchObject({
    geometryType: 'Point',
    epsgCode: 4326,
    fieldTypes: { text: 'String', number: 'Real', date: 'Date', dateTime: 'DateTime' },
  });
});

test('promotes single parts in a layer that has multi-part geometry', async () => {
  const multiLine = { type: 'MultiLineString', coordinates: [LINE.coordinates] };

  const features = await writeAndListFeatures('geopackage', {
    layers: [createGeometryLayer(LINE, multiLine)],
  });

  expect(features.map(({ geometry }) => geometry)).toEqual([multiLine, multiLine]);
});

test('keeps a line across the antimeridian in one piece', async () => {
  const line = {
    ...LINE,
    coordinates: [
      [179, 0],
      [181, 0],
    ],
  };

  const [feature] = await writeAndListFeatures('geopackage', {
    layers: [createGeometryLayer(line)],
  });

  expect(feature.geometry).toEqual(line);
});

test('writes a batch that has more values than a statement can bind', async () => {
  const fields = Array.from({ length: 100 }, (_, index) => ({ name: `f${index}`, type: 'number' }));
  const features = Array(500).fill(createTestFeature({ values: Array(100).fill(1) }));
  const layer = createDataLayer({
    fields,
    async *readFeatures() {
      yield features;
    },
  });

  expect(await writeAndQuery([layer], 'SELECT sum(f99) AS total FROM Poles')).toEqual([
    { total: 500 },
  ]);
});

test.each([
  ['a\ud83cb', 'a\ufffdb'],
  ['C:\\ud83c\\🌲', 'C:\\ud83c\\🌲'],
  ['a\u0000b', 'a\u0000b'],
])('stores the text %j as valid UTF-8', async (text, expected) => {
  const rows = await writeAndQuery(
    [createRecordLayer({ Notes: text })],
    'SELECT lower(hex(Notes)) AS bytes FROM Poles',
  );

  expect(rows).toEqual([{ bytes: Buffer.from(expected).toString('hex') }]);
});

test('stores numbers exactly', async () => {
  const numbers = [0.1 + 0.2, -(2 ** 60), 1.2345678901234568e20, 5e-324, Number.MAX_VALUE];
  const features = numbers.map((number) => createTestFeature({ values: [number] }));
  const layer = createDataLayer({ fields: [{ name: 'n', type: 'number' }], features });

  const rows = await writeAndQuery([layer], 'SELECT n FROM Poles');

  expect(rows.map(({ n }) => n)).toEqual(numbers);
});

test('writes a track as a line with a part for each segment', async () => {
  const { tracks } = await writeAndReadWithGdal('geopackage', { tracks: [createDataTrack()] });

  expect(tracks.features[0].geometry.coordinates).toEqual(TRACK_SEGMENTS);
});

test('repeats the only point of a segment, so that the line is valid', async () => {
  const { tracks } = await writeAndReadWithGdal('geopackage', {
    tracks: [createDataTrack([[[1, 2]]])],
  });

  expect(tracks.features[0].geometry.coordinates).toEqual([
    [
      [1, 2],
      [1, 2],
    ],
  ]);
});

test('keeps the time and accuracy of each track point', async () => {
  const { track_points } = await writeAndReadWithGdal('geopackage', {
    tracks: [createDataTrack()],
  });

  expect(track_points.features[2].properties).toMatchObject({
    track: 'Morning',
    segment_number: 2,
    time: '2027-01-10T09:00:02Z',
    point_accuracy_m: 4.5,
  });
});

test.each([[Uint8Array.of(9, 8, 7)], [new Uint8Array()]])(
  'relates the attachment %j to its feature',
  async (bytes) => {
    const rows = await writeAndQuery(
      [createAttachmentLayer(createDataAttachment({ bytes }))],
      `SELECT base_table_name, relation_name, base_id, content_type, hex(data) AS data
     FROM gpkgext_relations, Poles_attachments JOIN attachments ON attachments.id = related_id`,
    );

    expect(rows).toEqual([
      {
        base_table_name: 'Poles',
        relation_name: 'media',
        base_id: 2,
        content_type: 'image/jpeg',
        data: Buffer.from(bytes).toString('hex'),
      },
    ]);
  },
);

test('stores a large attachment in chunks that add up to it', async () => {
  const bytes = randomBytes(MAX_INLINE_SIZE_BYTES + 1);

  const rows = await writeAndQuery(
    [createAttachmentLayer(createDataAttachment({ bytes }))],
    `SELECT chunk.data FROM attachments JOIN attachment_chunks AS chunk ON attachment_id = attachments.id
     WHERE is_chunked ORDER BY chunk_index`,
  );

  expect(Buffer.concat(rows.map(({ data }) => data)).equals(bytes)).toBe(true);
});

test('writes both the constant and the varying columns of a batch', async () => {
  const rows = [
    ['Wood', 'P1', null, 'a'],
    ['Wood', 'P2', null, null],
  ];
  const layer = createSingleBatchLayer({
    fields: ['material', 'name', 'notes', 'tag'].map((name) => ({ name, type: 'text' })),
    features: rows.map((values) => createTestFeature({ values })),
  });

  const records = await writeAndQuery([layer], 'SELECT material, name, notes, tag FROM Poles');

  expect(records.map(Object.values)).toEqual(rows);
});

test('writes a batch that has no constant column', async () => {
  const longerLine = { ...LINE, coordinates: [...LINE.coordinates, [11, 51]] };
  const layer = createSingleBatchLayer({
    geometryType: 'line',
    hasMetadata: false,
    fields: [{ name: 'name', type: 'text' }],
    features: [
      createTestFeature({ geometry: LINE, values: ['A'] }),
      createTestFeature({ geometry: longerLine, values: ['B'] }),
    ],
  });

  const records = await writeAndQuery([layer], 'SELECT name FROM Poles WHERE geom IS NOT NULL');

  expect(records.map(({ name }) => name)).toEqual(['A', 'B']);
});
