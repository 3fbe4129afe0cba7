import { DatabaseSync } from 'node:sqlite';
import { encryptMapPackage } from '@offline-mapper/core/formats/mappack/envelope.ts';
import { createPackageLayer, writeMapPackage } from '@offline-mapper/core/testing/map-package.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { expect, test } from '../support/fixtures.ts';

const SAMPLE_MAP_PATH = 'apps/preview/samples/sample-map.mbtiles';
const SAMPLE_BOUNDS = [9.98, 47.4865, 10.02, 47.5135];
const CAMERA = { center: [10, 47.5], zoom: 15.6 };
const PASSWORD = 'correct horse';

/** One step is about 75 m. */
const toPosition = (east, north) => [10 + east * 0.001, 47.5 + north * 0.000675];

const HYDRANTS = [
  ['Mill Lane', -1.6, 2.2],
  ['Church Road', 0.2, 1],
  ['School', 1.5, -0.8],
  ['Old Forge', -0.8, -2.4],
].map(([name, east, north], index) => ({
  geometry: { type: 'Point', coordinates: toPosition(east, north) },
  Name: name,
  Type: 'Underground',
  'Flow (l/min)': 800 + 200 * index,
}));

const MAIN = {
  geometry: {
    type: 'LineString',
    coordinates: HYDRANTS.map(({ geometry }) => geometry.coordinates),
  },
  Name: 'DN 150',
};

const PARCELS = [
  [-2, -1.4],
  [-2, 0],
  [0.4, 1.8],
].map(([east, north], index) => {
  const corners = [
    [0, 0],
    [1.5, 0.1],
    [1.4, 1.4],
    [0, 1.4],
    [0, 0],
  ];
  const ring = corners.map(([x, y]) => toPosition(east + x, north + y));
  return {
    geometry: { type: 'Polygon', coordinates: [ring] },
    Number: `412/${index + 1}`,
    Owner: 'Mill farm',
  };
});

/** 6,400 points, which is more than the map draws at once. */
const TREES = Array.from({ length: 6400 }, (_, index) => ({
  geometry: {
    type: 'Point',
    coordinates: toPosition((index % 80) / 20 - 2, Math.floor(index / 80) / 12 - 3),
  },
}));

function writeSamplePackage(path, name, layers) {
  using database = new DatabaseSync(SAMPLE_MAP_PATH, { readOnly: true });
  const tiles = database
    .prepare(
      `SELECT zoom_level AS zoom, tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y,
         tile_data AS data FROM tiles`,
    )
    .all();
  return writeMapPackage(path, { name, bounds: SAMPLE_BOUNDS, tiles, layers });
}

async function importPackage({ app, device, system }, path) {
  await device.openApp({
    locationAccess: 'granted',
    position: toPosition(0.6, -0.2),
    accuracyM: 5,
  });
  await app.press('Import');
  await system.pickFile(path);
}

async function startProject({ app, map }) {
  await expect(app.getText('No projects on this map yet.')).toBeVisible();
  await app.getButton('New project').last().click();
  await app.submitNewProject('Hydrant check');
  await map.jumpCamera(CAMERA);
  await app.press('Quick Point');
}

test('packaged layers', async ({ app, device, system, map, capture }, testInfo) => {
  const path = await writeSamplePackage(
    testInfo.outputPath('water.mappack'),
    'Alder Valley water',
    [
      createPackageLayer('Hydrants', HYDRANTS),
      createPackageLayer('Mains', [MAIN], { color: '#1C8FE0' }),
      createPackageLayer('Parcels', PARCELS),
    ],
  );
  await importPackage({ app, device, system }, path);
  await app.press(/^Alder Valley water/);
  await startProject({ app, map });
  await capture('packaged-1-map');

  await map.pressAt(toPosition(-1.3, 0.7));
  await expect(app.getText('Read-only')).toBeVisible();
  await capture('packaged-2-card');

  await app.press('Navigate');
  await capture('packaged-3-navigate');

  await app.press('Stop', 'Search');
  await app.getTextField('Search this project').fill('mill');
  await expect(app.getText('4 results')).toBeVisible();
  await capture('packaged-4-search');

  await app.press('Close search', 'Layers');
  await app.getButton(/^Parcels/).scrollIntoViewIfNeeded();
  await capture('packaged-5-layers');

  await app.press(/^Hydrants/);
  await capture('packaged-6-layer');

  await app.press('Copy to my layers');
  await expect(app.getText('Hydrants copied to your layers')).toBeVisible();
  await capture('packaged-7-copied');
});

test('protected, dense layers', async ({ app, device, system, map, page, capture }, testInfo) => {
  const name = 'Regional water board, northern supply district 2027';
  const sourcePath = await writeSamplePackage(testInfo.outputPath('plain.mappack'), name, [
    createPackageLayer('Street trees from the municipal register, all species', TREES),
  ]);
  const destinationPath = testInfo.outputPath('protected.mappack');
  const platform = createNodePlatform(testInfo.outputPath('platform'));
  const scrypt = { N: 16, r: 8, p: 1 };
  await encryptMapPackage(platform, {
    sourcePath,
    destinationPath,
    name,
    password: PASSWORD,
    scrypt,
  });
  await importPackage({ app, device, system }, destinationPath);
  await app.press(/^Regional water board/);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await app.press('Unlock');
  await startProject({ app, map });
  await capture('packaged-8-dense');

  await device.setLayout('small');
  await app.press('Layers');
  await app.getButton(/^Street trees/).scrollIntoViewIfNeeded();
  await capture('packaged-9a-long-names');

  await app.press(/^Street trees/);
  await capture('packaged-9b-protected');
});
