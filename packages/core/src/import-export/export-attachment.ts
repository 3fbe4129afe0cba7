import { toFileStem } from '../formats/names.ts';
import { copyFile } from '../io/copy-file.ts';
import type { Platform } from '../io/platform.ts';
import type { TaskOptions } from '../io/task.ts';
import type { AttachmentContent } from '../model/attachment.ts';
import { resolveDocumentPath } from '../storage/context.ts';
import { buildExportDirectory, type ExportedFile } from './export-file.ts';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

/** Shortens and cleans only the stem, since other apps recognize a format by its extension. */
function toFileName(name: string): string {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  return toFileStem(name.replace(EXTENSION_PATTERN, ''), 'Attachment') + extension;
}

/**
 * Copies an attachment, under its original name, to where other apps can read it.
 * `removeOldExports` deletes the copy.
 */
export async function exportAttachment(
  platform: Platform,
  { name, filePath, mime, sizeBytes }: AttachmentContent,
  options: TaskOptions = {},
): Promise<ExportedFile> {
  const { fileSystem } = platform;
  const directory = buildExportDirectory(platform);
  const path = `${directory}/${toFileName(name)}`;
  await fileSystem.createDirectory(directory);
  await copyFile(fileSystem, resolveDocumentPath(platform, filePath), path, {
    ...options,
    sizeBytes,
  });
  return { path, mime, sizeBytes };
}
