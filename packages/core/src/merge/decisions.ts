import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import type { MergeSide } from '../model/merge.ts';
import { getFieldRevision } from '../model/shared-row.ts';
import { queryJson } from '../storage/sql.ts';
import type { Conflict } from './merge-row.ts';
import type { DecideConflict, Planner, RowPlan } from './plan.ts';
import { getRowVector } from './row-vectors.ts';
import type { StagedMerge } from './staging.ts';

/* A decision outlasts its review. It holds whenever the same file brings the same conflict again. */

export const ITEMS_WITH_DECISIONS = `
  merge_items LEFT JOIN merge_decisions AS decisions
    ON project_id = (SELECT project_id FROM merges WHERE merges.key = merge_key)
      AND decisions.conflict_id = merge_items.conflict_id`;

/** Follows `SELECT` with the conflicts of merge `?` and their decisions. */
export const FROM_CONFLICTS = `FROM ${ITEMS_WITH_DECISIONS} WHERE merge_key = ? AND type = 'conflict'`;

/** Returns a value that changes with whatever this device can lose by the conflict. */
function getLocalVersion(planner: Planner, plan: RowPlan, conflict: Conflict): unknown {
  const { row } = plan.local;
  if (row === null) return null;
  if (conflict.kind === 'value') return getFieldRevision(row, conflict.key);
  if (conflict.keeper === 'incoming') return null;
  const hasChildren = row.table === 'layers' || planner.unseenAttachmentParents.local.has(row.id);
  // Any edit of the project can be one of a child.
  return hasChildren ? planner.versions.local.data : getRowVector(row);
}

export function getConflictId(planner: Planner, plan: RowPlan, conflict: Conflict): string {
  const fileVersion = planner.externalRevision ?? planner.manifest.fileId;
  const localVersion = getLocalVersion(planner, plan, conflict);
  return JSON.stringify([fileVersion, plan.id, conflict.key, localVersion]);
}

/**
 * Moves the conflicts that an earlier review decided to the end of the list. It rewrites their keys
 * because the list is paged by key, and must keep its order while the user decides the rest.
 */
export async function sortUndecidedFirst({ storage, mergeKey }: StagedMerge): Promise<void> {
  await storage.database.write((sql) =>
    sql.query(
      `UPDATE merge_items SET key = key + (SELECT max(key) FROM merge_items)
       WHERE key IN (SELECT key ${FROM_CONFLICTS} AND resolution IS NOT NULL)`,
      [mergeKey],
    ),
  );
}

export async function loadDecisions({ storage, mergeKey }: StagedMerge): Promise<DecideConflict> {
  const sides = await storage.database.read((sql) =>
    queryJson<Record<string, MergeSide | null>>(
      sql,
      `SELECT json_group_object(row_id || ' ' || value_key, resolution) AS json ${FROM_CONFLICTS}`,
      [mergeKey],
    ),
  );
  return (rowId, { key }) => {
    const side = sides[`${rowId} ${key}`];
    if (side) return side;
    throw new AppError({ code: 'invalidInput' }, `the conflict in ${key} of ${rowId} is undecided`);
  };
}

/** Also those of other files, since nothing else would ever delete an abandoned review's. */
export async function deleteDecisions(sql: SqlExecutor, projectId: string): Promise<void> {
  await sql.query('DELETE FROM merge_decisions WHERE project_id = ?', [projectId]);
}
