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

/** Follows `SELECT` with the conflicts of merge `?1`, and their decisions in project `?2`. */
export const FROM_CONFLICTS = `
  FROM merge_items LEFT JOIN merge_decisions AS decisions
    ON project_id = ?2 AND decisions.conflict_id = merge_items.conflict_id
  WHERE merge_key = ?1 AND type = 'conflict'`;

/** Returns a value that changes with whatever this device can lose by the conflict. */
function getLocalVersion(planner: Planner, plan: RowPlan, conflict: Conflict): unknown {
  const { row } = plan.local;
  if (row === null) return null;
  if (conflict.kind === 'value') return getFieldRevision(row, conflict.key);
  if (conflict.keeper === 'incoming') return null;
  const hasChildren = row.table === 'layers' || planner.unseenAttachmentParents.local.has(row.id);
  if (!hasChildren) return getRowVector(row);
  // Any edit of the project can be one of a child, and every edit raises this sum.
  return Object.values(planner.versions.local.data).reduce((sum, counter) => sum + counter, 0);
}

export function getConflictId(planner: Planner, plan: RowPlan, conflict: Conflict): string {
  const fileVersion = planner.externalRevision ?? planner.manifest.fileId;
  const localVersion = getLocalVersion(planner, plan, conflict);
  return JSON.stringify([fileVersion, plan.id, conflict.key, localVersion]);
}

/** Moves the conflicts that an earlier review decided to the end of the list. */
export async function sortUndecidedFirst({
  storage,
  mergeKey,
  projectId,
}: StagedMerge): Promise<void> {
  await storage.database.write((sql) =>
    sql.query(
      `UPDATE merge_items SET key = key + (SELECT max(key) FROM merge_items)
       WHERE key IN (SELECT key ${FROM_CONFLICTS} AND resolution IS NOT NULL)`,
      [mergeKey, projectId],
    ),
  );
}

export async function loadDecisions({
  storage,
  mergeKey,
  projectId,
}: StagedMerge): Promise<DecideConflict> {
  const sides = await storage.database.read((sql) =>
    queryJson<Record<string, MergeSide | null>>(
      sql,
      `SELECT json_group_object(row_id || ' ' || value_key, resolution) AS json ${FROM_CONFLICTS}`,
      [mergeKey, projectId],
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
