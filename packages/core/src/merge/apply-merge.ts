import { createCheckpoint } from '../formats/checkpoint.ts';
import { BYTES_PER_WORK_UNIT } from '../formats/observe-dataset.ts';
import type { ImportOptions } from '../import-export/import-dataset.ts';
import type { ImportFile } from '../import-export/import-file.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { throwIfCancelled, toSubtask } from '../io/task.ts';
import { AppError } from '../model/errors.ts';
import type { MergeReview } from '../model/merge.ts';
import type { ProjectVersions } from '../model/shared-row.ts';
import { deleteFiles } from '../storage/attachment-files.ts';
import { linkMissingMaps } from '../storage/base-map-links.ts';
import type { Storage } from '../storage/context.ts';
import type { Transaction } from '../storage/database.ts';
import { deleteHiddenLayers, revealHiddenLayers } from '../storage/hidden-layers.ts';
import { withImportPragmas } from '../storage/import-staging.ts';
import { publishProject, storeMergeWrites } from '../storage/merge-writes.ts';
import { assertVersionsUnchanged, replaceVersions } from '../storage/project-versions.ts';
import { renewReplicaId } from '../storage/revisions.ts';
import { STAGED_BY_MERGE } from '../storage/shared-tables.ts';
import { queryOne, updateRow, type Columns } from '../storage/sql.ts';
import { deleteDecisions, loadDecisions } from './decisions.ts';
import { clearMergeTable, discardMerge, isMergeOpen } from './discard-merge.ts';
import { createPlanner } from './plan.ts';
import { withProjectFile } from './project-file.ts';
import { coversVector, getTableVector, joinVectors, toVector } from './revisions.ts';
import { stageWrites, type WriteSummary } from './stage-writes.ts';
import { countStagedRows, loadStagedMerge, type StagedMerge } from './staging.ts';

/** The part of the progress before the commit, which reports none. */
const STAGING_RATIO = 0.85;

/** What undoing restores besides the rows, as the table `merges` stores it. */
export interface UndoState {
  versions: ProjectVersions;
  projectColumns: Columns;
}

async function sumAttachmentBytes({ storage, mergeKey }: StagedMerge): Promise<number> {
  const { sizeBytes } = await storage.database.read((sql) =>
    queryOne<{ sizeBytes: number }>(
      sql,
      `SELECT total(incoming ->> '$.row.values.sizeBytes') AS sizeBytes FROM merge_rows
       WHERE merge_key = ? AND table_name = 'attachments' AND id NOT IN (SELECT id FROM attachments)`,
      [mergeKey],
    ),
  );
  return sizeBytes;
}

/** A new project's layers and tracks are staged before it is stored, and need a row to belong to. */
function insertHiddenProject({ storage, projectId }: StagedMerge): Promise<unknown> {
  return storage.database.write((sql) =>
    sql.query(
      `INSERT OR IGNORE INTO projects
         (id, created_revision, created_at_ms, updated_at_ms, name, description, is_staged)
       VALUES (?, '', 0, 0, '', '', ${STAGED_BY_MERGE})`,
      [projectId],
    ),
  );
}

async function applySentView(
  sql: SqlExecutor,
  { projectId, manifest }: StagedMerge,
): Promise<void> {
  const { baseMap, view } = manifest;
  await updateRow(sql, 'projects', projectId, {
    is_staged: 0,
    active_layer_id: view.activeLayerId,
    missing_map_name: baseMap?.name ?? null,
    missing_map_size_bytes: baseMap?.sizeBytes ?? null,
  });
  const isListed = 'IN (SELECT value FROM json_each(?2))';
  for (const table of ['layers', 'tracks']) {
    const statement = `UPDATE ${table} SET is_visible = 0 WHERE project_id = ?1 AND id ${isListed}`;
    await sql.query(statement, [projectId, JSON.stringify(view.hiddenIds)]);
  }
  await sql.query(
    `INSERT INTO landmarks SELECT features.key FROM features JOIN layers ON layers.key = layer_key
     WHERE project_id = ?1 AND features.id ${isListed}`,
    [projectId, JSON.stringify(view.landmarkIds)],
  );
}

