import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import { SHARED_TABLES, type SharedTable } from '../model/shared-row.ts';
import { BOOKMARK_MIRROR, MARK_MIRROR } from './annotation-rows.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { selectDraft } from './drafts.ts';
import { refreshStatuses } from './field-values.ts';
import { LAYER_MIRROR, toLayer, type LayerRow } from './layer-rows.ts';
import { storeFeatureUpdates, type WriteState } from './merge-updates.ts';
import { publishProjectRows, publishRow } from './mirror.ts';
import { publishOpenFeatures } from './open-features.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { STAGED_BY_MERGE } from './shared-tables.ts';
import { assertNoActiveTrack, TRACK_MIRROR } from './track-rows.ts';

/** Excludes the updates of features by the index alone, which spares reading them. */
const IS_WHOLE_ROW = 'changed_names IS NULL';

/** The columns that only a new row takes, with their values in SQL. */
const INSERTED_COLUMNS: Record<SharedTable, Record<string, string>> = {
  projects: {},
  layers: { project_id: `columns ->> 'parent_id'` },
  features: { layer_key: `(SELECT key FROM layers WHERE id = columns ->> 'parent_id')` },
  attachments: { feature_id: `columns ->> 'parent_id'` },
  tracks: { project_id: `columns ->> 'parent_id'`, status: `'saved'` },
  marks: { project_id: `columns ->> 'parent_id'` },
  bookmarks: { project_id: `columns ->> 'parent_id'` },
};

/** Saving the draft would overwrite a merged value unseen, and a deletion would take its work. */
async function assertDraftUnaffected(
  sql: SqlExecutor,
  mergeKey: number,
  projectId: string,
): Promise<void> {
  const draft = await selectDraft(sql, projectId);
  if (draft === null) return;
  const writes = await sql.query(
    'SELECT 1 FROM merge_writes WHERE merge_key = ? AND id IN (?, ?)',
    [mergeKey, draft.layerId, draft.featureId],
  );
  if (writes.length === 0) return;
  throw new AppError({ code: 'draftExists' }, `the layer or feature of draft ${draft.id} changes`);
}

/** Continuing a track takes no revision, so the version vector does not show its new points. */
async function assertRecordingUnaffected(
  sql: SqlExecutor,
  mergeKey: number,
  state: WriteState,
): Promise<void> {
  const replacedTracks = await sql.query<{ id: string }>(
    `SELECT id FROM merge_writes WHERE merge_key = ? AND table_name = 'tracks'
       AND (spare_track_id IS NOT NULL OR ${state}_columns ->> 'deleted_at_ms' IS NOT NULL)`,
    [mergeKey],
  );
  await assertNoActiveTrack(sql, (track) => replacedTracks.some(({ id }) => id === track.id));
}

/** Exchanges each track with its spare, which moves any number of points in a few statements. */
async function swapTracks(sql: SqlExecutor, mergeKey: number): Promise<void> {
  const writes = await sql.query<{ id: string; spareId: string }>(
    `SELECT id, spare_track_id AS spareId FROM merge_writes
     WHERE merge_key = ? AND table_name = 'tracks' AND spare_track_id IS NOT NULL`,
    [mergeKey],
  );
  const rename = 'UPDATE tracks SET id = ?, is_staged = ?, deleted_at_ms = NULL WHERE id = ?';
  for (const { id, spareId } of writes) {
    await sql.query(
      `UPDATE tracks SET is_visible = replaced.is_visible FROM tracks AS replaced
       WHERE tracks.id = ? AND replaced.id = ?`,
      [spareId, id],
    );
    await sql.query(rename, ['', STAGED_BY_MERGE, id]);
    await sql.query(rename, [id, 0, spareId]);
    await sql.query(rename, [spareId, STAGED_BY_MERGE, '']);
  }
}

