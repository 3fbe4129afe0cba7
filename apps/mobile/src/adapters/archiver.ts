import type { Archiver } from '@offline-mapper/core/io/archiver.ts';
import { throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { BEST_SPEED, NO_COMPRESSION, zip } from 'react-native-zip-archive';
import { fileSystem } from './file-system.ts';

/**
 * An abort rejects at once, but the native task stops only between files on iOS, and between
 * top-level entries on Android. Deleting the files, as the caller then does, also ends it.
 */
export const archiver: Archiver = {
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
};
