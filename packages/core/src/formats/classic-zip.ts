import { readChunks, writeChunks } from '../io/file-chunks.ts';
import type { FileSystem } from '../io/file-system.ts';
import { throwIfCancelled } from '../io/task.ts';
import { concatenateBytes, joinChunks, type Output } from './output.ts';
import { ByteCursor, CHUNK_SIZE_BYTES, openFileRange, toDataView } from './reading/bytes.ts';
import {
  DEFLATE_METHOD,
  END_SIGNATURE,
  END_SIZE_BYTES,
  ENTRY_SIGNATURE,
  ENTRY_SIZE_BYTES,
  LOCAL_HEADER_SIZE_BYTES,
  locateDirectory,
  readEntryRecords,
  STORED_METHOD,
  type EntryRecord,
  type OpenRange,
} from './reading/zip-directory.ts';

// Signatures and offsets are from PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const VERSION_2_0 = 20;
const UTF8_NAME_FLAG = 0x800;

/** Info-ZIP decodes the names of an MS-DOS archive in a code page, despite the flag. */
const UNIX_HOST = 3;
const UNIX_FILE_MODE = 0o100644;

/** The next values stand for "see the ZIP64 record". */
const MAX_SIZE_BYTES = 0xfffffffe;
const MAX_ENTRY_COUNT = 0xfffe;

/** Both headers of an entry have the same fields, from `fieldsOffset` on, and end with its name. */
function encodeHeader(record: EntryRecord, sizeBytes: number, fieldsOffset: number): Uint8Array {
  const name = new TextEncoder().encode(record.name);
  const bytes = concatenateBytes([new Uint8Array(sizeBytes), name]);
  const fields = toDataView(bytes.subarray(fieldsOffset));
  fields.setUint16(0, VERSION_2_0, true);
  fields.setUint16(2, UTF8_NAME_FLAG, true);
  fields.setUint16(4, record.isDeflated ? DEFLATE_METHOD : STORED_METHOD, true);
  fields.setUint32(6, record.modifiedTime, true);
  fields.setInt32(10, record.crc32, true);
  fields.setUint32(14, record.compressedSizeBytes, true);
  fields.setUint32(18, record.sizeBytes, true);
  fields.setUint16(22, name.length, true);
  return bytes;
}

function encodeLocalHeader(record: EntryRecord): Uint8Array {
  const bytes = encodeHeader(record, LOCAL_HEADER_SIZE_BYTES, 4);
  toDataView(bytes).setUint32(0, LOCAL_HEADER_SIGNATURE, true);
  return bytes;
}

function encodeDirectoryHeader(record: EntryRecord, headerOffsetBytes: number): Uint8Array {
  const bytes = encodeHeader(record, ENTRY_SIZE_BYTES, 6);
  const view = toDataView(bytes);
  view.setUint32(0, ENTRY_SIGNATURE, true);
  view.setUint8(4, VERSION_2_0);
  view.setUint8(5, UNIX_HOST);
  view.setUint16(40, UNIX_FILE_MODE, true);
  view.setUint32(42, headerOffsetBytes, true);
  return bytes;
}

function encodeDirectory(headers: readonly Uint8Array[], offsetBytes: number): Uint8Array {
  const bytes = concatenateBytes([...headers, new Uint8Array(END_SIZE_BYTES)]);
  const end = toDataView(bytes.subarray(-END_SIZE_BYTES));
  end.setUint32(0, END_SIGNATURE, true);
  end.setUint16(8, headers.length, true);
  end.setUint16(10, headers.length, true);
  end.setUint32(12, bytes.length - END_SIZE_BYTES, true);
  end.setUint32(16, offsetBytes, true);
  return bytes;
}

/** Returns the size of the local header at the cursor, after skipping it. */
async function skipLocalHeader(source: ByteCursor): Promise<number> {
  const header = toDataView(await source.read(LOCAL_HEADER_SIZE_BYTES));
  const nameAndExtra = await source.read(header.getUint16(26, true) + header.getUint16(28, true));
  return LOCAL_HEADER_SIZE_BYTES + nameAndExtra.length;
}

/** Reads the source once from front to back, so that an entry costs no file call of its own. */
async function* encodeArchive(
  fileSystem: FileSystem,
  sourcePath: string,
  records: readonly EntryRecord[],
  signal: AbortSignal | undefined,
): AsyncGenerator<Uint8Array> {
  let sourceOffsetBytes = records[0]?.headerOffsetBytes ?? 0;
  const source = new ByteCursor({
    sizeBytes: Infinity,
    readChunks: () => readChunks(fileSystem, sourcePath, { offsetBytes: sourceOffsetBytes }),
  });
  const directoryHeaders: Uint8Array[] = [];
  let offsetBytes = 0;
  try {
    for (const record of records) {
      const { headerOffsetBytes, compressedSizeBytes } = record;
      // A data descriptor can follow the previous entry.
      await source.read(headerOffsetBytes - sourceOffsetBytes);
      sourceOffsetBytes = headerOffsetBytes + (await skipLocalHeader(source)) + compressedSizeBytes;
      const localHeader = encodeLocalHeader(record);
      yield localHeader;
      for (
        let remainingBytes = compressedSizeBytes;
        remainingBytes > 0;
        remainingBytes -= CHUNK_SIZE_BYTES
      ) {
        throwIfCancelled(signal);
        yield await source.read(Math.min(remainingBytes, CHUNK_SIZE_BYTES));
      }
      directoryHeaders.push(encodeDirectoryHeader(record, offsetBytes));
      offsetBytes += localHeader.length + compressedSizeBytes;
    }
  } finally {
    await source.close();
  }
  yield encodeDirectory(directoryHeaders, offsetBytes);
}

/**
 * Creates a ZIP 2.0 archive at `path` from entries of the one at `sourcePath`, as they are
 * compressed. `records` give the new headers, and must be in the order of the source's content.
 */
export function copyZipEntries(
  fileSystem: FileSystem,
  { sourcePath, path }: { sourcePath: string; path: string },
  records: readonly EntryRecord[],
  signal?: AbortSignal,
): Promise<void> {
  const chunks = encodeArchive(fileSystem, sourcePath, records, signal);
  return writeChunks(fileSystem, path, joinChunks(chunks));
}

/**
 * Moves the archive at `sourcePath` to the output, with ZIP 2.0 headers unless it is too large for
 * them. The iOS library writes ZIP64 at any size, which some programs cannot read.
 */
export async function convertToClassicZip(output: Output, sourcePath: string): Promise<void> {
  const { fileSystem } = output.platform;
  const sizeBytes = (await fileSystem.getSizeBytes(sourcePath)) ?? 0;
  const openRange: OpenRange = (...range) => openFileRange(fileSystem, sourcePath, ...range);
  const records = await readEntryRecords(openRange, await locateDirectory(openRange, sizeBytes));
  const needsZip64 =
    sizeBytes > MAX_SIZE_BYTES ||
    records.length > MAX_ENTRY_COUNT ||
    records.some((record) => record.sizeBytes > MAX_SIZE_BYTES);
  if (needsZip64) return fileSystem.move(sourcePath, output.path);
  records.sort((first, second) => first.headerOffsetBytes - second.headerOffsetBytes);
  await copyZipEntries(fileSystem, { sourcePath, path: output.path }, records, output.signal);
}
