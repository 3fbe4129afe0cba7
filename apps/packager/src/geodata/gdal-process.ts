// The child process behind `convertWithGdal`. Arguments: the input and the GeoPackage to write.
import { dirname, parse, sep } from 'node:path';
import initGdalJs from 'gdal3.js/node.js';

const [inputPath = '', outputPath = ''] = process.argv.slice(2);
const { name, ext } = parse(inputPath);
const extension = ext.toLowerCase();

/** By default, GDAL writes a schema beside a GML file, follows its schema URL and adds an id field. */
const openOptions =
  extension === '.gml' ? ['WRITE_GFS=NO', 'DOWNLOAD_SCHEMA=NO', 'EXPOSE_GML_ID=NO'] : [];

/** A drawing is one layer called "entities", whose other columns describe its styling. */
const selection =
  extension === '.dxf' ? ['-nln', name, '-sql', 'SELECT Text, Layer FROM entities'] : [];

const gdal = await initGdalJs({
  path: '.',
  dest: dirname(outputPath),
  env: { OGR2OGR_USE_ARROW_API: 'NO' },
  logHandler: () => undefined,
  errorHandler(message) {
    if (message.startsWith('ERROR')) console.error(message);
  },
});

try {
  const [dataset] = (await gdal.open(inputPath.replaceAll(sep, '/'), openOptions)).datasets;
  if (dataset === undefined) throw new Error(`GDAL found no dataset in ${inputPath}`);
  const options = ['-f', 'GPKG', '-nlt', 'CONVERT_TO_LINEAR', '-lco', 'SPATIAL_INDEX=NO'];
  // A column that happens to be called "fid" must not become the primary key.
  const keyOptions = ['-unsetFid', '-lco', 'FID=converted_row_id'];
  await gdal.ogr2ogr(dataset, [...options, ...keyOptions, ...selection], parse(outputPath).name);
} catch {
  // `errorHandler` has printed GDAL's reason.
  process.exitCode = 1;
}
