import type { SqliteConnection, SqliteDriver, SqlValue } from '@offline-mapper/core/io/sqlite.ts';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { toFileUri } from './file-uri.ts';

/** An idle statement keeps its last parameters in memory, so their number is bounded. */
export const MAX_IDLE_STATEMENT_COUNT = 32;

/**
 * Preparing and finalizing are one native call each, so statements are reused: a repeated write
 * then takes one call instead of three.
 */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  // Keyed by SQL, least recently used first. A statement has one cursor, so it leaves the map while
  // it runs and a concurrent query with the same SQL prepares its own.
  const idleStatements = new Map<string, SQLiteStatement>();

  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync();
    idleStatements.set(sql, statement);

    const [oldestEntry] = idleStatements;
    if (oldestEntry === undefined || idleStatements.size <= MAX_IDLE_STATEMENT_COUNT) return;
    const [oldestSql, oldestStatement] = oldestEntry;
    idleStatements.delete(oldestSql);
    await oldestStatement.finalizeAsync();
  }

  return {
    execute: (sql) => database.execAsync(sql),

    async query<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = await acquireStatement(sql);
      let rows: Row[];
      try {
        const result = await statement.executeAsync<Row>([...parameters]);
        rows = await result.getAllAsync();
      } catch (error) {
        // Finalizing a failed statement frees it and then reports the same failure again.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await releaseStatement(sql, statement);
      return rows;
    },

    close: () => database.closeAsync(),
  };
}

export const sqlite: SqliteDriver = {
  async open(path) {
    // Android parses the location as a URI, so a plain path would end at the first `?` or `#`.
    const uri = toFileUri(path);
    const separatorIndex = uri.lastIndexOf('/');
    const database = await openDatabaseAsync(
      uri.slice(separatorIndex + 1),
      // Closing finalizes the idle statements. It leaves alone those that FTS5 holds internally.
      { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: true },
      uri.slice(0, separatorIndex),
    );
    return createConnection(database);
  },
};
