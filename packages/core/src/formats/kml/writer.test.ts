import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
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
  writeAndReadWithGdal,
  writeTestFile,
} from '../../../testing/datasets.ts';

// gdal3.js ignores ExtendedData and styles, so togeojson reads those.
function parseProperties(text) {
  return kml(new DOMParser().parseFromString(text, 'text/xml')).features[0].properties;
}

async function readProperties(layer) {
  return parseProperties((await writeTestFile('kml', { layers: [layer] })).text);
}

function parseBalloon({ description }) {
  return new DOMParser().parseFromString(`<html>${description.value}</html>`, 'text/html');
}

async function writeKmz(attachments) {
  const layers = [createDataLayer({ features: [createTestFeature({ attachments })] })];
  const entries = unzipSync((await writeTestFile('kmz', { layers })).bytes);
  return { entries, balloon: parseBalloon(parseProperties(strFromU8(entries['doc.kml']))) };
}

test('writes a Folder for each layer', async () => {
  const layers = [createDataLayer({ name: 'Опоры' }), createDataLayer({ name: 'A & <B>' })];

  expect(Object.keys(await writeAndReadWithGdal('kml', { layers }))).toEqual(['Опоры', 'A & <B>']);
});

test('keeps typed values in ExtendedData', async () => {
  const record = { Высота: 12.5, Code: '007', Place: NON_LATIN_TEXT, '"<b>"': MARKUP_TEXT };

  expect(await readProperties(createRecordLayer(record))).toMatchObject(record);
});

test('styles features in the colour of their layer', async () => {
  const layer = { ...createGeometryLayer(POLYGON_WITH_HOLE), color: '#1C8FE0' };

  expect(await readProperties(layer)).toMatchObject({ stroke: '#1c8fe0', fill: '#1c8fe0' });
});

test('shows markup in a balloon as text', async () => {
  const balloon = parseBalloon(await readProperties(createRecordLayer({ '<i>': MARKUP_TEXT })));

  const cells = [...balloon.getElementsByTagName('td')];
  expect(cells.map((cell) => cell.textContent)).toEqual(['<i>', MARKUP_TEXT]);
});

test('keeps Google Earth from substituting $[name] in a balloon', async () => {
  const { description } = await readProperties(createRecordLayer({ Notes: '$[name]' }));

  expect(description.value).not.toContain('$[');
});

test('wraps the longitudes of a line across the antimeridian', async () => {
  const line = {
    ...LINE,
    coordinates: [
      [179, 0],
      [181, 0],
    ],
  };

  const { text } = await writeTestFile('kml', { layers: [createGeometryLayer(line)] });

  expect(text).toContain('<coordinates>179,0 -179,0</coordinates>');
});

test('writes the segments of a track as parts', async () => {
  const { tracks } = await writeAndReadWithGdal('kml', { tracks: [createDataTrack()] });

  expect(tracks.features[0].geometry.coordinates).toEqual(TRACK_SEGMENTS);
});

test('writes values in a KMZ as Data, which is all that GDAL reads there', async () => {
  const { bytes } = await writeTestFile('kmz', { layers: [createRecordLayer({ Height: 12.5 })] });

  expect(strFromU8(unzipSync(bytes)['doc.kml'])).toContain(
    '<ExtendedData><Data name="Height"><value>12.5</value></Data></ExtendedData>',
  );
});

test('shows a photo from the KMZ in the balloon', async () => {
  const bytes = Uint8Array.of(9, 8, 7);

  const { entries, balloon } = await writeKmz([createDataAttachment({ bytes })]);

  expect(entries[balloon.getElementsByTagName('img')[0].getAttribute('src')]).toEqual(bytes);
});

test('links a document from the KMZ under its own name', async () => {
  const { balloon } = await writeKmz([
    createDataAttachment({ name: 'Акт <1>.pdf', mime: 'application/pdf' }),
  ]);

  expect(balloon.getElementsByTagName('a')[0].firstChild.nodeValue).toBe('Акт <1>.pdf');
});

test('gives attachments distinct entry names that are not paths', async () => {
  const attachment = createDataAttachment({ name: '../..\\a".jpg' });

  const { entries } = await writeKmz([attachment, attachment]);

  expect(Object.keys(entries)).toEqual(['doc.kml', 'files/1-____a_.jpg', 'files/2-____a_.jpg']);
});
