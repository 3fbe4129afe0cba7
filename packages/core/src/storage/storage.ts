import type { Platform } from '../io/platform.ts';
import type { SqliteConnection } from '../io/sqlite.ts';
import { AppError, getFailure } from '../model/errors.ts';
import { BOOKMARK_MIRROR, MARK_LAYER_MIRROR, MARK_MIRROR } from './annotation-rows.ts';
import { resolveDocumentPath, type Storage } from './context.ts';
import { createDatabase } from './database.ts';
import { createEntityStore } from './entity-store.ts';
import { LAYER_MIRROR } from './layer-rows.ts';
import { MAP_MIRROR } from './maps.ts';
import { migrateDatabase, readSchemaVersion } from './migrations.ts';
import { loadMirror } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { loadSettings } from './settings.ts';
import { TRACK_MIRROR } from './track-rows.ts';

export type { Storage };

export const DATABASE_FILE_NAME = 'offline-mapper.sqlite';

async function initializeStorage(
  platform: Platform,
  connection: SqliteConnection,
): Promise<Storage> {
  // Read before the first write, so that a damaged or newer file stays as it is.
  const schemaVersion = await readSchemaVersion(connection);
  await connection.execute(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
  );
  const { sqlite, fileSystem, crypto, clock } = platform;
  const storage: Storage = {
    sqlite,
    fileSystem,
    crypto,
    clock,
    database: createDatabase(connection),
    store: createEntityStore(),
    replicaId: crypto.createUuid(),
  };
  await migrateDatabase(storage.database, schemaVersion);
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

/** Opens and migrates the database. A file that cannot be opened is never reset or replaced. */
export async function openStorage(platform: Platform): Promise<Storage> {
  let connection: SqliteConnection | undefined;
  try {
    connection = await platform.sqlite.open(resolveDocumentPath(platform, DATABASE_FILE_NAME));
    return await initializeStorage(platform, connection);
  } catch (error) {
    await connection?.close();
    if (getFailure(error)) throw error;
    throw new AppError({ code: 'databaseUnreadable' }, 'database failed to open', { cause: error });
  }
}

/** Returns a function that opens the storage once and shares it. After a failure it tries again. */
export function createStorageProvider(platform: Platform): () => Promise<Storage> {
  let storagePromise: Promise<Storage> | undefined;
  return () => {
    storagePromise ??= openStorage(platform).catch((error: unknown) => {
      storagePromise = undefined;
      throw error;
    });
    return storagePromise;
  };
}
