import { throwIfCancelled, yieldToEventLoop, type TaskOptions } from '../io/task.ts';

/** Leaves room for two runs, and for parsing one very large shape, within 100 ms. */
const YIELD_INTERVAL_MS = 15;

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

  async function setTimer(): Promise<void> {
    await yieldToEventLoop();
    yieldedAtMs = Date.now();
    pendingYield = null;
  }

  return async (completedWork = 0) => {
    work += completedWork;
    const percent = Math.min(100, Math.floor((100 * work) / totalWork));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
    // The timer is set ahead. It then fires while the task waits for SQL or a file, whereas waiting
    // for a new one can take a whole frame on the phone.
    pendingYield ??= setTimer();
    const runTimeMs = Math.abs(Date.now() - yieldedAtMs);
    if (runTimeMs >= YIELD_INTERVAL_MS) await pendingYield;
    // Events that arrived meanwhile are queued behind that timer, and would wait for another run.
    if (runTimeMs >= 2 * YIELD_INTERVAL_MS) await setTimer();
    throwIfCancelled(signal);
  };
}
