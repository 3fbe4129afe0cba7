import {
  buildExportDirectory,
  removeOldExports,
  type ExportedFile,
} from '../import-export/export-file.ts';
import type { ArchiveFile } from '../io/archiver.ts';
import { copyFile } from '../io/copy-file.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import type { Platform } from '../io/platform.ts';
import { resolveDocumentPath } from '../storage/context.ts';
import { DATABASE_FILE_NAMES, sumSizeBytes } from '../storage/database-file.ts';
import { listQuarantinedPaths, QUARANTINE_DIRECTORY } from '../storage/database-replacement.ts';

const ARCHIVE_NAME = 'Offline Mapper damaged data.zip';

/** Zips the files to where other apps can read them. `removeOldExports` deletes the archive. */
async function exportArchive(
  platform: Platform,
  requiredBytes: number,
  collectFiles: (temporaryDirectory: string) => Promise<ArchiveFile[]>,
): Promise<ExportedFile> {
  const { fileSystem, archiver } = platform;
  await removeOldExports(platform);
  await requireFreeSpace(fileSystem, requiredBytes);
  const directory = buildExportDirectory(platform);
  const temporaryDirectory = `${directory}/files`;
  const path = `${directory}/${ARCHIVE_NAME}`;
  try {
    await fileSystem.createDirectory(temporaryDirectory);
    await archiver.createZip(await collectFiles(temporaryDirectory), path, { isCompressed: true });
    await fileSystem.delete(temporaryDirectory);
  } catch (error) {
    await fileSystem.delete(directory);
    throw error;
  }
  return { path, mime: 'application/zip', sizeBytes: (await fileSystem.getSizeBytes(path)) ?? 0 };
}

/** Exports the current database byte for byte, with the log that holds its latest commits. */
export async function exportDatabaseFiles(platform: Platform): Promise<ExportedFile> {
  const requiredBytes = 2 * (await sumSizeBytes(platform, DATABASE_FILE_NAMES));
  return exportArchive(platform, requiredBytes, async (directory) => {
    const files: ArchiveFile[] = [];
    for (const name of DATABASE_FILE_NAMES) {
      const path = resolveDocumentPath(platform, name);
      if ((await platform.fileSystem.getSizeBytes(path)) === null) continue;
      await copyFile(platform.fileSystem, path, `${directory}/${name}`);
      files.push({ directory, name });
    }
    return files;
  });
}

/** Exports the databases that were replaced, and the attachments that only they refer to. */
export async function exportQuarantine(platform: Platform): Promise<ExportedFile> {
  const paths = await listQuarantinedPaths(platform);
  const directory = resolveDocumentPath(platform, QUARANTINE_DIRECTORY);
  return exportArchive(platform, await sumSizeBytes(platform, paths), async () =>
    paths.map((path) => ({ directory, name: path.slice(QUARANTINE_DIRECTORY.length + 1) })),
  );
}
