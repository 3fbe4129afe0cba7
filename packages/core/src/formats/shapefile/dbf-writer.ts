import type { DataField, DataFieldType, DataValue } from '../dataset.ts';
import { createNameAllocator } from '../names.ts';
import { getUtf8SizeBytes, truncateUtf8 } from '../values.ts';

export const MAX_COLUMN_COUNT = 255;
export const MAX_TEXT_BYTES = 254;
const MAX_NAME_BYTES = 10;
const MAX_DECIMAL_COUNT = 15;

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

/** Numbers keep their shortest exact text. Readers parse it whatever the decimal count says. */
function widenNumberColumn(column: DbfColumn, text: string): void {
  const pointIndex = text.indexOf('.');
  if (pointIndex >= 0 || text.includes('e')) {
    const decimalCount = Math.min(MAX_DECIMAL_COUNT, text.length - pointIndex - 1);
    column.decimalCount = Math.max(column.decimalCount, decimalCount);
  }
  const integerLength = pointIndex < 0 ? text.length : pointIndex;
  const fractionLength = column.decimalCount > 0 ? 1 + column.decimalCount : 0;
  column.widthBytes = Math.max(column.widthBytes, text.length, integerLength + fractionLength);
}

/** Widens the columns in place so that `row` fits. */
export function widenColumns(columns: readonly DbfColumn[], row: readonly DataValue[]): void {
  columns.forEach((column, index) => {
    const value = row[index] ?? null;
    if (typeof value === 'number') {
      widenNumberColumn(column, String(value));
    } else if (value !== null && column.type !== 'date') {
      const sizeBytes = column.type === 'text' ? getUtf8SizeBytes(value) : value.length;
      if (sizeBytes > column.widthBytes) column.widthBytes = Math.min(MAX_TEXT_BYTES, sizeBytes);
    }
  });
}

export function encodeDbfHeader(
  columns: readonly DbfColumn[],
  recordCount: number,
  date: Date,
): Uint8Array {
  const bytes = new Uint8Array((1 + columns.length) * DESCRIPTOR_SIZE_BYTES + 1);
  const view = new DataView(bytes.buffer);
  const recordSizeBytes = columns.reduce((size, column) => size + column.widthBytes, 1);
  bytes.set([DBASE_III_VERSION, date.getFullYear() - 1900, date.getMonth() + 1, date.getDate()]);
  view.setUint32(4, recordCount, true);
  view.setUint16(8, bytes.length, true);
  view.setUint16(10, recordSizeBytes, true);
  columns.forEach(({ name, type, widthBytes, decimalCount }, index) => {
    const offset = (1 + index) * DESCRIPTOR_SIZE_BYTES;
    bytes.set(new TextEncoder().encode(name), offset);
    bytes[offset + 11] = TYPE_CODES[type].charCodeAt(0);
    bytes.set([widthBytes, decimalCount], offset + 16);
  });
  bytes[bytes.length - 1] = HEADER_TERMINATOR;
  return bytes;
}

function formatCell({ name, type, widthBytes }: DbfColumn, value: DataValue): string {
  // GDAL reads a blank date as an invalid one and zeros as null.
  if (value === null) return (type === 'date' ? '0' : ' ').repeat(widthBytes);
  let text = type === 'date' ? String(value).replaceAll('-', '') : String(value);
  let sizeBytes = type === 'text' ? getUtf8SizeBytes(text) : text.length;
  if (sizeBytes > MAX_TEXT_BYTES) {
    text = truncateUtf8(text, MAX_TEXT_BYTES);
    sizeBytes = getUtf8SizeBytes(text);
  }
  if (sizeBytes > widthBytes) {
    throw new RangeError(
      `column ${name} was measured at ${widthBytes} bytes, received ${sizeBytes}`,
    );
  }
  const padding = ' '.repeat(widthBytes - sizeBytes);
  return type === 'number' ? padding + text : text + padding;
}

/** Returns text whose UTF-8 encoding is the record. */
export function formatDbfRecord(columns: readonly DbfColumn[], row: readonly DataValue[]): string {
  // A space marks a record that is not deleted.
  let text = ' ';
  columns.forEach((column, index) => (text += formatCell(column, row[index] ?? null)));
  return text;
}
