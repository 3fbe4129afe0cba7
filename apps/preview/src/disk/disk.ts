import { wrap } from 'comlink';
import type { DiskOperations } from './disk-worker.ts';

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

/** The page's side of the disk worker. */
export interface Disk {
  call<Name extends keyof DiskOperations>(
    name: Name,
    ...parameters: Parameters<DiskOperations[Name]>
  ): Promise<Awaited<ReturnType<DiskOperations[Name]>>>;
  isBusy(): boolean;
}

export function startDisk(): Disk {
  const worker = new Worker(new URL('./disk-worker.ts', window.location.href));
  const callWorker = wrap<(name: string, parameters: unknown[]) => unknown>(worker);
  let pendingCallCount = 0;

  return {
    async call(name, ...parameters) {
      pendingCallCount++;
      try {
        return (await callWorker(name, parameters)) as never;
      } finally {
        pendingCallCount--;
      }
    },
    isBusy: () => pendingCallCount > 0,
  };
}
