import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { writeMapPackage } from './map-package.ts';
import { createExternalFile } from './mbtiles.ts';
import { createTemporaryDirectory } from './platform.ts';
import { CHEAP_SCRYPT, createProtectedFile } from './protected-map.ts';

/** Writes a package with the options of `writeMapPackage`, as if the user had picked it. */
export async function createPackageFile(options = {}) {
  const path = join(createTemporaryDirectory(), 'water.mappack');
  return createExternalFile(await writeMapPackage(path, options));
}

export async function createProtectedPackageFile(options = {}) {
  return createProtectedFile((await createPackageFile(options)).uri);
}

/** Makes `platform` derive every key cheaply, whatever cost it is asked for. */
export function reduceScryptCost(platform) {
  const { crypto } = platform;
  platform.crypto = {
    ...crypto,
    deriveScryptKey: (password, salt, sizeBytes) =>
      crypto.deriveScryptKey(password, salt, sizeBytes, CHEAP_SCRYPT),
  };
  return platform;
}

export function listCachedFiles({ fileSystem }) {
  return readdirSync(fileSystem.cacheDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}
