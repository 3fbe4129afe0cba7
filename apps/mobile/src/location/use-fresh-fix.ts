import { isFixFresh, type Fix } from '@offline-mapper/core/model/fix.ts';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/context.ts';
import { useAppContext } from '../state/app-context.ts';
import { useLocationAccess } from './use-location-access.tsx';

export interface FreshFixRequest {
  /**
   * Resolves to a fix under 5 seconds old, waiting under a toast with Cancel when there is none.
   * Resolves to null without location access, when cancelled, and while already waiting.
   */
  requestFix: () => Promise<Fix | null>;
  isWaiting: boolean;
}

export function useFreshFix(): FreshFixRequest {
  const { clock } = useServices();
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
      const toastId = showToast({
        tone: 'pending',
        title: 'Waiting for GPS…',
        detail: 'Stay where you are.',
        action: { label: 'Cancel', onPress: () => undefined },
      });
      const cleanups = [
        locationStore.getState().retainSensors(),
        locationStore.subscribe(() => {
          const fix = getFreshFix();
          if (fix) finishWaiting(fix);
        }),
        // The wait lasts only while its toast is visible, so it never captures a later position unseen.
        toastStore.subscribe(({ toast }) => {
          if (toast?.id !== toastId) finishWaiting(null);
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
