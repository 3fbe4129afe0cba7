import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';

export interface FilePickerService {
  /** Shows the system picker for a file of any type. Resolves to null when the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
}

export interface LocalFile {
  /** Absolute path. The last segment is the name that other apps see. */
  path: string;
  mime: string;
}

export interface SharingService {
  /** Shows the share sheet for a file in the cache directory. Resolves to false when dismissed. */
  shareFile(file: LocalFile): Promise<boolean>;
  /** Shows the share sheet for plain text. Resolves to false when dismissed. */
  shareText(text: string): Promise<boolean>;
  /** Opens a file in the cache directory in a viewer. Resolves to false when there is none. */
  openFile(file: LocalFile): Promise<boolean>;
  copyText(text: string): Promise<void>;
}
