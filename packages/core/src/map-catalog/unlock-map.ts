import { decryptMapPackage } from '../formats/mappack/envelope.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import { throwIfCancelled, type TaskOptions } from '../io/task.ts';
import { LOCKED_STATE } from '../model/base-map.ts';
import { getFailure } from '../model/errors.ts';
import type { Storage } from '../storage/context.ts';
import { listEntities } from '../storage/entity-store.ts';
import { getMap, updateMapEntity } from '../storage/maps.ts';
import { notifyMapClosing } from './map-closing.ts';
import { requireMapFile } from './map-files.ts';
import { beginAttempt, failAttempt, resetAttempts } from './password-attempts.ts';
import { prepareMapFile, splitProgress } from './prepare-map.ts';

function getUnlockedDirectory({ fileSystem }: Storage): string {
  return `${fileSystem.cacheDirectory}/unlocked-maps`;
}

/**
 * Decrypts a locked map into the cache and validates its content. Progress starts once the password
 * is accepted. Throws `wrongPassword`, `tooManyAttempts`, `insufficientSpace` or an import's
 * failures, and then leaves no decrypted file.
 */
export async function unlockMap(
  storage: Storage,
  mapId: string,
  password: string,
  options: TaskOptions = {},
): Promise<void> {
  const { fileSystem } = storage;
  const map = getMap(storage, mapId);
  if (!map.isLocked) return;
  const sourcePath = await requireMapFile(storage, map);
  await requireFreeSpace(fileSystem, map.sizeBytes);
  await beginAttempt(storage, mapId);

  // MapLibre Native caches open files by path until the process ends, so no path is ever reused.
  const directory = `${getUnlockedDirectory(storage)}/${storage.crypto.createUuid()}`;
  const path = `${directory}/map.mbtiles`;
  const { writing, preparing } = splitProgress(options);
  try {
    await fileSystem.createDirectory(directory);
    await decryptMapPackage(
      storage,
      { sourcePath, destinationPath: path, password },
      { ...writing, onPasswordVerified: () => resetAttempts(storage, mapId) },
    );
    const { content } = await prepareMapFile(storage, path, preparing);
    const sizeBytes = (await fileSystem.getSizeBytes(path)) ?? 0;
    throwIfCancelled(options.signal);
    const unlockedFile = { directory, path, sizeBytes };
    updateMapEntity(storage, mapId, { ...content, isLocked: false, unlockedFile });
  } catch (error) {
    await fileSystem.delete(directory);
    if (getFailure(error)?.code === 'wrongPassword') await failAttempt(storage, mapId);
    throw error;
  }
}

/** Forgets an unlocked map's content and deletes its decrypted file. Other maps stay as they are. */
export async function lockMap(storage: Storage, mapId: string): Promise<void> {
  const { unlockedFile } = getMap(storage, mapId);
  if (unlockedFile === null) return;
  updateMapEntity(storage, mapId, LOCKED_STATE);
  await notifyMapClosing(storage, mapId);
  await storage.fileSystem.delete(unlockedFile.directory);
}

/**
 * Deletes every decrypted file, including those of earlier processes. Maps can be unlocked at a
 * launch, because on Android a recording keeps the process alive without its UI.
 */
export async function lockAllMaps(storage: Storage): Promise<void> {
  for (const { id } of listEntities(storage.store, 'maps')) await lockMap(storage, id);
  await storage.fileSystem.delete(getUnlockedDirectory(storage));
}
