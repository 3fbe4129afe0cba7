import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { commitDraft, startDraft } from '@offline-mapper/core/collection/drafts.ts';
import {
  closeImportFile,
  openImportFile,
  type ImportFile,
} from '@offline-mapper/core/import-export/import-file.ts';
import { applyMerge } from '@offline-mapper/core/merge/apply-merge.ts';
import { resolveAllConflicts } from '@offline-mapper/core/merge/review.ts';
import { sendProject } from '@offline-mapper/core/merge/send-project.ts';
import { stageMerge } from '@offline-mapper/core/merge/stage-merge.ts';
import { undoMerge } from '@offline-mapper/core/merge/undo-merge.ts';
import { runLaunchCleanup } from '@offline-mapper/core/recovery/launch-cleanup.ts';
import { listAttachments } from '@offline-mapper/core/storage/attachments.ts';
import {
  recordFixes,
  startTrack,
  stopTrack,
} from '@offline-mapper/core/tracking/track-recorder.ts';
import { createDevice, type Device } from '../device.ts';
import type { Operation, Step } from '../operation.ts';
import {
  addCameraPoint,
  createAttachmentOptions,
  createFixes,
  createSurvey,
  memoize,
  openSurvey,
  saveName,
} from './survey.ts';

const FILE_NAME = 'Line 4.gpkg';

async function sendFile(sender: Device, recipient: Device): Promise<void> {
  const { storage, projectId } = await openSurvey(sender);
  copyFileSync((await sendProject(storage, projectId)).path, recipient.getInputPath(FILE_NAME));
}

async function openFile(device: Device): Promise<ImportFile> {
  return openImportFile(device.platform, await device.pickFile(FILE_NAME));
}

async function renamePole(device: Device, featureId: string, name: string): Promise<void> {
  await saveName(device, await startDraft(await device.getStorage(), { featureId }), name);
}

/** Renames the pole and removes its photo, then adds a point with a photo, and a track. */
async function editAsColleague(colleague: Device, poleId: string): Promise<void> {
  const { storage, projectId } = await openSurvey(colleague);
  await renamePole(colleague, poleId, 'Their pole');
  const removedAttachmentIds = (await listAttachments(storage, poleId)).map(({ id }) => id);
  const draft = await startDraft(storage, { featureId: poleId });
  await commitDraft(storage, { ...draft, removedAttachmentIds });
  await addCameraPoint(colleague, 1);
  await startTrack(storage, projectId, 'Morning');
  await recordFixes(storage, createFixes(colleague, 0, 5));
  await stopTrack(storage);
}

/** Leaves the colleague's file as an input. Both have renamed the pole, which is a conflict. */
async function prepare(device: Device): Promise<void> {
  await createSurvey(device);
  const poleId = await addCameraPoint(device, 0);
  const colleague = createDevice(join(device.directory, 'colleague'));
  await sendFile(device, colleague);
  const storage = await colleague.getStorage();
  const file = await openFile(colleague);
  await applyMerge(storage, file, await stageMerge(storage, file));
  await editAsColleague(colleague, poleId);
  await sendFile(colleague, device);
  await colleague.shutDown();
  rmSync(colleague.directory, { recursive: true });
  await renamePole(device, poleId, 'My pole');
}

function createSteps(device: Device): Step[] {
  const { getStorage } = device;
  const options = createAttachmentOptions(device);
  const copyFile = memoize(() => openFile(device));
  const reviewMerge = memoize(async () => stageMerge(await getStorage(), await copyFile()));
  const reviewCopy = memoize(async () =>
    stageMerge(await getStorage(), await copyFile(), { isCopy: true }),
  );
  const getProjectId = async (): Promise<string> => (await reviewMerge()).projectId;

  return [
    { name: 'copy the file', run: copyFile },
    { name: 'review the merge', run: reviewMerge },
    {
      name: 'decide the conflict',
      run: async () => resolveAllConflicts(await getStorage(), await reviewMerge(), 'incoming'),
    },
    {
      name: 'apply the merge',
      run: async () =>
        applyMerge(await getStorage(), await copyFile(), await reviewMerge(), options),
    },
    // Cleanup must keep the removed photo's file, which undoing brings back.
    { name: 'clean up as at a launch', run: async () => runLaunchCleanup(await getStorage()) },
    {
      name: 'undo the merge',
      run: async () => undoMerge(await getStorage(), await getProjectId()),
    },
    { name: 'review the file as a copy', run: reviewCopy },
    {
      name: 'add the copy',
      run: async () => applyMerge(await getStorage(), await copyFile(), await reviewCopy()),
    },
    { name: 'close the file', run: async () => closeImportFile(device.platform, await copyFile()) },
    { name: 'send', run: async () => sendProject(await getStorage(), await getProjectId()) },
  ];
}

export const MERGING: Operation = {
  name: 'merging',
  prepare,
  createSteps,
  expectedCounts: { projects: 2, features: 3, attachments: 2, trackPoints: 5 },
};
