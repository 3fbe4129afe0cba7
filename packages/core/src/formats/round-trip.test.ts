import * as fc from 'fast-check';
import {
  createDataAttachment,
  createDataLayer,
  createDataTrack,
  createGeometryLayer,
  createRecordLayer,
  createTestFeature,
  LINE,
  MARKUP_TEXT,
  NON_LATIN_TEXT,
  POLYGON_WITH_HOLE,
  TRACK_SEGMENTS,
} from '../../testing/datasets.ts';
import { collectItems, writeAndLoad } from '../../testing/imports.ts';
import { START_TIME_MS } from '../../testing/platform.ts';
import { listPaths } from '../geo/geometry.ts';
import { FILE_FORMATS } from './file-format.ts';
import { MAX_INLINE_SIZE_BYTES } from './geopackage/attachment-writer.ts';

const FORMATS = Object.keys(FILE_FORMATS);
const POLYGON_FORMATS = FORMATS.filter((format) => format !== 'gpx');
const PROPERTY_OPTIONS = { seed: 5, numRuns: 20 };

const FIELDS = [
  { name: 'Name', type: 'text' },
  { name: 'Height', type: 'number' },
  { name: 'Seen', type: 'date' },
];

const METADATA = {
  status: 'needs_description',
  accuracyM: 3.5,
  headingDeg: 270,
  createdAtMs: START_TIME_MS,
  updatedAtMs: START_TIME_MS + 1500,
};

const createOrdinate = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7);
const position = fc.tuple(createOrdinate(89), createOrdinate(89), createOrdinate(200));
const point = position.map((coordinates) => ({ type: 'Point', coordinates }));
const line = fc
  .array(position, { minLength: 2 })
  .map((coordinates) => ({ type: 'LineString', coordinates }));

// The brackets keep text from looking like a number, and a Shapefile from trimming it.
const text = fc.string({ unit: 'grapheme', maxLength: 8 }).map((content) => `[${content}]`);
const values = fc.tuple(
  fc.oneof(text, fc.constantFrom(MARKUP_TEXT, NON_LATIN_TEXT, '=1+1', 'a\r\n"b"')),
  fc.double({ min: -1e15, max: 1e15, noNaN: true }).map((number) => number + 0),
  fc
    .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
);

