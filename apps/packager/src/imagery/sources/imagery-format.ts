import { open } from 'node:fs/promises';
import { extname } from 'node:path';
import { hasTable, withDatabase } from '../../sqlite-file.ts';
import { createFileError } from '../errors.ts';
import { openImage } from './image.ts';
import type { Source, SourceOptions } from './source.ts';
import { openTiff } from './tiff.ts';
import { listGeoPackageTileTables, openGeoPackage, openMbtiles } from './tile-tables.ts';

export interface ImageryFormat {
  name: string;
  open(path: string, options: SourceOptions): Promise<Source[]>;
}

const SIGNATURE_SIZE_BYTES = 32;

const SUPPORTED_SIGNATURES: [RegExp, ImageryFormat][] = [
  [/^(II\*\0|MM\0\*)/, { name: 'GeoTIFF', open: openTiff }],
  [/^(II\+\0|MM\0\+)/, { name: 'GeoTIFF (BigTIFF)', open: openTiff }],
  [/^\x89PNG/, { name: 'PNG', open: openImage }],
  [/^\xff\xd8\xff/, { name: 'JPEG', open: openImage }],
  [/^RIFF.{4}WEBP/s, { name: 'WebP', open: openImage }],
];

const UNSUPPORTED_EXTENSIONS: [RegExp, string][] = [
  [/^\.(jp2|j2k|jpx|jpf)$/, 'JPEG 2000'],
  [/^\.ecw$/, 'ECW'],
  [/^\.sid$/, 'MrSID'],
  [/^\.pdf$/, 'PDF or GeoPDF'],
  [/^\.img$/, 'ERDAS Imagine'],
  [/^\.vrt$/, 'GDAL virtual raster'],
  [/^\.(ntf|nitf)$/, 'NITF'],
  [/^\.(nc|hdf|h5)$/, 'NetCDF or HDF'],
  [/^\.(bil|bip|bsq|asc)$/, 'raw grid'],
  [/^\.(ozf2|ozfx3|ozf4)$/, 'OziExplorer'],
  [/^\.pmtiles$/, 'PMTiles'],
  [/^\.bmp$/, 'BMP'],
  [/^\.gif$/, 'GIF'],
];

async function readSignature(path: string): Promise<string> {
  await using file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(SIGNATURE_SIZE_BYTES));
  return buffer.toString('latin1');
}

function detectDatabaseFormat(path: string): Promise<ImageryFormat | null> {
  return withDatabase(path, (database) => {
    if (!hasTable(database, 'gpkg_contents')) {
      return hasTable(database, 'tiles') ? { name: 'MBTiles', open: openMbtiles } : null;
    }
    const hasTiles = listGeoPackageTileTables(database).length > 0;
    return hasTiles ? { name: 'GeoPackage', open: openGeoPackage } : null;
  });
}

function createUnsupportedFormat(name: string): ImageryFormat {
  const problem = `is in the ${name} format, which isn't supported. Convert it to a GeoTIFF, as with QGIS (Export > Save As).`;
  return {
    name,
    open: (path) => Promise.reject(createFileError('unsupportedFormat', path, problem)),
  };
}

/** Returns null for a file without imagery. Opening a format that is only recognized throws. */
export async function detectImageryFormat(path: string): Promise<ImageryFormat | null> {
  const signature = await readSignature(path);
  if (signature.startsWith('SQLite format 3\0')) return detectDatabaseFormat(path);
  if (signature.startsWith('PK\x03\x04')) {
    // Imported on demand, because the ZIP and XML readers would slow every start.
    const { hasGroundOverlays, openKmz } = await import('./kmz.ts');
    return (await hasGroundOverlays(path)) ? { name: 'KMZ', open: openKmz } : null;
  }
  const supported = SUPPORTED_SIGNATURES.find(([pattern]) => pattern.test(signature));
  if (supported !== undefined) return supported[1];
  const extension = extname(path).toLowerCase();
  const unsupported = UNSUPPORTED_EXTENSIONS.find(([pattern]) => pattern.test(extension));
  return unsupported === undefined ? null : createUnsupportedFormat(unsupported[1]);
}
