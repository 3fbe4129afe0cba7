import { createCorruptFileError } from '../../model/errors.ts';
import { ByteCursor, readBytes, toDataView } from './bytes.ts';
import type { ByteSource } from './bytes.ts';

// Signatures and offsets are from PKWARE's APPNOTE.TXT, section 4.3.
export const END_SIGNATURE = 0x06054b50;
export const END_SIZE_BYTES = 22;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_SIZE_BYTES = 20;
const ZIP64_END_SIZE_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
export const ZIP64_PLACEHOLDER = 0xffffffff;
export const ENTRY_SIGNATURE = 0x02014b50;
export const ENTRY_SIZE_BYTES = 46;
export const LOCAL_HEADER_SIZE_BYTES = 30;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const ENCRYPTED_FLAG = 1;
export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

const NAME_DECODER = new TextDecoder();

export interface EntryRecord {
  name: string;
  isReadable: boolean;
  isDeflated: boolean;
  /** The MS-DOS time and date, as one word. */
  modifiedTime: number;
  crc32: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  headerOffsetBytes: number;
}

interface DirectoryLocation {
  entryCount: number;
  offsetBytes: number;
}

/** Opens a part of the archive. */
export type OpenRange = (offsetBytes: number, sizeBytes: number) => ByteSource;

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export async function locateDirectory(
  openRange: OpenRange,
  fileSizeBytes: number,
): Promise<DirectoryLocation> {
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
    modifiedTime: header.getUint32(12, true),
    crc32: header.getInt32(16, true),
    compressedSizeBytes: header.getUint32(20, true),
    sizeBytes: header.getUint32(24, true),
    headerOffsetBytes: header.getUint32(42, true),
  };
  applyZip64Extra(record, toDataView(await directory.read(header.getUint16(30, true))));
  await directory.read(header.getUint16(32, true));
  return record;
}

export async function readEntryRecords(
  openRange: OpenRange,
  { entryCount, offsetBytes }: DirectoryLocation,
): Promise<EntryRecord[]> {
  const directory = new ByteCursor(openRange(offsetBytes, Infinity));
  const records: EntryRecord[] = [];
  try {
    while (records.length < entryCount) records.push(await readEntryRecord(directory));
  } finally {
    await directory.close();
  }
  return records;
}

/** Returns the entry's bytes as they are stored, after its local header. */
export async function openEntryData(
  openRange: OpenRange,
  record: EntryRecord,
): Promise<ByteSource> {
  const { headerOffsetBytes, compressedSizeBytes } = record;
  const header = toDataView(await readBytes(openRange(headerOffsetBytes, LOCAL_HEADER_SIZE_BYTES)));
  const headerSizeBytes =
    header.byteLength + header.getUint16(26, true) + header.getUint16(28, true);
  return openRange(headerOffsetBytes + headerSizeBytes, compressedSizeBytes);
}
