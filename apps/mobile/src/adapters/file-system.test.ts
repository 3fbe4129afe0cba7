// jest-expo backs expo-file-system with the library's own in-memory file system.
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { fileSystem } from './file-system.ts';

jest.mock('./device-support.ts', () => ({ getDeviceSupport: () => ({ flushToDisk() {} }) }));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

const DIRECTORY = '/mock/document/test';

async function writeFile(path, ...chunks) {
  const writer = await fileSystem.openWriter(path);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
}

async function readFile(pathOrUri) {
  const reader = await fileSystem.openReader(pathOrUri);
  const bytes = await reader.read(100);
  await reader.close();
  return [...bytes];
}

beforeEach(async () => {
  await fileSystem.delete(DIRECTORY);
  await fileSystem.createDirectory(DIRECTORY);
});

afterEach(() => jest.restoreAllMocks());

test('reports its directories as paths without a trailing separator', () => {
  expect([fileSystem.documentDirectory, fileSystem.cacheDirectory]).toEqual([
    '/mock/document',
    '/mock/cache',
  ]);
});

test('reports the available space, not the total', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(500_000_000);
});

test('appends the chunks that are written', async () => {
  await writeFile(`${DIRECTORY}/a`, [1, 2], [3]);

  expect(await readFile(`${DIRECTORY}/a`)).toEqual([1, 2, 3]);
});

test('truncates an existing file', async () => {
  await writeFile(`${DIRECTORY}/a`, [1, 2, 3]);

  await writeFile(`${DIRECTORY}/a`, [9]);

  expect(await fileSystem.getSizeBytes(`${DIRECTORY}/a`)).toBe(1);
});

test('reads from the offset of a seek', async () => {
  await writeFile(`${DIRECTORY}/a`, [1, 2, 3]);
  const reader = await fileSystem.openReader(`${DIRECTORY}/a`);

  await reader.seek(2);

  expect([...(await reader.read(10))]).toEqual([3]);
});

test('lists a name with reserved characters unchanged', async () => {
  await writeFile(`${DIRECTORY}/Łódź 50% #1?.gpx`, [1]);

  expect(await fileSystem.listDirectory(DIRECTORY)).toEqual(['Łódź 50% #1?.gpx']);
});

test('has no size for a missing file', async () => {
  expect(await fileSystem.getSizeBytes(`${DIRECTORY}/missing`)).toBeNull();
});

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory(`${DIRECTORY}/missing`)).toEqual([]);
});

test('keeps the contents when it creates a directory that exists', async () => {
  await writeFile(`${DIRECTORY}/a`, [1]);

  await fileSystem.createDirectory(DIRECTORY);

  expect(await fileSystem.listDirectory(DIRECTORY)).toEqual(['a']);
});

test('moves a file', async () => {
  await writeFile(`${DIRECTORY}/a`, [1]);

  await fileSystem.move(`${DIRECTORY}/a`, `${DIRECTORY}/b`);

  expect(await fileSystem.listDirectory(DIRECTORY)).toEqual(['b']);
});

test('deletes a directory with its contents', async () => {
  await writeFile(`${DIRECTORY}/a`, [1]);

  await fileSystem.delete(DIRECTORY);

  expect(await fileSystem.getSizeBytes(`${DIRECTORY}/a`)).toBeNull();
});

describe('a content URI', () => {
  const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A12';

  function servePipe() {
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ offset: null, close() {} });
    return jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
      await destination.write(Uint8Array.of(4, 5));
    });
  }

  test('is opened read-only and without being encoded again', async () => {
    const open = jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ offset: 0 });

    await fileSystem.openReader(CONTENT_URI);

    expect(open.mock.contexts[0].uri).toBe(CONTENT_URI);
    expect(open).toHaveBeenCalledWith(FileMode.ReadOnly);
  });

  test('that is a pipe is read through a copy, which closing deletes', async () => {
    servePipe();

    expect(await readFile(CONTENT_URI)).toEqual([4, 5]);
    expect(await fileSystem.listDirectory('/mock/cache')).toEqual([]);
  });

  test('that is a pipe leaves no partial copy when copying fails', async () => {
    servePipe().mockImplementation(async (destination) => {
      await destination.write(Uint8Array.of(4));
      throw new Error('ENOSPC');
    });

    await expect(fileSystem.openReader(CONTENT_URI)).rejects.toThrow('ENOSPC');
    expect(await fileSystem.listDirectory('/mock/cache')).toEqual([]);
  });
});

test.each([
  ['file:///mock/cache/ImagePicker/a.jpg', true],
  ['file:///private/var/app/tmp/app-Inbox/a.mbtiles', Platform.OS === 'ios'],
  ['file:///private/var/app/Documents/Inbox/a.gpx', Platform.OS === 'ios'],
  ['file:///storage/emulated/0/Download/a.mbtiles', false],
  ['content://downloads/document/12', false],
])('releasing %s deletes it: %s', async (uri, isDeleted) => {
  new File(uri).create({ intermediates: true });

  await fileSystem.releaseExternalFile(uri);

  expect(new File(uri).exists).toBe(!isDeleted);
});
