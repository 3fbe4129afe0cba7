// Inputs as an office has them, written by GDAL. Jest and Playwright both use them.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import initGdalJs from 'gdal3.js/node.js';
import { BOUNDS, drawQuarters } from './imagery-fixtures.ts';

export const WELL_POSITION = [10.005, 50.005];

const WELLS = {
  type: 'FeatureCollection',
  features: [
    ['Old mill well', WELL_POSITION],
    ['Orchard well', [10.009, 50.009]],
  ].map(([name, coordinates]) => ({
    type: 'Feature',
    properties: { name },
    geometry: { type: 'Point', coordinates },
  })),
};

let outputCount = 0;

/** Runs a GDAL application on `inputPath`, and copies its files to `directory` as `stem.*`. */
async function convertFile(application, inputPath, options, directory, stem) {
  const gdal = await initGdalJs({
    env: { OGR2OGR_USE_ARROW_API: 'NO' },
    logHandler: () => undefined,
    errorHandler: () => undefined,
  });
  const [dataset] = (await gdal.open(inputPath)).datasets;
  // GDAL's in-memory file system lasts for the process, so each output needs a name of its own.
  const outputName = `survey${outputCount++}x`;
  const output = await gdal[application](dataset, options, outputName);
  await gdal.close(dataset);
  for (const { local } of [output, ...output.all].filter(({ local }) => !local.endsWith('.gdb'))) {
    const path = join(directory, local.replace(`/output/${outputName}`, stem));
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, await gdal.getFileBytes(local));
  }
}

/** Writes `<stem>.*`, which covers `BOUNDS`. Without `crs`, it states no coordinate system. */
export async function writeRaster(
  directory,
  stem,
  { driver = 'GTiff', crs = 'EPSG:4326', image = drawQuarters() } = {},
) {
  const inputPath = join(directory, '.image.png');
  await image.png().toFile(inputPath);
  const [west, south, east, north] = BOUNDS.map(String);
  const placement = ['-a_ullr', west, north, east, south, ...(crs ? ['-a_srs', crs] : [])];
  await convertFile('gdal_translate', inputPath, ['-of', driver, ...placement], directory, stem);
}

/** Writes a GeoJSON FeatureCollection in UTM zone 32N as `<stem>.*`, in the format of a GDAL driver. */
export async function writeFeatures(directory, stem, collection, driver = 'ESRI Shapefile') {
  const inputPath = join(directory, `.${stem}.geojson`);
  writeFileSync(inputPath, JSON.stringify(collection));
  const options = ['-f', driver, '-t_srs', 'EPSG:32632', '-nln', stem];
  await convertFile('ogr2ogr', inputPath, options, directory, stem);
}

/** Writes two points as `wells.*`. */
export function writeWells(directory, driver = undefined) {
  return writeFeatures(directory, 'wells', WELLS, driver);
}
