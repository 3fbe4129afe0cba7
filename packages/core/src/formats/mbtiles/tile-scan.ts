import type { SqlExecutor } from '../../io/sqlite.ts';
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../../io/task.ts';
import { AppError, createCorruptFileError } from '../../model/errors.ts';
import { addToLevel, type TileLevel } from './extent.ts';
import {
  FIRST_KEY,
  readTileBatch,
  type TileBatch,
  type TileKey,
  type TileSummary,
} from './tile-batches.ts';
import { detectTileMime, isVectorSignature } from './tile-image.ts';
import type { TileAddress } from './tiles.ts';

export interface TileScan {
  /** The levels that have images. Never empty. */
  levels: TileLevel[];
  /** The tile with the most bytes. Unlike a blank tile, it is never a 1 × 1 placeholder. */
  largestTile: TileAddress;
}

async function countRows(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.query<{ rowCount: number }>('SELECT count(*) AS rowCount FROM tiles');
  return row?.rowCount ?? 0;
}

function checkSignatures(tiles: readonly TileSummary[], isFirstBatch: boolean): void {
  const invalidTile = tiles.find(({ signature }) => detectTileMime(signature) === null);
  if (invalidTile === undefined) return;
  const { zoom, x, y, signature } = invalidTile;
  const message = `tile ${zoom}/${x}/${y} is not PNG, JPEG or WebP: signature ${signature}`;
  if (isFirstBatch && tiles.every((tile) => isVectorSignature(tile.signature))) {
    throw new AppError({ code: 'unsupportedTileFormat' }, message);
  }
  throw createCorruptFileError(message);
}

/**
 * Checks the signature of every tile and measures the levels. MapLibre Native inflates any tile
 * that starts like a compressed stream, and aborts the process when that fails.
 */
export async function scanTiles(sql: SqlExecutor, options: TaskOptions): Promise<TileScan> {
  const rowCount = await countRows(sql);
  const levels = new Map<number, TileLevel>();
  let largestTile: TileSummary | undefined;
  let scannedCount = 0;
  let key: TileKey | null = FIRST_KEY;
  while (key !== null) {
    throwIfCancelled(options.signal);
    const { tiles, nextKey }: TileBatch = await readTileBatch(sql, key);
    checkSignatures(tiles, scannedCount === 0);
    for (const tile of tiles) {
      addToLevel(levels, tile);
      if (!largestTile || tile.sizeBytes > largestTile.sizeBytes) largestTile = tile;
    }
    scannedCount += tiles.length;
    key = nextKey;
    options.onProgress?.(key === null ? 1 : Math.min(1, scannedCount / rowCount));
    await yieldToEventLoop();
  }
  if (!largestTile) throw createCorruptFileError(`none of ${rowCount} tile rows has an image`);
  return { levels: [...levels.values()], largestTile };
}
