import type { SqlExecutor } from '../io/sqlite.ts';
import type { Field } from '../model/field.ts';
import { getAttributeKey } from '../model/row-values.ts';
import type { Storage } from './context.ts';
import { FEATURES_WITH_LAYERS } from './feature-rows.ts';
import { createStamps, type Edit } from './revisions.ts';
import { queryJson, queryOne, type SqlFragment } from './sql.ts';

/*
 * Statements over one field of a whole layer. The writes include features in "Recently deleted",
 * so that a restored feature fits its layer.
 */

export function getValuePath(fieldId: string): string {
  return `$."${fieldId}"`;
}

/** Returns how many of the layer's features have a value in the field. */
export async function countFieldValues(
  storage: Storage,
  layerId: string,
  fieldId: string,
): Promise<number> {
  const { count } = await storage.database.read((sql) =>
    queryOne<{ count: number }>(
      sql,
      `SELECT count(attributes ->> ?) AS count FROM ${FEATURES_WITH_LAYERS}
       WHERE layers.id = ? AND features.deleted_at_ms IS NULL`,
      [getValuePath(fieldId), layerId],
    ),
  );
  return count;
}

/** Returns the sorted values of a text field as one row, however many there are. */
export function selectDistinctTexts(
  sql: SqlExecutor,
  layerId: string,
  fieldId: string,
): Promise<string[]> {
  return queryJson(
    sql,
    `SELECT json_group_array(value) AS json FROM (
       SELECT DISTINCT attributes ->> ? AS value FROM ${FEATURES_WITH_LAYERS}
       WHERE layers.id = ? AND value IS NOT NULL ORDER BY value COLLATE NOCASE
     )`,
    [getValuePath(fieldId), layerId],
  );
}

/** Follows `WHERE` with the features of a layer's key that are in a `KeyRange`. */
const IN_KEY_RANGE = 'layer_key = ? AND key BETWEEN ? AND ?';

export type KeyRange = readonly [firstKey: number, lastKey: number];

const ALL_KEYS: KeyRange = [0, Number.MAX_SAFE_INTEGER];

export async function removeFieldValues(
  { transaction, revision }: Edit,
  layerKey: number,
  fieldId: string,
  keyRange: KeyRange,
): Promise<void> {
  const path = getValuePath(fieldId);
  const stamps = JSON.stringify(createStamps([getAttributeKey(fieldId)], revision));
  await transaction.query(
    `UPDATE features
     SET attributes = json_remove(attributes, ?), search_texts = json_remove(search_texts, ?),
       field_revisions = json_patch(field_revisions, ?)
     WHERE ${IN_KEY_RANGE} AND attributes -> ? IS NOT NULL`,
    [path, path, stamps, layerKey, ...keyRange, path],
  );
}

/** `deriveStatus` in SQL: complete when `precondition` holds and each required field has a value. */
export function buildStatusExpression(fields: readonly Field[], precondition: string): SqlFragment {
  const paths = fields.filter(({ isRequired }) => isRequired).map(({ id }) => getValuePath(id));
  const conditions = [precondition, ...paths.map(() => 'attributes -> ? IS NOT NULL')];
  return {
    text: `iif(${conditions.join(' AND ')}, 'complete', 'needs_description')`,
    parameters: paths,
  };
}

/** A status is derived, so it takes no revision. */
export async function refreshStatuses(
  sql: SqlExecutor,
  layerKey: number,
  fields: readonly Field[],
  keyRange = ALL_KEYS,
): Promise<void> {
  const { text, parameters } = buildStatusExpression(fields, 'is_form_saved');
  await sql.query(
    `UPDATE features SET status = ${text} WHERE ${IN_KEY_RANGE} AND status != ${text}`,
    [...parameters, layerKey, ...keyRange, ...parameters],
  );
}
