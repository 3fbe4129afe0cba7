import type { DataValue } from '../dataset.ts';
import { concatenateBytes } from '../output.ts';
import { truncateUtf8 } from '../values.ts';
import { getRecordSizeBytes, MAX_TEXT_BYTES, type DbfColumn } from './dbf-writer.ts';

/*
 * A column is as wide as its widest cell, which is known only after the last record. A batch is
 * therefore packed without padding first, and padded into records later. A packed batch holds, for
 * each column, one byte for the size of each cell and then the cells, with a separator between two.
 */

const MAX_DECIMAL_COUNT = 15;

/** GDAL reads a blank date as an invalid one and zeros as null. */
const NULL_DATE = '00000000';

/** Pads the cells, and at the start of a record marks it as not deleted. */
const SPACE = 0x20;
const DELETION_FLAG_SIZE_BYTES = 1;

/** Keeps the unpaired surrogates of two cells from being encoded as one character. */
const SEPARATOR = ' ';
const SEPARATOR_SIZE_BYTES = 1;

const textEncoder = new TextEncoder();

/** Holds a character more than a cell does, which is enough to tell that a text is too long. */
const scratchBytes = new Uint8Array(MAX_TEXT_BYTES + 4);

function getCappedSizeBytes(text: string): number {
  return textEncoder.encodeInto(text, scratchBytes).written;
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

function listTexts({ type }: DbfColumn, index: number, rows: readonly DataValue[][]): string[] {
  if (type !== 'date') return rows.map((row) => `${row[index] ?? ''}`);
  return rows.map((row) => `${row[index] ?? ''}`.replaceAll('-', '') || NULL_DATE);
}

/** Returns the sizes and the cells, and widens `column` in place so that they fit. */
function packColumn(column: DbfColumn, texts: readonly string[]): Uint8Array[] {
  const joinedText = texts.join(SEPARATOR);
  const bytes = textEncoder.encode(joinedText);
  const isAscii = bytes.length === joinedText.length;
  const sizesBytes = texts.map(isAscii ? (text) => text.length : getCappedSizeBytes);
  const maxSizeBytes = Math.max(...sizesBytes);
  if (maxSizeBytes > MAX_TEXT_BYTES) {
    return packColumn(
      column,
      texts.map((text) => truncateUtf8(text, MAX_TEXT_BYTES)),
    );
  }
  column.widthBytes = Math.max(column.widthBytes, maxSizeBytes);
  if (column.type === 'number') {
    for (const text of new Set(texts)) if (text) widenNumberColumn(column, text);
  }
  return [new Uint8Array(sizesBytes), bytes];
}

/** Packs the rows, and widens `columns` in place so that they fit. */
export function packBatch(columns: readonly DbfColumn[], rows: readonly DataValue[][]): Uint8Array {
  return concatenateBytes(
    columns.flatMap((column, index) => packColumn(column, listTexts(column, index, rows))),
  );
}

/** Returns the records of a packed batch. */
export function padBatch(
  columns: readonly DbfColumn[],
  batch: Uint8Array,
  recordCount: number,
): Uint8Array {
  const recordSizeBytes = getRecordSizeBytes(columns);
  // The batch and the records share a buffer, because `copyWithin` needs no view of each cell.
  const bytes = new Uint8Array(batch.length + recordCount * recordSizeBytes).fill(SPACE);
  bytes.set(batch);
  let sizesOffset = 0;
  let columnOffset = batch.length + DELETION_FLAG_SIZE_BYTES;
  for (const { type, widthBytes } of columns) {
    const isRightAligned = type === 'number';
    let cellOffset = sizesOffset + recordCount;
    for (let index = 0; index < recordCount; index++) {
      const sizeBytes = bytes[sizesOffset + index] as number;
      const offset = columnOffset + index * recordSizeBytes;
      const target = isRightAligned ? offset + widthBytes - sizeBytes : offset;
      bytes.copyWithin(target, cellOffset, cellOffset + sizeBytes);
      cellOffset += sizeBytes + SEPARATOR_SIZE_BYTES;
    }
    sizesOffset = cellOffset - SEPARATOR_SIZE_BYTES;
    columnOffset += widthBytes;
  }
  return bytes.subarray(batch.length);
}
