import { useRef, useState } from 'react';
import { useServices } from '../../services/context.ts';

type TaskName = 'share' | 'restore';

interface RecoveryTask {
  runningTask: TaskName | null;
  /** Null unless the last task failed. */
  error: unknown;
  /** Ignored while another task runs. */
  runTask: (name: TaskName, perform: () => Promise<unknown>) => void;
}

/** Unlike `useAction`, works without an open database. It keeps the screen awake meanwhile. */
export function useRecoveryTask(): RecoveryTask {
  const { device } = useServices();
  const [status, setStatus] = useState<Omit<RecoveryTask, 'runTask'>>({
    runningTask: null,
    error: null,
  });
  const isRunningRef = useRef(false);

  function runTask(name: TaskName, perform: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const releaseScreen = device.keepScreenAwake();
    setStatus({ runningTask: name, error: null });
    perform()
      .finally(() => {
        isRunningRef.current = false;
        releaseScreen();
      })
      .then(
        () => setStatus({ runningTask: null, error: null }),
        (error: unknown) => setStatus({ runningTask: null, error }),
      );
  }

  return { ...status, runTask };
}
