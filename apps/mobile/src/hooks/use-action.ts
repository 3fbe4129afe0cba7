import { useRef, useState } from 'react';
import { useAppContext } from '../state/app-context.ts';
import { isCancellation } from '../text/errors.ts';

export interface Action<Arguments extends unknown[]> {
  /** Ignored while an earlier call is running, so a double tap acts once. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  /** Null unless the last call failed. Pass it to `ErrorNotice`. */
  error: unknown;
}

/** Tracks a write that a form or a button starts. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => unknown,
): Action<Arguments> {
  const [status, setStatus] = useState<{ isRunning: boolean; error: unknown }>({
    isRunning: false,
    error: null,
  });
  const { diagnostics } = useAppContext();
  const isRunningRef = useRef(false);

  async function runOnce(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isRunning: true, error: null });
    try {
      await perform(...actionArguments);
      setStatus({ isRunning: false, error: null });
    } catch (error) {
      const isFailure = !isCancellation(error);
      if (isFailure) diagnostics.recordError(error);
      setStatus({ isRunning: false, error: isFailure ? error : null });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...status, run: (...actionArguments) => void runOnce(actionArguments) };
}

/** An action that closes its sheet when it succeeds, unless it has opened another. */
export function useSheetAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => unknown,
): Action<Arguments> {
  const { sheetStore } = useAppContext();
  return useAction(async (...actionArguments: Arguments) => {
    const { sheet, hideSheet } = sheetStore.getState();
    await perform(...actionArguments);
    if (sheetStore.getState().sheet === sheet) hideSheet();
  });
}
