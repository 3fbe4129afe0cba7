import { createZip, loadContent, loadLayer, readContent } from '../../../testing/imports.ts';

const POINT = '<Point><coordinates>4,51</coordinates></Point>';

const createKml = (content) => `<kml><Document><name>Site</name>${content}</Document></kml>`;
const createPlacemarkKml = (content) => createKml(`<Placemark>${content}</Placemark>`);

test('makes a layer of each folder that has placemarks', async () => {
  const placemark = `<Placemark>${POINT}</Placemark>`;

  const { layers } = await loadContent(
    createKml(
      `${placemark}<Folder><Folder><name>Wells</name>${placemark}</Folder></Folder>${placemark}`,
    ),
  );

  expect(layers).toMatchObject([
    { name: 'Site', featureCount: 2 },
    { name: 'Wells', featureCount: 1 },
  ]);
});

test('infers the types of untyped data', async () => {
  const data =
    '<Data name="depth"><value>3.5</value></Data><Data name="code"><value>007</value></Data>' +
    '<Data name="seen"><value>2024/03/15</value></Data>';

  const layer = await loadLayer(createPlacemarkKml(`<ExtendedData>${data}</ExtendedData>${POINT}`));

  expect(layer.records).toEqual([{ depth: 3.5, code: '007', seen: '2024-03-15' }]);
});

test('keeps the text of a description with unescaped markup', async () => {
  const layer = await loadLayer(
    createPlacemarkKml(`<description>A <b>dry</b> well<br></description>${POINT}`),
  );

  expect(layer.records).toEqual([{ Description: 'A dry well' }]);
});

test('accepts spaces beside the commas of coordinates', async () => {
  const layer = await loadLayer(
    createPlacemarkKml('<LineString><coordinates>1, 2, 3\n\t4 ,5,6</coordinates></LineString>'),
  );

  expect(layer.geometries[0].coordinates).toEqual([
    [1, 2, 3],
    [4, 5, 6],
  ]);
});

test.each([',', ' , ', ',\n'])(
  'reads every vertex of a long line with %j in its tuples',
  async (comma) => {
    const coordinates = Array.from({ length: 6000 }, (_, index) => [index / 1000, 51]);
    const text = coordinates.map((position) => position.join(comma)).join('\n ');

    const layer = await loadLayer(
      createPlacemarkKml(`<LineString><coordinates>${text}</coordinates></LineString>`),
    );

    expect(layer.geometries).toEqual([{ type: 'LineString', coordinates }]);
  },
);

test('splits a mixed MultiGeometry by type', async () => {
  const line = '<LineString><coordinates>1,2 3,4</coordinates></LineString>';

  const { layers } = await loadContent(
    createPlacemarkKml(`<MultiGeometry>${POINT}${line}</MultiGeometry>`),
  );

  expect(layers.map(({ geometryType }) => geometryType)).toEqual(['point', 'line']);
});

test('reads a gx:MultiTrack as one track with segments', async () => {
  const segment =
    '<gx:Track><when>1970-01-01T00:00:01Z</when><gx:coord>4 51 9</gx:coord></gx:Track>';

  const { tracks } = await loadContent(
    createPlacemarkKml(`<gx:MultiTrack>${segment}${segment}</gx:MultiTrack>`),
  );

  expect(tracks[0].points).toEqual(
    [0, 1].map((segmentIndex) => ({
      position: [4, 51, 9],
      timestampMs: 1000,
      accuracyM: null,
      segmentIndex,
    })),
  );
});

test('counts overlays, links and models as skipped', async () => {
  const { skipped } = await loadContent(
    createKml(
      '<GroundOverlay/><NetworkLink><Link><href>other.kml</href></Link></NetworkLink><Placemark><Model/></Placemark>',
    ),
  );

  expect(skipped.map(({ reason }) => reason)).toEqual([
    'imagery',
    'externalLink',
    'unsupportedGeometry',
  ]);
});

test('attaches only the images that the archive contains', async () => {
  const html = '<![CDATA[<img src="images/well.jpg"><img src="../missing.jpg">]]>';
  const document = createPlacemarkKml(`<description>${html}</description>${POINT}`);

  const layer = await loadLayer(createZip({ 'images/well.jpg': 'JPEG', 'Site.KML': document }));

  expect(layer.features[0].attachments).toMatchObject([{ name: 'well.jpg', mime: 'image/jpeg' }]);
});

test('refuses folders that nest too deeply', async () => {
  await expect(readContent(createKml('<Folder>'.repeat(200)))).rejects.toMatchObject({
    failure: { code: 'importLimitExceeded', limit: 'nestingDepth' },
  });
});

test('counts a line whose tuples run together instead of dropping its vertices', async () => {
  const line = '<LineString><coordinates>4,52,0, 5,53,0 6,54,0</coordinates></LineString>';

  const { skipped } = await loadContent(`<kml><Placemark>${line}</Placemark></kml>`);

  expect(skipped).toEqual([{ reason: 'invalidGeometry', count: 1 }]);
});

test('keeps the time span of a placemark', async () => {
  const span = '<TimeSpan><begin>2020-01-02</begin><end>2021-03-04</end></TimeSpan>';
  const point = '<Point><coordinates>4,52</coordinates></Point>';

  const { layers } = await loadContent(`<kml><Placemark>${span}${point}</Placemark></kml>`);

  expect(layers[0].records).toEqual([{ Begin: '2020-01-02', End: '2021-03-04' }]);
});

test('skips a DOCTYPE whose entity values hold markup', async () => {
  const doctype = '<!DOCTYPE kml [<!ENTITY e "a > <b> c">]>';
  const placemark = '<Placemark><Point><coordinates>4,52</coordinates></Point></Placemark>';

  const { layers } = await loadContent(`${doctype}<kml>${placemark}</kml>`);

  expect(layers[0].geometries).toEqual([{ type: 'Point', coordinates: [4, 52] }]);
});
