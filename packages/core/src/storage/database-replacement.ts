import type { Platform } from '../io/platform.ts';
import { ATTACHMENT_DIRECTORY } from '../model/attachment.ts';
import { selectReferencedPaths } from './attachment-files.ts';
import { resolveDocumentPath } from './context.ts';
import {
  DATABASE_FILE_NAME,
  DATABASE_FILE_NAMES,
  listDocumentPaths,
  withConnection,
} from './database-file.ts';

/*
 * Replacing the database takes several renames. The complete replacement is therefore put in place
 * first, as `replacement/<id>.sqlite`, and every opening of the storage finishes the job from there.
 */

export const REPLACEMENT_DIRECTORY = 'replacement';

/** Holds one directory for each replaced database, which no cleanup touches. */
export const QUARANTINE_DIRECTORY = 'quarantine';

const REPLACEMENT_PATH_PATTERN = /([^/]+)\.sqlite$/;

export function buildReplacementPath({ clock, crypto }: Platform): string {
  return `${REPLACEMENT_DIRECTORY}/${Math.round(clock.now())}-${crypto.createUuid()}.sqlite`;
}

async function quarantineFiles(
  platform: Platform,
  relativePaths: readonly string[],
  id: string,
): Promise<void> {
  const { fileSystem } = platform;
  const directory = resolveDocumentPath(platform, `${QUARANTINE_DIRECTORY}/${id}`);
  await fileSystem.createDirectory(directory);
  for (const relativePath of relativePaths) {
    const path = resolveDocumentPath(platform, relativePath);
    if ((await fileSystem.getSizeBytes(path)) === null) continue;
    await fileSystem.move(path, directory + path.slice(path.lastIndexOf('/')));
  }
}

/**
 * Moves the database into quarantine and its replacement, if there is one, into its place. The
 * attachments that the replacement does not know go with it: cleanup would delete them as orphans.
 * The database must be closed.
 */
export async function finishReplacement(platform: Platform): Promise<void> {
  const { fileSystem } = platform;
  for (const path of await listDocumentPaths(platform, REPLACEMENT_DIRECTORY)) {
    const id = REPLACEMENT_PATH_PATTERN.exec(path)?.[1];
    if (id === undefined) continue;
    const referencedPaths = await withConnection(platform, path, selectReferencedPaths);
    const attachmentPaths = await listDocumentPaths(platform, ATTACHMENT_DIRECTORY);
    const unknownPaths = attachmentPaths.filter((other) => !referencedPaths.has(other));
    await quarantineFiles(platform, [...unknownPaths, ...DATABASE_FILE_NAMES], id);
    await fileSystem.delete(resolveDocumentPath(platform, `${DATABASE_FILE_NAME}-shm`));
    await fileSystem.move(
      resolveDocumentPath(platform, path),
      resolveDocumentPath(platform, DATABASE_FILE_NAME),
    );
  }
}

/** Returns the relative path of every file in quarantine. */
export async function listQuarantinedPaths(platform: Platform): Promise<string[]> {
  const directories = await listDocumentPaths(platform, QUARANTINE_DIRECTORY);
  const paths = await Promise.all(directories.map((path) => listDocumentPaths(platform, path)));
  return paths.flat();
}

export function deleteQuarantine(platform: Platform): Promise<void> {
  return platform.fileSystem.delete(resolveDocumentPath(platform, QUARANTINE_DIRECTORY));
}
