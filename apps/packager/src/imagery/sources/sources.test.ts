import { DatabaseSync } from 'node:sqlite';
import {
  BLUE,
  createFixtureWriter,
  drawImage,
  drawQuarters,
  GREEN,
  QUARTER_CENTERS,
  RED,
  TRANSPARENT,
  YELLOW,
} from '../../../testing/imagery-fixtures.ts';
import {
  getMaxZoom,
  listPixels,
  projectToPixel,
  readColor,
  startImageryProcess,
} from '../../../testing/imagery.ts';

const engine = startImageryProcess();
const { createPath, writeImage, writeKmz, writeWithGdal } = createFixtureWriter();

const QUARTERS = [RED, GREEN, BLUE, YELLOW];
const QUARTERS_WITH_GAP = [RED, GREEN, BLUE, TRANSPARENT];
const RGB = '-b 1 -b 2 -b 3';
const TILED = '-co TILED=YES -co BLOCKXSIZE=16 -co BLOCKYSIZE=16';

async function renderQuarters(path, options = {}) {
  const { tiles } = await engine.render([path], { tileFormat: 'png', ...options });
  return Promise.all(QUARTER_CENTERS.map((position) => readColor(tiles, position)));
}

const toGrey = (level) => [level, level, level, 255];

describe('GeoTIFF', () => {
  test.each([
    ['uncompressed strips', RGB],
    ['LZW strips with a predictor', `${RGB} -co COMPRESS=LZW -co PREDICTOR=2 -co BLOCKYSIZE=7`],
    ['DEFLATE tiles in a BigTIFF', `${RGB} ${TILED} -co COMPRESS=DEFLATE -co BIGTIFF=YES`],
    ['big-endian tiles', `${RGB} ${TILED} -co ENDIANNESS=BIG`],
    ['one plane for each band', `${RGB} ${TILED} -co INTERLEAVE=BAND`],
    ['a COG', `${RGB} -of COG`],
    [
      'an infrared band of zeros',
      `${RGB} -b 1 -scale_4 0 255 0 0 -colorinterp red,green,blue,undefined`,
    ],
    ['bands in another order', '-b 3 -b 2 -b 1 -colorinterp blue,green,red'],
  ])('reads the colours of %s', async (_, options) => {
    expect(await renderQuarters(await writeWithGdal(drawQuarters(), { options }))).toEqual(
      QUARTERS,
    );
  });

  test.each([
    ['alpha', ''],
    ['nodata', `${RGB} -a_nodata 0`],
    ['an internal mask', `${RGB} -mask 4 -of COG`],
    ['blocks that a sparse file omits', `${TILED} -co SPARSE_OK=YES`],
  ])('keeps %s transparent', async (_, options) => {
    const path = await writeWithGdal(drawQuarters(QUARTERS_WITH_GAP), { options });

    expect(await renderQuarters(path)).toEqual(QUARTERS_WITH_GAP);
  });

  test('keeps a pixel in which only some bands equal nodata', async () => {
    const path = await writeWithGdal(drawQuarters(), { options: `${RGB} -a_nodata 30` });

    expect(await renderQuarters(path)).toEqual(QUARTERS);
  });

  test('reads a grey band', async () => {
    const path = await writeWithGdal(drawQuarters(), { options: '-b 2' });

    expect(await renderQuarters(path)).toEqual([30, 160, 60, 220].map(toGrey));
  });

  test('reads a palette with a transparent nodata entry', async () => {
    const image = drawQuarters(QUARTERS_WITH_GAP).png({ palette: true });

    expect(await renderQuarters(await writeWithGdal(image))).toEqual(QUARTERS_WITH_GAP);
  });

  test.each(['UInt16', 'Float32'])(
    'stretches a narrow range of %s to black and white',
    async (type) => {
      const image = drawQuarters([0, 102, 153, 255].map(toGrey));
      const path = await writeWithGdal(image, {
        options: `-b 1 -ot ${type} -scale 0 255 7000 9550`,
      });

      expect(await renderQuarters(path)).toEqual([0, 102, 153, 255].map(toGrey));
    },
  );

  test('gives the files of a mosaic one stretch', async () => {
    const options = '-b 1 -ot UInt16 -scale 0 255 7000 9550';
    const dark = await writeWithGdal(drawQuarters([0, 0, 102, 153].map(toGrey)), { options });
    const bounds = [10.01, 50, 10.02, 50.01];
    const bright = await writeWithGdal(drawQuarters([153, 153, 255, 255].map(toGrey)), {
      options,
      bounds,
    });

    const { tiles } = await engine.render([dark, bright], { tileFormat: 'png' });

    expect(await readColor(tiles, [10.0075, 50.0025])).toEqual(toGrey(153));
  });

  // The expected positions of the image's centre are from GDAL 3.13 with PROJ.
  test.each([
    ['EPSG:32631', [610_000, 5_673_000], [4.5743763, 51.19780653], ''],
    ['EPSG:32631', [610_000, 5_673_000], [4.5743763, 51.19780653], '-mo AREA_OR_POINT=Point'],
    ['EPSG:4326', [4.5, 51.2], [4.5, 51.2], ''],
    ['EPSG:27700', [400_000, 300_000], [-2.00143312, 52.59779243], ''],
    ['EPSG:2056', [2_690_000, 1_205_000], [8.62178416, 46.98995986], ''],
    ['EPSG:31467', [3_500_000, 5_400_000], [8.99897082, 48.73753926], ''],
    ['EPSG:2263', [990_000, 200_000], [-73.97925804, 40.71562863], ''],
    [
      '+proj=tmerc +lon_0=10 +ellps=bessel +towgs84=598.1,73.7,418.2 +units=ft',
      [50_000, 17_000_000],
      [10.19912561, 46.77309326],
      '',
    ],
  ])(
    'places %s within a quarter of a pixel (%j, %j) %s',
    async (crs, [x, y], expected, options) => {
      const radius = crs === 'EPSG:4326' ? 0.0001 : 10;
      const image = drawImage(40, 40, (column, row) =>
        toGrey(Math.hypot(column - 19.5, row - 19.5) < 5 ? 255 : 0),
      );
      const bounds = [x - radius, y - radius, x + radius, y + radius];
      const { tiles } = await engine.render(
        [await writeWithGdal(image, { crs, bounds, options })],
        { tileFormat: 'png' },
      );

      const pixels = await listPixels(tiles);
      const sum = (getValue) =>
        pixels.reduce((total, pixel) => total + pixel.color[0] * getValue(pixel), 0);
      const centroid = [sum(({ x }) => x + 0.5), sum(({ y }) => y + 0.5)].map(
        (value) => value / sum(() => 1),
      );
      const [expectedX, expectedY] = projectToPixel(expected, getMaxZoom(tiles));
      expect(Math.hypot(centroid[0] - expectedX, centroid[1] - expectedY)).toBeLessThan(0.25);
    },
  );
});

