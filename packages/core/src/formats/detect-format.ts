import type { FileSystem } from '../io/file-system.ts';
import { ENVELOPE_SIGNATURE } from './mappack/envelope-header.ts';
import { decodeAscii, openFileRange, readBytes } from './reading/bytes.ts';
import { HEAD_SIZE_BYTES, readByteOrderMark } from './reading/text.ts';

/** What the first bytes tell. Only its entries tell whether an archive is a KMZ or a Shapefile. */
export type ContentType = 'mbtiles' | 'geopackage' | 'zip' | 'shp' | 'xml' | 'geojson' | 'csv';

const SQLITE_APPLICATION_ID_OFFSET = 68;

function readHead(fileSystem: FileSystem, pathOrUri: string): Promise<Uint8Array> {
  return readBytes(openFileRange(fileSystem, pathOrUri, 0, HEAD_SIZE_BYTES));
}

function classifyHead(head: Uint8Array): ContentType | null {
  const signature = decodeAscii(head);
  if (signature.startsWith('SQLite format 3\0')) {
    // "GPKG", or "GP10" and "GP11" before version 1.2.
    return signature.startsWith('GP', SQLITE_APPLICATION_ID_OFFSET) ? 'geopackage' : 'mbtiles';
  }
  if (/^PK(\x03\x04|\x05\x06)/.test(signature)) return 'zip';
  if (signature.startsWith('\0\0\x27\x0a')) return 'shp';

  const isUtf16 = readByteOrderMark(head)?.startsWith('utf-16');
  const text = isUtf16
    ? signature.slice(2).replaceAll('\0', '')
    : signature.replace(/^\xef\xbb\xbf/, '');
  if (/^\s*</.test(text)) return 'xml';
  // A GeoJSON text sequence starts each feature with a record separator.
  if (/^[\s\x1e[]*\{/.test(text)) return 'geojson';
  return /^%PDF|\0/.test(text) || text.trim() === '' ? null : 'csv';
}

/** Returns null for content that is none of our formats. `pathOrUri` may be a pipe. */
export async function detectContentType(
  fileSystem: FileSystem,
  pathOrUri: string,
): Promise<ContentType | null> {
  return classifyHead(await readHead(fileSystem, pathOrUri));
}

/** Returns whether the content belongs in the map catalog rather than in a project. */
export async function isMapFile(fileSystem: FileSystem, pathOrUri: string): Promise<boolean> {
  const head = await readHead(fileSystem, pathOrUri);
  // A plain map package is an MBTiles file.
  return decodeAscii(head).startsWith(ENVELOPE_SIGNATURE) || classifyHead(head) === 'mbtiles';
}
