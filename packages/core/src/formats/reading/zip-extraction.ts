import { checkFreeSpace } from '../../io/free-space.ts';
import { throwIfCancelled } from '../../io/task.ts';
import { copyZipEntries } from '../classic-zip.ts';
import { openFile, type ByteSource } from './bytes.ts';
import type { ReaderSource } from './source.ts';
import type { EntryRecord } from './zip-directory.ts';
import type { ZipEntry } from './zip.ts';

/*
 * The host inflates many times faster than JavaScript, but it trusts an archive's names and sizes.
 * It therefore receives an archive of our own, which has a fixed name for the entry's deflated bytes.
 */

const ENTRY_NAME = 'entry';

/** Below this, inflating in JavaScript takes less time than the calls to the host. */
const MIN_SIZE_BYTES = 256 * 1024;

/** Our archive has no ZIP64 records. */
const MAX_SIZE_BYTES = 2e9;

/** No deflate stream expands further, whatever size its entry declares. */
const MAX_DEFLATE_RATIO = 1032;

async function isExtractable({ platform }: ReaderSource, record: EntryRecord): Promise<boolean> {
  const { isReadable, isDeflated, sizeBytes, compressedSizeBytes } = record;
  if (!isReadable || !isDeflated || sizeBytes < MIN_SIZE_BYTES) return false;
  if (Math.max(sizeBytes, compressedSizeBytes) > MAX_SIZE_BYTES) return false;
  // A timer enforces the declared size, and Android pauses timers while the app is in the background.
  const worstCaseBytes = compressedSizeBytes * (1 + MAX_DEFLATE_RATIO);
  return (await checkFreeSpace(platform.fileSystem, worstCaseBytes)).level === 'enough';
}

/** Rejects unless the content has the record's size and checksum. */
async function extractRecord(
  { platform: { fileSystem, archiver }, path, signal }: ReaderSource,
  record: EntryRecord,
  directory: string,
): Promise<ByteSource> {
  const archivePath = `${directory}/archive.zip`;
  const entryPath = `${directory}/${ENTRY_NAME}`;
  const records = [{ ...record, name: ENTRY_NAME, modifiedTime: 0 }];
  await fileSystem.createDirectory(directory);
  await copyZipEntries(fileSystem, { sourcePath: path, path: archivePath }, records, signal);
  const options = { maxSizeBytes: record.sizeBytes, signal };
  await archiver.extractZip(archivePath, { directory, name: ENTRY_NAME }, options);
  const sizeBytes = await fileSystem.getSizeBytes(entryPath);
  if (sizeBytes !== record.sizeBytes) {
    throw new RangeError(`${record.name} has ${sizeBytes} bytes, expected ${record.sizeBytes}`);
  }
  return openFile(fileSystem, entryPath, sizeBytes);
}

/**
 * Returns the content of an entry that is to be read in full: a file in the source's temporary
 * directory where the host can extract it safely, and otherwise the entry itself.
 */
export async function extractZipEntry(source: ReaderSource, entry: ZipEntry): Promise<ByteSource> {
  if (!(await isExtractable(source, entry.record))) return entry;
  const directory = `${source.temporaryDirectory}/${source.platform.crypto.createUuid()}`;
  try {
    return await extractRecord(source, entry.record, directory);
  } catch {
    await source.platform.fileSystem.delete(directory);
    throwIfCancelled(source.signal);
    // The host's errors do not tell a damaged entry from a failed write. Reading the entry does.
    return entry;
  }
}
