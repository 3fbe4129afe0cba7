import { mkdtempSync, readdirSync, statSync, truncateSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import {
  BLUE,
  createFixtureWriter,
  drawImage,
  drawPhotograph,
  drawQuarters,
  GREEN,
  QUARTER_CENTERS,
  RED,
  TRANSPARENT,
  YELLOW,
} from '../../testing/imagery-fixtures.ts';
import {
  decodeTile,
  listColors,
  listPixels,
  readColor,
  startImageryProcess,
} from '../../testing/imagery.ts';

const engine = startImageryProcess();
const { directory, writeImage, writeWithGdal } = createFixtureWriter();

const LOSSLESS = { tileFormat: 'png' };

/** North is 2.4° off the grid at this distance from the zone's central meridian. */
function placeInUtm(offsetM = 0) {
  return {
    crs: 'EPSG:32631',
    bounds: [700_000 + offsetM, 5_672_980, 700_020 + offsetM, 5_673_000],
  };
}

const drawSolid = (color) => drawImage(40, 40, () => color);
const listFormats = (tiles) => [...new Set(tiles.map(({ format }) => format))].sort();

describe('resampling', () => {
  test('leaves no dark border around nodata', async () => {
    const image = drawQuarters([YELLOW, YELLOW, YELLOW, TRANSPARENT]);
    const path = await writeWithGdal(image, {
      ...placeInUtm(),
      options: '-b 1 -b 2 -b 3 -a_nodata 0',
    });

    const pixels = await listPixels((await engine.render([path], LOSSLESS)).tiles);

    expect(Math.min(...pixels.map(({ color }) => color[0]))).toBeGreaterThanOrEqual(YELLOW[0] - 2);
  });

  test('leaves no seam between two images that share an edge', async () => {
    const halves = [
      await writeWithGdal(drawSolid(RED), placeInUtm()),
      await writeWithGdal(drawSolid(RED), placeInUtm(20)),
    ];
    const bounds = [700_000, 5_672_980, 700_040, 5_673_000];
    const whole = await writeWithGdal(
      drawImage(80, 40, () => RED),
      { ...placeInUtm(), bounds },
    );
    const listAlpha = async (paths) => {
      const pixels = await listPixels((await engine.render(paths, LOSSLESS)).tiles);
      return pixels.map(({ x, y, color }) => `${x},${y},${color[3]}`);
    };

    const [mosaicAlpha, wholeAlpha] = [await listAlpha(halves), await listAlpha([whole])];

    // Where the seam meets the outer edge, a pixel at each end may differ.
    expect(wholeAlpha.filter((pixel) => !mosaicAlpha.includes(pixel)).length).toBeLessThanOrEqual(
      2,
    );
  });

  test('leaves no seam between tiles or metatiles', async () => {
    // The prime meridian and the equator divide the tiles of every zoom.
    const path = await writeWithGdal(drawSolid(GREEN), { bounds: [-0.001, -0.001, 0.001, 0.001] });

    const pixels = await listPixels((await engine.render([path], LOSSLESS)).tiles);

    const countDistinct = (axis) => new Set(pixels.map((pixel) => pixel[axis])).size;
    expect(pixels.filter(({ color }) => color[3] === 255)).toHaveLength(
      countDistinct('x') * countDistinct('y'),
    );
  });

  test('averages a checkerboard to grey when maxZoom is below its resolution', async () => {
    const image = drawImage(400, 400, (x, y) =>
      (x + y) % 2 ? [255, 255, 255, 255] : [0, 0, 0, 255],
    );
    const path = await writeWithGdal(image);

    const pixels = await listPixels(
      (await engine.render([path], { ...LOSSLESS, maxZoom: 12 })).tiles,
    );

    const errors = pixels
      .filter(({ color }) => color[3] === 255)
      .map(({ color }) => Math.abs(color[0] - 128));
    expect(errors.reduce((first, second) => Math.max(first, second))).toBeLessThan(12);
  });

  test('draws later inputs over earlier ones', async () => {
    const paths = [
      await writeWithGdal(drawSolid(YELLOW)),
      await writeWithGdal(drawQuarters([BLUE, BLUE, BLUE, TRANSPARENT])),
    ];

    const { tiles } = await engine.render(paths, LOSSLESS);

    expect(await Promise.all(QUARTER_CENTERS.map((center) => readColor(tiles, center)))).toEqual([
      BLUE,
      BLUE,
      BLUE,
      YELLOW,
    ]);
  });

  test('keeps partial transparency', async () => {
    const path = await writeWithGdal(drawSolid([255, 0, 255, 128]));

    expect(await listColors((await engine.render([path], LOSSLESS)).tiles)).toEqual([
      '255,0,255,128',
    ]);
  });

  test('continues across the antimeridian', async () => {
    const path = await writeWithGdal(drawQuarters(), { bounds: [178, -2, 182, 2] });

    const { tiles } = await engine.render([path], LOSSLESS);

    expect([await readColor(tiles, [179, 1]), await readColor(tiles, [-179, 1])]).toEqual([
      RED,
      GREEN,
    ]);
  });

  test('fills the world tile from a whole-world image', async () => {
    const path = await writeWithGdal(drawSolid(BLUE), { bounds: [-180, -90, 180, 90] });

    expect(await listPixels((await engine.render([path], LOSSLESS)).tiles, 0)).toHaveLength(
      256 * 256,
    );
  });
});

describe('tile formats', () => {
  let photograph;
  beforeAll(async () => {
    photograph = await writeWithGdal(drawPhotograph(520));
  });

  test('auto writes JPEG for the opaque tiles of a photograph and WebP for its edges', async () => {
    const { tiles } = await engine.render([photograph]);

    const kinds = new Set();
    for (const tile of tiles) {
      const { format, hasAlpha } = await sharp(Buffer.from(tile.data)).metadata();
      kinds.add(`${format} ${hasAlpha ? 'with' : 'without'} alpha`);
    }
    expect([...kinds].sort()).toEqual(['jpeg without alpha', 'webp with alpha']);
  });

  test('auto writes PNG for a map of flat colours', async () => {
    const path = await writeWithGdal(drawQuarters());

    expect(listFormats((await engine.render([path], { maxZoom: 16 })).tiles)).toEqual(['png']);
  });

  test.each(['jpeg', 'png', 'webp'])('%s applies to every tile', async (tileFormat) => {
    const { tiles } = await engine.render([photograph], { tileFormat, maxZoom: 15 });

    expect(listFormats(tiles)).toEqual([tileFormat]);
  });

  test('jpeg fills the area outside the image with white', async () => {
    const { tiles } = await engine.render([photograph], { tileFormat: 'jpeg', maxZoom: 10 });

    expect([...(await decodeTile(tiles[0])).subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  test('estimates the tile count of a north-up image', async () => {
    const { tiles, estimate } = await engine.render([photograph]);

    expect(estimate.tileCount).toBe(tiles.length);
  });
});

describe('the task', () => {
  let path;
  beforeAll(async () => {
    path = await writeWithGdal(drawQuarters(), { bounds: [-0.2, -0.2, 0.2, 0.2] });
  });

  test('delivers each tile of the zoom range once', async () => {
    const { tiles } = await engine.render([path], { minZoom: 0, maxZoom: 2, isPoolShared: false });

    expect(tiles.map(({ zoom, x, y }) => `${zoom}/${x}/${y}`).sort()).toEqual([
      '0/0/0',
      '1/0/0',
      '1/0/1',
      '1/1/0',
      '1/1/1',
      '2/1/1',
      '2/1/2',
      '2/2/1',
      '2/2/2',
    ]);
  });

  test('reports progress that rises to 1', async () => {
    const { fractions } = await engine.render([path]);

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1, 1]);
  });

  test('stops when cancelled, and leaves no temporary file', async () => {
    const temporaryDirectory = mkdtempSync(join(directory, 'temporary-'));

    const rendering = engine.render([path], {
      isCancelled: true,
      isPoolShared: false,
      temporaryDirectory,
    });

    await expect(rendering).rejects.toMatchObject({ code: 'cancelled' });
    expect(readdirSync(temporaryDirectory)).toEqual([]);
  });

  test.each([
    [{ minZoom: 12, maxZoom: 11 }, '--min-zoom'],
    [{ maxZoom: 25 }, '--max-zoom'],
    [{ quality: 0 }, '--quality'],
  ])('rejects %j', async (options, name) => {
    await expect(engine.render([path], options)).rejects.toEqual({
      code: 'invalidOptions',
      message: expect.stringContaining(name),
    });
  });

  test('rejects more tiles than a phone can hold', async () => {
    const world = await writeWithGdal(drawQuarters(), { bounds: [-180, -90, 180, 90] });

    await expect(engine.render([world], { maxZoom: 18 })).rejects.toMatchObject({
      code: 'invalidOptions',
    });
  });

  test('rejects imagery that is wholly transparent', async () => {
    const empty = await writeWithGdal(drawSolid(TRANSPARENT));

    await expect(engine.render([empty])).rejects.toMatchObject({ code: 'emptyImagery' });
  });

  test('names the file that a worker fails to decode', async () => {
    const damaged = await writeImage(drawPhotograph(300), '.jpg', {
      '.jgw': '0.001 0 0 -0.001 10 50',
    });
    truncateSync(damaged, statSync(damaged).size - 200);

    await expect(engine.render([damaged], { sourceCrs: '4326' })).rejects.toEqual({
      code: 'unreadableFile',
      message: expect.stringContaining(basename(damaged)),
    });
  });
});
