import { FILE_FORMATS, type FileFormat } from '../formats/file-format.ts';
import { toFileStem } from '../formats/names.ts';
import type { TableDataset } from '../formats/tables.ts';
import { isArchiveFormat, writeTables } from '../formats/write-dataset.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import type { Platform } from '../io/platform.ts';
import type { TaskOptions } from '../io/task.ts';

/** An app that received a file can read it after the share sheet closed, as a mail upload does. */
const MAX_EXPORT_AGE_MS = 60 * 60 * 1000;

export interface ExportedFile {
  path: string;
  mime: string;
  sizeBytes: number;
}

/** Android's share provider exposes only the cache. */
export function getExportsDirectory({ fileSystem }: Platform): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Returns a new directory's path. Its name starts with the time, which `removeOldExports` reads. */
export function buildExportDirectory(platform: Platform): string {
  return `${getExportsDirectory(platform)}/${platform.clock.now()}-${platform.crypto.createUuid()}`;
}

/** Deletes the exports that are over an hour old, complete or not. */
export async function removeOldExports(platform: Platform): Promise<void> {
  const { fileSystem, clock } = platform;
  const directory = getExportsDirectory(platform);
  for (const name of await fileSystem.listDirectory(directory)) {
    const ageMs = Math.abs(clock.now() - Number.parseInt(name, 10));
    if (!(ageMs < MAX_EXPORT_AGE_MS)) await fileSystem.delete(`${directory}/${name}`);
  }
}

/** Writes the dataset to a file with its name, in a directory of its own. */
export async function exportTables(
  platform: Platform,
  dataset: TableDataset,
  format: FileFormat,
  options: TaskOptions = {},
): Promise<ExportedFile> {
  const { fileSystem } = platform;
  const { extension, mime } = FILE_FORMATS[format];
  // An archive is created from temporary copies of its entries.
  const copyCount = isArchiveFormat(format) ? 2 : 1;
  await requireFreeSpace(fileSystem, copyCount * dataset.attachmentSizeBytes);
  const directory = buildExportDirectory(platform);
  const path = `${directory}/${toFileStem(dataset.name, 'Export')}.${extension}`;
  try {
    await writeTables(platform, dataset, { format, path }, options);
  } catch (error) {
    await fileSystem.delete(directory);
    throw error;
  }
  return { path, mime, sizeBytes: (await fileSystem.getSizeBytes(path)) ?? 0 };
}
