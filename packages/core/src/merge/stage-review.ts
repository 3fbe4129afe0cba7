import { calculateBounds, unionBounds } from '../geo/bounds.ts';
import { listPositions } from '../geo/geometry.ts';
import { runStepsAsync, type Steps } from '../geo/steps.ts';
import type { Bounds } from '../geo/types.ts';
import type { MergeReview } from '../model/merge.ts';
import { getFieldKey } from '../model/row-values.ts';
import { loadDraft } from '../storage/drafts.ts';
import { getValuePath } from '../storage/field-values.ts';
import { findChange, listNewAttachments } from './changes.ts';
import { createCommitBuffer, type BufferedRow, type CommitBuffer } from './commit-buffer.ts';
import { getConflictId } from './decisions.ts';
import {
  describeConflictSide,
  describeItem,
  describeSubject,
  getShownGeometry,
} from './describe.ts';
import { addWarning, findDuplicateFeatures, findDuplicateNames } from './duplicates.ts';
import { listOneSidedFields } from './merge-layer.ts';
import type { Conflict } from './merge-row.ts';
import {
  isUnchanged,
  planFeatures,
  planLayers,
  planOtherRows,
  type DecideConflict,
  type FeaturePlan,
  type LayerPlan,
  type Planner,
  type RowPlan,
} from './plan.ts';

export type ReviewTotals = Pick<
  MergeReview,
  | 'changeCounts'
  | 'attachmentCount'
  | 'photoCount'
  | 'conflictCount'
  | 'shapeCount'
  | 'bounds'
  | 'duplicates'
  | 'isBlockedByDraft'
>;

/** Keeping what one side deleted uncovers every conflict that any decision can lead to. */
export const decideProvisionally: DecideConflict = (_, conflict) =>
  conflict.kind === 'deletion' ? conflict.keeper : 'local';

type ReviewedPlan = RowPlan & Partial<Pick<FeaturePlan, 'layer' | 'attachments'>>;

const ITEM_COLUMNS = [
  'merge_key',
  'type',
  'row_id',
  'value_key',
  'conflict_id',
  'description',
  'geometry',
];

interface ReviewStaging {
  planner: Planner;
  totals: ReviewTotals;
  items: CommitBuffer;
  /** Of the layer and the feature that have unsaved work. */
  draftRowIds: readonly (string | null)[];
}

interface ItemPage {
  /** For `merge_items`. */
  rows: BufferedRow[];
  /** Of each shape among them. */
  bounds: Bounds[];
}

function countNewAttachments(totals: ReviewTotals, attachments: readonly RowPlan[]): void {
  for (const { values } of listNewAttachments(attachments)) {
    totals.attachmentCount++;
    if (values.kind === 'photo') totals.photoCount++;
  }
}

function describeConflict(plan: ReviewedPlan, conflict: Conflict): object {
  const { layer } = plan;
  return {
    ...describeItem(plan, layer),
    ...describeSubject(conflict.key, layer),
    local: describeConflictSide(plan, conflict, 'local', layer),
    incoming: describeConflictSide(plan, conflict, 'incoming', layer),
  };
}

/** Adds the plan to the page and the totals. It pauses wherever a large shape was serialized. */
function* addItems(staging: ReviewStaging, page: ItemPage, plan: ReviewedPlan): Steps<void> {
  const { planner, totals, draftRowIds } = staging;
  const { mergeKey } = planner;
  const { id, layer, attachments = [] } = plan;
  if (draftRowIds.includes(id) && !isUnchanged(plan)) totals.isBlockedByDraft = true;
  const change = plan.table === 'attachments' ? null : findChange(plan, layer, attachments);
  if (attachments.length > 0) countNewAttachments(totals, attachments);
  if (change === null && plan.conflicts.length === 0) return;

  const geometry = getShownGeometry(plan);
  if (geometry?.type !== 'Point') yield;
  const geometryJson = geometry && JSON.stringify(geometry);
  if (geometry) {
    page.bounds.push(calculateBounds(listPositions(geometry)));
    totals.shapeCount += plan.conflicts.length + (change === null ? 0 : 1);
  }
  for (const conflict of plan.conflicts) {
    yield;
    const conflictId = getConflictId(planner, plan, conflict);
    const description = JSON.stringify(describeConflict(plan, conflict));
    page.rows.push([mergeKey, 'conflict', id, conflict.key, conflictId, description, geometryJson]);
    totals.conflictCount++;
  }
  if (change !== null) {
    const description = Object.assign(describeItem(plan, layer), change);
    page.rows.push([mergeKey, change.type, id, null, null, description, geometryJson]);
    totals.changeCounts[change.type]++;
  }
}

