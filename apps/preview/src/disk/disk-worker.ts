// Owns the simulated phone's storage. It is a worker because only workers get synchronous files.
import { expose } from 'comlink';
import pLimit from 'p-limit';
import * as fileOperations from './file-operations.ts';
import { setWritesFailing } from './open-files.ts';
import * as sqliteOperations from './sqlite-operations.ts';

/** Long enough for the browser to terminate the worker of a page that was just closed. */
const LOCK_TIMEOUT_MS = 5000;

/** Holds the disk until this worker ends. Resolves to false when another tab holds it. */
function lockDisk(): Promise<boolean> {
  return new Promise((resolve) => {
    const holdLock = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('disk', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => resolve(false));
  });
}

const operations = { ...fileOperations, ...sqliteOperations, setWritesFailing, lockDisk };

export type DiskOperations = typeof operations;

// Operations run one at a time, because opening and closing a shared handle is not atomic.
const enqueue = pLimit(1);

expose((name: keyof DiskOperations, parameters: unknown[]) =>
  enqueue(() => Reflect.apply(operations[name], undefined, parameters)),
);
