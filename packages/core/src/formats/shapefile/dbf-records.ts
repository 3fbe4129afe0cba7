import type { DataValue } from '../dataset.ts';
import { getUtf8SizeBytes, truncateUtf8 } from '../values.ts';
import { MAX_TEXT_BYTES, type DbfColumn } from './dbf-writer.ts';

const MAX_DECIMAL_COUNT = 15;

/** GDAL reads a blank date as an invalid one and zeros as null. */
const NULL_DATE = '00000000';

/** A space marks a record that is not deleted. */
const RECORD_START = ' ';

const PADDINGS = Array.from({ length: MAX_TEXT_BYTES + 1 }, (_, length) => ' '.repeat(length));

/** The unpadded cells of one column in a batch of records. */
export interface DbfCells {
  texts: string[];
  sizesBytes: number[];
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

function measureTexts(texts: string[]): number[] {
  // Most columns are ASCII, which one test of the whole batch shows.
  const joinedText = texts.join('');
  return getUtf8SizeBytes(joinedText) === joinedText.length
    ? texts.map((text) => text.length)
    : texts.map(getUtf8SizeBytes);
}

/** Converts the values at `columnIndex`, and widens `column` in place so that they fit. */
export function toDbfCells(
  column: DbfColumn,
  columnIndex: number,
  rows: readonly DataValue[][],
): DbfCells {
  let texts = rows.map((row) => `${row[columnIndex] ?? ''}`);
  if (column.type === 'date') texts = texts.map((text) => text.replaceAll('-', '') || NULL_DATE);
  let sizesBytes = measureTexts(texts);
  if (Math.max(...sizesBytes) > MAX_TEXT_BYTES) {
    texts = texts.map((text) =>
      getUtf8SizeBytes(text) > MAX_TEXT_BYTES ? truncateUtf8(text, MAX_TEXT_BYTES) : text,
    );
    sizesBytes = measureTexts(texts);
  }
  column.widthBytes = Math.max(column.widthBytes, ...sizesBytes);
  if (column.type === 'number') {
    for (const text of new Set(texts)) if (text) widenNumberColumn(column, text);
  }
  return { texts, sizesBytes };
}

/** Returns text whose UTF-8 encoding is the records. `batch` has the cells of each column. */
export function formatDbfRecords(
  columns: readonly DbfColumn[],
  batch: readonly DbfCells[],
): string {
  const records = batch[0]?.texts.map(() => RECORD_START) ?? [];
  columns.forEach(({ type, widthBytes }, columnIndex) => {
    const { texts = [], sizesBytes = [] } = batch[columnIndex] ?? {};
    const isRightAligned = type === 'number';
    for (let index = 0; index < texts.length; index++) {
      const text = texts[index] ?? '';
      const padding = PADDINGS[widthBytes - (sizesBytes[index] ?? 0)] ?? '';
      records[index] += isRightAligned ? padding + text : text + padding;
    }
  });
  return records.join('');
}
