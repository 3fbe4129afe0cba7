import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { ImageryError } from '../errors.ts';
import type { MetatileResult, MetatileTask } from './metatile.ts';
import type { StageRowsTask } from './stage-rows.ts';
import type { Outcome } from './worker.ts';

/** Each worker takes about 150 MB, and sharp runs on the four threads of libuv's pool. */
const MAX_WORKER_COUNT = 4;

export interface WorkerPool {
  renderMetatile(task: MetatileTask): Promise<MetatileResult>;
  stageRows(task: StageRowsTask): Promise<void>;
  /** Yields the results in the order of `items`, starting only a few tasks ahead of the consumer. */
  mapInOrder<Item, Result>(
    items: Item[],
    run: (item: Item) => Promise<Result>,
  ): AsyncGenerator<Result>;
  /** Drops the queued tasks and waits for the running ones. */
  close(): Promise<void>;
}

/** An idle pool does not keep the process alive. */
export function createWorkerPool(taskCount = Infinity): WorkerPool {
  const workerCount = Math.max(1, Math.min(taskCount, MAX_WORKER_COUNT, availableParallelism()));
  const piscina = new Piscina({
    filename: new URL('./worker.ts', import.meta.url).href,
    name: 'handleRenderMetatile',
    minThreads: workerCount,
    maxThreads: workerCount,
    // A worker that blocks between tasks runs no finalizers, so it would keep decoded pixels.
    atomics: 'disabled',
    // geotiff.js imports the web-worker package, which throws in a worker without workerData.
    workerData: {},
    // Pixels live outside the heap. A small heap is collected often, which frees them sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 128 },
  });

  async function runTask<Result>(name: string, task: unknown): Promise<Result> {
    const outcome: Outcome<Result> = await piscina.run(task, { name });
    if ('failure' in outcome) throw new ImageryError(outcome.failure.code, outcome.failure.message);
    return outcome.value;
  }

  return {
    renderMetatile: (task) => runTask('handleRenderMetatile', task),
    stageRows: (task) => runTask('handleStageRows', task),
    async *mapInOrder<Item, Result>(items: Item[], run: (item: Item) => Promise<Result>) {
      const results: Promise<Result>[] = [];
      for (const item of items) {
        const result = run(item);
        // A rejection surfaces when its turn comes, and must not count as unhandled until then.
        result.catch(() => undefined);
        results.push(result);
        if (results.length > 3 * workerCount) yield* results.splice(0, 1);
      }
      yield* results;
    },
    close: () => piscina.close({ force: true }),
  };
}
