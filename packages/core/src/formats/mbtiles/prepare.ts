import type { SqlExecutor, SqliteDriver } from '../../io/sqlite.ts';
import { throwIfCancelled, type TaskOptions } from '../../io/task.ts';
import type { BaseMap } from '../../model/base-map.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import { calculateMapBounds } from './extent.ts';
import { readMetadata } from './metadata.ts';
import { checkIntegrity } from './sqlite-file.ts';
import { readTileWidth } from './tile-image.ts';
import { ensureTileIndex } from './tile-index.ts';
import { scanTiles } from './tile-scan.ts';
import { readTiles, type TileAddress } from './tiles.ts';

export interface Tileset extends Pick<
  BaseMap,
  'minZoom' | 'maxZoom' | 'tileSize' | 'bounds' | 'attribution'
> {
  declaredName: string | null;
}

// Exclusive locking lets SQLite leave WAL mode without a shared-memory file. Sorting for an index
// stays in memory because Android gives SQLite no temporary directory.
export const CONNECTION_PRAGMAS = `
  PRAGMA trusted_schema = OFF;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = DELETE;
  PRAGMA temp_store = MEMORY;`;

async function measureTileSize(sql: SqlExecutor, address: TileAddress): Promise<number> {
  const [image] = await readTiles(sql, [address]);
  if (!image) throw createCorruptFileError(`lookup missed tile ${JSON.stringify(address)}`);
  return readTileWidth(image.bytes, image.mime);
}

/**
 * Validates the app's own copy of a raster MBTiles file and makes it safe for MapLibre Native: it
 * ends indexed and in DELETE journal mode. Errors of SQLite itself propagate unchanged.
 */
export async function prepareMbtiles(
  sqlite: SqliteDriver,
  file: { path: string; sizeBytes: number },
  options: TaskOptions,
): Promise<Tileset> {
  const connection = await sqlite.open(file.path);
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    const metadata = await readMetadata(connection);
    await checkIntegrity(connection, file.sizeBytes);
    throwIfCancelled(options.signal);
    await ensureTileIndex(connection, options.signal);
    const { levels, largestTile } = await scanTiles(connection, options);
    const zooms = levels.map(({ zoom }) => zoom);
    return {
      declaredName: metadata.name,
      attribution: metadata.attribution,
      minZoom: Math.min(...zooms),
      maxZoom: Math.max(...zooms),
      tileSize: await measureTileSize(connection, largestTile),
      bounds: calculateMapBounds(levels, metadata.bounds),
    };
  } finally {
    await connection.close();
  }
}