function* toItemPage(staging: ReviewStaging, plans: readonly ReviewedPlan[]): Steps<ItemPage> {
  const page: ItemPage = { rows: [], bounds: [] };
  for (const plan of plans) {
    yield* addItems(staging, page, plan);
    for (const attachment of plan.attachments ?? []) yield* addItems(staging, page, attachment);
  }
  yield;
  return page;
}

async function storeItems(staging: ReviewStaging, plans: readonly ReviewedPlan[]): Promise<void> {
  const { totals } = staging;
  const { rows, bounds } = await runStepsAsync(toItemPage(staging, plans));
  totals.bounds = unionBounds(totals.bounds ? [totals.bounds, ...bounds] : bounds);
  await staging.items.add(rows);
}

/** Stages the local features that have a value in a field that the merge may delete. */
async function stageFieldValues({ storage, mergeKey }: Planner, layer: LayerPlan): Promise<void> {
  const [local, incoming] = [layer.local.row, layer.incoming.row];
  if (local === null || incoming === null) return;
  for (const [fieldId, side] of listOneSidedFields({ local, incoming })) {
    const isContested = layer.conflicts.some(({ key }) => key === getFieldKey(fieldId));
    if (side === 'incoming' || (layer.keepersByField.has(fieldId) && !isContested)) continue;
    await storage.database.write((sql) =>
      sql.query(
        `INSERT OR IGNORE INTO merge_rows (merge_key, table_name, id)
         SELECT ?, 'features', id FROM features WHERE layer_key = ? AND attributes -> ? IS NOT NULL`,
        [mergeKey, layer.local.columns?.key ?? null, getValuePath(fieldId)],
      ),
    );
  }
}

/** Stores the review's changes and conflicts. */
export async function stageReview(planner: Planner): Promise<ReviewTotals> {
  const layers = await planLayers(planner);
  const totals: ReviewTotals = {
    changeCounts: { new: 0, updated: 0, deleted: 0 },
    attachmentCount: 0,
    photoCount: 0,
    conflictCount: 0,
    shapeCount: 0,
    bounds: null,
    duplicates: findDuplicateNames([...layers.values()]),
    isBlockedByDraft: false,
  };
  const draft = await loadDraft(planner.storage, planner.projectId);
  const draftRowIds = draft ? [draft.layerId, draft.featureId] : [];
  const items = createCommitBuffer(planner.storage, 'merge_items', ITEM_COLUMNS);
  const staging = { planner, totals, items, draftRowIds };
  for (const layer of layers.values()) await stageFieldValues(planner, layer);
  await storeItems(
    staging,
    [...layers.values()].map((layer) => ({ ...layer, layer })),
  );
  const hasLocalLayers = [...layers.values()].some(({ local }) => local.row !== null);
  for await (const plans of planFeatures(planner, layers)) {
    await storeItems(staging, plans);
    const warnings = hasLocalLayers ? await findDuplicateFeatures(planner, plans) : [];
    for (const warning of warnings) addWarning(totals.duplicates, warning);
  }
  for await (const plans of planOtherRows(planner)) await storeItems(staging, plans);
  await items.flush();
  return totals;
}
