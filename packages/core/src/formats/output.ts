import { CHUNK_SIZE_BYTES, writeChunks } from '../io/file-chunks.ts';
import type { Platform } from '../io/platform.ts';
import type { Checkpoint } from './checkpoint.ts';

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

/**
 * Yields chunks for `writeChunks`. They take turns in two buffers, because a new one for each would
 * cost a pass to measure the text, and frequent garbage collection.
 */
export async function* encodeUtf8(texts: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  let buffer = new Uint8Array(CHUNK_SIZE_BYTES);
  let otherBuffer = new Uint8Array(CHUNK_SIZE_BYTES);
  let sizeBytes = 0;
  for await (let text of texts) {
    for (;;) {
      const { read, written } = encoder.encodeInto(text, buffer.subarray(sizeBytes));
      sizeBytes += written;
      if (read === text.length) break;
      yield buffer.subarray(0, sizeBytes);
      [buffer, otherBuffer] = [otherBuffer, buffer];
      sizeBytes = 0;
      text = text.slice(read);
    }
  }
  yield buffer.subarray(0, sizeBytes);
}

/** Joins small chunks, which must never change, into ones that are worth a write. */
export async function* joinChunks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    sizeBytes += chunk.length;
    if (sizeBytes < CHUNK_SIZE_BYTES) continue;
    yield concatenateBytes(pendingChunks.splice(0));
    sizeBytes = 0;
  }
  yield concatenateBytes(pendingChunks);
}

export function writeText(output: Output, chunks: AsyncIterable<string>): Promise<void> {
  return writeChunks(output.platform.fileSystem, output.path, encodeUtf8(chunks));
}
