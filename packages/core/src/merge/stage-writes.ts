import type { TrackSource } from '../formats/project-file/track-points.ts';
import type { Field } from '../model/field.ts';
import type { LayerDefinition } from '../model/layer.ts';
import { getAttributeKey, getFieldKey } from '../model/row-values.ts';
import { DELETION_FIELD, type RowState, type SharedRow } from '../model/shared-row.ts';
import { selectDistinctTexts } from '../storage/field-values.ts';
import { toFeatureUpdate } from '../storage/merge-updates.ts';
import { fromFeatureRow, fromSharedRow } from '../storage/shared-rows.ts';
import type { Columns } from '../storage/sql.ts';
import { createCommitBuffer, type BufferedRow, type CommitBuffer } from './commit-buffer.ts';
import { storeAttachmentFile, storeSpareTrack, type ContentImport } from './incoming-content.ts';
import { repairLayer } from './merge-layer.ts';
import { isLive } from './merge-row.ts';
import { stageNewLayers } from './new-layers.ts';
import {
  isUnchanged,
  planFeatures,
  planLayers,
  planOtherRows,
  type FeaturePlan,
  type LayerPlan,
  type Planner,
  type RowPlan,
} from './plan.ts';
import { recordOwnVector } from './row-vectors.ts';

const WRITE_COLUMNS = [
  'merge_key',
  'table_name',
  'id',
  'spare_track_id',
  'previous_tombstone',
  'next_tombstone',
  'previous_columns',
  'next_columns',
  'feature_key',
  'changed_names',
  'previous_tokens',
  'next_tokens',
];

export interface WriteSummary {
  writeCount: number;
  /** Of the features that were stored ahead in hidden layers, without a write. */
  hiddenFeatureCount: number;
  /** True when a write has the merge's own revision, which then joins the version vector. */
  isStamped: boolean;
}

interface WriteStaging extends WriteSummary {
  planner: Planner;
  content: ContentImport;
  writes: CommitBuffer;
  /** The values that written features have in choice fields, by field id. */
  usedChoiceIds: Map<string, Set<string>>;
}

function getTombstone({ row, deletionRevision }: RowState): string | null {
  return row === null ? deletionRevision : null;
}

function pickColumns(columns: Columns, names: readonly string[]): Columns {
  return Object.fromEntries(names.map((name) => [name, columns[name] ?? null]));
}

async function toNextColumns(
  { planner, content }: WriteStaging,
  { local, incoming, next: { deletionRevision } }: RowPlan,
  row: SharedRow,
  layer?: LayerDefinition,
): Promise<Columns> {
  const stamps = recordOwnVector(row).fieldRevisions;
  const fieldRevisions = deletionRevision
    ? { ...stamps, [DELETION_FIELD]: deletionRevision }
    : stamps;
  const stampedRow = { ...row, fieldRevisions };
  const columns = layer
    ? await fromFeatureRow(stampedRow, layer, local.row)
    : fromSharedRow(stampedRow);
  columns.deleted_at_ms =
    deletionRevision && (local.columns?.deleted_at_ms ?? Math.round(planner.storage.clock.now()));
  if (row.table !== 'attachments') return columns;
  const file = local.columns ?? (await storeAttachmentFile(content, row, String(incoming.source)));
  return {
    ...columns,
    ...pickColumns(file, ['file_path', 'thumbnail_path', 'size_bytes', 'sha256']),
  };
}

/** Returns the id of a spare track if the track takes the file's points. */
async function stageTrackPoints({ content }: WriteStaging, plan: RowPlan): Promise<string | null> {
  const { incoming, next } = plan;
  // Identity, not equality: the value only summarizes the points of the side that it came from.
  if (next.row === null || next.row.values.points !== incoming.row?.values.points) return null;
  return storeSpareTrack(content, next.row, incoming.source as TrackSource);
}

/** Returns the cells of a write from `previous_columns` on. Those that it omits are NULL. */
function toColumnCells({ table, local }: RowPlan, nextColumns: Columns | null): BufferedRow {
  if (local.columns === null || nextColumns === null) return [null, nextColumns];
  if (table !== 'features') {
    return [pickColumns(local.columns, Object.keys(nextColumns)), nextColumns];
  }
  const { columns, featureKey, changedNames, tokens } = toFeatureUpdate(local.columns, nextColumns);
  return [columns.previous, columns.next, featureKey, changedNames, tokens.previous, tokens.next];
}

