import assert from 'node:assert/strict';
import { completeCapture } from '@offline-mapper/core/collection/capture.ts';
import { commitDraft, openDraftForm, startDraft } from '@offline-mapper/core/collection/drafts.ts';
import { storeAttachment } from '@offline-mapper/core/collection/store-attachment.ts';
import { addDraftAttachment, removeDraftAttachment } from '@offline-mapper/core/model/draft.ts';
import { listAttachments } from '@offline-mapper/core/storage/attachments.ts';
import { createDraftSaver } from '@offline-mapper/core/storage/drafts.ts';
import type { Device } from '../device.ts';
import type { Operation, Step } from '../operation.ts';
import {
  beginCameraPoint,
  createAttachmentOptions,
  createSurvey,
  memoize,
  takePhoto,
} from './survey.ts';

/** Takes three writes to copy. */
const LARGE_PHOTO_BYTES = 2_200_000;

function createSteps(device: Device): Step[] {
  const options = createAttachmentOptions(device);
  // A photo cannot be taken again, so each retry gets the same temporary file.
  const getFirstPhoto = memoize(() => takePhoto(device, 'first.jpg'));
  const getSecondPhoto = memoize(() => takePhoto(device, 'second.jpg', LARGE_PHOTO_BYTES));

  const storeCameraPoint = memoize(async () => {
    const result = await completeCapture(await device.getStorage(), await getFirstPhoto(), options);
    assert.ok(result.kind === 'cameraPoint');
    return result.featureId;
  });
  const beginDraft = memoize(async () =>
    startDraft(await device.getStorage(), { featureId: await storeCameraPoint() }),
  );
  const copySecondPhoto = memoize(async () =>
    storeAttachment(await device.getStorage(), await getSecondPhoto(), options),
  );
  const replacePhoto = memoize(async () => {
    const storage = await device.getStorage();
    const [first] = await listAttachments(storage, await storeCameraPoint());
    assert.ok(first);
    const draft = await openDraftForm(storage, await beginDraft());
    return removeDraftAttachment(addDraftAttachment(draft, await copySecondPhoto()), first.id);
  });

  return [
    { name: 'open the camera', run: () => beginCameraPoint(device, 0) },
    { name: 'store the camera point', run: storeCameraPoint },
    { name: 'edit the point', run: beginDraft },
    { name: 'copy a second photo', run: copySecondPhoto },
    {
      name: 'replace the photo in the draft',
      run: async () => createDraftSaver(await device.getStorage())(await replacePhoto()),
    },
    {
      name: 'save the form',
      run: async () => commitDraft(await device.getStorage(), await replacePhoto()),
    },
  ];
}

export const ATTACHING: Operation = {
  name: 'attaching',
  prepare: createSurvey,
  createSteps,
  expectedCounts: { features: 1, attachments: 1, drafts: 0 },
};
