import type { Platform } from '../io/platform.ts';
import type { SqliteConnection } from '../io/sqlite.ts';
import { ATTACHMENT_DIRECTORY } from '../model/attachment.ts';
import { AppError, getFailure } from '../model/errors.ts';
import { BOOKMARK_MIRROR, MARK_LAYER_MIRROR, MARK_MIRROR } from './annotation-rows.ts';
import { resolveDocumentPath, type Storage } from './context.ts';
import { createDamageError, detectDamage, isDamageError, markDamaged } from './damage.ts';
import { DATABASE_FILE_NAME, listDocumentPaths } from './database-file.ts';
import { finishReplacement } from './database-replacement.ts';
import { createDatabase } from './database.ts';
import { createEntityStore } from './entity-store.ts';
import { LAYER_MIRROR } from './layer-rows.ts';
import { MAP_MIRROR } from './maps.ts';
import { migrateDatabase, MIGRATIONS, readSchemaVersion } from './migrations.ts';
import { loadMirror } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { loadSettings } from './settings.ts';
import { SNAPSHOT_DIRECTORY, takeMigrationSnapshot } from './snapshots.ts';
import { TRACK_MIRROR } from './track-rows.ts';

/** Migrates the database of `connection` and loads the tables that screens subscribe to. */
export async function loadStorage(
  platform: Platform,
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<Storage> {
  // On iOS only a full fsync empties the drive's cache. The phone's SQLite has temp_store built in.
  await connection.execute(`
    PRAGMA synchronous = FULL; PRAGMA checkpoint_fullfsync = ON;
    PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY;`);
  const { sqlite, fileSystem, archiver, crypto, clock } = platform;
  const store = createEntityStore();
  const storage: Storage = {
    sqlite,
    fileSystem,
    archiver,
    crypto,
    clock,
    database: createDatabase(detectDamage(connection, () => markDamaged({ store }))),
    store,
    replicaId: crypto.createUuid(),
  };
  await migrateDatabase(storage.database, migrations);
  await storage.database.read(async (sql) => {
    await loadSettings(storage, sql);
    await loadMirror(storage, sql, MAP_MIRROR);
    await loadMirror(storage, sql, PROJECT_MIRROR);
    await loadMirror(storage, sql, LAYER_MIRROR);
    await loadMirror(storage, sql, TRACK_MIRROR);
    await loadMirror(storage, sql, MARK_MIRROR);
    await loadMirror(storage, sql, MARK_LAYER_MIRROR);
    await loadMirror(storage, sql, BOOKMARK_MIRROR);
  });
  return storage;
}

/** SQLite takes a deleted or emptied file for a new database, which would orphan every photo. */
async function assertFirstLaunch(platform: Platform): Promise<void> {
  for (const directory of [SNAPSHOT_DIRECTORY, ATTACHMENT_DIRECTORY]) {
    const { length: fileCount } = await listDocumentPaths(platform, directory);
    if (fileCount > 0) {
      throw createDamageError(`database is empty, but ${directory} has ${fileCount} files`);
    }
  }
}

function toOpeningError(error: unknown): unknown {
  if (getFailure(error)) return error;
  // The loaded rows hold JSON, whose damage SQLite does not notice.
  if (isDamageError(error) || error instanceof SyntaxError) {
    return createDamageError('database is corrupt', { cause: error });
  }
  return new AppError({ code: 'databaseUnreadable' }, 'database failed to open', { cause: error });
}

/**
 * Opens and migrates the database. A file that cannot be opened is never reset, and is replaced
 * only after `prepareRestore`.
 */
export async function openStorage(platform: Platform, migrations = MIGRATIONS): Promise<Storage> {
  let connection: SqliteConnection | undefined;
  try {
    await finishReplacement(platform);
    connection = await platform.sqlite.open(resolveDocumentPath(platform, DATABASE_FILE_NAME));
    // Read before the first write, so that a damaged or newer file stays as it is.
    const schemaVersion = await readSchemaVersion(connection, migrations);
    if (schemaVersion === 0) await assertFirstLaunch(platform);
    else if (schemaVersion < migrations.length) await takeMigrationSnapshot(platform);
    await connection.execute('PRAGMA journal_mode = WAL');
    return await loadStorage(platform, connection, migrations);
  } catch (error) {
    await connection?.close();
    throw toOpeningError(error);
  }
}

/**
 * Returns a function that opens the storage once and shares it. After a failure, or once the
 * database has been closed, it opens it again.
 */
export function createStorageProvider(
  platform: Platform,
  migrations = MIGRATIONS,
): () => Promise<Storage> {
  let storagePromise: Promise<Storage> | undefined;

  function forgetStorage(): void {
    storagePromise = undefined;
  }

  async function openSharedStorage(): Promise<Storage> {
    try {
      const { database, ...storage } = await openStorage(platform, migrations);
      const close = (): Promise<void> => database.close().finally(forgetStorage);
      return { ...storage, database: { ...database, close } };
    } catch (error) {
      forgetStorage();
      throw error;
    }
  }

  return () => (storagePromise ??= openSharedStorage());
}

/** Closes the database after the queued tasks. Later tasks reject. */
export function closeStorage({ database }: Storage): Promise<void> {
  return database.close();
}
