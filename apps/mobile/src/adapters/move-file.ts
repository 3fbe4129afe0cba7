import { File, Paths } from 'expo-file-system';
import { getDeviceSupport } from './device-support.ts';
import { toFileUri, toPath } from './file-uri.ts';

/**
 * Renames a file. A row is committed only after its file has moved into the document directory, so
 * such a move flushes the contents and then the new name. Nothing relies on a file in the cache.
 */
export async function moveFile(
  sourcePath: string,
  destinationPath: string,
  options?: { overwrite: boolean },
): Promise<void> {
  const isPermanent = destinationPath.startsWith(`${toPath(Paths.document.uri)}/`);
  const destination = new File(toFileUri(destinationPath));
  if (isPermanent) await getDeviceSupport().flushToDisk(sourcePath);
  await new File(toFileUri(sourcePath)).move(destination, options);
  if (isPermanent) await getDeviceSupport().flushToDisk(toPath(destination.parentDirectory.uri));
}
