import { copyAttachment, type CreateThumbnail } from '../collection/store-attachment.ts';
import type { DataAttachment } from '../formats/dataset.ts';
import { writeChunks } from '../io/file-chunks.ts';
import {
  getAttachmentKind,
  listAttachmentPaths,
  type AttachmentContent,
} from '../model/attachment.ts';
import type { Storage } from '../storage/context.ts';
import { closeImportFile, createScratchDirectory } from './import-file.ts';

export interface AttachmentImport {
  storage: Storage;
  createThumbnail: CreateThumbnail | undefined;
  /** Receives the relative path of each stored file, for deletion if the import fails. */
  storedPaths: string[];
}

/** Copies an attachment out of a file into the app's storage, without a row. */
export async function storeDataAttachment(
  { storage, createThumbnail, storedPaths }: AttachmentImport,
  attachment: DataAttachment,
  kind = getAttachmentKind(attachment.mime),
): Promise<AttachmentContent> {
  const { name, mime, sizeBytes } = attachment;
  const scratch = await createScratchDirectory(storage);
  try {
    const uri = `${scratch.directory}/attachment`;
    await writeChunks(storage.fileSystem, uri, attachment.readBytes());
    const source = { uri, name, mime, sizeBytes, kind };
    const content = await copyAttachment(storage, source, { createThumbnail });
    storedPaths.push(...listAttachmentPaths(content));
    return content;
  } finally {
    await closeImportFile(storage, scratch);
  }
}
