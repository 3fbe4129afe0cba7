import { DatabaseSync } from 'node:sqlite';
import type { SqliteDriver, SqlValue } from '@offline-mapper/core/io/sqlite.ts';

/** The limit of the SQLite build on the phone. */
const MAX_VARIABLE_COUNT = 32_766;

export const nodeSqlite: SqliteDriver = {
  async open(path) {
    const database = new DatabaseSync(path, { limits: { variableNumber: MAX_VARIABLE_COUNT } });
    return {
      execute: async (sql) => database.exec(sql),
      query: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        database.prepare(sql).all(...parameters) as Row[],
      close: async () => database.close(),
    };
  },
};
