import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from './sharing.ts';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const GPX_FILE = { path: '/mock/cache/Line #4.gpx', mime: 'application/gpx+xml' };

beforeEach(() => {
  jest.restoreAllMocks();
  Share.open.mockReset().mockResolvedValue({ success: true });
});

test('shares a file by encoded URI and type', async () => {
  expect(await sharing.shareFile(GPX_FILE)).toBe(true);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///mock/cache/Line%20%234.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});

test('refuses a file outside the cache', async () => {
  const file = { ...GPX_FILE, path: '/mock/document/a.gpx' };

  await expect(sharing.shareFile(file)).rejects.toThrow(RangeError);
});

test('takes a reported dismissal as certain on iOS only', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await sharing.shareFile(GPX_FILE)).toBe({ ios: false, android: null }[Platform.OS]);
});

test('rejects when sharing fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(sharing.shareFile(GPX_FILE)).rejects.toThrow('activityError');
});

test('shares text as a message', async () => {
  await sharing.shareText('geo:51.2,4.6');

  expect(Share.open).toHaveBeenCalledWith({ message: 'geo:51.2,4.6', failOnCancel: false });
});

test('opens a file in the viewer for its type', async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

  expect(await sharing.openFile(GPX_FILE)).toBe(true);
  expect(preview).toHaveBeenCalledWith({ mimeType: 'application/gpx+xml' });
});

test('resolves to false when no viewer exists', async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);

  expect(await sharing.openFile(GPX_FILE)).toBe(false);
});

test('copies text', async () => {
  await sharing.copyText('51.2, 4.6');

  expect(setStringAsync).toHaveBeenCalledWith('51.2, 4.6');
});
