import { repairFieldReferences } from '../model/field-rules.ts';
import type { Field } from '../model/field.ts';
import type { MergeSide } from '../model/merge.ts';
import { PREFILL_KINDS } from '../model/prefill.ts';
import {
  FIELD_ORDER_KEY,
  fromLayerValues,
  getFieldKey,
  isOrderKey,
  isReordered,
  listLayerChanges,
  parseFieldKey,
  toLayerValues,
} from '../model/row-values.ts';
import {
  getFieldRevision,
  type RowState,
  type RowValues,
  type SharedRow,
} from '../model/shared-row.ts';
import {
  getRowVectors,
  mergeExistence,
  mergeRow,
  mergeRowExistence,
  overrideValues,
  type RowContext,
  type Sides,
} from './merge-row.ts';
import { coversVector, getOtherSide, hasUnseenEdit, mergeRevisions } from './revisions.ts';

/** How many features one side added or edited in a layer, unseen by the other side. */
export interface UnseenEdits {
  featureCount: number;
  /** Of the features that got a value, by field id. */
  countsByField: Record<string, number>;
}

export interface LayerMerge {
  state: RowState;
  /** The fields that only one side has and that stay. That side's values stand. */
  keepersByField: Map<string, MergeSide>;
}

function listIds(row: SharedRow, key: string): string[] {
  return (row.values[key] ?? []) as string[];
}

/** Returns the fields that one side has and the other lacks, each with the side that has it. */
export function listOneSidedFields(rows: Sides<SharedRow>): [string, MergeSide][] {
  return (['local', 'incoming'] as const).flatMap((side) =>
    listIds(rows[side], FIELD_ORDER_KEY)
      .filter((id) => !rows[getOtherSide(side)].values[getFieldKey(id)])
      .map((id): [string, MergeSide] => [id, side]),
  );
}

function isFieldKept(
  context: RowContext,
  rows: Sides<SharedRow>,
  [fieldId, keeper]: [string, MergeSide],
  edits: Sides<UnseenEdits>,
): { isKept: boolean; revision: string } {
  const key = getFieldKey(fieldId);
  const getExistence = (side: MergeSide): { isDeleted: boolean; revision: string } => ({
    isDeleted: side !== keeper,
    revision: getFieldRevision(rows[side], key),
  });
  const isOwnKey = (other: string): boolean => parseFieldKey(other)?.fieldId === fieldId;
  const { isDeleted, revision } = mergeExistence(
    context,
    key,
    { local: getExistence('local'), incoming: getExistence('incoming') },
    {
      isParentDeleted: false,
      hasUnseenEdits: (side) =>
        fieldId in edits[side].countsByField ||
        hasUnseenEdit(rows[side], context.vectors[getOtherSide(side)], isOwnKey),
    },
  );
  return { isKept: !isDeleted, revision };
}

/** Adding to a list takes no revision, so this picks an order that every device picks too. */
function chooseOrder({ vectors }: RowContext, { local, incoming }: Sides<string[]>): MergeSide {
  const hasAllLocal = local.every((id) => incoming.includes(id));
  const hasAllIncoming = incoming.every((id) => local.includes(id));
  if (hasAllLocal !== hasAllIncoming) return hasAllLocal ? 'incoming' : 'local';
  const isLocalNewer = coversVector(vectors.local, vectors.incoming);
  const isIncomingNewer = coversVector(vectors.incoming, vectors.local);
  if (isLocalNewer !== isIncomingNewer) return isLocalNewer ? 'local' : 'incoming';
  return incoming.join() < local.join() ? 'incoming' : 'local';
}

