import { DescriptorTable } from './descriptor-table.ts';
import {
  acquireFile,
  assertWritable,
  closeFiles,
  findOpenFile,
  releaseFile,
} from './open-files.ts';
import type { OpenFile } from './open-files.ts';
import { deleteEntry, getDirectory, getFileHandle, getParent, ignoreMissingEntry } from './opfs.ts';

const writers = new DescriptorTable<OpenFile>();

/** Returns a snapshot that is read from disk on demand. */
export async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function getSizeBytes(path: string): Promise<number | null> {
  return (await ignoreMissingEntry(getFile(path)))?.size ?? null;
}

export async function listDirectory(path: string): Promise<string[]> {
  const directory = await ignoreMissingEntry(getDirectory(path));
  const names = directory === null ? [] : await Array.fromAsync(directory.keys());
  // The VFS keeps an empty journal beside each open database, where a phone has none.
  const isEmptyJournal = (name: string): boolean =>
    name.endsWith('-journal') && findOpenFile(`${path}/${name}`)?.content.sizeBytes === 0;
  return names.filter((name) => !isEmptyJournal(name));
}

export async function createDirectory(path: string): Promise<void> {
  await getDirectory(path, { create: true });
}

export async function openWriter(path: string): Promise<number> {
  const file = await acquireFile(path, { create: true });
  file.content.truncate(0);
  return writers.add(file);
}

export function appendBytes(descriptor: number, bytes: Uint8Array): void {
  assertWritable();
  writers.get(descriptor).content.append(bytes);
}

export function closeWriter(descriptor: number): void {
  releaseFile(writers.remove(descriptor));
}

/** Writes on behalf of the system rather than the app, so it succeeds while writes are failing. */
export async function writeSystemFile(path: string, contents: Blob): Promise<void> {
  await contents
    .stream()
    .pipeTo(await (await getFileHandle(path, { create: true })).createWritable());
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  if ((await getSizeBytes(destinationPath)) !== null) {
    throw new Error(`EEXIST: destinationPath already exists, ${destinationPath}`);
  }
  const { directory, name } = await getParent(destinationPath);
  closeFiles(sourcePath);
  await (await getFileHandle(sourcePath)).move(directory, name);
}

export async function deletePath(path: string): Promise<void> {
  closeFiles(path);
  await deleteEntry(path);
}
