import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import { requireNativeModule } from 'expo';

type DocumentDescription = Pick<ExternalFile, 'mime' | 'sizeBytes'> & { name: string | null };

interface AndroidDocuments {
  /** Returns the URI that the activity was started with, once for each start. */
  takeLaunchUri(): Promise<string | null>;
  /** Asks the provider without reading the contents. What it does not know is null. */
  describeDocument(contentUri: string): Promise<DocumentDescription>;
  /** Shows the system's save dialog. Returns the document's URI, or null when the user cancels. */
  createDocument(name: string): Promise<string | null>;
  /** Streams the file at `path` into the document, off the JavaScript thread. */
  copyToDocument(path: string, contentUri: string): Promise<void>;
}

/** Returns the module in `modules/android-documents`. Throws on iOS. */
export function getAndroidDocuments(): AndroidDocuments {
  return requireNativeModule<AndroidDocuments>('AndroidDocuments');
}
