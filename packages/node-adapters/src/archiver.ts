import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, crc32, createDeflateRaw } from 'node:zlib';
import type { ArchiveFile, ArchiveOptions, Archiver } from '@offline-mapper/core/io/archiver.ts';
import { throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { Zip, type ZipInputFile } from 'fflate';

const CHUNK_SIZE_BYTES = 256 * 1024;
const DEFLATE_METHOD = 8;

/** Yields the deflated file, and adds what it reads to the size and checksum of `entry`. */
function deflateFile(path: string, entry: ZipInputFile, level: number): AsyncIterable<Buffer> {
  const deflate = createDeflateRaw({ level, chunkSize: CHUNK_SIZE_BYTES });
  const source = createReadStream(path, { highWaterMark: CHUNK_SIZE_BYTES });
  source.on('data', (chunk) => {
    entry.size += chunk.length;
    entry.crc = crc32(chunk, entry.crc);
  });
  // A failure also destroys `deflate`, whose iterator throws it.
  pipeline(source, deflate).catch(() => undefined);
  return deflate;
}

/** fflate writes the container, and zlib the entries. */
async function* encodeZip(
  files: readonly ArchiveFile[],
  { isCompressed, signal }: ArchiveOptions,
): AsyncGenerator<Uint8Array> {
  const level = isCompressed ? constants.Z_BEST_SPEED : constants.Z_NO_COMPRESSION;
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for (const { directory, name } of files) {
    const entry: ZipInputFile = { filename: name, size: 0, crc: 0, compression: DEFLATE_METHOD };
    zip.add(entry);
    for await (const chunk of deflateFile(join(directory, name), entry, level)) {
      throwIfCancelled(signal);
      entry.ondata?.(null, new Uint8Array(chunk), false);
      yield* pendingChunks.splice(0);
    }
    entry.ondata?.(null, new Uint8Array(), true);
  }
  zip.end();
  yield* pendingChunks;
}

export const nodeArchiver: Archiver = {
  createZip: (files, path, options) => pipeline(encodeZip(files, options), createWriteStream(path)),
};
