import { basename, join } from 'node:path';
import { readEnvelopeHeader } from '@offline-mapper/core/formats/mappack/envelope-header.ts';
import { decryptMapPackage } from '@offline-mapper/core/formats/mappack/envelope.ts';
import {
  readMapPackageInfo,
  type MapPackageInfo,
} from '@offline-mapper/core/formats/mappack/info.ts';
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
    if (info === null) throw new InputError(`${basename(path)} is not a map package.`);
    return { info, database };
  } catch (error) {
    await database.close();
    throw error;
  }
}
