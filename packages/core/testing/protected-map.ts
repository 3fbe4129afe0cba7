import { join } from 'node:path';
import { encryptMapPackage } from '../src/formats/mappack/envelope.ts';
import { createExternalFile } from './mbtiles.ts';
import { createTemporaryDirectory, createTestPlatform } from './platform.ts';

export const PASSWORD = 'correct horse';

/** For tests whose subject is not the key's strength. */
export const CHEAP_SCRYPT = { N: 16, r: 8, p: 1 };

/** Encrypts the file at `sourcePath` with `PASSWORD`, as if the user had picked the result. */
export async function createProtectedFile(sourcePath, overrides = {}) {
  const destinationPath = join(createTemporaryDirectory(), 'Substation.mappack');
  await encryptMapPackage(createTestPlatform(), {
    sourcePath,
    destinationPath,
    name: 'Substation plan',
    password: PASSWORD,
    scrypt: CHEAP_SCRYPT,
    ...overrides,
  });
  return createExternalFile(destinationPath);
}
