import type { Archiver } from '@offline-mapper/core/io/archiver.ts';
import { throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { BEST_SPEED, NO_COMPRESSION, zip } from 'react-native-zip-archive';

export const archiver: Archiver = {
  async createZip(files, path, { isCompressed, signal }) {
    // The library names a listed file by its base name, but a directory's files by relative path.
    const directories = [...new Set(files.map(({ directory }) => directory))];
    const compressionLevel = isCompressed ? BEST_SPEED : NO_COMPRESSION;
    try {
      await zip(directories, path, { compressionLevel, signal });
    } catch (error) {
      throwIfCancelled(signal);
      throw error;
    }
  },
};
