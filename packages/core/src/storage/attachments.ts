import type { SqlExecutor } from '../io/sqlite.ts';
import {
  listAttachmentPaths,
  type Attachment,
  type AttachmentContent,
  type AttachmentKind,
} from '../model/attachment.ts';
import { groupBy } from '../model/group-by.ts';
import type { Storage } from './context.ts';
import { insertVersionedRow, type Edit } from './revisions.ts';

interface AttachmentRow {
  id: string;
  feature_id: string;
  kind: AttachmentKind;
  name: string;
  file_path: string;
  mime: string;
  size_bytes: number;
  duration_s: number | null;
  sha256: string;
  thumbnail_path: string | null;
  levels: string | null;
  created_at_ms: number;
}

function toAttachment(row: AttachmentRow): Attachment {
  return {
    id: row.id,
    featureId: row.feature_id,
    kind: row.kind,
    name: row.name,
    filePath: row.file_path,
    mime: row.mime,
    sizeBytes: row.size_bytes,
    durationS: row.duration_s,
    sha256: row.sha256,
    thumbnailPath: row.thumbnail_path,
    levels: row.levels === null ? null : JSON.parse(row.levels),
    createdAtMs: row.created_at_ms,
  };
}

/** Returns the attachments of `featureIds`, oldest first. */
export async function selectAttachments(
  sql: SqlExecutor,
  featureIds: readonly string[],
): Promise<Attachment[]> {
  const rows = await sql.query<AttachmentRow>(
    `SELECT * FROM attachments
     WHERE feature_id IN (SELECT value FROM json_each(?)) AND deleted_at_ms IS NULL ORDER BY key`,
    [JSON.stringify(featureIds)],
  );
  return rows.map(toAttachment);
}

export function listAttachments(storage: Storage, featureId: string): Promise<Attachment[]> {
  return storage.database.read((sql) => selectAttachments(sql, [featureId]));
}

/** Returns attachments by feature id in one query. A feature without any has no entry. */
export async function listAttachmentsByFeature(
  storage: Storage,
  featureIds: readonly string[],
): Promise<Map<string, Attachment[]>> {
  const attachments = await storage.database.read((sql) => selectAttachments(sql, featureIds));
  return groupBy(attachments, ({ featureId }) => featureId);
}

/** The files of `content` must be stored already. */
export function insertAttachment(
  edit: Edit,
  featureId: string,
  content: AttachmentContent,
): Promise<void> {
  return insertVersionedRow(edit, 'attachments', {
    id: content.id,
    feature_id: featureId,
    kind: content.kind,
    name: content.name,
    file_path: content.filePath,
    mime: content.mime,
    size_bytes: content.sizeBytes,
    duration_s: content.durationS,
    sha256: content.sha256,
    thumbnail_path: content.thumbnailPath,
    levels: content.levels === null ? null : JSON.stringify(content.levels),
  });
}

/** Replaces the rows with tombstones. Returns the files to delete once the edit has committed. */
export async function removeAttachments(
  { transaction, projectId, revision }: Edit,
  attachments: readonly Attachment[],
): Promise<string[]> {
  for (const { id } of attachments) {
    await transaction.query('DELETE FROM attachments WHERE id = ?', [id]);
    await transaction.query(
      `REPLACE INTO tombstones (project_id, id, table_name, revision) VALUES (?, ?, 'attachments', ?)`,
      [projectId, id, revision],
    );
  }
  return attachments.flatMap(listAttachmentPaths);
}
