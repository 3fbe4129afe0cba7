import { decodeHTML } from 'entities/decode';
import type { Bounds } from '../../geo/types.ts';
import type { SqlExecutor } from '../../io/sqlite.ts';
import { AppError } from '../../model/errors.ts';

const RASTER_FORMATS = ['png', 'jpg', 'jpeg', 'webp'];
const MAX_VALUE_LENGTH = 4000;

/** What a file declares about itself. Absent, blank and malformed values are null. */
export interface Metadata {
  name: string | null;
  /** Plain text. */
  attribution: string | null;
  bounds: Bounds | null;
}

interface MetadataRow {
  key: string;
  text: string;
}

function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<(script|style)\b.*?<\/\1\s*>|<!--.*?-->/gis, '')
    .replace(/<\/?(br|p|div|li)\b[^>]*>/gi, ' ')
    .replace(/<\/?[a-z][a-z\d]*(\s[^>]*)?\/?>/gi, '');
  return decodeHTML(text).replace(/\s+/g, ' ').trim();
}

function parseBounds(text: string): Bounds | null {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = text.split(',').map(parseFloat);
  if (![west, south, east, north].every(Number.isFinite)) return null;
  if (west === east || south >= north) return null;
  return [west, south, east < west ? east + 360 : east, north];
}

async function readRows(sql: SqlExecutor): Promise<MetadataRow[]> {
  const columns = await sql.query(
    "SELECT 1 FROM pragma_table_info('metadata') WHERE lower(name) IN ('name', 'value')",
  );
  if (columns.length < 2) return [];
  const rows = await sql.query<MetadataRow>(
    `SELECT lower(trim(name)) AS key, substr(CAST(value AS TEXT), 1, ${MAX_VALUE_LENGTH}) AS text
     FROM metadata
     WHERE key IN ('format', 'name', 'attribution', 'bounds') AND value IS NOT NULL
     LIMIT 100`,
  );
  return rows.map(({ key, text }) => ({ key, text: text.trim() })).filter(({ text }) => text);
}

/**
 * Reads the optional `metadata` table, where the first of duplicate rows counts. Throws
 * `unsupportedTileFormat` when any row declares a format that is not raster.
 */
export async function readMetadata(sql: SqlExecutor): Promise<Metadata> {
  const rows = await readRows(sql);
  for (const { key, text } of rows) {
    if (key === 'format' && !RASTER_FORMATS.includes(text.toLowerCase())) {
      throw new AppError(
        { code: 'unsupportedTileFormat' },
        `format must be one of ${RASTER_FORMATS.join(', ')}, received ${text}`,
      );
    }
  }
  const getText = (key: string): string => rows.find((row) => row.key === key)?.text ?? '';
  return {
    name: getText('name') || null,
    attribution: convertHtmlToText(getText('attribution')) || null,
    bounds: parseBounds(getText('bounds')),
  };
}
