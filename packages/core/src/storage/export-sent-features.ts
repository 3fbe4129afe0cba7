import type { SqlExecutor } from '../io/sqlite.ts';
import type { SentFeature } from '../model/sent-feature.ts';
import { queryJson } from './sql.ts';

// One JSON text is read and parsed faster than rows that each have JSON cells.
const SELECT_FEATURES = `
  SELECT concat('[', group_concat(concat(
    '{"id":', json_quote(features.id),
    ',"history":', json_array(
      created_revision, field_revisions, created_at_ms, updated_at_ms, created_by, updated_by),
    ',"isFormSaved":', iif(is_form_saved, 'true', 'false'),
    ',"accuracyM":', json_quote(accuracy_m),
    ',"headingDeg":', json_quote(heading_deg),
    ',"attributes":', attributes,
    ',"geometry":', geometry, '}'
  )), ']') AS json
  FROM json_each(?) AS selected
  -- CROSS JOIN makes SQLite visit the features in the order of the ids.
  CROSS JOIN features ON features.id = selected.value
  WHERE features.deleted_at_ms IS NULL`;

/** Returns the features in the order of `ids`, apart from those that are deleted. */
export function selectSentFeatures(
  sql: SqlExecutor,
  ids: readonly string[],
): Promise<SentFeature[]> {
  return queryJson(sql, SELECT_FEATURES, [JSON.stringify(ids)]);
}
