import type { SqliteConnection } from '../io/sqlite.ts';
import { AppError, getFailure } from '../model/errors.ts';
import type { Storage } from './context.ts';

/** The TinyBase value that is true once this process has found the database damaged. */
const DAMAGE_VALUE = 'isDamaged';

// The messages of SQLITE_CORRUPT and SQLITE_NOTADB. Not every driver reports the result code.
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format|fts5: corrupt|vtable constructor failed/;

export function createDamageError(message: string, options?: ErrorOptions): AppError {
  return new AppError({ code: 'databaseDamaged' }, message, options);
}

/** Only for errors of the app's database and its snapshots: an imported file fails alike. */
export function isDamageError(error: unknown): boolean {
  return getFailure(error)?.code === 'databaseDamaged' || CORRUPTION_PATTERN.test(String(error));
}

export function markDamaged({ store }: Pick<Storage, 'store'>): void {
  store.setValue(DAMAGE_VALUE, true);
}

export function isDamaged({ store }: Storage): boolean {
  return store.hasValue(DAMAGE_VALUE);
}

export type StorageTask = (storage: Storage) => Promise<unknown>;

/** Runs `tasks` in order until damage is known. Never rejects: a task that fails is skipped. */
export async function runUnlessDamaged(
  storage: Storage,
  tasks: readonly StorageTask[],
): Promise<void> {
  for (const runTask of tasks) {
    if (!isDamaged(storage)) await runTask(storage).catch(() => undefined);
  }
}

/** Calls `onDamage` when damage is first found, and returns a function that stops watching. */
export function watchDamage({ store }: Storage, onDamage: () => void): () => void {
  const listenerId = store.addValueListener(DAMAGE_VALUE, onDamage);
  return () => void store.delListener(listenerId);
}

/** Returns a connection that calls `onDamage` and throws `databaseDamaged` on SQLITE_CORRUPT. */
export function detectDamage(connection: SqliteConnection, onDamage: () => void): SqliteConnection {
  function rethrowError(error: unknown): never {
    if (!isDamageError(error)) throw error;
    onDamage();
    throw createDamageError('statement found the database corrupt', { cause: error });
  }
  return {
    execute: (sql) => connection.execute(sql).catch(rethrowError),
    query: <Row>(...parameters: Parameters<SqliteConnection['query']>) =>
      connection.query<Row>(...parameters).catch(rethrowError),
    close: () => connection.close(),
  };
}
