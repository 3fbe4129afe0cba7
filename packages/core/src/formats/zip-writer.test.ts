import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { unzipSync } from 'fflate';
import { createTestPlatform } from '../../testing/platform.ts';
import { createCheckpoint } from './checkpoint.ts';
import { writeZip } from './zip-writer.ts';

const DOCUMENT = { name: 'doc.kml', isCompressible: true, chunks: [new Uint8Array(1000)] };

async function writeArchive(entries, { platform = createTestPlatform(), signal } = {}) {
  const temporaryDirectory = platform.fileSystem.cacheDirectory;
  const path = `${temporaryDirectory}/archive.zip`;
  const checkpoint = createCheckpoint(1, {});
  await writeZip({ platform, path, temporaryDirectory, checkpoint, signal }, entries);
  return readFileSync(path);
}

test('keeps a name that is not ASCII', async () => {
  const archive = await writeArchive([{ ...DOCUMENT, name: 'Опоры/東京.dbf' }]);

  expect(unzipSync(archive)).toEqual({ 'Опоры/東京.dbf': new Uint8Array(1000) });
});

test('records the checksum of an entry that takes several reads', async () => {
  const bytes = new Uint8Array(600_000).fill(7);

  const archive = await writeArchive([{ ...DOCUMENT, chunks: [bytes] }]);

  // APPNOTE 4.3.12: the CRC-32 is 16 bytes into the central directory header.
  const headerOffset = archive.lastIndexOf('PK\x01\x02');
  expect(archive.readUInt32LE(headerOffset + 16)).toBe(crc32(bytes));
});

test('compresses an archive of text', async () => {
  expect((await writeArchive([DOCUMENT])).length).toBeLessThan(1000);
});

test('does not compress an archive that is nearly all media', async () => {
  const photo = { name: 'a.jpg', isCompressible: false, chunks: [new Uint8Array(10_000)] };

  expect((await writeArchive([DOCUMENT, photo])).length).toBeGreaterThan(11_000);
});

test('refuses to create an archive that may not fit', async () => {
  const platform = createTestPlatform();
  platform.fileSystem.getFreeBytes = async () => 999;

  await expect(writeArchive([DOCUMENT], { platform })).rejects.toMatchObject({
    failure: { code: 'insufficientSpace', requiredBytes: 1000 },
  });
});

test('stops compressing when it is cancelled', async () => {
  await expect(writeArchive([DOCUMENT], { signal: AbortSignal.abort() })).rejects.toMatchObject({
    failure: { code: 'cancelled' },
  });
});

test('opens the archive no more often for many entries than for one', async () => {
  async function countReaders(entryCount) {
    const platform = createTestPlatform();
    const openReader = jest.spyOn(platform.fileSystem, 'openReader');
    const entries = Array.from({ length: entryCount }, (_, index) => ({
      ...DOCUMENT,
      name: `${index}.kml`,
    }));
    await writeArchive(entries, { platform });
    return openReader.mock.calls.length;
  }

  expect(await countReaders(20)).toBe(await countReaders(1));
});

test('keeps entries that lie across the ends of its reads', async () => {
  const photos = [1, 2, 3].map((value) => Buffer.alloc(700_000, value));
  const entries = photos.map((bytes, index) => ({ name: `${index}.jpg`, chunks: [bytes] }));

  const files = Object.values(unzipSync(new Uint8Array(await writeArchive(entries))));

  expect(files.map((bytes, index) => photos[index].equals(bytes))).toEqual([true, true, true]);
});