async function toWrite(
  staging: WriteStaging,
  plan: RowPlan,
  layer?: LayerDefinition,
): Promise<BufferedRow> {
  const { table, id, local, next } = plan;
  const spareTrackId = table === 'tracks' ? await stageTrackPoints(staging, plan) : null;
  const nextColumns = next.row && (await toNextColumns(staging, plan, next.row, layer));
  const revisions = `${next.deletionRevision} ${nextColumns?.field_revisions}`;
  staging.isStamped ||= revisions.includes(staging.planner.revision);
  staging.writeCount++;
  return [
    staging.planner.mergeKey,
    table,
    id,
    spareTrackId,
    getTombstone(local),
    getTombstone(next),
    ...toColumnCells(plan, nextColumns),
  ];
}

async function storeWrites(
  staging: WriteStaging,
  plans: readonly (RowPlan & Partial<FeaturePlan>)[],
): Promise<void> {
  const writes: BufferedRow[] = [];
  for (const plan of plans) {
    if (!isUnchanged(plan))
      writes.push(await toWrite(staging, plan, plan.layer?.definition ?? undefined));
  }
  await staging.writes.add(writes);
}

function addUsedChoices({ usedChoiceIds }: WriteStaging, { next, layer }: FeaturePlan): void {
  for (const { id, type } of layer?.definition?.fields ?? []) {
    const value = type === 'choice' ? next.row?.values[getAttributeKey(id)] : undefined;
    if (value !== undefined)
      usedChoiceIds.set(id, (usedChoiceIds.get(id) ?? new Set<string>()).add(String(value)));
  }
}

/** Text that was typed while the other side made its field a choice field becomes a choice too. */
async function addMissingChoices(staging: WriteStaging, plan: LayerPlan): Promise<LayerPlan> {
  const { planner, usedChoiceIds } = staging;
  const { local, next, definition } = plan;
  if (next.row === null || !isLive(next)) return plan;
  for (const { id, type } of definition?.fields ?? []) {
    if (type !== 'choice' || local.row?.values[`${getFieldKey(id)}:type`] !== 'text') continue;
    const texts = await planner.storage.database.read((sql) =>
      selectDistinctTexts(sql, plan.id, id),
    );
    usedChoiceIds.set(id, new Set([...(usedChoiceIds.get(id) ?? []), ...texts]));
  }
  const addChoices = (field: Field): Field => {
    const knownIds = new Set(field.choices.map(({ id }) => id));
    const missingIds = [...(usedChoiceIds.get(field.id) ?? [])].filter((id) => !knownIds.has(id));
    const choices = missingIds.sort().map((id) => ({ id, label: id.trim() }));
    return { ...field, choices: [...field.choices, ...choices] };
  };
  return { ...plan, next: { ...next, row: repairLayer(next.row, planner.revision, addChoices) } };
}

/** Stores what each row will be, with the files and track points that it needs. */
export async function stageWrites(planner: Planner, content: ContentImport): Promise<WriteSummary> {
  const writes = createCommitBuffer(planner.storage, 'merge_writes', WRITE_COLUMNS);
  const staging = {
    planner,
    content,
    writes,
    usedChoiceIds: new Map(),
    writeCount: 0,
    hiddenFeatureCount: 0,
    isStamped: false,
  };
  const layers = await planLayers(planner);
  const newLayers = await stageNewLayers(planner, [...layers.values()]);
  for await (const plans of planFeatures(planner, layers)) {
    for (const plan of plans) addUsedChoices(staging, plan);
    const otherPlans = await newLayers.storeFeatures(plans);
    staging.hiddenFeatureCount += plans.length - otherPlans.length;
    await storeWrites(staging, [...otherPlans, ...plans.flatMap(({ attachments }) => attachments)]);
  }
  await newLayers.flush();
  for (const layer of layers.values())
    await storeWrites(staging, [await addMissingChoices(staging, layer)]);
  for await (const plans of planOtherRows(planner)) await storeWrites(staging, plans);
  await writes.flush();
  const { writeCount, hiddenFeatureCount, isStamped } = staging;
  return { writeCount, hiddenFeatureCount, isStamped };
}
