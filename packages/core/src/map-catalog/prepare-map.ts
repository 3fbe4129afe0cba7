import { readMapPackageInfo, type MapPackageInfo } from '../formats/mappack/info.ts';
import { CONNECTION_PRAGMAS, prepareMbtiles } from '../formats/mbtiles/prepare.ts';
import { checkIntegrity, checkViews } from '../formats/mbtiles/sqlite-file.ts';
import type { Platform } from '../io/platform.ts';
import type { SqliteDriver } from '../io/sqlite.ts';
import { toSubtask, type TaskOptions } from '../io/task.ts';
import type { BaseMap, MapContent } from '../model/base-map.ts';
import { getFailure, createCorruptFileError } from '../model/errors.ts';

/** Progress up to this fraction is copying or decrypting the file; the rest is validation. */
const WRITE_PROGRESS_FRACTION = 0.7;

/** Vector layers draw at every zoom, so these only limit how far a fitted view zooms in. */
const NO_TILES = { hasTiles: false, minZoom: 0, maxZoom: 18, tileSize: 256 };

export interface PreparedMap {
  format: BaseMap['format'];
  declaredName: string | null;
  content: MapContent;
}

/** Divides the progress of one task between writing a map's file and `prepareMapFile`. */
export function splitProgress(options: TaskOptions): Record<'writing' | 'preparing', TaskOptions> {
  return {
    writing: toSubtask(options, 0, WRITE_PROGRESS_FRACTION),
    preparing: toSubtask(options, WRITE_PROGRESS_FRACTION, 1),
  };
}

/** Passes on a failure that has words of its own, and reports any other as `corruptFile`. */
export function rethrowAsFailure(error: unknown): never {
  if (getFailure(error)) throw error;
  throw createCorruptFileError('file is not readable as a map', { cause: error });
}

async function readPackage(
  sqlite: SqliteDriver,
  file: { path: string; sizeBytes: number },
): Promise<MapPackageInfo | null> {
  const connection = await sqlite.open(file.path);
  try {
    // A package without tiles skips `prepareMbtiles`, but must leave WAL mode and be sound too.
    await connection.execute(CONNECTION_PRAGMAS);
    await checkViews(connection, file.sizeBytes);
    const info = await readMapPackageInfo(connection);
    if (info?.tileCount === 0) await checkIntegrity(connection, file.sizeBytes);
    return info;
  } finally {
    await connection.close();
  }
}

/** Validates the app's own copy of an MBTiles file or a plain package, so MapLibre may open it. */
export async function prepareMapFile(
  { sqlite, fileSystem }: Platform,
  path: string,
  options: TaskOptions,
): Promise<PreparedMap> {
  const file = { path, sizeBytes: (await fileSystem.getSizeBytes(path)) ?? 0 };
  const info = await readPackage(sqlite, file).catch(rethrowAsFailure);
  if (info?.tileCount === 0) {
    const { name, bounds, attribution } = info;
    options.onProgress?.(1);
    return {
      format: 'packaged',
      declaredName: name,
      content: { ...NO_TILES, bounds, attribution },
    };
  }
  const { declaredName, ...tileset } = await prepareMbtiles(sqlite, file, options).catch(
    rethrowAsFailure,
  );
  return {
    format: info ? 'packaged' : 'mbtiles',
    declaredName,
    content: { ...tileset, hasTiles: true },
  };
}
