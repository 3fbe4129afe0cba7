import type { DataValue } from './dataset.ts';

/*
 * The phone's driver converts each parameter of a statement on the JavaScript thread. Many rows
 * therefore travel as one JSON parameter, which SQLite takes apart on its own thread.
 */

/** An escaped backslash, or an unpaired surrogate, which is the only kind that JSON escapes. */
const BACKSLASH_OR_SURROGATE = /\\\\|\\ud[89a-f]../g;

/** The rows in the parameter `?1`. OFFSET makes SQLite copy each row once, not once for each cell. */
export const JSON_ROWS = '(SELECT value FROM jsonb_each(?1) LIMIT -1 OFFSET 0)';

/** Returns the expressions for the first `count` cells of a row of `JSON_ROWS`. */
export function listJsonCells(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `(value ->> '$[${index}]')`);
}

/** SQLite would store an unpaired surrogate as invalid UTF-8, so it becomes U+FFFD. */
export function toJsonRows(rows: readonly (readonly DataValue[])[]): string {
  const json = JSON.stringify(rows);
  if (!json.includes('\\ud')) return json;
  return json.replace(BACKSLASH_OR_SURROGATE, (match) => (match === '\\\\' ? match : '\ufffd'));
}
