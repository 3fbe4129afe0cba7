import type { SqlExecutor } from '../../io/sqlite.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import { SIGNATURE_SQL } from './tile-image.ts';
import { flipRow, type TileAddress } from './tiles.ts';

export const BATCH_SIZE = 1000;

/** MapLibre requests no tile above this level. */
const MAX_TILE_ZOOM = 25;

/** Coordinates are strings in a file that declares their columns as TEXT. */
type Coordinate = number | string;

export type TileKey = [zoom: Coordinate, column: Coordinate, row: Coordinate];

export const FIRST_KEY: TileKey = [-1, -1, -1];

interface SummaryRow {
  zoom_level: Coordinate;
  tile_column: Coordinate;
  tile_row: Coordinate;
  signature: string;
  size_bytes: number;
}

export interface TileSummary extends TileAddress {
  signature: string;
  sizeBytes: number;
}

export interface TileBatch {
  tiles: TileSummary[];
  /** Null after the last batch. */
  nextKey: TileKey | null;
}

/** The unary plus drops the cast's affinity, so the column compares as with an integer literal. */
function createRangeCondition(column: string, maximum: string): string {
  const integer = `+CAST(${column} AS INTEGER)`;
  return `${column} = ${integer} AND ${integer} BETWEEN 0 AND ${maximum}`;
}

/** Skips rows without data, and rows outside the tile grid, which no renderer can request. */
export const BATCH_SQL = `
  SELECT zoom_level, tile_column, tile_row,
    ${SIGNATURE_SQL} AS signature, length(tile_data) AS size_bytes
  FROM tiles
  WHERE (zoom_level, tile_column, tile_row) >= (?, ?, ?)
    AND ${createRangeCondition('zoom_level', `${MAX_TILE_ZOOM}`)}
    AND ${createRangeCondition('tile_column', '(1 << zoom_level) - 1')}
    AND ${createRangeCondition('tile_row', '(1 << zoom_level) - 1')}
    AND octet_length(tile_data) > 0
  ORDER BY zoom_level, tile_column, tile_row
  LIMIT ${BATCH_SIZE}`;

function toSummary(row: SummaryRow): TileSummary {
  const zoom = Number(row.zoom_level);
  return {
    zoom,
    x: Number(row.tile_column),
    y: flipRow(zoom, Number(row.tile_row)),
    signature: row.signature,
    sizeBytes: row.size_bytes,
  };
}

/**
 * Reads the tiles from `startKey` on, in index order and without their bodies. Consecutive batches
 * share one key, so that no row is skipped in a file that has several rows for one address.
 */
export async function readTileBatch(sql: SqlExecutor, startKey: TileKey): Promise<TileBatch> {
  const rows = await sql.query<SummaryRow>(BATCH_SQL, startKey);
  const tiles = rows.map(toSummary);
  const lastRow = rows[BATCH_SIZE - 1];
  if (lastRow === undefined) return { tiles, nextKey: null };
  const nextKey: TileKey = [lastRow.zoom_level, lastRow.tile_column, lastRow.tile_row];
  if (nextKey.join() === startKey.join()) {
    throw createCorruptFileError(`tile ${nextKey.join('/')} has ${BATCH_SIZE} or more rows`);
  }
  return { tiles, nextKey };
}
