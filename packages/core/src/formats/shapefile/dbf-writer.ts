import type { DataField, DataFieldType } from '../dataset.ts';
import { createNameAllocator } from '../names.ts';

const MAX_COLUMN_COUNT = 255;
export const MAX_TEXT_BYTES = 254;
const MAX_NAME_BYTES = 10;

const DESCRIPTOR_SIZE_BYTES = 32;
const DBASE_III_VERSION = 0x03;
const HEADER_TERMINATOR = 0x0d;
export const END_OF_FILE = 0x1a;

/** dBASE has no type for a time of day. */
const TYPE_CODES: Record<DataFieldType, string> = {
  text: 'C',
  number: 'N',
  date: 'D',
  dateTime: 'C',
};

export interface DbfColumn extends DataField {
  widthBytes: number;
  decimalCount: number;
}

/** Returns up to `MAX_COLUMN_COUNT` columns with valid, unique names and the smallest widths. */
export function createDbfColumns(columns: readonly DataField[]): DbfColumn[] {
  const allocateName = createNameAllocator([], MAX_NAME_BYTES);
  return columns.slice(0, MAX_COLUMN_COUNT).map(({ name, type }) => ({
    name: allocateName(name.replace(/[^\p{L}\p{M}\p{N}]+/gu, '_') || 'field'),
    type,
    widthBytes: type === 'date' ? 'YYYYMMDD'.length : 1,
    decimalCount: 0,
  }));
}

/** A record starts with one byte that marks its deletion. */
export function getRecordSizeBytes(columns: readonly DbfColumn[]): number {
  return columns.reduce((size, column) => size + column.widthBytes, 1);
}

export function encodeDbfHeader(
  columns: readonly DbfColumn[],
  recordCount: number,
  date: Date,
): Uint8Array {
  const bytes = new Uint8Array((1 + columns.length) * DESCRIPTOR_SIZE_BYTES + 1);
  const view = new DataView(bytes.buffer);
  bytes.set([DBASE_III_VERSION, date.getFullYear() - 1900, date.getMonth() + 1, date.getDate()]);
  view.setUint32(4, recordCount, true);
  view.setUint16(8, bytes.length, true);
  view.setUint16(10, getRecordSizeBytes(columns), true);
  columns.forEach(({ name, type, widthBytes, decimalCount }, index) => {
    const offset = (1 + index) * DESCRIPTOR_SIZE_BYTES;
    bytes.set(new TextEncoder().encode(name), offset);
    bytes[offset + 11] = TYPE_CODES[type].charCodeAt(0);
    bytes.set([widthBytes, decimalCount], offset + 16);
  });
  bytes[bytes.length - 1] = HEADER_TERMINATOR;
  return bytes;
}
