import { createCorruptFileError } from '../formats/mbtiles/errors.ts';
import { prepareMbtiles, type Tileset } from '../formats/mbtiles/prepare.ts';
import { createSignatureCheck } from '../formats/mbtiles/sqlite-file.ts';
import { copyFile } from '../io/copy-file.ts';
import type { ExternalFile } from '../io/file-system.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import { throwIfCancelled, type TaskOptions } from '../io/task.ts';
import type { BaseMap } from '../model/base-map.ts';
import { getFailure } from '../model/errors.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import { insertMap } from '../storage/maps.ts';
import { deleteMapFiles, importingMapIds, MAP_DIRECTORY } from './map-files.ts';
import { chooseMapName } from './map-name.ts';

/** Progress up to this fraction is the copy; the rest is validation. */
export const COPY_PROGRESS_FRACTION = 0.7;

async function copyTileset(
  storage: Storage,
  file: ExternalFile,
  path: string,
  { signal, onProgress }: TaskOptions,
): Promise<Tileset> {
  try {
    const sizeBytes = await copyFile(storage.fileSystem, file.uri, path, {
      signal,
      sizeBytes: file.sizeBytes,
      onChunk: createSignatureCheck(),
      onProgress: (fraction) => onProgress?.(fraction * COPY_PROGRESS_FRACTION),
    });
    return await prepareMbtiles(
      storage.sqlite,
      { path, sizeBytes },
      {
        signal,
        onProgress: (fraction) =>
          onProgress?.(COPY_PROGRESS_FRACTION + fraction * (1 - COPY_PROGRESS_FRACTION)),
      },
    );
  } catch (error) {
    if (getFailure(error)) throw error;
    throw createCorruptFileError(`${file.name} is not readable as MBTiles`, { cause: error });
  }
}

/**
 * Copies and validates a raster MBTiles file, adds it to the catalog and releases `file`. After a
 * failure the catalog is unchanged and no file remains. The caller warns about low space first.
 */
export async function importMap(
  storage: Storage,
  file: ExternalFile,
  options: TaskOptions = {},
): Promise<BaseMap> {
  const { fileSystem } = storage;
  const id = storage.crypto.createUuid();
  // MapLibre Native caches open files by path until the process ends, so no path is ever reused.
  const filePath = `${MAP_DIRECTORY}/${id}.mbtiles`;
  const path = resolveDocumentPath(storage, filePath);
  importingMapIds.add(id);
  try {
    await requireFreeSpace(fileSystem, file.sizeBytes ?? 0);
    await fileSystem.createDirectory(resolveDocumentPath(storage, MAP_DIRECTORY));
    const { declaredName, ...tileset } = await copyTileset(storage, file, path, options);
    const map: BaseMap = {
      ...tileset,
      id,
      name: chooseMapName(declaredName, file.name),
      format: 'mbtiles',
      hasTiles: true,
      isProtected: false,
      isLocked: false,
      unlockedFile: null,
      filePath,
      // Measured now, because an added index enlarges the copy.
      sizeBytes: (await fileSystem.getSizeBytes(path)) ?? 0,
      addedAtMs: storage.clock.now(),
    };
    throwIfCancelled(options.signal);
    await insertMap(storage, map);
    return map;
  } catch (error) {
    await deleteMapFiles(storage, filePath);
    throw error;
  } finally {
    importingMapIds.delete(id);
    // The system evicts its temporary copy eventually, so a failure must not change the outcome.
    await fileSystem.releaseExternalFile(file.uri).catch(() => undefined);
  }
}
