import { resolveDocumentPath, type Storage } from './context.ts';
import { queryOne } from './sql.ts';
import { DATABASE_FILE_NAME } from './storage.ts';

export interface StorageUsage {
  mapBytes: number;
  /** Includes attachments in "Recently deleted", whose files are still on the device. */
  attachmentBytes: number;
  databaseBytes: number;
  freeBytes: number;
}

export async function measureStorageUsage(storage: Storage): Promise<StorageUsage> {
  const { database, fileSystem } = storage;
  const totals = await database.read((sql) =>
    queryOne<Pick<StorageUsage, 'mapBytes' | 'attachmentBytes'>>(
      sql,
      `SELECT (SELECT total(size_bytes) FROM maps) AS mapBytes,
        (SELECT total(size_bytes) FROM attachments) AS attachmentBytes`,
    ),
  );
  const databasePath = resolveDocumentPath(storage, DATABASE_FILE_NAME);
  const mainFileBytes = (await fileSystem.getSizeBytes(databasePath)) ?? 0;
  const walFileBytes = (await fileSystem.getSizeBytes(`${databasePath}-wal`)) ?? 0;
  return {
    ...totals,
    databaseBytes: mainFileBytes + walFileBytes,
    freeBytes: await fileSystem.getFreeBytes(),
  };
}
