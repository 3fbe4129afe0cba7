import { AppError } from '../model/errors.ts';

/** Controls for work that can take longer than a second. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError({ code: 'cancelled' }, 'signal was aborted');
}

/** Lets rendering, input and location fixes run between two batches of work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns the options for a step that takes the progress from `startFraction` to `endFraction`. */
export function toSubtask(
  { signal, onProgress }: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  const scale = endFraction - startFraction;
  return { signal, onProgress: (fraction) => onProgress?.(startFraction + scale * fraction) };
}
