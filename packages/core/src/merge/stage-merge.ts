import { createCheckpoint } from '../formats/checkpoint.ts';
import { EXTERNAL_REVISION } from '../formats/project-file/entries.ts';
import { RECORD_TABLE, type Manifest } from '../formats/project-file/schema.ts';
import type { ImportFile } from '../import-export/import-file.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { toSubtask, type TaskOptions } from '../io/task.ts';
import { createCorruptFileError } from '../model/errors.ts';
import type { MergeReview } from '../model/merge.ts';
import type { Storage } from '../storage/context.ts';
import { deleteHiddenLayers } from '../storage/hidden-layers.ts';
import { finishPendingWork } from '../storage/pending-work.ts';
import { selectVersions } from '../storage/project-versions.ts';
import { queryOne } from '../storage/sql.ts';
import { sortUndecidedFirst } from './decisions.ts';
import { discardMerge, openMerge } from './discard-merge.ts';
import { summarizeProjectFile } from './inspect-project-file.ts';
import { createPlanner } from './plan.ts';
import { readCheckedManifest, readFromFile, withProjectFile } from './project-file.ts';
import { countUnresolvedConflicts } from './review.ts';
import { hasSeen, joinVectors, toVector } from './revisions.ts';
import { stageEntries, type EntryStaging } from './stage-entries.ts';
import { decideProvisionally, stageReview } from './stage-review.ts';
import { countStagedRows, getExternalPrefix, type MergeState } from './staging.ts';

/** The part of the progress that reading the file takes. Comparing takes the rest. */
const READING_RATIO = 0.7;

const DIGEST_LENGTH = 16;

export interface StageOptions extends TaskOptions {
  /** Creates a project with new ids, which never merges with the original. */
  isCopy?: boolean;
}

function createIdMapping({ crypto }: Storage): (id: string) => string {
  const copyIds = new Map<string, string>();
  return (id) => {
    const copyId = copyIds.get(id) ?? crypto.createUuid();
    copyIds.set(id, copyId);
    return copyId;
  };
}

function toCopyView(view: Manifest['view'], getCopyId: (id: string) => string): Manifest['view'] {
  return {
    activeLayerId: view.activeLayerId && getCopyId(view.activeLayerId),
    hiddenIds: view.hiddenIds.map(getCopyId),
    landmarkIds: view.landmarkIds.map(getCopyId),
  };
}

/** Stages the local rows that the staged ones are merged against. */
async function stageRelatedRows(
  sql: SqlExecutor,
  { mergeKey, projectId }: EntryStaging,
): Promise<void> {
  const insert = 'INSERT OR IGNORE INTO merge_rows (merge_key, table_name, id)';
  const staged = `FROM merge_rows WHERE merge_key = ?1 AND table_name = 'attachments'`;
  await sql.query(
    `${insert} SELECT ?, 'layers', id FROM layers WHERE project_id = ? AND is_staged = 0`,
    [mergeKey, projectId],
  );
  await sql.query(
    `${insert} SELECT ?1, 'features', feature_id FROM attachments WHERE id IN (SELECT id ${staged})`,
    [mergeKey],
  );
  await sql.query(
    `${insert} SELECT ?1, 'attachments', id FROM attachments WHERE feature_id IN (
       SELECT parent_id ${staged}
       UNION SELECT feature_id FROM attachments WHERE id IN (SELECT id ${staged}))`,
    [mergeKey],
  );
}

/** A feature that an earlier edited state of this file added, and that it now lacks, was deleted. */
async function stageWithdrawnFeatures(
  sql: SqlExecutor,
  { mergeKey, projectId }: EntryStaging,
  state: MergeState,
): Promise<void> {
  const { externalRevision, versions } = state;
  if (externalRevision === null || hasSeen(versions.local.data, externalRevision)) return;
  await sql.query(
    `INSERT OR IGNORE INTO merge_rows (merge_key, table_name, id, incoming)
     SELECT ?, 'features', features.id, ? FROM layers JOIN features ON layer_key = layers.key
     WHERE project_id = ? AND instr(features.created_revision, ?) = 1`,
    [
      mergeKey,
      JSON.stringify({ row: null, deletionRevision: EXTERNAL_REVISION }),
      projectId,
      getExternalPrefix(state),
    ],
  );
}

