import { useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  /** The latest result. It stays while a newer one loads, and is undefined before the first. */
  value: Value | undefined;
  /** Null unless the latest load failed. */
  error: unknown;
}

/** Runs `load` again whenever its identity changes, so wrap it in `useCallback`. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [state, setState] = useState<AsyncValue<Value>>({ value: undefined, error: null });
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ value, error: null }),
      (error: unknown) => isCurrent && setState(({ value }) => ({ value, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return state;
}