describe('world file', () => {
  const WORLD_FILE = '0.00025\n0\n0\n-0.00025\n10.000125\n50.009875\n';
  const PRJ =
    'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]';

  test.each([
    ['.png', '.pgw'],
    ['.tif', '.TFW'],
  ])('places a %s image by its %s and .prj files', async (extension, worldExtension) => {
    const image = drawQuarters().toFormat(extension.slice(1), { compression: 'lzw' });
    const path = await writeImage(image, extension, { [worldExtension]: WORLD_FILE, '.prj': PRJ });

    expect(await renderQuarters(path)).toEqual(QUARTERS);
  });

  test('refers to the centre of the first pixel', async () => {
    const path = await writeImage(drawQuarters(), '.jpg', { '.jgw': WORLD_FILE, '.prj': PRJ });

    const { bounds } = await engine.open([path]);

    expect(bounds).toEqual([10, 50, 10.01, 50.01].map((value) => expect.closeTo(value, 8)));
  });

  test('applies the rotation terms', async () => {
    const path = await writeImage(drawQuarters(), '.png', {
      '.wld': '0 -0.00025 -0.00025 0 10.009875 50.009875',
    });

    expect(await renderQuarters(path, { sourceCrs: '4326' })).toEqual([BLUE, RED, YELLOW, GREEN]);
  });
});

