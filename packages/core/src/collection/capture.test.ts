import {
  createAttachmentSource,
  createFormProject,
  createPointFeature,
  getLayer,
  readFeature,
  startFormDraft,
} from '../../testing/collection.ts';
import { createFix } from '../../testing/factories.ts';
import { reopenStorage } from '../../testing/storage.ts';
import { listAttachments } from '../storage/attachments.ts';
import { loadDraft } from '../storage/drafts.ts';
import { beginCapture, cancelCapture, completeCapture, recoverCapture } from './capture.ts';

async function beginCameraPoint() {
  const project = await createFormProject();
  const { storage, layerId } = project;
  await beginCapture(storage, { kind: 'cameraPoint', layerId, fix: createFix(), headingDeg: 0 });
  return project;
}

test('creates a point with the fix, the heading and the photo', async () => {
  const { storage } = await beginCameraPoint();

  const { featureId } = await completeCapture(storage, createAttachmentSource());

  expect(await readFeature(storage, featureId)).toMatchObject({
    geometry: { coordinates: [10, 47.5] },
    headingDeg: 0,
    status: 'needs_description',
  });
  expect(await listAttachments(storage, featureId)).toMatchObject([{ kind: 'photo' }]);
});

test('creates nothing after cancelling', async () => {
  const { storage } = await beginCameraPoint();

  await cancelCapture(storage);

  expect(await recoverCapture(storage, createAttachmentSource())).toBeNull();
});

test('creates nothing when the app was killed and no photo was taken', async () => {
  const { storage } = await beginCameraPoint();

  expect(await recoverCapture(await reopenStorage(storage), null)).toBeNull();
});

test('delivers the point exactly once after the app was killed', async () => {
  const { storage, layerId } = await beginCameraPoint();
  const restartedStorage = await reopenStorage(storage);

  await recoverCapture(restartedStorage, createAttachmentSource());
  await recoverCapture(restartedStorage, createAttachmentSource());

  expect(getLayer(restartedStorage, layerId).statistics.featureCount).toBe(1);
});

test('delivers at the next launch a photo that did not fit', async () => {
  const { storage } = await beginCameraPoint();
  jest.spyOn(storage.fileSystem, 'getFreeBytes').mockResolvedValueOnce(0);
  await expect(completeCapture(storage, createAttachmentSource())).rejects.toThrow('are free');

  const result = await recoverCapture(await reopenStorage(storage), null);

  expect(result).toMatchObject({ kind: 'cameraPoint', attachment: { sizeBytes: 3 } });
});

test('delivers at the next launch a photo whose copy met an I/O error', async () => {
  const { storage } = await beginCameraPoint();
  jest.spyOn(storage.fileSystem, 'move').mockRejectedValueOnce(new Error('EIO: i/o error, rename'));
  await expect(completeCapture(storage, createAttachmentSource())).rejects.toThrow('EIO');

  const result = await recoverCapture(await reopenStorage(storage), null);

  expect(result).toMatchObject({ kind: 'cameraPoint', attachment: { sizeBytes: 3 } });
});

test('does not retry a photo that cannot be read', async () => {
  const { storage } = await beginCameraPoint();
  const source = createAttachmentSource();
  await storage.fileSystem.delete(source.uri);
  await expect(completeCapture(storage, source)).rejects.toThrow('ENOENT');

  expect(await recoverCapture(storage, null)).toBeNull();
});

test('adds a recovered photo to the draft that it was taken for', async () => {
  const { storage, projectId, layerId } = await createFormProject();
  const draft = await startFormDraft(storage, await createPointFeature(storage, layerId));
  await beginCapture(storage, { kind: 'draftAttachment', draftId: draft.id });
  const restartedStorage = await reopenStorage(storage);

  const { attachment } = await recoverCapture(restartedStorage, createAttachmentSource());

  expect((await loadDraft(restartedStorage, projectId)).addedAttachments).toEqual([attachment]);
});
