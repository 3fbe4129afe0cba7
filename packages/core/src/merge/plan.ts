import type { Checkpoint } from '../formats/checkpoint.ts';
import { AppError } from '../model/errors.ts';
import type { Field } from '../model/field.ts';
import { groupBy } from '../model/group-by.ts';
import type { LayerDefinition } from '../model/layer.ts';
import type { MergeSide } from '../model/merge.ts';
import {
  fromLayerValues,
  getAttributeKey,
  isSameValue,
  parseAttributeKey,
} from '../model/row-values.ts';
import type { RowState, RowValues, SharedTable } from '../model/shared-row.ts';
import { PROJECT_ID_BY_TABLE } from '../storage/shared-tables.ts';
import { mergeLayer, type LayerMerge, type UnseenEdits } from './merge-layer.ts';
import { isLive, mergeRow, type Conflict, type RowContext, type Sides } from './merge-row.ts';
import { getOtherSide, getTableVector, hasSeen, hasUnseenEdit, type Vectors } from './revisions.ts';
import { listStagedRows, readStagedRows, type StagedMerge, type StagedRow } from './staging.ts';
import { countUnseenEdits, isFeatureEdited, type EditFinder } from './unseen-edits.ts';

/*
 * The plan is what each staged row becomes. It is worked out twice: for the review, with a
 * provisional decision for each conflict, and again with the user's decisions.
 */

export type DecideConflict = (rowId: string, conflict: Conflict) => MergeSide;

export interface RowPlan extends StagedRow {
  next: RowState;
  conflicts: Conflict[];
}

export interface LayerPlan extends RowPlan, Pick<LayerMerge, 'keepersByField'> {
  /** Null when the layer is purged. */
  definition: LayerDefinition | null;
  /** Of the fields that the layer has after the merge. */
  attributeKeys: ReadonlySet<string>;
  edits: Sides<UnseenEdits>;
}

export interface FeaturePlan extends RowPlan {
  layer: LayerPlan | undefined;
  attachments: RowPlan[];
}

export interface Planner extends EditFinder {
  decideConflict: DecideConflict;
  vectors: Record<'data' | 'forms', Vectors>;
  /** By feature id. Deletions of attachments that this device does not have are under ''. */
  stagedAttachments: Map<string, StagedRow[]>;
}

export function isUnchanged({ local, next }: RowPlan): boolean {
  // The revisions settle most rows, without serializing a large geometry.
  return (
    local.deletionRevision === next.deletionRevision &&
    isSameValue(local.row?.fieldRevisions, next.row?.fieldRevisions) &&
    isSameValue(local.row, next.row)
  );
}

function getParentId({ local, incoming }: StagedRow): string {
  if (local.row && incoming.row && local.row.parentId !== incoming.row.parentId) {
    throw new AppError({ code: 'corruptFile' }, `row ${local.row.id} has two parents`);
  }
  return (local.row ?? incoming.row)?.parentId ?? '';
}

export async function createPlanner(
  merge: StagedMerge,
  decideConflict: DecideConflict,
  checkpoint: Checkpoint,
): Promise<Planner> {
  const { local, incoming } = merge.versions;
  const staged = await listStagedRows(merge, 'attachments');
  const stored = await merge.storage.database.read((sql) =>
    sql.query<{ parentId: string; revision: string }>(
      `SELECT feature_id AS parentId, created_revision AS revision FROM attachments
       WHERE ${PROJECT_ID_BY_TABLE.attachments} = ? AND deleted_at_ms IS NULL`,
      [merge.projectId],
    ),
  );
  const unseenLocal = stored.filter(({ revision }) => !hasSeen(incoming.data, revision));
  const unseenIncoming = staged
    .flatMap((attachment) => attachment.incoming.row ?? [])
    .filter((row) => !hasSeen(local.data, row.createdRevision));
  const getVectors = (table: SharedTable): Vectors => ({
    local: getTableVector(local, table),
    incoming: getTableVector(incoming, table),
  });
  return {
    ...merge,
    decideConflict,
    checkpoint,
    vectors: { data: getVectors('features'), forms: getVectors('layers') },
    stagedAttachments: groupBy(staged, getParentId),
    unseenAttachmentParents: {
      local: new Set(unseenLocal.map((row) => row.parentId)),
      incoming: new Set(unseenIncoming.map((row) => row.parentId)),
    },
  };
}

function createContext(
  planner: Planner,
  { table, id }: StagedRow,
  conflicts: Conflict[],
): RowContext {
  return {
    vectors: planner.vectors[table === 'projects' || table === 'layers' ? 'forms' : 'data'],
    revision: planner.revision,
    decideConflict(conflict) {
      conflicts.push(conflict);
      return planner.decideConflict(id, conflict);
    },
  };
}

/** Plans a row that has no children. */
function planRow(planner: Planner, staged: StagedRow, isParentDeleted = false): RowPlan {
  const conflicts: Conflict[] = [];
  const context = createContext(planner, staged, conflicts);
  const hasUnseenEdits = (side: MergeSide): boolean => {
    const { row } = staged[side];
    return row !== null && hasUnseenEdit(row, context.vectors[getOtherSide(side)]);
  };
  return {
    ...staged,
    conflicts,
    next: mergeRow(context, staged, { isParentDeleted, hasUnseenEdits }),
  };
}

