import type { LocationSubscription } from 'expo-location';
import type { Unsubscribe } from '../services/subscription.ts';

export const RESTART_DELAY_MS = 2000;

/**
 * Starts a position or heading watch, and replaces it after each error. On iOS an error ends the
 * watch for good, although its cause, such as a magnet near the compass, may pass. Rejects only
 * when the first start does.
 */
export async function startRestartingWatch(
  startWatch: (onError: () => void) => Promise<LocationSubscription>,
): Promise<Unsubscribe> {
  let isStopped = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let subscription = await startWatch(scheduleRestart);

  function scheduleRestart(): void {
    clearTimeout(restartTimer);
    if (isStopped) return;
    restartTimer = setTimeout(() => void restartWatch().catch(scheduleRestart), RESTART_DELAY_MS);
  }

  async function restartWatch(): Promise<void> {
    subscription.remove();
    subscription = await startWatch(scheduleRestart);
    if (isStopped) subscription.remove();
  }

  return () => {
    isStopped = true;
    clearTimeout(restartTimer);
    subscription.remove();
  };
}
