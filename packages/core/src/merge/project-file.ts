import { openGeoPackage } from '../formats/geopackage/attachment-reader.ts';
import { checkViews } from '../formats/mbtiles/sqlite-file.ts';
import { readManifest, type Manifest } from '../formats/project-file/schema.ts';
import type { Source } from '../formats/reading/source.ts';
import { getImportFilePath, type ImportFile } from '../import-export/import-file.ts';
import type { Platform } from '../io/platform.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { getFailure, createCorruptFileError } from '../model/errors.ts';

export function toSource(platform: Platform, file: ImportFile): Source {
  const { name, sizeBytes } = file;
  return { platform, path: getImportFilePath(platform, file), name, sizeBytes, answers: {} };
}

function toFileError(error: unknown): unknown {
  return getFailure(error)
    ? error
    : createCorruptFileError('project file is invalid', { cause: error });
}

/** Runs a task that reads only the file, so that an unexpected error is the file's fault. */
export async function readFromFile<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw toFileError(error);
  }
}

/** `readFromFile` for each item. An error in the caller's loop stays as it is. */
export async function* iterateFromFile<Item>(items: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    yield* items;
  } catch (error) {
    throw toFileError(error);
  }
}

/** Call it before any other query. Returns null for a database that is not a project file. */
export function readCheckedManifest(sql: SqlExecutor, file: ImportFile): Promise<Manifest | null> {
  return readFromFile(async () => {
    await checkViews(sql, file.sizeBytes);
    return readManifest(sql);
  });
}

export async function withProjectFile<Result>(
  platform: Platform,
  file: ImportFile,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const sql = await readFromFile(() => openGeoPackage(toSource(platform, file)));
  try {
    return await task(sql);
  } finally {
    await sql.close();
  }
}
