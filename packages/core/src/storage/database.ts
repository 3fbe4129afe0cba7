import pLimit from 'p-limit';
import type { SqlExecutor, SqliteConnection } from '../io/sqlite.ts';

export interface Transaction extends SqlExecutor {
  /** Runs `callback` once the commit has succeeded, and never after a rollback. */
  afterCommit(callback: () => void): void;
}

/**
 * One connection behind one queue, so a task never sees another task's uncommitted rows. A task
 * must use the executor that it receives: calling `read` or `write` inside one deadlocks.
 */
export interface Database {
  read<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Runs `task` in a transaction and resolves after the commit. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function runTransaction<Result>(
  connection: SqliteConnection,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const commitCallbacks: (() => void)[] = [];
  let result: Result;
  await connection.execute('BEGIN IMMEDIATE');
  try {
    result = await task({
      execute: (sql) => connection.execute(sql),
      query: (sql, parameters) => connection.query(sql, parameters),
      afterCommit: (callback) => commitCallbacks.push(callback),
    });
    await connection.execute('COMMIT');
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
  for (const callback of commitCallbacks) callback();
  return result;
}

export function createDatabase(connection: SqliteConnection): Database {
  const enqueue = pLimit(1);
  return {
    read: (task) => enqueue(() => task(connection)),
    write: (task) => enqueue(() => runTransaction(connection, task)),
    close: () => enqueue(() => connection.close()),
  };
}
