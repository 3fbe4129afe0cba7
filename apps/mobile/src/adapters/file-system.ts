import type { FileReader, FileSystem } from '@offline-mapper/core/io/file-system.ts';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import { crypto } from './crypto.ts';
import { toFileUri, toPath } from './file-uri.ts';
import { moveFile } from './move-file.ts';

function createReader(handle: FileHandle): FileReader {
  return {
    read: (lengthBytes) => handle.readBytes(lengthBytes),
    async seek(offsetBytes) {
      handle.offset = offsetBytes;
    },
    close: async () => handle.close(),
  };
}

/** Reads a copy of `source` in the cache, which closing the reader deletes. */
async function openTemporaryCopy(source: File): Promise<FileReader> {
  const copy = new File(Paths.cache, `${crypto.createUuid()}.tmp`);
  try {
    await source.copy(copy);
    const reader = createReader(copy.open(FileMode.ReadOnly));
    return {
      ...reader,
      async close() {
        await reader.close();
        copy.delete();
      },
    };
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
}

function deleteEntry(uri: string): void {
  // `exists` is false for an entry of the other kind.
  [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
}

/**
 * The camera and the recorder write to the cache. iOS copies a picked document to `tmp`, and one
 * from another app's "Open with" to `Documents/Inbox`.
 */
function isTemporaryCopy(uri: string): boolean {
  if (!uri.startsWith('file:')) return false;
  const path = toPath(uri);
  const isInCache = path.startsWith(`${fileSystem.cacheDirectory}/`);
  return isInCache || (Platform.OS === 'ios' && /\/(tmp|Documents\/Inbox)\//.test(path));
}

export const fileSystem: FileSystem = {
  get documentDirectory() {
    return toPath(Paths.document.uri);
  },

  get cacheDirectory() {
    return toPath(Paths.cache.uri);
  },

  async getSizeBytes(path) {
    const file = new File(toFileUri(path));
    return file.exists ? file.size : null;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  async listDirectory(path) {
    const directory = new Directory(toFileUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async createDirectory(path) {
    new Directory(toFileUri(path)).create({ intermediates: true, idempotent: true });
  },

  async openReader(pathOrUri) {
    const file = new File(pathOrUri.startsWith('/') ? toFileUri(pathOrUri) : pathOrUri);
    const handle = file.open(FileMode.ReadOnly);
    if (handle.offset !== null) return createReader(handle);

    // An Android content provider may serve a pipe. It has no offset, without which a handle
    // cannot read.
    handle.close();
    return openTemporaryCopy(file);
  },

  async openWriter(path) {
    const file = new File(toFileUri(path));
    // iOS opens only a file that exists.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  move: moveFile,

  delete: async (path) => deleteEntry(toFileUri(path)),

  async releaseExternalFile(uri) {
    if (isTemporaryCopy(uri)) deleteEntry(uri);
  },
};