describe.each(FORMATS)('%s', (format) => {
  test.each([
    ['points', point],
    ['lines', line],
  ])('reads back generated %s with their values', (_, geometry) => {
    const records = fc.array(fc.record({ geometry, values }), { minLength: 1 });

    return fc.assert(
      fc.asyncProperty(records, async (expected) => {
        const layers = [
          createDataLayer({ fields: FIELDS, features: expected.map(createTestFeature) }),
        ];

        const [layer] = (await writeAndLoad(format, { layers })).layers;

        expect(layer).toMatchObject({ name: 'Poles', fields: FIELDS, features: expected });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('restores metadata without making fields of it', async () => {
    const features = [createTestFeature({ geometry: LINE, ...METADATA })];

    const { layers } = await writeAndLoad(format, {
      layers: [createDataLayer({ features, hasMetadata: true })],
    });

    expect(layers).toMatchObject([{ fields: [], features: [METADATA] }]);
  });

  test('keeps a field that is named like a derived column', async () => {
    const features = [createTestFeature({ values: ['leaning'], ...METADATA })];
    const layer = createRecordLayer({ status: '' }, { features, hasMetadata: true });

    const { layers } = await writeAndLoad(format, { layers: [layer] });

    expect(layers).toMatchObject([{ records: [{ status: 'leaning' }], features: [METADATA] }]);
  });

  test('gives each layer only its own fields', async () => {
    const layers = [
      createRecordLayer({ Code: '007' }),
      createRecordLayer({ Depth: 12 }, { name: 'Wells' }),
    ];

    const dataset = await writeAndLoad(format, { layers });

    expect(dataset.layers.map(({ name, records }) => [name, records])).toEqual([
      ['Poles', [{ Code: '007' }]],
      ['Wells', [{ Depth: 12 }]],
    ]);
  });

  test('tells a track from a layer that is named tracks', async () => {
    const features = [createTestFeature({ geometry: LINE, values: ['Farm lane'], ...METADATA })];
    const layer = createRecordLayer(
      { Name: '' },
      { name: 'tracks', geometryType: 'line', features, hasMetadata: true },
    );

    const dataset = await writeAndLoad(format, { layers: [layer], tracks: [createDataTrack()] });

    expect(dataset).toMatchObject({
      layers: [{ records: [{ Name: 'Farm lane' }] }],
      tracks: [{ name: 'Morning' }],
    });
  });

  test('restores a track with its segments, start and end', async () => {
    const dataset = await writeAndLoad(format, { tracks: [createDataTrack()] });

    expect(dataset).toMatchObject({ layers: [], tracks: [{ name: 'Morning' }] });
    expect(dataset.tracks[0].points).toMatchObject([
      { position: TRACK_SEGMENTS[0][0], segmentIndex: 0, timestampMs: START_TIME_MS },
      { position: TRACK_SEGMENTS[0][1], segmentIndex: 0 },
      { position: TRACK_SEGMENTS[1][0], segmentIndex: 1 },
      { position: TRACK_SEGMENTS[1][1], segmentIndex: 1, timestampMs: START_TIME_MS + 3000 },
    ]);
  });
});

test.each(['geopackage', 'gpx', 'csv'])(
  '%s restores the time and accuracy of every track point',
  async (format) => {
    const track = createDataTrack();

    const { tracks } = await writeAndLoad(format, { tracks: [track] });

    expect(tracks[0].points).toEqual(await collectItems(track.readPoints()));
  },
);

test.each(POLYGON_FORMATS)('%s keeps a hole with its own part', async (format) => {
  const island = [
    [
      [1.2, 1.2],
      [1.8, 1.2],
      [1.5, 1.8],
      [1.2, 1.2],
    ],
  ];
  const geometry = { type: 'MultiPolygon', coordinates: [island, POLYGON_WITH_HOLE.coordinates] };

  const [layer] = (await writeAndLoad(format, { layers: [createGeometryLayer(geometry)] })).layers;

  expect(layer.geometries[0].coordinates.map((rings) => rings.length)).toEqual([1, 2]);
});

test.each(['geopackage', 'gpx', 'kml'])(
  '%s keeps a line across the antimeridian continuous',
  async (format) => {
    const geometry = {
      type: 'LineString',
      coordinates: [
        [179, 0],
        [181, 1],
      ],
    };

    const [layer] = (await writeAndLoad(format, { layers: [createGeometryLayer(geometry)] }))
      .layers;

    expect(listPaths(layer.geometries[0])).toEqual([geometry.coordinates]);
  },
);

test.each(['kml', 'kmz'])(
  '%s restores the colour, the title field and text that is digits',
  async (format) => {
    const style = { color: '#7C4DFF', titleFieldIndex: 1 };
    const layer = createRecordLayer({ Name: 'Oak', Tag: '12' }, style);

    const { layers } = await writeAndLoad(format, { layers: [layer] });

    expect(layers).toMatchObject([{ ...style, records: [{ Name: 'Oak', Tag: '12' }] }]);
  },
);

async function writeAndLoadAttachment(format, overrides) {
  const features = [createTestFeature({ attachments: [createDataAttachment(overrides)] })];
  const { layers } = await writeAndLoad(format, { layers: [createDataLayer({ features })] });
  return layers[0].features[0].attachments[0];
}

test.each(['geopackage', 'kmz'])('%s restores an attachment with its name', async (format) => {
  const attachment = await writeAndLoadAttachment(format, { name: 'Опора <1>.jpg' });

  expect(attachment).toMatchObject({ name: 'Опора <1>.jpg', mime: 'image/jpeg', sizeBytes: 3 });
  expect(await collectItems(attachment.readBytes())).toEqual([1, 2, 3]);
});

test('geopackage joins the chunks of a large attachment', async () => {
  const bytes = Buffer.alloc(MAX_INLINE_SIZE_BYTES + 1, 'abc');

  const attachment = await writeAndLoadAttachment('geopackage', { bytes });

  expect(Buffer.concat(await Array.fromAsync(attachment.readBytes())).equals(bytes)).toBe(true);
});
