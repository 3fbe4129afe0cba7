import { AppError } from '../model/errors.ts';
import type { Storage } from '../storage/context.ts';
import { publishProject, storeMergeWrites } from '../storage/merge-writes.ts';
import { replaceVersions } from '../storage/project-versions.ts';
import { purgeWithFiles } from '../storage/purge.ts';
import { updateRow } from '../storage/sql.ts';
import type { UndoState } from './apply-merge.ts';
import { removeFinishedMerges } from './discard-merge.ts';

/** Returns the project, with its version vector, to what it was before its last merge. */
export async function undoMerge(storage: Storage, projectId: string): Promise<void> {
  await purgeWithFiles(storage, async (transaction) => {
    const [merge] = await transaction.query<{ mergeKey: number; state: string }>(
      `SELECT merges.key AS mergeKey, state
       FROM projects JOIN merges ON merges.key = undoable_merge_key WHERE projects.id = ?`,
      [projectId],
    );
    if (merge === undefined) {
      throw new AppError({ code: 'mergeNotUndoable' }, `project ${projectId} has no merge to undo`);
    }
    const { versions, projectColumns }: UndoState = JSON.parse(merge.state);
    await storeMergeWrites(transaction, { mergeKey: merge.mergeKey, projectId }, 'previous');
    await replaceVersions(transaction, projectId, versions);
    await updateRow(transaction, 'projects', projectId, {
      ...projectColumns,
      undoable_merge_key: null,
    });
    await publishProject(storage, transaction, projectId);
  });
  await removeFinishedMerges(storage).catch(() => undefined);
}
