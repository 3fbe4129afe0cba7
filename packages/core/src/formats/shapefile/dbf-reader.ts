import { createCorruptFileError } from '../../model/errors.ts';
import { memoizeByText } from '../../model/memoize.ts';
import type { DataValue } from '../dataset.ts';
import { toDataView, type ByteCursor } from '../reading/bytes.ts';
import type { ColumnKind } from '../reading/columns.ts';
import type { Decode } from '../reading/text.ts';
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
function parseCell(kind: ColumnKind, cell: string): DataValue {
  const nulIndex = cell.indexOf('\0');
  const paddedText = nulIndex < 0 ? cell : cell.slice(0, nulIndex);
  if (kind === 'text') return paddedText.trimEnd();
  const text = paddedText.trim();
  // Asterisks mark a null or overflowed number.
  if (text === '' || text[0] === '*') return null;
  return kind === 'date' ? parseDate(text) : (parseExactNumber(text) ?? text);
}

/** It is native, and the decoders of other encodings are many times slower. */
const UTF8_DECODER = new TextDecoder();

/** Returns null unless `bytes` are ASCII, which reads the same in every encoding. */
function decodeIfAscii(bytes: Uint8Array): string | null {
  const text = UTF8_DECODER.decode(bytes);
  return text.length === bytes.length && !text.includes('\ufffd') ? text : null;
}

/** Returns null for a deleted record. */
export function decodeDbfRecord(
  bytes: Uint8Array,
  fields: readonly DbfField[],
  { decode, isDeclaredUtf8 }: DbfText,
): DataValue[] | null {
  if (bytes[0] === DELETED_MARK) return null;
  let text = decodeIfAscii(bytes);
  if (text === null) {
    if (isDeclaredUtf8) {
      for (const field of fields) eraseCutCharacter(bytes, field.startOffset, field.endOffset);
    }
    text = decode(bytes);
  }
  // Where each byte is one character, one decoding serves all cells.
  const isSingleByte = text.length === bytes.length;
  const values: DataValue[] = [];
  for (const { kind, startOffset, endOffset } of fields) {
    const cell = isSingleByte
      ? text.slice(startOffset, endOffset)
      : decode(bytes.subarray(startOffset, endOffset));
    values.push(parseCell(kind, cell));
  }
  return values;
}
