/*
 * The index holds the features that are not deleted. Each token is `layerKey_fieldId_word`, so a
 * query reads nothing of other projects, and no change to a layer's fields needs reindexing.
 */

/** Tokens before and after each value, by which a query matches a whole value. */
export const VALUE_START = '^';
export const VALUE_END = '$';

export function getTokenPrefix(layerKey: number, fieldId: string): string {
  return `${layerKey}_${fieldId}_`;
}

/** Adds the trigger's `NEW` row to the index, or removes its `OLD` row. */
function buildIndexUpdate(row: 'NEW' | 'OLD'): string {
  return `
  INSERT INTO feature_search (feature_search, rowid, tokens)
  SELECT ${row === 'OLD' ? `'delete'` : 'NULL'}, ${row}.key, (
    SELECT group_concat(replace(
      ' ${VALUE_START} ' || value || ' ${VALUE_END}', ' ', ' ' || ${row}.layer_key || '_' || key || '_'
    ), '')
    FROM json_each(${row}.search_texts))
  WHERE ${row}.deleted_at_ms IS NULL;`;
}

export const SEARCH_TABLES = `
CREATE VIRTUAL TABLE feature_search USING fts5 (
  tokens, content = '', columnsize = 0, tokenize = "ascii tokenchars '_${VALUE_START}${VALUE_END}'"
);

CREATE TRIGGER search_feature_inserted AFTER INSERT ON features BEGIN
  ${buildIndexUpdate('NEW')}
END;

CREATE TRIGGER search_feature_updated
AFTER UPDATE OF search_texts, layer_key, deleted_at_ms ON features BEGIN
  ${buildIndexUpdate('OLD')}
  ${buildIndexUpdate('NEW')}
END;

CREATE TRIGGER search_feature_deleted AFTER DELETE ON features BEGIN
  ${buildIndexUpdate('OLD')}
END;
`;
