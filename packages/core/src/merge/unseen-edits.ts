import type { Checkpoint } from '../formats/checkpoint.ts';
import type { MergeSide } from '../model/merge.ts';
import { getFieldKey, parseAttributeKey } from '../model/row-values.ts';
import { getFieldRevision, type SharedRow } from '../model/shared-row.ts';
import { buildSharedColumns, toSharedRow } from '../storage/shared-rows.ts';
import type { Columns } from '../storage/sql.ts';
import { listOneSidedFields, type UnseenEdits } from './merge-layer.ts';
import { isLive, type Sides } from './merge-row.ts';
import { getOtherSide, hasSeen, hasUnseenEdit } from './revisions.ts';
import { readStagedRows, selectStoredPages, type StagedMerge, type StagedRow } from './staging.ts';

/* A deletion conflicts with whatever the other side did under it that the deleter had not seen. */

export interface EditFinder extends StagedMerge {
  checkpoint: Checkpoint;
  /** The features to which each side attached something that the other has not seen. */
  unseenAttachmentParents: Sides<ReadonlySet<string>>;
}

/** `layer` is that side's. Losing a value together with its field is not an edit of the feature. */
export function isFeatureEdited(
  finder: EditFinder,
  side: MergeSide,
  feature: SharedRow,
  layer: SharedRow | null,
): boolean {
  const isCounted = (key: string): boolean => {
    const fieldId = parseAttributeKey(key);
    return fieldId === null || layer?.values[getFieldKey(fieldId)] === true;
  };
  return (
    finder.unseenAttachmentParents[side].has(feature.id) ||
    hasUnseenEdit(feature, finder.versions[getOtherSide(side)].data, isCounted)
  );
}

async function* readFeatures(
  finder: EditFinder,
  side: MergeSide,
  layerId: string,
): AsyncGenerator<SharedRow[]> {
  if (side === 'incoming') {
    for await (const rows of readStagedRows(finder, 'features', layerId)) {
      yield rows.flatMap(({ incoming }) => incoming.row ?? []);
    }
    return;
  }
  const pages = selectStoredPages<Columns>(finder.storage, {
    columns: buildSharedColumns('features'),
    from: 'features',
    condition: 'layer_key = (SELECT key FROM layers WHERE id = ?2) AND deleted_at_ms IS NULL',
    parameters: [layerId],
    key: 'key',
    largeColumn: 'geometry',
  });
  for await (const rows of pages) yield rows.map((columns) => toSharedRow('features', columns));
}

/** Returns whether the other side deleted the layer, or a field that `side` has. */
function isOpposed(layer: StagedRow, side: MergeSide): boolean {
  const other = layer[getOtherSide(side)];
  const [local, incoming] = [layer.local.row, layer.incoming.row];
  if (!isLive(layer[side])) return false;
  if (other.deletionRevision !== null) return true;
  if (local === null || incoming === null) return false;
  return listOneSidedFields({ local, incoming }).some(
    ([fieldId, keeper]) => keeper === side && other.row?.fieldRevisions[getFieldKey(fieldId)],
  );
}

/** Reads the layer's features only if a deletion makes them matter. */
export async function countUnseenEdits(
  finder: EditFinder,
  layer: StagedRow,
  side: MergeSide,
): Promise<UnseenEdits> {
  const edits: UnseenEdits = { featureCount: 0, countsByField: {} };
  if (!isOpposed(layer, side)) return edits;
  const otherVector = finder.versions[getOtherSide(side)].data;
  for await (const features of readFeatures(finder, side, layer.id)) {
    for (const feature of features) {
      if (!isFeatureEdited(finder, side, feature, layer[side].row)) continue;
      edits.featureCount++;
      for (const key of Object.keys(feature.values)) {
        const fieldId = parseAttributeKey(key);
        if (fieldId === null || hasSeen(otherVector, getFieldRevision(feature, key))) continue;
        edits.countsByField[fieldId] = (edits.countsByField[fieldId] ?? 0) + 1;
      }
    }
    await finder.checkpoint();
  }
  return edits;
}
