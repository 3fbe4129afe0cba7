import { runStepsAsync, type Steps } from '../geo/steps.ts';
import { buildRow } from './columns.ts';
import type { DataFeature, DataLayer, DataValue } from './dataset.ts';

/** Escaping this many characters takes up to 5 ms. */
export const TEXT_SLICE_LENGTH = 10_000;

/** It must replace each character by itself, whatever is beside it. */
type EscapeText = (text: string) => string;

export interface EscapedRecord {
  feature: DataFeature;
  /** `buildRow`, with its text escaped. */
  row: DataValue[];
}

function* escapeInSlices(text: string, escapeText: EscapeText): Steps<string> {
  let escapedText = '';
  for (let index = 0; index < text.length; index += TEXT_SLICE_LENGTH) {
    escapedText += escapeText(text.slice(index, index + TEXT_SLICE_LENGTH));
    yield;
  }
  return escapedText;
}

function* escapeColumn(
  rows: readonly DataValue[][],
  index: number,
  escapeText: EscapeText,
): Steps<void> {
  // Most columns need no change, which one test of their distinct values shows sooner.
  const allText = [...new Set(rows.map((row) => row[index]))].join('');
  if (allText.length <= 10 * TEXT_SLICE_LENGTH && escapeText(allText) === allText) return;
  for (const row of rows) {
    const value = row[index];
    if (typeof value === 'string') row[index] = yield* escapeInSlices(value, escapeText);
  }
}

function* escapeRows(
  { fields }: DataLayer,
  rows: readonly DataValue[][],
  escapeText: EscapeText,
): Steps<void> {
  for (const [index, { type }] of fields.entries()) {
    if (type !== 'number') yield* escapeColumn(rows, index, escapeText);
  }
}

/** Yields the layer's features with their rows. Only a field can hold what `escapeText` changes. */
export async function* readEscapedRecords(
  layer: DataLayer,
  escapeText: EscapeText,
): AsyncGenerator<EscapedRecord[]> {
  for await (const features of layer.readFeatures()) {
    const records = features.map((feature) => ({ feature, row: buildRow(layer, feature) }));
    const rows = records.map(({ row }) => row);
    await runStepsAsync(escapeRows(layer, rows, escapeText));
    yield records;
  }
}
