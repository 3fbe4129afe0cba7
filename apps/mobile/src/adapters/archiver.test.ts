// The library's real JavaScript runs here, over a native module that records its calls.

import { File } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { archiver, EXTRACTION_POLL_INTERVAL_MS } from './archiver.ts';

jest.mock('react-native-quick-crypto', () => ({}));

const PATH = '/mock/cache/Line #4.kmz';
const FILES = [
  { directory: '/mock/cache/first entries', name: 'doc.kml' },
  { directory: '/mock/cache/rest', name: 'files/1.jpg' },
  { directory: '/mock/cache/rest', name: 'files/2.jpg' },
];

const nativeModule = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  cancel: jest.fn(async () => {}),
  addListener() {},
  removeListeners() {},
};
NativeModules.RNZipArchive = nativeModule;

/** Aborts during a native task that never ends. */
function createAbortedZip() {
  const controller = new AbortController();
  nativeModule.zipFiles.mockImplementationOnce(() => new Promise(() => controller.abort()));
  return archiver.createZip(FILES, PATH, { isCompressed: true, signal: controller.signal });
}

beforeEach(() => jest.clearAllMocks());

test('passes each directory once, in order, as a plain path', async () => {
  await archiver.createZip(FILES, PATH, { isCompressed: true });

  expect(nativeModule.zipFiles.mock.calls).toEqual([
    [['/mock/cache/first entries', '/mock/cache/rest'], PATH, 1],
  ]);
});

test('turns compression off', async () => {
  await archiver.createZip(FILES, PATH, { isCompressed: false });

  expect(nativeModule.zipFiles.mock.lastCall[2]).toBe(0);
});

test('deletes an existing archive, to which Android would add', async () => {
  const file = new File('file:///mock/cache/old.kmz');
  await file.write('old');

  await archiver.createZip(FILES, '/mock/cache/old.kmz', { isCompressed: true });

  expect(file.exists).toBe(false);
});

test('reports an abort as cancelled without waiting for the native task', async () => {
  await expect(createAbortedZip()).rejects.toMatchObject({ failure: { code: 'cancelled' } });
});

test('passes an abort on to the native task', async () => {
  await createAbortedZip().catch(() => {});

  expect(nativeModule.cancel).toHaveBeenCalledTimes(1);
});

test('passes on a native failure', async () => {
  nativeModule.zipFiles.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(archiver.createZip(FILES, PATH, { isCompressed: true })).rejects.toThrow('ENOSPC');
});

describe('extraction', () => {
  const ENTRY = { directory: '/mock/cache', name: 'entry' };
  const archive = new File('file:///mock/cache/archive.zip');

  /** The native task writes `content`, runs for one poll, and fails if its archive is empty then. */
  async function extractContent(content, options) {
    await archive.write('deflated');
    nativeModule.unzip.mockImplementationOnce(async () => {
      await new File('file:///mock/cache/entry').write(content);
      jest.advanceTimersByTime(EXTRACTION_POLL_INTERVAL_MS);
      if (archive.size === 0) throw new Error('Unexpected EOF');
    });
    await archiver.extractZip('/mock/cache/archive.zip', ENTRY, { maxSizeBytes: 4, ...options });
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('passes the archive and the directory as plain paths', async () => {
    await extractContent('1234');

    expect(nativeModule.unzip.mock.calls).toEqual([
      ['/mock/cache/archive.zip', '/mock/cache', 'UTF-8', null],
    ]);
  });

  test('stops an entry that outgrows its size', async () => {
    await expect(extractContent('12345')).rejects.toThrow('Unexpected EOF');
  });

  test('stops at an abort, and reports it as cancelled', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(extractContent('12', { signal: controller.signal })).rejects.toMatchObject({
      failure: { code: 'cancelled' },
    });
  });

  test('leaves no timer running', async () => {
    await extractContent('1234');

    expect(jest.getTimerCount()).toBe(0);
  });
});
