import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { LocalFile } from '../services/files.ts';
import { getAndroidDocuments } from './android-documents.ts';
import { toFileUri } from './file-uri.ts';

/** The Files dialog makes the copy itself, and asks before it replaces a file. */
async function saveOnIos({ path, mime }: LocalFile): Promise<boolean> {
  try {
    await Share.open({ url: toFileUri(path), type: mime, saveToFiles: true });
    return true;
  } catch (error) {
    // With `saveToFiles`, cancellation rejects whatever `failOnCancel` is.
    if ((error as { code?: unknown }).code === 'CANCELLED') return false;
    throw error;
  }
}

/** The dialog numbers a name that is taken, and asks before it replaces a selected file. */
async function saveOnAndroid({ path }: LocalFile): Promise<boolean> {
  const documents = getAndroidDocuments();
  const uri = await documents.createDocument(path.slice(path.lastIndexOf('/') + 1));
  if (uri === null) return false;
  try {
    await documents.copyToDocument(path, uri);
    return true;
  } catch (error) {
    const partialFile = new File(uri);
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

export function saveFile(file: LocalFile): Promise<boolean> {
  return Platform.OS === 'ios' ? saveOnIos(file) : saveOnAndroid(file);
}
