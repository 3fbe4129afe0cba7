// The browser allows one access handle for a file, so every user of a path shares one.
import { CachedFile, createDiskFullError } from './cached-file.ts';
import { getFileHandle } from './opfs.ts';
import type { SyncAccessHandle } from './opfs.ts';

export interface OpenFile {
  path: string;
  content: CachedFile;
  referenceCount: number;
}

const RETRY_COUNT = 40;
const RETRY_DELAY_MS = 50;

const openFilesByPath = new Map<string, OpenFile>();
let areWritesFailing = false;

/** Retries, because a force-closed worker's handles are released shortly after its lock. */
async function createAccessHandle(path: string, create: boolean): Promise<SyncAccessHandle> {
  const fileHandle = await getFileHandle(path, { create });
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await fileHandle.createSyncAccessHandle();
    } catch (error) {
      if (attemptCount === RETRY_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

export async function acquireFile(path: string, options: { create: boolean }): Promise<OpenFile> {
  const file = openFilesByPath.get(path) ?? {
    path,
    content: new CachedFile(await createAccessHandle(path, options.create)),
    referenceCount: 0,
  };
  file.referenceCount++;
  openFilesByPath.set(path, file);
  return file;
}

export function releaseFile(file: OpenFile): void {
  file.referenceCount--;
  if (file.referenceCount > 0 || openFilesByPath.get(file.path) !== file) return;
  file.content.close();
  openFilesByPath.delete(file.path);
}

export function findOpenFile(path: string): OpenFile | undefined {
  return openFilesByPath.get(path);
}

/** Closes the files at or below `path`, which the browser cannot move or delete while open. */
export function closeFiles(path: string): void {
  for (const file of openFilesByPath.values()) {
    if (file.path !== path && !file.path.startsWith(`${path}/`)) continue;
    file.content.close();
    openFilesByPath.delete(file.path);
  }
}

export function setWritesFailing(isFailing: boolean): void {
  areWritesFailing = isFailing;
}

export function assertWritable(): void {
  if (areWritesFailing) throw createDiskFullError();
}
