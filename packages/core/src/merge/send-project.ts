import { createCheckpoint } from '../formats/checkpoint.ts';
import { estimateWork } from '../formats/observe-dataset.ts';
import { EXTENSION_PREFIX } from '../formats/project-file/schema.ts';
import { writeProjectTables, type ProjectSource } from '../formats/project-file/writer.ts';
import type { TableDataset } from '../formats/tables.ts';
import { openProjectDataset, type ExportSelection } from '../import-export/export-dataset.ts';
import { exportTables, removeOldExports } from '../import-export/export-file.ts';
import type { ExportResult } from '../import-export/export-project.ts';
import { toSubtask, type TaskOptions } from '../io/task.ts';
import type { Storage } from '../storage/context.ts';
import { listLayers } from '../storage/layers.ts';
import { publishRow } from '../storage/mirror.ts';
import { attemptPendingWork } from '../storage/pending-work.ts';
import { PROJECT_MIRROR } from '../storage/project-rows.ts';
import { assertVersionsUnchanged, selectVersions } from '../storage/project-versions.ts';
import { beginEdit, updateVersionedRow } from '../storage/revisions.ts';
import { queryOne } from '../storage/sql.ts';
import { selectActiveTrackRow } from '../storage/track-rows.ts';
import { listTracks } from '../storage/tracks.ts';
import { openProjectSource, type SendScope } from './project-source.ts';

export interface SendOptions extends TaskOptions {
  /** Sends the layers and forms without any data. */
  isTemplate?: boolean;
}

export interface ProjectExport extends ExportResult {
  projectId: string;
  isTemplate: boolean;
  /** The project's unsent changes that the file holds. */
  changeCount: number;
}

/** Points take a revision when their track is saved. A track that is still recording needs one now. */
async function stampActiveTrack(storage: Storage, projectId: string): Promise<void> {
  await storage.database.write(async (transaction) => {
    const track = await selectActiveTrackRow(transaction);
    if (track?.project_id !== projectId) return;
    const edit = await beginEdit(storage, transaction, projectId);
    await updateVersionedRow(edit, {
      table: 'tracks',
      id: track.id,
      columns: {},
      changedFields: ['points'],
    });
  });
}

function selectContent(storage: Storage, projectId: string, isTemplate: boolean): ExportSelection {
  const layerIds = listLayers(storage, projectId).map(({ id }) => id);
  if (isTemplate) return { projectId, layerIds, featureIds: [], trackIds: [] };
  const tracks = listTracks(storage, projectId).filter(({ pointCount }) => pointCount > 0);
  return { projectId, layerIds, trackIds: tracks.map(({ id }) => id), hasMarks: true };
}

async function openDataset(
  storage: Storage,
  { selection, isTemplate }: SendScope,
): Promise<TableDataset> {
  const dataset = await openProjectDataset(storage, selection, 'geopackage');
  const layers = dataset.layers.map((layer) => {
    const isReserved = layer.name.toLowerCase().startsWith(EXTENSION_PREFIX);
    return isReserved ? { ...layer, name: `layer_${layer.name}` } : layer;
  });
  return { ...dataset, layers, name: isTemplate ? `${dataset.name} template` : dataset.name };
}

/** Ends the undo of a merge, whose revisions now leave the device. Returns the unsent changes. */
function finishSending(
  storage: Storage,
  { selection: { projectId }, versions }: SendScope,
): Promise<number> {
  return storage.database.write(async (transaction) => {
    await assertVersionsUnchanged(transaction, projectId, versions);
    const { count } = await queryOne<{ count: number }>(
      transaction,
      'UPDATE projects SET undoable_merge_key = NULL WHERE id = ? RETURNING unsent_change_count AS count',
      [projectId],
    );
    await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
    return count;
  });
}

async function appendProjectTables(
  { sqlite }: Storage,
  path: string,
  source: ProjectSource,
  rowCount: number,
  options: TaskOptions,
): Promise<void> {
  const sql = await sqlite.open(path);
  try {
    await writeProjectTables(sql, source, createCheckpoint(rowCount, options));
  } finally {
    await sql.close();
  }
}

/**
 * Writes the project file to the cache. It holds one state of the project: if that is edited
 * meanwhile, this throws `projectChanged`. A failure leaves no file.
 */
export async function sendProject(
  storage: Storage,
  projectId: string,
  { isTemplate = false, ...options }: SendOptions = {},
): Promise<ProjectExport> {
  await removeOldExports(storage);
  await attemptPendingWork(storage);
  if (!isTemplate) await stampActiveTrack(storage, projectId);
  const versions = await storage.database.read((sql) => selectVersions(sql, projectId));
  const scope = { selection: selectContent(storage, projectId, isTemplate), isTemplate, versions };
  const dataset = await openDataset(storage, scope);
  const source = await openProjectSource(storage, scope);

  const work = estimateWork(dataset, 1);
  const rowCount = estimateWork({ ...dataset, attachmentSizeBytes: 0 }, 1);
  const exportRatio = work / (work + 2 * rowCount || 1);
  const file = await exportTables(
    storage,
    dataset,
    'geopackage',
    toSubtask(options, 0, exportRatio),
  );
  try {
    await appendProjectTables(
      storage,
      file.path,
      source,
      rowCount,
      toSubtask(options, exportRatio, 1),
    );
    const changeCount = await finishSending(storage, scope);
    const sizeBytes = (await storage.fileSystem.getSizeBytes(file.path)) ?? 0;
    const featureCount = dataset.layers.reduce(
      (count, layer) => count + layer.featureCount,
      dataset.tracks.length,
    );
    return { ...file, sizeBytes, featureCount, projectId, isTemplate, changeCount };
  } catch (error) {
    await storage.fileSystem.delete(file.path);
    throw error;
  }
}

/** Records that the file has left the app. A template backs nothing up. */
export async function markProjectSent(
  storage: Storage,
  { projectId, isTemplate, changeCount }: ProjectExport,
): Promise<void> {
  if (isTemplate) return;
  await storage.database.write(async (transaction) => {
    await transaction.query(
      `UPDATE projects SET sent_at_ms = ?, unsent_change_count = max(0, unsent_change_count - ?)
       WHERE id = ?`,
      [storage.clock.now(), changeCount, projectId],
    );
    await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
  });
}
