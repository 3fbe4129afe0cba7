import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { excludeSidecars, guessFileKind, needsGdal } from '../package/file-kinds.ts';
import type { DirectoryEntry, DirectoryLink, DirectoryListing } from './protocol.ts';

const HOME_DIRECTORY_NAMES = ['Desktop', 'Documents', 'Downloads'];

/** Where macOS and Linux mount other drives. */
const MOUNT_DIRECTORIES = ['/Volumes', '/media', '/run/media'];

/** A and B are floppy drives. */
const WINDOWS_DRIVE_LETTERS = 'CDEFGHIJKLMNOPQRSTUVWXYZ';

function listDrives(): DirectoryLink[] {
  if (process.platform !== 'win32') {
    const path = MOUNT_DIRECTORIES.find(existsSync);
    return path === undefined ? [] : [{ name: 'Drives', path }];
  }
  return [...WINDOWS_DRIVE_LETTERS].map((letter) => ({ name: `${letter}:`, path: `${letter}:\\` }));
}

function listShortcuts(): DirectoryLink[] {
  return [
    { name: 'Home', path: homedir() },
    ...HOME_DIRECTORY_NAMES.map((name) => ({ name, path: join(homedir(), name) })),
    ...listDrives(),
  ].filter(({ path }) => existsSync(path));
}

/** Returns null for a broken link, a pipe or a device. */
async function describeEntry(path: string): Promise<DirectoryEntry | null> {
  const stats = await stat(path).catch(() => null);
  const name = basename(path);
  if (stats?.isDirectory()) {
    return { name, path, kind: needsGdal(path) ? 'geodata' : 'directory', sizeBytes: null };
  }
  if (!stats?.isFile()) return null;
  const kind = guessFileKind(path);
  return { name, path, kind: kind === 'sidecar' ? 'other' : kind, sizeBytes: stats.size };
}

function compareEntries(first: DirectoryEntry, second: DirectoryEntry): number {
  return (
    Number(second.kind === 'directory') - Number(first.kind === 'directory') ||
    first.name.localeCompare(second.name, 'en', { numeric: true })
  );
}

/** Leaves out hidden files, and the sidecar files that are read with their main file. */
export async function listDirectory(path: string): Promise<DirectoryListing> {
  const names = (await readdir(path)).filter((name) => !name.startsWith('.'));
  const paths = excludeSidecars(names.map((name) => join(path, name)));
  const entries = await Promise.all(paths.map(describeEntry));
  return {
    path,
    parentPath: dirname(path) === path ? null : dirname(path),
    entries: entries.filter((entry) => entry !== null).sort(compareEntries),
    shortcuts: listShortcuts(),
  };
}
