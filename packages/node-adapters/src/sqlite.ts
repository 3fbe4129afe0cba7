import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqliteDriver, SqlValue } from '@offline-mapper/core/io/sqlite.ts';

/** The limit of the SQLite build on the phone. */
const MAX_VARIABLE_COUNT = 32_766;

/** As on the phone. An idle statement keeps its last parameters in memory. */
const MAX_IDLE_STATEMENT_COUNT = 32;

/** Returns a `prepare` that reuses the most recently used statements. */
function createStatementCache(database: DatabaseSync): (sql: string) => StatementSync {
  const statements = new Map<string, StatementSync>();
  return (sql) => {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.delete(sql);
    statements.set(sql, statement);
    const [oldestSql = sql] = statements.keys();
    if (statements.size > MAX_IDLE_STATEMENT_COUNT) statements.delete(oldestSql);
    return statement;
  };
}

export const nodeSqlite: SqliteDriver = {
  async open(path) {
    const database = new DatabaseSync(path, { limits: { variableNumber: MAX_VARIABLE_COUNT } });
    const prepareStatement = createStatementCache(database);
    return {
      execute: async (sql) => database.exec(sql),
      query: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        prepareStatement(sql).all(...parameters) as Row[],
      close: async () => database.close(),
    };
  },
};
