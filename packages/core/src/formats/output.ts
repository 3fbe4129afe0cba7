import type { FileSystem } from '../io/file-system.ts';
import type { Platform } from '../io/platform.ts';
import type { Checkpoint } from './checkpoint.ts';

const CHUNK_SIZE_BYTES = 256 * 1024;

/** Where a writer puts its result. */
export interface Output {
  platform: Platform;
  /** The file to create. It is discarded when the writer throws. */
  path: string;
  /** For intermediate files. It is deleted when the writer has finished. */
  temporaryDirectory: string;
  /** Reading the dataset passes it already. Writers pass it during other long work. */
  checkpoint: Checkpoint;
  /** For native work, which passes no checkpoint. */
  signal?: AbortSignal;
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function* encodeUtf8(chunks: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  for await (const chunk of chunks) yield encoder.encode(chunk);
}

export async function* readChunks(
  fileSystem: FileSystem,
  path: string,
): AsyncGenerator<Uint8Array> {
  const reader = await fileSystem.openReader(path);
  try {
    for (;;) {
      const chunk = await reader.read(CHUNK_SIZE_BYTES);
      if (chunk.length === 0) return;
      yield chunk;
    }
  } finally {
    await reader.close();
  }
}

/** A chunk must not change after it was yielded. */
export async function writeChunks(
  fileSystem: FileSystem,
  path: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  const writer = await fileSystem.openWriter(path);
  let pendingWrite = Promise.resolve();
  try {
    for await (const chunk of chunks) {
      await pendingWrite;
      // The next chunk is produced during this write, whose failure the next `await` throws.
      pendingWrite = writer.write(chunk);
      pendingWrite.catch(() => undefined);
    }
    await pendingWrite;
  } finally {
    await pendingWrite.catch(() => undefined);
    await writer.close();
  }
}

export function writeText(output: Output, chunks: AsyncIterable<string>): Promise<void> {
  return writeChunks(output.platform.fileSystem, output.path, encodeUtf8(chunks));
}
