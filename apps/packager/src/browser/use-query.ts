import { useEffect, useState } from 'react';
import { callApi } from './api.ts';

interface Query<Result> {
  /** The latest result, which stays while the next one loads or fails. */
  result: Result | null;
  errorMessage: string | null;
}

/** Gets `path` from the server, and again whenever it changes. */
export function useQuery<Result>(path: string): Query<Result> {
  const [query, setQuery] = useState<Query<Result>>({ result: null, errorMessage: null });
  useEffect(() => {
    let isCurrent = true;
    callApi<Result>('GET', path).then(
      (result) => isCurrent && setQuery({ result, errorMessage: null }),
      (error: Error) =>
        isCurrent && setQuery(({ result }) => ({ result, errorMessage: error.message })),
    );
    return () => {
      isCurrent = false;
    };
  }, [path]);
  return query;
}
