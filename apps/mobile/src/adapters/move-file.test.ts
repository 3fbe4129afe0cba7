import { Directory, File, Paths } from 'expo-file-system';
import { getDeviceSupport } from './device-support.ts';
import { moveFile } from './move-file.ts';

jest.mock('./device-support.ts');

const SOURCE_PATH = '/mock/cache/a.partial';
const DESTINATION_PATH = '/mock/document/my maps/a';

const directory = new Directory(Paths.document, 'my maps');
const flushToDisk = jest.fn();

beforeEach(async () => {
  getDeviceSupport.mockReturnValue({ flushToDisk: flushToDisk.mockReset() });
  if (directory.exists) directory.delete();
  directory.create();
  await new File(`file://${SOURCE_PATH}`).write('map');
});

test('flushes the contents before the rename, and the directory after it', async () => {
  const flushes = [];
  flushToDisk.mockImplementation((path) => flushes.push([path, directory.list().length]));

  await moveFile(SOURCE_PATH, DESTINATION_PATH);

  expect(flushes).toEqual([
    [SOURCE_PATH, 0],
    ['/mock/document/my maps', 1],
  ]);
});

test('publishes no file whose contents failed to flush', async () => {
  flushToDisk.mockRejectedValue(new Error('ENOSPC'));

  await expect(moveFile(SOURCE_PATH, DESTINATION_PATH)).rejects.toThrow('ENOSPC');
  expect(directory.list()).toEqual([]);
});

test('flushes nothing for a move within the cache', async () => {
  await moveFile(SOURCE_PATH, '/mock/cache/export.kmz');

  expect(flushToDisk).not.toHaveBeenCalled();
});
