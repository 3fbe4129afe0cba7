// Absolute paths over the browser's origin-private file system. Runs in the disk worker.

/** TypeScript declares these members only for workers, or not at all. */
export interface SyncAccessHandle {
  read(buffer: Uint8Array, options: { at: number }): number;
  write(buffer: Uint8Array, options: { at: number }): number;
  getSize(): number;
  truncate(sizeBytes: number): void;
  flush(): void;
  close(): void;
}

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncAccessHandle>;
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  if (!path.startsWith('/')) throw new Error(`path must be absolute, received ${path}`);
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function getParent(
  path: string,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const nameIndex = path.lastIndexOf('/') + 1;
  return { directory: await getDirectory(path.slice(0, nameIndex)), name: path.slice(nameIndex) };
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<WorkerFileHandle> {
  try {
    const { directory, name } = await getParent(path);
    return (await directory.getFileHandle(name, options)) as WorkerFileHandle;
  } catch (error) {
    if (!isMissingEntryError(error)) throw error;
    throw new DOMException(`ENOENT: no such file or directory, ${path}`, 'NotFoundError');
  }
}

function isMissingEntryError(error: unknown): boolean {
  return error instanceof DOMException && /^(NotFound|TypeMismatch)Error$/.test(error.name);
}

/** Resolves to null when `operation` fails because its file or directory does not exist. */
export async function ignoreMissingEntry<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isMissingEntryError(error)) return null;
    throw error;
  }
}

export async function deleteEntry(path: string): Promise<void> {
  await ignoreMissingEntry(
    getParent(path).then(({ directory, name }) => directory.removeEntry(name, { recursive: true })),
  );
}
