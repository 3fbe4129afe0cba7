import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import initGdalJs from 'gdal3.js/node.js';
import sharp from 'sharp';

export const RED = [200, 30, 30, 255];
export const GREEN = [30, 160, 60, 255];
export const BLUE = [20, 60, 220, 255];
export const YELLOW = [240, 220, 40, 255];
export const TRANSPARENT = [0, 0, 0, 0];

/** Where fixtures lie by default, and the centres of that box's quarters in reading order. */
export const BOUNDS = [10, 50, 10.01, 50.01];
export const QUARTER_CENTERS = [
  [10.0025, 50.0075],
  [10.0075, 50.0075],
  [10.0025, 50.0025],
  [10.0075, 50.0025],
];

/** `getColor(x, y)` returns RGBA. */
export function drawImage(width, height, getColor) {
  const bytes = Buffer.alloc(4 * width * height);
  for (let index = 0; index < width * height; index++) {
    bytes.set(getColor(index % width, Math.floor(index / width)), 4 * index);
  }
  return sharp(bytes, { raw: { width, height, channels: 4 } });
}

export function drawQuarters(colors = [RED, GREEN, BLUE, YELLOW]) {
  return drawImage(40, 40, (x, y) => colors[(x < 20 ? 0 : 1) + (y < 20 ? 0 : 2)]);
}

/** Neighbouring pixels differ, as in a photograph. */
export function drawPhotograph(sizePx) {
  return drawImage(sizePx, sizePx, (x, y) => [100 + ((7 * x + 3 * y) % 9), 150, 80 + (x % 5), 255]);
}

/** Returns functions that write files into a directory that lasts for the tests of one file. */
export function createFixtureWriter() {
  const directory = mkdtempSync(join(tmpdir(), 'offline-mapper-imagery-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  let fileCount = 0;
  const createPath = (extension) => join(directory, `fixture${fileCount++}${extension}`);

  function writeFile(extension, content) {
    const path = createPath(extension);
    writeFileSync(path, content);
    return path;
  }

  /** Writes `image` with gdal_translate. `options` are its arguments, separated by spaces. */
  async function writeWithGdal(
    image,
    { options = '', crs = 'EPSG:4326', bounds = BOUNDS, extension = '.tif' } = {},
  ) {
    const gdal = await initGdalJs({ logHandler: () => undefined, errorHandler: () => undefined });
    const input = writeFile('.png', await image.png().toBuffer());
    const [dataset] = (await gdal.open(input)).datasets;
    const [west, south, east, north] = bounds.map(String);
    const placement = ['-a_ullr', west, north, east, south, ...(crs ? ['-a_srs', crs] : [])];
    const format = options.includes('-of') ? [] : ['-of', 'GTiff'];
    const parameters = [...format, ...placement, ...options.split(' ').filter(Boolean)];
    const output = await gdal.gdal_translate(dataset, parameters, `output${fileCount}`);
    await gdal.close(dataset);
    return writeFile(extension, await gdal.getFileBytes(output));
  }

  /** `sidecars` maps extensions to the text of files beside the image. */
  async function writeImage(image, extension, sidecars) {
    const path = createPath(extension);
    await image.toFile(path);
    for (const [sidecarExtension, text] of Object.entries(sidecars)) {
      writeFileSync(path.replace(new RegExp(`${extname(path)}$`), sidecarExtension), text);
    }
    return path;
  }

  function writeKmz(content, files = {}) {
    const kml = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
    return writeFile('.kmz', zipSync({ 'doc.kml': strToU8(kml), ...files }));
  }

  return { directory, createPath, writeFile, writeWithGdal, writeImage, writeKmz };
}
