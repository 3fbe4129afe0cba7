/*
 * The search index of the app's database and of map packages. Each token is
 * `layerKey_fieldId_word`, so a query reads nothing of other layers, and no change to a layer's
 * fields needs reindexing. Changing the tokens changes the map package format.
 */

/** Tokens before and after each value, by which a query matches a whole value. */
export const VALUE_START = '^';
export const VALUE_END = '$';

export const SEARCH_INDEX_TABLE = `
CREATE VIRTUAL TABLE feature_search USING fts5 (
  tokens, content = '', columnsize = 0, tokenize = "ascii tokenchars '_${VALUE_START}${VALUE_END}'"
);`;

/** Returns the tokens of normalized `words`, separated by spaces. */
export function formatTokens(layerKey: number, fieldId: string, words: string): string {
  const prefix = `${layerKey}_${fieldId}_`;
  return prefix + words.replaceAll(' ', ` ${prefix}`);
}

export function delimitValue(words: string): string {
  return `${VALUE_START} ${words} ${VALUE_END}`;
}

/** Returns a function that gives the tokens of a field's whole value, each after a space. */
export function createValueTokenizer(layerKey: number, fieldId: string): (words: string) => string {
  const separator = ` ${formatTokens(layerKey, fieldId, '')}`;
  const start = separator + VALUE_START + separator;
  const end = separator + VALUE_END;
  return (words) => start + words.replaceAll(' ', separator) + end;
}
