import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../io/task.ts';

/** On the phone a yield can take a whole frame, which is too long to spend after every batch. */
const YIELD_INTERVAL_MS = 40;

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
    // The timer is set ahead. It fires whenever the task waits for SQL or a file, and then the task
    // need not wait for it too.
    pendingYield ??= yieldToEventLoop().then(() => {
      yieldedAtMs = Date.now();
      pendingYield = null;
    });
    if (Math.abs(Date.now() - yieldedAtMs) >= YIELD_INTERVAL_MS) await pendingYield;
    throwIfCancelled(signal);
  };
}
