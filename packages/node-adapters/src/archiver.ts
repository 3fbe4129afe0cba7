import assert from 'node:assert/strict';
import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, crc32, createDeflateRaw, createInflateRaw } from 'node:zlib';
import { LOCAL_HEADER_SIZE_BYTES } from '@offline-mapper/core/formats/reading/zip-directory.ts';
import type {
  ArchiveFile,
  ArchiveOptions,
  Archiver,
  ExtractOptions,
} from '@offline-mapper/core/io/archiver.ts';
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

async function extractZip(
  path: string,
  { directory, name }: ArchiveFile,
  { maxSizeBytes, signal }: ExtractOptions,
): Promise<void> {
  // The only entry's local header starts the archive. See PKWARE's APPNOTE.TXT, section 4.3.7.
  const header = await buffer(createReadStream(path, { end: LOCAL_HEADER_SIZE_BYTES - 1 }));
  const start = LOCAL_HEADER_SIZE_BYTES + header.readUInt16LE(26) + header.readUInt16LE(28);
  const end = start + header.readUInt32LE(18) - 1;
  await pipeline(
    createReadStream(path, { start, end, highWaterMark: CHUNK_SIZE_BYTES }),
    createInflateRaw({ chunkSize: CHUNK_SIZE_BYTES }),
    async function* verifyChunks(chunks: AsyncIterable<Buffer>) {
      let sizeBytes = 0;
      let checksum = 0;
      for await (const chunk of chunks) {
        throwIfCancelled(signal);
        sizeBytes += chunk.length;
        assert.ok(sizeBytes <= maxSizeBytes, `${name} has more than ${maxSizeBytes} bytes`);
        checksum = crc32(chunk, checksum);
        yield chunk;
      }
      assert.equal(checksum, header.readUInt32LE(14), `${name} does not match its checksum`);
    },
    createWriteStream(join(directory, name)),
  );
}

export const nodeArchiver: Archiver = {
  createZip: (files, path, options) => pipeline(encodeZip(files, options), createWriteStream(path)),
  extractZip,
};
