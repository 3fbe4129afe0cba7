import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharingService } from '../services/files.ts';
import { fileSystem } from './file-system.ts';
import { toFileUri } from './file-uri.ts';
import { saveFile } from './save-file.ts';

async function openShareSheet(options: ShareOptions): Promise<boolean | null> {
  const result = await Share.open({ ...options, failOnCancel: false });
  // Android reports RESULT_CANCELED both for a dismissal and for an app that sets no result.
  return result.success || (Platform.OS === 'android' ? null : false);
}

export const sharing: SharingService = {
  async shareFile({ path, mime }) {
    // Android's file provider serves only the cache; for other paths the sheet sends no file.
    if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
      throw new RangeError(`path must be in the cache directory, received ${path}`);
    }
    return openShareSheet({ url: toFileUri(path), type: mime });
  },

  saveFile,

  async shareText(text) {
    await openShareSheet({ message: text });
  },

  async openFile({ path, mime }) {
    const file = new File(toFileUri(path));
    if (!(await file.canPreview({ mimeType: mime }))) return false;
    await file.preview({ mimeType: mime });
    return true;
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
