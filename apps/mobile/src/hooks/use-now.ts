import { useEffect, useState } from 'react';
import { useServices } from '../services/context.ts';

/** Returns the time, and re-renders the caller every second. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}
