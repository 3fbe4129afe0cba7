import type { DataValue } from '../dataset.ts';
import { createCorruptFileError } from '../mbtiles/errors.ts';
import { toDataView, type ByteCursor } from '../reading/bytes.ts';
import type { ColumnKind } from '../reading/columns.ts';
import type { Decode } from '../reading/text.ts';
import { parseExactNumber } from '../reading/value-text.ts';

const DESCRIPTOR_SIZE_BYTES = 32;
const NAME_SIZE_BYTES = 11;
const HEADER_TERMINATOR = 0x0d;
const LANGUAGE_DRIVER_OFFSET = 29;
const DELETED_MARK = 0x2a;

/** The code pages of dBASE language driver ids. The DOS pages that no decoder has are absent. */
const LANGUAGE_DRIVER_CODE_PAGES: Record<number, number> = {
  0x03: 1252,
  0x13: 932,
  0x26: 866,
  0x4d: 936,
  0x4e: 949,
  0x4f: 950,
  0x50: 874,
  0x57: 1252,
  0x58: 1252,
  0x59: 1252,
  0x65: 866,
  0x78: 950,
  0x79: 949,
  0x7a: 936,
  0x7b: 932,
  0x7c: 874,
  0x7d: 1255,
  0x7e: 1256,
  0xc8: 1250,
  0xc9: 1251,
  0xca: 1254,
  0xcb: 1253,
  0xcc: 1257,
};

const CODE_PAGE_LABELS: Record<string, string> = {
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
  const [, number] = /^(?:ANSI|OEM|CP|windows)?[ _-]?(\d+)$/i.exec(codePage) ?? [];
  return number ? (CODE_PAGE_LABELS[number] ?? `windows-${number}`) : codePage;
}

export function readDbfEncoding(header: Uint8Array): string | undefined {
  const codePage = LANGUAGE_DRIVER_CODE_PAGES[header[LANGUAGE_DRIVER_OFFSET] ?? 0];
  return codePage === undefined ? undefined : toEncodingLabel(String(codePage));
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

export async function readDbfLayout(cursor: ByteCursor, decode: Decode): Promise<DbfLayout> {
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

/** Text that does not fit its declared type is kept, and makes the column a text field. */
function parseCell(kind: ColumnKind, cell: string): DataValue {
  const nulIndex = cell.indexOf('\0');
  const text = (nulIndex < 0 ? cell : cell.slice(0, nulIndex)).trimEnd();
  if (kind === 'text') return text;
  const value = text.trimStart();
  // Asterisks mark a null or overflowed number, and zeros a null date.
  if (value === '' || value.startsWith('*') || (kind === 'date' && Number(value) === 0))
    return null;
  if (kind === 'date') return value.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return parseExactNumber(value) ?? value;
}

/** Returns null for a deleted record. */
export function decodeDbfRecord(
  bytes: Uint8Array,
  fields: readonly DbfField[],
  decode: Decode,
): DataValue[] | null {
  if (bytes[0] === DELETED_MARK) return null;
  // Where each byte is one character, one decoding serves all cells.
  const text = decode(bytes);
  const isSingleByte = text.length === bytes.length;
  return fields.map(({ kind, startOffset, endOffset }) =>
    parseCell(
      kind,
      isSingleByte
        ? text.slice(startOffset, endOffset)
        : decode(bytes.subarray(startOffset, endOffset)),
    ),
  );
}
