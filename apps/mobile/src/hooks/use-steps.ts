import { runSteps, runStepsAsync, type Steps } from '@offline-mapper/core/geo/steps.ts';
import { yieldToEventLoop } from '@offline-mapper/core/io/task.ts';
import { useEffect, useMemo, useState } from 'react';
import { useAppContext } from '../state/app-context.ts';

/** Up to here, measuring or drawing a shape takes about 10 ms on an interpreter. */
const MAX_IMMEDIATE_VERTEX_COUNT = 5000;

interface StepsResult<Value> {
  /** The latest result. It stays while a newer one is calculated, and is undefined before the first. */
  value: Value | undefined;
  isPending: boolean;
}

/**
 * Runs a calculation on a shape of `vertexCount` vertices whenever the identity of `createSteps`
 * changes. A small shape has its result in the same render, and a large one a little later.
 */
export function useSteps<Value>(
  createSteps: () => Steps<Value>,
  vertexCount: number,
): StepsResult<Value> {
  const { diagnostics } = useAppContext();
  const isImmediate = vertexCount <= MAX_IMMEDIATE_VERTEX_COUNT;
  const immediateValue = useMemo(
    () => (isImmediate ? runSteps(createSteps()) : undefined),
    [createSteps, isImmediate],
  );
  const [latest, setLatest] = useState<{ value: Value; createSteps: unknown } | null>(null);
  useEffect(() => {
    if (isImmediate) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    yieldToEventLoop()
      .then(() => runStepsAsync(createSteps(), signal))
      .then(
        (value) => setLatest({ value, createSteps }),
        (error: unknown) => signal.aborted || diagnostics.recordError(error),
      );
    return () => controller.abort();
  }, [createSteps, isImmediate, diagnostics]);

  if (isImmediate) return { value: immediateValue, isPending: false };
  return { value: latest?.value, isPending: latest?.createSteps !== createSteps };
}
