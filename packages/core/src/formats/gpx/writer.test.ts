import {
  createDataLayer,
  createDataTrack,
  createGeometryLayer,
  createRecordLayer,
  createTestFeature,
  LINE,
  MARKUP_TEXT,
  NON_LATIN_TEXT,
  POLYGON_WITH_HOLE,
  writeAndReadWithGdal,
  writeTestFile,
} from '../../../testing/datasets.ts';
import { createPoint } from '../../../testing/factories.ts';
import { START_TIME_MS } from '../../../testing/platform.ts';

async function readWaypoint(layer) {
  const { waypoints } = await writeAndReadWithGdal('gpx', { layers: [layer] });
  return waypoints.features[0];
}

test('writes points as waypoints and lines as routes, and skips polygons', async () => {
  const layers = [POLYGON_WITH_HOLE, LINE, createPoint()].map((shape) =>
    createGeometryLayer(shape),
  );

  const { waypoints, routes, tracks } = await writeAndReadWithGdal('gpx', { layers });

  const features = [...waypoints.features, ...routes.features, ...tracks.features];
  expect(features.map(({ geometry }) => geometry)).toEqual([createPoint(), LINE]);
});

test('puts waypoints before routes, as the schema requires', async () => {
  const layers = [createGeometryLayer(LINE), createGeometryLayer(createPoint())];

  const { text } = await writeTestFile('gpx', { layers });

  expect(text.match(/<(wpt|rte)\b/g)).toEqual(['<wpt', '<rte']);
});

test.each([NON_LATIN_TEXT, MARKUP_TEXT, 'a\r\nb\tc'])('keeps the name %j', async (name) => {
  const { properties } = await readWaypoint(
    createRecordLayer({ Name: name }, { titleFieldIndex: 0 }),
  );

  expect(properties.name).toBe(name);
});

test('replaces characters that XML forbids', async () => {
  const { properties } = await readWaypoint(createRecordLayer({ Notes: 'a\u0000b\u001bc' }));

  expect(properties.ogr_Notes).toBe('a\ufffdb\ufffdc');
});

test('writes fields as extensions with valid element names', async () => {
  const record = { Высота: 12.5, '2nd <wire>': 'Cu', '🌲': 'Oak', '🌳': 'Elm' };

  const { properties } = await readWaypoint(createRecordLayer(record));

  expect(properties).toMatchObject({
    ogr_Высота: 12.5,
    ogr__2nd_wire_: 'Cu',
    ogr__: 'Oak',
    ogr___2: 'Elm',
  });
});

test('lists the fields in the description for GPS receivers', async () => {
  const layer = createRecordLayer(
    { Name: 'P1', Height: 12, Material: 'Wood' },
    { titleFieldIndex: 0 },
  );

  expect((await readWaypoint(layer)).properties.desc).toBe('Height: 12\nMaterial: Wood');
});

test('keeps the altitude, time, status, accuracy and heading of a waypoint', async () => {
  const feature = createTestFeature({
    geometry: { type: 'Point', coordinates: [10, 47, 512.5] },
    status: 'complete',
    accuracyM: 3.5,
    headingDeg: 270,
    createdAtMs: START_TIME_MS,
  });

  const { properties } = await readWaypoint(
    createDataLayer({ hasMetadata: true, features: [feature] }),
  );

  expect(properties).toMatchObject({
    ele: 512.5,
    time: '2027-01-10T09:00:00Z',
    ogr_status: 'complete',
    ogr_accuracy_m: 3.5,
    ogr_heading_deg: 270,
  });
});

test('writes coordinates within the range and syntax of the schema', async () => {
  const { text } = await writeTestFile('gpx', {
    layers: [createGeometryLayer(createPoint(180, 1e-7))],
  });

  expect(text).toContain('<wpt lat="0.0000001" lon="-180">');
});

test('keeps the segments and times of a track', async () => {
  const { track_points } = await writeAndReadWithGdal('gpx', { tracks: [createDataTrack()] });

  expect(
    track_points.features.map(({ properties }) => [properties.track_seg_id, properties.time]),
  ).toEqual([
    [0, '2027-01-10T09:00:00Z'],
    [0, '2027-01-10T09:00:01Z'],
    [1, '2027-01-10T09:00:02Z'],
    [1, '2027-01-10T09:00:03Z'],
  ]);
});