async function upsertRows(
  sql: SqlExecutor,
  mergeKey: number,
  table: SharedTable,
  state: WriteState,
): Promise<void> {
  const writes = `FROM merge_writes
    WHERE merge_key = ? AND table_name = '${table}' AND ${IS_WHOLE_ROW}
      AND ${state}_columns IS NOT NULL`;
  const [first] = await sql.query<{ columns: string }>(
    `SELECT ${state}_columns AS columns ${writes} LIMIT 1`,
    [mergeKey],
  );
  if (first === undefined) return;
  // Every write to one table has the same columns.
  const names = Object.keys(JSON.parse(first.columns)).filter((name) => name !== 'parent_id');
  const values = {
    id: 'id',
    ...INSERTED_COLUMNS[table],
    ...Object.fromEntries(names.map((name) => [name, `columns ->> '$.${name}'`])),
  };
  // OFFSET makes SQLite parse each row once, not once for each column.
  await sql.query(
    `INSERT INTO ${table} (${Object.keys(values).join(', ')})
     SELECT ${Object.values(values).join(', ')}
     FROM (SELECT id, jsonb(${state}_columns) AS columns ${writes} ORDER BY key LIMIT -1 OFFSET 0)
     WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    [mergeKey],
  );
}

async function writeTombstones(
  sql: SqlExecutor,
  mergeKey: number,
  projectId: string,
  state: WriteState,
): Promise<void> {
  await sql.query(
    `DELETE FROM tombstones WHERE project_id = ? AND id IN (
       SELECT id FROM merge_writes
       WHERE merge_key = ? AND ${IS_WHOLE_ROW} AND previous_tombstone IS NOT next_tombstone)`,
    [projectId, mergeKey],
  );
  await sql.query(
    `REPLACE INTO tombstones (project_id, id, table_name, revision)
     SELECT ?, id, table_name, ${state}_tombstone FROM merge_writes
     WHERE merge_key = ? AND ${IS_WHOLE_ROW} AND ${state}_tombstone IS NOT NULL`,
    [projectId, mergeKey],
  );
}

async function refreshWrittenLayers(sql: SqlExecutor, mergeKey: number): Promise<void> {
  const rows = await sql.query<LayerRow>(
    `SELECT * FROM layers WHERE id IN (
       SELECT id FROM merge_writes WHERE merge_key = ? AND table_name = 'layers'
         AND previous_columns ->> 'fields' <> next_columns ->> 'fields')`,
    [mergeKey],
  );
  for (const row of rows) await refreshStatuses(sql, row.key, toLayer(row).fields);
}

/**
 * Brings every row that the merge writes into `state`, in a few statements for each table. Throws
 * `draftExists` or `trackRecording` rather than lose unsaved work.
 */
export async function storeMergeWrites(
  sql: Transaction,
  { mergeKey, projectId }: { mergeKey: number; projectId: string },
  state: WriteState,
): Promise<void> {
  await assertDraftUnaffected(sql, mergeKey, projectId);
  await assertRecordingUnaffected(sql, mergeKey, state);
  await swapTracks(sql, mergeKey);
  for (const table of [...SHARED_TABLES].reverse()) {
    await sql.query(
      `DELETE FROM ${table} WHERE id IN (
         SELECT id FROM merge_writes
         WHERE merge_key = ? AND table_name = '${table}' AND ${IS_WHOLE_ROW}
           AND ${state}_columns IS NULL)`,
      [mergeKey],
    );
  }
  await storeFeatureUpdates(sql, mergeKey, state);
  for (const table of SHARED_TABLES) await upsertRows(sql, mergeKey, table, state);
  await writeTombstones(sql, mergeKey, projectId, state);
  await refreshWrittenLayers(sql, mergeKey);
}

/** Refreshes all that TinyBase has of the project. Call it after the last write. */
export async function publishProject(
  storage: Storage,
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await publishProjectRows(storage, transaction, LAYER_MIRROR, projectId);
  await publishProjectRows(storage, transaction, TRACK_MIRROR, projectId);
  await publishProjectRows(storage, transaction, MARK_MIRROR, projectId);
  await publishProjectRows(storage, transaction, BOOKMARK_MIRROR, projectId);
  await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
  await publishOpenFeatures(storage, transaction);
}
