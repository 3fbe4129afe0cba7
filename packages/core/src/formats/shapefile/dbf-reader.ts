import { createCorruptFileError } from '../../model/errors.ts';
import { memoizeByText } from '../../model/memoize.ts';
import type { DataValue } from '../dataset.ts';
import { toDataView, type ByteCursor } from '../reading/bytes.ts';
import type { ColumnKind } from '../reading/columns.ts';
import { NON_ASCII_CHARACTER, type Decode } from '../reading/text.ts';
import { parseExactNumber } from '../reading/value-text.ts';

const DESCRIPTOR_SIZE_BYTES = 32;
const NAME_SIZE_BYTES = 11;
const HEADER_TERMINATOR = 0x0d;
const LANGUAGE_DRIVER_OFFSET = 29;
const DELETED_MARK = 0x2a;
const SPACE = 0x20;

/** The dBASE language driver ids of each code page that has a decoder. */
const LANGUAGE_DRIVER_IDS: Record<string, number[]> = {
  437: [0x01, 0x09, 0x0b, 0x0d, 0x0f, 0x11, 0x15, 0x18, 0x19, 0x1b],
  850: [0x02, 0x0a, 0x0e, 0x10, 0x12, 0x14, 0x16, 0x1a, 0x1d, 0x25, 0x37],
  852: [0x1f, 0x22, 0x23, 0x40, 0x64, 0x87],
  866: [0x26, 0x65],
  874: [0x50, 0x7c],
  932: [0x13, 0x7b],
  936: [0x4d, 0x7a],
  949: [0x4e, 0x79],
  950: [0x4f, 0x78],
  1250: [0xc8],
  1251: [0xc9],
  1252: [0x03, 0x57, 0x58, 0x59],
  1253: [0xcb],
  1254: [0xca],
  1255: [0x7d],
  1256: [0x7e],
  1257: [0xcc],
};

const CODE_PAGE_LABELS: Record<string, string> = {
  437: 'ibm437',
  850: 'ibm850',
  852: 'ibm852',
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  65001: 'utf-8',
};

/** Converts a `.cpg` value, such as "1250", "ANSI 1251" or "88591", to an encoding label. */
export function toEncodingLabel(codePage: string): string {
  const [, isoPart] = /^(?:ISO)?[ _-]?8859[ _-]?(\d+)$/i.exec(codePage) ?? [];
  if (isoPart) return `iso-8859-${isoPart}`;
  const [, number] = /^(?:ANSI|OEM|CP|IBM|windows)?[ _-]?(\d+)$/i.exec(codePage) ?? [];
  return number ? (CODE_PAGE_LABELS[number] ?? `windows-${number}`) : codePage;
}

export function readDbfEncoding(header: Uint8Array): string | undefined {
  const driverId = header[LANGUAGE_DRIVER_OFFSET] ?? 0;
  const [codePage] =
    Object.entries(LANGUAGE_DRIVER_IDS).find(([, ids]) => ids.includes(driverId)) ?? [];
  return codePage && toEncodingLabel(codePage);
}

export interface DbfField {
  name: string;
  kind: ColumnKind;
  startOffset: number;
  endOffset: number;
}

export interface DbfLayout {
  fields: DbfField[];
  recordCount: number;
  recordSizeBytes: number;
}

const KINDS_BY_TYPE_CODE: Record<string, ColumnKind> = { N: 'number', F: 'number', D: 'date' };

export interface DbfText {
  decode: Decode;
  /** True when the file says that it is UTF-8, so that an unfinished character is a cut one. */
  isDeclaredUtf8: boolean;
}

/** Blanks a UTF-8 character that the writer cut off at `endOffset`, the end of a name or a cell. */
function eraseCutCharacter(bytes: Uint8Array, startOffset: number, endOffset: number): void {
  let offset = endOffset - 1;
  while (offset > startOffset && (bytes[offset] ?? 0) >> 6 === 0b10) offset--;
  // The first byte of a character starts with a 1 bit for each of its bytes.
  const characterSizeBytes = Math.clz32(~((bytes[offset] ?? 0) << 24));
  if (offset >= startOffset && offset + characterSizeBytes > endOffset)
    bytes.fill(SPACE, offset, endOffset);
}

