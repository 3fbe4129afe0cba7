import type { FileSystem } from './file-system.ts';
import { runOverlapped } from './overlap.ts';

/** Each read or write crosses into native code on the phone, so they are few and large. */
export const CHUNK_SIZE_BYTES = 1024 * 1024;

export interface ReadOptions {
  offsetBytes?: number;
  /** The most to read. With the file's own size, it saves the read that finds the end. */
  sizeBytes?: number;
  chunkSizeBytes?: number;
}

export async function* readChunks(
  fileSystem: FileSystem,
  path: string,
  { offsetBytes = 0, sizeBytes = Infinity, chunkSizeBytes = CHUNK_SIZE_BYTES }: ReadOptions = {},
): AsyncGenerator<Uint8Array> {
  const reader = await fileSystem.openReader(path);
  try {
    if (offsetBytes > 0) await reader.seek(offsetBytes);
    for (let remainingBytes = sizeBytes; remainingBytes > 0;) {
      const chunk = await reader.read(Math.min(remainingBytes, chunkSizeBytes));
      if (chunk.length === 0) return;
      remainingBytes -= chunk.length;
      yield chunk;
    }
  } finally {
    await reader.close();
  }
}

/** Resolves once the previous chunk is written. `chunk` must not change until the next call resolves. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Creates the file and lets `task` fill it. Each chunk is written while the next is produced. */
export async function writeFile<Result>(
  fileSystem: FileSystem,
  path: string,
  task: (writeChunk: WriteChunk) => Promise<Result>,
): Promise<Result> {
  const writer = await fileSystem.openWriter(path);
  try {
    return await runOverlapped((startOperation) =>
      task((chunk) => startOperation(() => writer.write(chunk))),
    );
  } finally {
    await writer.close();
  }
}

/** A chunk must not change until the one after the next is requested. */
export function writeChunks(
  fileSystem: FileSystem,
  path: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  return writeFile(fileSystem, path, async (writeChunk) => {
    for await (const chunk of chunks) await writeChunk(chunk);
  });
}

/** The file appears at `path`, which must not exist, only when complete. A failure leaves none. */
export async function writeChunksAtomically(
  fileSystem: FileSystem,
  path: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const temporaryPath = `${path}.partial`;
  try {
    await writeChunks(fileSystem, temporaryPath, chunks);
    await fileSystem.move(temporaryPath, path);
  } catch (error) {
    await fileSystem.delete(temporaryPath);
    throw error;
  }
}
