import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Runs `task` with a new directory that only this user can read, and deletes it afterwards. */
export async function withTemporaryDirectory<Result>(
  parentDirectory: string,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(parentDirectory, '.map-packager-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
