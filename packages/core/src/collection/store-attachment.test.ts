import { writeFile } from 'node:fs/promises';
import {
  attachPhoto,
  createAttachmentSource,
  createFeatureWithPhoto,
  createFormProject,
  createPointFeature,
  listAttachmentFiles,
  readStoredText,
  startPointDraft,
} from '../../testing/collection.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { deleteOrphanFiles } from '../storage/attachment-files.ts';
import { listAttachmentsByFeature } from '../storage/attachments.ts';
import { createDraftSaver } from '../storage/drafts.ts';
import { storeAttachment } from './store-attachment.ts';

const createThumbnail = ({ outputPath }) => writeFile(outputPath, 'thumbnail');

test('copies the file and records its size and SHA-256', async () => {
  const { storage } = await createTestStorage();

  const attachment = await storeAttachment(storage, createAttachmentSource({ sizeBytes: null }));

  expect(readStoredText(storage, attachment.filePath)).toBe('abc');
  // The FIPS 180 test vector for "abc".
  expect(attachment).toMatchObject({
    sizeBytes: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test('takes only the extension of the original name into the path', async () => {
  const { storage } = await createTestStorage();
  const source = createAttachmentSource({ name: '../plan/Łódź 1.PDF' });

  const { id, filePath } = await storeAttachment(storage, source);

  expect(filePath).toBe(`attachments/${id}.pdf`);
});

test('accepts a file whose reported size is exactly 500 MB', async () => {
  const { storage } = await createTestStorage();
  storage.fileSystem.getFreeBytes = async () => 1_000_000_000;
  const source = createAttachmentSource({ sizeBytes: 500_000_000 });

  const { filePath } = await storeAttachment(storage, source);

  expect(readStoredText(storage, filePath)).toBe('abc');
});

test('refuses a file over 500 MB with its size', async () => {
  const { storage } = await createTestStorage();
  const source = createAttachmentSource({ sizeBytes: 500_000_001 });

  await expect(storeAttachment(storage, source)).rejects.toMatchObject({
    failure: { code: 'attachmentTooLarge', sizeBytes: 500_000_001 },
  });
});

test('refuses a file over 500 MB whose size was not reported, with its size', async () => {
  const { storage } = await createTestStorage();
  const chunks = Array(200).fill(new Uint8Array(3_000_000));
  storage.fileSystem.openReader = async () => ({
    read: async () => chunks.pop() ?? new Uint8Array(),
    close: async () => undefined,
  });

  await expect(
    storeAttachment(storage, createAttachmentSource({ sizeBytes: null })),
  ).rejects.toMatchObject({
    failure: { code: 'attachmentTooLarge', sizeBytes: 600_000_000 },
  });
});

test('keeps the source of a file that does not fit', async () => {
  const { storage } = await createTestStorage();
  storage.fileSystem.getFreeBytes = async () => 2;
  const releaseExternalFile = jest.spyOn(storage.fileSystem, 'releaseExternalFile');

  await expect(storeAttachment(storage, createAttachmentSource())).rejects.toMatchObject({
    failure: { code: 'insufficientSpace', requiredBytes: 3, freeBytes: 2 },
  });

  expect(releaseExternalFile).not.toHaveBeenCalled();
});

test('keeps the source of a file whose copy meets an I/O error', async () => {
  const { storage } = await createTestStorage();
  storage.fileSystem.openWriter = () => Promise.reject(new Error('EIO: i/o error, open'));
  const releaseExternalFile = jest.spyOn(storage.fileSystem, 'releaseExternalFile');

  await expect(storeAttachment(storage, createAttachmentSource())).rejects.toThrow('EIO');

  expect(releaseExternalFile).not.toHaveBeenCalled();
});

test('stores a thumbnail of a photo', async () => {
  const { storage } = await createTestStorage();

  const attachment = await storeAttachment(storage, createAttachmentSource(), { createThumbnail });

  expect(readStoredText(storage, attachment.thumbnailPath)).toBe('thumbnail');
});

test('keeps a photo whose thumbnail fails', async () => {
  const { storage } = await createTestStorage();
  const options = { createThumbnail: () => Promise.reject(new Error('unknown codec')) };

  const attachment = await storeAttachment(storage, createAttachmentSource(), options);

  expect(attachment.thumbnailPath).toBeNull();
  expect(readStoredText(storage, attachment.filePath)).toBe('abc');
});

test('reduces the levels of a ten-minute voice comment to 48 peaks', async () => {
  const { storage } = await createTestStorage();
  const source = createAttachmentSource({
    kind: 'voice',
    levels: [...Array(5999).fill(0.1), 0.876],
  });

  const { levels } = await storeAttachment(storage, source);

  expect(levels).toEqual([...Array(47).fill(0.1), 0.88]);
});

test('reads the attachments of several features at once', async () => {
  const { storage, layerId } = await createFormProject();
  const featureId = await createFeatureWithPhoto(storage, layerId);
  const otherId = await createPointFeature(storage, layerId);

  const attachments = await listAttachmentsByFeature(storage, [featureId, otherId]);

  expect([...attachments]).toMatchObject([[featureId, [{ name: 'Pole.JPG', kind: 'photo' }]]]);
});

test('deletes only the files that no feature or draft refers to', async () => {
  const { storage, layerId } = await createFormProject();
  await createFeatureWithPhoto(storage, layerId);
  await createDraftSaver(storage)(
    await attachPhoto(storage, await startPointDraft(storage, layerId)),
  );
  const referencedFiles = await listAttachmentFiles(storage);
  await storeAttachment(storage, createAttachmentSource(), { createThumbnail });

  await deleteOrphanFiles(storage);

  expect((await listAttachmentFiles(storage)).sort()).toEqual(referencedFiles.sort());
});
