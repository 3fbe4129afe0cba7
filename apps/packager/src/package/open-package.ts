import { basename, join } from 'node:path';
import { readEnvelopeHeader } from '@offline-mapper/core/formats/mappack/envelope-header.ts';
import { decryptMapPackage } from '@offline-mapper/core/formats/mappack/envelope.ts';
import {
  readMapPackageInfo,
  type MapPackageInfo,
} from '@offline-mapper/core/formats/mappack/info.ts';
import { calculateMapBounds } from '@offline-mapper/core/formats/mbtiles/extent.ts';
import { readMetadata } from '@offline-mapper/core/formats/mbtiles/metadata.ts';
import { scanTiles } from '@offline-mapper/core/formats/mbtiles/tile-scan.ts';
import type { SqlExecutor } from '@offline-mapper/core/io/sqlite.ts';
import type { TaskOptions } from '@offline-mapper/core/io/task.ts';
import { createDatabase, type Database } from '@offline-mapper/core/storage/database.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { InputError } from '../errors.ts';

export interface OpenRequest {
  path: string;
  /** Null for a package that is not protected. */
  password: string | null;
  /** Receives the decrypted file. The caller deletes it after closing the database. */
  temporaryDirectory: string;
}

export interface OpenPackage {
  info: MapPackageInfo;
  database: Database;
}

/** Returns null for a file that is not a protected package. */
export async function readProtectedName(
  path: string,
  temporaryDirectory: string,
): Promise<string | null> {
  const { fileSystem } = createNodePlatform(temporaryDirectory);
  return (await readEnvelopeHeader(fileSystem, path))?.name ?? null;
}

/** Describes MBTiles as the app's catalog does. Expects the tile index that the app's import adds. */
async function readMbtilesInfo(sql: SqlExecutor, { signal }: TaskOptions): Promise<MapPackageInfo> {
  const { name, bounds, attribution } = await readMetadata(sql);
  const { levels } = await scanTiles(sql, { signal });
  const zooms = levels.map(({ zoom }) => zoom);
  return {
    name: name ?? '',
    bounds: calculateMapBounds(levels, bounds),
    attribution,
    minZoom: Math.min(...zooms),
    maxZoom: Math.max(...zooms),
    tileCount: levels.reduce((sum, { tileCount }) => sum + tileCount, 0),
    layers: [],
  };
}

/** A protected file holds a package, or MBTiles that were protected on a phone. */
export async function openPackage(
  { path, password, temporaryDirectory }: OpenRequest,
  options: TaskOptions,
): Promise<OpenPackage> {
  const platform = createNodePlatform(temporaryDirectory);
  const plainPath = password === null ? path : join(temporaryDirectory, 'decrypted.mappack');
  if (password !== null) {
    const request = { sourcePath: path, destinationPath: plainPath, password };
    await decryptMapPackage(platform, request, options);
  }
  const database = createDatabase(await platform.sqlite.open(plainPath));
  try {
    const info = await database.read(readMapPackageInfo);
    if (info !== null) return { info, database };
    if (password === null) throw new InputError(`${basename(path)} is not a map package.`);
    return { info: await database.read((sql) => readMbtilesInfo(sql, options)), database };
  } catch (error) {
    await database.close();
    throw error;
  }
}
