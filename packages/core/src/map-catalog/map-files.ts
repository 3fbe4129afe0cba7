import { MAP_PACKAGE_EXTENSION } from '../formats/mappack/schema.ts';
import type { Platform } from '../io/platform.ts';
import type { BaseMap } from '../model/base-map.ts';
import { createCorruptFileError } from '../model/errors.ts';
import { resolveDocumentPath } from '../storage/context.ts';

/** Relative to the document directory. Each file in it is named `<map id>.<extension>`. */
export const MAP_DIRECTORY = 'maps';

/** The maps that are being imported or protected, and so have a file that no row names yet. */
export const pendingMapIds = new Set<string>();

/** A plain package is an MBTiles file too. */
export function buildPlainFilePath(mapId: string): string {
  return `${MAP_DIRECTORY}/${mapId}.mbtiles`;
}

export function buildProtectedFilePath(mapId: string): string {
  return `${MAP_DIRECTORY}/${mapId}.${MAP_PACKAGE_EXTENSION}`;
}

/** Returns the stored file's absolute path. Throws `corruptFile` when it is missing or cut short. */
export async function requireMapFile(platform: Platform, map: BaseMap): Promise<string> {
  const path = resolveDocumentPath(platform, map.filePath);
  const sizeBytes = await platform.fileSystem.getSizeBytes(path);
  if (sizeBytes === map.sizeBytes) return path;
  throw createCorruptFileError(`${map.filePath} has ${sizeBytes} bytes, expected ${map.sizeBytes}`);
}

/** Deletes a map's file and any sidecar file that SQLite left beside it. */
export async function deleteMapFiles(platform: Platform, filePath: string): Promise<void> {
  for (const suffix of ['', '-journal', '-wal', '-shm']) {
    await platform.fileSystem.delete(resolveDocumentPath(platform, filePath + suffix));
  }
}