/** No edit changes a layer's geometry type, or a field to or from a number field. */
function assertSameTypes({ id, local, incoming }: StagedRow): void {
  if (local.row === null || incoming.row === null) return;
  const [first, second] = [fromLayerValues(local.row.values), fromLayerValues(incoming.row.values)];
  const hasChangedType = (field: Field): boolean =>
    second.fields.some(
      (other) => other.id === field.id && (other.type === 'number') !== (field.type === 'number'),
    );
  if (first.geometryType !== second.geometryType || first.fields.some(hasChangedType)) {
    throw new AppError({ code: 'corruptFile' }, `layer ${id} has other types than in the project`);
  }
}

export async function planLayers(planner: Planner): Promise<Map<string, LayerPlan>> {
  const plans = new Map<string, LayerPlan>();
  for (const staged of await listStagedRows(planner, 'layers')) {
    assertSameTypes(staged);
    const edits = {
      local: await countUnseenEdits(planner, staged, 'local'),
      incoming: await countUnseenEdits(planner, staged, 'incoming'),
    };
    const conflicts: Conflict[] = [];
    const context = createContext(planner, staged, conflicts);
    const { state: next, keepersByField } = mergeLayer(context, staged, edits);
    const definition = next.row && fromLayerValues(next.row.values);
    const attributeKeys = new Set(definition?.fields.map(({ id }) => getAttributeKey(id)));
    plans.set(staged.id, {
      ...staged,
      next,
      conflicts,
      keepersByField,
      definition,
      attributeKeys,
      edits,
    });
  }
  return plans;
}

/** Values follow their field: they go with it, or stay as the side that kept it has them. */
function listFixedAttributes(feature: StagedRow, layer: LayerPlan): RowValues {
  const fixedValues: RowValues = {};
  for (const { row } of [feature.local, feature.incoming]) {
    for (const key in row?.values) {
      const isOrphaned = !layer.attributeKeys.has(key) && parseAttributeKey(key) !== null;
      if (isOrphaned) fixedValues[key] = undefined;
    }
  }
  for (const [fieldId, keeper] of layer.keepersByField) {
    const { row } = feature[keeper];
    if (row) fixedValues[getAttributeKey(fieldId)] = row.values[getAttributeKey(fieldId)];
  }
  return fixedValues;
}

/** Of one file that both sides attached, every device keeps the attachment with the lowest id. */
function removeDuplicates({ vectors, revision }: Planner, plans: RowPlan[]): RowPlan[] {
  const getOrigin = ({ local, next }: RowPlan): MergeSide | null => {
    const side = local.row === null ? 'incoming' : 'local';
    const isUnseen =
      next.row && !hasSeen(vectors.data[getOtherSide(side)], next.row.createdRevision);
    return isUnseen && isLive(next) ? side : null;
  };
  const isDuplicate = (plan: RowPlan, other: RowPlan): boolean => {
    if (other.id >= plan.id || other.next.row?.values.sha256 !== plan.next.row?.values.sha256) {
      return false;
    }
    const origin = getOrigin(plan);
    return origin !== null && getOrigin(other) === getOtherSide(origin);
  };
  return plans.map((plan) =>
    plans.some((other) => isDuplicate(plan, other))
      ? { ...plan, next: { row: plan.local.row, deletionRevision: revision } }
      : plan,
  );
}

function planFeature(
  planner: Planner,
  staged: StagedRow,
  layers: Map<string, LayerPlan>,
): FeaturePlan {
  const layer = layers.get(getParentId(staged));
  const isParentDeleted = layer === undefined || !isLive(layer.next);
  const conflicts: Conflict[] = [];
  const next = mergeRow(createContext(planner, staged, conflicts), staged, {
    isParentDeleted,
    fixedValues: layer && listFixedAttributes(staged, layer),
    hasUnseenEdits(side) {
      const { row } = staged[side];
      return row !== null && isFeatureEdited(planner, side, row, layer?.[side].row ?? null);
    },
  });
  const attachments = (planner.stagedAttachments.get(staged.id) ?? []).map((attachment) =>
    planRow(planner, attachment, isParentDeleted || !isLive(next)),
  );
  return { ...staged, next, conflicts, layer, attachments: removeDuplicates(planner, attachments) };
}

export async function* planFeatures(
  planner: Planner,
  layers: Map<string, LayerPlan>,
): AsyncGenerator<FeaturePlan[]> {
  for await (const rows of readStagedRows(planner, 'features')) {
    // Parsing a large shape, comparing it and storing it each take a good part of a time slice.
    await planner.checkpoint();
    const plans = rows.map((staged) => planFeature(planner, staged, layers));
    await planner.checkpoint();
    yield plans;
    await planner.checkpoint(rows.length);
  }
}

/** Plans everything but layers, features and the attachments of features. */
export async function* planOtherRows(planner: Planner): AsyncGenerator<RowPlan[]> {
  yield (planner.stagedAttachments.get('') ?? []).map((staged) => planRow(planner, staged));
  for (const table of ['projects', 'tracks', 'marks', 'bookmarks'] as const) {
    for await (const rows of readStagedRows(planner, table)) {
      yield rows.map((staged) => planRow(planner, staged));
      await planner.checkpoint(rows.length);
    }
  }
}
