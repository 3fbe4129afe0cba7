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
  /** Null empties the field. */
  | { kind: 'setValue'; fieldId: string; value: AttributeValue | null }
  | { kind: 'delete' | 'restore' };

interface Update {
  /** False for a feature that the update would not change. */
  condition: SqlFragment;
  /** A feature keeps a later edit of any of these keys of `field_revisions`. */
  conflictKeys: string[];
  buildAssignments: (edit: Edit) => SqlFragment;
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
): Update {
  const field = fields.find(({ id }) => id === fieldId);
  if (field === undefined) throw new AppError({ code: 'notFound' }, `no field ${fieldId}`);
  const value = parseValue(field, input);
  return {
    condition: {
      text: 'deleted_at_ms IS NULL AND attributes ->> ? IS NOT ?',
      parameters: [getValuePath(fieldId), value],
    },
    conflictKeys: [getAttributeKey(fieldId)],
    buildAssignments: (edit) => buildValueAssignments(edit, fields, field, value),
  };
}

function buildDeletionUpdate(fields: readonly Field[], isDeleted: boolean): Update {
  return {
    condition: { text: `deleted_at_ms IS ${isDeleted ? '' : 'NOT'} NULL`, parameters: [] },
    conflictKeys: [DELETION_FIELD, 'geometry', ...fields.map(({ id }) => getAttributeKey(id))],
    buildAssignments: ({ revision, timeMs }) => ({
      text: 'deleted_at_ms = ?, field_revisions = json_patch(field_revisions, ?)',
      parameters: [isDeleted ? timeMs : null, JSON.stringify({ [DELETION_FIELD]: revision })],
    }),
  };
}

/** Throws `notFound` or `invalidInput` for a value that `fields` cannot hold. */
export function buildUpdate(change: BulkChange, fields: readonly Field[]): Update {
  return change.kind === 'setValue'
    ? buildValueUpdate(fields, change.fieldId, change.value)
    : buildDeletionUpdate(fields, change.kind === 'delete');
}

/** True for a feature in which none of `keys` has a revision that is newer than `versions`. */
export function buildUneditedCondition(
  keys: readonly string[],
  versions: VersionVector,
): SqlFragment {
  const replicaId = `substr(stamp.value, 1, instr(stamp.value, ':') - 1)`;
  const counter = `CAST(substr(stamp.value, instr(stamp.value, ':') + 1) AS INTEGER)`;
  return {
    text: `NOT EXISTS (
      SELECT 1 FROM json_each(field_revisions) AS stamp
      WHERE stamp.key IN (SELECT value FROM json_each(?))
        AND ${counter} > coalesce(? ->> ('$."' || ${replicaId} || '"'), 0))`,
    parameters: [JSON.stringify(keys), JSON.stringify(versions)],
  };
}
