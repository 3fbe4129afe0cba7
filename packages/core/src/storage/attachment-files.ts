import type { SqlExecutor } from '../io/sqlite.ts';
import { ATTACHMENT_DIRECTORY } from '../model/attachment.ts';
import { resolveDocumentPath, type Storage } from './context.ts';
import { queryOne } from './sql.ts';

/** Returns the relative path of every file that an attachment or a draft refers to. */
export async function selectReferencedPaths(sql: SqlExecutor): Promise<Set<string>> {
  const { paths } = await queryOne<{ paths: string }>(
    sql,
    `WITH files (file_path, thumbnail_path) AS (
       SELECT file_path, thumbnail_path FROM attachments
       UNION ALL
       SELECT value ->> 'filePath', value ->> 'thumbnailPath'
       FROM drafts, json_each(added_attachments)
     )
     SELECT json_group_array(path) AS paths
     FROM (SELECT file_path AS path FROM files UNION ALL SELECT thumbnail_path FROM files)
     WHERE path IS NOT NULL`,
  );
  return new Set(JSON.parse(paths));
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
  const directory = resolveDocumentPath(storage, ATTACHMENT_DIRECTORY);
  const names = await storage.fileSystem.listDirectory(directory);
  const referencedPaths = await storage.database.read(selectReferencedPaths);
  const paths = names.map((name) => `${ATTACHMENT_DIRECTORY}/${name}`);
  await deleteFiles(
    storage,
    paths.filter((path) => !referencedPaths.has(path)),
  );
}
