import type { Storage } from '../storage/context.ts';
import { deleteMapRow, getMap } from '../storage/maps.ts';
import { deleteMapExports } from './export-map.ts';
import { notifyMapClosing } from './map-closing.ts';
import { deleteMapFiles } from './map-files.ts';

/** Removes the map and every copy of its file. Throws `mapInUse` while projects use it. */
export async function deleteMap(storage: Storage, mapId: string): Promise<void> {
  const { filePath, unlockedFile } = getMap(storage, mapId);
  // The row goes first: an interruption then leaves an orphan file, never a map without a file.
  await deleteMapRow(storage, mapId);
  await notifyMapClosing(storage, mapId);
  if (unlockedFile) await storage.fileSystem.delete(unlockedFile.directory);
  await deleteMapFiles(storage, filePath);
  await deleteMapExports(storage, mapId);
}
