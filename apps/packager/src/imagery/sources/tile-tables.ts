import { detectTileMime, readTileWidth } from '@offline-mapper/core/formats/mbtiles/tile-image.ts';
import { quoteIdentifier } from '@offline-mapper/core/io/sqlite.ts';
import type { DatabaseSync } from 'node:sqlite';
import { withDatabase } from '../../sqlite-file.ts';
import { createFileError } from '../errors.ts';
import type { PixelWindow } from '../pixels/patch.ts';
import type { TileTableRaster } from '../pixels/raster.ts';
import { type Crs, type DeclaredCrs, parseCrs, selectCrs } from './crs.ts';
import { createAffineTransform, type Point } from './pixel-transform.ts';
import type { Source, SourceOptions } from './source.ts';

const WEB_MERCATOR_HALF_WIDTH_M = 20_037_508.342789244;

/** Coverage is recorded for squares of this many tiles, so that gaps between areas cost nothing. */
const COVERAGE_BLOCK_SIZE = 64;

/** The grid of one zoom level. `topRow` is the `tile_row` that starts at `origin`. */
interface TileMatrix extends Pick<
  TileTableRaster,
  'tableName' | 'zoom' | 'tileWidth' | 'tileHeight' | 'rowStep'
> {
  topRow: number;
  origin: Point;
  pixelSize: Point;
  crs: Crs;
}

/** Returns the deepest zoom level and the size of its tiles, or null for an empty table. */
function readDeepestTile(
  path: string,
  database: DatabaseSync,
  tableName: string,
): { zoom: number; sizePx: number } | null {
  const row = database
    .prepare(
      `SELECT zoom_level, tile_data FROM ${quoteIdentifier(tableName)}
       WHERE length(tile_data) > 0 ORDER BY zoom_level DESC LIMIT 1`,
    )
    .get();
  if (row === undefined) return null;
  const bytes = Buffer.from(row.tile_data as Uint8Array);
  const mime = detectTileMime(bytes.toString('hex', 0, 12).toUpperCase());
  if (mime === null) {
    const problem =
      "holds tiles that aren't pictures, such as vector tiles. Export it with PNG, JPEG or WebP tiles.";
    throw createFileError('unsupportedFormat', path, problem);
  }
  return { zoom: Number(row.zoom_level), sizePx: readTileWidth(bytes, mime) };
}

/** Crops the matrix to its tiles, since it usually spans the world. */
function createSource(path: string, database: DatabaseSync, matrix: TileMatrix): Source {
  const { tableName, zoom, tileWidth, tileHeight, topRow, rowStep, origin, pixelSize, crs } =
    matrix;
  const tilesSql = `SELECT tile_column AS x, (tile_row - :topRow) * :rowStep AS y
    FROM ${quoteIdentifier(tableName)} WHERE zoom_level = :zoom`;
  const blocks = database
    .prepare(
      `SELECT min(x) AS left, min(y) AS top, max(x) - min(x) + 1 AS width, max(y) - min(y) + 1 AS height
       FROM (${tilesSql})
       GROUP BY x / ${COVERAGE_BLOCK_SIZE}, CAST(y AS INTEGER) / ${COVERAGE_BLOCK_SIZE}`,
    )
    .all({ topRow, rowStep, zoom }) as unknown as PixelWindow[];
  const firstColumn = blocks.reduce((minimum, { left }) => Math.min(minimum, left), Infinity);
  const firstY = blocks.reduce((minimum, { top }) => Math.min(minimum, top), Infinity);
  const coverage = blocks.map(({ left, top, width, height }) => ({
    left: (left - firstColumn) * tileWidth,
    top: (top - firstY) * tileHeight,
    width: width * tileWidth,
    height: height * tileHeight,
  }));
  const width = coverage.reduce((maximum, part) => Math.max(maximum, part.left + part.width), 0);
  const height = coverage.reduce((maximum, part) => Math.max(maximum, part.top + part.height), 0);
  const grid = { tableName, zoom, tileWidth, tileHeight, rowStep, firstColumn };
  return {
    raster: {
      kind: 'tileTable',
      path,
      width,
      height,
      ...grid,
      firstRow: topRow + firstY * rowStep,
    },
    transform: createAffineTransform(
      { pixel: [-firstColumn * tileWidth, -firstY * tileHeight], coordinates: origin },
      [pixelSize[0], 0],
      [0, -pixelSize[1]],
    ),
    crs,
    coverage,
    isPhotographic: null,
  };
}

export function openMbtiles(path: string): Promise<Source[]> {
  return withDatabase(path, (database) => {
    const tile = readDeepestTile(path, database, 'tiles');
    if (tile === null) return [];
    const { zoom, sizePx } = tile;
    const pixelSizeM = (2 * WEB_MERCATOR_HALF_WIDTH_M) / (sizePx * 2 ** zoom);
    const matrix: TileMatrix = {
      tableName: 'tiles',
      zoom,
      tileWidth: sizePx,
      tileHeight: sizePx,
      topRow: 2 ** zoom - 1,
      rowStep: -1,
      origin: [-WEB_MERCATOR_HALF_WIDTH_M, WEB_MERCATOR_HALF_WIDTH_M],
      pixelSize: [pixelSizeM, pixelSizeM],
      crs: selectCrs(path, parseCrs('EPSG:3857'), {}),
    };
    return [createSource(path, database, matrix)];
  });
}

export function listGeoPackageTileTables(database: DatabaseSync): string[] {
  const rows = database
    .prepare("SELECT table_name FROM gpkg_contents WHERE data_type = 'tiles'")
    .all();
  return rows.map((row) => String(row.table_name));
}

function readGeoPackageCrs(database: DatabaseSync, srsId: number): DeclaredCrs | null {
  const row = database.prepare('SELECT * FROM gpkg_spatial_ref_sys WHERE srs_id = ?').get(srsId);
  if (row === undefined || srsId <= 0) return null;
  const byCode = parseCrs(`${row.organization}:${row.organization_coordsys_id}`);
  return byCode.crs === null ? parseCrs(String(row.definition)) : byCode;
}

export function openGeoPackage(path: string, options: SourceOptions): Promise<Source[]> {
  return withDatabase(path, (database) =>
    listGeoPackageTileTables(database).flatMap((tableName) => {
      const zoom = readDeepestTile(path, database, tableName)?.zoom;
      if (zoom === undefined) return [];
      // The matrix set's system places the tiles. That of gpkg_contents may differ from it.
      const row = database
        .prepare(
          `SELECT * FROM gpkg_tile_matrix JOIN gpkg_tile_matrix_set USING (table_name)
           WHERE table_name = ? AND zoom_level = ?`,
        )
        .get(tableName, zoom);
      if (row === undefined) throw new Error(`${tableName} has no tile matrix for zoom ${zoom}`);
      return createSource(path, database, {
        tableName,
        zoom,
        tileWidth: Number(row.tile_width),
        tileHeight: Number(row.tile_height),
        topRow: 0,
        rowStep: 1,
        origin: [Number(row.min_x), Number(row.max_y)],
        pixelSize: [Number(row.pixel_x_size), Number(row.pixel_y_size)],
        crs: selectCrs(path, readGeoPackageCrs(database, Number(row.srs_id)), options),
      });
    }),
  );
}
