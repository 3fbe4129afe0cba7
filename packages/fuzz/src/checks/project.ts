import assert from 'node:assert/strict';
import { applyMerge } from '@offline-mapper/core/merge/apply-merge.ts';
import { inspectProjectFile } from '@offline-mapper/core/merge/inspect-project-file.ts';
import {
  listMergeChanges,
  listMergeConflicts,
  listMergeShapes,
  resolveConflict,
} from '@offline-mapper/core/merge/review.ts';
import { sendProject } from '@offline-mapper/core/merge/send-project.ts';
import { stageMerge } from '@offline-mapper/core/merge/stage-merge.ts';
import { undoMerge } from '@offline-mapper/core/merge/undo-merge.ts';
import type { MergeReview } from '@offline-mapper/core/model/merge.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { openStorage } from '@offline-mapper/core/storage/storage.ts';
import type { Random } from '../random.ts';
import { editProject, openProjectFile, receiveProject, withDevice } from '../samples/project.ts';
import { catchRefusal, type Check } from './check.ts';
import { assertExportable } from './dataset.ts';

/** More than a sample has. */
const PAGE = { limit: 100 };

async function reviewMerge(storage: Storage, review: MergeReview, random: Random): Promise<void> {
  for (const type of ['new', 'updated', 'deleted'] as const) {
    await listMergeChanges(storage, review, { ...PAGE, type });
  }
  await listMergeShapes(storage, review);
  for (const { key } of await listMergeConflicts(storage, review, PAGE)) {
    await resolveConflict(storage, review, key, random.pickItem(['local', 'incoming']));
  }
}

/** Returns the id of the project that the file was merged into, or null for plain data. */
async function mergeFile(storage: Storage, path: string, random: Random): Promise<string | null> {
  const file = await openProjectFile(storage, path);
  if ((await inspectProjectFile(storage, file)) === null) return null;
  const review = await stageMerge(storage, file, { isCopy: random.nextInteger(8) === 0 });
  await reviewMerge(storage, review, random);
  await applyMerge(storage, file, review);
  return review.projectId;
}

/** The database opens again, and the project exports and reaches another device. */
async function assertUsable(storage: Storage, projectId: string, random: Random): Promise<void> {
  await (await openStorage(storage)).database.close();
  await assertExportable(storage, projectId, random);
  const { path } = await sendProject(storage, projectId);
  await withDevice('recipient', (recipient) => receiveProject(recipient, path));
}

async function checkNewDevice(storage: Storage, path: string, random: Random): Promise<boolean> {
  const projectId = await mergeFile(storage, path, random).catch(catchRefusal);
  if (projectId !== null) await assertUsable(storage, projectId, random);
  return projectId !== null;
}

function dumpFeatures({ database }: Storage): Promise<unknown> {
  return database.read((sql) => sql.query('SELECT * FROM features ORDER BY key'));
}

async function checkTeamDevice(storage: Storage, path: string, random: Random): Promise<boolean> {
  const ownProjectId = await receiveProject(storage);
  if (random.nextInteger(2) === 0) await editProject(storage, ownProjectId, 2);
  const previousFeatures = await dumpFeatures(storage);
  const projectId = await mergeFile(storage, path, random).catch(catchRefusal);
  // Sending ends the undo, so a case does one or the other.
  const isUndone =
    getEntity(storage.store, 'projects', ownProjectId)?.canUndoMerge && random.nextInteger(4) === 0;
  if (isUndone) await undoMerge(storage, ownProjectId);
  if (isUndone || projectId === null) {
    assert.deepEqual(await dumpFeatures(storage), previousFeatures);
  } else {
    await assertUsable(storage, projectId, random);
  }
  return projectId !== null;
}

/** Merges the file on a device that lacks the project, and on one that has it. */
export const checkProjectFile: Check = async (path, _storage, random) => {
  const results = [
    await withDevice('new', (storage) => checkNewDevice(storage, path, random)),
    await withDevice('team', (storage) => checkTeamDevice(storage, path, random)),
  ];
  return results.includes(true) ? 'accepted' : 'refused';
};
