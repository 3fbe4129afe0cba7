import { copyFile } from '../io/copy-file.ts';
import type { ExternalFile, FileSystem } from '../io/file-system.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../io/task.ts';
import {
  ATTACHMENT_DIRECTORY,
  buildAttachmentPath,
  buildThumbnailPath,
  downsampleLevels,
  MAX_ATTACHMENT_SIZE_BYTES,
  type AttachmentContent,
  type AttachmentKind,
  type AttachmentSource,
} from '../model/attachment.ts';
import { AppError, isStorageFailure } from '../model/errors.ts';
import { deleteFiles } from '../storage/attachment-files.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';

const READ_SIZE_BYTES = 4 * 1024 * 1024;

const THUMBNAIL_WIDTH_PX = 400;

/** Writes a small JPEG of the photo or video. Both paths are absolute. */
export type CreateThumbnail = (request: {
  kind: 'photo' | 'video';
  sourcePath: string;
  outputPath: string;
  widthPx: number;
}) => Promise<void>;

export interface AttachmentOptions extends TaskOptions {
  createThumbnail?: CreateThumbnail;
}

function assertSizeAllowed(sizeBytes: number): void {
  if (sizeBytes <= MAX_ATTACHMENT_SIZE_BYTES) return;
  throw new AppError(
    { code: 'attachmentTooLarge', sizeBytes },
    `sizeBytes must be at most ${MAX_ATTACHMENT_SIZE_BYTES}, received ${sizeBytes}`,
  );
}

/** Reads to the end, because a picked file may be a pipe. */
async function measureSizeBytes(
  fileSystem: FileSystem,
  uri: string,
  signal: AbortSignal | undefined,
): Promise<number> {
  const reader = await fileSystem.openReader(uri);
  try {
    let sizeBytes = 0;
    for (;;) {
      throwIfCancelled(signal);
      const { length } = await reader.read(READ_SIZE_BYTES);
      if (length === 0) return sizeBytes;
      sizeBytes += length;
      await yieldToEventLoop();
    }
  } finally {
    await reader.close();
  }
}

async function copyWithHash(
  storage: Storage,
  file: ExternalFile,
  filePath: string,
  { signal, onProgress }: TaskOptions,
): Promise<{ sizeBytes: number; sha256: string }> {
  const { fileSystem } = storage;
  const requiredBytes = file.sizeBytes ?? (await measureSizeBytes(fileSystem, file.uri, signal));
  assertSizeAllowed(requiredBytes);
  await requireFreeSpace(fileSystem, requiredBytes);
  await fileSystem.createDirectory(resolveDocumentPath(storage, ATTACHMENT_DIRECTORY));
  const hash = storage.crypto.createSha256();
  let copiedBytes = 0;
  const sizeBytes = await copyFile(fileSystem, file.uri, resolveDocumentPath(storage, filePath), {
    signal,
    onProgress,
    sizeBytes: requiredBytes,
    onChunk(bytes) {
      // A provider can report less than it delivers.
      copiedBytes += bytes.length;
      assertSizeAllowed(copiedBytes);
      hash.update(bytes);
    },
  });
  return { sizeBytes, sha256: hash.digest() };
}

/** Returns the thumbnail's path, or null when it fails: lists then show the kind's icon. */
async function storeThumbnail(
  storage: Storage,
  { id, kind, filePath }: { id: string; kind: AttachmentKind; filePath: string },
  createThumbnail: CreateThumbnail | undefined,
): Promise<string | null> {
  if (createThumbnail === undefined || (kind !== 'photo' && kind !== 'video')) return null;
  const thumbnailPath = buildThumbnailPath(id);
  try {
    await createThumbnail({
      kind,
      sourcePath: resolveDocumentPath(storage, filePath),
      outputPath: resolveDocumentPath(storage, thumbnailPath),
      widthPx: THUMBNAIL_WIDTH_PX,
    });
    return thumbnailPath;
  } catch {
    await deleteFiles(storage, [thumbnailPath]);
    return null;
  }
}

/** Copies the file into the app's storage, without a row and without releasing the source. */
export async function copyAttachment(
  storage: Storage,
  { kind, durationS, levels, ...file }: AttachmentSource,
  options: AttachmentOptions,
): Promise<AttachmentContent> {
  const id = storage.crypto.createUuid();
  const filePath = buildAttachmentPath(id, file.name);
  const { sizeBytes, sha256 } = await copyWithHash(storage, file, filePath, options);
  return {
    id,
    kind,
    name: file.name,
    filePath,
    mime: file.mime ?? 'application/octet-stream',
    sizeBytes,
    durationS: durationS ?? null,
    sha256,
    thumbnailPath: await storeThumbnail(storage, { id, kind, filePath }, options.createThumbnail),
    levels: levels === undefined ? null : downsampleLevels(levels),
  };
}

/** Never rejects: the system evicts a temporary copy that stays. */
export function releaseSource({ fileSystem }: Storage, { uri }: AttachmentSource): Promise<void> {
  return fileSystem.releaseExternalFile(uri).catch(() => undefined);
}

/**
 * Stores a picked or recorded file, which the caller then adds to its draft. The source is
 * released, except after a storage failure, when a recording must survive for another attempt.
 */
export async function storeAttachment(
  storage: Storage,
  source: AttachmentSource,
  options: AttachmentOptions = {},
): Promise<AttachmentContent> {
  try {
    const attachment = await copyAttachment(storage, source, options);
    await releaseSource(storage, source);
    return attachment;
  } catch (error) {
    if (!isStorageFailure(error)) await releaseSource(storage, source);
    throw error;
  }
}
