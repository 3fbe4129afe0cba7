import { insertRows } from '../formats/insert-rows.ts';
import type { SqlValue } from '../io/sqlite.ts';
import { insertHiddenLayer } from '../storage/hidden-layers.ts';
import { fromSharedRow } from '../storage/shared-rows.ts';
import { createCommitBuffer } from './commit-buffer.ts';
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
  let columnNames: string[] = [];
  const features = createCommitBuffer(storage, (sql, rows) =>
    insertRows(sql, `features (${columnNames.join()})`, rows),
  );

  function toRow({ id, layer, local, next }: FeaturePlan): SqlValue[] | null {
    const layerKey = layerKeys.get(layer?.id ?? '');
    if (layerKey === undefined || !layer?.definition || next.row === null) return null;
    // A tombstone or the merge's own revision needs a write, by which the merge keeps track of it.
    if (local.deletionRevision !== null) return null;
    if (Object.values(next.row.fieldRevisions).includes(revision)) return null;
    const columns = fromSharedRow(recordOwnVector(next.row), layer.definition);
    columns.id = id;
    columns.layer_key = layerKey;
    // Every feature has the same columns.
    if (columnNames.length === 0)
      columnNames = Object.keys(columns).filter((name) => name !== 'parent_id');
    return columnNames.map((name) => columns[name] ?? null);
  }

  async function storeFeatures(plans: readonly FeaturePlan[]): Promise<FeaturePlan[]> {
    const rows = plans.map(toRow);
    await features.add(rows.filter((row) => row !== null));
    return plans.filter((_, index) => rows[index] === null);
  }

  return { storeFeatures, flush: features.flush };
}
