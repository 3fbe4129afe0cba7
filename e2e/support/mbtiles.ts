import { DatabaseSync } from 'node:sqlite';
import sharp from 'sharp';

export interface SolidTile {
  zoom: number;
  column: number;
  /** Counted from the south, as MBTiles stores it. */
  row: number;
  color: string;
}

/** Writes a raster MBTiles file whose 256 px tiles each have one colour. */
export async function writeSolidMbtiles(
  path: string,
  tiles: SolidTile[],
  journalMode: 'DELETE' | 'WAL' = 'DELETE',
): Promise<void> {
  const database = new DatabaseSync(path);
  database.exec(`
    PRAGMA journal_mode = ${journalMode};
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    INSERT INTO metadata VALUES ('format', 'png')`);
  for (const { zoom, column, row, color } of tiles) {
    const create = { width: 256, height: 256, channels: 3 as const, background: color };
    const png = await sharp({ create }).png().toBuffer();
    database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)').run(zoom, column, row, png);
  }
  database.close();
}
