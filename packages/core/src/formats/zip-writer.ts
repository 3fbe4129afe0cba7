import { Zip, ZipDeflate } from 'fflate';
import { concatenateBytes, writeChunks, type Output } from './output.ts';

/** Hermes deflates about 4 MB/s, so a slice takes under 20 ms. */
const SLICE_SIZE_BYTES = 64 * 1024;

export interface ZipEntry {
  /** A relative path that the writer made safe. */
  name: string;
  /** False for media and binary coordinates, which take long to deflate and hardly shrink. */
  isCompressible: boolean;
  /** Read to its end before the next entry is requested. */
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

async function* encodeZip(
  entries: AsyncIterable<ZipEntry>,
  { platform, checkpoint }: Output,
): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for await (const { name, isCompressible, chunks } of entries) {
    // Level 0 rather than a stored entry, whose end a streaming reader cannot find.
    const file = new ZipDeflate(name, { level: isCompressible ? 1 : 0 });
    file.mtime = platform.clock.now();
    zip.add(file);
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += SLICE_SIZE_BYTES) {
        file.push(chunk.subarray(offset, offset + SLICE_SIZE_BYTES));
        await checkpoint();
      }
      yield concatenateBytes(pendingChunks.splice(0));
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield concatenateBytes(pendingChunks);
}

/** Streams a ZIP archive, with ZIP64 records where it exceeds 4 GB or 65,535 entries. */
export function writeZip(output: Output, entries: AsyncIterable<ZipEntry>): Promise<void> {
  return writeChunks(output.platform.fileSystem, output.path, encodeZip(entries, output));
}
