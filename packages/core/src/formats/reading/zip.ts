import { Inflate } from 'pako';
import type { Platform } from '../../io/platform.ts';
import { AppError, createCorruptFileError } from '../../model/errors.ts';
import { CHUNK_SIZE_BYTES, openFileRange } from './bytes.ts';
import type { ByteSource } from './bytes.ts';
import { updateCrc32 } from './crc32.ts';
import { assertWithinLimit } from './limits.ts';
import {
  locateDirectory,
  openEntryData,
  readEntryRecords,
  type EntryRecord,
  type OpenRange,
} from './zip-directory.ts';

/** Deflate expands at most 1,032 times, so one step yields no more than 4 MB. */
const INFLATE_STEP_BYTES = 4096;

/** A .dbf with wide, empty columns expands a few hundred times. A small result is always allowed. */
const MAX_EXPANSION_RATIO = 500;
const MIN_REFUSED_SIZE_BYTES = 32e6;

/** Directories, and the resource forks that macOS adds. */
const IGNORED_ENTRY_NAME = /\/$|(^|\/)(__MACOSX\/|\._)/;

interface ZipSource {
  platform: Pick<Platform, 'fileSystem'>;
  path: string;
  sizeBytes: number;
}

export interface ZipEntry extends ByteSource {
  /** Untrusted text with `/` separators. It never becomes a path. */
  name: string;
  record: EntryRecord;
}

/** Ends with the deflate stream, or where that is damaged. */
async function* inflateChunks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const outputs: Uint8Array[] = [];
  const inflater = new Inflate({ raw: true, chunkSize: CHUNK_SIZE_BYTES });
  inflater.onData = (output) => outputs.push(output);
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_STEP_BYTES) {
      inflater.push(chunk.subarray(offset, offset + INFLATE_STEP_BYTES));
      yield* outputs.splice(0);
      if (inflater.ended) return;
    }
  }
}

/** Never yields more than the declared size, which the limit on expansion was checked against. */
async function* readEntry(openRange: OpenRange, record: EntryRecord): AsyncGenerator<Uint8Array> {
  const { name } = record;
  if (!record.isReadable) {
    throw new AppError({ code: 'unsupportedArchive' }, `${name} is encrypted or not deflated`);
  }
  const data = await openEntryData(openRange, record);
  let sizeBytes = 0;
  let crc32 = 0;
  for await (const chunk of record.isDeflated
    ? inflateChunks(data.readChunks())
    : data.readChunks()) {
    sizeBytes += chunk.length;
    crc32 = updateCrc32(crc32, chunk);
    // Checked before the last chunk, because a caller that has all it needs stops there.
    if (
      sizeBytes > record.sizeBytes ||
      (sizeBytes === record.sizeBytes && crc32 !== record.crc32)
    ) {
      throw createCorruptFileError(`${name} does not match its size and checksum`);
    }
    yield chunk;
  }
  if (sizeBytes < record.sizeBytes) {
    throw createCorruptFileError(`${name} has ${sizeBytes} bytes, expected ${record.sizeBytes}`);
  }
}

/** Lists the files of a ZIP or ZIP64 archive from its central directory. */
export async function listZipEntries({
  platform,
  path,
  sizeBytes,
}: ZipSource): Promise<ZipEntry[]> {
  const openRange: OpenRange = (...range) => openFileRange(platform.fileSystem, path, ...range);
  const location = await locateDirectory(openRange, sizeBytes);
  assertWithinLimit('zipEntryCount', location.entryCount);
  const records = await readEntryRecords(openRange, location);
  const expandedSizeBytes = records.reduce((sum, record) => sum + record.sizeBytes, 0);
  assertWithinLimit('expandedSizeBytes', expandedSizeBytes);
  // Entries can share their data, so the size of the archive counts rather than theirs.
  if (expandedSizeBytes > Math.max(MIN_REFUSED_SIZE_BYTES, MAX_EXPANSION_RATIO * sizeBytes)) {
    throw createCorruptFileError(
      `ZIP archive of ${sizeBytes} bytes expands to ${expandedSizeBytes}`,
    );
  }
  return records
    .filter(({ name }) => !IGNORED_ENTRY_NAME.test(name))
    .map((record) => ({
      name: record.name,
      sizeBytes: record.sizeBytes,
      record,
      readChunks: () => readEntry(openRange, record),
    }));
}
