import pLimit from 'p-limit';
import type { CreateThumbnail } from '../collection/store-attachment.ts';
import { createCheckpoint } from '../formats/checkpoint.ts';
import type { DataLayer, Dataset, DataTrack } from '../formats/dataset.ts';
import { estimateWork, observeDataset } from '../formats/observe-dataset.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import { throwIfCancelled, type TaskOptions } from '../io/task.ts';
import { LAYER_COLORS } from '../model/layer.ts';
import { MAX_NAME_LENGTH, toImportedName } from '../model/name.ts';
import { deleteFiles } from '../storage/attachment-files.ts';
import type { Storage } from '../storage/context.ts';
import {
  beginStagedImport,
  deleteStagedRows,
  publishStagedImport,
  withImportPragmas,
  type ImportTarget,
  type StagedImport,
} from '../storage/import-staging.ts';
import { listLayers } from '../storage/layers.ts';
import { appendImportedPoints, insertStagedTrack } from '../storage/track-import.ts';
import { removeUnusedImportFiles } from './import-file.ts';
import { stageLayer, type LayerImport } from './import-layer.ts';

export type { ImportTarget };

export interface ImportOptions extends TaskOptions {
  createThumbnail?: CreateThumbnail;
}

export interface ImportResult {
  projectId: string;
  /** In the order of the dataset's layers and tracks. */
  layerIds: string[];
  trackIds: string[];
}

/** Cleanup deletes every staged row, so imports and cleanups run one at a time. */
const enqueue = pLimit(1);

/** Returns "Poles 2" when `usedNames`, which are in lower case, have "poles". Adds the result. */
function allocateLayerName(name: string, usedNames: Set<string>): string {
  let uniqueName = toImportedName(name);
  for (let number = 2; usedNames.has(uniqueName.toLowerCase()); number++) {
    uniqueName = `${toImportedName(name, MAX_NAME_LENGTH - ` ${number}`.length)} ${number}`;
  }
  usedNames.add(uniqueName.toLowerCase());
  return uniqueName;
}

/** Returns the file's own colour, else the palette's for the project's layer at `layerIndex`. */
export function chooseLayerColor({ color }: DataLayer, layerIndex: number): string {
  return color ?? LAYER_COLORS[layerIndex % LAYER_COLORS.length] ?? LAYER_COLORS[0];
}

async function stageLayers(context: LayerImport, dataset: Dataset): Promise<string[]> {
  const existingLayers = listLayers(context.storage, context.projectId);
  const usedNames = new Set(existingLayers.map(({ name }) => name.toLowerCase()));
  const layers = dataset.layers.map((layer, index) => {
    const color = chooseLayerColor(layer, existingLayers.length + index);
    return { ...layer, name: allocateLayerName(layer.name, usedNames), color };
  });
  const layerIds: string[] = [];
  // Each layer goes to the top of the list, so the first one is stored last.
  for (const layer of layers.reverse()) layerIds.unshift(await stageLayer(context, layer));
  return layerIds;
}

async function stageTrack({ storage, projectId }: StagedImport, track: DataTrack): Promise<string> {
  const details = { projectId, name: toImportedName(track.name), altitudeReference: null };
  const id = await storage.database.write((sql) => insertStagedTrack(storage, sql, details));
  for await (const batch of track.readPoints()) {
    const points = batch.map(({ position, timestampMs, accuracyM, segmentIndex }) => ({
      segment: segmentIndex,
      longitude: position[0],
      latitude: position[1],
      altitudeM: position[2] ?? null,
      timeMs: timestampMs,
      accuracyM,
    }));
    await storage.database.write((sql) => appendImportedPoints(sql, id, points));
  }
  return id;
}

async function stageAndPublish(
  context: LayerImport,
  dataset: Dataset,
  options: TaskOptions,
): Promise<ImportResult> {
  const observedDataset = observeDataset(
    dataset,
    createCheckpoint(estimateWork(dataset, 1), options),
  );
  const layerIds = await withImportPragmas(context.storage, () =>
    stageLayers(context, observedDataset),
  );
  const trackIds: string[] = [];
  for (const track of observedDataset.tracks) trackIds.push(await stageTrack(context, track));
  throwIfCancelled(options.signal);
  await publishStagedImport(context, trackIds);
  return { projectId: context.projectId, layerIds, trackIds };
}

/**
 * Adds the dataset's layers and tracks to an existing or a new project, all or nothing. Nothing
 * shows until the last commit. After a failure the same dataset can be imported again.
 */
export function importDataset(
  storage: Storage,
  dataset: Dataset,
  target: ImportTarget,
  { createThumbnail, ...options }: ImportOptions = {},
): Promise<ImportResult> {
  return enqueue(async () => {
    await requireFreeSpace(storage.fileSystem, dataset.attachmentSizeBytes);
    const storedPaths: string[] = [];
    const context = { ...(await beginStagedImport(storage, target)), createThumbnail, storedPaths };
    const result = await stageAndPublish(context, dataset, options).catch(
      async (error: unknown) => {
        // Rows that a full disk keeps are hidden, and launch cleanup deletes them.
        await deleteStagedRows(storage).catch(() => undefined);
        await deleteFiles(storage, storedPaths);
        throw error;
      },
    );
    options.onProgress?.(1);
    return result;
  });
}

/** Deletes the rows and cached files of imports that were killed. Run before `deleteOrphanFiles`. */
export async function removeUnfinishedImports(storage: Storage): Promise<void> {
  await removeUnusedImportFiles(storage);
  await enqueue(() => deleteStagedRows(storage));
}
