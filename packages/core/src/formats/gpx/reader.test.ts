import { loadContent, loadLayer } from '../../../testing/imports.ts';

const createGpx = (content) => `<gpx version="1.1" creator="Receiver">${content}</gpx>`;

test('reads a waypoint with its elevation and extensions', async () => {
  const layer = await loadLayer(
    createGpx(`<wpt lat="51" lon="4"><ele>12.5</ele><name>001</name>
      <extensions><x:Waypoint><x:Depth>3.5</x:Depth></x:Waypoint></extensions></wpt>`),
  );

  expect(layer).toMatchObject({
    name: 'Waypoints',
    records: [{ Name: '001', Depth: 3.5 }],
    geometries: [{ coordinates: [4, 51, 12.5] }],
  });
});

test('reads a route as a line', async () => {
  const layer = await loadLayer(
    createGpx('<rte><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte>'),
  );

  expect(layer.geometries).toEqual([
    {
      type: 'LineString',
      coordinates: [
        [2, 1],
        [4, 3],
      ],
    },
  ]);
});

test.each([
  ['2024-05-01T12:00:00', '2024-05-01T12:00:00.000Z'],
  ['2024-05-01T14:00:00+02:00', '2024-05-01T12:00:00.000Z'],
  ['2024-05-01T12:00:00.1234567Z', '2024-05-01T12:00:00.123Z'],
])('reads the time %s', async (time, expectedTime) => {
  const { tracks } = await loadContent(
    createGpx(`<trk><trkseg><trkpt lat="1" lon="2"><time>${time}</time></trkpt></trkseg></trk>`),
  );

  expect(tracks[0].points[0].timestampMs).toBe(Date.parse(expectedTime));
});

test('counts a track point without a position, and a track without points', async () => {
  const { skipped } = await loadContent(
    createGpx('<trk><trkseg><trkpt lat="" lon="2"/></trkseg></trk>'),
  );

  expect(skipped).toEqual([
    { reason: 'invalidTrackPoint', count: 1 },
    { reason: 'emptyTrack', count: 1 },
  ]);
});

test('decodes with the encoding of the XML declaration', async () => {
  const text = `<?xml version="1.0" encoding="ISO-8859-1"?>${createGpx('<wpt lat="1" lon="2"><name>Café</name></wpt>')}`;

  expect((await loadLayer(Buffer.from(text, 'latin1'))).records).toEqual([{ Name: 'Café' }]);
});

test('leaves a declared entity unexpanded', async () => {
  const text = `<!DOCTYPE gpx [<!ENTITY e "expanded">]>${createGpx('<wpt lat="1" lon="2"><name>&e;&amp;</name></wpt>')}`;

  expect((await loadLayer(text)).records).toEqual([{ Name: '&e;&' }]);
});

test('keeps every link of a waypoint', async () => {
  const waypoint = '<wpt lat="52" lon="4"><link href="a.jpg"/><link href="b.jpg"/></wpt>';

  const { layers } = await loadContent(`<gpx>${waypoint}</gpx>`);

  expect(layers[0].records).toEqual([{ Link: 'a.jpg, b.jpg' }]);
});
