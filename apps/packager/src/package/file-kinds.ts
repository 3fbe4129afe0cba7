// What a file's name suggests. The content decides wherever a reader can detect the format.
import { extname } from 'node:path';

const IMAGE_NAME = /\.(tiff?|jpe?g|png|webp|mbtiles)$/i;
const GDAL_NAME = /\.(dxf|tab|mif|gdb|gml|fgb)$/i;
const APP_FORMAT_NAME = /\.(gpkg|kmz|kml|gpx|shp|zip|(geo)?json|csv|tsv)$/i;
const SIDECAR_SUFFIX =
  /(\.(tiff?|jpe?g|png|shp))?\.(dbf|shx|prj|cpg|qpj|qix|sbn|sbx|tfw|tifw|jgw|jpgw|pgw|pngw|wld|ovr|msk|aux\.xml|xml|dat|id|ind|map|mid|xsd|gfs)$/i;

const UNSUPPORTED_FORMATS: [RegExp, string][] = [
  [/\.dwg$/i, 'is an AutoCAD DWG drawing. Save it as DXF in your CAD program.'],
  [/\.dgn$/i, 'is a MicroStation DGN drawing. Export it as DXF.'],
  [/\.(xlsx?|ods|numbers)$/i, 'is a spreadsheet. Save it as CSV.'],
  [/\.(mdb|accdb)$/i, 'is an Access database. Export its layers as a GeoPackage.'],
  [/\.(las|laz|e57)$/i, 'is a point cloud. Export an orthophoto from it as a GeoTIFF.'],
  [/\.(osm|pbf)$/i, 'is OpenStreetMap data. Convert it to a GeoPackage, as with QGIS.'],
  [/\.(geo)?parquet$/i, 'is a GeoParquet file. Convert it to a GeoPackage, as with QGIS.'],
  [/\.topojson$/i, 'is a TopoJSON file. Convert it to GeoJSON.'],
  [/\.(qg[sz]|mxd|aprx|lyrx?|wor)$/i, 'is a GIS project. Export its layers as a GeoPackage.'],
  [/\.(7z|rar|tar|t?gz)$/i, 'is a compressed archive. Extract it, and use the files inside.'],
  [/\.(dbf|shx)$/i, 'is a part of a Shapefile. Use its .shp file.'],
  [/\.mappack$/i, 'is a map package already. Use the files that it was built from.'],
];

export type FileKind = 'imagery' | 'geodata' | 'sidecar' | 'other';

export function guessFileKind(path: string): FileKind {
  if (IMAGE_NAME.test(path)) return 'imagery';
  if (GDAL_NAME.test(path) || APP_FORMAT_NAME.test(path)) return 'geodata';
  return SIDECAR_SUFFIX.test(path) ? 'sidecar' : 'other';
}

/** Whether only GDAL reads the format. A File Geodatabase is a directory. */
export function needsGdal(path: string): boolean {
  return GDAL_NAME.test(path);
}

/** Returns a sentence that continues the file's name, or null unless the format is known. */
export function describeUnsupportedFormat(path: string): string | null {
  return UNSUPPORTED_FORMATS.find(([pattern]) => pattern.test(path))?.[1] ?? null;
}

export function removeExtension(path: string): string {
  return path.slice(0, path.length - extname(path).length);
}

/** Drops each path that accompanies another one, such as the .dbf of a .shp. */
export function excludeSidecars(paths: readonly string[]): string[] {
  const isSidecar = (path: string): boolean => guessFileKind(path) === 'sidecar';
  const stems = new Set(paths.filter((path) => !isSidecar(path)).map(removeExtension));
  return paths.filter((path) => !isSidecar(path) || !stems.has(path.replace(SIDECAR_SUFFIX, '')));
}
