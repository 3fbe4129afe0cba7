import { readChunks, writeChunksAtomically } from './file-chunks.ts';
import type { FileSystem } from './file-system.ts';
import { throwIfCancelled, type TaskOptions } from './task.ts';

export interface CopyOptions extends TaskOptions {
  /** The expected size. Without it, progress is reported only on completion. */
  sizeBytes?: number | null;
  /** Receives each chunk before it is written. Throwing aborts the copy. */
  onChunk?: (bytes: Uint8Array) => void;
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
  { signal, onProgress, sizeBytes, onChunk }: CopyOptions = {},
): Promise<number> {
  let copiedBytes = 0;
  async function* observeChunks(): AsyncGenerator<Uint8Array> {
    throwIfCancelled(signal);
    for await (const chunk of readChunks(fileSystem, sourcePathOrUri)) {
      onChunk?.(chunk);
      yield chunk;
      copiedBytes += chunk.length;
      if (sizeBytes) onProgress?.(Math.min(1, copiedBytes / sizeBytes));
      throwIfCancelled(signal);
    }
    onProgress?.(1);
  }
  await writeChunksAtomically(fileSystem, destinationPath, observeChunks());
  return copiedBytes;
}
