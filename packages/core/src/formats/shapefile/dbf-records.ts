import { isConstantColumn, type Column } from '../columns.ts';
import type { MergedBatch } from '../merged-table.ts';
import { concatenateBytes } from '../output.ts';
import { truncateUtf8 } from '../values.ts';
import { getRecordSizeBytes, MAX_TEXT_BYTES, type DbfColumn } from './dbf-writer.ts';

/*
 * A column is as wide as its widest cell, which is known only after the last record. A batch is
 * therefore packed without padding first, and padded into records later. A packed column holds one
 * byte for the size of each cell and then the cells, each followed by a separator.
 *
 * A column with the same value throughout the batch, such as the layer or an empty field, is packed
 * as one cell.
 */

const MAX_DECIMAL_COUNT = 15;

/** GDAL reads a blank date as an invalid one and zeros as null. */
const NULL_DATE = '00000000';

/** Pads the cells, and at the start of a record marks it as not deleted. */
const SPACE = 0x20;

/** Also keeps the unpaired surrogates of two cells from being encoded as one character. */
const SEPARATOR = '\0';
const SEPARATOR_BYTE = 0;
const SEPARATOR_SIZE_BYTES = 1;

/** Describes the bytes of a packed batch, whose constant columns come first. */
export interface BatchLayout {
  sizeBytes: number;
  recordCount: number;
  constantColumns: DbfColumn[];
  varyingColumns: DbfColumn[];
}

const textEncoder = new TextEncoder();

/** Numbers keep their shortest exact text. Readers parse it whatever the decimal count says. */
function widenNumberColumn(
  column: DbfColumn,
  texts: readonly string[],
  hasExponent: boolean,
): void {
  let integerLength = 0;
  let decimalCount = hasExponent ? MAX_DECIMAL_COUNT : column.decimalCount;
  texts.forEach((text) => {
    const pointIndex = text.indexOf('.');
    const endIndex = pointIndex < 0 ? text.length : pointIndex;
    if (endIndex > integerLength) integerLength = endIndex;
    if (text.length - endIndex - 1 > decimalCount) decimalCount = text.length - endIndex - 1;
  });
  column.decimalCount = Math.min(MAX_DECIMAL_COUNT, decimalCount);
  const fractionLength = column.decimalCount > 0 ? 1 + column.decimalCount : 0;
  column.widthBytes = Math.max(column.widthBytes, integerLength + fractionLength);
}

function listTexts({ type }: DbfColumn, values: Column): string[] {
  if (type !== 'date') return values.map((value) => `${value ?? ''}`);
  return values.map((value) => `${value ?? ''}`.replaceAll('-', '') || NULL_DATE);
}

/** Finding the separators in `bytes` costs a fraction of encoding each text again. */
function measureCells(texts: readonly string[], bytes: Uint8Array): number[] {
  let offset = 0;
  const sizesBytes = texts.map(() => {
    const sizeBytes = bytes.indexOf(SEPARATOR_BYTE, offset) - offset;
    offset += sizeBytes + SEPARATOR_SIZE_BYTES;
    return sizeBytes;
  });
  const hasSeparatorInText = offset < bytes.length;
  return hasSeparatorInText ? texts.map((text) => textEncoder.encode(text).length) : sizesBytes;
}

/** Returns the sizes and the cells, and widens `column` in place so that they fit. */
function packColumn(column: DbfColumn, texts: readonly string[]): Uint8Array[] {
  const joinedText = texts.join(SEPARATOR) + SEPARATOR;
  const bytes = textEncoder.encode(joinedText);
  const isAscii = bytes.length === joinedText.length;
  const sizesBytes = isAscii ? texts.map((text) => text.length) : measureCells(texts, bytes);
  const maxSizeBytes = Math.max(...sizesBytes);
  if (maxSizeBytes > MAX_TEXT_BYTES) {
    return packColumn(
      column,
      texts.map((text) => truncateUtf8(text, MAX_TEXT_BYTES)),
    );
  }
  column.widthBytes = Math.max(column.widthBytes, maxSizeBytes);
  if (column.type === 'number') widenNumberColumn(column, texts, joinedText.includes('e'));
  return [new Uint8Array(sizesBytes), bytes];
}

/** Packs the batch, and widens `columns` in place so that it fits. */
export function packBatch(
  columns: readonly DbfColumn[],
  batch: MergedBatch,
): { bytes: Uint8Array; layout: BatchLayout } {
  const getValues = (column: DbfColumn): Column => batch.columns[columns.indexOf(column)] ?? [];
  const packCells = (column: DbfColumn, cellCount: number): Uint8Array[] =>
    packColumn(column, listTexts(column, getValues(column).slice(0, cellCount)));
  const constantColumns = columns.filter((column) => isConstantColumn(getValues(column)));
  const varyingColumns = columns.filter((column) => !constantColumns.includes(column));
  const recordCount = batch.length;
  const bytes = concatenateBytes([
    ...constantColumns.flatMap((column) => packCells(column, 1)),
    ...varyingColumns.flatMap((column) => packCells(column, recordCount)),
  ]);
  return {
    bytes,
    layout: { sizeBytes: bytes.length, recordCount, constantColumns, varyingColumns },
  };
}

/** Returns the records of a packed batch. */
export function padBatch(
  columns: readonly DbfColumn[],
  batch: Uint8Array,
  { recordCount, constantColumns, varyingColumns }: BatchLayout,
): Uint8Array {
  const recordSizeBytes = getRecordSizeBytes(columns);
  // The batch and the records share a buffer, because `copyWithin` needs no view of each cell.
  const bytes = new Uint8Array(batch.length + recordCount * recordSizeBytes).fill(SPACE);
  bytes.set(batch);
  const records = bytes.subarray(batch.length);
  let sizesOffset = 0;

  function unpackColumn(column: DbfColumn, cellCount: number): void {
    const { type, widthBytes } = column;
    const isRightAligned = type === 'number';
    const previousColumns = columns.slice(0, columns.indexOf(column));
    let offset = batch.length + getRecordSizeBytes(previousColumns);
    let cellOffset = sizesOffset + cellCount;
    for (let index = 0; index < cellCount; index++, offset += recordSizeBytes) {
      const sizeBytes = bytes[sizesOffset + index] as number;
      const target = isRightAligned ? offset + widthBytes - sizeBytes : offset;
      bytes.copyWithin(target, cellOffset, cellOffset + sizeBytes);
      cellOffset += sizeBytes + SEPARATOR_SIZE_BYTES;
    }
    sizesOffset = cellOffset;
  }

  for (const column of constantColumns) unpackColumn(column, 1);
  // Each copy doubles the records that have the constant cells.
  for (let offset = recordSizeBytes; offset < records.length; offset *= 2) {
    records.copyWithin(offset, 0, offset);
  }
  for (const column of varyingColumns) unpackColumn(column, recordCount);
  return records;
}
