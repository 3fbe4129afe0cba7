import { describeMapFile } from '../map-catalog/describe-map-file.ts';
import {
  buildPlainFilePath,
  buildProtectedFilePath,
  MAP_DIRECTORY,
} from '../map-catalog/map-files.ts';
import { isStorageFailure } from '../model/errors.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import { listDocumentPaths, sumSizeBytes } from '../storage/database-file.ts';
import { listEntities } from '../storage/entity-store.ts';
import { deleteMapRow, insertMap, reassignProjects, setMapProtected } from '../storage/maps.ts';

/** Stands in for the imported file's name, which only the damaged database knows. */
const FALLBACK_NAME = 'Recovered map';

/** Returns each map's file by id. An interrupted protection leaves two, and the encrypted one wins. */
async function findMapFiles(storage: Storage): Promise<Map<string, string>> {
  const paths = await listDocumentPaths(storage, MAP_DIRECTORY);
  const pathsById = new Map<string, string>();
  for (const path of paths) {
    const id = path.slice(MAP_DIRECTORY.length + 1, path.indexOf('.'));
    const filePath = [buildProtectedFilePath(id), buildPlainFilePath(id)].find((candidate) =>
      paths.includes(candidate),
    );
    if (filePath !== undefined) pathsById.set(id, filePath);
  }
  return pathsById;
}

async function addToCatalog(storage: Storage, id: string, filePath: string): Promise<void> {
  const path = resolveDocumentPath(storage, filePath);
  const description = await describeMapFile(storage, path, FALLBACK_NAME).catch(
    (error: unknown) => {
      if (isStorageFailure(error)) throw error;
      // An import that never passed validation left this file, and launch cleanup deletes it.
      return null;
    },
  );
  if (description === null) return;
  const sizeBytes = await sumSizeBytes(storage, [filePath]);
  await insertMap(storage, {
    ...description,
    id,
    filePath,
    sizeBytes,
    addedAtMs: storage.clock.now(),
  });
}

/** Makes a snapshot's catalog match the maps that were deleted, protected or imported since. */
export async function reconcileMaps(storage: Storage): Promise<void> {
  const pathsById = await findMapFiles(storage);
  for (const map of listEntities(storage.store, 'maps')) {
    const filePath = pathsById.get(map.id);
    pathsById.delete(map.id);
    if (filePath === map.filePath) continue;
    if (filePath === buildProtectedFilePath(map.id)) {
      const sizeBytes = await sumSizeBytes(storage, [filePath]);
      await setMapProtected(storage, map.id, { filePath, sizeBytes });
    } else {
      await reassignProjects(storage, map.id, null);
      await deleteMapRow(storage, map.id);
    }
  }
  for (const [id, filePath] of pathsById) await addToCatalog(storage, id, filePath);
}
