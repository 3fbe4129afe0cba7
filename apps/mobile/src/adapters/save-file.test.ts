import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { getAndroidDocuments } from './android-documents.ts';
import { saveFile } from './save-file.ts';

jest.mock('./android-documents.ts', () => ({ getAndroidDocuments: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const GPX_FILE = { path: '/cache/Line #4.gpx', mime: 'application/gpx+xml' };
const DOCUMENT_URI = 'content://downloads/document/7';

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('hands the file to the Files dialog', async () => {
    Share.open.mockResolvedValue({ success: true });

    expect(await saveFile(GPX_FILE)).toBe(true);
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/Line%20%234.gpx',
      type: 'application/gpx+xml',
      saveToFiles: true,
    });
  });

  test('resolves to false when the user cancels', async () => {
    Share.open.mockRejectedValue(Object.assign(new Error('CANCELLED'), { code: 'CANCELLED' }));

    expect(await saveFile(GPX_FILE)).toBe(false);
  });

  test('rejects with any other error', async () => {
    Share.open.mockRejectedValue(new Error('no data'));

    await expect(saveFile(GPX_FILE)).rejects.toThrow('no data');
  });
});

describe('on Android', () => {
  let documents;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    documents = { createDocument: jest.fn(async () => DOCUMENT_URI), copyToDocument: jest.fn() };
    getAndroidDocuments.mockReturnValue(documents);
  });

  test("offers the file's name", async () => {
    await saveFile(GPX_FILE);

    expect(documents.createDocument).toHaveBeenCalledWith('Line #4.gpx');
  });

  test('copies the file into the created document', async () => {
    expect(await saveFile(GPX_FILE)).toBe(true);
    expect(documents.copyToDocument).toHaveBeenCalledWith('/cache/Line #4.gpx', DOCUMENT_URI);
  });

  test('copies nothing when the user cancels', async () => {
    documents.createDocument.mockResolvedValue(null);

    expect(await saveFile(GPX_FILE)).toBe(false);
    expect(documents.copyToDocument).not.toHaveBeenCalled();
  });

  test('deletes the document when the copy fails', async () => {
    const deleteUri = jest.fn();
    File.mockImplementation((uri) => ({ exists: true, delete: () => deleteUri(uri) }));
    documents.copyToDocument.mockRejectedValue(new Error('ENOSPC'));

    await expect(saveFile(GPX_FILE)).rejects.toThrow('ENOSPC');
    expect(deleteUri).toHaveBeenCalledWith(DOCUMENT_URI);
  });
});
