import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import type { IncomingFileService } from './files.ts';

export interface FileInbox extends IncomingFileService {
  addFile(file: ExternalFile): void;
}

/** Delivers each file once, to the newest listener, and queues files while there is none. */
export function createFileInbox(): FileInbox {
  const queuedFiles: ExternalFile[] = [];
  let listener: ((file: ExternalFile) => void) | null = null;

  return {
    addFile(file) {
      if (listener === null) queuedFiles.push(file);
      else listener(file);
    },
    watchFiles(onFile) {
      listener = onFile;
      for (const file of queuedFiles.splice(0)) onFile(file);
      return () => {
        if (listener === onFile) listener = null;
      };
    },
  };
}
