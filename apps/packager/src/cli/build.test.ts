import { once } from 'node:events';
import { globSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setTimeout } from 'node:timers/promises';
import { createTileGrid, writeMbtiles } from '@offline-mapper/core/testing/mbtiles.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { createProtectedFile, PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { strToU8, zipSync } from 'fflate';
import { BOUNDS, drawQuarters } from '../../testing/imagery-fixtures.ts';
import { runPackager, spawnPackager } from '../../testing/packager-process.ts';
import { WELL_POSITION, writeRaster, writeWells } from '../../testing/survey-files.ts';

const WELLS_CSV = 'name,lat,lon\nOld mill well,50.005,10.005\n';

function createWorkspace(files = {}) {
  const directories = {
    directory: createTemporaryDirectory(),
    temporaryDirectory: createTemporaryDirectory(),
  };
  const toPath = (name) => join(directories.directory, name);
  for (const [name, content] of Object.entries(files)) writeFileSync(toPath(name), content);
  const run = (args, input) => runPackager(args, { ...directories, input });
  return {
    ...directories,
    toPath,
    run,
    build: (args, input) => run(['build', ...args, '--output', 'farm.mappack'], input),
    inspect: async (args = [], input) =>
      JSON.parse((await run(['inspect', 'farm.mappack', '--json', ...args], input)).output),
    /** Includes hidden files and those in the temporary directory. */
    listFiles: () => Object.values(directories).flatMap((path) => readdirSync(path)),
  };
}

async function createProtectedMap() {
  const workspace = createWorkspace({ 'wells.csv': WELLS_CSV });
  await workspace.build(['wells.csv', '--password-stdin'], `${PASSWORD}\n`);
  return workspace;
}

test('builds a GeoTIFF and a Shapefile with its sidecar files into one package', async () => {
  const { directory, build, inspect } = createWorkspace();
  await writeRaster(directory, 'photo');
  await writeWells(directory);

  await build([
    'photo.tif',
    'wells.shp',
    'wells.dbf',
    '--name',
    'Farm',
    '--min-zoom',
    '9',
    '--max-zoom',
    '10',
  ]);

  // The image lies within one tile at both zooms.
  expect(await inspect()).toMatchObject({
    name: 'Farm',
    bounds: BOUNDS.map((value) => expect.closeTo(value, 5)),
    minZoom: 9,
    maxZoom: 10,
    tileCount: 2,
    isProtected: false,
    layers: [{ name: 'wells', geometryType: 'point', featureCount: 2 }],
  });
});

test.each([
  ['MapInfo File', 'wells.tab', []],
  ['OpenFileGDB', 'wells.gdb', []],
  ['GML', 'wells.gml', []],
  ['DXF', 'wells.dxf', ['--source-crs', 'EPSG:32632']],
])('places the features of %s', async (driver, fileName, options) => {
  const { directory, build, inspect } = createWorkspace();
  await writeWells(directory, driver);

  await build([fileName, ...options]);

  // The extent of a map without imagery has a margin of 0.001°.
  expect((await inspect()).bounds.slice(0, 2)).toEqual(
    WELL_POSITION.map((value) => expect.closeTo(value - 0.001, 5)),
  );
});

test('takes both the overlay and the placemark of a KMZ', async () => {
  const [west, south, east, north] = BOUNDS;
  const kml = `<kml><Document>
    <GroundOverlay><Icon><href>photo.png</href></Icon><LatLonBox>
      <west>${west}</west><south>${south}</south><east>${east}</east><north>${north}</north>
    </LatLonBox></GroundOverlay>
    <Placemark><Point><coordinates>${WELL_POSITION}</coordinates></Point></Placemark>
  </Document></kml>`;
  const entries = { 'doc.kml': strToU8(kml), 'photo.png': await drawQuarters().png().toBuffer() };
  const { build, inspect } = createWorkspace({ 'site.kmz': zipSync(entries) });

  await build(['site.kmz', '--max-zoom', '10']);

  expect(await inspect()).toMatchObject({ tileCount: 1, layers: [{ featureCount: 1 }] });
});

test('builds a GeoPackage that has tiles and no feature tables', async () => {
  const { directory, toPath, build } = createWorkspace();
  await writeRaster(directory, 'photo', { driver: 'GPKG' });
  const database = new DatabaseSync(toPath('photo.gpkg'));
  database.exec('DROP TABLE IF EXISTS gpkg_geometry_columns');
  database.close();

  expect(await build(['photo.gpkg'])).toMatchObject({ exitCode: 0 });
});

test('asks for --source-crs when an image states no coordinate system', async () => {
  const { directory, build } = createWorkspace();
  await writeRaster(directory, 'photo', { crs: null });

  expect(await build(['photo.tif'])).toMatchObject({
    exitCode: 2,
    errorText: expect.stringMatching(/^photo\.tif .*--source-crs/),
  });
});

test('names the file and the option that answers a question of a reader', async () => {
  const { build } = createWorkspace({ 'wells.csv': 'seen,lat,lon\n01/02/2024,51,4\n' });

  expect(await build(['wells.csv'])).toMatchObject({
    exitCode: 2,
    errorText: expect.stringMatching(/^wells\.csv: .*--date-order/),
  });
});

