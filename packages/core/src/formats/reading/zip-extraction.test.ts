import { existsSync, readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { createZip, writeInputFile } from '../../../testing/imports.ts';
import { createTestPlatform } from '../../../testing/platform.ts';
import { readDataset } from '../read-dataset.ts';

const PLACEMARK = '<Placemark><Point><coordinates>4,51</coordinates></Point></Placemark>';
const LARGE_DOCUMENT = `<kml>${' '.repeat(400_000)}${PLACEMARK}</kml>`;

/** APPNOTE 4.3.12: offsets in the central directory header. */
const CHECKSUM_OFFSET = 16;
const SIZE_OFFSET = 24;

function createKmz({ name = 'doc.kml', document = LARGE_DOCUMENT } = {}) {
  return Buffer.from(createZip({ [name]: document }));
}

function overwriteHeaderField(zip, offset, value) {
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + offset);
  return zip;
}

/** `extractZip` observes the host's extraction, and `read` reads the archive. */
function createReader(zip) {
  const platform = createTestPlatform();
  const extractZip = jest.fn(platform.archiver.extractZip);
  platform.archiver = { ...platform.archiver, extractZip };
  const path = writeInputFile(zip);
  const request = { path, fileName: 'Wells.kmz', spoolPath: `${path}.spool`, answers: {} };
  return { platform, extractZip, read: (options) => readDataset(platform, request, options) };
}

const ONE_FEATURE = { dataset: { layers: [{ featureCount: 1 }] } };

test('reads a large entry that the host has extracted', async () => {
  const { read, extractZip } = createReader(createKmz());

  expect(await read()).toMatchObject(ONE_FEATURE);
  await expect(extractZip.mock.results[0].value).resolves.toBeUndefined();
});

test('gives the host one entry under a fixed name', async () => {
  const { read, extractZip } = createReader(createKmz({ name: '../../doc.kml' }));
  let entries;
  extractZip.mockImplementation(async (path) => (entries = unzipSync(readFileSync(path))));

  await read();

  expect(entries).toEqual({ entry: new TextEncoder().encode(LARGE_DOCUMENT) });
});

test('deletes the extracted files', async () => {
  const { read, extractZip } = createReader(createKmz());

  await read();

  expect(existsSync(extractZip.mock.lastCall[1].directory)).toBe(false);
});

test('inflates a small entry itself', async () => {
  const { read, extractZip } = createReader(createKmz({ document: `<kml>${PLACEMARK}</kml>` }));

  await read();

  expect(extractZip).not.toHaveBeenCalled();
});

test('inflates an entry itself when a false size could fill the disk', async () => {
  const { read, extractZip, platform } = createReader(createKmz());
  // The entry fits with 200 MB to spare, but 1,032 times its compressed size does not.
  platform.fileSystem.getFreeBytes = async () => 200_450_000;

  expect(await read()).toMatchObject(ONE_FEATURE);
  expect(extractZip).not.toHaveBeenCalled();
});

test('inflates an entry itself when the host fails', async () => {
  const { read, extractZip } = createReader(createKmz());
  extractZip.mockRejectedValue(new Error('ENOSPC'));

  expect(await read()).toMatchObject(ONE_FEATURE);
});

test.each([
  ['another checksum', CHECKSUM_OFFSET, 1],
  ['more content than it declares', SIZE_OFFSET, 300_000],
  ['less content than it declares', SIZE_OFFSET, 500_000],
])('refuses a large entry with %s', async (_, offset, value) => {
  const { read } = createReader(overwriteHeaderField(createKmz(), offset, value));

  await expect(read()).rejects.toMatchObject({ failure: { code: 'corruptFile' } });
});

test('passes the declared size and the signal to the host', async () => {
  const { read, extractZip } = createReader(createKmz());
  const { signal } = new AbortController();

  await read({ signal });

  expect(extractZip.mock.lastCall[2]).toEqual({ maxSizeBytes: LARGE_DOCUMENT.length, signal });
});

test('can be cancelled while the host extracts', async () => {
  const { read, extractZip } = createReader(createKmz());
  const controller = new AbortController();
  extractZip.mockImplementation(async () => controller.abort());

  await expect(read({ signal: controller.signal })).rejects.toMatchObject({
    failure: { code: 'cancelled' },
  });
});
