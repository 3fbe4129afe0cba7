import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { SqlExecutor } from '@offline-mapper/core/io/sqlite.ts';
import { MAP_DIRECTORY } from '@offline-mapper/core/map-catalog/map-files.ts';
import { ATTACHMENT_DIRECTORY } from '@offline-mapper/core/model/attachment.ts';
import { selectReferencedPaths } from '@offline-mapper/core/storage/attachment-files.ts';
import { resolveDocumentPath, type Storage } from '@offline-mapper/core/storage/context.ts';
import { listDocumentPaths, withConnection } from '@offline-mapper/core/storage/database-file.ts';
import { MIGRATIONS } from '@offline-mapper/core/storage/migrations.ts';
import { listSnapshots } from '@offline-mapper/core/storage/snapshots.ts';
import { queryOne } from '@offline-mapper/core/storage/sql.ts';

/** Each query returns the rows that break its rule. */
const VIOLATION_QUERIES = {
  'the file is intact': "SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
  'every foreign key resolves': 'PRAGMA foreign_key_check',
  "a layer's count matches its features": `SELECT name FROM layers WHERE feature_count <>
    (SELECT count(*) FROM features WHERE layer_key = layers.key AND deleted_at_ms IS NULL)`,
  "a track's count matches its points": `SELECT name FROM tracks
    WHERE point_count <> (SELECT count(*) FROM track_points WHERE track_key = tracks.key)`,
};

const STAGED_ROWS_QUERY = `
  SELECT name FROM projects WHERE is_staged <> 0
  UNION ALL SELECT name FROM layers WHERE is_staged <> 0
  UNION ALL SELECT name FROM tracks WHERE is_staged <> 0
    AND NOT EXISTS (SELECT 1 FROM merge_writes WHERE spare_track_id = tracks.id)
  UNION ALL SELECT id FROM merge_rows
  UNION ALL SELECT id FROM bulk_edits
  UNION ALL SELECT layer_id FROM backfills`;

const STORED_FILES_QUERY = `
  SELECT file_path AS path, size_bytes AS sizeBytes, NULL AS sha256 FROM maps
  UNION ALL SELECT file_path, size_bytes, sha256 FROM attachments
  UNION ALL SELECT value ->> 'filePath', value ->> 'sizeBytes', value ->> 'sha256'
  FROM drafts, json_each(added_attachments)`;

interface StoredFile {
  path: string;
  sizeBytes: number;
  sha256: string | null;
}

async function assertNoRows(sql: SqlExecutor, rule: string, statement: string): Promise<void> {
  const rows = await sql.query(statement);
  assert.equal(rows.length, 0, `expected that ${rule}, received ${JSON.stringify(rows)}`);
}

async function assertConsistentRows(sql: SqlExecutor): Promise<void> {
  for (const [rule, statement] of Object.entries(VIOLATION_QUERIES)) {
    await assertNoRows(sql, rule, statement);
  }
}

/** The rows name exactly the files that exist, and each file is complete. */
async function assertMatchingFiles(storage: Storage, sql: SqlExecutor): Promise<void> {
  const files = await sql.query<StoredFile>(STORED_FILES_QUERY);
  const referencedPaths = new Set([
    ...files.map(({ path }) => path),
    ...(await selectReferencedPaths(sql)),
  ]);
  const existingPaths = [
    ...(await listDocumentPaths(storage, ATTACHMENT_DIRECTORY)),
    ...(await listDocumentPaths(storage, MAP_DIRECTORY)),
  ];
  assert.deepEqual(existingPaths.sort(), [...referencedPaths].sort());
  for (const { path, sizeBytes, sha256 } of files) {
    const bytes = readFileSync(resolveDocumentPath(storage, path));
    assert.equal(bytes.length, sizeBytes, `size of ${path}`);
    if (sha256 === null) continue;
    assert.equal(createHash('sha256').update(bytes).digest('hex'), sha256, `hash of ${path}`);
  }
}

async function assertSnapshots(storage: Storage, sql: SqlExecutor): Promise<void> {
  const snapshots = await listSnapshots(storage);
  for (const { path } of snapshots) await withConnection(storage, path, assertConsistentRows);
  const row = await queryOne<{ user_version: number }>(sql, 'PRAGMA user_version');
  const isMigrated = row.user_version > MIGRATIONS.length;
  assert.ok(!isMigrated || snapshots.length > 0, 'expected a snapshot from before the migration');
}

/** What must hold after launch cleanup, whatever happened before. */
export function assertInvariants(storage: Storage): Promise<void> {
  return storage.database.read(async (sql) => {
    await assertConsistentRows(sql);
    await assertNoRows(sql, 'no staged row remains', STAGED_ROWS_QUERY);
    await assertMatchingFiles(storage, sql);
    await assertSnapshots(storage, sql);
  });
}
