import { getDocumentAsync } from 'expo-document-picker';
import { filePicker } from './file-picker.ts';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CANCELLED = { canceled: true, assets: null };

test('offers every file type and asks for no copy', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);

  await filePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);

  expect(await filePicker.pickFile()).toBeNull();
});

test('keeps the display name of a content URI', async () => {
  const asset = {
    uri: 'content://files/12',
    name: 'Farm.pdf',
    mimeType: 'application/pdf',
    size: 9,
  };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await filePicker.pickFile()).toEqual({
    uri: 'content://files/12',
    name: 'Farm.pdf',
    mime: 'application/pdf',
    sizeBytes: 9,
  });
});

test('reports an unknown type and size as null', async () => {
  const asset = { uri: 'content://files/12', name: 'Farm.mbtiles' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await filePicker.pickFile()).toMatchObject({ mime: null, sizeBytes: null });
});

test('does not mistake an error for a cancellation', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));

  await expect(filePicker.pickFile()).rejects.toThrow('Failed to read');
});
