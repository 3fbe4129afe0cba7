import { encryptMapPackage } from '../formats/mappack/envelope.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import { throwIfCancelled, type TaskOptions } from '../io/task.ts';
import { AppError } from '../model/errors.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import { getMap, setMapProtected } from '../storage/maps.ts';
import { deleteMapExports } from './export-map.ts';
import { notifyMapClosing } from './map-closing.ts';
import {
  buildProtectedFilePath,
  deleteMapFiles,
  pendingMapIds,
  requireMapFile,
} from './map-files.ts';

/** The lockout does not slow down guessing on a copy of the file, so length has to. */
export const MIN_PASSWORD_LENGTH = 8;

export function isPasswordLongEnough(password: string): boolean {
  return [...password.normalize('NFKC')].length >= MIN_PASSWORD_LENGTH;
}

/**
 * Replaces a plain map's file with an encrypted one, and leaves the map locked. One commit switches
 * between two complete files, so after an interruption `removeOrphanMapFiles` deletes the other.
 */
export async function protectMap(
  storage: Storage,
  mapId: string,
  password: string,
  options: TaskOptions = {},
): Promise<void> {
  const map = getMap(storage, mapId);
  if (map.isProtected || pendingMapIds.has(mapId)) {
    throw new AppError({ code: 'invalidInput' }, `map ${mapId} is protected or being protected`);
  }
  if (!isPasswordLongEnough(password)) {
    throw new AppError(
      { code: 'invalidInput' },
      `password must have at least ${MIN_PASSWORD_LENGTH} characters`,
    );
  }
  const filePath = buildProtectedFilePath(mapId);
  const destinationPath = resolveDocumentPath(storage, filePath);
  pendingMapIds.add(mapId);
  try {
    const sourcePath = await requireMapFile(storage, map);
    await deleteMapExports(storage, mapId);
    await requireFreeSpace(storage.fileSystem, map.sizeBytes);
    const request = { sourcePath, destinationPath, name: map.name, password };
    const { fileSizeBytes } = await encryptMapPackage(storage, request, options);
    throwIfCancelled(options.signal);
    await setMapProtected(storage, mapId, { filePath, sizeBytes: fileSizeBytes });
  } catch (error) {
    await storage.fileSystem.delete(destinationPath);
    throw error;
  } finally {
    pendingMapIds.delete(mapId);
  }
  await notifyMapClosing(storage, mapId);
  await deleteMapFiles(storage, map.filePath);
}
