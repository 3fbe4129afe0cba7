import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { getAndroidDocuments } from './android-documents.ts';
import { createIncomingFileService } from './incoming-files.ts';

jest.mock('./android-documents.ts', () => ({ getAndroidDocuments: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const CONTENT_URI = 'content://media/external/file/42';
const INBOX_URI = 'file:///app/Documents/Inbox/Walk.gpx';

const flushPromises = () => new Promise(setImmediate);

let documents;
let service;

async function watchFiles() {
  const files = [];
  const unsubscribe = service.watchFiles((file) => files.push(file));
  await flushPromises();
  return { files, unsubscribe };
}

async function openUrl(url) {
  Linking.addEventListener.mock.lastCall[1]({ url });
  await flushPromises();
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Linking, 'addEventListener');
  File.mockImplementation((uri) => ({ name: uri.split('/').at(-1), type: 'text/xml', size: 512 }));
  documents = {
    takeLaunchUri: jest.fn(async () => null),
    describeDocument: jest.fn(async () => ({
      name: 'Valley.kml',
      mime: 'text/xml',
      sizeBytes: 512,
    })),
  };
  getAndroidDocuments.mockReturnValue(documents);
  service = createIncomingFileService();
});

test('reports the file that launched an Android activity, with its display name', async () => {
  documents.takeLaunchUri.mockResolvedValueOnce(CONTENT_URI);

  const { files } = await watchFiles();

  expect(files).toEqual([
    { uri: CONTENT_URI, name: 'Valley.kml', mime: 'text/xml', sizeBytes: 512 },
  ]);
});

test('reports the file that launched a second activity in the same process', async () => {
  (await watchFiles()).unsubscribe();
  documents.takeLaunchUri.mockResolvedValueOnce(CONTENT_URI);

  expect((await watchFiles()).files).toHaveLength(1);
});

test('reports the file that launched the iOS app only once', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(INBOX_URI);

  const first = await watchFiles();
  first.unsubscribe();
  const second = await watchFiles();

  expect([first.files, second.files]).toMatchObject([[{ name: 'Walk.gpx' }], []]);
});

test('reports a file each time that it is opened', async () => {
  const { files } = await watchFiles();

  await openUrl(CONTENT_URI);
  await openUrl(CONTENT_URI);

  expect(files).toHaveLength(2);
});

test('keeps a file for the next listener while there is none', async () => {
  const first = await watchFiles();
  first.unsubscribe();
  await openUrl(CONTENT_URI);

  const second = await watchFiles();

  expect([first.files.length, second.files.length]).toEqual([0, 1]);
});

test('ignores a URL that is not a file', async () => {
  const { files } = await watchFiles();

  await openUrl('org.offlinemapper.app://expo-development-client');

  expect(files).toEqual([]);
});

test('does not measure a file whose provider reports no size or type', async () => {
  documents.describeDocument.mockResolvedValue({ name: null, mime: null, sizeBytes: null });
  const { files } = await watchFiles();

  await openUrl(CONTENT_URI);

  expect(files).toEqual([{ uri: CONTENT_URI, name: '42', mime: null, sizeBytes: null }]);
});

test('still reports a file whose provider refuses to describe it', async () => {
  documents.describeDocument.mockRejectedValue(new Error('SecurityException'));
  const { files } = await watchFiles();

  await openUrl(CONTENT_URI);

  expect(files).toEqual([{ uri: CONTENT_URI, name: 'File', mime: null, sizeBytes: null }]);
});
