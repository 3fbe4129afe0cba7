import type { SqlExecutor } from '../io/sqlite.ts';
import { ATTACHMENT_DIRECTORY } from '../model/attachment.ts';
import { resolveDocumentPath, type Storage } from './context.ts';
import { listDocumentPaths } from './database-file.ts';
import { queryJson } from './sql.ts';

/** Returns the relative path of every file that an attachment or a draft refers to. */
export async function selectReferencedPaths(sql: SqlExecutor): Promise<Set<string>> {
  const paths = await queryJson<string[]>(
    sql,
    `WITH files (file_path, thumbnail_path) AS (
       SELECT file_path, thumbnail_path FROM attachments
       UNION ALL
       SELECT value ->> 'filePath', value ->> 'thumbnailPath'
       FROM drafts, json_each(added_attachments)
     )
     SELECT json_group_array(path) AS json
     FROM (SELECT file_path AS path FROM files UNION ALL SELECT thumbnail_path FROM files)
     WHERE path IS NOT NULL`,
  );
  return new Set(paths);
}

/** Never rejects: the rows are gone already, and a file that stays is an orphan at next launch. */
export async function deleteFiles(
  storage: Storage,
  relativePaths: readonly string[],
): Promise<void> {
  for (const path of relativePaths) {
    await storage.fileSystem.delete(resolveDocumentPath(storage, path)).catch(() => undefined);
  }
}

/**
 * Deletes what a crash left between a file and its row. A file is written before its row, so this
 * must finish at launch before anything stores an attachment.
 */
export async function deleteOrphanFiles(storage: Storage): Promise<void> {
  const paths = await listDocumentPaths(storage, ATTACHMENT_DIRECTORY);
  const referencedPaths = await storage.database.read(selectReferencedPaths);
  await deleteFiles(
    storage,
    paths.filter((path) => !referencedPaths.has(path)),
  );
}

/**
 * Removes the attachments and thumbnails whose files no longer exist from a restored snapshot. It
 * leaves no tombstones, so a merge never deletes another device's copy because of it.
 */
export async function detachMissingFiles(storage: Storage): Promise<void> {
  const paths = JSON.stringify(await listDocumentPaths(storage, ATTACHMENT_DIRECTORY));
  const existing = '(SELECT value FROM json_each(?1))';
  const statements = [
    `DELETE FROM attachments WHERE file_path NOT IN ${existing}`,
    `UPDATE attachments SET thumbnail_path = NULL WHERE thumbnail_path NOT IN ${existing}`,
    `UPDATE drafts SET added_attachments = (
       SELECT json_group_array(json(iif(
         added.value ->> 'thumbnailPath' IN ${existing},
         added.value,
         json_set(added.value, '$.thumbnailPath', NULL)
       )))
       FROM json_each(added_attachments) AS added WHERE added.value ->> 'filePath' IN ${existing}
     )`,
  ];
  await storage.database.write(async (transaction) => {
    for (const statement of statements) await transaction.query(statement, [paths]);
  });
}
