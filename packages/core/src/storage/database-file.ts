import type { Platform } from '../io/platform.ts';
import type { SqliteConnection } from '../io/sqlite.ts';
import { resolveDocumentPath } from './context.ts';

export const DATABASE_FILE_NAME = 'offline-mapper.sqlite';

/** The files that hold the database's content. The main file is last. */
export const DATABASE_FILE_NAMES = ['-journal', '-wal', ''].map(
  (suffix) => DATABASE_FILE_NAME + suffix,
);

/** Runs `task` on a connection of its own to the file at `relativePath`, and closes it. */
export async function withConnection<Result>(
  platform: Platform,
  relativePath: string,
  task: (connection: SqliteConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await platform.sqlite.open(resolveDocumentPath(platform, relativePath));
  try {
    return await task(connection);
  } finally {
    await connection.close();
  }
}

/** Returns the relative paths of the entries of the directory at `relativePath`. */
export async function listDocumentPaths(
  platform: Platform,
  relativePath: string,
): Promise<string[]> {
  const names = await platform.fileSystem.listDirectory(
    resolveDocumentPath(platform, relativePath),
  );
  return names.map((name) => `${relativePath}/${name}`);
}

/** A missing file counts as empty. */
export async function sumSizeBytes(
  platform: Platform,
  relativePaths: readonly string[],
): Promise<number> {
  let sizeBytes = 0;
  for (const path of relativePaths) {
    sizeBytes += (await platform.fileSystem.getSizeBytes(resolveDocumentPath(platform, path))) ?? 0;
  }
  return sizeBytes;
}
