import type { SqlExecutor } from '../../io/sqlite.ts';
import { detectTileMime, SIGNATURE_SQL, type TileMime } from './tile-image.ts';

/** XYZ coordinates, with `y` counted from the north. MBTiles rows count from the south. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface TileImage {
  mime: TileMime;
  bytes: Uint8Array;
}

/** Converts a `tile_row` to `y`, or `y` to a `tile_row`. */
export function flipRow(zoom: number, row: number): number {
  return 2 ** zoom - 1 - row;
}

/**
 * Returns the query for one tile. Its coordinates are literals, as in MapLibre Native's query:
 * iOS binds whole numbers as REAL, which would not match a TEXT column.
 */
export function createLookupSql({ zoom, x, y }: TileAddress, columns: string): string {
  return `SELECT ${columns} FROM tiles
    WHERE zoom_level = ${zoom} AND tile_column = ${x} AND tile_row = ${flipRow(zoom, y)}`;
}

/** Reads 1 to 500 tiles in one call. The result has null for each address without an image. */
export async function readTiles(
  sql: SqlExecutor,
  addresses: readonly TileAddress[],
): Promise<(TileImage | null)[]> {
  const columns = `${SIGNATURE_SQL} AS signature, CAST(tile_data AS BLOB) AS bytes`;
  const lookups = addresses.map((address, index) =>
    createLookupSql(address, `${index} AS addressIndex, ${columns}`),
  );
  const rows = await sql.query<{ addressIndex: number; signature: string; bytes: Uint8Array }>(
    lookups.join(' UNION ALL '),
  );
  const images = addresses.map((): TileImage | null => null);
  for (const { addressIndex, signature, bytes } of rows) {
    const mime = detectTileMime(signature);
    if (mime) images[addressIndex] = { mime, bytes };
  }
  return images;
}
