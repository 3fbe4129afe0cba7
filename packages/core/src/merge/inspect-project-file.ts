import { readHiddenRows } from '../formats/project-file/reader.ts';
import type { Manifest } from '../formats/project-file/schema.ts';
import { getImportFilePath, type ImportFile } from '../import-export/import-file.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { ProjectFileSummary } from '../model/merge.ts';
import { findMapId } from '../storage/base-map-links.ts';
import type { Storage } from '../storage/context.ts';
import { readCheckedManifest, readFromFile, withProjectFile } from './project-file.ts';

const SQLITE_MAGIC = 'SQLite format 3';

export async function summarizeProjectFile(
  storage: Storage,
  fileSql: SqlExecutor,
  manifest: Manifest,
): Promise<ProjectFileSummary> {
  const { projectId, isTemplate, sentBy, sentAtMs, baseMap } = manifest;
  const context = { sql: fileSql, crypto: storage.crypto, manifest };
  const [project] = await readFromFile(() => readHiddenRows(context));
  return storage.database.read(async (sql) => {
    const rows = await sql.query('SELECT 1 FROM projects WHERE id = ? AND is_staged = 0', [
      projectId,
    ]);
    return {
      projectId,
      isTemplate,
      sentBy,
      sentAtMs,
      projectName: String(project?.values.name),
      baseMapName: baseMap?.name ?? null,
      mapId: baseMap && (await findMapId(sql, baseMap)),
      isKnownProject: rows.length > 0,
    };
  });
}

async function isSqliteFile(storage: Storage, file: ImportFile): Promise<boolean> {
  const reader = await storage.fileSystem.openReader(getImportFilePath(storage, file));
  try {
    return String.fromCharCode(...(await reader.read(SQLITE_MAGIC.length))) === SQLITE_MAGIC;
  } finally {
    await reader.close();
  }
}

/** Returns null for any file that is not a project file. */
export async function inspectProjectFile(
  storage: Storage,
  file: ImportFile,
): Promise<ProjectFileSummary | null> {
  if (!(await isSqliteFile(storage, file))) return null;
  return withProjectFile(storage, file, async (sql) => {
    const manifest = await readCheckedManifest(sql, file);
    return manifest && summarizeProjectFile(storage, sql, manifest);
  });
}
