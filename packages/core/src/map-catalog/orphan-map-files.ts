import { resolveDocumentPath, type Storage } from '../storage/context.ts';
import { pendingMapIds, MAP_DIRECTORY } from './map-files.ts';

interface FilePathRow {
  file_path: string;
}

/** Deletes the files of interrupted imports, protections and deletions, but not of running ones. */
export async function removeOrphanMapFiles(storage: Storage): Promise<void> {
  const { fileSystem } = storage;
  const fileNames = await fileSystem.listDirectory(resolveDocumentPath(storage, MAP_DIRECTORY));
  // Filtered before the rows are read, so an import that finishes in between is seen in one of them.
  const filePaths = fileNames
    .filter((fileName) => ![...pendingMapIds].some((id) => fileName.startsWith(id)))
    .map((fileName) => `${MAP_DIRECTORY}/${fileName}`);
  const rows = await storage.database.read((sql) =>
    sql.query<FilePathRow>('SELECT file_path FROM maps'),
  );
  const catalogPaths = new Set(rows.map((row) => row.file_path));
  for (const filePath of filePaths) {
    if (!catalogPaths.has(filePath))
      await fileSystem.delete(resolveDocumentPath(storage, filePath));
  }
}
