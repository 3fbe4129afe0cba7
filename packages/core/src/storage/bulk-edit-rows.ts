import type { SqlExecutor } from '../io/sqlite.ts';
import type { VersionVector } from '../model/shared-row.ts';
import type { BulkChange } from './bulk-updates.ts';
import { insertRow } from './sql.ts';

/** Features of one layer. Ids of other features are ignored. */
export interface FeatureSelection {
  layerId: string;
  featureIds: readonly string[];
}

export interface BulkEdit extends FeatureSelection {
  id: string;
  change: BulkChange;
  /** The project's version vector before the first batch, and null until that is committed. */
  startVersions: VersionVector | null;
  /** How many of `featureIds` the committed batches cover. */
  processedCount: number;
  /** How many of those features changed. */
  changedCount: number;
}

interface BulkEditRow {
  id: string;
  layer_id: string;
  change: string;
  start_versions: string;
  processed_count: number;
  changed_count: number;
  feature_ids: string;
}

/** Returns the edit that a failure or a kill stopped. There is at most one. */
export async function selectBulkEdit(sql: SqlExecutor): Promise<BulkEdit | null> {
  const [row] = await sql.query<BulkEditRow>(
    'SELECT * FROM bulk_edits JOIN bulk_edit_selections ON edit_id = id',
  );
  if (row === undefined) return null;
  return {
    id: row.id,
    layerId: row.layer_id,
    featureIds: JSON.parse(row.feature_ids),
    change: JSON.parse(row.change),
    startVersions: JSON.parse(row.start_versions),
    processedCount: row.processed_count,
    changedCount: row.changed_count,
  };
}

export async function deleteBulkEdit(sql: SqlExecutor, id: string): Promise<void> {
  await sql.query('DELETE FROM bulk_edits WHERE id = ?', [id]);
}

/** Replaces a stored edit that has the same id. */
export async function insertBulkEdit(sql: SqlExecutor, edit: BulkEdit): Promise<void> {
  await deleteBulkEdit(sql, edit.id);
  await insertRow(sql, 'bulk_edits', {
    id: edit.id,
    layer_id: edit.layerId,
    change: JSON.stringify(edit.change),
    start_versions: JSON.stringify(edit.startVersions),
    processed_count: edit.processedCount,
    changed_count: edit.changedCount,
  });
  await insertRow(sql, 'bulk_edit_selections', {
    edit_id: edit.id,
    feature_ids: JSON.stringify(edit.featureIds),
  });
}

export async function updateBulkEditCounts(
  sql: SqlExecutor,
  { id, processedCount, changedCount }: BulkEdit,
): Promise<void> {
  await sql.query('UPDATE bulk_edits SET processed_count = ?, changed_count = ? WHERE id = ?', [
    processedCount,
    changedCount,
    id,
  ]);
}
