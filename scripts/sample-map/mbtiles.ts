import { rmSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

export interface Tile {
  zoom: number;
  column: number;
  /** Counted from the north, as in XYZ. */
  row: number;
  data: Uint8Array;
}

const SCHEMA = `
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

/** Writes an MBTiles 1.3 file, replacing any file at `path`. */
export function writeMbtiles(path: string, metadata: Record<string, string>, tiles: Tile[]): void {
  rmSync(path, { force: true });
  const database = new DatabaseSync(path);
  database.exec(`BEGIN; ${SCHEMA}`);
  const insertMetadata = database.prepare('INSERT INTO metadata VALUES (?, ?)');
  for (const [name, value] of Object.entries(metadata)) insertMetadata.run(name, value);
  const insertTile = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  for (const { zoom, column, row, data } of tiles) {
    // MBTiles counts rows from the south.
    insertTile.run(zoom, column, 2 ** zoom - 1 - row, data);
  }
  database.exec('COMMIT');
  database.close();
}
