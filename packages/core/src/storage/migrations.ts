import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import type { Database } from './database.ts';
import { ANNOTATION_TABLES } from './schema/annotations.ts';
import { COLLECTION_TABLES } from './schema/collection.ts';
import { FEATURE_TABLES } from './schema/features.ts';
import { MERGE_TABLES } from './schema/merges.ts';
import { PACKAGED_LAYER_TABLES } from './schema/packaged-layers.ts';
import { PROJECT_TABLES } from './schema/projects.ts';
import { SEARCH_TABLES } from './schema/search.ts';
import { TRACK_TABLES } from './schema/tracks.ts';
import { queryOne } from './sql.ts';

/** The entry at index N takes the database from `user_version` N to N + 1. */
export const MIGRATIONS: readonly string[] = [
  PROJECT_TABLES +
    FEATURE_TABLES +
    COLLECTION_TABLES +
    TRACK_TABLES +
    ANNOTATION_TABLES +
    PACKAGED_LAYER_TABLES +
    MERGE_TABLES +
    SEARCH_TABLES,
];

/** Returns the schema version without writing. Throws when a newer app wrote the database. */
export async function readSchemaVersion(
  sql: SqlExecutor,
  migrations = MIGRATIONS,
): Promise<number> {
  const row = await queryOne<{ user_version: number }>(sql, 'PRAGMA user_version');
  if (row.user_version > migrations.length) {
    throw new AppError(
      { code: 'databaseTooNew' },
      `user_version must be at most ${migrations.length}, received ${row.user_version}`,
    );
  }
  return row.user_version;
}

/** Each migration commits together with its version, so an interrupted one runs again whole. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const schemaVersion = await database.read((sql) => readSchemaVersion(sql, migrations));
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.write((transaction) =>
      transaction.execute(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}
