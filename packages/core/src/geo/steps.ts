import { throwIfCancelled, yieldToEventLoop } from '../io/task.ts';

/** A long calculation that yields wherever it can be paused, at least every few milliseconds. */
export type Steps<Result> = Generator<void, Result, void>;

/** Leaves room for one long step, and for the caller's own work, within 100 ms. */
const TIME_SLICE_MS = 20;

/** Measuring or simplifying this many edges takes up to about 10 ms on an interpreter. */
export const STEP_EDGE_COUNT = 1000;

const MAP_STEP_SIZE = 250;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Lets rendering, input and location fixes run after each time slice. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartMs = Date.now();
  for (;;) {
    throwIfCancelled(signal);
    const step = steps.next();
    if (step.done) return step.value;
    // The user or the network can set the clock back.
    if (Math.abs(Date.now() - sliceStartMs) < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  }
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % MAP_STEP_SIZE === 0) yield;
    results.push(transform(item, results.length));
  }
  return results;
}

/** Like `items.some(predicate)`, with one item in each step. */
export function* someInSteps<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Steps<boolean> {
  for (const item of items) {
    if (predicate(item)) return true;
    yield;
  }
  return false;
}
