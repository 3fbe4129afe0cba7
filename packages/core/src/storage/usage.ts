import type { Storage } from './context.ts';
import { DATABASE_FILE_NAMES, listDocumentPaths, sumSizeBytes } from './database-file.ts';
import { listQuarantinedPaths } from './database-replacement.ts';
import { listSnapshots, SNAPSHOT_DIRECTORY } from './snapshots.ts';
import { queryOne } from './sql.ts';

export interface StorageUsage {
  mapBytes: number;
  /** Includes attachments in "Recently deleted", whose files are still on the device. */
  attachmentBytes: number;
  databaseBytes: number;
  snapshotBytes: number;
  /** When the newest snapshot was taken, or null when there is none. */
  snapshotTimeMs: number | null;
  /** The damaged databases that a restore replaced, with their attachments. */
  quarantineBytes: number;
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
  const [newestSnapshot] = await listSnapshots(storage);
  return {
    ...totals,
    databaseBytes: await sumSizeBytes(storage, DATABASE_FILE_NAMES),
    snapshotBytes: await sumSizeBytes(
      storage,
      await listDocumentPaths(storage, SNAPSHOT_DIRECTORY),
    ),
    snapshotTimeMs: newestSnapshot?.timeMs ?? null,
    quarantineBytes: await sumSizeBytes(storage, await listQuarantinedPaths(storage)),
    freeBytes: await fileSystem.getFreeBytes(),
  };
}
