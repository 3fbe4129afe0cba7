import type { SqlExecutor } from '../io/sqlite.ts';
import type { Attributes } from '../model/field.ts';
import { FEATURES_WITH_LAYERS } from './feature-rows.ts';

/** What "remember the last value" and auto-numbering continue from. */
export interface LastValues {
  /** The feature whose form was most recently saved for the first time. */
  featureId: string | null;
  attributes: Attributes;
}

/** A layer whose features were all imported or merged continues from the newest of them. */
export async function selectLastValues(sql: SqlExecutor, layerId: string): Promise<LastValues> {
  const [row] = await sql.query<{ feature_id: string; attributes: string }>(
    `SELECT feature_id, attributes FROM prefill_values WHERE layer_id = ?
     UNION ALL
     SELECT * FROM (
       SELECT features.id, attributes FROM ${FEATURES_WITH_LAYERS}
       WHERE layers.id = ? AND is_form_saved AND features.deleted_at_ms IS NULL
       ORDER BY features.key DESC LIMIT 1
     )
     LIMIT 1`,
    [layerId, layerId],
  );
  if (row === undefined) return { featureId: null, attributes: {} };
  return { featureId: row.feature_id, attributes: JSON.parse(row.attributes) };
}

export async function writeLastValues(
  sql: SqlExecutor,
  layerId: string,
  { featureId, attributes }: LastValues,
): Promise<void> {
  await sql.query(
    'REPLACE INTO prefill_values (layer_id, feature_id, attributes) VALUES (?, ?, ?)',
    [layerId, featureId, JSON.stringify(attributes)],
  );
}
