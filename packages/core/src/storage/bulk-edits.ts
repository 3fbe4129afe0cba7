import { AppError } from '../model/errors.ts';
import type { AttributeValue, Field } from '../model/field.ts';
import { formatFieldText, parseFieldText } from '../model/form.ts';
import { getAttributeKey } from '../model/row-values.ts';
import { normalizeText } from '../model/search-text.ts';
import { DELETION_FIELD } from '../model/shared-row.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { FROM_SELECTED_FEATURES } from './feature-keys.ts';
import { buildStatusExpression, getValuePath } from './field-values.ts';
import { LAYER_MIRROR, selectLayerRow, toLayer } from './layer-rows.ts';
import { publishRow } from './mirror.ts';
import { publishOpenFeatures } from './open-features.ts';
import { beginEdit, createStamps, type Edit } from './revisions.ts';
import { queryOne, type SqlFragment } from './sql.ts';

/** A track point waits for at most one transaction of this many features. */
export const BULK_BATCH_SIZE = 2000;

/** Features of one layer. Ids of other features are ignored. */
export interface FeatureSelection {
  layerId: string;
  featureIds: readonly string[];
}

/** A bulk edit failed after it had changed some features. Repeating it for the rest completes it. */
export class PartialEditError extends Error {
  readonly changedCount: number;
  /** The features that the edit did not reach, all of them unchanged. */
  readonly remainingIds: readonly string[];

  constructor(changedCount: number, remainingIds: readonly string[], cause: unknown) {
    super(`bulk edit failed after ${changedCount} changes: ${String(cause)}`, { cause });
    this.name = 'PartialEditError';
    this.changedCount = changedCount;
    this.remainingIds = remainingIds;
  }
}

interface Update {
  /** False for a feature that the update would not change, so that it can be repeated. */
  condition: SqlFragment;
  buildAssignments: (edit: Edit) => SqlFragment;
}

/** Receives the layer's fields as they are at the start of each transaction. */
type BuildUpdate = (fields: readonly Field[]) => Update;

/** Updates the features with one statement, and counts those that changed. */
async function updateBatch(
  storage: Storage,
  transaction: Transaction,
  { layerId, featureIds }: FeatureSelection,
  buildUpdate: BuildUpdate,
): Promise<number> {
  const layer = toLayer(await selectLayerRow(transaction, layerId));
  const { condition, buildAssignments } = buildUpdate(layer.fields);
  const { keys, count } = await queryOne<{ keys: string; count: number }>(
    transaction,
    `SELECT json_group_array(features.key) AS keys, count(DISTINCT features.key) AS count
     ${FROM_SELECTED_FEATURES} AND ${condition.text}`,
    [JSON.stringify(featureIds), layerId, ...condition.parameters],
  );
  if (count === 0) return 0;
  const edit = await beginEdit(storage, transaction, layer.projectId);
  const assignments = buildAssignments(edit);
  // By key, because the search index writes a segment each time that row numbers decrease.
  await transaction.query(
    `UPDATE features SET updated_at_ms = ?, updated_by = ?, ${assignments.text}
     WHERE key IN (SELECT value FROM json_each(?))`,
    [edit.timeMs, edit.author, ...assignments.parameters, keys],
  );
  return count;
}

/** Needs no commit of its own, so it succeeds on a full disk too. */
function publishCommittedLayer(storage: Storage, layerId: string): Promise<void> {
  return storage.database.read(async (sql) => {
    const committed: Transaction = { ...sql, afterCommit: (callback) => callback() };
    await publishRow(storage, committed, LAYER_MIRROR, layerId);
    await publishOpenFeatures(storage, committed);
  });
}

/**
 * Commits `BULK_BATCH_SIZE` features at a time, and returns how many changed. Throws a
 * `PartialEditError` if any had changed before a failure.
 */
async function updateSelection(
  storage: Storage,
  { layerId, featureIds }: FeatureSelection,
  buildUpdate: BuildUpdate,
): Promise<number> {
  let changedCount = 0;
  for (let index = 0; index < featureIds.length; index += BULK_BATCH_SIZE) {
    const batch = { layerId, featureIds: featureIds.slice(index, index + BULK_BATCH_SIZE) };
    try {
      changedCount += await storage.database.write((transaction) =>
        updateBatch(storage, transaction, batch, buildUpdate),
      );
    } catch (error) {
      if (changedCount === 0) throw error;
      // A second failure must not hide how far the edit got.
      await publishCommittedLayer(storage, layerId).catch(() => undefined);
      throw new PartialEditError(changedCount, featureIds.slice(index), error);
    }
  }
  // Only once, because each publication makes the map and the lists query the layer again.
  if (changedCount > 0) await publishCommittedLayer(storage, layerId);
  return changedCount;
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
  // The statement reads the attributes from before the update, so `field` is judged here.
  const status = buildStatusExpression(
    fields.filter(({ id }) => id !== field.id),
    value === null && field.isRequired ? 'FALSE' : 'TRUE',
  );
  const revisions = createStamps([getAttributeKey(field.id)], revision);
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
      status = ${status.text}`,
    parameters: [...patches.map((patch) => JSON.stringify(patch)), ...status.parameters],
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
  return updateSelection(storage, selection, (fields) => {
    const field = fields.find(({ id }) => id === fieldId);
    if (field === undefined) throw new AppError({ code: 'notFound' }, `no field ${fieldId}`);
    const value = parseValue(field, input);
    const condition = {
      text: 'deleted_at_ms IS NULL AND attributes ->> ? IS NOT ?',
      parameters: [getValuePath(fieldId), value],
    };
    return {
      condition,
      buildAssignments: (edit) => buildValueAssignments(edit, fields, field, value),
    };
  });
}

/** Moves the features into or out of "Recently deleted", and returns how many moved. */
export function setFeaturesDeleted(
  storage: Storage,
  selection: FeatureSelection,
  isDeleted: boolean,
): Promise<number> {
  const condition = { text: `deleted_at_ms IS ${isDeleted ? '' : 'NOT'} NULL`, parameters: [] };
  return updateSelection(storage, selection, () => ({
    condition,
    buildAssignments: ({ revision, timeMs }) => ({
      text: 'deleted_at_ms = ?, field_revisions = json_patch(field_revisions, ?)',
      parameters: [isDeleted ? timeMs : null, JSON.stringify({ [DELETION_FIELD]: revision })],
    }),
  }));
}
