import Papa from 'papaparse';
import { createCorruptFileError } from '../../model/errors.ts';
import { assertWithinLimit } from '../reading/limits.ts';
import type { TextChunk } from '../reading/text.ts';

export const DELIMITERS = [',', ';', '\t', '|'];

/** The header is sought among this many rows. */
const SAMPLE_ROW_COUNT = 50;

export function isEmptyRow(row: readonly string[]): boolean {
  return row.every((cell) => cell.trim() === '');
}

/** Rows end at a line feed, which also copes with mixed line endings, unless the file has none. */
export function getNewline(head: string): '\r' | '\n' {
  return head.includes('\r') && !head.includes('\n') ? '\r' : '\n';
}

function removeCarriageReturn(row: string[]): string[] {
  const lastCell = row[row.length - 1];
  if (lastCell?.endsWith('\r')) row[row.length - 1] = lastCell.slice(0, -1);
  return row;
}

export function parseSampleRows(head: string, delimiter: string): string[][] {
  const config = { delimiter, newline: getNewline(head), preview: SAMPLE_ROW_COUNT };
  return Papa.parse<string[]>(head, config).data.map(removeCarriageReturn);
}

/** Yields the complete rows of each chunk. */
export async function* readRows(
  chunks: AsyncIterable<TextChunk>,
  dialect: { delimiter: string; newline: '\r' | '\n' },
): AsyncGenerator<{ rows: string[][]; fraction: number }> {
  const parser = new Papa.Parser(dialect);
  let pendingText = '';
  let retryLength = 0;
  for await (const { text, fraction } of chunks) {
    pendingText += text;
    assertWithinLimit('recordLength', pendingText.length);
    const isLast = fraction >= 1;
    // Waiting until an unfinished row has doubled keeps a very long one from costing n² time.
    if (!isLast && pendingText.length < retryLength) continue;
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(
      pendingText,
      0,
      !isLast,
    );
    // A stray quote makes the parser join rows, which could not be counted as skipped.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) throw createCorruptFileError(`CSV has a stray quote: ${error.message}`);
    pendingText = pendingText.slice(meta.cursor);
    retryLength = 2 * pendingText.length;
    yield { rows: data.map(removeCarriageReturn), fraction };
  }
}
