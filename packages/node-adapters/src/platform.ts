import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import { nodeArchiver } from './archiver.ts';
import { nodeCrypto } from './crypto.ts';
import { createNodeFileSystem } from './file-system.ts';
import { nodeSqlite } from './sqlite.ts';

/** Returns a platform whose document and cache directories are created in `rootDirectory`. */
export function createNodePlatform(rootDirectory: string): Platform {
  const documentDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');
  mkdirSync(documentDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    sqlite: nodeSqlite,
    fileSystem: createNodeFileSystem(documentDirectory, cacheDirectory),
    archiver: nodeArchiver,
    crypto: nodeCrypto,
    clock: { now: () => Date.now() },
  };
}