async function markMerged(
  sql: SqlExecutor,
  { storage, mergeKey, projectId, versions }: StagedMerge,
  { changeCounts, conflictCount }: MergeReview,
  projectColumns: Columns,
): Promise<void> {
  const changeCount =
    changeCounts.new + changeCounts.updated + changeCounts.deleted + conflictCount;
  await updateRow(sql, 'projects', projectId, {
    deleted_at_ms: null,
    updated_at_ms: storage.clock.now(),
    unsent_change_count: Number(projectColumns.unsent_change_count) + changeCount,
    undoable_merge_key: mergeKey,
  });
  await deleteDecisions(sql, projectId);
  const undoState: UndoState = { versions: versions.local, projectColumns };
  await sql.query('UPDATE merges SET state = ? WHERE key = ?', [
    JSON.stringify(undoState),
    mergeKey,
  ]);
}

async function commitMerge(
  transaction: Transaction,
  merge: StagedMerge,
  review: MergeReview,
  { writeCount, hiddenFeatureCount, isStamped }: WriteSummary,
): Promise<void> {
  const { storage, mergeKey, projectId, revision, versions } = merge;
  // Discarding deletes the staged rows, so what was planned from them can be incomplete.
  if (!isMergeOpen(storage, mergeKey)) {
    throw new AppError({ code: 'cancelled' }, `merge ${mergeKey} was discarded`);
  }
  const { local, incoming } = versions;
  await assertVersionsUnchanged(transaction, projectId, local);
  const projectColumns = await queryOne<Columns>(
    transaction,
    'SELECT deleted_at_ms, updated_at_ms, unsent_change_count FROM projects WHERE id = ?',
    [projectId],
  );
  const hasSeenAll =
    coversVector(local.data, incoming.data) &&
    coversVector(getTableVector(local, 'layers'), incoming.forms);
  if (writeCount === 0 && hasSeenAll && projectColumns.deleted_at_ms === null) return;

  await revealHiddenLayers(transaction, projectId, hiddenFeatureCount);
  await storeMergeWrites(transaction, merge, 'next');
  const ownVector = isStamped ? toVector(revision) : {};
  await replaceVersions(transaction, projectId, {
    data: joinVectors(joinVectors(local.data, incoming.data), ownVector),
    forms: joinVectors(local.forms, incoming.forms),
  });
  if (review.isNewProject) {
    await applySentView(transaction, merge);
    await linkMissingMaps(storage, transaction);
    transaction.afterCommit(() => renewReplicaId(storage, projectId));
  } else {
    await markMerged(transaction, merge, review, projectColumns);
  }
  await publishProject(storage, transaction, projectId);
}

/**
 * Applies a staged merge, with every conflict decided, in one transaction. After a failure nothing
 * has changed, and it can be called again. Throws `projectChanged` if the review is out of date.
 */
export async function applyMerge(
  storage: Storage,
  file: ImportFile,
  review: MergeReview,
  { createThumbnail, ...options }: ImportOptions = {},
): Promise<void> {
  const merge = await loadStagedMerge(storage, review.mergeKey);
  const { mergeKey, projectId } = merge;
  await storage.database.read((sql) =>
    assertVersionsUnchanged(sql, projectId, merge.versions.local),
  );
  const attachmentBytes = await sumAttachmentBytes(merge);
  await requireFreeSpace(storage.fileSystem, attachmentBytes);
  await clearMergeTable(storage, 'merge_writes', mergeKey);
  await deleteHiddenLayers(storage, projectId);
  if (review.isNewProject) await insertHiddenProject(merge);

  const work = (await countStagedRows(merge)) + attachmentBytes / BYTES_PER_WORK_UNIT;
  const checkpoint = createCheckpoint(work, toSubtask(options, 0, STAGING_RATIO));
  const planner = await createPlanner(merge, await loadDecisions(merge), checkpoint);
  const storedPaths: string[] = [];
  try {
    const content = { storage, createThumbnail, storedPaths, file, projectId, checkpoint };
    const summary = await withProjectFile(storage, file, (fileSql) =>
      withImportPragmas(storage, () => stageWrites(planner, { ...content, fileSql })),
    );
    throwIfCancelled(options.signal);
    await storage.database.write((transaction) => commitMerge(transaction, merge, review, summary));
  } catch (error) {
    await deleteFiles(storage, storedPaths);
    // What a failure here leaves is hidden, and the next attempt or cleanup deletes it.
    await deleteHiddenLayers(storage, projectId).catch(() => undefined);
    throw error;
  }
  await discardMerge(storage, review);
  options.onProgress?.(1);
}
