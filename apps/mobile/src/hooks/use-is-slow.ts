import { useEffect, useState } from 'react';

/** An indicator for a shorter wait would only flicker. */
const INDICATOR_DELAY_MS = 300;

/** True once `isPending` has lasted long enough to show a loading indicator. */
export function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsSlow(true), INDICATOR_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);
  return isPending && isSlow;
}
