import { DatabaseSync } from 'node:sqlite';

/** Opens the file read-only for as long as `read` runs. */
export async function withDatabase<T>(
  path: string,
  read: (database: DatabaseSync) => T | Promise<T>,
): Promise<T> {
  using database = new DatabaseSync(path, { readOnly: true });
  return await read(database);
}

/** `name` is in lower case, and may be that of a view. */
export function hasTable(database: DatabaseSync, name: string): boolean {
  return (
    database.prepare('SELECT 1 FROM sqlite_schema WHERE lower(name) = ?').get(name) !== undefined
  );
}
