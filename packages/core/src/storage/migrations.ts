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
const MIGRATIONS: readonly string[] = [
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
export async function readSchemaVersion(sql: SqlExecutor): Promise<number> {
  const row = await queryOne<{ user_version: number }>(sql, 'PRAGMA user_version');
  if (row.user_version > MIGRATIONS.length) {
    throw new AppError(
      { code: 'databaseTooNew' },
      `user_version must be at most ${MIGRATIONS.length}, received ${row.user_version}`,
    );
  }
  return row.user_version;
}

export async function migrateDatabase(database: Database, schemaVersion: number): Promise<void> {
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.write((transaction) =>
      transaction.execute(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
}
