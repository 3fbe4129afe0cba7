import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../io/task.ts';

/** Leaves room for parsing one very large shape within 100 ms. */
const YIELD_INTERVAL_MS = 20;

/** Reports progress by `completedWork`, yields from time to time, and throws when cancelled. */
export type Checkpoint = (completedWork?: number) => Promise<void>;

export function createCheckpoint(
  totalWork: number,
  { signal, onProgress }: TaskOptions,
): Checkpoint {
  let work = 0;
  let reportedPercent = 0;
  let yieldedAtMs = Date.now();
  let pendingYield: Promise<void> | null = null;
  return async (completedWork = 0) => {
    work += completedWork;
    const percent = Math.min(100, Math.floor((100 * work) / totalWork));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
    // The timer is set ahead. It then fires while the task waits for SQL or a file, whereas waiting
    // for a new one can take a whole frame on the phone.
    pendingYield ??= yieldToEventLoop().then(() => {
      yieldedAtMs = Date.now();
      pendingYield = null;
    });
    if (Math.abs(Date.now() - yieldedAtMs) >= YIELD_INTERVAL_MS) await pendingYield;
    throwIfCancelled(signal);
  };
}
