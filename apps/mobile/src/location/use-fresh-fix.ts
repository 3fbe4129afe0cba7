import { isFixFresh, type Fix } from '@offline-mapper/core/model/fix.ts';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/context.ts';
import { useAppContext } from '../state/app-context.ts';
import type { ToastContent } from '../state/toast-store.ts';
import { useLocationAccess } from './use-location-access.tsx';

const WAITING_TOAST: ToastContent = {
  tone: 'pending',
  title: 'Waiting for GPS…',
  detail: 'Stay where you are.',
  action: { label: 'Cancel', onPress: () => undefined },
};

const ABANDONED_TOAST: ToastContent = {
  tone: 'warning',
  title: 'No position was taken',
  detail: 'The app has to stay open while it waits for GPS.',
};

export interface FreshFixRequest {
  /**
   * Resolves to a fix under 5 seconds old, waiting under a toast with Cancel when there is none.
   * Resolves to null without location access, when cancelled, when the app leaves the foreground,
   * and while already waiting.
   */
  requestFix: () => Promise<Fix | null>;
  isWaiting: boolean;
}

export function useFreshFix(): FreshFixRequest {
  const { clock, device } = useServices();
  const { locationStore, toastStore } = useAppContext();
  const ensureAccess = useLocationAccess();
  const [isWaiting, setIsWaiting] = useState(false);
  const cancelRef = useRef<(() => void) | null>(null);
  useEffect(() => () => cancelRef.current?.(), []);

  function getFreshFix(): Fix | null {
    const { fix } = locationStore.getState();
    return fix && isFixFresh(fix, clock.now()) ? fix : null;
  }

  function waitForFix(): Promise<Fix | null> {
    return new Promise((resolve) => {
      const { showToast, hideToast } = toastStore.getState();
      let toastId = showToast(WAITING_TOAST);
      const cleanups = [
        locationStore.getState().retainSensors(),
        locationStore.subscribe(() => {
          const fix = getFreshFix();
          if (fix) finishWaiting(fix);
        }),
        // Dismissing its toast cancels the wait. Another toast only covers it for a while.
        toastStore.subscribe(({ toast }, previous) => {
          if (toast !== null) return;
          if (previous.toast?.id === toastId) finishWaiting(null);
          else toastId = showToast(WAITING_TOAST);
        }),
        device.keepScreenAwake(),
        // The next fix would come from wherever the user opens the app again.
        device.watchForeground((isForeground) => {
          if (isForeground) return;
          finishWaiting(null);
          showToast(ABANDONED_TOAST);
        }),
      ];

      function finishWaiting(fix: Fix | null): void {
        for (const cleanup of cleanups.reverse()) cleanup();
        cancelRef.current = null;
        setIsWaiting(false);
        hideToast(toastId);
        resolve(fix);
      }

      cancelRef.current = () => finishWaiting(null);
      setIsWaiting(true);
    });
  }

  async function requestFix(): Promise<Fix | null> {
    if (!(await ensureAccess()) || cancelRef.current) return null;
    return getFreshFix() ?? waitForFix();
  }

  return { requestFix, isWaiting };
}
