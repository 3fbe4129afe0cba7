import { useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  /** The latest result. It stays while a newer one loads, and is undefined before the first. */
  value: Value | undefined;
  /** Null unless the latest load failed. */
  error: unknown;
}

const INITIAL_STATE = { value: undefined, error: null };

/**
 * Runs `load` again whenever its identity changes, so wrap it in `useCallback`. `reload` drops
 * the value and the error, and runs it again too.
 */
export function useAsyncValue<Value>(
  load: () => Promise<Value>,
): AsyncValue<Value> & { reload: () => void } {
  const [state, setState] = useState<AsyncValue<Value>>(INITIAL_STATE);
  const [reloadCount, setReloadCount] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ value, error: null }),
      (error: unknown) => isCurrent && setState(({ value }) => ({ value, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  function reload(): void {
    setState(INITIAL_STATE);
    setReloadCount((count) => count + 1);
  }

  return { ...state, reload };
}
