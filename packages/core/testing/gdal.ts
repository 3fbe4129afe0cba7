import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import initGdalJs from 'gdal3.js/node.js';

// gdal3.js finds its WebAssembly relative to the working directory, which is the repository root.
const GDAL_OPTIONS = {
  env: { OGR2OGR_USE_ARROW_API: 'NO' },
  logHandler: () => undefined,
  errorHandler: () => undefined,
};

const GEOJSON_OPTIONS = ['-f', 'GeoJSON', '-lco', 'SIGNIFICANT_FIGURES=17'];

let outputCount = 0;

async function readLayer(gdal, dataset, { name, fields, geometryFields }) {
  const output = await gdal.ogr2ogr(dataset, [...GEOJSON_OPTIONS, name], `layer${outputCount++}`);
  const { features } = JSON.parse(new TextDecoder().decode(await gdal.getFileBytes(output)));
  return {
    type: 'FeatureCollection',
    features,
    fieldTypes: Object.fromEntries(fields.map((field) => [field.name, field.type])),
    geometryType: geometryFields[0]?.type,
    epsgCode: geometryFields[0]?.coordinateSystem?.projjson.id?.code,
  };
}

/**
 * Reads a vector file with GDAL, and returns a GeoJSON FeatureCollection for each layer name. Each
 * also has GDAL's `fieldTypes`, `geometryType` and `epsgCode`. The extension of `fileName` selects
 * the driver, and `.zip` means zipped Shapefiles. Unzip a KMZ first.
 */
export async function readWithGdal(fileName, bytes, openOptions = []) {
  const gdal = await initGdalJs(GDAL_OPTIONS);
  const directory = mkdtempSync(join(tmpdir(), 'offline-mapper-gdal-'));
  try {
    const extension = extname(fileName) === '.zip' ? '.shp.zip' : extname(fileName);
    const path = join(directory, `input${outputCount++}${extension}`);
    writeFileSync(path, bytes);
    const [dataset] = (await gdal.open(path, openOptions)).datasets;
    const layers = {};
    for (const layer of (await gdal.ogrinfo(dataset, ['-so'])).layers) {
      layers[layer.name] = await readLayer(gdal, dataset, layer);
    }
    await gdal.close(dataset);
    return layers;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** GDAL_OF_UPDATE | GDAL_OF_VECTOR. gdal3.js itself opens files read-only. */
const UPDATE_FLAGS = 0x05;

async function runGdalSql(gdal, path, statement) {
  const types = ['string', 'number', 'number', 'number', 'number'];
  const pointer = gdal.Module.ccall('GDALOpenEx', 'number', types, [path, UPDATE_FLAGS, 0, 0, 0]);
  // This dialect rewrites whole features through the driver, as QGIS does.
  await gdal.ogrinfo({ pointer }, ['-dialect', 'INDIRECT_SQLITE', '-sql', statement]);
  await gdal.close({ pointer });
}

/** Edits a GeoPackage in place. An edit is SQL, or GeoJSON to append to a new or existing layer. */
export async function editWithGdal(path, edits) {
  const gdal = await initGdalJs(GDAL_OPTIONS);
  const name = `edited${outputCount++}`;
  const virtualPath = `/output/${name}.gpkg`;
  gdal.Module.FS.writeFile(virtualPath, readFileSync(path));
  for (const edit of edits) {
    if (typeof edit === 'string') {
      await runGdalSql(gdal, virtualPath, edit);
      continue;
    }
    gdal.Module.FS.writeFile('/output/rows.geojson', JSON.stringify(edit.geoJson));
    const [dataset] = (await gdal.open('/output/rows.geojson')).datasets;
    await gdal.ogr2ogr(dataset, ['-f', 'GPKG', '-update', '-append', '-nln', edit.layerName], name);
    await gdal.close(dataset);
  }
  writeFileSync(path, gdal.Module.FS.readFile(virtualPath));
}
