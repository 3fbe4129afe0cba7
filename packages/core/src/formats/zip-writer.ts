import type { ArchiveFile } from '../io/archiver.ts';
import { writeFile } from '../io/file-chunks.ts';
import type { FileSystem } from '../io/file-system.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import { convertToClassicZip } from './classic-zip.ts';
import { type Output } from './output.ts';

/** One level applies to the whole archive. Below this share, deflating saves too little. */
const MIN_COMPRESSIBLE_RATIO = 0.1;

export interface ZipEntry {
  /** A relative path that the writer made safe. */
  name: string;
  /** False for media, which take long to deflate and hardly shrink. */
  isCompressible: boolean;
  /** Read to its end before the next entry is requested. */
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** Returns the file's size. */
function writeEntryFile(
  fileSystem: FileSystem,
  path: string,
  chunks: ZipEntry['chunks'],
): Promise<number> {
  return writeFile(fileSystem, path, async (writeChunk) => {
    let sizeBytes = 0;
    for await (const chunk of chunks) {
      await writeChunk(chunk);
      sizeBytes += chunk.length;
    }
    return sizeBytes;
  });
}

/**
 * Writes the entries to temporary files, from which the platform creates the archive. The first
 * entry stays first, and the order of the others is unspecified.
 */
export async function writeZip(output: Output, entries: AsyncIterable<ZipEntry>): Promise<void> {
  const { fileSystem, archiver } = output.platform;
  const entryDirectory = `${output.temporaryDirectory}/entries`;
  const files: ArchiveFile[] = [];
  const createdDirectories = new Set<string>();
  let totalBytes = 0;
  let compressibleBytes = 0;
  for await (const { name, isCompressible, chunks } of entries) {
    const directory = `${entryDirectory}/${files.length === 0 ? 'first' : 'other'}`;
    const path = `${directory}/${name}`;
    const parentDirectory = path.slice(0, path.lastIndexOf('/'));
    if (!createdDirectories.has(parentDirectory)) await fileSystem.createDirectory(parentDirectory);
    createdDirectories.add(parentDirectory);
    const sizeBytes = await writeEntryFile(fileSystem, path, chunks);
    totalBytes += sizeBytes;
    if (isCompressible) compressibleBytes += sizeBytes;
    files.push({ directory, name });
  }
  // The native libraries do not report a full disk as such.
  await requireFreeSpace(fileSystem, totalBytes);
  const isCompressed = compressibleBytes >= MIN_COMPRESSIBLE_RATIO * totalBytes;
  const archivePath = `${output.temporaryDirectory}/platform-archive.zip`;
  await archiver.createZip(files, archivePath, { isCompressed, signal: output.signal });
  // This makes room for the converted copy.
  await fileSystem.delete(entryDirectory);
  await convertToClassicZip(output, archivePath);
}