export async function readDbfLayout(
  cursor: ByteCursor,
  { decode, isDeclaredUtf8 }: DbfText,
): Promise<DbfLayout> {
  const header = toDataView(await cursor.read(DESCRIPTOR_SIZE_BYTES));
  const descriptors = await cursor.read(header.getUint16(8, true) - DESCRIPTOR_SIZE_BYTES);
  const recordSizeBytes = header.getUint16(10, true);
  const fields: DbfField[] = [];
  // The first byte of a record is its deletion mark.
  let startOffset = 1;
  for (
    let offset = 0;
    offset + DESCRIPTOR_SIZE_BYTES <= descriptors.length;
    offset += DESCRIPTOR_SIZE_BYTES
  ) {
    const descriptor = descriptors.subarray(offset, offset + DESCRIPTOR_SIZE_BYTES);
    if (descriptor[0] === HEADER_TERMINATOR) break;
    const nameLength = [...descriptor.subarray(0, NAME_SIZE_BYTES), 0].indexOf(0);
    if (isDeclaredUtf8) eraseCutCharacter(descriptor, 0, nameLength);
    const kind = KINDS_BY_TYPE_CODE[String.fromCharCode(descriptor[11] ?? 0)] ?? 'text';
    const endOffset = startOffset + (descriptor[16] ?? 0);
    fields.push({ name: decode(descriptor.subarray(0, nameLength)), kind, startOffset, endOffset });
    startOffset = endOffset;
  }
  if (startOffset > recordSizeBytes) {
    throw createCorruptFileError(
      `fields need ${startOffset} bytes, a record has ${recordSizeBytes}`,
    );
  }
  return { fields, recordCount: header.getUint32(4, true), recordSizeBytes };
}

/** Zeros mark a null date. */
const parseDate = memoizeByText((text) => {
  if (Number(text) === 0) return null;
  return /^\d{8}$/.test(text) ? `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}` : text;
});

/** Text that does not fit its declared type is kept, and makes the column a text field. */
function parseTypedCell(kind: ColumnKind, cell: string): DataValue {
  const text = cell.trim();
  // Asterisks mark a null or overflowed number.
  if (text === '' || text[0] === '*') return null;
  return kind === 'date' ? parseDate(text) : (parseExactNumber(text) ?? text);
}

/** It is native, and the decoders of other encodings are many times slower. */
const UTF8_DECODER = new TextDecoder();

function decodeRecord(
  bytes: Uint8Array,
  fields: readonly DbfField[],
  { decode, isDeclaredUtf8 }: DbfText,
): string {
  const text = UTF8_DECODER.decode(bytes);
  // ASCII reads the same in every encoding.
  if (!text.includes('\ufffd') && (isDeclaredUtf8 || text.length === bytes.length)) return text;
  if (isDeclaredUtf8) {
    for (const field of fields) eraseCutCharacter(bytes, field.startOffset, field.endOffset);
  }
  return decode(bytes);
}

/** Returns null for a deleted record. One decoding serves every cell with one byte a character. */
export function decodeDbfRecord(
  bytes: Uint8Array,
  fields: readonly DbfField[],
  dbfText: DbfText,
): DataValue[] | null {
  if (bytes[0] === DELETED_MARK) return null;
  // A stray byte in place of the deletion mark must not form a character with the first cell.
  bytes[0] = SPACE;
  const text = decodeRecord(bytes, fields, dbfText);
  const hasNul = text.includes('\0');
  // A decoder drops a byte order mark at the start of a cell, which falsifies the cell's length.
  const hasByteOrderMark = text.includes('\ufeff');
  // A multi-byte character has extra bytes, so the text after it lies before its byte offset.
  const totalExtraBytes = bytes.length - text.length;
  let extraBytes = 0;
  return fields.map(({ kind, startOffset, endOffset }) => {
    let cell = text.slice(startOffset - extraBytes, endOffset - extraBytes);
    if (hasByteOrderMark || (extraBytes < totalExtraBytes && NON_ASCII_CHARACTER.test(cell))) {
      cell = dbfText.decode(bytes.subarray(startOffset, endOffset));
      extraBytes += endOffset - startOffset - cell.length;
    }
    if (hasNul) cell = cell.split('\0', 1).join();
    return kind === 'text' ? cell.trimEnd() : parseTypedCell(kind, cell);
  });
}
