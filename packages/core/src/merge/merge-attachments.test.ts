import {
  attachPhoto,
  createFeatureWithPhoto,
  listAttachmentFiles,
  startFormDraft,
} from '../../testing/collection.ts';
import {
  createDevice,
  createTeam,
  mergeFile,
  readAttachmentTexts,
  readVisibleValues,
  reviewFile,
  runOnFile,
  sendFile,
} from '../../testing/merge.ts';
import { commitDraft } from '../collection/drafts.ts';
import { removeDraftAttachment } from '../model/draft.ts';
import { listAttachments } from '../storage/attachments.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { applyMerge } from './apply-merge.ts';

async function addPhoto(storage, featureId) {
  await commitDraft(storage, await attachPhoto(storage, await startFormDraft(storage, featureId)));
}

/** Returns the file of a project whose second pole has a photo with the content `abc`. */
async function sendPhoto() {
  const { lead, projectId, layerId } = await createTeam();
  const featureId = await createFeatureWithPhoto(lead, layerId);
  return { lead, featureId, path: await sendFile(lead, projectId) };
}

test('a new photo on a deleted feature is a conflict', async () => {
  const { lead, colleague, poleId, reviewAtLead } = await createTeam();
  await setFeatureDeleted(lead, poleId, true);
  await addPhoto(colleague, poleId);

  expect((await reviewAtLead()).conflicts).toMatchObject([{ id: poleId, property: 'existence' }]);
});

test('a photo that both sides attached is kept once, and the same one on both', async () => {
  const { lead, colleague, projectId, poleId, mergeAtLead } = await createTeam();
  for (const device of [lead, colleague]) await addPhoto(device, poleId);
  const leadFile = await sendFile(lead, projectId);

  await mergeAtLead();
  await mergeFile(colleague, leadFile);

  expect(await readAttachmentTexts(lead, poleId)).toEqual(['abc']);
  expect(await readVisibleValues(colleague, projectId)).toEqual(
    await readVisibleValues(lead, projectId),
  );
});

test('a removed photo is removed on the other side', async () => {
  const { lead, colleague, poleId, mergeAtLead, mergeAtColleague } = await createTeam();
  await addPhoto(lead, poleId);
  await mergeAtColleague();
  const [photo] = await listAttachments(colleague, poleId);
  await commitDraft(
    colleague,
    removeDraftAttachment(await startFormDraft(colleague, poleId), photo.id),
  );

  await mergeAtLead();

  expect(await listAttachments(lead, poleId)).toEqual([]);
});

test('a damaged photo fails the merge and leaves no file', async () => {
  const { lead, projectId, poleId } = await createTeam();
  await addPhoto(lead, poleId);
  const path = await sendFile(lead, projectId);
  runOnFile(path, `UPDATE attachments SET data = x'616264'`);
  const device = await createDevice();
  const { file, review } = await reviewFile(device, path);

  await expect(applyMerge(device, file, review)).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });

  expect(await listAttachmentFiles(device)).toEqual([]);
});

describe('in a file that another program edited', () => {
  test('a removed link removes its attachment', async () => {
    const { lead, featureId, path } = await sendPhoto();
    runOnFile(path, 'DELETE FROM Poles_attachments');

    await mergeFile(lead, path);

    expect(await readAttachmentTexts(lead, featureId)).toEqual([]);
  });

  test('a layer that lost its relation, as when GDAL overwrites it, keeps its attachments', async () => {
    const { featureId, path } = await sendPhoto();
    runOnFile(path, 'DELETE FROM gpkgext_relations');
    const device = await createDevice();

    await mergeFile(device, path);

    expect(await readAttachmentTexts(device, featureId)).toEqual(['abc']);
  });

  test('an attachment whose chunks are missing refuses the file', async () => {
    const { path } = await sendPhoto();
    runOnFile(path, 'UPDATE attachments SET is_chunked = 1');

    await expect(mergeFile(await createDevice(), path)).rejects.toMatchObject({
      failure: { code: 'corruptFile' },
    });
  });

  test('replaced content replaces the attachment', async () => {
    const { lead, featureId, path } = await sendPhoto();
    runOnFile(path, `UPDATE attachments SET data = CAST('sharper' AS BLOB)`);

    await mergeFile(lead, path);

    expect(await readAttachmentTexts(lead, featureId)).toEqual(['sharper']);
  });

  test('an added attachment is no conflict when the file is edited further', async () => {
    const { lead, path } = await sendPhoto();
    runOnFile(path, 'INSERT INTO Poles_attachments (base_id, related_id) VALUES (1, 1)');
    await mergeFile(lead, path);
    runOnFile(path, 'UPDATE Poles SET Height = 12');

    expect((await reviewFile(lead, path)).conflicts).toEqual([]);
  });
});
