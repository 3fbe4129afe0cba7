import { quoteIdentifier } from '@offline-mapper/core/io/sqlite.ts';
import sharp from 'sharp';
import { withDatabase } from '../../sqlite-file.ts';
import { drawSamples, RGBA_COLORS } from './colors.ts';
import { getBlockRange, type Patch, type PixelWindow } from './patch.ts';
import type { TileTableRaster } from './raster.ts';

export function drawTileTable(
  raster: TileTableRaster,
  window: PixelWindow,
  patch: Patch,
): Promise<void> {
  const { tileWidth: width, tileHeight: height, firstColumn, firstRow, rowStep } = raster;
  const range = getBlockRange(window, width, height);
  const rows = [range.top, range.top + range.height - 1].map((row) => firstRow + row * rowStep);
  return withDatabase(raster.path, async (database) => {
    // One query for each column, so that SQLite can use all three parts of the tile index.
    const selectColumn = database.prepare(
      `SELECT tile_row, tile_data FROM ${quoteIdentifier(raster.tableName)}
       WHERE zoom_level = ? AND tile_column = ? AND tile_row BETWEEN ? AND ?
         AND length(tile_data) > 0`,
    );
    for (let column = range.left; column < range.left + range.width; column++) {
      const key = [raster.zoom, firstColumn + column, Math.min(...rows), Math.max(...rows)];
      for (const tile of selectColumn.all(...key)) {
        const values = await sharp(tile.tile_data as Uint8Array, { failOn: 'error' })
          .resize(width, height, { fit: 'fill' })
          .ensureAlpha()
          .raw()
          .toBuffer();
        const top = (Number(tile.tile_row) - firstRow) * rowStep * height;
        const samples = { left: column * width, top, width, height, values, bandCount: 4 };
        drawSamples(samples, RGBA_COLORS, window, patch);
      }
    }
  });
}
