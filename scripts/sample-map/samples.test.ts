// Checks the committed output, because generating it takes most of a minute.
import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { Geodesic } from 'geographiclib-geodesic';
import sharp from 'sharp';

const SAMPLES_DIRECTORY = 'apps/preview/samples';
const project = JSON.parse(readFileSync(`${SAMPLES_DIRECTORY}/sample-project.json`, 'utf8'));

function queryRows(fileName, sql) {
  const database = new DatabaseSync(`${SAMPLES_DIRECTORY}/${fileName}`, { readOnly: true });
  try {
    return database.prepare(sql).all();
  } finally {
    database.close();
  }
}

function readMetadata(fileName) {
  const rows = queryRows(fileName, 'SELECT name, value FROM metadata');
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Returns the RGBA value at a position, located with the standard XYZ tile formula. */
async function readPixel([longitude, latitude], zoom) {
  const x = ((longitude + 180) / 360) * 2 ** zoom;
  const y = ((1 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom;
  const [tile] = queryRows(
    'sample-map.mbtiles',
    `SELECT tile_data FROM tiles WHERE zoom_level = ${zoom}
     AND tile_column = ${Math.floor(x)} AND tile_row = ${2 ** zoom - 1 - Math.floor(y)}`,
  );
  const origin = { left: Math.floor((x % 1) * 512), top: Math.floor((y % 1) * 512) };
  const [red, green, blue, alpha] = await sharp(tile.tile_data)
    .ensureAlpha()
    .extract({ ...origin, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { red, green, blue, alpha };
}

function measureSegmentsM(positions) {
  return positions.slice(1).map((end, index) => {
    const start = positions[index];
    return Geodesic.WGS84.Inverse(start[1], start[0], end[1], end[0]).s12;
  });
}

describe('sample map', () => {
  test('declares its name, format, extent and attribution', () => {
    expect(readMetadata('sample-map.mbtiles')).toMatchObject({
      name: 'Alder Valley',
      format: 'webp',
      bounds: '9.98,47.4865,10.02,47.5135',
      minzoom: '12',
      maxzoom: '17',
      attribution: 'Fictional sample map',
    });
  });

  test.each([12, 13, 14, 15, 16, 17])('is opaque at its centre at zoom %i', async (zoom) => {
    expect((await readPixel([10, 47.5], zoom)).alpha).toBe(255);
  });

  test('is transparent outside its bounds', async () => {
    expect((await readPixel([9.979, 47.5], 12)).alpha).toBe(0);
  });

  test('draws a white lane under the walk as it leaves the village', async () => {
    const { red, green, blue } = await readPixel(project.walk[20], 17);

    expect(Math.min(red, green, blue)).toBeGreaterThan(245);
  });
});

describe('sample project', () => {
  test('spaces the poles 40 to 50 m apart', () => {
    const spansM = measureSegmentsM(project.poles);

    expect(Math.min(...spansM)).toBeGreaterThan(40);
    expect(Math.max(...spansM)).toBeLessThan(50);
  });

  test('closes the walk and every field', () => {
    const rings = [project.walk, ...project.fields.map(({ ring }) => ring)];

    expect(rings.map((ring) => ring.at(-1))).toEqual(rings.map((ring) => ring[0]));
  });

  test('has a walk of 2 to 3 km', () => {
    const lengthM = measureSegmentsM(project.walk).reduce((sumM, segmentM) => sumM + segmentM);

    expect(lengthM).toBeGreaterThan(2000);
    expect(lengthM).toBeLessThan(3000);
  });
});

describe('files to reject', () => {
  test('declares the vector sample as pbf', () => {
    expect(readMetadata('vector-tiles.mbtiles').format).toBe('pbf');
  });

  test('cannot read the damaged sample', () => {
    expect(() => queryRows('damaged.mbtiles', 'SELECT * FROM tiles')).toThrow('malformed');
  });
});
