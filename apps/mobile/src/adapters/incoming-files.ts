import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { createFileInbox } from '../services/file-inbox.ts';
import type { IncomingFileService } from '../services/files.ts';
import { getAndroidDocuments } from './android-documents.ts';

const FILE_URI_PATTERN = /^(content|file):/;
const UNKNOWN_FILE_NAME = 'File';

/** A file whose provider refuses is still reported, so that the failure to read it is shown. */
async function describeFile(uri: string): Promise<ExternalFile> {
  try {
    const file = new File(uri);
    if (!uri.startsWith('content:')) {
      return { uri, name: file.name, mime: file.type || null, sizeBytes: file.size };
    }
    // For a content URI `file.name` is often only an id, and when the provider reports no size,
    // `file.size` blocks the JavaScript thread while it reads the whole file.
    const description = await getAndroidDocuments().describeDocument(uri);
    return { ...description, uri, name: description.name ?? file.name };
  } catch {
    return { uri, name: UNKNOWN_FILE_NAME, mime: null, sizeBytes: null };
  }
}

export function createIncomingFileService(): IncomingFileService {
  const inbox = createFileInbox();
  let hasStarted = false;

  async function receiveUri(uri: string | null | undefined): Promise<void> {
    if (uri && FILE_URI_PATTERN.test(uri)) inbox.addFile(await describeFile(uri));
  }

  return {
    watchFiles(onFile) {
      // An Android process can outlive its activity and get a new one, launched by another file.
      if (Platform.OS === 'android') void getAndroidDocuments().takeLaunchUri().then(receiveUri);
      if (!hasStarted) {
        hasStarted = true;
        if (Platform.OS === 'ios') void Linking.getInitialURL().then(receiveUri);
        Linking.addEventListener('url', ({ url }) => void receiveUri(url));
      }
      return inbox.watchFiles(onFile);
    },
  };
}