describe('KMZ', () => {
  const BOX = '<north>50.01</north><south>50</south><east>10.01</east><west>10</west>';
  const createOverlay = (href, content) =>
    `<GroundOverlay><Icon><href>${href}</href></Icon>${content}</GroundOverlay>`;

  test.each([
    ['a box', `<LatLonBox>${BOX}</LatLonBox>`, QUARTERS],
    [
      'a box turned anticlockwise',
      `<LatLonBox>${BOX}<rotation>90</rotation></LatLonBox>`,
      [GREEN, YELLOW, RED, BLUE],
    ],
    [
      'four corners',
      '<gx:LatLonQuad><coordinates>10,50 10.011,50 10.01,50.01 10,50.01</coordinates></gx:LatLonQuad>',
      QUARTERS,
    ],
  ])('places an overlay by %s', async (_, placement, expected) => {
    const files = { 'files/My map.PNG': await drawQuarters().png().toBuffer() };

    expect(
      await renderQuarters(writeKmz(createOverlay('files/My%20map.png', placement), files)),
    ).toEqual(expected);
  });

  test('draws overlays in their drawOrder', async () => {
    const path = writeKmz(
      createOverlay('top.png', `<drawOrder>2</drawOrder><LatLonBox>${BOX}</LatLonBox>`) +
        createOverlay('bottom.png', `<drawOrder>1</drawOrder><LatLonBox>${BOX}</LatLonBox>`),
      {
        'top.png': await drawQuarters(QUARTERS_WITH_GAP).png().toBuffer(),
        'bottom.png': await drawQuarters([YELLOW, YELLOW, YELLOW, YELLOW]).png().toBuffer(),
      },
    );

    expect(await renderQuarters(path)).toEqual(QUARTERS);
  });
});

describe('tile tables', () => {
  /** `tiles` are `[column, row from the south, colour]`. */
  async function writeMbtiles(zoom, sizePx, tiles) {
    const path = createPath('.mbtiles');
    const database = new DatabaseSync(path);
    database.exec(
      'CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB)',
    );
    for (const [column, row, color] of tiles) {
      const data = await drawImage(sizePx, sizePx, () => color)
        .png()
        .toBuffer();
      database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)').run(zoom, column, row, data);
    }
    database.close();
    return path;
  }

  test('reads GeoPackage tiles', async () => {
    const path = await writeWithGdal(drawQuarters(), {
      options: '-of GPKG -co TILE_FORMAT=PNG -co BLOCKSIZE=16',
      extension: '.gpkg',
    });

    expect(await renderQuarters(path)).toEqual(QUARTERS);
  });

  test('counts the rows of MBTiles from the south', async () => {
    const path = await writeMbtiles(1, 256, [
      [1, 1, RED],
      [1, 0, BLUE],
    ]);

    const { tiles } = await engine.render([path], { tileFormat: 'png' });

    expect([await readColor(tiles, [90, 45]), await readColor(tiles, [90, -45])]).toEqual([
      RED,
      BLUE,
    ]);
  });

  test('cuts a 512 px tile into four of the next zoom', async () => {
    const path = await writeMbtiles(3, 512, [[1, 7, RED]]);

    const { tiles } = await engine.render([path], { minZoom: 4 });

    expect(tiles.map(({ zoom, x, y }) => `${zoom}/${x}/${y}`).sort()).toEqual([
      '4/2/0',
      '4/2/1',
      '4/3/0',
      '4/3/1',
    ]);
  });

  test('skips the gap between two distant areas', async () => {
    const path = await writeMbtiles(18, 256, [
      [100_000, 150_000, RED],
      [180_000, 190_000, BLUE],
    ]);

    const { tiles } = await engine.render([path], { minZoom: 18 });

    expect(tiles.map(({ x }) => x).sort()).toEqual([100_000, 180_000]);
  });
});
