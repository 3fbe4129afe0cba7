import type { SqlValue } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import type { AttributeValue, Field } from '../model/field.ts';
import { formatFieldText, parseFieldText } from '../model/form.ts';
import { normalizeText } from '../model/search-text.ts';
import { DELETION_FIELD } from '../model/shared-row.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { FROM_SELECTED_FEATURES } from './feature-keys.ts';
import { getValuePath } from './field-values.ts';
import { publishLayer } from './layer-edits.ts';
import { selectLayerRow, toLayer } from './layer-rows.ts';
import { getAttributeKey } from './mergeable-fields.ts';
import { beginEdit, type Edit } from './revisions.ts';
import { queryOne } from './sql.ts';

/** Features of one layer. Ids of other features are ignored. */
export interface FeatureSelection {
  layerId: string;
  featureIds: readonly string[];
}

interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

/** Updates the selected features that meet `condition` with one statement, and counts them. */
async function updateSelection(
  storage: Storage,
  transaction: Transaction,
  { layerId, featureIds }: FeatureSelection,
  condition: SqlFragment,
  buildAssignments: (edit: Edit) => SqlFragment,
): Promise<number> {
  const layerRow = await selectLayerRow(transaction, layerId);
  const { keys, count } = await queryOne<{ keys: string; count: number }>(
    transaction,
    `SELECT json_group_array(features.key) AS keys, count(DISTINCT features.key) AS count
     ${FROM_SELECTED_FEATURES} AND ${condition.text}`,
    [JSON.stringify(featureIds), layerId, ...condition.parameters],
  );
  if (count === 0) return 0;
  const edit = await beginEdit(storage, transaction, layerRow.project_id);
  const assignments = buildAssignments(edit);
  // By key, because the search index writes a segment each time that row numbers decrease.
  await transaction.query(
    `UPDATE features SET updated_at_ms = ?, ${assignments.text}
     WHERE key IN (SELECT value FROM json_each(?))`,
    [edit.timeMs, ...assignments.parameters, keys],
  );
  await publishLayer(edit, layerId);
  return count;
}

/** Returns `value` as a form would store it, or throws `invalidInput`. */
function parseValue(field: Field, value: AttributeValue | null): AttributeValue | null {
  if (value === null) return null;
  const result = parseFieldText(
    field,
    field.type === 'choice' ? String(value) : formatFieldText(field, value),
  );
  if ('value' in result) return result.value;
  throw new AppError(
    { code: 'invalidInput' },
    `value of field ${field.id} is invalid: ${result.problem.reason}`,
  );
}

function buildValueAssignments(
  { revision }: Edit,
  fields: readonly Field[],
  field: Field,
  value: AttributeValue | null,
): SqlFragment {
  const otherRequiredPaths = fields
    .filter(({ id, isRequired }) => isRequired && id !== field.id)
    .map(({ id }) => getValuePath(id));
  const completeConditions = [
    value === null && field.isRequired ? 'FALSE' : 'TRUE',
    ...otherRequiredPaths.map(() => 'attributes -> ? IS NOT NULL'),
  ];
  const revisions = { [getAttributeKey(field.id)]: revision };
  // In a JSON patch, null removes the key.
  const patches = [
    { [field.id]: value },
    { [field.id]: value === null ? null : normalizeText(String(value)) },
    revisions,
    { ...revisions, isFormSaved: revision },
  ];
  return {
    text: `
      attributes = json_patch(attributes, ?),
      search_texts = json_patch(search_texts, ?),
      field_revisions = json_patch(field_revisions, iif(is_form_saved, ?, ?)),
      is_form_saved = 1,
      status = iif(${completeConditions.join(' AND ')}, 'complete', 'needs_description')`,
    parameters: [...patches.map((patch) => JSON.stringify(patch)), ...otherRequiredPaths],
  };
}

/**
 * Sets one field, or empties it with null, and returns how many features changed. For each of them
 * this counts as saving its form, so Quick Points can be completed together.
 */
export function setFeatureValues(
  storage: Storage,
  selection: FeatureSelection,
  fieldId: string,
  input: AttributeValue | null,
): Promise<number> {
  return storage.database.write(async (transaction) => {
    const { fields } = toLayer(await selectLayerRow(transaction, selection.layerId));
    const field = fields.find(({ id }) => id === fieldId);
    if (field === undefined) throw new AppError({ code: 'notFound' }, `no field ${fieldId}`);
    const value = parseValue(field, input);
    const condition = {
      text: 'deleted_at_ms IS NULL AND attributes ->> ? IS NOT ?',
      parameters: [getValuePath(fieldId), value],
    };
    return updateSelection(storage, transaction, selection, condition, (edit) =>
      buildValueAssignments(edit, fields, field, value),
    );
  });
}

/** Moves the features into or out of "Recently deleted", and returns how many moved. */
export function setFeaturesDeleted(
  storage: Storage,
  selection: FeatureSelection,
  isDeleted: boolean,
): Promise<number> {
  const condition = { text: `deleted_at_ms IS ${isDeleted ? '' : 'NOT'} NULL`, parameters: [] };
  return storage.database.write((transaction) =>
    updateSelection(storage, transaction, selection, condition, ({ revision, timeMs }) => ({
      text: 'deleted_at_ms = ?, field_revisions = json_patch(field_revisions, ?)',
      parameters: [isDeleted ? timeMs : null, JSON.stringify({ [DELETION_FIELD]: revision })],
    })),
  );
}
