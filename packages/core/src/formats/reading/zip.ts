import { Inflate } from 'pako';
import { AppError, createCorruptFileError } from '../../model/errors.ts';
import { ByteCursor, CHUNK_SIZE_BYTES, openFileRange, readBytes, toDataView } from './bytes.ts';
import type { ByteSource } from './bytes.ts';
import { updateCrc32 } from './crc32.ts';
import { assertWithinLimit } from './limits.ts';
import type { Source } from './source.ts';

// Signatures and offsets are from PKWARE's APPNOTE.TXT, section 4.3.
const END_SIGNATURE = 0x06054b50;
const END_SIZE_BYTES = 22;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_SIZE_BYTES = 20;
const ZIP64_END_SIZE_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_SIZE_BYTES = 46;
const LOCAL_HEADER_SIZE_BYTES = 30;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands at most 1,032 times, so one step yields no more than 4 MB. */
const INFLATE_STEP_BYTES = 4096;

/** A .dbf with wide, empty columns expands a few hundred times. A small result is always allowed. */
const MAX_EXPANSION_RATIO = 500;
const MIN_REFUSED_SIZE_BYTES = 32e6;

/** Directories, and the resource forks that macOS adds. */
const IGNORED_ENTRY_NAME = /\/$|(^|\/)(__MACOSX\/|\._)/;

const NAME_DECODER = new TextDecoder();

export interface ZipEntry extends ByteSource {
  /** Untrusted text with `/` separators. It never becomes a path. */
  name: string;
}

interface EntryRecord {
  name: string;
  isReadable: boolean;
  isDeflated: boolean;
  crc32: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  headerOffsetBytes: number;
}

type OpenRange = (offsetBytes: number, sizeBytes: number) => ByteSource;

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(
  openRange: OpenRange,
  fileSizeBytes: number,
): Promise<{ entryCount: number; offsetBytes: number }> {
  const maxTailBytes = ZIP64_LOCATOR_SIZE_BYTES + END_SIZE_BYTES + MAX_COMMENT_SIZE_BYTES;
  const tailRange = openRange(Math.max(0, fileSizeBytes - maxTailBytes), maxTailBytes);
  const tail = toDataView(await readBytes(tailRange));
  let endOffset = tail.byteLength - END_SIZE_BYTES;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_SIGNATURE) endOffset--;
  if (endOffset < 0) throw createCorruptFileError('ZIP archive has no central directory');
  const locatorOffset = endOffset - ZIP64_LOCATOR_SIZE_BYTES;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    const entryCount = tail.getUint16(endOffset + 10, true);
    return { entryCount, offsetBytes: tail.getUint32(endOffset + 16, true) };
  }
  const endRange = openRange(getUint64(tail, locatorOffset + 8), ZIP64_END_SIZE_BYTES);
  const end = toDataView(await readBytes(endRange));
  return { entryCount: getUint64(end, 32), offsetBytes: getUint64(end, 48) };
}

/** The extra field holds 64 bits for each of these members that has the placeholder. */
function applyZip64Extra(record: EntryRecord, extra: DataView): void {
  for (let offset = 0; offset + 4 <= extra.byteLength;) {
    let valueOffset = offset + 4;
    if (extra.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      for (const key of ['sizeBytes', 'compressedSizeBytes', 'headerOffsetBytes'] as const) {
        if (record[key] !== ZIP64_PLACEHOLDER) continue;
        record[key] = getUint64(extra, valueOffset);
        valueOffset += 8;
      }
    }
    offset += 4 + extra.getUint16(offset + 2, true);
  }
}

async function readEntryRecord(directory: ByteCursor): Promise<EntryRecord> {
  const header = toDataView(await directory.read(ENTRY_SIZE_BYTES));
  if (header.getUint32(0, true) !== ENTRY_SIGNATURE) {
    throw createCorruptFileError('ZIP directory entry has no signature');
  }
  const method = header.getUint16(10, true);
  const isEncrypted = (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0;
  const record = {
    name: NAME_DECODER.decode(await directory.read(header.getUint16(28, true))).replaceAll(
      '\\',
      '/',
    ),
    isReadable: !isEncrypted && (method === STORED_METHOD || method === DEFLATE_METHOD),
    isDeflated: method === DEFLATE_METHOD,
    crc32: header.getInt32(16, true),
    compressedSizeBytes: header.getUint32(20, true),
    sizeBytes: header.getUint32(24, true),
    headerOffsetBytes: header.getUint32(42, true),
  };
  applyZip64Extra(record, toDataView(await directory.read(header.getUint16(30, true))));
  await directory.read(header.getUint16(32, true));
  return record;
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
  const { name, headerOffsetBytes } = record;
  if (!record.isReadable) {
    throw new AppError({ code: 'unsupportedArchive' }, `${name} is encrypted or not deflated`);
  }
  const header = toDataView(await readBytes(openRange(headerOffsetBytes, LOCAL_HEADER_SIZE_BYTES)));
  const headerSizeBytes =
    header.byteLength + header.getUint16(26, true) + header.getUint16(28, true);
  const data = openRange(headerOffsetBytes + headerSizeBytes, record.compressedSizeBytes);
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
export async function listZipEntries({ platform, path, sizeBytes }: Source): Promise<ZipEntry[]> {
  const openRange: OpenRange = (...range) => openFileRange(platform.fileSystem, path, ...range);
  const { entryCount, offsetBytes } = await locateDirectory(openRange, sizeBytes);
  assertWithinLimit('zipEntryCount', entryCount);
  const directory = new ByteCursor(openRange(offsetBytes, sizeBytes - offsetBytes));
  const entries: ZipEntry[] = [];
  let expandedSizeBytes = 0;
  try {
    for (let index = 0; index < entryCount; index++) {
      const record = await readEntryRecord(directory);
      expandedSizeBytes += record.sizeBytes;
      assertWithinLimit('expandedSizeBytes', expandedSizeBytes);
      if (IGNORED_ENTRY_NAME.test(record.name)) continue;
      const readChunks = (): AsyncIterable<Uint8Array> => readEntry(openRange, record);
      entries.push({ name: record.name, sizeBytes: record.sizeBytes, readChunks });
    }
  } finally {
    await directory.close();
  }
  // Entries can share their data, so the size of the archive counts rather than theirs.
  if (expandedSizeBytes > Math.max(MIN_REFUSED_SIZE_BYTES, MAX_EXPANSION_RATIO * sizeBytes)) {
    throw createCorruptFileError(
      `ZIP archive of ${sizeBytes} bytes expands to ${expandedSizeBytes}`,
    );
  }
  return entries;
}
