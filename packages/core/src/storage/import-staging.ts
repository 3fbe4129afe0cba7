import type { SqlExecutor } from '../io/sqlite.ts';
import { yieldToEventLoop } from '../io/task.ts';
import type { LayerDefinition } from '../model/layer.ts';
import { parseName } from '../model/name.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { LAYER_MIRROR, selectTopOrder, toLayerColumns } from './layer-rows.ts';
import { publishRow } from './mirror.ts';
import { beginEdit, insertVersionedRow, type Edit } from './revisions.ts';
import { getAuthor } from './settings.ts';
import { queryOne } from './sql.ts';
import { deleteStagedTracks, publishStagedTrack } from './track-import.ts';

/** Deleting this many features holds the database for a few tens of milliseconds. */
const DELETE_BATCH_SIZE = 1000;

/**
 * Nearly every row of a commit can change another page of the spatial index. A cache of 16 MiB
 * holds those pages, and with a WAL of 8,000 pages one checkpoint copies them for several commits.
 */
const IMPORT_PRAGMAS = `
  PRAGMA cache_size = -16384; PRAGMA wal_autocheckpoint = 8000; PRAGMA journal_size_limit = -1`;

/** SQLite's defaults, and a size limit that makes the WAL file shrink to 4 MiB again. */
const NORMAL_PRAGMAS = `
  PRAGMA cache_size = -2000; PRAGMA wal_autocheckpoint = 1000; PRAGMA journal_size_limit = 4194304`;

export type ImportTarget = { projectId: string } | { name: string; mapId: string | null };

/**
 * An import whose rows are hidden. It is a replica of its own with a single revision, which joins
 * the project's version vector on publication, so an export meanwhile does not claim to hold it.
 */
export interface StagedImport {
  storage: Storage;
  projectId: string;
  replicaId: string;
}

export interface StagedLayer extends LayerDefinition {
  id: string;
  key: number;
}

export function toStagedEdit(
  { storage, projectId, replicaId }: StagedImport,
  transaction: Transaction,
): Edit {
  return {
    storage,
    transaction,
    projectId,
    revision: `${replicaId}:1`,
    timeMs: storage.clock.now(),
    author: getAuthor(storage),
  };
}

function assertProjectExists(sql: SqlExecutor, projectId: string): Promise<unknown> {
  return queryOne(sql, 'SELECT id FROM projects WHERE id = ? AND deleted_at_ms IS NULL', [
    projectId,
  ]);
}

export async function beginStagedImport(
  storage: Storage,
  target: ImportTarget,
): Promise<StagedImport> {
  const projectId = 'projectId' in target ? target.projectId : storage.crypto.createUuid();
  const staged = { storage, projectId, replicaId: storage.crypto.createUuid() };
  await storage.database.write((transaction) =>
    'projectId' in target
      ? assertProjectExists(transaction, projectId)
      : insertVersionedRow(toStagedEdit(staged, transaction), 'projects', {
          id: projectId,
          name: parseName(target.name),
          description: '',
          map_id: target.mapId,
          is_staged: 1,
        }),
  );
  return staged;
}

/** Puts the layer at the top of the list. */
export function insertStagedLayer(
  staged: StagedImport,
  definition: LayerDefinition,
): Promise<StagedLayer> {
  const { storage, projectId } = staged;
  const id = storage.crypto.createUuid();
  return storage.database.write(async (transaction) => {
    const order = await selectTopOrder(transaction, projectId);
    await insertVersionedRow(toStagedEdit(staged, transaction), 'layers', {
      id,
      project_id: projectId,
      sort_order: order,
      is_staged: 1,
      ...toLayerColumns(definition),
    });
    const { key } = await queryOne<{ key: number }>(
      transaction,
      'SELECT key FROM layers WHERE id = ?',
      [id],
    );
    return { ...definition, id, key };
  });
}

/** Runs `task` with the connection set up for large commits. */
export async function withImportPragmas<Result>(
  { database }: Storage,
  task: () => Promise<Result>,
): Promise<Result> {
  await database.read((sql) => sql.execute(IMPORT_PRAGMAS));
  try {
    return await task();
  } finally {
    await database.read((sql) => sql.execute(NORMAL_PRAGMAS));
  }
}

/** Reveals the project, its staged layers and the tracks in one commit. */
export function publishStagedImport(
  staged: StagedImport,
  trackIds: readonly string[],
): Promise<void> {
  const { storage, projectId, replicaId } = staged;
  return storage.database.write(async (transaction) => {
    await assertProjectExists(transaction, projectId);
    await transaction.query('UPDATE projects SET is_staged = 0 WHERE id = ?', [projectId]);
    await transaction.query(
      'INSERT INTO project_versions (project_id, replica_id, counter) VALUES (?, ?, 1)',
      [projectId, replicaId],
    );
    const edit = await beginEdit(storage, transaction, projectId);
    const layers = await transaction.query<{ id: string }>(
      'UPDATE layers SET is_staged = 0 WHERE created_revision = ? RETURNING id',
      [toStagedEdit(staged, transaction).revision],
    );
    for (const { id } of layers) await publishRow(storage, transaction, LAYER_MIRROR, id);
    for (const id of trackIds) await publishStagedTrack(edit, id);
  });
}

/** Deletes every staged row, in short transactions. */
export async function deleteStagedRows({ database }: Storage): Promise<void> {
  const deleteFeatures = (sql: SqlExecutor): Promise<unknown[]> =>
    sql.query(
      `DELETE FROM features WHERE key IN (
         SELECT key FROM features WHERE layer_key IN (SELECT key FROM layers WHERE is_staged = 1)
         LIMIT ${DELETE_BATCH_SIZE}
       ) RETURNING key`,
    );
  while ((await database.write(deleteFeatures)).length > 0) await yieldToEventLoop();
  await database.write(async (transaction) => {
    await deleteStagedTracks(transaction);
    await transaction.execute(
      'DELETE FROM layers WHERE is_staged = 1; DELETE FROM projects WHERE is_staged = 1',
    );
  });
}
