import type { Archiver } from '@offline-mapper/core/io/archiver.ts';
import { throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { File, FileMode } from 'expo-file-system';
import { BEST_SPEED, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';
import { fileSystem } from './file-system.ts';
import { toFileUri } from './file-uri.ts';

/** The library writes some tens of megabytes in this time. */
export const EXTRACTION_POLL_INTERVAL_MS = 50;

export const archiver: Archiver = {
  /**
   * An abort rejects at once, but the native task stops only between files on iOS, and between
   * top-level entries on Android. Deleting the files, as the caller then does, also ends it.
   */
  async createZip(files, path, { isCompressed, signal }) {
    // The library names a listed file by its base name, but a directory's files by relative path.
    const directories = [...new Set(files.map(({ directory }) => directory))];
    const compressionLevel = isCompressed ? BEST_SPEED : NO_COMPRESSION;
    // Android would add to an archive that exists.
    await fileSystem.delete(path);
    try {
      // Plain paths, because the library strips `file://` without decoding the rest.
      await zip(directories, path, { compressionLevel, signal });
    } catch (error) {
      throwIfCancelled(signal);
      throw error;
    }
  },

  /**
   * The library ignores an entry's declared size, and on Android cannot cancel within an entry.
   * Truncating the archive stops it on both platforms, because its next read fails.
   */
  async extractZip(path, { directory, name }, { maxSizeBytes, signal }) {
    const output = new File(toFileUri(`${directory}/${name}`));
    const archive = new File(toFileUri(path));
    const timer = setInterval(() => {
      const mustStop = signal?.aborted || (output.exists && output.size > maxSizeBytes);
      if (mustStop && archive.exists) archive.open(FileMode.Truncate).close();
    }, EXTRACTION_POLL_INTERVAL_MS);
    try {
      await unzip(path, directory);
    } catch (error) {
      throwIfCancelled(signal);
      throw error;
    } finally {
      clearInterval(timer);
    }
  },
};
