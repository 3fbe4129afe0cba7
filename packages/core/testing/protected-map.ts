// Free of Jest globals, because the Playwright tests import it too.
import { dirname, join } from 'node:path';
import { nodeCrypto } from '@offline-mapper/node-adapters/crypto.ts';
import { createNodeFileSystem } from '@offline-mapper/node-adapters/file-system.ts';
import { encryptMapPackage } from '../src/formats/mappack/envelope.ts';
import { createExternalFile } from './mbtiles.ts';

export const PASSWORD = 'correct horse';

/** For tests whose subject is not the key's strength. */
export const CHEAP_SCRYPT = { N: 16, r: 8, p: 1 };

/** Encrypts a file with `PASSWORD` into its own directory, as if the user had picked the result. */
export async function createProtectedFile(sourcePath, overrides = {}) {
  const directory = dirname(sourcePath);
  const destinationPath = join(directory, 'Substation.mappack');
  await encryptMapPackage(
    { crypto: nodeCrypto, fileSystem: createNodeFileSystem(directory, directory) },
    {
      sourcePath,
      destinationPath,
      name: 'Substation plan',
      password: PASSWORD,
      scrypt: CHEAP_SCRYPT,
      ...overrides,
    },
  );
  return createExternalFile(destinationPath);
}
