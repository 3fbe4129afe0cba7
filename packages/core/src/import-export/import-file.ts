import { readDataset, type ReadResult } from '../formats/read-dataset.ts';
import { assertWithinLimit } from '../formats/reading/limits.ts';
import type { ReadAnswers } from '../formats/reading/questions.ts';
import { copyFile } from '../io/copy-file.ts';
import type { ExternalFile } from '../io/file-system.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import type { Platform } from '../io/platform.ts';
import type { TaskOptions } from '../io/task.ts';

/** The app's copy of a picked file. It exists until `closeImportFile`. */
export interface ImportFile {
  id: string;
  /** As the user knows it. */
  name: string;
  sizeBytes: number;
}

/** The files that this process has open, which launch cleanup must keep. */
const openFileIds = new Set<string>();

function getImportsDirectory({ fileSystem }: Platform): string {
  return `${fileSystem.cacheDirectory}/imports`;
}

export function getImportFilePath(platform: Platform, { id }: ImportFile): string {
  return `${getImportsDirectory(platform)}/${id}/input`;
}

/** Creates a directory in the cache, which `closeImportFile` deletes. */
export async function createScratchDirectory(
  platform: Platform,
): Promise<{ id: string; directory: string }> {
  const id = platform.crypto.createUuid();
  const directory = `${getImportsDirectory(platform)}/${id}`;
  openFileIds.add(id);
  await platform.fileSystem.createDirectory(directory);
  return { id, directory };
}

/** Deletes the copy and everything that was read from it. Never rejects: launch cleanup retries. */
export async function closeImportFile(
  platform: Platform,
  { id }: Pick<ImportFile, 'id'>,
): Promise<void> {
  openFileIds.delete(id);
  await platform.fileSystem.delete(`${getImportsDirectory(platform)}/${id}`).catch(() => undefined);
}

/** Copies `file` to the cache, since readers seek and a picked file may be a pipe, and releases it. */
export async function openImportFile(
  platform: Platform,
  file: ExternalFile,
  options: TaskOptions = {},
): Promise<ImportFile> {
  const { fileSystem } = platform;
  const { id, directory } = await createScratchDirectory(platform);
  let copiedBytes = 0;
  try {
    assertWithinLimit('fileSizeBytes', file.sizeBytes ?? 0);
    await requireFreeSpace(fileSystem, file.sizeBytes ?? 0);
    const sizeBytes = await copyFile(fileSystem, file.uri, `${directory}/input`, {
      ...options,
      sizeBytes: file.sizeBytes,
      onChunk: (bytes) => assertWithinLimit('fileSizeBytes', (copiedBytes += bytes.length)),
    });
    return { id, name: file.name, sizeBytes };
  } catch (error) {
    await closeImportFile(platform, { id });
    throw error;
  } finally {
    // The system evicts its temporary copy eventually, so a failure must not change the outcome.
    await fileSystem.releaseExternalFile(file.uri).catch(() => undefined);
  }
}

/**
 * Reads the whole file without changing any project. The result is either one question, to be
 * answered in the next call together with the earlier answers, or the dataset to preview and import.
 */
export async function inspectImportFile(
  platform: Platform,
  file: ImportFile,
  answers: ReadAnswers = {},
  options: TaskOptions = {},
): Promise<ReadResult> {
  const directory = `${getImportsDirectory(platform)}/${file.id}`;
  const spoolPath = `${directory}/${platform.crypto.createUuid()}.sqlite`;
  const request = {
    path: getImportFilePath(platform, file),
    fileName: file.name,
    spoolPath,
    answers,
  };
  const result = await readDataset(platform, request, options);
  if (result.kind === 'question') await platform.fileSystem.delete(spoolPath);
  return result;
}

export async function removeUnusedImportFiles(platform: Platform): Promise<void> {
  for (const id of await platform.fileSystem.listDirectory(getImportsDirectory(platform))) {
    if (!openFileIds.has(id)) await closeImportFile(platform, { id });
  }
}
