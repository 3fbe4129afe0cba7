import type { Platform } from '@offline-mapper/core/io/platform.ts';
import { DATABASE_FILE_NAME, withConnection } from '@offline-mapper/core/storage/database-file.ts';

const VISIBLE_FEATURES = `features JOIN layers ON layers.key = layer_key
  WHERE layers.is_staged = 0 AND layers.deleted_at_ms IS NULL AND features.deleted_at_ms IS NULL`;

function listValues(json: string): string {
  return `(SELECT json_group_array(value ORDER BY value) FROM json_each(${json}))`;
}

/** What the user can see, without the ids that differ from run to run. */
const CONTENT_QUERIES = {
  schemaVersion: 'PRAGMA user_version',
  maps: 'SELECT name, size_bytes, content FROM maps',
  projects: `SELECT name, description, map_id IS NULL FROM projects
    WHERE is_staged = 0 AND deleted_at_ms IS NULL`,
  layers: 'SELECT name, feature_count FROM layers WHERE is_staged = 0 AND deleted_at_ms IS NULL',
  features: `SELECT name, geometry, status, ${listValues('attributes')} FROM ${VISIBLE_FEATURES}`,
  attachments: `SELECT attachments.name, sha256, geometry FROM attachments, ${VISIBLE_FEATURES}
    AND features.id = feature_id AND attachments.deleted_at_ms IS NULL`,
  drafts: `SELECT sketch, ${listValues("form -> 'texts'")},
      json_array_length(added_attachments), json_array_length(removed_attachment_ids)
    FROM drafts JOIN draft_sketches ON draft_id = id`,
  tracks: 'SELECT name, status, point_count FROM tracks WHERE is_staged = 0',
  trackPoints: `SELECT name, point_index, segment, longitude, latitude
    FROM track_points JOIN tracks ON tracks.key = track_key WHERE is_staged = 0`,
};

/** Each kind's rows as sorted JSON texts. */
export type Content = Record<keyof typeof CONTENT_QUERIES, string[]>;

/** Reads through a connection of its own, and so sees only what is committed. */
export function readContent(platform: Platform): Promise<Content> {
  return withConnection(platform, DATABASE_FILE_NAME, async (sql) => {
    const entries = [];
    for (const [kind, statement] of Object.entries(CONTENT_QUERIES)) {
      const rows = await sql.query<object>(statement);
      entries.push([kind, rows.map((row) => JSON.stringify(Object.values(row))).sort()]);
    }
    return Object.fromEntries(entries);
  });
}

/** Returns null when both are equal. */
export function describeDifference(actual: Content, expected: Content): string | null {
  for (const kind of Object.keys(CONTENT_QUERIES) as (keyof Content)[]) {
    const [actualRows, expectedRows] = [actual[kind], expected[kind]];
    if (actualRows.join() === expectedRows.join()) continue;
    const index = expectedRows.findIndex((row, rowIndex) => row !== actualRows[rowIndex]);
    return `${kind} has ${actualRows.length} rows, expected ${expectedRows.length}; received ${actualRows.at(index)}, expected ${expectedRows.at(index)}`;
  }
  return null;
}