test('names an unsupported format and what to convert it to', async () => {
  expect(await createWorkspace({ 'plan.dwg': 'AC1032' }).build(['plan.dwg'])).toMatchObject({
    exitCode: 1,
    errorText: expect.stringMatching(/DWG.*DXF/),
  });
});

test('rejects a Shapefile whose values are missing', async () => {
  const { directory, toPath, build } = createWorkspace();
  await writeWells(directory);
  rmSync(toPath('wells.dbf'));

  expect((await build(['wells.shp'])).errorText).toContain('wells.dbf');
});

test('keeps an existing output', async () => {
  const { toPath, build } = createWorkspace({ 'wells.csv': WELLS_CSV, 'farm.mappack': 'old' });

  const { exitCode } = await build(['wells.csv']);

  expect([exitCode, readFileSync(toPath('farm.mappack'), 'utf8')]).toEqual([2, 'old']);
});

test('replaces an existing output on request', async () => {
  const { toPath, build } = createWorkspace({ 'wells.csv': WELLS_CSV, 'farm.mappack': 'old' });

  await build(['wells.csv', '--overwrite']);

  expect(readFileSync(toPath('farm.mappack'), 'latin1')).toContain('Old mill well');
});

test('never replaces an input, even through a link', async () => {
  const { toPath, build } = createWorkspace({ 'farm.mappack': WELLS_CSV });
  symlinkSync(toPath('farm.mappack'), toPath('wells.csv'));

  await build(['wells.csv', '--overwrite']);

  expect(readFileSync(toPath('wells.csv'), 'utf8')).toBe(WELLS_CSV);
});

test('rejects a password in the arguments without repeating it', async () => {
  expect(await createWorkspace().build(['wells.csv', `--password=${PASSWORD}`])).toMatchObject({
    exitCode: 2,
    errorText: expect.not.stringContaining(PASSWORD),
  });
});

describe('a protected map', () => {
  test('is the only file that its build leaves', async () => {
    expect((await createProtectedMap()).listFiles()).toEqual(['farm.mappack', 'wells.csv']);
  });

  test('shows only its name without the password', async () => {
    const { inspect } = await createProtectedMap();

    expect(await inspect()).toMatchObject({
      name: 'farm',
      isProtected: true,
      bounds: null,
      layers: null,
    });
  });

  test('shows its layers with the password', async () => {
    const { inspect } = await createProtectedMap();

    expect((await inspect(['--password-stdin'], PASSWORD)).layers).toMatchObject([
      { name: 'wells' },
    ]);
  });

  test('shows the tiles of MBTiles that were protected on a phone', async () => {
    const { toPath, run } = createWorkspace();
    const tiles = [...createTileGrid(1, [1, 1], [0, 0]), ...createTileGrid(2, [2, 3], [0, 1])];
    await createProtectedFile(writeMbtiles(toPath('plan.mbtiles'), { tiles }));

    const args = ['inspect', 'Substation.mappack', '--json', '--password-stdin'];
    const { output } = await run(args, PASSWORD);

    expect(JSON.parse(output)).toMatchObject({
      name: 'Substation plan',
      bounds: [0, 0, 180, 85.0511].map((value) => expect.closeTo(value, 4)),
      minZoom: 1,
      maxZoom: 2,
      tileCount: 5,
      layers: [],
    });
  });

  test('takes the password from a file with a byte order mark', async () => {
    const { inspect } = await createProtectedMap();

    expect((await inspect(['--password-stdin'], `\uFEFF${PASSWORD}\r\n`)).layers).toHaveLength(1);
  });

  test('refuses a wrong password', async () => {
    const { run } = await createProtectedMap();

    expect(await run(['inspect', 'farm.mappack', '--password-stdin'], 'guess')).toMatchObject({
      exitCode: 1,
      errorText: 'The password is wrong.\n',
    });
  });

  test('is not built with an empty password', async () => {
    const { build } = createWorkspace({ 'wells.csv': WELLS_CSV });

    expect((await build(['wells.csv', '--password-stdin'], '\n')).exitCode).toBe(2);
  });

  test('leaves no plain copy after Ctrl-C', async () => {
    const workspace = createWorkspace();
    await writeRaster(workspace.directory, 'photo');
    const inputFiles = workspace.listFiles();
    const args = [
      'build',
      'photo.tif',
      '-o',
      'farm.mappack',
      '--max-zoom',
      '23',
      '--password-stdin',
    ];
    const child = spawnPackager(args, workspace);
    const exit = once(child, 'exit');
    child.stdin.end(PASSWORD);
    const plainFilePattern = join(workspace.temporaryDirectory, '.*/plain.mappack');
    while (child.exitCode === null && globSync(plainFilePattern).length === 0) await setTimeout(20);

    child.kill('SIGINT');

    expect([(await exit)[0], workspace.listFiles()]).toEqual([130, inputFiles]);
  });
});
