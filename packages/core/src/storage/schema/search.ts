import { SEARCH_INDEX_TABLE, VALUE_END, VALUE_START } from '../../model/search-index.ts';

/* The index holds the features that are not deleted. */

/** `createValueTokenizer` in SQL, over all values of the trigger's row. */
function buildTokens(row: 'NEW' | 'OLD'): string {
  return `(
    SELECT group_concat(replace(
      ' ${VALUE_START} ' || value || ' ${VALUE_END}', ' ', ' ' || ${row}.layer_key || '_' || key || '_'
    ), '')
    FROM json_each(${row}.search_texts))`;
}

/** Adds the trigger's `NEW` row to the index, or removes its `OLD` row. */
function buildIndexUpdate(row: 'NEW' | 'OLD'): string {
  return `
  INSERT INTO feature_search (feature_search, rowid, tokens)
  SELECT ${row === 'OLD' ? `'delete'` : 'NULL'}, ${row}.key, ${buildTokens(row)}
  WHERE ${row}.deleted_at_ms IS NULL;`;
}

export const SEARCH_TABLES = `
${SEARCH_INDEX_TABLE}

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
