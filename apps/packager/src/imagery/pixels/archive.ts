import { stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { readBytes } from '@offline-mapper/core/formats/reading/bytes.ts';
import { listZipEntries, type ZipEntry } from '@offline-mapper/core/formats/reading/zip.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { withTemporaryDirectory } from '../../temporary-directory.ts';

export function withArchive<T>(
  path: string,
  read: (entries: ZipEntry[]) => Promise<T>,
): Promise<T> {
  return withTemporaryDirectory(tmpdir(), async (directory) => {
    const platform = createNodePlatform(directory);
    const sizeBytes = (await stat(path)).size;
    return read(await listZipEntries({ platform, path, sizeBytes }));
  });
}

export function readEntry(path: string, entryName: string): Promise<Uint8Array> {
  return withArchive(path, (entries) => {
    const entry = entries.find(({ name }) => name === entryName);
    if (entry === undefined) throw new Error(`the archive has no entry ${entryName}`);
    return readBytes(entry);
  });
}
