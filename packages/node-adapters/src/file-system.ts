import { statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, statfs } from 'node:fs/promises';
import type { FileReader, FileSystem, FileWriter } from '@offline-mapper/core/io/file-system.ts';

async function openReader(path: string): Promise<FileReader> {
  const handle = await open(path, 'r');
  let position = 0;
  return {
    async read(lengthBytes) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(lengthBytes), { position });
      position += bytesRead;
      return buffer.subarray(0, bytesRead);
    },
    async seek(offsetBytes) {
      position = offsetBytes;
    },
    close: () => handle.close(),
  };
}

async function openWriter(path: string): Promise<FileWriter> {
  const handle = await open(path, 'w');
  return {
    // `appendFile` would return to the event loop after every 512 KiB, and wait there for the caller.
    async write(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        offset += (await handle.write(bytes, offset)).bytesWritten;
      }
    },
    close: () => handle.close(),
  };
}

export function createNodeFileSystem(
  documentDirectory: string,
  cacheDirectory: string,
): FileSystem {
  return {
    documentDirectory,
    cacheDirectory,
    getSizeBytes: async (path) => statSync(path, { throwIfNoEntry: false })?.size ?? null,
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(documentDirectory);
      return bavail * bsize;
    },
    listDirectory: async (path) => (statSync(path, { throwIfNoEntry: false }) ? readdir(path) : []),
    async createDirectory(path) {
      await mkdir(path, { recursive: true });
    },
    openReader,
    openWriter,
    move: rename,
    delete: (path) => rm(path, { recursive: true, force: true }),
    // On a desktop an external file is the user's original, never a temporary copy.
    releaseExternalFile: async () => undefined,
  };
}