async function stageFile(
  staging: EntryStaging,
  { sql, manifest }: { sql: SqlExecutor; manifest: Manifest },
  skippedTableNames: Set<string>,
  options: TaskOptions,
): Promise<MergeState> {
  const { storage, mergeKey, projectId, getCopyId } = staging;
  const { crypto, database } = storage;
  const local = await database.read((localSql) => selectVersions(localSql, projectId));
  const { rowCount } = await readFromFile(() =>
    queryOne<{ rowCount: number }>(sql, `SELECT count(*) AS rowCount FROM ${RECORD_TABLE}`),
  );
  const checkpoint = createCheckpoint(rowCount, options);
  const digest = await stageEntries(staging, {
    sql,
    crypto,
    manifest,
    checkpoint,
    skippedTableNames,
  });

  const { fileId, baseMap, view, versions } = manifest;
  const externalRevision =
    digest && `${getExternalPrefix({ manifest })}${digest.slice(0, DIGEST_LENGTH)}:1`;
  const data = joinVectors(versions.data, externalRevision ? toVector(externalRevision) : {});
  const state: MergeState = {
    versions: { local, incoming: { ...versions, data } },
    revision: `${crypto.createUuid()}:1`,
    externalRevision,
    manifest: { fileId, baseMap, view: getCopyId ? toCopyView(view, getCopyId) : view },
  };
  await database.write(async (transaction) => {
    await stageWithdrawnFeatures(transaction, staging, state);
    await stageRelatedRows(transaction, staging);
    await transaction.query('UPDATE merges SET state = ? WHERE key = ?', [
      JSON.stringify(state),
      mergeKey,
    ]);
  });
  return state;
}

/**
 * Compares a project file with the project on this device, which need not exist, and changes
 * nothing in it. Follow with `applyMerge` or `discardMerge`.
 */
export function stageMerge(
  storage: Storage,
  importFile: ImportFile,
  { isCopy = false, ...options }: StageOptions = {},
): Promise<MergeReview> {
  return withProjectFile(storage, importFile, async (sql) => {
    const manifest = await readCheckedManifest(sql, importFile);
    if (manifest === null) throw createCorruptFileError(`${importFile.name} is not a project file`);
    await finishPendingWork(storage);
    const file = await summarizeProjectFile(storage, sql, manifest);
    const getCopyId = isCopy ? createIdMapping(storage) : null;
    const projectId = getCopyId?.(manifest.projectId) ?? manifest.projectId;
    const mergeKey = await openMerge(storage, projectId);
    try {
      await deleteHiddenLayers(storage, projectId);
      const skippedTableNames = new Set<string>();
      const state = await stageFile(
        { storage, mergeKey, projectId, getCopyId },
        { sql, manifest },
        skippedTableNames,
        toSubtask(options, 0, READING_RATIO),
      );
      const merge = { ...state, storage, mergeKey, projectId };
      const checkpoint = createCheckpoint(
        await countStagedRows(merge),
        toSubtask(options, READING_RATIO, 1),
      );
      const totals = await stageReview(await createPlanner(merge, decideProvisionally, checkpoint));
      const keptDecisionCount =
        totals.conflictCount - (await countUnresolvedConflicts(storage, merge));
      if (keptDecisionCount > 0) await sortUndecidedFirst(merge);
      return {
        mergeKey,
        file,
        projectId,
        ...totals,
        keptDecisionCount,
        isNewProject: isCopy || !file.isKnownProject,
        isEditedExternally: state.externalRevision !== null || skippedTableNames.size > 0,
        skippedTableNames: [...skippedTableNames],
      };
    } catch (error) {
      await discardMerge(storage, { mergeKey });
      throw error;
    }
  });
}
