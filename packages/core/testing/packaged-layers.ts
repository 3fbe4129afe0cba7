import { join } from 'node:path';
import { importMap } from '../src/map-catalog/import-map.ts';
import { unlockMap } from '../src/map-catalog/unlock-map.ts';
import { writeMapPackage } from './map-package.ts';
import { createExternalFile } from './mbtiles.ts';
import { createTemporaryDirectory } from './platform.ts';
import { createProtectedFile, PASSWORD } from './protected-map.ts';

/** Imports a package with the options of `writeMapPackage`. A protected one is then unlocked. */
export async function importTestPackage(storage, { isProtected = false, ...options } = {}) {
  const path = await writeMapPackage(join(createTemporaryDirectory(), 'map.mappack'), options);
  const file = isProtected ? await createProtectedFile(path) : createExternalFile(path);
  const { id } = await importMap(storage, file);
  if (isProtected) await unlockMap(storage, id, PASSWORD);
  return id;
}
