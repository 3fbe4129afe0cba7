// Free of Jest globals, because the Playwright tests import it too.
import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { crc32, deflateSync, gzipSync } from 'node:zlib';

function createPngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length, 0);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns a square PNG in one RGB colour. */
export function createPngTile({ color = [40, 120, 200], size = 256 } = {}) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(size, 0);
  header.writeUInt32BE(size, 4);
  const scanline = Buffer.concat([Buffer.alloc(1), Buffer.alloc(size * 3, Buffer.from(color))]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.alloc(scanline.length * size, scanline))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

export const PNG_TILE = createPngTile();

/** A Mapbox Vector Tile with one empty layer named "a". */
export const VECTOR_TILE = Buffer.from('1a050a01617802', 'hex');
export const GZIP_VECTOR_TILE = gzipSync(VECTOR_TILE);

/** Returns the tiles in the inclusive XYZ ranges `[minX, maxX]` and `[minY, maxY]`. */
export function createTileGrid(zoom, [minX, maxX], [minY, maxY], data = PNG_TILE) {
  const tiles = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) tiles.push({ zoom, x, y, data });
  }
  return tiles;
}

/** Returns the tiles that cover `[west, south, east, north]` at each of `zooms`. */
export function createTilePyramid([west, south, east, north], zooms, data = PNG_TILE) {
  return zooms.flatMap((zoom) => {
    const toX = (longitude) => Math.floor((longitude / 360 + 0.5) * 2 ** zoom);
    const toY = (latitude) =>
      Math.floor(
        (1 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / Math.PI) * 2 ** (zoom - 1),
      );
    return createTileGrid(zoom, [toX(west), toX(east)], [toY(north), toY(south)], data);
  });
}

/**
 * Writes an MBTiles file. `tiles` are `{ zoom, x, y, data }` in XYZ coordinates, `metadata` is an
 * object of rows, and `sql` runs last, to alter the schema or introduce a fault.
 */
export function writeMbtiles(path, options = {}) {
  const {
    tiles = createTileGrid(1, [0, 1], [0, 1]),
    metadata = { name: 'Orthophoto', format: 'png' },
    sql = '',
  } = options;
  const database = new DatabaseSync(path);
  database.exec(`
    PRAGMA synchronous = OFF;
    BEGIN;
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    CREATE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`);
  const insertMetadata = database.prepare('INSERT INTO metadata VALUES (?, ?)');
  for (const [name, value] of Object.entries(metadata)) insertMetadata.run(name, value);
  const insertTile = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  for (const { zoom, x, y, data } of tiles) insertTile.run(zoom, x, 2 ** zoom - 1 - y, data);
  database.exec(`COMMIT; ${sql}`);
  database.close();
  return path;
}

/** Describes the file at `path` as a picker does. */
export function createExternalFile(path) {
  return { uri: path, name: basename(path), mime: null, sizeBytes: statSync(path).size };
}
