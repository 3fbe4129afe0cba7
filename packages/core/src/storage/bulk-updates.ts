import { AppError } from '../model/errors.ts';
import type { AttributeValue, Field } from '../model/field.ts';
import { formatFieldText, parseFieldText } from '../model/form.ts';
import { getAttributeKey } from '../model/row-values.ts';
import { normalizeText } from '../model/search-text.ts';
import { DELETION_FIELD, type VersionVector } from '../model/shared-row.ts';
import { buildStatusExpression, getValuePath } from './field-values.ts';
import { createStamps, type Edit } from './revisions.ts';
import type { SqlFragment } from './sql.ts';

/* The SQL for one batch of a bulk edit. */

export type BulkChange =
  /** Null empties the field. It counts as saving each form, so it can complete Quick Points. */
  | { kind: 'setValue'; fieldId: string; value: AttributeValue | null }
  | { kind: 'delete' | 'restore' };

interface Update {
  /** One is false for a feature that needs no change, or that has a later, conflicting edit. */
  conditions: SqlFragment[];
  buildAssignments: (edit: Edit) => SqlFragment;
}

/** True if the revision in `column` is newer than the version vector that is bound as JSON. */
function buildNewerCondition(column: string): string {
  const replicaId = `substr(${column}, 1, instr(${column}, ':') - 1)`;
  const counter = `CAST(substr(${column}, instr(${column}, ':') + 1) AS INTEGER)`;
  return `${counter} > coalesce(? ->> ('$."' || ${replicaId} || '"'), 0)`;
}

/** True for a feature in which none of `keys` has a revision that is newer than `versions`. */
function buildUneditedCondition(keys: readonly string[], versions: VersionVector): SqlFragment {
  return {
    text: `NOT EXISTS (
      SELECT 1 FROM json_each(field_revisions) AS stamp
      WHERE stamp.key IN (SELECT value FROM json_each(?)) AND ${buildNewerCondition('stamp.value')})`,
    parameters: [JSON.stringify(keys), JSON.stringify(versions)],
  };
}

function buildNoNewAttachmentCondition(versions: VersionVector): SqlFragment {
  return {
    text: `NOT EXISTS (
      SELECT 1 FROM attachments
      WHERE feature_id = features.id AND ${buildNewerCondition('attachments.created_revision')})`,
    parameters: [JSON.stringify(versions)],
  };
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

function buildValueUpdate(
  fields: readonly Field[],
  fieldId: string,
  input: AttributeValue | null,
  versions: VersionVector,
): Update {
  const field = fields.find(({ id }) => id === fieldId);
  if (field === undefined) throw new AppError({ code: 'notFound' }, `no field ${fieldId}`);
  const value = parseValue(field, input);
  return {
    conditions: [
      {
        text: 'deleted_at_ms IS NULL AND attributes ->> ? IS NOT ?',
        parameters: [getValuePath(fieldId), value],
      },
      buildUneditedCondition([getAttributeKey(fieldId)], versions),
    ],
    buildAssignments: (edit) => buildValueAssignments(edit, fields, field, value),
  };
}

function buildDeletionUpdate(
  fields: readonly Field[],
  isDeleted: boolean,
  versions: VersionVector,
): Update {
  const conflictKeys = [DELETION_FIELD, 'geometry', ...fields.map(({ id }) => getAttributeKey(id))];
  return {
    conditions: [
      { text: `deleted_at_ms IS ${isDeleted ? '' : 'NOT'} NULL`, parameters: [] },
      buildUneditedCondition(conflictKeys, versions),
      buildNoNewAttachmentCondition(versions),
    ],
    buildAssignments: ({ revision, timeMs }) => ({
      text: 'deleted_at_ms = ?, field_revisions = json_patch(field_revisions, ?)',
      parameters: [isDeleted ? timeMs : null, JSON.stringify({ [DELETION_FIELD]: revision })],
    }),
  };
}

/**
 * `versions` are the project's when the bulk edit began. Throws `notFound` or `invalidInput` for a
 * value that `fields` cannot hold.
 */
export function buildUpdate(
  change: BulkChange,
  fields: readonly Field[],
  versions: VersionVector,
): Update {
  return change.kind === 'setValue'
    ? buildValueUpdate(fields, change.fieldId, change.value, versions)
    : buildDeletionUpdate(fields, change.kind === 'delete', versions);
}
