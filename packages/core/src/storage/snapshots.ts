import pLimit from 'p-limit';
import { checkFreeSpace, requireFreeSpace } from '../io/free-space.ts';
import type { Platform } from '../io/platform.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { getFailure } from '../model/errors.ts';
import { resolveDocumentPath, type Storage } from './context.ts';
import { createDamageError, isDamaged, isDamageError, markDamaged } from './damage.ts';
import {
  DATABASE_FILE_NAME,
  DATABASE_FILE_NAMES,
  listDocumentPaths,
  sumSizeBytes,
  withConnection,
} from './database-file.ts';
import { readSchemaVersion } from './migrations.ts';
import { queryOne } from './sql.ts';

/** Relative to the document directory. */
export const SNAPSHOT_DIRECTORY = 'snapshots';

const SNAPSHOT_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** `<sequence number>-<timeMs>.sqlite`. The number orders them, since the clock can move back. */
const SNAPSHOT_PATH_PATTERN = /\/(\d+)-(\d+)\.sqlite$/;

/** Changes with the user's work, but not with the map's camera, drafts or diagnostics. */
const FINGERPRINT_QUERY = `
  SELECT json_array(
    (SELECT group_concat(id) FROM projects WHERE is_staged = 0),
    (SELECT total(counter) FROM project_versions),
    (SELECT count(*) FROM tombstones),
    (SELECT total(point_count) FROM tracks WHERE is_staged = 0),
    (SELECT group_concat(file_path || name) FROM maps)
  ) AS fingerprint`;

/** A complete and verified copy of the database. It holds no attachment or map files. */
export interface Snapshot {
  /** Relative to the document directory. */
  path: string;
  sequenceNumber: number;
  timeMs: number;
}

/** Writing a snapshot deletes the other files of the directory, so tasks run one at a time. */
const enqueue = pLimit(1);

/** Returns the newest first. */
export async function listSnapshots(platform: Platform): Promise<Snapshot[]> {
  const paths = await listDocumentPaths(platform, SNAPSHOT_DIRECTORY);
  return paths
    .flatMap((path) => {
      const match = SNAPSHOT_PATH_PATTERN.exec(path);
      return match ? { path, sequenceNumber: Number(match[1]), timeMs: Number(match[2]) } : [];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

async function assertIntegrity(sql: SqlExecutor): Promise<void> {
  const row = await queryOne<{ integrity_check: string }>(sql, 'PRAGMA integrity_check(1)');
  if (row.integrity_check === 'ok') return;
  throw createDamageError(`integrity_check failed: ${row.integrity_check}`);
}

/** Deletes older snapshots and the partial files of an interrupted one. */
async function deleteAllExcept(platform: Platform, snapshot: Snapshot | undefined): Promise<void> {
  for (const path of await listDocumentPaths(platform, SNAPSHOT_DIRECTORY)) {
    if (path !== snapshot?.path) {
      await platform.fileSystem.delete(resolveDocumentPath(platform, path));
    }
  }
}

/** Reads through a second connection, which in WAL mode never makes a write of the first wait. */
function copyDatabase(platform: Platform, relativePath: string): Promise<void> {
  return withConnection(platform, relativePath, async (copy) => {
    await withConnection(platform, DATABASE_FILE_NAME, async (source) => {
      // The copy is flushed according to the source connection's setting.
      await source.execute('PRAGMA synchronous = FULL');
      await source.query('VACUUM INTO ?', [resolveDocumentPath(platform, relativePath)]);
    });
    await assertIntegrity(copy);
  });
}

/** Keeps the previous snapshot. `hasSpace` runs once the older ones have freed theirs. */
async function writeSnapshot(
  platform: Platform,
  hasSpace: (requiredBytes: number) => Promise<boolean>,
): Promise<boolean> {
  const { fileSystem, clock } = platform;
  const [previous] = await listSnapshots(platform);
  await deleteAllExcept(platform, previous);
  if (!(await hasSpace(await sumSizeBytes(platform, DATABASE_FILE_NAMES)))) return false;

  const sequenceNumber = (previous?.sequenceNumber ?? 0) + 1;
  const path = `${SNAPSHOT_DIRECTORY}/${sequenceNumber}-${Math.round(clock.now())}.sqlite`;
  const partialPath = `${path}.partial`;
  try {
    await fileSystem.createDirectory(resolveDocumentPath(platform, SNAPSHOT_DIRECTORY));
    await copyDatabase(platform, partialPath);
    await fileSystem.move(
      resolveDocumentPath(platform, partialPath),
      resolveDocumentPath(platform, path),
    );
    return true;
  } catch (error) {
    // What stays is deleted before the next snapshot.
    await deleteAllExcept(platform, previous).catch(() => undefined);
    throw error;
  }
}

/** Throws `insufficientSpace` rather than let a migration run without a snapshot. */
export async function takeMigrationSnapshot(platform: Platform): Promise<void> {
  await enqueue(writeSnapshot, platform, async (requiredBytes) => {
    await requireFreeSpace(platform.fileSystem, requiredBytes);
    return true;
  });
}

async function selectFingerprint(sql: SqlExecutor): Promise<string> {
  return (await queryOne<{ fingerprint: string }>(sql, FINGERPRINT_QUERY)).fingerprint;
}

async function isSnapshotDue(storage: Storage): Promise<boolean> {
  const { store, clock, database } = storage;
  const [newest] = await listSnapshots(storage);
  if (newest === undefined) return store.hasTable('projects') || store.hasTable('maps');
  if (Math.abs(clock.now() - newest.timeMs) < SNAPSHOT_INTERVAL_MS) return false;
  // A snapshot that is damaged, or whose schema is too old for the query, counts as different.
  const previous = await withConnection(storage, newest.path, selectFingerprint).catch(() => null);
  return previous !== (await database.read(selectFingerprint));
}

/**
 * Takes a snapshot when the newest is a day old, the user's work has changed since, and the device
 * would not be left low on space. Resolves to whether it did. A snapshot reads every page, so it
 * also finds damage that no query has met.
 */
export function takeDailySnapshot(storage: Storage): Promise<boolean> {
  return enqueue(async () => {
    if (isDamaged(storage) || !(await isSnapshotDue(storage))) return false;
    try {
      return await writeSnapshot(
        storage,
        async (requiredBytes) =>
          (await checkFreeSpace(storage.fileSystem, requiredBytes)).level === 'enough',
      );
    } catch (error) {
      if (isDamageError(error)) markDamaged(storage);
      throw error;
    }
  });
}

async function isUsable(platform: Platform, { path }: Snapshot): Promise<boolean> {
  try {
    return await withConnection(platform, path, async (connection) => {
      await assertIntegrity(connection);
      // An emptied file is a valid database, of version 0.
      return (await readSchemaVersion(connection)) > 0;
    });
  } catch (error) {
    if (isDamageError(error) || getFailure(error)?.code === 'databaseTooNew') return false;
    throw error;
  }
}

/** Returns the newest snapshot that is intact and that this version of the app can open. */
export function findUsableSnapshot(platform: Platform): Promise<Snapshot | null> {
  return enqueue(async () => {
    for (const snapshot of await listSnapshots(platform)) {
      if (await isUsable(platform, snapshot)) return snapshot;
    }
    return null;
  });
}
