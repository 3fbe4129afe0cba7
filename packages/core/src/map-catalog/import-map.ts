import { ENVELOPE_SIGNATURE } from '../formats/mappack/envelope-header.ts';
import { createSignatureCheck } from '../formats/mbtiles/sqlite-file.ts';
import { copyFile } from '../io/copy-file.ts';
import type { ExternalFile } from '../io/file-system.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import { throwIfCancelled, type TaskOptions } from '../io/task.ts';
import type { BaseMap } from '../model/base-map.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import { insertMap } from '../storage/maps.ts';
import { describeMapFile, type MapDescription } from './describe-map-file.ts';
import {
  buildPlainFilePath,
  buildProtectedFilePath,
  deleteMapFiles,
  MAP_DIRECTORY,
  pendingMapIds,
} from './map-files.ts';
import { rethrowAsFailure, splitProgress } from './prepare-map.ts';

type CopiedMap = MapDescription & Pick<BaseMap, 'filePath'>;

/** Stops the copy of a file that starts like neither a protected package nor SQLite. */
function createMapSignatureCheck(): (chunk: Uint8Array) => void {
  const checkSqliteSignature = createSignatureCheck();
  let firstByte: number | undefined;
  return (chunk) => {
    firstByte ??= chunk[0];
    if (firstByte !== ENVELOPE_SIGNATURE.charCodeAt(0)) checkSqliteSignature(chunk);
  };
}

async function copyMap(
  storage: Storage,
  file: ExternalFile,
  mapId: string,
  options: TaskOptions,
): Promise<CopiedMap> {
  const { fileSystem } = storage;
  const { writing, preparing } = splitProgress(options);
  const path = resolveDocumentPath(storage, buildPlainFilePath(mapId));
  await copyFile(fileSystem, file.uri, path, {
    ...writing,
    sizeBytes: file.sizeBytes,
    onChunk: createMapSignatureCheck(),
  }).catch(rethrowAsFailure);

  const description = await describeMapFile(storage, path, file.name, preparing);
  if (!description.isProtected) return { ...description, filePath: buildPlainFilePath(mapId) };
  const filePath = buildProtectedFilePath(mapId);
  await fileSystem.move(path, resolveDocumentPath(storage, filePath));
  return { ...description, filePath };
}

/**
 * Copies and validates a raster MBTiles file or a map package, adds it to the catalog and releases
 * `file`. The content of a protected package is validated when it is unlocked. After a failure the
 * catalog is unchanged and no file remains. The caller warns about low space first.
 */
export async function importMap(
  storage: Storage,
  file: ExternalFile,
  options: TaskOptions = {},
): Promise<BaseMap> {
  const { fileSystem } = storage;
  // MapLibre Native caches open files by path until the process ends, so no path is ever reused.
  const id = storage.crypto.createUuid();
  pendingMapIds.add(id);
  try {
    await requireFreeSpace(fileSystem, file.sizeBytes ?? 0);
    await fileSystem.createDirectory(resolveDocumentPath(storage, MAP_DIRECTORY));
    const copy = await copyMap(storage, file, id, options);
    const map: BaseMap = {
      ...copy,
      id,
      // Measured now, because an added index enlarges the copy.
      sizeBytes: (await fileSystem.getSizeBytes(resolveDocumentPath(storage, copy.filePath))) ?? 0,
      addedAtMs: storage.clock.now(),
    };
    throwIfCancelled(options.signal);
    await insertMap(storage, map);
    return map;
  } catch (error) {
    await deleteMapFiles(storage, buildPlainFilePath(id));
    await deleteMapFiles(storage, buildProtectedFilePath(id));
    throw error;
  } finally {
    pendingMapIds.delete(id);
    // The system evicts its temporary copy eventually, so a failure must not change the outcome.
    await fileSystem.releaseExternalFile(file.uri).catch(() => undefined);
  }
}