/** Gives both sides' lists the same items, and the same order unless somebody reordered them. */
function alignOrders(
  context: RowContext,
  rows: Sides<SharedRow>,
  deletedIds: string[],
): Sides<SharedRow> {
  const local = { ...rows.local, values: { ...rows.local.values } };
  const incoming = { ...rows.incoming, values: { ...rows.incoming.values } };
  for (const key of Object.keys({ ...local.values, ...incoming.values }).filter(isOrderKey)) {
    const lists = { local: listIds(local, key), incoming: listIds(incoming, key) };
    const combineLists = (side: MergeSide): string[] =>
      [...new Set([...lists[side], ...lists[getOtherSide(side)]])].filter(
        (id) => key !== FIELD_ORDER_KEY || !deletedIds.includes(id),
      );
    const revisions = [getFieldRevision(local, key), getFieldRevision(incoming, key)] as const;
    const { winner } = mergeRevisions(...revisions, context.vectors);
    const hasWinner = winner === 'local' || winner === 'incoming';
    const isDecided = hasWinner || (winner !== 'same' && isReordered(lists.local, lists.incoming));
    local.values[key] = combineLists(isDecided ? 'local' : chooseOrder(context, lists));
    incoming.values[key] = isDecided ? combineLists('incoming') : local.values[key];
  }
  return { local, incoming };
}

/** A field stays or goes as a whole, and no choice leaves a field that stays. */
function listFixedValues(
  rows: Sides<SharedRow>,
  sources: Map<string, MergeSide | null>,
): RowValues {
  const allValues = { ...rows.incoming.values, ...rows.local.values };
  const fixedValues: RowValues = {};
  for (const [key, value] of Object.entries(allValues)) {
    const { fieldId = '', property } = parseFieldKey(key) ?? {};
    const source = sources.get(fieldId);
    const isOneSided = !(key in rows.local.values && key in rows.incoming.values);
    if (source !== undefined) fixedValues[key] = source ? rows[source].values[key] : undefined;
    else if (property === 'choice' && isOneSided) fixedValues[key] = value;
  }
  return fixedValues;
}

/** Changes the layer's fields, and repairs what independent edits left inconsistent. */
export function repairLayer(
  layer: SharedRow,
  revision: string,
  updateField: (field: Field) => Field = (field) => field,
): SharedRow {
  const previous = fromLayerValues(layer.values);
  const fields = previous.fields.map(updateField).map((field): Field => {
    const isValid = PREFILL_KINDS[field.type].includes(field.prefill.kind);
    return isValid ? field : { ...field, prefill: { kind: 'none' } };
  });
  const next = repairFieldReferences({ ...previous, fields });
  const values = toLayerValues(next);
  const changes = Object.fromEntries(listLayerChanges(previous, next).map((k) => [k, values[k]]));
  const repaired = overrideValues(layer, changes, revision);
  return { ...repaired, values: { ...values, order: layer.values.order } };
}

export function mergeLayer(
  context: RowContext,
  states: Sides<RowState>,
  edits: Sides<UnseenEdits>,
): LayerMerge {
  const options = {
    isParentDeleted: false,
    hasUnseenEdits(side: MergeSide): boolean {
      const { row } = states[side];
      const otherVector = context.vectors[getOtherSide(side)];
      return edits[side].featureCount > 0 || (row !== null && hasUnseenEdit(row, otherVector));
    },
  };
  const existence = mergeRowExistence(context, states, options);
  const [local, incoming] = [states.local.row, states.incoming.row];
  const keepersByField = new Map<string, MergeSide>();
  if (local === null || incoming === null || existence?.isDeleted) {
    return { state: mergeRow(context, states, options, existence), keepersByField };
  }

  const formContext = { ...context, vectors: getRowVectors({ local, incoming }) };
  const sources = new Map<string, MergeSide | null>();
  const fieldRevisions: Record<string, string> = {};
  for (const field of listOneSidedFields({ local, incoming })) {
    const { isKept, revision } = isFieldKept(formContext, { local, incoming }, field, edits);
    sources.set(field[0], isKept ? field[1] : null);
    if (isKept) keepersByField.set(...field);
    fieldRevisions[getFieldKey(field[0])] = revision;
  }
  const deletedIds = [...sources.keys()].filter((id) => !keepersByField.has(id));
  const rows = alignOrders(formContext, { local, incoming }, deletedIds);
  const { row } = mergeRow(
    context,
    {
      local: { ...states.local, row: rows.local },
      incoming: { ...states.incoming, row: rows.incoming },
    },
    { ...options, fixedValues: listFixedValues(rows, sources) },
    existence,
  );
  const merged = row && { ...row, fieldRevisions: { ...row.fieldRevisions, ...fieldRevisions } };
  const state = { row: merged && repairLayer(merged, context.revision), deletionRevision: null };
  return { state, keepersByField };
}
