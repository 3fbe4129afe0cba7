import type { FileReader, FileSystem } from './file-system.ts';
import { throwIfCancelled, type TaskOptions } from './task.ts';

const CHUNK_SIZE_BYTES = 1024 * 1024;

export interface CopyOptions extends TaskOptions {
  /** The expected size. Without it, progress is reported only on completion. */
  sizeBytes?: number | null;
  /** Receives each chunk before it is written. Throwing aborts the copy. */
  onChunk?: (bytes: Uint8Array) => void;
}

async function writeChunks(
  fileSystem: FileSystem,
  reader: FileReader,
  path: string,
  { signal, onProgress, sizeBytes, onChunk }: CopyOptions,
): Promise<number> {
  const writer = await fileSystem.openWriter(path);
  try {
    let copiedBytes = 0;
    for (;;) {
      throwIfCancelled(signal);
      const chunk = await reader.read(CHUNK_SIZE_BYTES);
      if (chunk.length === 0) return copiedBytes;
      onChunk?.(chunk);
      await writer.write(chunk);
      copiedBytes += chunk.length;
      if (sizeBytes) onProgress?.(Math.min(1, copiedBytes / sizeBytes));
    }
  } finally {
    await writer.close();
  }
}

/**
 * Copies sequentially in constant memory and returns the number of bytes. The directory of
 * `destinationPath` must exist. A cancelled or failed copy leaves no file. It waits on no timer,
 * because Android pauses timers in the background, where a voice comment can end.
 */
export async function copyFile(
  fileSystem: FileSystem,
  sourcePathOrUri: string,
  destinationPath: string,
  options: CopyOptions = {},
): Promise<number> {
  const temporaryPath = `${destinationPath}.partial`;
  try {
    const reader = await fileSystem.openReader(sourcePathOrUri);
    const copiedBytes = await writeChunks(fileSystem, reader, temporaryPath, options).finally(() =>
      reader.close(),
    );
    options.onProgress?.(1);
    await fileSystem.move(temporaryPath, destinationPath);
    return copiedBytes;
  } catch (error) {
    await fileSystem.delete(temporaryPath);
    throw error;
  }
}
