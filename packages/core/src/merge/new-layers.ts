import { insertHiddenLayer } from '../storage/hidden-layers.ts';
import { fromFeatureRow, fromSharedRow } from '../storage/shared-rows.ts';
import type { Columns } from '../storage/sql.ts';
import { createCommitBuffer, type BufferedRow, type CommitBuffer } from './commit-buffer.ts';
import { isLive } from './merge-row.ts';
import type { FeaturePlan, LayerPlan } from './plan.ts';
import { recordOwnVector } from './row-vectors.ts';
import type { StagedMerge } from './staging.ts';

/*
 * The features of a layer that this device lacks go straight into their table, in short commits.
 * They need no staged write: the merge reveals them with their layer, and undoing deletes that.
 */

export interface NewLayers {
  /** Stores the new features of the new layers, and returns the other plans. */
  storeFeatures(plans: readonly FeaturePlan[]): Promise<FeaturePlan[]>;
  flush(): Promise<void>;
}

export async function stageNewLayers(
  { storage, revision }: StagedMerge,
  layers: readonly LayerPlan[],
): Promise<NewLayers> {
  const layerKeys = new Map<string, number>();
  for (const { id, local, next } of layers) {
    if (local.row !== null || next.row === null || !isLive(next)) continue;
    const columns = fromSharedRow(next.row);
    layerKeys.set(id, await storage.database.write((sql) => insertHiddenLayer(sql, id, columns)));
  }
  let features: CommitBuffer | undefined;

  async function toColumns({ id, layer, local, next }: FeaturePlan): Promise<Columns | null> {
    const layerKey = layerKeys.get(layer?.id ?? '');
    if (layerKey === undefined || !layer?.definition || next.row === null) return null;
    // A tombstone or the merge's own revision needs a write, by which the merge keeps track of it.
    if (local.deletionRevision !== null) return null;
    if (Object.values(next.row.fieldRevisions).includes(revision)) return null;
    const columns = await fromFeatureRow(recordOwnVector(next.row), layer.definition, null);
    columns.id = id;
    columns.layer_key = layerKey;
    return columns;
  }

  async function storeFeatures(plans: readonly FeaturePlan[]): Promise<FeaturePlan[]> {
    const results: (Columns | null)[] = [];
    for (const plan of plans) results.push(await toColumns(plan));
    const rows = results.filter((columns) => columns !== null);
    if (rows[0] !== undefined) {
      // Every feature has the same columns, and none is a blob.
      const names = Object.keys(rows[0]).filter((name) => name !== 'parent_id');
      features ??= createCommitBuffer(storage, 'features', names);
      await features.add(rows.map((columns) => names.map((name) => columns[name]) as BufferedRow));
    }
    return plans.filter((_, index) => results[index] === null);
  }

  return { storeFeatures, flush: async () => features?.flush() };
}
