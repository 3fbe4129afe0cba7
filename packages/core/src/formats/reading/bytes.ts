import { readChunks } from '../../io/file-chunks.ts';
import type { FileSystem } from '../../io/file-system.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import { concatenateBytes } from '../output.ts';

/** Parsing this much takes a few tens of milliseconds on Hermes. */
export const CHUNK_SIZE_BYTES = 64 * 1024;

/** Bytes that can be read any number of times: a file or an entry of an archive. */
export interface ByteSource {
  sizeBytes: number;
  readChunks(): AsyncIterable<Uint8Array>;
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Maps each byte to one character, for signatures and other ASCII. `bytes` must be short. */
export function decodeAscii(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Returns the range of the file as a source, which ends early where the file does. */
export function openFileRange(
  fileSystem: FileSystem,
  pathOrUri: string,
  offsetBytes: number,
  sizeBytes: number,
): ByteSource {
  return {
    sizeBytes,
    readChunks: () =>
      readChunks(fileSystem, pathOrUri, {
        offsetBytes,
        sizeBytes,
        chunkSizeBytes: CHUNK_SIZE_BYTES,
      }),
  };
}

/**
 * Returns a whole file as a source. Each read is a native call, so it takes many chunks, between
 * which the caller has to yield to the event loop.
 */
export function openFile(fileSystem: FileSystem, path: string, sizeBytes: number): ByteSource {
  return {
    sizeBytes,
    async *readChunks() {
      for await (const bytes of readChunks(fileSystem, path, { sizeBytes })) {
        for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
          yield bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
        }
      }
    },
  };
}

/** Returns the start of the source, or all of it. */
export async function readBytes(source: ByteSource, maxBytes = Infinity): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of source.readChunks()) {
    chunks.push(chunk);
    sizeBytes += chunk.length;
    if (sizeBytes >= maxBytes) break;
  }
  return concatenateBytes(chunks).subarray(0, maxBytes);
}

/** Reads a source in pieces of any size. Only `fill` waits, so small records cost no promise. */
export class ByteCursor {
  private readonly chunks: AsyncIterator<Uint8Array>;
  private buffer: Uint8Array = new Uint8Array();
  private view = toDataView(this.buffer);
  private offset = 0;

  constructor(source: ByteSource) {
    this.chunks = source.readChunks()[Symbol.asyncIterator]();
  }

  has(sizeBytes: number): boolean {
    return this.buffer.length - this.offset >= sizeBytes;
  }

  /** Buffers `sizeBytes`, and returns false when the source has fewer left. */
  async fill(sizeBytes: number): Promise<boolean> {
    if (this.has(sizeBytes)) return true;
    const parts = [this.buffer.subarray(this.offset)];
    for (let bufferedBytes = this.buffer.length - this.offset; bufferedBytes < sizeBytes;) {
      const result = await this.chunks.next();
      if (result.done) break;
      parts.push(result.value);
      bufferedBytes += result.value.length;
    }
    this.buffer = concatenateBytes(parts);
    this.view = toDataView(this.buffer);
    this.offset = 0;
    return this.has(sizeBytes);
  }

  /** Returns the offset of the skipped bytes. Throws `corruptFile` unless they are buffered. */
  private skip(sizeBytes: number): number {
    const { offset } = this;
    if (sizeBytes < 0 || offset + sizeBytes > this.buffer.length) {
      throw createCorruptFileError(`data ends before the next ${sizeBytes} bytes`);
    }
    this.offset = offset + sizeBytes;
    return offset;
  }

  take(sizeBytes: number): Uint8Array {
    return this.buffer.subarray(this.skip(sizeBytes), this.offset);
  }

  /** Takes `sizeBytes`, and returns the big-endian integer at `offset` in them. */
  takeUint32(sizeBytes: number, offset: number): number {
    return this.view.getUint32(this.skip(sizeBytes) + offset);
  }

  async read(sizeBytes: number): Promise<Uint8Array> {
    await this.fill(sizeBytes);
    return this.take(sizeBytes);
  }

  async close(): Promise<void> {
    await this.chunks.return?.();
  }
}
