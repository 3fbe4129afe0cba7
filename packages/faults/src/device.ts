import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { createStorageProvider } from '@offline-mapper/core/storage/storage.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { interceptWrites, type WriteInterceptor } from './intercept-writes.ts';

const START_TIME_MS = Date.parse('2027-01-10T09:00:00Z');

/** A phone whose files are in one directory, so that copying the directory copies the phone. */
export interface Device {
  directory: string;
  platform: Platform;
  getStorage(): Promise<Storage>;
  advanceClock(durationMs: number): void;
  /** Returns the path of one of the user's own files, which the app never changes. */
  getInputPath(name: string): string;
  /** Hands over a temporary copy of an input file, as a picker or the camera does. */
  pickFile(name: string, mime?: string): Promise<ExternalFile>;
  /** Closes every connection that is still open. */
  shutDown(): Promise<void>;
}

export interface DeviceOptions {
  migrations?: readonly string[];
  interceptor?: WriteInterceptor;
}

export function createDevice(directory: string, options: DeviceOptions = {}): Device {
  const { migrations, interceptor = (write) => write.perform() } = options;
  const nodePlatform = createNodePlatform(directory);
  const pickedDirectory = join(directory, 'picked');
  const inputDirectory = join(directory, 'inputs');
  for (const path of [pickedDirectory, inputDirectory]) mkdirSync(path, { recursive: true });
  let nowMs = START_TIME_MS;

  const { platform, closeConnections } = interceptWrites(
    {
      ...nodePlatform,
      clock: { now: () => nowMs },
      fileSystem: {
        ...nodePlatform.fileSystem,
        // As on a phone, so a retry fails if the first attempt has released its source.
        releaseExternalFile: async (uri) =>
          rmSync(join(pickedDirectory, basename(uri)), { force: true }),
      },
    },
    interceptor,
  );

  return {
    directory,
    platform,
    getStorage: createStorageProvider(platform, migrations),
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    getInputPath: (name) => join(inputDirectory, name),
    async pickFile(name, mime) {
      const uri = join(pickedDirectory, name);
      copyFileSync(join(inputDirectory, name), uri);
      const sizeBytes = await platform.fileSystem.getSizeBytes(uri);
      return { uri, name, mime: mime ?? null, sizeBytes };
    },
    shutDown: closeConnections,
  };
}
