import type { Sketch } from '../geo/sketch.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { AttachmentContent } from '../model/attachment.ts';
import { hasDraftWork, type Draft, type DraftStep } from '../model/draft.ts';
import type { Storage } from './context.ts';
import { insertRow, queryOne, toAssignments, type Columns } from './sql.ts';

interface DraftRow {
  id: string;
  project_id: string;
  layer_id: string;
  feature_id: string | null;
  step: DraftStep;
  accuracy_m: number | null;
  form: string;
  added_attachments: string;
  removed_attachment_ids: string;
  sketch: string;
}

function toDraft(row: DraftRow): Draft {
  return {
    id: row.id,
    projectId: row.project_id,
    layerId: row.layer_id,
    featureId: row.feature_id,
    step: row.step,
    sketch: JSON.parse(row.sketch),
    accuracyM: row.accuracy_m,
    form: JSON.parse(row.form),
    addedAttachments: JSON.parse(row.added_attachments),
    removedAttachmentIds: JSON.parse(row.removed_attachment_ids),
  };
}

function toDraftColumns(draft: Draft): Columns {
  return {
    layer_id: draft.layerId,
    step: draft.step,
    accuracy_m: draft.accuracyM,
    form: JSON.stringify(draft.form),
    added_attachments: JSON.stringify(draft.addedAttachments),
    removed_attachment_ids: JSON.stringify(draft.removedAttachmentIds),
  };
}

/** Returns null unless the draft holds work, and its layer and feature still exist. */
export async function selectDraft(sql: SqlExecutor, projectId: string): Promise<Draft | null> {
  const rows = await sql.query<DraftRow>(
    `SELECT drafts.*, sketch FROM drafts
     JOIN draft_sketches ON draft_id = drafts.id
     JOIN layers ON layers.id = drafts.layer_id
     LEFT JOIN features ON features.id = drafts.feature_id
     WHERE drafts.project_id = ?
       AND layers.deleted_at_ms IS NULL AND features.deleted_at_ms IS NULL`,
    [projectId],
  );
  return rows.map(toDraft).find(hasDraftWork) ?? null;
}

/** Returns the work to offer again after a force-close, or null when there is none. */
export function loadDraft(storage: Storage, projectId: string): Promise<Draft | null> {
  return storage.database.read((sql) => selectDraft(sql, projectId));
}

/** Makes `draft` the draft of its project. */
export async function replaceDraft(sql: SqlExecutor, draft: Draft): Promise<void> {
  await sql.query('DELETE FROM drafts WHERE project_id = ?', [draft.projectId]);
  await insertRow(sql, 'drafts', {
    id: draft.id,
    project_id: draft.projectId,
    feature_id: draft.featureId,
    ...toDraftColumns(draft),
  });
  await insertRow(sql, 'draft_sketches', {
    draft_id: draft.id,
    sketch: JSON.stringify(draft.sketch),
  });
}

/** Returns false when the draft had ended already. */
export async function deleteDraft(sql: SqlExecutor, draftId: string): Promise<boolean> {
  const rows = await sql.query('DELETE FROM drafts WHERE id = ? RETURNING id', [draftId]);
  return rows.length > 0;
}

/** Returns the draft's project id. Throws `notFound` when the draft has ended. */
export async function appendDraftAttachment(
  sql: SqlExecutor,
  draftId: string,
  attachment: AttachmentContent,
): Promise<string> {
  const row = await queryOne<Pick<DraftRow, 'project_id'>>(
    sql,
    `UPDATE drafts SET added_attachments = json_insert(added_attachments, '$[#]', json(?))
     WHERE id = ? RETURNING project_id`,
    [JSON.stringify(attachment), draftId],
  );
  return row.project_id;
}

async function updateDraft(sql: SqlExecutor, draft: Draft, hasNewSketch: boolean): Promise<void> {
  const columns = toDraftColumns(draft);
  await sql.query(`UPDATE drafts SET ${toAssignments(columns).join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    draft.id,
  ]);
  if (!hasNewSketch) return;
  await sql.query('UPDATE draft_sketches SET sketch = ? WHERE draft_id = ?', [
    JSON.stringify(draft.sketch),
    draft.id,
  ]);
}

/**
 * Returns a function that stores each new state of one draft, and resolves once that state or a
 * later one is committed. States that arrive while a write is queued share it, and the latest
 * wins. A state that arrives after the draft was committed or discarded is ignored.
 */
export function createDraftSaver({ database }: Storage): (draft: Draft) => Promise<void> {
  let queuedWrite: { draft: Draft; completion: Promise<void> } | null = null;
  let storedSketch: Sketch | null | undefined;

  function enqueueWrite(draft: Draft): Promise<void> {
    const dequeueWrite = (): void => {
      if (queuedWrite === write) queuedWrite = null;
    };
    const write = {
      draft,
      completion: database
        .write(async (transaction): Promise<void> => {
          dequeueWrite();
          const { sketch } = write.draft;
          await updateDraft(transaction, write.draft, sketch !== storedSketch);
          transaction.afterCommit(() => (storedSketch = sketch));
        })
        // The task never runs when its transaction cannot begin.
        .finally(dequeueWrite),
    };
    queuedWrite = write;
    return write.completion;
  }

  return (draft) => {
    if (queuedWrite === null) return enqueueWrite(draft);
    queuedWrite.draft = draft;
    return queuedWrite.completion;
  };
}
