import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { BOUNDS, createFixtureWriter, drawQuarters } from '../../testing/imagery-fixtures.ts';
import { startImageryProcess } from '../../testing/imagery.ts';

const engine = startImageryProcess();
const { createPath, writeFile, writeImage, writeKmz, writeWithGdal } = createFixtureWriter();

/** 40 pixels of 0.5 m in UTM zone 31N, from 4.57438° E, 51.19781° N. */
const UTM_PLACEMENT = { crs: 'EPSG:32631', bounds: [610_000, 5_672_980, 610_020, 5_673_000] };

function createFailure(code, text) {
  return { code, message: expect.stringContaining(text) };
}

describe('openImagery', () => {
  test('describes an input', async () => {
    const path = await writeWithGdal(drawQuarters(), UTM_PLACEMENT);

    const { inputs } = await engine.open([path]);

    expect(inputs).toMatchObject([
      {
        format: 'GeoTIFF',
        width: 40,
        height: 40,
        sizeBytes: readFileSync(path).length,
        crsName: 'WGS 84 / UTM zone 31N (EPSG:32631)',
        resolutionM: expect.closeTo(0.5, 2),
        bounds: [4.57437, 51.19762, 4.57466, 51.19781].map((value) => expect.closeTo(value, 4)),
      },
    ]);
  });

  // At 51.2° N a tile pixel measures 0.748 m at zoom 17 and 0.374 m at zoom 18.
  test('defaults to the first zoom that is as fine as the source', async () => {
    const path = await writeWithGdal(drawQuarters(), UTM_PLACEMENT);

    expect((await engine.open([path])).defaultMaxZoom).toBe(18);
  });

  // A tile spans 22.5° at zoom 4, and 11.25° at zoom 5.
  test('goes down to the zoom at which the mosaic is no larger than a tile', async () => {
    const west = await writeWithGdal(drawQuarters());
    const east = await writeWithGdal(drawQuarters(), { bounds: [25, 50, 25.01, 50.01] });

    expect((await engine.open([west, east])).defaultMinZoom).toBe(4);
  });

  test('clips a whole-world image to Web Mercator', async () => {
    const path = await writeWithGdal(drawQuarters(), { bounds: [-180, -90, 180, 90] });

    const { bounds } = await engine.open([path]);

    expect(bounds).toEqual([-180, expect.closeTo(-85.0511, 4), 180, expect.closeTo(85.0511, 4)]);
  });

  test('asks for --source-crs when a file has no coordinate system', async () => {
    const path = await writeWithGdal(drawQuarters(), { crs: null });

    await expect(engine.open([path])).rejects.toEqual(createFailure('missingCrs', '--source-crs'));
  });

  test('applies sourceCrs only to files that have no coordinate system', async () => {
    const bare = await writeWithGdal(drawQuarters(), { ...UTM_PLACEMENT, crs: null });
    const declared = await writeWithGdal(drawQuarters());

    const { inputs } = await engine.open([bare, declared], { sourceCrs: 'EPSG:32631' });

    expect(inputs.map(({ bounds }) => bounds[0])).toEqual([expect.closeTo(4.57437, 4), BOUNDS[0]]);
  });

  test.each([
    ['an unknown code', 'EPSG:1', 'unsupportedCrs'],
    ['degrees for coordinates in metres', 'EPSG:4326', 'outOfBounds'],
  ])('rejects %s as sourceCrs', async (_, sourceCrs, code) => {
    const path = await writeWithGdal(drawQuarters(), { ...UTM_PLACEMENT, crs: null });

    await expect(engine.open([path], { sourceCrs })).rejects.toEqual(
      createFailure(code, '--source-crs'),
    );
  });

  test('names the world file that an image lacks', async () => {
    const path = await writeImage(drawQuarters(), '.jpg', {});

    await expect(engine.open([path])).rejects.toEqual(createFailure('missingGeoreference', '.jgw'));
  });

  test.each([
    ['.jp2', 'JPEG 2000'],
    ['.ecw', 'ECW'],
    ['.sid', 'MrSID'],
  ])('names the format of a %s file and what to convert it to', async (extension, name) => {
    await expect(engine.open([writeFile(extension, 'data')])).rejects.toEqual({
      code: 'unsupportedFormat',
      message: expect.stringMatching(new RegExp(`${name}.*GeoTIFF`)),
    });
  });

  test('rejects a truncated GeoTIFF', async () => {
    const path = writeFile(
      '.tif',
      readFileSync(await writeWithGdal(drawQuarters())).subarray(0, -100),
    );

    await expect(engine.open([path])).rejects.toEqual(
      createFailure('unreadableFile', 'incomplete'),
    );
  });

  test('rejects samples that the decoder would garble', async () => {
    const options = '-b 1 -ot Int16 -co ENDIANNESS=BIG -co COMPRESS=DEFLATE -co PREDICTOR=2';
    const path = await writeWithGdal(drawQuarters(), { options });

    await expect(engine.open([path])).rejects.toEqual(
      createFailure('unsupportedFormat', 'big-endian'),
    );
  });

  test('rejects vector tiles', async () => {
    const path = createPath('.mbtiles');
    const database = new DatabaseSync(path);
    database.exec(`CREATE TABLE tiles AS
      SELECT 0 AS zoom_level, 0 AS tile_column, 0 AS tile_row, x'1f8b0800' AS tile_data`);
    database.close();

    await expect(engine.open([path])).rejects.toEqual(
      createFailure('unsupportedFormat', 'vector tiles'),
    );
  });

  test('rejects an overlay whose image is not in the KMZ', async () => {
    const path = writeKmz('<GroundOverlay><Icon><href>absent.png</href></Icon></GroundOverlay>');

    await expect(engine.open([path])).rejects.toEqual(
      createFailure('unreadableFile', 'absent.png'),
    );
  });
});

describe('isImageryFile', () => {
  function writeGeoPackage(dataType) {
    const path = createPath('.gpkg');
    const database = new DatabaseSync(path);
    database.exec(
      `CREATE TABLE gpkg_contents AS SELECT 'a' AS table_name, '${dataType}' AS data_type`,
    );
    database.close();
    return path;
  }

  test.each([
    ['a KMZ with an overlay', () => writeKmz('<Placemark/><GroundOverlay/>'), true],
    ['a KMZ with only placemarks', () => writeKmz('<Placemark/>'), false],
    ['a GeoPackage with tiles', () => writeGeoPackage('tiles'), true],
    ['a GeoPackage with only features', () => writeGeoPackage('features'), false],
    ['GeoJSON', () => writeFile('.geojson', '{}'), false],
    ['a CSV file that starts like a ZIP archive', () => writeFile('.csv', 'PK,name\n1,a'), false],
  ])('classifies %s', async (_, write, expected) => {
    expect(await engine.isImageryFile(write())).toBe(expected);
  });
});
