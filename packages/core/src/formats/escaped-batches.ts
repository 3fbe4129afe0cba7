import { runStepsAsync, type Steps } from '../geo/steps.ts';
import type { Column } from './columns.ts';
import type { DataValue } from './dataset.ts';
import type { TableBatch, TableLayer } from './tables.ts';

/** Escaping this many characters takes up to 10 ms. */
export const TEXT_SLICE_LENGTH = 50_000;

/** What it makes of a character must not depend on the characters around it. */
type EscapeText = (text: string) => string;

function* escapeInSlices(text: string, escapeText: EscapeText): Steps<string> {
  let escapedText = '';
  for (let index = 0; index < text.length; index += TEXT_SLICE_LENGTH) {
    escapedText += escapeText(text.slice(index, index + TEXT_SLICE_LENGTH));
    yield;
  }
  return escapedText;
}

function* escapeColumn(column: Column, escapeText: EscapeText): Steps<Column> {
  // Most columns need no change, which one test of all their values shows sooner.
  const allText = column.join('');
  if (allText.length <= TEXT_SLICE_LENGTH && escapeText(allText) === allText) return column;
  const values: DataValue[] = [];
  for (const value of column) {
    values.push(typeof value === 'string' ? yield* escapeInSlices(value, escapeText) : value);
  }
  return values;
}

/** Only a field can hold what `escapeText` changes. */
function* escapeFields(
  { fields }: TableLayer,
  columns: readonly Column[],
  escapeText: EscapeText,
): Steps<Column[]> {
  const escapedColumns: Column[] = [];
  for (const [index, column] of columns.entries()) {
    const hasText = index < fields.length && fields[index]?.type !== 'number';
    escapedColumns.push(hasText ? yield* escapeColumn(column, escapeText) : column);
  }
  return escapedColumns;
}

/** Yields the layer's batches with the text in their columns escaped. */
export async function* readEscapedBatches(
  layer: TableLayer,
  escapeText: EscapeText,
): AsyncGenerator<TableBatch> {
  for await (const batch of layer.readBatches()) {
    yield {
      ...batch,
      columns: await runStepsAsync(escapeFields(layer, batch.columns, escapeText)),
    };
  }
}
