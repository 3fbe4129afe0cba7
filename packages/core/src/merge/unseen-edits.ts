import type { Checkpoint } from '../formats/checkpoint.ts';
import type { MergeSide } from '../model/merge.ts';
import { getFieldKey, parseAttributeKey } from '../model/row-values.ts';
import { getFieldRevision, type SharedRow, type VersionVector } from '../model/shared-row.ts';
import { listOneSidedFields, type UnseenEdits } from './merge-layer.ts';
import { isLive, type Sides } from './merge-row.ts';
import { getOtherSide, hasSeen, hasUnseenEdit } from './revisions.ts';
import { getRowVector } from './row-vectors.ts';
import {
  readStagedRows,
  selectStagedFeatures,
  selectStoredPages,
  type StagedMerge,
  type StagedRow,
} from './staging.ts';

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

/** Yields the features that `side` has in the layer, or those of them that can differ. */
async function* readFeatures(
  finder: EditFinder,
  side: MergeSide,
  layerId: string,
): AsyncGenerator<StagedRow[]> {
  if (side === 'incoming') return yield* readStagedRows(finder, 'features', layerId);
  const pages = selectStoredPages<{ id: string }>(finder.storage, {
    columns: 'id',
    from: 'features',
    condition: 'layer_key = (SELECT key FROM layers WHERE id = ?2) AND deleted_at_ms IS NULL',
    parameters: [layerId],
    key: 'key',
    sizeBytes: 'octet_length(geometry)',
  });
  for await (const rows of pages)
    yield await selectStagedFeatures(
      finder,
      rows.map(({ id }) => id),
    );
}

/** Returns the edits of the feature whose values `side` had when it deleted a field. */
function getReceivedVector(finder: EditFinder, feature: StagedRow, side: MergeSide): VersionVector {
  const { row, deletionRevision } = feature[side];
  if (deletionRevision !== null) return {};
  if (row !== null) return getRowVector(row);
  // Another program drops a column without stamping its rows, which are then not staged.
  const isUnstaged = side === 'incoming' && finder.externalRevision !== null;
  return isUnstaged ? finder.versions.incoming.data : {};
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
  const otherSide = getOtherSide(side);
  for await (const features of readFeatures(finder, side, layer.id)) {
    for (const feature of features) {
      const { row } = feature[side];
      if (row === null) continue;
      if (isFeatureEdited(finder, side, row, layer[side].row)) edits.featureCount++;
      // Unedited, the feature follows the other side's deletion with all of its values.
      else if (feature[otherSide].deletionRevision !== null) continue;
      const otherVector = getReceivedVector(finder, feature, otherSide);
      for (const key of Object.keys(row.values)) {
        const fieldId = parseAttributeKey(key);
        if (fieldId === null || hasSeen(otherVector, getFieldRevision(row, key))) continue;
        edits.countsByField[fieldId] = (edits.countsByField[fieldId] ?? 0) + 1;
      }
    }
    await finder.checkpoint();
  }
  return edits;
}
