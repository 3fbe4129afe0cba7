import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import type { Unsubscribe } from './subscription.ts';

export interface FilePickerService {
  /** Shows the system picker for a file of any type. Resolves to null when the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
}

export interface IncomingFileService {
  /**
   * Reports each file that another app opens with this one, once, including the one that launched
   * the app. Only the newest listener is called, and files wait while there is none.
   */
  watchFiles(onFile: (file: ExternalFile) => void): Unsubscribe;
}

export interface LocalFile {
  /** Absolute path. The last segment is the name that other apps see. */
  path: string;
  mime: string;
}

export interface SharingService {
  /**
   * Shows the share sheet for a file in the cache directory. True means that an app took the file,
   * not that it reached anyone, and false that the user dismissed the sheet. Null is either: Android
   * reports a dismissal whenever the receiving app returns no result. Keep the file in every case,
   * since the receiving app can read it later.
   */
  shareFile(file: LocalFile): Promise<boolean | null>;
  /**
   * Copies a file to where the user chooses in the system's dialog. Resolves to false when the user
   * cancels. Replaces no file without asking, and leaves none when it rejects.
   */
  saveFile(file: LocalFile): Promise<boolean>;
  /** Shows the share sheet for plain text. Resolves whether or not the user shares it. */
  shareText(text: string): Promise<void>;
  /** Opens a file in the cache directory in a viewer. Resolves to false when there is none. */
  openFile(file: LocalFile): Promise<boolean>;
  copyText(text: string): Promise<void>;
}
