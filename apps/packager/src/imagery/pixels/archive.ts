import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readBytes } from '@offline-mapper/core/formats/reading/bytes.ts';
import { listZipEntries, type ZipEntry } from '@offline-mapper/core/formats/reading/zip.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';

export async function withArchive<T>(
  path: string,
  read: (entries: ZipEntry[]) => Promise<T>,
): Promise<T> {
  const directory = await mkdtemp(join(tmpdir(), 'map-packager-'));
  try {
    const platform = createNodePlatform(directory);
    const sizeBytes = (await stat(path)).size;
    return await read(await listZipEntries({ platform, path, sizeBytes, name: '', answers: {} }));
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function readEntry(path: string, entryName: string): Promise<Uint8Array> {
  return withArchive(path, (entries) => {
    const entry = entries.find(({ name }) => name === entryName);
    if (entry === undefined) throw new Error(`the archive has no entry ${entryName}`);
    return readBytes(entry);
  });
}
