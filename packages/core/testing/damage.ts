import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { resolveDocumentPath } from '../src/storage/context.ts';
import { DATABASE_FILE_NAME } from '../src/storage/database-file.ts';
import { queryRows } from './storage.ts';

export const DAMAGED_BYTES = Buffer.alloc(8192, 'field day');

export function getDatabasePath(platform) {
  return resolveDocumentPath(platform, DATABASE_FILE_NAME);
}

/** Closes the database and overwrites all of it, so that it cannot be opened. */
export async function destroyDatabase(storage) {
  await storage.database.close();
  writeFileSync(getDatabasePath(storage), DAMAGED_BYTES);
}

/** Closes the database and overwrites one table's root page. The rest stays readable. */
export async function damageTable(storage, tableName) {
  const [{ rootpage, page_size: pageSizeBytes }] = await queryRows(
    storage,
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [tableName],
  );
  await storage.database.close();
  const descriptor = openSync(getDatabasePath(storage), 'r+');
  writeSync(descriptor, DAMAGED_BYTES, 0, pageSizeBytes, (rootpage - 1) * pageSizeBytes);
  closeSync(descriptor);
}
