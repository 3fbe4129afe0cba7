import { createHash } from 'node:crypto';
import { mkdtempDisposableSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openImportFile, type ImportFile } from '@offline-mapper/core/import-export/import-file.ts';
import { applyMerge } from '@offline-mapper/core/merge/apply-merge.ts';
import { sendProject } from '@offline-mapper/core/merge/send-project.ts';
import { stageMerge } from '@offline-mapper/core/merge/stage-merge.ts';
import { listBookmarks, renameBookmark } from '@offline-mapper/core/storage/bookmarks.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { applyFeatureChanges, selectFeature } from '@offline-mapper/core/storage/features.ts';
import { updateLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { listMarks, updateMark } from '@offline-mapper/core/storage/marks.ts';
import { openStorage } from '@offline-mapper/core/storage/storage.ts';
import { listTracks, renameTrack } from '@offline-mapper/core/storage/tracks.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { SAMPLE_TIME_MS } from './dataset.ts';

/** Has each kind of row, field type and extra table. */
const PROJECT_PATH = join(import.meta.dirname, '../../../core/testing/format-1/project.gpkg');

/** Runs `task` on an empty device, whose ids depend only on `name`. */
export async function withDevice<Result>(
  name: string,
  task: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'offline-mapper-fuzz-'));
  const platform = createNodePlatform(directory.path);
  let idCount = 0;
  const createUuid = (): string =>
    createHash('md5')
      .update(`${name}:${idCount++}`)
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  const storage = await openStorage({
    ...platform,
    crypto: { ...platform.crypto, createUuid },
    clock: { now: () => SAMPLE_TIME_MS },
  });
  try {
    await storage.database.read((sql) => sql.execute('PRAGMA synchronous = OFF'));
    return await task(storage);
  } finally {
    await storage.database.close();
  }
}

export function openProjectFile(storage: Storage, path: string): Promise<ImportFile> {
  return openImportFile(storage, { uri: path, name: 'project.gpkg', mime: null, sizeBytes: null });
}

/** Returns the id of the project, which the device must not have yet. */
export async function receiveProject(storage: Storage, path = PROJECT_PATH): Promise<string> {
  const file = await openProjectFile(storage, path);
  const review = await stageMerge(storage, file);
  await applyMerge(storage, file, review);
  return review.projectId;
}

/** Edits a value of most rows, since a merge skips those that both sides have unchanged. */
export async function editProject(storage: Storage, projectId: string, side: 1 | 2): Promise<void> {
  const name = `Side ${side}`;
  for (const { id } of listLayers(storage, projectId)) await updateLayer(storage, id, { name });
  for (const { id } of listTracks(storage, projectId)) await renameTrack(storage, id, name);
  for (const { id } of listMarks(storage, projectId)) await updateMark(storage, id, { text: name });
  for (const { id } of listBookmarks(storage, projectId)) await renameBookmark(storage, id, name);
  await storage.database.write(async (transaction) => {
    for (const { id } of await transaction.query<{ id: string }>('SELECT id FROM features')) {
      const feature = await selectFeature(transaction, id);
      // The first field of each layer is a text or a date.
      const [fieldId = ''] = Object.keys(feature.attributes);
      const attributes = { ...feature.attributes, [fieldId]: `2027-01-0${side}` };
      await applyFeatureChanges(storage, transaction, feature, { attributes });
    }
  });
}

/** Returns the file that a colleague sends back after editing the project. */
export function createProjectSamples(): Promise<Buffer[]> {
  return withDevice('colleague', async (storage) => {
    const projectId = await receiveProject(storage);
    await editProject(storage, projectId, 1);
    return [readFileSync((await sendProject(storage, projectId)).path)];
  });
}
