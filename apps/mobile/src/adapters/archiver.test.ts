import { zip } from 'react-native-zip-archive';
import { archiver } from './archiver.ts';

jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  zip: jest.fn(),
}));

const FILES = [
  { directory: '/cache/first', name: 'doc.kml' },
  { directory: '/cache/rest', name: 'files/1.jpg' },
  { directory: '/cache/rest', name: 'files/2.jpg' },
];

test('passes each directory once, in order', async () => {
  await archiver.createZip(FILES, '/cache/a.kmz', { isCompressed: true });

  expect(zip).toHaveBeenLastCalledWith(['/cache/first', '/cache/rest'], '/cache/a.kmz', {
    compressionLevel: 1,
  });
});

test('turns compression off', async () => {
  await archiver.createZip(FILES, '/cache/a.kmz', { isCompressed: false });

  expect(zip.mock.lastCall[2]).toEqual({ compressionLevel: 0 });
});

test('reports an abort as cancelled', async () => {
  const controller = new AbortController();
  zip.mockImplementationOnce(async (sources, path, { signal }) => {
    controller.abort();
    if (signal.aborted) throw new Error('Operation cancelled');
  });

  await expect(
    archiver.createZip(FILES, '/cache/a.kmz', { isCompressed: true, signal: controller.signal }),
  ).rejects.toMatchObject({ failure: { code: 'cancelled' } });
});

test('passes on a native failure', async () => {
  zip.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(archiver.createZip(FILES, '/cache/a.kmz', { isCompressed: true })).rejects.toThrow(
    'ENOSPC',
  );
});
