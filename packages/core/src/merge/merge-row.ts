import type { MergeSide } from '../model/merge.ts';
import { isSameValue } from '../model/row-values.ts';
import {
  DELETION_FIELD,
  getFieldRevision,
  type RowState,
  type RowValues,
  type SharedRow,
} from '../model/shared-row.ts';
import { isReplicaKey } from '../storage/revisions.ts';
import { getOtherSide, hasUnseenEdit, mergeRevisions, type Vectors } from './revisions.ts';
import { getRowVector, recordRowVector } from './row-vectors.ts';

export type Sides<Value> = Record<MergeSide, Value>;

/** A value that differs, or a deletion of the row or field under `key` against `keeper`'s edit. */
export type Conflict =
  { kind: 'value'; key: string } | { kind: 'deletion'; key: string; keeper: MergeSide };

export interface RowContext {
  vectors: Vectors;
  /** Stamps what the merge itself decides, so that the decision replaces both sides everywhere. */
  revision: string;
  decideConflict(conflict: Conflict): MergeSide;
}

export interface RowOptions {
  /** Nothing under a deleted parent is merged but deletions. */
  isParentDeleted: boolean;
  /** Whether the side added or changed something in the row, unseen by the other side. */
  hasUnseenEdits(side: MergeSide): boolean;
  /** Values that the result must have, whatever the revisions say. */
  fixedValues?: RowValues;
}

interface Existence {
  isDeleted: boolean;
  revision: string;
}

export function getRowVectors({ local, incoming }: Sides<SharedRow>): Vectors {
  return { local: getRowVector(local), incoming: getRowVector(incoming) };
}

/** Decides whether a row or a field, under `key`, is deleted. */
export function mergeExistence(
  context: RowContext,
  key: string,
  sides: Sides<Existence>,
  { isParentDeleted, hasUnseenEdits }: RowOptions,
): Existence {
  const { local, incoming } = sides;
  const { winner, revision } = mergeRevisions(local.revision, incoming.revision, context.vectors);
  if (local.isDeleted === incoming.isDeleted) return { isDeleted: local.isDeleted, revision };
  const keeper = local.isDeleted ? 'incoming' : 'local';
  if (winner === keeper) return { isDeleted: false, revision };
  if (isParentDeleted) return sides[getOtherSide(keeper)];
  if (winner === getOtherSide(keeper) && !hasUnseenEdits(keeper))
    return { isDeleted: true, revision };
  const isDeleted = context.decideConflict({ kind: 'deletion', key, keeper }) !== keeper;
  return { isDeleted, revision: context.revision };
}

/** Returns the side whose value stands and its revision, or null for a conflict. */
function mergeValue(
  vectors: Vectors,
  { local, incoming }: Sides<SharedRow>,
  key: string,
): { side: MergeSide; revision: string } | null {
  const localRevision = getFieldRevision(local, key);
  const incomingRevision = getFieldRevision(incoming, key);
  const { winner, revision } = mergeRevisions(localRevision, incomingRevision, vectors);
  if (winner === 'local' || winner === 'incoming') return { side: winner, revision };
  if (winner === 'same' || isSameValue(local.values[key], incoming.values[key])) {
    return { side: 'local', revision };
  }
  if (winner === 'both') return null;
  // A row that came back after a purge can hold what it was created with, which every edit replaces.
  if (localRevision === local.createdRevision)
    return { side: 'incoming', revision: incomingRevision };
  return incomingRevision === incoming.createdRevision ? { side: 'local', revision } : null;
}

/** The time and author only label the row. They decide nothing. */
function getLastUpdate(
  vectors: Vectors,
  { local, incoming }: Sides<SharedRow>,
): Partial<SharedRow> {
  const isIncomingLast =
    hasUnseenEdit(incoming, vectors.local) &&
    (!hasUnseenEdit(local, vectors.incoming) || incoming.updatedAtMs > local.updatedAtMs);
  const { updatedAtMs, updatedBy } = isIncomingLast ? incoming : local;
  return { updatedAtMs, updatedBy };
}

function setValue(row: SharedRow, key: string, value: unknown, revision: string): void {
  if (value === undefined) delete row.values[key];
  else row.values[key] = value;
  if (revision !== getFieldRevision(row, key)) row.fieldRevisions[key] = revision;
}

function copyRow(row: SharedRow): SharedRow {
  return { ...row, values: { ...row.values }, fieldRevisions: { ...row.fieldRevisions } };
}

/** Sets and stamps those of `values` that differ from the row's. */
export function overrideValues(row: SharedRow, values: RowValues, revision: string): SharedRow {
  const keys = Object.keys(values).filter((key) => !isSameValue(row.values[key], values[key]));
  if (keys.length === 0) return row;
  const result = copyRow(row);
  for (const key of keys) setValue(result, key, values[key], revision);
  return result;
}

function mergeValues(
  context: RowContext,
  rows: Sides<SharedRow>,
  fixedValues: RowValues,
): SharedRow {
  const { local, incoming } = rows;
  const result = { ...copyRow(local), ...getLastUpdate(context.vectors, rows) };
  const vectors = getRowVectors(rows);
  const keys = Object.keys({
    ...local.values,
    ...incoming.values,
    ...local.fieldRevisions,
    ...incoming.fieldRevisions,
  });
  for (const key of keys) {
    if (key === DELETION_FIELD || isReplicaKey(key)) continue;
    const { side, revision } = mergeValue(vectors, rows, key) ?? {
      side: key in fixedValues ? 'local' : context.decideConflict({ kind: 'value', key }),
      revision: context.revision,
    };
    setValue(result, key, rows[side].values[key], revision);
  }
  return recordRowVector(result, vectors.incoming);
}

function getExistence({ row, deletionRevision }: RowState): Existence | null {
  if (deletionRevision !== null) return { isDeleted: true, revision: deletionRevision };
  return row && { isDeleted: false, revision: getFieldRevision(row, DELETION_FIELD) };
}

/** Returns whether the merged row is deleted, or null when neither side has anything of it. */
export function mergeRowExistence(
  context: RowContext,
  states: Sides<RowState>,
  options: RowOptions,
): Existence | null {
  const [local, incoming] = [getExistence(states.local), getExistence(states.incoming)];
  // A row that one side lacks is new to it. Only a deletion deletes.
  if (local === null || incoming === null) return local ?? incoming;
  return mergeExistence(context, DELETION_FIELD, { local, incoming }, options);
}

/** Returns the local state after the merge. What stays hidden keeps its local content. */
export function mergeRow(
  context: RowContext,
  states: Sides<RowState>,
  options: RowOptions,
  existence = mergeRowExistence(context, states, options),
): RowState {
  const { isParentDeleted, fixedValues = {} } = options;
  const local = states.local.row;
  const incoming = existence?.isDeleted || isParentDeleted ? null : states.incoming.row;
  const content =
    local && incoming
      ? mergeValues(context, { local, incoming }, fixedValues)
      : (local ?? incoming);
  if (existence === null || (content === null && !existence.isDeleted)) return states.local;
  const deletionRevision = existence.isDeleted ? existence.revision : null;
  if (content === null) return { row: null, deletionRevision };

  let row = overrideValues(content, fixedValues, context.revision);
  if (getFieldRevision(row, DELETION_FIELD) !== existence.revision) {
    row = {
      ...row,
      fieldRevisions: { ...row.fieldRevisions, [DELETION_FIELD]: existence.revision },
    };
  }
  return { row, deletionRevision };
}

export function isLive({ row, deletionRevision }: RowState): boolean {
  return row !== null && deletionRevision === null;
}
