import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createAttachmentSource } from '../../testing/collection.ts';
import { createTestStorage } from '../../testing/storage.ts';
import { storeAttachment } from '../collection/store-attachment.ts';
import { exportAttachment } from './export-attachment.ts';
import { removeOldExports } from './export-file.ts';

async function exportDocument(name) {
  const { storage } = await createTestStorage();
  const source = createAttachmentSource({ kind: 'document', name });
  return { storage, ...(await exportAttachment(storage, await storeAttachment(storage, source))) };
}

test('copies the contents', async () => {
  const { path } = await exportDocument('permit.pdf');

  expect(readFileSync(path, 'utf8')).toBe('abc');
});

test.each([
  ['Разрешение 7.PDF', 'Разрешение 7.PDF'],
  ['../../permit.pdf', 'permit.pdf'],
  ['README', 'README'],
  [`${'a'.repeat(300)}.docx`, `${'a'.repeat(120)}.docx`],
])('gives the copy a safe form of the original name (%#)', async (name, expectedName) => {
  const { path } = await exportDocument(name);

  expect(basename(path)).toBe(expectedName);
});

test('leaves the copy for removeOldExports to delete', async () => {
  const { storage, path } = await exportDocument('permit.pdf');
  storage.clock.advance(2 * 60 * 60 * 1000);

  await removeOldExports(storage);

  expect(await storage.fileSystem.getSizeBytes(path)).toBeNull();
});
